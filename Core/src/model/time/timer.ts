import type { Unsubscribe } from '../live';
import type { Clock } from './clock';

/** One task that is waiting at most once: a retry, a time-out or the next poll. */
export interface Timer {
  /** Does nothing if the task is already waiting. */
  start(delayMs: number): void;
  /** Replaces any wait under way. */
  restart(delayMs: number): void;
  cancel(): void;
  /** Cancels, and ignores every later start. */
  stop(): void;
}

export function createTimer(clock: Pick<Clock, 'after'>, task: () => unknown): Timer {
  let cancelWait: Unsubscribe | undefined;
  let stopped = false;

  function start(delayMs: number): void {
    if (stopped) return;
    cancelWait ??= clock.after(delayMs, () => {
      cancelWait = undefined;
      task();
    });
  }

  function cancel(): void {
    cancelWait?.();
    cancelWait = undefined;
  }

  return {
    start,
    cancel,
    restart(delayMs) {
      cancel();
      start(delayMs);
    },
    stop() {
      stopped = true;
      cancel();
    },
  };
}
