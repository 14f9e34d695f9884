import { recordMs, toIso, type SyncRecord } from '../model';
import { isInSpan, type Span } from './trends';
import type { Source } from './source';
import type { HistoryEvent } from './types';

const REQUEST_RECORDS = 5000;

/** A span of history. Only the server's part is kept; the phone's is read afresh each time. */
export interface Slice extends Span {
  fetched: SyncRecord[];
  /** `fetched` has every record from the slice's start up to here. */
  fetchedToMs: number;
}

export function openSlice(span: Span): Slice {
  return { ...span, fetched: [], fetchedToMs: -Infinity };
}

/** The part that neither the phone holds nor the server has given. */
export function missingSpan(source: Source, slice: Slice): Span | undefined {
  const fromMs = Math.max(slice.fromMs, slice.fetchedToMs);
  const toMs = Math.min(slice.toMs, source.completeFromMs());
  return fromMs < toMs ? { fromMs, toMs } : undefined;
}

/** In any order. Where both have a record, the phone's version stands. */
export function sliceEvents(source: Source, slice: Slice): HistoryEvent[] {
  const held = source.between(slice);
  if (slice.fetched.length === 0) return held;
  const heldIds = new Set(held.map((event) => event.id));
  const served = { ...slice, toMs: Math.min(slice.toMs, source.completeFromMs()) };
  return held.concat(
    slice.fetched.filter(
      (record) =>
        !heldIds.has(record.id) && isInSpan(recordMs(record), served) && !source.overrides(record),
    ),
  );
}

/**
 * The server's records in a span. With `enough` it stops after about that many, and `fromMs` tells
 * how far back they are complete. Records of one time are never split, so no page can lose one.
 */
export async function fetchSpan(
  source: Pick<Source, 'request' | 'types'>,
  span: Span,
  enough = Infinity,
): Promise<{ records: SyncRecord[]; fromMs: number }> {
  const query = {
    from: Number.isFinite(span.fromMs) ? toIso(span.fromMs) : undefined,
    to: Number.isFinite(span.toMs) ? toIso(span.toMs) : undefined,
    types: [...source.types],
    limit: Math.min(enough + 1, REQUEST_RECORDS),
  };
  const records: SyncRecord[] = [];
  for (let cursor: string | undefined; ;) {
    const page = await source.request({ ...query, cursor });
    records.push(...page.records);
    const [wanted, last] = [records[enough - 1], records.at(-1)];
    if (wanted && last && recordMs(last) < recordMs(wanted)) {
      const fromMs = recordMs(wanted);
      return { records: records.filter((record) => recordMs(record) >= fromMs), fromMs };
    }
    if (!page.more) return { records, fromMs: span.fromMs };
    cursor = page.cursor;
  }
}

/** Fetches what is missing. If that is more than `enough`, the slice is cut short at its old end. */
export async function fillSlice(source: Source, slice: Slice, enough?: number): Promise<void> {
  const missing = missingSpan(source, slice);
  if (!missing) return;
  const { records, fromMs } = await fetchSpan(source, missing, enough);
  const cut = fromMs > missing.fromMs;
  if (cut) slice.fromMs = Math.max(slice.fromMs, fromMs);
  slice.fetched = cut ? records : records.concat(slice.fetched);
  slice.fetchedToMs = missing.toMs;
}
