import { HOUR_MS } from '@companion/core';
import { expect, it, vi } from 'vitest';
import {
  call,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
  type Client,
} from '../../tests/support/client';
import { alarm, patch, patchStatus, reading, revised } from '../../tests/support/records';
import * as feeds from '../src/services/feed.service';
import { eventually, later, statuses, useServer } from './harness';

const logged: string[] = [];
const server = useServer({
  accessTokenSeconds: 7200,
  logTo: { write: (line) => logged.push(line) },
});

const login = async (email: string, password: string) =>
  (await call(`${server.url}/auth/login`, 'POST', { email, password })).status;

const isDeleted = async (userId: string) =>
  (await call<{ deleted: boolean }>(`${server.url}/auth/deleted`, 'POST', { userId })).body.deleted;

const deleteAccount = (client: Client) =>
  client.send('POST', '/account/delete', { password: PASSWORD });

const changePassword = (client: Client) =>
  client.send('POST', '/account/password', { password: PASSWORD, newPassword: 'another password' });

it('shows a new name to linked people at once, and refuses one that cannot be stored', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [watching, secondPhone] = [await watch(caregiver), await watch(await loginAgain(patient))];
  const rename = (displayName: string) => patient.send('PUT', '/account', { displayName });
  expect((await rename(' <b>New</b> ')).body).toMatchObject({ displayName: '<b>New</b>' });
  await eventually(() =>
    expect(watching.patients()).toMatchObject([{ displayName: '<b>New</b>' }]),
  );
  const version = () => secondPhone.messages.findLast((message) => message.kind === 'account');
  await eventually(() => expect(version()?.displayName).toBe('<b>New</b>'));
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
  const worn = patch();
  const remove = async (password: string) =>
    (await patient.send('POST', '/account/delete', { password })).status;
  await patient.push([worn, reading(Date.now())]);
  expect(await remove(PASSWORD)).toBe(409);
  await patient.push([revised(worn, { state: 'removed' })]);
  expect(await remove('a wrong guess')).toBe(403);
  expect((await caregiver.history(patient.id)).records).toHaveLength(2);

  expect(await isDeleted(patient.id)).toBe(false);
  expect(await remove(PASSWORD)).toBe(204);
  expect([await isDeleted(patient.id), await isDeleted('never known')]).toEqual([true, false]);
  expect((await patient.send('GET', '/settings')).status).toBe(401);
  expect(await login(patient.email, PASSWORD)).toBe(401);
  expect((await caregiver.send('GET', `/patients/${patient.id}/history`)).status).toBe(403);
  const told = await caregiver.send('GET', '/alerts/poll');
  expect(JSON.stringify(told.body)).toContain('accountDeleted');
});

it('deletes an account whose phone was lost, once its patch has expired', async () => {
  const patient = await register(server.url, 'patient');
  await patient.report(patchStatus(HOUR_MS / 2), [patch()]);
  expect((await deleteAccount(patient)).status).toBe(409);
  expect((await later(HOUR_MS, () => deleteAccount(patient))).status).toBe(204);
});

/** Runs `meanwhile` after the next request's sign-in has been checked, and before it writes. */
function beforeNextWrite(meanwhile: () => Promise<unknown>) {
  const spy = vi.spyOn(feeds, 'changeFeed').mockImplementation(async (...given) => {
    spy.mockRestore();
    await meanwhile();
    return feeds.changeFeed(...given);
  });
}

it('answers 401, and logs nothing, to a request that overlaps a deletion or a password change', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  await patient.publish(alarm());
  const relayed = (await caregiver.poll()).find((message) => message.kind === 'alarms');
  const body = { receipts: relayed?.alarms.map(({ receipt }) => receipt) };
  const other = await loginAgain(caregiver);
  beforeNextWrite(() => changePassword(other));
  expect((await caregiver.send('POST', '/alerts/received', body)).status).toBe(401);

  beforeNextWrite(() => deleteAccount(patient));
  expect((await patient.send('POST', '/alarms', alarm())).status).toBe(401);
  expect(logged).toEqual([]);
});

it('does not sign out a caregiver whose request overlaps the deletion of their patient', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const low = alarm();
  await patient.publish(low);
  beforeNextWrite(() => deleteAccount(patient));
  const refused = { status: 403, body: { error: 'access removed' } };
  expect([await caregiver.send('POST', `/alarms/${low.id}/seen`), logged]).toEqual([refused, []]);
});

it('lets one of two simultaneous password changes stand, and keeps its sign-in', async () => {
  const first = await register(server.url, 'patient');
  const phones = [first, await loginAgain(first)];
  expect(statuses(await Promise.all(phones.map(changePassword)))).toEqual([204, 401]);
  expect(statuses(await Promise.all(phones.map((one) => one.send('GET', '/settings'))))).toEqual([
    200, 401,
  ]);
});
