import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import {
  HOUR_MS,
  MINUTE_MS,
  recordMs,
  recordSchema,
  toIso,
  type SignInReply,
  type SyncRecord,
} from '@companion/core';
import { expect, it } from 'vitest';
import journal from '../Server/migrations/meta/_journal.json';
import { viewOf } from './fixtures/fixture-database';
import { call, clientFor, PASSWORD, watch } from './support/client';
import { serverFrom } from './support/dump';
import { alarm, bolus, injection, patch, reading } from './support/records';

const FIXTURES = new URL('fixtures/', import.meta.url);
const dumps = readdirSync(FIXTURES).filter((name) => /^database-\d+\.sql$/.test(name));
const read = (name: string) => readFileSync(new URL(name, FIXTURES), 'utf8');

/** What grows with time, and what summaries held until the status replaced it. */
const NOT_COMPARED = ['ageMs', 'isCurrent', 'latestGlucose', 'glucoseObservedAt', 'lastBolus'];

const readAnswers = (dump: string) =>
  JSON.parse(read(dump.replace('.sql', '.json')), (key, value) =>
    NOT_COMPARED.includes(key) ? undefined : value,
  );

/** The mark that 0.1.0 gives a feed that ends with this record. */
const hashOf = (record: object) =>
  createHash('sha256').update(JSON.stringify(record)).digest('hex').slice(0, 16);

it('has a dump of the latest tables, with rows in each that lasts, and every type of record', () => {
  const sql = read(`database-${journal.entries.length}.sql`);
  const tables = [...sql.matchAll(/^CREATE TABLE (\S+)/gm)].map(([, name]) => name);
  const empty = tables.filter((name) => !sql.includes(`INSERT INTO ${name} `));
  expect(empty).toEqual(['public.removed_accounts', 'public.verifications']);
  const types = recordSchema.options.map(({ shape }) => shape.type.value);
  expect(types.filter((type) => !sql.includes(`'${type}'`))).toEqual([]);
});

it.each(dumps)('opens %s whole, and carries on from it', async (name) => {
  const { patientId, accounts } = readAnswers(name);
  const url = await serverFrom(read(name));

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

/** Opens a dump to which its release had added these records. */
async function upgradeWith(dump: string, records: SyncRecord[]) {
  const { patientId, accounts } = readAnswers(dump);
  const { cursor } = accounts[0].view.pull;
  const rows = records.map((record, index) => {
    const seq = Number(cursor) + 1 + index;
    return `('${patientId}', '${record.id}', '${record.type}', ${recordMs(record)}, ${seq}, ${seq},
      now(), false, false, '${JSON.stringify(record)}')`;
  });
  const url = await serverFrom(`${read(dump)}
    insert into public.records values ${rows.join()};
    update public.feeds set seq = seq + ${records.length};`);
  async function resume({ refreshToken }: SignInReply) {
    const reply = await call<SignInReply>(`${url}/auth/refresh`, 'POST', { refreshToken });
    return clientFor(url, reply.body);
  }
  const [patient, caregiver] = [await resume(accounts[0]), await resume(accounts[1])];
  const pulled = (await patient.pull(cursor)).records;
  const minutesOld = pulled.map(({ ageMs }) => ageMs && Math.floor(ageMs / MINUTE_MS));
  return { patient, caregiver, pulled, minutesOld };
}

it('S9, S11, C2: applies today’s rules to what 0.1.0 let an account store', async () => {
  const ancient = '0000-01-01T00:00:00Z';
  const { patient, caregiver, minutesOld } = await upgradeWith('database-1.sql', [
    patch(Date.UTC(2027, 0), { serial: 'P-1' }),
    bolus(Date.parse(ancient), { finishedAt: ancient }),
    bolus(Date.UTC(2098, 0)),
  ]);
  expect(minutesOld).toEqual([undefined, expect.any(Number), 0]);
  const watching = await watch(caregiver, { confirms: false });
  expect(watching.patients()).toMatchObject([{ realAccount: true }]);
  const { rejected } = await patient.push([reading(Date.now(), { simulated: true })]);
  expect(rejected).toMatchObject([{ code: 'simulated' }]);
});

it('C4: gives each dose of 0.2.0 the age that it had, and takes it again without a conflict', async () => {
  const ago = (minutes: number) => Date.now() - minutes * MINUTE_MS;
  const doses = [
    injection(ago(190)),
    injection(ago(-600)),
    bolus(ago(40), { finishedAt: toIso(ago(30)) }),
  ];
  const noted = [{ clockBehindMs: 3 * HOUR_MS }, { receivedAt: toIso(ago(20)) }];
  const stored = doses.map(
    (dose, at) => ({ ...dose, data: { ...dose.data, ...noted[at] } }) as SyncRecord,
  );
  const { patient, pulled, minutesOld } = await upgradeWith('database-2.sql', stored);
  expect(minutesOld).toEqual([10, 20, 30]);
  expect(pulled.map(({ data }) => data)).toEqual(doses.map(({ data }) => data));
  expect((await patient.push(doses)).rejected).toEqual([]);
});

it('relays the alarms of a 0.2.0 phone, which has no status, and ends the silence that it breaks', async () => {
  const { patient, caregiver } = await upgradeWith('database-2.sql', [reading()]);
  const low = alarm();
  await patient.publish(low);
  const messages = await caregiver.poll();
  const [summary] = messages.find((message) => message.kind === 'patients')!.patients;
  expect([summary?.monitoring, summary?.status]).toEqual(['on', undefined]);
  const { alarms } = messages.find((message) => message.kind === 'alarms')!;
  expect(alarms.map(({ record }) => record.id)).toContain(low.id);
  const silences = alarms
    .map(({ record }) => record.data)
    .filter(({ code }) => /^(phone_silent|no_reading)$/.test(code));
  expect(silences.map(({ endedAt }) => endedAt !== undefined)).toEqual([true, true, true]);
});
