import type { Clock } from './clock';

/** A moment in this run of the app, on both clocks. */
export interface Moment {
  readonly wallMs: number;
  readonly monotonicMs: number;
}

export function momentNow(clock: Clock): Moment {
  return { wallMs: clock.wallMs(), monotonicMs: clock.monotonicMs() };
}

/**
 * Time since `moment` on whichever clock shows more, for things that must expire: the wall clock
 * can be set back, and the monotonic clock can stand still while the phone sleeps.
 */
export function elapsedSince(clock: Clock, moment: Moment): number {
  return Math.max(clock.wallMs() - moment.wallMs, clock.monotonicMs() - moment.monotonicMs);
}
