import {
  BackendError,
  createTimer,
  type AccountVersion,
  type AlertChannel,
  type AlertEvent,
  type Backend,
  type Clock,
  type RecordOf,
  type User,
} from '@companion/core';
import { createNanoEvents } from 'nanoevents';
import type { AppProcess } from './app-process';
import { offlineBackend } from './offline-server';
import type { StandInServer } from './stand-in-server';

/** What a request takes each way. */
const TRAVEL_MS = 20;
const UNREACHABLE = new BackendError('unreachable', 'The server cannot be reached.');

/** One phone's way to the stand-in server. */
export interface Network {
  /** False while this phone is offline or the server is down. */
  isConnected(): boolean;
  setOnline(online: boolean): void;
  portsFor(app: AppProcess, phoneClock: Clock): { backend: Backend; channel: AlertChannel };
}

type Requests = Backend & Pick<AlertChannel, 'publish'>;

interface Way {
  server: StandInServer;
  user: User;
  isConnected(): boolean;
  /** The alarm versions that this phone has taken, as the real server's receipts would hold. */
  received: Map<string, RecordOf<'alarm'>>;
  /** Set by the present run of the app. */
  onChange?(): void;
}

function requestsFor(
  { server, user, isConnected }: Way,
  app: AppProcess,
  phoneClock: Clock,
): Requests {
  const { clock } = server;
  const events = createNanoEvents<{ time: Parameters<Backend['onServerTime']>[0] }>();

  /** An outage that starts after the server has acted loses only the reply. */
  function request<T>(act: () => T): Promise<T> {
    if (!isConnected() || !app.isAlive()) return Promise.reject(UNREACHABLE);
    const sentAtMs = phoneClock.bootMs();
    return new Promise((resolve, reject) => {
      const fail = (): void => app.deliver(() => reject(UNREACHABLE));
      const travel = (arrive: () => void): unknown =>
        clock.after(TRAVEL_MS, isConnected() ? arrive : fail);
      travel(() => {
        const [reply, serverMs] = [act(), clock.wallMs() + server.skewMs];
        travel(() =>
          app.deliver(() => {
            events.emit('time', serverMs, phoneClock.bootMs() - sentAtMs);
            resolve(reply);
          }),
        );
      });
    });
  }

  const push: Backend['push'] = (records, from, phone) =>
    request(() => {
      const isUpToDate = from?.cursor === server.cursor();
      const reply = server.push(records, phone);
      return { ...reply, mark: server.cursor(), cursor: isUpToDate ? server.cursor() : undefined };
    });

  return {
    ...offlineBackend,
    getSettings: () => request(() => server.settingsOf(user)),
    putSettings: (settings) => request(() => server.saveSettings(user, settings)),
    push,
    publish: (alarm) => push([alarm]).then(() => undefined),
    pull: (since) => request(() => server.pull(since)),
    cursor: () => request(() => server.cursor()),
    history: (_, query) => request(() => server.history(query)),
    shares: () => request(() => server.shares()),
    markSeen: (alarmId, _, agoMs) => request(() => server.markSeen(alarmId, user, agoMs)),
    pause: (_, leftMs) => request(() => server.pause(leftMs)),
    isDeleted: () => request(() => false),
    onServerTime: (listener) => events.on('time', listener),
  };
}

function streamFor(
  way: Way,
  app: AppProcess,
): Pick<AlertChannel, 'subscribe' | 'onAccountVersion'> {
  const { server, user, received } = way;
  const events = createNanoEvents<{ version: (version: AccountVersion | undefined) => void }>();
  let handler: ((event: AlertEvent) => void) | undefined;
  let told: { isConnected?: boolean; overview?: number; version?: AccountVersion } = {};

  /** An event that the app throws on, or dies in, is not confirmed. */
  function takes(event: AlertEvent): boolean {
    try {
      handler?.(event);
      return app.isAlive();
    } catch {
      return false;
    }
  }

  function sendAlarms(): void {
    const patientId = server.patient.id;
    const waiting = server.alarmsFor(user).filter((record) => received.get(record.id) !== record);
    const taken = waiting.filter((record) =>
      takes({
        kind: 'alarm',
        patientId,
        record: server.withAge(record),
        ...(record !== waiting.at(-1) && { more: true }),
      }),
    );
    if (taken.at(-1) !== waiting.at(-1)) return;
    for (const record of taken) received.set(record.id, server.markReceived(record, user));
  }

  function send(isHeartbeat: boolean): void {
    if (!handler) return;
    const before = told;
    const isConnected = way.isConnected();
    told = isConnected
      ? { isConnected, overview: server.overviewVersion(), version: server.versionFor(user) }
      : { isConnected };
    if (isConnected && told.overview !== before.overview) server.overviewFor(user).forEach(takes);
    if (isConnected) sendAlarms();
    const isLinkNews = isHeartbeat || isConnected !== before.isConnected;
    if (isLinkNews || told.version !== before.version) events.emit('version', told.version);
    if (!isLinkNews) return;
    takes({ kind: 'link', link: isConnected ? 'socket' : 'down' });
    if (!isConnected) return heartbeat.cancel();
    heartbeat.restart(server.heartbeatMs);
  }

  const heartbeat = createTimer(server.clock, () => app.deliver(() => send(true)));
  const change = createTimer(server.clock, () => app.deliver(() => send(false)));
  way.onChange = () => change.start(TRAVEL_MS);

  return {
    subscribe(next) {
      handler = next;
      told = {};
      change.start(TRAVEL_MS);
      return () => void (handler = undefined);
    },
    onAccountVersion: (listener) => events.on('version', listener),
  };
}

export function createNetwork(server: StandInServer, user: User, online: boolean): Network {
  const isConnected = (): boolean => online && server.isUp();
  const way: Way = { server, user, isConnected, received: new Map() };
  server.subscribe(() => way.onChange?.());

  return {
    isConnected,
    setOnline(next) {
      online = next;
      way.onChange?.();
    },
    portsFor(app, phoneClock) {
      const backend = requestsFor(way, app, phoneClock);
      const register = (): Promise<void> =>
        isConnected() ? Promise.resolve() : Promise.reject(UNREACHABLE);
      return { backend, channel: { register, publish: backend.publish, ...streamFor(way, app) } };
    },
  };
}
