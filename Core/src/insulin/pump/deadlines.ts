import {
  elapsedSince,
  momentNow,
  SECOND_MS,
  toPulses,
  type Clock,
  type Moment,
  type Unsubscribe,
} from '../../model';
import { PULSE_INTERVAL_MS } from '../../devices/patch';

/** How long the phone waits for the patch's word on a command, a cancel or a stop. */
export const ANSWER_TIMEOUT_MS = 10 * SECOND_MS;

/** How long after its confirmation the patch may still start a command. */
export const COMMAND_LIFE_MS = ANSWER_TIMEOUT_MS - SECOND_MS;

/** The longest that a bolus can last, from its confirmation. */
export function longestBolusMs(requestedU: number): number {
  return ANSWER_TIMEOUT_MS + toPulses(requestedU) * PULSE_INTERVAL_MS;
}

export interface Deadlines {
  /** Runs `task` once the patch has had its time to answer. */
  start(task: () => void): void;
  /** Runs those that are due on either clock, since timers stand still in a suspended app. */
  wake(): void;
  stop(): void;
}

interface Deadline {
  from: Moment;
  task: () => void;
  cancel: Unsubscribe;
}

export function createDeadlines(clock: Clock): Deadlines {
  const waiting = new Set<Deadline>();

  function drop(deadline: Deadline): void {
    waiting.delete(deadline);
    deadline.cancel();
  }

  function run(deadline: Deadline): void {
    drop(deadline);
    deadline.task();
  }

  return {
    start(task) {
      const cancel = clock.after(ANSWER_TIMEOUT_MS, () => run(deadline));
      const deadline: Deadline = { from: momentNow(clock), task, cancel };
      waiting.add(deadline);
    },
    wake() {
      for (const deadline of waiting) {
        if (elapsedSince(clock, deadline.from) >= ANSWER_TIMEOUT_MS) run(deadline);
      }
    },
    stop: () => waiting.forEach(drop),
  };
}
