import type { RadioState } from '../../ports';
import { problem } from './check';
import type { ReadinessCheck } from './types';

const NO_DEVICES = 'No readings or alarms come in, and no bolus can be sent.';

/** Why Bluetooth cannot be used, and what mends it. Undefined when nothing is known to be wrong. */
export function bluetoothProblem(radio: RadioState): ReadinessCheck | undefined {
  const id = 'bluetooth';
  switch (radio) {
    case 'off':
      return problem(id, 'Bluetooth is off', `${NO_DEVICES} Turn it on.`, 'bluetoothSettings');
    case 'denied':
      return problem(
        id,
        'Bluetooth permission is needed',
        `${NO_DEVICES} Allow Bluetooth or Nearby devices for this app.`,
        'appSettings',
      );
    case 'locationOff':
      return problem(
        id,
        'Location is off',
        'This phone finds Bluetooth devices only with Location on. The app does not use your position.',
        'locationSettings',
      );
    case 'unsupported':
      return problem(
        id,
        'This phone has no Bluetooth Low Energy',
        'It cannot connect to a patch, sensor or meter. You can still log by hand.',
      );
    case 'ready':
    case 'closed':
      return undefined;
  }
}
