import * as z from 'zod';
import { dateIso, dateMs, newId, recordSchema, type Random } from '../../model';
import {
  bindingSchema,
  newPatch,
  programSchema,
  savedStateSchema,
  spareKeySchema,
  type Binding,
  type SavedState,
} from './saved-state';
import type { PumpData } from './store';
import { upgradeState, type Fields } from './upgrade';

// Reads the pump's state at start-up. A damaged value costs only itself, and the patch's key is
// kept in a second slot as well, so that it outlives the loss of either (D13).

export const STATE_SLOT = 'pump';
export const KEY_SLOT = 'patchKey';

/** Every field, and every item of a list, that still fits the schema. */
function readableParts(stored: Fields): Partial<SavedState> {
  const parts = Object.entries(savedStateSchema.shape).flatMap(([name, schema]) => {
    let value = stored[name];
    if (schema instanceof z.ZodArray && Array.isArray(value)) {
      value = value.filter((item) => schema.element.safeParse(item).success);
    }
    const { data } = schema.safeParse(value);
    return data === undefined ? [] : [[name, data]];
  });
  return Object.fromEntries(parts) as Partial<SavedState>;
}

export interface Loaded {
  saved: SavedState;
  found: 'whole' | 'absent' | 'damaged' | 'keyLost';
  /** What the second slot holds: null for no patch, undefined if it cannot be read. */
  spareKey?: Binding | null;
}

export function loadState(
  options: Pick<PumpData, 'records' | 'ages' | 'clock'> & { random: Random },
): Loaded {
  const { records, ages, clock, random } = options;
  let stored: Fields = {};
  const slot = records.slot(STATE_SLOT, {
    parse(value) {
      stored = upgradeState(Object(value) as Fields, options);
      const saved = savedStateSchema.parse(stored);
      const envelope = { updatedAt: dateIso(clock), deleted: false };
      for (const record of saved.unsavedRecords) recordSchema.parse({ ...record, ...envelope });
      return saved;
    },
  });
  const whole = slot.read();
  const spareKey = records.slot(KEY_SLOT, spareKeySchema).read();
  if (whole) return { saved: whole, found: 'whole', spareKey };

  const found = slot.wasDamaged() || spareKey ? 'damaged' : 'absent';
  const empty = { boluses: [], otherDoses: [], otherPatches: {}, unsavedRecords: [] };
  const saved: SavedState = { version: 3, phoneTag: '', ...empty, ...readableParts(stored) };
  saved.forgottenUntilMs = undefined;
  const binding = spareKey ?? bindingSchema.safeParse(stored.patch).data;
  const program = programSchema.safeParse((Object(stored.patch) as Fields).program).data;
  saved.patch ??= binding && { ...newPatch(binding, ages.stamp(), dateMs(clock)), program };
  // The patch's history, read again from its start, gives back everything but the program's rates.
  if (saved.patch) {
    const { deviceId } = saved.patch;
    const spanIds = records.between(['basalSpan'], -Infinity, Infinity).map(({ id }) => id);
    saved.patch.storedSpanIds = spanIds.filter((id) => id.startsWith(deviceId));
    saved.patch.eventsRead = 0;
    saved.basalStopped ??= { since: ages.stamp(), sinceMs: dateMs(clock), assumed: true };
  }
  // Under a new tag, a patch whose key is lost counts as another phone's, and is replaced as one.
  saved.phoneTag = saved.patch?.deviceId.split('-')[0] ?? newId(random).slice(0, 8);
  const mayHavePatch = stored.patch !== undefined || stored.boluses === undefined;
  const isKeyLost = found === 'damaged' && mayHavePatch && !saved.patch && spareKey !== null;
  return { saved, found: isKeyLost ? 'keyLost' : found, spareKey };
}
