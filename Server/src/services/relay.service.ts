import {
  ACCESS_REMOVED,
  ALARMS_PER_MESSAGE,
  type Alarm,
  type AlarmDelivery,
  type AlarmReceipt,
  type RecordOf,
  type StreamMessage,
} from '@companion/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { executePrepared } from '../config/prepared.config';
import { refusal } from '../middleware/errors';
import { receipts as receiptTable, shares } from '../schemas/tables.schema';
import type { Caller } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { changeFeed, type Feed } from './feed.service';
import { listPatients, listShares, requireActiveShare } from './share.service';

/** An alarm waits this long for a caregiver who is away. After that it is only in the history. */
export const RELAY_WINDOW = sql`interval '30 days'`;

export async function overviewFor(db: Sql, caller: Caller): Promise<StreamMessage> {
  return caller.role === 'patient'
    ? { kind: 'shares', shares: await listShares(db, caller) }
    : { kind: 'patients', patients: await listPatients(db, caller.userId) };
}

/** Written into the query, since a plan made without knowing the limit is a poor one. */
const PAGE_SIZE = sql.raw(String(ALARMS_PER_MESSAGE));

type WaitingRow = Record<'source' | 'patientId', string> & {
  seq: number;
  record: RecordOf<'alarm'>;
};

/**
 * The alarm versions that this sign-in has not confirmed, in the order of their changes. It reads
 * through the shares as they stand, so a revocation takes effect at once. A new sign-in is owed
 * the last day, and anything older that reached none of the caregiver's phones.
 *
 * `sent` holds, for each source, the place up to which a socket has already been served.
 */
export async function waitingAlarms(
  db: Sql,
  { userId, signInId, role }: Caller,
  sent: Record<string, number> | 'newest',
): Promise<AlarmDelivery[]> {
  const sources =
    role === 'patient'
      ? sql`select ${userId}::text, ${userId}::text, 0, '{}'::text[]`
      : sql`select id, patient_id, start_seq, carried_alarm_ids from shares
            where caregiver_id = ${userId} and state = 'active'`;
  const owed =
    role === 'patient'
      ? sql`not by_server and changed_at > now() - interval '1 day'`
      : sql`changed_at > now() - ${RELAY_WINDOW} and (
              changed_at > now() - interval '1 day' or confirmed.seq is not null
              or not coalesce((body->'data'->'receivedBy')::jsonb ? ${userId}, false))`;
  const places = JSON.stringify(sent === 'newest' ? {} : sent);
  const order = sent === 'newest' ? sql`desc` : sql`asc`;

  const query = sql`
    select source.id as source, patient_id as "patientId", alarm.seq::float8, body as record
    from (${sources}) as source(id, patient_id, start_seq, carried_ids),
    lateral (
      select records.seq, body from records
      left join lateral (
        select seq from receipts
        where sign_in_id = ${signInId} and receipts.source = source.id and alarm_id = records.id
        limit 1
      ) as confirmed on true
      where user_id = patient_id and type = 'alarm'
        and records.seq > coalesce((${places}::text::json->>source.id)::bigint, 0)
        and (first_seq > start_seq or records.id = any(carried_ids))
        and records.seq > coalesce(confirmed.seq, 0) and ${owed}
      order by records.seq ${order} limit ${PAGE_SIZE}
    ) as alarm
    order by alarm.seq ${order} limit ${PAGE_SIZE}`;
  const rows = await executePrepared<WaitingRow>(db, query);
  if (sent === 'newest') rows.reverse();
  return rows.map(({ source, patientId, seq, record }) => ({
    patientId,
    record,
    receipt: { source, alarmId: record.id, seq },
  }));
}

/** Adds the caregiver to those lists of an alarm that lack them. */
function enlist(
  feed: Feed,
  alarmId: string,
  caregiverId: string,
  lists: ('receivedBy' | 'seenBy')[],
): void {
  const held = feed.getAlarm(alarmId);
  const lacking = lists.filter((list) => !held?.record.data[list]?.includes(caregiverId));
  if (!held || lacking.length === 0) return;
  const data = { ...held.record.data };
  for (const list of lacking) data[list] = [...(data[list] ?? []), caregiverId];
  feed.put({ ...held.record, data }, held.byServer);
}

async function storeReceipts(db: Sql, signInId: string, receipts: AlarmReceipt[]): Promise<void> {
  // One statement cannot write a row twice, and a fixed order keeps two from deadlocking.
  const latest = new Map(receipts.toSorted((a, b) => a.seq - b.seq).map((r) => [r.alarmId, r]));
  const rows = [...latest.values()].sort((a, b) => a.alarmId.localeCompare(b.alarmId));
  if (rows.length === 0) return;
  await db
    .insert(receiptTable)
    .values(rows.map((receipt) => ({ ...receipt, signInId })))
    .onConflictDoUpdate({
      target: [receiptTable.signInId, receiptTable.source, receiptTable.alarmId],
      set: { seq: sql`greatest(receipts.seq, excluded.seq)`, createdAt: sql`now()` },
    });
}

async function confirmShared(feed: Feed, caller: Caller, receipts: AlarmReceipt[]): Promise<void> {
  await feed.load(receipts.map((receipt) => receipt.alarmId));
  const confirmed = receipts.flatMap((receipt) => {
    const held = feed.getAlarm(receipt.alarmId);
    if (!held || receipt.seq > held.seq) return [];
    enlist(feed, receipt.alarmId, caller.userId, ['receivedBy']);
    // The version that adds only their own receipt is no news to them.
    const seq = receipt.seq === held.seq ? feed.get(receipt.alarmId)?.seq : undefined;
    return [{ ...receipt, seq: seq ?? receipt.seq }];
  });
  await storeReceipts(feed.tx, caller.signInId, confirmed);
}

/** Records that these versions are safely on the caller's phone. */
export async function confirm(
  database: Database,
  caller: Caller,
  receipts: AlarmReceipt[],
): Promise<void> {
  const from = (source: string): AlarmReceipt[] => receipts.filter((r) => r.source === source);
  if (caller.role === 'patient') {
    return storeReceipts(database.db, caller.signInId, from(caller.userId));
  }
  const sources = receipts.map((receipt) => receipt.source);
  const own = and(eq(shares.caregiverId, caller.userId), eq(shares.state, 'active'));
  const through = await database.db
    .select({ id: shares.id, patientId: shares.patientId })
    .from(shares)
    .where(and(own, inArray(shares.id, sources)));
  for (const { id, patientId } of through) {
    await changeFeed(database, patientId, (feed) => confirmShared(feed, caller, from(id)));
  }
}

/** Ids are unique only within an account, so one id may name alarms of several patients. */
async function findOwner(db: Sql, caregiverId: string, alarmId: string): Promise<string> {
  const { rows } = await db.execute<{ patientId: string; active: boolean; found: boolean }>(sql`
    select patient_id as "patientId", bool_or(state = 'active') as active, exists (
      select from records where user_id = patient_id and records.id = ${alarmId} and type = 'alarm'
    ) as found
    from shares where caregiver_id = ${caregiverId} group by patient_id`);
  const [owner, another] = rows.filter((row) => row.active && row.found);
  if (another) throw refusal(409, 'Several patients have an alarm with this id. Send patientId.');
  if (owner) return owner.patientId;
  // The answer must not tell a revoked caregiver which alarms exist.
  const allActive = rows.length > 0 && rows.every((row) => row.active);
  throw allActive ? refusal(404, 'There is no such alarm.') : refusal(403, ACCESS_REMOVED);
}

export async function markSeen(
  database: Database,
  caregiverId: string,
  alarmId: string,
  patientId?: string,
): Promise<Alarm> {
  const userId = patientId ?? (await findOwner(database.db, caregiverId, alarmId));
  // Before the lock, so that a stranger takes none; and under it, so that a revocation is final.
  await requireActiveShare(database.db, userId, caregiverId);
  return changeFeed(database, userId, async (feed) => {
    await requireActiveShare(feed.tx, userId, caregiverId);
    await feed.load([alarmId]);
    enlist(feed, alarmId, caregiverId, ['receivedBy', 'seenBy']);
    const held = feed.getAlarm(alarmId);
    if (!held) throw refusal(404, 'There is no such alarm.');
    return { id: alarmId, userId, ...held.record.data };
  });
}
