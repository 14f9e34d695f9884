import { dateMs, type Ages } from '../../model';
import type { DoseAge, SavedState } from './saved-state';
import type { PumpData } from './types';

// A dose decays by its least age. After a restart of the phone its most age can be more, and the
// patch's clock or the patient then settles the difference (T2).

/** `ageMs` is negative for a bolus that may not have ended yet. */
export function startAge(ages: Ages, ageMs = 0): DoseAge {
  return { stamp: ages.stamp(Math.max(0, ageMs)), runsMs: Math.max(0, -ageMs), confirmedMs: 0 };
}

export function allAges({ boluses, otherDoses, historyIncomplete }: SavedState): DoseAge[] {
  const aged = [...boluses, ...otherDoses, ...(historyIncomplete ? [historyIncomplete] : [])];
  return aged.map(({ age }) => age);
}

/** The age that insulin decays by, and how much older than that the dose may be. */
export function readAge(ages: Ages, age: DoseAge): { ageMs: number; unsureMs: number } {
  const { leastMs, mostMs } = ages.of(age.stamp);
  const settledMs = Math.min(leastMs + age.confirmedMs, mostMs);
  return { ageMs: settledMs - age.runsMs, unsureMs: mostMs - settledMs };
}

/** The patient's Yes settles the stretch that was asked about, and none before it. */
export function settleByPatient(ages: Ages, saved: SavedState, stretchMs: number): void {
  for (const age of allAges(saved)) {
    age.confirmedMs += Math.min(readAge(ages, age).unsureMs, stretchMs);
  }
}

/**
 * The patch's clock shows `clockMs`, or up to `marginMs` more. It counts all the time since it was
 * first read after a dose, and so overrules a wrong Yes too.
 */
export function settleByPatch(
  { ages, clock, saved }: PumpData,
  clockMs: number,
  marginMs: number,
): void {
  for (const age of allAges(saved)) {
    const { leastMs, mostMs } = ages.of(age.stamp);
    age.onPatch ??= { latestMs: clockMs + marginMs - leastMs, unsureMs: mostMs - leastMs };
    const { latestMs, unsureMs } = age.onPatch;
    const countedMs = Math.max(leastMs, clockMs - latestMs);
    age.stamp = ages.stampByDate(dateMs(clock, countedMs + unsureMs), countedMs);
    age.confirmedMs = Math.min(age.confirmedMs, unsureMs);
  }
}
