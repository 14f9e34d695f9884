import {
  BackendError,
  DAY_MS,
  MINUTE_MS,
  SECOND_MS,
  startApp,
  type AccountVersion,
  type ChannelLink,
  type Clock,
  type Account,
  type AlertChannel,
  type Backend,
  type CaregiverEngine,
  type PatientEngine,
  type Random,
  type Role,
} from '@companion/core';
import {
  createSimulatedPatch,
  createSimulatedRadio,
  createSimulatedSensor,
  type SimulatedPatch,
} from '@companion/simulator';
import {
  advertisementOf,
  createStandInServer,
  pooledKeyPair,
  PATIENT,
  type Rig,
} from '@companion/simulator/testing';
import { WebSocket } from 'ws';
import { createAlertChannel } from '@/services/alert-channel.service';
import type { Vault } from '@/services/api-tokens';
import { createApi } from '@/services/api.service';
import { createBackend } from '@/services/backend.service';
import { radioFor, type AppProcess } from '../../Simulator/src/testing/app-process';
import { createPhone } from '../../Simulator/src/testing/phone';
import { benchFor, value } from '../../Simulator/test/pump/bench';

const TIMING = { pollMs: 20, firstRetryMs: 10, slowestRetryMs: 20, openWithinMs: DAY_MS };
const OFFLINE = new BackendError('unreachable', 'The server cannot be reached.');
/** The backend's calls that need no network. */
const LOCAL = /^(on[A-Z]|actFor|logout|reportSignOuts)/;

/** The requests of all phones. */
export interface Traffic {
  underWay: Set<Promise<unknown>>;
  beforeRequest(): void;
}

interface ServedPhoneOptions {
  url: string;
  time: Rig['time'];
  random: Random;
  traffic: Traffic;
  stored?: Record<string, string>;
}

type EngineOf<R extends Role> = R extends 'patient' ? PatientEngine : CaregiverEngine;
export type ServedPhone<R extends Role> = ReturnType<typeof createServedPhone<R>>;

let serials = 0;

function every(clock: Clock, ms: number, task: () => void) {
  task();
  clock.after(ms, () => every(clock, ms, task));
}

/** The test kit's phone, with the app's own adapters in place of the stand-in server. */
export function createServedPhone<R extends Role>(options: ServedPhoneOptions) {
  const { time, random, traffic } = options;
  const { clock } = time;
  const radio = createSimulatedRadio({ clock, random });
  const patches: SimulatedPatch[] = [];
  const sockets = new Set<WebSocket>();
  const losesReply: (call: string) => boolean = () => false;
  const internet = { url: options.url, isUp: true, losesReply };
  /** The account's mark, as the last upload's reply and as the socket gave it. */
  const marks: { pushed?: string; told?: string } = {};
  let account: Account;
  /** Set while the app is subscribed. */
  let listening: { onLink?(): void; stop(): void } | undefined;

  class Socket extends WebSocket {
    constructor(url: string) {
      if (!internet.isUp) throw OFFLINE;
      super(url);
      sockets.add(this);
      this.on('error', () => undefined).on('close', () => sockets.delete(this));
    }
  }

  function request<T>(app: AppProcess, name: string, send: () => Promise<T>): Promise<T> {
    if (!internet.isUp || !app.isAlive()) return Promise.reject(OFFLINE);
    traffic.beforeRequest();
    const reply = send().finally(() => {
      traffic.underWay.delete(reply);
      if (internet.losesReply(name)) throw OFFLINE;
    });
    traffic.underWay.add(reply);
    return reply;
  }

  function serverPorts(app: AppProcess, appClock: Clock, vault: Vault) {
    const api = createApi({ baseUrl: internet.url, vault });
    api.http.interceptors.request.use((poll) => (internet.isUp ? poll : Promise.reject(OFFLINE)));
    api.http.interceptors.response.use((reply) => {
      if (reply.data?.accepted) marks.pushed = reply.data.mark;
      return reply;
    });
    const backend = new Proxy<Backend>(createBackend(api), {
      get(target, name: string) {
        const call = Reflect.get(target, name);
        return LOCAL.test(name)
          ? call
          : (...args: unknown[]) => request(app, name, () => call(...args));
      },
    });
    const real = createAlertChannel({ api, WebSocket: Socket as never, timing: TIMING });
    /** Stands in for the heartbeats that virtual time skips. */
    const repeat = (task: () => unknown) =>
      every(appClock, 25 * SECOND_MS, () => listening && task());
    const channel: AlertChannel = {
      ...real,
      register: (token) => request(app, 'register', () => real.register(token)),
      publish: (alarm) => request(app, 'publish', () => real.publish(alarm)),
      onAccountVersion(listener) {
        let told: AccountVersion | undefined;
        repeat(() => told && listener(told));
        return real.onAccountVersion!((version) => {
          marks.told = version?.mark;
          listener((told = version));
        });
      },
      subscribe(handler) {
        let link: ChannelLink = 'down';
        repeat(() => link === 'socket' && handler({ kind: 'link', link }));
        const unsubscribe = real.subscribe((event) => {
          if (event.kind === 'link') {
            link = event.link;
            listening?.onLink?.();
          }
          handler(event);
        });
        function stop() {
          unsubscribe();
          link = 'down';
          listening?.onLink?.();
          listening = undefined;
        }
        listening = { stop };
        return stop;
      },
    };
    return { backend, channel };
  }

  const phone = createPhone<EngineOf<R>>({
    ...{ time, random, user: PATIENT, server: createStandInServer(clock), online: false },
    launch(ports, _, app, hooks) {
      const { storage } = ports;
      if (!account) for (const entry of Object.entries(options.stored ?? {})) storage.set(...entry);
      const vault = {
        read: () => storage.get('keychain'),
        write: (text: string) => storage.set('keychain', text),
      };
      account = startApp({
        ...ports,
        ...serverPorts(app, ports.clock, vault),
        radio: radioFor(app, radio, hooks),
      });
      account.state.subscribe(({ engine }) => engine && (phone.engine = engine as EngineOf<R>));
      return account.state.getState().engine as EngineOf<R>;
    },
    onKill() {
      radio.close();
      listening?.stop();
    },
  });

  const rig = Object.assign(phone, {
    radio,
    patches,
    addPatch(serial = `SIM-P${++serials}`) {
      const patch = createSimulatedPatch({ serial, clock, random, makeKeyPair: pooledKeyPair });
      patches.push(patch);
      radio.add(patch);
      return patch;
    },
  });
  const bench = benchFor(rig as unknown as Rig);

  return Object.assign(rig, {
    bench,
    internet,
    marks,
    account: () => account,
    alerts: () => phone.engine.alerts.state.getState(),
    activeCodes: () => phone.engine.alerts.state.getState().active.map(({ alarm }) => alarm.code),
    sounds: () => phone.speaker.log.map(({ name }) => name),
    role: () => bench.rig.engine.dosingPhone.state.getState().role,
    setOnline(isUp: boolean) {
      internet.isUp = isUp;
      if (!isUp) sockets.forEach((socket) => socket.terminate());
    },
    nextHeartbeat: () =>
      new Promise<void>((resolve) => (listening ? (listening.onLink = resolve) : resolve())),
    /** It repeats its latest reading every 5 minutes. */
    async pairSensor(mgdl = 120) {
      const serial = `SIM-S${++serials}`;
      const level = { mgdl };
      const sensor = createSimulatedSensor({ serial, clock });
      sensor.setPaused(true);
      radio.add(sensor);
      await radio.open();
      value(
        await time.until(
          bench.rig.engine.pairing.pair({ ...advertisementOf(sensor), kind: 'sensor' }),
        ),
      );
      every(clock, 5 * MINUTE_MS, () => sensor.send(level.mgdl));
      return { read: (next: number) => sensor.send((level.mgdl = next)) };
    },
    async pairPatch(rateUph = '1') {
      await bench.pair();
      return bench.runProgram({ 0: rateUph }, `Day ${serials}`);
    },
  });
}
