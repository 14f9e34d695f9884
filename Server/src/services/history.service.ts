import {
  ACCESS_REMOVED,
  recordMs,
  SECOND_MS,
  type HistoryQuery,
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
import { markIsLost } from './feed.service';
import { pageJson, SEPARATOR, unknown } from './page.service';

/** Whoever asks for so many will want the next page too, so that is read while they take this one. */
const LARGE_PAGE = 1000;
const PAGES_READ_AHEAD = { max: 4, ttl: 5 * SECOND_MS, ttlAutopurge: true };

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

type PageKey = Record<'patientId' | 'readerId' | 'signInToken' | 'beforeId' | 'types', string> &
  Record<'fromMs' | 'beforeMs' | 'limit', number>;
type HistoryValues = PageKey & { nowMs: number; mark: string | null };

/** What the watchdog raised is for caregivers, so the patient's own read omits it. */
function historyQuery(v: Record<keyof HistoryValues, Placeholder>, ofTypes: SQL): SQL {
  const { historyBytes } = SERVER_LIMITS;
  return sql`
    select count, octet_length(bodies) > ${historyBytes} as "isCut",
      case when octet_length(bodies) > ${historyBytes} then left(bodies, ${historyBytes})
        else bodies end as bodies,
      feeds.mark, ${markIsLost(v.mark)} as "isMarkLost"
    from (
      select string_agg(${bodyWithAge(v.nowMs)}, ${SEPARATOR}) as bodies, count(*)::int from (
        select body, since_ms from records
        where user_id = ${unknown(v.patientId, 'text')} and not deleted ${ofTypes}
          and (not by_server or ${v.readerId}::text <> ${v.patientId}::text)
          and at_ms >= ${unknown(v.fromMs, 'bigint')}
          and (at_ms, id) < (${unknown(v.beforeMs, 'bigint')}, ${unknown(v.beforeId, 'text')})
        order by at_ms desc, id desc limit ${unknown(v.limit, 'bigint')}
      ) as page
    ) as joined left join feeds on feeds.user_id = ${v.patientId}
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
  isMarkLost: boolean;
};

const ofTypes = (types: Placeholder): SQL =>
  sql`and type = any((select string_to_array(${types}::text, ','))::text[])`;

const readAllTypes = prepare<HistoryValues, HistoryRow>((v) => historyQuery(v, sql``));
const readSeries = prepare<HistoryValues, HistoryRow>((v) => historyQuery(v, ofTypes(v.types)));
/** These have an index of their own, which steps over the readings between them. */
const readEvents = prepare<HistoryValues, HistoryRow>((v) =>
  historyQuery(v, sql`${ofTypes(v.types)} and type not in ('glucose', 'basalSpan')`),
);

interface Page extends Pick<HistoryRow, 'mark' | 'isMarkLost'> {
  json: Buffer<ArrayBuffer>;
  /** Where the next page begins, if there is one. */
  next?: HistoryPosition;
}

function toPage(row: HistoryRow, key: PageKey, cursor = ''): Page {
  const { bodies: joined, mark, isMarkLost } = row;
  // One record more than the page holds was asked for.
  const more = row.count === key.limit || row.isCut === true;
  const bodies = (more ? joined?.slice(0, joined.lastIndexOf(SEPARATOR)) : joined) ?? '';
  const last = bodies ? positionOf(bodies.slice(bodies.lastIndexOf('\n') + 1)) : undefined;
  const own = key.readerId === key.patientId ? row : undefined;
  const json = pageJson(bodies, {
    cursor: last ? historyCursor(last) : cursor,
    more,
    mark: own?.mark ?? undefined,
    restarted: own?.isMarkLost || undefined,
  });
  return { json, next: more ? last : undefined, mark, isMarkLost };
}

/** Newest first, for the patient or an active caregiver. */
type History = (patientId: string, reader: Bearer, query: HistoryQuery) => Promise<Page['json']>;

export function createHistory({ db, queues }: Runtime): History {
  const readAhead = new LRUCache<string, Promise<Page | undefined>>(PAGES_READ_AHEAD);

  /** A page that was read ahead stands only if its reader still has access and no record has changed. */
  async function takeReadAhead(key: PageKey, mark: string | null): Promise<Page | undefined> {
    const page = await readAhead.get(JSON.stringify(key));
    if (!page) return undefined;
    readAhead.delete(JSON.stringify(key));
    const [now] = await readAllTypes(db, { ...key, mark, limit: 0, nowMs: 0 });
    return now?.mark === page.mark && now.isMarkLost === page.isMarkLost ? page : undefined;
  }

  return async (patientId, { userId: readerId, signInToken }, query) => {
    const { from, to, cursor, types, mark = null } = query;
    const toMs = to ? Date.parse(to) : Number.MAX_SAFE_INTEGER;
    const fromMs = from ? Date.parse(from) : Number.MIN_SAFE_INTEGER;
    if (fromMs > toMs) throw refusal(400, 'to: This is earlier than from.');
    const limit = Math.min(query.limit ?? Infinity, SERVER_LIMITS.historyRecords) + 1;
    const wanted = { patientId, readerId, signInToken, fromMs, types: String(types), limit };
    function before([beforeMs, beforeId]: HistoryPosition): PageKey {
      return { ...wanted, beforeMs, beforeId };
    }
    const hasSeries = types?.some((type) => type === 'glucose' || type === 'basalSpan');
    const readSome = hasSeries ? readSeries : readEvents;
    const statement = types ? readSome : readAllTypes;
    async function read(key: PageKey): Promise<Page> {
      const [row] = await queues.bulk(() => statement(db, { ...key, mark, nowMs: serverMs() }));
      if (!row) throw refusal(403, ACCESS_REMOVED);
      return toPage(row, key, cursor);
    }

    const position = cursor ? readHistoryCursor(cursor) : undefined;
    const key = before(position && position[0] < toMs ? position : [toMs, '']);
    const { json, next } = (position && (await takeReadAhead(key, mark))) ?? (await read(key));
    if (next && limit > LARGE_PAGE) {
      // If this fails, the request for that page reads it itself, and reports the cause.
      const reading = read(before(next)).catch(() => undefined);
      readAhead.set(JSON.stringify(before(next)), reading);
    }
    return json;
  };
}
