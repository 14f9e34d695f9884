import { CURRENT_TIME, formatReading, HOUR_MS, MINUTE_MS } from '@companion/core';
import { describe, expect, it } from 'vitest';
import { createSimulatedMeter, type Peripheral } from '../../src';
import { createWornRig, wearing } from './worn';

function withoutClock(meter: Peripheral): Peripheral {
  return {
    ...meter,
    read(characteristic) {
      if (characteristic === CURRENT_TIME) throw new Error('No such characteristic');
      return meter.read(characteristic);
    },
  };
}

describe('a meter', () => {
  it('is read in both units, and shows what the meter shows', async () => {
    const { send, stored } = await wearing('meter');
    await send(120);
    await send(99, { molar: true });
    expect(stored().map(({ data }) => data)).toMatchObject([
      { valueMgdl: 120, source: 'meter', trendUnknown: true, simulated: true },
      { valueMgdl: 99 },
    ]);
    expect(formatReading(99, 'mmol/L')).toBe('5.5');
  });

  it('A1: control solution and error codes are not glucose', async () => {
    const { send, values, alarmCodes, rig } = await wearing('meter');
    await send(40, { controlSolution: true });
    await send(NaN);
    await send(40, { status: 1 << 2 });
    expect([values(), alarmCodes()]).toEqual([[], []]);
    expect(rig.engine.glucose.state.getState().meter?.fault).toMatch(/sample was too small/);
  });

  it.each([
    [50, 0, 50, 'glucose_very_low'],
    [-Infinity, 0, 19, 'glucose_very_low'],
    [NaN, 1 << 6, 19, 'glucose_very_low'],
    [NaN, 1 << 5, 601, 'glucose_very_high'],
  ])('A1: %d with status %d is stored as %d and alarms', async (mgdl, status, valueMgdl, code) => {
    const { send, values, alarmCodes } = await wearing('meter');
    await send(mgdl, { status });
    expect([values(), alarmCodes()]).toEqual([[valueMgdl], [code]]);
  });

  it('A6: dates stored results by its own clock, however wrong, and fetches each once', async () => {
    const { time, radio, pair, heard, bringBack, restart } = createWornRig();
    const clock = { ...time.clock, wallMs: () => time.clock.wallMs() - 7 * HOUR_MS };
    const meter = createSimulatedMeter({ serial: 'SIM-M2', clock });
    await pair('meter', meter);
    radio.setFaults('SIM-M2', { outOfRange: true });
    meter.send(130);
    await time.advance(HOUR_MS);
    meter.send(50);
    await time.advance(2 * MINUTE_MS);
    await bringBack('SIM-M2');
    restart();
    await time.advance(2 * MINUTE_MS);
    expect(heard.map(({ ageMs }) => Math.round(ageMs / MINUTE_MS))).toEqual([62, 2]);
  });

  it('A6: a live low alarms even when the meter dates it an hour back', async () => {
    const { time, pair, latest, alarmCodes } = createWornRig();
    let aheadMs = 0;
    const clock = { ...time.clock, wallMs: () => time.clock.wallMs() + aheadMs };
    const meter = createSimulatedMeter({ serial: 'SIM-M2', clock });
    await pair('meter', meter);
    meter.send(50);
    aheadMs = HOUR_MS;
    await time.advance(5000);
    expect([latest().ageUnproven, alarmCodes()]).toEqual([true, ['glucose_very_low']]);
  });

  it('A6: without a clock, its newest stored result alarms but is not dosed from', async () => {
    const { time, radio, pair, meter, latest, bringBack, alarmCodes } = createWornRig();
    await pair('meter', withoutClock(meter));
    radio.setFaults('SIM-M1', { outOfRange: true });
    meter.send(50);
    await bringBack('SIM-M1');
    expect([latest().ageUnproven, alarmCodes()]).toEqual([true, ['glucose_very_low']]);
    meter.send(80);
    await time.advance(1000);
    expect(latest()).toMatchObject({ ageUnproven: false, reading: { valueMgdl: 80 } });
  });

  it.each([
    [5, [102]],
    [20, []],
  ])('takes a result from %d minutes before pairing as %j', async (ageMin, expected) => {
    const { time, meter, pair, values, restart } = createWornRig();
    meter.send(101);
    meter.send(102);
    await time.advance(ageMin * MINUTE_MS);
    await pair('meter');
    restart();
    await time.advance(MINUTE_MS);
    expect(values()).toEqual(expected);
  });

  it('is still heard after its count starts again', async () => {
    const { send, time, radio, values, bringBack } = await wearing('meter');
    for (const mgdl of [101, 102]) await send(mgdl);
    radio.remove('SIM-M1');
    const wiped = createSimulatedMeter({ serial: 'SIM-M1', clock: time.clock });
    wiped.send(48);
    radio.add(wiped);
    await bringBack('SIM-M1');
    expect(values().sort()).toEqual([101, 102, 48]);
  });
});

describe('manual glucose', () => {
  it('A1: is stored from the user’s unit and alarms, without touching the radio', () => {
    const { rig, stored, alarmCodes, radio } = createWornRig();
    rig.engine.settings.setGlucoseUnit('mmol/L');
    expect(rig.engine.glucose.enterManual(' 2,8 ')).toMatchObject({ ok: true });
    expect(stored()).toMatchObject([{ data: { valueMgdl: 50, source: 'manual' } }]);
    expect(stored()[0]!.data.simulated).toBeUndefined();
    expect([alarmCodes(), radio.counts.opens]).toEqual([['glucose_very_low'], 0]);
  });

  it.each(['', '19', '601', '1e2', '5.5'])('refuses “%s” in mg/dL', (text) => {
    const { rig, values } = createWornRig();
    expect(rig.engine.glucose.enterManual(text)).toMatchObject({ ok: false });
    expect(values()).toEqual([]);
  });

  it('reports a failed save, and a second try stores it once', () => {
    const { rig, heard, values } = createWornRig();
    rig.hooks.onWrite = () => {
      throw new Error('full');
    };
    expect(rig.engine.glucose.enterManual('50')).toMatchObject({ ok: false });
    expect(heard).toHaveLength(1);
    rig.hooks.onWrite = undefined;
    rig.engine.glucose.enterManual('50');
    expect(values()).toEqual([50]);
  });
});
