import {
  accept,
  dateMs,
  DONE,
  HOUR_MS,
  isOnStep,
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
import type { Settings } from '../settings';
import { attempt, NOT_SAVED, type RecordStore } from '../store';
import type { Log, LogType } from './types';

interface LogOptions {
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  /** Says whether it is stored. */
  storeInjection: (id: string, data: DataOf<'injection'>) => boolean;
}

/** Pickers work in whole minutes, and a meal is often logged just before it starts. */
const AHEAD_MS = 5 * MINUTE_MS;

function parseInjectedDose(text: string): Outcome<number> {
  const dose = parseWithin(text, LIMITS.injectionU, 'U');
  return !dose.ok || isOnStep(dose.value) ? dose : refuse('Use steps of 0.05 U, such as 2.50.');
}

/** An entry made of an amount and a time, or a message for whichever of the two is wrong. */
function readEntry<Field extends string, Data>(
  [field, amount]: [Field, Outcome<number>],
  time: Outcome<string>,
  toData: (amount: number, time: string) => Data,
): FormOutcome<Data, Field | 'atMs'> {
  if (amount.ok && time.ok) return { ok: true, value: toData(amount.value, time.value) };
  const errors: Partial<Record<Field | 'atMs' | 'form', string>> = {};
  if (!amount.ok) errors[field] = amount.message;
  if (!time.ok) errors.atMs = time.message;
  return { ok: false, errors };
}

export function createLog({ clock, random, records, settings, storeInjection }: LogOptions): Log {
  function parseTime(atMs: number): Outcome<string> {
    // A year that is still being typed would put the entry centuries back.
    if (!(atMs >= LIMITS.timeMs.min)) return refuse('Choose a date and time.');
    if (atMs > dateMs(clock, -AHEAD_MS)) return refuse('Choose a time that is not in the future.');
    return accept(toIso(atMs));
  }

  function save<T extends LogType, Field extends string>(
    type: T,
    entry: FormOutcome<DataOf<T>, Field>,
    id = newId(random),
    store = (id: string, data: DataOf<T>): boolean => attempt(() => records.put(type, id, data)),
  ): FormOutcome<string, Field> {
    if (!entry.ok) return entry;
    // Editing an entry that was deleted elsewhere brings it back, so what was typed is not lost.
    const saved = records.find<LogType>(type, id);
    const data = { ...saved?.data, ...entry.value } as DataOf<T>;
    if (store(id, data)) return { ok: true, value: id };
    const errors: Partial<Record<Field | 'form', string>> = {};
    errors.form = NOT_SAVED;
    return { ok: false, errors };
  }

  const reviewInjection: Log['reviewInjection'] = ({ dose, atMs }, id) => {
    const saved = id === undefined ? undefined : records.find('injection', id)?.data;
    // The amount of an older injection can still be corrected.
    const keepsItsTime = saved !== undefined && Date.parse(saved.takenAt) === atMs;
    const time =
      !keepsItsTime && atMs < dateMs(clock, LIMITS.injectionAgeHours * HOUR_MS)
        ? refuse(`Choose a time in the last ${LIMITS.injectionAgeHours} hours.`)
        : parseTime(atMs);
    const actionHours = saved?.actionHours ?? settings.state.getState().therapy?.actionHours;
    return readEntry(['dose', parseInjectedDose(dose)], time, (doseU, takenAt) => ({
      doseU,
      takenAt,
      actionHours,
    }));
  };

  return {
    saveCarbs(form, id) {
      const entry = readEntry(
        ['grams', parseCarbs(form.grams)],
        parseTime(form.atMs),
        (grams, takenAt) => ({ grams, takenAt }),
      );
      return save('carb', entry, id);
    },
    saveExercise(form, id) {
      const entry = readEntry(
        ['minutes', parseWithin(form.minutes, LIMITS.exerciseMin, 'minutes', 0)],
        parseTime(form.atMs),
        (minutes, startedAt) => ({ minutes, intensity: form.intensity, startedAt }),
      );
      return save('exercise', entry, id);
    },
    reviewInjection,
    saveInjection: (form, id) => save('injection', reviewInjection(form, id), id, storeInjection),
    remove: (type, id) =>
      attempt(() => records.remove(type, id))
        ? DONE
        : refuse('The phone could not delete it. Try again.'),
  };
}
