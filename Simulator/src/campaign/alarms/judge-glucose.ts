import { MINUTE_MS } from '@companion/core';
import { answer, isCalling, shortenQuiet, type Dangers, type Tracked } from './expectation';
import type { Reading } from './news';
import { EARLY_MS, HIGH_AGAIN_MS, TABLE, type Danger } from './table';

/** A little under the gap that breaks a stretch (A2). After it, the phone cannot be sure of a low. */
const SURE_FOR_MS = 19 * MINUTE_MS;

const FURTHER_FALL_MGDL = 10;

const SIDES = [
  {
    warning: 'glucose_very_low',
    caution: 'glucose_low',
    isWarning: (mgdl: number) => mgdl < 54,
    isPast: (mgdl: number) => mgdl < 70,
    isOver: (mgdl: number) => mgdl >= 80,
  },
  {
    warning: 'glucose_very_high',
    caution: 'glucose_high',
    isWarning: (mgdl: number) => mgdl > 300,
    isPast: (mgdl: number) => mgdl > 250,
    isOver: (mgdl: number) => mgdl <= 240,
  },
] as const;
type Side = (typeof SIDES)[number];

/** Turns readings and answers into what must and may sound (A1, A2, A4). */
interface GlucoseJudge {
  learn(reading: Reading): void;
  /** False if the danger is not one of glucose. */
  answered(danger: Danger): boolean;
  /** The phone can no longer be sure of the last reading. */
  forget(): void;
  /** The same side's warning is calling, so a missing caution is no silence. */
  isCoveredByWarning(danger: Danger): boolean;
  /** Gives the time at which it must be called again. */
  check(): number;
}

export function createGlucoseJudge(dangers: Dangers, now: () => number): GlucoseJudge {
  const { of } = dangers;
  let latest: Reading | undefined;
  let sureUntilMs = Infinity;
  let highOverAtMs = -Infinity;
  /** Of each side, the sure readings since it was last over. */
  const episodes = new Map<Side, number[]>(SIDES.map((side) => [side, []]));
  /** A low that was answered calls again under these. The ruling does not say from which value. */
  const falls = new Map<Tracked, { mustMgdl: number; mayMgdl: number }>();

  /** Cautions that are quiet only if glucose comes to them straight from the answered warning. */
  const quietOnWayBack = new Set<Tracked>();

  const bothOf = (side: Side): Tracked[] => [of[side.warning], of[side.caution]];

  function endQuietEarly(side: Side, { mgdl, isSure }: Reading, isAfterGap: boolean): void {
    for (const tracked of bothOf(side)) {
      const { mayMgdl = -Infinity } = falls.get(tracked) ?? {};
      const isWayBack = side.isPast(mgdl) && !isCalling(of[side.warning].may, now());
      const hasPassedBy = !isWayBack && quietOnWayBack.delete(tracked);
      if (side.isOver(mgdl) || mgdl <= mayMgdl || isAfterGap || hasPassedBy)
        shortenQuiet(tracked.may, now());
      if (isSure && side.isOver(mgdl)) shortenQuiet(tracked.must, now());
    }
  }

  /** A high sounds once for each stretch, and not again within 30 minutes. */
  function beginHigh(isNewStretch: boolean, isSure: boolean, wasPast: boolean): void {
    const high = of.glucose_high;
    const sinceMs = now() - high.soundedAtMs;
    const isNewEpisode = high.soundedAtMs <= highOverAtMs;
    if (isNewStretch) {
      high.may.lastSoundMs = -Infinity;
      if (!isNewEpisode)
        high.may.quietUntilMs = Math.max(
          high.may.quietUntilMs,
          high.soundedAtMs + HIGH_AGAIN_MS - MINUTE_MS,
        );
    }
    dangers.beginPossibly(high, isNewStretch);
    if (isSure && !wasPast && sinceMs > HIGH_AGAIN_MS + MINUTE_MS) dangers.beginSurely(high);
  }

  function learnSide(side: Side, reading: Reading, isAfterGap: boolean): void {
    const { mgdl, isSure } = reading;
    const current = side.isWarning(mgdl) ? of[side.warning] : side.isPast(mgdl) && of[side.caution];
    for (const tracked of bothOf(side)) {
      if (tracked === current) continue;
      // Backfill that may be too old to alarm need not break a stretch (A2, A6).
      if (current === of[side.warning] || !isSure) dangers.suspend(tracked);
      else dangers.endSurely(tracked);
      if (isSure) dangers.endPossibly(tracked);
    }
    endQuietEarly(side, reading, isAfterGap);
    if (current) {
      const isNew = !current.may.holds || isAfterGap || current === of[side.warning];
      if (current === of.glucose_high) beginHigh(isNew, isSure, side.isPast(latest?.mgdl ?? 0));
      else {
        dangers.beginPossibly(current, isNew);
        if (isSure) dangers.beginSurely(current);
      }
    }
    if (side.isOver(mgdl)) episodes.set(side, []);
    else if (isSure && current) episodes.get(side)?.push(mgdl);
  }

  function startQuiet(side: Side, tracked: Tracked, isSurelyAnswered: boolean): void {
    const { danger, must, may } = tracked;
    const episode = episodes.get(side) ?? [];
    const mgdl = latest?.mgdl ?? NaN;
    const isOver = latest?.isSure === true && side.isOver(mgdl);
    const { backMs } = TABLE[danger];
    answer(must, isOver ? -Infinity : now() + backMs);

    const band = episode.filter((value) => side.isWarning(value) === (danger === side.warning));
    if (side === SIDES[0]) {
      const [lowest, highest] = [Math.min(mgdl, ...episode), Math.max(mgdl, ...band)];
      falls.set(tracked, {
        mustMgdl: lowest - FURTHER_FALL_MGDL,
        mayMgdl: highest - FURTHER_FALL_MGDL,
      });
    }
    if (!isSurelyAnswered) return;
    const untilMs = now() + Math.min(backMs, HIGH_AGAIN_MS) - EARLY_MS;
    const isQuiet = may.quietUntilMs > now();
    const belongsToEpisode = danger === side.warning ? band.length > 0 : episode.length > 0;
    answer(
      may,
      belongsToEpisode ? Math.min(untilMs, isQuiet ? may.quietUntilMs : Infinity) : -Infinity,
    );
    // An answered high does not call back. Only a new stretch sounds again.
    if (backMs === Infinity) may.callsFromMs = Infinity;
  }

  function forget(): void {
    sureUntilMs = Infinity;
    if (latest) latest = { ...latest, takenAtMs: -Infinity };
    SIDES.flatMap(bothOf).forEach(dangers.suspend);
  }

  return {
    forget,
    learn(reading) {
      const isAfterGap = !latest?.isSure || reading.takenAtMs - latest.takenAtMs > SURE_FOR_MS;
      for (const side of SIDES) learnSide(side, reading, isAfterGap);
      latest = reading;
      if (SIDES[1].isOver(reading.mgdl) || isAfterGap) highOverAtMs = now();
      sureUntilMs = reading.takenAtMs + SURE_FOR_MS;
    },
    answered(danger) {
      const side = SIDES.find(({ warning, caution }) => danger === warning || danger === caution);
      if (!side) return false;
      const caution = of[side.caution];
      // A caution on the way back from an answered warning starts quiet.
      if (danger === side.warning)
        startQuiet(side, caution, side.isWarning(latest?.mgdl ?? NaN) && !caution.may.holds);
      startQuiet(side, of[danger], true);
      if (danger === side.warning) quietOnWayBack.add(caution);
      else quietOnWayBack.delete(caution);
      return true;
    },
    isCoveredByWarning: (danger) =>
      SIDES.some(
        ({ warning, caution }) => danger === caution && isCalling(of[warning].must, now()),
      ),
    check() {
      if (now() >= sureUntilMs) forget();
      // A fall that was over before the phone learned of it need not end a quiet period.
      for (const [{ must }, { mustMgdl }] of falls) {
        if (must.holds && latest && latest.mgdl <= mustMgdl) shortenQuiet(must, now());
      }
      return sureUntilMs;
    },
  };
}
