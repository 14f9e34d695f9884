import { awakeChecks, linkChecks } from './awake-checks';
import { permissionCheck, soundChecks } from './notice-checks';
import type { Readiness, ReadinessCheck, ReadinessInput } from './types';

const STATE_ORDER: ReadinessCheck['state'][] = ['problem', 'note', 'ok'];

/** Whether an alarm would be noticed on this phone, and what to do where it would not. */
export function assessReadiness(input: ReadinessInput): Readiness {
  const { status, platform } = input;
  const gravestFirst = [
    permissionCheck(status?.permission, platform),
    ...linkChecks(input),
    // Sound settings mean nothing, and cannot be changed, until notifications are allowed.
    ...(status?.permission === 'granted' ? soundChecks(status, platform) : []),
    ...awakeChecks(input),
  ];
  const checks = STATE_ORDER.flatMap((state) =>
    gravestFirst.filter((check) => check.state === state),
  );
  return { checks, banner: checks.find((check) => check.state === 'problem') };
}
