import { DAY_MS, SECOND_MS, type Clock, type Unsubscribe } from '@companion/core';
import { bootMs } from './boot-clock';

/** A longer delay overflows the timer, which then fires at once. */
const LONGEST_TIMER_MS = 2 ** 31 - 1;

const ZONE_CHECK_MS = 10 * SECOND_MS;
/** Hermes caches the UTC offset for 32 stretches of time, and joins those within 19 days. */
const UNCACHED_DATES = { count: 64, apartMs: 30 * DAY_MS };

/** For each timer that is waiting, the function that arms it. */
const waiting = new Set<() => void>();
let dateAtBootMs = 0;
let zoneCheckedMs = -Infinity;

/**
 * Hermes notices a new time zone only when asked about a date that is not in its cache. Asking about
 * more dates than it holds renews the cache, for the screens' dates too.
 */
function refreshZone(): void {
  zoneCheckedMs = Date.now();
  for (let step = 1; step <= UNCACHED_DATES.count; step += 1) {
    new Date(zoneCheckedMs + step * UNCACHED_DATES.apartMs).getTimezoneOffset();
  }
}

/** For a return to the foreground, by when the phone may have slept or changed its zone. */
export function wakeClock(): void {
  refreshZone();
  waiting.forEach((arm) => arm());
}

/**
 * On iOS a timer waits for a date, so setting the clock back would hold it up for as long. Whatever
 * wakes the app reads the time, so this is where timers are armed again.
 */
function readBootMs(): number {
  const nowMs = bootMs();
  if (Math.abs(Date.now() - nowMs - dateAtBootMs) > SECOND_MS) {
    dateAtBootMs = Date.now() - nowMs;
    waiting.forEach((arm) => arm());
  }
  return nowMs;
}

function after(delayMs: number, task: () => void): Unsubscribe {
  const dueMs = readBootMs() + delayMs;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function arm(): void {
    clearTimeout(timer);
    timer = setTimeout(fire, Math.min(Math.max(0, Math.ceil(dueMs - bootMs())), LONGEST_TIMER_MS));
  }

  function fire(): void {
    if (readBootMs() < dueMs) return arm();
    cancel();
    task();
  }

  function cancel(): void {
    clearTimeout(timer);
    waiting.delete(arm);
  }

  waiting.add(arm);
  arm();
  return cancel;
}

export const clock: Clock = {
  wallMs: () => Date.now(),
  bootMs: readBootMs,
  utcOffsetMin(atMs) {
    if (Math.abs(Date.now() - zoneCheckedMs) >= ZONE_CHECK_MS) refreshZone();
    return 0 - new Date(atMs).getTimezoneOffset();
  },
  after,
};
