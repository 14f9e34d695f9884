import { READING_GAP_MS } from '../../devices/glucose';
import { DAY_MS, formatUnits, MINUTE_MS, type Zone } from '../../model';
import { isInSpan, type Span } from './period';
import { insulinDays, recordedDays } from './recorded-days';
import { sum, totalsWithin, type Series, type TimedReading } from './series';

export interface TargetRange {
  targetLow: number;
  targetHigh: number;
}

/** The usual reporting range, for display alone, until a patient has entered their own. */
export const STANDARD_RANGE: TargetRange = { targetLow: 70, targetHigh: 180 };

/** The five standard ranges of glucose reports, whatever the patient's own target is. */
const REPORT_RANGES = [
  { name: 'veryLow', minMgdl: -Infinity, maxMgdl: 53 },
  { name: 'low', minMgdl: 54, maxMgdl: 69 },
  { name: 'inRange', minMgdl: 70, maxMgdl: 180 },
  { name: 'high', minMgdl: 181, maxMgdl: 250 },
  { name: 'veryHigh', minMgdl: 251, maxMgdl: Infinity },
] as const;

export type RangeShare = (typeof REPORT_RANGES)[number] & { pct: number };
type Values = readonly { valueMgdl: number }[];

/** What the last reading before a gap stands for. */
const LONE_READING_MS = 5 * MINUTE_MS;
/** A patch in reach reports more often than this, so basal that is no older is up to date. */
const CURRENT_BASAL_MS = 3 * MINUTE_MS;

export interface GlucoseFigures {
  readings: number;
  averageMgdl: number;
  /** The share of readings in the range, both bounds included. */
  timeInRangePct: number;
  lowestMgdl: number;
  highestMgdl: number;
}

export interface Summary {
  glucose?: GlucoseFigures;
  /** How much of the period, as far as it has passed, has readings. */
  coveragePct: number;
  /** Lowest first. Empty without a reading. */
  ranges: RangeShare[];
  /** The days with records, which carbs and exercise are divided by. Never under 1. */
  days: number;
  /** The time with insulin records. Insulin is divided by it, or by 1 if it is less (B4). */
  insulinDays: number;
  /** Set when the period reaches the present, and basal is known only up to this earlier time. */
  basalUntilMs?: number;
  totalUPerDay: number;
  basalUPerDay: number;
  /** Injections included. */
  bolusUPerDay: number;
  injectedUPerDay: number;
  /** The most that boluses of unknown outcome could add, over the whole period. */
  unconfirmedU: number;
  carbsGPerDay: number;
  exerciseMinPerDay: number;
}

/** Both bounds are included. */
function pctWithin(readings: Values, minMgdl: number, maxMgdl: number): number {
  const within = readings.filter(({ valueMgdl }) => valueMgdl >= minMgdl && valueMgdl <= maxMgdl);
  return (100 * within.length) / readings.length;
}

/** Undefined without a reading. Every reading counts once, at the value that its device sent. */
export function glucoseFigures(readings: Values, target: TargetRange): GlucoseFigures | undefined {
  if (readings.length === 0) return undefined;
  return {
    readings: readings.length,
    averageMgdl: sum(readings, ({ valueMgdl }) => valueMgdl) / readings.length,
    timeInRangePct: pctWithin(readings, target.targetLow, target.targetHigh),
    lowestMgdl: readings.reduce((low, { valueMgdl }) => Math.min(low, valueMgdl), Infinity),
    highestMgdl: readings.reduce((high, { valueMgdl }) => Math.max(high, valueMgdl), 0),
  };
}

function coveragePct(readings: readonly TimedReading[], span: Span): number {
  if (span.toMs <= span.fromMs) return 0;
  let coveredMs = 0;
  readings.forEach(({ atMs }, index) => {
    const stepMs = (readings[index + 1]?.atMs ?? span.toMs) - atMs;
    coveredMs += stepMs > READING_GAP_MS ? LONE_READING_MS : Math.max(0, stepMs);
  });
  return Math.min(100, (100 * coveredMs) / (span.toMs - span.fromMs));
}

export interface SummaryInput {
  series: Series;
  /** The span that the series was taken from. */
  span: Span;
  /** Now, or when the records were fetched. Later time counts neither as days nor as a gap. */
  asOfMs: number;
  target: TargetRange;
  zone: Zone;
}

export function summarise(input: SummaryInput): Summary {
  const { series, span } = input;
  const glucose = glucoseFigures(series.readings, input.target);
  const endMs = Math.min(span.toMs, input.asOfMs);
  const passed = { ...span, toMs: endMs };
  const isOverADay = endMs - span.fromMs > DAY_MS;
  const days = isOverADay ? Math.max(1, recordedDays(series, passed, input.zone)) : 1;
  const { basalU, bolusU, carbsG } = totalsWithin(series, span);
  const begun = series.exercise.filter((exercise) => isInSpan(exercise.fromMs, span));
  const injections = series.boluses.filter(({ injected }) => injected);
  const withInsulin = insulinDays(series, passed, input.zone);
  // A clock change makes the last 24 hours a little more or less than one local day.
  const perDay = (units: number): number => units / (isOverADay ? Math.max(1, withInsulin) : 1);
  const basalEndMs = series.basal.reduce((latestMs, { toMs }) => Math.max(latestMs, toMs), 0);
  const basalIsBehind = span.toMs > input.asOfMs && basalEndMs < input.asOfMs - CURRENT_BASAL_MS;
  // The total adds the two figures as they are shown, or it could miss their sum by 0.01.
  const shown = (units: number): number => Number(formatUnits(perDay(units)));
  return {
    glucose,
    coveragePct: coveragePct(series.readings, passed),
    ranges: (glucose ? REPORT_RANGES : []).map((range) => ({
      ...range,
      pct: pctWithin(series.readings, range.minMgdl, range.maxMgdl),
    })),
    days,
    insulinDays: withInsulin,
    basalUntilMs: basalEndMs > 0 && basalIsBehind ? basalEndMs : undefined,
    totalUPerDay: shown(basalU) + shown(bolusU),
    basalUPerDay: perDay(basalU),
    bolusUPerDay: perDay(bolusU),
    injectedUPerDay: perDay(sum(injections, (injection) => injection.deliveredU)),
    unconfirmedU: sum(series.boluses, (bolus) => bolus.unconfirmedU),
    carbsGPerDay: carbsG / days,
    exerciseMinPerDay: sum(begun, (exercise) => exercise.minutes) / days,
  };
}
