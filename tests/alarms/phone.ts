import { randomBytes } from 'node:crypto';
import {
  startApp,
  type AlertChannel,
  type Backend,
  type CaregiverEngine,
  type Notice,
  type PatientEngine,
  type Role,
} from '@companion/core';
import { createSimulatedRadio } from '@companion/simulator';
import { createMemoryStorage, unheardSound } from '@companion/simulator/testing';
import { expect } from 'vitest';
import { WebSocket } from 'ws';
import { createAlertChannel } from '@/services/alert-channel.service';
import { createApi } from '@/services/api.service';
import { createBackend } from '@/services/backend.service';
import { clock as realClock } from '@/services/clock.service';
import { registration } from '../support/client';

const TIMING = { pollMs: 200, firstRetryMs: 50, slowestRetryMs: 400 };
const random = { bytes: (length: number) => new Uint8Array(randomBytes(length)) };

type EngineOf<R extends Role> = R extends 'patient' ? PatientEngine : CaregiverEngine;
export type Phone<R extends Role> = Awaited<ReturnType<typeof signUp<R>>>;

/** Once the app is dead, a call to this port does nothing and never answers. */
function whileAlive<T extends object>(port: T, isAlive: () => boolean): T {
  return new Proxy(port, {
    get: (target, name) => (isAlive() ? Reflect.get(target, name) : () => new Promise(() => {})),
  });
}

/** The real engine and the real adapters, in real time, on a new account. */
export async function signUp<R extends Role>(baseUrl: string, role: R) {
  const stored = createMemoryStorage();
  const sockets = new Set<WebSocket>();
  const notices: Notice[] = [];
  /** Every alarm that the Alerts list has ever held. */
  const listed = new Set<string>();
  /** Every alarm that the server has ever sent to this phone. */
  const delivered = new Set<string>();
  const network = { blocksSockets: false };
  let keychain: string | undefined;

  class Socket extends WebSocket {
    constructor(url: string) {
      super(url);
      sockets.add(this);
      this.on('error', () => {}).on('close', () => sockets.delete(this));
      if (network.blocksSockets) this.terminate();
    }
  }
  const cutSockets = () => sockets.forEach((socket) => socket.terminate());

  function launch() {
    let alive = true;
    const isAlive = () => alive;
    const endings = new Set<() => void>([cutSockets]);
    const clock = {
      ...realClock,
      after(delayMs: number, task: () => void) {
        const cancel = realClock.after(alive ? delayMs : 0, () => {
          endings.delete(cancel);
          if (alive) task();
        });
        endings.add(cancel);
        return () => void (endings.delete(cancel), cancel());
      },
    };
    const vault = {
      read: () => keychain,
      write: (text: string) => void (alive && (keychain = text)),
    };
    const api = createApi({ baseUrl, vault });
    const real = createAlertChannel({ api, WebSocket: Socket as never, timing: TIMING });
    const channel: AlertChannel = {
      ...real,
      subscribe(handler) {
        const unsubscribe = real.subscribe((event) => {
          if (event.kind === 'alarm') delivered.add(event.record.id);
          handler(event);
        });
        endings.add(unsubscribe);
        return unsubscribe;
      },
    };
    const done = async () => {};
    let isStarting = true;
    const account = startApp({
      clock,
      random,
      radio: createSimulatedRadio({ clock, random }),
      storage: {
        ...stored,
        set: (key, value) => void (alive && stored.set(key, value)),
        remove: (key) => void (alive && stored.remove(key)),
      },
      backend: whileAlive<Backend>(createBackend(api), isAlive),
      channel: whileAlive(channel, isAlive),
      sound: unheardSound,
      notifier: {
        show: async (notice) => void (alive && !isStarting && notices.push(notice)),
        status: async () => ({ permission: 'granted' }),
        ...{ book: done, unbook: done, dismiss: done, requestPermission: done },
      },
    });
    isStarting = false;
    function kill() {
      alive = false;
      endings.forEach((end) => end());
    }
    return { account, kill, isAlive };
  }

  let app = launch();
  const form = { ...registration(role), glucoseUnit: 'mg/dL', noticeAccepted: true } as const;
  expect(await app.account.register(form)).toMatchObject({ ok: true });
  const engine = () => app.account.state.getState().engine as EngineOf<R>;

  function watchList() {
    const { isAlive } = app;
    engine().alerts.state.subscribe(({ alerts }) => {
      if (isAlive()) for (const { alarm } of alerts) if (alarm.valueMgdl) listed.add(alarm.id);
    });
  }
  watchList();

  return {
    email: form.email,
    notices,
    listed,
    delivered,
    network,
    engine,
    cutSockets,
    alerts: () => engine().alerts.state.getState(),
    signOut: () => app.account.signOut(),
    kill: () => app.kill(),
    restart() {
      app.kill();
      app = launch();
      watchList();
    },
  };
}

export async function share(patient: Phone<'patient'>, caregiver: Phone<'caregiver'>) {
  const invited = await patient.engine().sharing.invite(caregiver.email);
  if (!invited.ok) throw new Error(invited.message);
  expect(await caregiver.engine().care.redeem(invited.value.code)).toMatchObject({ ok: true });
  return invited.value.id;
}
