import { SECOND_MS } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { createPatient, minutes } from './household';

describe('glucose', () => {
  test.each([
    [2, 'glucose_very_low'],
    [53, 'glucose_very_low'],
    [54, 'glucose_low'],
    [69, 'glucose_low'],
    [70, undefined],
    [250, undefined],
    [251, 'glucose_high'],
    [300, 'glucose_high'],
    [301, 'glucose_very_high'],
    [700, 'glucose_very_high'],
    [NaN, undefined],
  ])('A1: a reading of %d raises %s', async (value, code) => {
    const phone = await createPatient();
    await phone.readNow(value);
    expect(phone.codes()).toEqual(code ? [code] : []);
    expect(phone.sounds()).toHaveLength(code ? 1 : 0);
    if (code) expect(phone.records()[0]!.data).toMatchObject({ valueMgdl: value, simulated: true });
  });

  test('A1: meter and manual readings alarm too, and a value off the scale reads LOW', async () => {
    const phone = await createPatient();
    await phone.pair('meter');
    phone.world.meter.send(320);
    await phone.time.advance(minutes(1));
    phone.engine.glucose.enterManual('60');
    await phone.time.advance(minutes(1));
    await phone.readNow(-Infinity);
    expect(phone.codes()).toEqual(['glucose_very_high', 'glucose_low', 'glucose_very_low']);
    expect(phone.state().takeover?.body).toContain('LOW');
  });

  test('A1: a warning replaces its caution, which is active again once the warning ends', async () => {
    const phone = await createPatient();
    const active = () => phone.state().alerts.flatMap((a) => (a.active ? a.alarm.code : []));
    await phone.read([65, 50], 1);
    expect(active()).toEqual(['glucose_very_low']);
    expect([...phone.notifications.tray.values()].map(({ level }) => level)).toEqual(['warning']);
    await phone.read([60], 1);
    expect(active()).toEqual(['glucose_low']);
    await phone.read([70], 1);
    expect(active()).toEqual([]);
    expect(phone.records().every(({ data }) => data.endedAt)).toBe(true);
  });

  test('A2: a sensor that reads each minute makes one record and a notification every 5', async () => {
    const phone = await createPatient();
    await phone.read(
      Array.from({ length: 20 }, (_, minute) => 49 + (minute % 3)),
      1,
    );
    expect(phone.records()).toMatchObject([{ data: { count: 20, worstMgdl: 49, valueMgdl: 50 } }]);
    expect(phone.soundMinutes()).toEqual([0, 5, 10, 15]);
    expect(phone.played()).toEqual(['siren']);
  });

  test('A2: a caution is recorded once for each unbroken stretch', async () => {
    const phone = await createPatient();
    const lows = () => phone.codes().filter((code) => code === 'glucose_low').length;
    await phone.read([65, 60, 50, 60], 20);
    expect(lows()).toBe(1);
    await phone.read([70, 69], 21);
    expect(lows()).toBe(2);
    await phone.read([68]);
    expect(lows()).toBe(3);
    expect(phone.state().alerts.filter(({ active }) => active)).toHaveLength(1);
  });

  test('A6: backfill over 20 minutes old raises nothing', async () => {
    const phone = await createPatient();
    await phone.readNow(100);
    phone.reach('sensor', false);
    await phone.read([100, 50, 45, 60, 100, 100, 100, 100, 100]);
    phone.reach('sensor', true);
    await phone.time.advance(minutes(2));
    expect(phone.engine.records.between(['glucose'], 0, Infinity)).toHaveLength(10);
    expect(phone.codes()).toEqual(['no_reading']);
  });

  test('A6: backfilled lows that have ended keep their times and sound as one summary', async () => {
    const phone = await createPatient();
    await phone.read([100], 1);
    phone.reach('sensor', false);
    const lowAtMs = phone.time.clock.wallMs();
    await phone.read([50, 48, 100], 4);
    phone.reach('sensor', true);
    await phone.time.advance(minutes(2));
    await phone.read([100, 100]);
    expect(phone.codes()).toEqual(['glucose_very_low']);
    const raisedMs = Date.parse(phone.records()[0]!.data.raisedAt);
    expect(Math.abs(raisedMs - lowAtMs)).toBeLessThanOrEqual(minutes(1));
    expect(phone.sounds()).toMatchObject([{ title: 'An earlier alarm', level: 'warning' }]);
    expect(phone.state()).toMatchObject({ takeover: undefined, unanswered: 1 });
  });

  test('A6: a backfilled low that still holds sounds as a warning', async () => {
    const phone = await createPatient();
    await phone.read([100], 1);
    phone.reach('sensor', false);
    await phone.read([50, 48], 4);
    phone.reach('sensor', true);
    await phone.time.advance(minutes(2));
    expect(phone.sounds()).toHaveLength(1);
    expect(phone.state().takeover).toMatchObject({ active: true, alarm: { valueMgdl: 48 } });
  });

  test.each([-300, 300])('A6: a low sounds after the clock moves %d minutes', async (shiftMin) => {
    const phone = await createPatient();
    await phone.read([100], 1);
    phone.time.phone.skewMs = minutes(shiftMin);
    await phone.readNow(45);
    expect(phone.sounds('Very low').at(-1)?.body).toContain('45 mg/dL');
    expect(phone.state().takeover?.alarm.valueMgdl).toBe(45);
  });
});

describe('the stop-use notice', () => {
  test('Acceptance 11: three low warnings within 40 minutes bring the stop-use notice', async () => {
    const phone = await createPatient();
    await phone.read([50, 49], 20);
    expect(phone.state().stopUse).toEqual([]);
    await phone.readNow(48);
    expect(phone.state().stopUse).toMatchObject([{ side: 'low' }]);
    expect(phone.state().stopUse[0]!.body).toMatch(
      /^Contact a health professional now. Stop using insulin/,
    );
  });

  test('A5: any three very lows in 60 minutes count, whatever came between', async () => {
    const phone = await createPatient();
    await phone.read([50], 15);
    phone.answer('glucose_very_low');
    await phone.read([310, 50, 120], 15);
    expect(phone.state().stopUse).toEqual([]);
    await phone.readNow(50);
    expect(phone.state().stopUse).toMatchObject([{ side: 'low' }]);
  });

  test('A5: three warnings over 61 minutes bring nothing', async () => {
    const phone = await createPatient();
    await phone.read([50, 120, 50], 15);
    await phone.read([120], 16);
    await phone.readNow(50);
    expect(phone.state().stopUse).toEqual([]);
  });

  test('A5: it stays across a restart, is raised anew after 60 clear minutes, and stops no insulin', async () => {
    const phone = await createPatient({ patch: true });
    await phone.read([50, 50, 50]);
    const { stopUse } = phone.state();
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.state().stopUse).toEqual(stopUse);
    await phone.read([50, 90, 90, 90], 15);
    expect(phone.state().stopUse).toMatchObject([{ raisedAt: stopUse[0]!.raisedAt, isPast: true }]);
    await phone.read([90], 1);
    await phone.read([50, 50, 50]);
    expect(phone.state().stopUse[0]!.raisedAt).not.toBe(stopUse[0]!.raisedAt);
    expect(phone.world.patch.panel.getState()).toMatchObject({ condition: 'ok', basalUph: 0.05 });
  });
});

describe('gaps', () => {
  test('A3: exactly 20 minutes is no gap, and a longer one is recorded once', async () => {
    const phone = await createPatient();
    await phone.read([100, 100], 20);
    expect(phone.codes()).toEqual([]);
    await phone.time.advance(minutes(120));
    expect(phone.state().alerts).toMatchObject([
      { body: 'No reading has come from the sensor for 2 h 19 min.' },
    ]);
    expect(phone.soundMinutes()).toEqual([0, 30, 60, 90]);
    await phone.readNow(100);
    expect(phone.alert('no_reading').active).toBe(false);
    expect(phone.notifications.tray.size).toBe(0);
  });

  test('A3: a gap counts from pairing, a manual reading does not fill it, and removal ends it', async () => {
    const phone = await createPatient();
    await phone.time.advance(minutes(15));
    phone.engine.glucose.enterManual('100');
    await phone.time.advance(minutes(6));
    expect(phone.codes()).toEqual(['no_reading']);
    phone.engine.glucose.remove('sensor');
    await phone.time.advance(minutes(60));
    expect(phone.state().alerts).toMatchObject([{ active: false }]);
    expect(phone.notifications.bookings.size).toBe(0);
  });

  test('A3: a gap that a suspended app slept through is recorded, and does not sound again', async () => {
    const phone = await createPatient();
    await phone.readNow(100);
    phone.sleep();
    await phone.time.advance(minutes(30));
    await phone.readNow(100);
    phone.wake();
    await phone.time.advance(minutes(1));
    expect(phone.state().alerts).toMatchObject([{ active: false, alarm: { code: 'no_reading' } }]);
    expect(phone.sounds()).toMatchObject([{ booked: true }]);
  });
});

describe('the patch', () => {
  const withPatch = (program = true) => createPatient({ sensor: false, patch: true, program });

  test('A1: exactly 10 U raises nothing, less is a caution, and empty is one warning', async () => {
    const phone = await withPatch();
    for (const [leftU, codes] of [
      [10, []],
      [9.95, ['reservoir_low']],
      [5, ['reservoir_low']],
      [0, ['reservoir_low', 'reservoir_empty']],
    ] as const) {
      phone.world.patch.drainTo(leftU);
      phone.engine.pump.refresh();
      await phone.time.advance(5 * SECOND_MS);
      expect(phone.codes()).toEqual(codes);
    }
    expect(phone.state().alerts.map(({ active }) => active)).toEqual([true, false]);
  });

  test('A2: an occlusion is recorded once per patch, across restarts', async () => {
    const phone = await withPatch();
    phone.bolus('5');
    await phone.time.advance(20 * SECOND_MS);
    phone.world.patch.occlude();
    await phone.time.advance(minutes(1));
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.codes()).toEqual(['occlusion']);
    expect(phone.state().takeover?.body).toMatch(/A bolus stopped at 0.[45]\d of 5.00 U.$/);

    await phone.time.until(phone.engine.pump.removePatch());
    expect(phone.alert('occlusion').active).toBe(false);
    await phone.pairPatch();
    phone.world.patch.occlude();
    await phone.time.advance(minutes(1));
    expect(phone.codes()).toEqual(['occlusion', 'no_basal', 'occlusion']);
  });

  test('a patch cautions 8 hours before it expires, and warns when it does', async () => {
    const phone = await withPatch();
    phone.world.patch.expireIn(minutes(8 * 60 + 10));
    await phone.time.advance(minutes(9));
    expect(phone.codes()).toEqual([]);
    await phone.time.advance(minutes(2));
    expect(phone.codes()).toEqual(['patch_expiring']);
    await phone.time.advance(minutes(8 * 60));
    expect(phone.codes()).toEqual(['patch_expiring', 'patch_expired']);
    expect(phone.sounds()).toHaveLength(2);
  });

  test('a false expiry from a wrong clock does not silence the true one', async () => {
    const phone = await withPatch();
    phone.reach('patch', false);
    phone.kill();
    phone.time.phone.skewMs = minutes(100 * 60);
    phone.restart();
    await phone.time.advance(minutes(1));
    phone.reach('patch', true);
    phone.engine.pump.refresh();
    await phone.time.advance(minutes(1));
    expect(phone.alert('patch_expired').active).toBe(false);
    phone.world.patch.expireIn(minutes(10));
    await phone.time.advance(minutes(11));
    expect(phone.state().takeover).toMatchObject({ active: true, title: 'Patch expired' });
  });

  test('A3: each silence of 20 minutes makes one patch_unreachable', async () => {
    const phone = await withPatch();
    for (const count of [1, 2]) {
      phone.reach('patch', false);
      const heardMs = phone.engine.pump.state.getState().patch!.lastHeardAtMs;
      await phone.time.advance(heardMs + minutes(20) - 1 - phone.time.clock.wallMs());
      expect(phone.codes()).toHaveLength(count - 1);
      await phone.time.advance(minutes(50));
      expect(phone.codes()).toHaveLength(count);
      expect(phone.sounds('Patch out of reach')).toHaveLength(2 * count);
      phone.reach('patch', true);
      await phone.time.advance(minutes(2));
      expect(phone.alert('patch_unreachable').active).toBe(false);
    }
  });

  test('A3: no_basal follows 30 minutes without a program, and ends with one', async () => {
    const phone = await withPatch(false);
    await phone.time.advance(minutes(29));
    expect(phone.codes()).toEqual([]);
    await phone.time.advance(minutes(2));
    expect(phone.state().takeover?.alarm).toMatchObject({ code: 'no_basal', level: 'warning' });
    await phone.startProgram();
    expect(phone.alert('no_basal').active).toBe(false);
  });

  test('D4: a correction that another phone has ended is not ended again and again', async () => {
    const phone = await withPatch();
    phone.world.patch.setFaults({ dropsReplies: true });
    phone.bolus('2');
    await phone.time.advance(11 * SECOND_MS);
    phone.world.patch.setFaults({ dropsReplies: false });
    await phone.time.advance(minutes(3));
    const { id, data, revision } = phone.records().at(-1)!;
    phone.engine.records.put('alarm', id, { ...data, endedAt: data.raisedAt });
    phone.restart();
    await phone.time.advance(minutes(10));
    expect(phone.records().at(-1)?.revision).toBeLessThanOrEqual(revision! + 2);
    expect(phone.state().takeover?.alarm.code).toBe('bolus_corrected');
  });

  test('D4: an unconfirmed bolus is a caution, and its correction a warning', async () => {
    const phone = await withPatch();
    phone.world.patch.setFaults({ dropsReplies: true });
    phone.bolus('2');
    await phone.time.advance(11 * SECOND_MS);
    expect(phone.codes()).toEqual(['bolus_unconfirmed']);
    phone.world.patch.setFaults({ dropsReplies: false });
    await phone.time.advance(minutes(3));
    expect(phone.alert('bolus_unconfirmed').active).toBe(false);
    expect(phone.state().takeover?.body).toContain('2.00 U');
    phone.answer('bolus_corrected');
    phone.restart();
    await phone.time.advance(minutes(10));
    expect(phone.codes()).toEqual(['bolus_unconfirmed', 'bolus_corrected']);
    expect(phone.state()).toMatchObject({ unanswered: 0, takeover: undefined });
  });
});
