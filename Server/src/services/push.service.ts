import { setImmediate as nextTurn } from 'node:timers/promises';
import {
  isEditable,
  isRealDevice,
  isSame,
  isSimulated,
  LIMITS,
  supersedes,
  toIso,
  versionRank,
  type PushReply,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { changeTimeMs } from '../config/timing.config';
import { readUpload, sentId, type Rejection, type Upload } from '../schemas/upload.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Moment } from '../types/status.types';
import { changeFeed, type Feed } from './feed.service';
import { ACCOUNT_FULL, isOverQuota, makeRoomForAlarms } from './quota.service';
import { advanceStatus } from './status.service';
import { followUpload } from './watchdog.service';

/** An alarm needs about ten turns of the event loop, and may wait this long for each. */
const CHECK_SLICE_MS = 5;
/** One that the database can be asked for before it has been checked. */
const PLAIN_ID = /^[ -~]+$/;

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
  const { seenBy = [], receivedBy, endedAt } = held?.data ?? {};
  // The watchdog or a new phone may have ended it, which the sender need not know yet (B6).
  return {
    ...sent,
    data: { ...sent.data, seenBy, receivedBy, endedAt: sent.data.endedAt ?? endedAt },
  };
}

type Dose = RecordOf<'bolus' | 'injection'>;

const isDose = (record?: SyncRecord): record is Dose =>
  record?.type === 'bolus' || record?.type === 'injection';

const doseTime = ({ type, data }: Dose): string =>
  type === 'bolus' ? (data.finishedAt ?? data.createdAt) : data.takenAt;

/** A dose that is dated in the future was given no later than when the server first held it (C2). */
function withReceivedAt<T extends Dose>(sent: T, held: SyncRecord | undefined): T {
  const nowMs = Date.now();
  const isAhead = Date.parse(doseTime(sent)) > nowMs + LIMITS.clockToleranceMs;
  const earlier =
    isDose(held) && doseTime(held) === doseTime(sent) ? held.data.receivedAt : undefined;
  const receivedAt = earlier ?? (isAhead ? toIso(nowMs) : undefined);
  return receivedAt === sent.data.receivedAt
    ? sent
    : { ...sent, data: { ...sent.data, receivedAt } };
}

/** On the patch's phone, an injection from a clock that is behind would look older than it is (C4). */
function withClockBehind(sent: SyncRecord, held: SyncRecord | undefined, at: Moment): SyncRecord {
  if (sent.type !== 'injection') return sent;
  const { takenAt } = sent.data;
  const behindMs = at.serverMs - at.phoneMs;
  const isByThatClock = Date.parse(takenAt) <= at.phoneMs + LIMITS.clockToleranceMs;
  const measuredMs = isByThatClock && behindMs > LIMITS.clockToleranceMs ? behindMs : undefined;
  // One that is sent again after a restore keeps what was measured the first time.
  const earlier = held?.type === 'injection' && held.data.takenAt === takenAt ? held : undefined;
  const clockBehindMs = earlier
    ? earlier.data.clockBehindMs
    : (sent.data.clockBehindMs ?? measuredMs);
  return clockBehindMs === sent.data.clockBehindMs
    ? sent
    : { ...sent, data: { ...sent.data, clockBehindMs } };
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

function judge(feed: Feed, upload: Upload, at: Moment): Verdict {
  if (upload.kind === 'invalid') return { code: upload.code, reason: upload.reason };
  const { record: held, byServer } = feed.get(upload.id) ?? {};
  const { type } = upload.kind === 'record' ? upload.record : upload;
  if (held && held.type !== type) {
    return { code: 'idTaken', reason: `This id belongs to a ${held.type} record.` };
  }

  const asSent =
    upload.kind === 'record'
      ? upload.record
      : held && { ...held, deleted: true, updatedAt: upload.updatedAt };
  if (!asSent) return undefined;
  const sent = isDose(asSent) ? withReceivedAt(asSent, held) : asSent;
  if (isEditable(sent.type)) return judgeEdit(withClockBehind(sent, held, at), held);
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

export interface PushRequest {
  records: unknown[];
  /** The phone's clock at sending. Without it, that clock is taken to be right. */
  sentAt?: string;
  /** The sender's pull cursor and mark. */
  since?: string;
  mark?: string;
}

export async function pushRecords(
  runtime: Runtime,
  caller: Caller,
  { records, sentAt, since, mark }: PushRequest,
  arrivedMs = Date.now(),
): Promise<PushReply> {
  const sent = {
    serverMs: arrivedMs,
    phoneMs: sentAt === undefined ? arrivedMs : Date.parse(sentAt),
  };
  // The records are checked while the database looks for their ids.
  const ids = records.map(sentId).filter((id) => PLAIN_ID.test(id));
  const checking = (records.length > 1 ? nextTurn() : Promise.resolve()).then(() =>
    readUploads(records),
  );
  let bytes = 0;

  async function store(feed: Feed): Promise<PushReply> {
    const uploads = await checking;
    await feed.load(uploads.filter(({ kind }) => kind !== 'invalid').map(({ id }) => id));
    const accepted = new Set<string>();
    const rejected: PushReply['rejected'] = [];
    const stored: SyncRecord[] = [];
    let isReal = feed.status.real === true;
    let senderHasAll = Number(since) === feed.seq && !feed.isMarkLost;

    for (const upload of uploads) {
      let verdict = judge(feed, upload, sent);
      if (verdict && 'type' in verdict) {
        if (isReal && isSimulated(verdict) && !verdict.deleted) verdict = SIMULATED;
        else if (isOverQuota(runtime, feed, verdict)) verdict = ACCOUNT_FULL;
      }
      if (verdict && 'code' in verdict) {
        rejected.push({ id: upload.id, ...verdict });
        continue;
      }
      accepted.add(upload.id);
      if (!verdict) continue;
      const isAsSent = upload.kind === 'record' && verdict === upload.record;
      feed.put(verdict, isAsSent ? { json: upload.json } : {});
      stored.push(verdict);
      isReal ||= isRealDevice(verdict);
      senderHasAll &&= isAsSent;
    }

    const before = feed.status;
    const seqOfUpload = feed.seq;
    feed.status = advanceStatus(before, stored, sent, caller.signInId);
    await followUpload(feed, { before, stored, signInId: caller.signInId }, runtime.timing);
    bytes = feed.bytes;

    const reply = { accepted: [...accepted], rejected };
    if (since === undefined) return reply;
    const cursor = senderHasAll ? String(seqOfUpload) : undefined;
    return { ...reply, cursor, mark: feed.mark, restarted: feed.isMarkLost || undefined };
  }

  const reply = await changeFeed(runtime, caller.userId, store, { ids, mark });
  await makeRoomForAlarms(runtime, caller.userId, bytes, reply.accepted.length);
  return reply;
}
