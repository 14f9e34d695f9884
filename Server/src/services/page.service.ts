import { LIMITS, type RecordPage } from '@companion/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { serverMs } from '../config/clock.config';
import { prepare } from '../config/prepared.config';
import type { Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { bodyWithAge } from './age.service';
import { markIsLost } from './feed.service';

/** A pull of no more changes than this does not wait among other accounts' large requests. */
const FEW_CHANGES = 100;

/** Between the records of a page. JSON as it is stored holds no line break, so each can be found. */
export const SEPARATOR = ',\n';

/**
 * Keeps a value from the planner. Its statistics take a new account for a tiny one, and it would
 * then read and sort all of that account for every page, though an index has the order already.
 */
export const unknown = (value: Placeholder, type: 'text' | 'bigint'): SQL =>
  sql`(select ${value}::${sql.raw(type)})`;

/** Records are stored as the JSON that is sent, so the database only joins them. */
export function pageJson(bodies: string, rest: Omit<RecordPage, 'records'>): Buffer<ArrayBuffer> {
  const [start, end] = ['{"records":[', `],${JSON.stringify(rest).slice(1)}`];
  // Written in place, since joining the texts first would copy megabytes once more.
  const json = Buffer.allocUnsafe(
    start.length + Buffer.byteLength(bodies) + Buffer.byteLength(end),
  );
  let at = 0;
  for (const text of [start, bodies, end]) at += json.write(text, at);
  return json;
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
export async function feedEnd(
  db: Sql,
  userId: string,
  mark?: string,
): Promise<{ seq: number; mark?: string; isMarkLost: boolean }> {
  const [end] = await readFeedEnd(db, { userId, mark: mark ?? null });
  return end ? { ...end, mark: end.mark ?? undefined } : { seq: 0, isMarkLost: mark !== undefined };
}

const readChanges = prepare<
  { userId: string; after: number; upTo: number; limit: number; nowMs: number },
  { bodies: string | null; count: number; last: string | null }
>(
  (v) => sql`
    select string_agg(${bodyWithAge(v.nowMs)}, ${SEPARATOR}) as bodies, count(*)::int,
      max(seq)::text as last
    from (
      select body, since_ms, seq from records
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
): Promise<Buffer<ArrayBuffer>> {
  const { seq: upTo, mark, isMarkLost } = await feedEnd(db, userId, knownMark);
  const restarted = isMarkLost || since > upTo || undefined;
  const after = restarted ? 0 : since;
  const limit = LIMITS.pushRecords;
  const read = (): ReturnType<typeof readChanges> =>
    readChanges(db, { userId, after, upTo, limit, nowMs: serverMs() });
  const [page] =
    after === upTo ? [] : await (upTo - after > FEW_CHANGES ? queues.bulk(read) : read());
  const cursor = page?.count === limit ? (page.last ?? '') : String(upTo);
  const more = cursor !== String(upTo);
  return pageJson(page?.bodies ?? '', { cursor, more, mark, restarted });
}
