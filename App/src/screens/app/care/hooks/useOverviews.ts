import {
  patientOverview,
  SECOND_MS,
  type PatientOverview,
  type PatientSummary,
} from '@companion/core';
import { useStore } from 'zustand';
import { useNow } from '@/lib/useNow';
import { useCaregiver } from '@/stores/engine';

export interface LinkedPatient extends PatientOverview {
  summary: PatientSummary;
}

/** What is known of each linked patient, with every age as of now. */
export function useOverviews(): LinkedPatient[] {
  const state = useStore(useCaregiver().care.state);
  const nowMs = useNow(5 * SECOND_MS);
  return state.patients.map((summary) => ({ ...patientOverview(summary, state, nowMs), summary }));
}
