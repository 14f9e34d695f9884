import type { DeviceKind, Live, Outcome, Unsubscribe } from '../../model';
import type { Advertisement, RadioState } from '../../ports';

export interface FoundDevice extends Advertisement {
  kind: DeviceKind;
}

export interface PairingState {
  /** Follows the radio at all times. `closed` until a device is paired or looked for. */
  radio: RadioState;
  scanning: boolean;
  /** In the order first heard, so that a row never moves under a finger. */
  found: FoundDevice[];
  /** The serial being paired now. */
  pairing?: string;
}

export interface Pairing {
  readonly state: Live<PairingState>;
  /** Asks for Bluetooth permission if need be, then scans until unsubscribed. */
  scan(): Unsubscribe;
  /** Looks again whether Bluetooth can be used, unless the app has not needed it yet. */
  recheck(): void;
  /** S9: refused on a real account, and while a restore has not shown whether it is one. */
  checkSimulatorAllowed(): Outcome;
  /** Pairing it would take the role from another phone, so the patient is asked first (D15). */
  takesRole(device: FoundDevice): boolean;
  pair(device: FoundDevice): Promise<Outcome>;
}
