import type { Countdown } from '../../insulin/pump';
import type { EndedShare, Live, Outcome, Share } from '../../model';

/** One invited address, with the share that says most about it now. */
export interface SharedPerson extends Share {
  /** A revocation was sent and not answered, so they may or may not still have access. */
  revokeUnconfirmed?: boolean;
  /** They have paused their alarms (A14). */
  pause?: Countdown;
}

export interface SharingState {
  shares: Share[];
  /** One row a person: open invites, newest first, then active shares, then ended ones. */
  people: SharedPerson[];
  /** Caregivers who deleted their account. Each stays until it is dismissed. */
  ended: EndedShare[];
  /** False until the server has answered, and while it does not: `reachable` is then unknown. */
  current: boolean;
}

export interface Sharing {
  readonly state: Live<SharingState>;
  refresh(): Promise<Outcome>;
  invite(email: string): Promise<Outcome<Share>>;
  revoke(shareId: string): Promise<Outcome>;
  dismissEnded(shareId: string): void;
}
