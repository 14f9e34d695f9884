import { assessReadiness } from '../alarms';
import type { PhonePlatform, PhoneStatus, Readiness, ReadinessInput } from '../alarms';
import { createTimer, SECOND_MS, type Clock, type Live } from '../model';
import type { Notifier } from '../ports';
import type { CaregiverEngine, PatientEngine } from './types';

type WatchedEngine = PatientEngine | CaregiverEngine;

/** Volume, Do Not Disturb and a browser's site settings can change while the app stays in front. */
const RECHECK_MS = 15 * SECOND_MS;
/** Every start and change of network drops the link for a moment, which is no cause for a banner. */
const LINK_GRACE_MS = 5 * SECOND_MS;

interface MonitorOptions {
  clock: Clock;
  notifier: Pick<Notifier, 'status'>;
  platform: PhonePlatform;
  isInFront(): boolean;
  /** `status` is absent when the system would not say. */
  onAssessed(readiness: Readiness, status?: PhoneStatus): void;
}

export interface ReadinessMonitor {
  /** Whether a warning that came now would be heard. The patient is shown this of each caregiver. */
  isReachable(): boolean;
  /** Asks the system again. */
  recheck(): Promise<void>;
  stop(): void;
}

function devicesOf({ ages, glucose, pairing, pump }: PatientEngine): ReadinessInput['devices'] {
  const { sensor } = glucose.state.getState();
  const { patch } = pump.state.getState();
  const readingAgeMs = glucose.latest('sensor')?.ageMs ?? Infinity;
  return {
    radio: pairing.state.getState().radio,
    sensor: sensor && {
      ...sensor,
      silentMs: Math.min(readingAgeMs, ages.of(sensor.paired).mostMs),
    },
    patch: patch && { link: patch.link, silentMs: ages.of(patch.heard).mostMs },
  };
}

function factsOf(engine: WatchedEngine): Omit<ReadinessInput, 'status' | 'platform' | 'link'> {
  const { role } = engine;
  if (role === 'caregiver')
    return { role, sharing: engine.care.state.getState().patients.length > 0 };
  const { shares, current } = engine.sharing.state.getState();
  return {
    role,
    // While the server is silent, an invite may have been redeemed.
    sharing: shares.some(({ state }) => state === 'active' || (state === 'invited' && !current)),
    nobodyReachable: current && !shares.some(({ reachable }) => reachable),
    devices:
      engine.dosingPhone.state.getState().role === 'viewer' ? 'elsewhere' : devicesOf(engine),
  };
}

/** Keeps checking that this engine's alarms would be noticed (A11). */
export function monitorReadiness(engine: WatchedEngine, options: MonitorOptions): ReadinessMonitor {
  const { clock, notifier, platform, isInFront } = options;
  const { alerts } = engine;
  let found: { status?: PhoneStatus } | undefined;
  let readiness: Readiness | undefined;
  let isLinkLost = false;
  let isStopped = false;

  const linkGrace = createTimer(clock, () => {
    isLinkLost = true;
    assess();
  });
  const nextCheck = createTimer(clock, () => {
    nextCheck.start(RECHECK_MS);
    // A patient relies on what a caregiver's phone reports, most of all while it is put away.
    if (isInFront() || engine.role === 'caregiver') void recheck();
  });

  function assess(): void {
    const { link } = alerts.state.getState();
    isLinkLost &&= link === 'down';
    if (link !== 'down') linkGrace.cancel();
    else if (!isLinkLost) linkGrace.start(LINK_GRACE_MS);
    if (!found) return;
    readiness = assessReadiness({
      ...factsOf(engine),
      status: found.status,
      platform,
      link: link === 'down' && !isLinkLost ? 'connecting' : link,
    });
    options.onAssessed(readiness, found.status);
  }

  async function recheck(): Promise<void> {
    const status = await notifier.status().catch(() => undefined);
    if (isStopped) return;
    const isNewlyAllowed =
      found && found.status?.permission !== 'granted' && status?.permission === 'granted';
    found = { status };
    if (isNewlyAllowed) alerts.rebook();
    assess();
  }

  const sources: { state: Live<unknown> }[] =
    engine.role === 'patient'
      ? [alerts, engine.sharing, engine.pairing, engine.glucose, engine.pump, engine.dosingPhone]
      : [alerts, engine.care];
  const subscriptions = sources.map(({ state }) => state.subscribe(assess));
  nextCheck.start(RECHECK_MS);

  return {
    isReachable: () => readiness?.isHeard[isInFront() ? 'inFront' : 'inBackground'] ?? isInFront(),
    recheck,
    stop() {
      isStopped = true;
      nextCheck.stop();
      linkGrace.stop();
      subscriptions.forEach((unsubscribe) => unsubscribe());
    },
  };
}
