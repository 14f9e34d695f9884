import { isOnStep, LIMITS, type TherapySettings } from '../../model';
import type { RadioState } from '../../ports';
import { failureOf, refusal, type PumpRefusal, type RefusalCode } from './refusals';
import type { BolusBlock, PumpState } from './types';

// The calculator asks these so that it can explain, and the gate asks them again before it sends.

export interface Conditions extends PumpState {
  therapy?: TherapySettings;
  radio: RadioState;
  /** The patch is simulated and the account is real (S9). */
  simulatorBarred: boolean;
  /** This phone has no device, and another is the dosing phone (D16). */
  isViewer: boolean;
}

function block(reason: BolusBlock['reason'], code: RefusalCode): BolusBlock {
  return { reason, code, message: refusal(code).message };
}

/** Why the patch can take no command, even if it were in reach. */
export function patchBlock(now: Conditions): BolusBlock | undefined {
  const { patch, patchElsewhere } = now;
  if (patchElsewhere?.keyLost) return block('noPatch', 'keyLost');
  if (!patch && now.isViewer) return block('noPatch', 'viewer');
  if (!patch) return block('noPatch', patchElsewhere ? 'patchElsewhere' : 'noPatch');
  if (now.simulatorBarred) return block('noPatch', 'simulatedPatch');
  return patch.condition === 'ok' ? undefined : block('patchNotActive', failureOf(patch.condition));
}

export function linkRefusal(radio: RadioState, otherwise: RefusalCode): RefusalCode {
  if (radio === 'denied') return 'bluetoothDenied';
  return radio === 'off' ? 'bluetoothOff' : otherwise;
}

/** Why no command but a 0% temp basal can be sent now (D4, D10). */
export function commandBlock(now: Conditions): BolusBlock | undefined {
  if (!now.therapy) return block('noSettings', 'noSettings');
  const bolus = now.boluses.find(({ open }) => open)?.status.kind;
  if (bolus === 'unconfirmed') return block('commandOpen', 'bolusUnconfirmed');
  if (bolus === 'pending') return block('commandOpen', 'bolusPending');
  const basal = now.basalCommand?.state;
  if (basal === 'pending' || basal === 'unconfirmed')
    return block('commandOpen', 'basalUnconfirmed');
  if (now.patch?.active) return patchBlock(now);
  return patchBlock(now) ?? block('patchNotActive', linkRefusal(now.radio, 'notConnected'));
}

export function bolusBlock(now: Conditions): BolusBlock | undefined {
  const running = now.boluses.some(({ status }) => status.kind === 'delivering');
  return running ? block('commandOpen', 'bolusRunning') : commandBlock(now);
}

/** What is wrong with a dose of this size. */
export function doseRefusal(
  { therapy, patch }: Conditions,
  doseU: number,
): PumpRefusal | undefined {
  const maxU = Math.min(therapy?.maxBolus ?? 0, LIMITS.bolusU.max);
  if (doseU > maxU) return refusal('overMaximum', maxU);
  if (doseU < LIMITS.bolusU.min) return refusal('underMinimum', LIMITS.bolusU.min);
  if (!isOnStep(doseU)) return refusal('offStep');
  if (patch?.reservoirU === undefined) return refusal('reservoirUnknown');
  return doseU > patch.reservoirU ? refusal('overReservoir', patch.reservoirU) : undefined;
}
