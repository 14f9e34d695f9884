import Fraction from 'fraction.js';
import {
  HOUR_MS,
  PULSES_PER_U,
  toUnits,
  type Calculation,
  type TherapySettings,
} from '../../model';

export type DosingSettings = Pick<
  TherapySettings,
  'carbRatio' | 'sensitivity' | 'targetHigh' | 'actionHours'
>;

/** Insulin that has been given, or is being given. */
export interface Dose {
  units: number;
  /** Since it finished. Zero or less counts in full. */
  ageMs: number;
  /** The action time that it was given under. */
  actionHours?: number;
}

export interface Suggestion extends Calculation {
  suggestedU: number;
}

export interface SuggestionInput {
  carbsG?: number;
  glucoseMgdl?: number;
  now: string;
  settings: DosingSettings;
  /** One without `finishedAt` is still running. */
  boluses: { deliveredU: number; finishedAt?: string; actionHours?: number }[];
}

/** The decimal that was typed, not the binary float nearest to it. */
function exact(value: number): Fraction {
  return new Fraction(value.toFixed(9));
}

/** Shortening the setting must not make insulin that is already in the body vanish. */
export function actionTimeMs(dose: Pick<Dose, 'actionHours'>, actionHours: number): number {
  return Math.round(Math.max(dose.actionHours ?? 0, actionHours) * HOUR_MS);
}

export function activeInsulin(doses: Dose[], actionHours: number): Fraction {
  return doses.reduce((sum, dose) => {
    const actionMs = actionTimeMs(dose, actionHours);
    const leftMs = actionMs - Math.max(0, Math.floor(dose.ageMs));
    return leftMs > 0 ? sum.add(exact(dose.units).mul(leftMs, actionMs)) : sum;
  }, new Fraction(0));
}

/** The formula in exact arithmetic, rounded down to a whole pulse once, at the end. */
export function suggest(
  meal: { carbsG?: number; glucoseMgdl?: number },
  settings: DosingSettings,
  doses: Dose[],
): Suggestion {
  const { carbRatio, sensitivity, targetHigh, actionHours } = settings;
  const carbs = exact(meal.carbsG ?? 0).div(exact(carbRatio));
  const excessMgdl = Math.max(0, (meal.glucoseMgdl ?? 0) - targetHigh);
  const correction = exact(excessMgdl).div(exact(sensitivity));
  const active = activeInsulin(doses, actionHours);
  const pulses = carbs.add(correction).sub(active).mul(PULSES_PER_U).floor().valueOf();
  return {
    suggestedU: toUnits(Math.max(0, pulses)),
    carbsU: carbs.valueOf(),
    correctionU: correction.valueOf(),
    activeU: active.valueOf(),
    carbRatio,
    sensitivity,
    targetHigh,
  };
}

/** The same formula for a caller that has times rather than ages, and trusts its clock. */
export function suggestBolus(input: SuggestionInput): Suggestion {
  const doses = input.boluses.map(({ deliveredU, finishedAt = input.now, actionHours }) => ({
    units: deliveredU,
    ageMs: Date.parse(input.now) - Date.parse(finishedAt),
    actionHours,
  }));
  return suggest(input, input.settings, doses);
}
