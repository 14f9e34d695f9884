import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { HOUR_MS, recordSchema, type SignInReply } from '@companion/core';
import { startServer } from '@companion/server';
import { PGlite } from '@electric-sql/pglite';
import { expect, it, onTestFinished } from 'vitest';
import { viewOf } from './fixtures/fixture-database';
import { call, clientFor, PASSWORD } from './support/client';
import { query } from './support/postgres';
import { reading } from './support/records';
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

it('has a dump with rows in every table that is used, and every type of record', () => {
  const sql = read('database-1.sql');
  const tables = [...sql.matchAll(/^CREATE TABLE (\S+)/gm)].map(([, name]) => name);
  const empty = tables.filter((name) => !sql.includes(`INSERT INTO ${name} `));
  expect(empty).toEqual(['public.verifications']);
  for (const { shape } of recordSchema.options) expect(sql).toContain(`'${shape.type.value}'`);
});

it.each(dumps)('opens %s whole, and carries on from it', async (name) => {
  const { patientId, accounts } = JSON.parse(read(name.replace('.sql', '.json')));
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await restore(storage, read(name) + AS_IF_NEW);
  const { url, close } = await startServer({ ...storage, timing: { graceMs: HOUR_MS } });
  onTestFinished(close);

  const clients = [];
  for (const { refreshToken, view } of accounts) {
    expect(await viewOf(url, refreshToken, patientId)).toMatchObject(view);
    const credentials = { email: view.user.email, password: PASSWORD };
    const login = await call<SignInReply>(`${url}/auth/login`, 'POST', credentials);
    expect(login.body.user).toMatchObject(view.user);
    clients.push(clientFor(url, login.body));
  }

  const [patient, caregiver, former] = clients;
  const next = reading();
  await patient!.push([next]);
  expect((await patient!.pull(accounts[0].view.pull.cursor)).records).toEqual([next]);
  expect((await caregiver!.history(patientId)).records).toContainEqual(next);
  await expect(former!.history(patientId)).rejects.toThrow('access removed');
});
