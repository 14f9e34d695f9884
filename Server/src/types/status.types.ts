import type { Bolus, GlucoseReading } from '@companion/core';

/** One moment on both clocks. */
export interface Moment {
  phoneMs: number;
  serverMs: number;
}

export interface Latest<T> extends Moment {
  id: string;
  data: T;
}

/** What a patient's records add up to, kept so that neither caregivers nor the watchdog search. */
export interface PatientStatus {
  glucose?: Latest<GlucoseReading>;
  bolus?: Latest<Bolus>;
  /** Has no `id` when only its readings are known. `sinceMs` is on the phone's clock. */
  sensor?: { id?: string; sinceMs: number; removed: boolean };
  /** The last sensor reading, or the pairing if that came later. */
  heard?: Moment & { simulated?: boolean };
  /** The `no_reading` alarm that covers the present silence. */
  gapAlarmId?: string;
  /** The sign-in of the phone that wears the sensor. A portal's sign-in raises no alarms. */
  phoneSignInId?: string;
}
