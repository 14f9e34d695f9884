import type {
  Account,
  CaregiverEngine,
  GlucoseUnit,
  PatientEngine,
  RecordType,
} from '@companion/core';
import { createContext, use, useEffect, useState } from 'react';
import { useStore } from 'zustand';

export type Engine = PatientEngine | CaregiverEngine;

export const AccountContext = createContext<Account | undefined>(undefined);

/** Handed down, not watched, so that a screen keeps its engine until it is unmounted. */
export const EngineContext = createContext<Engine | undefined>(undefined);

export function useAccount(): Account {
  const account = use(AccountContext);
  if (!account) throw new Error('The app has not started.');
  return account;
}

export function useEngine(): Engine {
  const engine = use(EngineContext);
  if (!engine) throw new Error('This screen needs a signed-in user.');
  return engine;
}

export function usePatient(): PatientEngine {
  const engine = useEngine();
  if (engine.role !== 'patient') throw new Error('This screen is for patients.');
  return engine;
}

export function useCaregiver(): CaregiverEngine {
  const engine = useEngine();
  if (engine.role !== 'caregiver') throw new Error('This screen is for caregivers.');
  return engine;
}

export function useGlucoseUnit(): GlucoseUnit {
  return useStore(useEngine().settings.state, (state) => state.glucoseUnit);
}

/** Renders again when a record of these types (or of any) changes. Gives a count to memoise on. */
export function useRecordChanges(...types: RecordType[]): number {
  const { records } = useEngine();
  const [count, setCount] = useState(0);
  const wanted = types.join();
  useEffect(
    () =>
      records.subscribe((changes) => {
        const watched = wanted.split(',');
        if (wanted === '' || changes.some(({ record }) => watched.includes(record.type))) {
          setCount((before) => before + 1);
        }
      }),
    [records, wanted],
  );
  return count;
}
