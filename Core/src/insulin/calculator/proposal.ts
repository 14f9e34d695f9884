import {
  accept,
  carbRatioAt,
  formatGlucose,
  isBlank,
  LIMITS,
  parseCarbs,
  parseGlucose,
  toPulses,
  type FormOutcome,
  type GlucoseUnit,
  type TherapySettings,
} from '../../model';
import { suggestAsPrinted } from '../formula/printed';
import { actionTimeMs, type Meal, type Suggestion } from '../formula/suggest';
import type { InsulinDose } from '../pump';
import { disagree, type GlucoseChoice, type KeyedReading } from './glucose-choice';
import type {
  BolusForm,
  BolusNotice,
  BolusNoticeKind,
  LoggedMeal,
  Proposal,
  UsableReading,
} from './types';
import {
  describeDisagreement,
  describeFarAbove,
  describeLow,
  describeMealBolus,
  describeOverMaximum,
  describeUnconfirmed,
  describeUnused,
  NOTICES,
} from './wording';

const LOW_MGDL = 70;

/** With any of these the patient types the dose, and confirms it twice (C8, D6, D11). */
const ASK_TWICE: BolusNoticeKind[] = ['lowGlucose', 'unconfirmedInsulin', 'historyIncomplete'];

const NOT_FILLED_IN: BolusNoticeKind[] = [
  ...ASK_TWICE,
  'doseAgeUnsure',
  'mealHadBolus',
  'overMaximum',
];

/** Everything beside the form that a proposal depends on, at one moment. */
export interface DosingInputs {
  therapy: TherapySettings;
  unit: GlucoseUnit;
  /** Of the patch's day. */
  minuteOfDay: number;
  /** The entry that the form's carbs belong in, if there is one yet. */
  meal?: LoggedMeal;
  glucose: GlucoseChoice;
  doses: InsulinDose[];
  historyIncomplete: boolean;
  /** The patient has yet to say how long ago the last dose was (C4). */
  doseAgeUnsure: boolean;
}

function lowNotice(inputs: DosingInputs, enteredMgdl = Infinity): string | undefined {
  const { glucose, therapy, unit } = inputs;
  const valueMgdl = Math.min(enteredMgdl, glucose.lowestMgdl ?? Infinity);
  const boundMgdl = Math.max(LOW_MGDL, therapy.targetLow);
  if (valueMgdl >= boundMgdl) return undefined;
  const isEntered = valueMgdl === enteredMgdl;
  return describeLow({ valueMgdl, boundMgdl, isEntered, fallingFast: glucose.fallingFast }, unit);
}

function unconfirmedNotice({ doses, therapy }: DosingInputs): string | undefined {
  const units = doses
    .filter((dose) => dose.kind === 'unconfirmed')
    .filter((dose) => dose.ageMs < actionTimeMs(dose, therapy.actionHours))
    .reduce((sum, dose) => sum + dose.units, 0);
  return units > 0 ? describeUnconfirmed(units) : undefined;
}

/** A typed value wins, but a reading that contradicts it stays in view. */
function disagreementNotice(
  { glucose, unit }: DosingInputs,
  enteredMgdl: number | undefined,
  isTyped: boolean,
): string | undefined {
  if (enteredMgdl === undefined) return undefined;
  const { used, other } = glucose;
  const against = [used, other].find(
    (aged) => aged && disagree(aged.reading.valueMgdl, enteredMgdl),
  );
  const entered = { valueMgdl: enteredMgdl, source: isTyped ? undefined : used?.reading.source };
  return against && describeDisagreement(entered, against.reading, unit);
}

function noticesFor(
  inputs: DosingInputs,
  suggestion: Suggestion,
  { carbsG, glucoseMgdl }: Meal,
  isTyped: boolean,
): BolusNotice[] {
  const { therapy, unit, meal, glucose, historyIncomplete, doseAgeUnsure } = inputs;
  const { suggestedU, carbsU, correctionU } = suggestion;
  const isOffset = suggestedU === 0 && carbsU + correctionU >= LIMITS.bolusU.min;
  const low = lowNotice(inputs, glucoseMgdl);
  const messages: [BolusNoticeKind, string | false | undefined][] = [
    ['lowGlucose', low],
    ['fallingFast', glucose.fallingFast && !low && NOTICES.fallingFast],
    ['unconfirmedInsulin', unconfirmedNotice(inputs)],
    ['historyIncomplete', historyIncomplete && NOTICES.historyIncomplete],
    ['doseAgeUnsure', doseAgeUnsure && NOTICES.doseAgeUnsure],
    ['readingsDisagree', disagreementNotice(inputs, glucoseMgdl, isTyped)],
    ['readingNotUsed', glucose.unused && describeUnused(glucose.unused, unit)],
    ['mealHadBolus', Boolean(carbsG) && meal?.bolusCompleted && describeMealBolus(meal.bolusU)],
    ['overMaximum', suggestedU > therapy.maxBolus && describeOverMaximum(therapy.maxBolus)],
    ['offsetByActiveInsulin', isOffset && !doseAgeUnsure && NOTICES.offsetByActiveInsulin],
    ['noCorrection', glucoseMgdl === undefined && NOTICES.noCorrection],
  ];
  return messages.flatMap(([kind, message]) => (message ? [{ kind, message }] : []));
}

function reasonsToAskTwice(notices: BolusNotice[]): string[] {
  return notices.filter(({ kind }) => ASK_TWICE.includes(kind)).map(({ message }) => message);
}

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

function asUsable(aged: KeyedReading, unit: GlucoseUnit): UsableReading {
  const { valueMgdl, source, trend, trendUnknown } = aged.reading;
  return {
    text: formatGlucose(valueMgdl, unit),
    source,
    key: aged.key,
    ageMs: aged.ageMs,
    trend: trendUnknown ? undefined : trend,
  };
}

export function makeProposal(
  form: BolusForm,
  inputs: DosingInputs,
): FormOutcome<Proposal, 'carbs' | 'glucose'> {
  const { therapy, unit, doses } = inputs;
  const typed = parseFields(form, unit);
  if (!typed.ok) return typed;
  const isTyped = typed.value.glucoseMgdl !== undefined;
  const { used, other }: Partial<GlucoseChoice> = form.glucose === undefined ? inputs.glucose : {};
  const meal = { ...typed.value, ...(used && { glucoseMgdl: used.reading.valueMgdl }) };

  const { carbRatio, hours } = carbRatioAt(therapy, inputs.minuteOfDay);
  const suggestion = suggestAsPrinted(meal, { ...therapy, carbRatio }, doses, unit);
  const { suggestedU, ...terms } = suggestion;
  const notices = noticesFor(inputs, suggestion, meal, isTyped);
  const fillsIn = suggestedU > 0 && !notices.some(({ kind }) => NOT_FILLED_IN.includes(kind));
  return {
    ok: true,
    value: {
      ...meal,
      reading: used && asUsable(used, unit),
      otherReading: other && asUsable(other, unit),
      calculation: { ...terms, carbRatioHours: hours, glucoseTyped: isTyped || undefined },
      suggestedU,
      prefillU: fillsIn ? suggestedU : undefined,
      notices,
    },
  };
}

/** Why this dose must be confirmed twice (C5). */
export function secondConfirmation({ notices, suggestedU }: Proposal, doseU: number): string[] {
  const reasons = reasonsToAskTwice(notices);
  const isFarAbove = 2 * toPulses(doseU) > 3 * toPulses(suggestedU);
  return isFarAbove ? [describeFarAbove(doseU, suggestedU), ...reasons] : reasons;
}
