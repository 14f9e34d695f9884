import { HOUR_MS, MINUTE_MS, recordMs } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { advertisementOf, type Rig } from '../../src/testing';
import { paired, programForm, refusal, unpaired, value } from '../pump/bench';

const HALF = { percent: 50, durationMin: 120 };

const programEvents = ({ engine }: Rig) =>
  engine.records.between(['therapyChange'], 0, Infinity).filter(({ data }) => data.program);
const logged = (rig: Rig) =>
  programEvents(rig).map(
    ({ data }) => `${data.kind} ${data.program!.name} ${data.program!.segments[0]!.rateUph}`,
  );

async function withSecondPhone() {
  const bench = await paired({ online: true });
  const id = await bench.runProgram({ 0: '1' });
  await bench.wait(MINUTE_MS);
  const second = bench.rig.addPhone();
  await bench.wait(MINUTE_MS);
  return { bench, id, second };
}

async function replaceFrom(rig: Rig) {
  await rig.time.until(rig.engine.pump.removePatch());
  rig.engine.pump.confirmOffBody();
  value(await rig.time.until(rig.engine.pump.pair(advertisementOf(rig.addPatch()))));
}

describe('the list of programs', () => {
  test('B3: a second phone shows the running program, and neither edits nor deletes it', async () => {
    const { bench, id, second } = await withSecondPhone();
    const { basal } = second.engine;
    expect(basal.programs()).toMatchObject([{ id, active: true, elsewhere: true }]);
    expect(basal.deleteProgram(id)).toEqual(refusal('The active program cannot be deleted.'));
    expect(await basal.saveProgram(programForm({ 0: '2' }), id)).toEqual({
      ok: false,
      errors: { form: expect.stringMatching(/the phone that controls the patch/) },
    });
    await bench.until(bench.pump.removePatch());
    await bench.wait(6 * MINUTE_MS);
    expect(basal.programs()).toMatchObject([{ id, active: false }]);
    expect((await basal.saveProgram(programForm({ 0: '2' }), id)).ok).toBe(true);
  });

  test('B3: a phone whose patch was replaced leaves the new patch’s program alone', async () => {
    const { bench, second } = await withSecondPhone();
    bench.outOfRange(true);
    await replaceFrom(second);
    const id = value(await second.engine.basal.saveProgram(programForm({ 0: '2' }, 'New')));
    value(await bench.until(second.engine.basal.activate(id)));
    await bench.wait(6 * MINUTE_MS);
    expect(bench.basal.deleteProgram(id).ok).toBe(false);
    expect(second.engine.records.find('basalProgram', id)?.data.active).toBe(true);
  });

  test.each(['before', 'after'])(
    'B3: an offline edit made %s the program was started elsewhere is told, and never runs',
    async (when) => {
      const { bench, second } = await withSecondPhone();
      const id = value(await bench.basal.saveProgram(programForm({ 0: '0.5' }, 'Sport')));
      await bench.wait(6 * MINUTE_MS);
      second.network.setOnline(false);
      const steps = [
        () => second.engine.basal.saveProgram(programForm({ 0: '2' }, 'Sport'), id),
        () => bench.basal.activate(id),
      ];
      for (const step of when === 'before' ? steps : steps.reverse()) {
        expect((await bench.until<{ ok: boolean }>(step())).ok).toBe(true);
        await bench.wait(MINUTE_MS);
      }
      second.network.setOnline(true);
      await bench.wait(20 * MINUTE_MS);
      second.restart();
      const sport = () => second.engine.basal.programs().find((program) => program.id === id);
      expect(sport()).toMatchObject({
        active: true,
        segments: [{ rateUph: 0.5 }],
        lostEdit: { segments: [{ rateUph: 2 }] },
      });
      expect(bench.patch.panel.getState().basalUph).toBe(0.5);
      second.engine.basal.dismissLostEdit(id);
      expect(sport()?.lostEdit).toBeUndefined();
    },
  );

  test('B3: an edit that the patch has run is not called lost when it is changed later', async () => {
    const { bench, second } = await withSecondPhone();
    const { basal } = second.engine;
    const id = value(await basal.saveProgram(programForm({ 0: '0.5' }, 'Sport')));
    value(await basal.saveProgram(programForm({ 0: '2' }, 'Sport'), id));
    await bench.wait(6 * MINUTE_MS);
    value(await bench.until(bench.basal.activate(id)));
    await bench.wait(6 * MINUTE_MS);
    value(await bench.until(bench.basal.saveProgram(programForm({ 0: '1' }, 'Sport'), id)));
    await bench.wait(6 * MINUTE_MS);
    expect(basal.programs()[1]).toMatchObject({ segments: [{ rateUph: 1 }], lostEdit: undefined });
  });

  test.each(['Sport day', ' sport  DAY '])('a second program named %j is refused', async (name) => {
    const { basal } = unpaired();
    const id = value(await basal.saveProgram(programForm({ 0: '1' }, 'Sport day')));
    expect(await basal.saveProgram(programForm({ 0: '2' }, name))).toEqual({
      ok: false,
      errors: { name: 'Another program has this name. Choose a different one.' },
    });
    expect((await basal.saveProgram(programForm({ 0: '2' }, name), id)).ok).toBe(true);
  });

  test('two stored programs of one name keep their places, and can still be edited', async () => {
    const bench = unpaired();
    const data = { name: 'Day', active: false, segments: [{ startMinute: 0, rateUph: 1 }] };
    for (const id of ['a', 'b']) bench.rig.engine.records.put('basalProgram', id, data);
    await bench.wait(MINUTE_MS);
    value(await bench.basal.saveProgram(programForm({ 0: '2' }), 'a'));
    expect(bench.basal.programs().map(({ id }) => id)).toEqual(['a', 'b']);
  });

  test('B3: a program over the maximum is refused with its segment named', async () => {
    const bench = await paired();
    const id = value(await bench.basal.saveProgram(programForm({ 0: '1', 390: '2.8' })));
    await bench.settings({ maxBasal: '2.5' });
    expect(await bench.basal.activate(id)).toEqual(
      refusal('The rate from 06:30 (2.80 U/h) is over your maximum basal of 2.50 U/h.'),
    );
  });

  test('B1: an edit is refused while the patch has not answered for that program', async () => {
    const bench = await paired();
    const id = value(await bench.basal.saveProgram(programForm({ 0: '1' })));
    void bench.basal.activate(id);
    expect((await bench.basal.saveProgram(programForm({ 0: '2' }), id)).ok).toBe(false);
  });
});

describe('program events', () => {
  test('each creation, activation, edit and deletion is one event at its own time', async () => {
    const bench = await paired();
    const { basal } = bench;
    const timesMs: number[] = [];
    async function step<T>(change: () => T | Promise<T>) {
      await bench.wait(10 * MINUTE_MS);
      timesMs.push(bench.rig.time.clock.wallMs());
      return bench.until(Promise.resolve(change()));
    }
    const day = value(await step(() => basal.saveProgram(programForm({ 0: '1' }))));
    await step(() => basal.activate(day));
    await step(() => basal.saveProgram(programForm({ 0: '1.5' }), day));
    const ill = value(await step(() => basal.saveProgram(programForm({ 0: '2' }, 'Ill'))));
    await step(() => basal.activate(ill));
    await step(() => basal.saveProgram(programForm({ 0: '0.5' }), day));
    await step(() => basal.deleteProgram(day));
    await bench.until(basal.saveProgram(programForm({ 0: '2' }, 'Ill'), ill));
    bench.rig.restart();
    await bench.wait(MINUTE_MS);
    expect(logged(bench.rig)).toEqual([
      'programCreated Day 1',
      'programActivated Day 1',
      'programEdited Day 1.5',
      'programCreated Ill 2',
      'programActivated Ill 2',
      'programEdited Day 0.5',
      'programDeleted Day 0.5',
    ]);
    expect(programEvents(bench.rig).map(recordMs)).toEqual(
      timesMs.map((atMs) => expect.closeTo(atMs, -3)),
    );
  });

  test('B1: an activation is logged only once the patch has taken it, also after a restart', async () => {
    const bench = await paired();
    const id = value(await bench.basal.saveProgram(programForm({ 0: '1' })));
    bench.patch.setFaults({ neverAcknowledges: true });
    await bench.until(bench.basal.activate(id));
    await bench.wait(MINUTE_MS);
    bench.patch.setFaults({ neverAcknowledges: false, dropsReplies: true });
    await bench.until(bench.basal.activate(id));
    expect(logged(bench.rig)).toEqual(['programCreated Day 1']);
    const takenAtMs = bench.nowMs() - 10_000;
    await bench.switchOff(HOUR_MS);
    bench.patch.setFaults({ dropsReplies: false });
    await bench.wait(MINUTE_MS);
    expect(logged(bench.rig)).toEqual(['programCreated Day 1', 'programActivated Day 1']);
    expect(recordMs(programEvents(bench.rig)[1]!)).toBeCloseTo(takenAtMs, -3);
  });
});

describe('a patch change', () => {
  test('B6: the last program is offered, and not the one edited last', async () => {
    const bench = await paired();
    expect(bench.state.lastProgram).toBeUndefined();
    await bench.runProgram({ 0: '2' }, 'Ill');
    const id = await bench.runProgram({ 0: '1' });
    await replaceFrom(bench.rig);
    value(await bench.basal.saveProgram(programForm({ 0: '3' }, 'Another')));
    bench.rig.restart();
    await bench.wait(5000);
    expect(bench.state.lastProgram?.id).toBe(id);
    value(await bench.until(bench.basal.activate(bench.state.lastProgram!.id)));
    expect(bench.patch.panel.getState().basalUph).toBe(1);
    expect(logged(bench.rig).at(-1)).toBe('programActivated Day 1');
  });

  test('B6: a new phone is offered the program that the old phone ran', async () => {
    const { bench, id, second } = await withSecondPhone();
    bench.rig.kill();
    await replaceFrom(second);
    expect(second.engine.pump.state.getState().lastProgram?.id).toBe(id);
    value(await bench.until(second.engine.basal.activate(id)));
    expect(bench.patch.panel.getState().basalUph).toBe(1);
  });

  test.each([
    ['removed', true],
    ['blocked', true],
    ['out of reach', true],
    ['cancelled', false],
  ])('B6: with the old patch %s, the temp basal is said to be lost: %s', async (how, told) => {
    const bench = await paired();
    await bench.runProgram({ 0: '1' });
    value(await bench.until(bench.basal.startTemp(HALF)));
    const endsAtMs = expect.closeTo(bench.state.tempBasal!.endsAtMs, -4);
    await bench.wait(10 * MINUTE_MS);
    expect(bench.state.tempBasalNotCarried).toBeUndefined();
    if (how === 'blocked') bench.patch.occlude();
    if (how === 'out of reach') bench.outOfRange(true);
    if (how === 'cancelled') await bench.basal.cancelTemp();
    await bench.wait(5 * MINUTE_MS);
    await replaceFrom(bench.rig);
    value(await bench.until(bench.basal.activate(bench.state.lastProgram!.id)));
    const lost = bench.state.tempBasalNotCarried;
    expect(lost && [lost.percent, bench.dateOf(lost.end)]).toEqual(
      told ? [50, endsAtMs] : undefined,
    );
    await bench.wait(2 * HOUR_MS);
    expect(bench.state.tempBasalNotCarried).toBeUndefined();
  });
});
