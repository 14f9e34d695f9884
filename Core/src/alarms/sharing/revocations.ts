import * as z from 'zod';
import { isSame, type RecordStore } from '../../data/store';
import type { Share } from '../../model';
import type { Backend } from '../../ports';

const KEPT = 500;

/** The invited address of each revoked share, by the share's id. */
const revokedSchema = z.array(z.tuple([z.string(), z.string()]));

/** A server that is restored from a backup forgets revocations, so the phone keeps them too (S3). */
export interface Revocations {
  remember(shares: Share[]): void;
  /** Revokes again whichever of these shares has come back. */
  repeat(shares: Share[]): void;
}

export function openRevocations(
  records: Pick<RecordStore, 'slot'>,
  backend: Pick<Backend, 'revoke'>,
): Revocations {
  const slot = records.slot('sharing.revoked', revokedSchema);
  let revoked = new Map(slot.read());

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
      for (const { id, state } of shares) {
        const isBack = revoked.has(id) && (state === 'active' || state === 'invited');
        if (isBack) backend.revoke(id).catch(() => undefined);
      }
    },
  };
}
