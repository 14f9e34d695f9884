import {
  accept,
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
import { actionTimeMs, type Suggestion } from '../formula/suggest';
import type { InsulinDose } from '../pump';
import type { GlucoseChoice } from './glucose-choice';
import type { BolusForm, BolusNotice, BolusNoticeKind, Proposal } from './types';
import {
  describeFarAbove,
  describeLow,
  describeOverMaximum,
  describeUnconfirmed,
  describeUnused,
  NOTICES,
} from './wording';

const LOW_MGDL = 70;

/** With any of these the patient types the dose, and confirms it twice (C8, D6, D11). */
const ASK_TWICE: BolusNoticeKind[] = ['lowGlucose', 'unconfirmedInsulin', 'historyIncomplete'];

/** Everything beside the form that a proposal depends on, at one moment. */
export interface DosingInputs {
  therapy: TherapySettings;
  unit: GlucoseUnit;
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

function noticesFor(
  inputs: DosingInputs,
  suggestion: Suggestion,
  glucoseMgdl: number | undefined,
): BolusNotice[] {
  const { therapy, unit, glucose, historyIncomplete, doseAgeUnsure } = inputs;
  const { suggestedU, carbsU, correctionU } = suggestion;
  const isOffset = suggestedU === 0 && carbsU + correctionU >= LIMITS.bolusU.min;
  const low = lowNotice(inputs, glucoseMgdl);
  const messages: [BolusNoticeKind, string | false | undefined][] = [
    ['lowGlucose', low],
    ['fallingFast', glucose.fallingFast && !low && NOTICES.fallingFast],
    ['unconfirmedInsulin', unconfirmedNotice(inputs)],
    ['historyIncomplete', historyIncomplete && NOTICES.historyIncomplete],
    ['doseAgeUnsure', doseAgeUnsure && NOTICES.doseAgeUnsure],
    ['readingNotUsed', glucose.unused && describeUnused(glucose.unused, unit)],
    ['overMaximum', suggestedU > therapy.maxBolus && describeOverMaximum(therapy.maxBolus)],
    ['offsetByActiveInsulin', isOffset && !doseAgeUnsure && NOTICES.offsetByActiveInsulin],
    ['noCorrection', glucoseMgdl === undefined && NOTICES.noCorrection],
  ];
  return messages.flatMap(([kind, message]) => (message ? [{ kind, message }] : []));
}

function reasonsToAskTwice(notices: BolusNotice[]): string[] {
  return notices.filter(({ kind }) => ASK_TWICE.includes(kind)).map(({ message }) => message);
}

export function makeProposal(
  form: BolusForm,
  inputs: DosingInputs,
): FormOutcome<Proposal, 'carbs' | 'glucose'> {
  const { therapy, unit, doses, doseAgeUnsure } = inputs;
  const used = form.glucose === undefined ? inputs.glucose.used : undefined;
  const typed = form.glucose ?? '';
  const carbs = isBlank(form.carbs) ? accept(undefined) : parseCarbs(form.carbs);
  const glucose = isBlank(typed) ? accept(used?.reading.valueMgdl) : parseGlucose(typed, unit);
  if (!carbs.ok || !glucose.ok) {
    return {
      ok: false,
      errors: {
        carbs: carbs.ok ? undefined : carbs.message,
        glucose: glucose.ok ? undefined : glucose.message,
      },
    };
  }

  const meal = { carbsG: carbs.value, glucoseMgdl: glucose.value };
  const suggestion = suggestAsPrinted(meal, therapy, doses, unit);
  const { suggestedU, ...terms } = suggestion;
  const notices = noticesFor(inputs, suggestion, meal.glucoseMgdl);
  const fillsIn =
    suggestedU > 0 &&
    suggestedU <= therapy.maxBolus &&
    !doseAgeUnsure &&
    reasonsToAskTwice(notices).length === 0;
  return {
    ok: true,
    value: {
      ...meal,
      glucoseAgeMs: used?.ageMs,
      glucoseTrend: used?.reading.trendUnknown ? undefined : used?.reading.trend,
      calculation: isBlank(typed) ? terms : { ...terms, glucoseTyped: true },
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
