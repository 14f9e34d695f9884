import { LIMITS, type Clock, type Unsubscribe } from '../model';
import type { Backend } from '../ports';

/** The only use of the server's time: to tell the patient that a clock is wrong (T3). */
export interface ClockCheck {
  /** Whether the dates of phone and server surely differ by over 5 minutes. */
  isWrong(): boolean;
  stop: Unsubscribe;
}

export function checkClocks(clock: Clock, backend: Pick<Backend, 'onServerTime'>): ClockCheck {
  let heard: { serverAtBootMs: number; roundTripMs: number } | undefined;
  return {
    isWrong() {
      if (!heard) return false;
      const apartMs = Math.abs(clock.wallMs() - clock.bootMs() - heard.serverAtBootMs);
      return apartMs - heard.roundTripMs > LIMITS.clockToleranceMs;
    },
    stop: backend.onServerTime((serverMs, roundTripMs) => {
      heard = { serverAtBootMs: serverMs - clock.bootMs(), roundTripMs };
    }),
  };
}
