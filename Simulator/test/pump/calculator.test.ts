import { HOUR_MS, MINUTE_MS, type Proposal, type PumpCore } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { advertisementOf, createRig } from '../../src/testing';
import { paired, refusal, unpaired, value } from './bench';

const kinds = (proposal: Proposal) => proposal.notices.map(({ kind }) => kind);
const outdated = (reason: string) => refusal(`${reason} Nothing was sent. Check the dose again.`);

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

  test('C8: a low shows the result, fills in nothing and asks twice', async () => {
    const bench = await paired();
    const message = 'Glucose is low: 55, under 70 mg/dL. The formula takes nothing off for a low.';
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
      /^A recent reading is low: 60,/,
    );
    await bench.wait(16 * MINUTE_MS);
    expect(kinds(bench.propose({ glucose: '150' }))).toEqual([]);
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

  test('C11: 12.8 mmol/L and 60 g make 7.00 U', async () => {
    const bench = await paired();
    bench.rig.engine.settings.setGlucoseUnit('mmol/L');
    expect(bench.propose({ carbs: '60', glucose: '12,8' })).toMatchObject({
      glucoseMgdl: 230,
      suggestedU: 7,
    });
  });

  test('C12: without therapy settings nothing is suggested or sent', async () => {
    const rig = createRig();
    const { calculator, basal, pump } = rig.engine;
    await rig.time.until(pump.pair(advertisementOf(rig.addPatch())));
    const message = 'Enter your therapy settings first.';
    expect(calculator.block()).toEqual({ reason: 'noSettings', message });
    expect(calculator.review({ carbs: '10' }, '1')).toEqual({
      ok: false,
      errors: { form: message },
    });
    expect(await basal.saveProgram({ name: 'Day', segments: [] })).toEqual({
      ok: false,
      errors: { form: message },
    });
    const { gate } = pump as PumpCore;
    expect(gate.bolus({ suggestedU: 1, requestedU: 1 })).toEqual(refusal(message));
    expect(await gate.program({ programId: 'day', name: 'Day', segments: [] })).toEqual(
      refusal(message),
    );
    expect(pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 0 });
    expect(await rig.time.until(basal.startTemp({ percent: 0, durationMin: 30 }))).toMatchObject({
      ok: true,
    });
  });
});

describe('the dose', () => {
  test.each([
    ['', 'Enter a dose.'],
    ['0', 'The smallest dose is 0.05 U.'],
    ['1.23', 'The patch works in steps of 0.05 U: use 1.20 or 1.25.'],
    ['10.05', 'That is over your maximum bolus limit of 10.00 U.'],
  ])('C9: "%s" is refused', async (typed, dose) => {
    const { calculator } = await paired();
    expect(calculator.review({ carbs: '' }, typed)).toEqual({ ok: false, errors: { dose } });
  });

  test('C9: the smallest and the largest dose pass as typed', async () => {
    const bench = await paired();
    expect([bench.review('.05').doseU, bench.review('10').doseU]).toEqual([0.05, 10]);
  });

  test('C5: more than half again needs a second confirmation', async () => {
    const bench = await paired();
    const form = { carbs: '3', glucose: '100' };
    expect(bench.review('0.45', form).secondConfirmation).toEqual([]);
    expect(bench.review('0.05').secondConfirmation).toHaveLength(1);
    const review = bench.review('0.5', form);
    expect(review.secondConfirmation).toEqual([
      '0.50 U is more than 50% above the suggested 0.30 U.',
    ]);
    expect(bench.calculator.send(review, 1)).toEqual(
      refusal('This dose needs a second confirmation.'),
    );
    expect(bench.count('bolus')).toBe(0);
    expect(bench.calculator.send(review, 2).ok).toBe(true);
  });

  test('C5, C8: every reason for the second confirmation is given', async () => {
    const bench = await paired();
    expect(bench.review('1', { glucose: '50' }).secondConfirmation).toHaveLength(2);
  });

  test('D1: a review that the calculator did not issue sends nothing', async () => {
    const bench = await paired();
    const forged = { ...bench.review('1', { carbs: '10' }), doseU: 9 };
    expect(bench.calculator.send(forged, 2)).toEqual(refusal('Review the dose first.'));
  });

  test('D10: a dose equal to the reservoir is allowed, and one pulse more is not', async () => {
    const bench = await paired();
    bench.patch.drainTo(0.5);
    await bench.wait(100);
    expect(bench.calculator.review({ carbs: '' }, '0.55')).toEqual({
      ok: false,
      errors: { dose: 'The patch holds only 0.50 U.' },
    });
    await bench.give('0.5');
    expect(bench.last.bolus).toMatchObject({ state: 'completed', deliveredU: 0.5 });
    expect(bench.state.patch).toMatchObject({ condition: 'empty', active: false, reservoirU: 0 });
  });

  test('D10: there is no dose without an active patch', async () => {
    const bench = unpaired();
    expect(bench.calculator.block()).toEqual({ reason: 'noPatch', message: 'No patch is paired.' });
    await bench.pair();
    expect(bench.calculator.block()).toBeUndefined();
    bench.outOfRange(true);
    await bench.wait(100);
    const message = 'The patch is not active. It is not connected. Keep the phone close to it.';
    expect(bench.calculator.block()).toEqual({ reason: 'patchNotActive', message });
    expect(bench.calculator.review({ carbs: '' }, '1')).toEqual({
      ok: false,
      errors: { form: message },
    });
  });
});

describe('at send', () => {
  test('C7: a review lasts 5 minutes, on whichever clock shows more', async () => {
    const bench = await paired();
    const [first, second] = [
      bench.review('1', { carbs: '10' }),
      bench.review('1', { carbs: '10' }),
    ];
    await bench.wait(5 * MINUTE_MS);
    bench.rig.time.phone.skewMs = 1;
    expect(bench.calculator.send(first, 1)).toEqual(
      outdated('The calculation is over 5 minutes old.'),
    );
    bench.rig.time.phone.skewMs = -HOUR_MS;
    expect(bench.calculator.send(first, 1).ok).toBe(false);
    expect(bench.calculator.send(second, 1).ok).toBe(true);
  });

  test('C7: decay alone does not send the patient back', async () => {
    const bench = await paired();
    await bench.give('1');
    await bench.give('3');
    const review = bench.review('2', { carbs: '60' });
    await bench.wait(4 * MINUTE_MS);
    expect(bench.propose({ carbs: '60' }).suggestedU).toBeGreaterThan(review.proposal.suggestedU);
    expect(bench.calculator.send(review, 1).ok).toBe(true);
  });

  test('C7: review at 90, then 52 arrives', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('90');
    const review = bench.review('3', { carbs: '30' });
    await bench.wait(1000);
    bench.rig.engine.glucose.enterManual('52');
    expect(bench.calculator.send(review, 2)).toEqual(
      outdated('Glucose is low: 52, under 70 mg/dL. The formula takes nothing off for a low.'),
    );
    const duringLow = bench.review('3', { carbs: '30' });
    await bench.wait(1000);
    bench.rig.engine.glucose.enterManual('90');
    expect(bench.calculator.send(duringLow, 2)).toEqual(
      outdated('A notice for this dose no longer applies.'),
    );
  });

  test.each([
    ['200', false],
    ['280', true],
    ['290', true],
  ])('C7: review at 280, then %s arrives: sent is %s', async (next, sent) => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('280');
    const review = bench.review('2');
    await bench.wait(1000);
    bench.rig.engine.glucose.enterManual(next);
    expect(bench.calculator.send(review, 1)).toMatchObject(
      sent ? { ok: true } : outdated('The glucose reading has changed.'),
    );
  });

  test('C7: a low that deepens sends the patient back', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('69');
    const [first, second] = [1, 2].map(() => bench.review('0.05', { carbs: '60' }));
    expect(bench.calculator.send(first!, 2).ok).toBe(true);
    await bench.wait(3000);
    bench.rig.engine.glucose.enterManual('40');
    expect(bench.calculator.send(second!, 2)).toEqual(refusal(/^Glucose is low: 40/));
  });

  test('C7: the reading goes stale, or a first one arrives', async () => {
    const bench = await paired();
    const without = bench.review('1', { carbs: '10' });
    bench.rig.engine.glucose.enterManual('120');
    expect(bench.calculator.send(without, 1)).toEqual(outdated('The glucose reading has changed.'));
    await bench.wait(14 * MINUTE_MS);
    const fresh = bench.review('1', { carbs: '10' });
    await bench.wait(2 * MINUTE_MS);
    expect(bench.calculator.send(fresh, 1)).toEqual(outdated('The glucose reading has changed.'));
  });

  test('C7: a setting counts only if it changes the suggestion or the limit', async () => {
    const bench = await paired();
    const [a, b, c] = [1, 2, 3].map(() => bench.review('6', { carbs: '60' }));
    bench.settings({ carbRatio: '5' });
    expect(bench.calculator.send(a!, 1)).toEqual(outdated('Your settings have changed.'));
    bench.settings({ maxBolus: '5' });
    expect(bench.calculator.send(b!, 1)).toEqual(
      refusal('That is over your maximum bolus limit of 5.00 U.'),
    );
    bench.settings({ sensitivity: '60' });
    expect(bench.calculator.send(c!, 1).ok).toBe(true);
  });

  test('C7: another bolus sends the patient back, even one as large as an earlier one', async () => {
    const bench = await paired();
    await bench.give('0.5');
    const review = bench.review('5', { carbs: '60' });
    await bench.give('0.5');
    expect(bench.calculator.send(review, 1)).toEqual(
      outdated('Another bolus has changed active insulin.'),
    );
  });

  test('D1: nothing is queued while the patch is out of reach', async () => {
    const bench = await paired();
    const review = bench.review('1', { carbs: '10' });
    bench.outOfRange(true);
    await bench.wait(100);
    expect(bench.calculator.send(review, 1)).toEqual(refusal(/not connected/));
    bench.outOfRange(false);
    await bench.wait(MINUTE_MS);
    expect([bench.count('bolus'), bench.stored('bolus')]).toEqual([0, []]);
  });
});

describe('the meal', () => {
  async function afterFailure() {
    const bench = await paired();
    bench.patch.setFaults({ neverAcknowledges: true });
    const failedId = bench.send('4', { carbs: '40' });
    await bench.wait(11_000);
    bench.patch.setFaults({ neverAcknowledges: false });
    return { bench, failedId, grams: () => bench.stored('carb').map(({ grams }) => grams) };
  }

  test('C13: its entry stays if the bolus fails, and a second try reuses it', async () => {
    const { bench, grams } = await afterFailure();
    const before = bench.stored('carb');
    await bench.give('0.05');
    await bench.give('1', { carbs: '40' });
    expect([bench.stored('carb'), grams()]).toEqual([before, [40]]);
    await bench.give('1', { carbs: '40' });
    expect(grams()).toEqual([40, 40]);
  });

  test('C13: trying again with other carbs corrects the entry', async () => {
    const { bench, failedId, grams } = await afterFailure();
    bench.send('1', { carbs: '45', retryOf: failedId });
    expect(grams()).toEqual([45]);
  });

  test.each([
    ['45', 0],
    ['40', 30 * MINUTE_MS],
  ])('C13: %s g after %d ms is another meal', async (carbs, laterMs) => {
    const { bench, grams } = await afterFailure();
    await bench.wait(laterMs);
    bench.send('1', { carbs });
    expect(grams()).toEqual([40, Number(carbs)]);
  });

  test('D1: the gate refuses what no screen should have let through', async () => {
    const bench = await paired();
    const { gate } = bench.pump as PumpCore;
    expect(gate.bolus({ suggestedU: 1, requestedU: 1.01 })).toEqual(
      refusal('The patch cannot deliver that amount exactly.'),
    );
    for (const rateUph of [0.12, -1]) {
      const program = { programId: 'day', name: 'Day', segments: [{ startMinute: 0, rateUph }] };
      expect(await gate.program(program)).toEqual(refusal('Use a rate in steps of 0.05 U/h.'));
    }
    expect(bench.count('bolus') + bench.count('program')).toBe(0);
  });

  test('C13: no carbs make no entry, and a deleted entry stays deleted', async () => {
    const bench = await paired();
    await bench.give('0.05', { carbs: '0' });
    expect(bench.stored('carb')).toEqual([]);
    bench.outOfRange(false);
    bench.send('0.05', { carbs: '10' });
    value(bench.rig.engine.log.remove('carb', bench.last.bolus.carbEntryId!));
    bench.rig.restart();
    expect(bench.stored('carb')).toEqual([]);
  });
});
