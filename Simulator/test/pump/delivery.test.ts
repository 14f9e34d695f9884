import { DAY_MS, HOUR_MS, MINUTE_MS, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { paired, refusal, value } from './bench';

describe('an acknowledged bolus', () => {
  test('D2: is pending, then delivering with the patch’s count, then completed', async () => {
    const bench = await paired();
    const sentAtMs = bench.rig.time.clock.wallMs();
    const id = bench.send('0.5');
    expect(bench.last).toMatchObject({
      id,
      open: true,
      dismissed: false,
      bolus: { state: 'pending' },
    });
    expect(bench.calculator.block()).toMatchObject({
      code: 'bolusPending',
      message: 'A bolus is being sent.',
    });
    await bench.wait(6500);
    expect(bench.last.bolus).toMatchObject({
      state: 'delivering',
      deliveredU: 0.15,
      corrected: undefined,
    });
    expect(bench.stored('bolus')).toMatchObject([
      { state: 'delivering', deliveredU: 0.15, simulated: true },
    ]);
    expect(bench.calculator.block()).toMatchObject({
      code: 'bolusRunning',
      message: 'A bolus is being delivered.',
    });
    await bench.wait(MINUTE_MS);
    const [record] = bench.stored('bolus');
    expect(record).toMatchObject({
      state: 'completed',
      deliveredU: 0.5,
      createdAt: toIso(sentAtMs),
    });
    expect(Date.parse(record!.finishedAt!) - sentAtMs).toBeCloseTo(20_000, -3);
    expect([bench.last.open, bench.givenU, bench.state.patch?.reservoirU]).toEqual([
      false,
      0.5,
      199.5,
    ]);
    expect(bench.state.basalCommand).toBeUndefined();
  });

  test('D1: is in storage before a byte is sent, and a double tap sends it once', async () => {
    const bench = await paired();
    const review = bench.review('1', { carbs: '10' });
    let storedAtFirstByte: unknown;
    bench.rig.hooks.onFrame = () => (storedAtFirstByte ??= bench.stored('bolus')[0]?.state);
    const id = value(bench.calculator.send(review, 1));
    expect(bench.calculator.send(review, 1)).toEqual({ ok: true, value: id });
    await bench.wait(MINUTE_MS);
    bench.calculator.send(review, 1);
    expect([storedAtFirstByte, bench.count('bolus'), bench.givenU]).toEqual(['pending', 1, 1]);
  });

  test('can be dismissed once it has ended, and is forgotten by the pump after a day', async () => {
    const bench = await paired();
    const first = await bench.give('0.05');
    const second = bench.send('0.1');
    bench.pump.dismissBolus(second);
    bench.pump.dismissBolus('unknown');
    expect(bench.state.boluses).toMatchObject([
      { id: second, dismissed: false },
      { id: first, dismissed: true },
    ]);
    await bench.wait(DAY_MS + HOUR_MS);
    expect(bench.state.boluses.map(({ id }) => id)).toEqual([second]);
    bench.pump.dismissBolus(second);
    expect([bench.state.boluses, bench.stored('bolus').length]).toEqual([[], 2]);
  });

  test('D11: works in 20-byte frames', async () => {
    const bench = await paired();
    bench.rig.radio.maxWriteBytes = 20;
    bench.rig.restart();
    await bench.wait(1000);
    await bench.runProgram({ 0: '1' });
    await bench.give('0.2');
    expect(bench.last.bolus).toMatchObject({ state: 'completed', deliveredU: 0.2 });
  });
});

describe('failing storage', () => {
  test.each([0, 2])('D1: nothing is sent when writes fail after %d steps', async (goodSteps) => {
    const bench = await paired();
    let steps = 0;
    bench.rig.hooks.onWrite = () => {
      if (steps++ >= goodSteps) throw new Error('The disk is full');
    };
    const outcome = bench.calculator.send(bench.review('1'), 2);
    expect(outcome).toEqual(refusal('The phone could not save it, so nothing was sent.'));
    expect([bench.count('bolus'), bench.pump.insulinOnBoard().unconfirmedU]).toEqual([0, 0]);
    bench.failStorage(false);
    await bench.wait(5000);
    expect(bench.stored('bolus')).toMatchObject([
      { state: 'failed', failure: 'notSaved', deliveredU: 0 },
    ]);
  });

  test('S7: an outcome that could not be saved is saved when storage heals', async () => {
    const bench = await paired();
    bench.send('0.1');
    bench.failStorage(true);
    await bench.wait(30_000);
    expect([bench.last.bolus.state, bench.stored('bolus')[0]?.state]).toEqual([
      'completed',
      'pending',
    ]);
    bench.failStorage(false);
    await bench.wait(5000);
    expect(bench.stored('bolus')).toMatchObject([{ state: 'completed', deliveredU: 0.1 }]);
  });
});

describe('no acknowledgement', () => {
  test('D3: fails at 10 s, is final once the patch says that it never took it, and is not retried', async () => {
    const bench = await paired();
    bench.patch.setFaults({ neverAcknowledges: true });
    bench.send('2');
    await bench.wait(9999);
    expect(bench.last.bolus.state).toBe('pending');
    await bench.wait(1);
    expect(bench.stored('bolus')).toMatchObject([
      { state: 'failed', failure: 'noAcknowledgement', unconfirmed: true },
    ]);
    await bench.wait(100);
    expect(bench.last).toMatchObject({
      open: false,
      bolus: { state: 'failed', failure: 'neverReceived' },
    });
    expect(bench.last.bolus.finishedAt).toBeDefined();
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 0 });
    await bench.wait(HOUR_MS);
    expect([bench.count('bolus'), bench.givenU, bench.calculator.block()]).toEqual([
      1,
      0,
      undefined,
    ]);
    expect(bench.state.basalCommand).toBeUndefined();
  });

  test('D4: a lost acknowledgement blocks the next bolus until the record is corrected', async () => {
    const bench = await paired();
    bench.patch.setFaults({ dropsReplies: true });
    bench.send('2');
    await bench.wait(5 * HOUR_MS);
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 2 });
    expect(bench.calculator.block()).toMatchObject({
      code: 'bolusUnconfirmed',
      message: 'The last bolus is unconfirmed. Nothing can be sent until the patch answers.',
    });
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(2 * MINUTE_MS);
    const [record] = bench.stored('bolus');
    expect(record).toMatchObject({ state: 'completed', deliveredU: 2, corrected: true });
    expect([record?.failure, record?.unconfirmed, bench.count('bolus')]).toEqual([
      undefined,
      undefined,
      1,
    ]);
    expect(bench.stored('alarm').map(({ code }) => code)).toEqual(
      expect.arrayContaining(['bolus_unconfirmed', 'bolus_corrected']),
    );
  });

  test('D2: one lost reply is made good by a read, within the 10 s', async () => {
    const bench = await paired();
    bench.patch.setFaults({ dropsReplies: true });
    bench.send('1');
    await bench.wait(3500);
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(10_000);
    expect(bench.last.bolus).toMatchObject({ state: 'delivering', corrected: undefined });
  });

  test('T1: the 10 s also pass while the phone sleeps', async () => {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    bench.send('1');
    bench.rig.sleep();
    await bench.wait(9999);
    bench.rig.wake();
    expect(bench.last.bolus.state).toBe('pending');
    bench.rig.sleep();
    await bench.wait(1);
    bench.rig.wake();
    expect(bench.last.bolus).toMatchObject({ state: 'failed', unconfirmed: true });
  });

  test('D4: a pending bolus found at start-up is unconfirmed', async () => {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    bench.send('1');
    bench.rig.restart();
    expect(bench.stored('bolus')).toMatchObject([{ state: 'failed', unconfirmed: true }]);
    await bench.wait(100);
    bench.patch.setFaults({ silent: false });
    await bench.wait(5000);
    expect([bench.last.bolus.failure, bench.count('bolus')]).toEqual(['neverReceived', 1]);
  });
});

describe('cancel', () => {
  test('D7: takes the patch’s word and amount', async () => {
    const bench = await paired();
    bench.pump.cancelBolus();
    bench.send('2');
    await bench.wait(7000);
    bench.failStorage(true);
    bench.pump.cancelBolus();
    expect(bench.last).toMatchObject({ cancel: 'asked', bolus: { state: 'delivering' } });
    await bench.wait(MINUTE_MS);
    expect(bench.last).toMatchObject({
      open: false,
      cancel: undefined,
      bolus: { state: 'cancelled', deliveredU: 0.15 },
    });
    expect([bench.givenU, bench.count('cancel')]).toEqual([0.15, 1]);
  });

  test('D7: bars a bolus that the patch has not seen', async () => {
    const bench = await paired();
    bench.patch.setFaults({ neverAcknowledges: true });
    bench.send('2');
    bench.pump.cancelBolus();
    await bench.wait(100);
    expect(bench.last.bolus).toMatchObject({
      state: 'cancelled',
      deliveredU: 0,
      failure: undefined,
    });
    await bench.wait(MINUTE_MS);
    expect(bench.last.bolus.state).toBe('cancelled');
  });

  test('D7: an unconfirmed bolus that never ran stays failed', async () => {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    bench.send('2');
    await bench.wait(10_000);
    bench.pump.cancelBolus();
    await bench.wait(100);
    bench.patch.setFaults({ silent: false });
    await bench.wait(1000);
    expect(bench.last.bolus).toMatchObject({ state: 'failed', failure: 'neverReceived' });
  });

  test('D7: unanswered for 10 s says so, each time, and a bolus that finishes first is completed', async () => {
    const bench = await paired();
    bench.patch.setFaults({ ignoresCancel: true });
    bench.send('1');
    await bench.wait(1000);
    bench.pump.cancelBolus();
    await bench.wait(5000);
    bench.pump.cancelBolus();
    await bench.wait(9999);
    expect(bench.last.cancel).toBe('asked');
    await bench.wait(1);
    expect(bench.last.cancel).toBe('unanswered');
    await bench.wait(MINUTE_MS);
    expect(bench.last).toMatchObject({
      cancel: undefined,
      bolus: { state: 'completed', deliveredU: 1 },
    });
  });

  test('D7: does not wait out the pause between connections', async () => {
    const bench = await paired();
    bench.send('10');
    await bench.wait(1000);
    bench.outOfRange(true);
    await bench.wait(3 * MINUTE_MS);
    bench.outOfRange(false);
    bench.pump.cancelBolus();
    await bench.wait(200);
    expect(bench.last.bolus).toMatchObject({ state: 'cancelled', deliveredU: 4.5 });
  });

  test.each([false, true])(
    'D7: reaches a patch within seconds of its return (restarted: %s)',
    async (restarts) => {
      const bench = await paired();
      bench.send('10');
      await bench.wait(1000);
      bench.outOfRange(true);
      await bench.wait(MINUTE_MS);
      bench.pump.cancelBolus();
      if (restarts) bench.rig.restart();
      await bench.wait(2 * MINUTE_MS);
      bench.outOfRange(false);
      await bench.wait(3500);
      expect(bench.last.bolus.state).toBe('cancelled');
    },
  );

  test('D7: is repeated until it takes effect', async () => {
    const bench = await paired();
    bench.send('10');
    await bench.wait(1000);
    bench.patch.setFaults({ ignoresCancel: true });
    bench.pump.cancelBolus();
    await bench.wait(3000);
    bench.patch.setFaults({ ignoresCancel: false });
    await bench.wait(3000);
    expect(bench.last.bolus.state).toBe('cancelled');
  });

  test('D7: is repeated also when the patch had already been silent for a while', async () => {
    const bench = await paired();
    bench.send('10');
    await bench.wait(1000);
    bench.patch.setFaults({ silent: true });
    await bench.wait(28_000);
    bench.pump.cancelBolus();
    await bench.wait(10_000);
    expect(bench.count('cancel')).toBeGreaterThanOrEqual(6);
  });

  test('D7: is still wanted after a restart', async () => {
    const bench = await paired();
    bench.send('10');
    await bench.wait(1000);
    bench.outOfRange(true);
    bench.pump.cancelBolus();
    bench.rig.restart();
    expect(bench.last.cancel).toBe('unanswered');
    bench.outOfRange(false);
    await bench.wait(5000);
    expect(bench.last.bolus.state).toBe('cancelled');
  });
});

describe('interruptions', () => {
  test('D8: progress stays as last known without a link, and is found again after a restart', async () => {
    const bench = await paired();
    bench.send('2');
    await bench.wait(5000);
    bench.outOfRange(true);
    await bench.wait(20_000);
    bench.rig.restart();
    expect(bench.last).toMatchObject({
      open: true,
      cancel: undefined,
      bolus: { state: 'delivering', deliveredU: 0.1 },
    });
    bench.outOfRange(false);
    bench.pump.refresh();
    await bench.wait(500);
    expect([bench.last.bolus.deliveredU, bench.count('bolus')]).toEqual([0.6, 1]);
  });

  test.each([
    ['occluded', 'occlusion', /blocked/],
    ['empty', 'reservoir_empty', /empty/],
    ['expired', 'patch_expired', /expired/],
  ] as const)(
    'D9, D10: %s in mid-bolus fails with the partial amount and one warning',
    async (failure, code, why) => {
      const bench = await paired();
      bench.send('2');
      await bench.wait(7000);
      if (failure === 'occluded') bench.patch.occlude();
      if (failure === 'empty') bench.patch.drainTo(0);
      if (failure === 'expired') bench.patch.expireIn(0);
      await bench.wait(1000);
      bench.rig.restart();
      await bench.wait(1000);
      expect(bench.stored('bolus')).toMatchObject([{ state: 'failed', failure, deliveredU: 0.15 }]);
      expect(bench.stored('alarm').filter(({ level }) => level === 'warning')).toMatchObject([
        { code },
      ]);
      expect(bench.calculator.block()).toMatchObject({
        code: failure,
        message: expect.stringMatching(why),
      });
      expect(bench.rig.engine.records.all('device')[0]?.data.state).toBe(
        failure === 'expired' ? failure : 'active',
      );
    },
  );

  test('D2: a refusal is final, with its reason', async () => {
    const bench = await paired();
    bench.patch.drainTo(1);
    bench.send('2');
    bench.pump.cancelBolus();
    await bench.wait(100);
    expect(bench.last).toMatchObject({
      open: false,
      bolus: { state: 'failed', failure: 'notEnoughInsulin' },
    });
  });

  test('D9: repeated frames add nothing', async () => {
    const bench = await paired();
    bench.rig.radio.frameFaultPercent = 100;
    bench.rig.radio.setFaults(bench.patch.serial, { repeated: true });
    await bench.give('0.5');
    await bench.wait(MINUTE_MS);
    expect(bench.stored('bolus')).toMatchObject([{ deliveredU: 0.5 }]);
    expect(bench.patch.ledger.bolusCommandIds.length).toBeGreaterThan(1);
    expect(bench.givenU).toBe(0.5);
  });
});

describe('the phone’s clock', () => {
  test('C4: +5 h just after 4 U leaves about 4 U, after a restart too', async () => {
    const bench = await paired();
    await bench.give('4');
    bench.rig.time.phone.skewMs = 5 * HOUR_MS;
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(4, 2);
    bench.rig.restart();
    await bench.wait(1000);
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(4, 2);
  });

  test('T2: time with the phone off counts once the patch has counted it', async () => {
    const bench = await paired();
    await bench.give('4');
    bench.rig.powerOff();
    await bench.wait(HOUR_MS);
    bench.rig.restart();
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(4, 2);
    await bench.wait(1000);
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(3, 2);
  });

  test('C4: the next patch proves time for the last patch’s boluses', async () => {
    const bench = await paired();
    await bench.give('4');
    await bench.wait(HOUR_MS);
    await bench.until(bench.pump.removePatch());
    await bench.pair();
    bench.rig.powerOff();
    await bench.wait(HOUR_MS);
    bench.rig.restart();
    await bench.wait(1000);
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(2, 2);
    expect(bench.pump.insulinOnBoard().activeU).toBeGreaterThan(2 - 0.001);
  });

  test('a clock set back in mid-bolus does not end it before it began', async () => {
    const bench = await paired();
    bench.send('0.5');
    bench.rig.time.phone.skewMs = -HOUR_MS;
    await bench.wait(MINUTE_MS);
    expect(bench.last.bolus.finishedAt).toBe(bench.last.bolus.createdAt);
    const leftMs = bench.state.patch!.expiresAtMs! - (bench.rig.time.clock.wallMs() - HOUR_MS);
    expect(leftMs / HOUR_MS).toBeCloseTo(84, 1);
  });
});

describe('storage that has lost its last writes', () => {
  test.each([true, false])(
    'S6: a bolus is found again on the patch (its record survived: %s)',
    async (survived) => {
      const bench = await paired();
      const before = new Map(bench.rig.stored);
      bench.send('6', { carbs: '60' });
      await bench.wait(5000);
      bench.rig.kill();
      for (const key of bench.rig.stored.keys()) {
        if (survived && !key.endsWith('slot/pump')) continue;
        if (before.has(key)) bench.rig.stored.set(key, before.get(key)!);
        else bench.rig.stored.delete(key);
      }
      bench.rig.restart();
      await bench.wait(500);
      expect(bench.last).toMatchObject({
        open: true,
        dismissed: false,
        bolus: { state: 'delivering' },
      });
      expect(bench.pump.insulinOnBoard().activeU).toBe(6);
      bench.pump.cancelBolus();
      await bench.wait(100);
      const { createdAt, ...record } = bench.stored('bolus')[0]!;
      expect(record).toMatchObject({
        state: 'cancelled',
        requestedU: 6,
        deliveredU: 0.1,
        simulated: true,
        suggestedU: survived ? 6 : 0,
      });
      expect(bench.rig.time.clock.wallMs() - Date.parse(createdAt)).toBeCloseTo(5600, -3);
      expect([bench.stored('bolus').length, bench.propose({ carbs: '60' }).prefillU]).toEqual([
        1,
        undefined,
      ]);
    },
  );

  test('S6: a program that the phone does not know is not shown as the one before it', async () => {
    const bench = await paired();
    await bench.runProgram({ 0: '1' });
    const before = new Map(bench.rig.stored);
    await bench.runProgram({ 0: '2' }, 'Night');
    bench.rig.kill();
    before.forEach((text, key) => bench.rig.stored.set(key, text));
    bench.rig.restart();
    await bench.wait(500);
    expect(bench.state.program).toBeUndefined();
  });
});
