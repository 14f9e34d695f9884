import type { Live, Unsubscribe } from '../model';

export type RadioState = 'closed' | 'ready' | 'denied' | 'off' | 'locationOff' | 'unsupported';

export interface Advertisement {
  /** Valid on this phone only. */
  address: string;
  serial: string;
  /** Lower-case 128-bit UUIDs. */
  services: string[];
  rssi: number;
}

/** Both UUIDs are lower-case and 128-bit. */
export interface Characteristic {
  service: string;
  uuid: string;
}

/** One connection. Once closed it stays closed, and its calls reject. */
export interface Link {
  readonly maxWriteBytes: number;
  read(characteristic: Characteristic): Promise<Uint8Array>;
  /** Resolving says only that the link took the bytes, and the promise may never settle. */
  write(characteristic: Characteristic, bytes: Uint8Array): Promise<void>;
  /**
   * Lasts as long as the link. Nothing signals when it is ready. If it fails, the link closes,
   * unless the characteristic is `optional` and the device does not have it.
   */
  subscribe(
    characteristic: Characteristic,
    onValue: (bytes: Uint8Array) => void,
    options?: { optional?: boolean },
  ): void;
  /** Called once, whichever side closed the link. */
  onClose(listener: () => void): void;
  close(): void;
}

/** A paired device that the engine wants connected at all times. */
export interface WatchedDevice {
  address: string;
  /** The service that it advertises. */
  service?: string;
  /** Its attempts go ahead of other devices'. */
  urgent: boolean;
}

export interface Radio {
  readonly state: Live<RadioState>;
  /** Can show a Bluetooth prompt, as `watch` can and nothing else does. Safe to repeat. */
  open(): Promise<RadioState>;
  scan(services: string[], onFound: (advertisement: Advertisement) => void): Unsubscribe;
  /** Rejects when the device cannot be reached. */
  connect(address: string): Promise<Link>;
  /** Has the system look out for the device between attempts, and tells when it is back. */
  watch?(device: WatchedDevice, onReachable: () => void): Unsubscribe;
  close(): void;
}
