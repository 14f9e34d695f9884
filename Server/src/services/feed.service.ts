import { isDeepStrictEqual } from 'node:util';
import { recordMs, type RecordOf, type SyncRecord } from '@companion/core';
import { sql, type SQL } from 'drizzle-orm';
import { executePrepared } from '../config/prepared.config';
import { feeds } from '../schemas/tables.schema';
import type { Database, Sql } from '../types/database.types';
import type { PatientStatus } from '../types/status.types';
import { caregiversOf, notices, user } from './notice.service';

export interface Held<T extends SyncRecord = SyncRecord> {
  record: T;
  seq: number;
  /** Raised by the watchdog, and not yet by the patient's phone. */
  byServer: boolean;
}

/** One patient's records and status, locked. What is changed here is saved together or not at all. */
export interface Feed {
  readonly tx: Sql;
  readonly patientId: string;
  readonly seq: number;
  status: PatientStatus;
  silentAtMs: number | null;
  /** Fetches these records, so that `get` knows them. */
  load(ids: string[]): Promise<void>;
  get(id: string): Held | undefined;
  getAlarm(id: string): Held<RecordOf<'alarm'>> | undefined;
  /** Returns the place of this version in the feed. */
  put(record: SyncRecord, byServer?: boolean): number;
}

type FeedRow = Pick<Feed, 'seq' | 'status' | 'silentAtMs'>;

async function lockFeed(tx: Sql, userId: string): Promise<FeedRow> {
  const lock = sql`
    select seq::float8, status, silent_at_ms::float8 as "silentAtMs" from feeds
    where user_id = ${userId} for update`;
  const [row] = await executePrepared<FeedRow>(tx, lock);
  if (row) return row;
  await tx.insert(feeds).values({ userId }).onConflictDoNothing();
  return lockFeed(tx, userId);
}

/** `limit 1` makes it one index probe for each id, however stale the planner's statistics are. */
async function fetchHeld(tx: Sql, userId: string, ids: string[]): Promise<Held[]> {
  const { rows } = await tx.execute<{ record: SyncRecord; seq: number; byServer: boolean }>(sql`
    select held.* from json_array_elements_text(${JSON.stringify(ids)}::text::json) as wanted(id),
    lateral (
      select body as record, seq::float8, by_server as "byServer" from records
      where user_id = ${userId} and id = wanted.id limit 1
    ) as held`);
  return rows;
}

async function save(feed: Feed, changed: Held[], news: SQL[]): Promise<void> {
  const rows = changed.map(({ record, seq, byServer }) => ({
    id: record.id,
    type: record.type,
    at_ms: recordMs(record),
    seq,
    deleted: record.deleted,
    by_server: byServer,
    body: record,
  }));
  const statement = sql`
    with feed as (
      update feeds
      set seq = ${feed.seq}, silent_at_ms = ${feed.silentAtMs},
        status = ${JSON.stringify(feed.status)}::text::jsonb
      where user_id = ${feed.patientId}
    ), stored as (
      insert into records (user_id, id, type, at_ms, seq, first_seq, deleted, by_server, body)
      select ${feed.patientId}, id, type, at_ms, seq, seq, deleted, by_server, body
      from json_to_recordset(${JSON.stringify(rows)}::text::json) as sent(
        id text, type text, at_ms bigint, seq bigint, deleted boolean, by_server boolean, body json
      )
      on conflict (user_id, id) do update set
        at_ms = excluded.at_ms, seq = excluded.seq, deleted = excluded.deleted,
        by_server = excluded.by_server, body = excluded.body, changed_at = now()
    )
    ${news.length > 0 ? sql.join(news, sql` union all `) : sql`select`}`;
  await executePrepared(feed.tx, statement);
}

/**
 * The only way to write a patient's records. The lock is held until the commit, so places in the
 * feed become visible in order, and a reader's cursor can never step over an unfinished write.
 */
export function changeFeed<T>(
  database: Database,
  patientId: string,
  change: (feed: Feed) => T | Promise<T>,
): Promise<T> {
  return database.transaction(async (tx) => {
    const before = await lockFeed(tx, patientId);
    const known = new Map<string, Held>();
    const feed = {
      tx,
      patientId,
      seq: before.seq,
      status: { ...before.status },
      silentAtMs: before.silentAtMs,
      async load(ids) {
        const missing = ids.filter((id) => !known.has(id));
        if (missing.length === 0) return;
        for (const held of await fetchHeld(tx, patientId, missing)) known.set(held.record.id, held);
      },
      get: (id) => known.get(id),
      getAlarm(id) {
        const held = known.get(id);
        return held?.record.type === 'alarm' ? { ...held, record: held.record } : undefined;
      },
      put(record, byServer = false): number {
        known.set(record.id, { record, seq: ++feed.seq, byServer });
        return feed.seq;
      },
    } satisfies Feed;

    const result = await change(feed);

    const changed = [...known.values()].filter((held) => held.seq > before.seq);
    const statusChanged = !isDeepStrictEqual(feed.status, before.status);
    const news: SQL[] = [];
    if (changed.some((held) => held.record.type === 'alarm')) {
      news.push(notices('alarms', caregiversOf(patientId), user(patientId)));
    }
    if (statusChanged) news.push(notices('overview', caregiversOf(patientId)));
    if (changed.length > 0 || statusChanged || feed.silentAtMs !== before.silentAtMs) {
      await save(feed, changed, news);
    }
    return result;
  });
}
