import { setTimeout as sleep } from 'node:timers/promises';
import { LIMITS, READING_GAP_MS, SECOND_MS } from '@companion/core';

export interface Timing {
  heartbeatMs: number;
  /** How long a client may go unheard and still count as reachable. */
  presenceMs: number;
  /** The silence after which the watchdog alerts caregivers. */
  gapMs: number;
  /** Time for an upload to travel, and for phones to return after an outage. */
  graceMs: number;
  /** How often deadlines in the database are checked. */
  sweepMs: number;
}

export const DEFAULT_TIMING: Timing = {
  heartbeatMs: 10 * SECOND_MS,
  presenceMs: 30 * SECOND_MS,
  gapMs: READING_GAP_MS,
  graceMs: 30 * SECOND_MS,
  sweepMs: 2 * SECOND_MS,
};

/**
 * The time by which a person's change is ranked. One from a clock that is years ahead would beat
 * every later change, so it counts as made now, after the version held, as does one with no time.
 */
export function changeTimeMs(stated: string | undefined, heldMs: number): number {
  const nowMs = Date.now();
  const statedMs = stated === undefined ? Infinity : Date.parse(stated);
  return statedMs > nowMs + LIMITS.clockToleranceMs ? Math.max(nowMs, heldMs + 1) : statedMs;
}

/** Runs a job that never rejects, with a wait before each run. Returns the function that stops it. */
export function repeat(job: () => Promise<void>, everyMs: number, firstMs = everyMs): typeof job {
  const stopping = new AbortController();
  const { signal } = stopping;
  async function run(): Promise<void> {
    let waitMs = firstMs;
    while (await sleep(waitMs, true, { signal }).catch(() => false)) {
      await job();
      waitMs = everyMs;
    }
  }
  const running = run();
  return () => {
    stopping.abort();
    return running;
  };
}
