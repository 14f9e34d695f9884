import * as z from 'zod';
import type { RecordStore } from '../data/store';
import type { Notifier } from '../ports';
import { EMPTY_STATE, listSchema, readingsSchema, type AlarmState } from './rules';
import { upgradeList } from './upgrade';

const savedListSchema = listSchema.extend({ savedMs: z.number() });

/** The part of the alarm state that outlives the app. Alarms work from memory when storage fails. */
export interface SavedState {
  readonly state: AlarmState;
  readonly wasDamaged: boolean;
  /** The latest steady time that an earlier run is known to have reached. */
  readonly savedMs: number;
  /** Tells whether storage now holds it all. */
  save(state: AlarmState, nowMs: number): boolean;
}

export function openSavedState(
  records: Pick<RecordStore, 'slot'>,
  notifier: Notifier,
  toSteadyMs: (at: string) => number,
): SavedState {
  const listSlot = records.slot('alarms.groups', savedListSchema);
  const readingsSlot = records.slot('alarms.glucose', readingsSchema);
  const readings = readingsSlot.read() ?? EMPTY_STATE.readings;
  const stored = listSlot.read();
  const upgrade = stored ? undefined : upgradeList(records, notifier, readings, toSteadyMs);
  const { groups, quiet } = stored ?? upgrade?.list ?? EMPTY_STATE;
  const state = { ...EMPTY_STATE, groups, quiet, readings };
  let saved: Partial<AlarmState> = upgrade?.list ? { readings } : state;

  return {
    state,
    wasDamaged: !stored && (listSlot.wasDamaged() || upgrade?.wasDamaged === true),
    savedMs: Math.max(stored?.savedMs ?? 0, readings.recent.at(-1)?.atMs ?? 0),
    save({ groups, quiet, readings }, savedMs) {
      if (groups !== saved.groups || quiet !== saved.quiet) {
        if (!listSlot.tryWrite({ groups, quiet, savedMs })) return false;
        if (!saved.groups) upgrade?.finish();
        saved = { ...saved, groups, quiet };
      }
      // Readings go second, so a crash in between judges one again and skips none.
      if (readings !== saved.readings && readingsSlot.tryWrite(readings))
        saved = { ...saved, readings };
      return true;
    },
  };
}
