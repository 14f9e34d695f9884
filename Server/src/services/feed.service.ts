import { randomBytes } from 'node:crypto';
import { ACCESS_REMOVED, recordMs, type RecordOf, type SyncRecord } from '@companion/core';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import { prepare } from '../config/prepared.config';
import { refusal } from '../middleware/errors';
import { feeds } from '../schemas/tables.schema';
import type { Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import type { FeedState, Published } from '../types/feed.types';
import { NOTIFY_CHANNEL } from './notify.service';

interface Held<T extends SyncRecord = SyncRecord> {
  record: T;
  seq: number;
  /** Raised by the watchdog. */
  byServer: boolean;
  /** From when its age counts. */
  sinceMs?: number | null;
}

export type HeldAlarm = Held<RecordOf<'alarm'>>;

/**
 * A feed is one patient's records, numbered in the order of their changes, with what the server
 * notes of them. What is changed here is saved together or not at all.
 */
export interface Feed {
  readonly patientId: string;
  readonly seq: number;
  /** Names the latest change. No two share one, even across a restore from a backup. */
  readonly mark: string | undefined;
  /** The feed has never had the mark that the caller came with. */
  readonly isMarkLost: boolean;
  /** The patient's sign-in that the caller's token names, if it still stands. */
  readonly signInId: string | null;
  readonly caregiverIds: string[];
  /** The size of all its records, as JSON. */
  readonly bytes: number;
  readonly state: FeedState;
  /** Set to store a new status. */
  published?: Published;
  /** When the watchdog next looks at it. */
  silentAtMs: number | null;
  /** Fetches these records, so that `get` knows them. */
  load(ids: string[]): Promise<void>;
  get(id: string): Held | undefined;
  getAlarm(id: string): HeldAlarm | undefined;
  /** `json` is the record's text, if the caller has it already. */
  put(
    record: SyncRecord,
    options?: Partial<Pick<Held, 'byServer' | 'sinceMs'> & { json: string }>,
  ): void;
}

type FeedRow = Omit<Feed, 'patientId' | 'mark' | 'load' | 'get' | 'getAlarm' | 'put'> & {
  version: number;
  mark: string | null;
  held: (Held & { bytes: number })[] | null;
};

/** For a query on `feeds`. A database that was restored from a backup lacks all later marks (S3). */
export function markIsLost(mark: Placeholder): SQL {
  return sql`(${mark}::text is not null and ${mark}::text is distinct from feeds.mark and not exists (
    select from earlier_marks where user_id = feeds.user_id and mark = ${mark}::text))`;
}

type ReadValues = Record<'userId' | 'ids' | 'mark' | 'signInToken', string | null>;

/** `limit 1` makes it one index probe for each id, however stale the planner's statistics are. */
const readFeed = prepare<ReadValues, FeedRow>(
  ({ userId, ids, mark, signInToken }) => sql`
    select version::float8, seq::float8, bytes::float8, mark, state,
      silent_at_ms::float8 as "silentAtMs",
      ${markIsLost(mark)} as "isMarkLost",
      (select sign_ins.id from sign_ins join users on users.id = user_id
        where token = ${signInToken} and user_id = feeds.user_id and role = 'patient'
          and expires_at > now()) as "signInId",
      to_json(array(select caregiver_id from shares
        where patient_id = feeds.user_id and shares.state = 'active')) as "caregiverIds",
      (select json_agg(held) from json_array_elements_text(${ids}::text::json) as wanted(id),
        lateral (
          select body as record, seq, by_server as "byServer", since_ms as "sinceMs",
            octet_length(body::text) as bytes
          from records where user_id = feeds.user_id and id = wanted.id limit 1
        ) as held) as held
    from feeds where user_id = ${userId}`,
);

type SaveValues = Record<'userId' | 'state' | 'added' | 'replaced', string> &
  Record<'version' | 'seq' | 'bytes', number> &
  Record<'silentAtMs', number | null> &
  Record<'mark' | 'earlierMark' | 'published', string | null> &
  Record<'caregiverTopics' | 'patientTopics', string>;

/** JSON writes control characters as escapes, so no field holds either of these. */
const [ROW_END, FIELD_END] = ['\x1e', '\x1f'];

function encodeRow({ record, seq, byServer, sinceMs, json }: Held & { json: string }): string {
  const { type, deleted } = record;
  const id = JSON.stringify(record.id);
  return [id, type, recordMs(record), seq, deleted, byServer, json, sinceMs].join(FIELD_END);
}

/** Splitting text costs the database far less than taking the same rows out of JSON. */
function rowsOf(text: Placeholder): SQL {
  return sql`(
    select field[1]::json #>> '{}' as id, field[2] as type, field[3]::bigint as at_ms,
      field[4]::bigint as seq, field[5]::boolean as deleted, field[6]::boolean as by_server,
      field[7]::json as body, nullif(field[8], '')::bigint as since_ms
    from (
      select string_to_array(line, E'\\x1f') as field
      from string_to_table(${text}::text, E'\\x1e') as line offset 0
    ) as fields)`;
}

/** One statement, so one round trip. It does nothing if the feed has changed since it was read. */
const saveFeed = prepare<SaveValues, object>(
  (v) => sql`
    with feed as (
      update feeds
      set version = version + 1, seq = ${v.seq}, bytes = ${v.bytes}, mark = ${v.mark},
        state = ${v.state}::text::jsonb, silent_at_ms = ${v.silentAtMs},
        published = coalesce(${v.published}::text::json, published)
      where user_id = ${v.userId} and version = ${v.version}
      returning user_id
    ), marked as (
      insert into earlier_marks (user_id, mark)
      select user_id, ${v.earlierMark}::text from feed where ${v.earlierMark}::text is not null
    ), added as (
      insert into records (user_id, id, type, at_ms, seq, first_seq, deleted, by_server, body, since_ms)
      select user_id, id, type, at_ms, seq, seq, deleted, by_server, body, since_ms
      from feed, ${rowsOf(v.added)} as sent
    ), replaced as (
      insert into records (user_id, id, type, at_ms, seq, first_seq, deleted, by_server, body, since_ms)
      select user_id, id, type, at_ms, seq, seq, deleted, by_server, body, since_ms
      from feed, ${rowsOf(v.replaced)} as sent
      on conflict (user_id, id) do update set
        at_ms = excluded.at_ms, seq = excluded.seq, deleted = excluded.deleted,
        by_server = excluded.by_server, body = excluded.body, since_ms = excluded.since_ms,
        changed_at = now()
    )
    select (
      select count(pg_notify(${NOTIFY_CHANNEL}, topic || ':' || listener)) from (
        select caregiver_id, string_to_table(${v.caregiverTopics}::text, ',') from shares
        where patient_id = feed.user_id and state = 'active'
        union all select feed.user_id, string_to_table(${v.patientTopics}::text, ',')
      ) as audience(listener, topic)
    ) from feed`,
);

/** Above this, a plan that was made while the table was tiny would cost more than a new one. */
const FEW_IDS = 20;

interface FeedRequest {
  /** Records to fetch along with the feed. */
  ids?: string[];
  mark?: string;
  signInToken?: string;
}

async function fetchFeed(db: Sql, userId: string, request: FeedRequest): Promise<FeedRow> {
  const { ids = [], mark = null, signInToken = null } = request;
  const values = { userId, ids: JSON.stringify(ids), mark, signInToken };
  const [row] = await readFeed(db, values, ids.length > FEW_IDS);
  if (row) return row;
  await db.insert(feeds).values({ userId }).onConflictDoNothing();
  return fetchFeed(db, userId, request);
}

const MOST_HOLDING = 64;

/** An alarm holds if it is the newest of its code and patch, and has not ended (A9). */
function noteHolding(state: FeedState, { id, data }: RecordOf<'alarm'>, sinceMs: number): void {
  const { holding = [] } = state;
  const { code, deviceId } = data;
  const held = holding.find((other) => other.code === code && other.deviceId === deviceId);
  if (held && held.id !== id && held.sinceMs > sinceMs) return;
  const next = holding.filter((other) => other !== held && other.id !== id);
  if (data.endedAt === undefined) next.push({ id, code, deviceId, sinceMs });
  state.holding = next.slice(-MOST_HOLDING);
}

/** The feed, and the function that saves it and tells whether nobody else wrote in between. */
async function openFeed(
  db: Sql,
  patientId: string,
  request: FeedRequest,
): Promise<[Feed, () => Promise<boolean>]> {
  const { held: fetched, ...before } = await fetchFeed(db, patientId, request);
  const stateBefore = JSON.stringify(before.state);
  const { real, claim, dosingSignInId } = before.state;
  const known = new Map(fetched?.map((held) => [held.record.id, held]));
  const stored = new Set(known.keys());
  const changed = new Map<string, Held & { json: string }>();

  const feed = {
    ...before,
    patientId,
    mark: before.mark ?? undefined,
    async load(ids) {
      const missing = ids.filter((id) => !known.has(id));
      if (missing.length === 0) return;
      for (const held of (await fetchFeed(db, patientId, { ids: missing })).held ?? []) {
        known.set(held.record.id, held);
        stored.add(held.record.id);
      }
    },
    get: (id) => known.get(id),
    getAlarm(id) {
      const held = known.get(id);
      return held?.record.type === 'alarm' ? { ...held, record: held.record } : undefined;
    },
    put(record, { byServer = false, sinceMs, json = JSON.stringify(record) } = {}): void {
      const bytes = Buffer.byteLength(json);
      const held = { record, seq: ++feed.seq, byServer, sinceMs, json, bytes };
      if (record.type === 'alarm') noteHolding(feed.state, record, sinceMs ?? recordMs(record));
      feed.bytes += bytes - (known.get(record.id)?.bytes ?? 0);
      if (changed.size === 0) feed.mark = randomBytes(9).toString('base64url');
      known.set(record.id, held);
      changed.set(record.id, held);
    },
  } satisfies Feed;

  async function save(): Promise<boolean> {
    const state = JSON.stringify(feed.state);
    const isSame = state === stateBefore && feed.silentAtMs === before.silentAtMs;
    if (changed.size === 0 && !feed.published && isSame) return true;

    const all = [...changed.values()];
    const encode = (isStored: boolean): string =>
      all
        .filter(({ record }) => stored.has(record.id) === isStored)
        .map(encodeRow)
        .join(ROW_END);
    const alarms = all.some(({ record }) => record.type === 'alarm') ? ['alarms'] : [];
    const isSummaryNew =
      feed.published !== undefined ||
      feed.state.real !== real ||
      feed.state.claim !== claim ||
      feed.state.dosingSignInId !== dosingSignInId;
    const [saved] = await saveFeed(db, {
      ...feed,
      userId: patientId,
      state,
      published: feed.published ? JSON.stringify(feed.published) : null,
      mark: feed.mark ?? null,
      earlierMark: all.length > 0 ? before.mark : null,
      added: encode(false),
      replaced: encode(true),
      caregiverTopics: [...alarms, ...(isSummaryNew ? ['overview'] : [])].join(),
      patientTopics: [...alarms, ...(isSummaryNew || all.length > 0 ? ['account'] : [])].join(),
    });
    return saved !== undefined;
  }

  return [feed, save];
}

/**
 * The only way to write a patient's records. Each save builds on the one before, so places in the
 * feed become visible in order, and a reader's cursor can never step over an unfinished write.
 * `change` runs again if another server wrote first, so it must write through `feed` alone.
 */
export function changeFeed<T>(
  runtime: Runtime,
  patientId: string,
  change: (feed: Feed) => T | Promise<T>,
  request: FeedRequest = {},
): Promise<T> {
  return runtime.queues.feed(patientId)(async () => {
    for (;;) {
      const [feed, save] = await openFeed(runtime.db, patientId, request);
      const result = await change(feed);
      if (await save()) return result;
    }
  });
}

/**
 * Keeps the feed as it is until the transaction ends. A change that began before then starts again,
 * and so sees what the transaction did to the patient's shares.
 */
export async function lockFeed(tx: Sql, userId: string): Promise<Pick<Feed, 'seq' | 'state'>> {
  await tx.insert(feeds).values({ userId }).onConflictDoNothing();
  const [locked] = await tx
    .update(feeds)
    .set({ version: sql`version + 1` })
    .where(eq(feeds.userId, userId))
    .returning({ seq: feeds.seq, state: feeds.state });
  if (!locked) throw refusal(403, ACCESS_REMOVED);
  return locked;
}
