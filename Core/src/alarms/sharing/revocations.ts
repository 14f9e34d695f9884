import * as z from 'zod';
import { isSame, type RecordStore } from '../../data/store';
import { createTimer, SECOND_MS, type Clock, type Share } from '../../model';
import { BackendError, type Backend } from '../../ports';

const KEPT = 500;
const RETRY_MS = 10 * SECOND_MS;

/** The invited address of each revoked share, by the share's id. */
const revokedSchema = z.array(z.tuple([z.string(), z.string()]));

/** A server that is restored from a backup forgets revocations, so the phone keeps them too (S3). */
export interface Revocations {
  remember(shares: Share[]): void;
  /** Revokes again whichever of these shares has come back, trying until the server answers. */
  repeat(shares: Share[]): void;
  stop(): void;
}

export function openRevocations(
  records: Pick<RecordStore, 'slot'>,
  backend: Pick<Backend, 'revoke'>,
  clock: Clock,
): Revocations {
  const slot = records.slot('sharing.revoked', revokedSchema);
  let revoked = new Map(slot.read());
  let cameBack: string[] = [];
  const retry = createTimer(clock, revokeAgain);

  function revokeAgain(): void {
    for (const id of cameBack) {
      backend.revoke(id).catch((error: unknown) => {
        if (!(error instanceof BackendError && error.failure === 'refused')) retry.start(RETRY_MS);
      });
    }
  }

  return {
    remember(shares) {
      const next = new Map(revoked);
      for (const { id, state, inviteEmail } of shares) {
        if (state === 'revoked') next.set(id, inviteEmail);
      }
      // Someone who was let in again keeps their access, through whichever share a backup holds.
      const linkedAgain = shares
        .filter(({ id, state }) => state === 'active' && !next.has(id))
        .map(({ inviteEmail }) => inviteEmail);
      const kept = [...next].filter(([, email]) => !linkedAgain.includes(email)).slice(-KEPT);
      if (!isSame(kept, [...revoked])) slot.tryWrite(kept);
      revoked = new Map(kept);
    },
    repeat(shares) {
      const open = shares.filter(({ state }) => state === 'active' || state === 'invited');
      cameBack = open.map(({ id }) => id).filter((id) => revoked.has(id));
      revokeAgain();
    },
    stop: retry.stop,
  };
}
