import { HOUR_MS, MINUTE_MS, trustOf } from '@companion/core';
import { describe, expect, it } from 'vitest';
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

it.each([
  ['the app', 'restart', undefined],
  ['the phone', 'reboot', 'ageUnsure'],
] as const)(
  'T2: after %s restarts (%s), a typed value is held back as %s',
  async (_, how, reason) => {
    const { rig, time, latest } = createWornRig();
    rig.engine.glucose.enterManual('228');
    await time.advance(MINUTE_MS);
    rig[how]();
    expect([latest().ageMs, trustOf(latest()).notDosedBecause]).toEqual([MINUTE_MS, reason]);
  },
);
