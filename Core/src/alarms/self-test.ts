import { DONE, refuse, type Outcome } from '../model';
import type { Notifier } from '../ports';
import { warningObstacle } from './readiness/assess';

const MESSAGE = 'This is how a warning arrives on this phone. Nobody else is told of it.';

/** `raise` sounds a warning on this phone alone, and gives the system's answer to its notification. */
export async function runSelfTest(
  notifier: Notifier,
  raise: (message: string) => Promise<void>,
): Promise<Outcome> {
  const [shown] = await Promise.allSettled([raise(MESSAGE)]);
  const obstacle = warningObstacle({ status: await notifier.status().catch(() => undefined) });
  if (obstacle) return refuse(`${obstacle.title}. You could miss a warning.`);
  return shown.status === 'fulfilled' ? DONE : refuse('The system refused the notification.');
}
