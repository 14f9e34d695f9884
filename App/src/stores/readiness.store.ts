import {
  assessReadiness,
  SECOND_MS,
  warningObstacle,
  type Account,
  type AccountState,
  type PhonePlatform,
  type PhoneStatus,
  type Readiness,
  type Unsubscribe,
} from '@companion/core';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { background } from '@/services/background.service';
import { keepStoppedNoticeAhead, notifier } from '@/services/notifier.service';

type Engine = NonNullable<AccountState['engine']>;

interface ReadinessState {
  /** Absent until the system has first been asked. */
  readiness?: Readiness;
  status?: PhoneStatus;
}

/** Do Not Disturb and a browser's site settings can change while the app stays in front. */
const RECHECK_MS = 15 * SECOND_MS;
/** Every start and change of network drops the link for a moment, which is no cause for a banner. */
const LINK_GRACE_MS = 5 * SECOND_MS;

export const readinessStore = createStore<ReadinessState>(() => ({}));

let watcher: { refresh(): Promise<void>; stop: Unsubscribe } | undefined;

function isSharing(engine: Engine): boolean {
  if (engine.role === 'caregiver') return engine.care.state.getState().patients.length > 0;
  // While the server is silent, an invite may have been redeemed.
  const { shares, current } = engine.sharing.state.getState();
  return shares.some(({ state }) => state === 'active' || (state === 'invited' && !current));
}

function isNobodyReachable(engine: Engine): boolean {
  if (engine.role === 'caregiver') return false;
  const { shares, current } = engine.sharing.state.getState();
  return current && !shares.some(({ reachable }) => reachable);
}

function watchEngine(engine: Engine): NonNullable<typeof watcher> {
  let stopped = false;
  let found: { status?: PhoneStatus } | undefined;
  let graceTimer: ReturnType<typeof setTimeout> | undefined;
  let graceOver = false;

  function assess(): void {
    if (stopped) return;
    const { link } = engine.alerts.state.getState();
    if (link === 'down') {
      graceTimer ??= setTimeout(() => {
        graceOver = true;
        assess();
      }, LINK_GRACE_MS);
    } else {
      clearTimeout(graceTimer);
      graceTimer = undefined;
      graceOver = false;
    }
    if (!found) return;
    const readiness = assessReadiness({
      status: found.status,
      role: engine.role,
      platform: Platform.OS as PhonePlatform,
      link: link === 'down' && !graceOver ? 'connecting' : link,
      sharing: isSharing(engine),
      nobodyReachable: isNobodyReachable(engine),
    });
    readinessStore.setState({ readiness, status: found.status });
  }

  async function recheck(): Promise<void> {
    const status = await notifier.status().catch(() => undefined);
    const newlyAllowed =
      found && found.status?.permission !== 'granted' && status?.permission === 'granted';
    found = { status };
    if (newlyAllowed && !stopped) engine.alerts.rebook();
    assess();
  }

  async function refresh(): Promise<void> {
    await Promise.all([background.runFor(engine.role), recheck()]);
    // The exact-alarm grant cannot be read, and bookings made before it stay inexact.
    if (!stopped) engine.alerts.rebook();
  }

  const foreground = AppState.addEventListener('change', (now) => {
    if (now === 'active') void refresh();
  });
  const ticker = setInterval(() => {
    // A patient relies on what a caregiver's phone reports, most of all while it is put away.
    if (AppState.currentState === 'active' || engine.role === 'caregiver') void recheck();
  }, RECHECK_MS);
  const subscriptions = [
    keepStoppedNoticeAhead(),
    background.state.subscribe(() => void recheck()),
    engine.alerts.state.subscribe(assess),
    (engine.role === 'patient' ? engine.sharing : engine.care).state.subscribe(assess),
  ];
  void refresh();

  return {
    refresh,
    stop() {
      stopped = true;
      foreground.remove();
      clearInterval(ticker);
      clearTimeout(graceTimer);
      subscriptions.forEach((unsubscribe) => unsubscribe());
      readinessStore.setState({}, true);
      void background.runFor(undefined);
    },
  };
}

/** While an engine runs, keeps the app alive for it and checks that its alarms would be noticed. */
export function watchReadiness(account: Pick<Account, 'state'>): void {
  let watched: Engine | undefined;
  function follow({ engine }: AccountState): void {
    if (engine === watched) return;
    watched = engine;
    watcher?.stop();
    watcher = engine && watchEngine(engine);
  }
  account.state.subscribe(follow);
  follow(account.state.getState());
}

/** Checks again now, and retries a background service that was refused. */
export async function refreshReadiness(): Promise<void> {
  await watcher?.refresh();
}

/** In front, the app sounds a warning itself. Behind, it has only notifications. */
export function isMuted(): boolean {
  const { status } = readinessStore.getState();
  return AppState.currentState !== 'active' && (!status || warningObstacle(status) !== undefined);
}
