import { BLUETOOTH_PROBLEMS } from '@companion/core';
import { useStore } from 'zustand';
import { usePatient } from '@/stores/engine';
import { applyFix, FIX_LABELS } from './fixes';

interface BluetoothProblem {
  title: string;
  message: string;
  /** Absent when nothing can mend it. */
  fix?: { label: string; apply: () => Promise<void> };
}

/** Why Bluetooth cannot be used now. Undefined when nothing is known to be wrong. */
export function useBluetoothProblem(): BluetoothProblem | undefined {
  const problem = BLUETOOTH_PROBLEMS[useStore(usePatient().pairing.state, ({ radio }) => radio)];
  if (!problem) return undefined;
  const { title, detail, fix } = problem;
  return {
    title,
    message: detail,
    fix: fix && { label: FIX_LABELS[fix], apply: () => applyFix(fix) },
  };
}
