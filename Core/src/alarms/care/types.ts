import type { Live, Outcome, PatientSummary } from '../../model';

export interface CareState {
  patients: PatientSummary[];
  selectedId?: string;
  /** Patients who revoked access, until dismissed. */
  removed: { id: string; displayName: string }[];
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
