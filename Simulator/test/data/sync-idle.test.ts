import {
  ACCESS_TOKEN_SECONDS,
  DAY_MS,
  describeRejection,
  HOUR_MS,
  MINUTE_MS,
  SECOND_MS,
  toIso,
  type AccountVersion,
  type AlertChannel,
  type Backend,
} from '@companion/core';
import { expect, it } from 'vitest';
import { createSimulatedSensor } from '../../src';
import { advertisementOf, createRig, offlineBackend, offlineChannel } from '../../src/testing';
import { benchFor } from '../pump/bench';

/** The whole engine, on a server that tells of its changes with each heartbeat. */
function connectedRig() {
  const requests: string[] = [];
  const server = { isUp: true, rejects: false };
  let tell: (version: AccountVersion | undefined) => void = () => undefined;
  async function request<T>(name: string, answer: () => T): Promise<T> {
    await Promise.resolve();
    requests.push(name);
    return server.isUp ? answer() : (offlineBackend.cursor() as Promise<never>);
  }
  const backend: Backend = {
    ...offlineBackend,
    getSettings: () => request('settings', () => rig.server.settingsOf(rig.server.patient)),
    putSettings: (body) => request('save', () => rig.server.saveSettings(rig.server.patient, body)),
    pull: (since) =>
      request('pull', () => ({ ...rig.server.pull(since), mark: rig.server.cursor() })),
    push: (records, from) =>
      request('push', () => {
        const code = 'accountFull' as const;
        const rejected = records.map(({ id }) => ({ id, code, reason: 'quota exceeded' }));
        if (server.rejects) return { accepted: [], rejected };
        const hadAll = Number(from?.cursor) === Number(rig.server.cursor());
        const reply = rig.server.push(records);
        const mark = rig.server.cursor();
        return { ...reply, mark, cursor: hadAll ? mark : undefined };
      }),
  };
  const channel: AlertChannel = {
    ...offlineChannel,
    register: () => Promise.resolve(),
    onAccountVersion(listener) {
      tell = listener;
      return () => undefined;
    },
  };
  const rig = createRig(1, { backend, channel });
  (function beat() {
    tell(server.isUp ? { mark: rig.server.cursor(), settings: '' } : undefined);
    rig.time.clock.after(10 * SECOND_MS, beat);
  })();
  return { rig, requests, server };
}

it('makes under 700 requests in an idle day with a patch, a program and a sensor', async () => {
  const { rig, requests } = connectedRig();
  const sensor = createSimulatedSensor({ serial: 'SIM-S1', clock: rig.time.clock });
  rig.radio.add(sensor);
  await rig.radio.open();
  await rig.time.until(rig.engine.glucose.pair('sensor', advertisementOf(sensor)));
  const bench = benchFor(rig);
  bench.settings({});
  await bench.pair();
  await bench.runProgram({ 0: '1' });
  await rig.time.advance(HOUR_MS);

  requests.length = 0;
  await rig.time.advance(DAY_MS);
  const types = [...rig.server.records.values()].map(({ type }) => type);
  expect(types.filter((type) => type === 'glucose').length).toBeGreaterThan(288);
  expect(types.filter((type) => type === 'basalSpan').length).toBeGreaterThan(47);
  const refreshes = DAY_MS / (ACCESS_TOKEN_SECONDS * SECOND_MS);
  expect(requests.length + refreshes).toBeLessThan(700);
});

it('shows that it is offline when the server goes silent, with when it was last in step', async () => {
  const { rig, server } = connectedRig();
  await rig.time.advance(30 * MINUTE_MS);
  server.isUp = false;
  await rig.time.advance(11 * SECOND_MS);
  const { offline, lastSyncAtMs } = rig.engine.sync.state.getState();
  expect(offline).toBe(true);
  expect(rig.time.clock.wallMs() - lastSyncAtMs!).toBeLessThan(2 * MINUTE_MS);
});

it('asks the server, and so learns its time, within a minute of the clock being set back', async () => {
  const { rig, requests } = connectedRig();
  await rig.time.advance(5 * MINUTE_MS);
  requests.length = 0;
  rig.time.phone.skewMs = -HOUR_MS;
  await rig.time.advance(MINUTE_MS);
  expect(requests).toEqual(['settings', 'pull']);
});

it('puts a rejection into a patient’s words, also one that holds the server’s own', async () => {
  const { rig, server } = connectedRig();
  server.rejects = true;
  rig.engine.records.put('carb', 'meal', { grams: 5, takenAt: toIso(rig.time.clock.wallMs()) });
  await rig.time.advance(SECOND_MS);
  const { rejected } = rig.engine.records.find('carb', 'meal')!;
  expect(describeRejection(rejected!)).toMatch(/^This account is full\./);
  expect(describeRejection('data.grams: Too big')).toMatch(/^The server could not read/);
});

it('says that a restore has failed, for as long as it has', async () => {
  const rig = createRig(1, { restore: true });
  await rig.time.advance(SECOND_MS);
  expect(rig.engine.sync.state.getState().restoring).toEqual({ records: 0, failed: true });
  rig.network.setOnline(true);
  await rig.time.advance(15 * SECOND_MS);
  expect(rig.engine.sync.state.getState().restoring).toBeUndefined();
});
