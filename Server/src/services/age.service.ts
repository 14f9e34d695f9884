import { LIMITS, recordTime, type SyncRecord } from '@companion/core';
import { sql, type Placeholder, type SQL } from 'drizzle-orm';
import { heldMs } from '../config/clock.config';

// A dose, an alarm and any record that came with an age is stored with `sinceMs`: the moment on this
// server's clock from which that age counts. So it grows by the time held, whatever the date (T4).

/** The moment of an upload, on the server's clock and as the sender's date. */
export interface Sending {
  arrivedMs: number;
  senderMs: number;
}

interface Version {
  record: SyncRecord;
  sinceMs?: number | null;
}

/** The date that labels the moment from which its age counts. */
function labelOf(record: SyncRecord): string | undefined {
  if (record.type === 'bolus') return record.data.finishedAt ?? record.data.createdAt;
  return record.type === 'injection' || record.type === 'alarm' ? recordTime(record) : undefined;
}

const before = (atMs: number, ageMs: number): number =>
  Math.max(Math.round(atMs - Math.max(0, ageMs)), LIMITS.timeMs.min);

/** A client that sends no age, such as the portal, is taken at its date, once for each date. */
export function sinceMsOf(
  sent: { record: SyncRecord; ageMs?: number },
  held: Version | undefined,
  { arrivedMs, senderMs }: Sending,
): number | undefined {
  if (sent.ageMs !== undefined) return before(arrivedMs, sent.ageMs);
  const label = labelOf(sent.record);
  if (label === undefined) return undefined;
  const earlierMs = held && labelOf(held.record) === label ? held.sinceMs : undefined;
  return earlierMs ?? before(arrivedMs, senderMs - Date.parse(label));
}

export function withAge<T extends SyncRecord>(record: T, sinceMs: Version['sinceMs']): T {
  return typeof sinceMs === 'number' ? { ...record, ageMs: heldMs(sinceMs) } : record;
}

/** `withAge` for a row of `records`, as text, so that a page is passed on unparsed. */
export function bodyWithAge(nowMs: Placeholder): SQL {
  return sql`case when since_ms is null then body::text
    else '{"ageMs":' || greatest(0, ${nowMs}::bigint - since_ms) || ',' || substr(body::text, 2) end`;
}
