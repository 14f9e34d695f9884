import {
  BackendError,
  bootLogSchema,
  createSettings,
  createSharing,
  createSync,
  openAges,
  openRecordStore,
  type Backend,
  type SyncRecord,
} from '@companion/core';
import {
  createDice,
  createMemoryStorage,
  createVirtualTime,
  EXAMPLE_THERAPY,
  unwatchedNotifier,
} from '@companion/simulator/testing';
import { describe, expect, it, onTestFinished } from 'vitest';
import { WebSocket } from 'ws';
import { createAlertChannel } from '@/services/alert-channel.service';
import { createApi } from '@/services/api.service';
import { createBackend } from '@/services/backend.service';
import { eventually, ids, useServer } from '../Server/test/harness';
import { link, loginAgain, registerPair, watch, type Client } from './support/client';
import { alarm, bolus, carb, reading } from './support/records';
import { onThisDatabase } from './support/server';
import { useServerDatabase } from './support/server-database';

const database = useServerDatabase();
const server = useServer({ timing: { heartbeatMs: 100 } });

/** The real store, settings, sync, sharing and adapters. Its timers stand still. */
function phoneOf({ signIn }: Client, restore = false) {
  const { user } = signIn;
  const secrets = JSON.stringify({ tokens: { ...signIn, userId: user.id }, signedOut: [] });
  const vault = { read: () => secrets, write: () => undefined };
  const api = createApi({ baseUrl: server.url, vault });
  const [time, storage] = [createVirtualTime(Date.now()), createMemoryStorage()];
  const network = { loses: (): boolean => false, requests: [] as string[] };
  api.http.interceptors.response.use((reply) => {
    network.requests.push(`${reply.config.method} ${reply.config.url}`);
    if (network.loses()) throw new BackendError('unreachable', 'The reply was lost.');
    return reply;
  });
  const backend: Backend = createBackend(api);
  const channel = createAlertChannel({ api, WebSocket: WebSocket as never });

  function launch() {
    const clock = time.startPhoneClock();
    const records = openRecordStore({ storage, clock, userId: user.id });
    const settings = createSettings({ user, clock, records });
    const sync = createSync({ user, clock, records, settings, backend, channel, restore });
    const ages = openAges(clock, records.slot('boots', bootLogSchema));
    const sharing = createSharing({ records, backend, clock, ages, notifier: unwatchedNotifier });
    return { records, settings, sync, sharing };
  }

  const phone = {
    ...launch(),
    time,
    network,
    held: () => phone.records.between(['carb', 'glucose', 'bolus', 'alarm'], -Infinity, Infinity),
    restart() {
      phone.sync.stop();
      phone.sharing.stop();
      Object.assign(phone, launch());
    },
    connect() {
      onTestFinished(
        channel.subscribe((event) => {
          if (event.kind === 'shares') phone.sharing.take(event.shares);
        }),
      );
    },
  };
  return phone;
}

const onServer = async (patient: Client) => (await patient.history(patient.id)).records;

async function confirmAlarms(caregiver: Client) {
  const { body } = await caregiver.send<{ messages: { alarms?: { receipt: object }[] }[] }>(
    'GET',
    '/alerts/poll',
  );
  const receipts = body.messages.flatMap(({ alarms = [] }) => alarms.map((a) => a.receipt));
  await caregiver.send('POST', '/alerts/received', { receipts });
}

describe('a server restored from a backup', () => {
  it('S3: gets back three meals, though a caregiver’s receipts have filled their places', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const phone = phoneOf(patient);
    phone.records.putMany([alarm(), alarm(), alarm()]);
    await phone.sync.now();
    const restore = await database.backUp();
    const meals = [carb(), carb(), carb()];
    phone.records.putMany(meals);
    await phone.sync.now();

    await restore();
    await confirmAlarms(caregiver);
    await caregiver.send(
      'POST',
      `/alarms/${phone.records.newest(['alarm'], Infinity, 1)[0]!.id}/seen`,
    );
    await phone.sync.now();
    expect(ids(await onServer(patient))).toEqual(expect.arrayContaining(ids(meals)));
    expect(phone.sync.state.getState()).toMatchObject({ offline: false, unsynced: 0 });
  });

  it('S3: has a caregiver revoked again, and its settings back, once the phone connects', async () => {
    const { patient, caregiver, share } = await registerPair(server.url);
    const phone = phoneOf(patient);
    await phone.sharing.refresh();
    const restore = await database.backUp();
    await phone.sharing.revoke(share.id);
    phone.settings.saveTherapy(EXAMPLE_THERAPY);
    await phone.sync.now();

    await restore();
    await caregiver.history(patient.id);
    phone.restart();
    phone.connect();
    await eventually(() => expect(caregiver.history(patient.id)).rejects.toThrow('access removed'));
    await eventually(async () =>
      expect((await patient.send('GET', '/settings')).body).toMatchObject({ carbRatio: 10 }),
    );
  });

  it('S3: leaves the access of a caregiver who was revoked and then invited again', async () => {
    const { patient, caregiver, share } = await registerPair(server.url);
    const phone = phoneOf(patient);
    await phone.sharing.refresh();
    const restore = await database.backUp();
    await phone.sharing.revoke(share.id);
    await link(patient, caregiver);
    await phone.sharing.refresh();
    expect(phone.sharing.state.getState().people).toMatchObject([{ state: 'active' }]);

    await restore();
    phone.network.requests.length = 0;
    await phone.sharing.refresh();
    await phone.sharing.refresh();
    expect(phone.network.requests).toEqual(['get /shares', 'get /shares']);
  });

  it('A9: relays the next alarm over a socket that stayed open', async () => {
    const { patient, caregiver } = await registerPair(server.url);
    const watching = await watch(caregiver);
    const restore = await database.backUp();
    await patient.push([alarm(), alarm(), alarm()]);
    await eventually(async () =>
      expect(await database.run('select from receipts')).not.toEqual([]),
    );
    await eventually(() => expect(watching.alarmIds()).toHaveLength(3));

    await restore();
    const next = alarm();
    await patient.publish(next);
    await eventually(() => expect(watching.alarmIds()).toContain(next.id));
    await watching.close();
  });

  it.each(onThisDatabase([1, 2, 3]))(
    'S3: loses nothing that a phone holds, at any moment and in any order (seed %i)',
    async (seed) => {
      const dice = createDice(seed);
      const { patient, caregiver } = await registerPair(server.url);
      const phones = [phoneOf(patient), phoneOf(await loginAgain(patient), true)];
      for (const [index, phone] of phones.entries()) {
        const losses = createDice(10 * seed + index);
        phone.network.loses = () => losses.chance(15);
      }
      const backups = [await database.backUp()];
      /** The grams of each entry that was written, and null for one that was deleted. */
      const written = new Map<string, number | null | undefined>();
      let restores = 0;

      for (let step = 1; step <= 120; step++) {
        const phone = dice.pick(phones);
        const entry = `carb:${phones.indexOf(phone)}:${dice.int(0, 3)}`;
        const put = (record: SyncRecord) => {
          phone.records.putMany([record]);
          written.set(record.id, record.type === 'carb' ? record.data.grams : undefined);
        };
        await dice.pick<() => unknown>([
          () => put(dice.pick([reading(), bolus(), alarm()])),
          () => put(dice.pick([reading(), bolus(), alarm()])),
          () => put({ ...carb(Date.now(), { grams: step }), id: entry }),
          () => {
            phone.records.remove('carb', entry);
            if (written.has(entry)) written.set(entry, null);
          },
          () => phone.sync.now(),
          () => phone.sync.now(),
          () => phone.restart(),
          () => confirmAlarms(caregiver),
          async () => {
            if (dice.chance(50)) return backups.push(await database.backUp());
            restores++;
            // A phone's requests may be under way, so the restore falls in the middle of a sync.
            await dice.pick(backups)();
          },
        ])();
      }
      for (const phone of phones) phone.network.loses = () => false;
      for (const phone of [...phones, ...phones, ...phones]) await phone.sync.now();

      const contents = (records: SyncRecord[]) =>
        new Map(records.map((r) => [r.id, r.type === 'carb' ? r.data.grams : undefined]));
      const expected = new Map([...written].filter(([, grams]) => grams !== null));
      expect(restores).toBeGreaterThan(2);
      expect(contents(await onServer(patient))).toEqual(expected);
      for (const phone of phones) {
        expect(contents(phone.held())).toEqual(expected);
        expect(phone.sync.state.getState()).toMatchObject({ offline: false, unsynced: 0 });
      }
    },
  );
});

describe('a connected phone', () => {
  it('learns of another phone’s records and settings with no timer, and never pulls its own', async () => {
    const { patient } = await registerPair(server.url);
    const [writer, idle] = [phoneOf(patient), phoneOf(await loginAgain(patient))];
    writer.connect();
    idle.connect();
    const meal = carb();
    writer.records.putMany([meal]);
    writer.settings.saveTherapy(EXAMPLE_THERAPY);
    await writer.sync.now();
    await eventually(() => expect(ids(idle.held())).toEqual([meal.id]));
    await eventually(() => expect(idle.settings.state.getState().therapy?.carbRatio).toBe(10));

    writer.settings.saveTherapy({ ...EXAMPLE_THERAPY, carbRatio: '12' });
    await writer.sync.now();
    await eventually(() => expect(idle.settings.state.getState().therapy?.carbRatio).toBe(12));

    await writer.sync.now();
    writer.network.requests.length = 0;
    for (let count = 2; count < 5; count++) {
      writer.records.putMany([reading()]);
      writer.sync.wake();
      await eventually(() => expect(idle.held()).toHaveLength(count));
      await eventually(() => expect(writer.sync.state.getState().unsynced).toBe(0));
    }
    expect(writer.network.requests).toEqual(Array(3).fill('post /sync/push'));
  });

  it('S2: says "Not confirmed" when a revocation gets no reply, and then the truth', async () => {
    const { patient, share } = await registerPair(server.url);
    const phone = phoneOf(patient);
    await phone.sharing.refresh();
    phone.network.loses = () => true;
    const message = expect.stringMatching(/^Not confirmed/);
    expect(await phone.sharing.revoke(share.id)).toEqual({ ok: false, message });
    expect(phone.sharing.state.getState().people).toMatchObject([{ revokeUnconfirmed: true }]);

    phone.connect();
    await eventually(() => expect(phone.sharing.state.getState().people[0]?.state).toBe('revoked'));
    expect(phone.sharing.state.getState().people[0]).not.toHaveProperty('revokeUnconfirmed');
  });

  it('S2: reports a revocation as done when only its reply was lost', async () => {
    const { patient, share } = await registerPair(server.url);
    const phone = phoneOf(patient);
    await phone.sync.now();
    phone.network.loses = () => phone.network.requests.at(-1)!.startsWith('delete');
    expect((await phone.sharing.revoke(share.id)).ok).toBe(true);
  });

  it('S11: reads every other record when one that an earlier release stored is unreadable', async () => {
    const { patient } = await registerPair(server.url);
    const [good, bad] = [carb(), carb()];
    await patient.push([good, bad]);
    await database.run(`update records
      set body = replace(body::text, '"grams":45', '"grams":"x"')::json where id = '${bad.id}'`);
    for (const phone of [phoneOf(patient), phoneOf(patient, true)]) {
      await phone.sync.now();
      expect(ids(phone.held())).toEqual([good.id]);
      expect(phone.sync.state.getState()).toMatchObject({ offline: false, restoring: undefined });
    }
  });
});
