import type { Clock } from './clock';
import { MINUTE_MS, toIso } from './durations';

/** The date of a moment, to label it with. It is never used to tell an age (T3). */
export function dateMs(clock: Clock, agoMs = 0): number {
  return Math.round(clock.wallMs() - agoMs);
}

export function dateIso(clock: Clock, agoMs = 0): string {
  return toIso(dateMs(clock, agoMs));
}

export type Zone = Pick<Clock, 'utcOffsetMin'>;

/** What a clock in that zone shows at `atMs`, counted as if it were UTC. */
export function toLocalMs(zone: Zone, atMs: number): number {
  return atMs + zone.utcOffsetMin(atMs) * MINUTE_MS;
}

/** The age of a dose from elsewhere: the lesser of what its date and the server say (T4). */
export function ageOnArrival(clock: Clock, datedMs: number, sentAgeMs?: number): number {
  const byDateMs = clock.wallMs() - datedMs;
  return byDateMs < 0 ? (sentAgeMs ?? 0) : Math.min(byDateMs, sentAgeMs ?? Infinity);
}
