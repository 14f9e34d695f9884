import type { Clock, Unsubscribe } from '@companion/core';

interface Timer {
  dueMs: number;
  task: () => void;
}

/** A phone's view of virtual time, for one run of the app. */
export interface PhoneClock extends Clock {
  /** Drops this run's timers and refuses new ones, as when the app is killed. */
  halt(): void;
}

export interface VirtualTime {
  /** True time, which devices run on. */
  readonly clock: Clock;
  /** How far the phone's wall clock is off, and its zone. Both outlive a restart. */
  readonly phone: {
    skewMs: number;
    utcOffsetMin: number;
    /** Time that its monotonic clock has missed. Add no more than has passed unobserved. */
    sleptMs: number;
  };
  /** Its monotonic clock starts at zero. */
  startPhoneClock(): PhoneClock;
  /** Runs every timer that falls due, letting promises settle after each. */
  advance(byMs: number): Promise<void>;
  /** Advances until the promise settles, and gives its result. */
  until<T>(promise: Promise<T>, limitMs?: number): Promise<T>;
}

/** A tick queued from a microtask runs once all microtasks have, at a fraction of a timer's cost. */
function settle(): Promise<void> {
  return new Promise((resolve) => queueMicrotask(() => process.nextTick(resolve)));
}

export function createVirtualTime(startMs = Date.UTC(2027, 0, 6, 12)): VirtualTime {
  let nowMs = startMs;
  // Latest first, so the next timer to run is popped from the end.
  const timers: Timer[] = [];
  const phone = { skewMs: 0, utcOffsetMin: 0, sleptMs: 0 };

  function after(delayMs: number, task: () => void): Unsubscribe {
    const timer = { dueMs: nowMs + Math.max(0, Math.ceil(delayMs)), task };
    timers.splice(timers.findLastIndex((other) => other.dueMs > timer.dueMs) + 1, 0, timer);
    return () => {
      const index = timers.indexOf(timer);
      if (index >= 0) timers.splice(index, 1);
    };
  }

  async function run(endMs: number, isDone: () => boolean): Promise<void> {
    await settle();
    for (let next = timers.at(-1); next && next.dueMs <= endMs; next = timers.at(-1)) {
      if (isDone()) return;
      timers.pop();
      nowMs = next.dueMs;
      next.task();
      await settle();
    }
    if (!isDone()) nowMs = endMs;
  }

  return {
    clock: { wallMs: () => nowMs, monotonicMs: () => nowMs, utcOffsetMin: () => 0, after },
    phone,
    startPhoneClock() {
      const bootMs = nowMs - phone.sleptMs;
      let halted = false;
      return {
        wallMs: () => nowMs + phone.skewMs,
        monotonicMs: () => nowMs - phone.sleptMs - bootMs,
        utcOffsetMin: () => phone.utcOffsetMin,
        after: (delayMs, task) => after(delayMs, () => halted || task()),
        halt() {
          halted = true;
        },
      };
    },
    advance: (byMs) => run(nowMs + byMs, () => false),
    async until(promise, limitMs = 120_000) {
      let settled = false;
      const done = (): boolean => (settled = true);
      promise.then(done, done);
      await run(nowMs + limitMs, () => settled);
      if (!settled) throw new Error(`Still waiting after ${limitMs} ms of virtual time`);
      return promise;
    },
  };
}
