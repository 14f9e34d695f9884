import * as z from 'zod';
import { attempt, type RecordStore } from '../data/store';
import { isOpen, lineSchema, surplus, type Line } from './lines';
import { quietSchema, type Quiet } from './quiet';

const lateSchema = z.object({
  lineIds: z.array(z.string()),
  dueMs: z.number().optional(),
  sounded: z.object({ atMs: z.number(), asWarning: z.boolean() }).optional(),
});
/** Alarms that had ended before they arrived, gathered for one notice. */
export type Late = z.infer<typeof lateSchema>;

const storedSchema = z.object({
  lines: z.array(lineSchema),
  quiet: z.array(quietSchema),
  late: lateSchema.optional(),
});

/** What one phone knows of alarms and has sounded. It works from memory when storage fails. */
export interface LineStore {
  readonly wasDamaged: boolean;
  get(id: string): Line | undefined;
  /** In order of arrival. */
  all(): readonly Line[];
  open(): readonly Line[];
  set(line: Line): void;
  drop(lines: readonly Line[]): void;
  quiet(): readonly Quiet[];
  setQuiet(quiet: Quiet[]): void;
  late(): Late | undefined;
  setLate(late: Late | undefined): void;
  /** Goes up with every change. */
  version(): number;
  /** Whether storage now holds everything. */
  save(): boolean;
}

export function openLineStore(records: Pick<RecordStore, 'slot'>): LineStore {
  const slot = records.slot('alarms.list', storedSchema);
  const stored = slot.read();
  const lines = new Map(stored?.lines.map((line) => [line.id, line]));
  let quiet = stored?.quiet ?? [];
  let late = stored?.late;
  let version = 0;
  let savedVersion = 0;
  let views: { all: Line[]; open: Line[] } | undefined;

  function view(): { all: Line[]; open: Line[] } {
    if (views) return views;
    const all = [...lines.values()];
    return (views = { all, open: all.filter(isOpen) });
  }

  function changed(): void {
    views = undefined;
    version += 1;
  }

  function drop(dropped: readonly Line[]): void {
    for (const { id } of dropped) if (lines.delete(id)) changed();
  }

  return {
    wasDamaged: stored === undefined && slot.wasDamaged(),
    get: (id) => lines.get(id),
    all: () => view().all,
    open: () => view().open,
    set(line) {
      lines.set(line.id, line);
      changed();
    },
    drop,
    quiet: () => quiet,
    setQuiet(next) {
      quiet = next;
      changed();
    },
    late: () => late,
    setLate(next) {
      late = next;
      changed();
    },
    version: () => version,
    save() {
      if (savedVersion === version) return true;
      drop(surplus(view().all).filter(({ id }) => !late?.lineIds.includes(id)));
      const saved = attempt(() => slot.write({ lines: view().all, quiet, late }));
      if (saved) savedVersion = version;
      return saved;
    },
  };
}
