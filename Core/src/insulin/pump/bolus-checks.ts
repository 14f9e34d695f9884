import { formatUnits, isOnStep, LIMITS, type TherapySettings } from '../../model';
import type { BolusBlock, PumpState } from './types';
import { FAILURE_REASONS, failureOf } from './wording';

// The calculator asks these so that it can explain, and the gate asks them again before it sends.

export const NO_SETTINGS: BolusBlock = {
  reason: 'noSettings',
  message: 'Enter your therapy settings first.',
};

function notActive(message: string): BolusBlock {
  return { reason: 'patchNotActive', message: `The patch is not active. ${message}` };
}

function waitFor(message: string): BolusBlock {
  return { reason: 'commandOpen', message };
}

/** Why the patch can deliver nothing, even if it were in reach. */
export function patchBlock({ patch, patchElsewhere }: PumpState): BolusBlock | undefined {
  if (patch) {
    return patch.condition === 'ok'
      ? undefined
      : notActive(FAILURE_REASONS[failureOf(patch.condition)]);
  }
  const message = patchElsewhere
    ? 'Your patch is paired with another phone. Replace it to use this one.'
    : 'No patch is paired.';
  return { reason: 'noPatch', message };
}

/** Why no command can be sent now. */
export function commandBlock(pump: PumpState): BolusBlock | undefined {
  const open = pump.boluses.find((tracked) => tracked.open)?.bolus;
  if (open?.unconfirmed) {
    return waitFor(
      'The last bolus is unconfirmed. Nothing can be sent until the patch tells what it did.',
    );
  }
  if (open?.state === 'pending') return waitFor('A bolus is being sent.');
  const basal = pump.basalCommand?.state;
  if (basal === 'pending' || basal === 'unconfirmed') {
    return waitFor('The patch has not yet confirmed the last basal change.');
  }
  return (
    patchBlock(pump) ??
    (pump.patch?.active ? undefined : notActive('It is not connected. Keep the phone close to it.'))
  );
}

export function bolusBlock(pump: PumpState): BolusBlock | undefined {
  const running = pump.boluses.some(({ bolus }) => bolus.state === 'delivering');
  return running ? waitFor('A bolus is being delivered.') : commandBlock(pump);
}

/** What is wrong with a dose of this size. */
export function doseProblem(
  doseU: number,
  therapy: TherapySettings,
  reservoirU: number | undefined,
): string | undefined {
  const maxU = Math.min(therapy.maxBolus, LIMITS.bolusU.max);
  if (doseU > maxU) return `That is over your maximum bolus limit of ${formatUnits(maxU)} U.`;
  if (doseU < LIMITS.bolusU.min) return `The smallest dose is ${formatUnits(LIMITS.bolusU.min)} U.`;
  if (!isOnStep(doseU)) return 'The patch cannot deliver that amount exactly.';
  if (reservoirU === undefined) return 'The insulin left in the patch is not known yet.';
  if (doseU > reservoirU) return `The patch holds only ${formatUnits(reservoirU)} U.`;
  return undefined;
}
