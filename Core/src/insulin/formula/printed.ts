import Fraction from 'fraction.js';
import {
  formatAmount,
  formatGlucose,
  formatSensitivity,
  MGDL_PER_MMOL,
  type Calculation,
  type GlucoseUnit,
} from '../../model';
import {
  exact,
  insulinNeeded,
  roundDose,
  suggest,
  type Dose,
  type DosingSettings,
  type Meal,
  type Suggestion,
} from './suggest';

// A patient must be able to check a suggestion by hand (C11). So the formula is fed the figures that
// are printed, and its terms are printed so that they add up to its result.

/** The formula on glucose and settings as they are printed in `unit`, not as they are stored. */
export function suggestAsPrinted(
  meal: Meal,
  settings: DosingSettings,
  doses: Dose[],
  unit: GlucoseUnit,
): Suggestion {
  const scale = unit === 'mmol/L' ? MGDL_PER_MMOL : 1;
  const toMgdl = (printed: string): number => new Fraction(printed).mul(scale).valueOf();
  const glucoseMgdl =
    meal.glucoseMgdl === undefined ? undefined : toMgdl(formatGlucose(meal.glucoseMgdl, unit));
  const printedSettings = {
    carbRatio: Number(formatAmount(settings.carbRatio)),
    sensitivity: toMgdl(formatSensitivity(settings.sensitivity, unit)),
    targetHigh: toMgdl(formatGlucose(settings.targetHigh, unit)),
    actionHours: settings.actionHours,
  };
  const suggestion = suggest({ carbsG: meal.carbsG, glucoseMgdl }, printedSettings, doses);
  return unit === 'mg/dL' ? suggestion : { ...suggestion, glucoseMgdl, glucoseUnit: unit };
}

/** A proposal or a bolus record. */
export interface Calculated extends Meal {
  calculation: Calculation;
  suggestedU: number;
}

/** The terms in whole hundredths of a unit. The first two are added, the other three subtracted. */
export interface PrintedSum {
  carbsU: number;
  correctionU: number;
  /** Active insulin from the patch's boluses. */
  bolusesU: number;
  injectedU: number;
  unconfirmedU: number;
  /** Their sum, which may be negative. Rounded down to a pulse, it is the suggestion. */
  totalU: number;
}

const sum = (terms: Fraction[]): Fraction => terms.reduce((total, term) => total.add(term));

/** Every way to round each term up or down to a hundredth. */
function roundings([term, ...rest]: Fraction[]): Fraction[][] {
  if (!term) return [[]];
  const choices = term.floor(2).equals(term) ? [term] : [term.ceil(2), term.floor(2)];
  return roundings(rest).flatMap((others) => choices.map((choice) => [choice, ...others]));
}

/** The rounding nearest to `terms` among those whose sum `fits`, or else the nearest of all. */
function nearestRounding(terms: Fraction[], fits: (total: Fraction) => boolean): Fraction[] {
  const error = (rounded: Fraction[]): Fraction =>
    sum(rounded.map((term, index) => term.sub(terms[index] ?? 0).abs()));
  const ranked = roundings(terms).sort((one, other) => error(one).compare(error(other)));
  return ranked.find((rounded) => fits(sum(rounded))) ?? ranked[0] ?? [];
}

/** The API takes any numbers here from other software, even a carb ratio of 0. */
function canBeRedone({ carbRatio, sensitivity, ...others }: Calculation): boolean {
  const figures = [carbRatio, sensitivity, ...Object.values(others)];
  const isHuge = figures.some((figure) => Math.abs(Number(figure)) > Number.MAX_SAFE_INTEGER);
  return !isHuge && Math.min(carbRatio, sensitivity) >= 1;
}

/**
 * Each term goes to the nearest hundredth, unless the printed terms would then give another dose:
 * 3.004 U active would print "6.00 − 3.00" beside 2.95, so it is printed as 3.01.
 */
export function printSum(calculated: Calculated): PrintedSum {
  const { carbsG, calculation, suggestedU } = calculated;
  const { carbsU, correctionU, activeU, injectedU = 0, unconfirmedU = 0 } = calculation;
  const bolusesU = Math.max(0, activeU - injectedU - unconfirmedU);
  if (!canBeRedone(calculation)) {
    const totalU = carbsU + correctionU - activeU;
    return { carbsU, correctionU, bolusesU, injectedU, unconfirmedU, totalU };
  }

  const glucoseMgdl = calculation.glucoseMgdl ?? calculated.glucoseMgdl;
  const { carbs, correction } = insulinNeeded({ carbsG, glucoseMgdl }, calculation);
  const gives = (added: Fraction, subtracted: Fraction): boolean =>
    roundDose(added.sub(subtracted)) === suggestedU;

  const parts = [bolusesU, injectedU, unconfirmedU];
  const active = nearestRounding(parts.map(exact), (total) => gives(carbs.add(correction), total));
  const needed = nearestRounding([carbs, correction], (total) => gives(total, sum(active)));
  const at = (terms: Fraction[], index: number): number => terms[index]?.valueOf() ?? 0;
  return {
    carbsU: at(needed, 0),
    correctionU: at(needed, 1),
    bolusesU: at(active, 0),
    injectedU: at(active, 1),
    unconfirmedU: at(active, 2),
    totalU: sum(needed).sub(sum(active)).valueOf(),
  };
}
