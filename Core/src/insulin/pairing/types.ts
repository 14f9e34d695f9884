import type { DeviceKind, Live, Outcome, Unsubscribe } from '../../model';
import type { Advertisement, RadioState } from '../../ports';

export interface FoundDevice extends Advertisement {
  kind: DeviceKind;
}

export interface PairingState {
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
  /** While scanning, looks again whether Bluetooth can be used. */
  recheck(): void;
  pair(device: FoundDevice): Promise<Outcome>;
}
