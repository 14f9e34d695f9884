import { HOUR_MS, MINUTE_MS, type ScreenLock } from '@companion/core';
import { describe, expect, test, vi } from 'vitest';
import { advertisementOf, createRig, EXAMPLE_THERAPY } from '../../src/testing';
import { outdated, paired, refusal, value, wearing } from './support';

describe('at send', () => {
  test.each([HOUR_MS, -HOUR_MS])(
    'C7, T1: a review lasts 5 minutes, with the clock set by %d ms',
    async (skewMs) => {
      const bench = await paired();
      const first = bench.review('1', { carbs: '10' });
      await bench.wait(1);
      const second = bench.review('1', { carbs: '10' });
      await bench.wait(5 * MINUTE_MS);
      bench.rig.time.phone.skewMs = skewMs;
      expect(bench.calculator.send(first, 1)).toEqual(
        outdated('The calculation is over 5 minutes old.'),
      );
      value(bench.calculator.send(second, 1));
      await bench.wait(MINUTE_MS);
      expect(bench.givenU).toBe(1);
    },
  );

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
    expect(bench.calculator.send(review, 2)).toEqual(outdated('Your glucose has changed.'));
    const duringLow = bench.review('3', { carbs: '30' });
    await bench.wait(1000);
    bench.rig.engine.glucose.enterManual('90');
    expect(bench.calculator.send(duringLow, 2)).toEqual(outdated('Your glucose has changed.'));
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
      sent ? { ok: true } : outdated('Your glucose has changed.'),
    );
  });

  test('C7: a low that deepens sends the patient back', async () => {
    const bench = await paired();
    bench.rig.engine.glucose.enterManual('69');
    const [first, second] = [1, 2].map(() => bench.review('0.05', { carbs: '60' }));
    expect(bench.calculator.send(first!, 2).ok).toBe(true);
    await bench.wait(3000);
    bench.rig.engine.glucose.enterManual('40');
    expect(bench.calculator.send(second!, 2)).toEqual(outdated('Your glucose has changed.'));
  });

  test('C7: the reading goes stale, or a first one arrives', async () => {
    const bench = await paired();
    const without = bench.review('1', { carbs: '10' });
    bench.rig.engine.glucose.enterManual('120');
    expect(bench.calculator.send(without, 1)).toEqual(outdated('Your glucose has changed.'));
    await bench.wait(14 * MINUTE_MS);
    const fresh = bench.review('1', { carbs: '10' });
    await bench.wait(2 * MINUTE_MS);
    expect(bench.calculator.send(fresh, 1)).toEqual(outdated('Your glucose has changed.'));
  });

  test('C7: a setting counts only if it changes the suggestion or the limit', async () => {
    const bench = await paired();
    const [a, b, c] = [1, 2, 3].map(() => bench.review('6', { carbs: '60' }));
    bench.settings({ carbRatio: '5' });
    expect(bench.calculator.send(a!, 1)).toEqual(outdated('Your settings have changed.'));
    bench.settings({ maxBolus: '5' });
    expect(bench.calculator.send(b!, 1)).toMatchObject(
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
    expect(bench.calculator.send(review, 1)).toEqual(outdated('Your active insulin has changed.'));
  });

  test('D1: nothing is queued while the patch is out of reach', async () => {
    const bench = await paired();
    const review = bench.review('1', { carbs: '10' });
    bench.outOfRange(true);
    await bench.wait(100);
    expect(bench.calculator.send(review, 1)).toMatchObject({ ok: false, code: 'notConnected' });
    bench.outOfRange(false);
    await bench.wait(MINUTE_MS);
    expect([bench.count('bolus'), bench.stored('bolus')]).toEqual([0, []]);
  });

  test('D1: a review that the calculator did not issue sends nothing', async () => {
    const bench = await paired();
    const forged = { ...bench.review('1', { carbs: '10' }), doseU: 9 };
    expect(bench.calculator.send(forged, 2)).toEqual(refusal('Review the dose first.'));
  });

  test.each([
    ['a fast fall begins', 200, { rateMgdlPerMin: -3 }],
    ['the sensor flags its reading', 260, { flag: 'calibration' }],
  ] as const)('C7: the patient is sent back when %s', async (_, mgdl, extras) => {
    const { bench, sense } = await wearing('sensor');
    await sense(200);
    const review = bench.review('0.4');
    await sense(mgdl, extras);
    expect(bench.calculator.send(review, 1)).toEqual(outdated('Your glucose has changed.'));
  });
});

describe('the screen lock', () => {
  async function locked(answer: () => ReturnType<ScreenLock['ask']>) {
    const ask = vi.fn<ScreenLock['ask']>(() => Promise.resolve('unlocked'));
    const rig = createRig(1, { screenLock: { ask } });
    value(await rig.engine.settings.unlockAndSaveTherapy(EXAMPLE_THERAPY));
    const patch = rig.addPatch();
    value(await rig.time.until(rig.engine.pump.pair(advertisementOf(patch))));
    ask.mockClear().mockImplementation(answer);
    const { calculator } = rig.engine;
    async function givenU() {
      await rig.time.advance(2 * MINUTE_MS);
      return patch.panel.getState().bolusU;
    }
    return { rig, ask, calculator, givenU, review: value(calculator.review({ carbs: '10' }, '1')) };
  }
  const notUnlocked = refusal('The phone was not unlocked, so no insulin was given.');

  test('D14: two taps bring one prompt and one bolus', async () => {
    const { ask, calculator, review, givenU } = await locked(async () => 'unlocked');
    const [first, second] = await Promise.all(
      [1, 2].map(() => calculator.unlockAndSend(review, 1)),
    );
    expect(second).toEqual({ ok: true, value: value(first!) });
    expect(await calculator.unlockAndSend(review, 1)).toEqual(first);
    expect(ask.mock.calls).toEqual([['Deliver 1.00 U of insulin']]);
    expect(await givenU()).toBe(1);
  });

  test('D14: a refusal sends and saves nothing, and send cannot skip the lock', async () => {
    const { rig, calculator, review, givenU } = await locked(async () => 'refused');
    expect(await calculator.unlockAndSend(review, 1)).toEqual(notUnlocked);
    expect(calculator.send(review, 2)).toEqual(notUnlocked);
    expect(await givenU()).toBe(0);
    expect(rig.engine.records.between(['bolus', 'carb'], 0, Infinity)).toEqual([]);
  });

  test.each([
    ['is unavailable', () => Promise.resolve('unavailable' as const)],
    ['fails', () => Promise.reject(new Error('No activity'))],
  ])('D14: when the lock %s, the ordinary confirmation stands', async (_, answer) => {
    const { calculator, review, givenU } = await locked(answer);
    value(await calculator.unlockAndSend(review, 1));
    expect(await givenU()).toBe(1);
  });

  test('D14, C7: a low that arrives behind the prompt sends nothing', async () => {
    const { rig, calculator, review, givenU } = await locked(async () => {
      rig.engine.glucose.enterManual('52');
      return 'unlocked';
    });
    expect(await calculator.unlockAndSend(review, 2)).toEqual(
      outdated('Your glucose has changed.'),
    );
    expect(await givenU()).toBe(0);
  });

  test('D14, C5: the lock does not stand in for the second confirmation', async () => {
    const { ask, calculator } = await locked(async () => 'unlocked');
    const review = value(calculator.review({ carbs: '10' }, '2'));
    expect(await calculator.unlockAndSend(review, 1)).toEqual(refusal(/second confirmation/));
    expect(ask).not.toHaveBeenCalled();
  });

  test('D14: Cancel never asks', async () => {
    const { rig, ask, calculator, review, givenU } = await locked(async () => 'unlocked');
    value(await calculator.unlockAndSend(review, 1));
    await rig.time.advance(5000);
    rig.engine.pump.cancelBolus();
    expect(await givenU()).toBeLessThan(0.25);
    expect(ask).toHaveBeenCalledOnce();
  });

  test('D14: it is switched off only behind the lock, and stays off after a restart', async () => {
    const { rig, ask, calculator, review } = await locked(async () => 'refused');
    const { unlock } = rig.engine;
    expect((await unlock.setEnabled(false)).ok).toBe(false);
    expect(unlock.state.getState()).toEqual({ supported: true, enabled: true });
    ask.mockResolvedValueOnce('unlocked');
    value(await unlock.setEnabled(false));
    value(calculator.send(review, 1));
    rig.restart();
    expect(rig.engine.unlock.state.getState().enabled).toBe(false);
    value(await rig.engine.unlock.setEnabled(true));
    expect(rig.engine.unlock.state.getState().enabled).toBe(true);
    expect(ask).toHaveBeenCalledTimes(2);
  });

  test('D14: with no lock to ask, as in a browser, it cannot be switched on', async () => {
    const bench = await paired();
    await bench.rig.engine.unlock.setEnabled(true);
    expect(bench.rig.engine.unlock.state.getState()).toEqual({ supported: false, enabled: false });
    value(await bench.calculator.unlockAndSend(bench.review('1', { carbs: '10' }), 1));
  });
});
