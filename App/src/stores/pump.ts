import { SECOND_MS, type PumpState } from '@companion/core';
import { useStore } from 'zustand';
import { useNow } from '@/lib/useNow';
import { usePatient } from './engine';

/**
 * The pump's state and the time. It also renders again on a new reading or setting, so that
 * figures which are asked of the engine, such as active insulin or a suggestion, stay current.
 */
export function usePumpNow(): PumpState & { nowMs: number } {
  const { pump, glucose, settings } = usePatient();
  useStore(glucose.state);
  useStore(settings.state);
  return { ...useStore(pump.state), nowMs: useNow(5 * SECOND_MS) };
}
