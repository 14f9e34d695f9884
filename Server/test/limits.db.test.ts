import { once } from 'node:events';
import { request } from 'node:http';
import { DAY_MS, LIMITS } from '@companion/core';
import { expect, it } from 'vitest';
import { WebSocket } from 'ws';
import {
  call,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
} from '../../tests/support/client';
import { alarm, bolus, carb, reading, revised } from '../../tests/support/records';
import { useServerDatabase } from '../../tests/support/server-database';
import { SERVER_LIMITS } from '../src/config/limits.config';
import { eventually, ids, later, useServer } from './harness';

const database = useServerDatabase();
const server = useServer({
  accessTokenSeconds: 30 * 24 * 3600,
  timing: { sweepMs: 50 },
});
const times = <T>(count: number, make: (index: number) => T) =>
  Array.from({ length: count }, (_, index) => make(index));
const count = async (from: string) =>
  (await database.run<{ count: number }>(`select count(*)::int from ${from}`))[0]!.count;

/** Copies one stored record many times, which is quicker than uploading as many. */
const multiply = (userId: string, copies: number) =>
  database.run(`
    with copied as (
      insert into records (user_id, id, type, at_ms, seq, first_seq, deleted, by_server, body)
      select user_id, id || n, type, at_ms, seq + n, seq + n, deleted, by_server,
        replace(body::text, id, id || n)::json
      from records, generate_series(1, ${copies}) as n where user_id = '${userId}'
      returning octet_length(body::text) as bytes
    ) update feeds set seq = seq + ${copies}, bytes = bytes + (select sum(bytes) from copied)
    where user_id = '${userId}'`);

it('refuses a record with a huge list or depth, and takes the largest real one', async () => {
  const patient = await register(server.url, 'patient');
  const segments = times(48, (n) => ({ startMinute: 30 * n, rateUph: 1 }));
  const program = { ...carb(), type: 'basalProgram', data: { name: 'A', active: true, segments } };
  const crowded = { ...alarm(), data: { ...alarm().data, seenBy: times(900_000, () => 1) } };
  const deep = { ...carb(), more: JSON.parse('['.repeat(1000) + ']'.repeat(1000)) };
  const reply = await patient.push([crowded, deep, program]);
  expect(reply.accepted).toEqual([program.id]);
  expect(reply.rejected.map(({ reason }) => reason)).toEqual(
    times(2, () => expect.stringContaining('300 values, and lists of 50, at most')),
  );
  await expect(patient.push([times(70_000, () => ({}))])).rejects.toThrow('413');
  await expect(patient.publish(crowded)).rejects.toThrow('413: This request can hold 16 KB');

  const long = carb(Date.UTC(2026, 0), { takenAt: `2026-01-01T00:00:00.${'0'.repeat(9999)}Z` });
  await patient.push([long]);
  expect((await patient.pull()).records[1]?.data).toEqual(carb(Date.UTC(2026, 0)).data);
  const receipts = times(100_000, () => 1);
  expect((await patient.send('POST', '/alerts/received', { receipts })).status).toBe(400);
  const refresh = await call(`${server.url}/auth/refresh`, 'POST', {
    refreshToken: 'x'.repeat(20_000),
  });
  expect(refresh.status).toBe(413);
});

it('refuses a full account’s new records but never its alarms, and stays bounded', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [meal, running] = [carb(), bolus(Date.now(), { state: 'delivering' })];
  await patient.push([meal, running]);
  const fill = (userId: string, bytes: number) =>
    database.run(`update feeds set bytes = ${bytes} where user_id = '${userId}'`);
  await fill(patient.id, SERVER_LIMITS.accountBytes);
  const [refused, low] = [reading(), alarm()];
  const changes = [revised(running, { state: 'completed' }), low];
  expect(await patient.push([refused, ...changes])).toMatchObject({
    accepted: ids(changes),
    rejected: [{ id: refused.id, code: 'accountFull' }],
  });
  const watching = await watch(caregiver);
  await eventually(() => expect(watching.alarmIds()).toEqual([low.id]));

  const flooding = await register(server.url, 'patient');
  await flooding.publish(alarm());
  await multiply(flooding.id, SERVER_LIMITS.waitingAlarms + 20);
  await fill(flooding.id, 2 * SERVER_LIMITS.accountBytes);
  await flooding.publish(low);
  const own = `records where user_id = '${flooding.id}'`;
  expect(await count(own)).toBe(SERVER_LIMITS.waitingAlarms);
  expect(await count(`${own} and id = '${low.id}'`)).toBe(1);
});

it('cuts a page of large records short, and goes on from there', async () => {
  const patient = await register(server.url, 'patient');
  await patient.publish(alarm(Date.now(), { message: '\u0001'.repeat(500) }));
  await multiply(patient.id, 1499);
  const first = await patient.history(patient.id);
  const second = await patient.history(patient.id, `cursor=${first.cursor}`);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set(ids([...first.records, ...second.records])).size).toBe(1500);
});

it('limits open invites, invites in a day, and the ended ones that it keeps', async () => {
  const patient = await register(server.url, 'patient');
  const invite = (n: number) => patient.invite(`${n}@example.com`);
  for (let n = 0; n < SERVER_LIMITS.sharesPerPatient; n++) await invite(n);
  await expect(invite(99)).rejects.toThrow('409: You can have 20');
  for (let n = SERVER_LIMITS.sharesPerPatient; n < SERVER_LIMITS.invitesPerDay; n++)
    await invite(0);
  await expect(invite(0)).rejects.toThrow('429: You can make 50 invites a day');

  await database.run(`insert into shares (id, patient_id, invite_email, code, expires_at, state)
    select 'old' || n, '${patient.id}', 'a@example.com', '0', now(), 'revoked'
    from generate_series(1, 300) as n`);
  await later(3 * DAY_MS, () => invite(0));
  expect(await count(`shares where patient_id = '${patient.id}'`)).toBe(
    SERVER_LIMITS.endedSharesKept + 1,
  );
});

it('keeps an account’s newest sockets, which still get alarms', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const sockets = [];
  for (let n = 0; n <= SERVER_LIMITS.socketsPerAccount; n++) {
    sockets.push(await watch(caregiver, { confirms: false }));
  }
  await sockets.shift()!.closed;
  await patient.publish(alarm());
  for (const socket of sockets) await eventually(() => expect(socket.alarms).not.toEqual([]));
  await Promise.all(sockets.map((socket) => socket.close()));
});

it('closes a socket whose message is too large, and goes on serving', async () => {
  const socket = new WebSocket(`${server.url.replace('http', 'ws')}/alerts/stream`);
  await once(socket, 'open');
  socket.send('x'.repeat(SERVER_LIMITS.receiptBytes + 1));
  expect((await once(socket, 'close'))[0]).toBe(1009);
  const elsewhere = new WebSocket(`${server.url.replace('http', 'ws')}/health`);
  await expect(once(elsewhere, 'open')).rejects.toThrow('400');
});

it('ends the least used of too many sign-ins, but none that is connected', async () => {
  const caregiver = await register(server.url, 'caregiver');
  const idle = await loginAgain(caregiver);
  await watch(caregiver);
  await database.run(`insert into sign_ins (id, user_id, token, expires_at)
    select 'extra' || n, '${caregiver.id}', 'extra' || n, now() + interval '90 days'
    from generate_series(1, ${SERVER_LIMITS.signInsPerAccount}) as n`);
  const newest = await loginAgain(caregiver);
  const replies = await Promise.all([caregiver, idle, newest].map((c) => c.send('GET', '/shares')));
  expect(replies.map(({ status }) => status)).toEqual([200, 401, 200]);
});

it('takes alarms while an account’s uploads stall, and refuses more of those than it can hold', async () => {
  const patient = await register(server.url, 'patient');
  const headers = {
    authorization: `Bearer ${patient.signIn.accessToken}`,
    'content-type': 'application/json',
    'content-length': LIMITS.requestBytes,
  };
  const stalled = times(SERVER_LIMITS.pendingBytesPerAccount / LIMITS.requestBytes + 1, () => {
    const upload = request(`${server.url}/sync/push`, { method: 'POST', headers, agent: false });
    upload.on('error', () => undefined).write('{');
    return upload;
  });
  const [refusal] = await Promise.any(stalled.map((upload) => once(upload, 'response')));
  expect(refusal.statusCode).toBe(429);
  await patient.publish(alarm());
  await patient.push([reading()]);

  for (const upload of stalled) upload.destroy();
  await eventually(() => patient.push(times(200, () => reading())));
});

it('stores no receipt for an alarm or a version that does not exist', async () => {
  const patient = await register(server.url, 'patient');
  const low = alarm();
  await patient.publish(low);
  const receipts = [low.id, 'unknown'].map((alarmId) => ({
    source: patient.id,
    alarmId,
    seq: 999,
  }));
  await patient.send('POST', '/alerts/received', { receipts });
  expect(await count(`receipts where source = '${patient.id}'`)).toBe(0);
});

it('deletes a large account’s records a part at a time, until none is left', async () => {
  const patient = await register(server.url, 'patient');
  await patient.push([reading()]);
  await multiply(patient.id, 11_000);
  await patient.send('POST', '/account/delete', { password: PASSWORD });
  await eventually(async () =>
    expect(await count(`records where user_id = '${patient.id}'`)).toBe(0),
  );
  await eventually(async () => expect(await count('removed_accounts')).toBe(0));
});
