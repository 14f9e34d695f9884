import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  HOUR_MS,
  recordMs,
  recordPageSchema,
  recordSchema,
  type SignInReply,
  type SyncRecord,
} from '@companion/core';
import { startServer } from '@companion/server';
import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import journal from '../Server/migrations/meta/_journal.json';
import { viewOf } from './fixtures/fixture-database';
import { call, clientFor, PASSWORD, watch } from './support/client';
import { query } from './support/postgres';
import { bolus, patch, reading } from './support/records';
import { createTestStorage, type StorageOptions } from './support/server';

const FIXTURES = new URL('fixtures/', import.meta.url);
const dumps = readdirSync(FIXTURES).filter((name) => /^database-\d+\.sql$/.test(name));
const read = (name: string) => readFileSync(new URL(name, FIXTURES), 'utf8');

/** Sign-ins and waiting alarms run out with time, which a dump in the repository must not. */
const AS_IF_NEW = `
  update public.sign_ins set expires_at = now() + interval '1 day';
  update public.records set changed_at = now();`;

async function restore({ databaseUrl, dataDir }: StorageOptions, sql: string) {
  if (databaseUrl) return void (await query(databaseUrl, sql));
  const embedded = await PGlite.create(join(dataDir!, 'postgres'));
  await embedded.exec(sql);
  await embedded.close();
}

/** The mark that 0.1.0 gives a feed that ends with this record. */
const hashOf = (record: object) =>
  createHash('sha256').update(JSON.stringify(record)).digest('hex').slice(0, 16);

async function serverFrom(sql: string) {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await restore(storage, sql);
  const { url, close } = await startServer({ ...storage, timing: { graceMs: HOUR_MS } });
  onTestFinished(close);
  return url;
}

it('has a dump of the latest tables, with rows in each that lasts, and every type of record', () => {
  const sql = read(`database-${journal.entries.length}.sql`);
  const tables = [...sql.matchAll(/^CREATE TABLE (\S+)/gm)].map(([, name]) => name);
  const empty = tables.filter((name) => !sql.includes(`INSERT INTO ${name} `));
  expect(empty).toEqual(['public.removed_accounts', 'public.verifications']);
  const types = recordSchema.options.map(({ shape }) => shape.type.value);
  expect(types.filter((type) => !sql.includes(`'${type}'`))).toEqual([]);
});

it.each(dumps)('opens %s whole, and carries on from it', async (name) => {
  const { patientId, accounts } = JSON.parse(read(name.replace('.sql', '.json')));
  const url = await serverFrom(read(name) + AS_IF_NEW);

  const clients = [];
  for (const { refreshToken, view } of accounts) {
    expect(await viewOf(url, refreshToken, patientId)).toMatchObject(view);
    const credentials = { email: view.user.email, password: PASSWORD };
    const login = await call<SignInReply>(`${url}/auth/login`, 'POST', credentials);
    expect(login.body.user).toMatchObject(view.user);
    clients.push(clientFor(url, login.body));
  }

  const [patient, caregiver, former] = clients;
  // A phone that was up to date is not asked to upload everything again.
  const { cursor, records, mark = hashOf(records.at(-1)) } = accounts[0].view.pull;
  const pulled = await patient!.send('GET', `/sync/pull?since=${cursor}&mark=${mark}`);
  expect(pulled.body).toEqual({ records: [], cursor, mark, more: false });
  const next = reading();
  await patient!.push([next]);
  expect((await patient!.pull(cursor)).records).toEqual([next]);
  expect((await caregiver!.history(patientId)).records).toContainEqual(next);
  await expect(former!.history(patientId)).rejects.toThrow('access removed');
});

it('S9, S11, C2: applies today’s rules to what 0.1.0 let an account store', async () => {
  const { patientId, accounts } = JSON.parse(read('database-1.json'));
  const [real, ahead] = [patch(Date.UTC(2027, 0), { serial: 'P-1' }), bolus(Date.UTC(2098, 0))];
  const [low, ancient] = [
    reading(Date.now(), { valueMgdl: 45 }),
    reading(Date.parse('0000-01-01T00:00:00Z')),
  ];
  const rows = [real, ahead, low, ancient].map(
    (record: SyncRecord, index) => `('${patientId}', '${record.id}', '${record.type}',
      ${recordMs(record)}, ${31 + index}, ${31 + index}, now(), false, false, '${JSON.stringify(record)}')`,
  );
  const url = await serverFrom(`${read('database-1.sql')} ${AS_IF_NEW}
    insert into public.records values ${rows.join()}; update public.feeds set seq = 34;`);
  const [patient, caregiver] = await Promise.all(
    accounts.map(async ({ refreshToken }: SignInReply) =>
      clientFor(
        url,
        (await call<SignInReply>(`${url}/auth/refresh`, 'POST', { refreshToken })).body,
      ),
    ),
  );

  const [summary] = (await watch(caregiver, { changes: true, confirms: false })).patients()!;
  expect(summary).toMatchObject({
    realAccount: true,
    latestGlucose: low.data,
    patch: { serial: 'P-1' },
  });
  expect([summary!.lastBolus, summary!.recentBoluses?.length]).toEqual([undefined, 1]);
  const stamped = { id: ahead.id, data: { ...ahead.data, receivedAt: expect.any(String) } };
  expect(recordPageSchema.parse(await patient.pull('34')).records).toMatchObject([stamped]);
  const { rejected } = await patient.push([reading(Date.now(), { simulated: true })]);
  expect(rejected).toMatchObject([{ code: 'simulated' }]);
});
