import {
  ALARMS_PER_MESSAGE,
  HOUR_MS,
  STREAM_UNAUTHORIZED,
  toIso,
  type SignInReply,
} from '@companion/core';
import { expect, it } from 'vitest';
import {
  call,
  clientFor,
  link,
  loginAgain,
  register,
  registerPair,
  watch,
  type Client,
} from '../../tests/support/client';
import { alarm, revised, sensor } from '../../tests/support/records';
import { useServerDatabase } from '../../tests/support/server-database';
import { eventually, ids, useServer } from './harness';

const database = useServerDatabase();
const server = useServer({
  timing: { heartbeatMs: 100, presenceMs: 2000, sweepMs: 100 },
  logTo: { write() {} },
});

async function polledIds(client: Client) {
  return (await client.poll()).flatMap((m) =>
    m.kind === 'alarms' ? m.alarms.map((a) => a.record.id) : [],
  );
}

it('A9: relays an alarm and each change to it, both ways, by either route', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const stranger = await watch(await register(server.url, 'caregiver'));
  const [own, watching] = await Promise.all([watch(patient), watch(caregiver)]);
  const low = alarm();
  await patient.publish(low);
  await eventually(() => expect(watching.alarms[0]).toMatchObject({ patientId: patient.id }));
  await eventually(() => expect(own.latest(low.id)?.receivedBy).toEqual([caregiver.id]));

  await caregiver.send('POST', `/alarms/${low.id}/seen`);
  await eventually(() => expect(own.latest(low.id)?.seenBy).toEqual([caregiver.id]));

  const change = { acknowledgedAt: toIso(Date.now()), endedAt: toIso(Date.now()) };
  await patient.push([revised(low, change)]);
  await eventually(() => expect(watching.latest(low.id)).toMatchObject(change));
  expect(stranger.alarms).toEqual([]);
});

it('A9: catches up on all that was missed, and sends nothing confirmed again', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const missed = Array.from({ length: ALARMS_PER_MESSAGE + 20 }, () => alarm());
  await patient.push(missed);
  const first = await watch(caregiver);
  expect(first.messages[0]?.kind).toBe('patients');
  await eventually(async () => expect(await polledIds(caregiver)).toEqual([]));
  expect(first.alarmIds()).toEqual(ids([...missed.slice(20), ...missed.slice(0, 20)]));
  await first.close();

  const next = alarm();
  await patient.publish(next);
  const second = await watch(caregiver);
  await eventually(() => expect(second.alarmIds()).toEqual([next.id]));

  const otherPhone = await watch(await loginAgain(caregiver));
  await eventually(() =>
    expect(otherPhone.alarmIds().sort()).toEqual(ids([...missed, next]).sort()),
  );
});

it('A11: sends an alarm again until it is confirmed, and only then counts it as received', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const silent = await watch(caregiver, { confirms: false });
  await patient.publish(alarm());
  await eventually(() => expect(silent.alarms.length).toBeGreaterThan(2));

  const receipts = [silent.alarms.at(-1)!.receipt];
  const stranger = await register(server.url, 'caregiver');
  await stranger.send('POST', '/alerts/received', { receipts });
  await caregiver.send('POST', '/alerts/received', { receipts: [silent.alarms[0]!.receipt] });
  expect((await patient.pull()).records[0]?.data).not.toHaveProperty('receivedBy');
  await caregiver.send('POST', '/alerts/received', { receipts: [...receipts, ...receipts] });
  expect((await patient.pull()).records[0]?.data).toMatchObject({ receivedBy: [caregiver.id] });
  await silent.close();
});

it('A9: relays an alarm that it fails to store, and tells the patient’s phone to send it again', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const watching = await watch(caregiver);
  const low = alarm();
  await database.run(`alter table records add constraint faulty check (id <> '${low.id}')`);
  await expect(patient.publish(low)).rejects.toThrow('503');
  await eventually(() => expect(watching.alarmIds()).toEqual([low.id]));

  await database.run('alter table records drop constraint faulty');
  await watching.close();
  await patient.publish(revised(low, { valueMgdl: 38 }));
  await caregiver.send('POST', '/alerts/received', { receipts: [watching.alarms[0]!.receipt] });
  expect(await polledIds(caregiver)).toEqual([low.id]);
});

it('relays no alarm that is refused, outranked, or sent by a sign-in that has ended', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [watching, former] = await Promise.all([watch(caregiver), loginAgain(patient)]);
  const [real, low, last] = [sensor(Date.now(), { serial: 'S-1' }), alarm(), alarm()];
  await patient.push([real, revised(low, { endedAt: toIso(Date.now()) })]);
  await former.logout();

  await patient.publish(low);
  await expect(patient.publish(alarm(Date.now(), { simulated: true }))).rejects.toThrow('400');
  await expect(patient.publish({ ...alarm(), id: real.id })).rejects.toThrow('400');
  await expect(former.publish(alarm())).rejects.toThrow('401');
  await expect(caregiver.publish(alarm())).rejects.toThrow('403: Only a patient');
  await patient.publish(last);
  await eventually(() => expect(watching.alarmIds().sort()).toEqual([low.id, last.id].sort()));
  const open = watching.alarms.filter(({ record }) => record.data.endedAt === undefined);
  expect(open.map(({ record }) => record.id)).not.toContain(low.id);
});

it('gives a new caregiver only what still holds from before the share', async () => {
  const patient = await register(server.url, 'patient');
  const caregiver = await register(server.url, 'caregiver');
  const watching = await watch(caregiver);
  const thenMs = Date.now() - HOUR_MS;
  const lows = [alarm(thenMs), alarm(thenMs + 1, { endedAt: toIso(thenMs + 2) })];
  const occlusion = alarm(thenMs, { code: 'occlusion', deviceId: 'worn' });
  const ofAnotherPatch = alarm(thenMs + 1, {
    ...lows[1]!.data,
    code: 'occlusion',
    deviceId: 'other',
  });
  await patient.push([...lows, occlusion, ofAnotherPatch]);
  await link(patient, caregiver);

  // Raised now, on a phone whose clock is a year behind.
  const fresh = alarm(Date.now() - 365 * 24 * HOUR_MS);
  await patient.push([revised(lows[0]!, { acknowledgedAt: toIso(Date.now()) }), fresh]);
  await eventually(() => expect(watching.alarmIds()).toEqual([occlusion.id, fresh.id]));
});

it('stores an installation’s token', async () => {
  const caregiver = await register(server.url, 'caregiver');
  await caregiver.send('PUT', '/alerts/push-token', { token: 'installation' });
  const { body } = await call<SignInReply>(`${server.url}/auth/refresh`, 'POST', caregiver.signIn);
  expect(body.user.pushToken).toBe('installation');
});

it('A11: shows a caregiver as reachable only while their app answers', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const own = await watch(patient);
  const expectReachable = (reachable: boolean) =>
    eventually(() => expect(own.shares()).toMatchObject([{ reachable }]));
  await expectReachable(false);

  const awake = await watch(caregiver);
  await expectReachable(true);
  await awake.close();
  await expectReachable(false);

  const suspended = await watch(caregiver, { answersHeartbeats: false });
  await expectReachable(true);
  await suspended.closed;
  await expectReachable(false);

  await caregiver.send('GET', '/alerts/poll');
  await expectReachable(true);
  await expectReachable(false);
});

it('closes a socket whose token is wrong, or whose sign-in ends', async () => {
  const caregiver = await register(server.url, 'caregiver');
  const forged = await watch(clientFor(server.url, { ...caregiver.signIn, accessToken: 'a.b.c' }));
  expect([await forged.closed, forged.messages]).toEqual([STREAM_UNAUTHORIZED, []]);

  const watching = await watch(caregiver);
  await caregiver.logout();
  expect(await watching.closed).toBe(STREAM_UNAUTHORIZED);
  expect((await caregiver.send('GET', '/alerts/stream')).status).toBe(426);
});

it('A9: sends what holds ahead of a long backlog, and to a new sign-in whatever its age', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const thenMs = Date.now() - 40 * 24 * HOUR_MS;
  const blocked = alarm(thenMs, { code: 'occlusion' });
  const low = alarm(thenMs, { code: 'reservoir_low', level: 'caution' });
  const ended = Array.from({ length: 450 }, () => alarm(thenMs, { endedAt: toIso(thenMs) }));
  await patient.push([low, blocked, ...ended]);
  const first = await watch(caregiver);
  await eventually(() => expect(first.alarmIds()).toHaveLength(452));
  expect(first.alarmIds().slice(0, 2)).toEqual([blocked.id, low.id]);
  await eventually(async () => expect(await polledIds(caregiver)).toEqual([]));
  await first.close();

  // With every receipt stored, an empty poll starts past every alarm, and so reads none.
  expect(await polledIds(caregiver)).toEqual([]);
  const positions = await database.run(`
    select from relay_positions join shares on shares.id = source
    join feeds on feeds.user_id = patient_id and feeds.seq = relay_positions.seq
    where patient_id = '${patient.id}'`);
  expect(positions).toHaveLength(1);

  await database.run(`update records set changed_at = now() - interval '40 days'
    where user_id = '${patient.id}'`);
  expect(await polledIds(await loginAgain(caregiver))).toEqual([blocked.id, low.id]);
});
