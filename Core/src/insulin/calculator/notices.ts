import { trustOf, type NotDosedReason } from '../../devices/glucose';
import { formatGlucose, formatReadingWithUnit, formatUnits, LIMITS } from '../../model';
import type { Calculated } from '../formula/printed';
import { actionTimeMs } from '../formula/suggest';
import { disagree } from './glucose-choice';
import { NOTICE_LEVELS, type BolusNotice, type BolusNoticeKind, type DosingInputs } from './types';

// Notices state facts, and give no treatment advice.

const LOW_MGDL = 70;

const NOT_LOWERED = 'The suggestion is not lowered for that.';
const NO_CORRECTION = 'No glucose value, so no correction is included.';
const HISTORY_INCOMPLETE =
  'Recent boluses may be missing from this phone, so active insulin may be higher than shown.';
const AGE_UNSURE =
  'The time since your last dose is not certain, so that dose is counted as recent.';
const OFFSET =
  'The suggestion is 0 because all active insulin is subtracted, even if it was for earlier food.';

const SOURCES = { sensor: 'The sensor reads', meter: 'The meter reads', manual: 'You entered' };

const UNUSED_BECAUSE: Record<NotDosedReason, string> = {
  calibration: 'it needs calibration',
  temperature: 'it is too hot or too cold',
  offScale: 'it is off the scale',
  ageUnsure: 'its time is not certain',
  old: 'it is too old',
};

function lowGlucose(inputs: DosingInputs, enteredMgdl = Infinity): string | undefined {
  const { glucose, therapy, unit } = inputs;
  const valueMgdl = Math.min(enteredMgdl, glucose.lowestMgdl);
  const boundMgdl = Math.max(LOW_MGDL, therapy.targetLow);
  if (valueMgdl >= boundMgdl) return undefined;
  // 75 mg/dL is under a low target of 76, but both are printed as 4.2 mmol/L.
  const printsAsBound = formatGlucose(valueMgdl, unit) === formatGlucose(boundMgdl, unit);
  const what = valueMgdl === enteredMgdl ? 'Your glucose' : 'A recent reading';
  const standing = printsAsBound ? 'at your low target' : 'low';
  const fall = glucose.fallingFast ? ' and falling fast' : '';
  return `${what} is ${standing}${fall}: ${formatReadingWithUnit(valueMgdl, unit)}. ${NOT_LOWERED}`;
}

function unconfirmedInsulin({ doses, therapy }: DosingInputs): string | undefined {
  const units = doses
    .filter((dose) => dose.kind === 'unconfirmed')
    .filter((dose) => dose.ageMs < actionTimeMs(dose, therapy.actionHours))
    .reduce((sum, dose) => sum + dose.units, 0);
  if (units === 0) return undefined;
  return `Up to ${formatUnits(units)} U from an earlier bolus is unconfirmed. It is counted as if it was given.`;
}

/** A typed value wins, but a reading that contradicts it stays in view. */
function readingsDisagree(inputs: DosingInputs, calculated: Calculated): string | undefined {
  const { used, other } = inputs.glucose;
  const { glucoseMgdl, calculation } = calculated;
  if (!used || glucoseMgdl === undefined) return undefined;
  const against = [used, other].find((one) => one && disagree(one.reading.valueMgdl, glucoseMgdl));
  if (!against) return undefined;
  const { source, valueMgdl } = against.reading;
  const first = `${SOURCES[source]} ${formatGlucose(valueMgdl, inputs.unit)}`;
  const from = calculation.glucoseTyped ? 'you typed' : SOURCES[used.reading.source].toLowerCase();
  const which = glucoseMgdl < valueMgdl ? 'lower' : 'higher';
  return `${first}, but ${from} ${formatReadingWithUnit(glucoseMgdl, inputs.unit)}. The ${which} is used.`;
}

function readingNotUsed({ glucose: { unused }, unit }: DosingInputs): string | undefined {
  const reason = unused && trustOf(unused).notDosedBecause;
  if (!reason) return undefined;
  const { source, valueMgdl } = unused.reading;
  return `${SOURCES[source]} ${formatReadingWithUnit(valueMgdl, unit)}. That is not used, because ${UNUSED_BECAUSE[reason]}.`;
}

/** The most serious first. */
export function noticesFor(inputs: DosingInputs, calculated: Calculated): BolusNotice[] {
  const { therapy, meal, glucose, historyIncomplete, doseAgeUnsure } = inputs;
  const { carbsG, glucoseMgdl, suggestedU, calculation } = calculated;
  const needsInsulin = calculation.carbsU + calculation.correctionU >= LIMITS.bolusU.min;
  const low = lowGlucose(inputs, glucoseMgdl);
  const hadBolus = `This meal has had ${formatUnits(meal?.bolusU ?? 0)} U, so no dose is filled in.`;
  const overMaximum = `The suggestion is over your maximum bolus limit of ${formatUnits(therapy.maxBolus)} U.`;
  const messages: [BolusNoticeKind, string | false | undefined][] = [
    ['lowGlucose', low],
    ['fallingFast', glucose.fallingFast && !low && `Your glucose is falling fast. ${NOT_LOWERED}`],
    ['unconfirmedInsulin', unconfirmedInsulin(inputs)],
    ['historyIncomplete', historyIncomplete && HISTORY_INCOMPLETE],
    ['doseAgeUnsure', doseAgeUnsure && AGE_UNSURE],
    ['readingsDisagree', readingsDisagree(inputs, calculated)],
    ['readingNotUsed', readingNotUsed(inputs)],
    ['mealHadBolus', Boolean(carbsG) && meal?.bolusCompleted && hadBolus],
    ['overMaximum', suggestedU > therapy.maxBolus && overMaximum],
    ['offsetByActiveInsulin', suggestedU === 0 && needsInsulin && !doseAgeUnsure && OFFSET],
    ['noCorrection', glucoseMgdl === undefined && NO_CORRECTION],
  ];
  return messages.flatMap(([kind, message]) => (message ? [{ kind, message }] : []));
}

export function explainsResult({ kind }: BolusNotice): boolean {
  return NOTICE_LEVELS[kind] === 'explanation';
}
