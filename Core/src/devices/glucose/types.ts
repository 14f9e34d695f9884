import type { LinkState } from '../link';
import type { GlucoseReading, Live, Outcome, Unsubscribe } from '../../model';
import type { Advertisement } from '../../ports';

export type GlucoseDeviceKind = 'sensor' | 'meter';

export interface GlucoseDevice {
  deviceId: string;
  serial: string;
  pairedAtMs: number;
  link: LinkState;
  /** What the device reports as wrong with itself, fit to show. */
  fault?: string;
}

export interface AgedReading {
  id: string;
  reading: GlucoseReading;
  /** From its receipt, or by the device's own offsets for backfill. Never from `takenAt`. */
  ageMs: number;
  /**
   * `ageMs` may be too small: it spans a restart, in which the clock could have been set back, and
   * no device has confirmed it yet. Such a reading can alarm and warn, but is never dosed from.
   */
  ageUnproven?: boolean;
}

export interface GlucoseState {
  sensor?: GlucoseDevice;
  meter?: GlucoseDevice;
  /** Changes whenever `latest()` names another reading. */
  latestId?: string;
}

export interface Glucose {
  readonly state: Live<GlucoseState>;
  /** The newest reading from any source, or from the one given, with its age as of now. */
  latest(source?: GlucoseReading['source']): AgedReading | undefined;
  /** Each new reading once, backfill included, and also when saving it failed. */
  onReading(listener: (reading: AgedReading) => void): Unsubscribe;
  /** Replaces any device of that kind. */
  pair(kind: GlucoseDeviceKind, found: Advertisement): Promise<Outcome>;
  remove(kind: GlucoseDeviceKind): Outcome;
  /** Tries the sensor and the meter at once, because the user is waiting. */
  refresh(): void;
  /** Text as typed, in the user's unit. */
  enterManual(text: string): Outcome;
}
