import { createNanoEvents } from 'nanoevents';
import { dateMs, toIso, type Clock, type GlucoseReading, type Unsubscribe } from '../../model';
import { attempt, type RecordStore } from '../../data/store';
import type { ReadingAge } from './driver';
import { READING_GAP_MS } from './trust';
import type { AgedReading } from './types';

interface Arrival extends ReadingAge, Pick<AgedReading, 'id' | 'answered'> {
  reading: Omit<GlucoseReading, 'takenAt'>;
}

export interface Intake {
  /** Saves and announces a reading, and says whether it is saved. Unsaved, it still alarms. */
  take(arrival: Arrival): boolean;
  /** Saves the devices' readings that storage refused earlier, and says whether none is left. */
  flush(): boolean;
  /** Listeners run in the order in which they were added. */
  onReading(listener: (reading: AgedReading) => void): Unsubscribe;
}

export function createIntake(clock: Clock, records: RecordStore): Intake {
  const events = createNanoEvents<{ reading: (reading: AgedReading) => void }>();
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
      events.emit('reading', aged);
      return isSaved;
    },
    flush,
    onReading: (listener) => events.on('reading', listener),
  };
}
