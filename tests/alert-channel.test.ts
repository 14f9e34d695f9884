import { ALARMS_PER_MESSAGE, MINUTE_MS, type AlertEvent } from '@companion/core';
import { afterEach, expect, it } from 'vitest';
import { WebSocket } from 'ws';
import { createAlertChannel } from '@/services/alert-channel.service';
import { createApi } from '@/services/api.service';
import { eventually, ids, later, useServer } from '../Server/test/harness';
import { PASSWORD, registerPair, type Client } from './support/client';
import { freePort } from './support/postgres';
import { alarm } from './support/records';

const server = useServer({ timing: { heartbeatMs: 50 } });
const stops: (() => void)[] = [];
afterEach(() => stops.splice(0).forEach((stop) => stop()));

/** The app's channel, on a network that can block sockets, or everything, or go quiet. */
async function phoneOf(
  { email }: Client,
  onEvent?: (event: AlertEvent) => void,
  waits: { silenceMs?: number; openWithinMs?: number } = {},
) {
  let secrets: string | undefined;
  const vault = { read: () => secrets, write: (text: string) => void (secrets = text) };
  const api = createApi({ baseUrl: server.url, vault });
  await api.signIn('/auth/login', { email, password: PASSWORD });

  const network = { sockets: true, requests: true, slow: false };
  const notices = { muted: false };
  const nowhere = `ws://127.0.0.1:${await freePort()}`;
  const sockets: WebSocket[] = [];
  class Socket extends WebSocket {
    constructor(url: string) {
      super(network.sockets ? url : nowhere);
      sockets.push(this);
      if (network.slow) this.once('open', () => this.pause());
    }
  }
  api.http.interceptors.request.use((request) =>
    network.requests ? request : Promise.reject(new Error('offline')),
  );
  const timing = { firstRetryMs: 10, slowestRetryMs: 40, pollMs: 30, ...waits };
  const isMuted = () => notices.muted;
  const channel = createAlertChannel({ api, isMuted, WebSocket: Socket as never, timing });
  const events: AlertEvent[] = [];
  const link = () => events.findLast((event) => event.kind === 'link')?.link;
  return {
    channel,
    network,
    notices,
    sockets,
    events,
    alarmIds: () => [...new Set(events.flatMap((e) => (e.kind === 'alarm' ? [e.record.id] : [])))],
    expectLink: (expected: string) => eventually(() => expect(link()).toBe(expected)),
    start() {
      const stop = channel.subscribe((event) => {
        events.push(event);
        onEvent?.(event);
      });
      stops.push(stop);
      return stop;
    },
  };
}

const receivedIds = async (patient: Client) =>
  ids((await patient.pull()).records.filter(({ data }) => 'receivedBy' in data));

it('carries an alarm from one phone to another, with no token in the address', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const [sender, receiver] = await Promise.all([phoneOf(patient), phoneOf(caregiver)]);
  const stop = receiver.start();
  const low = alarm();
  await sender.channel.register('installation');
  await sender.channel.publish(low);
  await eventually(async () => expect(await receivedIds(patient)).toEqual([low.id]));
  expect(receiver.events[0]?.kind).toBe('patients');
  expect(new URL(receiver.sockets[0]!.url).search).toBe('');
  await expect(receiver.channel.publish(low)).rejects.toMatchObject({ failure: 'forbidden' });

  stop();
  await eventually(async () =>
    expect((await patient.send('GET', '/shares')).body).toMatchObject([{ reachable: false }]),
  );
});

it.each([true, false])('A11: a muted phone is not reachable (socket: %s)', async (open) => {
  const { patient, caregiver } = await registerPair(server.url);
  const phone = await phoneOf(caregiver);
  phone.network.sockets = open;
  phone.start();
  for (const muted of [false, true, false]) {
    phone.notices.muted = muted;
    const low = alarm();
    await patient.push([low]);
    await eventually(async () => {
      expect((await patient.send('GET', '/shares')).body).toMatchObject([{ reachable: !muted }]);
      expect(phone.alarmIds()).toContain(low.id);
    });
  }
});

it('A9: polls while no socket opens, says when nothing answers, and loses nothing', async () => {
  const { patient, caregiver } = await registerPair(server.url);
  const phone = await phoneOf(caregiver);
  phone.start();
  await phone.expectLink('socket');

  Object.assign(phone.network, { sockets: false, requests: false });
  phone.sockets.at(-1)!.terminate();
  await phone.expectLink('down');
  const missed = Array.from({ length: ALARMS_PER_MESSAGE + 1 }, () => alarm());
  await patient.push(missed);

  phone.network.requests = true;
  await phone.expectLink('polling');
  await eventually(async () => expect(await receivedIds(patient)).toHaveLength(missed.length));
  expect(phone.alarmIds().sort()).toEqual(ids(missed).sort());
  phone.network.sockets = true;
  await phone.expectLink('socket');
});

it.each([true, false])('A9: repeats only what the handler failed on (socket: %s)', async (open) => {
  const { patient, caregiver } = await registerPair(server.url);
  const [refused, next] = [alarm(), alarm()];
  let storageFull = true;
  const phone = await phoneOf(caregiver, (event) => {
    const fails = event.kind !== 'alarm' || event.record.id === refused.id;
    if (storageFull && fails) throw new Error('Storage is full.');
  });
  phone.network.sockets = open;
  await patient.push([refused, next]);
  phone.start();
  await eventually(async () => expect(await receivedIds(patient)).toEqual([next.id]));
  storageFull = false;
  await eventually(async () => expect(await receivedIds(patient)).toHaveLength(2));
});

it('polls while a socket is late, and still takes that socket when it opens', async () => {
  const { caregiver } = await registerPair(server.url);
  const phone = await phoneOf(caregiver, undefined, { openWithinMs: 20 });
  phone.network.slow = true;
  phone.start();
  await phone.expectLink('polling');
  await eventually(() => expect(phone.sockets[0]?.isPaused).toBe(true));
  phone.sockets[0]!.resume();
  await phone.expectLink('socket');
  expect(phone.sockets).toHaveLength(1);
});

it('replaces a socket that has gone quiet, though its token has expired meanwhile', async () => {
  const { caregiver } = await registerPair(server.url);
  const phone = await phoneOf(caregiver, undefined, { silenceMs: 500 });
  phone.start();
  await phone.expectLink('socket');
  await later(20 * MINUTE_MS, async () => {
    const quiet = phone.sockets.at(-1)!;
    quiet.pause();
    await eventually(() => expect(phone.sockets.at(-1)).not.toBe(quiet));
    phone.events.length = 0;
    await phone.expectLink('socket');
    quiet.terminate();
  });
});
