import crypto from 'node:crypto';
import { syncBuiltinESMExports } from 'node:module';
import { HOUR_MS, MINUTE_MS, type Share } from '@companion/core';
import { expect, it, vi } from 'vitest';
import { link, register, registerPair, watch, type Client } from '../../tests/support/client';
import { alarm, reading } from '../../tests/support/records';
import { eventually, later, statuses, useServer } from './harness';

const server = useServer({ accessTokenSeconds: 100 * 3600 });
const redeem = (client: Client, code: string | number) =>
  client.send<Share>('POST', '/shares/redeem', { code });
const list = async (client: Client) => (await client.send<Share[]>('GET', '/shares')).body;
const strangers = () =>
  Promise.all([register(server.url, 'patient'), register(server.url, 'caregiver')]);
const otherThan = (code: string) => (code === '000000' ? '000001' : '000000');

async function inviteWith4217(patient: Client, email: string) {
  const dice = vi.spyOn(crypto, 'randomInt').mockImplementationOnce(() => 4217);
  syncBuiltinESMExports();
  const share = await patient.invite(email);
  dice.mockRestore();
  syncBuiltinESMExports();
  return share;
}

it('S1: binds a code to the invited address, keeps its zeros, and spends it once', async () => {
  const [patient, caregiver] = await strangers();
  const other = await register(server.url, 'caregiver');
  const { code } = await inviteWith4217(patient, ` ${caregiver.email.toUpperCase()} `);
  expect(code).toBe('004217');

  expect((await redeem(other, code)).body.error).toMatch(/wrong/);
  expect((await redeem(patient, code)).status).toBe(403);
  await expect(caregiver.history(patient.id)).rejects.toThrow('403');
  expect(await list(caregiver)).toEqual([]);

  const replies = await Promise.all([redeem(caregiver, ' 004 217'), redeem(caregiver, code)]);
  expect(statuses(replies)).toEqual([200, 400]);
  expect(replies.find((reply) => reply.status === 400)?.body.error).toMatch(/already been used/);
  expect(await list(patient)).toMatchObject([
    { state: 'active', caregiverId: caregiver.id, caregiverName: 'Test caregiver' },
  ]);
  await expect(patient.invite(caregiver.email)).rejects.toThrow('409');
  await expect(patient.invite(patient.email)).rejects.toThrow('your own');
});

it('S1: takes a code that was sent as a number, and so lost its zeros', async () => {
  const [patient, caregiver] = await strangers();
  await inviteWith4217(patient, caregiver.email);
  expect((await redeem(caregiver, 4217)).body.state).toBe('active');
});

it('expires a code after 48 hours, or when it is replaced or withdrawn', async () => {
  const [patient, caregiver] = await strangers();
  const replaced = await patient.invite(caregiver.email);
  const withdrawn = await patient.invite(caregiver.email);
  await patient.send('DELETE', `/shares/${withdrawn.id}`);
  const current = await patient.invite(caregiver.email);
  for (const { code } of [replaced, withdrawn]) {
    expect((await redeem(caregiver, code)).body.error).toMatch(/expired/);
  }
  await later(48 * HOUR_MS + MINUTE_MS, async () => {
    expect((await redeem(caregiver, current.code)).body.error).toMatch(/expired/);
    expect((await list(patient)).find(({ id }) => id === current.id)?.state).toBe('expired');
  });
  expect((await later(47.9 * HOUR_MS, () => redeem(caregiver, current.code))).status).toBe(200);
});

it('allows five attempts in any hour, also when they come together', async () => {
  const [patient, caregiver] = await strangers();
  const { code } = await patient.invite(caregiver.email);
  const guess = (count: number) =>
    Promise.all(Array.from({ length: count }, () => redeem(caregiver, otherThan(code))));
  await guess(1);
  await later(59 * MINUTE_MS, async () => {
    expect(statuses(await guess(10))).toEqual([...Array(4).fill(400), ...Array(6).fill(429)]);
    expect((await redeem(caregiver, code)).status).toBe(429);
  });
  expect(statuses(await later(61 * MINUTE_MS, () => guess(2)))).toEqual([400, 429]);
  expect((await later(120 * MINUTE_MS, () => redeem(caregiver, code))).status).toBe(200);
});

it('S2: ends reads, "seen" and alarms at once, for that caregiver only', async () => {
  const { patient, caregiver, share } = await registerPair(server.url);
  const [stranger, staying] = await strangers();
  await link(patient, staying);
  const [revoked, kept] = await Promise.all([watch(caregiver), watch(staying)]);
  const [before, after] = [alarm(), alarm()];
  await patient.publish(before);
  await eventually(() => expect(revoked.alarmIds()).toEqual([before.id]));

  expect((await stranger.send('DELETE', `/shares/${share.id}`)).status).toBe(404);
  expect((await patient.send('DELETE', `/shares/${share.id}`)).status).toBe(204);
  await patient.push([after, reading()]);

  const removed = { status: 403, body: { error: 'access removed' } };
  expect(await caregiver.send('GET', `/patients/${patient.id}/history`)).toEqual(removed);
  for (const body of [undefined, { patientId: patient.id }]) {
    expect(await caregiver.send('POST', `/alarms/${before.id}/seen`, body)).toEqual(removed);
  }
  await eventually(() => expect(kept.alarmIds()).toContain(after.id));
  await eventually(() => expect(revoked.patients()).toEqual([]));
  expect(revoked.alarmIds()).toEqual([before.id]);
  const told = [{ kind: 'endedShares' }, { kind: 'patients', patients: [] }, { kind: 'account' }];
  expect(await caregiver.poll()).toMatchObject(told);
  expect((await redeem(caregiver, share.code)).status).toBe(400);
});

it('S3: lets only the server write seenBy, and asks whose alarm a shared id means', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const second = await register(server.url, 'patient');
  await link(second, caregiver);
  const forged = alarm(Date.now(), { seenBy: ['forged'], receivedBy: ['forged'] });
  const seen = (body?: object) => caregiver.send('POST', `/alarms/${forged.id}/seen`, body);
  expect((await seen()).status).toBe(404);

  await patient.publish(forged);
  await seen();
  const marked = { seenBy: [caregiver.id], receivedBy: [caregiver.id] };
  expect((await seen()).body).toMatchObject({ id: forged.id, userId: patient.id, ...marked });
  await patient.publish({ ...forged, revision: 1 });
  expect((await patient.pull()).records).toMatchObject([{ revision: 1, data: marked }]);

  await second.publish(forged);
  expect((await seen()).status).toBe(409);
  expect((await seen({ patientId: second.id })).body).toMatchObject({ userId: second.id });
});
