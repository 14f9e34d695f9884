import type { Live, Status, SyncRecord } from '../../model';
import type { DosingPhoneCore } from '../dosing-phone';

export interface SyncState {
  /** The last attempt did not reach the server, whatever the network says. */
  offline: boolean;
  lastSyncAtMs?: number;
  unsynced: number;
  /** The dates of this phone and the server differ by over 5 minutes (T3). */
  clockIsWrong?: boolean;
  /** Set while a new phone is fetching the account's history. */
  restoring?: {
    records: number;
    /** The last attempt failed. It is tried again, and until then the history is incomplete. */
    failed?: boolean;
  };
}

export interface Sync {
  readonly state: Live<SyncState>;
  /** Never rejects; the state tells how it went. */
  now(): Promise<void>;
  /** Every upload carries the status. This makes one soon, even with no record to send. */
  publishStatus(): void;
}

/** What a patient's phone adds to its uploads. Each is asked anew at every sending. */
export interface Sender {
  dosingPhone: Pick<DosingPhoneCore, 'state' | 'report' | 'take'>;
  /** Undefined unless this phone doses. */
  status(): Status | undefined;
  /** Of a dose or an alarm (T4). */
  ageOf(record: SyncRecord): number | undefined;
}
