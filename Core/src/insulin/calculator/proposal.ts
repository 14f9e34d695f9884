import {
  accept,
  formatReading,
  formatUnits,
  isBlank,
  isWithin,
  LIMITS,
  MINUTE_MS,
  parseCarbs,
  parseGlucose,
  toPulses,
  type FormOutcome,
  type GlucoseUnit,
  type TherapySettings,
} from '../../model';
import type { AgedReading } from '../../devices/glucose';
import { suggest, type Dose } from '../formula/suggest';
import type { BolusForm, BolusNotice, BolusNoticeKind, Proposal } from './types';

/** How long a glucose value, read or typed, can be the ground for a dose. */
export const GLUCOSE_FRESH_MS = 15 * MINUTE_MS;
const LOW_MGDL = 70;

/** With any of these the patient types the dose, and confirms it twice. */
const GRAVE: BolusNoticeKind[] = ['lowGlucose', 'unconfirmedInsulin', 'historyIncomplete'];

/** Everything that a proposal depends on, at one moment. */
export interface Situation {
  therapy: TherapySettings;
  unit: GlucoseUnit;
  /** The newest reading of all, then the newest of each source. */
  readings: AgedReading[];
  doses: Dose[];
  unconfirmedU: number;
  historyIncomplete: boolean;
}

function isFresh({ ageMs }: AgedReading): boolean {
  return ageMs <= GLUCOSE_FRESH_MS;
}

/** A reading of unproven age can warn of a low, but is never the ground for more insulin. */
function usableReading([newest]: AgedReading[]): AgedReading | undefined {
  if (!newest || newest.ageUnproven || !isFresh(newest)) return undefined;
  return isWithin(newest.reading.valueMgdl, LIMITS.glucoseMgdl) ? newest : undefined;
}

function lowNotice(situation: Situation, glucoseMgdl = Infinity): string | undefined {
  const { readings, therapy, unit } = situation;
  const freshMgdl = readings.filter(isFresh).map(({ reading }) => reading.valueMgdl);
  const lowestMgdl = Math.min(glucoseMgdl, ...freshMgdl);
  const boundMgdl = Math.max(LOW_MGDL, therapy.targetLow);
  if (lowestMgdl >= boundMgdl) return undefined;
  const what = lowestMgdl === glucoseMgdl ? 'Glucose' : 'A recent reading';
  const [value, bound] = [lowestMgdl, boundMgdl].map((mgdl) => formatReading(mgdl, unit));
  return `${what} is low: ${value}, under ${bound} ${unit}. The formula takes nothing off for a low.`;
}

function noticesFor(situation: Situation, suggestedU: number, glucoseMgdl?: number): BolusNotice[] {
  const { therapy, unconfirmedU, historyIncomplete } = situation;
  const messages: [BolusNoticeKind, string | false | undefined][] = [
    ['lowGlucose', lowNotice(situation, glucoseMgdl)],
    [
      'unconfirmedInsulin',
      unconfirmedU > 0 &&
        `Up to ${formatUnits(unconfirmedU)} U is unconfirmed. It may be in your body, and is not subtracted here.`,
    ],
    [
      'historyIncomplete',
      historyIncomplete &&
        'Recent boluses may be missing from this phone, so active insulin may be higher than shown.',
    ],
    [
      'overMaximum',
      suggestedU > therapy.maxBolus &&
        `The suggestion is over your maximum bolus limit of ${formatUnits(therapy.maxBolus)} U.`,
    ],
    [
      'noCorrection',
      glucoseMgdl === undefined && 'No glucose value, so no correction is included.',
    ],
  ];
  return messages.flatMap(([kind, message]) => (message ? [{ kind, message }] : []));
}

export function graveNotices({ notices }: Pick<Proposal, 'notices'>): BolusNotice[] {
  return notices.filter(({ kind }) => GRAVE.includes(kind));
}

export function makeProposal(
  form: BolusForm,
  situation: Situation,
): FormOutcome<Proposal, 'carbs' | 'glucose'> {
  const { therapy, unit } = situation;
  const reading = form.glucose === undefined ? usableReading(situation.readings) : undefined;
  const typed = form.glucose ?? '';
  const carbs = isBlank(form.carbs) ? accept(undefined) : parseCarbs(form.carbs);
  const glucose = isBlank(typed) ? accept(reading?.reading.valueMgdl) : parseGlucose(typed, unit);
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
  const { suggestedU, ...calculation } = suggest(meal, therapy, situation.doses);
  const notices = noticesFor(situation, suggestedU, meal.glucoseMgdl);
  const fills =
    suggestedU > 0 && suggestedU <= therapy.maxBolus && graveNotices({ notices }).length === 0;
  const prefillU = fills ? suggestedU : undefined;
  return {
    ok: true,
    value: { ...meal, glucoseAgeMs: reading?.ageMs, calculation, suggestedU, prefillU, notices },
  };
}

/** Why this dose must be confirmed twice. */
export function secondConfirmation(proposal: Proposal, doseU: number): string[] {
  const reasons = graveNotices(proposal).map(({ message }) => message);
  if (2 * toPulses(doseU) <= 3 * toPulses(proposal.suggestedU)) return reasons;
  const [dose, suggested] = [doseU, proposal.suggestedU].map(formatUnits);
  return [`${dose} U is more than 50% above the suggested ${suggested} U.`, ...reasons];
}
