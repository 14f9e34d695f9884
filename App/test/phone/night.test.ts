import { BackendError, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import { createWorld } from '@companion/simulator';
import {
  advertisementOf,
  createDice,
  createMemoryStorage,
  offlineBackend,
  offlineChannel,
  PATIENT,
} from '@companion/simulator/testing';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { audible, staysAwake } from './fake-audio';
import { installPhone, IOS, pressButton, type Phone } from './fake-phone';

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

/** Starts the app as the system does, with no screen, on a phone that is locked and on Silent. */
async function launch(os: Phone['os'], publish = offlineChannel.publish) {
  const phone = installPhone(os, 36);
  phone.appState = 'background';
  phone.volumes.ringer = 0;
  phone.android.granted = true;
  phone.ios.status = IOS.AUTHORIZED;
  const { clock } = await import('@/services/clock.service');
  const random = createDice(1);
  const world = createWorld({ clock, random });
  const signedIn = JSON.stringify({ user: PATIENT, signIn: 'valid', restore: false });
  const storage = createMemoryStorage(new Map([['signed-in', signedIn]]));
  vi.doMock('expo-network', () => ({ addNetworkStateListener: vi.fn() }));
  vi.doMock('@/services/storage.service', () => ({ createStorage: () => storage }));
  vi.doMock('@/services/radio.service', () => ({ createRadio: () => world.radio }));
  vi.doMock('@/services/random.service', () => ({ random }));
  vi.doMock('@/services/screen-lock.service', () => ({ screenLock: undefined }));
  vi.doMock('@/services/server-url', () => ({ serverUrl: vi.fn() }));
  vi.doMock('@/services/vault.service', () => ({ createVault: vi.fn() }));
  vi.doMock('@/services/api.service', () => ({ createApi: vi.fn() }));
  vi.doMock('@/services/backend.service', () => ({ createBackend: () => offlineBackend }));
  vi.doMock('@/services/alert-channel.service', () => ({
    createAlertChannel: () => ({ ...offlineChannel, publish }),
  }));
  const account = await (await import('@/services/engine.service')).startEngine();
  const engine = account.state.getState().engine as PatientEngine;
  await world.radio.open();
  void engine.glucose.pair('sensor', advertisementOf(world.sensor));
  await pass(2000);
  world.sensor.setPaused(true);
  const read = (mgdl: number) => (world.sensor.send(mgdl), pass(2 * SECOND_MS));
  return { phone, world, engine, read };
}

const sounded = (phone: Phone) =>
  [...phone.tray.values()].filter((shown) => shown.sounded).map(({ content }) => content.title);

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe.each(['android', 'ios'] as const)('with no screen, on %s', (os) => {
  it('A13: a 50 starts the siren, the notification’s button stops it, and it is back in 15 minutes', async () => {
    const { phone, read } = await launch(os);
    await read(50);
    expect(audible(phone)).toEqual(['warning']);

    pressButton(phone, 'Acknowledge');
    for (const waitMs of [5 * MINUTE_MS, 5 * MINUTE_MS, 5 * MINUTE_MS - 10 * SECOND_MS]) {
      expect(audible(phone)).toEqual([]);
      await pass(waitMs);
      await read(50);
    }
    expect(audible(phone)).toEqual([]);
    await pass(5 * SECOND_MS);
    expect(audible(phone)).toEqual(['warning']);
  });

  it('A13: if playing is refused, the notification sounds and readiness says so', async () => {
    const { phone, read } = await launch(os);
    const { readinessStore } = await import('@/stores/readiness.store');
    phone.volumes.ringer = 1;
    phone.audio.fails = true;
    await read(50);
    expect([audible(phone), sounded(phone)]).toEqual([[], [expect.stringContaining('Very low')]]);
    expect(readinessStore.getState().readiness?.banner?.title).toBe(
      'An alarm’s sound did not play',
    );
  });
});

describe('A13: a patient’s iPhone that hears no device', () => {
  /** Whole minutes to the next sound. A suspended app runs no timer, so it must stay awake. */
  async function minutesToSound(phone: Phone) {
    let seconds = 0;
    for (; audible(phone).length === 0 && seconds < 3600; seconds++) {
      expect(staysAwake(phone)).toBe(true);
      await pass(SECOND_MS);
    }
    return [Math.round(seconds / 60), ...audible(phone)];
  }

  it('chimes for the missing reading', async () => {
    const { phone, world, read } = await launch('ios');
    await read(120);
    world.radio.setFaults(world.sensor.serial, { outOfRange: true });
    expect(await minutesToSound(phone)).toEqual([20, 'caution']);
  });

  it('calls back for an answered low', async () => {
    const { phone, read } = await launch('ios');
    await read(50);
    pressButton(phone, 'Acknowledge');
    expect(await minutesToSound(phone)).toEqual([15, 'warning']);
  });
});

it('A9: without the silence, an iPhone stays awake until an alarm is sent, through a failed attempt', async () => {
  vi.stubEnv('EXPO_PUBLIC_IOS_KEEP_ALIVE', '0');
  let attempts = 0;
  const { phone, read } = await launch('ios', async () => {
    await new Promise((resolve) => setTimeout(resolve, 8 * SECOND_MS));
    if (++attempts === 1) throw new BackendError('unreachable', 'No answer.');
  });
  await read(62);
  while (attempts < 2) {
    expect(staysAwake(phone)).toBe(true);
    await pass(SECOND_MS);
  }
  expect(staysAwake(phone)).toBe(false);
});

it('A4: on Android a warning’s notification sounds even on the heels of a caution’s', async () => {
  const { phone, world, read } = await launch('android');
  world.sensor.send(62);
  await pass(200);
  await read(50);
  expect(sounded(phone)).toContainEqual(expect.stringContaining('Very low'));
});

it('A7: an iPhone’s 64 bookings repeat a blocked patch’s warning all night', async () => {
  const { phone, world, engine } = await launch('ios');
  const { patch } = world;
  void engine.pump.pair(advertisementOf(patch));
  await pass(5 * SECOND_MS);
  patch.occlude();
  await pass(5 * SECOND_MS);
  const { id } = engine.alerts.state.getState().takeover!;
  const minutes = [...phone.booked.values()]
    .filter(({ content }) => content.data.alarmId === id)
    .map(({ trigger }) => Math.round(trigger!.seconds! / 60))
    .sort((a, b) => a - b);
  expect(phone.booked.size).toBeLessThanOrEqual(64);
  expect([minutes[0], minutes.at(-1)]).toEqual([5, 5 + 12 * 60]);
  expect(
    Math.max(...minutes.map((at, index) => at - (minutes[index - 1] ?? 0))),
  ).toBeLessThanOrEqual(60);
});
