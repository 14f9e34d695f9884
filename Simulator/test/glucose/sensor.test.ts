import {
  appendCrc,
  CGM_MEASUREMENT,
  CGM_SESSION_START,
  CGM_STATUS,
  DAY_MS,
  encodeCgmSessionStart,
  formatReading,
  MINUTE_MS,
} from '@companion/core';
import { describe, expect, it } from 'vitest';
import type { Central } from '../../src';
import { createWornRig, wearing } from './worn';

describe('a live sensor', () => {
  it('gives a reading on pairing, then one every five minutes, and raises no alarm in days', async () => {
    const { sensor, pair, time, stored, values, alarmCodes, rig } = createWornRig();
    sensor.setPaused(false);
    await pair('sensor');
    expect(stored()).toMatchObject([{ data: { source: 'sensor', simulated: true } }]);
    expect(stored()[0]!.id).toMatch(/^g:[a-z0-9]{6}:0$/);
    expect(rig.engine.glucose.state.getState().sensor?.link).toBe('connected');
    await time.advance(3 * DAY_MS);
    expect(values()).toHaveLength(3 * 288 + 1);
    expect(alarmCodes()).toEqual([]);
  });

  it('leaves a sent value standing for five minutes', async () => {
    const { sensor, send, time, latest } = await wearing('sensor');
    sensor.setPaused(false);
    await time.advance(4.9 * MINUTE_MS);
    await send(230);
    await time.advance(4.9 * MINUTE_MS);
    expect(latest().reading.valueMgdl).toBe(230);
    await time.advance(0.2 * MINUTE_MS);
    expect(latest().reading.valueMgdl).toBeLessThan(180);
  });

  it('counts each of several readings in one minute, and none twice when frames repeat', async () => {
    const { send, radio, time, heard } = await wearing('sensor');
    radio.frameFaultPercent = 100;
    radio.setFaults('SIM-S1', { repeated: true });
    for (const mgdl of [50, 50, 50]) await send(mgdl);
    await time.advance(5 * MINUTE_MS);
    expect(heard.map(({ reading, ageMs }) => [reading.valueMgdl, ageMs])).toEqual(
      Array(3).fill([50, 0]),
    );
  });

  it('stores every reading with the same small delay', async () => {
    const { sensor, time, stored } = await wearing('sensor');
    const sentMs: number[] = [];
    for (const gapMin of [0, 1, 5, 20, 60, 5]) {
      await time.advance(gapMin * MINUTE_MS);
      sentMs.push(time.clock.wallMs());
      sensor.send(100);
    }
    await time.advance(1000);
    expect(stored().map(({ data }) => Date.parse(data.takenAt) - 10)).toEqual(sentMs);
  });

  it.each([
    [0.9, 'flat'],
    [-0.9, 'flat'],
    [1, 'up'],
    [1.9, 'up'],
    [2, 'up2'],
    [-1, 'down'],
    [-2, 'down2'],
  ])('shows %d mg/dL a minute as %s', async (rateMgdlPerMin, trend) => {
    const { send, latest } = await wearing('sensor');
    await send(120, { rateMgdlPerMin });
    expect(latest().reading).toMatchObject({ trend });
    expect(latest().reading.trendUnknown).toBeUndefined();
  });

  it('shows no arrow when the sensor gives no rate', async () => {
    const { send, latest } = await wearing('sensor');
    await send(120, { rateMgdlPerMin: NaN });
    expect(latest().reading.trendUnknown).toBe(true);
  });

  it.each([
    [12, 0, 12, 'LOW', 'glucose_very_low'],
    [700, 0, 700, 'HIGH', 'glucose_very_high'],
    [-Infinity, 0, 19, 'LOW', 'glucose_very_low'],
    [Infinity, 0, 601, 'HIGH', 'glucose_very_high'],
    [-Infinity, 0x400a08, 19, 'LOW', 'glucose_very_low'],
    [Infinity, 0x800208, 601, 'HIGH', 'glucose_very_high'],
    [NaN, 1 << 22, 19, 'LOW', 'glucose_very_low'],
    [400, 1 << 23, 601, 'HIGH', 'glucose_very_high'],
  ])('A1: %d with status %d is stored as %d, shown as %s, and alarms', async (...row) => {
    const [mgdl, status, valueMgdl, shown, code] = row;
    const { send, values, alarmCodes, rig } = await wearing('sensor');
    await send(mgdl, { status });
    expect(values()).toEqual([valueMgdl]);
    expect(formatReading(valueMgdl, 'mg/dL')).toBe(shown);
    expect(alarmCodes()).toEqual([code]);
    expect(rig.engine.glucose.state.getState().sensor?.fault).toBeUndefined();
  });

  it('A1: error codes are not glucose, and a fault is shown until it ends', async () => {
    const { send, values, rig } = await wearing('sensor');
    const fault = () => rig.engine.glucose.state.getState().sensor?.fault;
    await send(NaN);
    await send(NaN, { status: 0x208 });
    await send(-5);
    await send(45, { status: 1 << 3 });
    expect([values(), fault()]).toEqual([[], 'The sensor reports a malfunction.']);
    await send(46, { status: 1 << 1 });
    expect([values(), fault()]).toEqual([[46], 'The sensor’s battery is low.']);
    await send(100);
    expect(fault()).toBeUndefined();
  });

  it.each([
    [1 << 10, undefined],
    [1 << 11, 'calibration'],
    [1 << 12, 'temperature'],
    [1 << 13, 'temperature'],
  ])('C6: with status %d a reading is flagged %s, and still alarms', async (status, flag) => {
    const { send, stored, alarmCodes } = await wearing('sensor');
    await send(480, { status });
    expect(stored().map(({ data }) => [data.valueMgdl, data.flag])).toEqual([[480, flag]]);
    expect(alarmCodes()).toEqual(['glucose_very_high']);
  });

  it('refuses a record without a CRC from a sensor that features one', async () => {
    const { sensor, pair, time, values } = createWornRig();
    let phone: Central | undefined;
    await pair('sensor', { ...sensor, connect: (central) => sensor.connect((phone = central)) });
    phone!.notify(CGM_MEASUREMENT, Uint8Array.of(6, 0, 120, 0, 1, 0));
    await time.advance(MINUTE_MS);
    expect(values()).toEqual([]);
  });

  it.each([
    [110, 0, []],
    [110, 2, []],
    [47, 2, ['glucose_very_low']],
  ])(
    'of 45, 44, 46 and a %d from %d minutes before pairing, only that can alarm',
    async (mgdl, ageMin, codes) => {
      const { sensor, pair, time, values, alarmCodes, rig } = createWornRig();
      for (const value of [45, 44, 46, mgdl]) {
        await time.advance(4 * MINUTE_MS);
        sensor.send(value);
      }
      await time.advance(ageMin * MINUTE_MS);
      await pair('sensor');
      await time.advance(5000);
      rig.restart();
      await time.advance(5000);
      expect([values(), alarmCodes()]).toEqual([[45, 44, 46, mgdl], codes]);
      expect(rig.engine.alerts.state.getState().stopUse).toEqual([]);
      expect(rig.notifications.log.length > 0).toBe(codes.length > 0);
    },
  );

  it.each(['wake', 'restart', 'reboot'] as const)(
    'stores no reading twice when its start time is rewritten (%s)',
    async (step) => {
      const { send, sensor, radio, time, values, bringBack, rig } = await wearing('sensor');
      for (let count = 0; count < 36; count += 1) {
        await send(100);
        await time.advance(5 * MINUTE_MS);
      }
      radio.setFaults('SIM-S1', { outOfRange: true });
      sensor.write(CGM_SESSION_START, encodeCgmSessionStart(Date.UTC(2027, 0, 6, 7), true));
      rig[step]();
      await bringBack('SIM-S1');
      await send(101);
      expect(values()).toHaveLength(37);
    },
  );

  it.each(['status', 'reading'])(
    'is given the time once when its %s asks for it',
    async (asker) => {
      const { sensor, pair, time, values } = createWornRig();
      sensor.write(CGM_SESSION_START, encodeCgmSessionStart(Date.UTC(2020, 0), true));
      sensor.send(100);
      await time.advance(5 * MINUTE_MS);
      let writes = 0;
      await pair('sensor', {
        ...sensor,
        read: (from) =>
          from === CGM_STATUS && asker === 'status'
            ? appendCrc([...sensor.read(from).subarray(0, 2), 0, 1, 0])
            : sensor.read(from),
        write(to, bytes) {
          if (to === CGM_SESSION_START) writes += 1;
          sensor.write(to, bytes);
        },
      });
      sensor.send(101, { status: asker === 'reading' ? 1 << 8 : 0 });
      await time.advance(4 * MINUTE_MS);
      expect([writes, values()]).toEqual([1, [100, 101]]);
    },
  );

  it('tells a new session that has outlasted the old one from a rewritten start', async () => {
    const { send, sensor, radio, time, values, bringBack } = await wearing('sensor');
    const sendEach = async (list) => {
      for (const mgdl of list) await send(mgdl).then(() => time.advance(5 * MINUTE_MS));
    };
    await sendEach([100, 101]);
    radio.setFaults('SIM-S1', { outOfRange: true });
    sensor.restartSession();
    await sendEach([102, 103, 104]);
    await bringBack('SIM-S1');
    expect(values()).toEqual([100, 101, 102, 103, 104]);
  });

  it('follows a new session on the same link under new ids', async () => {
    const { send, sensor, time, values, latest } = await wearing('sensor');
    for (let count = 0; count < 10; count += 1) {
      await send(100);
      await time.advance(5 * MINUTE_MS);
    }
    sensor.restartSession();
    await send(48);
    expect(values()).toEqual([...Array(10).fill(100), 48]);
    expect(latest()).toMatchObject({ reading: { valueMgdl: 48 } });
    expect(latest().ageMs).toBeLessThan(1000);
  });
});
