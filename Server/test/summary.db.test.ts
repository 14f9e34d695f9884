import { DAY_MS, HOUR_MS, MINUTE_MS, toIso, type StreamMessage } from '@companion/core';
import { describe, expect, it } from 'vitest';
import {
  link,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
  type Client,
} from '../../tests/support/client';
import {
  alarm,
  bolus,
  carb,
  injection,
  patch,
  reading,
  revised,
  sensor,
} from '../../tests/support/records';
import { useServerDatabase } from '../../tests/support/server-database';
import { eventually, ids, useServer } from './harness';

const database = useServerDatabase();
const server = useServer();
const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;
const minutesOld = (time?: string) => Math.round((Date.now() - Date.parse(time!)) / MINUTE_MS);

async function poll(client: Client, since = '') {
  const path = `/alerts/poll?changes=true&since=${since}`;
  return (await client.send<{ messages: StreamMessage[]; cursor: string }>('GET', path)).body;
}

async function summaryFor(caregiver: Client) {
  const { messages } = await poll(caregiver);
  return messages.find((message) => message.kind === 'patients')!.patients[0]!;
}

describe('a caregiver’s summary', () => {
  it.each([0, 5, -30])('gives each fact its true age when the clock is %i h off', async (hours) => {
    const { patient, caregiver } = await registerPair(server.url);
    const at = (minutes: number) => ago(minutes) + hours * HOUR_MS;
    const readings = [200, 170, 30, 10].map((age) => reading(at(age), { valueMgdl: age + 40 }));
    const doses = [bolus(at(10 * 60)), bolus(at(90), { deliveredU: 1 }), bolus(at(20))];
    const [meal, mistake] = [carb(at(25), { grams: 60 }), carb(at(5))];
    const worn = patch(at(600), { expiresAt: toIso(at(-60)), reservoirUnits: 80 });
    const all = [...readings, ...doses, injection(at(60)), meal, mistake, worn];
    await patient.push(all, toIso(at(0)));
    await patient.push([{ ...mistake, deleted: true, updatedAt: toIso(at(0)) }], toIso(at(0)));

    const summary = await summaryFor(caregiver);
    expect(summary).toMatchObject({ email: patient.email, lastCarbs: { grams: 60 } });
    expect(summary.recentGlucose?.map((p) => [minutesOld(p.at), p.valueMgdl])).toEqual([
      [170, 210],
      [30, 70],
      [10, 50],
    ]);
    expect(summary.recentBoluses?.map(({ createdAt }) => minutesOld(createdAt))).toEqual([90, 20]);
    const { lastBolus, lastCarbs, recentInjections, glucoseObservedAt, phoneHeardAt } = summary;
    const times = [lastBolus?.createdAt, lastCarbs?.takenAt, recentInjections?.[0]?.takenAt];
    expect([...times, glucoseObservedAt, summary.patch?.expiresAt].map(minutesOld)).toEqual([
      20, 25, 60, 10, -60,
    ]);
    expect(minutesOld(phoneHeardAt)).toBe(0);
  });

  it('S11: never gives a future-dated bolus as the last, but counts it from its arrival', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const ahead = bolus(ago(-5 * 60), { deliveredU: 1 });
    await patient.push([bolus(ago(3), { deliveredU: 6 }), ahead], toIso(Date.now()));
    const summary = await summaryFor(caregiver);
    expect(summary.lastBolus?.deliveredU).toBe(6);
    expect(summary.recentBoluses?.map(({ createdAt }) => minutesOld(createdAt))).toEqual([3, 0]);

    await patient.push([revised(ahead, { createdAt: toIso(ago(8)) })], toIso(Date.now()));
    const { recentBoluses } = await summaryFor(caregiver);
    expect(recentBoluses?.map(({ createdAt }) => minutesOld(createdAt))).toEqual([8, 3]);
  });

  it('A6: never shows a reading of unsure age as fresh', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    await patient.push([reading(ago(-60), { valueMgdl: 130 })], toIso(Date.now()));
    expect((await summaryFor(caregiver)).latestGlucose).toMatchObject({ ageUnsure: true });

    const sure = reading(ago(10), { valueMgdl: 45 });
    const stored = reading(ago(1), { source: 'meter', ageUnsure: true });
    await patient.push([sure, stored, reading(ago(-90))], toIso(Date.now()));
    const summary = await summaryFor(caregiver);
    expect(summary.latestGlucose).toEqual(sure.data);
    expect(summary.recentGlucose).toEqual([{ at: sure.data.takenAt, valueMgdl: 45 }]);
  });

  it('S11: refuses a time outside 2000 to 2099, and survives any sender’s clock', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const wrong = ['0000-01-01T00:00:00Z', '1999-12-31T23:59:59Z', '2100-01-01T00:00:00Z'];
    const records = wrong.flatMap((time) => [
      reading(Date.now(), { takenAt: time }),
      bolus(Date.now(), { finishedAt: time }),
      { ...carb(), updatedAt: time },
    ]);
    const { accepted, rejected } = await patient.push(records);
    expect([accepted, new Set(rejected.map(({ code }) => code))]).toEqual([
      [],
      new Set(['timeOutOfRange']),
    ]);

    for (const sentAt of ['9999-12-31T00:00:00Z', '0000-01-01T00:00:00Z']) {
      await patient.push([reading(), bolus(), patch(), alarm()], sentAt);
      const watching = await watch(caregiver, { changes: true });
      expect(watching.patients()).toMatchObject([{ id: patient.id }]);
      await watching.close();
    }
  });

  it('sends a caregiver of 30 only what changed, over a socket or a poll', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const others = await Promise.all(
      Array.from({ length: 29 }, () => register(server.url, 'patient')),
    );
    for (const other of others) {
      await database.run('delete from attempts');
      await link(other, caregiver);
    }
    const line = Array.from({ length: 40 }, (_, n) => reading(ago(200 - 5 * n)));
    for (const one of [patient, ...others]) await one.push([...line, bolus(), patch(), carb()]);
    const watching = await watch(caregiver, { changes: true });
    await eventually(() => expect(watching.messages.at(-1)?.kind).toBe('account'));
    const quiet = await poll(caregiver, (await poll(caregiver)).cursor);
    expect(quiet.messages).toEqual([]);

    const before = watching.bytes();
    const next = reading(Date.now(), { valueMgdl: 77 });
    await patient.push([next]);
    await eventually(() => expect(watching.patients()?.[0]?.latestGlucose).toEqual(next.data));
    expect(watching.bytes() - before).toBeLessThan(500);
    const polled = await poll(caregiver, quiet.cursor);
    expect(polled.messages).toMatchObject([
      { kind: 'patientChanges', changes: [{ id: patient.id }] },
    ]);
    const whole = await summaryFor(caregiver);
    expect(watching.patients()?.[0]).toEqual({ ...whole, phoneHeardAt: expect.any(String) });
    // The reply to that cursor may have been lost, so nothing counts as told.
    expect((await poll(caregiver, quiet.cursor)).messages[0]?.kind).toBe('patients');
  });

  it('A8: says that a password was changed, and not that the patient signed out', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    await patient.push([sensor()]);
    const elsewhere = await loginAgain(patient);
    const change = { password: PASSWORD, newPassword: 'another password' };
    await elsewhere.send('POST', '/account/password', change);
    const ended = { monitoring: 'signedOut', signInEndedBy: 'passwordChange' };
    expect(await summaryFor(caregiver)).toMatchObject(ended);

    await elsewhere.send('PUT', '/alerts/push-token', { token: 'installation' });
    await elsewhere.logout();
    const { monitoring, signInEndedBy } = await summaryFor(caregiver);
    expect([monitoring, signInEndedBy]).toEqual(['signedOut', undefined]);
  });

  it('S2: tells of a revocation at the next sign-in, until that is confirmed', async () => {
    const { patient, caregiver, share } = await registerPair(server.url);
    await caregiver.logout();
    await patient.send('DELETE', `/shares/${share.id}`);
    const again = await loginAgain(caregiver);
    const ended = [{ shareId: share.id, userId: patient.id, reason: 'revoked' }];
    for (let round = 0; round < 2; round++) {
      expect((await poll(again)).messages[0]).toMatchObject({ kind: 'endedShares', ended });
    }
    await again.send('POST', '/alerts/received', { receipts: [], endedShareIds: [share.id] });
    expect((await poll(again)).messages[0]?.kind).toBe('patients');

    await patient.send('DELETE', `/shares/${(await link(patient, again)).id}`);
    await link(patient, again);
    expect((await poll(again)).messages[0]?.kind).toBe('patients');
  });
});

it('S9: refuses simulated records once a device is real, and earlier ones count for nothing', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const simulated = { simulated: true };
  const earlier = [
    reading(ago(1), simulated),
    bolus(ago(1), simulated),
    alarm(ago(1), simulated),
    patch(ago(1)),
    sensor(ago(1)),
  ];
  await patient.push(earlier);
  const real = patch(ago(5), { serial: 'P-1' });
  const low = reading(ago(2), { valueMgdl: 45, source: 'manual' });
  await patient.push([real, low]);
  await patient.push([revised(real, { state: 'removed' })]);

  const later = [reading(Date.now(), simulated), bolus(Date.now(), simulated), patch()];
  const reply = await patient.push([...later, ...earlier]);
  expect(reply.rejected).toMatchObject(later.map(({ id }) => ({ id, code: 'simulated' })));
  expect(reply.accepted).toEqual(ids(earlier));
  await expect(patient.publish(alarm(Date.now(), simulated))).rejects.toThrow('400');

  const summary = await summaryFor(caregiver);
  expect(summary).toMatchObject({ realAccount: true, monitoring: 'noSensor', recentBoluses: [] });
  expect(summary).toMatchObject({ latestGlucose: low.data, patch: { serial: 'P-1' } });
  expect([summary.recentGlucose?.length, summary.lastBolus]).toEqual([1, undefined]);
  expect((await poll(caregiver)).messages.map(({ kind }) => kind)).not.toContain('alarms');
});

it('C2: tells phones when it first held a dose that is dated in the future', async () => {
  const patient = await register(server.url, 'patient');
  const forged = { receivedAt: toIso(ago(600)) };
  const [ahead, pen] = [bolus(Date.now() + 365 * DAY_MS, forged), injection(ago(-120))];
  await patient.push([ahead, pen, bolus(Date.now(), forged)]);
  const stamps = async () =>
    (await patient.pull()).records.map(({ data }) => (data as typeof forged).receivedAt);
  const [first, second, none] = await stamps();
  expect([minutesOld(first), minutesOld(second), none]).toEqual([0, 0, undefined]);

  const edited = { ...injection(ago(0)), id: pen.id, updatedAt: toIso(ago(-1)) };
  await patient.push([revised(ahead, { deliveredU: 1 }), edited]);
  expect(await stamps()).toEqual([undefined, first, undefined]);
});

it('C4: tells phones how far the clock was behind that dated an injection', async () => {
  const patient = await register(server.url, 'patient');
  const [byThatClock, beforeIt] = [injection(ago(310)), injection(ago(10))];
  await patient.push([byThatClock, beforeIt], toIso(ago(300)));
  await patient.push([injection(ago(310))], toIso(ago(4)));
  const minutesBehind = async () =>
    (await patient.pull()).records.map(({ data }) =>
      'clockBehindMs' in data ? Math.round(data.clockBehindMs! / MINUTE_MS) : undefined,
    );
  expect(await minutesBehind()).toEqual([300, undefined, undefined]);

  const edit = (change: object, minutes: number) => [
    { ...byThatClock, updatedAt: toIso(ago(minutes)), data: { ...byThatClock.data, ...change } },
  ];
  await patient.push(edit({ doseU: 1 }, -1));
  expect((await minutesBehind()).at(-1)).toBe(300);
  await patient.push(edit({ takenAt: toIso(ago(10)) }, -2));
  expect((await minutesBehind()).at(-1)).toBeUndefined();
});

it('B6: lets a new phone close the old one’s patch and alarm, for good', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [worn, blocked] = [patch(ago(60)), alarm(ago(5), { code: 'occlusion' })];
  await patient.push([worn, blocked]);
  const endedAt = toIso(Date.now());
  const next = patch();
  const closed = [revised(worn, { state: 'removed' }), revised(blocked, { endedAt }), next];
  await (await loginAgain(patient)).push(closed);

  await patient.push([worn, blocked].map((record) => ({ ...record, revision: 9 })));
  const held = new Map((await patient.pull()).records.map(({ id, data }) => [id, data]));
  expect([held.get(worn.id), held.get(blocked.id)]).toMatchObject([
    { state: 'removed' },
    { endedAt },
  ]);
  expect((await summaryFor(caregiver)).patch).toEqual(next.data);
});
