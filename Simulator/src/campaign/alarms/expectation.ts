import type { Row } from './table';

/** When one danger sounds on one phone, by its row of the table. */
export interface Expectation {
  holds: boolean;
  /** From when it calls for an answer. Infinity while it does not. */
  callsFromMs: number;
  quietUntilMs: number;
  /** Since it was last answered, or a caution ended. */
  lastSoundMs: number;
}

export function newExpectation(): Expectation {
  return { holds: false, callsFromMs: Infinity, quietUntilMs: -Infinity, lastSoundMs: -Infinity };
}

export const isCalling = ({ callsFromMs }: Expectation, nowMs: number): boolean =>
  callsFromMs <= nowMs;

export function nextSoundMs({ callsFromMs, lastSoundMs }: Expectation, { everyMs }: Row): number {
  return lastSoundMs === -Infinity ? callsFromMs : Math.max(callsFromMs, lastSoundMs + everyMs);
}

export function begin(expected: Expectation, nowMs: number): void {
  expected.holds = true;
  expected.callsFromMs = Math.min(expected.callsFromMs, Math.max(nowMs, expected.quietUntilMs));
}

export function silence(expected: Expectation): void {
  expected.callsFromMs = Infinity;
  expected.lastSoundMs = -Infinity;
}

export function end(expected: Expectation, { isWarning }: Row, nowMs: number): void {
  expected.holds = false;
  if (!isWarning || !isCalling(expected, nowMs)) silence(expected);
}

export function answer(expected: Expectation, quietUntilMs: number): void {
  silence(expected);
  expected.quietUntilMs = quietUntilMs;
  if (expected.holds) expected.callsFromMs = quietUntilMs;
}

/** Brings the end of a quiet period forward. A danger that still holds then calls again. */
export function shortenQuiet(expected: Expectation, untilMs: number): void {
  expected.quietUntilMs = Math.min(expected.quietUntilMs, untilMs);
  if (expected.holds) expected.callsFromMs = Math.min(expected.callsFromMs, untilMs);
}
