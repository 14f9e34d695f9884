import { HOUR_MS, MINUTE_MS, type AlarmData } from '@companion/core';
import { expect, it } from 'vitest';
import { loginAgain, registerPair, watch, type Client } from '../../tests/support/client';
import {
  bolus,
  carb,
  patchStatus,
  reading,
  sensor,
  sensorStatus,
} from '../../tests/support/records';
import { useServerDatabase } from '../../tests/support/server-database';
import { serverMs } from '../src/config/clock.config';
import { eventually, later, minutes, useServer, withDateMoved } from './harness';

const database = useServerDatabase();
const server = useServer({ accessTokenSeconds: 7200, timing: { graceMs: 0, sweepMs: 20 } });

async function alarmsOf(reader: Client, patient: Client) {
  const { records } = await reader.history(patient.id, 'types=alarm');
  return records.map(({ data }) => data as AlarmData);
}

/** Resolves once the watchdog has dealt with every deadline as of that many minutes from now. */
function sweptAfter(count: number) {
  return later(count * MINUTE_MS, () =>
    eventually(async () => {
      const waiting = `between ${serverMs()} and ${serverMs() + 25 * MINUTE_MS}`;
      expect(await database.run(`select from feeds where silent_at_ms not ${waiting}`)).toEqual([]);
    }),
  );
}

it.each([
  ['sensor', sensorStatus()],
  ['patch', patchStatus()],
])(
  'A8: reports a silent phone with a %s, once, to caregivers only, until it is heard',
  async (_, status) => {
    const { patient, caregiver } = await registerPair(server.url);
    const [own, watching] = await Promise.all([watch(patient), watch(caregiver)]);
    const heardMs = Date.now();
    await patient.report({ ...status, simulated: true });
    await sweptAfter(19);
    expect(await alarmsOf(caregiver, patient)).toEqual([]);

    for (const count of [21, 55]) await sweptAfter(count);
    const [silent, ...more] = await alarmsOf(caregiver, patient);
    expect(silent).toMatchObject({ code: 'phone_silent', level: 'caution', simulated: true });
    expect([silent?.endedAt, more]).toEqual([undefined, []]);
    expect(minutes(Math.abs(Date.parse(silent!.sinceAt!) - heardMs))).toBe(0);

    await later(56 * MINUTE_MS, async () => {
      await patient.report(status);
      await eventually(() => expect(watching.alarms.at(-1)?.record.data.endedAt).toBeDefined());
      await sweptAfter(21);
    });
    expect(await alarmsOf(caregiver, patient)).toHaveLength(2);
    expect([own.alarms, await alarmsOf(patient, patient), (await patient.pull()).records]).toEqual([
      [],
      [],
      [],
    ]);
  },
);

it('A8: sends no alarm but the one that it stores, when another writer comes first', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const watching = await watch(caregiver);
  await patient.report(sensorStatus());
  // The next save of this feed changes no row, just as when another server has written in between.
  await database.run('create sequence saves');
  await database.run(`create function lose_first() returns trigger language plpgsql as
    $$ begin if nextval('saves') = 1 then return null; end if; return new; end $$`);
  await database.run(`create trigger lose_first before update on feeds for each row
    when (old.user_id = '${patient.id}') execute function lose_first()`);
  await sweptAfter(21);
  const { records } = await caregiver.history(patient.id);
  expect(records).toHaveLength(1);
  await eventually(() => expect(watching.alarmIds()).toContain(records[0]?.id));
  expect(watching.alarmIds()).toHaveLength(1);
});

it('D15: counts only the dosing phone as heard', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const next = await loginAgain(patient);
  await patient.report(sensorStatus());
  const claim = { installationId: 'next', number: 2 };
  await next.report(sensorStatus(), [], { installationId: 'next', claim });
  await later(15 * MINUTE_MS, async () => {
    await patient.report(sensorStatus(), [reading()]);
    await patient.push([carb()]);
    await patient.poll();
    await sweptAfter(6);
  });
  expect(await alarmsOf(caregiver, patient)).toMatchObject([{ code: 'phone_silent' }]);
});

it('A8: stays quiet with no device, after a sign-out, or once simulated devices count for nothing', async () => {
  const pair = () => registerPair(server.url);
  const [bare, leaving, real] = await Promise.all([pair(), pair(), pair()]);
  const all = [bare, leaving, real];
  for (const { patient } of all) await patient.report({ ...sensorStatus(), simulated: true });
  await bare.patient.report({ hasSensor: false });
  await leaving.patient.logout();
  await real.patient.push([sensor(Date.now(), { kind: 'meter', serial: 'M-1' })]);
  await sweptAfter(30);
  for (const { patient, caregiver } of all) expect(await alarmsOf(caregiver, patient)).toEqual([]);
});

it('A12: reports a phone that goes silent between two patches, though it has no sensor', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  await patient.report({ hasSensor: false, noInsulin: { cause: 'noPatch', ageMs: 0 } });
  await sweptAfter(21);
  expect(await alarmsOf(caregiver, patient)).toMatchObject([{ code: 'phone_silent' }]);
});

it('T3: still reports a silence after a restart at an earlier date', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  await later(1.5 * HOUR_MS, () => patient.report(sensorStatus()));
  for (const count of [0, 21]) await sweptAfter(count);
  expect(await alarmsOf(caregiver, patient)).toMatchObject([{ code: 'phone_silent' }]);
});

it.each([1, -1])(
  'A6: keeps its 20 minutes, and every age, when the server’s date is moved by %i h',
  async (hours) => {
    const { patient, caregiver } = await registerPair(server.url);
    await later(-10 * MINUTE_MS, () => patient.report(sensorStatus(), [bolus()]));
    await withDateMoved(hours * HOUR_MS, async () => {
      await sweptAfter(9);
      expect(await alarmsOf(caregiver, patient)).toEqual([]);
      const told = (await caregiver.poll()).find((message) => message.kind === 'patients');
      expect(minutes(told?.patients[0]?.status?.ageMs)).toBe(10);
      expect(minutes((await patient.pull()).records[0]?.ageMs)).toBe(10);
      await sweptAfter(11);
      expect(await alarmsOf(caregiver, patient)).toMatchObject([{ code: 'phone_silent' }]);
    });
  },
);
