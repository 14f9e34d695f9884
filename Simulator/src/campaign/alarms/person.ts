import { SECOND_MS, type Engine } from '@companion/core';
import type { Phone } from '../../testing';
import { createJudge, type Judge } from './judge';
import type { Certainty } from './news';
import type { Who } from './story';

/** A moment from which a phone counts time. */
export interface Mark {
  atMs: number;
  /** How far its clock had been set forward by then. */
  forwardMs: number;
}

interface Delay {
  ms: number;
  /** How far the app's own reckoning of it may be off. */
  slackMs?: number;
  /** It must be booked with the system, and so sound while the app is stopped (A7). */
  isBooked?: boolean;
  /** A clock that was set forward cannot bring it early, because a device can be asked (A6). */
  canAsk?: boolean;
}

/** One phone, its judge, and what has happened to its app and its clock. */
export interface Person<E extends Engine = Engine> {
  readonly phone: Phone<E>;
  readonly judge: Judge;
  isRunning(): boolean;
  /** When the app last started or woke. */
  resumedAtMs(): number;
  stop(how: 'kill' | 'powerOff' | 'sleep'): void;
  /** Starts or wakes the app, or brings it to the front. */
  open(): void;
  jumpClock(byMs: number): void;
  mark(): Mark;
  /** Whether this phone knows that `delay` has passed since `from`. */
  hasPassed(from: Mark, delay: Delay): Certainty;
}

/** `isPast` also notes each time that it is asked about, so that the run can look again then. */
export function createPerson<E extends Engine>(
  who: Who,
  phone: Phone<E>,
  isPast: (atMs: number) => boolean,
): Person<E> {
  const now = phone.time.clock.wallMs;
  const judge = createJudge(who, now);
  let forwardMs = 0;
  let wasClockSetBack = false;
  /** After a set-back that it may not have seen, the app cannot know of time before this. */
  let countsFromMs = -Infinity;
  let stoppedAtMs: number | undefined;
  let resumedAtMs = now();

  return {
    phone,
    judge,
    isRunning: () => stoppedAtMs === undefined,
    resumedAtMs: () => resumedAtMs,
    stop(how) {
      stoppedAtMs ??= now();
      judge.stopped(how !== 'powerOff');
      phone[how]();
    },
    open() {
      const isStart = !phone.isAlive();
      if (stoppedAtMs !== undefined) {
        if (wasClockSetBack) countsFromMs = now();
        judge.resumed({ isStart, wasClockSetBack });
        resumedAtMs = now();
        wasClockSetBack = false;
        stoppedAtMs = undefined;
      }
      if (isStart) phone.restart();
      else phone.wake();
    },
    jumpClock(byMs) {
      phone.time.phone.skewMs += byMs;
      if (byMs < 0) return void (wasClockSetBack = true);
      forwardMs += byMs;
      judge.clockSetForward(byMs);
    },
    mark: () => ({ atMs: now(), forwardMs }),
    hasPassed(from, { ms, slackMs = 5 * SECOND_MS, isBooked, canAsk }) {
      const earlyMs = slackMs + (canAsk ? 0 : forwardMs - from.forwardMs);
      if (!isPast(from.atMs + ms - earlyMs)) return 'absent';
      const sureMs = Math.max(from.atMs, countsFromMs) + ms + slackMs;
      const canKnow = isBooked === true || sureMs < (stoppedAtMs ?? Infinity);
      return canKnow && isPast(sureMs) ? 'sure' : 'possible';
    },
  };
}
