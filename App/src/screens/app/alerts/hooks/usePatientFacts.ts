import { patientOverview, SECOND_MS, type InsulinOnBoard } from '@companion/core';
import { useStore } from 'zustand';
import type { LatestReading } from '@/components/glucose/describe-reading';
import { useNow } from '@/lib/useNow';
import { useEngine } from '@/stores/engine';

interface PatientFacts {
  latest?: LatestReading;
  insulin?: InsulinOnBoard;
}

/** Glucose and active insulin of the patient whom an alarm is about, on either role's phone. */
export function usePatientFacts(patientId: string): PatientFacts {
  const engine = useEngine();
  useStore(engine.alerts.state);
  const nowMs = useNow(SECOND_MS);
  if (engine.role === 'patient') {
    return { latest: engine.glucose.latest(), insulin: engine.pump.insulinOnBoard() };
  }
  const state = engine.care.state.getState();
  const patient = state.patients.find(({ id }) => id === patientId);
  return patient ? patientOverview(patient, state, nowMs) : {};
}
