import {
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  NewerStoreError,
  recordMs,
  toIso,
  toWire,
  TREND_TYPES,
  type RecordChange,
} from '@companion/core';
import { describe, expect, it, vi } from 'vitest';
import { alarm, bolus, carb, createPhone, idsOf, NOW, reading, readingsFor } from './kit';

describe('saving', () => {
  it('S7: saves a record and its unsynced mark in one write', () => {
    const phone = createPhone();
    const store = phone.open();
    phone.disk.writesLeft = 1;
    store.put('bolus', 'b', bolus(NOW));
    expect(phone.open().outbox(10)).toMatchObject([{ id: 'b', synced: false, revision: 1 }]);
  });

  it('writes nothing for unchanged data, and refuses data that fails its schema', () => {
    const phone = createPhone();
    phone.open().put('glucose', 'g:a:1', { ...reading(NOW), trendUnknown: true });
    const store = phone.open();
    const { writes } = phone.disk;
    store.put('glucose', 'g:a:1', { trendUnknown: true, ...reading(NOW) });
    expect(() => store.put('carb', 'c', carb(NOW, 301))).toThrow();
    expect(phone.disk.writes).toBe(writes);
  });

  it('leaves the old version standing when a write is refused, and says so', () => {
    const phone = createPhone();
    const store = phone.open();
    const heard: RecordChange[] = [];
    store.put('carb', 'c', carb(NOW, 10));
    store.subscribe((changes) => heard.push(...changes));
    phone.disk.writesLeft = 0;
    expect(() => store.put('carb', 'c', carb(NOW, 20))).toThrow();
    expect([store.find('carb', 'c')?.data.grams, heard]).toEqual([10, []]);
    expect(store.health.getState().failing).toBe(true);
    phone.disk.writesLeft = Infinity;
    store.put('carb', 'c', carb(NOW, 20));
    expect(store.health.getState().failing).toBe(false);
    expect(heard).toMatchObject([{ origin: 'local', record: { data: { grams: 20 } } }]);
  });

  it('tells every listener and the saver of a save, and reports a listener that threw', () => {
    const store = createPhone().open();
    const [fault, alarms] = [new Error('A screen broke'), vi.fn()];
    const report = vi.spyOn(Promise, 'reject').mockResolvedValueOnce(undefined as never);
    store.subscribe(() => {
      throw fault;
    });
    store.subscribe(alarms);
    const record = store.put('glucose', 'g:a:1', reading(NOW, 50));
    expect(alarms.mock.calls).toEqual([[[{ record, origin: 'local' }]]]);
    expect(report).toHaveBeenCalledWith(fault);
    report.mockRestore();
  });

  it('dates an edit after the version it edits when the clock went back', () => {
    const phone = createPhone();
    const store = phone.open();
    store.put('carb', 'c', carb(NOW, 10));
    phone.time.phone.skewMs = -HOUR_MS;
    expect(store.put('carb', 'c', carb(NOW, 20)).updatedAt).toBe(toIso(NOW + 1));
  });

  it.each([0, 1, 2, 3, 4])(
    'keeps one copy of a moved entry if the app dies after %i writes',
    (n) => {
      const phone = createPhone();
      const store = phone.open();
      store.put('carb', 'other', carb(NOW - 1));
      store.put('carb', 'c', carb(NOW, 10));
      phone.disk.writesLeft = n;
      const move = () => store.put('carb', 'c', carb(NOW - 3 * DAY_MS, 20));
      if (n < 2) expect(move).toThrow();
      else move();
      const gramsIn = (opened = phone.open()) =>
        opened.between(['carb'], -Infinity, Infinity).map((entry) => entry.data.grams);
      const expected = n < 2 ? [45, 10] : [20, 45];
      expect([gramsIn(store), gramsIn()]).toEqual([expected, expected]);
      phone.disk.writesLeft = Infinity;
      expect([gramsIn(), gramsIn()]).toEqual([expected, expected]);
    },
  );

  it('keeps one copy of a reading whose time is corrected across midnight', () => {
    const store = createPhone().open();
    const midnight = NOW - 12 * HOUR_MS;
    store.put('glucose', 'g:a:1', reading(midnight - 1));
    store.put('glucose', 'g:a:1', reading(midnight + 1));
    expect(store.between(['glucose'], 0, Infinity)).toMatchObject([{ revision: 2 }]);
  });

  it('S3: keeps one copy of a device that 0.2.0 filed without a day, when it is sent again', () => {
    const phone = createPhone();
    const patch = { kind: 'patch', serial: 'SIM-1', pairedAt: toIso(NOW) } as const;
    const row = `d,1-,1,0,${NOW.toString(36)}\t{"kind":"patch","serial":"SIM-1","state":"active"}`;
    phone.values.set('user/old/device/0', `0 1\n${row}\n`);
    phone.open('old').markAllUnsynced();
    expect(phone.open('old').all('device')).toMatchObject([{ data: patch, synced: false }]);
    phone.open('old').put('device', 'd', { ...patch, state: 'removed' });
    expect(phone.open('old').all('device')).toMatchObject([{ data: { state: 'removed' } }]);
  });

  it('S4: shows no account the records or slots of another', () => {
    const phone = createPhone();
    const anything = { parse: (value: unknown) => value };
    phone.open('a').put('carb', 'c', carb(NOW));
    phone.open('a/slot').slot('x', anything).write(1);
    expect(phone.open('ab').outbox(10)).toEqual([]);
    expect(phone.open('a').slot('slot/x', anything).read()).toBeUndefined();
  });

  it('starts without reading uploaded days, and still finds an entry that was dated back', () => {
    const phone = createPhone();
    const store = phone.open();
    for (let day = 30; day >= 0; day -= 1) {
      store.put('carb', `c${day}`, carb(NOW - day * DAY_MS, 10));
      store.markSent(store.outbox(10).map((record) => ({ record })));
    }
    const reads = vi.spyOn(phone.values, 'get');
    expect(phone.open().outboxSize()).toBe(0);
    expect(reads.mock.calls.filter(([key]) => key.includes('carb'))).toHaveLength(1);
    store.put('carb', 'late', carb(NOW - 20 * DAY_MS, 10));
    store.put('carb', 'next', carb(NOW + DAY_MS, 10));
    expect(idsOf(phone.open().outbox(10))).toEqual(['late', 'next']);
  });

  it('never writes over a newer format', () => {
    const phone = createPhone();
    phone.open().put('carb', 'c', carb(NOW));
    phone.damage('format', () => '4');
    const before = new Map(phone.values);
    expect(() => phone.open()).toThrow(NewerStoreError);
    expect(phone.values).toEqual(before);
  });
});

describe('versions', () => {
  it('S3: lets the higher revision stand, whatever the times', () => {
    const store = createPhone().open();
    const failed = store.put('bolus', 'b', bolus(NOW, { state: 'failed', deliveredU: 0 }));
    const corrected = store.put('bolus', 'b', bolus(NOW));
    store.merge([{ ...toWire(failed), updatedAt: toIso(NOW + DAY_MS) }]);
    store.merge([{ ...toWire(corrected), revision: 9, deleted: true }]);
    expect(store.find('bolus', 'b')).toEqual(corrected);
    store.merge([{ ...toWire(failed), revision: 3, updatedAt: toIso(0) }]);
    expect(store.find('bolus', 'b')).toMatchObject({ revision: 3, synced: true });
  });

  it('S3: takes who saw an alarm from the server alone, whatever the revision', () => {
    const store = createPhone().open();
    const raised = toWire(store.put('alarm', 'a', alarm(NOW)));
    store.put('alarm', 'a', alarm(NOW, { acknowledgedAt: toIso(NOW) }));
    store.merge([{ ...raised, data: alarm(NOW, { seenBy: ['x'], receivedBy: ['x', 'y'] }) }]);
    const audience = { seenBy: ['x'], receivedBy: ['x', 'y'] };
    expect(store.find('alarm', 'a')).toMatchObject({
      synced: false,
      data: { ...audience, acknowledgedAt: toIso(NOW) },
    });
    const ended = store.put('alarm', 'a', alarm(NOW, { endedAt: toIso(NOW), seenBy: ['z'] }));
    expect(ended.data).toMatchObject(audience);
  });

  it('S3: keeps counting a rejected record, and sends it again once it changes', () => {
    const store = createPhone().open();
    store.markSent([{ record: store.put('bolus', 'b', bolus(NOW)), rejected: 'No' }]);
    expect(store.between(['bolus'], 0, Infinity)).toMatchObject([{ rejected: 'No' }]);
    expect(store.outboxSize()).toBe(0);
    store.put('bolus', 'b', bolus(NOW, { corrected: true }));
    expect(store.outboxSize()).toBe(1);
  });

  it('does not let an older copy bring back a deleted entry', () => {
    const store = createPhone().open();
    const entry = toWire(store.put('carb', 'c', carb(NOW)));
    store.remove('carb', 'c');
    store.merge([entry]);
    expect([store.find('carb', 'c'), store.isDeleted('carb', 'c')]).toEqual([undefined, true]);
    expect(store.outbox(10)).toMatchObject([{ id: 'c', deleted: true }]);
  });

  it('A9: puts alarms first in the outbox, then all types by time', () => {
    const store = createPhone().open();
    store.putMany([
      { type: 'glucose', id: 'fourth', data: reading(NOW - 1) },
      { type: 'alarm', id: 'first', data: alarm(NOW) },
      { type: 'glucose', id: 'second', data: reading(NOW - DAY_MS) },
      { type: 'carb', id: 'third', data: carb(NOW - 2) },
    ]);
    expect(idsOf(store.outbox(3))).toEqual(['first', 'second', 'third']);
  });
});

describe('a year of data', () => {
  const phone = createPhone();
  const filling = phone.open();
  filling.merge(readingsFor(365));
  filling.putMany(
    Array.from({ length: 365 * 48 }, (_, index) => {
      const atMs = NOW - (index + 1) * 30 * MINUTE_MS;
      const times = { startedAt: toIso(atMs), endedAt: toIso(atMs + 30 * MINUTE_MS) };
      const data = { ...times, rateUph: 0.85, deliveredU: 0.45, simulated: true };
      return { type: 'basalSpan', id: `s:0123456789abcdef:${index % 200}`, data };
    }),
  );

  it('leaves more than a quarter of a browser’s storage free', () => {
    expect(phone.usedChars()).toBeLessThan(3_750_000);
  });

  it('is opened, saved to and paged by reading a handful of keys', () => {
    phone.disk.reads = 0;
    const store = phone.open();
    store.put('glucose', 'g:new:1', reading(NOW));
    expect(store.newest(['glucose', 'basalSpan', 'carb'], Infinity, 50)).toHaveLength(50);
    expect(phone.disk.reads).toBeLessThan(12);
  });

  it('reads back whole, also what no longer fits in memory', () => {
    const store = phone.open();
    expect(store.between(['glucose'], 0, NOW)).toHaveLength(105_120);
    const [oldest] = store.between(TREND_TYPES, -Infinity, NOW - 364 * DAY_MS);
    expect(recordMs(oldest!)).toBe(NOW - 365 * DAY_MS);
    expect(store.between(['glucose'], 0, NOW - 364 * DAY_MS).map(toWire)).toEqual(
      readingsFor(365).slice(0, 288),
    );
  });
});
