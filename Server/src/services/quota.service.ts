import type { SyncRecord } from '@companion/core';
import { sql } from 'drizzle-orm';
import { SERVER_LIMITS } from '../config/limits.config';
import type { Rejection } from '../schemas/upload.schema';
import type { Runtime } from '../types/app.types';
import type { Feed } from './feed.service';

export const ACCOUNT_FULL: Rejection = {
  code: 'accountFull',
  reason: 'This account has reached its limit on stored records. Alarms are still taken.',
};

const { accountBytes } = SERVER_LIMITS;
/** How far past the limit alarms and new versions of stored records can take an account. */
const HEADROOM = 1.1;
/** The largest alarm is no more than this many times the size of the smallest. */
const SIZE_RATIO = 40;
const MOST_DROPPED = 5000;

/** A full account is refused new records, but never an alarm or a deletion. */
export function isOverQuota(feed: Feed, record: SyncRecord): boolean {
  if (feed.bytes < accountBytes || record.type === 'alarm') return false;
  if (!feed.get(record.id)) return true;
  return !record.deleted && feed.bytes >= accountBytes * HEADROOM;
}

/** Since alarms are never refused, past the headroom each new one displaces the oldest. */
export async function makeRoomForAlarms(
  { db, queues }: Runtime,
  patientId: string,
  bytes: number,
  added: number,
): Promise<void> {
  if (bytes < accountBytes * HEADROOM || added === 0) return;
  const alarms = sql`from records where user_id = ${patientId} and type = 'alarm'`;
  const statement = sql`
    with dropped as (
      delete from records where user_id = ${patientId} and id = any(array(
        select id ${alarms} and seq <= (
          select seq ${alarms} order by seq desc offset ${SERVER_LIMITS.waitingAlarms} limit 1)
        order by seq limit ${Math.min(added * SIZE_RATIO, MOST_DROPPED)}))
      returning octet_length(body::text) as bytes
    )
    update feeds
    set version = version + 1, bytes = bytes - (select coalesce(sum(bytes), 0) from dropped)
    where user_id = ${patientId}`;
  await queues.feed(patientId)(() => db.execute(statement));
}
