import { MINUTE_MS } from '../../model';
import type { Characteristic, Link } from '../../ports';
import type { AgedReading, GlucoseOptions } from './types';
import type { GlucoseValue } from './values';

/** Of what a device measured before it was paired, only this much is taken as the patient's. */
export const BEFORE_PAIRING_MS = 15 * MINUTE_MS;

export type ReadingAge = Pick<AgedReading, 'ageMs' | 'historyOnly'>;

export interface DriverOptions extends GlucoseOptions {
  /** Progress is not saved while a reading is unsaved, so that a restart fetches that one again. */
  isAllSaved: () => boolean;
}

/** What a driver tells its paired device. */
export interface DriverHost {
  /** New with each pairing. */
  deviceId: string;
  serial: string;
  onValue(id: string, value: GlucoseValue, age: ReadingAge): void;
  onFault(text: string | undefined): void;
  /** The device has answered over the path that readings take. */
  onReady(): void;
}

export interface Driver {
  /** A protected value. Reading it shows what the device is, and starts any bonding. */
  readonly protectedValue: Characteristic;
  /** Serves the link until it closes. */
  attach(link: Link, host: DriverHost): void;
}
