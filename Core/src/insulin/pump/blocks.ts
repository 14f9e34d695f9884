import { isOnStep, isSimulatedSerial, LIMITS } from '../../model';
import { failureOf, refusal, type PumpRefusal, type RefusalCode } from './refusals';
import { openBolus } from './saved-state';
import type { PumpStore } from './store';

// The calculator asks these so that it can explain, and the gate asks them again before it sends.

/** Why the patch can take no command, even if it were in reach. */
export function patchBlock(pump: PumpStore): PumpRefusal | undefined {
  const { patch, patchElsewhere } = pump.state.getState();
  if (patchElsewhere?.keyLost) return refusal('keyLost');
  if (!patch && pump.dosingPhone.state.getState().role === 'viewer') return refusal('viewer');
  if (!patch) return refusal(patchElsewhere ? 'patchElsewhere' : 'noPatch');
  const isReal = pump.realAccount.state.getState();
  if (isReal && isSimulatedSerial(patch.serial)) return refusal('simulatedPatch');
  return patch.condition === 'ok' ? undefined : refusal(failureOf(patch.condition));
}

export function linkRefusal({ radio }: PumpStore, otherwise: RefusalCode): PumpRefusal {
  const state = radio.state.getState();
  if (state === 'denied') return refusal('bluetoothDenied');
  return refusal(state === 'off' ? 'bluetoothOff' : otherwise);
}

/** Why no command but a 0% temp basal can be sent now (D4, D10). */
export function commandBlock(pump: PumpStore): PumpRefusal | undefined {
  if (!pump.therapy()) return refusal('noSettings');
  const bolus = openBolus(pump.saved)?.status.kind;
  if (bolus === 'unconfirmed') return refusal('bolusUnconfirmed');
  if (bolus === 'pending') return refusal('bolusPending');
  if (pump.saved.patch?.commands.length) return refusal('basalUnconfirmed');
  const isActive = pump.state.getState().patch?.active;
  return patchBlock(pump) ?? (isActive ? undefined : linkRefusal(pump, 'notConnected'));
}

export function bolusBlock(pump: PumpStore): PumpRefusal | undefined {
  const running = pump.saved.boluses.some(({ status }) => status.kind === 'delivering');
  return running ? refusal('bolusRunning') : commandBlock(pump);
}

/** What is wrong with a dose of this size. */
export function doseRefusal(pump: PumpStore, doseU: number): PumpRefusal | undefined {
  const { patch } = pump.state.getState();
  const maxU = Math.min(pump.therapy()?.maxBolus ?? 0, LIMITS.bolusU.max);
  if (doseU > maxU) return refusal('overMaximum', maxU);
  if (doseU < LIMITS.bolusU.min) return refusal('underMinimum', LIMITS.bolusU.min);
  if (!isOnStep(doseU)) return refusal('offStep');
  if (patch?.reservoirU === undefined) return refusal('reservoirUnknown');
  return doseU > patch.reservoirU ? refusal('overReservoir', patch.reservoirU) : undefined;
}
