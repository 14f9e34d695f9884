import { SECOND_MS, startApp, type Account, type AlertChannel, type Ports } from '@companion/core';
import { addNetworkStateListener } from 'expo-network';
import { AppState, Platform } from 'react-native';
import { IS_SIMULATOR_BUILD } from '@/lib/build';
import { isMuted, watchReadiness } from '@/stores/readiness.store';
import { createAlertChannel } from './alert-channel.service';
import { createApi } from './api.service';
import { createBackend } from './backend.service';
import { holdAwake } from './background-task';
import { clock, wakeClock } from './clock.service';
import { claimInstance } from './instance-lock';
import { notifier, onNoticeAnswer } from './notifier.service';
import { createRadio } from './radio.service';
import { random } from './random.service';
import { screenLock } from './screen-lock.service';
import { serverUrl } from './server-url';
import { sound } from './sound.service';
import { createStorage } from './storage.service';
import { createVault } from './vault.service';

const RETRY_MS = 15 * SECOND_MS;

/** A request can outlast an iPhone's wake. After a failure the hold stays, for the next attempt. */
function awakeUntilSent(channel: AlertChannel): AlertChannel {
  return {
    ...channel,
    async publish(alarm) {
      const release = holdAwake(alarm.id);
      await channel.publish(alarm);
      release();
    },
  };
}

async function openPorts(): Promise<Ports> {
  await claimInstance();
  const api = createApi({ baseUrl: serverUrl(), vault: createVault() });
  const storage = createStorage();
  return {
    clock,
    random,
    storage,
    radio: createRadio(storage),
    notifier,
    sound,
    backend: createBackend(api),
    channel: awakeUntilSent(createAlertChannel({ api, isMuted })),
    screenLock,
    simulator: IS_SIMULATOR_BUILD,
  };
}

function run(ports: Ports): Account {
  const account = startApp(ports);
  const wake = (): void => account.state.getState().engine?.wake();
  AppState.addEventListener('change', (state) => {
    if (state !== 'active') return;
    wakeClock();
    wake();
  });
  let network: string | undefined;
  addNetworkStateListener(({ type, isConnected, isInternetReachable }) => {
    // Android also reports each change of signal strength.
    const next = [type, isConnected, isInternetReachable].join();
    if (next === network) return;
    network = next;
    wake();
    // Fails at once without a network, which is how the offline banner comes up.
    if (!isConnected) void account.state.getState().engine?.sync.now();
  });
  onNoticeAnswer((alarmId) => account.state.getState().engine?.alerts.answer(alarmId));
  watchReadiness(account);
  return account;
}

let started: Promise<Account> | undefined;

/**
 * Starts this process's one engine, without React. Calling it again retries ports that would not
 * open, but never an engine that began to start, since two must not drive one patch.
 */
export function startEngine(): Promise<Account> {
  started ??= openPorts().then(run, (error: unknown) => {
    started = undefined;
    throw error;
  });
  return started;
}

/** For a start with no screen to offer "Try again", as before a phone's first unlock. */
export function startEngineUnattended(): void {
  startEngine().catch(() => {
    if (!started && AppState.currentState !== 'active' && Platform.OS !== 'web')
      clock.after(RETRY_MS, startEngineUnattended);
  });
}
