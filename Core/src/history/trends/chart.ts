import { READING_GAP_MS } from '../../devices/glucose';
import { DAY_MS, HOUR_MS, toLocalMs, type Zone } from '../../model';
import { localDay, localDayStartMs } from './local-days';
import type { Span } from './period';
import { totalsWithin, type Series, type TimedReading, type Totals } from './series';

/** Ten minutes each over 24 hours, so that every gap leaves at least one of them empty. */
const BUCKETS = 144;
const MAX_BARS = 31;
/** Up to this length a period's bars and ticks go by the hour, and beyond it by the day. */
const HOURLY_UP_TO_MS = 3.5 * DAY_MS;
const MAX_DAY_TICKS = 4;

/** The readings in one step of the time grid. */
interface GlucoseBucket {
  meanMgdl: number;
  lowMgdl: number;
  highMgdl: number;
  /** It has no reading of its own, and lies on the line between two that have no gap. */
  bridged: boolean;
}

export interface TimeStep {
  count: number;
  unit: 'hour' | 'day';
}

export interface Chart {
  span: Span;
  /** Equal steps from the span's start to its end. Undefined is a gap. */
  glucose: (GlucoseBucket | undefined)[];
  /** They cover the span, so the first and the last can be shorter than `barStep`. */
  bars: (Span & Totals)[];
  barStep: TimeStep;
  /** For a span of one day: each dose and meal by itself, oldest first. */
  entries?: Pick<Series, 'boluses' | 'carbs'>;
  exercise: Span[];
  ticks: { atMs: number; unit: TimeStep['unit'] }[];
}

function glucoseGrid(readings: readonly TimedReading[], span: Span): Chart['glucose'] {
  const grid: Chart['glucose'] = Array.from({ length: BUCKETS }, () => undefined);
  let previous: (TimedReading & { index: number }) | undefined;
  let count = 0;
  for (const { atMs, valueMgdl } of readings) {
    const index = Math.floor(((atMs - span.fromMs) * BUCKETS) / (span.toMs - span.fromMs));
    const bucket = grid[index];
    if (bucket) {
      count += 1;
      bucket.meanMgdl += (valueMgdl - bucket.meanMgdl) / count;
      bucket.lowMgdl = Math.min(bucket.lowMgdl, valueMgdl);
      bucket.highMgdl = Math.max(bucket.highMgdl, valueMgdl);
    } else {
      count = 1;
      grid[index] = levelBucket(valueMgdl, false);
    }
    if (previous && atMs - previous.atMs <= READING_GAP_MS) {
      for (let between = previous.index + 1; between < index; between += 1) {
        const share = (between - previous.index) / (index - previous.index);
        const onLineMgdl = previous.valueMgdl + share * (valueMgdl - previous.valueMgdl);
        grid[between] = levelBucket(onLineMgdl, true);
      }
    }
    previous = { atMs, valueMgdl, index };
  }
  return grid;
}

function levelBucket(valueMgdl: number, bridged: boolean): GlucoseBucket {
  return { meanMgdl: valueMgdl, lowMgdl: valueMgdl, highMgdl: valueMgdl, bridged };
}

/** The moments in the span at which a step begins: on the local hour, or at local midnight. */
function stepStarts(zone: Zone, span: Span, { count, unit }: TimeStep): number[] {
  const starts: number[] = [];
  const firstDay = localDay(zone, span.fromMs);
  const midnightMs = localDayStartMs(zone, firstDay);
  for (let index = 0; ; index += unit === 'day' ? count : 1) {
    const atMs =
      unit === 'day' ? localDayStartMs(zone, firstDay + index) : midnightMs + index * HOUR_MS;
    if (atMs >= span.toMs) return starts;
    const localHour = Math.floor(toLocalMs(zone, atMs) / HOUR_MS);
    if (atMs >= span.fromMs && (unit === 'day' || localHour % count === 0)) starts.push(atMs);
  }
}

function fillBars(series: Series, span: Span, starts: readonly number[]): Chart['bars'] {
  const edges = [span.fromMs, ...starts.filter((atMs) => atMs > span.fromMs)];
  return edges
    .map((fromMs, index) => ({ fromMs, toMs: edges[index + 1] ?? span.toMs }))
    .map((bar) => ({ ...bar, ...totalsWithin(series, bar) }));
}

function entriesOf({ boluses, carbs }: Series): Chart['entries'] {
  const byTime = (one: { atMs: number }, other: { atMs: number }): number => one.atMs - other.atMs;
  return {
    boluses: boluses.filter((bolus) => bolus.deliveredU + bolus.unconfirmedU > 0).sort(byTime),
    carbs: carbs.filter(({ grams }) => grams > 0).sort(byTime),
  };
}

/** Lays a series out on one time axis, in the same few points however long the span is. */
export function toChart(series: Series, span: Span, zone: Zone): Chart {
  const lengthMs = span.toMs - span.fromMs;
  const days = Math.max(1, Math.round(lengthMs / DAY_MS));
  const barStep: TimeStep =
    lengthMs <= HOURLY_UP_TO_MS
      ? { count: days, unit: 'hour' }
      : { count: Math.ceil(days / MAX_BARS), unit: 'day' };
  const tickStep: TimeStep =
    days === 1
      ? { count: 6, unit: 'hour' }
      : { count: Math.ceil(days / MAX_DAY_TICKS), unit: 'day' };
  return {
    span,
    glucose: glucoseGrid(series.readings, span),
    bars: fillBars(series, span, stepStarts(zone, span, barStep)),
    barStep,
    entries: days === 1 ? entriesOf(series) : undefined,
    exercise: series.exercise.map(({ fromMs, toMs }) => ({
      fromMs: Math.max(fromMs, span.fromMs),
      toMs: Math.min(toMs, span.toMs),
    })),
    ticks: stepStarts(zone, span, tickStep).map((atMs) => ({ atMs, unit: tickStep.unit })),
  };
}
