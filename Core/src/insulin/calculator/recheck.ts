import type { BolusDose } from '../pump/on-board';
import { MINUTE_MS, type TherapySettings } from '../../model';
import { graveNotices } from './proposal';
import type { Proposal } from './types';

const REVIEW_LIFE_MS = 5 * MINUTE_MS;

/** A proposal, and what it was worked out from. */
export interface Basis {
  proposal: Proposal;
  therapy: TherapySettings;
  doses: BolusDose[];
}

/** The first notice of `basis` that calls for a second confirmation and that `other` does not say. */
function onlyIn(basis: Basis, other: Basis): string | undefined {
  const said = other.proposal.notices.map(({ message }) => message);
  return graveNotices(basis.proposal).find(({ message }) => !said.includes(message))?.message;
}

function formulaSettings({ therapy }: Basis): string {
  return [therapy.carbRatio, therapy.sensitivity, therapy.targetHigh, therapy.actionHours].join();
}

/** Why what the patient confirmed no longer stands. The decay of active insulin is no reason. */
export function whyOutdated(reviewed: Basis, now: Basis, reviewAgeMs: number): string | undefined {
  const [before, after] = [reviewed.proposal, now.proposal];
  if (reviewAgeMs > REVIEW_LIFE_MS) return 'The calculation is over 5 minutes old.';
  const newNotice = onlyIn(now, reviewed);
  if (newNotice) return newNotice;
  if (onlyIn(reviewed, now)) return 'A notice for this dose no longer applies.';
  if ((before.glucoseMgdl === undefined) !== (after.glucoseMgdl === undefined)) {
    return 'The glucose reading has changed.';
  }
  if (before.suggestedU === after.suggestedU) return undefined;
  if (formulaSettings(reviewed) !== formulaSettings(now)) return 'Your settings have changed.';
  const isNew = (dose: BolusDose): boolean =>
    !reviewed.doses.some(({ id, units }) => id === dose.id && units === dose.units);
  if (now.doses.some(isNew)) return 'Another bolus has changed active insulin.';
  // Decay can only raise a suggestion, so this is a newer, lower reading.
  return after.suggestedU < before.suggestedU ? 'The glucose reading has changed.' : undefined;
}
