import { DAY_MS, HOUR_MS, MINUTE_MS, SERVER_TIME_HEADER, toIso } from '@companion/core';
import { expect, it } from 'vitest';
import { link, register, registerPair, watch, type Client } from '../../tests/support/client';
import { alarm, bolus, carb, injection, reading, revised } from '../../tests/support/records';
import { eventually, later, minutes, useServer } from './harness';

const server = useServer({ accessTokenSeconds: 7200 });
const ago = (count: number) => Date.now() - count * MINUTE_MS;
const agesOf = ({ records }: { records: { ageMs?: number }[] }) =>
  records.map(({ ageMs }) => minutes(ageMs));

it('T4: adds the time held to the age sent, in pulls, history and the stream, on a slow server', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const wronglyDated = [injection(ago(180)), bolus(ago(-600)), alarm(0)];
  const sent = wronglyDated.map((record) => ({ ...record, ageMs: 2 * MINUTE_MS }));
  await later(-3 * HOUR_MS, () => patient.push(sent));
  await later(-3 * HOUR_MS + 10 * MINUTE_MS, async () => {
    await caregiver.send('POST', `/alarms/${sent[2]!.id}/seen`);
    expect(agesOf(await patient.pull())).toEqual([12, 12, 12]);
    expect(agesOf(await caregiver.history(patient.id))).toEqual([12, 12, 12]);
    const relayed = (await caregiver.poll()).find((message) => message.kind === 'alarms');
    expect(minutes(relayed?.alarms[0]?.record.ageMs)).toBe(12);
  });
});

it('T4, C2: ages a dose that has no age by its date, and again only if that date changes', async () => {
  const patient = await register(server.url, 'patient');
  const [ahead, pen] = [bolus(Date.now() + 365 * DAY_MS), injection(ago(310))];
  await patient.push([reading(), bolus(ago(9), { finishedAt: toIso(ago(7)) }), ahead]);
  await patient.push([pen], toIso(ago(300)));
  expect(agesOf(await patient.pull())).toEqual([undefined, 7, 0, 10]);

  await later(HOUR_MS, async () => {
    const edit = (change: object, count: number) => ({
      ...pen,
      updatedAt: toIso(ago(count)),
      data: { ...pen.data, ...change },
    });
    await patient.push([revised(ahead, { deliveredU: 1 }), edit({ doseU: 1 }, 2)]);
    expect(agesOf(await patient.pull())).toEqual([undefined, 67, 60, 70]);
    await patient.push([edit({ takenAt: toIso(ago(5)) }, 1)]);
    expect(agesOf(await patient.pull()).at(-1)).toBe(5);
  });
});

it.each([
  ['1969-12-31T16:00:00Z', 0],
  ['1970-01-01T00:00:00Z', -5],
  ['2199-12-31T00:00:00Z', 1e308],
])('S11: relays an alarm dated %s whose age is %d', async (date, ageMs) => {
  const { patient, caregiver } = await registerPair(server.url);
  const watching = await watch(caregiver);
  const low = alarm(Date.parse(date));
  await patient.publish({ ...low, ageMs });
  await eventually(() => expect(watching.alarms[0]?.record).toMatchObject(low));
  expect(watching.alarms[0]?.record.ageMs).toBeGreaterThanOrEqual(0);
  expect((await caregiver.history(patient.id)).records).toMatchObject([{ id: low.id }]);
});

it('S11: refuses a time that no clock shows', async () => {
  const patient = await register(server.url, 'patient');
  const wrong = ['0000-01-01T00:00:00Z', '1968-12-31T23:59:59Z', '2200-01-01T00:00:00Z'];
  const records = wrong.flatMap((time) => [
    reading(Date.now(), { takenAt: time }),
    bolus(Date.now(), { finishedAt: time }),
    { ...carb(), updatedAt: time },
  ]);
  const { rejected } = await patient.push(records);
  expect(rejected.map(({ code }) => code)).toEqual(records.map(() => 'timeOutOfRange'));
});

it('A9: keeps each caregiver’s latest answer, with their name and its time', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const other = await register(server.url, 'caregiver');
  await other.send('PUT', '/account', { displayName: 'Sam' });
  await link(patient, other);
  const low = alarm(0);
  await patient.publish({ ...low, ageMs: MINUTE_MS });
  const answer = (who: Client, count: number, agoMs?: number) =>
    later(count * MINUTE_MS, () => who.send('POST', `/alarms/${low.id}/seen`, { agoMs }));
  await answer(caregiver, 2);
  await answer(other, 10, 4 * MINUTE_MS);
  await answer(caregiver, 20);
  await patient.publish(revised(low, { valueMgdl: 38, answers: [] }));

  const relayed = (await other.poll()).find((message) => message.kind === 'alarms');
  const answers = relayed?.alarms[0]?.record.data.answers;
  expect(answers?.map(({ displayName, afterMs }) => [displayName, minutes(afterMs)])).toEqual([
    ['Sam', 7],
    ['Test caregiver', 21],
  ]);
  expect((await patient.pull()).records).toMatchObject([{ data: { valueMgdl: 38, answers } }]);

  await answer(other, 30, 36 * MINUTE_MS);
  const carried = (await patient.pull()).records[0]?.data.answers.at(-1);
  expect(minutes(carried.afterMs)).toBe(-5);
});

it('T3: gives its time in a header of its own, which another origin may read', async () => {
  const { signIn } = await register(server.url, 'caregiver');
  const sent = { authorization: `Bearer ${signIn.accessToken}`, origin: 'http://localhost' };
  const { headers } = await later(-3 * HOUR_MS, () =>
    fetch(`${server.url}/settings`, { headers: sent }),
  );
  expect(minutes(Date.now() - Number(headers.get(SERVER_TIME_HEADER)))).toBe(180);
  expect(headers.get('access-control-expose-headers')).toBe(SERVER_TIME_HEADER);
});
