import {
  accept,
  attempt,
  DAY_MS,
  isEditable,
  isRealDevice,
  MINUTE_MS,
  NOT_SAVED,
  recordMs,
  refuse,
  type Clock,
  type Outcome,
  type RecordStore,
  type SyncRecord,
} from '@companion/core';
import { sampleHistory } from './sample';

const SEED = 1;
const FILLED_DAYS = 14;
/** Too old to alarm, or to be offered to the bolus calculator. */
const READING_CLEARANCE_MS = 30 * MINUTE_MS;

/**
 * Adds two weeks of made-up history, ending before the account's first device was paired so that
 * it overlaps nothing. Gives the number of records added, and leaves those already there alone.
 */
export async function fillSampleHistory(
  records: RecordStore,
  clock: Clock,
): Promise<Outcome<number>> {
  const devices = records.all('device');
  if (devices.some(isRealDevice)) {
    return refuse('This account has used a real device, so it cannot take made-up history.');
  }
  const nowMs = clock.wallMs();
  const toMs = Math.min(nowMs - READING_CLEARANCE_MS, ...devices.map(recordMs));
  const span = { fromMs: toMs - FILLED_DAYS * DAY_MS, toMs };
  const isKnown = (record: SyncRecord): boolean =>
    records.find(record.type, record.id, recordMs(record)) !== undefined ||
    (isEditable(record.type) && records.isDeleted(record.type, record.id));
  let added = 0;
  for (const day of sampleHistory({ seed: SEED, span, nowMs, zone: clock })) {
    const fresh = day.filter((record) => !isKnown(record));
    if (!attempt(() => records.putMany(fresh))) {
      return refuse(NOT_SAVED);
    }
    added += fresh.length;
    // A bolus or an alarm must not wait for the whole fill.
    await new Promise<void>((resolve) => clock.after(0, resolve));
  }
  return accept(added);
}
