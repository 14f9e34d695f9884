import { HOUR_MS, type Zone } from '../../model';
import { localDay, localDayStartMs, localDaysBetween } from './local-days';
import type { Span } from './period';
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

/**
 * How many days of `span` have insulin records (B4). Basal counts for as long as it ran. A dose
 * given with no basal running, such as by pen, makes its whole day count.
 */
export function insulinDays(series: Series, span: Span, zone: Zone): number {
  const withBasal = joined(series.basal);
  const isNearBasal = (atMs: number): boolean =>
    withBasal.some((run) => atMs > run.fromMs - NEAR_BASAL_MS && atMs < run.toMs + NEAR_BASAL_MS);
  const wholeDays = series.boluses
    .filter(({ atMs, deliveredU }) => deliveredU > 0 && !isNearBasal(atMs))
    .map(({ atMs }) => localDay(zone, atMs))
    .map((day) => ({ fromMs: localDayStartMs(zone, day), toMs: localDayStartMs(zone, day + 1) }));
  return joined([...withBasal, ...wholeDays]).reduce((days, covered) => {
    const [fromMs, toMs] = [
      Math.max(covered.fromMs, span.fromMs),
      Math.min(covered.toMs, span.toMs),
    ];
    return fromMs < toMs ? days + localDaysBetween(zone, fromMs, toMs) : days;
  }, 0);
}
