import { CGM_MEASUREMENT, DAY_MS, formatReading, MINUTE_MS } from '@companion/core';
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
    [NaN, 1 << 22, 19, 'LOW', 'glucose_very_low'],
    [400, 1 << 23, 601, 'HIGH', 'glucose_very_high'],
  ])('A1: %d with status %d is stored as %d, shown as %s, and alarms', async (...row) => {
    const [mgdl, status, valueMgdl, shown, code] = row;
    const { send, values, alarmCodes } = await wearing('sensor');
    await send(mgdl, { status });
    expect(values()).toEqual([valueMgdl]);
    expect(formatReading(valueMgdl, 'mg/dL')).toBe(shown);
    expect(alarmCodes()).toEqual([code]);
  });

  it('A1: error codes are not glucose, and a fault is shown until it ends', async () => {
    const { send, values, rig } = await wearing('sensor');
    const fault = () => rig.engine.glucose.state.getState().sensor?.fault;
    await send(NaN);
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
