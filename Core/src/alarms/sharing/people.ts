import type { Share, Stamp } from '../../model';
import type { SharedPerson } from './types';

const ROW_ORDER: Record<Share['state'], number> = { invited: 0, active: 1, revoked: 2, expired: 2 };

/** Every invite lasts equally long, so the later expiry belongs to the later one. */
const newestFirst = (a: Share, b: Share): number =>
  Date.parse(b.expiresAt) - Date.parse(a.expiresAt);

/** `taken` is when the server sent these shares. */
export function onePerPerson(
  shares: Share[],
  unconfirmed: ReadonlySet<string>,
  taken: Stamp,
): SharedPerson[] {
  const people = new Map<string, SharedPerson>();
  const sorted = [...shares].sort(
    (a, b) => ROW_ORDER[a.state] - ROW_ORDER[b.state] || newestFirst(a, b),
  );
  for (const share of sorted) {
    // Whatever else is listed for an address, access that stands is never hidden.
    if (people.has(share.inviteEmail) && share.state !== 'active') continue;
    const row = unconfirmed.has(share.id) ? { ...share, revokeUnconfirmed: true } : share;
    const pause = share.pauseLeftMs ? { from: taken, lengthMs: share.pauseLeftMs } : undefined;
    people.set(share.inviteEmail, { ...row, pause });
  }
  return [...people.values()];
}
