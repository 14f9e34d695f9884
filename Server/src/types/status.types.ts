/** One moment on both clocks. */
export interface Moment {
  phoneMs: number;
  serverMs: number;
}

/** A record, and when it happened. */
export interface Dated extends Moment {
  id: string;
  /** Only an upper bound: it was dated after its own upload, or its device could not date it. */
  unsure?: true;
  simulated?: true;
}

/** The records of which the latest few are kept track of. */
export type RecentType = 'bolus' | 'injection' | 'carb' | 'tempBasal' | 'basalSpan';

/** What a patient's records add up to, kept so that neither caregivers nor the watchdog search. */
export interface PatientStatus {
  /** A real device has been paired (S9). */
  real?: true;
  glucose?: Dated;
  /** Oldest first. */
  recent?: Partial<Record<RecentType, Dated[]>>;
  /** The newest alarm of each code. One that has not ended is what still holds. */
  alarms?: (Dated & { code: string; ended?: true })[];
  /** The patch that was paired last. */
  patch?: Dated & { removed: boolean };
  /** Has no `id` when only its readings are known. `sinceMs` is on the phone's clock. */
  sensor?: { id?: string; sinceMs: number; removed: boolean; simulated?: true };
  /** The last sensor reading, or the pairing if that came later. */
  heard?: Moment & { simulated?: true };
  /** When `no_reading` falls due, unless a reading comes first. */
  gapDueMs?: number;
  /** The `no_reading` alarm that covers the present gap. */
  gapAlarmId?: string;
  /** The `phone_silent` alarm that covers the present silence. */
  silenceAlarmId?: string;
  /** When the watchdog raised either. It lasts until the phone is heard again. */
  alertedAtMs?: number;
  /** The sign-in of the phone that has the devices. A portal's sign-in raises no alarms. */
  phoneSignInId?: string;
}
