import { LIMITS, MINUTE_MS, STALE_AFTER_MS, type GlucoseReading } from '../../model';
import type { AgedReading } from './types';

/** Readings further apart have a gap between them, and one that arrives older raises nothing. */
export const READING_GAP_MS = 20 * MINUTE_MS;

export const READING_FRESH_MS = STALE_AFTER_MS;

export type NotDosedReason = NonNullable<GlucoseReading['flag']> | 'offScale' | 'ageUnsure' | 'old';

export interface ReadingTrust {
  /** It may be shown as the present value. Any other is shown as one that was. */
  isCurrent: boolean;
  raisesAlarm: boolean;
  /** Its device says not to rely on it. A value off the scale never counts as flagged. */
  isFlagged: boolean;
  /** Whether it may end an alarm that its value contradicts. `flagged` is of what raised that. */
  endsAlarm(alarm: { side: 'low' | 'high'; flagged?: boolean }): boolean;
  /** Absent when it may be dosed from. */
  notDosedBecause?: NotDosedReason;
}

type Judged = Pick<AgedReading, 'ageMs' | 'ageUnproven' | 'historyOnly'> & {
  reading: Pick<GlucoseReading, 'valueMgdl' | 'flag' | 'ageUnsure'>;
};

/** What a reading is good for. Home, the calculator, the alarms and the status all ask here. */
export function trustOf({ reading, ageMs, ageUnproven, historyOnly }: Judged): ReadingTrust {
  const { valueMgdl, ageUnsure } = reading;
  const isOffScale = {
    low: valueMgdl < LIMITS.glucoseMgdl.min,
    high: valueMgdl > LIMITS.glucoseMgdl.max,
  };
  const offScale = isOffScale.low || isOffScale.high ? 'offScale' : undefined;
  const flag = offScale ? undefined : reading.flag;
  const old = historyOnly || ageMs > READING_FRESH_MS ? 'old' : undefined;
  const unsure = ageUnsure || ageUnproven ? 'ageUnsure' : undefined;
  return {
    isCurrent: !old && !unsure,
    raisesAlarm: !historyOnly,
    isFlagged: flag !== undefined,
    endsAlarm: ({ side, flagged = false }) =>
      !historyOnly && !unsure && !isOffScale[side] && (flagged || !flag),
    notDosedBecause: old ?? unsure ?? offScale ?? flag,
  };
}
