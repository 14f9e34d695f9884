import { attempt, NOT_SAVED, type RecordStore } from '../../data/store';
import {
  accept,
  MINUTE_MS,
  newId,
  refuse,
  toIso,
  type CarbEntry,
  type Clock,
  type Outcome,
  type Random,
} from '../../model';
import type { Pump, TrackedBolus } from '../pump';

const SAME_MEAL_MS = 30 * MINUTE_MS;

interface MealsOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  pump: Pick<Pump, 'state'>;
}

/** Keeps one carb entry for one meal, however many tries its bolus takes (C13). */
export interface Meals {
  canRetry(bolusId: string): boolean;
  /** The carbs of that bolus's meal, with any correction made since. */
  carbsOf(bolusId: string | undefined): number | undefined;
  /** A recent bolus for the same carbs that did not finish. */
  findUnfinished(carbsG: number): { bolusId: string; ageMs: number } | undefined;
  /** The entry that these carbs belong in. `changed` is absent when it already holds them. */
  entryFor(carbsG: number, retryOf?: string): { id: string; changed?: CarbEntry };
  /** Saves the carbs with no bolus, and gives the entry's id. */
  save(carbsG: number, retryOf?: string): Outcome<string>;
}

export function createMeals({ clock, random, records, pump }: MealsOptions): Meals {
  const boluses = (): TrackedBolus[] => pump.state.getState().boluses;
  const ageOf = ({ bolus }: TrackedBolus): number =>
    Math.abs(clock.wallMs() - Date.parse(bolus.createdAt));

  /** The bolus's meal, unless the patient deleted it or a bolus for it has been completed. */
  function unfinishedMeal(bolusId: string | undefined): { id: string; grams?: number } | undefined {
    const { carbEntryId: id, carbsG } =
      boluses().find((tracked) => tracked.id === bolusId)?.bolus ?? {};
    if (id === undefined || records.isDeleted('carb', id)) return undefined;
    const isCovered = boluses().some(
      ({ bolus }) => bolus.carbEntryId === id && bolus.state === 'completed',
    );
    return isCovered ? undefined : { id, grams: records.find('carb', id)?.data.grams ?? carbsG };
  }

  const entryFor: Meals['entryFor'] = (grams, retryOf) => {
    const id = unfinishedMeal(retryOf)?.id ?? newId(random);
    const saved = records.find('carb', id)?.data;
    if (saved?.grams === grams) return { id };
    return { id, changed: { takenAt: toIso(clock.wallMs()), ...saved, grams } };
  };

  return {
    entryFor,
    carbsOf: (bolusId) => unfinishedMeal(bolusId)?.grams,

    // Only when it is known what the patch gave, and nothing has been sent since.
    canRetry(bolusId) {
      const [last] = boluses();
      if (last?.id !== bolusId || last.open) return false;
      return (
        last.bolus.state === 'failed' && !last.bolus.unconfirmed && ageOf(last) <= SAME_MEAL_MS
      );
    },

    findUnfinished(carbsG) {
      const earlier = boluses().find(
        (tracked) => ageOf(tracked) <= SAME_MEAL_MS && unfinishedMeal(tracked.id)?.grams === carbsG,
      );
      return earlier && { bolusId: earlier.id, ageMs: ageOf(earlier) };
    },

    save(carbsG, retryOf) {
      const { id, changed } = entryFor(carbsG, retryOf);
      const isSaved = !changed || attempt(() => records.put('carb', id, changed));
      return isSaved ? accept(id) : refuse(NOT_SAVED);
    },
  };
}
