import {
  ACCESS_REMOVED,
  DAY_MS,
  isSame,
  toIso,
  type Alarm,
  type AlarmData,
  type AlarmReceipt,
  type Receipts,
} from '@companion/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { heldMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';
import { endedShares, shares, users } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { forgetEndings } from './ended-share.service';
import { changeFeed, type Feed, type HeldAlarm } from './feed.service';
import { NOT_YET_STORED } from './relay.service';

const NO_SUCH_ALARM = 'There is no such alarm.';

function including(ids: string[] = [], id: string): string[] {
  return ids.includes(id) ? ids : [...ids, id].slice(-SERVER_LIMITS.itemsPerList);
}

function amend(feed: Feed, held: HeldAlarm, change: Partial<AlarmData>): AlarmData {
  const { record, byServer, sinceMs } = held;
  const data = { ...record.data, ...change };
  if (!isSame(data, record.data)) feed.put({ ...record, data }, { byServer, sinceMs });
  return data;
}

/** Only for versions that exist, so that a made-up receipt takes no room and hides no later alarm. */
async function storeReceipts(
  db: Sql,
  signInId: string,
  patientId: string,
  receipts: AlarmReceipt[],
): Promise<void> {
  if (receipts.length === 0) return;
  // One statement cannot write a row twice, and a fixed order keeps two from deadlocking.
  await db.execute(sql`
    insert into receipts (sign_in_id, source, alarm_id, seq)
    select ${signInId}, source, "alarmId", max(sent.seq)
    from json_to_recordset(${JSON.stringify(receipts)}::text::json)
      as sent(source text, "alarmId" text, seq bigint),
    lateral (
      select seq, type from records where user_id = ${patientId} and id = "alarmId" limit 1
    ) as held
    where held.type = 'alarm' and sent.seq <= held.seq
    group by source, "alarmId" order by "alarmId"
    on conflict (sign_in_id, source, alarm_id) do update
    set seq = greatest(receipts.seq, excluded.seq), created_at = now()`);
}

function markReceived(feed: Feed, caregiverId: string, receipts: AlarmReceipt[]): AlarmReceipt[] {
  return receipts.flatMap((receipt) => {
    const held = feed.getAlarm(receipt.alarmId);
    if (!held || receipt.seq > held.seq) return [];
    amend(feed, held, { receivedBy: including(held.record.data.receivedBy, caregiverId) });
    // The version that adds only their own receipt is no news to them.
    const seq = receipt.seq === held.seq ? feed.get(receipt.alarmId)?.seq : undefined;
    return [{ ...receipt, seq: seq ?? receipt.seq }];
  });
}

/** Records that these alarm versions, and word of these ended shares, are safely on the caller's phone. */
export async function confirm(
  runtime: Runtime,
  { userId, signInId, role }: Caller,
  { receipts: sent, endedShareIds }: Receipts,
): Promise<void> {
  const { db } = runtime;
  if (endedShareIds) await forgetEndings(db, userId, inArray(endedShares.shareId, endedShareIds));
  const receipts = sent.filter(({ seq }) => seq !== NOT_YET_STORED);
  if (receipts.length === 0) return;
  const from = (source: string): AlarmReceipt[] => receipts.filter((r) => r.source === source);
  if (role === 'patient') return storeReceipts(db, signInId, userId, from(userId));

  const sources = receipts.map((receipt) => receipt.source);
  const own = and(eq(shares.caregiverId, userId), eq(shares.state, 'active'));
  const through = await db
    .select({ id: shares.id, patientId: shares.patientId })
    .from(shares)
    .where(and(own, inArray(shares.id, sources)));
  for (const { id, patientId } of through) {
    const ids = from(id).map((receipt) => receipt.alarmId);
    const mark = (feed: Feed): AlarmReceipt[] => markReceived(feed, userId, from(id));
    const marked = await changeFeed(runtime, patientId, mark, { ids });
    await storeReceipts(db, signInId, patientId, marked);
  }
}

/** Ids are unique only within an account, so one id may name alarms of several patients. */
async function findOwner(
  db: Sql,
  caregiverId: string,
  alarmId: string,
  patientId: string | null = null,
): Promise<string> {
  const { rows } = await db.execute<{ patientId: string; active: boolean; found: boolean }>(sql`
    select patient_id as "patientId", bool_or(state = 'active') as active, (
      select type from records where user_id = patient_id and records.id = ${alarmId}
    ) = 'alarm' as found
    from shares where caregiver_id = ${caregiverId}
      and patient_id = coalesce(${patientId}, patient_id) group by patient_id`);
  const [owner, another] = rows.filter((row) => row.active && row.found);
  if (another) throw refusal(409, 'Several patients have an alarm with this id. Send patientId.');
  if (owner) return owner.patientId;
  // The answer must not tell a revoked caregiver which alarms exist.
  const allActive = rows.length > 0 && rows.every((row) => row.active);
  throw allActive ? refusal(404, NO_SUCH_ALARM) : refusal(403, ACCESS_REMOVED);
}

/** Notes the caregiver's answer, given `agoMs` ago, in place of any earlier one of theirs (A9). */
export async function markSeen(
  runtime: Runtime,
  caregiverId: string,
  alarmId: string,
  { patientId, agoMs }: { patientId?: string; agoMs?: number },
): Promise<Alarm> {
  const { db } = runtime;
  const userId = await findOwner(db, caregiverId, alarmId, patientId);
  const [caregiver] = await db.select().from(users).where(eq(users.id, caregiverId));
  function mark(feed: Feed): Alarm {
    // Checked again within the change, so that a revocation is final.
    if (!feed.caregiverIds.includes(caregiverId)) throw refusal(403, ACCESS_REMOVED);
    const held = feed.getAlarm(alarmId);
    if (!held || !caregiver) throw refusal(404, NO_SUCH_ALARM);
    const { seenBy, receivedBy, answers = [] } = held.record.data;
    const ageMs = heldMs(held.sinceMs ?? Infinity);
    // An answer that carries over from an earlier alarm of the episode lies before this one (A4).
    const afterMs = Math.max(-DAY_MS, Math.round(ageMs - (agoMs ?? 0)));
    const who = { userId: caregiverId, displayName: caregiver.name };
    const answer = { ...who, answeredAt: toIso(Date.now() - ageMs + afterMs), afterMs };
    const others = answers.filter((other) => other.userId !== caregiverId);
    const data = amend(feed, held, {
      seenBy: including(seenBy, caregiverId),
      receivedBy: including(receivedBy, caregiverId),
      answers: [...others, answer].slice(-SERVER_LIMITS.sharesPerPatient),
    });
    return { id: alarmId, userId, ...data };
  }
  return changeFeed(runtime, userId, mark, { ids: [alarmId] });
}
