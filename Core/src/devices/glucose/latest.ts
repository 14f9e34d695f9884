import * as z from 'zod';
import {
  elapsedSince,
  glucoseSchema,
  MINUTE_MS,
  type Clock,
  type GlucoseReading,
  type Moment,
} from '../../model';
import { attempt, type RecordStore } from '../../data/store';
import { positionsAfter } from './ids';
import type { AgedReading } from './types';

type Source = GlucoseReading['source'];

interface Entry {
  id: string;
  reading: GlucoseReading;
  taken: Moment;
  ageUnproven: boolean;
}

/** One reading for each source, newest first. */
const savedSchema = z.array(z.object({ id: z.string(), reading: glucoseSchema }));

export interface LatestReadings {
  get(source?: Source): AgedReading | undefined;
  offer(reading: AgedReading): void;
  /** `nowId` is the id that the sensor would give a reading taken now, which dates its others. */
  dateBySensor(nowId: string): void;
}

/** Order is settled when a reading arrives, so a later change of the clock cannot alter it. */
export function trackLatest(clock: Clock, records: Pick<RecordStore, 'slot'>): LatestReadings {
  const slot = records.slot('glucose.latest', savedSchema);

  function momentAgo(ageMs: number): Moment {
    return { wallMs: clock.wallMs() - ageMs, monotonicMs: clock.monotonicMs() - ageMs };
  }

  // Only the wall clock spans a restart, and it may have been set back. A reading from its future
  // shows that it was, and counts as old by that much.
  let entries: Entry[] = (slot.read() ?? []).map(({ id, reading }) => ({
    id,
    reading,
    taken: momentAgo(Math.abs(clock.wallMs() - Date.parse(reading.takenAt))),
    ageUnproven: true,
  }));

  const find = (source?: Source): Entry | undefined =>
    entries.find(({ reading }) => !source || reading.source === source);

  function isNewer(offered: AgedReading, entry: Entry): boolean {
    const minutes = positionsAfter(offered.id, entry.id);
    return minutes === undefined ? offered.ageMs <= elapsedSince(clock, entry.taken) : minutes > 0;
  }

  return {
    get(source) {
      const entry = find(source);
      if (!entry) return undefined;
      const { id, reading, taken, ageUnproven } = entry;
      return { id, reading, ageMs: elapsedSince(clock, taken), ageUnproven };
    },

    offer(offered) {
      const { id, reading, ageMs, ageUnproven = false } = offered;
      const rival = find(reading.source);
      if (rival && !isNewer(offered, rival)) return;
      entries = entries.filter((entry) => entry !== rival);
      const place = entries.findIndex((entry) => isNewer(offered, entry));
      const entry = { id, reading, taken: momentAgo(ageMs), ageUnproven };
      entries.splice(place < 0 ? entries.length : place, 0, entry);
      // If this fails, the next run starts from an older reading, with that one's own age.
      attempt(() => slot.write(entries.map((kept) => ({ id: kept.id, reading: kept.reading }))));
    },

    dateBySensor(nowId) {
      const entry = find('sensor');
      const minutes = entry && positionsAfter(nowId, entry.id);
      if (!entry || minutes === undefined) return;
      const ageMs = entry.ageUnproven
        ? clock.wallMs() - Date.parse(entry.reading.takenAt)
        : elapsedSince(clock, entry.taken);
      // The sensor counts whole minutes, so the phone's finer figure stands unless it is too small.
      const isTooSmall = ageMs <= (minutes - 1) * MINUTE_MS;
      entry.taken = momentAgo(isTooSmall ? (minutes + 1) * MINUTE_MS : Math.max(0, ageMs));
      entry.ageUnproven = false;
    },
  };
}
