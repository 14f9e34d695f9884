import * as z from 'zod';
import { elapsedSince, momentNow, type Clock, type Moment } from '../../model';
import type { RecordStore } from '../../data/store';
import { BEFORE_PAIRING_MS, type DriverHost } from './driver';
import { readingId, sessionTag } from './ids';
import { ageAt, ageOfLive, ageOfStored, isClockSteady, type MeterTime } from './meter-ages';
import type { MeterRecord } from './sig';
import { meterFault, meterValue } from './values';

const KEPT_IDS = 20;

const progressSchema = z.object({
  serial: z.string(),
  nextSequence: z.number(),
  recentIds: z.array(z.string()),
  /** The meter's clock and the phone's when it was last read. `name` changes when it is set. */
  lastClock: z.object({ name: z.string(), meterMs: z.number(), wallMs: z.number() }).optional(),
});

export interface MeterOptions {
  clock: Clock;
  records: Pick<RecordStore, 'slot'>;
  onClock: (name: string, nowMs: number) => void;
  /** Progress is not saved while a reading is unsaved, so that a restart fetches that one again. */
  isAllSaved: () => boolean;
}

interface MeterBatch {
  results: (MeterRecord & { isKetone: boolean })[];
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

export function trackMeterResults(options: MeterOptions): MeterResults {
  const { clock, records, onClock, isAllSaved } = options;
  const slot = records.slot('glucose.meterProgress', progressSchema);
  let progress = slot.read() ?? { serial: '', nextSequence: 0, recentIds: [] };
  let lastRead: Moment | undefined;

  function followClock(nowMs: number | undefined): MeterTime {
    const { serial, lastClock } = progress;
    const sinceMs = lastRead
      ? elapsedSince(clock, lastRead)
      : clock.wallMs() - (lastClock?.wallMs ?? 0);
    const time = { nowMs, expectedMs: lastClock && lastClock.meterMs + sinceMs };
    if (nowMs === undefined) return time;
    const name =
      lastClock && isClockSteady(time) ? lastClock.name : sessionTag(serial, 'clock', nowMs);
    lastRead = momentNow(clock);
    progress.lastClock = { name, meterMs: nowMs, wallMs: lastRead.wallMs };
    onClock(name, nowMs);
    return time;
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
          value: record.isKetone ? undefined : meterValue(record),
        }))
        .filter(({ id }) => !known.has(id));
      // A ketone test or a spoilt strip that follows a low must not keep the low from alarming.
      const newest = unseen.filter(({ value }) => value).pop()?.record;

      for (const { record, id, value } of unseen) {
        known.add(id);
        progress.nextSequence = record.sequence + 1;
        if (isNewMeter && (ageAt(record, nowMs) ?? Infinity) > BEFORE_PAIRING_MS) continue;
        host.onFault(meterFault(record.status));
        if (!value || !newest) continue;
        const { isSure, ...age } =
          isLive && record === newest ? ageOfLive(record, time) : ageOfStored(record, newest, time);
        host.onValue(id, isSure ? value : { ...value, ageUnsure: true }, age);
      }
      progress.recentIds = [...known].slice(-KEPT_IDS);
      if (isAllSaved()) slot.tryWrite(progress);
    },
  };
}
