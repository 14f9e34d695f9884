import { HOUR_MS, MINUTE_MS, printSum, type PumpCore } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { advertisementOf, createRig, EXAMPLE_THERAPY } from '../../src/testing';
import { secondPhone } from '../pump/bench';
import { fill, kinds, paired, refusal, said, value } from './support';

describe('the suggestion', () => {
  test('C1: shows each term, and is stored with the bolus', async () => {
    const bench = await paired();
    const calculation = {
      carbsU: 6,
      correctionU: 1,
      activeU: 0,
      carbRatio: 10,
      sensitivity: 50,
      targetHigh: 180,
      glucoseTyped: true,
    };
    const meal = { carbsG: 60, glucoseMgdl: 230, suggestedU: 7, calculation };
    expect(bench.propose({ carbs: '60', glucose: '230' })).toEqual({
      ...meal,
      prefillU: 7,
      notices: [],
    });
    bench.send('6.5', { carbs: '60', glucose: '230' });
    expect(bench.stored('bolus')).toMatchObject([
      { ...meal, requestedU: 6.5, deliveredU: 0, actionHours: 4 },
    ]);
  });

  test('C2: a running bolus counts in full, then decays from its finish', async () => {
    const bench = await paired();
    bench.send('4');
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 4 });
    await bench.wait(100_000);
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 4, unconfirmedU: 0 });
    await bench.wait(60_000 + HOUR_MS);
    expect(bench.propose({ carbs: '60' }).calculation.activeU).toBeCloseTo(3, 4);
    await bench.wait(3 * HOUR_MS + 1000);
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 0 });
  });

  test('C3: shortening the action time leaves earlier boluses as they were', async () => {
    const bench = await paired();
    bench.settings({ actionHours: '6' });
    await bench.give('6');
    await bench.wait(2 * HOUR_MS);
    bench.settings({ actionHours: '2' });
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(4, 3);
    bench.settings({ actionHours: '8' });
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(4.5, 3);
  });

  test('C9: a suggestion over the maximum is shown with the limit, and not filled in', async () => {
    const bench = await paired();
    expect(bench.propose({ carbs: '100', glucose: '100' })).toMatchObject({
      prefillU: 10,
      notices: [],
    });
    expect(bench.propose({ carbs: '101', glucose: '100' })).toMatchObject({
      suggestedU: 10.1,
      prefillU: undefined,
      notices: [
        {
          kind: 'overMaximum',
          message: 'The suggestion is over your maximum bolus limit of 10.00 U.',
        },
      ],
    });
  });

  test('C10: each field gets its own message', async () => {
    const { calculator } = await paired();
    const [carbs, glucose] = ['Enter 0 to 300 g.', 'Enter 20 to 600 mg/dL.'];
    expect(calculator.propose({ carbs: '301' })).toEqual({ ok: false, errors: { carbs } });
    expect(calculator.review({ carbs: '1', glucose: '601' }, '1')).toEqual({
      ok: false,
      errors: { glucose },
    });
  });

  test('C1: a second helping is 0.00 U, and says why', async () => {
    const bench = await paired();
    await bench.give('6', { carbs: '60' });
    const proposal = bench.propose({ carbs: '30', glucose: '120' });
    expect(proposal).toMatchObject({ suggestedU: 0, prefillU: undefined });
    expect(said(proposal)).toEqual([expect.stringMatching(/is 0 because all active insulin/)]);
    expect(kinds(bench.propose({ glucose: '120' }))).toEqual([]);
  });

  test('C12: without therapy settings nothing is suggested or sent', async () => {
    const rig = createRig();
    const { calculator, basal, pump } = rig.engine;
    await rig.time.until(pump.pair(advertisementOf(rig.addPatch())));
    const message = 'Enter your therapy settings first.';
    expect(calculator.block()).toMatchObject({ code: 'noSettings', message });
    expect(calculator.review({ carbs: '10' }, '1')).toEqual({
      ok: false,
      errors: { form: message },
    });
    expect(await basal.saveProgram({ name: 'Day', segments: [] })).toEqual({
      ok: false,
      errors: { form: message },
    });
    const { gate } = pump as PumpCore;
    expect(gate.bolus({ suggestedU: 1, requestedU: 1 })).toMatchObject(refusal(message));
    expect(await gate.program({ programId: 'day', name: 'Day', segments: [] })).toMatchObject(
      refusal(message),
    );
    expect(pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 0 });
    expect(await rig.time.until(basal.startTemp({ percent: 0, durationMin: 30 }))).toMatchObject({
      ok: true,
    });
  });
});

describe('in mmol/L', () => {
  async function molar(settings = {}) {
    const bench = await paired();
    const { engine } = bench.rig;
    engine.settings.setGlucoseUnit('mmol/L');
    value(engine.settings.saveTherapy({ ...engine.settings.therapyForm(), ...settings }));
    return bench;
  }

  test.each([{}, { sensitivity: '2.8' }])('C11: 60 g at 12.8 is 7.00 U, with %j', async (set) => {
    const bench = await molar(set);
    expect(bench.propose({ carbs: '60', glucose: '12,8' })).toMatchObject({
      glucoseMgdl: 230,
      suggestedU: 7,
    });
  });

  test('C11: the example settings, entered in mmol/L, give 6.00 + 1.01 = 7.00', async () => {
    const bench = await molar({ sensitivity: '3' });
    value(bench.settings({ targetLow: '3.9', targetHigh: '10.0', sensitivity: '2.78' }));
    bench.rig.engine.glucose.enterManual('12.8');
    const proposal = bench.propose({ carbs: '60' });
    expect(proposal.prefillU).toBe(7);
    expect(printSum(proposal)).toMatchObject({ carbsU: 6, correctionU: 1.01, totalU: 7.01 });
  });

  test('C11: 12.1 over a target of 6.1 at 3 is 2.00 U, and the record keeps the figures', async () => {
    const bench = await molar({ targetHigh: '6.1', sensitivity: '3' });
    bench.send('2', { glucose: '12.1' });
    bench.rig.engine.settings.setGlucoseUnit('mg/dL');
    bench.rig.restart();
    expect(bench.stored('bolus')).toMatchObject([
      {
        glucoseMgdl: 218,
        suggestedU: 2,
        calculation: {
          glucoseUnit: 'mmol/L',
          glucoseMgdl: 217.8,
          targetHigh: 109.8,
          sensitivity: 54,
        },
      },
    ]);
    expect(bench.rig.engine.settings.therapyForm().targetHigh).toBe('110');
  });

  test('C11: a sensitivity of 0.75 is shown and used as 0.75', async () => {
    const bench = await molar({ sensitivity: '0.75' });
    expect(bench.rig.engine.settings.therapyForm().sensitivity).toBe('0.75');
    expect(bench.propose({ glucose: '13' })).toMatchObject({
      suggestedU: 4,
      calculation: { sensitivity: 13.5 },
    });
  });

  test('C8, C11: 75 mg/dL under a low target of 4.2 is held back, and not called lower', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('75');
    bench.rig.engine.settings.setGlucoseUnit('mmol/L');
    value(bench.settings({ targetLow: '4.2', targetHigh: '10', sensitivity: '3' }));
    const proposal = bench.propose({ carbs: '30' });
    expect(proposal.prefillU).toBeUndefined();
    expect(said(proposal)).toEqual([
      expect.stringMatching(/^Your glucose is at your low target: 4.2 mmol.L\./),
    ]);
  });
});

describe('insulin that the phone is unsure of', () => {
  async function offOvernight() {
    const bench = await paired();
    await bench.give('6');
    value(await bench.until(bench.pump.removePatch()));
    bench.rig.powerOff();
    await bench.wait(9 * HOUR_MS);
    bench.rig.restart();
    await bench.pair();
    return { bench, draft: fill(bench.calculator.openDraft(), { carbs: '60', glucose: '120' }) };
  }

  test('C4: after 9 hours switched off it asks, and Yes gives 6.00 U', async () => {
    const { draft } = await offOvernight();
    const { texts, doseAgeQuestion, notices } = draft.view();
    expect([texts.dose, notices, doseAgeQuestion?.units]).toEqual(['', [], 6]);
    expect(doseAgeQuestion!.ageMs / HOUR_MS).toBeCloseTo(9, 1);
    draft.answerDoseAge(true);
    expect(draft.view()).toMatchObject({ texts: { dose: '6.00' }, doseAgeQuestion: undefined });
  });

  test('C4: without a Yes the dose counts as recent, and nothing is filled in', async () => {
    const { bench, draft } = await offOvernight();
    draft.answerDoseAge(false);
    draft.type('carbs', '90');
    const view = draft.view();
    expect([view.texts.dose, view.doseAgeQuestion, kinds(view)]).toEqual([
      '',
      undefined,
      ['doseAgeUnsure'],
    ]);
    expect(view.proposal?.suggestedU).toBe(3);
    expect(bench.calculator.openDraft().view().doseAgeQuestion).toBeDefined();
  });

  test('D6: a bolus lost with its patch is subtracted as if given, on its own line', async () => {
    const bench = await paired();
    bench.send('6', { carbs: '60' });
    await bench.wait(10_000);
    bench.outOfRange(true);
    value(await bench.until(bench.pump.removePatch()));
    bench.pump.confirmOffBody();
    await bench.pair();
    const meal = { carbs: '60', glucose: '120' };
    const same = bench.propose(meal);
    expect(same.suggestedU).toBe(0);
    expect(printSum(same).unconfirmedU + printSum(same).bolusesU).toBeCloseTo(6, 1);
    expect(printSum(same).unconfirmedU).toBeGreaterThan(5.5);

    const larger = { ...meal, carbs: '90' };
    expect(bench.propose(larger)).toMatchObject({ suggestedU: 3, prefillU: undefined });
    expect(bench.review('1', larger).secondConfirmation).toEqual([
      expect.stringMatching(/is unconfirmed. It is counted as if it was given/),
    ]);
    await bench.wait(4 * HOUR_MS + 10 * MINUTE_MS);
    expect(bench.propose(meal)).toMatchObject({ prefillU: 6, notices: [] });
  });
});

describe('other phones', () => {
  test('S10: a ratio changed elsewhere is used, and is announced until dismissed', async () => {
    const bench = await paired({ online: true });
    await bench.wait(1000);
    const other = bench.rig.addPhone();
    await bench.wait(1000);
    value(other.engine.settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '20' }));
    await bench.wait(2 * MINUTE_MS);
    expect(bench.propose({ carbs: '60' }).prefillU).toBe(3);
    bench.rig.restart();
    const { settings } = bench.rig.engine;
    expect(settings.state.getState().changedElsewhere).toEqual([
      'Carb ratio changed from 10 to 20 g/U.',
    ]);
    settings.dismissChange();
    expect(settings.state.getState().changedElsewhere).toEqual([]);
  });

  test('D16, B3: a viewer gives no bolus, and sets no maximum basal under the running rate', async () => {
    const bench = await paired({ online: true });
    await bench.runProgram({ 0: '2.5' });
    const viewer = await secondPhone(bench);
    await bench.wait(MINUTE_MS);
    expect(viewer.calculator.block()?.message).toMatch(/dosing phone/);
    expect(viewer.settings({ maxBasal: '1' })).toEqual({
      ok: false,
      errors: { maxBasal: 'A basal rate of 2.50 U/h is in force. Lower that first.' },
    });
    // Its status is out of date by the time that this change arrives, and must not undo it.
    viewer.rig.network.setOnline(false);
    await bench.runProgram({ 0: '0.5' }, 'Lower');
    value(bench.settings({ maxBasal: '1.5' }));
    viewer.rig.engine.settings.merge(bench.rig.engine.settings.unsent()!);
    viewer.rig.network.setOnline(true);
    await bench.wait(2 * MINUTE_MS);
    const changes = viewer.rig.engine.records.between(['therapyChange'], 0, Infinity);
    expect(changes.flatMap(({ data }) => data.after?.maxBasal ?? [])).toEqual([3, 1.5]);
  });

  test('S9: once a real patch is paired, the simulator neither doses nor counts', async () => {
    const simulated = await paired({ online: true });
    await simulated.give('4');
    const real = simulated.rig.addPhone();
    await simulated.wait(2 * MINUTE_MS);
    await simulated.until(real.engine.pump.removePatch());
    real.engine.pump.confirmOffBody();
    value(await simulated.until(real.engine.pump.pair(advertisementOf(real.addPatch('P-1')))));
    await simulated.wait(2 * MINUTE_MS);
    expect(value(real.engine.calculator.propose({ carbs: '60' }))).toMatchObject({
      suggestedU: 6,
      calculation: { activeU: 0 },
    });
    expect(simulated.calculator.review({ carbs: '40' }, '4').ok).toBe(false);
  });
});
