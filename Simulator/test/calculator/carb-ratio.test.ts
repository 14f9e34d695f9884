import { carbRatioAt, HOUR_MS, MINUTE_MS } from '@companion/core';
import { expect, test } from 'vitest';
import { createDice } from '../../src/testing';
import { outdated, paired, stretch, value } from './support';

/** Ratio 10, with 7.5 at breakfast and 15 through the night. */
async function withStretches({ program } = { program: true }) {
  const bench = await paired();
  if (program) await bench.runProgram({ 0: '0.1' });
  value(bench.settings({ carbRatioByTime: [stretch(6, 10, '7,5'), stretch(22, 2, '15')] }));
  const waitUntil = (hour: number) =>
    bench.wait(
      ((hour * HOUR_MS - bench.pump.patchTimeOfDayMs() + 24 * HOUR_MS) % (24 * HOUR_MS)) + 1000,
    );
  return { bench, waitUntil };
}

test('C15: 60 g at 08:00 is 8.00 U, and the record keeps the ratio and its hours', async () => {
  const { bench, waitUntil } = await withStretches();
  await waitUntil(8);
  expect(bench.propose({ carbs: '60' }).prefillU).toBe(8);
  await bench.give('8', { carbs: '60' });
  bench.rig.restart();
  const calculation = { carbRatio: 7.5, carbRatioHours: { startMinute: 360, endMinute: 600 } };
  expect(bench.stored('bolus')).toMatchObject([{ deliveredU: 8, calculation }]);
});

test('C15: a stretch holds from its start to just before its end, across midnight too', async () => {
  const { bench, waitUntil } = await withStretches();
  const doses = [];
  for (const hour of [21.99, 22, 0, 1.99, 2, 6, 10]) {
    await waitUntil(hour);
    doses.push(bench.propose({ carbs: '60' }).prefillU);
  }
  expect(doses).toEqual([6, 4, 4, 4, 6, 8, 6]);
  expect(bench.propose().calculation.carbRatioHours).toEqual({ startMinute: 600, endMinute: 1320 });
});

test.each([{ program: true }, { program: false }])(
  'C15: setting the phone’s clock changes no dose, with %j',
  async (patch) => {
    const { bench, waitUntil } = await withStretches(patch);
    await waitUntil(11);
    bench.rig.time.phone.skewMs = -3 * HOUR_MS;
    await bench.wait(6 * MINUTE_MS);
    expect(bench.propose({ carbs: '60' }).prefillU).toBe(6);
    await bench.switchOff(MINUTE_MS);
    expect(bench.propose({ carbs: '60' }).prefillU).toBe(6);
  },
);

test.each([6, 10])(
  'C15, C7: crossing %d:00 returns a review, and is no change of settings',
  async (hour) => {
    const { bench, waitUntil } = await withStretches();
    await waitUntil(hour - 0.01);
    const review = bench.review('6', { carbs: '60' });
    await bench.wait(MINUTE_MS);
    expect(bench.calculator.send(review, 1)).toEqual(
      outdated('The hours of that carb ratio have ended.'),
    );
    expect([
      bench.count('bolus'),
      bench.rig.engine.settings.state.getState().changedElsewhere,
    ]).toEqual([0, []]);
  },
);

test('C15, C7: a changed stretch returns a review only if the dose came from it', async () => {
  const { bench, waitUntil } = await withStretches();
  await waitUntil(8);
  const [first, second] = [1, 2].map(() => bench.review('8', { carbs: '60' }));
  value(bench.settings({ carbRatioByTime: [stretch(6, 10, '7')] }));
  expect(bench.calculator.send(first!, 1)).toEqual(outdated('Your settings have changed.'));
  value(bench.settings({ carbRatioByTime: [stretch(6, 11, '7.5')] }));
  value(bench.calculator.send(second!, 1));
});

test('C15: for any stretches, each half hour gets the ratio that was written on it', () => {
  const dice = createDice(1);
  for (let run = 0; run < 300; run += 1) {
    const day = Array<number>(48).fill(10);
    let slot = dice.int(0, 47);
    const carbRatioByTime = [5, 6, 7, 8].slice(dice.int(0, 3)).map((carbRatio) => {
      slot += dice.int(0, 3);
      const startMinute = (slot % 48) * 30;
      for (let left = dice.int(1, 9); left > 0; left -= 1) day[slot++ % 48] = carbRatio;
      return { startMinute, endMinute: (slot % 48) * 30 || dice.pick([0, 1440]), carbRatio };
    });
    const ratioAt = (minute: number) =>
      carbRatioAt({ carbRatio: 10, carbRatioByTime }, minute).carbRatio;
    expect(day.map((_, index) => ratioAt(index * 30 + dice.pick([0, 29])))).toEqual(day);
  }
});
