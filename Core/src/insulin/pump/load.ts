import * as z from 'zod';
import type { RecordStore } from '../../data/store';
import { bolusSchema, bolusStatus, isOpenBolus, newId, type Random } from '../../model';
import { startAge } from './ages';
import { bolusDose } from './doses';
import {
  bindingSchema,
  newPatch,
  programSchema,
  savedStateSchema,
  type Binding,
  type SavedState,
} from './saved-state';

// Reads the pump's state at start-up. A damaged value costs only itself, and the patch's key is
// kept in a second slot as well, so that it outlives the loss of either (D13).

export const STATE_SLOT = 'pump';
export const KEY_SLOT = 'patchKey';

type Fields = Record<string, unknown>;

/** Converts a value that fits the schema, and leaves null, which counts as damage, for any other. */
function converted<T, R>(schema: z.ZodType<T>, convert: (value: T) => R): z.ZodType<R | null> {
  return schema.transform((value): R | null => convert(value)).catch(null);
}

/** Version 1, of release 0.1.0, kept all phones' boluses in one list and their commands in another. */
function fromVersion1(old: Fields, nowMs: number): Fields {
  const age = z
    .looseObject({ ms: z.number() })
    .transform((proven) => ({ ...startAge(nowMs, proven.ms), ...proven }));
  const bolus = z.looseObject({ id: z.string(), bolus: bolusSchema, age });
  const commands = z.array(z.looseObject({ kind: z.string(), overdue: z.boolean() }));
  const patch = z.looseObject({ commands, lastCommandId: z.number() });
  const boluses = converted(z.array(bolus.nullable().catch(null)), (all) => all).parse(old.boluses);
  const isOwn = (id: string): boolean => id.startsWith(String(old.phoneTag));
  const { condition = 'ok', program, lastHeardAtMs, pairedAtMs } = Object(old.patch) as Fields;
  return {
    ...old,
    version: 2,
    patch: converted(patch, (bound) => ({
      ...bound,
      program: program && { ...program, commandId: bound.lastCommandId },
      commands: bound.commands
        .filter(({ kind }) => kind !== 'bolus')
        .map((command) => ({ ...command, status: 'unconfirmed' })),
    }))
      .optional()
      .parse(old.patch),
    boluses: boluses?.flatMap((entry): unknown => {
      if (!entry || !isOwn(entry.id)) return entry ? [] : null;
      const status = bolusStatus(entry.bolus);
      const wallAtMs = isOpenBolus(status) ? entry.age.wallAtMs : bolusDose(entry.bolus).endedAtMs;
      return { ...entry, details: entry.bolus, status, age: { ...entry.age, wallAtMs } };
    }),
    otherDoses: boluses?.flatMap((entry) => {
      if (!entry || isOwn(entry.id)) return [];
      const aged = entry.age.ms < 0 ? startAge(nowMs) : entry.age;
      return { id: entry.id, ...bolusDose(entry.bolus), age: aged };
    }),
    historyIncomplete: converted(z.looseObject({ age }), (since) => since)
      .optional()
      .parse(old.doubt),
    basalStoppedAtMs: program ? (condition === 'ok' ? undefined : lastHeardAtMs) : pairedAtMs,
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
  found: 'whole' | 'absent' | 'damaged';
  /** What the second slot holds: null for no patch, undefined if it cannot be read. */
  spareKey?: Binding | null;
}

export function loadState(records: RecordStore, random: Random, nowMs: number): Loaded {
  let original: Fields = {};
  let stored: Fields = {};
  const slot = records.slot(STATE_SLOT, {
    parse(value) {
      original = Object(value) as Fields;
      stored = original.version === 1 ? fromVersion1(original, nowMs) : original;
      return savedStateSchema.parse(stored);
    },
  });
  const whole = slot.read();
  const spareKey = records.slot(KEY_SLOT, bindingSchema.nullable()).read();
  if (whole) return { saved: whole, found: 'whole', spareKey };

  const found = slot.wasDamaged() || spareKey ? 'damaged' : 'absent';
  const empty = { boluses: [], otherDoses: [], otherPatches: {}, unsavedRecords: [] };
  const saved: SavedState = { version: 2, phoneTag: '', ...empty, ...readableParts(stored) };
  const binding = spareKey ?? bindingSchema.safeParse(original.patch).data;
  if (!saved.patch && binding) {
    // The patch's history, read from its start, gives back everything but the program's rates.
    const program = programSchema.safeParse((Object(stored.patch) as Fields).program).data;
    saved.patch = { ...newPatch(binding, nowMs), program };
  }
  // Under a new tag, a patch whose key is lost is another phone's, and is replaced as one.
  saved.phoneTag = saved.patch?.deviceId.split('-')[0] ?? newId(random).slice(0, 8);
  saved.keyLost ||= found === 'damaged' && !saved.patch && spareKey === undefined;
  return { saved, found, spareKey };
}
