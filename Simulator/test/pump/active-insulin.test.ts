import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type Bolus, type SyncRecord } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { advertisementOf } from '../../src/testing';
import { paired, secondPhone, unpaired, value, type Bench } from './bench';

const MEAL = { carbs: '60', glucose: '100' };
const YEAR_MS = 365 * DAY_MS;

const activeU = (bench: Bench) => Math.round(bench.pump.insulinOnBoard().activeU * 100) / 100;
const askedHours = (bench: Bench) => {
  const question = bench.pump.doseAgeQuestion();
  return question && Math.round(question.ageMs / HOUR_MS);
};
const inject = (bench: Bench, dose: string, agoMs = 0, id?: string) =>
  value(bench.rig.engine.log.saveInjection({ dose, atMs: bench.nowMs() - agoMs }, id));

function bolusAt(atMs: number, data: Partial<Bolus> = {}, revision = 1): SyncRecord {
  const at = toIso(atMs);
  const given = { suggestedU: 5, requestedU: 5, deliveredU: 5, state: 'completed' } as const;
  const bolus = { ...given, createdAt: at, finishedAt: at, ...data };
  return { type: 'bolus', id: 'other:1', updatedAt: at, deleted: false, revision, data: bolus };
}

/** 6 U, and then no patch. */
async function betweenPatches(options?: Parameters<typeof paired>[0]) {
  const bench = await paired(options);
  await bench.give('6');
  await bench.remove();
  return bench;
}

describe('time that no clock proves', () => {
  test('C4: off all night between two patches, it asks, and Yes proves it for good', async () => {
    const bench = await betweenPatches();
    await bench.switchOff(9 * HOUR_MS);
    await bench.pair();
    expect(bench.pump.doseAgeQuestion()).toMatchObject({ kind: 'bolus', units: 6 });
    expect([askedHours(bench), activeU(bench)]).toEqual([9, 6]);
    expect(bench.propose(MEAL).prefillU).toBeUndefined();
    expect(bench.rig.engine.status.now()?.lastDose?.ageUnsure).toBe(true);
    bench.pump.confirmDoseAge();
    expect(bench.pump.lastDose()?.ageUnsure).toBeUndefined();
    await bench.switchOff(0);
    expect([askedHours(bench), bench.propose(MEAL).prefillU]).toEqual([undefined, 6]);
  });

  test.each([
    [15 * MINUTE_MS, false],
    [15 * MINUTE_MS + 1, true],
  ])('C4: a stretch of %d ms is asked about: %s', async (ms, asked) => {
    const bench = await betweenPatches();
    bench.rig.time.phone.skewMs = ms;
    bench.rig.restart();
    expect(bench.pump.doseAgeQuestion() !== undefined).toBe(asked);
    bench.pump.confirmDoseAge();
    expect(activeU(bench)).toBe(asked ? 5.62 : 6);
  });

  test('C4: nothing is asked once the dose has run out, or after a restart of a running app', async () => {
    const bench = await betweenPatches();
    await bench.wait(3 * HOUR_MS);
    await bench.switchOff(0);
    expect([askedHours(bench), activeU(bench)]).toEqual([undefined, 1.5]);
    await bench.wait(HOUR_MS + 10 * MINUTE_MS);
    await bench.switchOff(9 * HOUR_MS);
    expect([askedHours(bench), activeU(bench)]).toEqual([undefined, 0]);
  });

  test('C4: a clock set while the app runs asks nothing, and the patch overrules a wrong Yes', async () => {
    const bench = await paired();
    await bench.give('4');
    bench.rig.time.phone.skewMs = 5 * HOUR_MS;
    expect([askedHours(bench), activeU(bench)]).toEqual([undefined, 4]);
    bench.outOfRange(true);
    bench.rig.kill();
    bench.rig.time.phone.skewMs = 10 * HOUR_MS;
    bench.rig.restart();
    expect(askedHours(bench)).toBe(5);
    bench.pump.confirmDoseAge();
    expect(activeU(bench)).toBe(0);
    bench.outOfRange(false);
    await bench.wait(5000);
    expect(bench.state.patch?.link).toBe('connected');
    expect([askedHours(bench), activeU(bench)]).toEqual([undefined, 4]);
    expect(bench.pump.lastDose()?.ageMs).toBeLessThan(MINUTE_MS);
  });

  test('T2: a new patch settles the time since its pairing, and leaves the night before open', async () => {
    const bench = await betweenPatches();
    await bench.switchOff(2 * HOUR_MS);
    await bench.pair();
    bench.rig.time.phone.skewMs = 7 * HOUR_MS;
    await bench.switchOff(HOUR_MS);
    expect([askedHours(bench), activeU(bench)]).toEqual([3, 4.5]);
  });

  test('C4: Yes about the last dose does not prove an earlier stretch', async () => {
    const bench = await betweenPatches();
    bench.rig.time.phone.skewMs = 2 * HOUR_MS;
    bench.rig.restart();
    inject(bench, '4');
    await bench.switchOff(HOUR_MS);
    expect(bench.pump.doseAgeQuestion()?.kind).toBe('injection');
    bench.pump.confirmDoseAge();
    expect([askedHours(bench), activeU(bench)]).toEqual([3, 7.5]);
    bench.pump.confirmDoseAge();
    expect([askedHours(bench), activeU(bench)]).toEqual([undefined, 4.5]);
  });

  test('C4: a clock that was set back hides no later stretch', async () => {
    const bench = await betweenPatches();
    bench.rig.time.phone.skewMs = -5 * HOUR_MS;
    await bench.wait(10 * MINUTE_MS);
    await bench.switchOff(3 * HOUR_MS);
    expect(askedHours(bench)).toBe(3);
  });
});

describe('wrong clocks', () => {
  test('T3: a slow server and a fast phone that is put right leave an injection as it was', async () => {
    const bench = await paired({ online: true });
    bench.rig.server.skewMs = -3 * HOUR_MS;
    bench.rig.time.phone.skewMs = 6 * MINUTE_MS;
    const id = inject(bench, '6');
    const { takenAt } = bench.rig.engine.records.find('injection', id)!.data;
    await bench.wait(10 * MINUTE_MS);
    bench.rig.time.phone.skewMs = 0;
    await bench.sync();
    expect(bench.propose(MEAL).prefillU).toBe(0.25);
    await bench.wait(2 * MINUTE_MS);
    expect(bench.propose(MEAL).prefillU).toBe(0.3);
    expect(bench.rig.engine.records.find('injection', id)?.data.takenAt).toBe(takenAt);
  });

  test('T4: 6 U logged offline on a slow phone counts in full on the dosing phone', async () => {
    const dosing = await paired({ online: true });
    const second = await secondPhone(dosing);
    second.rig.network.setOnline(false);
    second.rig.time.phone.skewMs = -3 * HOUR_MS;
    inject(second, '6');
    await second.wait(4 * MINUTE_MS);
    second.rig.time.phone.skewMs = 0;
    second.rig.network.setOnline(true);
    for (const phone of [second, dosing]) await phone.sync();
    expect(activeU(dosing)).toBe(5.9);
  });

  test('T3: a bolus keeps its time through a sleep, a kill and a clock set forward and back', async () => {
    const bench = await paired({ online: true });
    bench.rig.sleep();
    await bench.wait(HOUR_MS);
    bench.rig.wake();
    await bench.give('4');
    await bench.wait(30 * MINUTE_MS);
    const given = bench.stored('bolus');
    for (const skewMs of [HOUR_MS, 0]) {
      bench.rig.kill();
      bench.rig.time.phone.skewMs = skewMs;
      bench.rig.restart();
      await bench.sync();
      expect(activeU(bench)).toBe(3.5);
    }
    const restored = await secondPhone(bench);
    expect([bench.stored('bolus'), restored.stored('bolus')]).toEqual([given, given]);
  });

  test('C2, T4: a running bolus from a slow phone ages from its latest possible finish', async () => {
    const dosing = await paired({ online: true });
    dosing.rig.time.phone.skewMs = -3 * HOUR_MS;
    dosing.send('10');
    await dosing.wait(10_000);
    const second = await secondPhone(dosing);
    dosing.rig.kill();
    expect(second.pump.lastDose()).toMatchObject({ units: 10, running: true });
    await second.wait(400_000 + HOUR_MS);
    expect([activeU(second), second.pump.lastDose()?.running]).toEqual([7.5, undefined]);
  });
});

describe('a bolus dated in the future', () => {
  test('C2: is as old as the server’s copy', () => {
    const bench = unpaired();
    bench.rig.engine.records.merge([{ ...bolusAt(bench.nowMs() + YEAR_MS), ageMs: 2 * DAY_MS }]);
    expect(bench.propose({ glucose: '400' }).suggestedU).toBe(4.4);
  });

  test.each([2 * DAY_MS, YEAR_MS])(
    'C2: %d ms ahead, it ages from its arrival and never comes back',
    async (aheadMs) => {
      const bench = unpaired();
      bench.rig.engine.records.merge([bolusAt(bench.nowMs() + aheadMs)]);
      await bench.wait(2 * HOUR_MS);
      expect(activeU(bench)).toBe(2.5);
      for (let day = 0; day < 2; day++) {
        await bench.wait(DAY_MS - 10 * MINUTE_MS);
        bench.rig.restart();
        expect(activeU(bench)).toBe(0);
      }
    },
  );

  test('C2: while it may run it counts in full, and its end never makes it younger', async () => {
    const bench = unpaired();
    const atMs = bench.nowMs() + YEAR_MS;
    const running = { state: 'delivering', deliveredU: 1, finishedAt: undefined } as const;
    bench.rig.engine.records.merge([bolusAt(atMs, running)]);
    await bench.wait(210_000);
    expect(bench.pump.insulinOnBoard().activeU).toBe(5);
    await bench.wait(HOUR_MS);
    bench.rig.engine.records.merge([bolusAt(atMs, {}, 2)]);
    expect(activeU(bench)).toBe(3.75);
  });
});

describe('injections', () => {
  test('C14: count from their time, and follow edits and deletes across restarts', async () => {
    const bench = unpaired();
    const id = inject(bench, '6', HOUR_MS);
    expect(bench.pump.doses()).toEqual([
      { id, kind: 'injection', units: 6, ageMs: HOUR_MS, actionHours: 4 },
    ]);
    inject(bench, '4', 2 * HOUR_MS, id);
    expect(activeU(bench)).toBe(2);
    inject(bench, '4', HOUR_MS, id);
    await bench.switchOff(0);
    expect(activeU(bench)).toBe(3);
    value(bench.rig.engine.log.remove('injection', id));
    expect(bench.pump.doses()).toEqual([]);
  });

  test('C4, C14: an edit under a clock that was set ahead lowers nothing', () => {
    const bench = unpaired();
    const id = inject(bench, '4');
    bench.rig.time.phone.skewMs = 5 * HOUR_MS;
    inject(bench, '8', 5 * HOUR_MS, id);
    expect(activeU(bench)).toBe(8);
    inject(bench, '8', 6 * HOUR_MS, id);
    expect([activeU(bench), askedHours(bench)]).toEqual([6, undefined]);
    inject(bench, '8', HOUR_MS, id);
    expect([activeU(bench), askedHours(bench)]).toEqual([8, undefined]);
  });

  test('C4, C14: the patch’s clock ages one while the app is closed', async () => {
    const bench = await paired();
    inject(bench, '4');
    await bench.wait(100);
    await bench.switchOff(HOUR_MS);
    expect([activeU(bench), askedHours(bench)]).toEqual([3, undefined]);
  });

  test('C14: one from another phone counts, whatever this phone’s clock shows, until deleted', async () => {
    const first = unpaired({ online: true });
    const second = await secondPhone(first);
    second.rig.time.phone.skewMs = 5 * HOUR_MS;
    const id = inject(first, '6', HOUR_MS);
    await first.sync();
    await second.sync();
    expect(activeU(second)).toBe(4.5);
    value(first.rig.engine.log.remove('injection', id));
    await first.sync();
    await second.sync();
    expect(activeU(second)).toBe(0);
  });

  test('C4, C14: one from a phone whose clock is behind is as old as the server says', () => {
    const bench = unpaired();
    const takenAt = toIso(bench.nowMs() - 6 * HOUR_MS);
    const data = { doseU: 6, takenAt };
    bench.rig.engine.records.merge([
      { type: 'injection', id: 'pen', updatedAt: takenAt, deleted: false, data, ageMs: HOUR_MS },
    ]);
    expect(activeU(bench)).toBe(4.5);
    inject(bench, '4', 6 * HOUR_MS, 'pen');
    expect(activeU(bench)).toBe(3);
  });

  test('C4: a report that waited out a sleep neither stops the clock nor dates anything late', async () => {
    const bench = await paired();
    bench.send('1');
    await bench.wait(39_000);
    bench.rig.sleep();
    await bench.wait(HOUR_MS);
    const shownMinutes = new Set<number>();
    bench.pump.state.subscribe(() => {
      if (!bench.last.open) shownMinutes.add(Math.round(bench.pump.lastDose()!.ageMs / MINUTE_MS));
    });
    bench.rig.wake();
    await bench.wait(1000);
    const { createdAt, finishedAt } = bench.last.bolus;
    expect(Date.parse(finishedAt!) - Date.parse(createdAt)).toBeLessThan(41_000);
    expect([[...shownMinutes], activeU(bench)]).toEqual([[60], 0.75]);
  });

  test('S6, C14: a change that the pump could not save is found at the next start', async () => {
    const bench = unpaired();
    const [edited, deleted] = [inject(bench, '1'), inject(bench, '20')];
    const before = bench.rig.stored.get('user/patient/slot/pump')!;
    inject(bench, '2', 0, edited);
    value(bench.rig.engine.log.remove('injection', deleted));
    inject(bench, '4', HOUR_MS);
    bench.rig.time.phone.skewMs = 22 * HOUR_MS;
    bench.damage({ pump: before });
    expect([activeU(bench), askedHours(bench)]).toEqual([5, 22]);
  });

  test.each([-72, 72])(
    'S6, C14: one that the pump missed is found with the date %d h off',
    (hours) => {
      const bench = unpaired();
      const before = bench.rig.stored.get('user/patient/slot/pump')!;
      inject(bench, '4', HOUR_MS);
      bench.rig.time.phone.skewMs = hours * HOUR_MS;
      bench.damage({ pump: before });
      expect(activeU(bench)).toBe(3);
    },
  );

  test.each(['new', 'edited'])(
    'S6, C14: a kill at any write leaves a %s one counted as it is stored',
    async (kind) => {
      const storedU = [];
      for (let writes = 1; writes <= 3; writes++) {
        const bench = unpaired();
        inject(bench, '9');
        await bench.wait(DAY_MS + HOUR_MS);
        bench.rig.time.phone.skewMs = -3 * DAY_MS;
        if (kind === 'edited') inject(bench, '1', 0, 'pen');
        const snapshots: [string, string][][] = [];
        bench.rig.hooks.onWrite = (phase, key) => {
          if (phase === 'after' && !key.endsWith('boots')) snapshots.push([...bench.rig.stored]);
        };
        inject(bench, '4', 0, 'pen');
        bench.rig.kill();
        bench.rig.stored.clear();
        for (const [key, text] of snapshots[writes - 1]!) bench.rig.stored.set(key, text);
        bench.rig.restart();
        storedU.push(bench.rig.engine.records.find('injection', 'pen')?.data.doseU ?? 0);
        expect(activeU(bench)).toBe(storedU.at(-1));
      }
      expect(storedU).toContain(4);
    },
  );

  test('C14: one that storage refuses is not counted, then or later', async () => {
    const bench = unpaired();
    inject(bench, '1');
    bench.failStorage(true);
    expect(bench.rig.engine.log.saveInjection({ dose: '4', atMs: bench.nowMs() }).ok).toBe(false);
    bench.failStorage(false);
    await bench.wait(10_000);
    bench.rig.restart();
    expect(activeU(bench)).toBe(1);
  });

  test('S6, T4: one that arrived just before a kill takes its age when the pull is repeated', () => {
    const bench = unpaired();
    const before = bench.rig.stored.get('user/patient/slot/pump')!;
    const arriving = { ...bolusAt(bench.nowMs() - 2 * HOUR_MS), ageMs: 2 * HOUR_MS };
    bench.rig.engine.records.merge([arriving]);
    bench.damage({ pump: before });
    expect([activeU(bench), askedHours(bench)]).toEqual([5, 2]);
    bench.rig.engine.records.merge([arriving]);
    expect([activeU(bench), askedHours(bench)]).toEqual([2.5, undefined]);
  });

  test('T4: one whose time is edited on a slow phone is aged again', async () => {
    const first = unpaired({ online: true });
    const second = await secondPhone(first);
    second.rig.time.phone.skewMs = -3 * HOUR_MS;
    const id = inject(second, '4');
    for (const [agoMs, leftU] of [
      [2 * HOUR_MS, 2],
      [HOUR_MS, 3],
    ]) {
      inject(second, '4', agoMs, id);
      for (const phone of [second, first]) await phone.sync();
      expect(activeU(first)).toBe(leftU);
    }
  });

  test('C4, C14: a date set back brings no old injection to life', async () => {
    const bench = unpaired();
    inject(bench, '6');
    await bench.wait(2 * DAY_MS);
    bench.rig.time.phone.skewMs = -2 * DAY_MS;
    bench.rig.restart();
    expect([bench.pump.doses(), bench.pump.lastDose()]).toEqual([[], undefined]);
  });
});

test('D6: an open bolus on a removed patch is subtracted as if given, and decays', async () => {
  const bench = await paired();
  const id = bench.send('6', MEAL);
  await bench.wait(10_100);
  bench.outOfRange(true);
  await bench.remove();
  await bench.pair();
  expect(bench.last).toMatchObject({ status: { kind: 'outcomeUnknown' }, needsAttention: true });
  expect(bench.pump.doses()).toMatchObject([
    { id, kind: 'bolus', units: 0.25 },
    { id, kind: 'unconfirmed', units: 5.75 },
  ]);
  expect(bench.propose(MEAL)).toMatchObject({ suggestedU: 0, prefillU: undefined });
  await bench.wait(2 * HOUR_MS + 230_000);
  expect(bench.propose(MEAL).suggestedU).toBeCloseTo(3, 0);
});

test('the last dose is the newest that gave insulin', async () => {
  const bench = await paired();
  const id = await bench.give('2', { carbs: '20' });
  inject(bench, '4', HOUR_MS);
  value(bench.rig.engine.log.remove('injection', inject(bench, '9')));
  bench.patch.setFaults({ neverAcknowledges: true });
  bench.send('1');
  expect(bench.pump.lastDose()).toMatchObject({ units: 0, unconfirmedU: 1, ageMs: 0 });
  await bench.wait(12 * MINUTE_MS);
  const ageMs = expect.closeTo(12 * MINUTE_MS, -3);
  const lastDose = { id, kind: 'bolus', units: 2, unconfirmedU: 0, carbsG: 20, ageMs };
  expect(bench.pump.lastDose()).toEqual(lastDose);
});

describe('a real account', () => {
  test('S9: simulated doses stop counting, and the simulated patch takes no command', async () => {
    const bench = await paired();
    await bench.give('4');
    inject(bench, '1');
    const pairedAt = toIso(bench.nowMs());
    bench.rig.engine.records.put('device', 'sensor', {
      kind: 'sensor',
      serial: 'S-1',
      state: 'active',
      pairedAt,
    });
    expect([activeU(bench), bench.pump.block()?.code]).toEqual([1, 'simulatedPatch']);
    const refused = { code: 'simulatedPatch' };
    expect(bench.pump.gate.bolus({ suggestedU: 1, requestedU: 1 })).toMatchObject(refused);
    expect(await bench.basal.startTemp({ percent: 0, durationMin: 30 })).toMatchObject(refused);
    await bench.remove();
    expect(await bench.pump.pair(advertisementOf(bench.rig.addPatch()))).toMatchObject(refused);
    expect(bench.state.noInsulin).toBeUndefined();
    await bench.wait(HOUR_MS);
    await bench.pair('P-1');
    expect(bench.state.noInsulin?.sinceMs).toBeCloseTo(bench.nowMs(), -3);
  });

  test('S9: another phone’s simulated patch and bolus change nothing on the real phone', async () => {
    const bench = unpaired();
    await bench.pair('P-1');
    const bolus = bolusAt(bench.nowMs(), { simulated: true });
    const pairedAt = toIso(bench.nowMs() + 1);
    const data = { kind: 'patch', serial: 'SIM-9', state: 'active', pairedAt } as const;
    bench.rig.engine.records.merge([bolus, { ...bolus, type: 'device', id: 'other', data }]);
    expect(bench.propose(MEAL)).toMatchObject({ prefillU: 6, notices: [] });
  });

  test.each([
    ['P-1', false],
    ['SIM-P1', true],
  ])('S9: a build with the simulator can replace %s: %s', async (serial, ok) => {
    const phone = unpaired({ online: true });
    await phone.pair(serial);
    const browser = await secondPhone(phone, { simulator: true });
    const refused = { ok: false, code: 'simulatedPatch' };
    expect(await browser.pump.removePatch()).toMatchObject(ok ? { ok } : refused);
  });
});
