import {
  assessReadiness,
  createTimer,
  SECOND_MS,
  type Account,
  type AccountState,
  type PhonePlatform,
  type PhoneStatus,
  type Readiness,
  type ReadinessInput,
  type Unsubscribe,
} from '@companion/core';
import { AppState, Platform } from 'react-native';
import { createStore } from 'zustand/vanilla';
import { background } from '@/services/background.service';
import { clock } from '@/services/clock.service';
import { notifier } from '@/services/notifier.service';
import { keepStandingNotification } from '@/services/standing-notification';

type Engine = NonNullable<AccountState['engine']>;

interface ReadinessState {
  /** Absent until the system has first been asked. */
  readiness?: Readiness;
  status?: PhoneStatus;
}

/** Volume, Do Not Disturb and a browser's site settings can change while the app stays in front. */
const RECHECK_MS = 15 * SECOND_MS;
/** Every start and change of network drops the link for a moment, which is no cause for a banner. */
const LINK_GRACE_MS = 5 * SECOND_MS;

export const readinessStore = createStore<ReadinessState>(() => ({}));

let watcher: { refresh(): Promise<void>; stop: Unsubscribe } | undefined;

function factsOf(engine: Engine): Pick<ReadinessInput, 'sharing' | 'nobodyReachable' | 'devices'> {
  if (engine.role === 'caregiver') {
    return { sharing: engine.care.state.getState().patients.length > 0 };
  }
  const { shares, current } = engine.sharing.state.getState();
  return {
    // While the server is silent, an invite may have been redeemed.
    sharing: shares.some(({ state }) => state === 'active' || (state === 'invited' && !current)),
    nobodyReachable: current && !shares.some(({ reachable }) => reachable),
    devices: {
      radio: engine.pairing.state.getState().radio,
      sensor: engine.glucose.state.getState().sensor,
    },
  };
}

function watchEngine(engine: Engine): NonNullable<typeof watcher> {
  const { role, alerts } = engine;
  let stopped = false;
  let found: { status?: PhoneStatus } | undefined;
  let isLinkLost = false;
  let isLinked = factsOf(engine).sharing;

  const linkGrace = createTimer(clock, () => {
    isLinkLost = true;
    assess();
  });
  const nextCheck = createTimer(clock, () => {
    nextCheck.start(RECHECK_MS);
    // A patient relies on what a caregiver's phone reports, most of all while it is put away.
    if (AppState.currentState === 'active' || role === 'caregiver') void recheck();
  });

  function assess(): void {
    if (stopped) return;
    const facts = factsOf(engine);
    if (facts.sharing !== isLinked) {
      isLinked = facts.sharing;
      void background.runFor({ role, isLinked });
    }
    const { link } = alerts.state.getState();
    isLinkLost &&= link === 'down';
    if (link !== 'down') linkGrace.cancel();
    else if (!isLinkLost) linkGrace.start(LINK_GRACE_MS);
    if (!found) return;
    const readiness = assessReadiness({
      ...facts,
      status: found.status,
      role,
      platform: Platform.OS as PhonePlatform,
      link: link === 'down' && !isLinkLost ? 'connecting' : link,
    });
    readinessStore.setState({ readiness, status: found.status });
  }

  async function recheck(): Promise<void> {
    const status = await notifier.status().catch(() => undefined);
    const isNewlyAllowed =
      found && found.status?.permission !== 'granted' && status?.permission === 'granted';
    found = { status };
    if (isNewlyAllowed && !stopped) alerts.rebook();
    assess();
  }

  async function refresh(): Promise<void> {
    await background.runFor({ role, isLinked });
    await recheck();
    // Bookings made before exact alarms were allowed stay inexact.
    if (!stopped) alerts.rebook();
  }

  const foreground = AppState.addEventListener('change', (now) => {
    if (now === 'active') void refresh();
  });
  const sources =
    engine.role === 'patient' ? [engine.sharing, engine.pairing, engine.glucose] : [engine.care];
  const subscriptions = [
    keepStandingNotification(engine),
    background.state.subscribe(() => void recheck()),
    ...[alerts, ...sources].map(({ state }) => state.subscribe(assess)),
  ];
  nextCheck.start(RECHECK_MS);
  void refresh();

  return {
    refresh,
    stop() {
      stopped = true;
      foreground.remove();
      nextCheck.stop();
      linkGrace.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
      readinessStore.setState({}, true);
    },
  };
}

/** While an engine runs, keeps the app alive for it and checks that its alarms would be noticed. */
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
  await watcher?.refresh();
}

/** In front, the app sounds a warning itself. Behind, it has only notifications. */
export function isMuted(): boolean {
  const { readiness } = readinessStore.getState();
  return AppState.currentState !== 'active' && readiness?.soundsInBackground !== true;
}
