import { exactly, type Certainty, type Condition, type Window } from './news';
import { EARLY_MS, LATE_MS, LOW_SIREN_SOUND, TABLE, type Danger } from './table';

/** When one danger sounds on one phone. A window is wider than a moment only by an allowance. */
export interface Expectation extends Condition {
  readonly danger: Danger;
  /** When it truly began, which a phone may learn later. */
  beganMs: number;
  sureSinceMs: number;
  /** Its next sound, if nothing keeps it quiet. */
  next: Window;
  /** The end of the quiet that this person's answer began. */
  quiet: Window;
  /** The ends of a caregiver's pause and of "I'm using injections". */
  pause: Window;
  injections: Window;
  /** Since it began or was last answered. */
  sounds: number;
  firstSoundMs: number;
  /** Its count of sounds has started over, but it is still the record that was heard (A2). */
  wasHeard?: boolean;
  /** Its next sound comes outside its rhythm. */
  isOffBeat: boolean;
  /** Until then it may still sound, because the news of its end is on its way. */
  endingUntilMs: number;
}

export const over = (): Window => exactly(-Infinity);

export function newExpectation(danger: Danger): Expectation {
  return {
    danger,
    certainty: 'absent',
    cause: '',
    beganMs: Infinity,
    sureSinceMs: Infinity,
    next: over(),
    quiet: over(),
    pause: over(),
    injections: over(),
    sounds: 0,
    firstSoundMs: Infinity,
    isOffBeat: false,
    endingUntilMs: -Infinity,
  };
}

export function dueMs(expected: Expectation, end: keyof Window): number {
  const { next, quiet, pause, injections } = expected;
  return Math.max(next[end], quiet[end], pause[end], injections[end]);
}

/** It may hold, with nothing to keep it quiet. */
export function mayCall(expected: Expectation, nowMs: number): boolean {
  const { certainty, quiet, pause, injections } = expected;
  const fromMs = Math.max(quiet.fromMs, pause.fromMs, injections.fromMs);
  return certainty !== 'absent' && fromMs - EARLY_MS <= nowMs;
}

/** It holds, has sounded, and has not been answered since. */
export function isCalling(expected: Expectation, nowMs: number): boolean {
  const { certainty, sounds, pause, injections } = expected;
  return certainty === 'sure' && sounds > 0 && Math.max(pause.byMs, injections.byMs) <= nowMs;
}

export function maySound(expected: Expectation, nowMs: number): boolean {
  const isDue = expected.certainty !== 'absent' && dueMs(expected, 'fromMs') - EARLY_MS <= nowMs;
  return isDue || nowMs <= expected.endingUntilMs;
}

export function allowFrom(window: Window, atMs: number): void {
  window.fromMs = Math.min(window.fromMs, atMs);
}

export function allowUntil(window: Window, atMs: number): void {
  window.byMs = Math.max(window.byMs, atMs);
}

export function setCertainty(expected: Expectation, certainty: Certainty, nowMs: number): void {
  if (certainty === expected.certainty) return;
  if (certainty === 'absent' && mayCall(expected, nowMs)) expected.endingUntilMs = nowMs + LATE_MS;
  expected.sureSinceMs = certainty === 'sure' ? nowMs : Infinity;
  expected.certainty = certainty;
}

/** Its next sound is a first one, due as soon as it holds and nothing keeps it quiet. */
export function startOver(expected: Expectation): void {
  expected.next = over();
  expected.sounds = 0;
  expected.wasHeard = false;
}

export function noteSound(expected: Expectation, nowMs: number): void {
  if (expected.sounds++ === 0) expected.firstSoundMs = nowMs;
  expected.next = exactly(nowMs + TABLE[expected.danger].everyMs);
  expected.quiet.byMs = Math.min(expected.quiet.byMs, nowMs);
  // Allowance, A7: "at start-up whatever holds and is unanswered sounds", and A6: "An alarm
  // delivered late shows its own time." Repeats may count from that sound, or from the alarm.
  const repeats = expected.next.byMs < Infinity;
  if (expected.certainty === 'possible' || (expected.isOffBeat && repeats))
    allowFrom(expected.next, nowMs);
  expected.isOffBeat = expected.wasHeard = false;
}

/** Whether this danger wants the siren now. */
export function sirenOf(expected: Expectation, nowMs: number): Certainty {
  const { danger, sounds, firstSoundMs, beganMs, quiet } = expected;
  if (!mayCall(expected, nowMs)) return 'absent';
  const calling = isCalling(expected, nowMs) ? 'sure' : 'possible';
  if (TABLE[danger].isWarning) return calling;
  if (danger !== 'glucose_low') return 'absent';
  const chimesMs = (LOW_SIREN_SOUND - 1) * TABLE[danger].everyMs - EARLY_MS;
  const isThird = sounds >= LOW_SIREN_SOUND;
  if (isThird && nowMs >= firstSoundMs + chimesMs) return calling;
  // Allowance, the table: "from the third on, the siren". Where a start-up or a late delivery has
  // added or cost a sound, that is the third that was heard, or the third that was due.
  return isThird || nowMs >= Math.max(beganMs, quiet.fromMs) + chimesMs ? 'possible' : 'absent';
}
