import { HOUR_MS, type Clock, type Unsubscribe } from '@companion/core';

interface Timer {
  dueMs: number;
  task: () => void;
}

/** A phone's view of virtual time, for one run of the app. */
export interface PhoneClock extends Clock {
  /** Drops this run's timers and refuses new ones, as when the app is killed. */
  halt(): void;
  /** Stops the timers, as when the phone sleeps. */
  pause(): void;
  resume(): void;
}

export interface VirtualTime {
  /** True time, which devices and the server run on. */
  readonly clock: Clock;
  /** How far the phone's wall clock is off, and its zone. Both outlive a restart. */
  readonly phone: {
    skewMs: number;
    utcOffsetMin: number;
    /** When it was last switched on, in true time. */
    bootedMs: number;
  };
  startPhoneClock(): PhoneClock;
  /** The same true time, with a `phone` of its own. */
  forAnotherPhone(): VirtualTime;
  /** Runs every timer that falls due, and all promise callbacks after each. */
  advance(byMs: number): Promise<void>;
  /** Advances until the promise resolves or rejects, and gives its result. */
  until<T>(promise: Promise<T>, limitMs?: number): Promise<T>;
}

/** A tick queued from a microtask runs once all microtasks have, at a fraction of a timer's cost. */
function flushPromises(): Promise<void> {
  return new Promise((resolve) => void Promise.resolve().then(() => process.nextTick(resolve)));
}

function startPhoneClock(clock: Clock, phone: VirtualTime['phone']): PhoneClock {
  const waiting = new Set<Timer & { cancel?: Unsubscribe }>();
  let pausedAtMs: number | undefined;
  let halted = false;

  function arm(timer: Timer & { cancel?: Unsubscribe }): void {
    timer.cancel = clock.after(timer.dueMs - clock.wallMs(), () => {
      waiting.delete(timer);
      timer.task();
    });
  }

  return {
    wallMs: () => clock.wallMs() + phone.skewMs,
    bootMs: () => clock.wallMs() - phone.bootedMs,
    utcOffsetMin: () => phone.utcOffsetMin,
    after(delayMs, task) {
      const timer: Timer & { cancel?: Unsubscribe } = {
        dueMs: (pausedAtMs ?? clock.wallMs()) + delayMs,
        task,
        cancel: undefined,
      };
      if (!halted) waiting.add(timer);
      if (!halted && pausedAtMs === undefined) arm(timer);
      return () => void (waiting.delete(timer) && timer.cancel?.());
    },
    halt() {
      halted = true;
      for (const timer of waiting) timer.cancel?.();
      waiting.clear();
    },
    pause() {
      pausedAtMs ??= clock.wallMs();
      for (const timer of waiting) timer.cancel?.();
    },
    resume() {
      if (pausedAtMs === undefined) return;
      const sleptMs = clock.wallMs() - pausedAtMs;
      pausedAtMs = undefined;
      for (const timer of waiting) {
        timer.dueMs += sleptMs;
        arm(timer);
      }
    },
  };
}

export function createVirtualTime(startMs = Date.UTC(2027, 0, 6, 12)): VirtualTime {
  let nowMs = startMs;
  // Latest first, so the next timer to run is popped from the end.
  const timers: Timer[] = [];

  function after(delayMs: number, task: () => void): Unsubscribe {
    const timer = { dueMs: nowMs + Math.max(0, Math.ceil(delayMs)), task };
    timers.splice(timers.findLastIndex((other) => other.dueMs > timer.dueMs) + 1, 0, timer);
    return () => {
      const index = timers.lastIndexOf(timer);
      if (index >= 0) timers.splice(index, 1);
    };
  }

  async function run(endMs: number, isDone: () => boolean): Promise<void> {
    await flushPromises();
    for (let next = timers.at(-1); next && next.dueMs <= endMs; next = timers.at(-1)) {
      if (isDone()) return;
      timers.pop();
      nowMs = next.dueMs;
      next.task();
      await flushPromises();
    }
    if (!isDone()) nowMs = endMs;
  }

  async function until<T>(promise: Promise<T>, limitMs = 120_000): Promise<T> {
    let isDone = false;
    const done = (): boolean => (isDone = true);
    promise.then(done, done);
    await run(nowMs + limitMs, () => isDone);
    if (!isDone) throw new Error(`Still waiting after ${limitMs} ms of virtual time`);
    return promise;
  }

  const clock = {
    wallMs: () => nowMs,
    bootMs: () => nowMs,
    utcOffsetMin: () => 0,
    after,
  };

  function forAnotherPhone(): VirtualTime {
    const phone = { skewMs: 0, utcOffsetMin: 0, bootedMs: nowMs - HOUR_MS };
    return {
      clock,
      phone,
      startPhoneClock: () => startPhoneClock(clock, phone),
      forAnotherPhone,
      advance: (byMs) => run(nowMs + byMs, () => false),
      until,
    };
  }
  return forAnotherPhone();
}
