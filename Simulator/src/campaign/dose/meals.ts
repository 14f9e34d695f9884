import { MINUTE_MS, type BolusDraft } from '@companion/core';
import { demand } from '../campaign';
import { phoneMs, pumpState, type Context } from './context';

// A logged meal, and what C13 demands of the form for it.

const OFFERED_MS = 30 * MINUTE_MS;

export function logMeal(context: Context, carbsOnly: boolean): void {
  const { rig, meals } = context;
  // No other carbs in the story have this amount, so it tells the meal's entries apart.
  const grams = 2.25 + meals.length / 2;
  const draft = rig.engine.calculator.openDraft();
  draft.type('carbs', String(grams));
  const saved = carbsOnly
    ? draft.saveCarbs()
    : rig.engine.log.saveCarbs({ grams: String(grams), atMs: phoneMs(rig) });
  const id = saved.ok ? saved.value : '';
  meals.push({ id, grams, atMs: rig.time.clock.wallMs(), isHeld: saved.ok });
}

/** Opens the form for the last meal, by taking it or by typing its carbs again. */
export function draftForMeal(context: Context, types: boolean): BolusDraft | undefined {
  const { rig, meals, tally } = context;
  const meal = meals.at(-1);
  if (!meal?.isHeld || rig.time.clock.wallMs() - meal.atMs > OFFERED_MS) return undefined;
  const draft = rig.engine.calculator.openDraft();
  const isOffered = draft.view().offeredMeals.some(({ id }) => id === meal.id);
  demand(isOffered, 'a logged meal was not offered');
  tally.situations.add('loggedMeal');
  if (types) {
    draft.type('carbs', String(meal.grams));
    draft.answerSameMeal(true);
  } else draft.takeMeal(meal.id);
  const isCovered = pumpState(context).boluses.some(
    ({ bolus }) => bolus.carbsG === meal.grams && bolus.state === 'completed',
  );
  demand(!isCovered || draft.view().texts.dose === '', 'a second dose was filled in for a meal');
  return draft;
}

export function judgeMeals({ rig, meals }: Context): void {
  const entries = rig.engine.records.between(['carb'], 0, Infinity);
  for (const { grams } of meals) {
    const held = entries.filter(({ data }) => data.grams === grams);
    demand(held.length <= 1, 'a meal was counted twice');
  }
}
