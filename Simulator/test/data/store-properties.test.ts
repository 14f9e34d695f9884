import {
  DAY_MS,
  recordMs,
  recordSchema,
  recordTime,
  toIso,
  toWire,
  type Stored,
  type SyncRecord,
} from '@companion/core';
import { createDice } from '@companion/simulator/testing';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { bolus, carb, createPhone, idsOf, NOW, reading } from './kit';

const atMs = fc.oneof(
  fc.integer({ min: NOW - 2 * DAY_MS, max: NOW }),
  fc.integer({ min: -DAY_MS, max: 2 * NOW }),
);
const time = fc.oneof(
  { weight: 6, arbitrary: atMs.map(toIso) },
  atMs.map((ms) => toIso(ms).replace(/\.\d+Z/, '+05:30')),
);
const text = fc.string({
  unit: fc.constantFrom(...'a:,\t\n "\\!é💉-'),
  minLength: 1,
  maxLength: 9,
});
const id = fc.oneof(
  text,
  fc.stringMatching(/^g:[a-c]{0,2}:\d{0,4}$/),
  fc.constant('x'.repeat(128)),
);
const units = fc.double({ min: 0.05, max: 25, noNaN: true });
const flag = fc.boolean();
const oneOf = (words: string) => fc.constantFrom(...words.split(' '));
const shape = (required: object, optional: object = {}) =>
  fc.record({ ...required, ...optional }, { requiredKeys: Object.keys(required) as never[] });

const DATA = {
  glucose: shape(
    {
      valueMgdl: fc.nat(2000),
      trend: oneOf('up2 up flat down down2'),
      source: oneOf('sensor meter manual'),
      takenAt: time,
    },
    { simulated: flag, trendUnknown: flag },
  ),
  basalSpan: shape(
    { startedAt: time, endedAt: time, rateUph: fc.constantFrom(0, 1e-7, 1e21), deliveredU: units },
    { percent: fc.nat(200), simulated: flag },
  ),
  bolus: shape(
    {
      suggestedU: units,
      requestedU: units,
      deliveredU: fc.constantFrom(0, 0.15),
      state: oneOf('pending delivering completed cancelled failed'),
      createdAt: time,
    },
    { finishedAt: time, carbsG: fc.nat(300), unconfirmed: flag, carbEntryId: text },
  ),
  alarm: shape(
    { level: oneOf('warning caution'), code: text, message: text, raisedAt: time },
    { acknowledgedAt: time, endedAt: time, seenBy: fc.array(text), valueMgdl: fc.integer() },
  ),
  exercise: shape({ minutes: fc.constant(30), intensity: oneOf('low mid high'), startedAt: time }),
  device: shape({ kind: oneOf('patch'), serial: text, pairedAt: time, state: oneOf('active') }),
};

const record = fc
  .oneof(
    ...Object.entries(DATA).map(([type, data]) =>
      shape(
        { type: fc.constant(type), id, updatedAt: time, data },
        { revision: fc.nat(2 ** 31 - 1) },
      ),
    ),
  )
  .map((fields) => recordSchema.parse({ ...fields, deleted: false }));

const byId = (a: SyncRecord, b: SyncRecord) => (a.id < b.id ? -1 : 1);

it('reads back exactly what it stored, for any records', () => {
  const records = fc.uniqueArray(record, { selector: (one) => one.id, maxLength: 40, size: 'max' });
  const property = fc.property(records, (stored) => {
    const phone = createPhone();
    phone.open().merge(stored);
    const store = phone.open();
    const read = store.between(Object.keys(DATA) as never[], -Infinity, Infinity) as Stored[];
    expect(read.map(toWire).sort(byId)).toEqual([...stored].sort(byId));
    expect(store.health.getState().setAside).toBe(0);
  });
  fc.assert(property, { seed: 1, numRuns: 150 });
});

it('S6: gives only records within their schema, whichever character is damaged', () => {
  const dice = createDice(2);
  for (let run = 0; run < 1500; run += 1) {
    const phone = createPhone();
    const type = dice.pick(['glucose', 'bolus'] as const);
    phone.open().put(type, 'g:a:1', type === 'bolus' ? bolus(NOW) : reading(NOW));
    phone.damage(`${type}/`, (page) => {
      const at = dice.int(0, page.length - 1);
      return page.slice(0, at) + dice.pick(['', ...'059z-,.\t\n{']) + page.slice(at + 1);
    });
    const store = phone.open();
    const read = store.between([type], -Infinity, Infinity);
    for (const one of read) expect(recordSchema.parse(one)).toEqual(toWire(one));
    expect(read.length + store.health.getState().setAside).toBeGreaterThan(0);
  }
});

it('agrees with a plain map through edits, moves, failing writes and restarts', () => {
  for (let seed = 0; seed < 60; seed += 1) {
    const dice = createDice(seed);
    const phone = createPhone();
    const model = new Map<string, Stored<'carb'>['data']>();
    let store = phone.open();
    for (let step = 0; step < 40; step += 1) {
      const key = `c${dice.int(0, 5)}`;
      const data = carb(NOW - dice.pick([0, 1, 2, 40]) * DAY_MS - dice.int(0, 1), step);
      phone.disk.writesLeft = dice.chance(40) ? dice.int(0, 3) : Infinity;
      const action = dice.pick(['restart', 'upload', 'remove', 'put', 'put', 'put']);
      try {
        if (action === 'restart') store = phone.open();
        else if (action === 'upload')
          store.markSent(store.outbox(2).map((sent) => ({ record: sent })));
        else if (action === 'remove') {
          store.remove('carb', key);
          model.delete(key);
        } else model.set(key, store.put('carb', key, data).data);
      } catch (error) {
        expect(phone.disk.writesLeft, String(error)).toBeLessThan(0);
      }
      const held = store.between(['carb'], -Infinity, Infinity);
      expect(idsOf(held).sort()).toEqual([...model.keys()].sort());
      expect(new Map(held.map((one) => [one.id, one.data]))).toEqual(model);
    }

    const paged: Stored[] = [];
    for (let beforeMs = Infinity; ;) {
      const page = store.newest(['carb', 'bolus'], beforeMs, dice.int(1, 3));
      expect(page.length > 0).toBe(paged.length < model.size);
      if (page.length === 0) break;
      paged.push(...page);
      beforeMs = recordMs(page.at(-1)!);
    }
    const times = [...model.values()].map((entry) => entry.takenAt);
    expect(paged.map(recordTime)).toEqual(times.sort().reverse());
  }
});
