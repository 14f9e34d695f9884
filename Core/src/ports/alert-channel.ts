import type {
  AccountVersion,
  EndedShare,
  PatientSummary,
  RecordOf,
  Share,
  Status,
  Unsubscribe,
} from '../model';

export type ChannelLink = 'socket' | 'polling' | 'down';

export type AlertEvent =
  /**
   * A new or changed alarm: of a caregiver's patient, or the patient's own. May repeat. With `more`,
   * another follows at once, and none of them is confirmed if the handler throws on the last.
   */
  | { kind: 'alarm'; patientId: string; record: RecordOf<'alarm'>; more?: true }
  /** For a caregiver: everyone who shares with them now. Sent first after each connection. */
  | { kind: 'patients'; patients: PatientSummary[] }
  /** For a patient: their shares, with who is reachable now. */
  | { kind: 'shares'; shares: Share[] }
  /** For a patient's other phones: what the dosing phone last published, aged to now. May repeat. */
  | { kind: 'status'; status: Status }
  /**
   * The other person revoked a share or deleted their account, perhaps while this user was signed
   * out. It comes before the list that lacks them, and again if the handler throws. May repeat.
   */
  | { kind: 'shareEnded'; ended: EndedShare }
  /** Repeats with each heartbeat or poll, so it also tells that the server is alive. */
  | { kind: 'link'; link: ChannelLink };

export interface AlertChannel {
  /** Stores this installation's own token as the user's `pushToken`. */
  register(token: string): Promise<void>;
  /** Resolves once the server has stored the alarm. Rejects with a `BackendError`. */
  publish(alarm: RecordOf<'alarm'>): Promise<void>;
  /**
   * Connects, reconnects and catches up until unsubscribed. An alarm counts as having reached a
   * caregiver once their handler has returned; if it throws, the alarm is sent again.
   */
  subscribe(handler: (event: AlertEvent) => void): Unsubscribe;
  /**
   * While someone is subscribed: the account's version when it changes and with each heartbeat or
   * poll, or undefined when the server does not answer.
   */
  onAccountVersion?(listener: (version: AccountVersion | undefined) => void): Unsubscribe;
}
