import * as z from 'zod';
import type { RealAccount } from '../../data';
import { attempt, NOT_SAVED, type RecordChange, type RecordStore } from '../../data/store';
import {
  accept,
  ageOnArrival,
  dateIso,
  dateMs,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  newId,
  recordMs,
  refuse,
  stampSchema,
  toPulses,
  toUnits,
  type Ages,
  type Bolus,
  type CarbEntry,
  type Clock,
  type Outcome,
  type Random,
} from '../../model';
import type { PumpCore, TrackedBolus } from '../pump';
import type { LoggedMeal } from './types';

const SAME_MEAL_MS = 30 * MINUTE_MS;

/** A carb entry of the last day, with a stamp for the date that it has. */
const stampedSchema = z.object({ id: z.string(), takenMs: z.number(), taken: stampSchema });
type Stamped = z.infer<typeof stampedSchema>;
type Arrival = Pick<RecordChange, 'record' | 'ageMs'>;

export interface MealsOptions {
  clock: Clock;
  ages: Ages;
  random: Random;
  records: RecordStore;
  realAccount: RealAccount;
  pump: PumpCore;
}

/** Keeps one carb entry for one meal, however it is dosed (C13). */
export interface Meals {
  /** As it now stands. A meal that was deleted is not found. */
  find(id: string | undefined): LoggedMeal | undefined;
  /** Those eaten or bolused for in the last 30 minutes, newest first. */
  recent(): LoggedMeal[];
  last(): LoggedMeal | undefined;
  /** For sync: the age that a carb entry of the last day travels with (T3). */
  ageOf(record: { id: string }): number | undefined;
  /** The bolus, if it may be tried again. */
  toRetry(bolusId: string | undefined): Bolus | undefined;
  /** The entry that these carbs belong in. `changed` is absent when it already holds them. */
  entryFor(carbsG: number, mealId?: string): { id: string; changed?: CarbEntry };
  /** Saves the carbs with no bolus, and gives the entry's id. */
  save(carbsG: number, mealId?: string): Outcome<string>;
}

export function createMeals(options: MealsOptions): Meals {
  const { clock, ages, random, records, realAccount, pump } = options;
  const slot = records.slot('meals', z.array(stampedSchema));
  const stored = slot.read();
  let stamped = stored ?? [];

  const boluses = (): TrackedBolus[] => pump.state.getState().boluses;
  const sinceMs = ({ taken }: Stamped): number => ages.of(taken).mostMs;
  const sinceBolusMs = ({ at }: TrackedBolus): number => ages.of(at).mostMs;

  /** An entry is aged once, as in T4, so that a later change of the clock revives no meal. */
  function stampAnew({ record, ageMs: sentAgeMs = Infinity }: Arrival): Stamped[] {
    if (record.type !== 'carb') return [];
    const [id, takenMs] = [record.id, recordMs(record)];
    const known = stamped.find((one) => one.id === id);
    if (known?.takenMs === takenMs) return [];
    // A meal may be logged a few minutes ahead. A later date than that says nothing of its age.
    const aheadMs = LIMITS.clockToleranceMs;
    const ageMs = ageOnArrival(clock, takenMs - aheadMs, sentAgeMs + aheadMs) - aheadMs;
    if (ageMs >= DAY_MS && !known) return [];
    return [{ id, takenMs, taken: ages.stamp(Math.min(Math.max(0, ageMs), DAY_MS)) }];
  }

  function note(changed: Arrival[]): void {
    const added = changed.flatMap(stampAnew);
    if (added.length === 0) return;
    const kept = stamped.filter(
      (one) => sinceMs(one) < DAY_MS && !added.some(({ id }) => id === one.id),
    );
    stamped = [...added, ...kept].sort((a, b) => sinceMs(a) - sinceMs(b));
    slot.tryWrite(stamped);
  }

  if (!stored) {
    const lastDay = records.between(['carb'], dateMs(clock, DAY_MS), dateMs(clock, -HOUR_MS));
    note(lastDay.map((record) => ({ record })));
  }
  records.subscribe(note);

  const find: Meals['find'] = (id) => {
    if (id === undefined || records.isDeleted('carb', id)) return undefined;
    const known = stamped.find((one) => one.id === id);
    const entry = records.find('carb', id, known?.takenMs);
    const own = boluses().filter(({ bolus }) => bolus.carbEntryId === id);
    // The entry of a bolus may still be waiting for storage.
    const grams = entry?.data.grams ?? own[0]?.bolus.carbsG;
    const ageMs = known ? sinceMs(known) : own[0] && sinceBolusMs(own[0]);
    if (!grams || ageMs === undefined || (entry && !realAccount.counts(entry))) return undefined;

    const near = known
      ? records.between(['bolus'], known.takenMs - HOUR_MS, known.takenMs + HOUR_MS)
      : [];
    const elsewhere = near.filter(
      (one) => one.data.carbEntryId === id && !own.some((mine) => mine.id === one.id),
    );
    const given = [...own.map(({ bolus }) => bolus), ...elsewhere.map(({ data }) => data)];
    const pulses = given.map((bolus) =>
      toPulses(bolus.unconfirmed ? bolus.requestedU : bolus.deliveredU),
    );
    return {
      id,
      grams,
      ageMs,
      bolusU: toUnits(pulses.reduce((sum, count) => sum + count, 0)),
      unconfirmed: given.some(({ unconfirmed }) => unconfirmed),
      bolusCompleted: given.some(({ state }) => state === 'completed'),
    };
  };

  const entryFor: Meals['entryFor'] = (grams, mealId) => {
    const id = find(mealId)?.id ?? newId(random);
    const saved = id === mealId ? records.find('carb', id)?.data : undefined;
    if (saved?.grams === grams) return { id };
    return { id, changed: { takenAt: dateIso(clock), ...saved, grams } };
  };

  return {
    find,
    entryFor,
    last: () => find(stamped.find((one) => sinceMs(one) < DAY_MS && find(one.id))?.id),
    ageOf: ({ id }) => stamped.filter((one) => one.id === id).map(sinceMs)[0],

    recent() {
      const eaten = stamped.filter((one) => sinceMs(one) <= SAME_MEAL_MS).map(({ id }) => id);
      const dosed = boluses().filter((tracked) => sinceBolusMs(tracked) <= SAME_MEAL_MS);
      const ids = new Set([...eaten, ...dosed.map(({ bolus }) => bolus.carbEntryId)]);
      return [...ids].flatMap((id) => find(id) ?? []);
    },

    // Only when it is known what the patch gave, and nothing has been sent since.
    toRetry(bolusId) {
      const [last] = boluses();
      if (!last || last.id !== bolusId || last.status.kind !== 'failed') return undefined;
      return sinceBolusMs(last) <= SAME_MEAL_MS ? last.bolus : undefined;
    },

    save(carbsG, mealId) {
      const { id, changed } = entryFor(carbsG, mealId);
      const isSaved = !changed || attempt(() => records.put('carb', id, changed));
      return isSaved ? accept(id) : refuse(NOT_SAVED);
    },
  };
}
