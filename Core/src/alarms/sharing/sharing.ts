import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  accept,
  DONE,
  emailSchema,
  NOT_AN_EMAIL,
  refuse,
  shareSchema,
  type Share,
} from '../../model';
import { BackendError, type Backend } from '../../ports';
import { attempt, type RecordStore } from '../../data/store';
import type { Sharing, SharingState } from './types';

const NO_SERVER = 'The server cannot be reached.';

/** The server's own words where it gave a reason. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof BackendError) || error.failure === 'unreachable') return NO_SERVER;
  return error.failure === 'unauthorized' ? 'Sign in again first.' : error.message;
}

export interface SharingService extends Sharing {
  /** The server's list, as of now. */
  take(shares: Share[]): void;
  /** The server has gone silent, so nobody is known to be reachable. */
  lose(): void;
}

export function createSharing(options: {
  records: Pick<RecordStore, 'slot'>;
  backend: Backend;
}): SharingService {
  const { backend } = options;
  const slot = options.records.slot('sharing.shares', z.array(shareSchema));
  const unknown = (shares: Share[]): SharingState => ({
    shares: shares.map((share) => ({ ...share, reachable: undefined })),
    current: false,
  });
  const state = createStore<SharingState>(() => unknown(slot.read() ?? []));

  function keep(shares: Share[], current = state.getState().current): void {
    attempt(() => slot.write(shares));
    state.setState({ shares, current });
  }

  const lose = (): void => state.setState(unknown(state.getState().shares));

  return {
    state,
    take: (shares) => keep(shares, true),
    lose,

    async refresh() {
      try {
        keep(await backend.shares(), true);
        return DONE;
      } catch (error) {
        lose();
        return refuse(reasonOf(error));
      }
    },

    async invite(email) {
      const parsed = emailSchema.safeParse(email);
      if (!parsed.success) return refuse(NOT_AN_EMAIL);
      try {
        const share = await backend.invite(parsed.data);
        const isReplaced = (other: Share): boolean =>
          other.id === share.id ||
          (other.state === 'invited' && other.inviteEmail === share.inviteEmail);
        keep([share, ...state.getState().shares.filter((other) => !isReplaced(other))]);
        return accept(share);
      } catch (error) {
        return refuse(reasonOf(error));
      }
    },

    async revoke(shareId) {
      try {
        await backend.revoke(shareId);
      } catch (error) {
        return refuse(`This has not taken effect, and they still have access. ${reasonOf(error)}`);
      }
      const revoked = { state: 'revoked', reachable: undefined } as const;
      keep(state.getState().shares.map((s) => (s.id === shareId ? { ...s, ...revoked } : s)));
      return DONE;
    },
  };
}
