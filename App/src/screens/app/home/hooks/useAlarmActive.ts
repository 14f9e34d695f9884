import type { AlarmCode } from '@companion/core';
import { useStore } from 'zustand';
import { usePatient } from '@/stores/engine';

/** So that a figure turns amber with its caution, and no threshold is written here again. */
export function useAlarmActive(code: AlarmCode): boolean {
  return useStore(usePatient().alerts.state, ({ active }) =>
    active.some(({ alarm }) => alarm.code === code),
  );
}
