import * as z from 'zod';
import type { RecordStore } from '../../data/store';
import { bolusSchema, bolusStatus, newId, recordSchema, toIso, type Random } from '../../model';
import { startAge } from './ages';
import { bolusDose } from './doses';
import {
  bindingSchema,
  newPatch,
  programSchema,
  savedStateSchema,
  spareKeySchema,
  type Binding,
  type SavedState,
} from './saved-state';

// Reads the pump's state at start-up. A damaged value costs only itself, and the patch's key is
// kept in a second slot as well, so that it outlives the loss of either (D13).

export const STATE_SLOT = 'pump';
export const KEY_SLOT = 'patchKey';

type Fields = Record<string, unknown>;

/**
 * Version 1, of release 0.1.0, kept all phones' boluses in one list, and a bolus's command among
 * the basal commands. What cannot be read becomes null, which counts as damage.
 */
function fromVersion1(old: Fields, nowMs: number): Fields {
  const age = z
    .looseObject({ ms: z.number() })
    .transform((proven) => ({ ...startAge(nowMs, proven.ms), ...proven }));
  const bolus = z.looseObject({ id: z.string(), bolus: bolusSchema, age }).nullable().catch(null);
  const boluses = z.array(bolus).safeParse(old.boluses).data;
  const isOwn = (id: string): boolean => id.startsWith(String(old.phoneTag));
  const patch = Object(old.patch) as Fields;
  const commands = z.array(z.looseObject({})).safeParse(patch.commands).data;
  const haltedAtMs = patch.condition === 'ok' ? undefined : patch.lastHeardAtMs;
  return {
    ...old,
    version: 2,
    patch: old.patch && {
      ...patch,
      program: patch.program && { ...patch.program, commandId: patch.lastCommandId },
      commands: commands
        ?.filter(({ kind }) => kind !== 'bolus')
        .map((command) => ({ ...command, status: 'unconfirmed' })),
    },
    boluses: boluses?.flatMap((entry) => {
      if (!entry || !isOwn(entry.id)) return entry ? [] : null;
      const aged = { ...entry.age, wallAtMs: bolusDose(entry.bolus).endedAtMs };
      return { ...entry, details: entry.bolus, status: bolusStatus(entry.bolus), age: aged };
    }),
    otherDoses: boluses?.flatMap((entry) => {
      if (!entry || isOwn(entry.id)) return [];
      const aged = entry.age.ms < 0 ? startAge(nowMs) : entry.age;
      return { id: entry.id, ...bolusDose(entry.bolus), age: aged };
    }),
    historyIncomplete: z.looseObject({ age }).nullish().catch(null).parse(old.doubt),
    basalStoppedAtMs: patch.program ? haltedAtMs : patch.pairedAtMs,
    unsavedRecords: old.drafts,
  };
}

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

export function loadState(records: RecordStore, random: Random, nowMs: number): Loaded {
  let stored: Fields = {};
  const slot = records.slot(STATE_SLOT, {
    parse(value) {
      stored = Object(value) as Fields;
      if (stored.version === 1) stored = fromVersion1(stored, nowMs);
      const saved = savedStateSchema.parse(stored);
      const envelope = { updatedAt: toIso(nowMs), deleted: false };
      for (const record of saved.unsavedRecords) recordSchema.parse({ ...record, ...envelope });
      return saved;
    },
  });
  const whole = slot.read();
  const spareKey = records.slot(KEY_SLOT, spareKeySchema).read();
  if (whole) return { saved: whole, found: 'whole', spareKey };

  const found = slot.wasDamaged() || spareKey ? 'damaged' : 'absent';
  const empty = { boluses: [], otherDoses: [], otherPatches: {}, unsavedRecords: [] };
  const saved: SavedState = { version: 2, phoneTag: '', ...empty, ...readableParts(stored) };
  const binding = spareKey ?? bindingSchema.safeParse(stored.patch).data;
  const program = programSchema.safeParse((Object(stored.patch) as Fields).program).data;
  saved.patch ??= binding && { ...newPatch(binding, nowMs), program };
  // The patch's history, read again from its start, gives back everything but the program's rates.
  if (saved.patch) {
    const { deviceId } = saved.patch;
    const spanIds = records.between(['basalSpan'], 0, Infinity).map(({ id }) => id);
    saved.patch.storedSpanIds = spanIds.filter((id) => id.startsWith(deviceId));
    saved.patch.eventsRead = 0;
  }
  // Under a new tag, a patch whose key is lost counts as another phone's, and is replaced as one.
  saved.phoneTag = saved.patch?.deviceId.split('-')[0] ?? newId(random).slice(0, 8);
  const mayHavePatch = stored.patch !== undefined || stored.boluses === undefined;
  const isKeyLost = found === 'damaged' && mayHavePatch && !saved.patch && spareKey !== null;
  return { saved, found: isKeyLost ? 'keyLost' : found, spareKey };
}
