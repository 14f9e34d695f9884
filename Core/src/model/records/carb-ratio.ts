import * as z from 'zod';
import { LIMITS } from '../limits';
import { formatMinute24h } from '../time';
import { numberWithin } from './fields';

const DAY_MIN = 24 * 60;

const halfHourSchema = z.int().min(0).multipleOf(LIMITS.basalSegmentMin, 'Use whole half hours.');

/** Part of the patch's day. It may cross midnight, and one that ends there says 0 or 1440. */
export const hoursSchema = z.object({
  startMinute: halfHourSchema.lt(DAY_MIN),
  endMinute: halfHourSchema.max(DAY_MIN),
});
export type Hours = z.infer<typeof hoursSchema>;

const minutesUntil = (from: number, to: number): number => (to - from + DAY_MIN) % DAY_MIN;

export function coversMinute({ startMinute, endMinute }: Hours, minute: number): boolean {
  return minutesUntil(startMinute, minute) < minutesUntil(startMinute, endMinute);
}

/** "06:00–10:00", unless the minutes of a day are to be written in another way. */
export function formatHours(
  { startMinute, endMinute }: Hours,
  formatMinute = formatMinute24h,
): string {
  return `${formatMinute(startMinute)}–${formatMinute(endMinute)}`;
}

function hoursProblem(hours: Hours, others: Hours[]): string | undefined {
  if (!coversMinute(hours, hours.startMinute)) return 'Choose an end that differs from the start.';
  const overlapped = others.find(
    (other) => coversMinute(other, hours.startMinute) || coversMinute(hours, other.startMinute),
  );
  return overlapped && `${formatHours(hours)} overlaps ${formatHours(overlapped)}.`;
}

/** The stretches of the day that have a carb ratio of their own (C15). */
export const carbRatioByTimeSchema = z
  .array(hoursSchema.extend({ carbRatio: numberWithin(LIMITS.carbRatio) }))
  .max(LIMITS.ratioStretches, `Set at most ${LIMITS.ratioStretches} times of day.`)
  .superRefine(
    (stretches, context) => {
      stretches.forEach((stretch, index) => {
        const message = hoursProblem(stretch, stretches.slice(0, index));
        if (message) context.addIssue({ code: 'custom', path: [index], message });
      });
    },
    { when: ({ issues }) => issues.length === 0 },
  );
export type RatioStretch = z.infer<typeof carbRatioByTimeSchema>[number];

/** The ratio at that minute of the day, and its hours unless it holds all day. */
export function carbRatioAt(
  { carbRatio, carbRatioByTime = [] }: { carbRatio: number; carbRatioByTime?: RatioStretch[] },
  minute: number,
): { carbRatio: number; hours?: Hours } {
  const stretch = carbRatioByTime.find((one) => coversMinute(one, minute));
  const bounds = carbRatioByTime
    .flatMap(({ startMinute, endMinute }) => [startMinute, endMinute % DAY_MIN])
    .sort((a, b) => minutesUntil(a, minute) - minutesUntil(b, minute));
  const [startMinute, endMinute] = [bounds[0], bounds.at(-1)];
  if (startMinute === undefined || endMinute === undefined) return { carbRatio };
  return { carbRatio: stretch?.carbRatio ?? carbRatio, hours: { startMinute, endMinute } };
}
