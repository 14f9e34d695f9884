import { setImmediate as nextTurn } from 'node:timers/promises';
import { MINUTE_MS, SECOND_MS, type Role } from '@companion/core';
import { createDice, createVirtualTime, type VirtualTime } from '@companion/simulator/testing';
import { expect, onTestFinished, vi } from 'vitest';
import { clock as adaptersClock } from '@/services/clock.service';
import { value } from '../../Simulator/test/pump/bench';
import { PASSWORD, registration } from '../support/client';
import { createServedPhone, type ServedPhone, type Traffic } from './phone';

/** Heartbeats and sweeps run in real time, so they must be quick. */
export const QUICK_SERVER = { timing: { heartbeatMs: 15, sweepMs: 50 } };
/** How often, in virtual time, the phones wait to hear the server. */
const HEAR_EVERY_MS = 5 * MINUTE_MS;

/**
 * Real engines and adapters on the real server, in virtual time. That time stands still while a
 * request is under way, and the server's clock follows it. With `waitsForMark`, for a phone that
 * is its account's only writer, it also stands still until the socket has told of each upload.
 */
export function createFamily(
  url: string,
  { seed = 1, startMs = Date.now(), waitsForMark = false } = {},
) {
  const virtual = createVirtualTime(startMs);
  const { clock } = virtual;
  const random = createDice(seed);
  const phones: ServedPhone<Role>[] = [];
  const traffic: Traffic = {
    underWay: new Set(),
    beforeRequest() {
      moveServerClock();
      // What the server tells of this request must arrive before time goes on.
      heardMs = -Infinity;
      interrupt();
    },
  };
  let interrupt = () => {};
  let serverSkewMs = 0;
  let heardMs = startMs;
  vi.useFakeTimers({ toFake: ['Date', 'performance'], now: startMs });
  // The channel must be able to reconnect while time stands still.
  const realTimers = vi.spyOn(adaptersClock, 'after').mockImplementation((delayMs, task) => {
    const timer = setTimeout(task, delayMs);
    return () => clearTimeout(timer);
  });
  onTestFinished(() => {
    for (const phone of phones) phone.kill();
    realTimers.mockRestore();
    vi.useRealTimers();
  });

  function moveServerClock() {
    vi.advanceTimersByTime(Math.max(0, clock.wallMs() + serverSkewMs - Date.now()));
  }

  async function finishRequests() {
    moveServerClock();
    while (traffic.underWay.size > 0) {
      await Promise.allSettled(traffic.underWay);
      await nextTurn();
    }
  }

  async function hearServer() {
    do {
      await Promise.all(phones.map((phone) => phone.nextHeartbeat()));
    } while (waitsForMark && phones.some(({ marks }) => marks.told !== marks.pushed));
    heardMs = clock.wallMs();
    await finishRequests();
  }

  async function until<T>(promise: Promise<T>): Promise<T> {
    let isDone = false;
    const done = () => void (isDone = true);
    const ended = promise.then(done, done);
    for (await nextTurn(), await finishRequests(); !isDone; await finishRequests()) {
      const leftMs = heardMs + HEAR_EVERY_MS - clock.wallMs();
      if (leftMs <= 0) {
        await hearServer();
        continue;
      }
      let cancel = () => {};
      const interrupted = new Promise<void>((resolve) => {
        interrupt = resolve;
        cancel = clock.after(leftMs, resolve);
      });
      await virtual.until(Promise.race([ended, interrupted]), Infinity);
      cancel();
    }
    return promise;
  }

  const advance = (ms: number) => until(new Promise<void>((resolve) => clock.after(ms, resolve)));

  /** A phone with the app on it, and with whatever an earlier release stored. */
  function addPhone<R extends Role>(stored?: Record<string, string>) {
    const time: VirtualTime = { ...virtual.forAnotherPhone(), advance, until };
    const phone = createServedPhone<R>({ url, time, random, traffic, stored });
    phones.push(phone as ServedPhone<Role>);
    return phone;
  }

  const family = {
    clock,
    random,
    advance,
    until,
    addPhone,
    setServerSkew(skewMs: number) {
      serverSkewMs = skewMs;
      vi.setSystemTime(clock.wallMs() + skewMs);
    },
    /** Gives the phones up to `seconds` to make the assertion hold. */
    async within(seconds: number, assertion: () => unknown): Promise<void> {
      await advance(SECOND_MS);
      await hearServer();
      try {
        await assertion();
      } catch (error) {
        if (seconds <= 1) throw error;
        await family.within(seconds - 1, assertion);
      }
    },
    async signUp<R extends Role>(role: R) {
      const phone = addPhone<R>();
      const form = { ...registration(role), glucoseUnit: 'mg/dL', noticeAccepted: true } as const;
      value(await until(phone.account().register(form)));
      return phone;
    },
    /** Another phone on that account, once it has fetched the history. */
    async signIn({ engine: { user } }: ServedPhone<'patient'>) {
      const phone = addPhone<'patient'>();
      value(await until(phone.account().signIn({ email: user.email, password: PASSWORD })));
      await family.within(30, () =>
        expect(phone.engine.sync.state.getState().restoring).toBe(undefined),
      );
      return phone;
    },
    /** A patient with example settings and no device yet, who shares with a caregiver. */
    async start() {
      const [a, caregiver] = [await family.signUp('patient'), await family.signUp('caregiver')];
      value(a.bench.settings({}));
      const { code } = value(await until(a.engine.sharing.invite(caregiver.engine.user.email)));
      const patientId = value(await until(caregiver.engine.care.redeem(code)));
      return { a, caregiver, followed: () => caregiver.engine.care.statusOf(patientId) };
    },
  };
  return family;
}
