import {
  ACCESS_REMOVED,
  recordMs,
  SECOND_MS,
  type RecordType,
  type SyncRecord,
} from '@companion/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import * as z from 'zod';
import { serverMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import { prepare } from '../config/prepared.config';
import { refusal } from '../middleware/errors';
import type { Bearer, Runtime } from '../types/app.types';
import { bodyWithAge } from './age.service';
import { feedEnd, PAGE_START, pageEnd, SEPARATOR, unknown } from './page.service';

/** Whoever asks for so many will want the next page too, so that is read while they take this one. */
const LARGE_PAGE = 1000;
const PAGES_READ_AHEAD = { max: 4, ttl: 5 * SECOND_MS, ttlAutopurge: true };

interface HistoryRequest {
  from?: string;
  to?: string;
  cursor?: string;
  types?: RecordType[];
  limit: number;
  mark?: string;
}

const historyCursorSchema = z.tuple([z.int(), z.string()]);
type HistoryPosition = z.infer<typeof historyCursorSchema>;

function positionOf(body: string): HistoryPosition {
  const record = JSON.parse(body) as SyncRecord;
  return [recordMs(record), record.id];
}

function historyCursor(position: HistoryPosition): string {
  return Buffer.from(JSON.stringify(position)).toString('base64url');
}

function readHistoryCursor(cursor: string): HistoryPosition {
  try {
    return historyCursorSchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw refusal(400, 'cursor: Use the cursor of an earlier page.');
  }
}

type HistoryValues = Record<
  'patientId' | 'readerId' | 'signInToken' | 'beforeId' | 'types',
  string
> &
  Record<'fromMs' | 'beforeMs' | 'limit', number>;
type TimedValues = HistoryValues & { nowMs: number };

/** What the watchdog raised is for caregivers, so the patient's own read omits it. */
function historyQuery(v: Record<keyof TimedValues, Placeholder>, ofTypes: SQL): SQL {
  const { historyBytes } = SERVER_LIMITS;
  return sql`
    select count, octet_length(bodies) > ${historyBytes} as "isCut",
      case when octet_length(bodies) > ${historyBytes} then left(bodies, ${historyBytes})
        else bodies end as bodies,
      (select mark from feeds where user_id = ${v.patientId}) as mark
    from (
      select string_agg(${bodyWithAge(v.nowMs)}, ${SEPARATOR}) as bodies, count(*)::int from (
        select body, since_ms from records
        where user_id = ${unknown(v.patientId, 'text')} and not deleted ${ofTypes}
          and (not by_server or ${v.readerId}::text <> ${v.patientId}::text)
          and at_ms >= ${unknown(v.fromMs, 'bigint')}
          and (at_ms, id) < (${unknown(v.beforeMs, 'bigint')}, ${unknown(v.beforeId, 'text')})
        order by at_ms desc, id desc limit ${unknown(v.limit, 'bigint')}
      ) as page
    ) as joined
    where exists (
      select from sign_ins
      where token = ${v.signInToken} and user_id = ${v.readerId} and expires_at > now()
    ) and (${v.readerId}::text = ${v.patientId}::text or exists (
      select from shares
      where patient_id = ${v.patientId} and caregiver_id = ${v.readerId} and state = 'active'))`;
}

type HistoryRow = {
  bodies: string | null;
  count: number;
  isCut: boolean | null;
  mark: string | null;
};

const ofTypes = (types: Placeholder): SQL =>
  sql`and type = any((select string_to_array(${types}::text, ','))::text[])`;

const readAllTypes = prepare<TimedValues, HistoryRow>((v) => historyQuery(v, sql``));
const readSeries = prepare<TimedValues, HistoryRow>((v) => historyQuery(v, ofTypes(v.types)));
/** These have an index of their own, which steps over the readings between them. */
const readEvents = prepare<TimedValues, HistoryRow>((v) =>
  historyQuery(v, sql`${ofTypes(v.types)} and type not in ('glucose', 'basalSpan')`),
);

interface Page {
  /** The reply up to the end of its records. */
  start: Buffer;
  last?: HistoryPosition;
  more: boolean;
  /** The feed's mark when it was read. */
  mark: string | null;
}

function toPage({ bodies: joined, count, isCut, mark }: HistoryRow, limit: number): Page {
  const more = count > limit || isCut === true;
  const bodies = (more ? joined?.slice(0, joined.lastIndexOf(SEPARATOR)) : joined) ?? '';
  const last = bodies ? positionOf(bodies.slice(bodies.lastIndexOf('\n') + 1)) : undefined;
  return { start: Buffer.from(PAGE_START + bodies), last, more, mark };
}

/** Newest first, for the patient or an active caregiver. */
type History = (
  patientId: string,
  reader: Bearer,
  request: HistoryRequest,
) => Promise<Buffer<ArrayBuffer>>;

export function createHistory({ db, queues }: Runtime): History {
  const readAhead = new LRUCache<string, Promise<Page | undefined>>(PAGES_READ_AHEAD);

  /** A page that was read ahead stands only if its reader still has access and no record has changed. */
  async function takeReadAhead(values: HistoryValues): Promise<Page | undefined> {
    const key = JSON.stringify(values);
    const page = await readAhead.get(key);
    if (!page) return undefined;
    readAhead.delete(key);
    const [now] = await readAllTypes(db, { ...values, limit: 0, nowMs: 0 });
    return now?.mark === page.mark ? page : undefined;
  }

  return async (patientId, reader, { from, to, cursor, types, limit, mark }) => {
    const { userId: readerId, signInToken } = reader;
    const toMs = to ? Date.parse(to) : Number.MAX_SAFE_INTEGER;
    const fromMs = from ? Date.parse(from) : Number.MIN_SAFE_INTEGER;
    const wanted = { patientId, readerId, fromMs, types: String(types), limit: limit + 1 };
    const before = ([beforeMs, beforeId]: HistoryPosition): HistoryValues => ({
      ...wanted,
      signInToken,
      beforeMs,
      beforeId,
    });
    const hasSeries = types?.some((type) => type === 'glucose' || type === 'basalSpan');
    const statement = types ? (hasSeries ? readSeries : readEvents) : readAllTypes;
    async function read(values: HistoryValues): Promise<Page> {
      const [row] = await queues.bulk(() => statement(db, { ...values, nowMs: serverMs() }));
      if (!row) throw refusal(403, ACCESS_REMOVED);
      return toPage(row, limit);
    }

    const position = cursor ? readHistoryCursor(cursor) : undefined;
    const values = before(position && position[0] < toMs ? position : [toMs, '']);
    const { start, last, more } = (await takeReadAhead(values)) ?? (await read(values));
    if (last && more && limit >= LARGE_PAGE) {
      // If this fails, the request for that page reads it itself, and reports the cause.
      const reading = read(before(last)).catch(() => undefined);
      readAhead.set(JSON.stringify(before(last)), reading);
    }
    // Read after the page, so that the mark covers every record on it.
    const end = readerId === patientId ? await feedEnd(db, patientId, mark) : undefined;
    const rest = {
      cursor: last ? historyCursor(last) : (cursor ?? ''),
      more,
      mark: end?.mark,
      restarted: end?.isMarkLost || undefined,
    };
    return Buffer.concat([start, Buffer.from(pageEnd(rest))]);
  };
}
