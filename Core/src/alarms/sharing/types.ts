import type { Live, Outcome, Share } from '../../model';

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
