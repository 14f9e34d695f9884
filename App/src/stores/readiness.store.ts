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
import { keepRunningFor } from '@/services/background.service';
import { clock } from '@/services/clock.service';
import { notifier } from '@/services/notifier.service';
import { phoneState } from '@/services/phone-state';

/** Empty until the system has first been asked. */
export const readinessStore = createStore<{ readiness?: Readiness; status?: PhoneStatus }>(
  () => ({}),
);

let engine: AccountState['engine'];
let monitor: ReadinessMonitor | undefined;

function follow(next: AccountState['engine']): void {
  monitor?.stop();
  readinessStore.setState({}, true);
  // Android's service is of another type for the other role.
  if (engine && next) void keepRunningFor(undefined);
  engine = next;
  monitor =
    engine &&
    monitorReadiness(engine, {
      clock,
      notifier,
      platform: Platform.OS as PhonePlatform,
      isInFront: () => AppState.currentState === 'active',
      onAssessed: (readiness, status) => readinessStore.setState({ readiness, status }),
    });
  // With nobody signed in, this ends a service that Android started after a restart.
  void keepRunningFor(engine).then(monitor?.recheck);
}

/** While an engine runs, keeps the app alive for it and mirrors its readiness. */
export function watchReadiness(account: Pick<Account, 'state'>): void {
  account.state.subscribe((now) => now.engine !== engine && follow(now.engine));
  phoneState.subscribe(() => void monitor?.recheck());
  AppState.addEventListener('change', (now) => now === 'active' && void refreshReadiness());
  follow(account.state.getState().engine);
}

/** Checks again now, and retries a background service that was refused. */
export async function refreshReadiness(): Promise<void> {
  // Bookings made before exact alarms were allowed stay inexact.
  engine?.alerts.rebook();
  await keepRunningFor(engine);
  await monitor?.recheck();
}

export const isMuted = (): boolean => !monitor?.isReachable();
