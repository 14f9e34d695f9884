import {
  HOUR_MS,
  isInSpan,
  LIMITS,
  localDay,
  localDayStartMs,
  MINUTE_MS,
  recordMs,
  suggestBolus,
  toArrow,
  toIso,
  type DataOf,
  type RecordType,
  type Span,
  type SyncRecord,
  type Zone,
} from '@companion/core';
import { createDice } from '../testing/dice';

export interface SampleOptions {
  seed: number;
  span: Span;
  nowMs: number;
  zone: Zone;
}

const READING_MIN = 5;
const READING_MS = READING_MIN * MINUTE_MS;
const BASAL_SPAN_MS = LIMITS.basalSegmentMin * MINUTE_MS;
/** Longer than any action time, so that no sample bolus is ever active insulin. */
const BOLUS_CLEARANCE_MS = (LIMITS.actionHours.max + 1) * HOUR_MS;
const THERAPY = { carbRatio: 10, sensitivity: 50, targetHigh: 180, actionHours: 4 };
const MEALS = [
  { hour: 7, grams: 45 },
  { hour: 12, grams: 65 },
  { hour: 18, grams: 70 },
];

/** Something that moves glucose by `peakMgdl`, most of all `peakAfterMs` later. */
interface Effect {
  atMs: number;
  peakMgdl: number;
  peakAfterMs: number;
}

interface DayPlan {
  meals: (Effect & { grams: number })[];
  exercise: (Effect & { minutes: number; intensity: DataOf<'exercise'>['intensity'] })[];
}

/** A day depends on the seed and its date alone, so overlapping spans agree on it. */
function planDay({ seed, zone }: SampleOptions, day: number): DayPlan {
  const dice = createDice(seed * 100_003 + day);
  const about = (hour: number): number =>
    localDayStartMs(zone, day) + hour * HOUR_MS + dice.int(0, 75) * MINUTE_MS;
  const meals = MEALS.map(({ hour, grams }) => ({
    atMs: about(hour),
    grams: grams + 5 * dice.int(-4, 4),
    peakMgdl: dice.int(35, dice.chance(15) ? 160 : 95),
    peakAfterMs: dice.int(55, 80) * MINUTE_MS,
  }));
  const workout = {
    atMs: about(15.5),
    minutes: 5 * dice.int(4, 12),
    intensity: dice.pick(['low', 'mid', 'high'] as const),
    peakMgdl: -dice.int(20, 60),
    peakAfterMs: HOUR_MS,
  };
  return { meals, exercise: dice.chance(65) ? [workout] : [] };
}

function glucoseAt(atMs: number, effects: readonly Effect[]): number {
  const hours = atMs / HOUR_MS;
  let mgdl = 112 + 14 * Math.sin(hours / 4.7) + 8 * Math.sin(hours / 1.1) + 2 * Math.sin(hours * 5);
  for (const effect of effects) {
    const progress = Math.max(0, atMs - effect.atMs) / effect.peakAfterMs;
    mgdl += effect.peakMgdl * (progress * Math.exp(1 - progress)) ** 2;
  }
  return Math.round(Math.max(45, mgdl));
}

function sample<T extends RecordType>(type: T, atMs: number, data: DataOf<T>): SyncRecord {
  const id = `sample:${type}:${(atMs / MINUTE_MS).toString(36)}`;
  const marked: object = { ...data, simulated: true };
  return { type, id, updatedAt: toIso(atMs), deleted: false, data: marked } as SyncRecord;
}

function sampleBolus(atMs: number, carbsG: number, glucoseMgdl: number): SyncRecord {
  const input = { carbsG, glucoseMgdl, now: toIso(atMs), settings: THERAPY, boluses: [] };
  const { suggestedU, ...calculation } = suggestBolus(input);
  return sample('bolus', atMs, {
    carbsG,
    glucoseMgdl,
    calculation,
    suggestedU,
    requestedU: suggestedU,
    deliveredU: suggestedU,
    state: 'completed',
    createdAt: toIso(atMs),
    finishedAt: toIso(atMs + 3 * MINUTE_MS),
  });
}

function sampleDay(options: SampleOptions, day: number): SyncRecord[] {
  const today = planDay(options, day);
  const effects = [planDay(options, day - 1), today].flatMap((plan): Effect[] => [
    ...plan.meals,
    ...plan.exercise,
  ]);
  const startMs = localDayStartMs(options.zone, day);
  const endMs = Math.min(localDayStartMs(options.zone, day + 1), options.span.toMs);
  const records: SyncRecord[] = [];

  for (let atMs = startMs; atMs < endMs; atMs += READING_MS) {
    const valueMgdl = glucoseAt(atMs, effects);
    const trend = toArrow((valueMgdl - glucoseAt(atMs - READING_MS, effects)) / READING_MIN);
    const takenAt = toIso(atMs);
    records.push(sample('glucose', atMs, { valueMgdl, trend, source: 'sensor', takenAt }));
  }
  for (let atMs = startMs; atMs + BASAL_SPAN_MS <= endMs; atMs += BASAL_SPAN_MS) {
    const hour = (atMs - startMs) / HOUR_MS;
    const rateUph = hour >= 4 && hour < 9 ? 1.1 : 0.8;
    const times = { startedAt: toIso(atMs), endedAt: toIso(atMs + BASAL_SPAN_MS) };
    records.push(sample('basalSpan', atMs, { ...times, rateUph, deliveredU: rateUph / 2 }));
  }
  for (const { atMs, grams } of today.meals) {
    records.push(sample('carb', atMs, { grams, takenAt: toIso(atMs) }));
    if (atMs > options.nowMs - BOLUS_CLEARANCE_MS) continue;
    records.push(sampleBolus(atMs, grams, glucoseAt(atMs, effects)));
  }
  for (const { atMs, minutes, intensity } of today.exercise) {
    records.push(sample('exercise', atMs, { minutes, intensity, startedAt: toIso(atMs) }));
  }
  return records.filter((record) => isInSpan(recordMs(record), options.span));
}

/** Made-up readings, basal, meals, boluses and exercise, a local day at a time, newest day first. */
export function* sampleHistory(options: SampleOptions): Generator<SyncRecord[]> {
  const { zone, span } = options;
  for (let day = localDay(zone, span.toMs); day >= localDay(zone, span.fromMs); day -= 1) {
    yield sampleDay(options, day);
  }
}
