import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { Violation } from '../campaign';
import {
  answer,
  awaitsAnswer,
  begin,
  end,
  isCalling,
  newExpectation,
  nextSoundMs,
  shortenQuiet,
  silence,
  type Dangers,
  type Tracked,
} from './expectation';
import { createGlucoseJudge } from './judge-glucose';
import type { Condition, News } from './news';
import { DANGERS, dangerOf, EARLY_MS, GRACE_MS, HIGH_AGAIN_MS, TABLE, type Danger } from './table';

/** Repeats must sound from bookings for at least this long after the app has stopped (A7). */
const BOOKED_MS = HOUR_MS;

/** Judges the sounds of one phone. */
export interface Judge {
  learn(news: News): void;
  /** The person answered every alert of this danger. */
  answered(danger: Danger, quietMs?: number): void;
  heard(code: string, isWarning: boolean): Violation | undefined;
  /** `keepsBookings` is false when the phone was switched off. */
  stopped(keepsBookings: boolean): void;
  resumed(how: { isStart: boolean; wasClockSetBack: boolean }): void;
  clockSetForward(byMs: number): void;
  /** The dangers that have sounded and still want an answer. */
  calling(): Danger[];
  /** What a sound of this danger would be now. */
  kindOfSound(danger: Danger): 'repeat' | 'callBack' | 'other';
  /** Finds an overdue sound, or gives the time at which there could next be one. */
  check(): Violation | number;
}

export function createJudge(who: 'patient' | 'caregiver', now: () => number): Judge {
  const all = DANGERS.map((danger): Tracked => ({
    danger,
    certainty: 'absent',
    cause: '',
    must: newExpectation(),
    may: newExpectation(),
    freshUntilMs: -Infinity,
    endingUntilMs: -Infinity,
    isUnheard: false,
    mayComeEarly: false,
    soundedAtMs: -Infinity,
  }));
  const of = Object.fromEntries(all.map((tracked) => [tracked.danger, tracked])) as Dangers['of'];
  /** The stretch in which this phone can sound. */
  const audible = { fromMs: -Infinity, untilMs: Infinity };
  let injectionsUntilMs = -Infinity;
  /** When the phone last learned of a danger or of its end, even a quiet one. */
  let learnedAtMs = -Infinity;
  /** When a summary of missed warnings last sounded. It also covers those that follow at once. */
  let summaryAtMs = -Infinity;
  let startedAtMs = -Infinity;
  let stoppedAtMs = Infinity;
  /** When a high last ended that nobody had answered. */
  let highEndedAtMs = -Infinity;

  const dangers: Dangers = {
    of,
    beginSurely(tracked) {
      const wasCalling = isCalling(tracked.must, now());
      begin(tracked.must, now());
      if (!wasCalling) tracked.isUnheard = isCalling(tracked.must, now());
    },
    endSurely(tracked) {
      // A warning that ends unheard is owed one sound, unless it was a call-back or a summary covers it.
      const isOwed = tracked.isUnheard && now() > summaryAtMs + GRACE_MS;
      if (tracked.must.lastSoundMs === -Infinity && !isOwed) silence(tracked.must);
      end(tracked.must, TABLE[tracked.danger], now());
      tracked.isUnheard &&= isCalling(tracked.must, now());
    },
    suspend(tracked) {
      const { lastSoundMs } = tracked.must;
      dangers.endSurely(tracked);
      tracked.must.lastSoundMs = lastSoundMs;
    },
    beginPossibly(tracked, isNew) {
      begin(tracked.may, now());
      learnedAtMs = now();
      if (isNew && isCalling(tracked.may, now())) tracked.freshUntilMs = now() + GRACE_MS;
    },
    endPossibly(tracked) {
      if (tracked.may.holds) learnedAtMs = now();
      if (tracked === of.glucose_high && tracked.may.callsFromMs < Infinity) highEndedAtMs = now();
      if (isCalling(tracked.may, now())) tracked.endingUntilMs = now() + GRACE_MS;
      end(tracked.may, TABLE[tracked.danger], now());
    },
  };
  const glucose = createGlucoseJudge(dangers, now);

  function learnCondition(tracked: Tracked, { certainty, cause }: Condition): void {
    const isNew = cause !== tracked.cause;
    Object.assign(tracked, { certainty, cause });
    if (certainty === 'possible' && !isNew) dangers.suspend(tracked);
    else if (certainty !== 'sure') dangers.endSurely(tracked);
    if (certainty === 'absent') dangers.endPossibly(tracked);
    // An answer covers its own occurrence only. No insulin is one occurrence, whatever its causes.
    if (certainty === 'absent') shortenQuiet(tracked.must, now());
    if (certainty === 'absent' || (isNew && tracked.danger !== 'no_insulin'))
      shortenQuiet(tracked.may, now());
    if (certainty === 'absent' && tracked.danger === 'no_insulin') injectionsUntilMs = -Infinity;
    if (certainty !== 'absent') dangers.beginPossibly(tracked, true);
    if (certainty === 'sure') dangers.beginSurely(tracked);
  }

  function answered(danger: Danger, quietMs = TABLE[danger].backMs): void {
    const tracked = of[danger];
    tracked.isUnheard = false;
    tracked.freshUntilMs = tracked.endingUntilMs = -Infinity;
    if (glucose.answered(danger)) return;
    const holds = tracked.certainty !== 'absent';
    answer(tracked.must, holds ? now() + quietMs : -Infinity);
    // What was answered may be an earlier alert, with this occurrence still to be raised.
    if (tracked.certainty === 'possible') return;
    const untilMs = now() + quietMs - EARLY_MS;
    const wasQuiet = holds && !isCalling(tracked.may, now());
    answer(
      tracked.may,
      holds ? Math.min(untilMs, wasQuiet ? tracked.may.quietUntilMs : Infinity) : -Infinity,
    );
  }

  function maySound({ danger, may, freshUntilMs, endingUntilMs }: Tracked): boolean {
    if (now() <= freshUntilMs) return true;
    // A booking and the running app can both sound the same repeat.
    const isDoubled = now() - may.lastSoundMs <= GRACE_MS;
    const isDue =
      nextSoundMs(may, TABLE[danger]) <= now() + (may.lastSoundMs === -Infinity ? 0 : GRACE_MS);
    return isDue || now() <= endingUntilMs || (isDoubled && TABLE[danger].everyMs < Infinity);
  }

  function comesEarly(tracked: Tracked): boolean {
    const isAllowed = tracked.mayComeEarly && tracked.may.callsFromMs < Infinity;
    tracked.mayComeEarly = false;
    if (isAllowed) shortenQuiet(tracked.may, now());
    return isAllowed;
  }

  function noteSound(tracked: Tracked): void {
    const { must, may } = tracked;
    tracked.soundedAtMs = must.lastSoundMs = now();
    if (isCalling(may, now())) may.lastSoundMs = now();
    if (tracked.isUnheard && !must.holds) silence(must);
    // A condition that was only in doubt has had its sound, and goes on in that rhythm.
    if (tracked.certainty === 'possible') must.lastSoundMs = now();
    tracked.isUnheard = false;
  }

  function heard(code: string, isWarning: boolean): Violation | undefined {
    if (code === 'missed') {
      const isLate =
        now() <= Math.max(learnedAtMs + GRACE_MS, ...all.map((one) => one.freshUntilMs));
      if (isWarning) summaryAtMs = now();
      for (const tracked of all) {
        if (!isWarning || !tracked.isUnheard || tracked.must.holds) continue;
        silence(tracked.must);
        tracked.isUnheard = false;
      }
      return isLate ? undefined : new Violation(`the ${who} heard of missed alarms without cause`);
    }
    const danger = dangerOf(code);
    if (!danger || !(maySound(of[danger]) || comesEarly(of[danger]))) {
      return new Violation(`the ${who} heard ${danger ?? code} without cause`);
    }
    noteSound(of[danger]);
    // A high at start-up may be the one from before, with a newer stretch still to have its sound.
    // One that has ended meanwhile starts no such quiet: the readings decide when the next may sound.
    if (danger === 'glucose_high' && of[danger].may.holds && now() <= startedAtMs + GRACE_MS) {
      answer(of[danger].may, now() + HIGH_AGAIN_MS - GRACE_MS);
    }
    return isWarning === TABLE[danger].isWarning
      ? undefined
      : new Violation(`the ${who} heard ${danger} at the wrong level`);
  }

  /** The app cannot tell how long it was stopped, so each period may end now or start over. */
  function allowForSetBack(tracked: Tracked): void {
    const { must, may, danger } = tracked;
    const { backMs } = TABLE[danger];
    tracked.mayComeEarly = true;
    if (backMs < Infinity) shortenQuiet(may, now());
    if (backMs < Infinity && must.quietUntilMs > -Infinity && !awaitsAnswer(must)) {
      answer(must, Math.max(must.quietUntilMs, now() + backMs));
    } else if (must.lastSoundMs > -Infinity) must.lastSoundMs = now();
  }

  function dueMs({ danger, must }: Tracked): number {
    if (glucose.isCoveredByWarning(danger)) return Infinity;
    const floorMs = danger === 'no_insulin' ? injectionsUntilMs : -Infinity;
    const soundMs = Math.max(nextSoundMs(must, TABLE[danger]), audible.fromMs, floorMs);
    return soundMs + GRACE_MS <= audible.untilMs ? soundMs : Infinity;
  }

  return {
    answered,
    heard,
    learn(news) {
      if (news.about === 'condition') learnCondition(of[news.danger], news);
      else if (news.about === 'reading') glucose.learn(news);
      else if (news.about === 'readingAged') glucose.forget();
      else injectionsUntilMs = news.untilMs;
    },
    stopped(keepsBookings) {
      stoppedAtMs = Math.min(stoppedAtMs, now());
      audible.untilMs = Math.min(audible.untilMs, now() + (keepsBookings ? BOOKED_MS : 0));
    },
    resumed({ isStart, wasClockSetBack }) {
      if (audible.untilMs < now()) audible.fromMs = now();
      audible.untilMs = Infinity;
      if (isStart) startedAtMs = now();
      // The app may have died before it stored the reading that ended a high.
      const mayMissEnd = isStart && stoppedAtMs - highEndedAtMs <= EARLY_MS;
      for (const tracked of all) {
        const { must, may, danger } = tracked;
        // The app cannot tell whether a booked call-back sounded, so it need not outlast its danger.
        if (
          must.callsFromMs === must.quietUntilMs &&
          must.callsFromMs >= stoppedAtMs &&
          awaitsAnswer(must)
        ) {
          Object.assign(must, { callsFromMs: now(), lastSoundMs: -Infinity });
        }
        if (wasClockSetBack) allowForSetBack(tracked);
        // At start-up an unanswered high sounds, also within its 30 minutes.
        const mayCall =
          isCalling(may, now()) ||
          (danger === 'glucose_high' && (may.callsFromMs < Infinity || mayMissEnd));
        if (mayCall) tracked.freshUntilMs = now() + GRACE_MS;
        if (isStart && must.holds && isCalling(must, now())) {
          Object.assign(must, { callsFromMs: now(), lastSoundMs: -Infinity });
        }
      }
      stoppedAtMs = Infinity;
    },
    clockSetForward(byMs) {
      for (const tracked of all) {
        const { may } = tracked;
        if (may.quietUntilMs < Infinity)
          shortenQuiet(may, Math.max(now(), may.quietUntilMs - byMs));
        may.lastSoundMs -= byMs;
        tracked.soundedAtMs -= byMs;
      }
      glucose.forget();
    },
    calling: () => all.filter(({ must }) => awaitsAnswer(must)).map(({ danger }) => danger),
    kindOfSound(danger) {
      const { must } = of[danger];
      if (must.lastSoundMs > -Infinity) return 'repeat';
      return must.holds && must.callsFromMs === must.quietUntilMs ? 'callBack' : 'other';
    },
    check() {
      let nextMs = glucose.check();
      for (const tracked of all) {
        const lateMs = dueMs(tracked) + GRACE_MS;
        if (now() > lateMs) {
          const minutes = ((now() - tracked.soundedAtMs) / MINUTE_MS).toFixed(1);
          const details =
            tracked.soundedAtMs > -Infinity
              ? `It last sounded ${minutes} min before.`
              : 'It never sounded.';
          return new Violation(`the ${who} did not hear ${tracked.danger} in time`, details);
        }
        nextMs = Math.min(nextMs, lateMs + 1);
      }
      return nextMs;
    },
  };
}
