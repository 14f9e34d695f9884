import { toIso } from '@companion/core';
import { expect, it } from 'vitest';
import {
  call,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
} from '../../tests/support/client';
import { reading } from '../../tests/support/records';
import { eventually, useServer } from './harness';

const server = useServer();

const login = async (email: string, password: string) =>
  (await call(`${server.url}/auth/login`, 'POST', { email, password })).status;

it('shows a new name to linked people at once, and refuses one that cannot be stored', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const watching = await watch(caregiver);
  const rename = (displayName: string) => patient.send('PUT', '/account', { displayName });
  expect((await rename(' <b>New</b> ')).body).toMatchObject({ displayName: '<b>New</b>' });
  await eventually(() =>
    expect(watching.patients()).toMatchObject([{ displayName: '<b>New</b>' }]),
  );
  for (const name of [' ', 'x'.repeat(61), 'a\u0000b'])
    expect((await rename(name)).status).toBe(400);
  await watching.close();
});

it('changes the password only for someone who knows it, and ends the other sign-ins', async () => {
  const phone = await register(server.url, 'patient');
  const other = await loginAgain(phone);
  const newPassword = 'another long password';
  const change = async (password: string) =>
    (await phone.send('POST', '/account/password', { password, newPassword })).status;
  const reads = () =>
    Promise.all([phone, other].map(async (one) => (await one.send('GET', '/settings')).status));

  expect([await change('a wrong guess'), await reads()]).toEqual([403, [200, 200]]);
  expect([await change(PASSWORD), await reads()]).toEqual([204, [200, 401]]);
  expect([await login(phone.email, PASSWORD), await login(phone.email, newPassword)]).toEqual([
    401, 200,
  ]);
});

it('deletes an account only with its password and no patch paired, and ends its shares', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const nowIso = toIso(Date.now());
  const patch = (state: string, revision: number) => {
    const data = { kind: 'patch', serial: 'SIM-P1', pairedAt: nowIso, state };
    return { type: 'device', id: 'patch', updatedAt: nowIso, deleted: false, revision, data };
  };
  const remove = async (password: string) =>
    (await patient.send('POST', '/account/delete', { password })).status;
  await patient.push([patch('active', 1), reading(Date.now())]);
  expect(await remove(PASSWORD)).toBe(409);
  await patient.push([patch('removed', 2)]);
  expect(await remove('a wrong guess')).toBe(403);
  expect((await caregiver.history(patient.id)).records).toHaveLength(2);

  expect(await remove(PASSWORD)).toBe(204);
  expect((await patient.send('GET', '/settings')).status).toBe(401);
  expect(await login(patient.email, PASSWORD)).toBe(401);
  expect((await caregiver.send('GET', `/patients/${patient.id}/history`)).status).toBe(403);
  const told = await caregiver.send('GET', '/alerts/poll?changes=true');
  expect(JSON.stringify(told.body)).toContain('accountDeleted');
});
