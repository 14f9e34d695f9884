import { isSimulated, LIMITS, MINUTE_MS, type RecordType, type SyncRecord } from '../../model';
import { isInSpan, overlapMs, type Span } from './period';

export const TREND_TYPES: readonly RecordType[] = [
  'glucose',
  'bolus',
  'injection',
  'basalSpan',
  'carb',
  'exercise',
];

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
  const admits = (record: SyncRecord, fromMs: number, toMs = fromMs): boolean => {
    if (!isInSpan(fromMs, span) && !(fromMs < span.fromMs && toMs > span.fromMs)) return false;
    series.firstMs = Math.min(series.firstMs, Math.max(fromMs, span.fromMs));
    series.simulated ||= isSimulated(record);
    return true;
  };

  for (const record of records) {
    if (record.deleted) continue;
    if (record.type === 'glucose') {
      const atMs = Date.parse(record.data.takenAt);
      if (admits(record, atMs)) series.readings.push({ atMs, valueMgdl: record.data.valueMgdl });
    } else if (record.type === 'basalSpan') {
      const fromMs = Date.parse(record.data.startedAt);
      const toMs = Math.max(Date.parse(record.data.endedAt), fromMs + 1);
      const { deliveredU } = record.data;
      if (admits(record, fromMs, toMs)) series.basal.push({ fromMs, toMs, deliveredU });
    } else if (record.type === 'bolus') {
      const atMs = Date.parse(record.data.createdAt);
      const { deliveredU, requestedU, unconfirmed, state } = record.data;
      const unknown = unconfirmed === true || state === 'pending';
      const unconfirmedU = unknown ? Math.max(0, requestedU - deliveredU) : 0;
      if (admits(record, atMs))
        series.boluses.push({ atMs, deliveredU, unconfirmedU, injected: false });
    } else if (record.type === 'injection') {
      const atMs = Date.parse(record.data.takenAt);
      const deliveredU = record.data.doseU;
      if (admits(record, atMs))
        series.boluses.push({ atMs, deliveredU, unconfirmedU: 0, injected: true });
    } else if (record.type === 'carb') {
      const atMs = Date.parse(record.data.takenAt);
      if (admits(record, atMs)) series.carbs.push({ atMs, grams: record.data.grams });
    } else if (record.type === 'exercise') {
      const fromMs = Date.parse(record.data.startedAt);
      const { minutes } = record.data;
      const toMs = fromMs + minutes * MINUTE_MS;
      if (admits(record, fromMs, toMs)) series.exercise.push({ fromMs, toMs, minutes });
    }
  }
  series.readings.sort((one, other) => one.atMs - other.atMs);
  return series;
}

/** The part of an amount, spread evenly over its own span, that falls within another. */
export function shareWithin(amount: number, own: Span, within: Span): number {
  return (amount * overlapMs(own, within)) / (own.toMs - own.fromMs);
}
