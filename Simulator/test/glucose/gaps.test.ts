import { DAY_MS, HOUR_MS, MINUTE_MS, trustOf } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { createSimulatedSensor } from '../../src';
import { createDice, EXAMPLE_THERAPY } from '../../src/testing';
import { createWornRig, wearing } from './worn';

const minutes = (ms: number) => Math.round(ms / MINUTE_MS);

describe('backfill', () => {
  it.each([0, 5 * HOUR_MS, -5 * HOUR_MS])(
    'A6: is aged by the sensor’s offsets with the phone’s clock off by %d ms',
    async (skewMs) => {
      const { send, radio, time, heard, latest, bringBack, alarmCodes } = await wearing('sensor');
      await send(100);
      radio.setFaults('SIM-S1', { outOfRange: true });
      for (const mgdl of [310, 120, 50]) {
        await time.advance(15 * MINUTE_MS);
        await send(mgdl);
      }
      await time.advance(3 * MINUTE_MS);
      time.phone.skewMs = skewMs;
      await bringBack('SIM-S1');
      expect(heard.map(({ ageMs }) => minutes(ageMs))).toEqual([0, 33, 18, 3]);
      expect([latest().reading.valueMgdl, minutes(latest().ageMs)]).toEqual([50, 3]);
      expect(alarmCodes()).toContain('glucose_very_low');
      expect(alarmCodes()).not.toContain('glucose_very_high');
    },
  );

  it.each([
    ['awake', false],
    ['asleep', true],
  ])(
    'A6: an hour in one burst, on a phone that was %s, is history but for the newest',
    async (_, sleeps) => {
      const { send, sensor, rig, time, heard, latest, alarmCodes } = await wearing('sensor');
      await send(100);
      sensor.setHeld(true);
      if (sleeps) rig.sleep();
      for (const mgdl of [60, 52, 48, 50, 75, 90, 95, 100, 104, 108, 110, 112]) {
        await time.advance(5 * MINUTE_MS);
        sensor.send(mgdl);
      }
      rig.wake();
      sensor.setHeld(false);
      await time.advance(1000);
      expect(heard.slice(1).map(({ ageMs }) => minutes(ageMs))).toEqual([
        55, 50, 45, 40, 35, 30, 25, 20, 15, 10, 5, 0,
      ]);
      expect(heard.filter(({ historyOnly }) => historyOnly)).toHaveLength(7);
      expect([latest().reading.valueMgdl, minutes(latest().ageMs)]).toEqual([112, 0]);
      expect(alarmCodes().filter((code) => code !== 'no_reading')).toEqual([]);
    },
  );

  it('A6: a low that ends a burst alarms, even if the link is lost as it arrives', async () => {
    const { send, sensor, radio, time, alarmCodes } = await wearing('sensor');
    await send(100);
    sensor.setHeld(true);
    for (const mgdl of [80, 50]) {
      await time.advance(5 * MINUTE_MS);
      sensor.send(mgdl);
    }
    sensor.setHeld(false);
    await time.advance(15);
    radio.setFaults('SIM-S1', { outOfRange: true });
    await time.advance(0);
    expect(alarmCodes()).toEqual(['glucose_very_low']);
  });

  it('C6: a reading that was itself held up for half an hour is not fresh', async () => {
    const { send, sensor, time, latest } = await wearing('sensor');
    await send(100);
    sensor.setHeld(true);
    await send(250);
    await time.advance(30 * MINUTE_MS);
    sensor.setHeld(false);
    await time.advance(1000);
    expect([latest().reading.valueMgdl, minutes(latest().ageMs)]).toEqual([250, 30]);
  });

  it('never displaces a newer reading', async () => {
    const { send, radio, time, latest, bringBack, rig } = await wearing('sensor');
    radio.setFaults('SIM-S1', { outOfRange: true });
    await send(200);
    await time.advance(10 * MINUTE_MS);
    rig.engine.glucose.enterManual('90');
    await bringBack('SIM-S1');
    expect(latest().reading.valueMgdl).toBe(90);
    expect(rig.engine.glucose.latest('sensor')?.reading.valueMgdl).toBe(200);
  });

  it.each([182, 20])('fills the time the app was closed, in frames of %d bytes', async (bytes) => {
    const { sensor, rig, radio, time, restart, stored } = await wearing('sensor');
    radio.maxWriteBytes = bytes;
    sensor.setPaused(false);
    await time.advance(HOUR_MS);
    rig.kill();
    await time.advance(DAY_MS);
    restart();
    await time.advance(1000);
    const timesMs = stored().map(({ data }) => Date.parse(data.takenAt));
    expect(timesMs).toHaveLength(25 * 12 + 1);
    expect(new Set(timesMs.slice(1).map((atMs, at) => minutes(atMs - timesMs[at]!)))).toEqual(
      new Set([5]),
    );
  });

  it('takes only the last 15 minutes from before pairing', async () => {
    const { sensor, time, pair, values } = createWornRig();
    for (const mgdl of [101, 102, 103]) {
      sensor.send(mgdl);
      await time.advance(10 * MINUTE_MS);
    }
    await pair('sensor');
    expect(values()).toEqual([103]);
  });

  it('stores each reading once and as sent, through radio faults, kills and clock jumps', async () => {
    for (let seed = 1; seed <= 40; seed += 1) {
      const { sensor, radio, time, rig, restart, values, latest } = await wearing('sensor', seed);
      const dice = createDice(seed);
      const sent: number[] = [];
      for (let step = 0; step < 40; step += 1) {
        const fault = dice.pick(['outOfRange', 'late', 'repeated', 'reordered', 'damaged']);
        radio.setFaults('SIM-S1', { [fault]: dice.chance(40) });
        if (dice.chance(5)) time.phone.skewMs = dice.int(-5, 5) * HOUR_MS;
        let writesLeft = dice.chance(20) ? dice.int(0, 5) : Infinity;
        rig.hooks.onWrite = () => void (writesLeft-- === 0 && rig.kill());
        sent.push(100 + step);
        sensor.send(100 + step);
        await time.advance(dice.pick([5, 2000, 5 * MINUTE_MS]));
        rig.hooks.onWrite = undefined;
        if (!rig.isAlive()) restart();
      }
      const clear = { late: false, repeated: false, reordered: false, damaged: false };
      radio.setFaults('SIM-S1', { ...clear, outOfRange: false });
      await time.advance(5 * MINUTE_MS);
      expect(values().sort(), `seed ${seed}`).toEqual(sent);
      expect(latest().reading.valueMgdl, `seed ${seed}`).toBe(sent.at(-1));
    }
  });
});

describe('the age of a reading', () => {
  it.each([5 * HOUR_MS, -5 * HOUR_MS])(
    'T1: is unmoved when the date moves by %d ms',
    async (skewMs) => {
      const { send, time, latest } = await wearing('sensor');
      await send(100);
      await time.advance(10 * MINUTE_MS);
      time.phone.skewMs = skewMs;
      expect(minutes(latest().ageMs)).toBe(10);
    },
  );

  it('A6: runs from receipt, so a reading after a jump is the latest and is fresh', async () => {
    const { send, time, latest, rig } = await wearing('sensor');
    rig.engine.glucose.enterManual('140');
    time.phone.skewMs = -5 * HOUR_MS;
    await send(50);
    expect([latest().reading.valueMgdl, minutes(latest().ageMs)]).toEqual([50, 0]);
    time.phone.skewMs = 0;
    expect(latest().reading.valueMgdl).toBe(50);
  });

  it.each(['kill', 'powerOff'] as const)(
    'T2: is not made fresh by a date set back after a %s',
    async (end) => {
      const { send, time, latest, rig, radio, restart } = await wearing('sensor');
      await send(250);
      rig[end]();
      radio.setFaults('SIM-S1', { outOfRange: true });
      await time.advance(3 * HOUR_MS);
      time.phone.skewMs = -3 * HOUR_MS + 2 * MINUTE_MS;
      restart();
      rig.engine.settings.saveTherapy(EXAMPLE_THERAPY);
      expect(trustOf(latest()).isCurrent).toBe(false);
      expect(rig.engine.calculator.propose({ carbs: '10' })).toMatchObject({
        value: { suggestedU: 1 },
      });
    },
  );

  it('T1: stays sure when the app restarts', async () => {
    const { send, time, latest, restart, heard } = await wearing('sensor');
    await send(120);
    await time.advance(4 * MINUTE_MS);
    restart();
    await time.advance(1000);
    expect(latest()).toMatchObject({ ageUnproven: false, ageMs: 4 * MINUTE_MS + 1990 });
    expect(heard).toHaveLength(1);
  });
});

describe('failing storage', () => {
  const full = () => {
    throw new Error('full');
  };

  it('still announces a reading, and saves it once storage heals', async () => {
    const { send, rig, heard, latest, values } = await wearing('sensor');
    rig.hooks.onWrite = full;
    await send(50);
    expect([heard.length, latest().reading.valueMgdl]).toEqual([1, 50]);
    rig.hooks.onWrite = undefined;
    await send(55);
    expect([heard.length, values()]).toEqual([2, [50, 55]]);
  });

  it('refuses to pair or remove, and leaves the old sensor working', async () => {
    const { send, rig, pair, time, latest } = await wearing('sensor');
    rig.hooks.onWrite = full;
    const other = createSimulatedSensor({ serial: 'SIM-S2', clock: time.clock });
    expect(await pair('sensor', other)).toMatchObject({ ok: false });
    expect(rig.engine.glucose.remove('sensor')).toMatchObject({ ok: false });
    await send(77);
    expect(latest().reading.valueMgdl).toBe(77);
  });
});
