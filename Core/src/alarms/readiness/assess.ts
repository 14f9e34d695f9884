import { backgroundChecks } from './background-checks';
import { deviceChecks } from './device-checks';
import { linkCheck } from './link-check';
import { notificationChecks, permissionCheck, volumeChecks } from './notification-checks';
import type { Readiness, ReadinessCheck, ReadinessInput } from './types';

const STATE_ORDER: ReadinessCheck['state'][] = ['problem', 'note', 'ok'];
/** Home says these in its own cards. */
const NOT_IN_BANNER = ['bluetooth', 'sensor'];
/** With a problem in any of these, a warning would not be heard while the app is put away. */
const NEEDED_IN_BACKGROUND = [
  'permission',
  'sound',
  'warning',
  'doNotDisturb',
  'alarmVolume',
  'background',
];

/** Whether an alarm would be noticed on this phone, and what to do where it would not. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { status, platform } = input;
  const gravestFirst = [
    ...deviceChecks(input),
    permissionCheck(status?.permission, platform),
    linkCheck(input),
    // These settings mean nothing, and cannot be changed, until notifications are allowed.
    ...(status?.permission === 'granted' ? notificationChecks(status, platform) : []),
    ...backgroundChecks(input),
    ...volumeChecks(input),
  ].filter((check) => typeof check === 'object');
  const problems = gravestFirst.filter(({ state }) => state === 'problem');
  return {
    checks: STATE_ORDER.flatMap((state) => gravestFirst.filter((check) => check.state === state)),
    banner: problems.find(({ id }) => !NOT_IN_BANNER.includes(id)),
    soundsInBackground: !problems.some(({ id }) => NEEDED_IN_BACKGROUND.includes(id)),
  };
}
