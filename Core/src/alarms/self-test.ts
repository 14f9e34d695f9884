import { DONE, refuse, type Outcome } from '../model';
import type { Notifier } from '../ports';
import { QUIET_VOLUME } from './readiness/sound-checks';
import type { PhoneStatus } from './readiness/types';

/** What could keep a warning from being heard outside the app. */
function warningObstacle(status: PhoneStatus): string | undefined {
  const { permission, soundAllowed, channels, doNotDisturb, volume = 1 } = status;
  if (permission === 'provisional') return 'notifications are set to arrive silently';
  if (permission === 'unsupported') return 'this browser has no notifications';
  if (permission !== 'granted') return 'notifications are not allowed';
  if (channels?.warning === 'blocked') return 'warnings are switched off in system settings';
  if (soundAllowed === false) return 'sounds are switched off for this app';
  if (channels?.warning === 'lowered') return 'warnings are turned down in system settings';
  if (status.timeSensitive === false) return 'Time Sensitive notifications are off';
  if (volume < QUIET_VOLUME) return 'the volume is too low';
  return doNotDisturb ? 'Do Not Disturb is on' : undefined;
}

/** `raise` sounds a warning on this phone alone, and gives the system's answer to its notification. */
export async function runSelfTest(
  notifier: Notifier,
  raise: (message: string) => Promise<void>,
): Promise<Outcome> {
  const [shown, status] = await Promise.allSettled([
    raise('This is how a warning arrives on this phone. Nobody else is told of it.'),
    notifier.status(),
  ]);
  const obstacle =
    status.status === 'fulfilled'
      ? warningObstacle(status.value)
      : 'its settings could not be read';
  if (obstacle) return refuse(`A warning could be missed outside the app: ${obstacle}.`);
  return shown.status === 'fulfilled' ? DONE : refuse('The system refused the notification.');
}
