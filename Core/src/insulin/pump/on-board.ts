import { actionTimeMs, activeInsulin, type Dose } from '../formula/suggest';
import { toPulses, toUnits } from '../../model';
import type { BolusEntry, Journal } from './journal';
import type { InsulinOnBoard } from './types';

export interface BolusDose extends Dose {
  id: string;
}

function isUnknown({ bolus }: BolusEntry): boolean {
  return bolus.state === 'pending' || bolus.unconfirmed === true;
}

/** What counts as active: a running bolus in full, any other at what the patch reported. */
export function knownDoses(journal: Journal): BolusDose[] {
  return journal.boluses
    .map(({ id, bolus, age }) => {
      const { actionHours } = bolus;
      return bolus.state === 'delivering'
        ? { id, units: bolus.requestedU, ageMs: 0, actionHours }
        : { id, units: bolus.deliveredU, ageMs: age.ms, actionHours };
    })
    .filter((dose) => dose.units > 0);
}

/** The unreported rest of each bolus of unknown outcome, in full until it can no longer act. */
function unconfirmedUnits(journal: Journal, actionHours: number): number {
  const pulses = journal.boluses
    .filter(isUnknown)
    .filter(({ commandId, age, bolus }) => commandId || age.ms < actionTimeMs(bolus, actionHours))
    .reduce((sum, { bolus }) => sum + toPulses(bolus.requestedU) - toPulses(bolus.deliveredU), 0);
  return toUnits(pulses);
}

export function insulinOnBoard(journal: Journal, actionHours: number): InsulinOnBoard {
  return {
    activeU: activeInsulin(knownDoses(journal), actionHours).valueOf(),
    unconfirmedU: unconfirmedUnits(journal, actionHours),
  };
}
