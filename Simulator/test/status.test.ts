import {
  ageStatus,
  HOUR_MS,
  isLastKnown,
  MINUTE_MS,
  SECOND_MS,
  statusSchema,
  type Status,
} from '@companion/core';
import { describe, expect, it, vi } from 'vitest';
import { paired, secondPhone, value, benchFor } from './pump/bench';
import { createRig } from '../src/testing';

/** A dosing phone that runs 1 U/h, with a viewer and a caregiver. */
async function followed() {
  const dosing = await paired({ online: true });
  await dosing.runProgram({ 0: '1' });
  const viewer = await secondPhone(dosing);
  const caregiver = dosing.rig.addCaregiver();
  await dosing.wait(2 * SECOND_MS);
  const push = vi.spyOn(dosing.rig.server, 'push');
  const own = () => dosing.rig.engine.status.now()!;
  const followers = () => [
    viewer.rig.engine.status.now()!,
    caregiver.engine.care.statusOf('patient')!,
  ];
  return {
    ...{ dosing, viewer, caregiver, own, followers },
    published: () => push.mock.calls.flatMap(([, phone]) => phone?.status ?? []),
    async expectEverywhere(expected: { [Name in keyof Status]?: Partial<Status[Name]> }) {
      await dosing.wait(2 * SECOND_MS);
      for (const status of [own(), ...followers()]) {
        const names = Object.keys(expected) as (keyof Status)[];
        expect(Object.fromEntries(names.map((name) => [name, status[name]]))).toMatchObject(
          expected,
        );
      }
    },
  };
}

describe('A10: every phone shows one status', () => {
  it('through a meal, a temp basal, and an injection that is then deleted', async () => {
    const { dosing, viewer, own, expectEverywhere } = await followed();
    dosing.send('1', { carbs: '10' });
    await expectEverywhere({
      activeU: 1,
      lastDose: { units: 1, running: true },
      lastCarbs: { grams: 10 },
    });
    await dosing.wait(39 * SECOND_MS);
    await expectEverywhere({ lastDose: { running: undefined }, reservoirU: 199 });

    value(await dosing.until(dosing.basal.startTemp({ percent: 150, durationMin: 30 })));
    await expectEverywhere({ basalUph: 1.5, highestBasalUph: 1.5, tempBasal: { percent: 150 } });
    await dosing.wait(31 * MINUTE_MS);
    await expectEverywhere({ basalUph: 1, tempBasal: undefined });

    const { log } = viewer.rig.engine;
    const id = value(log.saveInjection({ dose: '4', atMs: viewer.nowMs() }));
    await expectEverywhere({ lastDose: { kind: 'injection', units: 4 } });
    value(log.remove('injection', id));
    await expectEverywhere({ lastDose: { kind: 'bolus' }, activeU: expect.closeTo(0.87, 1) });
    expect(statusSchema.parse(own())).toEqual(own());
  });

  it('A12: says what a blockage held back, since when no insulin flows, and that injections are used', async () => {
    const { dosing, expectEverywhere } = await followed();
    dosing.send('6', { carbs: '60' });
    await dosing.wait(7 * SECOND_MS);
    dosing.patch.occlude();
    await dosing.wait(HOUR_MS);
    dosing.rig.engine.alerts.usingInjections(4);
    const about = (ms: number) => expect.closeTo(ms, -5);
    await expectEverywhere({
      lastDose: { units: 0.15, notGivenU: 5.85 },
      patch: { fault: 'occluded' },
      noInsulin: { cause: 'occluded', ageMs: about(HOUR_MS), injectionsLeftMs: about(4 * HOUR_MS) },
    });
  });

  it('D6: does not claim "no insulin" while a patch may still be delivering', async () => {
    const { dosing, expectEverywhere } = await followed();
    dosing.outOfRange(true);
    await dosing.wait(MINUTE_MS);
    await expectEverywhere({ patch: { connected: false } });
    value(await dosing.until(dosing.pump.removePatch()));
    await dosing.wait(31 * MINUTE_MS);
    await expectEverywhere({ noInsulin: undefined, oldPatchMayDeliver: true });
    dosing.pump.confirmOffBody();
    await expectEverywhere({ noInsulin: { cause: 'noPatch' }, oldPatchMayDeliver: false });
  });

  it('D15: from the phone that paired last, and the former one keeps its own', async () => {
    const { dosing, viewer, caregiver, own } = await followed();
    await viewer.remove();
    await viewer.pair('SIM-NEW');
    await dosing.wait(6 * MINUTE_MS);
    expect(caregiver.engine.care.statusOf('patient')?.patch?.serial).toBe('SIM-NEW');
    expect(dosing.rig.engine.status.published()?.patch?.serial).toBe('SIM-NEW');
    expect(own().patch?.serial).toBe('SIM-P1');
  });

  it('S9: marks simulated insulin as simulated after its patch is removed', async () => {
    const { dosing, expectEverywhere } = await followed();
    dosing.send('1');
    await dosing.wait(MINUTE_MS);
    value(await dosing.until(dosing.pump.removePatch()));
    await expectEverywhere({ patch: undefined, lastDose: { units: 1 }, simulated: true });
  });

  it('has no figure for active insulin before there are settings', () => {
    const { rig, nowMs, settings } = benchFor(createRig());
    value(rig.engine.log.saveInjection({ dose: '6', atMs: nowMs() }));
    expect(rig.engine.status.now()?.activeU).toBeUndefined();
    expect(rig.engine.status.now()?.lastDose?.units).toBe(6);
    value(settings({}));
    expect(rig.engine.status.now()?.activeU).toBe(6);
  });
});

describe('publishing', () => {
  it('repeats every 5 minutes while nothing changes, and no more often', async () => {
    const { dosing, followers, published } = await followed();
    for (let minute = 0; minute < 60; minute++) {
      await dosing.wait(MINUTE_MS);
      for (const { ageMs } of followers()) expect(ageMs).toBeLessThan(5 * MINUTE_MS + SECOND_MS);
    }
    expect(published().length).toBeLessThanOrEqual(14);
  });

  it('queues nothing: after an outage only the present goes out', async () => {
    const { dosing, published } = await followed();
    dosing.rig.network.setOnline(false);
    value(dosing.rig.engine.glucose.enterManual('60'));
    await dosing.wait(10 * MINUTE_MS);
    value(dosing.rig.engine.glucose.enterManual('110'));
    await dosing.wait(3 * MINUTE_MS);
    dosing.rig.network.setOnline(true);
    await dosing.wait(2 * SECOND_MS);
    expect(published()).not.toEqual([]);
    for (const { glucose } of published()) {
      expect(glucose).toMatchObject({ valueMgdl: 110, ageMs: expect.closeTo(3 * MINUTE_MS, -4) });
    }
  });

  it('goes out on waking from a sleep in which the timers stood still', async () => {
    const { dosing, followers } = await followed();
    dosing.rig.sleep();
    await dosing.wait(8 * MINUTE_MS);
    dosing.rig.wake();
    await dosing.wait(2 * SECOND_MS);
    for (const { ageMs } of followers()) expect(ageMs).toBeLessThanOrEqual(2 * SECOND_MS);
  });
});

describe('a follower’s copy', () => {
  it('T1, T2: ages through a restart offline, and is not current once the time is unsure', async () => {
    const { dosing, viewer, caregiver, followers, expectEverywhere } = await followed();
    const phones = [viewer.rig, caregiver];
    value(dosing.rig.engine.glucose.enterManual('110'));
    await expectEverywhere({ glucose: { valueMgdl: 110, source: 'manual' } });
    for (const phone of phones) phone.network.setOnline(false);
    await dosing.wait(4 * MINUTE_MS);

    for (const phone of phones) {
      phone.restart();
      phone.time.phone.skewMs = -3 * HOUR_MS;
    }
    await expectEverywhere({
      glucose: { isCurrent: true, ageMs: expect.closeTo(4 * MINUTE_MS, -4) },
    });

    for (const phone of phones) phone.reboot();
    for (const status of followers()) {
      expect(status.glucose).toMatchObject({ valueMgdl: 110, isCurrent: false });
      expect(isLastKnown(status)).toBe(true);
    }
  });

  it('loses the arrow and the change 15 minutes after the reading', () => {
    const glucose = {
      valueMgdl: 96,
      ageMs: MINUTE_MS,
      source: 'sensor',
      isCurrent: true,
      trend: 'down',
      changeMgdl: -6,
    } as const;
    const after = (ms: number) => ageStatus({ ageMs: 0, glucose }, ms).glucose;
    expect(after(14 * MINUTE_MS)).toEqual({ ...glucose, ageMs: 15 * MINUTE_MS });
    expect(after(14 * MINUTE_MS + 1)).toEqual({
      valueMgdl: 96,
      ageMs: 15 * MINUTE_MS + 1,
      source: 'sensor',
      isCurrent: false,
    });
  });
});
