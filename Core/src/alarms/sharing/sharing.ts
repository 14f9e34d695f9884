import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import type { RecordStore } from '../../data/store';
import {
  accept,
  DONE,
  emailSchema,
  endedShareSchema,
  NOT_AN_EMAIL,
  readableItems,
  refuse,
  shareSchema,
  type Ages,
  type Clock,
  type EndedShare,
  type Outcome,
  type Share,
} from '../../model';
import { BackendError, type Backend, type Notifier } from '../../ports';
import { onePerPerson } from './people';
import { openRevocations } from './revocations';
import type { Sharing, SharingState } from './types';

const NO_SERVER = 'The server cannot be reached.';
const NOT_CONFIRMED =
  'Not confirmed. This has not taken effect as far as this phone knows, so they may still have access.';

const isUnanswered = (error: unknown): boolean =>
  !(error instanceof BackendError) || error.failure === 'unreachable';

/** The server's own words where it gave a reason. */
export function reasonOf(error: unknown): string {
  if (isUnanswered(error)) return NO_SERVER;
  const { failure, message } = error as BackendError;
  return failure === 'unauthorized' ? 'Sign in again first.' : message;
}

export interface SharingService extends Sharing {
  /** The server's list, as of now. */
  take(shares: Share[]): void;
  /** A caregiver deleted their account. Throws if that cannot be stored, so that it comes again. */
  takeEnded(ended: EndedShare): void;
  /** The server has gone silent, so nobody is known to be reachable. */
  lose(): void;
  stop(): void;
}

interface SharingOptions {
  records: Pick<RecordStore, 'slot'>;
  backend: Backend;
  clock: Clock;
  ages: Ages;
  notifier: Pick<Notifier, 'show'>;
}

const withoutReach = (shares: Share[]): Share[] =>
  shares.map((share) => ({ ...share, reachable: undefined, pauseLeftMs: undefined }));

export function createSharing(options: SharingOptions): SharingService {
  const { records, backend, clock, ages, notifier } = options;
  const sharesSlot = records.slot('sharing.shares', readableItems(shareSchema));
  const endedSlot = records.slot('sharing.ended', z.array(endedShareSchema));
  const revocations = openRevocations(records, backend, clock);
  const unconfirmed = new Set<string>();
  let taken = ages.stamp();
  const stored = withoutReach(sharesSlot.read() ?? []);
  revocations.remember(stored);
  const state = createStore<SharingState>(() => ({
    shares: stored,
    people: onePerPerson(stored, unconfirmed, taken),
    ended: endedSlot.read() ?? [],
    current: false,
  }));
  const held = (): Share[] => state.getState().shares;

  function show(shares: Share[], current = state.getState().current): void {
    state.setState({ shares, people: onePerPerson(shares, unconfirmed, taken), current });
  }

  function keep(shares: Share[], current?: boolean): void {
    revocations.remember(shares);
    sharesSlot.tryWrite(withoutReach(shares));
    show(shares, current);
  }

  function take(shares: Share[]): void {
    taken = ages.stamp();
    unconfirmed.clear();
    keep(shares, true);
    revocations.repeat(shares);
  }

  const lose = (): void => show(withoutReach(held()), false);

  async function refresh(): Promise<Outcome> {
    try {
      take(await backend.shares());
      return DONE;
    } catch (error) {
      lose();
      return refuse(reasonOf(error));
    }
  }

  return {
    state,
    take,
    lose,
    refresh,
    stop: revocations.stop,

    async invite(email) {
      const parsed = emailSchema.safeParse(email);
      if (!parsed.success) return refuse(NOT_AN_EMAIL);
      try {
        const share = await backend.invite(parsed.data);
        const isReplaced = (other: Share): boolean =>
          other.id === share.id ||
          (other.state === 'invited' && other.inviteEmail === share.inviteEmail);
        keep([share, ...held().filter((other) => !isReplaced(other))]);
        return accept(share);
      } catch (error) {
        return refuse(reasonOf(error));
      }
    },

    async revoke(shareId) {
      try {
        await backend.revoke(shareId);
      } catch (error) {
        // Only the reply may have been lost, so the server's list has the last word.
        if (isUnanswered(error) && !(await refresh()).ok) {
          unconfirmed.add(shareId);
          show(held());
          return refuse(NOT_CONFIRMED);
        }
        if (held().some(({ id, state }) => id === shareId && state === 'revoked')) return DONE;
        return refuse(`This has not taken effect, and they still have access. ${reasonOf(error)}`);
      }
      unconfirmed.delete(shareId);
      const revoked = { state: 'revoked', reachable: undefined } as const;
      keep(held().map((share) => (share.id === shareId ? { ...share, ...revoked } : share)));
      return DONE;
    },

    takeEnded(news) {
      const known = state.getState().ended;
      if (known.some(({ shareId }) => shareId === news.shareId)) return;
      const ended = [...known, news];
      endedSlot.write(ended);
      state.setState({ ended });
      const title = `${news.displayName} deleted their account`;
      const body = 'They no longer get your alarms.';
      // The line on Home says the same, so a refused notification loses nothing.
      notifier
        .show({ key: `ended:${news.shareId}`, level: 'caution', title, body })
        .catch(() => undefined);
    },

    dismissEnded(shareId) {
      const ended = state.getState().ended.filter((other) => other.shareId !== shareId);
      endedSlot.tryWrite(ended);
      state.setState({ ended });
    },
  };
}
