import { HOUR_MS } from '@companion/core';
import {
  allowFrom,
  allowUntil,
  over,
  setCertainty,
  startOver,
  type Expectation,
} from './expectation';
import { atMostPossible, exactly, type Reading, type Window } from './news';
import { BACKFILL_SLACK_MS, EARLY_MS, GAP_MS, TABLE, type Danger } from './table';

const FURTHER_FALL_MGDL = 10;
/** After the last reading, an answered alarm calls back for this long. */
const CALL_BACKS_MS = HOUR_MS;

interface Side {
  warning: Expectation;
  caution: Expectation;
  isWarning(mgdl: number): boolean;
  isPast(mgdl: number): boolean;
  isRecovered(mgdl: number): boolean;
  /** The caution's quiet comes from an answer to the warning. */
  isOnWayBack?: boolean;
}

/** Turns readings and answers into what is expected of the four glucose codes (A1, A2, A4). */
interface GlucoseJudge {
  learn(reading: Reading): void;
  /** Adds what is particular to glucose, once the answer's quiet has been noted. */
  answered(expected: Expectation, wasCalling: boolean): void;
  heard(expected: Expectation): void;
  /** The last reading may now count as this much older or younger than it is. */
  blurAge(aheadMs: number, behindMs: number): void;
  /** The last reading is surely under an hour old. */
  isRecent(): boolean;
  /** Gives the time at which it must be called again. */
  check(): number;
}

export function createGlucoseJudge(
  of: Record<Danger, Expectation>,
  now: () => number,
): GlucoseJudge {
  const lows: Side = {
    warning: of.glucose_very_low,
    caution: of.glucose_low,
    isWarning: (mgdl) => mgdl < 54,
    isPast: (mgdl) => mgdl < 70,
    isRecovered: (mgdl) => mgdl >= 80,
  };
  const highs: Side = {
    warning: of.glucose_very_high,
    caution: of.glucose_high,
    isWarning: (mgdl) => mgdl > 300,
    isPast: (mgdl) => mgdl > 250,
    isRecovered: (mgdl) => mgdl <= 240,
  };
  const sideOf = (expected: Expectation): Side | undefined =>
    [lows, highs].find(({ warning, caution }) => expected === warning || expected === caution);

  let latest: Reading = { mgdl: 120, takenAtMs: -Infinity, counts: 'sure' };
  /** How much older than it is the last reading may count. */
  let latestAheadMs = 0;
  let callBacksEnd: Window = exactly(Infinity);
  /** The lowest and the highest value that each quiet low may have been answered at. */
  const answeredAt = new Map<Expectation, { lowestMgdl: number; highestMgdl: number }>();
  /** Answered since glucose last recovered, so that what sounds now is a call-back. */
  const everAnswered = new Set<Expectation>();
  /** Absent only because their hour of call-backs is over. */
  const lapsed = new Set<Expectation>();
  /** A gap since the answer may have started a new record, which nobody has answered (A2). */
  const mayBeNew = new Set<Expectation>();

  function endQuietEarly(side: Side, expected: Expectation, { mgdl, counts }: Reading): void {
    const { lowestMgdl = -Infinity, highestMgdl = -Infinity } = answeredAt.get(expected) ?? {};
    const ends = (fromMgdl: number): boolean =>
      side.isRecovered(mgdl) || mgdl <= fromMgdl - FURTHER_FALL_MGDL;
    if (ends(highestMgdl)) allowFrom(expected.quiet, -Infinity);
    if (counts !== 'sure' || !ends(lowestMgdl)) return;
    expected.quiet = over();
    expected.sureSinceMs = Math.max(expected.sureSinceMs, now());
    answeredAt.delete(expected);
    if (side.isRecovered(mgdl)) everAnswered.delete(expected);
  }

  function endStretch(side: Side, expected: Expectation, isSure: boolean): void {
    const { next, quiet } = expected;
    // Allowance, A4: "A caution on the way back from an answered warning starts quiet". One that
    // comes after a reading in range may or may not be on the way back.
    if (expected === side.caution && side.isOnWayBack) allowFrom(quiet, -Infinity);
    if (expected === of.glucose_high) {
      // "A high that ends and returns keeps its 30 minutes", so `next` stands. Allowance, A4: short
      // of 240, "no other reading brings a sound forward", so its answer may stand too.
      allowFrom(quiet, -Infinity);
      expected.sounds = 0;
    } else if (isSure) startOver(expected);
    else Object.assign(expected, { sounds: 0, next: { ...next, fromMs: -Infinity } });
  }

  function learnSide(side: Side, reading: Reading): void {
    const { warning, caution } = side;
    const { mgdl, takenAtMs, counts } = reading;
    for (const expected of [warning, caution]) endQuietEarly(side, expected, reading);
    // Allowance, A4: "A glucose code's quiet ends early at ... 240 or less", against "A high that
    // ends and returns keeps its 30 minutes."
    if (side.isRecovered(mgdl)) allowFrom(caution.next, -Infinity);
    if (counts === 'absent') return;

    const isLate = now() - takenAtMs > EARLY_MS;
    // Allowance, T1: "Readings ... expire ... by the most", so a restart may show a gap.
    const isAfterGap = takenAtMs - latest.takenAtMs + latestAheadMs > GAP_MS - BACKFILL_SLACK_MS;
    if (!side.isPast(latest.mgdl)) caution.beganMs = takenAtMs - (isLate ? BACKFILL_SLACK_MS : 0);
    const current = side.isWarning(mgdl) ? warning : side.isPast(mgdl) && caution;
    for (const expected of [warning, caution]) {
      const isPast = expected === warning ? side.isWarning : side.isPast;
      if (!isPast(mgdl)) endStretch(side, expected, counts === 'sure');
      // Allowance, A2: a reading "that comes after a gap of over 20 minutes starts a new record",
      // which may sound at once or keep the rhythm of the last.
      else if (isAfterGap || latest.counts === 'possible') {
        expected.wasHeard ||= !isAfterGap && expected.sounds > 0;
        endStretch(side, expected, false);
      }

      if (isAfterGap) mayBeNew.add(expected);
      lapsed.delete(expected);
      const certainty = expected === current ? 'sure' : 'absent';
      if (expected === current && isLate) expected.isOffBeat = true;
      if (expected === current && expected.certainty === 'absent' && expected.sounds > 0) {
        // Allowance, A1: "A warning stands in its caution's place." A caution that was calling
        // before its warning may come back at once, or in its rhythm.
        expected.next = { fromMs: now(), byMs: now() + TABLE[expected.danger].everyMs };
        expected.isOffBeat = true;
      }
      const isKnown = counts === 'sure' || certainty === expected.certainty;
      setCertainty(expected, isKnown ? certainty : 'possible', now());
    }
  }

  function noteAnswer(side: Side, expected: Expectation, isSure: boolean): void {
    everAnswered.add(expected);
    mayBeNew.delete(expected);
    // Allowance, the table: a high "keeps its 30 minutes", from its last sound or from its answer.
    if (expected === of.glucose_high) allowUntil(expected.next, now() + TABLE.glucose_high.everyMs);
    if (side !== lows) return;
    const before = isSure ? undefined : answeredAt.get(expected);
    answeredAt.set(expected, {
      lowestMgdl: Math.min(latest.mgdl, before?.lowestMgdl ?? Infinity),
      highestMgdl: Math.max(latest.mgdl, before?.highestMgdl ?? -Infinity),
    });
  }

  return {
    learn(reading) {
      for (const side of [lows, highs]) learnSide(side, reading);
      const endMs = reading.takenAtMs + CALL_BACKS_MS;
      allowUntil(callBacksEnd, endMs + BACKFILL_SLACK_MS);
      if (reading.counts === 'absent') return;
      latest = reading;
      latestAheadMs = 0;
      if (reading.counts === 'sure')
        callBacksEnd = { fromMs: endMs - BACKFILL_SLACK_MS, byMs: endMs + BACKFILL_SLACK_MS };
    },

    answered(expected, wasCalling) {
      const side = sideOf(expected);
      if (!side) return;
      const { warning, caution } = side;
      noteAnswer(side, expected, wasCalling);
      if (expected === warning) {
        const untilMs = now() + TABLE[caution.danger].backMs;
        if (wasCalling) Object.assign(caution, { quiet: exactly(untilMs), sounds: 0 });
        else if (caution.sounds === 0 || warning.certainty !== 'absent') {
          allowUntil(caution.quiet, untilMs);
          caution.sounds = 0;
        }
        if (caution.sounds === 0) noteAnswer(side, caution, wasCalling);
      }
      if (wasCalling) side.isOnWayBack = expected === warning;
      // An answer that comes after the recovery starts no quiet.
      for (const each of [warning, caution]) endQuietEarly(side, each, latest);
      if (side === highs && !side.isPast(latest.mgdl)) endStretch(side, caution, true);
    },

    heard(expected) {
      const side = sideOf(expected);
      // Allowance, A4: "An answer stands ... until that person is called back, and no longer". The
      // quiet that it gave the caution may end with it, or be "counted from that answer".
      if (side?.isOnWayBack && expected === side.warning) allowFrom(side.caution.quiet, -Infinity);
    },

    blurAge(aheadMs, behindMs) {
      latestAheadMs += aheadMs;
      for (const expected of lapsed) setCertainty(expected, 'possible', now());
      callBacksEnd = { fromMs: callBacksEnd.fromMs - aheadMs, byMs: callBacksEnd.byMs + behindMs };
    },

    isRecent: () => now() < callBacksEnd.fromMs,

    check() {
      const { fromMs, byMs } = callBacksEnd;
      if (now() < fromMs) return fromMs;
      for (const expected of everAnswered) {
        // Allowance, under the table: "an unanswered glucose alarm goes on sounding, and an answered
        // one calls back for an hour after the last". A call-back that nobody answers is both.
        const isOver =
          now() >= byMs &&
          expected.sounds === 0 &&
          expected.quiet.fromMs > byMs &&
          !mayBeNew.has(expected);
        if (isOver && expected.certainty !== 'absent') lapsed.add(expected);
        setCertainty(expected, isOver ? 'absent' : atMostPossible(expected.certainty), now());
      }
      return now() < byMs ? byMs : Infinity;
    },
  };
}
