import type { AccountState } from '@companion/core';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { installPhone, runTask, setAppState, type Phone } from './fake-phone';

const pass = (ms = 0) => vi.advanceTimersByTimeAsync(ms);

async function launch(role: 'patient' | 'caregiver', prepare?: (phone: Phone) => void) {
  const phone = installPhone('android');
  phone.android.granted = true;
  prepare?.(phone);
  const { isMuted, readinessStore, refreshReadiness, watchReadiness } =
    await import('@/stores/readiness.store');
  const alerts = { state: createStore(() => ({ link: 'socket' })), rebook: vi.fn() };
  const sharing = { state: createStore(() => ({ shares: [{ state: 'active' }], current: true })) };
  const care = { state: createStore(() => ({ patients: [{}] })) };
  const engine = { role, alerts, sharing, care } as unknown as AccountState['engine'];
  const state = createStore<AccountState>(() => ({ signIn: 'none' }));
  watchReadiness({ state });
  return {
    phone,
    alerts,
    isMuted,
    refreshReadiness,
    banner: () => readinessStore.getState().readiness?.banner?.id,
    signIn: () => (state.setState({ engine }), pass()),
    signOut: () => (state.setState({ engine: undefined }), pass()),
  };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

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

  it('claims a connected device only once Bluetooth is allowed', async () => {
    const { phone, signIn } = await launch('patient');
    await signIn();
    phone.bluetoothAllowed = true;
    setAppState(phone, 'active');
    await pass();
    expect(phone.service).toMatchObject({
      types: ['specialUse', 'connectedDevice'],
      tasksRunning: 1,
    });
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

  it('A7: leaves a repeating notice, the only kind that outlasts any restart of the phone', async () => {
    const { phone, signIn, signOut } = await launch('patient');
    await signIn();
    const [first] = phone.booked.values();
    expect(first?.trigger).toMatchObject({ repeats: true, seconds: 30 * 60 });
    await pass(5 * 60_000);
    expect(phone.booked.size).toBe(1);
    expect([...phone.booked.values()][0]).not.toBe(first);
    await signOut();
    await pass(5 * 60_000);
    expect(phone.booked.size).toBe(0);
  });

  it('carries on when Android restarts it with no screen, before the account has loaded', async () => {
    const { phone, signIn } = await launch('patient', (phone) => (phone.appState = 'background'));
    runTask(phone, 'alarms');
    await pass();
    await signIn();
    expect(phone.service).toMatchObject({ types: [], tasksRunning: 1 });
  });
});

describe('the standing check', () => {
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
