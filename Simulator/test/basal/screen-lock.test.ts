import { expect, test } from 'vitest';
import { advertisementOf, createRig, EXAMPLE_THERAPY } from '../../src/testing';
import { programForm, value } from '../pump/bench';

type Temp = [percent: number, durationMin: number];

/** A patch that runs 1 U/h until 13:00 and then 2 U/h, on a phone whose lock is now refused. */
async function locked(temp?: Temp) {
  const lock = { answer: 'unlocked' as 'unlocked' | 'refused', asked: 0 };
  const ask = async () => ((lock.asked += 1), lock.answer);
  const rig = createRig(1, { screenLock: { ask } });
  const { basal, pump, settings } = rig.engine;
  const { until, advance } = rig.time;
  const pair = async () => value(await until(pump.pair(advertisementOf(rig.addPatch()))));
  value(await settings.unlockAndSaveTherapy(EXAMPLE_THERAPY));
  await pair();
  const id = value(await basal.saveProgram(programForm({ 0: '1', 780: '2' })));
  value(await until(basal.activate(id)));
  if (temp) {
    value(await until(basal.startTemp({ percent: temp[0], durationMin: temp[1] })));
  }
  Object.assign(lock, { answer: 'refused', asked: 0 });
  const inForce = () => [pump.state.getState().program, pump.state.getState().tempBasal?.id];

  /** A change that asks must be refused with nothing changed, and go through once unlocked. */
  async function asks(change: () => Promise<{ ok: boolean }>) {
    const before = structuredClone(inForce());
    const { ok } = await until(change());
    await advance(100);
    expect(ok).toBe(lock.asked === 0);
    if (ok) return false;
    expect(inForce()).toEqual(before);
    lock.answer = 'unlocked';
    expect((await until(change())).ok).toBe(true);
    return true;
  }
  return { rig, basal, pair, id, lock, asks };
}

test.each<[Temp, Temp | undefined, boolean]>([
  [[110, 30], undefined, true],
  [[100, 30], undefined, false],
  [[50, 30], undefined, false],
  [[60, 120], [50, 60], true],
  [[50, 120], [50, 60], false],
  [[40, 30], [50, 720], true],
  [[150, 720], [150, 30], true],
  [[100, 30], [150, 60], false],
  [[0, 30], [0, 720], false],
])('D14: a temp basal of %j over %j asks for the lock: %s', async (wanted, running, expected) => {
  const { basal, asks } = await locked(running);
  const [percent, durationMin] = wanted;
  expect(await asks(() => basal.startTemp({ percent, durationMin }))).toBe(expected);
});

test.each([
  [0, true],
  [90, true],
  [100, false],
  [150, false],
])('B6, D14: cancelling %i%% asks first: %s', async (percent, expected) => {
  const { rig, basal, asks } = await locked([percent, 60]);
  expect(basal.cancelRaisesBasal()).toBe(expected);
  expect(await asks(() => basal.cancelTemp())).toBe(expected);
  await rig.time.advance(100);
  expect(rig.patches[0]!.panel.getState().basalUph).toBe(1);
});

test('D7: a cancel that got no answer is repeated without asking', async () => {
  const { rig, basal, lock } = await locked([0, 60]);
  lock.answer = 'unlocked';
  rig.patches[0]!.setFaults({ ignoresCancel: true });
  await basal.cancelTemp();
  await rig.time.advance(10_000);
  await basal.cancelTemp();
  expect([basal.cancelRaisesBasal(), lock.asked]).toEqual([false, 1]);
});

test.each([
  [{ 0: '0.5', 780: '2' }, false],
  [{ 0: '0.5', 750: '1.05', 780: '0.5' }, true],
])('D14: editing or switching to %j asks for the lock: %s', async (rates, expected) => {
  const editing = await locked();
  const edit = () => editing.basal.saveProgram(programForm(rates), editing.id);
  expect(await editing.asks(edit)).toBe(expected);

  const switching = await locked();
  const other = value(await switching.basal.saveProgram(programForm(rates, 'Other')));
  expect(await switching.asks(() => switching.basal.activate(other))).toBe(expected);
});

test('D14: moving the patch’s time, and resuming on a new patch, ask for the lock', async () => {
  const { rig, basal, pair, lock, asks } = await locked();
  expect(await asks(() => basal.adoptPhoneTime())).toBe(true);
  Object.assign(lock, { answer: 'refused', asked: 0 });
  await rig.time.until(rig.engine.pump.removePatch());
  await pair();
  expect(await asks(() => basal.activate(basal.programs()[0]!.id))).toBe(true);
});

test.each(['raise', 'cancel'])(
  'D7: a %s that waits at the lock does not undo a later stop',
  async (what) => {
    const { rig, basal, lock } = await locked([50, 60]);
    lock.answer = 'unlocked';
    const waiting =
      what === 'raise' ? basal.startTemp({ percent: 150, durationMin: 30 }) : basal.cancelTemp();
    value(await rig.time.until(basal.startTemp({ percent: 0, durationMin: 30 })));
    expect(await rig.time.until(waiting)).toMatchObject({ code: 'stoppedMeanwhile' });
    expect(rig.patches[0]!.panel.getState().basalUph).toBe(0);
  },
);
