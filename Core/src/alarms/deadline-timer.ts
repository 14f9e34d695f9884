import type { Clock, Unsubscribe } from '../model';
import type { SteadyClock } from './steady-clock';

export interface DeadlineTimer {
  /** Runs the task by then. It may run sooner, so the task checks its own deadlines. */
  runBy(dueMs: number): void;
  stop(): void;
}

/** A deadline that moves later, as most do with every reading, costs no new timer. */
export function createDeadlineTimer(
  clock: Clock,
  steady: SteadyClock,
  task: () => void,
): DeadlineTimer {
  let armed: { atMonotonicMs: number; cancel: Unsubscribe } | undefined;
  return {
    runBy(dueMs) {
      if (dueMs === Infinity) return;
      // Timers overflow after about 24 days.
      const delayMs = Math.min(Math.max(0, dueMs - steady.nowMs()), 2 ** 30);
      const atMonotonicMs = clock.monotonicMs() + delayMs;
      if (armed && armed.atMonotonicMs <= atMonotonicMs + 2) return;
      armed?.cancel();
      const cancel = clock.after(delayMs, () => {
        armed = undefined;
        task();
      });
      armed = { atMonotonicMs, cancel };
    },
    stop: () => armed?.cancel(),
  };
}
