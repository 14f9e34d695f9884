import type { PatchCondition } from '../../devices/patch';
import type { InsulinOnBoard, RecentDose } from '../../insulin/pump';
import type { EndedShare, GlucoseReading, Live, Outcome, PatientSummary } from '../../model';

export interface CareState {
  patients: PatientSummary[];
  selectedId?: string;
  /** Patients who revoked access or deleted their account, until dismissed. */
  removed: { id: string; displayName: string; reason?: EndedShare['reason'] }[];
  /** When the server last answered. */
  heardAtMs?: number;
  /** How far this phone's clock was last found to be behind the server's. */
  clockBehindMs?: number;
}

export interface Care {
  readonly state: Live<CareState>;
  select(patientId: string): void;
  /** The code as typed. Gives the patient's id, and selects them. */
  redeem(code: string): Promise<Outcome<string>>;
  /** The server answered a read with "access removed". */
  accessRemoved(patientId: string): void;
  dismissRemoved(patientId: string): void;
}

/** A fact that the server has not given is absent. */
export interface PatientOverview {
  /** Differs from every other patient's. */
  label: string;
  latest?: { reading: GlucoseReading; ageMs: number; ageUnproven?: boolean };
  /** The last three hours, oldest first. */
  recent: { ageMs: number; valueMgdl: number }[];
  changeMgdl?: number;
  insulin?: InsulinOnBoard;
  lastDose?: RecentDose;
  lastCarbs?: { grams: number; ageMs: number };
  /** As last reported. Absent unless basal is known to run. */
  basal?: { rateUph: number };
  tempBasal?: { percent: number; leftMs: number };
  /** `ageMs` counts from when the patch was last heard. */
  patch?: {
    serial: string;
    condition: PatchCondition;
    reservoirU?: number;
    leftMs?: number;
    ageMs: number;
  };
  phoneAgeMs?: number;
}
