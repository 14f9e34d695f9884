import { DAY_MS, SECOND_MS, type Clock } from '@companion/core';
import { bootMs } from './boot-clock';

/** A longer delay overflows the timer, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const ZONE_CHECK_MS = 10 * SECOND_MS;
/** Hermes caches the UTC offset for 32 stretches of time, and joins those within 19 days. */
const UNCACHED_DATES = { count: 64, apartMs: 30 * DAY_MS };

let zoneCheckedMs = -Infinity;

/**
 * Hermes notices a new time zone only when asked about a date that is not in its cache. Asking about
 * more dates than it holds renews the cache, for the screens' dates too.
 */
export function refreshZone(): void {
  zoneCheckedMs = Date.now();
  for (let step = 1; step <= UNCACHED_DATES.count; step += 1) {
    new Date(zoneCheckedMs + step * UNCACHED_DATES.apartMs).getTimezoneOffset();
  }
}

export const clock: Clock = {
  wallMs: () => Date.now(),
  bootMs,
  monotonicMs: () => performance.now(),
  utcOffsetMin(atMs) {
    if (Math.abs(Date.now() - zoneCheckedMs) >= ZONE_CHECK_MS) refreshZone();
    return 0 - new Date(atMs).getTimezoneOffset();
  },
  after(delayMs, task) {
    let timer: ReturnType<typeof setTimeout>;
    const wait = (leftMs: number): void => {
      timer =
        leftMs > LONGEST_TIMER_MS
          ? setTimeout(() => wait(leftMs - LONGEST_TIMER_MS), LONGEST_TIMER_MS)
          : setTimeout(task, Math.ceil(leftMs));
    };
    wait(delayMs);
    return () => clearTimeout(timer);
  },
};
