import { LIMITS, recordTime, type RecordType, type SyncRecord } from '@companion/core';
import { eq, inArray, sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { refusal } from '../middleware/errors';
import { feeds, records } from '../schemas/tables.schema';
import type { Sql } from '../types/database.types';

export interface HistoryRequest {
  from?: string;
  to?: string;
  cursor?: string;
  types?: RecordType[];
  limit: number;
}

const historyCursorSchema = z.tuple([z.int(), z.string()]);

/** Records are stored as the JSON that is sent, so a page is only joined. */
function pageJson(rows: { body: string }[], cursor: string, more: boolean): string {
  const bodies = rows.map((row) => row.body).join(',');
  return `{"records":[${bodies}],"cursor":${JSON.stringify(cursor)},"more":${more}}`;
}

export async function latestSeq(db: Sql, userId: string): Promise<number> {
  const [feed] = await db.select({ seq: feeds.seq }).from(feeds).where(eq(feeds.userId, userId));
  return feed?.seq ?? 0;
}

/** The caller's records that changed after `since`, in the order of their changes. */
export async function pullPage(db: Sql, userId: string, since: number): Promise<string> {
  const latest = await latestSeq(db, userId);
  // Only a database restored from a backup is behind a cursor, and then anything may be new.
  const after = since > latest ? 0 : since;
  if (after === latest) return pageJson([], String(latest), false);

  const { rows } = await db.execute<{ body: string; seq: string }>(sql`
    select body::text, seq::text as seq from records
    where user_id = ${userId} and seq > ${after} and seq <= ${latest} and not by_server
    order by records.seq limit ${LIMITS.pushRecords + 1}`);
  const more = rows.length > LIMITS.pushRecords;
  if (more) rows.pop();
  return pageJson(rows, (more && rows.at(-1)?.seq) || String(latest), more);
}

function historyCursor(body: string): string {
  const record = JSON.parse(body) as SyncRecord;
  const position = JSON.stringify([Date.parse(recordTime(record)), record.id]);
  return Buffer.from(position).toString('base64url');
}

function olderThan(cursor: string): SQL {
  try {
    const position: unknown = JSON.parse(Buffer.from(cursor, 'base64url').toString());
    const [atMs, id] = historyCursorSchema.parse(position);
    return sql`(at_ms, id) < (${atMs}, ${id})`;
  } catch {
    throw refusal(400, 'cursor: Use the cursor of an earlier page.');
  }
}

/** Newest first. What the watchdog raised is for caregivers, so the patient's own read omits it. */
export async function historyPage(
  db: Sql,
  patientId: string,
  readerId: string,
  { from, to, cursor, types, limit }: HistoryRequest,
): Promise<string> {
  const conditions = [sql`user_id = ${patientId} and not deleted`];
  if (readerId === patientId) conditions.push(sql`not by_server`);
  if (from) conditions.push(sql`at_ms >= ${Date.parse(from)}`);
  if (to) conditions.push(sql`at_ms < ${Date.parse(to)}`);
  if (cursor) conditions.push(olderThan(cursor));
  if (types) conditions.push(inArray(records.type, types));

  const { rows } = await db.execute<{ body: string }>(sql`
    select body::text from records where ${sql.join(conditions, sql` and `)}
    order by at_ms desc, id desc limit ${limit + 1}`);
  const more = rows.length > limit;
  if (more) rows.pop();
  const last = rows.at(-1);
  return pageJson(rows, last ? historyCursor(last.body) : (cursor ?? ''), more);
}
