import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  ACCESS_REMOVED,
  isEditable,
  isRealDevice,
  isSame,
  isSimulated,
  supersedes,
  toIso,
  versionRank,
  type PushReply,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { heldMs } from '../config/clock.config';
import { changeTimeMs } from '../config/timing.config';
import { refusal } from '../middleware/errors';
import {
  readUpload,
  sentId,
  type PushBody,
  type Rejection,
  type Upload,
} from '../schemas/upload.schema';
import type { Arrival, Runtime } from '../types/app.types';
import { sinceMsOf, withAge } from './age.service';
import { takeReport } from './dosing-phone.service';
import { changeFeed, type Feed } from './feed.service';
import { ACCOUNT_FULL, isOverQuota, makeRoomForAlarms } from './quota.service';
import { NOT_YET_STORED } from './relay.service';

/** An alarm needs about ten turns of the event loop, and may wait this long for each. */
const CHECK_SLICE_MS = 5;
/** The database cannot even be asked for such an id. Its record is refused. */
const UNSTORABLE_ID = /\0|\p{Surrogate}/u;

const SIMULATED: Rejection = {
  code: 'simulated',
  reason: 'This account has a real device, so it takes no simulated records.',
};
const CONFLICT: Rejection = {
  code: 'conflict',
  reason: 'updatedAt: Another version has this time. Give a change a later one.',
};

/** The version to store, why it is refused, or nothing if the held one stands. */
type Verdict = SyncRecord | Rejection | undefined;

/** Who has an alarm and who has seen it is the server's to say, whatever the phone sent. */
function withAudience(sent: RecordOf<'alarm'>, held?: RecordOf<'alarm'>): RecordOf<'alarm'> {
  const { seenBy = [], receivedBy, answers, endedAt } = held?.data ?? {};
  // A new phone may have ended it, which the sender need not know yet (B6).
  const kept = { seenBy, receivedBy, answers, endedAt: sent.data.endedAt ?? endedAt };
  return { ...sent, data: { ...sent.data, ...kept } };
}

/** As `judge`, for what a person wrote. */
function judgeEdit(sent: SyncRecord, held?: SyncRecord): Verdict {
  const heldMs = held ? versionRank(held) : -Infinity;
  const atMs = changeTimeMs(sent.updatedAt, heldMs);
  if (atMs !== versionRank(sent)) return { ...sent, updatedAt: toIso(atMs) };
  if (!held || supersedes(sent, held)) return sent;
  const differsAtSameTime =
    atMs === heldMs && !sent.deleted && (held.deleted || !isSame(sent.data, held.data));
  return differsAtSameTime ? CONFLICT : undefined;
}

function judge(feed: Feed, upload: Upload): Verdict {
  if (upload.kind === 'invalid') return { code: upload.code, reason: upload.reason };
  const { record: held, byServer } = feed.get(upload.id) ?? {};
  const { type } = upload.kind === 'record' ? upload.record : upload;
  if (held && held.type !== type) {
    return { code: 'idTaken', reason: `This id belongs to a ${held.type} record.` };
  }

  const sent =
    upload.kind === 'record'
      ? upload.record
      : held && { ...held, deleted: true, updatedAt: upload.updatedAt };
  if (!sent) return undefined;
  if (isEditable(sent.type)) return judgeEdit(sent, held);
  if (held && !byServer && !supersedes(sent, held)) return undefined;
  return sent.type === 'alarm' ? withAudience(sent, feed.getAlarm(sent.id)?.record) : sent;
}

/** Pauses now and then, since a thousand faulty records can take a second to check. */
async function readUploads(records: unknown[]): Promise<Upload[]> {
  const uploads: Upload[] = [];
  let pauseAtMs = performance.now() + CHECK_SLICE_MS;
  for (const record of records) {
    uploads.push(readUpload(record));
    if (performance.now() < pauseAtMs) continue;
    await nextTurn();
    pauseAtMs = performance.now() + CHECK_SLICE_MS;
  }
  return uploads;
}

/**
 * Only for an alarm that a phone sent and the server has accepted. If storing it fails, the phone
 * sends the same one again, so no caregiver is left with an alarm that nothing will end.
 */
function relayEarly({ newAlarms }: Runtime, feed: Feed, record: RecordOf<'alarm'>): void {
  const { patientId, caregiverIds } = feed;
  const receipt = { source: patientId, alarmId: record.id, seq: NOT_YET_STORED };
  for (const id of caregiverIds) newAlarms.emit('accepted', id, { patientId, record, receipt });
}

export async function pushRecords(
  runtime: Runtime,
  { bearer: { userId, signInToken }, arrivedMs }: Arrival,
  { records, phone, sentAt, since, mark }: PushBody,
): Promise<PushReply> {
  const sending = {
    arrivedMs,
    senderMs: sentAt === undefined ? Date.now() - heldMs(arrivedMs) : Date.parse(sentAt),
  };
  // The records are checked while the database looks for their ids.
  const ids = records.map(sentId).filter((id) => !UNSTORABLE_ID.test(id));
  const checking = (records.length > 1 ? nextTurn() : Promise.resolve()).then(() =>
    readUploads(records),
  );
  let bytes = 0;

  async function store(feed: Feed): Promise<PushReply> {
    const uploads = await checking;
    const { signInId } = feed;
    if (!signInId) throw refusal(403, ACCESS_REMOVED);
    const accepted = new Set<string>();
    const rejected: PushReply['rejected'] = [];
    let senderHasAll = Number(since) === feed.seq && !feed.isMarkLost;

    for (const upload of uploads) {
      let verdict = judge(feed, upload);
      if (verdict && 'type' in verdict) {
        if (feed.state.real && isSimulated(verdict) && !verdict.deleted) verdict = SIMULATED;
        else if (isOverQuota(feed, verdict)) verdict = ACCOUNT_FULL;
      }
      if (verdict && 'code' in verdict) {
        rejected.push({ id: upload.id, ...verdict });
        continue;
      }
      accepted.add(upload.id);
      if (!verdict) continue;
      const isAsSent = upload.kind === 'record' && verdict === upload.record;
      const ageMs = upload.kind === 'record' ? upload.ageMs : undefined;
      const held = feed.get(upload.id);
      const sinceMs = sinceMsOf({ record: verdict, ageMs }, held, sending);
      // Several at once are a backlog, which the relay puts in order.
      if (verdict.type === 'alarm' && !held && uploads.length === 1) {
        relayEarly(runtime, feed, withAge(verdict, sinceMs));
      }
      feed.put(verdict, { sinceMs, json: isAsSent ? upload.json : undefined });
      if (isRealDevice(verdict)) feed.state.real = true;
      senderHasAll &&= isAsSent;
    }

    const seqOfUpload = feed.seq;
    await takeReport(feed, phone, { signInId, arrivedMs, timing: runtime.timing });
    bytes = feed.bytes;

    const reply = { accepted: [...accepted], rejected, claim: phone && feed.state.claim };
    if (since === undefined) return reply;
    const cursor = senderHasAll ? String(seqOfUpload) : undefined;
    return { ...reply, cursor, mark: feed.mark, restarted: feed.isMarkLost || undefined };
  }

  const storing = changeFeed(runtime, userId, store, { ids, mark, signInToken });
  // A request that fails keeps its turn until the check is over.
  const reply = await storing.finally(() => checking);
  await makeRoomForAlarms(runtime, userId, bytes, reply.accepted.length);
  return reply;
}
