import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { fill, kinds, outdated, paired, said, value, wearing } from './support';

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
      reading: { ageMs: 15 * MINUTE_MS, source: 'manual' },
      prefillU: 1,
    });
    expect(bench.propose({ glucose: ' ' })).toMatchObject({
      glucoseMgdl: undefined,
      prefillU: undefined,
    });
    expect(bench.propose({ glucose: '280' })).toMatchObject({
      reading: undefined,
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
      reading: { ageMs: expect.closeTo(62_000, -4) },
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
    expect(bench.propose()).toMatchObject({ reading: { trend: 'down' }, notices: [] });
    await sense(78, { rateMgdlPerMin: -3 });
    expect(bench.calculator.openDraft().view().reading?.trend).toBe('down2');
    const fall = 'Your glucose is falling fast. The suggestion is not lowered for that.';
    expect(said(bench.review('3', { carbs: '30' }).proposal)).toEqual([fall]);
    bench.rig.engine.glucose.enterManual('80');
    expect(bench.propose()).toMatchObject({ glucoseMgdl: 80, reading: { trend: undefined } });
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

describe('sensor and finger test', () => {
  /** Sensor 280, finger 130, sensor 280, two minutes apart. */
  async function inDispute() {
    const worn = await wearing('sensor', 'meter');
    await worn.sense(280);
    await worn.bench.wait(2 * MINUTE_MS);
    worn.meter.send(130);
    await worn.bench.wait(MINUTE_MS);
    await worn.sense(280);
    return { ...worn, draft: worn.bench.calculator.openDraft() };
  }

  test('C6: the lower is used, both are shown, and one tap takes the other', async () => {
    const { draft } = await inDispute();
    const view = draft.view();
    expect(view).toMatchObject({
      texts: { glucose: '130', dose: '' },
      reading: { source: 'meter', used: true },
      offeredReadings: [{ text: '280', source: 'sensor' }],
    });
    expect(said(view)).toEqual([
      'The sensor reads 280, but the meter reads 130 mg/dL. The lower is used.',
    ]);
    draft.followReading(view.offeredReadings[0]!.key);
    expect(draft.view()).toMatchObject({
      texts: { glucose: '280', dose: '2.00' },
      offeredReadings: [{ text: '130' }],
    });
    expect(said(value(draft.review()).proposal)[0]).toMatch(/130.*280.*The higher is used/);
  });

  test('C6, C7: that choice follows the sensor, and ends with the next finger test', async () => {
    const { bench, draft, sense, meter } = await inDispute();
    draft.followReading(draft.view().offeredReadings[0]!.key);
    await sense(281);
    expect(value(draft.review()).proposal.glucoseMgdl).toBe(281);
    meter.send(125);
    await bench.wait(5000);
    expect(await draft.confirm(1)).toEqual(outdated('Your glucose has changed.'));
    expect(draft.view().texts).toMatchObject({ glucose: '125', dose: '' });
  });

  test.each([
    [110, '410', 110],
    [80, '100', 100],
    [80, '101', 80],
    [200, '240', 240],
    [200, '241', 200],
    [280, '130', 130],
  ])('C6: sensor %d, and then %s typed on Home: %d is used', async (sensed, typed, used) => {
    const { bench, sense } = await wearing('sensor');
    await sense(sensed);
    value(bench.rig.engine.glucose.enterManual(typed));
    expect(bench.propose().glucoseMgdl).toBe(used);
  });

  test('C6, C7: a review falls when the lower reading grows too old', async () => {
    const { bench, draft } = await inDispute();
    await bench.wait(12 * MINUTE_MS);
    value(fill(draft, { carbs: '10' }).review());
    await bench.wait(2 * MINUTE_MS);
    expect(await draft.confirm(1)).toEqual(outdated('Your glucose has changed.'));
    expect(draft.view()).toMatchObject({ texts: { glucose: '280' }, offeredReadings: [] });
  });

  test('C6: a flagged reading disputes nothing, and is shown with its reason', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(110, { flag: 'calibration' });
    value(bench.rig.engine.glucose.enterManual('230'));
    expect([bench.propose().prefillU, kinds(bench.propose())]).toEqual([1, ['readingNotUsed']]);
  });
});

describe('a glucose typed in the form', () => {
  const typedReadings = ({ rig }: Awaited<ReturnType<typeof paired>>) =>
    rig.engine.glucose.recent().filter(({ reading }) => reading.source === 'manual');

  test('C6: it wins, with the reading that contradicts it in view', async () => {
    const { bench, sense } = await wearing('sensor');
    await sense(110);
    const proposal = bench.propose({ glucose: '410' });
    expect([proposal.prefillU, said(proposal)]).toEqual([
      4.6,
      ['The sensor reads 110, but you typed 410 mg/dL. The higher is used.'],
    ]);
  });

  async function typing45() {
    const worn = await wearing('sensor');
    worn.bench.rig.network.setOnline(true);
    const caregiver = worn.bench.rig.addCaregiver();
    await worn.sense(110);
    const draft = fill(worn.bench.calculator.openDraft(), {
      carbs: '15',
      glucose: '45',
      dose: '0.1',
    });
    return { ...worn, caregiver, draft };
  }

  test.each(['saved', 'sent'])('C6: once %s, a 45 sounds for the caregiver only', async (how) => {
    const { bench, caregiver, draft } = await typing45();
    value(draft.review());
    expect(typedReadings(bench)).toEqual([]);
    for (const step of [1, 2, 2] as const) {
      value<unknown>(how === 'saved' ? draft.saveCarbs() : await draft.confirm(step));
    }
    await bench.wait(10_000);
    expect(typedReadings(bench)).toEqual([bench.rig.engine.glucose.latest()]);
    expect(typedReadings(bench)).toMatchObject([{ reading: { valueMgdl: 45 } }]);
    expect([bench.rig.speaker.log, caregiver.speaker.isSirenOn()]).toEqual([[], true]);
  });

  test('C6: it keeps its true age, and alerts even if the sensor has read since', async () => {
    const { bench, caregiver, draft, sense } = await typing45();
    await sense(110);
    value(draft.saveCarbs());
    expect(typedReadings(bench)).toMatchObject([{ ageMs: 61_000 }]);
    await bench.wait(10_000);
    expect(caregiver.notifications.log).toMatchObject([{ body: expect.stringContaining('45') }]);
    expect(caregiver.speaker.log).toHaveLength(1);
  });

  test('C6: one that cannot be read stops the save, and a refused bolus keeps none', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '15', glucose: '4' });
    expect(draft.saveCarbs()).toEqual({ ok: false, errors: { glucose: 'Enter 20 to 600 mg/dL.' } });
    value(fill(draft, { glucose: '140' }).review());
    bench.outOfRange(true);
    await bench.wait(100);
    expect((await draft.confirm(1)).ok).toBe(false);
    expect([typedReadings(bench), bench.stored('carb'), draft.view().texts.glucose]).toEqual([
      [],
      [],
      '140',
    ]);
  });

  test('C8: typing 230 shows no low on the way, and fills in no dose at 23', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '10' });
    const seen = [];
    for (const text of ['2', '23', '230']) {
      draft.type('glucose', text);
      await bench.wait(400);
      seen.push([kinds(draft.view()).includes('lowGlucose'), draft.view().texts.dose]);
    }
    expect(seen).toEqual([
      [false, ''],
      [false, ''],
      [false, '2.00'],
    ]);
    draft.type('glucose', '23');
    await bench.wait(500);
    expect(kinds(draft.view())).toEqual(['lowGlucose']);
  });

  test('C8: a low reading does not wait for a pause in typing', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { glucose: '15' });
    bench.rig.engine.glucose.enterManual('50');
    expect(kinds(draft.view())).toEqual(['lowGlucose']);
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
    draft.type('glucose', '1');
    await bench.wait(500);
    expect(kinds(draft.view())).toEqual(['lowGlucose']);
  });
});
