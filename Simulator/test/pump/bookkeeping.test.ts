import {
  DAY_MS,
  FAILURE_REASONS,
  HOUR_MS,
  MINUTE_MS,
  refusal,
  toIso,
  type SyncRecord,
} from '@companion/core';
import { expect, test } from 'vitest';
import { paired, programForm, unpaired, value, type Bench } from './bench';

const inject = (bench: Bench, dose: string) =>
  value(bench.rig.engine.log.saveInjection({ dose, atMs: bench.nowMs() }));

function device(bench: Bench, id: string, data: object): SyncRecord {
  const at = toIso(bench.nowMs());
  const patch = { kind: 'patch', serial: `SIM-${id}`, state: 'active', pairedAt: at } as const;
  return { type: 'device', id, updatedAt: at, deleted: false, data: { ...patch, ...data } };
}

/** The keys that storage is asked to write from now on. */
function watchWrites(bench: Bench) {
  const keys: string[] = [];
  bench.rig.hooks.onWrite = (phase, key) => {
    if (phase === 'after') keys.push(key.replace('user/patient/slot/', ''));
  };
  return (slot: string) => keys.filter((key) => key === slot).length;
}

test('every refusal is put into a sentence', () => {
  const codes = [
    ...(Object.keys(FAILURE_REASONS) as (keyof typeof FAILURE_REASONS)[]),
    ...(['keyLost', 'simulatedPatch', 'bluetoothOff', 'bluetoothDenied'] as const),
    ...(['basalLimit', 'reservoirUnknown'] as const),
  ];
  for (const code of codes) expect(refusal(code).message).toMatch(/^[A-Z].+\.$/);
});

test('the pump writes nothing while nothing happens, or for records that are no doses', async () => {
  const bench = unpaired({ online: true });
  const writes = watchWrites(bench);
  value(bench.rig.engine.log.saveCarbs({ grams: '20', atMs: bench.nowMs() }));
  await bench.wait(20 * MINUTE_MS);
  expect(writes('pump')).toBe(0);
  inject(bench, '1');
  await bench.wait(MINUTE_MS);
  const before = writes('pump');
  await bench.sync();
  await bench.wait(5 * MINUTE_MS);
  expect([writes('pump') - before, writes('patchKey')]).toEqual([0, 0]);
});

test('a status that says nothing new is saved once, and a restart leaves the spare key alone', async () => {
  const bench = await paired();
  const writes = watchWrites(bench);
  bench.pump.refresh();
  await bench.wait(MINUTE_MS);
  expect(writes('pump')).toBe(1);
  await bench.switchOff(0);
  expect(writes('patchKey')).toBe(0);
});

test('C14: dropping an old dose keeps the newer ones', async () => {
  const bench = unpaired();
  inject(bench, '1');
  await bench.wait(DAY_MS - HOUR_MS);
  const id = inject(bench, '4');
  await bench.wait(2 * HOUR_MS);
  expect(bench.pump.doses()).toMatchObject([{ id, ageMs: 2 * HOUR_MS }]);
});

test('B3: the highest rate in force includes a running temp basal', async () => {
  const bench = await paired();
  await bench.runProgram({ 0: '1' });
  value(await bench.until(bench.basal.startTemp({ percent: 200, durationMin: 30 })));
  expect(bench.pump.highestRateUph()).toBe(2);
});

test('B1: the answer to one basal command leaves a later one open', async () => {
  const bench = await paired();
  const id = value(await bench.basal.saveProgram(programForm({ 0: '1' })));
  const activating = bench.basal.activate(id);
  await bench.wait(0);
  const write = bench.patch.write;
  bench.patch.write = (...frame) => {
    write(...frame);
    bench.patch.setFaults({ neverAcknowledges: true });
  };
  void bench.pump.gate.tempBasal({ percent: 0, durationMin: 30 });
  value(await bench.until(activating));
  expect(bench.state.basalCommand).toEqual({
    kind: 'tempBasal',
    state: 'pending',
    message: 'Waiting for the patch to answer.',
  });
});

test('B1: a basal command that the patch refuses, or that is removed with it, gives that reason', async () => {
  const zero = { percent: 0, durationMin: 30 };
  const blocked = await paired();
  const refused = blocked.pump.gate.tempBasal(zero);
  blocked.patch.occlude();
  expect(await blocked.until(refused)).toMatchObject({ code: 'occluded', sent: true });

  const removed = await paired();
  removed.patch.setFaults({ silent: true });
  void removed.pump.gate.tempBasal(zero);
  await removed.remove();
  expect(removed.state.basalCommand).toBeUndefined();
});

test('D5, T1: setting the date neither holds up a bolus nor moves its deadline', async () => {
  const bench = await paired();
  const clockMs = bench.nowMs() - bench.patch.ledger.activatedAtMs;
  bench.rig.time.phone.skewMs = DAY_MS;
  bench.send('0.05');
  const deadlineMs = expect.closeTo(clockMs + 8950, -2);
  expect(bench.sent.at(-1)).toMatchObject({ kind: 'bolus', deadlineMs });
});

test('C15: the patch keeps its time of day from pairing on, whatever the date does', async () => {
  const bench = await paired();
  bench.rig.time.phone.skewMs = 300 * MINUTE_MS;
  await bench.switchOff(30 * MINUTE_MS);
  expect(Math.round(bench.pump.patchTimeOfDayMs() / MINUTE_MS)).toBe(12 * 60 + 30);
});

test('D11: the patch elsewhere is the newest one that has not been replaced, and no sensor', async () => {
  const bench = unpaired();
  const ahead = { pairedAt: toIso(bench.nowMs() + DAY_MS) };
  bench.rig.engine.records.merge([device(bench, 'a', ahead)]);
  await bench.remove();
  bench.rig.engine.records.merge([
    device(bench, 'b', {}),
    device(bench, 'c', { kind: 'sensor', pairedAt: toIso(bench.nowMs() + 1) }),
  ]);
  expect(bench.state.patchElsewhere).toMatchObject({ serial: 'SIM-b', expiry: undefined });
});

test('D11: patches that are long gone are not saved, and hide no new one that is dated before them', async () => {
  const bench = unpaired();
  const ago = (days: number) => toIso(bench.nowMs() - days * DAY_MS);
  const { records } = bench.rig.engine;
  records.merge([device(bench, 'gone', { state: 'removed', pairedAt: ago(6), removedAt: ago(3) })]);
  await bench.pair();
  expect(JSON.parse(bench.rig.stored.get('user/patient/slot/pump')!).otherPatches).toEqual({});
  await bench.remove();
  records.merge([device(bench, 'new', { pairedAt: ago(9) })]);
  expect(bench.state.patchElsewhere?.serial).toBe('SIM-new');
});

test('A12: another phone’s record does not end the time without insulin here', async () => {
  const bench = await paired();
  const { noInsulin } = bench.state;
  bench.rig.engine.records.merge([device(bench, 'a', { pairedAt: toIso(bench.nowMs() + 1) })]);
  expect(bench.state).toMatchObject({ noInsulin, replacedElsewhere: undefined });
});

test('B6: the record of its own patch, closed elsewhere, is shown at once', async () => {
  const bench = await paired();
  const { deviceId, pairedAtMs } = bench.pump.now()!.patch;
  const closed = { serial: 'SIM-P1', state: 'removed', pairedAt: toIso(pairedAtMs) };
  bench.rig.engine.records.merge([device(bench, deviceId, closed)]);
  expect(bench.state.replacedElsewhere).toEqual({ serial: 'SIM-P1' });
  expect(bench.pump.isHistoryIncomplete()).toBe(false);
});

test('B4: the patch’s clock is dated anew only when the phone’s has moved by over 5 s', async () => {
  const bench = await paired();
  const expiresAtMs = bench.state.patch!.expiresAtMs!;
  const movedBy = async (skewMs: number) => {
    bench.rig.time.phone.skewMs = skewMs;
    bench.pump.refresh();
    await bench.wait(100);
    return Math.round((bench.state.patch!.expiresAtMs! - expiresAtMs) / 1000);
  };
  expect([await movedBy(4000), await movedBy(6000)]).toEqual([0, 6]);
});
