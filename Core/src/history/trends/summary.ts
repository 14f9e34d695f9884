import { READING_GAP_MS } from '../../devices/glucose';
import { DAY_MS, formatUnits, MINUTE_MS, type Zone } from '../../model';
import { isInSpan, type Span } from './period';
import { rangeShares, type RangeShare } from './ranges';
import { insulinDays, recordedDays } from './recorded-days';
import { shareWithin, type Series, type TimedReading } from './series';

export interface TargetRange {
  targetLow: number;
  targetHigh: number;
}

/** The usual reporting range, for display alone, until a patient has entered their own. */
export const STANDARD_RANGE: TargetRange = { targetLow: 70, targetHigh: 180 };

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

/** Undefined without a reading. Every reading counts once, at the value that its device sent. */
export function glucoseFigures(
  readings: readonly { valueMgdl: number }[],
  { targetLow, targetHigh }: TargetRange,
): GlucoseFigures | undefined {
  if (readings.length === 0) return undefined;
  let totalMgdl = 0;
  let inRange = 0;
  let lowestMgdl = Infinity;
  let highestMgdl = -Infinity;
  for (const { valueMgdl } of readings) {
    totalMgdl += valueMgdl;
    if (valueMgdl >= targetLow && valueMgdl <= targetHigh) inRange += 1;
    lowestMgdl = Math.min(lowestMgdl, valueMgdl);
    highestMgdl = Math.max(highestMgdl, valueMgdl);
  }
  return {
    readings: readings.length,
    averageMgdl: totalMgdl / readings.length,
    timeInRangePct: (100 * inRange) / readings.length,
    lowestMgdl,
    highestMgdl,
  };
}

function sum<T>(items: readonly T[], amount: (item: T) => number): number {
  return items.reduce((total, item) => total + amount(item), 0);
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
  const endMs = Math.min(span.toMs, input.asOfMs);
  const passed = { ...span, toMs: endMs };
  const isOverADay = endMs - span.fromMs > DAY_MS;
  const days = isOverADay ? Math.max(1, recordedDays(series, passed, input.zone)) : 1;
  const basalU = sum(series.basal, (basal) => shareWithin(basal.deliveredU, basal, span));
  const bolusU = sum(series.boluses, (bolus) => bolus.deliveredU);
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
    glucose: glucoseFigures(series.readings, input.target),
    coveragePct: coveragePct(series.readings, passed),
    ranges: rangeShares(series.readings),
    days,
    insulinDays: withInsulin,
    basalUntilMs: basalEndMs > 0 && basalIsBehind ? basalEndMs : undefined,
    totalUPerDay: shown(basalU) + shown(bolusU),
    basalUPerDay: perDay(basalU),
    bolusUPerDay: perDay(bolusU),
    injectedUPerDay: perDay(sum(injections, (injection) => injection.deliveredU)),
    unconfirmedU: sum(series.boluses, (bolus) => bolus.unconfirmedU),
    carbsGPerDay: sum(series.carbs, (carbs) => carbs.grams) / days,
    exerciseMinPerDay: sum(begun, (exercise) => exercise.minutes) / days,
  };
}
