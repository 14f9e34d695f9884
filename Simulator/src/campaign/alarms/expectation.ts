import type { Condition } from './news';
import type { Danger, Row } from './table';

/** When one danger sounds on one phone, by its row of the table. */
interface Expectation {
  holds: boolean;
  /** From when it calls for an answer. Infinity while it does not. */
  callsFromMs: number;
  quietUntilMs: number;
  /** Since it was last answered, or a caution ended. */
  lastSoundMs: number;
}

/**
 * Each danger is followed twice. `must` takes the narrowest reading of the rulings and finds
 * missing sounds. `may` takes the widest, and finds sounds without cause.
 */
export interface Tracked extends Condition {
  readonly danger: Danger;
  readonly must: Expectation;
  readonly may: Expectation;
  /** Until then it may sound out of its rhythm, because it is new or the app has just started. */
  freshUntilMs: number;
  /** Until then it may still sound, because the news of its end is on its way. */
  endingUntilMs: number;
  /** It began by news, and has not sounded since. If it ends first, one late sound is enough. */
  isUnheard: boolean;
  /** The app will catch up with time that a set-back hid from it, which brings one sound forward. */
  mayComeEarly: boolean;
  /** The last time that it sounded, answered or not. */
  soundedAtMs: number;
}

/** What the glucose judge uses to turn readings into dangers. */
export interface Dangers {
  readonly of: Record<Danger, Tracked>;
  beginSurely(tracked: Tracked): void;
  endSurely(tracked: Tracked): void;
  /** Nothing is demanded of it for now. If it turns out to have lasted, it keeps its rhythm. */
  suspend(tracked: Tracked): void;
  beginPossibly(tracked: Tracked, isNew: boolean): void;
  endPossibly(tracked: Tracked): void;
}

export function newExpectation(): Expectation {
  return { holds: false, callsFromMs: Infinity, quietUntilMs: -Infinity, lastSoundMs: -Infinity };
}

export const isCalling = ({ callsFromMs }: Expectation, nowMs: number): boolean =>
  callsFromMs <= nowMs;

/** It has sounded since it began to call, and has not been answered. */
export const awaitsAnswer = (expected: Expectation): boolean =>
  isCalling(expected, expected.lastSoundMs);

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
