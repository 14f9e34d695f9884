import { createNanoEvents } from 'nanoevents';
import * as z from 'zod';
import { attempt } from '../../data/store';
import { dateMs, glucoseSchema, stampSchema, toIso, type GlucoseReading } from '../../model';
import { parseReadingId } from './ids';
import { READING_FRESH_MS, READING_GAP_MS, trustOf } from './trust';
import type { AgedReading, Glucose, GlucoseOptions } from './types';

/** Enough for a sensor that reads every minute, beside a meter and typed values. */
const MAX_KEPT = 30;

const entrySchema = z.object({
  id: z.string(),
  reading: glucoseSchema,
  /** Releases up to 0.2.0 stored none. */
  taken: stampSchema.optional(),
  historyOnly: z.boolean().optional(),
});

type Arrival = Omit<AgedReading, 'reading'> & { reading: Omit<GlucoseReading, 'takenAt'> };

interface Readings extends Pick<Glucose, 'latest' | 'recent' | 'change' | 'trace' | 'onReading'> {
  /** Saves and announces a reading, and says whether it is saved. Unsaved, it still alarms. */
  take: (arrival: Arrival) => boolean;
  /** Saves the devices' readings that storage refused earlier, and says whether none is left. */
  flush: () => boolean;
}

/** A simulated or unsure reading never pushes out its source's last dependable one. */
function isAlike(a: GlucoseReading, b: GlucoseReading): boolean {
  return a.source === b.source && a.simulated === b.simulated && a.ageUnsure === b.ageUnsure;
}

function isNewer(added: AgedReading, held: AgedReading): boolean {
  const [mine, other] = [parseReadingId(added.id), parseReadingId(held.id)];
  return mine.tag === other.tag ? mine.position > other.position : added.ageMs <= held.ageMs;
}

/** A difference means something only between values that could be dosed from when they were new. */
const isExact = ({ reading }: AgedReading): boolean =>
  !trustOf({ reading, ageMs: 0 }).notDosedBecause;

export function openReadings({ clock, ages, records, realAccount }: GlucoseOptions): Readings {
  const events = createNanoEvents<{ reading: (reading: AgedReading) => void }>();
  const unsaved = new Set<AgedReading>();
  const slot = records.slot('glucose.latest', z.array(entrySchema));
  /** Those of the last 20 minutes, and each source's newest whatever its age. Newest first. */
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

  function remember(added: AgedReading): void {
    const { id, reading, ageMs, historyOnly } = added;
    // The meter's older results of unsure age could pass for newer than they are.
    if (historyOnly && reading.ageUnsure) return;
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
  }

  function save({ id, reading }: AgedReading): boolean {
    return attempt(() => records.put('glucose', id, reading));
  }

  function flush(): boolean {
    for (const aged of unsaved) {
      if (!save(aged)) return false;
      unsaved.delete(aged);
    }
    return true;
  }

  const counted = (): AgedReading[] =>
    all().filter(({ reading }) => !(reading.simulated && realAccount.state.getState()));

  const latest: Glucose['latest'] = (source) => {
    const readings = counted().filter(({ reading }) => !source || reading.source === source);
    return readings.find((aged) => trustOf(aged).isCurrent) ?? readings[0];
  };

  return {
    latest,
    flush,
    onReading: (listener) => events.on('reading', listener),

    take({ id, ageMs, answered, ...arrival }) {
      const atMs = dateMs(clock, ageMs);
      // The app can die between saving a reading and noting that it has it.
      const stored = records.find('glucose', id, atMs);
      const reading = stored?.data ?? { ...arrival.reading, takenAt: toIso(atMs) };
      const historyOnly = arrival.historyOnly === true || ageMs > READING_GAP_MS;
      const aged = { id, reading, ageMs, historyOnly, answered };
      flush();
      const isSaved = stored !== undefined || save(aged);
      // A person is told of the failure and enters the value again.
      if (!isSaved && reading.source !== 'manual') unsaved.add(aged);
      remember(aged);
      events.emit('reading', aged);
      return isSaved;
    },

    recent: (spanMs = READING_FRESH_MS) =>
      counted().filter((aged) => aged.ageMs <= spanMs && trustOf(aged).raisesAlarm),

    change() {
      const source = latest()?.reading.source;
      const [newest, before] = counted().filter(({ reading }) => reading.source === source);
      if (!newest || !before || !isExact(newest) || !isExact(before)) return undefined;
      const overMs = before.ageMs - newest.ageMs;
      if (overMs > READING_GAP_MS || before.ageUnproven) return undefined;
      return { deltaMgdl: newest.reading.valueMgdl - before.reading.valueMgdl, overMs };
    },

    trace(spanMs) {
      const last = latest();
      if (!last) return [];
      const lastMs = Date.parse(last.reading.takenAt);
      const endMs = lastMs + last.ageMs;
      return records
        .between(['glucose'], endMs - spanMs, lastMs + 1)
        .filter((record) => realAccount.counts(record) && !record.data.ageUnsure)
        .map(({ data }) => ({
          ageMs: endMs - Date.parse(data.takenAt),
          valueMgdl: data.valueMgdl,
        }));
    },
  };
}
