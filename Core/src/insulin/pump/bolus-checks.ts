import type { TherapySettings } from '../../model';
import { bolusBlock as blockFor, doseRefusal } from './blocks';
import { refusal } from './refusals';
import type { BolusBlock, Patch, PumpState } from './types';

// Replaced by the pump's `block` and `doseRefusal`, and kept until its callers have moved.

const REST = { radio: 'ready', simulatorBarred: false } as const;

export const NO_SETTINGS: BolusBlock = {
  reason: 'noSettings',
  code: 'noSettings',
  message: refusal('noSettings').message,
};

export function bolusBlock(pump: PumpState): BolusBlock | undefined {
  return blockFor({ ...pump, ...REST, therapy: {} as TherapySettings });
}

export function doseProblem(
  doseU: number,
  therapy: TherapySettings,
  reservoirU: number | undefined,
): string | undefined {
  const patch = { reservoirU } as Patch;
  return doseRefusal({ ...REST, boluses: [], therapy, patch }, doseU)?.message;
}
