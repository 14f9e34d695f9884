import type { Live } from '../../model';

export interface SyncState {
  /** The last attempt did not reach the server, whatever the network says. */
  offline: boolean;
  lastSyncAtMs?: number;
  unsynced: number;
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
}
