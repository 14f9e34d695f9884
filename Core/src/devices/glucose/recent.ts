import * as z from 'zod';
import { glucoseSchema, stampSchema, type Ages, type GlucoseReading } from '../../model';
import type { RecordStore } from '../../data/store';
import { parseReadingId } from './ids';
import { READING_GAP_MS } from './trust';
import type { AgedReading } from './types';

/** Enough for a sensor that reads every minute, beside a meter and typed values. */
const MAX_KEPT = 30;

const entrySchema = z.object({
  id: z.string(),
  reading: glucoseSchema,
  /** Releases up to 0.2.0 stored none. */
  taken: stampSchema.optional(),
  historyOnly: z.boolean().optional(),
});

export interface RecentReadings {
  /** Those of the last 20 minutes, and each source's newest whatever its age. Newest first. */
  all(): AgedReading[];
  add(reading: AgedReading): void;
}

/** A simulated or unsure reading never pushes out its source's last dependable one. */
function isAlike(a: GlucoseReading, b: GlucoseReading): boolean {
  return a.source === b.source && a.simulated === b.simulated && a.ageUnsure === b.ageUnsure;
}

function isNewer(added: AgedReading, held: AgedReading): boolean {
  const [mine, other] = [parseReadingId(added.id), parseReadingId(held.id)];
  return mine.tag === other.tag ? mine.position > other.position : added.ageMs <= held.ageMs;
}

export function trackRecent(ages: Ages, records: Pick<RecordStore, 'slot'>): RecentReadings {
  const slot = records.slot('glucose.latest', z.array(entrySchema));
  let entries = (slot.read() ?? []).map((saved) => ({
    ...saved,
    taken: saved.taken ?? ages.stampByDate(Date.parse(saved.reading.takenAt)),
  }));

  const all = (): AgedReading[] =>
    entries.map(({ id, reading, taken, historyOnly }) => {
      const { mostMs, isSure } = ages.of(taken);
      const ageUnproven = !isSure || reading.ageUnsure === true;
      return { id, reading, historyOnly, ageMs: mostMs, ageUnproven };
    });

  return {
    all,

    add(added) {
      const { id, reading, ageMs, historyOnly } = added;
      if (entries.some((entry) => entry.id === id)) return;
      const entry = { id, reading, historyOnly, taken: ages.stamp(ageMs) };
      const place = all().findIndex((held) => isNewer(added, held));
      entries.splice(place < 0 ? entries.length : place, 0, entry);
      entries = entries.filter(
        (one, index) =>
          one === entries.find((other) => isAlike(other.reading, one.reading)) ||
          (index < MAX_KEPT && ages.of(one.taken).mostMs <= READING_GAP_MS),
      );
      // If this fails, the next run starts from older readings, with their own ages.
      if (entries.includes(entry)) slot.tryWrite(entries);
    },
  };
}
