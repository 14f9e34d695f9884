import { DAY_MS, HOUR_MS, MINUTE_MS, timeLeftMs, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { paired, unpaired, value, type Bench } from './bench';
import version1 from './saved-state-1.json';
import version2 from './saved-state-2.json';

interface Stored {
  version: unknown;
  phoneTag: unknown;
  patch: Record<string, unknown>;
  boluses: Record<string, unknown>[];
  otherPatches: unknown;
  unsavedRecords: unknown[];
}

/** An earlier bolus, a program and a temp basal, and a 10 U bolus that has just begun. */
async function delivering() {
  const bench = await paired();
  await bench.runProgram({ 0: '1' });
  value(await bench.until(bench.basal.startTemp({ percent: 150, durationMin: 30 })));
  await bench.give('1');
  await bench.wait(HOUR_MS);
  value(await bench.until(bench.basal.startTemp({ percent: 50, durationMin: 60 })));
  bench.send('10');
  await bench.wait(4100);
  return bench;
}

const setAside = (bench: Bench) => bench.rig.engine.records.health.getState().setAside;

describe('a damaged value', () => {
  test.each<[string, string | ((stored: Stored) => unknown)]>([
    ['the running bolus', (stored) => (stored.boluses[1]!.age = null)],
    ['an earlier bolus', (stored) => (stored.boluses[0]!.status = 7)],
    ['the list of boluses', (stored) => Object.assign(stored, { boluses: 7 })],
    ['the patch', (stored) => (stored.patch.eventsRead = 'many')],
    ['the key', (stored) => (stored.patch.key = `${stored.patch.key}x`)],
    ['the tag', (stored) => (stored.phoneTag = '')],
    ['the other patches', (stored) => (stored.otherPatches = null)],
    ['a record that waits to be stored', (stored) => stored.unsavedRecords.push({ type: 7 })],
    ['the version', (stored) => (stored.version = 0)],
    ['the text', '{"version":2,"pat'],
  ])('D13: with %s damaged, Cancel works and an occlusion still warns', async (what, pump) => {
    const bench = await delivering();
    bench.damage({ pump });
    bench.pump.cancelBolus();
    await bench.wait(2000);
    expect(bench.stored('bolus')).toMatchObject([
      { state: 'completed', deliveredU: 1 },
      { state: 'cancelled', deliveredU: 0.1 },
    ]);
    expect([bench.givenU, setAside(bench), bench.pump.block()]).toEqual([1.1, 1, undefined]);
    expect(bench.pump.insulinOnBoard().activeU).toBeCloseTo(0.85, 2);
    expect(bench.state).toMatchObject({ tempBasal: { percent: 50 }, noInsulin: undefined });
    expect(bench.stored('tempBasal').map(({ state }) => state)).toEqual(['completed', 'running']);
    expect(bench.state.program?.name).toBe(what === 'the text' ? undefined : 'Day');
    expect(bench.pump.isHistoryIncomplete()).toBe(true);
    bench.patch.occlude();
    await bench.wait(1000);
    expect(bench.stored('alarm').map(({ code }) => code)).toContain('occlusion');
  });

  test('D13: a patch with no program still gives "No insulin", since its pairing', async () => {
    const bench = await paired();
    const sinceMs = expect.closeTo(bench.nowMs(), -3);
    await bench.wait(20 * MINUTE_MS);
    bench.damage({ pump: '' });
    await bench.wait(11 * MINUTE_MS);
    expect(bench.state.noInsulin).toMatchObject({
      cause: 'noProgram',
      sinceMs,
      unconfirmed: false,
    });
    expect(bench.stored('alarm').map(({ code }) => code)).toEqual(['no_basal']);
  });

  test('D13: basal is taken as not running until the patch shows that it is', async () => {
    const bench = await paired();
    await bench.runProgram({ 0: '1' });
    bench.outOfRange(true);
    bench.damage({ pump: (stored: Stored) => (stored.patch.condition = 7) });
    await bench.switchOff(0);
    expect([bench.state.noInsulin?.unconfirmed, bench.basal.rateNowUph()]).toEqual([
      true,
      undefined,
    ]);
    bench.outOfRange(false);
    await bench.wait(MINUTE_MS);
    expect([bench.state.noInsulin, bench.basal.rateNowUph()]).toEqual([undefined, 1]);
  });

  test.each([true, false])(
    'D6, D13: a bolus whose end was lost with the state is not left open (new patch: %s)',
    async (pairs) => {
      const bench = await paired();
      bench.patch.setFaults({ silent: true });
      bench.send('2');
      const pending = [...bench.rig.stored].filter(([key]) => !key.includes('slot/'));
      await bench.remove();
      if (pairs) await bench.pair();
      bench.rig.kill();
      for (const [key, text] of pending) bench.rig.stored.set(key, text);
      bench.rig.time.phone.skewMs = 3 * DAY_MS;
      bench.damage({ pump: '' });
      expect(bench.stored('bolus')).toMatchObject([{ failure: 'patchRemoved', unconfirmed: true }]);
    },
  );

  test('D13: a Cancel of the temp basal that was asked for is still wanted', async () => {
    const bench = await delivering();
    bench.patch.setFaults({ ignoresCancel: true });
    bench.pump.cancelTemp();
    bench.damage({ pump: (stored: Stored) => (stored.otherPatches = null) });
    await bench.wait(2000);
    expect(bench.state.tempBasal).toMatchObject({ percent: 50, cancel: 'unanswered' });
  });

  test('D13: reading the history again leaves boluses of earlier days alone', async () => {
    const bench = await paired();
    await bench.give('1');
    await bench.wait(DAY_MS + HOUR_MS);
    const id = await bench.give('0.5');
    bench.damage({ pump: '' });
    await bench.wait(2000);
    expect(bench.state.boluses).toMatchObject([{ id, needsAttention: false }]);
  });

  test('B4, D13: reading the history again under another date stores no basal twice', async () => {
    const bench = await paired();
    await bench.runProgram({ 0: '1' });
    await bench.wait(HOUR_MS + MINUTE_MS);
    const spans = bench.stored('basalSpan');
    bench.rig.time.phone.skewMs = 3 * DAY_MS;
    bench.damage({ pump: '' });
    await bench.wait(30 * MINUTE_MS);
    expect([spans.length, bench.stored('basalSpan')]).toEqual([2, [...spans, expect.anything()]]);
  });

  test('D5, D13: the id of a bolus that never reached the patch is not used again', async () => {
    const bench = await paired();
    bench.rig.time.phone.skewMs = HOUR_MS;
    bench.send('1');
    bench.outOfRange(true);
    await bench.wait(1000);
    bench.outOfRange(false);
    bench.damage({ pump: '' });
    await bench.wait(2000);
    await bench.give('0.1');
    expect(bench.stored('bolus').map(({ state }) => state)).toEqual(['failed', 'completed']);
  });

  test('D13: the second copy of the key is made again, and goes with its patch', async () => {
    const bench = await paired();
    bench.damage({ patchKey: '{}' });
    expect(bench.pump.isHistoryIncomplete()).toBe(false);
    bench.rig.stored.delete('user/patient/slot/pump');
    await bench.switchOff(0);
    expect([bench.state.patch?.active, bench.pump.isHistoryIncomplete()]).toEqual([true, true]);
    await bench.remove();
    bench.damage({ pump: '' });
    expect([bench.state.patch, bench.state.patchElsewhere]).toEqual([undefined, undefined]);
  });

  test.each<string | ((stored: Stored) => unknown)>([
    '',
    (stored) => (stored.patch.key = `x${stored.patch.key}`),
  ])(
    'D13: with both copies of the key lost, that is shown until the patch is replaced',
    async (pump) => {
      const bench = await delivering();
      bench.damage({ pump, patchKey: '' });
      bench.rig.restart();
      expect(bench.state.patchElsewhere).toMatchObject({ serial: 'SIM-P1', keyLost: true });
      expect(bench.pump.block()?.code).toBe('keyLost');
      const { activeU, unconfirmedU } = bench.pump.insulinOnBoard();
      expect(activeU + unconfirmedU).toBeCloseTo(10.75, 1);
      expect(bench.stored('bolus')[1]).toMatchObject({ state: 'failed', unconfirmed: true });
      await bench.remove();
      await bench.pair();
      expect(bench.pump.block()).toBeUndefined();
      expect(bench.stored('tempBasal').at(-1)?.state).toBe('cancelled');
    },
  );

  test('D13: a patch whose spare key was never written is not forgotten with the state', async () => {
    const bench = unpaired();
    const patchKey = bench.rig.stored.get('user/patient/slot/patchKey')!;
    await bench.pair();
    bench.damage({ pump: '', patchKey });
    expect(bench.state.patchElsewhere?.serial).toBe('SIM-P1');
  });

  test('D13: a phone that held no patch reports no lost key', () => {
    const bench = unpaired();
    const at = toIso(bench.nowMs());
    const data = { kind: 'patch', serial: 'SIM-9', state: 'active', pairedAt: at } as const;
    bench.rig.engine.records.merge([
      { type: 'device', id: 'x', updatedAt: at, deleted: false, data },
    ]);
    bench.damage({ pump: '' });
    expect(bench.state.patchElsewhere?.keyLost).toBe(false);
    bench.damage({ pump: (stored: Stored) => (stored.phoneTag = 1), patchKey: '' });
    expect(bench.state.patchElsewhere?.keyLost).toBe(false);
  });

  test('D13: a waiting record that can never be stored is dropped, and holds up nothing', async () => {
    const bench = await paired();
    bench.damage({
      pump: (stored: Stored) => stored.unsavedRecords.push({ type: 'bolus', id: 'x' }),
    });
    expect(JSON.parse(bench.rig.stored.get('user/patient/slot/pump')!).unsavedRecords).toEqual([]);
  });
});

describe('values that must not be written', () => {
  test('D13: a synced bolus dated 9999 does no harm across a restart', async () => {
    const bench = await paired();
    const createdAt = '9999-12-31T23:59:59.000Z';
    const data = {
      suggestedU: 1,
      requestedU: 1,
      deliveredU: 0,
      state: 'delivering',
      createdAt,
    } as const;
    const updatedAt = toIso(bench.nowMs());
    bench.rig.engine.records.merge([{ type: 'bolus', id: 'x:1', updatedAt, deleted: false, data }]);
    await bench.switchOff(0);
    expect([bench.state.patch?.active, setAside(bench)]).toEqual([true, 0]);
    await bench.wait(4 * HOUR_MS + MINUTE_MS);
    expect(bench.pump.insulinOnBoard().activeU).toBe(0);
  });

  test('D13: an order that its record could not hold is refused, and the next one goes', async () => {
    const bench = await paired();
    expect(bench.pump.gate.bolus({ suggestedU: NaN, requestedU: 1 })).toMatchObject({
      code: 'notSaved',
    });
    await bench.give('0.1');
    expect([bench.count('bolus'), bench.givenU]).toEqual([1, 0.1]);
  });
});

describe('what release 0.1.0 stored', () => {
  /** When it was saved: an hour after 4 U, with 3 U and a 0% temp basal unanswered. */
  const SAVED_AT_MS = 1799240411240;

  function upgraded(change: (stored: typeof version1) => unknown = () => undefined) {
    const bench = unpaired();
    const stored = structuredClone(version1);
    change(stored);
    bench.rig.time.phone.skewMs = SAVED_AT_MS - bench.nowMs();
    bench.rig.stored.delete('user/patient/slot/patchKey');
    bench.damage({ pump: JSON.stringify(stored) });
    return bench;
  }

  test('opens with its patch, temp basal, unconfirmed commands and active insulin', () => {
    const bench = upgraded();
    for (let start = 0; start < 2; start++) {
      expect(bench.state).toMatchObject({
        patch: { serial: 'SIM-P1' },
        program: { name: 'Day' },
        tempBasal: { percent: 50 },
        basalCommand: { kind: 'tempBasal', state: 'unconfirmed' },
        noInsulin: undefined,
        boluses: [
          { status: { kind: 'unconfirmed' }, open: true, bolus: { requestedU: 3 } },
          { status: { kind: 'completed' }, bolus: { deliveredU: 4 } },
        ],
      });
      expect(bench.pump.now()?.patch.commands).toHaveLength(1);
      expect(bench.pump.insulinOnBoard()).toEqual({
        activeU: expect.closeTo(4.0398, 3),
        unconfirmedU: 3,
      });
      expect([bench.pump.isHistoryIncomplete(), setAside(bench)]).toEqual([true, 0]);
      expect(bench.pump.doseAgeQuestion()).toBeUndefined();
      bench.rig.restart();
    }
    expect(bench.rig.stored.get('user/patient/slot/patchKey')).toContain(version1.patch.key);
  });

  test('D13: a bad bolus in it costs only itself', () => {
    const bench = upgraded((stored) => (stored.boluses[0]!.bolus.finishedAt = '+010000-01-01'));
    expect([bench.state.patch?.serial, bench.state.boluses.length, setAside(bench)]).toEqual([
      'SIM-P1',
      2,
      1,
    ]);
  });

  test('D13: a bad field of its patch does not cost the key', () => {
    const bench = upgraded((stored) => Object.assign(stored.patch, { commands: 7 }));
    expect(bench.state).toMatchObject({ patch: { serial: 'SIM-P1' }, program: { name: 'Day' } });
  });

  test('A12: between two patches, there has been no insulin since the removal', async () => {
    const bench = await paired();
    await bench.runProgram({ 0: '1' });
    await bench.remove();
    const sinceMs = bench.nowMs();
    await bench.wait(HOUR_MS);
    const old = { version: 1, drafts: [], basalStopped: undefined };
    bench.damage({ pump: (stored: Stored) => Object.assign(stored, old) });
    expect(bench.state.noInsulin).toMatchObject({ cause: 'noPatch', sinceMs });
  });

  test('C2: a bolus that it held as not yet given starts to age', async () => {
    const bench = upgraded((stored) => (stored.boluses[0]!.age.ms = -300 * DAY_MS));
    await bench.wait(4 * HOUR_MS);
    expect(bench.pump.insulinOnBoard().activeU).toBe(0);
  });

  test.each([
    [{ condition: 'occluded' }, 'occluded', version1.patch.lastHeardAtMs],
    [{ program: undefined }, 'noProgram', version1.patch.pairedAtMs],
  ])('A12: a patch with %j has given no insulin since then', (change, cause, sinceMs) => {
    const bench = upgraded((stored) => Object.assign(stored.patch, change));
    expect(bench.state.noInsulin).toMatchObject({ cause, sinceMs });
  });
});

// A bolus, an injection, and one from a phone whose clock was 5 h behind. In `fast` the patch was
// then removed and the clock set 5 h ahead.
describe('what release 0.2.0 stored', () => {
  function upgraded({ stored, savedAtMs }: typeof version2.right, laterMs: number) {
    const bench = unpaired();
    bench.rig.kill();
    bench.rig.stored.clear();
    for (const [key, text] of Object.entries(stored)) bench.rig.stored.set(key, text);
    bench.rig.time.phone.skewMs = savedAtMs + laterMs - bench.nowMs();
    bench.rig.restart();
    return bench;
  }

  test.each([
    ['right', 0, false],
    ['right', 3, true],
    ['right', -72, false],
    ['fast', 0, true],
    ['fast', -5, false],
  ] as const)(
    'T2: with a %s clock, opened %d h on by the date, no insulin is lost; asks: %s',
    (clock, hours, asks) => {
      const bench = upgraded(version2[clock], hours * HOUR_MS);
      for (let start = 0; start < 2; start++) {
        expect(bench.pump.insulinOnBoard().activeU).toBe(version2[clock].activeU);
        expect([bench.pump.doseAgeQuestion() !== undefined, setAside(bench)]).toEqual([asks, 0]);
        bench.rig.restart();
      }
    },
  );

  test('opens with its patch and temp basal, or with its time without insulin', () => {
    const { state, rig } = upgraded(version2.right, 0);
    expect(state).toMatchObject({ patch: { serial: 'SIM-P1' }, noInsulin: undefined });
    expect(Math.round(timeLeftMs(rig.engine.ages, state.tempBasal!.end) / MINUTE_MS)).toBe(97);
    expect(upgraded(version2.fast, -5 * HOUR_MS).state).toMatchObject({
      noInsulin: { cause: 'noPatch' },
      tempBasalNotCarried: { percent: 50 },
    });
  });
});
