import { HOUR_MS, MINUTE_MS, PATCH_REQUESTS, toFragments } from '@companion/core';
import { expect, test } from 'vitest';
import { advertisementOf } from '../../src/testing';
import { paired, programForm, unpaired, value, type Bench } from './bench';

const ZERO = { percent: 0, durationMin: 30 };
const HALF = { percent: 50, durationMin: 60 };

async function running() {
  const bench = await paired();
  const id = await bench.runProgram({ 0: '1' });
  const commands = {
    program: () => bench.basal.saveProgram(programForm({ 0: '2' }), id),
    tempBasal: () => bench.basal.startTemp(HALF),
  };
  return { bench, commands };
}

/** Refuses the writes of the record store, and takes those of the pump's own state. */
function failRecords(bench: Bench, failing: boolean) {
  const { stored } = bench.rig;
  stored.set = (key, text) => {
    if (failing && !key.includes('slot/')) throw new Error('The disk is full');
    return Map.prototype.set.call(stored, key, text);
  };
}

test.each([
  ['program', 'dropsReplies', 'corrected', 2],
  ['program', 'neverAcknowledges', 'failed', 1],
  ['tempBasal', 'dropsReplies', 'corrected', 0.5],
  ['tempBasal', 'neverAcknowledges', 'failed', 1],
] as const)('B1: a %s that met %s ends %s across restarts', async (kind, fault, state, rateUph) => {
  const { bench, commands } = await running();
  bench.patch.setFaults({ [fault]: true });
  void commands[kind]();
  await bench.wait(100);
  bench.rig.restart();
  expect(bench.state.basalCommand).toMatchObject({ kind, state: 'unconfirmed' });
  bench.patch.setFaults({ [fault]: false });
  await bench.wait(1000);
  bench.rig.restart();
  expect([bench.state.basalCommand, bench.basal.rateNowUph()]).toMatchObject([
    { kind, state },
    rateUph,
  ]);
  expect(bench.count(kind)).toBe(kind === 'program' ? 2 : 1);
});

test('D4: an unconfirmed bolus and its unanswered cancel outlive restarts, and are no basal change', async () => {
  const bench = await paired();
  bench.patch.setFaults({ dropsReplies: true });
  bench.send('1');
  expect(bench.state.basalCommand).toBeUndefined();
  await bench.wait(11_000);
  bench.pump.cancelBolus();
  bench.rig.restart();
  bench.rig.restart();
  expect(bench.last).toMatchObject({ open: true, cancel: 'unanswered' });
  bench.patch.setFaults({ dropsReplies: false });
  await bench.wait(2000);
  expect([bench.last.bolus.state, bench.state.basalCommand]).toEqual(['cancelled', undefined]);
});

test('S7: records that could not be written wait in the saved state, through a restart', async () => {
  const bench = await paired();
  bench.send('0.1');
  failRecords(bench, true);
  await bench.wait(MINUTE_MS);
  bench.rig.restart();
  expect(bench.stored('bolus')[0]?.state).toBe('pending');
  failRecords(bench, false);
  await bench.wait(5000);
  expect(bench.stored('bolus')).toMatchObject([{ state: 'completed', deliveredU: 0.1 }]);
});

test('B3: of two programs taken while records could not be written, only the last is active', async () => {
  const bench = await paired();
  const ids = [];
  for (const name of ['A', 'B'])
    ids.push(value(await bench.basal.saveProgram(programForm({ 0: '1' }, name))));
  failRecords(bench, true);
  for (const id of ids) value(await bench.until(bench.basal.activate(id)));
  failRecords(bench, false);
  await bench.wait(5000);
  const active = bench.rig.engine.records.all('basalProgram').filter(({ data }) => data.active);
  expect(active.map(({ id }) => id)).toEqual([ids[1]]);
});

test('D4: no command is judged until the whole history has been read', async () => {
  const { bench } = await running();
  bench.patch.setFaults({ dropsReplies: true });
  bench.send('0.05');
  await bench.wait(4.5 * HOUR_MS);
  bench.pump.refresh();
  await bench.wait(500);
  await bench.until(bench.basal.startTemp(ZERO));
  bench.patch.setFaults({ dropsReplies: false });
  await bench.wait(MINUTE_MS);
  expect(bench.state.basalCommand).toMatchObject({ kind: 'tempBasal', state: 'corrected' });
});

test('D4: a word on one open command ends no other', async () => {
  const { bench } = await running();
  bench.patch.setFaults({ neverAcknowledges: true });
  bench.send('1');
  await bench.wait(100);
  bench.patch.setFaults({ neverAcknowledges: false });
  value(await bench.until(bench.basal.startTemp(ZERO)));
  expect(bench.last.bolus).toMatchObject({ state: 'failed', failure: 'neverReceived' });

  bench.patch.setFaults({ neverAcknowledges: true });
  bench.send('1');
  await bench.wait(100);
  bench.patch.setFaults({ neverAcknowledges: false });
  const suspending = bench.basal.startTemp(ZERO);
  bench.patch.occlude();
  expect(await bench.until(suspending)).toMatchObject({
    message: expect.stringMatching(/blocked/),
  });
  expect(bench.last.bolus.failure).toBe('neverReceived');
});

test.each(['program', 'tempBasal'] as const)(
  'D7: an unsaved 0% that lands after a restart is not taken for the %s that reuses its id',
  async (kind) => {
    const { bench, commands } = await running();
    bench.patch.setFaults({ neverAcknowledges: true });
    bench.failStorage(true);
    void bench.basal.startTemp(ZERO);
    const stray = bench.frames.at(-1)!;
    await bench.wait(100);
    bench.rig.restart();
    bench.failStorage(false);
    await bench.wait(500);
    bench.patch.setFaults({ neverAcknowledges: false });
    const outcome = commands[kind]();
    for (const fragment of toFragments(stray, 182)) bench.patch.write(PATCH_REQUESTS, fragment);
    expect((await bench.until<{ ok: boolean }>(outcome)).ok).toBe(false);
    expect([bench.state.tempBasal?.percent, bench.state.program?.segments[0]?.rateUph]).toEqual([
      0, 1,
    ]);
  },
);

test('B5: a program set hours after pairing runs on the phone’s time of day', async () => {
  const bench = await paired();
  await bench.wait(2 * HOUR_MS);
  await bench.runProgram({ 0: '1', 840: '2', 870: '1' });
  expect([bench.basal.rateNowUph(), bench.patch.panel.getState().basalUph]).toEqual([2, 2]);
  bench.rig.time.phone.skewMs = HOUR_MS;
  expect(bench.basal.rateNowUph()).toBe(2);
});

test('B2: a temp basal is checked for the latest that it could start', async () => {
  const bench = await paired();
  await bench.runProgram({ 0: '1', 780: '2' });
  await bench.wait(30 * MINUTE_MS - 5000);
  const request = { percent: 200, durationMin: 30 };
  expect(bench.basal.previewTemp(request).ok).toBe(false);
  bench.settings({ maxBasal: '4' });
  void bench.basal.startTemp(request);
  expect(bench.settings({ maxBasal: '3' }).ok).toBe(false);
});

test('B3: a spare program can be deleted while another is on its way', async () => {
  const { bench, commands } = await running();
  const spare = value(await bench.basal.saveProgram(programForm({ 0: '1' }, 'Spare')));
  expect(bench.rig.engine.records.find('basalProgram', spare)?.data.active).toBe(false);
  void commands.program();
  expect(bench.basal.deleteProgram(spare).ok).toBe(true);
});

test('without a patch, every intent is harmless', async () => {
  const bench = unpaired();
  const id = value(await bench.basal.saveProgram(programForm({ 0: '1' })));
  bench.pump.refresh();
  bench.basal.cancelTemp();
  bench.rig.engine.wake();
  expect([bench.basal.deleteProgram(id).ok, bench.rig.radio.counts.opens]).toEqual([true, 0]);
  bench.rig.engine.stop();
});

test('only a simulated patch marks its records as simulated', async () => {
  const bench = unpaired();
  value(await bench.until(bench.pump.pair(advertisementOf(bench.rig.addPatch('P-1')))));
  await bench.give('0.05');
  expect([bench.last.bolus.state, bench.last.bolus.simulated]).toEqual(['completed', undefined]);
});
