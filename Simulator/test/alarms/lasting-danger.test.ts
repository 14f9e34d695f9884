import { DAY_MS, HOUR_MS, SECOND_MS, toIso } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { createFamily, createPatient, minutes } from './household';

const PATCH_ONLY = { sensor: false, patch: true };

/** The first phone is gone for good, and the patient signs in on another. */
async function reinstall(old: Awaited<ReturnType<typeof createPatient>>) {
  await old.time.advance(minutes(2));
  old.powerOff();
  const phone = await createPatient({ sensor: false, relayed: true }, old);
  await phone.time.advance(5 * SECOND_MS);
  return phone;
}

describe('no insulin', () => {
  test('A12: an acknowledged blockage calls back for 3 hours, on both phones', async () => {
    const { patient, both, answerBoth, time } = await createFamily(PATCH_ONLY);
    patient.world.patch.occlude();
    await time.advance(SECOND_MS);
    for (let turn = 0; turn < 6; turn += 1) {
      answerBoth();
      await time.advance(minutes(30) + SECOND_MS);
    }
    for (const phone of both) expect(phone.soundMinutes()).toEqual([0, 30, 60, 90, 120, 150, 180]);
    expect(patient.state().takeover?.nextStep).toBe('replacePatch');
  });

  test('A12: with no patch for 12 hours both phones say since when, until basal runs', async () => {
    const { patient, caregiver, both, answerBoth, time } = await createFamily(PATCH_ONLY);
    await time.until(patient.engine.pump.removePatch());
    await time.advance(minutes(31));
    patient.engine.alerts.usingInjections(12);
    await time.advance(SECOND_MS);
    caregiver.answer('no_basal');
    await time.advance(12 * HOUR_MS - minutes(1));
    for (const status of [patient.engine.status.now(), caregiver.engine.care.statusOf('patient')]) {
      const { ageMs, injectionsLeftMs } = status!.noInsulin!;
      expect([ageMs, injectionsLeftMs!].map((ms) => Math.round(ms / minutes(1)))).toEqual([750, 1]);
    }
    await time.advance(minutes(2));
    for (const phone of both) expect(phone.soundMinutes('No insulin')).toEqual([0, 721]);
    expect(patient.state().takeover?.nextStep).toBe('pairPatch');

    answerBoth();
    await patient.pairPatch();
    expect(patient.state().active).toMatchObject([{ nextStep: 'startBasal' }]);
    await patient.startProgram();
    await time.advance(SECOND_MS);
    for (const phone of both) expect(phone.state()).toMatchObject({ active: [] });
  });

  test('A12: a blocked patch’s expiry does not sound inside the quiet, from a booking either', async () => {
    const phone = await createPatient(PATCH_ONLY);
    phone.world.patch.expireIn(HOUR_MS);
    phone.world.patch.occlude();
    await phone.time.advance(minutes(1));
    phone.engine.alerts.usingInjections(4);
    phone.kill();
    await phone.time.advance(2 * HOUR_MS);
    expect(phone.sounds().filter(({ level }) => level === 'warning')).toHaveLength(1);
  });

  test('A12: a 0% temp basal raises nothing', async () => {
    const phone = await createPatient(PATCH_ONLY);
    await phone.time.until(phone.engine.basal.startTemp({ percent: 0, durationMin: 60 }));
    await phone.time.advance(minutes(50));
    expect(phone.codes()).toEqual([]);
  });

  test('B6: replacing a blocked patch from a new phone closes its alarm for the caregiver', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    patient.world.patch.drainTo(5);
    await time.advance(minutes(2));
    patient.world.patch.occlude();
    const phone = await reinstall(patient);
    await time.advance(minutes(21));
    expect(phone.state().takeover?.title).toBe('Patch blocked');

    await time.until(phone.engine.pump.removePatch());
    await time.advance(SECOND_MS);
    expect(caregiver.state().active[0]?.title).toBe('Patch blocked');
    phone.engine.pump.confirmOffBody();
    await time.advance(SECOND_MS);
    for (const one of [phone, caregiver]) {
      expect(one.state().active).toMatchObject([{ title: 'No insulin', answered: false }]);
    }
    await phone.pairPatch();
    await time.advance(minutes(1));
    expect(caregiver.state().active.map(({ title }) => title)).toEqual(['No insulin']);
    await phone.startProgram();
    await time.advance(SECOND_MS);
    expect(caregiver.state()).toMatchObject({ active: [] });
  });

  test('A3, A12: a new phone that takes the old patch off and pairs none warns everyone', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    const phone = await reinstall(patient);
    await time.until(phone.engine.pump.removePatch());
    phone.engine.pump.confirmOffBody();
    phone.restart();
    await time.advance(minutes(29));
    expect([phone.sounds(), caregiver.sounds()]).toEqual([[], []]);
    await time.advance(minutes(2));
    for (const one of [phone, caregiver]) {
      expect([one.state().takeover?.title, one.speaker.isSirenOn()]).toEqual(['No insulin', true]);
    }
    expect(caregiver.engine.care.statusOf('patient')?.noInsulin?.cause).toBe('noPatch');
  });

  test('B6: basal on a new phone ends the "No insulin" that the old one raised', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    await time.until(patient.engine.pump.removePatch());
    await time.advance(minutes(31));
    const phone = await reinstall(patient);
    await phone.pairPatch();
    await phone.startProgram();
    await time.advance(SECOND_MS);
    expect(caregiver.state()).toMatchObject({ active: [] });
  });

  test('A8: after a reinstall, the patch on the body alarms as unreachable and at its expiry', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    patient.world.patch.expireIn(HOUR_MS);
    const phone = await reinstall(patient);
    await time.advance(minutes(21));
    expect(phone.alert('patch_unreachable').body).toContain('has not been heard for 23 min');
    expect(phone.state().takeover).toBeUndefined();
    await time.advance(minutes(39));
    for (const one of [phone, caregiver]) expect(one.state().takeover?.title).toBe('Patch expired');
  });

  test('A8: a second phone raises nothing about a patch that the first one hears', async () => {
    const { patient, time } = await createFamily(PATCH_ONLY);
    const second = await createPatient({ sensor: false, relayed: true }, patient);
    patient.restart();
    await time.advance(HOUR_MS);
    second.kill();
    await time.advance(HOUR_MS);
    second.restart();
    await time.advance(minutes(5));
    expect([second.sounds(), second.codes()]).toEqual([[], []]);
  });

  test('D13: a lost key is a warning that the patch still delivers and cannot be controlled', async () => {
    const { patient, both, time } = await createFamily(PATCH_ONLY);
    for (const slot of ['pump', 'patchKey']) patient.stored.set(`user/patient/slot/${slot}`, '{');
    patient.restart();
    await time.advance(SECOND_MS);
    const body = 'The patch is still delivering insulin. This phone can no longer control it.';
    for (const phone of both)
      expect(phone.state()).toMatchObject({ takeover: { body }, active: [{ body }] });
  });

  test('A9: an unconfirmed bolus that turns out not given says so', async () => {
    const { patient, both, time } = await createFamily(PATCH_ONLY);
    patient.world.patch.setFaults({ silent: true });
    patient.bolus('2');
    await time.advance(11 * SECOND_MS);
    patient.world.patch.setFaults({ silent: false });
    await time.advance(minutes(3));
    for (const phone of both) {
      expect(phone.alert('bolus_unconfirmed').ending).toBe('Ended. 0 of 2.00 U was given.');
    }
  });
});

describe('glucose', () => {
  test('A4, A6: an answered low that fell further out of reach is told as missed', async () => {
    const { patient, both, answerBoth, time } = await createFamily();
    await patient.readNow(53);
    answerBoth();
    patient.reach('sensor', false);
    await patient.read([53, 39, 110], 2);
    patient.reach('sensor', true);
    await time.advance(minutes(2));
    for (const phone of both) {
      expect(phone.sounds().map(({ code }) => code)).toEqual(['glucose_very_low', 'missed']);
      expect(phone.state().missed).toMatchObject([{ alarm: { worstMgdl: 39 } }]);
    }
  });

  test('A2, A4: 100, 50, then 58 for two hours is a low that calls back on both phones', async () => {
    const { patient, both, answerBoth } = await createFamily();
    await patient.read([100, 50], 1);
    for (let turn = 0; turn < 4; turn += 1) {
      answerBoth();
      await patient.read(Array(6).fill(58));
      await patient.time.advance(SECOND_MS);
    }
    for (const phone of both) {
      expect(phone.soundMinutes()).toEqual([0, 31, 61, 91, 121]);
      expect(phone.state().active).toMatchObject([{ title: 'Low glucose' }]);
    }
  });

  test('A4: 305 marked seen, then 298, 302, 297 and 301, is one sound for the caregiver', async () => {
    const { patient, caregiver } = await createFamily();
    await patient.read([305], 1);
    caregiver.answer('glucose_very_high');
    await patient.read([298, 302, 297, 301]);
    expect(caregiver.sounds()).toHaveLength(1);
  });

  test('A9: 50, both answer, then 49 and 38, and each answer shows with its time', async () => {
    const { patient, caregiver, answerBoth, time } = await createFamily();
    await patient.read([50], 1);
    answerBoth();
    await time.advance(SECOND_MS);
    await patient.read([49], 1);
    await patient.read([38], 1);
    const answersOn = (phone: typeof caregiver | typeof patient) =>
      phone
        .state()
        .takeover!.answers.map(({ name, atBootMs }) => [
          name,
          Math.round((phone.engine.ages.stamp().bootMs - atBootMs) / minutes(1)),
        ]);
    expect(answersOn(patient)).toEqual([
      [undefined, 2],
      ['Test caregiver', 2],
    ]);
    expect(answersOn(caregiver)).toEqual([
      ['Test patient', 2],
      [undefined, 2],
    ]);
  });

  test('A11: a patient with no caregiver is told nothing about caregivers', async () => {
    const phone = await createPatient();
    await phone.readNow(50);
    expect(phone.state().takeover).toMatchObject({ relay: undefined, nextStep: 'logCarbs' });
  });

  test('A13: with notifications refused, 55 in mid-bolus is a sound and a banner in the app', async () => {
    const phone = await createPatient({ patch: true });
    phone.notifications.refuses.show = true;
    phone.bolus('5');
    await phone.readNow(55);
    const { banner } = phone.state();
    expect([banner?.body, phone.played()]).toEqual(['Glucose is 55 mg/dL.', ['chime']]);
    phone.engine.alerts.answer(banner!.id);
    expect(phone.state().banner).toBeUndefined();
  });

  test('A13: a caregiver who reopens the app after a 41 and a 75 is shown the missed low', async () => {
    const { patient, caregiver, time } = await createFamily();
    caregiver.notifications.refuses.show = true;
    caregiver.kill();
    await patient.read([41, 75]);
    caregiver.restart();
    await time.advance(5 * SECOND_MS);
    const missed = [{ body: 'Glucose was 41 mg/dL.', ending: 'Ended at 75 mg/dL.' }];
    expect(caregiver.state()).toMatchObject({ missed });
    expect(caregiver.played()).toEqual(['chime']);
    caregiver.engine.alerts.answerMissed();
    expect(caregiver.state()).toMatchObject({ missed: [], unanswered: 0 });
  });

  test('A7: a gap that fell due while the phone was off sounds at start-up', async () => {
    const phone = await createPatient();
    await phone.readNow(100);
    phone.reach('sensor', false);
    phone.powerOff();
    await phone.time.advance(8 * HOUR_MS);
    phone.restart();
    expect(phone.sounds()).toMatchObject([{ code: 'no_reading', booked: false }]);
  });

  test('A6: during a live 45, a six-hour-old 130 from a meter with no clock ends nothing', async () => {
    const { patient, both, time } = await createFamily();
    patient.world.meter.setHabits({ clock: 'none' });
    await patient.pair('meter');
    patient.reach('meter', false);
    patient.world.meter.send(130);
    await patient.read(Array(18).fill(100), 20);
    await patient.readNow(45);
    patient.reach('meter', true);
    await time.advance(minutes(3));
    const readings = patient.engine.records.between(['glucose'], 0, Infinity);
    expect(readings.map(({ data }) => data.valueMgdl)).toContain(130);
    for (const phone of both) expect(phone.state().takeover?.active).toBe(true);
  });

  test('A6: an hour of readings in one burst, with a low that ended 40 minutes ago, raises no low', async () => {
    const phone = await createPatient();
    await phone.read([100]);
    phone.world.sensor.setHeld(true);
    await phone.read([100, 50, 48, 45, 90, 95, 100, 100, 100, 105, 110]);
    await phone.readNow(115);
    phone.world.sensor.setHeld(false);
    await phone.time.advance(minutes(1));
    expect(phone.engine.glucose.latest()?.reading.valueMgdl).toBe(115);
    expect([phone.codes(), phone.state().stopUse]).toEqual([['no_reading'], []]);
  });

  test('A5: the low notice offers only what there is to stop, and the caregiver sees it', async () => {
    const { patient, caregiver, time } = await createFamily({ patch: true });
    const offers = () => patient.state().stopUse[0]?.offers;
    patient.bolus('10');
    await patient.read([52, 50, 48], 1);
    expect(offers()).toEqual({ cancelBolus: true, stopBasal: true });
    expect(caregiver.state().stopUse).toMatchObject([{ patientId: 'patient', side: 'low' }]);
    expect(caregiver.notifications.tray.get('stop-use:patient:low')?.silent).toBe(true);
    patient.engine.pump.cancelBolus();
    await time.advance(minutes(1));
    expect(offers()).toEqual({ cancelBolus: false, stopBasal: true });
    patient.world.patch.drainTo(0);
    await time.advance(minutes(2));
    expect(offers()).toEqual({ cancelBolus: false, stopBasal: false });
  });

  test('S9: once the account is real, simulated readings and devices raise and end nothing', async () => {
    const phone = await createPatient({ patch: true });
    await phone.readNow(310);
    const pairedAt = toIso(phone.time.clock.wallMs());
    const data = { kind: 'meter', serial: 'M-1', pairedAt, state: 'active' } as const;
    phone.engine.records.merge([
      { type: 'device', id: 'real', updatedAt: pairedAt, deleted: false, data },
    ]);
    expect([phone.state().alerts, phone.notifications.tray.size]).toEqual([[], 0]);
    phone.engine.glucose.enterManual('45');
    phone.world.patch.occlude();
    await phone.read([110, 310], 1);
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.state().alerts).toMatchObject([{ active: true, glucose: { valueMgdl: 45 } }]);
  });
});

describe("the phone's clock", () => {
  test('A6: setting it a week ahead raises nothing about a working patch, on either phone', async () => {
    const { patient, both, time } = await createFamily(PATCH_ONLY);
    for (const phone of both) phone.time.phone.skewMs = 7 * DAY_MS;
    patient.wake();
    await time.advance(HOUR_MS);
    expect(both.map((phone) => phone.sounds())).toEqual([[], []]);
    expect(patient.codes()).toEqual([]);
  });

  test('A6: set a week ahead with the patch out of reach, it does not expire', async () => {
    const { patient, time } = await createFamily(PATCH_ONLY);
    patient.reach('patch', false);
    patient.time.phone.skewMs = 7 * DAY_MS;
    await time.advance(minutes(18));
    expect(patient.codes()).toEqual([]);
    await time.advance(minutes(3));
    expect(patient.codes()).toEqual(['patch_unreachable']);
  });

  test('T2: set back while the phone is off, it stretches no quiet', async () => {
    const phone = await createPatient({ sensor: false });
    phone.engine.glucose.enterManual('310');
    phone.answer('glucose_very_high');
    phone.powerOff();
    await phone.time.advance(minutes(15));
    phone.time.phone.skewMs = -minutes(14);
    phone.restart();
    expect(phone.soundMinutes('Very high')).toEqual([0, 15]);
  });

  test('A6: set ahead while the app is closed, it ends no call-backs on either phone', async () => {
    const { patient, caregiver, answerBoth, time } = await createFamily({ sensor: false });
    patient.engine.glucose.enterManual('50');
    await time.advance(SECOND_MS);
    patient.kill();
    patient.time.phone.skewMs = 5 * HOUR_MS;
    patient.restart();
    answerBoth();
    await time.advance(minutes(16));
    expect([patient, caregiver].map((phone) => phone.speaker.isSirenOn())).toEqual([true, true]);
  });

  test('A6: a caregiver gets a caution though the patient’s clock was set back after a warning', async () => {
    const { patient, caregiver, answerBoth, time } = await createFamily({ sensor: false });
    patient.engine.glucose.enterManual('50');
    await time.advance(minutes(1));
    answerBoth();
    patient.kill();
    patient.time.phone.skewMs = -5 * HOUR_MS;
    patient.restart();
    for (const value of ['100', '65']) patient.engine.glucose.enterManual(value);
    await time.advance(minutes(1));
    expect(caregiver.state().banner?.body).toBe('Glucose is 65 mg/dL.');
  });

  test('A6: set back while the phone is off, it delays no gap that the sensor’s backfill shows', async () => {
    const phone = await createPatient();
    await phone.read([100], 1);
    phone.powerOff();
    await phone.read([100], 60);
    phone.time.phone.skewMs = -DAY_MS;
    phone.restart();
    await phone.time.advance(minutes(2));
    expect(phone.codes()).toEqual(['no_reading']);
  });

  test('A6: set back while the phone is off, it keeps no very low that backfill has ended', async () => {
    const phone = await createPatient();
    await phone.read([53], 2);
    phone.powerOff();
    await phone.read([69], 9);
    phone.time.phone.skewMs = -5 * HOUR_MS;
    phone.restart();
    await phone.time.advance(minutes(1));
    expect(phone.state().active).toMatchObject([{ title: 'Low glucose' }]);
  });

  test('A10: a low first sent after a restart is not given to the caregiver as fresh', async () => {
    const { patient, caregiver, time } = await createFamily({ sensor: false });
    patient.network.setOnline(false);
    patient.engine.glucose.enterManual('50');
    patient.powerOff();
    await time.advance(minutes(40));
    patient.time.phone.skewMs = -HOUR_MS;
    patient.network.setOnline(true);
    patient.restart();
    await time.advance(SECOND_MS);
    expect(caregiver.state().takeover?.body).toBe('Glucose was 50 mg/dL some time ago.');
  });

  test('D6: set back between two patches, it does not pass the second off as stopped', async () => {
    const phone = await createPatient(PATCH_ONLY);
    phone.world.patch.occlude();
    await phone.time.advance(SECOND_MS);
    await phone.time.until(phone.engine.pump.removePatch());
    phone.time.phone.skewMs = -HOUR_MS;
    await phone.pairPatch();
    await phone.startProgram();
    phone.reach('patch', false);
    await phone.time.until(phone.engine.pump.removePatch());
    expect(phone.engine.pump.state.getState().noInsulin?.unconfirmed).toBe(true);
  });

  test('A6: set ahead while the app is closed, it lets no older status silence a blockage', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    await time.advance(minutes(1));
    patient.network.setOnline(false);
    patient.world.patch.occlude();
    await time.advance(minutes(1));
    patient.kill();
    patient.time.phone.skewMs = HOUR_MS;
    patient.network.setOnline(true);
    patient.restart();
    await time.advance(minutes(1));
    expect(caregiver.state().takeover?.title).toBe('Patch blocked');
  });

  test('A6: an hour ahead between two readings is no gap', async () => {
    const { patient, both } = await createFamily();
    await patient.read([100], 2);
    patient.time.phone.skewMs = HOUR_MS;
    patient.wake();
    await patient.time.advance(minutes(3));
    await patient.read([100]);
    expect([patient.codes(), ...both.map((phone) => phone.sounds())]).toEqual([[], [], []]);
  });

  test('A6: a phone dated 1970 reads 48, and the caregiver gets the siren with the true age', async () => {
    const { patient, caregiver, time } = await createFamily();
    patient.time.phone.skewMs = HOUR_MS - time.clock.wallMs();
    await patient.readNow(48);
    expect([caregiver.played(), caregiver.state().takeover?.body]).toEqual([
      ['siren'],
      'Glucose is 48 mg/dL.',
    ]);
  });

  test('A4: a caregiver whose clock is set ahead still gets call-backs', async () => {
    const { patient, caregiver } = await createFamily();
    caregiver.time.phone.skewMs = 5 * HOUR_MS;
    await patient.read([100, 50], 2);
    caregiver.answer('glucose_very_low');
    await patient.read([50, 50, 50, 50], 4);
    expect(caregiver.soundMinutes()).toEqual([0, 17]);
  });
});

test('A7: where the system can, "The app is not running" is kept ahead until sign-out', async () => {
  const phone = await createPatient({ sensor: false });
  const system = phone.notifications.notifierFor({ isAlive: () => true, deliver() {} });
  phone.notifier = { bookRepeating: system.book };
  phone.restart();
  await phone.time.advance(2 * HOUR_MS);
  expect(phone.sounds()).toEqual([]);
  phone.kill();
  await phone.time.advance(minutes(31));
  expect(phone.sounds()).toMatchObject([{ title: 'The app is not running', booked: true }]);
  phone.restart();
  phone.engine.stop();
  expect([phone.notifications.bookings.size, phone.notifications.tray.size]).toEqual([0, 0]);
});
