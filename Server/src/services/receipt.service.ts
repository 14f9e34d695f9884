import { ACCESS_REMOVED, type Alarm, type AlarmReceipt, type Receipts } from '@companion/core';
import { and, eq, inArray, sql } from 'drizzle-orm';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';
import { shares } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { confirmEndedShares } from './ended-share.service';
import { changeFeed, type Feed } from './feed.service';
import { requireActiveShare } from './share.service';

const NO_SUCH_ALARM = 'There is no such alarm.';

/** Adds the caregiver to those lists of an alarm that lack them. */
function addToAudience(
  feed: Feed,
  alarmId: string,
  caregiverId: string,
  lists: ('receivedBy' | 'seenBy')[],
): void {
  const held = feed.getAlarm(alarmId);
  const lacking = lists.filter((list) => !held?.record.data[list]?.includes(caregiverId));
  if (!held || lacking.length === 0) return;
  const data = { ...held.record.data };
  for (const list of lacking) {
    data[list] = [...(data[list] ?? []), caregiverId].slice(-SERVER_LIMITS.itemsPerList);
  }
  feed.put({ ...held.record, data }, { byServer: held.byServer });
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
    addToAudience(feed, receipt.alarmId, caregiverId, ['receivedBy']);
    // The version that adds only their own receipt is no news to them.
    const seq = receipt.seq === held.seq ? feed.get(receipt.alarmId)?.seq : undefined;
    return [{ ...receipt, seq: seq ?? receipt.seq }];
  });
}

/** Records that these alarm versions, and word of these ended shares, are safely on the caller's phone. */
export async function confirm(
  runtime: Runtime,
  { userId, signInId, role }: Caller,
  { receipts, endedShareIds = [] }: Receipts,
): Promise<void> {
  const { db } = runtime;
  await confirmEndedShares(db, userId, endedShareIds);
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
    await storeReceipts(
      db,
      signInId,
      patientId,
      await changeFeed(runtime, patientId, mark, { ids }),
    );
  }
}

/** Ids are unique only within an account, so one id may name alarms of several patients. */
async function findOwner(db: Sql, caregiverId: string, alarmId: string): Promise<string> {
  const { rows } = await db.execute<{ patientId: string; active: boolean; found: boolean }>(sql`
    select patient_id as "patientId", bool_or(state = 'active') as active, (
      select type from records where user_id = patient_id and records.id = ${alarmId}
    ) = 'alarm' as found
    from shares where caregiver_id = ${caregiverId} group by patient_id`);
  const [owner, another] = rows.filter((row) => row.active && row.found);
  if (another) throw refusal(409, 'Several patients have an alarm with this id. Send patientId.');
  if (owner) return owner.patientId;
  // The answer must not tell a revoked caregiver which alarms exist.
  const allActive = rows.length > 0 && rows.every((row) => row.active);
  throw allActive ? refusal(404, NO_SUCH_ALARM) : refusal(403, ACCESS_REMOVED);
}

export async function markSeen(
  runtime: Runtime,
  caregiverId: string,
  alarmId: string,
  patientId?: string,
): Promise<Alarm> {
  const { db } = runtime;
  const userId = patientId ?? (await findOwner(db, caregiverId, alarmId));
  // Before the change, so that a stranger starts none; and within it, so that a revocation is final.
  await requireActiveShare(db, userId, caregiverId);
  async function mark(feed: Feed): Promise<Alarm> {
    await requireActiveShare(db, userId, caregiverId);
    addToAudience(feed, alarmId, caregiverId, ['receivedBy', 'seenBy']);
    const held = feed.getAlarm(alarmId);
    if (!held) throw refusal(404, NO_SUCH_ALARM);
    return { id: alarmId, userId, ...held.record.data };
  }
  return changeFeed(runtime, userId, mark, { ids: [alarmId] });
}
