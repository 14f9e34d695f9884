import { DAY_MS, HOUR_MS, toIso, toWire } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { bolus, carb, createPhone, idsOf, NOW, reading, readingsFor } from './kit';

const MIDNIGHT = NOW - 12 * HOUR_MS;
const anything = { parse: (value: unknown) => value };

describe('damage', () => {
  function phoneWithBoluses() {
    const phone = createPhone();
    const store = phone.open();
    for (const n of [1, 2, 3]) {
      store.put('bolus', `b${n}`, bolus(NOW - (4 - n) * HOUR_MS, { deliveredU: 2.25 }));
    }
    return phone;
  }

  it.each<[string, (text: string) => string, string[]]>([
    ['a row outside its schema', (text) => text.replace('2.25', '99'), ['b2', 'b3']],
    ['a garbled row', (text) => text.replace('b2,', 'b2\u0000'), ['b1', 'b3']],
    ['a number cut short', (text) => text.slice(0, -2), ['b1', 'b2']],
    ['a missing last row', (text) => text.slice(0, text.indexOf('b3')), ['b1', 'b2']],
    ['a garbled header', (text) => `?${text}`, ['b1', 'b2', 'b3']],
    ['an emptied value', () => '', []],
  ])('S6: sets aside %s, keeps the rest and still reports it after a restart', (_, harm, left) => {
    const phone = phoneWithBoluses();
    phone.damage('bolus/', harm);
    for (let starts = 0; starts < 2; starts += 1) {
      const store = phone.open();
      expect(idsOf(store.between(['bolus'], 0, Infinity))).toEqual(left);
      expect(store.health.getState().setAside).toBe(1);
    }
  });

  it('S6: keeps the damaged text, and stops reporting it after a day', async () => {
    const phone = phoneWithBoluses();
    phone.damage('bolus/', (text) => text.replace('2.25', 'what-was-here'));
    phone.open().find('bolus', 'b1');
    await phone.time.advance(DAY_MS + 1);
    expect(phone.open().health.getState().setAside).toBe(0);
    expect([...phone.values.values()].join()).toContain('what-was-here');
  });

  it('S6: does not let a row cut short turn into a smaller dose while storage is failing', () => {
    const phone = phoneWithBoluses();
    phone.damage('bolus/', (text) => text.slice(0, -2));
    phone.disk.writesLeft = 0;
    const store = phone.open();
    store.find('bolus', 'b1');
    phone.disk.writesLeft = Infinity;
    store.put('bolus', 'b4', bolus(NOW));
    const reopened = phone.open();
    expect(idsOf(reopened.between(['bolus'], 0, Infinity))).toEqual(['b1', 'b2', 'b4']);
    expect(reopened.health.getState().setAside).toBe(1);
  });

  it('S6: loses one reading, not its day', () => {
    const phone = createPhone();
    phone.open().merge(readingsFor(1));
    phone.damage('glucose/', (text) => text.replace(/,(\d+)\n/, ',99$1\n'));
    const store = phone.open();
    expect(store.between(['glucose'], 0, Infinity)).toHaveLength(287);
    expect(store.health.getState()).toEqual({ setAside: 1, failing: false });
  });

  it.each<[string, (cells: string[]) => unknown]>([
    ['a rate', (cells) => (cells[6] = '-1')],
    ['an end', (cells) => (cells[5] = 'zzzzzzzzzz')],
    ['an id', (cells) => (cells[0] = 's'.repeat(200))],
  ])('S6: sets aside a basal span with %s out of bounds, among others like it', (_, harm) => {
    const phone = createPhone();
    const times = { startedAt: toIso(NOW), endedAt: toIso(NOW + 1000) };
    for (const id of ['s1', 's2'])
      phone.open().put('basalSpan', id, { ...times, rateUph: 1, deliveredU: 0.5 });
    phone.damage('basalSpan/', (text) => {
      const [header, first, second = ''] = text.split('\n');
      const cells = second.split(',');
      harm(cells);
      return [header, first, cells.join(), ''].join('\n');
    });
    const store = phone.open();
    expect(idsOf(store.between(['basalSpan'], 0, Infinity))).toEqual(['s1']);
    expect(store.health.getState().setAside).toBe(1);
  });

  it('finds a recent record without reading older days, and an old one too', () => {
    const phone = createPhone();
    phone.open().put('bolus', 'old', bolus(NOW - 9 * DAY_MS));
    phone.open().put('bolus', 'between', bolus(NOW - 7 * DAY_MS));
    phone.open().put('bolus', 'damaged', bolus(NOW - 5 * DAY_MS));
    phone.open().put('bolus', 'new', bolus(NOW));
    phone.damage(`bolus/${Math.floor(NOW / DAY_MS) - 5}`, () => '');
    const store = phone.open();
    expect([store.find('bolus', 'new')?.id, store.health.getState().setAside]).toEqual(['new', 0]);
    const stop = store.health.subscribe(() => (stop(), store.find('bolus', 'between')));
    expect([store.find('bolus', 'old')?.id, store.health.getState().setAside]).toEqual(['old', 1]);
  });

  it('S6: reports a damaged slot at each start until it is written anew', () => {
    const phone = createPhone();
    phone.open().slot('pump', anything).write({ open: true });
    phone.damage('slot/pump', (text) => text.slice(1));
    for (let starts = 0; starts < 2; starts += 1) {
      const store = phone.open();
      const slot = store.slot('pump', anything);
      expect([slot.read(), slot.wasDamaged()]).toEqual([undefined, true]);
      expect(store.health.getState().setAside).toBe(1);
    }
    phone.open().slot('pump', anything).write(1);
    expect(phone.open().slot('pump', anything).wasDamaged()).toBe(false);
  });
});

describe('a full storage', () => {
  function fullPhone(days: number) {
    const phone = createPhone();
    const store = phone.open();
    const oldMs = NOW - days * DAY_MS + 1;
    store.merge(readingsFor(days));
    store.put('glucose', 'g:unsynced:1', reading(oldMs));
    store.markSent([
      { record: store.put('bolus', 'old', bolus(oldMs)) },
      { record: store.put('bolus', 'recent', bolus(NOW - HOUR_MS)) },
      { record: store.put('carb', 'meal', carb(oldMs)) },
    ]);
    phone.disk.quotaChars = phone.usedChars();
    return { phone, store, count: () => phone.open().between(['glucose'], 0, Infinity).length };
  }

  it('S7: gives up the oldest synced readings for a dose, and no unsynced one', () => {
    const { phone, store, count } = fullPhone(10);
    store.put('bolus', 'dose', bolus(NOW));
    const reopened = phone.open();
    expect(idsOf(reopened.outbox(10))).toEqual(['g:unsynced:1', 'dose']);
    expect(count()).toBe(10 * 288 - 144 + 1);
    expect(reopened.find('bolus', 'old')).toBeDefined();
    expect(reopened.completeFromMs()).toBe(MIDNIGHT - 9 * DAY_MS);
  });

  it('S7: then gives up other old device records, but never the last two days or an entry', () => {
    const { phone, store } = fullPhone(4);
    phone.time.phone.skewMs = 400 * DAY_MS;
    expect(() => store.slot('big', anything).write('x'.repeat(100_000))).toThrow();
    const left = store.between(['glucose'], 0, Infinity).filter((record) => record.synced);
    expect(left).toHaveLength(2.5 * 288);
    expect(idsOf(store.between(['bolus', 'carb'], 0, Infinity))).toEqual(['meal', 'recent']);
  });

  it('does not take back from the server what it gave up', () => {
    const { store, count } = fullPhone(10);
    store.put('bolus', 'dose', bolus(NOW));
    const before = count();
    store.merge(readingsFor(10).map(toWire));
    expect(count()).toBe(before);
  });

  it('gives up nothing when storage is failing rather than full', () => {
    const { phone, store, count } = fullPhone(10);
    phone.disk.writesLeft = 0;
    expect(() => store.put('bolus', 'dose', bolus(NOW))).toThrow();
    expect([count(), store.completeFromMs()]).toEqual([10 * 288 + 1, 0]);
  });

  it('gives up only a few days when making room does not help, however often it is tried', () => {
    const { phone, store, count } = fullPhone(30);
    phone.disk.quotaChars = 0;
    for (let tries = 0; tries < 50; tries += 1) {
      expect(() => store.put('bolus', 'dose', bolus(NOW))).toThrow();
    }
    expect(count()).toBeGreaterThan(24 * 288);
  });
});
