import { alarmRecordSchema, SECOND_MS, toIso } from '@companion/core';
import { expect, test } from 'vitest';
import { addCaregiver, createPatient, minutes, SUMMARY } from './household';
import STORED from './stored-by-0.2.0.json';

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

// Release 0.2.0 wrote the file after 310 and 340, which both answered, and then 100, 50, 41 and 48,
// which only the caregiver answered, a minute before the end.
test('A7: what 0.2.0 stored still shows, and its unanswered warning sounds', async () => {
  const patient = await createPatient({ sensor: false });
  const caregiver = addCaregiver(patient);
  await patient.time.advance(STORED.atMs - patient.time.clock.wallMs());
  for (const [phone, stored] of [
    [caregiver, STORED.caregiver],
    [patient, STORED.patient],
  ] as const) {
    phone.kill();
    phone.stored.clear();
    for (const [key, value] of Object.entries(stored)) phone.stored.set(key, value);
    phone.restart();
    expect(phone.state()).toMatchObject({
      alerts: [
        { active: true, body: 'Glucose is 48 mg/dL.' },
        { answered: true, ending: 'Ended at 100 mg/dL.' },
      ],
      stopUse: [{ side: 'low', isPast: false }],
    });
    expect([...phone.stored.keys()].join()).not.toMatch(/alarms\.(groups|glucose|clock)/);
  }
  expect([patient.played(), caregiver.played()]).toEqual([['siren'], []]);
  await patient.time.advance(minutes(14));
  expect(caregiver.played()).toEqual(['siren']);

  await patient.world.radio.open();
  await patient.pair('sensor');
  await patient.readNow(100);
  patient.restart();
  for (const phone of [patient, caregiver]) {
    const missed = [{ body: 'Lowest 41 mg/dL, in 3 readings.' }];
    expect(phone.state()).toMatchObject({ active: [], missed });
  }
  expect(patient.records().filter(({ data }) => !data.endedAt)).toEqual([]);
});

test('A9: the records of a phone still on 0.2.0 sound for a caregiver, as one alarm', async () => {
  const patient = await createPatient({ sensor: false });
  const caregiver = addCaregiver(patient);
  await patient.time.advance(STORED.atMs - patient.time.clock.wallMs());
  for (const record of STORED.published) caregiver.relay(alarmRecordSchema.parse(record));
  expect([caregiver.played(), caregiver.sounds().length]).toEqual([['siren'], 1]);
  expect(caregiver.state()).toMatchObject({
    active: [{ body: 'Glucose is 48 mg/dL.' }],
    missed: [],
  });
});
