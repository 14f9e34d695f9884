import * as z from 'zod';
import { createStore } from 'zustand/vanilla';
import {
  ageHeldStatus,
  endedShareSchema,
  patientSummarySchema,
  stampSchema,
  type Ages,
  type PatientSummary,
} from '../../model';
import type { RecordStore } from '../../data/store';
import type { Care, CareState, LinkedPatient } from './types';

const storedSchema = z.object({
  patients: z.array(patientSummarySchema.extend({ received: stampSchema.optional() })),
  selectedId: z.string().optional(),
  removed: z.array(
    z.object({
      id: z.string(),
      displayName: z.string(),
      reason: endedShareSchema.shape.reason.optional(),
    }),
  ),
});

/** Who shares with this caregiver, as last heard. It is stored, so it shows without a network. */
export interface Roster extends Pick<Care, 'state' | 'statusOf' | 'labelOf'> {
  find(patientId: string): LinkedPatient | undefined;
  isRemoved(patientId: string): boolean;
  /** Takes the server's list, and gives those who are no longer on it. */
  replace(patients: PatientSummary[]): PatientSummary[];
  /** A patient whose code was just accepted, and who may not be on the server's list yet. */
  expect(patient: PatientSummary): void;
  /** Tells whether storage took it. */
  remove(patient: CareState['removed'][number]): boolean;
  change(changes: Partial<CareState>): void;
}

interface RosterOptions {
  records: Pick<RecordStore, 'slot'>;
  ages: Ages;
}

export function openRoster({ records, ages }: RosterOptions): Roster {
  const slot = records.slot('care.roster', storedSchema);
  const state = createStore<CareState>(() => slot.read() ?? { patients: [], removed: [] });
  /** Each may be missed by one list that was on its way when their code was accepted. */
  const expected = new Map<string, { wasMissed: boolean }>();

  function change(changes: Partial<CareState>): boolean {
    const next = { ...state.getState(), ...changes };
    const isSelected = next.patients.some(({ id }) => id === next.selectedId);
    next.selectedId = isSelected ? next.selectedId : next.patients[0]?.id;
    next.removed = next.removed.filter((gone) => !next.patients.some(({ id }) => id === gone.id));
    const isSaved = slot.tryWrite(next);
    state.setState(next);
    return isSaved;
  }

  const find = (patientId: string): LinkedPatient | undefined =>
    state.getState().patients.find(({ id }) => id === patientId);

  return {
    state,
    change,
    find,
    isRemoved: (patientId) => state.getState().removed.some(({ id }) => id === patientId),

    statusOf(patientId) {
      const { status, received } = find(patientId) ?? {};
      return status && received && ageHeldStatus(status, ages.of(received));
    },

    labelOf(patientId) {
      const patient = find(patientId);
      if (!patient) return undefined;
      const { displayName, email = patientId.slice(0, 4) } = patient;
      const namesakes = state
        .getState()
        .patients.filter((other) => other.displayName.toLowerCase() === displayName.toLowerCase());
      return namesakes.length > 1 ? `${displayName} (${email})` : displayName;
    },

    replace(patients) {
      for (const { id } of patients) expected.delete(id);
      const missing = state
        .getState()
        .patients.filter((p) => !patients.some(({ id }) => id === p.id));
      const gone = missing.filter(({ id }) => expected.get(id)?.wasMissed !== false);
      for (const entry of expected.values()) entry.wasMissed = true;
      const received = ages.stamp();
      change({ patients: [...patients.map((patient) => ({ ...patient, received })), ...missing] });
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
  };
}
