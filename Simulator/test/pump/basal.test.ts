import { dailyTotalU, DAY_MS, HOUR_MS, MINUTE_MS, toPulses } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { paired, programForm, refusal, unpaired, value } from './bench';

// Virtual time starts at noon.
const ZERO = { percent: 0, durationMin: 30 };
const HALF = { percent: 50, durationMin: 60 };

async function running(rates: Record<number, string> = { 0: '1' }) {
  const bench = await paired();
  const id = await bench.runProgram(rates);
  const shownAndTrue = () => [bench.basal.rateNowUph(), bench.patch.panel.getState().basalUph];
  return { bench, id, shownAndTrue };
}

describe('programs', () => {
  test('B1: one is in force only once acknowledged', async () => {
    const bench = await paired();
    const id = value(
      await bench.basal.saveProgram(programForm({ 0: '0,5', 720: '1.25' }, ' Day ')),
    );
    const activating = bench.basal.activate(id);
    expect(bench.state).toMatchObject({
      program: undefined,
      basalCommand: { kind: 'program', state: 'pending' },
    });
    expect([bench.basal.rateNowUph(), bench.basal.programs()[0]?.active]).toEqual([
      undefined,
      false,
    ]);
    expect(bench.calculator.block()).toMatchObject({
      code: 'basalUnconfirmed',
      message: 'The patch has not yet confirmed the last basal change.',
    });
    expect(bench.basal.deleteProgram(id)).toEqual(refusal('The active program cannot be deleted.'));
    expect(bench.settings({ maxBasal: '1.2' }).ok).toBe(false);
    value(await bench.until(activating));
    const segments = [
      { startMinute: 0, rateUph: 0.5 },
      { startMinute: 720, rateUph: 1.25 },
    ];
    expect(bench.basal.programs()).toEqual([{ id, name: 'Day', segments, active: true }]);
    expect([bench.basal.rateNowUph(), bench.state.basalCommand, dailyTotalU(segments)]).toEqual([
      1.25,
      undefined,
      21,
    ]);
  });

  test('B3: only one is active, and it cannot be deleted', async () => {
    const { bench, id } = await running();
    const other = await bench.runProgram({ 0: '2' }, 'Active day');
    const flags = () =>
      bench.rig.engine.records
        .all('basalProgram')
        .map(({ data }) => `${data.name} ${data.active}`)
        .sort();
    expect(flags()).toEqual(['Active day true', 'Day false']);
    expect(bench.basal.programs().map(({ name, active }) => `${name} ${active}`)).toEqual(flags());
    expect(bench.basal.deleteProgram(other).ok).toBe(false);
    value(bench.basal.deleteProgram(id));
    expect(await bench.basal.activate(id)).toEqual(refusal('That program no longer exists.'));
    await bench.until(bench.pump.removePatch());
    expect([flags(), bench.basal.rateNowUph()]).toEqual([['Active day false'], undefined]);
    expect(await bench.basal.activate(other)).toEqual(refusal('No patch is paired.'));
  });

  test.each([
    [{ 30: '1' }, { segment0: 'The first segment starts at 00:00.' }],
    [
      { 0: '1', 45: '1' },
      { segment1: 'A segment starts on the hour or half hour, before midnight.' },
    ],
    [
      { 0: '1', 1440: '1' },
      { segment1: 'A segment starts on the hour or half hour, before midnight.' },
    ],
    [{ 0: '3', 60: '3.05' }, { segment1: 'That is over your maximum basal of 3.00 U/h.' }],
    [{ 0: '0', 60: '0.12' }, { segment1: 'The patch works in steps of 0.05 U: use 0.10 or 0.15.' }],
    [{}, { form: 'Add at least one segment.' }],
  ])('B3: %j is refused', async (rates, errors) => {
    expect(await unpaired().basal.saveProgram(programForm(rates))).toEqual({ ok: false, errors });
  });

  test('B3: segments ascend, a program has a name, and a failed save is told', async () => {
    const bench = unpaired();
    const segments = [0, 60, 60].map((startMinute) => ({ startMinute, rate: '1' }));
    expect(await bench.basal.saveProgram({ name: ' ', segments })).toEqual({
      ok: false,
      errors: { name: 'Enter a name.', segment2: 'Start after the segment above.' },
    });
    bench.failStorage(true);
    expect(await bench.basal.saveProgram(programForm({ 0: '1' }))).toEqual({
      ok: false,
      errors: { form: expect.any(String) },
    });
  });

  test('B3: the maximum cannot go under a rate in force, and is checked again at activation', async () => {
    const { bench } = await running({ 0: '2', 720: '1' });
    const spare = value(await bench.basal.saveProgram(programForm({ 0: '1', 60: '2.8' }, 'Spare')));
    expect([
      bench.settings({ maxBasal: '1.95' }).ok,
      bench.settings({ maxBasal: '2.5' }).ok,
    ]).toEqual([false, true]);
    expect(await bench.basal.activate(spare)).toEqual(refusal(/maximum basal of 2.50/));
    await bench.wait(11 * HOUR_MS + MINUTE_MS);
    const starting = bench.basal.startTemp({ percent: 120, durationMin: 60 });
    expect(bench.settings({ maxBasal: '2.35' }).ok).toBe(false);
    value(await bench.until(starting));
    expect(bench.settings({ maxBasal: '2.35' }).ok).toBe(false);
    bench.outOfRange(true);
    await bench.wait(61 * MINUTE_MS);
    expect(bench.settings({ maxBasal: '2' }).ok).toBe(true);
  });

  test('B1: an edit of the running program stands only once the patch takes it', async () => {
    const { bench, id, shownAndTrue } = await running();
    bench.patch.setFaults({ neverAcknowledges: true });
    const refused = await bench.until(bench.basal.saveProgram(programForm({ 0: '2' }), id));
    expect(refused).toEqual({
      ok: false,
      errors: { form: expect.stringMatching(/^Not delivered – check patch/) },
      sent: true,
    });
    await bench.wait(100);
    expect(bench.state.basalCommand).toEqual({
      kind: 'program',
      state: 'failed',
      message: 'It never reached the patch. Basal is unchanged.',
    });
    expect([shownAndTrue(), bench.count('program')]).toEqual([[1, 1], 2]);
    bench.patch.setFaults({ neverAcknowledges: false });
    value(await bench.until(bench.basal.saveProgram(programForm({ 0: '2' }), id)));
    expect([shownAndTrue(), bench.state.basalCommand]).toEqual([[2, 2], undefined]);
  });

  test('B1, D1: an unsaved change is not sent', async () => {
    const { bench } = await running();
    bench.failStorage(true);
    expect(await bench.basal.startTemp(HALF)).toEqual(
      refusal(/could not save.*Basal is unchanged/),
    );
    expect(bench.count('tempBasal')).toBe(0);
  });

  test('B5: the patch keeps its time of day until the patient agrees', async () => {
    const { bench, id, shownAndTrue } = await running({ 0: '1', 780: '2' });
    expect(bench.basal.patchTimeIfDifferent()).toBeUndefined();
    bench.rig.time.phone.utcOffsetMin = -15;
    expect(bench.basal.patchTimeIfDifferent()).toBe(720);
    bench.rig.time.phone.utcOffsetMin = 60;
    value(await bench.until(bench.basal.saveProgram(programForm({ 0: '1', 780: '2.5' }), id)));
    expect([bench.basal.patchTimeIfDifferent(), shownAndTrue()]).toEqual([720, [1, 1]]);
    value(await bench.until(bench.basal.adoptPhoneTime()));
    expect([bench.basal.patchTimeIfDifferent(), shownAndTrue()]).toEqual([undefined, [2.5, 2.5]]);
    bench.rig.time.phone.skewMs = MINUTE_MS;
    expect(bench.basal.patchTimeIfDifferent()).toBeUndefined();
  });

  test('without a program there is no rate, time or temp basal', async () => {
    const bench = unpaired();
    const none = refusal('No basal program is running.');
    expect([bench.basal.previewTemp(HALF), await bench.basal.adoptPhoneTime()]).toEqual([
      none,
      none,
    ]);
    expect([bench.basal.patchTimeIfDifferent(), await bench.basal.startTemp(ZERO)]).toEqual([
      undefined,
      refusal('No patch is paired.'),
    ]);
    await bench.pair();
    expect(await bench.basal.startTemp(HALF)).toEqual(
      refusal('No basal program is running. Activate one first.'),
    );
    expect([bench.basal.patchTimeIfDifferent(), await bench.basal.adoptPhoneTime()]).toEqual([
      undefined,
      none,
    ]);
  });
});

describe('temp basal', () => {
  test('B2: runs for its time at its percent, also out of reach', async () => {
    const { bench, shownAndTrue } = await running();
    value(await bench.until(bench.basal.startTemp(HALF)));
    const leftMs = bench.state.tempBasal!.endsAtMs - bench.rig.time.clock.wallMs();
    expect([bench.state.tempBasal?.percent, shownAndTrue()]).toEqual([50, [0.5, 0.5]]);
    expect(leftMs).toBeCloseTo(HOUR_MS, -4);
    expect(bench.stored('tempBasal')).toMatchObject([
      { ...HALF, state: 'running', simulated: true },
    ]);
    bench.outOfRange(true);
    await bench.wait(61 * MINUTE_MS);
    expect(shownAndTrue()).toEqual([1, 1]);
    bench.outOfRange(false);
    await bench.wait(2 * MINUTE_MS);
    const [{ state, startedAt, endedAt } = {}] = bench.stored('tempBasal');
    expect([state, Date.parse(endedAt!) - Date.parse(startedAt!), bench.state.tempBasal]).toEqual([
      'completed',
      HOUR_MS,
      undefined,
    ]);
  });

  test('B2: is refused past the maximum in any segment that it covers, across midnight too', async () => {
    const { bench } = await running({ 0: '2', 60: '0.5', 780: '1' });
    await bench.wait(MINUTE_MS);
    const preview = (percent: number, durationMin: number) =>
      bench.basal.previewTemp({ percent, durationMin });
    expect(preview(200, 690)).toEqual({ ok: true, value: { minUph: 1, maxUph: 2 } });
    expect(preview(150, 720)).toEqual({ ok: true, value: { minUph: 0.75, maxUph: 3 } });
    expect(preview(0, 30)).toEqual({ ok: true, value: { minUph: 0, maxUph: 0 } });
    expect(await bench.basal.startTemp({ percent: 160, durationMin: 720 })).toEqual(
      refusal(
        'A temp basal of 160% would reach 3.20 U/h, over your maximum basal of 3.00 U/h. The highest allowed is 150%.',
      ),
    );
    for (const percent of [-10, 15, 210])
      expect(preview(percent, 30)).toEqual(refusal(/0 to 200%/));
    for (const minutes of [0, 45, 750]) expect(preview(0, minutes)).toEqual(refusal(/30 to 720/));
  });

  test('B2: a program is checked against the running temp basal', async () => {
    const { bench, id } = await running();
    value(await bench.until(bench.basal.startTemp({ percent: 200, durationMin: 90 })));
    await bench.wait(20 * MINUTE_MS);
    const edit = (rates: Record<number, string>) =>
      bench.until(bench.basal.saveProgram(programForm(rates), id));
    expect(await edit({ 0: '1', 810: '2' })).toEqual({
      ok: false,
      errors: { form: expect.stringMatching(/150%\. Change the running temp basal first/) },
    });
    expect((await edit({ 0: '1', 840: '2' })).ok).toBe(true);
  });

  test('is replaced by the next, cancelled on the patch’s word, and ended by removal', async () => {
    const { bench, shownAndTrue } = await running();
    value(await bench.until(bench.basal.startTemp(HALF)));
    value(await bench.until(bench.basal.startTemp(ZERO)));
    bench.patch.setFaults({ ignoresCancel: true });
    await bench.basal.cancelTemp();
    await bench.wait(10_000);
    expect([bench.state.tempBasal?.cancel, shownAndTrue()]).toEqual(['unanswered', [0, 0]]);
    bench.patch.setFaults({ ignoresCancel: false });
    await bench.basal.cancelTemp();
    await bench.wait(100);
    expect(shownAndTrue()).toEqual([1, 1]);
    value(await bench.until(bench.basal.startTemp(HALF)));
    bench.outOfRange(true);
    await bench.until(bench.pump.removePatch());
    expect(bench.stored('tempBasal').map(({ state }) => state)).toEqual([
      'cancelled',
      'cancelled',
      'cancelled',
    ]);
    expect(Date.parse(bench.stored('tempBasal')[2]!.endedAt!)).toBeCloseTo(bench.nowMs(), -2.3);
  });

  test('B1, D4: a lost acknowledgement blocks other commands, and is corrected', async () => {
    const { bench, id, shownAndTrue } = await running();
    bench.patch.setFaults({ dropsReplies: true });
    expect((await bench.until(bench.basal.startTemp(HALF))).ok).toBe(false);
    expect(bench.state.basalCommand).toEqual({
      kind: 'tempBasal',
      state: 'unconfirmed',
      message: expect.stringMatching(/^Not delivered/),
    });
    const blocked = refusal(/not yet confirmed/);
    expect([await bench.basal.startTemp(HALF), await bench.basal.activate(id)]).toEqual([
      blocked,
      blocked,
    ]);
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(100);
    expect(bench.state.basalCommand).toEqual({
      kind: 'tempBasal',
      state: 'corrected',
      message: expect.stringMatching(/did go through/),
    });
    bench.basal.dismissCommand();
    expect([bench.state.basalCommand, shownAndTrue()]).toEqual([undefined, [0.5, 0.5]]);
  });

  test('D7: 0% goes out past an unconfirmed bolus, a silent patch and a full disk', async () => {
    const { bench } = await running();
    bench.patch.setFaults({ dropsReplies: true });
    bench.send('1');
    await bench.wait(11_000);
    bench.failStorage(true);
    void bench.basal.startTemp(ZERO);
    await bench.wait(100);
    expect(bench.patch.panel.getState().basalUph).toBe(0);
    bench.rig.restart();
    bench.failStorage(false);
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(MINUTE_MS);
    expect(bench.state.tempBasal?.percent).toBe(0);
    await bench.give('0.1');
    expect(bench.givenU).toBe(1.1);
  });

  test('D7: 0% connects at once, and says so if the patch cannot be reached', async () => {
    const { bench, shownAndTrue } = await running();
    bench.outOfRange(true);
    await bench.wait(3 * MINUTE_MS);
    expect(await bench.until(bench.basal.startTemp(ZERO))).toEqual(refusal(/could not be reached/));
    bench.outOfRange(false);
    value(await bench.until(bench.basal.startTemp(ZERO), 3500));
    expect([shownAndTrue(), bench.count('tempBasal')]).toEqual([[0, 0], 1]);
  });

  test('B1: a lost 0% is not reported as "unchanged" once a second one has been taken', async () => {
    const { bench } = await running();
    bench.patch.setFaults({ neverAcknowledges: true });
    void bench.basal.startTemp(ZERO);
    await bench.wait(100);
    bench.patch.setFaults({ neverAcknowledges: false });
    value(await bench.until(bench.basal.startTemp(ZERO)));
    expect([bench.state.basalCommand, bench.state.tempBasal?.percent]).toEqual([undefined, 0]);
  });

  test('D7: 0% reaches a patch that has not been heard for minutes', async () => {
    const { bench } = await running();
    bench.patch.setFaults({ dropsReplies: true });
    bench.send('0.05');
    await bench.wait(90_000);
    void bench.basal.startTemp(ZERO);
    await bench.wait(100);
    expect(bench.patch.panel.getState().basalUph).toBe(0);
  });

  test('D7: 0% is not refused as late just after the phone has slept', async () => {
    const { bench } = await running();
    bench.rig.sleep();
    await bench.wait(6 * HOUR_MS);
    bench.rig.wake();
    value(await bench.until(bench.basal.startTemp(ZERO), 200));
  });

  test('B3: a maximum from elsewhere that is under the rate in force is not taken', async () => {
    const { bench } = await running({ 0: '3' });
    const { settings } = bench.rig.engine;
    const theirs = { ...settings.state.getState().therapy, maxBasal: 1, carbRatio: 12 };
    settings.merge({ ...theirs, glucoseUnit: 'mg/dL', updatedAt: '2027-01-06T13:00:00Z' });
    expect(settings.state.getState().therapy).toMatchObject({ maxBasal: 3, carbRatio: 12 });
    expect(settings.state.getState().changedElsewhere.at(-1)).toMatch(
      /not taken.*3.00 U\/h is in force/,
    );
    expect(settings.unsent()?.maxBasal).toBe(3);
  });

  test('D6: a command that waits on a removed patch is answered', async () => {
    const { bench } = await running();
    bench.patch.setFaults({ neverAcknowledges: true });
    const starting = bench.basal.startTemp(HALF);
    await bench.until(bench.pump.removePatch());
    expect([(await starting).ok, bench.state.basalCommand]).toEqual([false, undefined]);
  });
});

describe('spans', () => {
  test('B4: hold what ran, without gaps, also for a day with the app closed', async () => {
    const { bench, id } = await running({ 0: '0.5', 780: '1.5' });
    value(await bench.until(bench.basal.startTemp(HALF)));
    bench.rig.kill();
    await bench.wait(DAY_MS);
    bench.rig.restart();
    await bench.wait(1000);
    const spans = bench.stored('basalSpan');
    expect(spans.map(({ endedAt }) => endedAt).slice(0, -1)).toEqual(
      spans.map(({ startedAt }) => startedAt).slice(1),
    );
    expect(spans[1]).toMatchObject({ rateUph: 0.25, percent: 50, simulated: true });
    expect(spans[5]).toMatchObject({ rateUph: 1.5, deliveredU: 0.75 });
    expect(spans[5]?.percent).toBeUndefined();
    value(await bench.until(bench.basal.saveProgram(programForm({ 0: '3' }), id)));
    expect(bench.stored('basalSpan').slice(0, spans.length)).toEqual(spans);
    const pulses = bench
      .stored('basalSpan')
      .reduce((sum, { deliveredU }) => sum + toPulses(deliveredU), 0);
    expect(pulses).toBe(bench.patch.ledger.basalPulseTimesMs.length);
  });

  test('B4: end with an occlusion, and no rate shows past the expiry even out of reach', async () => {
    const { bench } = await running();
    await bench.wait(10 * MINUTE_MS);
    bench.patch.occlude();
    await bench.wait(HOUR_MS);
    expect([bench.stored('basalSpan').length, bench.basal.rateNowUph()]).toEqual([1, undefined]);

    const other = (await running()).bench;
    other.patch.expireIn(MINUTE_MS);
    await other.wait(100);
    other.outOfRange(true);
    await other.wait(2 * MINUTE_MS);
    expect(other.basal.rateNowUph()).toBeUndefined();
  });
});
