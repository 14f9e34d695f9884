import { DAY_MS, HOUR_MS, MINUTE_MS, printSum } from '@companion/core';
import { expect, test } from 'vitest';
import { outdated, paired, value } from './support';

async function withPen(options?: Parameters<typeof paired>[0]) {
  const bench = await paired(options);
  const ago = (ms: number) => bench.rig.time.clock.wallMs() - ms;
  const inject = (dose: string, agoMs = 0, id?: string) =>
    bench.rig.engine.log.saveInjection({ dose, atMs: ago(agoMs) }, id);
  const injections = () => bench.rig.engine.records.between(['injection'], 0, Infinity);
  return { bench, ago, inject, injections };
}

test('C14: 6 U by pen an hour ago is 4.50 U active, on its own line, and never a command', async () => {
  const { bench, inject } = await withPen();
  value(inject('6', HOUR_MS));
  const proposal = bench.propose({ carbs: '60' });
  expect(proposal.prefillU).toBe(1.5);
  expect(printSum(proposal)).toMatchObject({ carbsU: 6, bolusesU: 0, injectedU: 4.5 });
  await bench.wait(MINUTE_MS);
  expect([bench.count('bolus'), bench.givenU]).toEqual([0, 0]);
});

test('C14: an edit and a deletion change the suggestion at once', async () => {
  const { bench, inject, injections } = await withPen();
  const id = value(inject('6', HOUR_MS));
  value(inject('4', 2 * HOUR_MS, id));
  expect([injections().length, bench.propose({ carbs: '60' }).suggestedU]).toEqual([1, 4]);
  value(bench.rig.engine.log.remove('injection', id));
  expect(bench.propose({ carbs: '60' }).suggestedU).toBe(6);
});

test('C14, C7: logging, moving or deleting one during a review sends the patient back', async () => {
  const { bench, inject } = await withPen();
  const sendAfter = (change: () => unknown) => {
    const review = bench.review('1', { carbs: '60' });
    change();
    return bench.calculator.send(review, 2);
  };
  const back = outdated('Your active insulin has changed.');
  let id = '';
  expect(sendAfter(() => (id = value(inject('4', 2 * HOUR_MS))))).toEqual(back);
  expect(sendAfter(() => inject('4', HOUR_MS, id))).toEqual(back);
  expect(sendAfter(() => bench.rig.engine.log.remove('injection', id))).toEqual(back);
});

test('C14, C3: it keeps the action time that it was logged under, also when edited', async () => {
  const { bench, inject } = await withPen();
  bench.settings({ actionHours: '6' });
  const id = value(inject('3', 2 * HOUR_MS));
  bench.settings({ actionHours: '2' });
  value(inject('6', 2 * HOUR_MS, id));
  expect(bench.propose().calculation.injectedU).toBe(4);
});

test('C14: one logged on another phone counts here', async () => {
  const { bench, ago } = await withPen({ online: true });
  const other = bench.rig.addPhone();
  await bench.wait(1000);
  value(other.engine.log.saveInjection({ dose: '6', atMs: ago(58 * MINUTE_MS) }));
  await bench.wait(2 * MINUTE_MS);
  expect(bench.propose().calculation.injectedU).toBeCloseTo(4.5, 1);
});

test.each([
  ['0', 0, { dose: 'Enter 0.05 to 50 U.' }],
  ['50.05', 0, { dose: 'Enter 0.05 to 50 U.' }],
  ['1.23', 0, { dose: 'Use steps of 0.05 U, such as 2.50.' }],
  ['6', DAY_MS + 1, { atMs: 'Choose a time in the last 24 hours.' }],
  ['6', -HOUR_MS, { atMs: 'Choose a time that is not in the future.' }],
  ['6', NaN, { atMs: 'Choose a date and time.' }],
])('C14: %s U, %d ms ago, is refused', async (dose, agoMs, errors) => {
  const { inject, injections } = await withPen();
  expect([inject(dose, agoMs), injections()]).toEqual([{ ok: false, errors }, []]);
});

test('C14: the bounds are allowed, and a review saves nothing', async () => {
  const { bench, ago, inject, injections } = await withPen();
  const reviewed = bench.rig.engine.log.reviewInjection({ dose: '2,5', atMs: ago(0) });
  expect([value(reviewed).doseU, injections()]).toEqual([2.5, []]);
  expect([inject('.05').ok, inject('50', DAY_MS).ok]).toEqual([true, true]);
});

test('C14: the amount of an older injection can still be corrected', async () => {
  const { bench, ago, injections } = await withPen();
  const { log } = bench.rig.engine;
  const atMs = ago(0);
  const id = value(log.saveInjection({ dose: '6', atMs }));
  bench.rig.time.phone.skewMs = 2 * DAY_MS;
  value(log.saveInjection({ dose: '5', atMs }, id));
  expect(injections()).toMatchObject([{ data: { doseU: 5 } }]);
  expect(log.saveInjection({ dose: '5', atMs: atMs - HOUR_MS }, id).ok).toBe(false);
});

test('the log refuses amounts that no screen could show', async () => {
  const { bench, ago } = await withPen();
  const { log } = bench.rig.engine;
  expect(log.saveCarbs({ grams: '0.000001', atMs: ago(0) })).toEqual({
    ok: false,
    errors: { grams: 'Use at most two decimals.' },
  });
  expect(log.saveExercise({ minutes: '1.5', intensity: 'mid', atMs: ago(0) })).toEqual({
    ok: false,
    errors: { minutes: 'Enter a whole number.' },
  });
});
