import { HOUR_MS, SECOND_MS } from '@companion/core';
import { describe, expect, test } from 'vitest';
import { createFamily, createPatient, minutes } from './household';

const PATCH_ONLY = { sensor: false, patch: true };

describe('sounds, on both phones', () => {
  test('A4: 62 for 30 minutes, unanswered, is two chimes and then the siren', async () => {
    const { patient, both } = await createFamily();
    for (const phone of both) phone.notifications.refuses.show = true;
    await patient.read(Array(6).fill(62));
    for (const phone of both) {
      expect([phone.played(), phone.speaker.isSirenOn()]).toEqual([
        ['chime', 'chime', 'siren'],
        true,
      ]);
    }
  });

  test('A4: 280 for six hours, unanswered, is a chime every 30 minutes', async () => {
    const { patient, both } = await createFamily();
    await patient.read(Array(24).fill(280), 15);
    for (const phone of both) expect(phone.played()).toEqual(Array(12).fill('chime'));
  });

  test('A4: 330 for four hours, answered each time, is four sirens', async () => {
    const { patient, both, answerBoth } = await createFamily();
    for (let turn = 0; turn < 48; turn += 1) {
      await patient.read([330]);
      if (patient.state().takeover) answerBoth();
    }
    for (const phone of both) expect(phone.played()).toEqual(Array(4).fill('siren'));
  });

  test('A4: a warning that ends before the caregiver answers stops, and shows as missed', async () => {
    const { patient, caregiver } = await createFamily();
    await patient.read([53, 35, 44, 52, 110], 1);
    expect(caregiver.speaker.isSirenOn()).toBe(false);
    const missed = [{ body: 'Lowest 35 mg/dL, in 4 readings.' }];
    expect(caregiver.state()).toMatchObject({ takeover: undefined, missed });
  });

  test('A13: a refused siren leaves the notification loud, and is tried again at the repeat', async () => {
    const phone = await createPatient();
    phone.speaker.refuses = true;
    await phone.readNow(50);
    phone.speaker.refuses = false;
    await phone.time.advance(minutes(5));
    expect([phone.soundMinutes(), phone.played()]).toEqual([[0, 5], ['siren']]);
  });

  test('A14: a pause made offline holds at once, and the patient sees what is left of it', async () => {
    const { patient, caregiver, time } = await createFamily();
    caregiver.network.setOnline(false);
    caregiver.engine.alerts.pause('patient', 1);
    await time.advance(minutes(1));
    caregiver.network.setOnline(true);
    caregiver.restart();
    await patient.read([310]);
    const leftMs = patient.engine.sharing.state.getState().shares[0]!.pauseLeftMs!;
    expect(leftMs).toBeGreaterThan(minutes(53));
    expect(leftMs).toBeLessThanOrEqual(minutes(59));
    await patient.read(Array(10).fill(310));
    expect([caregiver.played(), caregiver.state().active.length]).toEqual([[], 1]);
    await patient.read([310]);
    expect(caregiver.played()).toEqual(['siren']);
  });

  test('A8: a phone that was off for an hour is one alarm for the caregiver', async () => {
    const { patient, caregiver, time } = await createFamily();
    await patient.read([100], 1);
    patient.powerOff();
    await time.advance(minutes(25));
    caregiver.answer('phone_silent');
    await time.advance(minutes(35));
    patient.restart();
    await time.advance(minutes(2));
    await patient.read([100]);
    expect(patient.codes()).toContain('no_reading');
    expect([caregiver.played(), caregiver.state().missed]).toEqual([['chime'], []]);
  });

  test.each(['on', 'off'])(
    'A8: a silence that nobody answered is one missed alarm, with the caregiver’s phone %s',
    async (theirPhone) => {
      const { patient, caregiver, time } = await createFamily({ patch: true });
      await patient.read([100], 1);
      patient.powerOff();
      if (theirPhone === 'off') caregiver.powerOff();
      await time.advance(minutes(40));
      patient.restart();
      await time.advance(minutes(2));
      await patient.read([100], 1);
      if (theirPhone === 'off') caregiver.restart();
      await time.advance(minutes(1));
      expect(patient.codes()).toContain('no_reading');
      expect(caregiver.played()).toEqual(['chime']);
      expect(caregiver.state().missed.map(({ title }) => title)).toHaveLength(1);
    },
  );
});

describe('sentences', () => {
  test('A10: after 46 minutes with no reading, a 50 was 50, and has no arrow', async () => {
    const { patient, both } = await createFamily();
    await patient.read([50], 46.1);
    for (const phone of both) {
      expect(phone.state().takeover).toMatchObject({
        body: 'Glucose was 50 mg/dL, 46 min ago.',
        glucose: { isCurrent: false, trend: undefined },
      });
    }
  });

  test('D6: a patch that never answered its stop may still be delivering, until it is off', async () => {
    const { patient, both, time } = await createFamily(PATCH_ONLY);
    patient.reach('patch', false);
    await time.until(patient.engine.pump.removePatch());
    await time.advance(minutes(31));
    for (const phone of both) {
      expect(phone.sounds()).toMatchObject([
        { body: expect.stringContaining('may still be delivering') },
      ]);
      expect(phone.state()).toMatchObject({
        takeover: { title: 'Patch may still be delivering' },
        active: [{ alarm: { mayBeDelivering: true } }],
      });
    }
    patient.engine.pump.confirmOffBody();
    await time.advance(SECOND_MS);
    for (const phone of both) expect(phone.state().alerts).toMatchObject([{ title: 'No insulin' }]);
  });

  test('A11: a low is never shown as sent while the server cannot be reached', async () => {
    const { patient, time } = await createFamily();
    const stages = new Set<string | undefined>();
    patient.network.setOnline(false);
    patient.engine.alerts.state.subscribe(
      ({ takeover }) => takeover && stages.add(takeover.relay?.stage),
    );
    await patient.read([50], 1);
    expect([...stages]).toEqual(['waiting']);
    patient.network.setOnline(true);
    await time.advance(minutes(2));
    expect(patient.state().takeover?.relay?.stage).toBe('reached');
    patient.network.setOnline(false);
    await patient.read([38], 1);
    expect(patient.state().takeover?.relay?.stage).toBe('waiting');
  });

  test('A12: replacing a blocked patch and resuming leaves nothing to answer', async () => {
    const { patient, both, answerBoth, time } = await createFamily(PATCH_ONLY);
    patient.world.patch.occlude();
    await time.advance(minutes(1));
    answerBoth();
    await time.until(patient.engine.pump.removePatch());
    await patient.pairPatch();
    await patient.startProgram();
    await time.advance(minutes(1));
    for (const phone of both) {
      expect(phone.state()).toMatchObject({ unanswered: 0, active: [], missed: [] });
      expect(phone.played()).toEqual(['siren']);
    }
  });

  test('A12: after five hours, "no insulin" says for how long', async () => {
    const phone = await createPatient(PATCH_ONLY);
    await phone.time.until(phone.engine.pump.removePatch());
    await phone.time.advance(5 * HOUR_MS);
    expect(phone.state().takeover?.body).toContain('It has been 5 h.');
  });
});

describe('two phones of one patient', () => {
  const secondPhone = (first: Awaited<ReturnType<typeof createPatient>>) =>
    createPatient({ sensor: false, relayed: true }, first);

  test('A6: a 48 from a phone that died offline is one summary, once another has read 120', async () => {
    const { patient, caregiver, time } = await createFamily();
    await patient.read([100], 1);
    patient.network.setOnline(false);
    await patient.readNow(48);
    patient.powerOff();
    const second = await secondPhone(patient);
    await time.advance(minutes(1));
    second.world.sensor.send(120);
    await second.pair('sensor');
    await second.read(Array(8).fill(120));
    patient.reach('sensor', false);
    patient.network.setOnline(true);
    patient.restart();
    await time.advance(minutes(2));
    expect(caregiver.sounds()).toMatchObject([{ code: 'missed' }]);
    expect([caregiver.played(), caregiver.state().active]).toEqual([['chime'], []]);
  });

  test('A8: a viewer’s alarm for an unheard patch ends when its own phone is back, though the viewer is gone', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    await time.advance(minutes(2));
    patient.powerOff();
    const second = await secondPhone(patient);
    await time.advance(minutes(25));
    expect(caregiver.alert('patch_unreachable').active).toBe(true);
    second.powerOff();
    patient.restart();
    await time.advance(minutes(6));
    expect(caregiver.state().active).toEqual([]);
  });

  test('A12: "using injections" stands when another phone signs in, and when it takes the role', async () => {
    const { patient, caregiver, time } = await createFamily(PATCH_ONLY);
    await time.until(patient.engine.pump.removePatch());
    patient.engine.alerts.usingInjections(4);
    await time.advance(minutes(1));
    caregiver.answer('no_basal');
    const second = await secondPhone(patient);
    await time.advance(minutes(40));
    await second.pair('sensor');
    await second.read(Array(12).fill(100), 15);
    expect([patient, second, caregiver].map((phone) => phone.played())).toEqual([
      [],
      [],
      ['siren'],
    ]);
    expect(caregiver.state().active).toMatchObject([{ answered: true }]);
    await second.read([100, 100], 15);
    const sirens = [patient, second, caregiver].map((phone) => phone.speaker.isSirenOn());
    expect(sirens).toEqual([false, true, true]);
  });
});
