import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { describe, expect, test } from 'vitest';
import {
  benchFor,
  paired,
  programForm,
  refusal,
  secondPhone,
  unpaired,
  value,
  type Bench,
} from './bench';

const near = (ms: number) => expect.closeTo(ms, -3);
const patchStates = (bench: Bench) =>
  bench.rig.engine.records.all('device').map(({ data }) => data.state);

const stoppedMinutes = (bench: Bench) =>
  Math.round(bench.rig.engine.ages.of(bench.state.noInsulin!.since).mostMs / MINUTE_MS);

async function running(online = false) {
  const bench = await paired({ online });
  const programId = await bench.runProgram({ 0: '1' });
  value(await bench.until(bench.basal.startTemp({ percent: 50, durationMin: 120 })));
  return { bench, programId, endsAtMs: near(bench.nowMs() + 2 * HOUR_MS) };
}

describe('no insulin', () => {
  test('A12: lasts from the blockage, across removal, pairing and restarts, until basal runs', async () => {
    const { bench, programId } = await running();
    await bench.wait(40 * MINUTE_MS);
    const stopped = { sinceMs: near(bench.nowMs()) };
    bench.rig.kill();
    bench.patch.occlude();
    await bench.switchOff(HOUR_MS);
    expect(bench.state.noInsulin).toMatchObject({ ...stopped, cause: 'occluded', simulated: true });
    expect(stoppedMinutes(bench)).toBe(60);
    await bench.remove();
    await bench.switchOff(HOUR_MS);
    expect(bench.state.noInsulin).toMatchObject({ ...stopped, cause: 'noPatch' });
    await bench.pair();
    expect(bench.state.noInsulin).toMatchObject({ sinceMs: stopped.sinceMs, cause: 'noProgram' });
    value(await bench.until(bench.basal.activate(programId)));
    expect(bench.state.noInsulin).toBeUndefined();
  });

  test('A12: is not raised before a first patch, by 0%, or by a segment of 0 U/h', async () => {
    const bench = unpaired();
    expect(bench.state.noInsulin).toBeUndefined();
    await bench.pair();
    expect(bench.state.noInsulin?.sinceMs).toEqual(near(bench.nowMs()));
    await bench.runProgram({ 0: '0' });
    value(await bench.until(bench.basal.startTemp({ percent: 0, durationMin: 60 })));
    await bench.wait(2 * HOUR_MS);
    expect(bench.state.noInsulin).toBeUndefined();
  });

  test.each([
    [1, 1],
    [90, 84],
  ])(
    'A12: a patch removed unheard after %d hours stopped after %d',
    async (hours, stoppedHours) => {
      const { bench } = await running();
      const sinceMs = expect.closeTo(bench.nowMs() + stoppedHours * HOUR_MS, -5);
      bench.outOfRange(true);
      await bench.switchOff(hours * HOUR_MS);
      await bench.remove();
      expect(bench.state.noInsulin).toMatchObject({ sinceMs, cause: 'noPatch' });
    },
  );

  test('A12, T1: is not put off when a fast clock is put right', async () => {
    const { bench } = await running();
    bench.rig.time.phone.skewMs = 5 * HOUR_MS;
    await bench.remove();
    bench.rig.time.phone.skewMs = 0;
    bench.rig.restart();
    await bench.wait(10 * MINUTE_MS);
    expect(stoppedMinutes(bench)).toBe(10);
  });

  test.each([
    ['delivering', true],
    ['blocked', false],
  ])('D6: a patch last heard %s that misses its stop may still deliver: %s', async (was, may) => {
    const { bench } = await running();
    if (was === 'blocked') bench.patch.occlude();
    await bench.wait(1000);
    bench.outOfRange(true);
    await bench.until(bench.pump.removePatch());
    await bench.switchOff(30 * MINUTE_MS);
    expect(bench.state.noInsulin).toMatchObject({ cause: 'noPatch', unconfirmed: may });
    bench.pump.confirmOffBody();
    expect(bench.state.noInsulin?.unconfirmed).toBe(false);
  });

  test('A8, T3: another phone knows how long ago the patch was heard, whatever its date', async () => {
    const { bench } = await running(true);
    await bench.sync();
    bench.rig.kill();
    await bench.wait(25 * MINUTE_MS);
    const other = benchFor(bench.rig.addPhone());
    other.rig.time.phone.skewMs = 5 * HOUR_MS;
    await other.sync();
    const { mostMs } = other.rig.engine.ages.of(other.state.patchElsewhere!.heard);
    expect(Math.round(mostMs / MINUTE_MS)).toBe(25);
  });

  test('A8, A12: another phone knows when the patch was heard, expires, blocks and is removed', async () => {
    const { bench } = await running(true);
    await bench.wait(35 * MINUTE_MS);
    const other = await secondPhone(bench);
    const { deviceId, expiresAtMs } = bench.state.patch!;
    expect(other.state).toMatchObject({
      patchElsewhere: { deviceId, keyLost: false },
      noInsulin: undefined,
    });
    expect(other.dateOf(other.state.patchElsewhere!.expiry!)).toEqual(near(expiresAtMs!));
    expect(bench.nowMs() - other.state.patchElsewhere!.lastHeardAtMs).toBeLessThan(10 * MINUTE_MS);
    const sinceMs = near(bench.nowMs());
    bench.patch.occlude();
    await bench.wait(20 * MINUTE_MS);
    expect(other.state.noInsulin).toMatchObject({ sinceMs, cause: 'occluded' });
    const removedAtMs = bench.nowMs();
    await bench.remove();
    const third = await secondPhone(bench);
    await other.sync();
    expect([other.state.noInsulin, third.state.noInsulin]).toMatchObject([
      { sinceMs, cause: 'noPatch' },
      { sinceMs: near(removedAtMs), cause: 'noPatch' },
    ]);
    await bench.pair();
    await bench.sync();
    await other.sync();
    expect(other.state.noInsulin).toBeUndefined();
  });
});

describe('a new patch', () => {
  test('B6: is offered the last program, and told of the temp basal until another starts', async () => {
    const { bench, programId, endsAtMs } = await running();
    expect(bench.state).toMatchObject({ lastProgram: undefined, tempBasalNotCarried: undefined });
    await bench.remove();
    await bench.pair();
    await bench.switchOff(0);
    expect(bench.state).toMatchObject({
      lastProgram: { id: programId },
      tempBasalNotCarried: { percent: 50 },
    });
    expect(bench.dateOf(bench.state.tempBasalNotCarried!.end)).toEqual(endsAtMs);
    value(await bench.until(bench.basal.startTemp({ percent: 0, durationMin: 30 })));
    bench.pump.cancelTemp();
    await bench.wait(1000);
    expect(bench.state.tempBasalNotCarried).toBeUndefined();
  });

  test.each(['dismissed', 'over'])('B6: is not told of a temp basal once it is %s', async (how) => {
    const { bench } = await running();
    bench.outOfRange(true);
    await bench.remove();
    expect(bench.state.tempBasalNotCarried?.percent).toBe(50);
    if (how === 'over') await bench.switchOff(2 * HOUR_MS);
    else bench.pump.dismissBasalOutcome();
    expect(bench.state.tempBasalNotCarried).toBeUndefined();
  });

  test('C13: leaves a bolus that was cut short in view, until the next one', async () => {
    const bench = await paired();
    bench.send('6');
    await bench.wait(7000);
    bench.patch.occlude();
    await bench.wait(100);
    await bench.remove();
    await bench.pair();
    await bench.switchOff(0);
    expect(bench.last).toMatchObject({ needsAttention: true, notGivenU: 5.85 });
    expect(bench.pump.lastDose()).toMatchObject({ units: 0.15, notGivenU: 5.85 });
    await bench.give('0.1');
    expect(bench.state.boluses.filter(({ needsAttention }) => needsAttention)).toEqual([]);
  });

  test('ends what was said about a bolus that the patient cancelled', async () => {
    const bench = await paired();
    bench.send('2');
    await bench.wait(5000);
    bench.pump.cancelBolus();
    await bench.remove();
    expect(bench.last.needsAttention).toBe(true);
    await bench.pair();
    expect(bench.last.needsAttention).toBe(false);
  });
});

describe('replacing a patch from another phone', () => {
  test.each([true, false])(
    'B6: closes its record, temp basal and program everywhere (old phone online: %s)',
    async (online) => {
      const { bench: old, programId, endsAtMs } = await running(true);
      const other = await secondPhone(old);
      old.rig.network.setOnline(online);
      await old.give('3');
      const removedAtMs = other.nowMs();
      await other.remove();
      expect(other.state).toMatchObject({
        lastProgram: { id: programId },
        tempBasalNotCarried: { percent: 50 },
        noInsulin: { sinceMs: removedAtMs, cause: 'noPatch' },
      });
      expect(other.dateOf(other.state.tempBasalNotCarried!.end)).toEqual(endsAtMs);
      old.patch.occlude();
      await other.pair();
      old.rig.network.setOnline(true);
      for (const bench of [other, old, other]) await bench.sync();
      for (const bench of [other, old]) {
        expect(patchStates(bench)).toEqual(['removed', 'active']);
        expect(bench.stored('tempBasal')).toMatchObject([{ state: 'cancelled' }]);
        expect(bench.rig.engine.records.find('basalProgram', programId)?.data.active).toBe(false);
      }
      expect(old.state).toMatchObject({
        replacedElsewhere: { serial: 'SIM-P1' },
        noInsulin: { cause: 'occluded' },
      });

      value(await other.until(other.basal.activate(programId)));
      for (const bench of [other, old]) await bench.sync();
      await old.remove();
      expect(old.rig.engine.records.find('basalProgram', programId)?.data.active).toBe(true);
      expect(old.state).toMatchObject({
        replacedElsewhere: undefined,
        patchElsewhere: { serial: 'SIM-P2' },
        noInsulin: undefined,
      });
    },
  );

  test('D15: a patch that was only called removed there still reports its blockage here', async () => {
    const { bench } = await running(true);
    const other = await secondPhone(bench);
    await other.remove();
    for (const phone of [other, bench]) await phone.sync();
    expect(bench.state).toMatchObject({
      replacedElsewhere: { serial: 'SIM-P1' },
      noInsulin: undefined,
    });
    bench.patch.occlude();
    await bench.wait(10 * MINUTE_MS);
    expect([bench.state.noInsulin?.cause, bench.pump.block()?.code]).toEqual([
      'occluded',
      'occluded',
    ]);
    expect(bench.rig.engine.alerts.state.getState().takeover?.alarm.code).toBe('occlusion');
    await bench.remove();
    expect([bench.state.noInsulin?.cause, stoppedMinutes(bench)]).toEqual(['noPatch', 10]);
  });

  test('D16: a viewer points to the dosing phone for boluses and basal', async () => {
    const { bench, programId } = await running(true);
    const viewer = await secondPhone(bench);
    expect([
      viewer.pump.gate.bolus({ suggestedU: 1, requestedU: 1 }),
      await viewer.basal.activate(programId),
      await viewer.basal.startTemp({ percent: 0, durationMin: 30 }),
    ]).toEqual(Array(3).fill(refusal(/dosing phone/)));
  });

  test('B6: a temp basal that arrives afterwards is closed as of the removal', async () => {
    const old = await paired({ online: true });
    const other = await secondPhone(old);
    old.rig.network.setOnline(false);
    value(await old.until(old.basal.startTemp({ percent: 0, durationMin: 120 })));
    await old.wait(HOUR_MS);
    await other.remove();
    await other.pair();
    await old.wait(10 * MINUTE_MS);
    old.rig.network.setOnline(true);
    for (const bench of [old, other]) await bench.sync();
    const endedAt = other.rig.engine.records.all('device')[0]?.data.removedAt;
    expect(other.stored('tempBasal')).toMatchObject([{ state: 'cancelled', endedAt }]);
  });

  test('B6: nothing is closed until the patient says that it is off the body', async () => {
    const { bench: old } = await running(true);
    const other = await secondPhone(old);
    const elsewhere = other.state.patchElsewhere!;
    value(await other.pump.removePatch());
    expect(other.state).toMatchObject({
      awaitingOffBody: { serial: elsewhere.serial },
      patchElsewhere: elsewhere,
    });
    for (const bench of [other, old]) await bench.sync();
    expect([patchStates(old), other.state.noInsulin]).toEqual([['active'], undefined]);
    expect(old.stored('tempBasal')).toMatchObject([{ state: 'running' }]);
  });

  test('B6: the old phone never closes the new patch, even one dated before its own', async () => {
    const { bench: old } = await running(true);
    const other = await secondPhone(old);
    other.rig.time.phone.skewMs = -5 * HOUR_MS;
    await other.remove();
    await other.pair();
    for (const bench of [other, old]) await bench.sync();
    old.rig.radio.setFaults('SIM-P1', { outOfRange: true });
    await old.remove();
    for (const bench of [old, other]) await bench.sync();
    expect([other.state.replacedElsewhere, old.state.patchElsewhere?.serial]).toEqual([
      undefined,
      'SIM-P2',
    ]);
  });

  test('B3: the running program’s record is written back when another phone deletes it', async () => {
    const { bench, programId } = await running(true);
    const other = await secondPhone(bench);
    other.rig.engine.records.remove('basalProgram', programId);
    for (const phone of [other, bench, bench, other]) await phone.sync();
    expect(other.rig.engine.records.find('basalProgram', programId)?.data.active).toBe(true);
  });
});

describe('basal records', () => {
  test.each([0, 345])('B4: spans end on the half hour, at UTC + %d min', async (utcOffsetMin) => {
    const bench = unpaired();
    bench.rig.time.phone.utcOffsetMin = utcOffsetMin;
    await bench.wait(61_000);
    await bench.pair();
    await bench.wait(7000);
    const id = value(await bench.basal.saveProgram(programForm({ 0: '1' })));
    value(await bench.until(bench.basal.activate(id)));
    await bench.wait(61 * MINUTE_MS);
    const [first, second] = utcOffsetMin ? ['12:15', '12:45'] : ['12:30', '13:00'];
    const at = (time: string) => `2027-01-06T${time}:00.000Z`;
    expect(bench.stored('basalSpan')).toMatchObject([
      { startedAt: expect.stringContaining('T12:01:08'), endedAt: at(first) },
      { startedAt: at(first), endedAt: at(second) },
    ]);
  });

  test('B4: a clock that is minutes off moves the spans with it', async () => {
    const { bench } = await running();
    bench.rig.time.phone.skewMs = 7 * MINUTE_MS;
    await bench.wait(31 * MINUTE_MS);
    expect(Date.parse(bench.stored('basalSpan').at(-1)!.endedAt)).toEqual(
      near(Date.parse('2027-01-06T12:37Z')),
    );
  });

  test('B4: basal since the last span counts up to now, or up to the last report', async () => {
    const bench = await paired();
    expect(bench.pump.openBasalSpan()).toBeUndefined();
    await bench.runProgram({ 0: '2.4', 780: '1' });
    value(await bench.until(bench.basal.startTemp({ percent: 50, durationMin: 120 })));
    await bench.wait(56 * MINUTE_MS);
    const span = { startedAt: '2027-01-06T12:30:00.000Z', rateUph: 1.2, percent: 50 };
    expect(bench.pump.openBasalSpan()).toMatchObject({ ...span, deliveredU: 0.5 });
    expect(Date.parse(bench.pump.openBasalSpan()!.endedAt)).toEqual(near(bench.nowMs()));
    bench.outOfRange(true);
    await bench.wait(HOUR_MS);
    expect(bench.pump.openBasalSpan()).toMatchObject({ ...span, deliveredU: 0.5 });
    bench.patch.occlude();
    bench.outOfRange(false);
    await bench.wait(2 * MINUTE_MS);
    expect([bench.pump.openBasalSpan(), unpaired().pump.openBasalSpan()]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

test('T3: a fast clock that is put right leaves every date as it was, and insulin right', async () => {
  const bench = await paired({ online: true });
  bench.rig.time.phone.skewMs = 5 * HOUR_MS;
  await bench.give('3');
  const before = bench.stored('bolus');
  bench.rig.time.phone.skewMs = 0;
  await bench.sync();
  await bench.switchOff(HOUR_MS);
  expect(bench.stored('bolus')).toEqual(before);
  expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(2.25, 2);
});
