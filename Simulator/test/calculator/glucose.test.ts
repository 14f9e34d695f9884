import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { fill, kinds, paired, said, wearing } from './support';

describe('the reading that is used', () => {
  test('C6: glucose is prefilled from a reading of at most 15 minutes', async () => {
    const bench = await paired();
    expect(bench.propose({ carbs: '10' }).notices).toEqual([
      { kind: 'noCorrection', message: 'No glucose value, so no correction is included.' },
    ]);
    bench.rig.engine.glucose.enterManual('230');
    await bench.wait(15 * MINUTE_MS);
    expect(bench.propose()).toMatchObject({
      glucoseMgdl: 230,
      glucoseAgeMs: 15 * MINUTE_MS,
      prefillU: 1,
    });
    expect(bench.propose({ glucose: ' ' })).toMatchObject({
      glucoseMgdl: undefined,
      prefillU: undefined,
    });
    expect(bench.propose({ glucose: '280' })).toMatchObject({
      glucoseAgeMs: undefined,
      suggestedU: 2,
    });
    await bench.wait(1);
    expect(kinds(bench.propose())).toEqual(['noCorrection']);
  });

  test.each([
    ['calibration', 'it needs calibration'],
    ['temperature', 'it is too hot or too cold'],
  ] as const)('C6: 480 flagged for %s is shown, and not used', async (flag, because) => {
    const { bench, sense } = await wearing('sensor');
    await sense(480, { flag });
    const view = bench.calculator.openDraft().view();
    expect(view.texts).toEqual({ carbs: '', glucose: '', dose: '' });
    expect(said(view)).toEqual([
      `The sensor reads 480 mg/dL. That is not used, because ${because}.`,
      'No glucose value, so no correction is included.',
    ]);
  });

  test('C6: an earlier good reading is used, unless the flagged one is lower', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(230);
    await sense(480, { flag: 'calibration' });
    expect(bench.propose()).toMatchObject({
      glucoseMgdl: 230,
      glucoseAgeMs: expect.closeTo(62_000, -4),
    });
    expect(kinds(bench.propose())).toEqual(['readingNotUsed']);
    await sense(150, { flag: 'calibration' });
    await sense(480, { flag: 'calibration' });
    expect(bench.propose()).toMatchObject({ glucoseMgdl: undefined, suggestedU: 0 });
    expect(said(bench.propose())[0]).toMatch(/^The sensor reads 150/);
  });

  test('C6: the form says that the sensor reads HIGH, also beside a typed value', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(Infinity);
    const high = 'The sensor reads HIGH. That is not used, because it is off the scale.';
    expect(bench.propose().glucoseMgdl).toBeUndefined();
    expect(said(bench.propose())[0]).toBe(high);
    expect(said(bench.propose({ glucose: '400' }))).toEqual([high]);
  });

  test('C6: the arrow comes with the reading, and a fast fall is said in words', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(90, { rateMgdlPerMin: -1.5 });
    expect(bench.propose()).toMatchObject({ glucoseTrend: 'down', notices: [] });
    await sense(78, { rateMgdlPerMin: -3 });
    expect(bench.calculator.openDraft().view().reading?.trend).toBe('down2');
    const fall = 'Your glucose is falling fast. The suggestion is not lowered for that.';
    expect(said(bench.review('3', { carbs: '30' }).proposal)).toEqual([fall]);
    bench.rig.engine.glucose.enterManual('80');
    expect(bench.propose()).toMatchObject({ glucoseMgdl: 80, glucoseTrend: undefined });
    expect(said(bench.propose({ glucose: '100' }))).toEqual([fall]);
  });

  test('C6: sensor 230, typed 228, restart: 228 is filled in', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(230);
    bench.rig.engine.glucose.enterManual('228');
    await bench.wait(1000);
    bench.rig.restart();
    await bench.wait(10_000);
    expect(bench.calculator.openDraft().view()).toMatchObject({
      texts: { glucose: '228', dose: '0.95' },
      notices: [],
    });
  });

  test('C6, A6: a 320 from a meter whose clock was set back is not used', async () => {
    const { bench, meter } = await wearing('meter');
    bench.rig.radio.setFaults(meter.serial, { outOfRange: true });
    await bench.wait(1000);
    meter.send(320);
    await bench.wait(65 * MINUTE_MS);
    meter.shiftClock(-HOUR_MS);
    bench.rig.radio.setFaults(meter.serial, { outOfRange: false });
    bench.rig.engine.glucose.refresh();
    await bench.wait(MINUTE_MS);
    expect(bench.rig.engine.glucose.latest()?.reading.valueMgdl).toBe(320);
    expect(bench.propose()).toMatchObject({ glucoseMgdl: undefined, suggestedU: 0 });
  });

  test('C6, A1: ketones are not glucose, and a meter that must be asked is used', async () => {
    const { bench, meter } = await wearing('meter');
    meter.sendKetones(3.2);
    await bench.wait(5000);
    expect(kinds(bench.propose())).toEqual(['noCorrection']);
    meter.setHabits({ sendsOnlyWhenAsked: true });
    meter.send(230);
    await bench.wait(MINUTE_MS);
    expect(bench.propose()).toMatchObject({ glucoseMgdl: 230, prefillU: 1 });
  });
});

describe('a low', () => {
  test('C8: a low shows the result, fills in nothing and asks twice', async () => {
    const bench = await paired();
    const message = 'Your glucose is low: 55 mg/dL. The suggestion is not lowered for that.';
    const form = { carbs: '15', glucose: '55' };
    expect(bench.propose(form)).toMatchObject({ suggestedU: 1.5, prefillU: undefined });
    expect(bench.review('1', form).secondConfirmation).toEqual([message]);
    expect(kinds(bench.propose({ glucose: '70' }))).toEqual([]);
    bench.settings({ targetLow: '60' });
    expect(kinds(bench.propose({ glucose: '69' }))).toEqual(['lowGlucose']);
    bench.settings({ targetLow: '90' });
    expect(kinds(bench.propose({ glucose: '89' }))).toEqual(['lowGlucose']);
  });

  test('C8: a typed value does not hide a fresh low reading', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('60');
    expect(bench.propose({ glucose: '150' }).notices[0]?.message).toMatch(
      /^A recent reading is low: 60 mg/,
    );
    await bench.wait(16 * MINUTE_MS);
    expect(kinds(bench.propose({ glucose: '150' }))).toEqual([]);
  });

  test.each([
    [50, { flag: 'calibration' }],
    [-Infinity, {}],
  ] as const)(
    'C8: %d with %j is not dosed from, but still holds the dose back',
    async (...sent) => {
      const { bench, sense } = await wearing('sensor');
      await sense(120);
      await sense(sent[0], sent[1]);
      const proposal = bench.propose({ carbs: '30' });
      expect(proposal).toMatchObject({ glucoseMgdl: undefined, prefillU: undefined });
      expect(said(proposal)[0]).toMatch(/^A recent reading is low and falling fast: (50|LOW)/);
      expect(kinds(proposal)).toEqual(['lowGlucose', 'readingNotUsed', 'noCorrection']);
    },
  );

  test('C8: the low stays on the form while a field cannot be read', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('55');
    const draft = fill(bench.calculator.openDraft(), { carbs: '999' });
    expect(draft.view()).toMatchObject({ proposal: undefined, texts: { glucose: '55', dose: '' } });
    expect(kinds(draft.view())).toEqual(['lowGlucose']);
    expect(kinds(fill(draft, { glucose: '1' }).view())).toEqual(['lowGlucose']);
  });
});
