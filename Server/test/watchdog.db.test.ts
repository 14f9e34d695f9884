import { HOUR_MS, MINUTE_MS, noReadingAlarmId, toIso, type AlarmData } from '@companion/core';
import { beforeAll, expect, it } from 'vitest';
import { loginAgain, registerPair, watch, type Client } from '../../tests/support/client';
import { alarm, carb, patch, reading, revised, sensor } from '../../tests/support/records';
import { eventually, ids, later, useServer } from './harness';

const server = useServer({ accessTokenSeconds: 7200, timing: { graceMs: 0, sweepMs: 20 } });
const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;
const alarmsOf = async (reader: Client, patient: Client) =>
  (await reader.history(patient.id, 'types=alarm')).records;
const gapAlarm = (patient: Client, startMs: number) => ({
  ...alarm(Date.now(), { code: 'no_reading', level: 'caution' }),
  id: noReadingAlarmId(patient.id, startMs),
  revision: 1,
});

let canary: Awaited<ReturnType<typeof registerPair>>;
let canaryMs = ago(100 * 60);
beforeAll(async () => void (canary = await registerPair(server.url)));

/** Resolves once the watchdog has dealt with everything that is due, by waiting for one more. */
async function swept() {
  const { patient, caregiver } = canary;
  const paired = sensor((canaryMs += MINUTE_MS));
  await patient.push([paired]);
  const id = noReadingAlarmId(patient.id, canaryMs);
  await eventually(async () => expect(ids(await alarmsOf(caregiver, patient))).toContain(id));
  await patient.push([revised(paired, { state: 'removed' })]);
}

it('A8: raises no_reading once, for caregivers only, and ends it when readings resume', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [own, watching] = await Promise.all([watch(patient), watch(caregiver)]);
  const lastMs = ago(19);
  await patient.push([reading(lastMs, { simulated: true }), reading(ago(1), { source: 'meter' })]);
  await swept();
  expect(await alarmsOf(caregiver, patient)).toEqual([]);

  const id = noReadingAlarmId(patient.id, lastMs);
  await later(1.5 * MINUTE_MS, async () => {
    const raised = { code: 'no_reading', level: 'caution', simulated: true };
    await eventually(() => expect(watching.latest(id)).toMatchObject(raised));
    await patient.push([reading()]);
  });
  await eventually(() => expect(watching.latest(id)?.endedAt).toBeDefined());
  expect(watching.alarmIds()).toEqual([id]);
  expect(own.alarms).toEqual([]);
  expect(await alarmsOf(patient, patient)).toEqual([]);
  expect(ids((await patient.pull()).records)).not.toContain(id);
});

it('A8: merges the phone’s record of the same gap, and keeps who has seen it', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const pairedMs = ago(21);
  await patient.push([sensor(pairedMs)]);
  await swept();
  const phones = gapAlarm(patient, pairedMs);
  await caregiver.send('POST', `/alarms/${phones.id}/seen`);
  await patient.publish(phones);
  await swept();
  const merged = [{ id: phones.id, revision: 1, data: { seenBy: [caregiver.id] } }];
  expect(await alarmsOf(caregiver, patient)).toMatchObject(merged);
  expect(await alarmsOf(patient, patient)).toMatchObject(merged);
});

it('A8: gives way to the phone’s alarm when that names a reading not yet uploaded', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  await patient.push([reading(ago(60))]);
  await swept();
  const phones = gapAlarm(patient, ago(30));
  await patient.publish(phones);
  await patient.push([reading(ago(45))]);
  await swept();
  const all = await alarmsOf(caregiver, patient);
  expect(all).toHaveLength(2);
  expect(ids(all.filter(({ data }) => !('endedAt' in data)))).toEqual([phones.id]);
});

it('A8: is not silenced by an alarm for the same gap that ended too early', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const lastMs = ago(21);
  const early = revised(gapAlarm(patient, lastMs), { endedAt: toIso(Date.now()) });
  await patient.push([reading(lastMs), early]);
  await swept();
  expect(ids(await alarmsOf(caregiver, patient))).toContain(`${early.id}-2`);
});

it('A8: neither ends nor repeats the alarm while an old backlog arrives', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  for (const minutes of [180, 120, 60]) {
    await patient.push([reading(ago(minutes))], toIso(Date.now()));
    await swept();
  }
  const [only, ...more] = await alarmsOf(caregiver, patient);
  expect(only?.data).toMatchObject({ code: 'no_reading' });
  expect(only?.data).not.toHaveProperty('endedAt');
  expect(more).toEqual([]);
});

it.each([-5, 5])('A8: times the gap rightly when the phone’s clock is %i h off', async (hours) => {
  const { patient, caregiver } = await registerPair(server.url);
  const phoneMs = Date.now() + hours * HOUR_MS;
  await patient.push([reading(phoneMs)], toIso(phoneMs));
  await later(19 * MINUTE_MS, swept);
  expect(await alarmsOf(caregiver, patient)).toEqual([]);
  await later(21 * MINUTE_MS, swept);
  expect(ids(await alarmsOf(caregiver, patient))).toEqual([noReadingAlarmId(patient.id, phoneMs)]);
});

it('A8: stays quiet after a removed sensor or a sign-out, which caregivers are told of', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const leaving = await registerPair(server.url);
  const paired = sensor();
  await patient.push([paired, revised(paired, { state: 'removed' })]);
  await leaving.patient.push([reading()]);
  await leaving.patient.logout();
  await later(30 * MINUTE_MS, swept);
  expect(await alarmsOf(caregiver, patient)).toEqual([]);
  expect(await alarmsOf(leaving.caregiver, leaving.patient)).toEqual([]);
});

it('A8: reports a silent phone that has only a patch, once, with since when, until it is heard', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  await patient.push([patch()]);
  const portal = await loginAgain(patient);
  const heardMs = Date.now() + 10 * MINUTE_MS;
  await later(10 * MINUTE_MS, () => patient.send('GET', '/alerts/poll'));
  await later(29 * MINUTE_MS, async () => {
    await portal.send('GET', '/alerts/poll');
    await portal.push([carb()]);
    await swept();
  });
  expect(await alarmsOf(caregiver, patient)).toEqual([]);

  for (const minutes of [31, 55]) await later(minutes * MINUTE_MS, swept);
  const [silent, ...more] = await alarmsOf(caregiver, patient);
  const { code, sinceAt, endedAt } = silent!.data as AlarmData;
  expect([code, endedAt, more]).toEqual(['phone_silent', undefined, []]);
  expect(Math.abs(Date.parse(sinceAt!) - heardMs)).toBeLessThan(MINUTE_MS);

  await later(56 * MINUTE_MS, async () => {
    await (await watch(patient)).close();
    await swept();
  });
  expect(await alarmsOf(caregiver, patient)).toMatchObject([
    { data: { endedAt: expect.any(String) } },
  ]);
  await later(80 * MINUTE_MS, swept);
  expect(await alarmsOf(caregiver, patient)).toHaveLength(2);
});

it('A8: raises one alarm for a silent phone with both devices, and another if it dies after its sensor', async () => {
  const [dead, living] = [await registerPair(server.url), await registerPair(server.url)];
  const codes = async ({ caregiver, patient }: typeof dead) =>
    (await alarmsOf(caregiver, patient)).map(({ data }) => (data as AlarmData).code);
  for (const { patient } of [dead, living]) await patient.push([patch(), reading(ago(3))]);
  await later(21 * MINUTE_MS, swept);
  await later(25 * MINUTE_MS, async () => {
    await living.patient.send('GET', '/alerts/poll');
    await swept();
  });
  await later(50 * MINUTE_MS, swept);
  expect([await codes(dead), await codes(living)]).toEqual([
    ['no_reading'],
    ['phone_silent', 'no_reading'],
  ]);
});

it('S9: is neither held off nor set off by simulated devices, once one is real', async () => {
  const [worn, bare] = [await registerPair(server.url), await registerPair(server.url)];
  const simulated = { simulated: true };
  await worn.patient.push([reading(ago(1), simulated), sensor(ago(21), { serial: 'S-1' })]);
  await worn.patient.push([reading(Date.now(), simulated)]);
  await bare.patient.push([patch(), reading(ago(1), simulated)]);
  await bare.patient.push([sensor(ago(1), { kind: 'meter', serial: 'M-1' })]);
  await swept();
  expect(await alarmsOf(worn.caregiver, worn.patient)).toHaveLength(1);
  await later(30 * MINUTE_MS, swept);
  expect(await alarmsOf(bare.caregiver, bare.patient)).toEqual([]);
});

it('S11: raises an alarm that a phone can read, whatever the sender’s clock showed', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const watching = await watch(caregiver);
  await patient.push([reading()], '9999-12-31T00:00:00Z');
  await eventually(() => expect(watching.alarms[0]?.record.data.code).toBe('no_reading'));
});
