import type { RadioState } from '../../ports';
import { note, ok, problem, type Checks } from './check';
import type { ReadinessCheck, ReadinessInput } from './types';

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

function sensorCheck(sensor: NonNullable<ReadinessInput['devices']>['sensor']): ReadinessCheck {
  const id = 'sensor';
  if (!sensor) {
    const detail = 'Glucose alarms cannot come unless you test or type a value.';
    return problem(id, 'No sensor is paired', detail, 'pairSensor');
  }
  if (sensor.link !== 'connected') {
    const detail = 'Glucose alarms cannot come until it is back. Keep the phone near you.';
    return problem(id, 'The sensor is not connected', detail);
  }
  if (sensor.fault) return note(id, 'Check the sensor', `${sensor.fault} Alarms could be missed.`);
  return ok(id, 'The sensor is connected', 'A low or high reading raises an alarm.');
}

/** Whether readings reach a patient's phone, since without them there is nothing to alarm on. */
export function deviceChecks({ devices }: ReadinessInput): Checks {
  if (!devices) return [];
  const bluetooth = bluetoothProblem(devices.radio);
  return [bluetooth, !(bluetooth && devices.sensor) && sensorCheck(devices.sensor)];
}
