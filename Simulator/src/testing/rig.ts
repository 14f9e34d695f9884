import {
  createPatientEngine,
  type Advertisement,
  type Notifier,
  type PatientEngine,
  type Ports,
  type StartOptions,
  type TherapyForm,
  type User,
} from '@companion/core';
import { createSimulatedPatch, type SimulatedPatch } from '../patch';
import { createSimulatedRadio, type Peripheral, type SimulatedRadio } from '../radio';
import { createDice } from './dice';
import { pooledKeyPair } from './key-pool';
import { createMemoryStorage } from './memory-storage';
import { mortalRadio, mortalStorage, type Life } from './mortal-ports';
import { offlineBackend, offlineChannel } from './offline-server';
import { createVirtualTime, type VirtualTime } from './virtual-time';

export const EXAMPLE_THERAPY: TherapyForm = {
  targetLow: '70',
  targetHigh: '180',
  carbRatio: '10',
  sensitivity: '50',
  actionHours: '4',
  maxBolus: '10',
  maxBasal: '3',
};

export function userOf(role: User['role']): User {
  return {
    id: role,
    email: `${role}@example.com`,
    role,
    displayName: `Test ${role}`,
    glucoseUnit: 'mg/dL',
    disclaimerAcceptedAt: '2027-01-01T00:00:00.000Z',
  };
}

export const PATIENT = userOf('patient');

const done = (): Promise<void> => Promise.resolve();

export const unwatchedNotifier: Notifier = {
  show: done,
  book: done,
  unbook: done,
  dismiss: done,
  requestPermission: done,
  status: () => Promise.resolve({ permission: 'granted' }),
};

/** A patient's phone with the real engine, among simulated patches, in virtual time. */
export interface Rig {
  readonly time: VirtualTime;
  readonly radio: SimulatedRadio;
  readonly stored: Map<string, string>;
  readonly patches: SimulatedPatch[];
  /** Set these to watch, fail or kill the app at a write or a frame. */
  readonly hooks: Partial<Omit<Life, 'isAlive'>>;
  /** The latest run of the app, dead or alive. */
  engine: PatientEngine;
  isAlive(): boolean;
  /** Without a chance to save or say anything. */
  kill(): void;
  restart(): void;
  addPatch(serial?: string): SimulatedPatch;
}

export function advertisementOf({ serial, services }: Peripheral): Advertisement {
  return { address: serial, serial, services, rssi: -50 };
}

export function createRig(seed = 1, overrides: Partial<Ports> & StartOptions = {}): Rig {
  const time = createVirtualTime();
  const random = createDice(seed);
  const radio = createSimulatedRadio({ clock: time.clock, random });
  const stored = new Map<string, string>();
  const hooks: Rig['hooks'] = {};
  const patches: SimulatedPatch[] = [];
  let run = { alive: false, halt: (): void => undefined };

  function start(options: StartOptions): PatientEngine {
    const clock = time.startPhoneClock();
    const mine = { alive: true, halt: clock.halt };
    run = mine;
    const life: Life = {
      isAlive: () => mine.alive,
      onWrite: (phase) => hooks.onWrite?.(phase),
      onFrame: () => hooks.onFrame?.(),
      onSent: (address, bytes) => hooks.onSent?.(address, bytes),
    };
    const ports: Ports = {
      clock,
      random,
      storage: mortalStorage(createMemoryStorage(stored), life),
      radio: mortalRadio(radio, life),
      notifier: unwatchedNotifier,
      backend: offlineBackend,
      channel: offlineChannel,
      makeKeyPair: pooledKeyPair,
      ...overrides,
    };
    return createPatientEngine(ports, PATIENT, options);
  }

  const rig: Rig = {
    time,
    radio,
    stored,
    patches,
    hooks,
    engine: start({ restore: overrides.restore }),
    isAlive: () => run.alive,
    kill() {
      run.alive = false;
      run.halt();
      radio.close();
    },
    restart() {
      rig.kill();
      rig.engine = start({});
    },
    addPatch(serial = `SIM-P${patches.length + 1}`) {
      const patch = createSimulatedPatch({
        serial,
        clock: time.clock,
        random,
        makeKeyPair: pooledKeyPair,
      });
      patches.push(patch);
      radio.add(patch);
      return patch;
    },
  };
  return rig;
}
