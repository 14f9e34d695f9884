import type { Live, Outcome } from '../live';
import type { Share } from '../records';

export interface SharingState {
  shares: Share[];
  /** False until the server has answered, and while it does not: `reachable` is then unknown. */
  current: boolean;
}

export interface Sharing {
  readonly state: Live<SharingState>;
  refresh(): Promise<Outcome>;
  invite(email: string): Promise<Outcome<Share>>;
  revoke(shareId: string): Promise<Outcome>;
}
