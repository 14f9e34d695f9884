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
  /** A bolus unless given. `unconfirmed` may not have been given, and is counted as if it was. */
  kind?: 'bolus' | 'injection' | 'unconfirmed';
  units: number;
  /** Since it finished. Zero or less counts in full. */
  ageMs: number;
  /** The action time that it was given under. */
  actionHours?: number;
}

export interface Suggestion extends Calculation {
  suggestedU: number;
}

export interface SuggestionInput extends Meal {
  now: string;
  settings: DosingSettings;
  /** One without `finishedAt` is still running. */
  boluses: { deliveredU: number; finishedAt?: string; actionHours?: number }[];
}

/** The decimal that was typed, not the binary float nearest to it. */
export function exact(value: number): Fraction {
  return new Fraction(value.toFixed(12));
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

export interface Meal {
  carbsG?: number;
  glucoseMgdl?: number;
}

/** The two terms that add insulin. */
export function insulinNeeded(
  { carbsG = 0, glucoseMgdl = 0 }: Meal,
  { carbRatio, sensitivity, targetHigh }: Omit<DosingSettings, 'actionHours'>,
): { carbs: Fraction; correction: Fraction } {
  const excessMgdl = exact(Math.max(glucoseMgdl, targetHigh)).sub(exact(targetHigh));
  return {
    carbs: exact(carbsG).div(exact(carbRatio)),
    correction: excessMgdl.div(exact(sensitivity)),
  };
}

/** Down to a whole pulse, and never under 0. */
export function roundDose(units: Fraction): number {
  return toUnits(Math.max(0, units.mul(PULSES_PER_U).floor().valueOf()));
}

/** The formula in exact arithmetic, rounded once, at the end. */
export function suggest(meal: Meal, settings: DosingSettings, doses: Dose[]): Suggestion {
  const { carbRatio, sensitivity, targetHigh, actionHours } = settings;
  const { carbs, correction } = insulinNeeded(meal, settings);
  const active = activeInsulin(doses, actionHours);
  const partOf = (kind: Dose['kind']): number | undefined => {
    const ofKind = doses.filter((dose) => dose.kind === kind);
    return activeInsulin(ofKind, actionHours).valueOf() || undefined;
  };
  return {
    suggestedU: roundDose(carbs.add(correction).sub(active)),
    carbsU: carbs.valueOf(),
    correctionU: correction.valueOf(),
    activeU: active.valueOf(),
    injectedU: partOf('injection'),
    unconfirmedU: partOf('unconfirmed'),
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
