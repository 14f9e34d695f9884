import type { EndedShare, Live, Outcome, PatientSummary, Stamp, Status } from '../../model';

export interface LinkedPatient extends PatientSummary {
  /** The summary's ages are as of this moment. Absent until the server has listed them. */
  received?: Stamp;
}

export interface CareState {
  patients: LinkedPatient[];
  selectedId?: string;
  /** Patients who revoked access or deleted their account, until dismissed. */
  removed: { id: string; displayName: string; reason?: EndedShare['reason'] }[];
}

export interface Care {
  readonly state: Live<CareState>;
  /** What their dosing phone last published, aged to now. */
  statusOf(patientId: string): Status | undefined;
  /** Their name, with their address if another patient has the same one. */
  labelOf(patientId: string): string | undefined;
  select(patientId: string): void;
  /** The code as typed. Gives the patient's id, and selects them. */
  redeem(code: string): Promise<Outcome<string>>;
  /** The server answered a read with "access removed". */
  accessRemoved(patientId: string): void;
  dismissRemoved(patientId: string): void;
}
