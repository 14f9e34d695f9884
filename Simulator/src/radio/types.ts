import type { Live, Radio, RadioState } from '@companion/core';
import type { Peripheral } from './peripheral';

export type FrameFault = 'late' | 'repeated' | 'reordered' | 'damaged';

/** What goes wrong between the phone and one device, in both directions. */
export type RadioFaults = Record<FrameFault | 'outOfRange', boolean>;

/** What `open()` finds. */
export type BluetoothCondition = Exclude<RadioState, 'closed'>;

export interface RadioPanel {
  bluetooth: BluetoothCondition;
  /** By serial. A device that is not listed has none. */
  faults: Record<string, RadioFaults>;
}

export interface RadioCounts {
  opens: number;
  connectAttempts: number;
  /** Frames that were hit; for `outOfRange`, links dropped and attempts refused. */
  faults: Record<keyof RadioFaults, number>;
}

export interface SimulatedRadio extends Radio {
  readonly panel: Live<RadioPanel>;
  readonly counts: Readonly<RadioCounts>;
  /** The frame size of links made from now on, in both directions. */
  maxWriteBytes: number;
  /** The chance that a fault which is switched on hits any one frame. */
  frameFaultPercent: number;
  /** Its serial is also its address. */
  add(peripheral: Peripheral): void;
  remove(serial: string): void;
  setFaults(serial: string, faults: Partial<RadioFaults>): void;
  setBluetooth(condition: BluetoothCondition): void;
}
