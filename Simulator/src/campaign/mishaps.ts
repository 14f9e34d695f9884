import { PATCH_REQUESTS, toUnits } from '@companion/core';
import type { SimulatedPatch } from '../patch';
import { CLEAR_AIR } from '../radio';
import type { Rig } from '../testing';
import { PATCH_FAULTS, type Step } from './story';

/** Faults that can stand between a cancel and the patch. Failing storage must not. */
const LASTING: Step['do'][] = ['patchFault', 'airFault', 'killAtWrite', 'killAtFrame'];

export type FaultCounts = Record<string, number>;

/** Makes a story's faults happen, and counts them. */
export interface Mishaps {
  readonly counts: FaultCounts;
  /** Another patient's patch, which hears every frame that this phone sends. */
  neighbour?: SimulatedPatch;
  cause(step: Step, patch: SimulatedPatch): void;
  overhear(fragment: Uint8Array): void;
  heal(): void;
  /** No lasting fault has been caused since the last healing. */
  isCalm(): boolean;
}

export function createMishaps(rig: Rig, makeNeighbour: () => SimulatedPatch): Mishaps {
  const counts: FaultCounts = {};
  const fuses = { killAtWrite: Infinity, killAtFrame: Infinity, storageFails: Infinity };
  let failingWrites = 0;
  let isCalm = true;

  function count(kind: string): void {
    counts[kind] = (counts[kind] ?? 0) + 1;
  }

  function burn(fuse: 'killAtWrite' | 'killAtFrame'): void {
    if (fuses[fuse]-- > 0) return;
    fuses[fuse] = Infinity;
    count(fuse);
    rig.kill();
  }

  rig.hooks.onFrame = () => burn('killAtFrame');
  rig.hooks.onWrite = (phase) => {
    burn('killAtWrite');
    if (phase === 'after' || fuses.storageFails-- > 0 || failingWrites-- <= 0) return;
    count('storageFails');
    throw new Error('The disk is full');
  };

  const mishaps: Mishaps = {
    counts,

    isCalm: () => isCalm,

    cause(step, patch) {
      if (LASTING.includes(step.do)) isCalm = false;
      switch (step.do) {
        case 'patchFault':
          count(step.fault);
          return patch.setFaults({ [step.fault]: true });
        case 'airFault':
          return rig.radio.setFaults(patch.serial, { [step.fault]: true });
        case 'killAtWrite':
        case 'killAtFrame':
          fuses[step.do] = step.after;
          return;
        case 'storageFails':
          fuses.storageFails = step.after;
          failingWrites = step.writes;
          return;
        case 'heal':
          return mishaps.heal();
        case 'occlusion':
          patch.occlude();
          break;
        case 'empty':
          patch.drainTo(toUnits(step.leavePulses));
          break;
        case 'expiry':
          patch.expireIn(step.inMs);
          break;
        case 'secondPatch':
          mishaps.neighbour ??= makeNeighbour();
          break;
        case 'smallFrames':
          rig.radio.maxWriteBytes = 20;
          break;
        case 'kill':
          rig.kill();
          break;
        case 'clockJump':
          rig.time.phone.skewMs += step.ms;
          rig.time.phone.utcOffsetMin = step.utcOffsetMin;
          break;
        default:
          return;
      }
      count(step.do);
    },

    overhear: (fragment) => mishaps.neighbour?.write(PATCH_REQUESTS, fragment),

    heal() {
      isCalm = true;
      Object.assign(fuses, {
        killAtWrite: Infinity,
        killAtFrame: Infinity,
        storageFails: Infinity,
      });
      for (const patch of rig.patches) {
        const { faults } = patch.panel.getState();
        for (const fault of PATCH_FAULTS) if (faults[fault]) patch.setFaults({ [fault]: false });
        rig.radio.setFaults(patch.serial, CLEAR_AIR);
      }
    },
  };
  return mishaps;
}
