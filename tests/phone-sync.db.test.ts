import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import {
  BackendError,
  createAccount,
  createSettings,
  createSync,
  DAY_MS,
  MINUTE_MS,
  openRecordStore,
  RECORD_TYPES,
  recordMs,
  toIso,
  toWire,
  versionRank,
  type Backend,
  type PatientEngine,
  type SyncRecord,
} from '@companion/core';
import {
  createDice,
  createMemoryStorage,
  createVirtualTime,
  EXAMPLE_THERAPY,
  offlineChannel,
  unwatchedNotifier,
} from '@companion/simulator/testing';
import { afterAll, afterEach, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApi } from '@/services/api.service';
import { createBackend } from '@/services/backend.service';
import { clientFor, PASSWORD, register, type Client } from './support/client';
import { alarm, bolus, carb, reading, sensor } from './support/records';
import { onThisDatabase, startTestServer } from './support/server';

let server: Awaited<ReturnType<typeof startTestServer>>;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
afterEach(() => void vi.useRealTimers());

/** The real account, store, settings, sync and adapters. Its timers stand still. */
function createPhone() {
  const time = createVirtualTime(Date.now());
  const storage = createMemoryStorage();
  const network = { loses: () => false };
  const keychain = { text: undefined as string | undefined };
  const vault = {
    read: () => keychain.text,
    write: (text: string) => void (keychain.text = text),
  };
  const lossy =
    <A extends unknown[], R>(call: (...args: A) => Promise<R>) =>
    async (...args: A) => {
      const lost = new BackendError('unreachable', 'Lost');
      if (network.loses()) throw lost;
      const reply = await call(...args);
      if (network.loses()) throw lost;
      return reply;
    };

  function launch() {
    const clock = time.startPhoneClock();
    const real = createBackend(createApi({ baseUrl: server.url, vault }));
    const backend: Backend = {
      ...real,
      push: lossy(real.push),
      pull: lossy(real.pull),
      history: lossy(real.history),
      getSettings: lossy(real.getSettings),
      putSettings: lossy(real.putSettings),
    };
    const account = createAccount({
      storage,
      clock,
      backend,
      channel: offlineChannel,
      notifier: unwatchedNotifier,
      startEngine(user, { restore }) {
        const records = openRecordStore({ storage, clock, userId: user.id });
        const settings = createSettings({ user, clock, records });
        const sync = createSync({ user, clock, records, settings, backend, restore });
        const pump = { state: { getState: () => ({ boluses: [] }) } };
        const glucose = { state: { getState: () => ({}) } };
        const parts = { role: user.role, user, records, settings, sync, pump, glucose };
        return { ...parts, wake: sync.wake, stop: sync.stop } as unknown as PatientEngine;
      },
    });
    return { account, backend };
  }

  let app = launch();
  const engine = () => app.account.state.getState().engine!;
  return {
    time,
    network,
    keychain,
    engine,
    app: () => app,
    sync: () => engine().sync.now(),
    records: () => sorted(engine().records.between(RECORD_TYPES, -Infinity, Infinity).map(toWire)),
    async signIn({ email }: Client) {
      expect(await app.account.signIn({ email, password: PASSWORD })).toEqual({ ok: true });
    },
    restart() {
      engine().stop();
      app = launch();
    },
  };
}

function sorted(records: SyncRecord[]) {
  return records.sort((a, b) => (a.id < b.id ? -1 : 1));
}

async function serverRecords(client: Client) {
  const records: SyncRecord[] = [];
  for (let page = await client.pull(); ; page = await client.pull(page.cursor)) {
    records.push(...page.records.map(toWire));
    if (!page.more) return sorted(records);
  }
}

async function signedInPhone(client: Client) {
  const phone = createPhone();
  await phone.signIn(client);
  await phone.sync();
  return phone;
}

describe('two phones on one account', () => {
  it.each(
    onThisDatabase([
      [1, 4],
      [2, 4],
      [3, 4],
      [4, 20],
    ]),
  )(
    'S3: end equal to the server after lost replies, restarts and concurrent pushes (seed %i, clocks up to %i min ahead)',
    async (seed, aheadMin) => {
      const dice = createDice(seed);
      const client = await register(server.url, 'patient');
      const phones = [await signedInPhone(client), await signedInPhone(client)];
      for (const [index, phone] of phones.entries()) {
        const losses = createDice(seed * 10 + index);
        phone.network.loses = () => losses.chance(15);
      }
      const nowMs = Date.now();
      const written = new Map<string, SyncRecord[]>();

      function act(phone: (typeof phones)[number], step: number) {
        const { records, settings } = phone.engine();
        const own = `${phones.indexOf(phone)}:${dice.int(0, 9)}`;
        const entry = `carb:${dice.int(0, 9)}`;
        const atMs = nowMs - dice.int(0, 3) * DAY_MS;
        const stop = records.subscribe((changes) => {
          for (const { record } of changes) {
            written.set(record.id, [...(written.get(record.id) ?? []), toWire(record)]);
          }
        });
        dice.pick([
          () => records.put('glucose', `g:${own}:${step}`, reading(atMs).data),
          () => records.put('bolus', `b:${own}`, bolus(nowMs, { deliveredU: step / 100 }).data),
          () => records.put('alarm', `a:${own}`, alarm(nowMs, { valueMgdl: step }).data),
          () => records.put('carb', entry, carb(atMs, { grams: step }).data),
          () => records.put('carb', entry, carb(atMs, { grams: step + 0.5 }).data),
          () => records.remove('carb', entry),
          () => settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: `${dice.int(2, 150)}` }),
          () => settings.setGlucoseUnit(dice.pick(['mg/dL', 'mmol/L'] as const)),
          () => (phone.time.phone.skewMs = dice.int(-20, aheadMin) * MINUTE_MS),
        ])();
        stop();
      }

      for (let step = 0; step < 200; step += 5) {
        const requests = phones.map((phone) => phone.sync());
        for (let n = 0; n < 5; n += 1) {
          const phone = dice.pick(phones);
          act(phone, step + n);
          // Lets requests get under way, so that edits and restarts fall in the middle of them.
          await new Promise(setImmediate);
          if (dice.chance(8)) phone.restart();
        }
        await Promise.all(requests);
      }
      for (const phone of phones) phone.network.loses = () => false;
      for (const phone of [...phones, ...phones, ...phones]) await phone.sync();

      const held = await serverRecords(client);
      expect(held.map((record) => record.id)).toEqual([...written.keys()].sort());
      for (const record of held) {
        const versions = written.get(record.id)!;
        if (record.type === 'carb' && aheadMin > 5) {
          // The server dates these as they arrive, so the order of the requests picks the winner.
          expect(versions).toContainEqual({ ...record, updatedAt: expect.any(String) });
          continue;
        }
        const topRank = Math.max(...versions.map(versionRank));
        const winners = versions.filter((version) => versionRank(version) === topRank);
        expect(winners).toContainEqual(withoutAudience(record));
      }
      const standing = (await client.send<{ glucoseUnit: string }>('GET', '/settings')).body;
      for (const phone of [...phones, await signedInPhone(client)]) {
        const { sync, settings } = phone.engine();
        const { therapy, glucoseUnit } = settings.state.getState();
        expect(phone.records()).toEqual(held.filter((record) => !record.deleted));
        expect(sync.state.getState()).toMatchObject({ offline: false, unsynced: 0 });
        expect(standing).toMatchObject({ ...therapy, glucoseUnit });
      }
    },
  );

  function withoutAudience(record: SyncRecord) {
    return { ...record, data: { ...record.data, receivedBy: undefined } };
  }

  it('announces on one a change of settings made on the other', async () => {
    const client = await register(server.url, 'patient');
    const first = await signedInPhone(client);
    first.engine().settings.saveTherapy(EXAMPLE_THERAPY);
    await first.sync();
    const second = await signedInPhone(client);
    second.time.phone.skewMs = -DAY_MS;
    second.engine().settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    await second.sync();
    await first.sync();
    const news = [first, second].map((one) => one.engine().settings.state.getState());
    expect(news.map((state) => state.changedElsewhere)).toEqual([
      ['Carb ratio changed from 10 to 12 g/U.'],
      [],
    ]);
  });

  it('takes later changes to entries that it wrote while its clock was a year ahead', async () => {
    const client = await register(server.url, 'patient');
    const phone = await signedInPhone(client);
    const [kept, removed] = [carb(), carb()];
    phone.time.phone.skewMs = 365 * DAY_MS;
    phone.engine().records.putMany([kept, removed]);
    await phone.sync();
    const updatedAt = toIso(Date.now() + 1);
    const edited = { ...kept, updatedAt, data: { ...kept.data, grams: 5 } };
    await client.push([edited, { ...removed, updatedAt, deleted: true }]);
    await phone.sync();
    expect(phone.records()).toEqual([edited]);
  });

  it('D11: restores a long history newest first, with what changed meanwhile', async () => {
    const client = await register(server.url, 'patient');
    const nowMs = Date.now();
    const history = Array.from({ length: 2500 }, (_, n) => reading(nowMs - n * 5 * MINUTE_MS));
    const meal = carb(nowMs);
    await client.push([meal, sensor(nowMs - 99 * DAY_MS)]);
    for (let n = 0; n < history.length; n += 500) await client.push(history.slice(n, n + 500));

    const phone = createPhone();
    phone.network.loses = () => (phone.engine().sync.state.getState().restoring?.records ?? 0) > 0;
    await phone.signIn(client);
    await phone.sync();
    expect(phone.engine().records.all('device')).toHaveLength(1);
    const [oldest] = phone.engine().records.between(['glucose', 'carb'], -Infinity, Infinity);
    expect(recordMs(oldest!)).toBe(nowMs - 998 * 5 * MINUTE_MS);

    await client.push([bolus(nowMs), { ...meal, deleted: true, updatedAt: toIso(nowMs + 1) }]);
    phone.network.loses = () => false;
    phone.restart();
    expect(phone.engine().sync.state.getState().restoring).toEqual({ records: 1000 });
    await phone.sync();
    expect(phone.engine().sync.state.getState().restoring).toBeUndefined();
    expect(phone.records()).toEqual((await serverRecords(client)).filter((one) => !one.deleted));
  });
});

describe('a server restored from a backup', () => {
  it.each([
    ['is behind the phone’s cursor', 1],
    ['has since passed the phone’s cursor', 9],
  ])('gets back what it lost, and hides nothing, when it %s', async (_, newCount) => {
    // An account that holds only the first records is what a restored one looks like to the phone.
    const [client, restored] = [
      await register(server.url, 'patient'),
      await register(server.url, 'patient'),
    ];
    const phone = await signedInPhone(client);
    const { records } = phone.engine();
    const [edited, removed] = [carb(), carb()];
    records.putMany([edited, removed, reading(Date.now() - 9 * DAY_MS)]);
    await phone.sync();
    await restored.push((await client.pull()).records);
    records.putMany([bolus(), reading(), { ...edited, data: { ...edited.data, grams: 5 } }]);
    records.remove('carb', removed.id);
    await phone.sync();
    const lost = await serverRecords(client);

    const added = Array.from({ length: newCount }, () => carb());
    await restored.push(added);
    const tokens = { ...restored.signIn, userId: client.id };
    phone.keychain.text = JSON.stringify({ tokens, signedOut: [] });
    phone.restart();
    await phone.sync();

    const all = sorted([...lost, ...added]);
    expect(await serverRecords(restored)).toEqual(all);
    expect(phone.records()).toEqual(all.filter((record) => !record.deleted));
    expect(phone.engine().sync.state.getState()).toMatchObject({ offline: false, unsynced: 0 });
  });
});

describe('signing in', () => {
  it('S5: carries on when the access token has expired', async () => {
    const phone = await signedInPhone(await register(server.url, 'patient'));
    const before = phone.keychain.text;
    vi.useFakeTimers({ toFake: ['Date', 'performance'], now: Date.now() + 16 * MINUTE_MS });
    phone.engine().records.put('carb', 'c', carb().data);
    await phone.sync();
    expect(phone.engine().sync.state.getState()).toMatchObject({ offline: false, unsynced: 0 });
    expect(phone.keychain.text).not.toBe(before);

    // From then on it knows when a token runs out, and makes no request that would be refused.
    const statuses: number[] = [];
    const note = (event: unknown) =>
      void statuses.push((event as { response: { statusCode: number } }).response.statusCode);
    subscribe('http.server.response.finish', note);
    vi.advanceTimersByTime(16 * MINUTE_MS);
    await phone.sync();
    unsubscribe('http.server.response.finish', note);
    expect(new Set(statuses)).toEqual(new Set([200]));
  });

  it('S4, S5: keeps records through an ended sign-in, and gives them to no other account', async () => {
    const [client, other] = [
      await register(server.url, 'patient'),
      await register(server.url, 'patient'),
    ];
    const phone = await signedInPhone(client);
    const { tokens } = JSON.parse(phone.keychain.text!);
    await clientFor(server.url, { ...client.signIn, ...tokens }).logout();
    phone.engine().records.put('carb', 'c', carb().data);
    await phone.sync();
    expect(phone.app().account.state.getState().signIn).toBe('ended');

    await phone.signIn(other);
    await phone.sync();
    expect([phone.records(), await serverRecords(other)]).toEqual([[], []]);
    await phone.app().account.signOut();
    await phone.signIn(client);
    await phone.sync();
    expect(await serverRecords(client)).toMatchObject([{ id: 'c' }]);
  });
});

it('reads the server’s answers to sharing, and tells its refusals apart', async () => {
  const [patient, caregiver] = [
    await register(server.url, 'patient'),
    await register(server.url, 'caregiver'),
  ];
  const [mine, theirs] = [
    (await signedInPhone(patient)).app().backend,
    (await signedInPhone(caregiver)).app().backend,
  ];
  const share = await theirs.redeem((await mine.invite(caregiver.email)).code);
  expect(await mine.shares()).toMatchObject([{ id: share.id, state: 'active' }]);
  const warning = { ...alarm(), id: 'glucose_very_low:a/b?c' };
  await mine.push([warning, carb()]);
  expect(await theirs.markSeen(warning.id, patient.id)).toMatchObject({ seenBy: [caregiver.id] });
  const query = { types: ['alarm' as const, 'bolus' as const], from: toIso(0), limit: 5 };
  expect((await theirs.history(patient.id, query)).records).toMatchObject([{ id: warning.id }]);

  await mine.revoke(share.id);
  const removed = { failure: 'forbidden', message: 'access removed' };
  await expect(theirs.history(patient.id, {})).rejects.toMatchObject(removed);
  const failures = [];
  for (let n = 0; n < 6; n += 1)
    failures.push(await theirs.redeem('000000').catch((e) => e.failure));
  expect([failures[0], failures[5]]).toEqual(['refused', 'throttled']);
});
