import {
  accept,
  DONE,
  LIMITS,
  MINUTE_MS,
  newId,
  parseCarbs,
  parseWithin,
  refuse,
  toIso,
  type Clock,
  type DataOf,
  type FormOutcome,
  type Outcome,
  type Random,
} from '../../model';
import { attempt, NOT_SAVED, type RecordStore } from '../store';
import type { Log } from './types';

interface LogOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
}

/** Pickers work in whole minutes, and a meal is often logged just before it starts. */
const AHEAD_MS = 5 * MINUTE_MS;
/** Catches a year that is still being typed, which would put the entry centuries back. */
const EARLIEST_MS = Date.UTC(2000, 0, 1);

function parseMinutes(text: string): Outcome<number> {
  const parsed = parseWithin(text, LIMITS.exerciseMin, 'minutes');
  return !parsed.ok || Number.isInteger(parsed.value) ? parsed : refuse('Enter whole minutes.');
}

export function createLog({ clock, random, records }: LogOptions): Log {
  function parseTime(atMs: number): Outcome<string> {
    if (!(atMs >= EARLIEST_MS)) return refuse('Choose a date and time.');
    if (atMs > clock.wallMs() + AHEAD_MS) return refuse('Choose a time that is not in the future.');
    return accept(toIso(atMs));
  }

  function save<T extends 'carb' | 'exercise', Field extends string>(
    entry: { type: T; id: string | undefined; atMs: number },
    [field, amount]: [Field, Outcome<number>],
    toData: (amount: number, time: string) => DataOf<T>,
  ): FormOutcome<string, Field | 'atMs'> {
    const errors: Partial<Record<Field | 'atMs' | 'form', string>> = {};
    const time = parseTime(entry.atMs);
    if (!amount.ok) errors[field] = amount.message;
    if (!time.ok) errors.atMs = time.message;
    if (!amount.ok || !time.ok) return { ok: false, errors };
    // Editing an entry that was deleted elsewhere brings it back, so what was typed is not lost.
    const id = entry.id ?? newId(random);
    const held = entry.id === undefined ? undefined : records.find(entry.type, id);
    const data = { ...held?.data, ...toData(amount.value, time.value) } as DataOf<T>;
    if (attempt(() => records.put(entry.type, id, data))) {
      return { ok: true, value: id };
    }
    errors.form = NOT_SAVED;
    return { ok: false, errors };
  }

  return {
    saveCarbs: (form, id) =>
      save(
        { type: 'carb', id, atMs: form.atMs },
        ['grams', parseCarbs(form.grams)],
        (grams, takenAt) => ({ grams, takenAt }),
      ),
    saveExercise: (form, id) =>
      save(
        { type: 'exercise', id, atMs: form.atMs },
        ['minutes', parseMinutes(form.minutes)],
        (minutes, startedAt) => ({ minutes, intensity: form.intensity, startedAt }),
      ),
    remove: (type, id) =>
      attempt(() => records.remove(type, id))
        ? DONE
        : refuse('Not deleted: this phone’s storage refused it. Try again.'),
  };
}
