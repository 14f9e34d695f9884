import {
  LIMITS,
  recordMs,
  ACCESS_REMOVED,
  type RecordPage,
  type RecordType,
  type SyncRecord,
} from '@companion/core';
import { eq, sql, type Placeholder, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { SERVER_LIMITS } from '../config/limits.config';
import { prepare } from '../config/prepared.config';
import { refusal } from '../middleware/errors';
import { feeds } from '../schemas/tables.schema';
import type { Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { markIsLost } from './feed.service';

/** A pull of no more changes than this does not wait among other accounts' large requests. */
const FEW_CHANGES = 100;

/** Between the records of a page. JSON as it is stored holds no line break, so each can be found. */
const SEPARATOR = ',\n';

/**
 * Keeps a value from the planner. Its statistics take a new account for a tiny one, and it would
 * then read and sort all of that account for every page, though an index has the order already.
 */
const unknown = (value: Placeholder, type: 'text' | 'bigint'): SQL =>
  sql`(select ${value}::${sql.raw(type)})`;

/** Records are stored as the JSON that is sent, so the database only joins them. */
function pageJson(bodies: string, rest: Omit<RecordPage, 'records'>): string {
  return `{"records":[${bodies}],${JSON.stringify(rest).slice(1)}`;
}

export async function latestSeq(db: Sql, userId: string): Promise<number> {
  const [feed] = await db.select({ seq: feeds.seq }).from(feeds).where(eq(feeds.userId, userId));
  return feed?.seq ?? 0;
}

const readFeedEnd = prepare<
  { userId: string; mark: string | null },
  { seq: number; mark: string | null; isMarkLost: boolean }
>(
  ({ userId, mark }) => sql`
    select seq::float8, mark, ${markIsLost(mark)} as "isMarkLost" from feeds
    where user_id = ${userId}`,
);

/** The feed's last change, and whether the database has lost the one that `mark` names (S3). */
async function feedEnd(
  db: Sql,
  userId: string,
  mark: string | undefined,
): Promise<{ seq: number; mark?: string; isMarkLost: boolean }> {
  const [end] = await readFeedEnd(db, { userId, mark: mark ?? null });
  return end ? { ...end, mark: end.mark ?? undefined } : { seq: 0, isMarkLost: mark !== undefined };
}

const readChanges = prepare<
  { userId: string; after: number; upTo: number; limit: number },
  { bodies: string | null; count: number; last: string | null }
>(
  (v) => sql`
    select string_agg(body::text, ${SEPARATOR}) as bodies, count(*)::int, max(seq)::text as last
    from (
      select body, seq from records
      where user_id = ${unknown(v.userId, 'text')} and seq > 0 and not by_server
        and seq > ${unknown(v.after, 'bigint')} and seq <= ${unknown(v.upTo, 'bigint')}
      order by seq limit ${unknown(v.limit, 'bigint')}
    ) as page`,
);

/** The caller's records that changed after `since`, in the order of their changes. */
export async function pullPage(
  { db, queues }: Runtime,
  userId: string,
  since: number,
  knownMark?: string,
): Promise<string> {
  const { seq: upTo, mark, isMarkLost } = await feedEnd(db, userId, knownMark);
  const restarted = isMarkLost || since > upTo || undefined;
  const after = restarted ? 0 : since;
  const limit = LIMITS.pushRecords;
  const read = (): ReturnType<typeof readChanges> =>
    readChanges(db, { userId, after, upTo, limit });
  const [page] =
    after === upTo ? [] : await (upTo - after > FEW_CHANGES ? queues.bulk(read) : read());
  const cursor = page?.count === limit ? (page.last ?? '') : String(upTo);
  return pageJson(page?.bodies ?? '', { cursor, more: cursor !== String(upTo), mark, restarted });
}

export interface HistoryRequest {
  from?: string;
  to?: string;
  cursor?: string;
  types?: RecordType[];
  limit: number;
  mark?: string;
}

const historyCursorSchema = z.tuple([z.int(), z.string()]);
type HistoryPosition = z.infer<typeof historyCursorSchema>;

function historyCursor(body: string): string {
  const record = JSON.parse(body) as SyncRecord;
  return Buffer.from(JSON.stringify([recordMs(record), record.id])).toString('base64url');
}

function readHistoryCursor(cursor: string): HistoryPosition {
  try {
    return historyCursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refusal(400, 'cursor: Use the cursor of an earlier page.');
  }
}

type HistoryValues = Record<'patientId' | 'readerId' | 'beforeId' | 'types', string> &
  Record<'fromMs' | 'beforeMs' | 'limit', number>;

/** What the watchdog raised is for caregivers, so the patient's own read omits it. */
function historyQuery(v: Record<keyof HistoryValues, Placeholder>, ofTypes: SQL): SQL {
  const { historyBytes } = SERVER_LIMITS;
  return sql`
    select count, octet_length(bodies) > ${historyBytes} as "isCut",
      case when octet_length(bodies) > ${historyBytes} then left(bodies, ${historyBytes})
        else bodies end as bodies
    from (
      select string_agg(body::text, ${SEPARATOR}) as bodies, count(*)::int from (
        select body from records
        where user_id = ${unknown(v.patientId, 'text')} and not deleted ${ofTypes}
          and (not by_server or ${v.readerId}::text <> ${v.patientId}::text)
          and at_ms >= ${unknown(v.fromMs, 'bigint')}
          and (at_ms, id) < (${unknown(v.beforeMs, 'bigint')}, ${unknown(v.beforeId, 'text')})
        order by at_ms desc, id desc limit ${unknown(v.limit, 'bigint')}
      ) as page
    ) as joined
    where ${v.readerId}::text = ${v.patientId}::text or exists (
      select from shares
      where patient_id = ${v.patientId} and caregiver_id = ${v.readerId} and state = 'active')`;
}

type HistoryRow = { bodies: string | null; count: number; isCut: boolean | null };

const ofTypes = (types: Placeholder): SQL =>
  sql`and type = any((select string_to_array(${types}::text, ','))::text[])`;

const readAllTypes = prepare<HistoryValues, HistoryRow>((v) => historyQuery(v, sql``));
const readSeries = prepare<HistoryValues, HistoryRow>((v) => historyQuery(v, ofTypes(v.types)));
/** These have an index of their own, which steps over the readings between them. */
const readEvents = prepare<HistoryValues, HistoryRow>((v) =>
  historyQuery(v, sql`${ofTypes(v.types)} and type not in ('glucose', 'basalSpan')`),
);

/** Newest first, for the patient or an active caregiver. */
export async function historyPage(
  { db, queues }: Runtime,
  patientId: string,
  readerId: string,
  { from, to, cursor, types, limit, mark }: HistoryRequest,
): Promise<string> {
  const toMs = to ? Date.parse(to) : Number.MAX_SAFE_INTEGER;
  const position = cursor ? readHistoryCursor(cursor) : undefined;
  const [beforeMs, beforeId] = position && position[0] < toMs ? position : [toMs, ''];
  const fromMs = from ? Date.parse(from) : Number.MIN_SAFE_INTEGER;
  const hasSeries = types?.some((type) => type === 'glucose' || type === 'basalSpan');
  const read = types ? (hasSeries ? readSeries : readEvents) : readAllTypes;
  const values = {
    patientId,
    readerId,
    fromMs,
    beforeMs,
    beforeId,
    types: String(types),
    limit: limit + 1,
  };
  const [page] = await queues.bulk(() => read(db, values));
  if (!page) throw refusal(403, ACCESS_REMOVED);

  const joined = page.bodies ?? '';
  const more = page.count > limit || page.isCut === true;
  const bodies = more ? joined.slice(0, joined.lastIndexOf(SEPARATOR)) : joined;
  const last = bodies.slice(bodies.lastIndexOf('\n') + 1);
  const rest = { cursor: last ? historyCursor(last) : (cursor ?? ''), more };
  if (readerId !== patientId) return pageJson(bodies, rest);
  // Read after the page, so that the mark covers every record on it.
  const end = await feedEnd(db, patientId, mark);
  return pageJson(bodies, { ...rest, mark: end.mark, restarted: end.isMarkLost || undefined });
}
