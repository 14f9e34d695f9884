import { MINUTE_MS, type BolusDraft } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { fill, kinds, outdated, paired, value } from './support';

async function atTable() {
  const bench = await paired();
  return {
    bench,
    grams: () => bench.stored('carb').map(({ grams }) => grams),
    open: (texts = {}, retryOf?: string) => fill(bench.calculator.openDraft(retryOf), texts),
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
    const { log, glucose } = bench.rig.engine;
    value(log.saveCarbs({ grams: '30', atMs: bench.rig.time.clock.wallMs() }, entryId));
    glucose.enterManual('150');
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
    expect([bench.calculator.send(review, 2), grams()]).toEqual([
      outdated('The carbs logged for this meal have changed.'),
      [30],
    ]);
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

  test.each(['15 minutes', 'a restart'])(
    'C13: after %s the typed glucose is dropped, with a notice',
    async (after) => {
      const { bench, open, failedId } = await afterFailure();
      if (after === 'a restart') bench.rig.restart();
      else await bench.wait(15 * MINUTE_MS);
      const view = open({}, failedId).view();
      expect(view.texts).toEqual({ carbs: '45', glucose: '', dose: '4.50' });
      expect(kinds(view)).toContain('typedGlucoseCleared');
    },
  );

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
    expect(draft.view().sameMeal).toMatchObject({ carbsG: 15, answer: undefined });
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

  test('C13: it does not ask after 30 minutes, or once the meal has had its bolus', async () => {
    const late = await afterCancel();
    await late.bench.wait(30 * MINUTE_MS);
    expect(late.open({ carbs: '15' }).view().sameMeal).toBeUndefined();

    const { open, deliver } = await afterCancel();
    const draft = open({ carbs: '15' });
    draft.answerSameMeal(true);
    await deliver(draft);
    expect(open({ carbs: '15' }).view().sameMeal).toBeUndefined();
  });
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
