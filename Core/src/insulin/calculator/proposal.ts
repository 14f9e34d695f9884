import {
  accept,
  carbRatioAt,
  formatUnits,
  isBlank,
  parseCarbs,
  parseGlucose,
  toPulses,
  type FormOutcome,
  type GlucoseUnit,
} from '../../model';
import { suggestAsPrinted } from '../formula/printed';
import type { Meal } from '../formula/suggest';
import { asUsable } from './glucose-choice';
import { noticesFor } from './notices';
import type { BolusForm, BolusNoticeKind, DosingInputs, Proposal } from './types';

/** With any of these the patient types the dose, and confirms it twice (C8, D6, D11). */
const ASK_TWICE: BolusNoticeKind[] = ['lowGlucose', 'unconfirmedInsulin', 'historyIncomplete'];

const NOT_FILLED_IN = ASK_TWICE.concat('doseAgeUnsure', 'mealHadBolus', 'overMaximum');

/** The carbs and glucose that were typed. A blank field gives none. */
export function parseFields(
  { carbs: carbsText, glucose: glucoseText = '' }: BolusForm,
  unit: GlucoseUnit,
): FormOutcome<Meal, 'carbs' | 'glucose'> {
  const carbs = isBlank(carbsText) ? accept(undefined) : parseCarbs(carbsText);
  const glucose = isBlank(glucoseText) ? accept(undefined) : parseGlucose(glucoseText, unit);
  if (carbs.ok && glucose.ok) {
    return { ok: true, value: { carbsG: carbs.value, glucoseMgdl: glucose.value } };
  }
  return {
    ok: false,
    errors: {
      carbs: carbs.ok ? undefined : carbs.message,
      glucose: glucose.ok ? undefined : glucose.message,
    },
  };
}

export function makeProposal(form: BolusForm, typed: Meal, inputs: DosingInputs): Proposal {
  const { therapy, unit, doses } = inputs;
  const used = form.glucose === undefined ? inputs.glucose.used : undefined;
  const other = used && inputs.glucose.other;
  const meal = { ...typed, glucoseMgdl: typed.glucoseMgdl ?? used?.reading.valueMgdl };

  const { carbRatio, hours } = carbRatioAt(therapy, inputs.minuteOfDay);
  const { suggestedU, ...terms } = suggestAsPrinted(meal, { ...therapy, carbRatio }, doses, unit);
  const glucoseTyped = typed.glucoseMgdl !== undefined || undefined;
  const calculation = { ...terms, carbRatioHours: hours, glucoseTyped };
  const calculated = { ...meal, calculation, suggestedU };
  const notices = noticesFor(inputs, calculated);
  const fillsIn = suggestedU > 0 && !notices.some(({ kind }) => NOT_FILLED_IN.includes(kind));
  return {
    ...calculated,
    reading: used && asUsable(used, unit),
    otherReading: other && asUsable(other, unit),
    prefillU: fillsIn ? suggestedU : undefined,
    notices,
  };
}

/** Why this dose must be confirmed twice (C5). */
export function secondConfirmation({ notices, suggestedU }: Proposal, doseU: number): string[] {
  const reasons = notices.filter(({ kind }) => ASK_TWICE.includes(kind)).map((one) => one.message);
  if (2 * toPulses(doseU) <= 3 * toPulses(suggestedU)) return reasons;
  const farAbove =
    suggestedU === 0
      ? `The suggestion is 0, and you entered ${formatUnits(doseU)} U.`
      : `${formatUnits(doseU)} U is more than 50% above the suggested ${formatUnits(suggestedU)} U.`;
  return [farAbove, ...reasons];
}
