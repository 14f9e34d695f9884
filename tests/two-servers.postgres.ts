import { execFile } from 'node:child_process';
import { setTimeout as pause } from 'node:timers/promises';
import { promisify } from 'node:util';
import { LIMITS, STREAM_UNAUTHORIZED } from '@companion/core';
import { afterAll, beforeAll, expect, it, vi } from 'vitest';
import journal from '../Server/migrations/meta/_journal.json';
import {
  call,
  clientFor,
  loginAgain,
  PASSWORD,
  register,
  registerPair,
  watch,
  type Client,
} from './support/client';
import { query, startPostgres, type Postgres } from './support/postgres';
import { alarm, reading, sensorStatus } from './support/records';
import { spawnServer, type ServerProcess } from './support/server';

// One story in order, because the watchdog's real half minute of grace runs beside the other tests.
let postgres: Postgres;
let first: ServerProcess;
let second: ServerProcess;
let silent: Awaited<ReturnType<typeof registerPair>>;

const start = () => spawnServer({ databaseUrl: postgres.url });
const on = (server: ServerProcess, client: Client) => clientFor(server.url, client.signIn);
const eventually = <T>(check: () => T) => vi.waitFor(check, { timeout: 60_000, interval: 20 });

beforeAll(async () => {
  postgres = await startPostgres();
  [first, second] = await Promise.all([start(), start()]);
  silent = await registerPair(first.url);
  await silent.patient.report(sensorStatus(95));
  await query(postgres.url, 'update feeds set silent_at_ms = $1', [Date.now()]);
});

afterAll(async () => {
  await Promise.all([first?.close(), second?.close()]);
  await postgres.stop();
});

/** Writes readings and alarms on each server until stopped, and keeps what was acknowledged. */
function keepWriting(patient: Client, servers: ServerProcess[]) {
  const acknowledged = { readings: [] as string[], alarms: [] as string[] };
  const stopping = new AbortController();
  let failures = 0;
  const writers = [...servers, ...servers].map(async (server) => {
    const client = on(server, patient);
    while (!stopping.signal.aborted) {
      const [value, low] = [reading(), alarm()];
      try {
        acknowledged.readings.push(...(await client.push([value])).accepted);
        await client.publish(low);
        acknowledged.alarms.push(low.id);
      } catch {
        failures++;
        await pause(20);
      }
    }
  });
  return {
    failures: () => failures,
    async progress() {
      const wanted = acknowledged.alarms.length + 20;
      await eventually(() => expect(acknowledged.alarms.length).toBeGreaterThan(wanted));
    },
    async stop() {
      stopping.abort();
      await Promise.all(writers);
      return acknowledged;
    },
  };
}

async function expectNothingLost(
  patient: Client,
  { readings, alarms }: { readings: string[]; alarms: string[] },
  delivered: () => string[],
) {
  const stored = new Set((await patient.history(patient.id)).records.map(({ id }) => id));
  expect([...readings, ...alarms].filter((id) => !stored.has(id))).toEqual([]);
  await eventually(() => expect(delivered()).toEqual(expect.arrayContaining(alarms)));
}

it('migrates an empty database once when two servers start together', async () => {
  const applied = await query(postgres.url, 'select from drizzle.__drizzle_migrations');
  expect(applied).toHaveLength(journal.entries.length);
  expect(first.output() + second.output()).toMatch(/^(.* is running at \S+\n){2}$/);
});

it('relays an alarm from one server to the other, until the share is revoked', async () => {
  const { patient, caregiver, share } = await registerPair(first.url);
  const watching = await watch(on(second, caregiver));
  const [shared, withheld] = [alarm(), alarm()];
  await patient.publish(shared);
  await eventually(() => expect(watching.alarmIds()).toEqual([shared.id]));

  await patient.send('DELETE', `/shares/${share.id}`);
  await patient.publish(withheld);
  await expect(on(second, caregiver).history(patient.id)).rejects.toThrow('403: access removed');
  await eventually(() => expect(watching.patients()).toEqual([]));
  const poll = await on(second, caregiver).send('GET', '/alerts/poll');
  expect(JSON.stringify([poll.body, watching.messages])).not.toContain(withheld.id);
});

it('counts attempts across both servers, even when they come at once', async () => {
  const caregiver = await register(first.url, 'caregiver');
  const allowedOf = async (
    count: number,
    attempt: (client: Client) => Promise<{ status: number }>,
  ) => {
    const clients = Array.from({ length: count }, (_, at) =>
      on(at % 2 ? first : second, caregiver),
    );
    const replies = await Promise.all(clients.map(attempt));
    return replies.filter(({ status }) => status !== 429).length;
  };
  const redeem = (client: Client) => client.send('POST', '/shares/redeem', { code: '000000' });
  expect(await allowedOf(10, redeem)).toBe(LIMITS.redeemAttemptsPerHour);
  const login = ({ url, email }: Client) =>
    call(`${url}/auth/login`, 'POST', { email, password: 'a wrong password' });
  expect(await allowedOf(14, login)).toBe(10);
});

it('ends an account’s sign-ins on both running servers when its password is reset', async () => {
  const phone = await register(first.url, 'patient');
  const lostPhone = await loginAgain(on(second, phone));
  const sockets = await Promise.all([watch(phone), watch(lostPhone)]);
  const password = 'a password from the operator';

  const args = ['--import', 'tsx', 'Server/src/main.ts', 'reset-password', phone.email];
  const env = { ...process.env, DATABASE_URL: postgres.url };
  const command = promisify(execFile)(process.execPath, args, { env });
  command.child.stdin!.end(password);
  // Whoever knows the old password may be signing in at that very moment.
  const meanwhile = [first, second].map(async (server) => {
    let latest = lostPhone;
    while (command.child.exitCode === null) {
      latest = await loginAgain(on(server, phone)).catch(() => pause(200, latest));
    }
    return latest;
  });
  await command;

  for (const socket of sockets) expect(await socket.closed).toBe(STREAM_UNAUTHORIZED);
  const post = async (path: string, body: object) =>
    (await call(second.url + path, 'POST', body)).status;
  for (const client of [lostPhone, ...(await Promise.all(meanwhile))]) {
    expect((await client.send('GET', '/settings')).status).toBe(401);
  }
  expect(await post('/auth/refresh', lostPhone.signIn)).toBe(401);
  expect(await post('/auth/login', { email: phone.email, password: PASSWORD })).toBe(401);
  expect(await post('/auth/login', { email: phone.email, password })).toBe(200);
});

it('loses no acknowledged record or alarm when one server is killed in mid-run', async () => {
  const { patient, caregiver } = await registerPair(second.url);
  const before = await watch(on(first, caregiver));
  const writing = keepWriting(patient, [first, second]);
  await writing.progress();
  await first.kill();
  await writing.progress();
  const after = await watch(caregiver);
  const acknowledged = await writing.stop();

  expect(writing.failures()).toBeGreaterThan(0);
  await expectNothingLost(patient, acknowledged, () => [...before.alarmIds(), ...after.alarmIds()]);
  first = await start();
});

it('A8, A10: keeps the status of a phone that the killed server last heard, and raises one alarm', async () => {
  const caregiver = on(first, silent.caregiver);
  const watching = await watch(caregiver);
  expect(watching.patients()?.[0]?.status?.glucose?.valueMgdl).toBe(95);
  await eventually(() => expect(watching.alarms[0]?.record.data.code).toBe('phone_silent'));
  expect((await caregiver.history(silent.patient.id, 'types=alarm')).records).toHaveLength(1);
});

it('carries on, on the same sockets, when PostgreSQL crashes and restarts in mid-run', async () => {
  const { patient, caregiver } = await registerPair(first.url);
  const phones = [caregiver, await loginAgain(on(second, caregiver))];
  const sockets = await Promise.all(phones.map((phone) => watch(phone)));
  const writing = keepWriting(patient, [first, second]);
  await writing.progress();
  await postgres.halt();
  await eventually(() => expect(writing.failures()).toBeGreaterThan(0));
  await postgres.resume();
  await writing.progress();
  const acknowledged = await writing.stop();

  for (const server of [first, second]) {
    const low = alarm();
    await on(server, patient).publish(low);
    acknowledged.alarms.push(low.id);
  }
  for (const socket of sockets) await expectNothingLost(patient, acknowledged, socket.alarmIds);
});
