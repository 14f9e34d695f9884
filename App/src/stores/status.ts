import { phoneKindOf, SECOND_MS, type Live, type Role, type Status } from '@companion/core';
import { useStore } from 'zustand';
import { useNow } from '@/lib/useNow';
import { useEngine, type Engine } from './engine';

/** It changes with everything that is known of a patient. */
function changesOf(engine: Engine): Live<unknown> {
  return engine.role === 'patient' ? engine.status.state : engine.care.state;
}

function statusOf(engine: Engine, patientId?: string): Status | undefined {
  if (engine.role === 'patient') return engine.status.now();
  return engine.care.statusOf(patientId ?? engine.care.state.getState().selectedId ?? '');
}

/** How the patient is now. For a caregiver, that patient or else the selected one. */
export function useStatus(patientId?: string): Status | undefined {
  const engine = useEngine();
  useStore(changesOf(engine));
  useNow(5 * SECOND_MS);
  return statusOf(engine, patientId);
}

/** Reads one fact from the engine of either role, and renders again when it changes. */
function useFact<Fact extends string | boolean>(read: (engine: Engine) => Fact): Fact {
  const engine = useEngine();
  return useStore(changesOf(engine), () => read(engine));
}

export function usePhoneKind(): Role | 'viewer' {
  return useFact(phoneKindOf);
}

/** A bolus is pending, running or unconfirmed. */
export function useBolusOpen(): boolean {
  return useFact(
    (engine) =>
      engine.role === 'patient' && engine.pump.state.getState().boluses.some(({ open }) => open),
  );
}

/** Whether the patient's data, or that of the patient being watched, comes from a simulator. */
export function useShowsSimulatedData(): boolean {
  return useFact((engine) =>
    engine.role === 'patient' ? engine.status.isSimulated() : statusOf(engine)?.simulated === true,
  );
}
