import {
  monitorReadiness,
  type Account,
  type AccountState,
  type PhonePlatform,
  type PhoneStatus,
  type Readiness,
  type ReadinessMonitor,
} from '@companion/core';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { background } from '@/services/background.service';
import { clock } from '@/services/clock.service';
import { notifier } from '@/services/notifier.service';
import { soundState } from '@/services/sound-state';
import { keepStandingNotification } from '@/services/standing-notification';

type Engine = NonNullable<AccountState['engine']>;

interface ReadinessState {
  /** Absent until the system has first been asked. */
  readiness?: Readiness;
  status?: PhoneStatus;
}

export const readinessStore = createStore<ReadinessState>(() => ({}));

let watcher: ReadinessMonitor | undefined;

function watchEngine(engine: Engine): ReadinessMonitor {
  const care = engine.role === 'caregiver' ? engine.care.state : undefined;
  const monitor = monitorReadiness(engine, {
    clock,
    notifier,
    platform: Platform.OS as PhonePlatform,
    isInFront: () => AppState.currentState === 'active',
    onAssessed: (readiness, status) => readinessStore.setState({ readiness, status }),
  });
  const keepRunning = (): Promise<void> =>
    background.runFor({
      role: engine.role,
      hasPatients: Boolean(care?.getState().patients.length),
    });

  async function recheck(): Promise<void> {
    // Bookings made before exact alarms were allowed stay inexact.
    engine.alerts.rebook();
    await keepRunning();
    await monitor.recheck();
  }

  const foreground = AppState.addEventListener('change', (now) => {
    if (now === 'active') void recheck();
  });
  const stops = [
    monitor.stop,
    () => foreground.remove(),
    keepStandingNotification(engine),
    background.state.subscribe(() => void monitor.recheck()),
    soundState.subscribe(() => void monitor.recheck()),
    care?.subscribe((now, before) => {
      if (now.patients.length !== before.patients.length) void keepRunning();
    }),
    () => readinessStore.setState({}, true),
  ];
  void keepRunning().then(monitor.recheck);
  return { ...monitor, recheck, stop: () => stops.forEach((stop) => stop?.()) };
}

/** While an engine runs, keeps the app alive for it and mirrors its readiness. */
export function watchReadiness(account: Pick<Account, 'state'>): void {
  function follow(engine: Engine | undefined): void {
    watcher?.stop();
    // With nobody signed in, this also ends a service that Android started after a restart.
    if (watcher || !engine) void background.runFor(undefined);
    watcher = engine && watchEngine(engine);
  }
  account.state.subscribe(({ engine }, before) => engine !== before.engine && follow(engine));
  follow(account.state.getState().engine);
}

/** Checks again now, and retries a background service that was refused. */
export async function refreshReadiness(): Promise<void> {
  await watcher?.recheck();
}

export const isMuted = (): boolean => !watcher?.isReachable();
