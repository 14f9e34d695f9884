import { HOUR_MS, MINUTE_MS, type PumpCore } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { fill, kinds, outdated, paired, refusal, said, unpaired, value } from './support';

describe('the dose', () => {
  test.each([
    ['', 'Enter a dose.'],
    ['0', 'The smallest dose is 0.05 U.'],
    ['0.04', 'The smallest dose is 0.05 U.'],
    ['10.02', 'That is over your maximum bolus limit of 10.00 U.'],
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
    expect(bench.calculator.block()).toMatchObject({
      code: 'noPatch',
      message: 'No patch is paired.',
    });
    await bench.pair();
    expect(bench.calculator.block()).toBeUndefined();
    bench.outOfRange(true);
    await bench.wait(100);
    const message = 'The patch is not connected. Keep the phone close to it.';
    expect(bench.calculator.block()).toMatchObject({ code: 'notConnected', message });
    expect(bench.calculator.review({ carbs: '' }, '1')).toEqual({
      ok: false,
      errors: { form: message },
    });
  });

  test('D1: the gate refuses what no screen should have let through', async () => {
    const bench = await paired();
    const { gate } = bench.pump as PumpCore;
    expect(gate.bolus({ suggestedU: 1, requestedU: 1.01 })).toMatchObject(
      refusal('The patch cannot deliver that amount exactly.'),
    );
    for (const rateUph of [0.12, -1]) {
      const program = { programId: 'day', name: 'Day', segments: [{ startMinute: 0, rateUph }] };
      expect(await gate.program(program)).toMatchObject(
        refusal('Use a rate in steps of 0.05 U/h.'),
      );
    }
    expect(bench.count('bolus') + bench.count('program')).toBe(0);
  });
});

describe('the confirmations', () => {
  test('C5: the first, however often it is tapped, leads only to the second', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '3', dose: '0.5' });
    expect(await draft.confirm(1)).toEqual(refusal('Review the dose first.'));
    value(draft.review());
    expect(await draft.confirm(2)).toEqual(refusal('Review the dose first.'));
    const taps = await Promise.all([draft.confirm(1), draft.confirm(1)]);
    expect([taps.map(value), bench.stored('bolus')]).toEqual([[undefined, undefined], []]);
    expect(draft.view().confirming).toMatchObject({ confirmation: 2, review: { doseU: 0.5 } });
    const sent = await Promise.all([draft.confirm(2), draft.confirm(2)]);
    await bench.wait(MINUTE_MS);
    expect([sent.map(value), bench.givenU]).toEqual([[bench.last.id, bench.last.id], 0.5]);
  });

  test('C5, C7: changing the dose starts again, and a refusal brings the form back', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '10', dose: '2' });
    value(draft.review());
    await draft.confirm(1);
    draft.edit();
    expect((await draft.confirm(2)).ok).toBe(false);
    value(fill(draft, { dose: '1' }).review());
    expect(draft.view().confirming?.confirmation).toBe(1);
    await bench.wait(6 * MINUTE_MS);
    expect(await draft.confirm(1)).toEqual(outdated('The calculation is over 5 minutes old.'));
    expect([draft.view().confirming, bench.count('bolus')]).toEqual([undefined, 0]);
    value(draft.review());
    expect(value(await draft.confirm(1))).toBe(bench.last.id);
  });
});

describe('the form', () => {
  test('C9: a filled-in dose follows the suggestion until a key is pressed in it', async () => {
    const bench = await paired();
    const read = async (mgdl: string) => {
      await bench.wait(1000);
      bench.rig.engine.glucose.enterManual(mgdl);
    };
    await read('280');
    const draft = fill(bench.calculator.openDraft(), { carbs: '10' });
    expect(draft.view().texts.dose).toBe('3.00');
    await read('180');
    expect(draft.view().texts.dose).toBe('1.00');
    draft.type('dose', '1.5');
    await read('60');
    expect(draft.view()).toMatchObject({ texts: { dose: '1.5' }, doseTyped: true });
    expect(value(draft.review()).doseU).toBe(1.5);
    draft.followSuggestion();
    expect(draft.view().texts.dose).toBe('');
  });

  test('C9: glucose cleared, a dose of 1, 16 minutes: it is still 1', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '30', glucose: '', dose: '1' });
    await bench.wait(16 * MINUTE_MS);
    bench.rig.engine.glucose.enterManual('195');
    expect(draft.view().texts).toEqual({ carbs: '30', glucose: '', dose: '1' });
    expect(kinds(draft.view())).toEqual(['noCorrection']);
  });

  test('C6: a reading that was typed over stays on offer', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('90');
    const draft = fill(bench.calculator.openDraft(), { carbs: '10', glucose: '280' });
    expect(draft.view()).toMatchObject({
      texts: { dose: '3.00' },
      reading: { text: '90', used: false },
    });
    draft.followReading();
    expect(draft.view()).toMatchObject({
      texts: { glucose: '90', dose: '1.00' },
      reading: { used: true },
    });
  });

  test('C6, C9: a typed glucose lasts 15 minutes, and then goes with a notice', async () => {
    const bench = await paired();
    const [following, typed] = [{}, { dose: '6.5' }].map((dose) =>
      fill(bench.calculator.openDraft(), { carbs: '60', glucose: '230', ...dose }),
    );
    await bench.wait(15 * MINUTE_MS);
    expect(following!.view().texts).toEqual({ carbs: '60', glucose: '230', dose: '7.00' });
    bench.rig.time.phone.skewMs = -HOUR_MS;
    await bench.wait(1);
    expect(following!.view().texts).toEqual({ carbs: '60', glucose: '', dose: '6.00' });
    expect(typed!.view().texts.dose).toBe('6.5');
    expect(kinds(typed!.view())).toEqual(['noCorrection', 'typedGlucoseCleared']);
    typed!.type('glucose', '200');
    await bench.wait(500);
    expect(kinds(typed!.view())).toEqual([]);
  });

  test('C7: a typed glucose that expires during the review sends nothing', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { glucose: '330' });
    await bench.wait(14 * MINUTE_MS);
    const review = value(draft.review());
    await bench.wait(2 * MINUTE_MS);
    expect(bench.calculator.send(review, 1)).toEqual(
      outdated('The glucose you typed is over 15 minutes old.'),
    );
  });

  test('C9, C11: a typed glucose is never read in another unit', async () => {
    const bench = await paired();
    const draft = fill(bench.calculator.openDraft(), { carbs: '10', glucose: '30', dose: '1' });
    const review = value(draft.review());
    bench.rig.engine.settings.setGlucoseUnit('mmol/L');
    expect(draft.view().proposal?.glucoseMgdl).toBeUndefined();
    expect(said(draft.view()).at(-1)).toMatch(/unit was changed/);
    expect(bench.calculator.send(review, 2)).toEqual(outdated('Your settings have changed.'));
  });
});
