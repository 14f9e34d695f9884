import {
  ALARMS_PER_MESSAGE,
  BackendError,
  SECOND_MS,
  toIso,
  type PatientSummary,
  type Share,
} from '@companion/core';
import { describe, expect, test } from 'vitest';
import { addCaregiver, createPatient, minutes, SUMMARY } from './household';

async function createPair(options?: Parameters<typeof createPatient>[0]) {
  const patient = await createPatient(options);
  return { patient, caregiver: addCaregiver(patient), time: patient.time };
}

function summaryWith(valueMgdl: number, ageMs = 0): PatientSummary {
  const glucose = { valueMgdl, ageMs, source: 'sensor', isCurrent: true } as const;
  return { ...SUMMARY, status: { ageMs: 0, hasSensor: true, glucose } };
}

describe("a patient's alarms", () => {
  test('A9: an alarm is shown once, in their own unit, however often it comes', async () => {
    const { patient, caregiver, time } = await createPair();
    caregiver.engine.settings.setGlucoseUnit('mmol/L');
    await patient.readNow(45);
    caregiver.relay(patient.published[0]!);
    caregiver.relay(patient.published[0]!);
    await time.advance(minutes(1));
    expect(caregiver.notifications.log).toMatchObject([
      {
        title: 'Test patient: Very low glucose (simulated)',
        body: 'Glucose measured 2.5 mmol/L.',
      },
    ]);
    expect(caregiver.state().takeover).toMatchObject({ patientName: 'Test patient', active: true });
  });

  test("A9: the patient's acknowledgement is shown, and silences only the patient", async () => {
    const { patient, caregiver, time } = await createPair();
    await patient.readNow(50);
    patient.answer('glucose_very_low');
    await time.advance(minutes(11));
    expect(caregiver.state().takeover?.alarm.acknowledgedAt).toBeDefined();
    expect([patient, caregiver].map((phone) => phone.sounds().length)).toEqual([1, 3]);
  });

  test('A9: an old copy does not bring back an alert that has ended', async () => {
    const { patient, caregiver } = await createPair();
    await patient.read([65, 100], 1);
    caregiver.relay(patient.published[0]!);
    expect(caregiver.state().alerts).toMatchObject([{ active: false }]);
    expect(caregiver.sounds()).toHaveLength(1);
  });

  test('A9: "seen" silences at once, and is sent after a restart', async () => {
    const { patient, caregiver, time } = await createPair();
    await patient.read([50, 49, 48], 1);
    caregiver.online = false;
    caregiver.answer('glucose_very_low');
    expect(caregiver.state()).toMatchObject({ takeover: undefined, unanswered: 0 });
    caregiver.restart();
    await time.advance(minutes(1));
    caregiver.online = true;
    await time.advance(minutes(10));
    expect(caregiver.seen.reverse()).toEqual(patient.records().map(({ id }) => id));
    expect(caregiver.sounds()).toHaveLength(1);
  });

  test('A4: "seen" starts a quiet period, which a further fall or a new run ends', async () => {
    const { patient, caregiver } = await createPair();
    const sounds = () => caregiver.sounds().length;
    await patient.read([50], 1);
    caregiver.answer('glucose_very_low');
    await patient.read([45], 1);
    expect(sounds()).toBe(1);
    await patient.read([40], 1);
    expect(sounds()).toBe(2);
    caregiver.answer('glucose_very_low');
    await patient.read([100, 50], 1);
    expect(sounds()).toBe(3);
  });

  test("A4: a recovery ends a caution's quiet period", async () => {
    const { patient, caregiver } = await createPair();
    await patient.read([68], 1);
    caregiver.answer('glucose_low');
    await patient.read([75, 68, 85], 1);
    expect(caregiver.sounds()).toHaveLength(1);
    await patient.readNow(68);
    expect(caregiver.sounds()).toHaveLength(2);
  });

  test('A6: late alarms that have ended are one summary, and one that holds takes the sound', async () => {
    const { patient, caregiver, time } = await createPair();
    patient.online = false;
    await patient.read([65, 50, 48, 100, 260, 310]);
    patient.online = true;
    await time.advance(minutes(1));
    expect(caregiver.notifications.log).toMatchObject([
      { title: 'Test patient: Very high glucose (simulated)' },
      { title: '2 earlier alarms', body: expect.stringContaining('25 min ago. Lowest 48 mg/dL') },
    ]);
    caregiver.answer('glucose_very_high');
    await time.advance(minutes(10));
    expect(caregiver.sounds()).toHaveLength(1);
    expect(caregiver.alert('glucose_very_low')).toMatchObject({ answered: false, active: false });
  });

  test('A6: a summary sounds once, though a warning joins it a moment later', async () => {
    const { patient, caregiver, time } = await createPair();
    caregiver.online = false;
    await patient.read([260, 100, 310, 100], 0);
    caregiver.online = true;
    for (const level of ['caution', 'warning']) {
      caregiver.relay(patient.records().find(({ data }) => data.level === level)!);
      await time.advance(minutes(0.1));
    }
    expect(caregiver.notifications.log.at(-1)).toMatchObject({ title: '2 earlier alarms' });
    expect(caregiver.sounds()).toHaveLength(1);
  });

  test('a new sign-in does not sound what this caregiver has had or seen', async () => {
    const { patient, caregiver, time } = await createPair();
    caregiver.online = false;
    await patient.read([310, 100, 50], 0);
    caregiver.online = true;
    for (const record of patient.records()) {
      const seenBy = record.data.endedAt ? [] : ['caregiver'];
      caregiver.relay({ ...record, data: { ...record.data, seenBy, receivedBy: ['caregiver'] } });
    }
    await time.advance(minutes(10));
    expect(caregiver.state().alerts.map(({ answered }) => answered)).toEqual([true, false]);
    expect(caregiver.sounds()).toEqual([]);
  });

  test('an alarm that cannot be saved sounds once, and is asked for again until it is', async () => {
    const { patient, caregiver } = await createPair();
    caregiver.online = false;
    await patient.readNow(50);
    caregiver.storageFails = true;
    const again = () => caregiver.relay(patient.published[0]!);
    expect(again).toThrow();
    expect(again).toThrow();
    caregiver.storageFails = false;
    again();
    expect(caregiver.sounds()).toHaveLength(1);
  });

  test('A4: a new caution sounds though it overtakes the ending of the warning before it', async () => {
    const { patient, caregiver, time } = await createPair();
    await patient.read([50], 1);
    caregiver.answer('glucose_very_low');
    patient.online = false;
    await patient.read([100, 65], 1);
    patient.online = true;
    await time.advance(minutes(1));
    expect(caregiver.sounds('Low glucose')).toHaveLength(1);
  });

  test('A9: a later reading ends a low whose ending never comes', async () => {
    const { patient, caregiver } = await createPair();
    await patient.read([50], 1);
    const isActiveAfter = (summary: PatientSummary) => {
      caregiver.list(summary);
      return caregiver.alert('glucose_very_low').active;
    };
    const readings = [summaryWith(100, minutes(5)), summaryWith(52), summaryWith(100)];
    expect(readings.map(isActiveAfter)).toEqual([true, true, false]);
  });

  test('A9: alarms with only the required fields sound, and one answer silences each', async () => {
    const { caregiver, time } = await createPair();
    async function post(level: 'warning' | 'caution', code: string) {
      const raisedAt = toIso(time.clock.wallMs());
      const data = { level, code, message: 'From another client.', raisedAt, seenBy: [] };
      caregiver.relay({ type: 'alarm', id: code, updatedAt: raisedAt, deleted: false, data });
      await time.advance(minutes(1));
    }
    await post('warning', 'glucose_very_low');
    caregiver.answer('glucose_very_low');
    expect(caregiver.state().takeover).toBeUndefined();
    await post('caution', 'glucose_low');
    expect(caregiver.sounds().map(({ title }) => title)).toEqual([
      'Test patient: Very low glucose',
      'Test patient: Low glucose',
    ]);
  });

  test('A9: coming back to 900 or 2,700 alarms, a live warning is first and the cost is in step', async () => {
    async function bytesWrittenFor(count: number) {
      const { caregiver, time } = await createPair();
      let bytes = 0;
      caregiver.hooks.onWrite = (phase, key) => {
        if (phase === 'after') bytes += caregiver.stored.get(key)?.length ?? 0;
      };
      for (let index = 0; index < count; index += 1) {
        const raisedAt = toIso(time.clock.wallMs() - minutes(index && 5 * (count - index)));
        const code = 'glucose_very_high';
        const ending = index === 0 ? {} : { endedAt: raisedAt };
        const data = {
          level: 'warning' as const,
          code,
          message: 'High.',
          raisedAt,
          seenBy: [],
          ...ending,
        };
        const record = {
          type: 'alarm',
          id: `${code}:${index}`,
          updatedAt: raisedAt,
          deleted: false,
          data,
        } as const;
        const more = (index + 1) % ALARMS_PER_MESSAGE !== 0 && index + 1 < count;
        caregiver.deliver({ kind: 'alarm', patientId: 'patient', record, more });
      }
      await time.advance(minutes(1));
      expect(caregiver.sounds().map(({ code }) => code)).toEqual(['glucose_very_high']);
      expect(caregiver.state().takeover?.active).toBe(true);
      return bytes;
    }
    const [few, many] = [await bytesWrittenFor(900), await bytesWrittenFor(2700)];
    expect(many).toBeLessThan(Math.min(3 * few, 1_000_000));
  });

  test('a code from a newer app still sounds', async () => {
    const { patient, caregiver } = await createPair();
    await patient.readNow(65);
    const record = patient.published[0]!;
    const data = {
      ...record.data,
      level: 'warning',
      code: 'constructor',
      message: 'New.',
    } as const;
    caregiver.relay({ ...record, id: 'new', data });
    expect(caregiver.state().takeover).toMatchObject({ title: 'Warning', body: 'New.' });
  });
});

describe('when alarms cannot arrive', () => {
  test('A8: a silent server raises one notice, which ends when it answers', async () => {
    const { caregiver, time } = await createPair();
    await time.advance(minutes(10));
    caregiver.online = false;
    await time.advance(minutes(1.5));
    expect(caregiver.notifications.log).toEqual([]);
    await time.advance(minutes(8));
    expect(caregiver.sounds()).toMatchObject([{ title: 'No contact with the server' }]);
    caregiver.online = true;
    await time.advance(10 * SECOND_MS);
    expect(caregiver.alert('server_silent').active).toBe(false);
    expect(caregiver.notifications.tray.size).toBe(0);
  });

  test('A8: an app that has stopped running says "Not watching", and only that', async () => {
    const { caregiver, time } = await createPair();
    caregiver.kill();
    await time.advance(minutes(4));
    expect(caregiver.sounds()).toMatchObject([{ title: 'Not watching', booked: true }]);
    caregiver.restart();
    await time.advance(minutes(10));
    expect(caregiver.sounds()).toHaveLength(1);
    expect(caregiver.notifications.tray.size).toBe(0);
  });

  test('A10: an app that has not heard the server gives a patch alarm as last reported', async () => {
    const { patient, caregiver, time } = await createPair({ patch: true });
    patient.world.patch.occlude();
    await time.advance(minutes(1));
    caregiver.kill();
    await time.advance(minutes(6));
    caregiver.restart();
    const past = 'Last reported: The patch was blocked and delivered no insulin.';
    const bodies = caregiver
      .sounds()
      .flatMap(({ code, body }) => (code === 'occlusion' ? body : []));
    expect(bodies).toEqual([expect.stringContaining('is blocked'), past, past]);
    await time.advance(minutes(1));
    expect(caregiver.state().takeover?.body).toContain('is blocked');
  });

  test('A8: an app that wakes after a short sleep does not blame the server', async () => {
    const { caregiver, time } = await createPair();
    caregiver.sleep();
    caregiver.online = false;
    const deliver = caregiver.deliver;
    caregiver.deliver = () => undefined;
    await time.advance(minutes(2.5));
    caregiver.wake();
    Object.assign(caregiver, { deliver, online: true });
    await time.advance(minutes(5));
    expect(caregiver.notifications.log).toEqual([]);
  });

  test.each([
    ['signedOut', 'signed out', undefined],
    ['signedOut', 'password', 'passwordChange'],
    ['noSensor', 'no sensor', undefined],
  ] as const)(
    'A8: a caregiver is told once when monitoring becomes %s',
    async (monitoring, words, signInEndedBy) => {
      const { caregiver } = await createPair();
      caregiver.list(summaryWith(100));
      caregiver.list({ ...SUMMARY, monitoring, signInEndedBy });
      caregiver.answer('alerts_ended');
      caregiver.restart();
      caregiver.list({ ...SUMMARY, monitoring, signInEndedBy });
      expect(caregiver.sounds()).toMatchObject([{ body: expect.stringContaining(words) }]);
      caregiver.list(SUMMARY);
      expect(caregiver.alert('alerts_ended').active).toBe(false);
      expect(caregiver.seen).toEqual([]);
    },
  );

  test('A10: a status ages on the boot clock, across a restart and a change of date', async () => {
    const { caregiver, time } = await createPair();
    caregiver.list(summaryWith(100), { ...SUMMARY, id: 'other', email: 'a@example.com' });
    caregiver.restart();
    caregiver.time.phone.skewMs = -minutes(60);
    await time.advance(minutes(16));
    const { care } = caregiver.engine;
    expect(care.statusOf('patient')?.glucose).toMatchObject({
      ageMs: minutes(16),
      isCurrent: false,
    });
    expect(care.labelOf('other')).toBe('Test patient (a@example.com)');
  });

  test('A8: a patient who never had a sensor is no news', async () => {
    const { caregiver } = await createPair();
    caregiver.list({ ...SUMMARY, monitoring: 'noSensor', status: { ageMs: 0 } });
    expect(caregiver.state().alerts).toEqual([]);
  });
});

describe('access', () => {
  const SHARE = { patientId: 'other', patientName: 'Other patient' } as Share;

  test("S2: revoking ends alarms, clears the patient's data and leaves a line until dismissed", async () => {
    const { patient, caregiver } = await createPair();
    caregiver.list(summaryWith(123));
    await patient.read([310], 1);
    caregiver.online = false;
    caregiver.answer('glucose_very_high');
    caregiver.online = true;
    await patient.read([50], 1);
    const heard = caregiver.sounds().length;

    caregiver.list();
    await patient.read([45], 10);
    caregiver.restart();
    expect(caregiver.sounds().slice(heard)).toMatchObject([
      { title: 'Test patient: access removed' },
    ]);
    expect(caregiver.state()).toMatchObject({ alerts: [], takeover: undefined });
    expect(caregiver.notifications.bookings.size).toBe(0);
    expect([...caregiver.stored.values()].join()).not.toMatch(/Mgdl|glucose_/);
    expect(caregiver.care()).toMatchObject({ patients: [], removed: [{ id: 'patient' }] });
    caregiver.engine.care.dismissRemoved('patient');
    expect(caregiver.care().removed).toEqual([]);
    expect(caregiver.notifications.tray.size).toBe(0);
  });

  test.each([
    ['revoked', 'Other patient: access removed'],
    ['accountDeleted', 'Other patient: account deleted'],
  ] as const)(
    'S2: a share that ended while they were signed out (%s) is told once',
    async (reason, title) => {
      const { caregiver, time } = await createPair();
      const endedAt = toIso(time.clock.wallMs());
      const ended = {
        shareId: 'share',
        userId: 'other',
        displayName: 'Other patient',
        reason,
        endedAt,
      };
      const tell = () => caregiver.deliver({ kind: 'shareEnded', ended });
      caregiver.storageFails = true;
      expect(tell).toThrow();
      caregiver.storageFails = false;
      tell();
      caregiver.restart();
      expect(caregiver.sounds()).toMatchObject([{ title }]);
      expect(caregiver.care()).toMatchObject({
        patients: [SUMMARY],
        removed: [{ id: 'other', reason }],
      });
    },
  );

  test('S9: a real account’s simulated alarms leave the list, and raise and end nothing', async () => {
    const { patient, caregiver } = await createPair();
    await patient.readNow(50);
    caregiver.list({ ...SUMMARY, realAccount: true });
    expect(caregiver.state().alerts).toEqual([]);
    patient.engine.glucose.enterManual('310');
    await patient.time.advance(SECOND_MS);
    const real = patient.published.at(-1)!;
    const data = { ...real.data, code: 'glucose_very_low', valueMgdl: 50, simulated: true };
    const raisedAt = toIso(patient.time.clock.wallMs());
    caregiver.relay({ ...real, id: 'simulated', data: { ...data, raisedAt } });
    expect(caregiver.state().alerts).toMatchObject([{ active: true, title: 'Very high glucose' }]);
    expect(caregiver.sounds()).toHaveLength(2);
  });

  test.each(['a new invite', 'sign-out'])('S2: %s takes "access removed" away', async (cause) => {
    const { caregiver } = await createPair();
    caregiver.list();
    if (cause === 'sign-out') caregiver.engine.stop();
    else caregiver.list(SUMMARY);
    expect(caregiver.notifications.tray.size).toBe(0);
  });

  test('S2: a "seen" that the server forbids also means that access was removed', async () => {
    const { patient, caregiver, time } = await createPair();
    await patient.readNow(50);
    caregiver.backend.markSeen = () =>
      Promise.reject(new BackendError('forbidden', 'access removed'));
    caregiver.answer('glucose_very_low');
    await time.advance(SECOND_MS);
    expect(caregiver.care()).toMatchObject({ patients: [], removed: [{ id: 'patient' }] });
  });

  test.each(['012345', ' 012 345 ', '012-345', '０１２３４５'])(
    'S1: the code %j is read',
    async (typed) => {
      const { caregiver } = await createPair();
      const sent: string[] = [];
      caregiver.backend.redeem = async (code) => (sent.push(code), SHARE);
      expect(await caregiver.engine.care.redeem(typed)).toEqual({ ok: true, value: 'other' });
      expect(sent).toEqual(['012345']);
      // A list that was already on its way does not know of them yet.
      caregiver.list(SUMMARY);
      expect(caregiver.care()).toMatchObject({ selectedId: 'other', removed: [] });
    },
  );

  test.each([
    ['12345', 'refused', 'six digits'],
    ['123456', 'refused', 'Wrong code.'],
    ['123456', 'throttled', '5 codes an hour'],
    ['123456', 'unreachable', 'cannot be reached'],
  ] as const)('S1: %s, %s, is explained', async (typed, failure, words) => {
    const { caregiver } = await createPair();
    caregiver.backend.redeem = () => Promise.reject(new BackendError(failure, 'Wrong code.'));
    const message = expect.stringContaining(words);
    expect(await caregiver.engine.care.redeem(typed)).toEqual({ ok: false, message });
  });
});
