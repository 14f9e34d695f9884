import {
  createCaregiverEngine,
  createPatientEngine,
  type Advertisement,
  type CaregiverEngine,
  type Notifier,
  type PatientEngine,
  type Ports,
  type StartOptions,
  type TherapyForm,
} from '@companion/core';
import { createSimulatedPatch, type SimulatedPatch } from '../patch';
import { createSimulatedRadio, type Peripheral, type SimulatedRadio } from '../radio';
import { radioFor } from './app-process';
import { createDice, type Dice } from './dice';
import { pooledKeyPair } from './key-pool';
import { createPhone, type Phone } from './phone';
import { createStandInServer, type StandInServer } from './stand-in-server';
import { CAREGIVER, PATIENT } from './users';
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

const done = (): Promise<void> => Promise.resolve();

export const unwatchedNotifier: Notifier = {
  show: done,
  book: done,
  unbook: done,
  dismiss: done,
  requestPermission: done,
  status: () => Promise.resolve({ permission: 'granted' }),
};

/** Ports given here replace the kit's own. */
export type RigOptions = Partial<Ports> & StartOptions & { online?: boolean };

/** A patient's phone among simulated patches. */
export interface Rig extends Phone<PatientEngine> {
  readonly radio: SimulatedRadio;
  /** Of every phone on the account. */
  readonly patches: SimulatedPatch[];
  /** Only this phone's radio reaches it, until it is added to another's. */
  addPatch(serial?: string): SimulatedPatch;
  /** Another phone signs in to the account: online and restoring, unless the options differ. */
  addPhone(options?: RigOptions): Rig;
  /** A caregiver's phone, online and already shared with. */
  addCaregiver(options?: RigOptions): Phone<CaregiverEngine>;
}

/** What the phones of one rig have in common. */
interface Surroundings {
  time: VirtualTime;
  random: Dice;
  server: StandInServer;
  patches: SimulatedPatch[];
}

export function advertisementOf({ serial, services }: Peripheral): Advertisement {
  return { address: serial, serial, services, rssi: -50 };
}

function createCaregiverPhone(
  surroundings: Surroundings,
  { online = true, restore, ...overrides }: RigOptions,
): Phone<CaregiverEngine> {
  return createPhone({
    ...surroundings,
    user: CAREGIVER,
    online,
    restore,
    launch: (ports, options) =>
      createCaregiverEngine({ ...ports, ...overrides }, CAREGIVER, options),
  });
}

function createPatientPhone(
  surroundings: Surroundings,
  { online = false, restore, ...overrides }: RigOptions,
): Rig {
  const { time, random, patches } = surroundings;
  const { clock } = time;
  const radio = createSimulatedRadio({ clock, random });
  const forAnother = (): Surroundings => ({ ...surroundings, time: time.forAnotherPhone() });
  const phone = createPhone({
    ...surroundings,
    user: PATIENT,
    online,
    restore,
    launch: (ports, options, app, hooks) =>
      createPatientEngine(
        { ...ports, radio: radioFor(app, radio, hooks), ...overrides },
        PATIENT,
        options,
      ),
    onKill: () => radio.close(),
  });

  return Object.assign(phone, {
    radio,
    patches,
    addPatch(serial = `SIM-P${patches.length + 1}`) {
      const patch = createSimulatedPatch({ serial, clock, random, makeKeyPair: pooledKeyPair });
      patches.push(patch);
      radio.add(patch);
      return patch;
    },
    addPhone: (options?: RigOptions) =>
      createPatientPhone(forAnother(), { online: true, restore: true, ...options }),
    addCaregiver: (options: RigOptions = {}) => createCaregiverPhone(forAnother(), options),
  });
}

/** The phone starts offline, unless the options say otherwise. */
export function createRig(seed = 1, options: RigOptions = {}): Rig {
  const time = createVirtualTime();
  const server = createStandInServer(time.clock);
  return createPatientPhone({ time, random: createDice(seed), server, patches: [] }, options);
}
