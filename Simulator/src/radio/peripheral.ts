import type { Characteristic } from '@companion/core';

/** The phone, as a connected device sees it. */
export interface Central {
  readonly maxNotifyBytes: number;
  notify(characteristic: Characteristic, bytes: Uint8Array): void;
}

/** A simulated device: bytes in, bytes out. */
export interface Peripheral {
  readonly serial: string;
  readonly services: string[];
  /** A scan hears it unless this says no. A phone that knows its address connects either way. */
  isOnOffer?(): boolean;
  connect(central: Central): void;
  disconnect(): void;
  /** Throws for a characteristic that the device does not have. */
  read(characteristic: Characteristic): Uint8Array;
  write(characteristic: Characteristic, bytes: Uint8Array): void;
}
