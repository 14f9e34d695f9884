import { HOUR_MS, MINUTE_MS, PATCH_REQUESTS, toFragments, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { advertisementOf, bindElsewhere, createDice } from '../../src/testing';
import { paired, refusal, unpaired, value } from './bench';

const NO_ANSWER = refusal('The patch did not answer. Hold the phone next to it and try again.');

describe('pairing', () => {
  test('gives an active patch and its device record', async () => {
    const bench = await paired();
    const nowMs = bench.rig.time.clock.wallMs();
    const { patch } = bench.state;
    expect(patch).toMatchObject({
      serial: 'SIM-P1',
      link: 'connected',
      active: true,
      reservoirU: 200,
      lastHeardAtMs: nowMs,
    });
    expect(patch!.expiresAtMs! - nowMs).toBeCloseTo(84 * HOUR_MS, -4);
    const device = () => bench.rig.engine.records.all('device').map(({ data }) => data);
    expect(device()).toEqual([
      {
        kind: 'patch',
        serial: 'SIM-P1',
        state: 'active',
        reservoirUnits: 200,
        pairedAt: toIso(bench.pump.now()!.patch.pairedAtMs),
        lastHeardAt: toIso(nowMs),
        expiresAt: toIso(patch!.expiresAtMs!),
      },
    ]);
    await bench.give('0.5');
    expect(device()).toMatchObject([{ reservoirUnits: 200 }]);
    await bench.wait(15 * MINUTE_MS);
    expect(device()).toMatchObject([{ reservoirUnits: 199.5 }]);
    bench.outOfRange(true);
    await bench.wait(100);
    expect(device()).toMatchObject([{ state: 'disconnected', reservoirUnits: 199.5 }]);
  });

  test('D11: takes one patch at a time, and only a matching one', async () => {
    const bench = unpaired();
    const [first, second] = [bench.rig.addPatch(), bench.rig.addPatch()].map(advertisementOf);
    expect(await bench.pump.pair({ ...first!, services: [] })).toEqual(
      refusal('That is not a matching patch.'),
    );
    const both = await bench.until(
      Promise.all([bench.pump.pair(first!), bench.pump.pair(second!)]),
    );
    expect(both).toMatchObject([{ ok: true }, refusal('Remove the current patch first.')]);
    expect(await bench.pump.pair(second!)).toEqual(refusal('Remove the current patch first.'));
    expect(bench.patch.panel.getState().paired).toBe(false);
  });

  test('D11: refuses a patch that another phone holds, or that has another serial', async () => {
    const bench = unpaired();
    const taken = advertisementOf(bindElsewhere(bench.rig.addPatch(), createDice(2)));
    expect(await bench.until(bench.pump.pair(taken))).toEqual(refusal(/already paired/));
    const impostor = { ...advertisementOf(bench.rig.addPatch()), serial: 'SIM-OTHER' };
    expect(await bench.until(bench.pump.pair(impostor))).toEqual(NO_ANSWER);
    expect(bench.state.patch).toBeUndefined();
  });

  test('says so when the patch is out of reach or the link drops, and repeats its offer to a slow one', async () => {
    const bench = unpaired();
    const found = advertisementOf(bench.rig.addPatch());
    bench.outOfRange(true);
    expect(await bench.until(bench.pump.pair(found), 5000)).toEqual(NO_ANSWER);
    bench.outOfRange(false);
    bench.patch.setFaults({ silent: true });
    const dropped = bench.pump.pair(found);
    await bench.wait(1000);
    bench.outOfRange(true);
    expect(await bench.until(dropped, 100)).toEqual(NO_ANSWER);
    bench.outOfRange(false);
    const slow = bench.pump.pair(found);
    await bench.wait(25_000);
    bench.patch.setFaults({ silent: false });
    expect((await bench.until(slow)).ok).toBe(true);
  });

  test('does not use up a patch whose key could not be saved', async () => {
    const bench = unpaired();
    const found = advertisementOf(bench.rig.addPatch());
    bench.failStorage(true);
    expect((await bench.until(bench.pump.pair(found))).ok).toBe(false);
    bench.failStorage(false);
    value(await bench.until(bench.pump.pair(found)));
    expect(bench.state.patch?.active).toBe(true);
  });

  test('D10: a patch that has not reported yet has no reservoir, and takes no bolus', async () => {
    const bench = unpaired();
    const found = advertisementOf(bench.rig.addPatch());
    bench.rig.hooks.onWrite = () => bench.patch.setFaults({ silent: true });
    value(await bench.until(bench.pump.pair(found)));
    expect(bench.state.patch).toMatchObject({
      active: false,
      reservoirU: undefined,
      expiresAtMs: undefined,
    });
    expect(bench.rig.engine.records.all('device')[0]?.data.state).toBe('pairing');
  });
});

describe('frames', () => {
  async function heldBolus() {
    const bench = await paired();
    bench.patch.setFaults({ neverAcknowledges: true });
    bench.send('1');
    const frame = bench.frames.at(-1)!;
    await bench.wait(100);
    const deliver = (bytes: Uint8Array) => {
      bench.patch.setFaults({ neverAcknowledges: false });
      for (const fragment of toFragments(bytes, 182)) bench.patch.write(PATCH_REQUESTS, fragment);
    };
    return { bench, frame, deliver };
  }

  test.each([
    [8800, 1],
    [9000, 0],
  ])('D5: a command that arrives %d ms later delivers %d U', async (laterMs, givenU) => {
    const { bench, frame, deliver } = await heldBolus();
    await bench.wait(laterMs);
    deliver(frame);
    await bench.wait(MINUTE_MS);
    expect([bench.givenU, bench.last.bolus.failure]).toEqual([
      givenU,
      givenU ? undefined : 'tooLate',
    ]);
  });

  test('D5: an id that the patch has denied is refused, even within its deadline', async () => {
    const { bench, frame, deliver } = await heldBolus();
    bench.rig.restart();
    await bench.wait(500);
    expect(bench.last.bolus.failure).toBe('neverReceived');
    deliver(frame);
    await bench.wait(MINUTE_MS);
    expect(bench.givenU).toBe(0);
  });

  test('D11: no changed bit moves insulin, and the true frame does so once', async () => {
    const { bench, frame, deliver } = await heldBolus();
    for (let bit = 0; bit < frame.length * 8; bit++) {
      deliver(frame.map((byte, index) => (index === bit >> 3 ? byte ^ (1 << (bit & 7)) : byte)));
    }
    expect(bench.patch.ledger.boluses).toEqual([]);
    deliver(frame);
    await bench.wait(MINUTE_MS);
    deliver(frame);
    await bench.wait(MINUTE_MS);
    expect(bench.givenU).toBe(1);
  });
});

describe('removal', () => {
  test('D6: stops the patch, and keeps what it had given', async () => {
    const bench = await paired();
    expect(await unpaired().pump.removePatch()).toEqual(refusal('No patch is paired.'));
    bench.send('2');
    await bench.wait(5000);
    expect(await bench.until(bench.pump.removePatch(), 100)).toEqual({
      ok: true,
      value: 'stopped',
    });
    expect(bench.state).toMatchObject({
      patch: undefined,
      awaitingOffBody: undefined,
      patchElsewhere: undefined,
    });
    expect(bench.last.bolus).toMatchObject({
      state: 'failed',
      failure: 'patchRemoved',
      deliveredU: 0.1,
      unconfirmed: undefined,
    });
    const removedAt = toIso(bench.rig.time.clock.wallMs());
    expect(bench.rig.engine.records.all('device')).toMatchObject([
      { data: { state: 'removed', removedAt } },
    ]);
    await bench.pair();
    await bench.wait(MINUTE_MS);
    expect(bench.propose({ carbs: '10', glucose: '100' })).toMatchObject({
      prefillU: 0.9,
      notices: [],
    });
    expect(bench.calculator.block()).toBeUndefined();
  });

  test('D6: a stopped patch has ended a command that it never took', async () => {
    const bench = await paired();
    bench.patch.setFaults({ neverAcknowledges: true });
    bench.send('2');
    await bench.until(bench.pump.removePatch());
    expect(bench.last.bolus).toMatchObject({ failure: 'neverReceived', unconfirmed: undefined });
  });

  test('D6: nothing is sent to a patch that is being removed', async () => {
    const bench = await paired();
    const review = bench.review('1');
    void bench.pump.removePatch();
    expect(bench.calculator.send(review, 2)).toEqual(refusal('The patch was removed.'));
  });

  test('D6: a removal that the app died in is finished at the next start', async () => {
    const bench = await paired();
    bench.patch.setFaults({ dropsReplies: true });
    void bench.pump.removePatch();
    await bench.wait(100);
    bench.rig.restart();
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(5000);
    expect(bench.state).toMatchObject({ patch: undefined, awaitingOffBody: undefined });
  });

  test('D6: unanswered, the open bolus stays marked for its action time and blocks nothing', async () => {
    const bench = await paired();
    const latestFinishMs = bench.rig.time.clock.wallMs() + 10_000 + 80_000;
    bench.send('2');
    await bench.wait(5000);
    bench.outOfRange(true);
    expect(await bench.until(bench.pump.removePatch())).toEqual({ ok: true, value: 'unanswered' });
    expect(bench.stored('bolus')).toMatchObject([
      {
        state: 'failed',
        failure: 'patchRemoved',
        unconfirmed: true,
        deliveredU: 0.1,
        finishedAt: toIso(latestFinishMs),
      },
    ]);
    bench.rig.restart();
    expect(bench.state.awaitingOffBody).toEqual({ serial: 'SIM-P1' });
    expect(await bench.pump.pair(advertisementOf(bench.rig.addPatch()))).toEqual(
      refusal(/off your body/),
    );
    expect(bench.pump.confirmOffBody().ok).toBe(true);
    expect(bench.state.awaitingOffBody).toBeUndefined();
    await bench.pair();

    const form = { carbs: '40', glucose: '100' };
    expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0.1, unconfirmedU: 1.9 });
    expect(bench.propose(form).prefillU).toBeUndefined();
    expect(bench.review('1', form).secondConfirmation).toEqual([
      expect.stringMatching(/^Up to 1.90 U/),
    ]);
    await bench.wait(latestFinishMs + 4 * HOUR_MS - 1 - bench.rig.time.clock.wallMs());
    expect(bench.pump.insulinOnBoard().unconfirmedU).toBe(1.9);
    await bench.wait(1);
    expect(bench.propose(form)).toMatchObject({ prefillU: 4, notices: [] });
  });
});

describe('the link', () => {
  test('D12: attempts thin out to one a minute and never end, and opening Bolus tries at once', async () => {
    const bench = await paired();
    const attempts = async (ms: number) => {
      const before = bench.rig.radio.counts.connectAttempts;
      await bench.wait(ms);
      return bench.rig.radio.counts.connectAttempts - before;
    };
    await bench.wait(2 * MINUTE_MS);
    bench.outOfRange(true);
    expect([await attempts(1100), await attempts(MINUTE_MS)]).toEqual([1, 4]);
    // In the first hour the alarms ask for the patch once, before they call it unreachable.
    expect([await attempts(HOUR_MS), await attempts(HOUR_MS)]).toEqual([61, 58]);
    expect(bench.state.patch?.link).toBe('disconnected');
    bench.outOfRange(false);
    bench.pump.refresh();
    bench.pump.refresh();
    expect(bench.state.patch?.link).toBe('connecting');
    expect(await attempts(200)).toBe(1);
    expect(bench.state.patch?.link).toBe('connected');
  });

  test('D12: an attempt that the app was suspended in has served its pause', async () => {
    const bench = await paired();
    bench.outOfRange(true);
    await bench.wait(10 * MINUTE_MS);
    while (bench.state.patch?.link !== 'connecting') await bench.wait(500);
    await bench.wait(100);
    bench.rig.sleep();
    await bench.wait(HOUR_MS);
    bench.rig.wake();
    bench.outOfRange(false);
    await bench.wait(3500);
    expect(bench.state.patch?.link).toBe('connected');
  });

  test('D12: a crash loop cannot drain the patch', async () => {
    const bench = await paired();
    const before = bench.rig.radio.counts.connectAttempts;
    for (let crash = 0; crash < 50; crash++) {
      bench.rig.restart();
      bench.rig.engine.wake();
      await bench.wait(2000);
    }
    expect(bench.rig.radio.counts.connectAttempts - before).toBe(2);
    await bench.wait(MINUTE_MS);
    expect(bench.state.patch?.active).toBe(true);
  });

  test('D12: for 10 s after the patient asks, attempts follow closely', async () => {
    const bench = await paired();
    bench.outOfRange(true);
    await bench.wait(10 * MINUTE_MS);
    bench.pump.refresh();
    await bench.wait(4000);
    bench.outOfRange(false);
    await bench.wait(3500);
    expect(bench.state.patch?.active).toBe(true);
  });

  test('D8: a woken app reads the status over the link that it has', async () => {
    const bench = await paired();
    const reads = bench.count('read');
    bench.rig.engine.wake();
    expect(bench.count('read')).toBe(reads + 1);
  });

  test('D12: Bluetooth coming back on reconnects at once', async () => {
    const bench = await paired();
    bench.rig.radio.setBluetooth('off');
    await bench.wait(10 * MINUTE_MS);
    const before = bench.rig.radio.counts.connectAttempts;
    bench.rig.radio.setBluetooth('ready');
    await bench.wait(200);
    expect([bench.state.patch?.active, bench.rig.radio.counts.connectAttempts - before]).toEqual([
      true,
      1,
    ]);
  });

  test('D10: a patch that is linked but silent is not active, and recovers as soon as it speaks', async () => {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    bench.pump.refresh();
    await bench.wait(5999);
    expect(bench.state.patch?.active).toBe(true);
    await bench.wait(1);
    expect(bench.state.patch).toMatchObject({ active: false, link: 'disconnected' });
    await bench.wait(20_000);
    bench.patch.setFaults({ silent: false });
    await bench.wait(100);
    expect(bench.state.patch?.active).toBe(true);
  });

  test('D10: silence is noticed without being asked, sooner during a bolus, and the link is made anew', async () => {
    const bench = await paired();
    const reads = bench.count('read');
    await bench.wait(HOUR_MS);
    expect(bench.count('read')).toBe(reads);
    const attempts = bench.rig.radio.counts.connectAttempts;
    bench.patch.setFaults({ silent: true });
    await bench.wait(6.2 * MINUTE_MS);
    expect([bench.state.patch?.active, bench.rig.radio.counts.connectAttempts - attempts]).toEqual([
      false,
      1,
    ]);
    bench.patch.setFaults({ silent: false });
    await bench.wait(10_000);
    bench.send('5');
    await bench.wait(10_100);
    bench.patch.setFaults({ silent: true });
    await bench.wait(11_000);
    expect(bench.state.patch?.link).toBe('connected');
    await bench.wait(2000);
    expect(bench.state.patch?.link).toBe('disconnected');
  });

  test('a stopped engine leaves the patch alone and writes nothing', async () => {
    const bench = await paired();
    bench.patch.setFaults({ silent: true });
    bench.send('1');
    bench.rig.engine.stop();
    const snapshot = () => [bench.sent.length, bench.rig.radio.counts.opens, [...bench.rig.stored]];
    const before = snapshot();
    await bench.wait(HOUR_MS);
    expect(snapshot()).toEqual(before);
  });
});
