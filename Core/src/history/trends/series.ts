import { isSimulated, LIMITS, MINUTE_MS, recordMs, type SyncRecord } from '../../model';
import { isInSpan, overlapMs, type Span } from './period';

export const TREND_TYPES = [
  'glucose',
  'bolus',
  'injection',
  'basalSpan',
  'carb',
  'exercise',
] as const;

/** A record that began this long before a period can still reach into it. */
export const LOOKBACK_MS = LIMITS.exerciseMin.max * MINUTE_MS;

export interface TimedReading {
  atMs: number;
  valueMgdl: number;
}

export interface TimedBolus {
  atMs: number;
  deliveredU: number;
  /** The most that may have been given beyond `deliveredU`. */
  unconfirmedU: number;
  /** By pen or syringe. */
  injected: boolean;
}

/** The measures of one span, each with its time parsed once. */
export interface Series {
  /** Oldest first. */
  readings: TimedReading[];
  /** Injections too. */
  boluses: TimedBolus[];
  basal: (Span & { deliveredU: number })[];
  carbs: { atMs: number; grams: number }[];
  exercise: (Span & { minutes: number })[];
  /** The earliest time of any of them. Infinity when there is none. */
  firstMs: number;
  simulated: boolean;
}

function lengthMs({ type, data }: SyncRecord): number {
  if (type === 'basalSpan') return Date.parse(data.endedAt) - Date.parse(data.startedAt);
  return type === 'exercise' ? data.minutes * MINUTE_MS : 0;
}

/** Takes records in any order, and keeps those that lie in the span or reach into it. */
export function toSeries(records: readonly SyncRecord[], span: Span): Series {
  const series: Series = {
    readings: [],
    boluses: [],
    basal: [],
    carbs: [],
    exercise: [],
    firstMs: Infinity,
    simulated: false,
  };
  for (const record of records) {
    const atMs = recordMs(record);
    const toMs = atMs + Math.max(1, lengthMs(record));
    if (record.deleted || atMs >= span.toMs || toMs <= span.fromMs) continue;
    series.firstMs = Math.min(series.firstMs, Math.max(atMs, span.fromMs));
    series.simulated ||= isSimulated(record);
    const { type, data } = record;
    if (type === 'glucose') series.readings.push({ atMs, valueMgdl: data.valueMgdl });
    if (type === 'basalSpan')
      series.basal.push({ fromMs: atMs, toMs, deliveredU: data.deliveredU });
    if (type === 'carb') series.carbs.push({ atMs, grams: data.grams });
    if (type === 'exercise') series.exercise.push({ fromMs: atMs, toMs, minutes: data.minutes });
    if (type === 'injection') {
      series.boluses.push({ atMs, deliveredU: data.doseU, unconfirmedU: 0, injected: true });
    }
    if (type === 'bolus') {
      const { deliveredU, requestedU } = data;
      const isUnknown = data.unconfirmed === true || data.state === 'pending';
      const unconfirmedU = isUnknown ? Math.max(0, requestedU - deliveredU) : 0;
      series.boluses.push({ atMs, deliveredU, unconfirmedU, injected: false });
    }
  }
  series.readings.sort((one, other) => one.atMs - other.atMs);
  return series;
}

export function sum<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
}

export interface Totals {
  basalU: number;
  bolusU: number;
  carbsG: number;
}

/** A basal span that crosses an edge counts by its share of time. */
export function totalsWithin({ basal, boluses, carbs }: Series, span: Span): Totals {
  const isWithin = ({ atMs }: { atMs: number }): boolean => isInSpan(atMs, span);
  return {
    basalU: sum(basal, (one) => (one.deliveredU * overlapMs(one, span)) / (one.toMs - one.fromMs)),
    bolusU: sum(boluses.filter(isWithin), ({ deliveredU }) => deliveredU),
    carbsG: sum(carbs.filter(isWithin), ({ grams }) => grams),
  };
}
