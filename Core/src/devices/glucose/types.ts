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
  /** The phone's time when the sensor's count of minutes was 0, by what it has said in this run. */
  clockZeroMs?: number;
}

export interface AgedReading {
  id: string;
  reading: GlucoseReading;
  /** From its receipt, or by the device's own offsets for backfill. Never from `takenAt`. */
  ageMs: number;
  /**
   * `ageMs` may be too small, so it is never dosed from or shown as fresh. Either the reading has
   * `ageUnsure`, or the app has restarted since and no device or server has confirmed the time yet.
   */
  ageUnproven?: boolean;
  /**
   * It raises no alarm and ends none (A6): backfill over 20 minutes old, or a meter's result of
   * unsure age other than its newest.
   */
  historyOnly?: boolean;
}

export interface GlucoseChange {
  deltaMgdl: number;
  overMs: number;
}

export interface GlucoseState {
  sensor?: GlucoseDevice;
  meter?: GlucoseDevice;
  /** Changes whenever `latest()` names another reading. */
  latestId?: string;
}

/** On a real account, simulated readings appear nowhere here (S9). */
export interface Glucose {
  readonly state: Live<GlucoseState>;
  /**
   * The newest reading from any source, or from the one given, with its age as of now. A result of
   * unsure age never takes the place of a fresh one.
   */
  latest(source?: GlucoseReading['source']): AgedReading | undefined;
  /** Every source's readings of the last 15 minutes, flagged and unsure ones too, newest first. */
  recent(): AgedReading[];
  /** From the reading before the latest, if both are exact, of one source, and have no gap between. */
  change(): GlucoseChange | undefined;
  /** The stored readings of sure age from the last `spanMs`, oldest first, for a small chart. */
  trace(spanMs: number): { ageMs: number; valueMgdl: number }[];
  /** Each new reading once, backfill included and oldest first, and also when saving it failed. */
  onReading(listener: (reading: AgedReading) => void): Unsubscribe;
  /** Replaces any device of that kind. */
  pair(kind: GlucoseDeviceKind, found: Advertisement): Promise<Outcome>;
  remove(kind: GlucoseDeviceKind): Outcome;
  /** Tries the sensor and the meter at once, because the user is waiting. */
  refresh(): void;
  /** Text as typed, in the user's unit. */
  enterManual(text: string): Outcome;
}
