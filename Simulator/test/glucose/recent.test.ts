import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { advertisementOf } from '../../src/testing';
import { createWornRig, wearing } from './worn';

describe('the recent readings', () => {
  it('C6: are those of 15 minutes from every source, newest first, also after a restart', async () => {
    const { send, time, rig, restart } = await wearing('sensor');
    for (const mgdl of [101, 102, 103, 104]) {
      await send(mgdl);
      await time.advance(4 * MINUTE_MS);
    }
    rig.engine.glucose.enterManual('99');
    const values = () => rig.engine.glucose.recent().map(({ reading }) => reading.valueMgdl);
    expect(values()).toEqual([99, 104, 103, 102]);
    restart();
    expect(values()).toEqual([99, 104, 103, 102]);
    expect(rig.engine.glucose.trace(HOUR_MS).map(({ valueMgdl }) => valueMgdl)).toEqual([
      101, 102, 103, 104, 99,
    ]);
  });

  it.each([
    ['five minutes', 5, 108, {}, -12],
    ['a gap', 21, 108, {}, undefined],
    ['a flag', 5, 108, { flag: 'calibration' }, undefined],
    ['HIGH', 5, Infinity, {}, undefined],
  ] as const)('give the change across %s', async (_, apartMin, mgdl, extras, deltaMgdl) => {
    const { send, sensor, time, rig } = await wearing('sensor');
    await send(120);
    expect(rig.engine.glucose.change()).toBeUndefined();
    await time.advance(apartMin * MINUTE_MS);
    sensor.send(mgdl, extras);
    await time.advance(1000);
    expect(rig.engine.glucose.change()?.deltaMgdl).toBe(deltaMgdl);
  });

  it('give no change between a sensor and a typed value', async () => {
    const { send, rig } = await wearing('sensor');
    await send(120);
    rig.engine.glucose.enterManual('150');
    expect(rig.engine.glucose.change()).toBeUndefined();
  });
});

describe.each(['sensor', 'meter', 'patch', 'server'] as const)(
  'after a restart, the %s',
  (kind) => {
    async function typedThenClosed(closedMs: number, skewMs: number) {
      const worn = createWornRig(1, { online: kind === 'server' });
      const { rig, time } = worn;
      if (kind === 'patch') {
        await rig.radio.open();
        await time.until(rig.engine.pump.pair(advertisementOf(rig.addPatch())));
      } else if (kind !== 'server') await worn.pair(kind);
      if (kind === 'sensor') worn.sensor.send(230);
      await time.advance(MINUTE_MS);
      rig.engine.glucose.enterManual('228');
      await time.advance(MINUTE_MS);
      rig.kill();
      await time.advance(closedMs);
      time.phone.skewMs = skewMs;
      worn.restart();
      expect(worn.latest()).toMatchObject({ reading: { valueMgdl: 228 }, ageUnproven: true });
      await time.advance(10_000);
      return worn.latest();
    }

    it('C6: makes the age of a typed value sure', async () => {
      expect(await typedThenClosed(MINUTE_MS, 0)).toMatchObject({
        ageUnproven: false,
        ageMs: 2 * MINUTE_MS + 10_000,
      });
    });

    it('C4: never lets a clock set back make it fresh', async () => {
      const { ageUnproven, ageMs } = await typedThenClosed(3 * HOUR_MS, -3 * HOUR_MS);
      expect(ageUnproven || ageMs > 3 * HOUR_MS).toBe(true);
    });
  },
);

it('C6: with no outside clock, a typed value stays unproven after a restart', async () => {
  const { rig, time, restart, latest } = createWornRig();
  rig.engine.glucose.enterManual('228');
  restart();
  await time.advance(MINUTE_MS);
  expect(latest().ageUnproven).toBe(true);
});
