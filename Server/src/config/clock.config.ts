import { uptime } from 'node:os';
import { SECOND_MS } from '@companion/core';

/** The machine's uptime counts through its sleep, and the process's does not. */
const awayS = (): number => uptime() - process.uptime();

const dateZeroMs = (): number => Date.now() - performance.now();

const START = { zeroMs: dateZeroMs(), awayS: awayS() };
let seen = START;

/**
 * The clock of every age and deadline: the date when the process started, plus the time since. So
 * setting the date of a running server changes none of them (T3).
 */
export function serverMs(): number {
  // Reading the uptime opens a file, so it waits until the date jumps, as it does after a sleep.
  const zeroMs = dateZeroMs();
  if (Math.abs(zeroMs - seen.zeroMs) > SECOND_MS) seen = { zeroMs, awayS: awayS() };
  const sleptMs = Math.trunc(seen.awayS - START.awayS) * SECOND_MS;
  return Math.round(START.zeroMs + performance.now() + sleptMs);
}

export function heldMs(sinceMs: number): number {
  return Math.max(0, serverMs() - sinceMs);
}
