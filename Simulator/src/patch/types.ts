import type { Live, PatchCondition } from '@companion/core';
import type { Peripheral } from '../radio';
import type { Ledger, PatchFaults } from './state';

export interface PatchPanel {
  serial: string;
  paired: boolean;
  condition: PatchCondition;
  reservoirU: number;
  bolusU: number;
  basalUph: number;
  /** How many bolus commands have reached it, taken or not. */
  bolusCommands: number;
  fast: boolean;
  faults: PatchFaults;
}

export interface SimulatedPatch extends Peripheral {
  readonly panel: Live<PatchPanel>;
  readonly ledger: Ledger;
  setFaults(faults: Partial<PatchFaults>): void;
  /** Delivers a bolus twenty times as fast. */
  setFast(fast: boolean): void;
  occlude(): void;
  /** Leaves this much in the reservoir. It can only go down. */
  drainTo(reservoirU: number): void;
  /** Brings its expiry forward to `inMs` from now. */
  expireIn(inMs: number): void;
  /** Negative once it has expired. */
  lifeLeftMs(): number;
  /** Drops its timers. Its saved state goes on when it is created again. */
  stop(): void;
}
