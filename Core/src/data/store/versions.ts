import { isClosed, isEditable, supersedes, toIso, versionRank, type SyncRecord } from '../../model';
import type { Stored } from './types';

/** A record without this phone's own marks. */
export function toWire<R extends SyncRecord>(record: R): R {
  const { type, id, updatedAt, deleted, revision, data } = record;
  return { type, id, updatedAt, deleted, revision, data } as R;
}

/** Equality of JSON values, in which the order of fields and an undefined one count for nothing. */
export function isSame(a: unknown, b: unknown): boolean {
  if (typeof a !== 'object' || typeof b !== 'object' || !a || !b) return a === b;
  const [left, right] = [a, b] as [Record<string, unknown>, Record<string, unknown>];
  return Object.keys({ ...a, ...b }).every((key) => isSame(left[key], right[key]));
}

/** `held` with the server's answer to `sent`, or `held` itself if that was another version. */
export function marked(
  held: Stored | undefined,
  sent: SyncRecord,
  rejected: string | undefined,
): Stored | undefined {
  if (!held || held.synced || versionRank(held) !== versionRank(sent)) return held;
  const mark = rejected === undefined ? { synced: true } : { synced: false, rejected };
  return { ...toWire(held), ...mark };
}

/** What only the server writes is carried over from `source`. */
function withServerFields<R extends SyncRecord>(record: R, source: SyncRecord): R {
  if (record.type !== 'alarm' || source.type !== 'alarm') return record;
  const { seenBy, receivedBy, answers } = source.data;
  return { ...record, data: { ...record.data, seenBy, receivedBy, answers } };
}

/** This phone's next version of a record, or `held` itself if nothing changes. */
export function revise(draft: SyncRecord, held: Stored | undefined, nowMs: number): Stored {
  if (held && isClosed(held) && !isClosed(draft)) return held;
  const next = {
    ...(held ? withServerFields(draft, held) : draft),
    updatedAt: timeAfter(isEditable(draft.type) ? held?.updatedAt : undefined, nowMs),
  };
  if (held?.deleted === next.deleted && isSame(held.data, next.data)) return held;
  if (!isEditable(next.type)) next.revision = (held?.revision ?? 0) + 1;
  return { ...next, synced: false };
}

/**
 * What stands once the server's copy is known, or `held` itself if nothing changes. On equal rank
 * the server's copy stands, as it does on the server, so that every phone ends with the same one.
 */
export function reconcile(held: Stored | undefined, copy: SyncRecord): Stored {
  if (!held) return { ...toWire(copy), synced: true };
  if (copy.deleted && !isEditable(copy.type)) return held;
  // The server has judged a synced entry, and gives one from a clock that was ahead an earlier date.
  const isJudged = held.synced && isEditable(held.type);
  const next: Stored =
    !isJudged && supersedes(held, copy)
      ? withServerFields(held, copy)
      : { ...toWire(copy), synced: true };
  return next.synced === held.synced && isSame(toWire(next), toWire(held)) ? held : next;
}

/** Now, or just after the version being edited if the clock is behind it, so that the edit wins. */
export function timeAfter(edited: string | undefined, nowMs: number): string {
  return toIso(edited === undefined ? nowMs : Math.max(nowMs, Date.parse(edited) + 1));
}
