import {
  isEditable,
  isSame,
  toIso,
  versionRank,
  type PushReply,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { changeTimeMs } from '../config/timing.config';
import { readUpload, type Upload } from '../schemas/upload.schema';
import type { Caller, Runtime } from '../types/app.types';
import { changeFeed, type Feed, type Held } from './feed.service';
import { advanceStatus } from './status.service';
import { followUpload } from './watchdog.service';

function supersedes(sent: SyncRecord, { record: held, byServer }: Held): boolean {
  if (byServer) return true;
  const lead = versionRank(sent) - versionRank(held);
  // A client that numbers no revisions has only the time to tell its versions apart.
  const byTime = lead === 0 && sent.revision === undefined;
  return byTime ? Date.parse(sent.updatedAt) > Date.parse(held.updatedAt) : lead > 0;
}

/** Who has an alarm and who has seen it is the server's to say, whatever the phone sent. */
function keepServerFields(sent: RecordOf<'alarm'>, held?: RecordOf<'alarm'>): RecordOf<'alarm'> {
  const { seenBy = [], receivedBy, endedAt } = held?.data ?? {};
  const data = { ...sent.data, seenBy, receivedBy };
  // The watchdog may have seen the gap close before the phone's record of it arrives.
  if (data.code === 'no_reading') data.endedAt ??= endedAt;
  return { ...sent, data };
}

/** As `judge`, for what a person wrote. */
function judgeEdit(sent: SyncRecord, held?: SyncRecord): SyncRecord | string | undefined {
  const heldMs = held ? versionRank(held) : -Infinity;
  const atMs = changeTimeMs(sent.updatedAt, heldMs);
  if (atMs !== versionRank(sent)) return { ...sent, updatedAt: toIso(atMs) };
  if (atMs !== heldMs) return atMs > heldMs ? sent : undefined;
  if (sent.deleted) return held?.deleted ? undefined : sent;
  return !held?.deleted && isSame(sent.data, held?.data)
    ? undefined
    : 'updatedAt: Another version has this time. Give a change a later one.';
}

/** The version to store, the reason for refusing it, or nothing if the held one stands. */
function judge(feed: Feed, upload: Upload): SyncRecord | string | undefined {
  if (upload.kind === 'invalid') return upload.reason;
  const held = feed.get(upload.id);
  const { type } = upload.kind === 'record' ? upload.record : upload;
  if (held && held.record.type !== type) return `This id belongs to a ${held.record.type} record.`;

  const sent =
    upload.kind === 'record'
      ? upload.record
      : held && { ...held.record, deleted: true, updatedAt: upload.updatedAt };
  if (sent && isEditable(sent.type)) return judgeEdit(sent, held?.record);
  if (!sent || (held && !supersedes(sent, held))) return undefined;
  return sent.type === 'alarm' ? keepServerFields(sent, feed.getAlarm(sent.id)?.record) : sent;
}

/** `sentAt` is the phone's clock at sending. Without it, that clock is taken to be right. */
export function pushRecords(
  runtime: Runtime,
  caller: Caller,
  records: unknown[],
  sentAt?: string,
): Promise<PushReply> {
  const serverMs = Date.now();
  const sent = { serverMs, phoneMs: sentAt === undefined ? serverMs : Date.parse(sentAt) };
  const uploads = records.map(readUpload);

  return changeFeed(runtime, caller.userId, async (feed) => {
    await feed.load(uploads.filter(({ kind }) => kind !== 'invalid').map(({ id }) => id));
    const accepted = new Set<string>();
    const rejected: PushReply['rejected'] = [];
    const stored: SyncRecord[] = [];
    for (const upload of uploads) {
      const verdict = judge(feed, upload);
      if (typeof verdict === 'string') {
        rejected.push({ id: upload.id, reason: verdict });
        continue;
      }
      accepted.add(upload.id);
      if (!verdict) continue;
      feed.put(verdict);
      stored.push(verdict);
    }

    const before = feed.status;
    feed.status = advanceStatus(before, stored, sent, caller.signInId);
    await followUpload(feed, before, stored, runtime.timing);
    return { accepted: [...accepted], rejected };
  });
}
