import {
  BackendError,
  createCaregiverEngine,
  createPatientEngine,
  MINUTE_MS,
  SECOND_MS,
  type AlertChannel,
  type AlertEvent,
  type Backend,
  type Clock,
  type Engine,
  type PatientSummary,
  type Notifier,
  type Role,
  type RecordOf,
} from '@companion/core';
import { expect } from 'vitest';
import { createWorld, type World } from '../../src';
import {
  advertisementOf,
  createDice,
  createStandInServer,
  createVirtualTime,
  EXAMPLE_THERAPY,
  pooledKeyPair,
  userOf,
  type StandInServer,
  type VirtualTime,
} from '../../src/testing';
import { radioFor } from '../../src/testing/app-process';
import { createPhone } from '../../src/testing/phone';

export const minutes = (count: number) => count * MINUTE_MS;

type Launch<E extends Engine> = Parameters<typeof createPhone<E>>[0]['launch'];

interface Place {
  time: VirtualTime;
  server: StandInServer;
  /** Alarms go through the stand-in server. Otherwise the test hands each event to the phone. */
  relayed: boolean;
  restore?: boolean;
}

function createAlarmPhone<E extends Engine>(role: Role, place: Place, launch: Launch<E>) {
  let handler: ((event: AlertEvent) => void) | undefined;
  let driftMs = 0;
  const wiring = {
    backend: {} as Partial<Backend>,
    notifier: {} as Partial<Notifier>,
    online: true,
    storageFails: false,
    /** Time that passes with each look at the clock, as it does on a real phone. */
    msPerLook: 0,
    afterWrite: () => {},
    onPublish: (record: RecordOf<'alarm'>): void | Promise<void> => void record,
    published: [] as RecordOf<'alarm'>[],
    tokens: [] as string[],
  };
  let self = wiring;

  const phone = createPhone<E>({
    ...place,
    user: userOf(role),
    random: createDice(place.restore ? 8 : 7),
    online: place.relayed,
    launch(ports, options, app, hooks) {
      function reach() {
        if (!self.online || !app.isAlive()) throw new BackendError('unreachable', 'Offline');
      }
      const channel: AlertChannel = {
        register: async (token) => void (reach(), self.tokens.push(token)),
        async publish(record) {
          reach();
          await self.onPublish(record);
          self.published.push(record);
        },
        subscribe(next) {
          handler = (event) => app.deliver(() => next(event));
          return () => void (handler = undefined);
        },
      };
      const backend = new Proxy(ports.backend, {
        get: (own, name: keyof Backend) => (self.online && self.backend[name]) || own[name],
      });
      const clock: Clock = {
        ...ports.clock,
        bootMs: () => ports.clock.bootMs() + (driftMs += self.msPerLook),
        wallMs: () => ports.clock.wallMs() + driftMs,
      };
      const notifier = { ...ports.notifier, ...self.notifier };
      const wired = place.relayed ? {} : { backend, channel };
      return launch({ ...ports, ...wired, clock, notifier }, options, app, hooks);
    },
  });
  phone.hooks.onWrite = (phase) => {
    if (phase === 'after') self.afterWrite();
    else if (self.storageFails) throw new Error('Storage is full');
  };

  const state = () => phone.engine.alerts.state.getState();
  const alert = (code: string) => state().alerts.find(({ alarm }) => alarm.code === code)!;
  const sounds = (title = '') =>
    phone.notifications.log.filter((one) => !one.silent && one.title.includes(title));
  const whole = Object.assign(phone, wiring, {
    state,
    alert,
    sounds,
    /** Whole minutes from the first sound to each. */
    soundMinutes: (title = '') =>
      sounds(title).map(({ atMs }, _, all) => Math.round((atMs - all[0]!.atMs) / MINUTE_MS)),
    played: () => phone.speaker.log.map(({ name }) => name),
    answer: (code: string) => phone.engine.alerts.answer(alert(code).id),
    deliver: (event: AlertEvent) => handler?.(event),
  });
  self = whole;
  return whole;
}

export async function createPatient(
  { sensor = true, patch = false, program = true, relayed = false } = {},
  /** Another phone of the account, whose devices this one can reach too. */
  other?: { time: VirtualTime; server: StandInServer; world: World },
) {
  const time = other?.time.forAnotherPhone() ?? createVirtualTime();
  const server = other?.server ?? createStandInServer(time.clock);
  const random = createDice(3);
  const world =
    other?.world ?? createWorld({ clock: time.clock, random, makeKeyPair: pooledKeyPair });
  const place = { time, server, relayed, restore: other !== undefined };
  const phone = createAlarmPhone('patient', place, (ports, options, app, hooks) => {
    world.radio.close();
    const radio = radioFor(app, world.radio, hooks);
    return createPatientEngine({ ...ports, radio }, userOf('patient'), options);
  });
  phone.engine.settings.saveTherapy(EXAMPLE_THERAPY);
  await world.radio.open();

  const patient = Object.assign(phone, {
    relayed,
    world,
    records: () => phone.engine.records.between(['alarm'], -Infinity, Infinity),
    codes: () => patient.records().map(({ data }) => data.code),
    /** The sensor takes each reading, and this many minutes pass after each. */
    async read(values: number[], everyMin = 5) {
      for (const value of values) {
        world.sensor.send(value);
        await time.advance(Math.max(SECOND_MS, minutes(everyMin)));
      }
    },
    readNow: (value: number) => patient.read([value], 0),
    async pair(kind: 'sensor' | 'meter') {
      const found = advertisementOf(world[kind]);
      expect(await time.until(phone.engine.glucose.pair(kind, found))).toMatchObject({ ok: true });
      await time.advance(SECOND_MS);
    },
    async pairPatch() {
      const fresh = world.patches().find((one) => !one.panel.getState().paired)!;
      const paired = await time.until(phone.engine.pump.pair(advertisementOf(fresh)));
      expect(paired).toMatchObject({ ok: true });
    },
    async startProgram() {
      const form = {
        name: `Day ${time.clock.wallMs()}`,
        segments: [{ startMinute: 0, rate: '0.05' }],
      };
      const saved = await time.until(phone.engine.basal.saveProgram(form));
      const id = saved.ok ? saved.value : '';
      expect(await time.until(phone.engine.basal.activate(id))).toMatchObject({ ok: true });
    },
    bolus(dose: string) {
      const review = phone.engine.calculator.review({ carbs: '20' }, dose);
      expect(review.ok && phone.engine.calculator.send(review.value, 2)).toMatchObject({
        ok: true,
      });
    },
    /** Cuts the air to a device, or opens it again. */
    reach: (kind: 'sensor' | 'meter' | 'patch', inRange: boolean) =>
      world.radio.setFaults(world[kind].serial, { outOfRange: !inRange }),
  });

  world.sensor.setPaused(true);
  if (sensor) await patient.pair('sensor');
  if (patch) await patient.pairPatch();
  if (patch && program) await patient.startProgram();
  return patient;
}

export const SUMMARY: PatientSummary = {
  id: 'patient',
  displayName: 'Test patient',
  monitoring: 'on',
};

/** A caregiver's phone. It gets whatever the patient's publishes, and a heartbeat, while online. */
export function addCaregiver(patient: Awaited<ReturnType<typeof createPatient>>) {
  const { server, relayed } = patient;
  const time = patient.time.forAnotherPhone();
  const phone = createAlarmPhone('caregiver', { time, server, relayed }, (ports) =>
    createCaregiverEngine(ports, userOf('caregiver')),
  );
  const seen: string[] = [];
  const relay = (record: RecordOf<'alarm'>) =>
    phone.deliver({ kind: 'alarm', patientId: 'patient', record });
  const list = (...patients: PatientSummary[]) => phone.deliver({ kind: 'patients', patients });

  phone.backend.markSeen = async (id, userId) => {
    seen.push(id);
    const { data } = patient.published.findLast((record) => record.id === id)!;
    return { ...data, id, userId, seenBy: ['caregiver'] };
  };
  patient.onPublish = (record) => void (phone.online && relay(record));
  function beat() {
    phone.deliver({ kind: 'link', link: phone.online ? 'socket' : 'down' });
    time.clock.after(10 * SECOND_MS, beat);
  }
  list(SUMMARY);
  if (!relayed) beat();
  return Object.assign(phone, {
    seen,
    relay,
    list,
    care: () => phone.engine.care.state.getState(),
  });
}

/** Two real engines with the stand-in server between them. */
export async function createFamily(options: Parameters<typeof createPatient>[0] = {}) {
  const patient = await createPatient({ ...options, relayed: true });
  patient.server.heartbeatMs = minutes(1);
  const caregiver = addCaregiver(patient);
  await patient.time.advance(SECOND_MS);
  const both = [patient, caregiver];
  function answerBoth() {
    for (const phone of both)
      phone.engine.alerts.answer((phone.state().takeover ?? phone.state().banner)!.id);
  }
  return { patient, caregiver, both, answerBoth, time: patient.time };
}
