import { DONE, refuse, toIso, type Alarm, type Clock, type Outcome } from '../model';
import type { Notifier, NotifierStatus } from '../ports';
import type { Board } from './board';
import type { Steps } from './steps';
import { noticeKeyOf } from './voice';

export function isTest(alarm: Alarm): boolean {
  return alarm.code === 'test';
}

/** What could keep a warning from being heard outside the app. */
export function warningObstacle(status: NotifierStatus): string | undefined {
  const { permission, soundAllowed, channels, doNotDisturb } = status;
  if (permission === 'provisional') return 'notifications are set to arrive silently';
  if (permission === 'unsupported') return 'this browser has no notifications';
  if (permission !== 'granted') return 'notifications are not allowed';
  if (channels?.warning === 'blocked') return 'warnings are switched off in system settings';
  if (soundAllowed === false) return 'sounds are switched off for this app';
  if (channels?.warning === 'lowered') return 'warnings are turned down in system settings';
  return doNotDisturb ? 'Do Not Disturb is on' : undefined;
}

interface TestOptions {
  userId: string;
  clock: Clock;
  notifier: Notifier;
  board: Board;
  steps: Steps;
}

/**
 * Raises a warning for this phone alone. It sounds, takes over the screen and repeats as any other
 * does, and leaves the list once it is answered.
 */
export async function runSelfTest(options: TestOptions): Promise<Outcome> {
  const { userId, clock, notifier, board, steps } = options;
  const alarm: Alarm = {
    id: 'test',
    userId,
    level: 'warning',
    code: 'test',
    message: 'This is how a warning arrives on this phone. Nobody else is told of it.',
    raisedAt: toIso(clock.wallMs()),
    seenBy: [],
  };
  steps.run(() => {
    board.forget(isTest);
    board.take(alarm);
  });
  const [shown, status] = await Promise.allSettled([
    board.lastShown(noticeKeyOf(alarm)),
    notifier.status(),
  ]);
  const obstacle =
    status.status === 'fulfilled'
      ? warningObstacle(status.value)
      : 'its settings could not be read';
  if (obstacle) return refuse(`A warning could be missed outside the app: ${obstacle}.`);
  return shown.status === 'fulfilled' ? DONE : refuse('The system refused the notification.');
}
