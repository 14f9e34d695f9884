import {
  accept,
  dateMs,
  DAY_MS,
  formatMinute24h,
  formatUnits,
  isOnStep,
  isWithin,
  LIMITS,
  MINUTE_MS,
  refuse,
  toLocalMs,
  toPulses,
  toUnits,
  type BasalSegment,
  type Clock,
  type Outcome,
  type Range,
} from '../../model';
import { BASAL_SLOT_MS, BASAL_SLOTS } from '../../devices/patch';

export interface TempBasalRequest {
  percent: number;
  durationMin: number;
}

// The rules of basal rates. Rates are compared as whole pulses an hour times whole percent.

export function timeOfDayMs(ms: number): number {
  return ((ms % DAY_MS) + DAY_MS) % DAY_MS;
}

export function phoneTimeOfDayMs(clock: Clock): number {
  return timeOfDayMs(toLocalMs(clock, dateMs(clock)));
}

/** Pulses an hour, for each half hour of the day. */
export function slotRates(segments: BasalSegment[]): number[] {
  return Array.from({ length: BASAL_SLOTS }, (_, slot) => {
    const begun = segments.filter(
      ({ startMinute }) => startMinute <= slot * LIMITS.basalSegmentMin,
    );
    return toPulses(begun.at(-1)?.rateUph ?? 0);
  });
}

/** The rates of every half hour that this stretch touches, across midnight too. */
export function ratesDuring(segments: BasalSegment[], fromMs: number, lengthMs: number): number[] {
  const rates = slotRates(segments);
  const first = Math.floor(fromMs / BASAL_SLOT_MS);
  const end = Math.ceil((fromMs + lengthMs) / BASAL_SLOT_MS);
  return Array.from(
    { length: end - first },
    (_, index) => rates[(first + index) % BASAL_SLOTS] ?? 0,
  );
}

export function scaledUph(pulsesPerHour: number, percent: number): number {
  return toUnits(pulsesPerHour * percent) / 100;
}

export function dailyTotalU(segments: BasalSegment[]): number {
  return toUnits(slotRates(segments).reduce((sum, rate) => sum + rate, 0)) / 2;
}

/** What is wrong with this row of a program's table. */
export function segmentProblem(
  segments: BasalSegment[],
  index: number,
  maxBasalUph: number,
): string | undefined {
  const { startMinute = NaN, rateUph = NaN } = segments[index] ?? {};
  const previous = segments[index - 1];
  if (!previous && startMinute !== 0) return 'The first segment starts at 00:00.';
  if (startMinute % LIMITS.basalSegmentMin !== 0 || startMinute * MINUTE_MS >= DAY_MS) {
    return 'A segment starts on the hour or half hour, before midnight.';
  }
  if (previous && startMinute <= previous.startMinute) return 'Start after the segment above.';
  if (!isOnStep(rateUph) || rateUph < 0) return 'Use a rate in steps of 0.05 U/h.';
  if (rateUph > maxBasalUph)
    return `That is over your maximum basal of ${formatUnits(maxBasalUph)} U/h.`;
  return undefined;
}

/** What keeps a whole program from running. A rate over the maximum is named by its start. */
export function programProblem(
  segments: BasalSegment[],
  maxBasalUph: number,
  formatStart = formatMinute24h,
): string | undefined {
  if (segments.length === 0) return 'Add at least one segment.';
  const over = segments.find(({ rateUph }) => rateUph > maxBasalUph);
  if (over) {
    const rate = `The rate from ${formatStart(over.startMinute)} (${formatUnits(over.rateUph)} U/h)`;
    return `${rate} is over your maximum basal of ${formatUnits(maxBasalUph)} U/h.`;
  }
  return segments.map((_, index) => segmentProblem(segments, index, maxBasalUph)).find(Boolean);
}

function isStep(value: number, range: Range & { step: number }): boolean {
  return isWithin(value, range) && value % range.step === 0;
}

export function tempRequestProblem({ percent, durationMin }: TempBasalRequest): string | undefined {
  if (!isStep(percent, LIMITS.tempBasalPercent)) return 'Choose 0 to 200%, in steps of 10.';
  if (!isStep(durationMin, LIMITS.tempBasalMin)) return 'Choose 30 to 720 minutes, in steps of 30.';
  return undefined;
}

/** The lowest and highest of these rates at that percent, unless one would pass the maximum. */
export function scaledRange(
  rates: number[],
  percent: number,
  maxBasalUph: number,
): Outcome<{ minUph: number; maxUph: number }> {
  const peak = Math.max(...rates);
  const maxUph = scaledUph(peak, percent);
  const ceiling = toPulses(maxBasalUph) * 100;
  if (peak * percent <= ceiling) {
    return accept({ minUph: scaledUph(Math.min(...rates), percent), maxUph });
  }
  const { step } = LIMITS.tempBasalPercent;
  return refuse(
    `A temp basal of ${percent}% would reach ${formatUnits(maxUph)} U/h, over your maximum basal of ` +
      `${formatUnits(maxBasalUph)} U/h. The highest allowed is ${Math.floor(ceiling / peak / step) * step}%.`,
  );
}
