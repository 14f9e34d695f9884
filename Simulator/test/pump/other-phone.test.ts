import {
  HOUR_MS,
  MINUTE_MS,
  toIso,
  type Bolus,
  type Device,
  type SettingsBody,
  type SyncRecord,
} from '@companion/core';
import { expect, test } from 'vitest';
import { advertisementOf, createVirtualTime, offlineBackend } from '../../src/testing';
import { paired, refusal, unpaired } from './bench';

const START_MS = createVirtualTime().clock.wallMs();
const ago = (ms: number) => toIso(START_MS - ms);
const envelope = { updatedAt: ago(0), deleted: false, revision: 1 };
const MEAL = { carbs: '60', glucose: '100' };

const otherBolus = (data: Partial<Bolus>, revision = 1): SyncRecord => ({
  ...envelope,
  revision,
  type: 'bolus',
  id: 'other:1',
  data: {
    suggestedU: 4,
    requestedU: 4,
    deliveredU: 4,
    state: 'completed',
    createdAt: ago(2 * HOUR_MS),
    ...data,
  },
});

const otherPatch = (data: Partial<Device> = {}, id = 'other'): SyncRecord => ({
  ...envelope,
  type: 'device',
  id,
  data: {
    kind: 'patch',
    serial: `SIM-${id}`,
    pairedAt: ago(30 * HOUR_MS),
    state: 'active',
    ...data,
  },
});

const isGuarded = (bench: ReturnType<typeof unpaired>) =>
  bench.propose(MEAL).notices.some(({ kind }) => kind === 'historyIncomplete');

test('D11: another phone’s patch is replaced under D6, and dosing is guarded for one action time', async () => {
  const bench = unpaired();
  const older = otherPatch({ pairedAt: ago(90 * HOUR_MS) }, 'older');
  const sensor = otherPatch({ kind: 'sensor', pairedAt: ago(0) }, 'sensor');
  bench.rig.engine.records.merge([
    older,
    otherPatch(),
    otherPatch({ pairedAt: ago(200 * HOUR_MS) }, 'oldest'),
    sensor,
  ]);
  expect(bench.state.patchElsewhere).toMatchObject({ deviceId: 'other', serial: 'SIM-other' });
  expect(bench.calculator.block()).toMatchObject({
    code: 'patchElsewhere',
    message: expect.stringMatching(/another phone/),
  });
  expect(await bench.pump.pair(advertisementOf(bench.rig.addPatch()))).toEqual(refusal(/Remove/));

  await bench.wait(HOUR_MS);
  expect(await bench.pump.removePatch()).toEqual({ ok: true, value: 'unanswered' });
  expect(bench.state).toMatchObject({
    patchElsewhere: { serial: 'SIM-other' },
    awaitingOffBody: { serial: 'SIM-other' },
  });
  bench.pump.confirmOffBody();
  expect(bench.state.patchElsewhere).toBeUndefined();
  await bench.pair();
  bench.rig.restart();
  await bench.wait(4 * HOUR_MS - MINUTE_MS);
  expect(bench.propose(MEAL).prefillU).toBeUndefined();
  expect(bench.review('1', MEAL).secondConfirmation).toEqual([
    'Recent boluses may be missing from this phone, so active insulin may be higher than shown.',
  ]);
  await bench.wait(MINUTE_MS);
  bench.rig.restart();
  await bench.wait(1000);
  expect(bench.propose(MEAL).prefillU).toBe(6);
});

test('D11: a synced record is never a command and never blocks one', async () => {
  const bench = await paired();
  bench.rig.engine.records.merge([otherPatch(), otherBolus({ state: 'pending', deliveredU: 0 })]);
  await bench.wait(MINUTE_MS);
  expect([bench.count('bolus'), bench.calculator.block(), bench.state.boluses]).toEqual([
    0,
    undefined,
    [],
  ]);
  expect([bench.pump.insulinOnBoard(), isGuarded(bench)]).toEqual([
    { activeU: 0, unconfirmedU: 4 },
    true,
  ]);
  await bench.until(bench.pump.removePatch());
  expect(bench.state.patchElsewhere).toBeUndefined();
});

test.each([
  [7, true],
  [9, false],
])('D11: a patch that another phone removed %d hours ago guards dosing: %s', (hours, guarded) => {
  const bench = unpaired();
  bench.rig.engine.records.merge([
    otherPatch({ state: 'removed', removedAt: ago(hours * HOUR_MS) }),
  ]);
  bench.rig.engine.records.merge([otherPatch({ kind: 'meter' }, 'meter')]);
  expect([isGuarded(bench), bench.state.patchElsewhere]).toEqual([guarded, undefined]);
});

test.each([
  ['never had a patch', [], false],
  ['once had one', [otherPatch({ state: 'removed', removedAt: ago(99 * HOUR_MS) })], true],
])(
  'D11: a new phone is guarded until restored, and after that if the account %s',
  async (_, records, after) => {
    let online = false;
    let standing: SettingsBody = { glucoseUnit: 'mg/dL', updatedAt: ago(HOUR_MS) };
    const page = (found: SyncRecord[]) =>
      online
        ? Promise.resolve({ records: found, cursor: '1', more: false })
        : offlineBackend.pull('');
    const backend = {
      ...offlineBackend,
      cursor: () => Promise.resolve('1'),
      history: () => page(records),
      pull: () => page([]),
      getSettings: () => Promise.resolve(standing),
      putSettings: (settings: SettingsBody) => Promise.resolve((standing = settings)),
    };
    const bench = unpaired({ restore: true, backend });
    await bench.wait(1000);
    expect(isGuarded(bench)).toBe(true);
    online = true;
    await bench.until(bench.rig.engine.sync.now());
    expect(isGuarded(bench)).toBe(after);
  },
);

test('C2: another phone’s bolus is active insulin, at its worst until its end is known', async () => {
  const bench = unpaired();
  const { records } = bench.rig.engine;
  records.merge([otherBolus({ state: 'delivering', deliveredU: 0 })]);
  expect(bench.pump.insulinOnBoard()).toEqual({
    activeU: expect.closeTo(2 + 170 / 3600, 6),
    unconfirmedU: 0,
  });
  records.merge([
    otherBolus({ state: 'cancelled', deliveredU: 1, finishedAt: ago(2 * HOUR_MS) }, 2),
  ]);
  expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(0.5, 1);
});

test('C2: a bolus dated in the future counts in full', () => {
  const bench = unpaired();
  bench.rig.engine.records.merge([otherBolus({ finishedAt: ago(-HOUR_MS) })]);
  expect(bench.pump.insulinOnBoard().activeU).toBe(4);
});

test('T4: another phone’s bolus is as old as it was sent, if this phone’s date says more', async () => {
  const bench = unpaired();
  bench.rig.time.phone.skewMs = 12 * HOUR_MS;
  bench.rig.engine.records.merge([{ ...otherBolus({ finishedAt: ago(HOUR_MS) }), ageMs: HOUR_MS }]);
  expect(bench.pump.insulinOnBoard().activeU).toBe(3);
  bench.rig.kill();
  await bench.wait(HOUR_MS);
  bench.rig.restart();
  expect(bench.pump.insulinOnBoard().activeU).toBe(2);
});

test('S6: a damaged state never silently lowers active insulin', async () => {
  const bench = await paired();
  await bench.give('4');
  await bench.wait(HOUR_MS);
  const key = [...bench.rig.stored.keys()].find((name) => name.endsWith('slot/pump'))!;
  bench.rig.stored.set(key, '{"version":1');
  bench.rig.restart();
  expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(3, 2);
  expect([isGuarded(bench), bench.state.patch?.serial]).toEqual([true, 'SIM-P1']);
  expect(bench.rig.engine.records.health.getState().setAside).toBe(1);
});

test('S6: with the records lost too, the calculator still says that boluses may be missing', () => {
  const bench = unpaired();
  bench.rig.stored.set(
    [...bench.rig.stored.keys()].find((name) => name.endsWith('slot/pump'))!,
    '[]',
  );
  bench.rig.restart();
  expect(isGuarded(bench)).toBe(true);
});

test('D11: a newer patch on another phone keeps the guard up, and must come off before another pairs', async () => {
  const bench = await paired();
  bench.rig.engine.records.merge([otherPatch({ pairedAt: ago(-MINUTE_MS) })]);
  await bench.wait(5 * HOUR_MS);
  expect([isGuarded(bench), bench.calculator.block()]).toEqual([true, undefined]);
  await bench.until(bench.pump.removePatch());
  expect(bench.state.patchElsewhere?.serial).toBe('SIM-other');
});

test('C3, D11: shortening the action time does not end the guard', async () => {
  const bench = await paired();
  bench.settings({ actionHours: '6' });
  bench.rig.engine.records.merge([otherPatch()]);
  await bench.wait(2 * HOUR_MS + MINUTE_MS);
  bench.settings({ actionHours: '2' });
  expect(isGuarded(bench)).toBe(true);
});

test('C4: a server whose clock jumps ages no dose that this phone has', async () => {
  const bench = await paired({ online: true });
  await bench.give('4');
  bench.rig.engine.log.saveInjection({ dose: '2', atMs: bench.nowMs() });
  await bench.sync();
  bench.rig.server.skewMs = 5 * HOUR_MS;
  await bench.sync();
  expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(6, 2);
});

test('C2: each of another phone’s boluses counts once, and one never answered stops counting', async () => {
  const bench = unpaired();
  const second = { ...otherBolus({ state: 'pending', deliveredU: 0 }), id: 'other:2' };
  bench.rig.engine.records.merge([otherBolus({ finishedAt: ago(HOUR_MS) }), second]);
  bench.rig.time.phone.skewMs = 5 * HOUR_MS;
  bench.rig.restart();
  expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 3, unconfirmedU: 4 });
  await bench.wait(3 * HOUR_MS);
  expect(bench.pump.insulinOnBoard()).toEqual({ activeU: 0, unconfirmedU: 0 });
});

test('D11: a patch that another phone has long held guards dosing, though it has not changed for a day', async () => {
  const bench = await paired();
  bench.rig.engine.records.merge([{ ...otherPatch(), updatedAt: ago(24 * HOUR_MS) }]);
  expect(isGuarded(bench)).toBe(true);
});
