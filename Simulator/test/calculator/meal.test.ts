import { HOUR_MS, MINUTE_MS, type BolusDraft } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { secondPhone } from '../pump/bench';
import { fill, kinds, outdated, paired, said, value } from './support';

const mealChanged = outdated('What is logged for this meal has changed.');

async function atTable(options?: Parameters<typeof paired>[0]) {
  const bench = await paired(options);
  return {
    bench,
    grams: () => bench.stored('carb').map(({ grams }) => grams),
    open: (texts = {}, retryOf?: string) => fill(bench.calculator.openDraft(retryOf), texts),
    take() {
      const draft = bench.calculator.openDraft();
      draft.takeMeal(draft.view().offeredMeals[0]!.id);
      return draft;
    },
    async deliver(draft: BolusDraft) {
      const review = value(draft.review());
      const id = value(bench.calculator.send(review, 2));
      await bench.wait(Math.max(11_000, review.doseU * 40_000 + 100));
      return id;
    },
  };
}

/** 45 g with a typed 240, which the patch never took. */
async function afterFailure() {
  const table = await atTable();
  const { bench, open, deliver } = table;
  bench.patch.setFaults({ neverAcknowledges: true });
  const failedId = await deliver(open({ carbs: '45', glucose: '240', dose: '0.25' }));
  bench.patch.setFaults({ neverAcknowledges: false });
  return { ...table, failedId, entryId: bench.last.bolus.carbEntryId! };
}

describe('Try again', () => {
  test('C13: the entry stays when its bolus fails, and the second try reuses it', async () => {
    const { bench, open, deliver, grams, failedId } = await afterFailure();
    const before = bench.stored('carb');
    await deliver(open({}, failedId));
    expect([bench.stored('carb'), grams(), bench.givenU]).toEqual([before, [45], 5.7]);
  });

  test('C13: it uses the meal as corrected, and the typed glucose', async () => {
    const { bench, open, deliver, grams, failedId, entryId } = await afterFailure();
    const { log } = bench.rig.engine;
    value(log.saveCarbs({ grams: '30', atMs: bench.rig.time.clock.wallMs() }, entryId));
    const draft = open({}, failedId);
    expect(draft.view().texts).toEqual({ carbs: '30', glucose: '240', dose: '4.20' });
    await deliver(draft);
    bench.rig.restart();
    expect(grams()).toEqual([30]);
  });

  test('C13, C7: a correction made during the review is not overwritten', async () => {
    const { bench, open, grams, failedId, entryId } = await afterFailure();
    const review = value(open({}, failedId).review());
    const atMs = bench.rig.time.clock.wallMs();
    value(bench.rig.engine.log.saveCarbs({ grams: '30', atMs }, entryId));
    expect([bench.calculator.send(review, 2), grams()]).toEqual([mealChanged, [30]]);
  });

  test('C13: other carbs typed on the second try correct the entry', async () => {
    const { open, deliver, grams, failedId } = await afterFailure();
    await deliver(open({ carbs: '20' }, failedId));
    expect(grams()).toEqual([20]);
  });

  test('C13: a deleted meal is not brought back', async () => {
    const { bench, open, deliver, grams, failedId, entryId } = await afterFailure();
    value(bench.rig.engine.log.remove('carb', entryId));
    const draft = open({}, failedId);
    expect(draft.view().texts).toEqual({ carbs: '', glucose: '240', dose: '1.20' });
    await deliver(draft);
    expect(grams()).toEqual([]);
  });

  test('C13: after 15 minutes the glucose that was typed for it is no longer used', async () => {
    const { bench, open, failedId } = await afterFailure();
    await bench.wait(15 * MINUTE_MS);
    const view = open({}, failedId).view();
    expect(view.texts).toEqual({ carbs: '45', glucose: '', dose: '4.50' });
    expect(kinds(view)).toEqual(['noCorrection']);
  });

  test('C13, D9: 6 U blocked at 0.15 U is offered again on the next patch', async () => {
    const { bench, open, deliver, grams } = await atTable();
    const id = bench.send('6', { carbs: '60' });
    await bench.wait(6500);
    bench.patch.occlude();
    await bench.wait(1000);
    await bench.remove();
    await bench.pair();
    expect(bench.last).toMatchObject({ id, needsAttention: true, notGivenU: 5.85 });
    const draft = open({}, id);
    expect(draft.view()).toMatchObject({
      texts: { carbs: '60', dose: '5.85' },
      takenMeal: { bolusU: 0.15 },
    });
    await deliver(draft);
    expect([grams(), bench.givenU]).toEqual([[60], 5.85]);
  });

  test('C13: it is offered for 30 minutes, and until the next bolus', async () => {
    const { bench, open, failedId } = await afterFailure();
    await bench.wait(29 * MINUTE_MS);
    expect(bench.calculator.canRetry(failedId)).toBe(true);
    await bench.wait(MINUTE_MS);
    expect(bench.calculator.canRetry(failedId)).toBe(false);
    expect(open({}, failedId).view().texts.carbs).toBe('');

    const other = await afterFailure();
    const deliveredId = await other.bench.give('0.05');
    expect([other.failedId, deliveredId].map(other.bench.calculator.canRetry)).toEqual([
      false,
      false,
    ]);
  });

  test('C13, D4, D6: it is never offered while the outcome is unknown', async () => {
    const { bench, open, deliver } = await atTable();
    bench.patch.setFaults({ dropsReplies: true });
    const id = await deliver(open({ carbs: '2' }));
    expect([bench.last.bolus.state, bench.calculator.canRetry(id)]).toEqual(['failed', false]);
    bench.outOfRange(true);
    await bench.until(bench.pump.removePatch());
    expect([bench.last.open, bench.calculator.canRetry(id)]).toEqual([false, false]);
  });
});

describe('the same carbs, typed anew', () => {
  async function afterCancel() {
    const table = await atTable();
    table.bench.send('1.5', { carbs: '15' });
    await table.bench.wait(3000);
    table.bench.pump.cancelBolus();
    await table.bench.wait(3000);
    return table;
  }

  test.each([
    [true, [15]],
    [false, [15, 15]],
  ])('C13: it asks, and "same meal: %s" leaves %j', async (same, expected) => {
    const { open, deliver, grams } = await afterCancel();
    const draft = open({ carbs: '15' });
    expect(draft.view().sameMeal).toMatchObject({ meal: { grams: 15 }, answer: undefined });
    const unanswered = { ok: false, errors: { form: expect.stringMatching(/same meal/) } };
    expect([draft.review(), draft.saveCarbs()]).toEqual([unanswered, unanswered]);
    draft.answerSameMeal(same);
    await deliver(draft);
    expect(grams()).toEqual(expected);
  });

  test('C13: a Yes does not overwrite the meal once other carbs are typed', async () => {
    const { open, deliver, grams } = await afterCancel();
    const draft = open({ carbs: '15' });
    draft.answerSameMeal(true);
    await deliver(fill(draft, { carbs: '20' }));
    expect(grams()).toEqual([15, 20]);
  });

  test('C13: it does not ask after 30 minutes, but an earlier answer stands', async () => {
    const { bench, open, deliver, grams } = await afterCancel();
    const draft = open({ carbs: '15' });
    draft.answerSameMeal(true);
    await bench.wait(30 * MINUTE_MS);
    expect(open({ carbs: '15' }).view().sameMeal).toBeUndefined();
    await deliver(draft);
    expect(grams()).toEqual([15]);
  });

  test('C13: after a completed bolus, only "more food" fills in a dose', async () => {
    const { bench, open } = await atTable();
    await bench.give('1', { carbs: '45' });
    const draft = open({ carbs: '45' });
    const doses = [draft.view().texts.dose];
    for (const same of [true, false]) {
      draft.answerSameMeal(same);
      doses.push(draft.view().texts.dose);
    }
    expect(doses).toEqual(['', '', '3.50']);
  });
});

describe('a meal that is already logged', () => {
  async function logged(options?: Parameters<typeof paired>[0]) {
    const table = await atTable(options);
    const { rig, nowMs } = table.bench;
    const id = value(rig.engine.log.saveCarbs({ grams: '45', atMs: nowMs() - 5 * MINUTE_MS }));
    return { ...table, id };
  }

  test('C13: the form offers it, one tap takes it, and the server has one entry', async () => {
    const { bench, open, take, deliver, id } = await logged({ online: true });
    expect(open().view().offeredMeals).toMatchObject([
      { id, grams: 45, ageMs: 5 * MINUTE_MS, bolusU: 0 },
    ]);
    await deliver(take());
    const other = await secondPhone(bench);
    expect(other.stored('carb')).toMatchObject([{ grams: 45 }]);
    expect(other.stored('bolus')).toMatchObject([{ carbEntryId: id, deliveredU: 4.5 }]);
    expect(other.calculator.lastMeal()).toMatchObject({ id, bolusU: 4.5, bolusCompleted: true });
  });

  test('C13: 50 g saved at 65, and dosed at 110, is one entry', async () => {
    const { bench, open, take, deliver, grams } = await atTable();
    bench.rig.engine.glucose.enterManual('65');
    value(open({ carbs: '50' }).saveCarbs());
    await bench.wait(20 * MINUTE_MS);
    bench.rig.engine.glucose.enterManual('110');
    await deliver(take());
    expect([grams(), bench.givenU]).toEqual([[50], 5]);
  });

  test('C13: 130 g dosed as 10 U and 3 U is one entry, and the second is not filled in', async () => {
    const { bench, open, take, deliver, grams } = await atTable();
    await deliver(open({ carbs: '130', dose: '10' }));
    const draft = take();
    expect(draft.view()).toMatchObject({
      texts: { carbs: '130', dose: '' },
      proposal: { suggestedU: 3 },
    });
    expect(said(draft.view())[0]).toBe('This meal has had 10.00 U, so no dose is filled in.');
    await deliver(fill(draft, { dose: '3' }));
    expect([grams(), bench.givenU]).toEqual([[130], 13]);
  });

  test('C13: letting go of it leaves its entry, and what was typed is more food', async () => {
    const { take, deliver, grams } = await logged();
    const draft = fill(take(), { carbs: '20' });
    draft.answerSameMeal(false);
    await deliver(draft);
    expect(grams()).toEqual([45, 20]);
  });

  test('C13, C7: deleting it during the review sends nothing', async () => {
    const { bench, take, open, id } = await logged();
    const review = value(take().review());
    value(bench.rig.engine.log.remove('carb', id));
    expect(bench.calculator.send(review, 1)).toEqual(mealChanged);
    expect([open().view().offeredMeals, bench.calculator.lastMeal()]).toEqual([[], undefined]);
  });

  test('C13, T1: no setting of the clock hides it, or brings it back', async () => {
    const { bench, open, id } = await logged();
    bench.rig.time.phone.skewMs = 3 * HOUR_MS;
    await bench.wait(25 * MINUTE_MS);
    expect(open().view().offeredMeals).toMatchObject([{ id }]);
    bench.rig.time.phone.skewMs = -25 * MINUTE_MS;
    bench.rig.network.setOnline(true);
    await bench.sync();
    await bench.switchOff(1000);
    expect(open().view().offeredMeals).toEqual([]);
  });

  test.each([-3, 3])('C13, T3: one from a phone %d hours off has its true age', async (hours) => {
    const { bench, open } = await atTable({ online: true });
    const other = await secondPhone(bench);
    other.rig.network.setOnline(false);
    other.rig.time.phone.skewMs = hours * HOUR_MS;
    const id = value(other.rig.engine.log.saveCarbs({ grams: '45', atMs: other.nowMs() }));
    await bench.wait(4 * MINUTE_MS);
    other.rig.network.setOnline(true);
    await other.sync();
    await bench.sync();
    expect(bench.rig.time.phone.skewMs).toBe(0);
    expect(open().view().offeredMeals).toMatchObject([
      { id, ageMs: expect.closeTo(4 * MINUTE_MS, -4) },
    ]);
  });

  test('C13: it follows an edit of its time', async () => {
    const { bench, open, id } = await logged();
    const offeredAt = (aheadMs: number) => {
      value(bench.rig.engine.log.saveCarbs({ grams: '45', atMs: bench.nowMs() + aheadMs }, id));
      return open()
        .view()
        .offeredMeals.map(({ ageMs }) => ageMs);
    };
    expect([-HOUR_MS, 4 * MINUTE_MS, -48 * HOUR_MS].map(offeredAt)).toEqual([[], [0], []]);
  });

  test.each(['an earlier release', 'damage'])(
    'C13: with no stamp, after %s, it goes by its date',
    async (after) => {
      const { bench, open, id } = await logged();
      if (after !== 'damage') expect(bench.rig.stored.delete('user/patient/slot/meals')).toBe(true);
      bench.damage(after === 'damage' ? { meals: '[{' } : {});
      expect(open().view().offeredMeals).toMatchObject([{ id, ageMs: 5 * MINUTE_MS }]);
    },
  );
});

describe('carbs and no dose', () => {
  test('C13: they are saved once, with no command, even with the patch out of reach', async () => {
    const { bench, open, grams } = await atTable();
    bench.outOfRange(true);
    await bench.wait(100);
    const draft = open({ carbs: '30' });
    expect(draft.saveCarbs()).toEqual({ ok: true, value: value(draft.saveCarbs()) });
    expect([grams(), bench.stored('bolus'), bench.count('bolus')]).toEqual([[30], [], 0]);
  });

  test('C13: a failed save says so, and can be repeated', async () => {
    const { bench, open, grams } = await atTable();
    expect(open().saveCarbs()).toEqual({ ok: false, errors: { carbs: 'Enter your carbs.' } });
    expect(open({ carbs: '301' }).saveCarbs()).toMatchObject({ errors: { carbs: /0 to 300/ } });
    const draft = open({ carbs: '30' });
    bench.failStorage(true);
    expect(draft.saveCarbs()).toEqual({ ok: false, errors: { form: expect.any(String) } });
    bench.failStorage(false);
    value(draft.saveCarbs());
    expect(grams()).toEqual([30]);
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
