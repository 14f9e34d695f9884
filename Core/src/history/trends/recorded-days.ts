import { HOUR_MS, type Zone } from '../../model';
import { localDay, localDayStartMs, localDaysBetween } from './local-days';
import { isInSpan, type Span } from './period';
import type { Series } from './series';

/** A bolus this close to recorded basal was given while changing or starting that patch. */
const NEAR_BASAL_MS = HOUR_MS;

/** The same times, as spans in order that neither overlap nor touch. */
function joined(spans: readonly Span[]): Span[] {
  const result: Span[] = [];
  for (const { fromMs, toMs } of [...spans].sort((one, other) => one.fromMs - other.fromMs)) {
    const last = result.at(-1);
    if (last && fromMs <= last.toMs) last.toMs = Math.max(last.toMs, toMs);
    else result.push({ fromMs, toMs });
  }
  return result;
}

function wholeDays(timesMs: readonly number[], zone: Zone): Span[] {
  const days: Span[] = [];
  for (const atMs of timesMs) {
    const last = days.at(-1);
    if (last && isInSpan(atMs, last)) continue;
    const day = localDay(zone, atMs);
    days.push({ fromMs: localDayStartMs(zone, day), toMs: localDayStartMs(zone, day + 1) });
  }
  return days;
}

function daysCovered(spans: readonly Span[], within: Span, zone: Zone): number {
  return joined(spans).reduce((days, covered) => {
    const fromMs = Math.max(covered.fromMs, within.fromMs);
    const toMs = Math.min(covered.toMs, within.toMs);
    return fromMs < toMs ? days + localDaysBetween(zone, fromMs, toMs) : days;
  }, 0);
}

/**
 * How many days of `span` have insulin records (B4). Basal counts for as long as it ran. A dose
 * given with no basal running, such as by pen, makes its whole day count.
 */
export function insulinDays(series: Series, span: Span, zone: Zone): number {
  const withBasal = joined(series.basal);
  const isNearBasal = (atMs: number): boolean =>
    withBasal.some((run) => atMs > run.fromMs - NEAR_BASAL_MS && atMs < run.toMs + NEAR_BASAL_MS);
  const apartMs = series.boluses
    .filter(({ atMs, deliveredU }) => deliveredU > 0 && !isNearBasal(atMs))
    .map(({ atMs }) => atMs);
  return daysCovered([...withBasal, ...wholeDays(apartMs, zone)], span, zone);
}

/** How many days of `span` have any record. A sensor's or patch's first day counts from its start. */
export function recordedDays(series: Series, span: Span, zone: Zone): number {
  const { readings, basal, boluses, carbs, exercise, firstMs } = series;
  const worn = [...readings.map(({ atMs }) => atMs), ...basal.map(({ fromMs }) => fromMs)];
  const entered = [...boluses, ...carbs].map(({ atMs }) => atMs);
  const days = wholeDays([...worn, ...entered, ...exercise.map(({ fromMs }) => fromMs)], zone);
  return daysCovered(days, worn.includes(firstMs) ? { ...span, fromMs: firstMs } : span, zone);
}
