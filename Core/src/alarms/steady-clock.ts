import * as z from 'zod';
import { momentNow, SECOND_MS, type Clock } from '../model';
import { attempt, type RecordStore } from '../data/store';

/** The two clocks are read one after the other and tick unevenly, so less than this is noise. */
const SET_BACK_MS = SECOND_MS;

/**
 * The time that every alarm deadline is kept in. It follows the wall clock forwards, since the
 * monotonic clock may stand still in sleep, and never backwards. So changing the phone's clock can
 * bring an alarm sooner, but not later.
 */
export interface SteadyClock {
  nowMs(): number;
  /** What the wall clock, as it is set now, shows at that steady time. */
  toWallMs(steadyMs: number): number;
  fromWallMs(wallMs: number): number;
}

export function createSteadyClock(clock: Clock, records: Pick<RecordStore, 'slot'>): SteadyClock {
  const slot = records.slot('alarms.clock', z.number());
  let offsetMs = slot.read() ?? 0;
  let last = momentNow(clock);
  let latestMs = -Infinity;

  return {
    nowMs() {
      const now = momentNow(clock);
      const lostMs = now.monotonicMs - last.monotonicMs - (now.wallMs - last.wallMs);
      last = now;
      if (lostMs >= SET_BACK_MS) {
        offsetMs += Math.round(lostMs);
        attempt(() => slot.write(offsetMs));
      }
      latestMs = Math.max(latestMs, now.wallMs + offsetMs);
      return latestMs;
    },
    toWallMs: (steadyMs) => steadyMs - offsetMs,
    fromWallMs: (wallMs) => wallMs + offsetMs,
  };
}

/** Pins a wall-clock time to steady time when it first appears, so a later change cannot move it. */
export function createAnchor(convert: (wallMs: number) => number): (wallMs: number) => number {
  let pinned: { wallMs: number; steadyMs: number } | undefined;
  return (wallMs) => {
    if (pinned?.wallMs !== wallMs) pinned = { wallMs, steadyMs: convert(wallMs) };
    return pinned.steadyMs;
  };
}
