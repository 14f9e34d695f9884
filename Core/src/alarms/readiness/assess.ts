import { backgroundChecks } from './background-checks';
import { deviceChecks } from './device-checks';
import { linkCheck } from './link-check';
import { notificationChecks, permissionCheck } from './notification-checks';
import { refusalCheck, volumeCheck } from './sound-checks';
import type { Readiness, ReadinessCheck, ReadinessInput } from './types';

const STATE_ORDER: ReadinessCheck['state'][] = ['problem', 'note', 'ok'];
/** Home says these in its own cards. */
const NOT_IN_BANNER = ['bluetooth', 'sensor', 'patch'];
/** With a problem in any of these, a warning might not be heard. */
const NEEDED_IN_FRONT = ['soundRefused', 'volume'];
const NEEDED_IN_BACKGROUND = [
  ...NEEDED_IN_FRONT,
  'permission',
  'sound',
  'warning',
  'doNotDisturb',
  'background',
];

/** Whether an alarm would be noticed on this phone, and what to do where it would not. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { status, platform } = input;
  const gravestFirst = [
    ...deviceChecks(input),
    refusalCheck(input),
    permissionCheck(status?.permission, platform),
    linkCheck(input),
    // These settings mean nothing, and cannot be changed, until notifications are allowed.
    ...(status?.permission === 'granted' ? notificationChecks(status, platform) : []),
    ...backgroundChecks(input),
    volumeCheck(input),
  ].filter((check) => typeof check === 'object');
  const problems = gravestFirst.filter(({ state }) => state === 'problem');
  const areMet = (needed: string[]): boolean => !problems.some(({ id }) => needed.includes(id));
  return {
    checks: STATE_ORDER.flatMap((state) => gravestFirst.filter((check) => check.state === state)),
    banner: problems.find(({ id }) => !NOT_IN_BANNER.includes(id)),
    isHeard: { inFront: areMet(NEEDED_IN_FRONT), inBackground: areMet(NEEDED_IN_BACKGROUND) },
  };
}
