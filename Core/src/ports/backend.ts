import type {
  Alarm,
  Credentials,
  HistoryQuery,
  PasswordChange,
  PhoneReport,
  PullPosition,
  PushReply,
  RecordPage,
  Registration,
  SettingsBody,
  Share,
  SyncRecord,
  Unsubscribe,
  User,
} from '../model';

/** `unauthorized` is thrown only after the one refresh has been refused too. */
export type BackendFailure = 'unreachable' | 'unauthorized' | 'forbidden' | 'throttled' | 'refused';

export class BackendError extends Error {
  readonly failure: BackendFailure;

  constructor(failure: BackendFailure, message: string) {
    super(message);
    this.name = 'BackendError';
    this.failure = failure;
  }
}

/** The server. The adapter keeps the tokens, and every call rejects with a `BackendError`. */
export interface Backend {
  register(registration: Registration): Promise<User>;
  login(credentials: Credentials): Promise<User>;
  /** Forgets the tokens, whether or not the server answers. */
  logout(): Promise<void>;
  /** Tells the server of sign-outs that it has not heard of. Resolves to whether any is left. */
  reportSignOuts(): Promise<boolean>;
  /** From now on calls carry this account's tokens or none, whoever has signed in since. */
  actFor(userId: string): void;
  rename(displayName: string): Promise<User>;
  /** Ends the account's other sign-ins. A wrong password is `forbidden`. */
  changePassword(change: PasswordChange): Promise<void>;
  /** A wrong password is `forbidden`, and a paired patch is `refused`. */
  deleteAccount(password: string): Promise<void>;
  /** Whether that account has been deleted. It needs no sign-in (S12). */
  isDeleted(userId: string): Promise<boolean>;
  getSettings(): Promise<SettingsBody>;
  /** Resolves to the settings that stand afterwards: each field's later change wins. */
  putSettings(settings: SettingsBody): Promise<SettingsBody>;
  /**
   * With `from`, the reply also says whether a pull is needed. `phone` repeats the claim and
   * publishes the status, for which `records` may be empty.
   */
  push(records: SyncRecord[], from?: PullPosition, phone?: PhoneReport): Promise<PushReply>;
  pull(since: string, mark?: string): Promise<RecordPage>;
  /** The cursor from which a pull gives only what changes after now. */
  cursor(): Promise<string>;
  history(patientId: string, query: HistoryQuery): Promise<RecordPage>;
  shares(): Promise<Share[]>;
  invite(inviteEmail: string): Promise<Share>;
  revoke(shareId: string): Promise<void>;
  redeem(code: string): Promise<Share>;
  /** `agoMs` is how long ago the caregiver answered. */
  markSeen(alarmId: string, patientId: string, agoMs?: number): Promise<Alarm>;
  /** Tells the others how long this caregiver's pause has left. 0 ends it (A14). */
  pause(patientId: string, leftMs: number): Promise<void>;
  /** The server no longer accepts this phone's sign-in. */
  onSignInEnded(listener: () => void): Unsubscribe;
  /** The server's clock, as read at some moment during a request that took `roundTripMs`. */
  onServerTime(listener: (serverMs: number, roundTripMs: number) => void): Unsubscribe;
}
