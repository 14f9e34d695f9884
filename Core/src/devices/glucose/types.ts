import type { DosingPhone, RealAccount, RecordStore, Settings } from '../../data';
import type { LinkState } from '../link';
import type {
  Ages,
  Clock,
  GlucoseReading,
  Live,
  Outcome,
  Random,
  Stamp,
  Unsubscribe,
} from '../../model';
import type { Advertisement, Radio } from '../../ports';

export interface GlucoseOptions {
  clock: Clock;
  random: Random;
  radio: Radio;
  ages: Ages;
  records: RecordStore;
  realAccount: RealAccount;
  dosingPhone: DosingPhone;
  settings: Pick<Settings, 'state'>;
}

export type GlucoseDeviceKind = 'sensor' | 'meter';

export interface GlucoseDevice {
  deviceId: string;
  serial: string;
  paired: Stamp;
  link: LinkState;
  /** What the device reports as wrong with itself, fit to show. */
  fault?: string;
}

/** `trustOf` says what it is good for. */
export interface AgedReading {
  id: string;
  reading: GlucoseReading;
  /** From its receipt, or by the device's own offsets for backfill. Never from `takenAt`. */
  ageMs: number;
  /** `ageMs` may be too small: it has `ageUnsure`, or the phone may have restarted since (T2). */
  ageUnproven?: boolean;
  /**
   * It was over 20 minutes old on arrival. Or it is not the newest, and is either a sensor's from
   * before its pairing or a meter's of unsure age.
   */
  historyOnly?: boolean;
  /** It was typed in the bolus form, so its alarm starts answered on this phone (C6). */
  answered?: boolean;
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
  /** Every source's readings, newest first, but for those that are history only. 15 minutes by default. */
  recent(spanMs?: number): AgedReading[];
  /** From the reading before the latest, if both are exact, of one source, and have no gap between. */
  change(): { deltaMgdl: number } | undefined;
  /** The stored readings of sure age from the last `spanMs`, oldest first, spaced by their dates. */
  trace(spanMs: number): { ageMs: number; valueMgdl: number }[];
  /** Each new reading once, backfill included and oldest first, and also when saving it failed. */
  onReading(listener: (reading: AgedReading) => void): Unsubscribe;
  /** Replaces any device of that kind. */
  pair(kind: GlucoseDeviceKind, found: Advertisement): Promise<Outcome>;
  remove(kind: GlucoseDeviceKind): Outcome;
  /** Tries the sensor and the meter at once, because the user is waiting. */
  refresh(): void;
  /** Text as typed, in the user's unit. */
  enterManual(text: string, typed?: { ageMs?: number; answered?: boolean }): Outcome;
}
