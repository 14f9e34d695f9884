import { SECOND_MS, type Live, type PhoneRole, type Status } from '@companion/core';
import { useStore } from 'zustand';
import { useNow } from '@/lib/useNow';
import { useEngine, usePatient } from './engine';

/** How the patient is now. For a caregiver, that patient or else the selected one. */
export function useStatus(patientId?: string): Status | undefined {
  const engine = useEngine();
  useStore<Live<unknown>>(engine.role === 'patient' ? engine.status.state : engine.care.state);
  useNow(5 * SECOND_MS);
  if (engine.role === 'patient') return engine.status.now();
  return engine.care.statusOf(patientId ?? engine.care.state.getState().selectedId ?? '');
}

export function usePhoneRole(): PhoneRole {
  return useStore(usePatient().dosingPhone.state, ({ role }) => role);
}
