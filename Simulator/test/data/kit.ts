import {
  DAY_MS,
  MINUTE_MS,
  openRecordStore,
  toIso,
  type DataOf,
  type RecordOf,
  type Storage,
} from '@companion/core';
import { createMemoryStorage, createVirtualTime, PATIENT } from '@companion/simulator/testing';

export const NOW = Date.UTC(2027, 0, 6, 12);

/** A phone whose storage can fill up, as a browser's does, or stop taking writes. */
export function createPhone() {
  const time = createVirtualTime(NOW);
  const clock = time.startPhoneClock();
  const values = new Map<string, string>();
  const memory = createMemoryStorage(values);
  const disk = { quotaChars: Infinity, writesLeft: Infinity, writes: 0, reads: 0 };
  const usedChars = () =>
    [...values].reduce((sum, [key, text]) => sum + key.length + text.length, 0);
  const spend = () => {
    if (disk.writesLeft-- <= 0) throw new Error('Storage failed');
    disk.writes += 1;
  };
  const storage: Storage = {
    keys: memory.keys,
    get: (key) => ((disk.reads += 1), memory.get(key)),
    set(key, text) {
      const growth = text.length - (values.get(key)?.length ?? -key.length);
      const isLimited = growth > 0 && disk.quotaChars < Infinity;
      if (isLimited && usedChars() + growth > disk.quotaChars) throw new Error('Storage is full');
      spend();
      memory.set(key, text);
    },
    remove(key) {
      spend();
      memory.remove(key);
    },
  };
  return {
    time,
    clock,
    values,
    storage,
    disk,
    usedChars,
    open: (userId = PATIENT.id) => openRecordStore({ storage, clock, userId }),
    /** Rewrites the newest stored value whose key holds `part`. */
    damage(part: string, change: (text: string) => string) {
      const key = [...values.keys()].findLast((name) => name.includes(part))!;
      values.set(key, change(values.get(key)!));
    },
  };
}

export function reading(atMs: number, valueMgdl = 120): DataOf<'glucose'> {
  return { valueMgdl, trend: 'flat', source: 'sensor', takenAt: toIso(atMs), simulated: true };
}

export function bolus(atMs: number, changes: Partial<DataOf<'bolus'>> = {}): DataOf<'bolus'> {
  const units = { suggestedU: 4, requestedU: 4, deliveredU: 4 };
  return { ...units, state: 'completed', createdAt: toIso(atMs), ...changes };
}

export function alarm(atMs: number, changes: Partial<DataOf<'alarm'>> = {}): DataOf<'alarm'> {
  const text = { code: 'glucose_very_low', message: 'Glucose is 50 mg/dL.' };
  return { ...text, level: 'warning', raisedAt: toIso(atMs), seenBy: [], ...changes };
}

export const carb = (atMs: number, grams = 45) => ({ grams, takenAt: toIso(atMs) });

/** A reading every five minutes, up to now, as the server would send them. */
export function readingsFor(days: number): RecordOf<'glucose'>[] {
  return Array.from({ length: days * 288 }, (_, index) => {
    const atMs = NOW - days * DAY_MS + index * 5 * MINUTE_MS + 123;
    const id = `g:${(0xa1b2c3d4 + Math.floor(index / 2880)).toString(16)}:${(index % 2880) * 5}`;
    const data = reading(atMs, 80 + (index % 150));
    return { type: 'glucose', id, updatedAt: toIso(atMs + 40), deleted: false, revision: 1, data };
  });
}

export const idsOf = (records: readonly { id: string }[]) => records.map((record) => record.id);
