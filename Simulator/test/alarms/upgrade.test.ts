import { SECOND_MS, toIso } from '@companion/core';
import { expect, test } from 'vitest';
import { addCaregiver, createPatient, minutes, SUMMARY } from './household';

/** One row of the list, as release 0.1.0 stored it. */
function oldRow(code: string, atMs: number, alarm: object, row: object) {
  const id = `${code}:old`;
  const raisedAt = toIso(atMs);
  const level = code === 'reservoir_low' ? 'caution' : 'warning';
  return {
    id: `patient/${id}`,
    alarm: { id, userId: 'patient', level, code, message: 'Old.', raisedAt, seenBy: [], ...alarm },
    ...{ alarmIds: [id], firstRaisedAt: raisedAt, answeredCount: 0, ...row },
  };
}

/** Replaces what the alarms have stored with release 0.1.0's slots, and starts the app. */
function upgrade(
  phone: { stored: Map<string, string>; restart(): void },
  user: string,
  slots: object,
) {
  for (const key of phone.stored.keys()) if (key.includes('slot/alarms.')) phone.stored.delete(key);
  for (const [name, value] of Object.entries(slots)) {
    phone.stored.set(`user/${user}/slot/${name}`, JSON.stringify(value));
  }
  phone.restart();
}

test('A5, A7: 0.1.0’s unanswered warning and stop-use notice carry over, and its bookings go', async () => {
  const phone = await createPatient({ sensor: false });
  const atMs = phone.time.clock.wallMs() - minutes(2);
  const run = { valueMgdl: 48, runId: 'glucose_very_low:old' };
  const system = phone.notifications.notifierFor({ isAlive: () => true, deliver() {} });
  await system.book({ key: 'repeat:7', level: 'warning', title: 'Old', body: '' }, minutes(3));
  upgrade(phone, 'patient', {
    'alarms.list': {
      lines: [
        oldRow('glucose_very_low', atMs, run, { repeatMs: atMs + minutes(5), waiting: true }),
      ],
      quiet: [],
    },
    'alarms.glucose': {
      recent: [{ id: 'reading', atMs, valueMgdl: 48 }],
      stops: [{ side: 'low', raisedAt: toIso(atMs), lastWarningMs: atMs }],
    },
    'alarms.repeats': [['repeat:7', atMs + minutes(5)]],
  });
  await phone.time.advance(minutes(6));
  phone.restart();
  expect(phone.soundMinutes()).toEqual([0, 5, 6]);
  const stopUse = [{ side: 'low', raisedAt: toIso(atMs) }];
  expect(phone.state()).toMatchObject({ takeover: { glucose: { valueMgdl: 48 } }, stopUse });
  expect([...phone.stored.keys()].join()).not.toMatch(/alarms\.(list|repeats)/);

  phone.engine.glucose.enterManual('47');
  expect(phone.state()).toMatchObject({ alerts: [{ alarm: { count: 2 } }], stopUse });
});

test('A4, A9: a caregiver’s alerts, quiet and unsent "seen" carry over from 0.1.0', async () => {
  const patient = await createPatient({ sensor: false });
  const caregiver = addCaregiver(patient);
  const atMs = patient.time.clock.wallMs() - minutes(2);
  const sent: string[] = [];
  caregiver.backend.markSeen = (id) => (sent.push(id), new Promise(() => {}));
  upgrade(caregiver, 'caregiver', {
    'alarms.list': {
      lines: [
        oldRow('glucose_very_high', atMs - minutes(60), { endedAt: toIso(atMs) }, {}),
        oldRow('reservoir_low', atMs - minutes(1), {}, { answeredCount: 1 }),
        oldRow('glucose_very_low', atMs, { valueMgdl: 50 }, { answeredCount: 1, waiting: true }),
      ],
      quiet: [{ userId: 'patient', code: 'glucose_very_low', startedMs: atMs, fromMgdl: 50 }],
    },
    'care.roster': { patients: [SUMMARY], removed: [] },
    'care.seen': [{ patientId: 'patient', alarmId: 'glucose_very_low:old' }],
  });
  await patient.time.advance(minutes(13) - SECOND_MS);
  expect(caregiver.state()).toMatchObject({
    active: [{ answered: true, patientName: 'Test patient' }, { title: 'Reservoir low' }],
    missed: [{ title: 'Very high glucose' }],
  });
  expect([sent, caregiver.sounds()]).toEqual([['glucose_very_low:old'], []]);
  await patient.time.advance(2 * SECOND_MS);
  expect(caregiver.sounds()).toMatchObject([{ code: 'glucose_very_low' }]);
});
