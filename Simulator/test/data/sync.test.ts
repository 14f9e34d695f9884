import {
  BackendError,
  createSettings,
  createSync,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  recordTime,
  SECOND_MS,
  toIso,
  type Backend,
  type BackendFailure,
  type HistoryQuery,
  type SettingsBody,
  type SyncRecord,
  type User,
} from '@companion/core';
import { EXAMPLE_THERAPY, offlineBackend, PATIENT } from '@companion/simulator/testing';
import { describe, expect, it } from 'vitest';
import { alarm, bolus, carb, createPhone, idsOf, NOW, reading, readingsFor } from './kit';

/** Only the timing of sync is tested against this script. Its outcome is tested on the server. */
function setUp(user: User = PATIENT) {
  const phone = createPhone();
  const server = {
    fault: (() => undefined) as (call: string) => BackendFailure | undefined,
    delayMs: 100,
    calls: [] as string[],
    batches: [] as SyncRecord[][],
    log: [] as SyncRecord[],
    settings: { glucoseUnit: 'mg/dL', updatedAt: toIso(0) } as SettingsBody,
  };
  const answer = <T>(call: string, reply: () => T) =>
    new Promise<T>((resolve, reject) => {
      server.calls.push(call);
      const fault = server.fault(call);
      const value = fault ? undefined : reply();
      phone.time.clock.after(server.delayMs, () =>
        fault ? reject(new BackendError(fault, fault)) : resolve(value!),
      );
    });
  const pageOf = (all: SyncRecord[], from: number) => {
    const records = all.slice(from, from + 1000);
    return { records, cursor: `${from + records.length}`, more: from + 1000 < all.length };
  };
  const newestFirst = ({ types }: HistoryQuery) =>
    server.log
      .filter((record) => !types || types.includes(record.type))
      .sort((a, b) => (recordTime(a) < recordTime(b) ? 1 : -1));
  const backend: Backend = {
    ...offlineBackend,
    getSettings: () => answer('getSettings', () => server.settings),
    putSettings: (body) => answer('putSettings', () => (server.settings = body)),
    cursor: () => answer('cursor', () => `${server.log.length}`),
    pull: (since) => answer('pull', () => pageOf(server.log, Number(since))),
    history: (_, query) =>
      answer('history', () => pageOf(newestFirst(query), Number(query.cursor ?? 0))),
    push: (batch) =>
      answer('push', () => {
        const good = batch.filter((record) => record.id !== 'bad');
        server.batches.push(batch);
        server.log.push(...good);
        const rejected = good.length < batch.length ? [{ id: 'bad', reason: 'Not valid' }] : [];
        return { accepted: idsOf(good), rejected };
      }),
  };
  function start(restore = false) {
    const { clock } = phone;
    const records = phone.open();
    const settings = createSettings({ user, clock, records });
    const sync = createSync({ user, clock, records, settings, backend, restore });
    return { records, settings, sync, state: sync.state.getState };
  }
  return { phone, server, start, advance: phone.time.advance };
}

describe('uploading', () => {
  it('sends a new record within a second, and marks it only when the server has answered', async () => {
    const { start, advance, server } = setUp();
    const { records, state } = start();
    await advance(SECOND_MS);
    server.delayMs = 5 * SECOND_MS;
    records.put('carb', 'c', carb(NOW));
    await advance(SECOND_MS);
    expect(server.batches).toEqual([
      [{ type: 'carb', id: 'c', updatedAt: toIso(NOW + 1000), deleted: false, data: carb(NOW) }],
    ]);
    expect(state().unsynced).toBe(1);
    await advance(5 * SECOND_MS);
    expect(state()).toEqual({ offline: false, unsynced: 0, lastSyncAtMs: NOW + 6250 });
  });

  it('sends few of a running bolus’s pulses, and its end at once', async () => {
    const { start, advance, server } = setUp();
    const { records } = start();
    for (let pulse = 0; pulse < 80; pulse += 1) {
      records.put('bolus', 'b', bolus(NOW, { state: 'delivering', deliveredU: pulse / 20 }));
      await advance(2 * SECOND_MS);
    }
    records.put('bolus', 'b', bolus(NOW));
    await advance(SECOND_MS);
    expect(server.batches.length).toBeLessThan(22);
    expect(server.log.at(-1)).toMatchObject({ revision: 81, data: { state: 'completed' } });
  });

  it('keeps a record unsynced that changed during its upload', async () => {
    const { start, advance, server } = setUp();
    const { records } = start();
    await advance(SECOND_MS);
    records.put('carb', 'c', carb(NOW, 10));
    await advance(300);
    records.put('carb', 'c', carb(NOW, 20));
    await advance(100);
    expect(records.find('carb', 'c')?.synced).toBe(false);
    await advance(SECOND_MS);
    expect(server.log.map((record) => record.data)).toEqual([carb(NOW, 10), carb(NOW, 20)]);
  });

  it('A9: sends a backlog in order and in batches, behind any alarm', async () => {
    const { phone, start, advance, server } = setUp();
    const backlog = readingsFor(6);
    phone.open().putMany(backlog);
    const { records } = start();
    await advance(150);
    records.put('alarm', 'a', alarm(NOW));
    await advance(SECOND_MS);
    expect(server.batches.map((batch) => batch.length)).toEqual([500, 500, 500, 229]);
    expect(server.batches[2]![0]!.id).toBe('a');
    expect(idsOf(server.log).filter((id) => id !== 'a')).toEqual(idsOf(backlog));
  });

  it('keeps a batch of large records under the size limit', async () => {
    const { phone, start, advance, server } = setUp();
    const data = alarm(NOW, {
      message: '\u0001'.repeat(500),
      seenBy: Array(20).fill('x'.repeat(128)),
    });
    phone
      .open()
      .putMany(Array.from({ length: 500 }, (_, n) => ({ type: 'alarm', id: `${n}`, data })));
    start();
    await advance(5 * SECOND_MS);
    const sizes = server.batches.map((records) => Buffer.byteLength(JSON.stringify({ records })));
    expect(Math.max(...sizes)).toBeLessThan(LIMITS.requestBytes);
    expect(server.log).toHaveLength(500);
  });

  it('S3: marks a rejected record, and lets it block no other', async () => {
    const { start, advance, server } = setUp();
    const { records, state } = start();
    records.put('carb', 'bad', carb(NOW - 1));
    records.put('carb', 'good', carb(NOW));
    await advance(HOUR_MS);
    expect(records.between(['carb'], 0, Infinity)).toMatchObject([
      { synced: false, rejected: 'Not valid' },
      { synced: true },
    ]);
    expect([server.batches.length, state().offline]).toEqual([1, false]);
  });
});

describe('a server that cannot be reached', () => {
  it.each([0, 15 * SECOND_MS])(
    'Acceptance 6: syncs within 30 s of the network’s return when requests fail after %i ms',
    async (failAfterMs) => {
      for (let outageS = 600; outageS < 630; outageS += 1) {
        const { start, advance, server } = setUp();
        const { records, state } = start();
        await advance(SECOND_MS);
        const { lastSyncAtMs } = state();
        Object.assign(server, { fault: () => 'unreachable', delayMs: failAfterMs });
        records.put('carb', 'c', carb(NOW));
        await advance(outageS * SECOND_MS);
        expect(start().state().lastSyncAtMs).toBe(lastSyncAtMs);
        expect(state()).toEqual({ offline: true, unsynced: 1, lastSyncAtMs });
        Object.assign(server, { fault: () => undefined, delayMs: 500 });
        await advance(30 * SECOND_MS);
        expect(state()).toMatchObject({ offline: false, unsynced: 0 });
      }
    },
  );

  it('is noticed by an idle phone, which then tries only its smallest request', async () => {
    const { start, advance, server } = setUp();
    const { records, state } = start();
    await advance(SECOND_MS);
    server.fault = () => 'unreachable';
    await advance(MINUTE_MS);
    expect(state().offline).toBe(true);
    server.calls = [];
    records.put('glucose', 'g:a:1', reading(NOW));
    await advance(HOUR_MS);
    expect(new Set(server.calls)).toEqual(new Set(['getSettings']));
    expect(server.calls.length).toBeLessThan(310);
  });

  it('ends at once if the network returns while a request is failing', async () => {
    const { start, advance, server } = setUp();
    server.fault = () => 'unreachable';
    const { sync, state } = start();
    await advance(server.delayMs / 2);
    server.fault = () => undefined;
    sync.wake();
    await advance(SECOND_MS);
    expect(state()).toMatchObject({ offline: false, lastSyncAtMs: expect.any(Number) });
  });

  it('still fetches changes while uploads keep failing', async () => {
    const { start, advance, server } = setUp();
    const { records, state } = start();
    server.fault = (call) => (call === 'push' ? 'unreachable' : undefined);
    records.put('carb', 'c', carb(NOW));
    server.log = readingsFor(1);
    await advance(30 * SECOND_MS);
    expect(records.between(['glucose'], 0, NOW)).toHaveLength(288);
    expect(state()).toEqual({ offline: true, unsynced: 1 });
  });
});

describe('downloading', () => {
  it('does not pass a page that it could not store', async () => {
    const { phone, start, advance, server } = setUp();
    const { records } = start();
    server.log = readingsFor(2);
    phone.disk.writesLeft = 2;
    await advance(30 * SECOND_MS);
    phone.disk.writesLeft = Infinity;
    await advance(30 * SECOND_MS);
    expect(records.between(['glucose'], 0, NOW)).toHaveLength(2 * 288);
  });

  it('D11: restores newest first, and is restoring from its first state until done, across restarts', async () => {
    const { start, advance, server } = setUp();
    server.log = readingsFor(10);
    const first = start(true);
    expect(first.state().restoring).toEqual({ records: 0 });
    first.sync.stop();
    const second = start();
    await advance(450);
    second.sync.stop();
    expect(idsOf(second.records.between(['glucose'], 0, NOW))).toEqual(
      idsOf(server.log.slice(-1000)),
    );
    const third = start();
    expect(third.state().restoring).toEqual({ records: 1000 });
    await advance(SECOND_MS);
    expect(third.records.between(['glucose'], 0, NOW)).toHaveLength(2880);
    expect([third.state().restoring, start(true).state().restoring]).toEqual([
      undefined,
      undefined,
    ]);
  });

  it('S6: fetches again a bolus that was set aside', async () => {
    const { phone, start, advance } = setUp();
    const first = start();
    first.records.put('bolus', 'b', bolus(NOW));
    await advance(2 * MINUTE_MS);
    first.sync.stop();
    phone.damage('bolus/', (text) => text.replace(',4', ',?'));
    const { records } = start();
    expect(records.find('bolus', 'b')).toBeUndefined();
    await advance(SECOND_MS);
    expect(records.find('bolus', 'b')?.data).toEqual(bolus(NOW));
  });

  it('writes nothing once stopped, even when a reply is on its way', async () => {
    const { phone, start, advance, server } = setUp();
    server.log = readingsFor(1);
    const { sync } = start();
    await advance(150);
    sync.stop();
    const [writes, calls] = [phone.disk.writes, server.calls.length];
    await advance(DAY_MS);
    expect([phone.disk.writes, server.calls.length]).toEqual([writes, calls]);
  });
});

describe('settings', () => {
  it('are sent after an edit made offline and a restart', async () => {
    const { start, advance, server } = setUp();
    server.fault = () => 'unreachable';
    const first = start();
    first.settings.saveTherapy(EXAMPLE_THERAPY);
    await advance(HOUR_MS);
    first.sync.stop();
    server.fault = () => undefined;
    const { settings } = start();
    await advance(SECOND_MS);
    expect([server.settings.carbRatio, settings.unsent()]).toEqual([10, undefined]);
  });

  it('are not sent in a loop to a server that keeps losing them', async () => {
    const { start, advance, server } = setUp();
    const empty = server.settings;
    server.fault = () => void (server.settings = empty);
    start().settings.saveTherapy(EXAMPLE_THERAPY);
    await advance(30 * SECOND_MS);
    expect(server.calls.filter((call) => call === 'putSettings').length).toBeLessThan(3);
  });

  it('are all that a caregiver syncs', async () => {
    const { start, advance, server } = setUp({ ...PATIENT, role: 'caregiver' });
    const { settings, state } = start(true);
    await advance(SECOND_MS);
    settings.setGlucoseUnit('mmol/L');
    await advance(SECOND_MS);
    expect([server.settings.glucoseUnit, state().restoring]).toEqual(['mmol/L', undefined]);
    expect(new Set(server.calls)).toEqual(new Set(['getSettings', 'putSettings']));
  });
});
