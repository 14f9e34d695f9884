import type { Clock } from '../model';
import { createDeadlineTimer } from './deadline-timer';
import type { SteadyClock } from './steady-clock';

type Change = (nowMs: number) => void;

export interface Steps {
  /** Makes the change, then settles. One that comes in during a step waits for its turn. */
  run(change?: Change): void;
  stop(): void;
}

/**
 * Keeps a service's steps apart, since saving a record or setting state calls listeners that may
 * call the service again. `settle` gives the time by which it must run again.
 */
export function createSteps(
  clock: Clock,
  steady: SteadyClock,
  settle: (nowMs: number) => number,
): Steps {
  const queue: (Change | undefined)[] = [];
  const timer = createDeadlineTimer(clock, steady, run);
  let isBusy = false;
  let isStopped = false;

  function run(change?: Change): void {
    if (isStopped) return;
    queue.push(change);
    if (isBusy) return;
    isBusy = true;
    try {
      while (queue.length > 0 && !isStopped) {
        try {
          while (queue.length > 0) queue.shift()?.(steady.nowMs());
        } finally {
          // A change that fails must not keep what is already raised from sounding.
          timer.runBy(settle(steady.nowMs()));
        }
      }
    } finally {
      isBusy = false;
    }
  }

  return {
    run,
    stop() {
      isStopped = true;
      timer.stop();
    },
  };
}
