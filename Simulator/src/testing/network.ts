import {
  BackendError,
  type AlertChannel,
  type AlertEvent,
  type Backend,
  type Clock,
  type RecordOf,
  type User,
} from '@companion/core';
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

export function createNetwork(server: StandInServer, user: User, online: boolean): Network {
  const { clock } = server;
  const isConnected = (): boolean => online && server.isUp();
  /** The alarm versions that this phone has taken, as the real server's receipts would hold. */
  const received = new Map<string, RecordOf<'alarm'>>();
  const isPatient = user.role === 'patient';
  let onChange = (): void => undefined;
  server.subscribe(() => onChange());

  function backendFor(
    app: AppProcess,
    phoneClock: Clock,
  ): Backend & Omit<AlertChannel, 'subscribe' | 'register'> {
    const timeListeners = new Set<Parameters<Backend['onServerTime']>[0]>();

    /** An outage that starts after the server has acted loses only the reply. */
    function request<T>(act: () => T): Promise<T> {
      if (!isConnected() || !app.isAlive()) return Promise.reject(UNREACHABLE);
      const sentAtMs = phoneClock.monotonicMs();
      return new Promise((resolve, reject) => {
        const travel = (arrive: () => void): unknown =>
          clock.after(
            TRAVEL_MS,
            isConnected() ? arrive : () => app.deliver(() => reject(UNREACHABLE)),
          );
        travel(() => {
          if (isPatient) server.watchdog.hear();
          const [reply, serverMs] = [act(), clock.wallMs()];
          travel(() =>
            app.deliver(() => {
              for (const tell of timeListeners) tell(serverMs, phoneClock.monotonicMs() - sentAtMs);
              resolve(reply);
            }),
          );
        });
      });
    }

    function push(records: Parameters<Backend['push']>[0]): ReturnType<Backend['push']> {
      const phoneMs = phoneClock.wallMs();
      return request(() => server.push(records, phoneMs));
    }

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
      markSeen: (alarmId) => request(() => server.markSeen(alarmId, user)),
      onServerTime(listener) {
        timeListeners.add(listener);
        return () => void timeListeners.delete(listener);
      },
    };
  }

  function subscribe(app: AppProcess, handler: (event: AlertEvent) => void): () => void {
    let isOpen = true;
    let isScheduled = false;
    let overview: AlertEvent | undefined;
    let wasConnected: boolean | undefined;
    let cancelHeartbeat = (): void => undefined;

    function takes(event: AlertEvent): boolean {
      try {
        handler(event);
        return app.isAlive();
      } catch {
        return false;
      }
    }

    function send(isHeartbeat: boolean): void {
      const connected = isConnected();
      if (!connected) overview = undefined;
      else {
        if (isPatient) server.watchdog.hear();
        const latest = server.overviewFor(user);
        if (latest !== overview) takes((overview = latest));
        for (const record of server.alarmsFor(user)) {
          if (received.get(record.id) === record) continue;
          if (!takes({ kind: 'alarm', patientId: server.patient.id, record })) continue;
          received.set(record.id, server.markReceived(record, user));
        }
      }
      if (connected === wasConnected && !isHeartbeat) return;
      wasConnected = connected;
      takes({ kind: 'link', link: connected ? 'socket' : 'down' });
      cancelHeartbeat();
      if (!connected) return;
      cancelHeartbeat = clock.after(server.heartbeatMs, () =>
        app.deliver(() => isOpen && send(true)),
      );
    }

    onChange = () => {
      if (isScheduled) return;
      isScheduled = true;
      clock.after(TRAVEL_MS, () =>
        app.deliver(() => {
          isScheduled = false;
          if (isOpen) send(false);
        }),
      );
    };
    onChange();
    return () => void (isOpen = false);
  }

  return {
    isConnected,
    setOnline(next) {
      online = next;
      onChange();
    },
    portsFor(app, phoneClock) {
      const { publish, ...backend } = backendFor(app, phoneClock);
      const channel: AlertChannel = {
        register: () => (isConnected() ? Promise.resolve() : Promise.reject(UNREACHABLE)),
        publish,
        subscribe: (handler) => subscribe(app, handler),
      };
      return { backend, channel };
    },
  };
}
