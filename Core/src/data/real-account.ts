import { createStore } from 'zustand/vanilla';
import { isRealDevice, isSimulated, type Live, type SyncRecord } from '../model';
import type { RecordStore } from './store';

/** An account that has ever paired a real device is real for good, and ignores simulated data (S9). */
export interface RealAccount {
  readonly state: Live<boolean>;
  /** Whether the record may be used for a dose, an alarm, the latest reading or a total. */
  counts(record: SyncRecord): boolean;
}

export function watchRealAccount(records: RecordStore): RealAccount {
  const state = createStore(() => records.all('device').some(isRealDevice));
  records.subscribe((changes) => {
    if (changes.some(({ record }) => isRealDevice(record))) state.setState(true, true);
  });
  return { state, counts: (record) => !(state.getState() && isSimulated(record)) };
}
