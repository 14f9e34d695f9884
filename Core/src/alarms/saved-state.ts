import * as z from 'zod';
import type { RecordStore } from '../data/store';
import { stampSchema, type Age, type Ages, type Clock } from '../model';
import type { Notifier } from '../ports';
import {
  EMPTY_STATE,
  isOpen,
  storedStateSchema,
  type AlarmState,
  type StoredState,
  type TrackedAlarm,
} from './rules';
import { readOldState } from './upgrade';

/** `savedMs` is the moment of `saved`, on the clock that the state's own moments are on. */
const savedSchema = storedStateSchema.extend({ saved: stampSchema, savedMs: z.number() });

/** The part of the alarm state that outlives the app. Alarms work from memory when storage fails. */
export interface SavedState {
  readonly state: AlarmState;
  /** False if the phone may have restarted since it was saved (T2). */
  readonly isSure: boolean;
  readonly wasDamaged: boolean;
  /** Tells whether storage now holds it all. */
  save(state: AlarmState): boolean;
}

/** Moves each moment onto this run's boot clock, by the most time that can have passed (T1). */
function moved(stored: StoredState & { savedMs: number; age: Age }, nowMs: number): StoredState {
  const { leastMs, mostMs, isSure } = stored.age;
  const byMs = Math.round(nowMs - mostMs - stored.savedMs);
  const move = (atMs?: number): number | undefined => (atMs === undefined ? atMs : atMs + byMs);
  return {
    alarms: stored.alarms.map((one) => ({
      ...one,
      raisedMs: one.raisedMs + byMs,
      calledMs: move(one.calledMs),
      soundedMs: move(one.soundedMs),
      answeredMs: move(one.answeredMs),
      unsureMs: isSure ? one.unsureMs : (one.unsureMs ?? 0) + mostMs - leastMs,
    })),
    judged: stored.judged.map((one) => ({ ...one, atMs: one.atMs + byMs })),
    episodes: stored.episodes,
    followed: stored.followed.map((one) => ({
      ...one,
      pauseEndMs: move(one.pauseEndMs),
      signedOutMs: move(one.signedOutMs),
    })),
  };
}

const isSameList = (a: readonly TrackedAlarm[], b?: readonly TrackedAlarm[]): boolean =>
  a.length === b?.length && a.every((one, index) => one === b[index]);

/** Ended alarms have a slot of their own, so that a reading does not write them all again. */
export function openSavedState(options: {
  clock: Clock;
  ages: Ages;
  records: Pick<RecordStore, 'slot' | 'find'>;
  notifier: Notifier;
}): SavedState {
  const { clock, ages, records } = options;
  const openSlot = records.slot('alarms.open', savedSchema);
  const endedSlot = records.slot('alarms.ended', savedSchema);
  const stored = [endedSlot.read(), openSlot.read()];
  const old = stored[1] ? undefined : readOldState(options);
  const parts = old?.state
    ? [old.state]
    : stored.flatMap((part) => (part ? { ...part, age: ages.of(part.saved) } : []));
  const states = parts.map((part) => moved(part, clock.bootMs()));
  // A crash between the two writes leaves an alarm in both, and it then counts as still open.
  const byId = new Map(states.flatMap(({ alarms }) => alarms).map((one) => [one.id, one]));
  const state = { ...EMPTY_STATE, ...states.at(-1), alarms: [...byId.values()] };
  let written: Partial<AlarmState> = parts.length > 0 || old?.wasDamaged ? {} : state;
  let writtenEnded: TrackedAlarm[] | undefined;

  return {
    state,
    isSure: parts.every(({ age }) => age.isSure),
    wasDamaged: openSlot.wasDamaged() || endedSlot.wasDamaged() || old?.wasDamaged === true,
    save(next) {
      const { alarms, judged, episodes, followed } = next;
      if (alarms === written.alarms && judged === written.judged && followed === written.followed) {
        return true;
      }
      const time = { saved: ages.stamp(), savedMs: clock.bootMs() };
      const ended = alarms.filter((one) => !isOpen(one));
      if (!isSameList(ended, writtenEnded)) {
        const rest = { judged: [], episodes: {}, followed: [] };
        if (!endedSlot.tryWrite({ ...time, ...rest, alarms: ended })) return false;
        writtenEnded = ended;
      }
      const open = alarms.filter(isOpen);
      if (!openSlot.tryWrite({ ...time, alarms: open, judged, episodes, followed })) return false;
      if (!written.alarms) old?.remove();
      written = next;
      return true;
    },
  };
}
