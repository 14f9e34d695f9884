import { afterEach, beforeEach, expect, test, vi } from 'vitest';

const phone = vi.hoisted(() => ({
  startApp: vi.fn(),
  createStorage: vi.fn(),
  onAppState: vi.fn(),
  onNetwork: vi.fn(),
}));

vi.mock('@companion/core', () => ({
  SECOND_MS: 1000,
  DAY_MS: 86_400_000,
  createTimer: vi.fn(),
  startApp: phone.startApp,
}));
vi.mock('react-native', () => ({
  AppState: { currentState: 'background', addEventListener: phone.onAppState },
  Platform: { OS: 'android' },
}));
vi.mock('expo-network', () => ({ addNetworkStateListener: phone.onNetwork }));
vi.mock('@/services/storage.service', () => ({ createStorage: phone.createStorage }));
vi.mock('@/services/alert-channel.service', () => ({ createAlertChannel: vi.fn() }));
vi.mock('@/services/api.service', () => ({ createApi: vi.fn() }));
vi.mock('@/services/backend.service', () => ({ createBackend: vi.fn() }));
vi.mock('@/services/screen-lock.service', () => ({ screenLock: undefined }));
vi.mock('@/services/notifier.service', () => ({ notifier: {}, onNoticeAnswer: vi.fn() }));
vi.mock('@/services/sound.service', () => ({ sound: {} }));
vi.mock('@/services/radio.service', () => ({ createRadio: vi.fn() }));
vi.mock('@/services/random.service', () => ({ random: {} }));
vi.mock('@/services/server-url', () => ({ serverUrl: vi.fn() }));
vi.mock('@/services/vault.service', () => ({ createVault: vi.fn() }));
vi.mock('@/stores/readiness.store', () => ({ isMuted: () => false, watchReadiness: vi.fn() }));

const wake = vi.fn();
const load = () => import('@/services/engine.service');
const fail = () => {
  throw new Error('locked');
};

beforeEach(() => {
  vi.resetModules();
  vi.resetAllMocks();
  phone.startApp.mockReturnValue({ state: { getState: () => ({ engine: { wake } }) } });
});
afterEach(() => vi.useRealTimers());

test('the screens and the background task share one engine, woken by foreground and network', async () => {
  const { startEngine, startEngineUnattended } = await load();
  startEngineUnattended();
  await Promise.all([startEngine(), startEngine()]);
  expect(phone.startApp).toHaveBeenCalledOnce();

  phone.onAppState.mock.calls[0]![1]('active');
  phone.onNetwork.mock.calls[0]![0]({ isConnected: true });
  expect(wake).toHaveBeenCalledTimes(2);
});

test('a change of signal strength wakes nothing, and a change of network does', async () => {
  await (await load()).startEngine();
  const report = (type: string) =>
    phone.onNetwork.mock.calls[0]![0]({ type, isConnected: true, isInternetReachable: true });
  ['WIFI', 'WIFI', 'WIFI', 'CELLULAR', 'CELLULAR'].forEach(report);
  expect(wake).toHaveBeenCalledTimes(2);
});

test('storage that is locked at a background start is tried again', async () => {
  const { startEngineUnattended } = await load();
  vi.useFakeTimers();
  phone.createStorage.mockImplementationOnce(fail);
  startEngineUnattended();
  await vi.advanceTimersByTimeAsync(1000);
  expect(phone.startApp).not.toHaveBeenCalled();
  await vi.advanceTimersByTimeAsync(60_000);
  expect(phone.startApp).toHaveBeenCalledOnce();
});

test('an engine that failed in mid-start is never joined by a second', async () => {
  const { startEngine } = await load();
  phone.startApp.mockImplementationOnce(fail);
  await expect(startEngine()).rejects.toThrow('locked');
  await expect(startEngine()).rejects.toThrow('locked');
  expect(phone.startApp).toHaveBeenCalledOnce();
});
