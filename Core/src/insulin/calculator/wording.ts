import type { NotDosedReason } from '../../devices/glucose';
import {
  formatGlucose,
  formatReadingWithUnit,
  formatUnits,
  type GlucoseReading,
  type GlucoseUnit,
} from '../../model';
import type { GlucoseChoice } from './glucose-choice';

// Every sentence of the calculator. They state facts, and give no treatment advice.

/** Why a confirmed dose went back to the form (C7). */
const OUTDATED = {
  reviewTooOld: 'The calculation is over 5 minutes old.',
  typedGlucoseTooOld: 'The glucose you typed is over 15 minutes old.',
  glucoseChanged: 'Your glucose has changed.',
  mealChanged: 'What is logged for this meal has changed.',
  ratioHoursEnded: 'The hours of that carb ratio have ended.',
  settingsChanged: 'Your settings have changed.',
  activeInsulinChanged: 'Your active insulin has changed.',
};
export type OutdatedReason = keyof typeof OUTDATED;

export function describeOutdated(reason: OutdatedReason): string {
  return `${OUTDATED[reason]} Nothing was sent, so check the dose again.`;
}

export const REFUSALS = {
  noDose: 'Enter a dose.',
  noCarbs: 'Enter your carbs.',
  sameMealUnanswered: 'First answer whether this is the same meal.',
  notReviewed: 'Review the dose first.',
  notConfirmedTwice: 'This dose needs a second confirmation.',
  notUnlocked: 'The phone was not unlocked, so no insulin was given.',
};

const NOT_LOWERED = 'The suggestion is not lowered for that.';

export const NOTICES = {
  fallingFast: `Your glucose is falling fast. ${NOT_LOWERED}`,
  doseAgeUnsure: 'The time since your last dose is not certain, so that dose is counted as recent.',
  historyIncomplete:
    'Recent boluses may be missing from this phone, so active insulin may be higher than shown.',
  typedGlucoseTooOld: 'The glucose you typed is too old to use, so it was cleared.',
  typedGlucoseInOtherUnit: 'The glucose unit was changed, so the value you typed was cleared.',
  offsetByActiveInsulin:
    'The suggestion is 0 because all active insulin is subtracted, even if it was for earlier food.',
  noCorrection: 'No glucose value, so no correction is included.',
};

const UNUSED_BECAUSE: Record<NotDosedReason, string> = {
  calibration: 'it needs calibration',
  temperature: 'it is too hot or too cold',
  offScale: 'it is off the scale',
  ageUnsure: 'its time is not certain',
  old: 'it is too old',
};

const SOURCES: Record<GlucoseReading['source'], string> = {
  sensor: 'The sensor reads',
  meter: 'The meter reads',
  manual: 'You entered',
};

export function describeUnused(
  { reading, reason }: NonNullable<GlucoseChoice['unused']>,
  unit: GlucoseUnit,
): string {
  const fact = `${SOURCES[reading.source]} ${formatReadingWithUnit(reading.valueMgdl, unit)}`;
  return `${fact}. That is not used, because ${UNUSED_BECAUSE[reason]}.`;
}

/** `used` has no source if it was typed in the form. */
export function describeDisagreement(
  used: { valueMgdl: number; source?: GlucoseReading['source'] },
  other: GlucoseReading,
  unit: GlucoseUnit,
): string {
  const first = `${SOURCES[other.source]} ${formatGlucose(other.valueMgdl, unit)}`;
  const second = used.source ? SOURCES[used.source].toLowerCase() : 'you typed';
  const which = used.valueMgdl < other.valueMgdl ? 'lower' : 'higher';
  return `${first}, but ${second} ${formatReadingWithUnit(used.valueMgdl, unit)}. The ${which} is used.`;
}

/** `isEntered` is false when the low is a reading other than the value in the glucose field. */
export function describeLow(
  low: { valueMgdl: number; boundMgdl: number; isEntered: boolean; fallingFast: boolean },
  unit: GlucoseUnit,
): string {
  const { valueMgdl, boundMgdl, isEntered, fallingFast } = low;
  // 75 mg/dL is under a low target of 76, but both are printed as 4.2 mmol/L.
  const printsAsBound = formatGlucose(valueMgdl, unit) === formatGlucose(boundMgdl, unit);
  const what = isEntered ? 'Your glucose' : 'A recent reading';
  const standing = printsAsBound ? 'at your low target' : 'low';
  const fall = fallingFast ? ' and falling fast' : '';
  return `${what} is ${standing}${fall}: ${formatReadingWithUnit(valueMgdl, unit)}. ${NOT_LOWERED}`;
}

export function describeUnconfirmed(units: number): string {
  return `Up to ${formatUnits(units)} U from an earlier bolus is unconfirmed. It is counted as if it was given.`;
}

export function describeMealBolus(units: number): string {
  return `This meal has had ${formatUnits(units)} U, so no dose is filled in.`;
}

export function describeOverMaximum(maxBolusU: number): string {
  return `The suggestion is over your maximum bolus limit of ${formatUnits(maxBolusU)} U.`;
}

export function describeFarAbove(doseU: number, suggestedU: number): string {
  return suggestedU === 0
    ? `The suggestion is 0, and you entered ${formatUnits(doseU)} U.`
    : `${formatUnits(doseU)} U is more than 50% above the suggested ${formatUnits(suggestedU)} U.`;
}
