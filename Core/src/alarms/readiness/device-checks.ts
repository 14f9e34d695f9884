import { READING_GAP_MS } from '../../devices/glucose';
import type { RadioState } from '../../ports';
import { formatSpan } from '../wording';
import { note, ok, problem, type Checks } from './check';
import type { DeviceContact, ReadinessCheck, ReadinessInput } from './types';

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

const ALARMS_OF = {
  sensor: { missed: 'Glucose alarms', raised: 'A low or high reading raises an alarm.' },
  patch: {
    missed: 'Alarms for a blocked or empty patch',
    raised: 'A blocked or empty patch raises an alarm.',
  },
};

const NO_SENSOR = problem(
  'sensor',
  'No sensor is paired',
  'Glucose alarms cannot come unless you test or type a value.',
  'pairSensor',
);

const ELSEWHERE = note(
  'sensor',
  'Your devices are paired with another phone',
  'Alarms sound on that phone. Keep it near you.',
);

function contactCheck(kind: 'sensor' | 'patch', device: DeviceContact): ReadinessCheck {
  const { missed, raised } = ALARMS_OF[kind];
  const detail = `${missed} cannot come until it is back. Keep the phone near you.`;
  if (device.silentMs > READING_GAP_MS) {
    return problem(kind, `The ${kind} has been silent for ${formatSpan(device.silentMs)}`, detail);
  }
  if (device.link !== 'connected') return problem(kind, `The ${kind} is not connected`, detail);
  if (device.fault)
    return note(kind, `Check the ${kind}`, `${device.fault} Alarms could be missed.`);
  return ok(kind, `The ${kind} is connected`, raised);
}

/** Whether a patient's devices are heard, since without them there is nothing to alarm on. */
export function deviceChecks({ devices }: ReadinessInput): Checks {
  if (typeof devices !== 'object') return [devices && ELSEWHERE];
  const { radio, sensor, patch } = devices;
  const bluetooth = bluetoothProblem(radio);
  return [
    bluetooth,
    sensor ? !bluetooth && contactCheck('sensor', sensor) : NO_SENSOR,
    patch && !bluetooth && contactCheck('patch', patch),
  ];
}
