import { toIso, type Clock, type GlucoseReading, type Unsubscribe } from '../../model';
import { attempt, type RecordStore } from '../../data/store';
import type { LatestReadings } from './latest';
import type { AgedReading } from './types';

interface Arrival extends Omit<AgedReading, 'reading'> {
  reading: Omit<GlucoseReading, 'takenAt'>;
}

export interface Intake {
  /** Saves and announces a reading, and says whether it is saved. Unsaved, it still alarms. */
  take(arrival: Arrival): boolean;
  /** Saves the devices' readings that storage refused earlier, and says whether none is left. */
  flush(): boolean;
  onReading(listener: (reading: AgedReading) => void): Unsubscribe;
}

interface IntakeOptions {
  clock: Clock;
  records: RecordStore;
  latest: LatestReadings;
  onChange: () => void;
}

export function createIntake({ clock, records, latest, onChange }: IntakeOptions): Intake {
  const listeners = new Set<(reading: AgedReading) => void>();
  const unsaved = new Set<AgedReading>();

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

  return {
    take(arrival) {
      const atMs = Math.round(clock.wallMs() - arrival.ageMs);
      // The app can die between saving a reading and noting that it has it.
      const stored = records.find('glucose', arrival.id, atMs);
      const reading = stored?.data ?? { ...arrival.reading, takenAt: toIso(atMs) };
      const aged = { ...arrival, reading };
      flush();
      const isSaved = stored !== undefined || save(aged);
      // A person is told of the failure and enters the value again.
      if (!isSaved && reading.source !== 'manual') unsaved.add(aged);
      latest.offer(aged);
      onChange();
      for (const listener of listeners) listener(aged);
      return isSaved;
    },
    flush,
    onReading(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
