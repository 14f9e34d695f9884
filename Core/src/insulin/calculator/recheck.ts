import { coversMinute, MINUTE_MS } from '../../model';
import { actionTimeMs } from '../formula/suggest';
import type { InsulinDose } from '../pump';
import type { OutdatedReason } from './refusals';
import type { BolusNoticeKind, DosingInputs, Proposal } from './types';

const REVIEW_LIFE_MS = 5 * MINUTE_MS;

/** A proposal, and what it was worked out from. */
export interface Basis {
  proposal: Proposal;
  inputs: DosingInputs;
}

const noticeOf = ({ proposal }: Basis, kind: BolusNoticeKind): string | undefined =>
  proposal.notices.find((notice) => notice.kind === kind)?.message;

/** What the patient was told about glucose (C6, C8). A low that has moved is news too. */
function glucoseWarnings(basis: Basis): string {
  const kinds = ['fallingFast', 'readingsDisagree', 'readingNotUsed', 'noCorrection'] as const;
  const passedOver = basis.proposal.otherReading?.key;
  return [
    noticeOf(basis, 'lowGlucose'),
    passedOver,
    ...kinds.map((kind) => !noticeOf(basis, kind)),
  ].join();
}

/** What the patient was told about active insulin (C4, D6, D11). */
function insulinWarnings(basis: Basis): string {
  const { historyIncomplete, doseAgeUnsure } = basis.inputs;
  return [noticeOf(basis, 'unconfirmedInsulin'), historyIncomplete, doseAgeUnsure].join();
}

function mealFacts({ inputs: { meal } }: Basis): string {
  return [meal?.grams, meal?.bolusCompleted].join();
}

function formulaSettings({ inputs, proposal }: Basis): string {
  const { sensitivity, targetHigh, actionHours } = inputs.therapy;
  return [proposal.calculation.carbRatio, sensitivity, targetHigh, actionHours].join();
}

/** A dose was added, corrected or deleted. One that has only grown older has not changed. */
function dosesChanged(reviewed: Basis, now: Basis): boolean {
  const [before, after] = [reviewed.inputs.doses, now.inputs.doses];
  const isNew = (dose: InsulinDose): boolean =>
    !before.some(
      ({ id, units, ageMs }) => id === dose.id && units === dose.units && ageMs <= dose.ageMs,
    );
  const wasDeleted = (dose: InsulinDose): boolean =>
    dose.ageMs + REVIEW_LIFE_MS < actionTimeMs(dose, now.inputs.therapy.actionHours) &&
    !after.some(({ id }) => id === dose.id);
  return after.some(isNew) || before.some(wasDeleted);
}

/** Why what the patient confirmed no longer stands (C7). The decay of active insulin is no reason. */
export function whyOutdated(
  reviewed: Basis,
  now: Basis,
  reviewAgeMs: number,
): OutdatedReason | undefined {
  const [beforeU, nowU] = [reviewed.proposal.suggestedU, now.proposal.suggestedU];
  const hours = reviewed.proposal.calculation.carbRatioHours;
  if (reviewAgeMs > REVIEW_LIFE_MS) return 'reviewTooOld';
  if (reviewed.inputs.unit !== now.inputs.unit) return 'settingsChanged';
  if (hours && !coversMinute(hours, now.inputs.minuteOfDay)) return 'ratioHoursEnded';
  if (mealFacts(reviewed) !== mealFacts(now)) return 'mealChanged';
  if (glucoseWarnings(reviewed) !== glucoseWarnings(now)) return 'glucoseChanged';
  if (insulinWarnings(reviewed) !== insulinWarnings(now)) return 'activeInsulinChanged';
  if (beforeU === nowU) return undefined;
  if (formulaSettings(reviewed) !== formulaSettings(now)) return 'settingsChanged';
  if (dosesChanged(reviewed, now)) return 'activeInsulinChanged';
  // Decay can only raise a suggestion, so this is a newer, lower reading.
  return nowU < beforeU ? 'glucoseChanged' : undefined;
}
