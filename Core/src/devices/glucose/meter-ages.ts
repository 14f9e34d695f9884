import { DAY_MS, MINUTE_MS, SECOND_MS } from '../../model';
import type { ReadingAge } from './driver';
import { READING_GAP_MS } from './trust';
import { hasBit, type MeterRecord } from './sig';

const TIME_FAULT_BIT = 11;
/** An age beyond this comes from a meter's clock that was reset, and says nothing. */
const OLDEST_MS = 365 * DAY_MS;
/** Some meters keep no seconds, and all drift a little. */
const CLOCK_TOLERANCE_MS = 2 * MINUTE_MS;

export interface MeterTime {
  /** What the meter's clock shows. Absent when it has none that can be read. */
  nowMs?: number;
  /** What it would show if it had run on since it was last read. Absent if it never was. */
  expectedMs?: number;
}

export type MeterAge = ReadingAge & { isSure: boolean };

/** Whether the meter's clock has run on undisturbed since it was last read. */
function isClockSteady({ nowMs = NaN, expectedMs = NaN }: MeterTime): boolean {
  return Math.abs(nowMs - expectedMs) <= CLOCK_TOLERANCE_MS;
}

function takenLocalMs({ baseLocalMs = NaN, offsetMin = 0 }: MeterRecord): number {
  return baseLocalMs + offsetMin * MINUTE_MS;
}

/** The record's age if the meter's clock showed `nowMs`, or undefined if that cannot be. */
export function ageAt(record: MeterRecord, nowMs = NaN): number | undefined {
  if (hasBit(record.status ?? 0, TIME_FAULT_BIT)) return undefined;
  const ageMs = nowMs - takenLocalMs(record);
  return ageMs >= -CLOCK_TOLERANCE_MS && ageMs <= OLDEST_MS ? Math.max(0, ageMs) : undefined;
}

/** A result that came unasked is aged from its receipt, so no wrong date can silence it (A6). */
export function ageOfLive(record: MeterRecord, { nowMs }: MeterTime): MeterAge {
  const ageMs = ageAt(record, nowMs) ?? 0;
  if (ageMs > READING_GAP_MS) return { ageMs: 0, isSure: false };
  // One tick of its clock must not put it before a reading that came just ahead of it.
  return { ageMs: ageMs > SECOND_MS ? ageMs : 0, isSure: true };
}

/** A stored result is of sure age only by a clock that has not been set since it was read (A6). */
export function ageOfStored(record: MeterRecord, newest: MeterRecord, time: MeterTime): MeterAge {
  const byClock = ageAt(record, time.nowMs);
  if (byClock !== undefined && isClockSteady(time)) return { ageMs: byClock, isSure: true };
  if (record === newest) {
    // It was taken before or after the clock was set. The younger age counts: a low must alarm.
    const ages = [byClock, ageAt(record, time.expectedMs)].filter((ms) => ms !== undefined);
    return {
      ageMs: time.nowMs !== undefined && ages.length > 0 ? Math.min(...ages) : 0,
      isSure: false,
    };
  }
  const ageMs =
    ageOfStored(newest, newest, time).ageMs + (ageAt(record, takenLocalMs(newest)) ?? 0);
  return { ageMs, isSure: false, historyOnly: true };
}
