import * as z from 'zod';
import type { RecordStore } from '../data/store';
import { momentNow, SECOND_MS, type Clock } from '../model';

/** The two clocks are read one after the other and tick unevenly, so less than this is noise. */
const NOISE_MS = SECOND_MS;
const SERVER_TOLERANCE_MS = 30 * SECOND_MS;

/** This pin is compared with the times of readings, which no correction moves. So none moves it. */
export const SENSOR_PAIRED = 'sensorPaired';

const marksSchema = z.object({
  pins: z.record(z.string(), z.object({ wallMs: z.number(), steadyMs: z.number() })),
  /** The steady time at which each other clock showed zero. */
  zeros: z.record(z.string(), z.object({ id: z.string(), steadyMs: z.number() })),
});

/**
 * The time of every alarm deadline, and the only place that deals with changes of the phone's clock.
 * It follows that clock forwards, since the monotonic clock can stand still in sleep, and never
 * backwards. So a change can bring an alarm sooner, but not later.
 */
export interface SteadyClock {
  nowMs(): number;
  /** Goes up when the phone's clock is set, or the phone has slept. */
  jumps(): number;
  /** The steady time of a past event. It keeps its first answer, whatever the clock does later. */
  pin(name: string, wallMs: number): number;
  /** Catches up with a time stored by an earlier run, and tells whether it was behind. */
  reach(storedMs: number): boolean;
  /**
   * Another clock has just shown that it stood at zero at `zeroWallMs`. If more time has passed by
   * it, the phone's clock was set back while the app was closed, and this one catches up.
   */
  compare(name: string, id: string, zeroWallMs: number, toleranceMs: number): void;
  compareServer(serverMs: number, roundTripMs: number): void;
  /** The server's date and time, or the phone's until the server has answered. */
  serverMs(): number;
}

export function createSteadyClock(clock: Clock, records: Pick<RecordStore, 'slot'>): SteadyClock {
  const offsetSlot = records.slot('alarms.clock', z.number());
  const marksSlot = records.slot('alarms.clockMarks', marksSchema);
  const marks = marksSlot.read() ?? { pins: {}, zeros: {} };
  const startOffsetMs = offsetSlot.read() ?? 0;
  let offsetMs = startOffsetMs;
  let last = momentNow(clock);
  let latestMs = -Infinity;
  let jumps = 0;

  function advance(byMs: number): void {
    offsetMs += Math.round(byMs);
    jumps += 1;
    marksSlot.tryWrite(marks);
    offsetSlot.tryWrite(offsetMs);
  }

  function nowMs(): number {
    const now = momentNow(clock);
    const lostMs = now.monotonicMs - last.monotonicMs - (now.wallMs - last.wallMs);
    last = now;
    if (lostMs >= NOISE_MS) advance(lostMs);
    if (lostMs <= -NOISE_MS) jumps += 1;
    latestMs = Math.max(latestMs, now.wallMs + offsetMs);
    return latestMs;
  }

  function compare(name: string, id: string, zeroWallMs: number, toleranceMs: number): void {
    nowMs();
    const held = marks.zeros[name];
    const steadyMs = zeroWallMs + offsetMs;
    if (held?.id === id && held.steadyMs - steadyMs > toleranceMs) {
      advance(held.steadyMs - steadyMs);
    } else if (held?.id !== id || steadyMs - held.steadyMs > toleranceMs) {
      marks.zeros[name] = { id, steadyMs };
      marksSlot.tryWrite(marks);
    }
  }

  return {
    nowMs,
    jumps: () => jumps,
    compare,
    compareServer(serverMs, roundTripMs) {
      const before = marks.zeros.server?.steadyMs ?? Infinity;
      compare('server', '', clock.wallMs() - serverMs, SERVER_TOLERANCE_MS + roundTripMs);
      // The phone's clock was set ahead by this much, so what is pinned is not that old.
      const aheadMs = (marks.zeros.server?.steadyMs ?? 0) - before;
      if (aheadMs <= 0) return;
      for (const [name, pin] of Object.entries(marks.pins)) {
        if (name !== SENSOR_PAIRED) pin.steadyMs = Math.min(nowMs(), pin.steadyMs + aheadMs);
      }
      advance(0);
    },
    serverMs: () => nowMs() - (marks.zeros.server?.steadyMs ?? offsetMs),

    pin(name, wallMs) {
      const held = marks.pins[name];
      if (held?.wallMs === wallMs) return held.steadyMs;
      // A time in the future was noted by an earlier run, before the clock was set back.
      const steadyMs = Math.min(
        nowMs(),
        wallMs + (wallMs > last.wallMs ? startOffsetMs : offsetMs),
      );
      marks.pins[name] = { wallMs, steadyMs };
      return steadyMs;
    },

    reach(storedMs) {
      const behindMs = storedMs - nowMs();
      if (behindMs >= NOISE_MS) advance(behindMs);
      return behindMs >= NOISE_MS;
    },
  };
}
