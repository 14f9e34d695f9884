import * as z from 'zod';
import {
  elapsedSince,
  glucoseSchema,
  MINUTE_MS,
  momentNow,
  type Clock,
  type GlucoseReading,
  type Moment,
} from '../../model';
import type { RecordStore } from '../../data/store';
import { READING_GAP_MS } from './gap';
import { parseReadingId } from './ids';
import type { AgedReading } from './types';

/** Enough for a sensor that reads every minute, beside a meter and typed values. */
const MAX_KEPT = 30;
/** A sensor counts whole minutes, so two clocks this close say the same. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

const savedSchema = z.array(
  z.object({
    id: z.string(),
    reading: glucoseSchema,
    /** What each outside clock showed when the reading was taken. */
    takenBy: z.record(z.string(), z.number()).default({}),
  }),
);

type Entry = z.infer<typeof savedSchema>[number] & {
  taken: Moment;
  /** It was loaded after a restart, and no outside clock has confirmed its age yet. */
  awaitsClock: boolean;
};

export interface RecentReadings {
  /** Those of the last 20 minutes, and each source's newest whatever its age. Newest first. */
  all(): AgedReading[];
  add(reading: AgedReading): void;
  /** An outside clock (a device's or the server's) shows `nowMs`. It can prove ages (C6). */
  onClock(name: string, nowMs: number): void;
}

/** A reading's place is fixed when it arrives, so a later change of the clock cannot reorder it. */
export function trackRecent(clock: Clock, records: Pick<RecordStore, 'slot'>): RecentReadings {
  const slot = records.slot('glucose.latest', savedSchema);
  const outsideClocks = new Map<string, { nowMs: number; heard: Moment }>();

  function momentAgo(ageMs: number): Moment {
    return { wallMs: clock.wallMs() - ageMs, monotonicMs: clock.monotonicMs() - ageMs };
  }

  // Only the wall clock spans a restart, and it may have been set back. A reading from its future
  // shows that it was, and counts as old by that much.
  let entries: Entry[] = (slot.read() ?? []).map((saved) => ({
    ...saved,
    taken: momentAgo(Math.abs(clock.wallMs() - Date.parse(saved.reading.takenAt))),
    awaitsClock: true,
  }));

  // If this fails, the next run starts from older readings, with their own ages.
  const save = (): boolean =>
    slot.tryWrite(entries.map(({ id, reading, takenBy }) => ({ id, reading, takenBy })));

  function isNewer({ id, ageMs }: AgedReading, entry: Entry): boolean {
    const [mine, other] = [parseReadingId(id), parseReadingId(entry.id)];
    return mine.tag === other.tag
      ? mine.position > other.position
      : ageMs <= elapsedSince(clock, entry.taken);
  }

  /** Notes the entry's time on an outside clock, and says whether that is news. */
  function dateBy(name: string, entry: Entry): boolean {
    const outside = outsideClocks.get(name);
    if (!outside || entry.awaitsClock) return false;
    const sinceHeardMs = entry.taken.monotonicMs - outside.heard.monotonicMs;
    // If the phone's two clocks disagree, it slept or was set in between, and neither is reliable.
    if (!agree(sinceHeardMs, entry.taken.wallMs - outside.heard.wallMs)) return false;
    const takenMs = outside.nowMs + sinceHeardMs;
    if (agree(takenMs, entry.takenBy[name] ?? NaN)) return false;
    entry.takenBy[name] = takenMs;
    return true;
  }

  function proveBy(name: string, nowMs: number, entry: Entry): void {
    const { tag, position } = parseReadingId(entry.id);
    const isOwnClock = tag === name;
    const takenMs = isOwnClock ? position * MINUTE_MS : entry.takenBy[name];
    if (takenMs === undefined || !(entry.awaitsClock || isOwnClock)) return;
    const outsideAgeMs = nowMs - takenMs;
    // An outside clock that has gone backwards proves nothing.
    if (outsideAgeMs < -CLOCK_TOLERANCE_MS) return;
    // The phone's finer figure stands unless it is too small.
    if (elapsedSince(clock, entry.taken) < outsideAgeMs - CLOCK_TOLERANCE_MS) {
      entry.taken = momentAgo(outsideAgeMs + CLOCK_TOLERANCE_MS);
    }
    entry.awaitsClock = false;
  }

  function isWorthKeeping(entry: Entry, index: number): boolean {
    const isNewestOfKind = entries.find(({ reading }) => isAlike(reading, entry.reading)) === entry;
    const isRecent = index < MAX_KEPT && elapsedSince(clock, entry.taken) <= READING_GAP_MS;
    return isNewestOfKind || isRecent;
  }

  return {
    all: () =>
      entries.map(({ id, reading, taken, awaitsClock }) => ({
        id,
        reading,
        ageMs: elapsedSince(clock, taken),
        ageUnproven: awaitsClock || reading.ageUnsure === true,
      })),

    add(added) {
      const { id, reading, ageMs } = added;
      if (entries.some((entry) => entry.id === id)) return;
      const entry = { id, reading, takenBy: {}, taken: momentAgo(ageMs), awaitsClock: false };
      for (const name of outsideClocks.keys()) dateBy(name, entry);
      const place = entries.findIndex((other) => isNewer(added, other));
      entries.splice(place < 0 ? entries.length : place, 0, entry);
      entries = entries.filter(isWorthKeeping);
      if (entries.includes(entry)) save();
    },

    onClock(name, nowMs) {
      outsideClocks.set(name, { nowMs, heard: momentNow(clock) });
      for (const entry of entries) proveBy(name, nowMs, entry);
      const recent = entries.filter(({ taken }) => elapsedSince(clock, taken) <= READING_GAP_MS);
      if (recent.filter((entry) => dateBy(name, entry)).length > 0) save();
    },
  };
}

function agree(aMs: number, bMs: number): boolean {
  return Math.abs(aMs - bMs) <= CLOCK_TOLERANCE_MS;
}

/** A simulated or unsure reading never pushes out its source's last dependable one. */
function isAlike(a: GlucoseReading, b: GlucoseReading): boolean {
  return a.source === b.source && a.simulated === b.simulated && a.ageUnsure === b.ageUnsure;
}
