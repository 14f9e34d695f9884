import type { Age, SavedState } from './saved-state';

// Doses age by time that the monotonic clock, a patch or the server proves, or that the patient
// confirms. Setting the phone's date therefore never makes active insulin vanish (C4).

export function startAge(nowMs: number, ms = 0): Age {
  return { ms, wallAtMs: nowMs - ms, confirmedMs: 0, origins: {}, uncoveredMs: {} };
}

export function allAges({ boluses, otherDoses, historyIncomplete }: SavedState): Age[] {
  const aged = [...boluses, ...otherDoses, ...(historyIncomplete ? [historyIncomplete] : [])];
  return aged.map(({ age }) => age);
}

export function ageMs(age: Age): number {
  return age.ms + age.confirmedMs;
}

/** Time that only the phone's date shows: the phone slept or was off, or its clock was set ahead. */
export function unprovenMs(age: Age, nowMs: number): number {
  return nowMs - age.wallAtMs - age.ms;
}

function limitUnproven(age: Age, nowMs: number, mostMs: number): number {
  const leftMs = Math.max(0, Math.min(unprovenMs(age, nowMs), mostMs));
  age.wallAtMs = nowMs - age.ms - leftMs;
  age.confirmedMs = Math.min(age.confirmedMs, leftMs);
  return leftMs;
}

export function advanceAges(saved: SavedState, nowMs: number, byMs: number): void {
  for (const age of allAges(saved)) {
    age.ms += byMs;
    limitUnproven(age, nowMs, Infinity);
  }
}

export interface ClockReading {
  clock: string;
  readingMs: number;
  /** How long ago it can have been read, where that is known. */
  delayMs?: number;
  /** It may have waited out a sleep, so it disproves nothing. */
  mayBeOld?: boolean;
}

/** A patch's or the server's clock proves the time since it was first read, and disproves any more. */
export function proveAges(saved: SavedState, nowMs: number, reading: ClockReading): void {
  const { clock, readingMs, delayMs, mayBeOld } = reading;
  for (const age of allAges(saved)) {
    const originMs = age.origins[clock];
    if (originMs === undefined && delayMs === undefined) continue;
    const mostMs = originMs === undefined ? Infinity : (age.uncoveredMs[clock] ?? 0);
    if (originMs !== undefined) {
      // What this clock proves never uses up the stretch from before it was first read.
      const keptMs = Math.min(unprovenMs(age, nowMs), mostMs);
      age.ms = Math.max(age.ms, readingMs - originMs);
      age.wallAtMs = Math.min(age.wallAtMs, nowMs - age.ms - keptMs);
    }
    const leftMs = limitUnproven(age, nowMs, mayBeOld ? Infinity : mostMs);
    age.uncoveredMs[clock] = Math.min(mostMs, leftMs);
    age.origins[clock] = Math.min(originMs ?? Infinity, readingMs + (delayMs ?? Infinity) - age.ms);
  }
}
