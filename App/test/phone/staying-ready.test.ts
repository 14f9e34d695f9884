import type { AccountState } from '@companion/core';
import { createWorld } from '@companion/simulator';
import {
  advertisementOf,
  createDice,
  createRig,
  EXAMPLE_THERAPY,
} from '@companion/simulator/testing';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { pauseAllPlayers, staysAwake } from './fake-audio';
import { installPhone, IOS, runTask, setAppState, type Phone } from './fake-phone';

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

async function launch(
  role: 'patient' | 'caregiver',
  prepare?: (phone: Phone) => void,
  os: Phone['os'] = 'android',
) {
  const phone = installPhone(os);
  phone.android.granted = true;
  phone.ios.status = IOS.AUTHORIZED;
  prepare?.(phone);
  const { isMuted, readinessStore, refreshReadiness, watchReadiness } =
    await import('@/stores/readiness.store');
  const alerts = { state: createStore(() => ({ link: 'socket' })), rebook: vi.fn() };
  const sharing = { state: createStore(() => ({ shares: [{ state: 'active' }], current: true })) };
  const care = { state: createStore(() => ({ patients: [{}] })) };
  const { clock } = await import('@/services/clock.service');
  const world = createWorld({ clock, random: createDice(1) });
  const patient = createRig(1, { clock, radio: world.radio }).engine;
  const engine = { ...patient, role, alerts, sharing, care } as unknown as AccountState['engine'];
  const state = createStore<AccountState>(() => ({ signIn: 'none' }));
  // As in the app, where the account has loaded before anything watches it.
  const watch = (start?: AccountState['engine']) => {
    state.setState({ engine: start });
    if (!isWatching) watchReadiness({ state });
    isWatching = true;
    return pass();
  };
  let isWatching = false;
  return {
    world,
    patient,
    care,
    problems: () =>
      readinessStore
        .getState()
        .readiness!.checks.filter(({ state }) => state === 'problem')
        .map(({ title }) => title),
    async pairSensor() {
      await world.radio.open();
      void patient.glucose.pair('sensor', advertisementOf(world.sensor));
      await pass(2000);
      world.sensor.setPaused(true);
    },
    phone,
    alerts,
    isMuted,
    refreshReadiness,
    banner: () => readinessStore.getState().readiness?.banner?.id,
    signIn: () => watch(engine),
    signOut: () => watch(),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllEnvs();
});

describe('the background service', () => {
  it('runs for a caregiver until sign-out, started once', async () => {
    const { phone, signIn, signOut, banner } = await launch('caregiver');
    await signIn();
    setAppState(phone, 'active');
    await pass(10_000);
    expect(phone.service).toMatchObject({ types: ['specialUse'], tasksRunning: 1 });
    expect(banner()).toBeUndefined();
    await signOut();
    expect(phone.service.tasksRunning).toBe(0);
  });

  it('runs for a patient as a connected device, whether or not Bluetooth is allowed', async () => {
    const { phone, signIn } = await launch('patient');
    await signIn();
    expect(phone.service).toMatchObject({ types: ['connectedDevice'], tasksRunning: 1 });
  });

  it.each(['quietly', 'loudly'] as const)(
    'A11: reports a start refused %s, and retries',
    async (how) => {
      const app = await launch('patient', (phone) => (phone.service.refuses = how));
      await app.signIn();
      await pass(5000);
      expect(app.banner()).toBe('background');
      app.phone.service.refuses = '';
      await app.refreshReadiness();
      await pass();
      expect(app.banner()).toBeUndefined();
      expect(app.phone.service.tasksRunning).toBe(1);
    },
  );

  it('ends when Android starts it after a restart and nobody is signed in', async () => {
    const { phone, signOut } = await launch('patient', (phone) => (phone.appState = 'background'));
    runTask(phone, 'alarms');
    await signOut();
    expect(phone.service.tasksRunning).toBe(0);
  });

  it('A10: shows glucose, its time and active insulin, and never an old value', async () => {
    vi.setSystemTime(new Date(2027, 0, 6, 14, 5));
    const { phone, world, patient, signIn, signOut, pairSensor } = await launch('patient');
    await signIn();
    expect(phone.standing).toEqual(['No current glucose', 'Active insulin is not known']);
    await patient.settings.saveTherapy(EXAMPLE_THERAPY);
    await pairSensor();
    world.sensor.send(120, { rateMgdlPerMin: -1.5 });
    await pass(15 * 60_000);
    expect(phone.standing).toEqual(['120 mg/dL ↘ at 14:05 (simulated)', 'Active insulin 0.00 U']);
    await pass(1000);
    expect(phone.standing[0]).toBe('No current glucose');
    await signOut();
    await pass(60_000);
    expect(phone.standing).toEqual([]);
  });

  it('carries on when Android restarts it with no screen, before the account has loaded', async () => {
    const { phone, signIn } = await launch('patient', (phone) => (phone.appState = 'background'));
    runTask(phone, 'alarms');
    await pass();
    await signIn();
    expect(phone.service).toMatchObject({ types: [], tasksRunning: 1 });
  });
});

describe('a caregiver’s iPhone', () => {
  it('A11: stays awake while a patient is linked, without turning other audio down', async () => {
    const { phone, care, signIn, signOut, banner, isMuted } = await launch(
      'caregiver',
      undefined,
      'ios',
    );
    await signIn();
    setAppState(phone, 'background');
    await pass(60_000);
    expect([staysAwake(phone), isMuted(), banner()]).toEqual([true, false, undefined]);
    expect(phone.audio.mode.interruptionMode).toBe('mixWithOthers');
    care.state.setState({ patients: [] });
    expect(staysAwake(phone)).toBe(false);
    care.state.setState({ patients: [{}] });
    await pass();
    expect(staysAwake(phone)).toBe(true);
    await signOut();
    await pass(5000);
    expect(staysAwake(phone)).toBe(false);
  });

  it('A11: is not reachable while a call holds the audio, and takes up again after it', async () => {
    const { phone, signIn, isMuted } = await launch('caregiver', undefined, 'ios');
    await signIn();
    setAppState(phone, 'background');
    await pass(5000);
    phone.audio.isInCall = true;
    pauseAllPlayers(phone);
    await pass(2000);
    expect(isMuted()).toBe(true);
    phone.audio.isInCall = false;
    await pass(2000);
    expect([staysAwake(phone), isMuted()]).toEqual([true, false]);
  });

  it('A11: in a build without the silence, says so and is not reachable once put away', async () => {
    vi.stubEnv('EXPO_PUBLIC_IOS_KEEP_ALIVE', '0');
    const { phone, signIn, banner, isMuted } = await launch('caregiver', undefined, 'ios');
    await signIn();
    setAppState(phone, 'background');
    expect([staysAwake(phone), isMuted(), banner()]).toEqual([false, true, 'background']);
  });
});

describe('a patient’s iPhone', () => {
  it('A13: stays awake until sign-out, and says when it cannot', async () => {
    const { phone, signIn, signOut, problems } = await launch('patient', undefined, 'ios');
    await signIn();
    expect([staysAwake(phone), problems()]).toEqual([true, ['No sensor is paired']]);
    phone.audio.isInCall = true;
    pauseAllPlayers(phone);
    await pass(2000);
    expect(problems()).toContain('Some alarms need the ringer');
    phone.audio.isInCall = false;
    await signOut();
    await pass(5000);
    expect(staysAwake(phone)).toBe(false);
  });
});

describe('the standing check', () => {
  it.each<[Phone['os'], string, (phone: Phone) => void]>([
    ['android', 'Volume is too low to wake you', (phone) => (phone.volumes.alarm = 1 / 7)],
    ['android', 'Repeat alarms may come late', (phone) => (phone.exactAlarms = false)],
    ['ios', 'Volume is too low to wake you', (phone) => (phone.volumes.media = 0)],
    ['ios', 'Alarms are going to your headphones', (phone) => (phone.audio.headphones = true)],
    [
      'ios',
      'Time Sensitive notifications are off',
      (phone) => (phone.delivery.timeSensitive = false),
    ],
  ])('A11: on %s says “%s”', async (os, title, change) => {
    const { phone, signIn, problems } = await launch('caregiver', undefined, os);
    await signIn();
    expect(problems()).toEqual([]);
    change(phone);
    await pass(15_000);
    expect(problems()).toEqual([title]);
  });

  it('A11: says that alarms cannot come without a sensor, its link or Bluetooth', async () => {
    const { world, signIn, pairSensor, problems } = await launch('patient');
    await signIn();
    expect(problems()).toEqual(['No sensor is paired']);
    await pairSensor();
    expect(problems()).toEqual([]);
    world.radio.setFaults(world.sensor.serial, { outOfRange: true });
    expect(problems()).toEqual(['The sensor is not connected']);
    world.radio.setBluetooth('off');
    expect(problems()).toEqual(['Bluetooth is off']);
  });

  it('A11: names a sensor and a patch that have been silent for 25 minutes', async () => {
    const { world, patient, signIn, pairSensor, problems } = await launch('patient');
    await signIn();
    await pairSensor();
    void patient.pump.pair(advertisementOf(world.patch));
    await pass(5000);
    world.sensor.send(120);
    await pass(1000);
    expect(problems()).toEqual([]);
    world.radio.setFaults(world.patch.serial, { outOfRange: true });
    await pass(25 * 60_000 + 15_000);
    expect(problems()).toEqual([
      'The sensor has been silent for 25 min',
      'The patch has been silent for 25 min',
    ]);
    world.sensor.send(120);
    await pass(1000);
    expect(problems()).toEqual(['The patch has been silent for 25 min']);
  });

  it('A11: looks again, and books afresh, at every foreground', async () => {
    const { phone, alerts, signIn, banner } = await launch('patient');
    await signIn();
    alerts.rebook.mockClear();
    setAppState(phone, 'background');
    phone.android.appSwitch = false;
    setAppState(phone, 'active');
    await pass();
    expect(banner()).toBe('permission');
    expect(alerts.rebook).toHaveBeenCalledOnce();
  });

  it('A11: notices Do Not Disturb turning on while the app stays in front', async () => {
    const { phone, signIn, banner } = await launch('caregiver');
    await signIn();
    phone.android.interruptionFilter = 2;
    await pass(15_000);
    expect(banner()).toBe('doNotDisturb');
  });

  it("A11: a caregiver's phone is muted once it is put away and could not sound", async () => {
    const { phone, signIn, isMuted } = await launch('caregiver');
    await signIn();
    setAppState(phone, 'background');
    expect(isMuted()).toBe(false);
    phone.android.appSwitch = false;
    await pass(15_000);
    expect(isMuted()).toBe(true);
    setAppState(phone, 'active');
    expect(isMuted()).toBe(false);
  });

  it('A11: reports a link that stays down, but not a blink', async () => {
    const { alerts, signIn, banner } = await launch('caregiver');
    await signIn();
    alerts.state.setState({ link: 'down' });
    await pass(4999);
    expect(banner()).toBeUndefined();
    await pass(1);
    expect(banner()).toBe('link');
    alerts.state.setState({ link: 'polling' });
    expect(banner()).toBeUndefined();
  });
});
