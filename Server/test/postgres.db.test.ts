import { createHash } from 'node:crypto';
import { MINUTE_MS, STREAM_UNAUTHORIZED } from '@companion/core';
import { signJWT } from 'better-auth/crypto';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  call,
  clientFor,
  loginAgain,
  PASSWORD,
  registerPair,
  watch,
} from '../../tests/support/client';
import { query, startPostgres, type Postgres } from '../../tests/support/postgres';
import { alarm, reading, sensorStatus } from '../../tests/support/records';
import { resetPassword, startServer, type RunningServer } from '../src';
import { eventually } from './harness';

// These stop their database, so they start a PostgreSQL of their own.
describe.runIf(process.env.TEST_DATABASE_URL)('two servers on one PostgreSQL', () => {
  const logged: string[] = [];
  let postgres: Postgres;
  let servers: [RunningServer, RunningServer];

  beforeAll(async () => {
    postgres = await startPostgres();
    const start = () =>
      startServer({
        databaseUrl: postgres.url,
        timing: { gapMs: 0, graceMs: 0, sweepMs: 20, heartbeatMs: 100 },
        logTo: { write: (line) => void logged.push(line) },
      });
    servers = await Promise.all([start(), start()]);
  });
  afterAll(async () => {
    await Promise.all(servers.map((server) => server.close()));
    await postgres.stop();
  });

  async function pairApart() {
    const { patient, caregiver } = await registerPair(servers[0].url);
    return {
      patient,
      caregiver,
      watching: await watch(clientFor(servers[1].url, caregiver.signIn)),
    };
  }

  it('share presence, one watchdog alarm and the end of a sign-in', async () => {
    const { patient, caregiver, watching } = await pairApart();
    expect((await watch(patient)).shares()).toMatchObject([{ reachable: true }]);
    await patient.report(sensorStatus());
    await eventually(() => expect(watching.alarmIds()).toHaveLength(1));
    expect((await caregiver.history(patient.id, 'types=alarm')).records).toHaveLength(1);

    await resetPassword({ databaseUrl: postgres.url }, caregiver.email, PASSWORD);
    expect(await watching.closed).toBe(STREAM_UNAUTHORIZED);
  });

  it('relay an alarm that was stored while they were not listening', async () => {
    const { patient, watching } = await pairApart();
    await query(
      postgres.url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where query in ('listen "relay"', 'select 1')`,
    );
    const low = alarm();
    await eventually(() => patient.publish(low));
    await eventually(() => expect(watching.alarmIds()).toEqual([low.id]));
  });

  it('S5, S8: outlive a crash of the database, signing nobody out and logging no secret', async () => {
    const { patient, watching } = await pairApart();
    const low = alarm();
    const busy = Array.from({ length: 40 }, () => patient.push([reading()]).catch(() => undefined));
    await postgres.halt();
    await Promise.all(busy);
    const { url, email, signIn } = patient;
    const replies = await Promise.all([
      patient.send('POST', '/alarms', low),
      call(`${url}/auth/refresh`, 'POST', signIn),
      call(`${url}/auth/login`, 'POST', { email, password: PASSWORD }),
      call(`${url}/health`, 'GET'),
    ]);
    expect(replies.map((reply) => reply.status)).toEqual([503, 503, 503, 503]);

    await postgres.resume();
    await patient.publish(low);
    await eventually(() => expect(watching.alarmIds()).toEqual([low.id]));
    expect(logged.join()).toContain('Request failed');
    for (const secret of [email, PASSWORD, signIn.refreshToken, signIn.accessToken, 'valueMgdl']) {
      expect(logged.join()).not.toContain(secret);
    }
  });

  it('A9: owe a new sign-in the old alarms that no phone of that caregiver received', async () => {
    const { patient, caregiver, watching } = await pairApart();
    const [received, missed] = [alarm(Date.now() - MINUTE_MS), alarm()];
    await patient.publish(received);
    await eventually(async () =>
      expect((await patient.pull()).records[0]?.data).toHaveProperty('receivedBy'),
    );
    await watching.close();
    await patient.publish(missed);
    const age = `update records set changed_at = now() - interval '29 days' where user_id = $1`;
    await query(postgres.url, age, [patient.id]);

    const newPhone = await watch(await loginAgain(caregiver));
    await eventually(() => expect(newPhone.alarmIds()).toEqual([missed.id]));
  });

  it('S5: end an idle sign-in, and prolong one whose socket is open', async () => {
    const { patient, caregiver, watching } = await pairApart();
    const expire = `update sign_ins set expires_at = now() where user_id = any($1)`;
    await query(postgres.url, expire, [[patient.id, caregiver.id]]);
    const tidying = await startServer({ databaseUrl: postgres.url, timing: { presenceMs: 1 } });
    await eventually(() => expect(watching.patients()?.[0]?.monitoring).toBe('signedOut'));
    await tidying.close();
    expect((await caregiver.send('GET', '/settings')).status).toBe(200);
  });

  it('store nothing from which a token can be made', async () => {
    const { patient } = await pairApart();
    const sql = 'select token, value from sign_ins, secrets where user_id = $1';
    const [row] = await query(postgres.url, sql, [patient.id]);
    const [stored, secret] = [String(row!.token), String(row!.value)];
    const statusWith = async (proof: string) => {
      const accessToken = await signJWT({ sub: patient.id, proof }, secret);
      const client = clientFor(patient.url, { ...patient.signIn, accessToken });
      return (await client.send('GET', '/settings')).status;
    };
    const known = createHash('sha256').update(patient.signIn.refreshToken).digest('base64url');
    expect([await statusWith(known), await statusWith(stored)]).toEqual([200, 401]);
    const refresh = await call(`${patient.url}/auth/refresh`, 'POST', { refreshToken: stored });
    expect(refresh.status).toBe(401);
  });
});
