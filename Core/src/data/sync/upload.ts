import { LIMITS, type SyncRecord } from '../../model';
import type { Backend } from '../../ports';
import { toWire, type Receipt, type RecordChange, type RecordStore } from '../store';

const BATCH_RECORDS = LIMITS.pushRecords / 2;
/** A character takes at most three bytes, which leaves room for the envelope. */
const BATCH_CHARS = LIMITS.requestBytes / 4;

function nextBatch(records: RecordStore): SyncRecord[] {
  const batch = records.outbox(BATCH_RECORDS).map(toWire);
  let chars = 0;
  const over = batch.findIndex((record) => (chars += JSON.stringify(record).length) > BATCH_CHARS);
  return over < 0 ? batch : batch.slice(0, Math.max(1, over));
}

/**
 * Sends the head of the outbox, and tells whether a backlog remains. A record leaves the outbox only
 * when the server has named it, so a lost reply means nothing worse than a repeat.
 */
export async function uploadBatch(records: RecordStore, push: Backend['push']): Promise<boolean> {
  const batch = nextBatch(records);
  if (batch.length === 0) return false;
  const hasBacklog = records.outboxSize() > batch.length;
  const reply = await push(batch);
  const accepted = new Set(reply.accepted);
  const reasons = new Map(reply.rejected.map(({ id, reason }) => [id, reason]));
  const receipts = batch.flatMap((record): Receipt[] => {
    const rejected = reasons.get(record.id);
    return rejected !== undefined || accepted.has(record.id) ? [{ record, rejected }] : [];
  });
  records.markSent(receipts);
  return hasBacklog && receipts.length > 0;
}

/** These are rewritten at each pulse of a bolus, and only their latest version is worth sending. */
export function isProgress({ record }: RecordChange): boolean {
  if ((record.revision ?? 0) <= 1) return false;
  return (
    (record.type === 'bolus' && record.data.state === 'delivering') ||
    (record.type === 'device' && record.data.state === 'active')
  );
}
