import { HOUR_MS, MINUTE_MS, PATCH_REQUESTS, toFragments } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { paired, unpaired, type Bench } from './bench';

const order = (requestedU: number) => ({ suggestedU: 1, requestedU });

/** No report arrives meanwhile. */
async function justWoken(bench: Bench, sleptMs = HOUR_MS) {
  bench.rig.sleep();
  bench.patch.setFaults({ silent: true });
  await bench.wait(sleptMs);
  bench.patch.setFaults({ silent: false });
  bench.rig.wake();
}

describe('just after the phone has slept', () => {
  test.each([20_000, HOUR_MS])('D5: a bolus after %d ms of sleep is delivered once', async (ms) => {
    const bench = await paired();
    await justWoken(bench, ms);
    await bench.give('0.5');
    await bench.wait(1000);
    expect([bench.last.status.kind, bench.givenU, bench.count('bolus')]).toEqual([
      'completed',
      0.5,
      1,
    ]);
  });

  test('D5: its deadline runs from the tap, less what the patch’s clock may have lost', async () => {
    const bench = await paired();
    await justWoken(bench);
    const tappedAtMs = bench.nowMs() - bench.patch.ledger.activatedAtMs;
    bench.send('1');
    const deadlineMs = expect.closeTo(tappedAtMs + 9000 - 1800, -2.4);
    expect(bench.sent.at(-1)).toMatchObject({ kind: 'bolus', deadlineMs });
  });

  test('D5: a first answer that waited out the sleep lets no bolus go until the next', async () => {
    const bench = await paired();
    bench.rig.restart();
    const asked = bench.sent.length;
    while (bench.sent.length === asked) await bench.wait(1);
    bench.rig.sleep();
    await bench.wait(4 * MINUTE_MS);
    bench.rig.wake();
    expect(bench.pump.gate.bolus(order(1))).toMatchObject({ code: 'notConnected' });
    await bench.wait(100);
    await bench.give('0.5');
    expect([bench.givenU, bench.count('bolus')]).toEqual([0.5, 1]);
  });

  test('B5: a program gets the right time of day', async () => {
    const bench = await paired();
    await justWoken(bench, 4 * MINUTE_MS);
    await bench.runProgram({ 0: '1', 750: '2' });
    await bench.wait(27 * MINUTE_MS);
    expect(bench.patch.panel.getState().basalUph).toBe(2);
  });
});

test('D7: a 0% temp basal is never too late, until the patch has said that it never saw it', async () => {
  for (const barred of [false, true]) {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    const outcome = bench.pump.gate.tempBasal({ percent: 0, durationMin: 30 });
    const frame = bench.frames.at(-1)!;
    expect(await bench.until(outcome)).toMatchObject({ code: 'noAcknowledgement', sent: true });
    await bench.wait(20_000);
    bench.patch.setFaults({ silent: false });
    if (barred) await bench.wait(1000);
    for (const fragment of toFragments(frame, 182)) bench.patch.write(PATCH_REQUESTS, fragment);
    await bench.wait(1000);
    expect(bench.state.tempBasal?.percent).toBe(barred ? undefined : 0);
  }
});

test('D7: a listener that throws does not hold back a Cancel', async () => {
  const bench = await paired();
  bench.send('2');
  await bench.wait(2100);
  const reported = new Promise((resolve) => process.once('unhandledRejection', resolve));
  const stop = bench.pump.state.subscribe(() => {
    stop();
    throw new Error('A screen failed');
  });
  bench.pump.cancelBolus();
  await bench.wait(100);
  expect([bench.last.status.kind, await reported]).toEqual([
    'cancelled',
    new Error('A screen failed'),
  ]);
});

describe('refusals', () => {
  test.each([
    [10.05, 'overMaximum', '10.00 U'],
    [0, 'underMinimum', '0.05 U'],
    [1.23, 'offStep', 'exactly'],
    [5.05, 'overReservoir', '5.00 U'],
  ])('D10: %d U is refused as %s', async (doseU, code, words) => {
    const bench = await paired();
    bench.patch.drainTo(5);
    await bench.wait(100);
    const message = expect.stringContaining(words);
    expect(bench.pump.gate.bolus(order(doseU))).toEqual({ ok: false, code, message });
    expect(unpaired().pump.doseRefusal(1)?.code).toBe('reservoirUnknown');
  });

  test.each([
    ['off', 'bluetoothOff', 'bluetoothOff'],
    ['denied', 'bluetoothDenied', 'bluetoothDenied'],
    ['ready', 'notConnected', 'notReached'],
  ] as const)(
    'D10: with Bluetooth %s, a bolus gets %s and 0%% gets %s',
    async (radio, code, zero) => {
      const bench = await paired();
      bench.outOfRange(true);
      bench.rig.radio.setBluetooth(radio);
      await bench.wait(100);
      expect(bench.pump.block()).toMatchObject({ code });
      const suspending = bench.pump.gate.tempBasal({ percent: 0, durationMin: 30 });
      expect(await bench.until(suspending)).toMatchObject({ code: zero });
    },
  );

  test('B2: a basal change outside the limits is refused unsent', async () => {
    const bench = await paired();
    const segments = [{ startMinute: 0, rateUph: 4 }];
    const outcomes = await Promise.all([
      bench.pump.gate.program({ programId: 'p', name: 'High', segments }),
      bench.pump.gate.tempBasal({ percent: 0, durationMin: 31 }),
    ]);
    const refused = { ok: false, code: 'basalLimit', message: expect.any(String) };
    expect(outcomes).toEqual([refused, refused]);
  });
});

test('a bolus shows its time left, and needs attention only if there is something to say', async () => {
  const bench = await paired();
  bench.send('0.5');
  expect(bench.last).toMatchObject({ timeLeftMs: undefined, needsAttention: true });
  await bench.wait(6100);
  expect(bench.last.timeLeftMs).toBe(14_000);
  await bench.wait(14_000);
  expect(bench.last).toMatchObject({ timeLeftMs: undefined, needsAttention: false });

  bench.patch.setFaults({ ignoresCancel: true });
  bench.send('0.1');
  bench.pump.cancelBolus();
  await bench.wait(MINUTE_MS);
  expect(bench.last).toMatchObject({ status: { kind: 'completed' }, needsAttention: true });

  bench.patch.setFaults({ dropsReplies: true });
  const id = bench.send('0.1');
  await bench.wait(11_000);
  bench.patch.setFaults({ dropsReplies: false });
  await bench.wait(1000);
  expect(bench.last).toMatchObject({ status: { kind: 'completed' }, needsAttention: true });
  bench.pump.dismissBolus(id);
  expect(bench.last.needsAttention).toBe(false);
});
