import type { Radio, Storage } from '@companion/core';
import { clock } from './clock.service';
import { createBleRadio } from './radio-ble';
import type * as Simulator from './simulator.service';

/** Which radio is settled when the app is built, so a real build cannot fall back to the other. */
export function createRadio(storage: Storage): Radio {
  // Written out here, because only then does the bundler leave the simulator out.
  if (process.env.EXPO_PUBLIC_SIMULATOR === '1') {
    // eslint-disable-next-line @typescript-eslint/no-require-imports
    return (require('./simulator.service') as typeof Simulator).createSimulatorRadio(storage);
  }
  return createBleRadio(clock);
}
