import * as z from 'zod';
import { stampSchema } from '../../model';
import { BEFORE_PAIRING_MS, type DriverHost, type DriverOptions } from './driver';
import { readingId, sessionTag } from './ids';
import { ageAt, ageOfLive, ageOfStored, type MeterTime } from './meter-ages';
import type { MeterRecord } from './sig';
import { meterFault, meterValue } from './values';

const KEPT_IDS = 20;
const NO_CONTEXT = 'No result: the meter has not said whether it measured glucose or ketones.';

const progressSchema = z.object({
  serial: z.string(),
  nextSequence: z.number(),
  recentIds: z.array(z.string()),
  /** The result whose promised context has not come. It is asked for until a newer one follows. */
  awaitedId: z.string().optional(),
  /** What the meter's clock showed when it was last read. Release 0.2.0 noted the date of that. */
  lastClock: z
    .union([
      z.object({ meterMs: z.number(), read: stampSchema }),
      z.object({ meterMs: z.number(), wallMs: z.number() }),
    ])
    .optional(),
});

interface MeterBatch {
  /** `isKetone` is undefined when a promised context has not come. */
  results: (MeterRecord & { isKetone?: boolean })[];
  /** The newest result was not in the meter a moment ago. */
  isLive: boolean;
  /** What the meter's clock shows, if it has one. */
  nowMs?: number;
}

export interface MeterResults {
  /** The first sequence number that this phone lacks. Undefined for a meter that is new to it. */
  nextSequence(serial: string): number | undefined;
  /** Passes on each new glucose result once, with its age. */
  take(host: DriverHost, batch: MeterBatch): void;
}

export function trackMeterResults({ ages, records, isAllSaved }: DriverOptions): MeterResults {
  const slot = records.slot('glucose.meterProgress', progressSchema);
  let progress = slot.read() ?? { serial: '', nextSequence: 0, recentIds: [] };

  function followClock(nowMs: number | undefined): MeterTime {
    const last = progress.lastClock;
    if (nowMs !== undefined) progress.lastClock = { meterMs: nowMs, read: ages.stamp() };
    if (!last) return { nowMs };
    const read = 'read' in last ? last.read : ages.stampByDate(last.wallMs);
    return { nowMs, expectedMs: last.meterMs + ages.of(read).mostMs };
  }

  return {
    nextSequence: (serial) => (serial === progress.serial ? progress.nextSequence : undefined),

    take(host, { results, isLive, nowMs }) {
      const { serial } = host;
      const isNewMeter = serial !== progress.serial;
      if (isNewMeter) progress = { serial, nextSequence: 0, recentIds: [] };
      const time = followClock(nowMs);
      // There is no earlier reading of a new meter's clock to compare it with.
      if (isNewMeter) time.expectedMs = nowMs;
      const known = new Set(progress.recentIds);

      const unseen = results
        .sort((a, b) => a.sequence - b.sequence)
        // With its time in the tag, a meter that counts from zero again reuses no id.
        .map((record) => ({
          record,
          id: readingId(sessionTag(serial, record.baseLocalMs), record.sequence),
          value: record.isKetone === false ? meterValue(record) : undefined,
        }))
        .filter(({ id }) => !known.has(id));
      // A ketone test or a spoilt strip that follows a low must not keep the low from alarming.
      const newest = unseen.filter(({ value }) => value).pop()?.record;

      for (const { record, id, value } of unseen) {
        const isTooOld = isNewMeter && (ageAt(record, nowMs) ?? Infinity) > BEFORE_PAIRING_MS;
        const isAwaited = record.isKetone === undefined && !isTooOld;
        if (isAwaited) progress.awaitedId = id;
        else known.add(id);
        progress.nextSequence = isAwaited ? record.sequence : record.sequence + 1;
        if (isTooOld) continue;
        host.onFault(isAwaited ? NO_CONTEXT : meterFault(record));
        if (!value || !newest) continue;
        const isNew = isLive && record === newest && id !== progress.awaitedId;
        const { isSure, ...age } = isNew
          ? ageOfLive(record, time)
          : ageOfStored(record, newest, time);
        host.onValue(id, isSure ? value : { ...value, ageUnsure: true }, age);
      }
      progress.recentIds = [...known].slice(-KEPT_IDS);
      if (isAllSaved()) slot.tryWrite(progress);
    },
  };
}
