import { MINUTE_MS, type BasalSegment } from '../../model';
import { slotRates, type TempBasalRequest } from '../formula/basal-schedule';

// Whether a change gives more basal at any moment than the patch would give without it (D14).

const UNCHANGED_PERCENT = 100;

export function programRaisesBasal(wanted: BasalSegment[], running: BasalSegment[] = []): boolean {
  const runningRates = slotRates(running);
  return slotRates(wanted).some((rate, slot) => rate > (runningRates[slot] ?? 0));
}

/** Moving the patch's time of day shifts every segment, so only a flat program is unaffected. */
export function timeChangeRaisesBasal(running: BasalSegment[]): boolean {
  return new Set(slotRates(running)).size > 1;
}

export function endingRaisesBasal(running: { percent: number }): boolean {
  return running.percent < UNCHANGED_PERCENT;
}

/** 0% never counts: nothing may hold it back (D7). */
export function tempRaisesBasal(
  { percent, durationMin }: TempBasalRequest,
  running = { percent: UNCHANGED_PERCENT, leftMs: 0 },
): boolean {
  if (percent === 0) return false;
  const endsSooner = durationMin * MINUTE_MS < running.leftMs;
  return (
    percent > Math.min(running.percent, UNCHANGED_PERCENT) ||
    (endsSooner && endingRaisesBasal(running))
  );
}
