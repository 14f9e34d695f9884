import { recordMs, toIso, type SyncRecord } from '../model';
import { isInSpan, type Span } from './trends';
import type { Source } from './source';
import type { HistoryEvent } from './types';

const REQUEST_RECORDS = 5000;

/** A span of history. Only the server's part is kept; the phone's is read afresh each time. */
export interface Segment extends Span {
  fetched: SyncRecord[];
  /** `fetched` has every record from the segment's start up to here. */
  fetchedToMs: number;
}

export function openSegment(span: Span): Segment {
  return { ...span, fetched: [], fetchedToMs: -Infinity };
}

/** The part that neither the phone holds nor the server has given. */
export function lackingSpan(source: Source, segment: Segment): Span | undefined {
  const fromMs = Math.max(segment.fromMs, segment.fetchedToMs);
  const toMs = Math.min(segment.toMs, source.completeFromMs());
  return fromMs < toMs ? { fromMs, toMs } : undefined;
}

/** In any order. Where both have a record, the phone's version stands. */
export function segmentEvents(source: Source, segment: Segment): HistoryEvent[] {
  const held = source.between(segment);
  if (segment.fetched.length === 0) return held;
  const heldIds = new Set(held.map((event) => event.id));
  const served = { ...segment, toMs: Math.min(segment.toMs, source.completeFromMs()) };
  return held.concat(
    segment.fetched.filter(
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

/** Adds what is lacking. If that is more than `enough`, the segment is cut short at its old end. */
export async function fillSegment(
  source: Source,
  segment: Segment,
  enough?: number,
): Promise<void> {
  const lacking = lackingSpan(source, segment);
  if (!lacking) return;
  const { records, fromMs } = await fetchSpan(source, lacking, enough);
  const cut = fromMs > lacking.fromMs;
  if (cut) segment.fromMs = Math.max(segment.fromMs, fromMs);
  segment.fetched = cut ? records : records.concat(segment.fetched);
  segment.fetchedToMs = lacking.toMs;
}
