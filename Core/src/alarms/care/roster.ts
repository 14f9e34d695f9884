import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  endedShareSchema,
  MINUTE_MS,
  patientSummarySchema,
  type Live,
  type PatientSummary,
} from '../../model';
import type { RecordStore } from '../../data/store';
import type { CareState } from './types';

const HEARD_SAVED_EVERY_MS = 5 * MINUTE_MS;

const storedSchema = z.object({
  patients: z.array(patientSummarySchema),
  selectedId: z.string().optional(),
  removed: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      reason: endedShareSchema.shape.reason.optional(),
    }),
  ),
  heardAtMs: z.number().optional(),
  clockBehindMs: z.number().optional(),
});

/** Who shares with this caregiver, as last heard. It is stored, so it shows without a network. */
export interface Roster {
  readonly state: Live<CareState>;
  find(patientId: string): PatientSummary | undefined;
  isRemoved(patientId: string): boolean;
  /** Takes the server's list, and gives those who are no longer on it. */
  replace(patients: PatientSummary[]): PatientSummary[];
  /** A patient whose code was just accepted, and who may not be on the server's list yet. */
  expect(patient: PatientSummary): void;
  /** Whether the server has listed them, so that their `monitoring` is its word. */
  isListed(patientId: string): boolean;
  /** Tells whether storage took it. */
  remove(patient: CareState['removed'][number]): boolean;
  heard(atMs: number): void;
  change(changes: Partial<CareState>): void;
}

export function openRoster(records: Pick<RecordStore, 'slot'>): Roster {
  const slot = records.slot('care.roster', storedSchema);
  const state = createStore<CareState>(() => slot.read() ?? { patients: [], removed: [] });
  /** Each may be missed by one list that was on its way when their code was accepted. */
  const expected = new Map<string, { wasMissed: boolean }>();
  let savedHeardAtMs = 0;

  function change(changes: Partial<CareState>): boolean {
    const next = { ...state.getState(), ...changes };
    const isSelected = next.patients.some(({ id }) => id === next.selectedId);
    next.selectedId = isSelected ? next.selectedId : next.patients[0]?.id;
    next.removed = next.removed.filter((gone) => !next.patients.some(({ id }) => id === gone.id));
    savedHeardAtMs = next.heardAtMs ?? 0;
    const isSaved = slot.tryWrite(next);
    state.setState(next);
    return isSaved;
  }

  const find = (patientId: string): PatientSummary | undefined =>
    state.getState().patients.find(({ id }) => id === patientId);

  return {
    state,
    change,
    find,
    isRemoved: (patientId) => state.getState().removed.some(({ id }) => id === patientId),
    isListed: (patientId) => find(patientId) !== undefined && !expected.has(patientId),

    replace(patients) {
      for (const { id } of patients) expected.delete(id);
      const missing = state
        .getState()
        .patients.filter((p) => !patients.some(({ id }) => id === p.id));
      const gone = missing.filter(({ id }) => expected.get(id)?.wasMissed !== false);
      for (const entry of expected.values()) entry.wasMissed = true;
      change({ patients: [...patients, ...missing] });
      return gone;
    },

    expect(patient) {
      const { patients } = state.getState();
      const isKnown = find(patient.id) !== undefined;
      if (!isKnown) expected.set(patient.id, { wasMissed: false });
      change({ patients: isKnown ? patients : [...patients, patient], selectedId: patient.id });
    },

    remove(gone) {
      const { id } = gone;
      const { patients, removed } = state.getState();
      expected.delete(id);
      return change({
        patients: patients.filter((patient) => patient.id !== id),
        removed: [...removed.filter((other) => other.id !== id), gone],
      });
    },

    heard(heardAtMs) {
      if (Math.abs(heardAtMs - savedHeardAtMs) >= HEARD_SAVED_EVERY_MS) change({ heardAtMs });
      else state.setState({ heardAtMs });
    },
  };
}
