import { MINUTE_MS, SECOND_MS, type Engine } from '@companion/core';
import type { Phone } from '../../testing';
import { createJudge, type Judge } from './judge';
import { createSpeakerJudge, type SpeakerJudge } from './judge-speaker';
import type { Certainty, Reading, Restart } from './news';
import type { Who } from './story';

/** A running app looks at both of its clocks at least this often. */
const CLOCKS_NOTED_MS = 2 * MINUTE_MS;

type Miscount = Pick<Restart, 'aheadMs' | 'behindMs'>;

/** A moment from which a phone counts time, with its miscount until then. */
export interface Mark extends Miscount {
  atMs: number;
}

interface Delay {
  ms: number;
  /** How far the app's own reckoning of it may be off. */
  slackMs?: number;
  /** It must be booked with the system, and so sound while the app is stopped (A7). */
  isBooked?: boolean;
}

/** One phone, its judges, and what has happened to its app. */
export interface Person<E extends Engine = Engine> {
  readonly who: Who;
  readonly phone: Phone<E>;
  readonly judge: Judge;
  readonly speakerJudge: SpeakerJudge;
  /** Those that it can know of, oldest first. */
  readonly readings: (Reading & { learnedAtMs: number })[];
  isRunning(): boolean;
  /** When the app last started or woke. */
  resumedAtMs(): number;
  stop(how: 'kill' | 'powerOff' | 'sleep'): void;
  /** Starts or wakes the app, or brings it to the front. A restart is told before the app runs. */
  open(onRestart: (restart: Restart) => void): void;
  /** The judge is not told: a running app owes the same sounds whatever the date (T1). */
  setDate(byMs: number): void;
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
  const speakerJudge = createSpeakerJudge(who, phone.speaker, now);
  const miscount: Miscount = { aheadMs: 0, behindMs: 0 };
  let dateChanges: { atMs: number; byMs: number }[] = [];
  let stoppedAtMs: number | undefined;
  let wasOff = false;
  let resumedAtMs = now();

  /**
   * T2: the phone may have restarted if "at launch the uptime has fallen, or date minus uptime has
   * moved". Alarms then fall due by the most, which "is what the date shows, if that is more".
   */
  function launch(fromMs: number): Miscount & { restarted: Certainty; offMs: number } {
    const unseen = dateChanges.filter(({ atMs }) => atMs >= fromMs - CLOCKS_NOTED_MS);
    const sum = (changes: typeof unseen): number => changes.reduce((ms, one) => ms + one.byMs, 0);
    const aheadMs = sum(unseen.filter(({ byMs }) => byMs > 0));
    const offMs = wasOff ? now() - fromMs + CLOCKS_NOTED_MS : 0;
    const behindMs = Math.min(offMs, aheadMs - sum(unseen));
    const hasMoved = sum(unseen) !== 0 && unseen.every(({ atMs }) => atMs > fromMs);
    const restarted = wasOff || hasMoved ? 'sure' : unseen.length > 0 ? 'possible' : 'absent';
    return { restarted, aheadMs, behindMs, offMs };
  }

  function resume(fromMs: number, isStart: boolean): Restart | undefined {
    // An app that has just woken may die before it has noted the new date.
    const unnoted = isStart
      ? []
      : dateChanges
          .filter(({ atMs }) => atMs >= fromMs - CLOCKS_NOTED_MS)
          .map((one) => ({ ...one, atMs: now() }));
    if (!isStart) dateChanges = [];
    const { restarted, aheadMs, behindMs, offMs } = launch(fromMs);
    miscount.aheadMs += aheadMs;
    miscount.behindMs += behindMs;
    judge.resumed({ isStart, restarted, aheadMs });
    [resumedAtMs, stoppedAtMs, wasOff, dateChanges] = [now(), undefined, false, unnoted];
    return restarted === 'absent' ? undefined : { about: 'restart', aheadMs, behindMs, offMs };
  }

  return {
    who,
    phone,
    judge,
    speakerJudge,
    readings: [],
    isRunning: () => stoppedAtMs === undefined,
    resumedAtMs: () => resumedAtMs,
    stop(how) {
      stoppedAtMs ??= now();
      wasOff ||= how === 'powerOff';
      judge.stopped(!wasOff);
      speakerJudge.stopped();
      phone[how]();
    },
    open(onRestart) {
      const isStart = !phone.isAlive();
      const restart = stoppedAtMs === undefined ? undefined : resume(stoppedAtMs, isStart);
      if (restart) {
        judge.learn([restart]);
        onRestart(restart);
      }
      if (isStart) phone.restart();
      else phone.wake();
    },
    setDate(byMs) {
      phone.time.phone.skewMs += byMs;
      dateChanges.push({ atMs: now(), byMs });
    },
    mark: () => ({ atMs: now(), ...miscount }),
    hasPassed(from, { ms, slackMs = 5 * SECOND_MS, isBooked }) {
      const atMs = from.atMs + ms;
      if (!isPast(atMs - slackMs - (miscount.aheadMs - from.aheadMs))) return 'absent';
      const sureMs = atMs + slackMs + (miscount.behindMs - from.behindMs);
      // Allowance, A7: "A dead app raises nothing", but for what that ruling has it book.
      const canKnow = isBooked === true || sureMs < (stoppedAtMs ?? Infinity);
      return canKnow && isPast(sureMs) ? 'sure' : 'possible';
    },
  };
}
