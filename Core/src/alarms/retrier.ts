import { createTimer, SECOND_MS, type Clock } from '../model';

const FIRST_PAUSE_MS = SECOND_MS;
const LONGEST_PAUSE_MS = 30 * SECOND_MS;

export interface Retrier {
  /** Runs the task now, or again as soon as the run under way is over. */
  run(): void;
  stop(): void;
}

/** Runs `task` one at a time, and again after growing pauses for as long as it rejects. */
export function createRetrier(clock: Clock, task: () => Promise<void>): Retrier {
  const timer = createTimer(clock, run);
  let pauseMs = FIRST_PAUSE_MS;
  let phase: 'idle' | 'running' | 'again' | 'stopped' = 'idle';

  function finish(failed: boolean): void {
    if (phase === 'stopped') return;
    const isWanted = phase === 'again';
    phase = 'idle';
    if (isWanted) return run();
    if (failed) timer.start(pauseMs);
    pauseMs = failed ? Math.min(2 * pauseMs, LONGEST_PAUSE_MS) : FIRST_PAUSE_MS;
  }

  function run(): void {
    if (phase === 'running') phase = 'again';
    if (phase !== 'idle') return;
    phase = 'running';
    timer.cancel();
    task().then(
      () => finish(false),
      () => finish(true),
    );
  }

  return {
    run,
    stop() {
      phase = 'stopped';
      timer.stop();
    },
  };
}
