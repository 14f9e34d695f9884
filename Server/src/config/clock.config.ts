import { uptime } from 'node:os';
import { SECOND_MS } from '@companion/core';

/** The machine's uptime counts through its sleep, and the process's does not. */
const awayS = (): number => uptime() - process.uptime();

const START = { zeroMs: Date.now() - performance.now(), awayS: awayS() };

/**
 * The clock of every age and deadline: the date when the process started, plus the time since. So
 * setting the date of a running server changes none of them (T3).
 */
export function serverMs(): number {
  const sleptMs = Math.trunc(awayS() - START.awayS) * SECOND_MS;
  return Math.round(START.zeroMs + performance.now() + sleptMs);
}

export function heldMs(sinceMs: number): number {
  return Math.max(0, serverMs() - sinceMs);
}
