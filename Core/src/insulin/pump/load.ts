import * as z from 'zod';
import { dateMs, newId } from '../../model';
import {
  bindingSchema,
  newPatch,
  programSchema,
  queuedAsStored,
  savedStateSchema,
  type SavedState,
} from './saved-state';
import type { PumpOptions } from './types';
import { upgradeState, type Fields } from './upgrade';

// Reads the pump's state at start-up. A damaged value costs only itself, and the patch's key is
// kept in a second slot as well, so that it outlives the loss of either (D13).

/** The bound patch, or else the phone's tag. For no patch, 0.2.0 stored null. */
const spareSchema = z.union([bindingSchema, z.string(), z.null()]);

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
  /** The tag that the phone had, if it has lost its state while it had no patch. */
  formerTag?: string;
  /** Writes nothing that would fail its schema. */
  tryWrite: (state: SavedState) => boolean;
}

export function loadState(options: PumpOptions): Loaded {
  const { records, ages, clock, random } = options;
  let stored: Fields = {};
  const slot = records.slot('pump', {
    parse(value) {
      stored = upgradeState(Object(value) as Fields, options);
      const saved = savedStateSchema.parse(stored);
      if (queuedAsStored(saved, clock).length === saved.unsavedRecords.length) return saved;
      throw new Error('A queued record is damaged.');
    },
  });
  const whole = slot.read();
  const spareSlot = records.slot('patchKey', spareSchema);
  const spare = spareSlot.read();
  const [formerTag, spareKey] = typeof spare === 'string' ? [spare] : [undefined, spare];
  let spared = spareKey?.key ?? formerTag;

  function tryWrite(state: SavedState): boolean {
    if (!savedStateSchema.safeParse(state).success || !slot.tryWrite(state)) return false;
    const { patch, phoneTag } = state;
    // A removed patch's key stays until its last records are stored, since it can give them again.
    if (!patch && state.unsavedRecords.length > 0) return true;
    const name = patch?.key ?? phoneTag;
    if (name !== spared && spareSlot.tryWrite(spareSchema.parse(patch ?? phoneTag))) spared = name;
    return true;
  }

  if (whole) return { saved: whole, found: 'whole', tryWrite };

  const found = slot.wasDamaged() || spare ? 'damaged' : 'absent';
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
  const hadNoPatch =
    spare === null || formerTag !== undefined || (!stored.patch && !!stored.boluses);
  const isKeyLost = found === 'damaged' && !saved.patch && !hadNoPatch;
  // Under a new tag, a patch whose key is lost counts as another phone's, and is replaced as one.
  saved.phoneTag = saved.patch?.deviceId.split('-')[0] ?? newId(random).slice(0, 8);
  return { saved, formerTag, found: isKeyLost ? 'keyLost' : found, tryWrite };
}
