import { LIMITS, type PushReply, type SyncRecord } from '../../model';
import { toWire, type Receipt, type RecordChange, type RecordStore } from '../store';

const BATCH_RECORDS = LIMITS.pushRecords / 2;
/** A character takes at most three bytes, which leaves room for the envelope. */
const BATCH_CHARS = LIMITS.requestBytes / 4;

export function nextBatch(records: RecordStore): SyncRecord[] {
  const batch = records.outbox(BATCH_RECORDS).map(toWire);
  let chars = 0;
  const over = batch.findIndex((record) => (chars += JSON.stringify(record).length) > BATCH_CHARS);
  return over < 0 ? batch : batch.slice(0, Math.max(1, over));
}

/** A record leaves the outbox only when the server has named it, so a lost reply means only a repeat. */
export function receiptsFor(batch: SyncRecord[], reply: PushReply): Receipt[] {
  const accepted = new Set(reply.accepted);
  const codes = new Map(reply.rejected.map(({ id, code, reason }) => [id, code ?? reason]));
  return batch.flatMap((record): Receipt[] => {
    const rejected = codes.get(record.id);
    return rejected !== undefined || accepted.has(record.id) ? [{ record, rejected }] : [];
  });
}

/** These are rewritten at each pulse of a bolus, and only their latest version is worth sending. */
export function isProgress({ record }: RecordChange): boolean {
  if ((record.revision ?? 0) <= 1) return false;
  return (
    (record.type === 'bolus' && record.data.state === 'delivering') ||
    (record.type === 'device' && record.data.state === 'active')
  );
}
