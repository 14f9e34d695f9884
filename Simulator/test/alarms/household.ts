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
  type Ports,
  type RecordOf,
} from '@companion/core';
import { expect } from 'vitest';
import { createWorld } from '../../src';
import {
  advertisementOf,
  createDice,
  createMemoryStorage,
  createVirtualTime,
  EXAMPLE_THERAPY,
  offlineBackend,
  userOf,
  type VirtualTime,
} from '../../src/testing';
import { pooledKeyPair } from '../../src/testing/key-pool';
import { mortalRadio, mortalStorage, type Life } from '../../src/testing/mortal-ports';
import { createSystem } from './system';

export const minutes = (count: number) => count * MINUTE_MS;

/** A phone that runs the real engine, and can be killed, suspended, filled up or cut off. */
function createPhone<E extends Engine>(
  time: VirtualTime,
  launch: (ports: Omit<Ports, 'radio'>, life: Life) => E,
) {
  const system = createSystem(time.clock);
  const stored = new Map<string, string>();
  const random = createDice(7);
  let run = { alive: false, halt: () => {} };
  let handler: ((event: AlertEvent) => void) | undefined;
  let driftMs = 0;
  let frozen: (() => void)[] | undefined;

  const phone = {
    system,
    stored,
    engine: undefined as unknown as E,
    backend: {} as Partial<Backend>,
    online: true,
    storageFails: false,
    /** Time that passes with each look at the clock, as it does on a real phone. */
    msPerLook: 0,
    afterWrite: () => {},
    onPublish: (record: RecordOf<'alarm'>): void | Promise<void> => void record,
    published: [] as RecordOf<'alarm'>[],
    tokens: [] as string[],
    state: () => phone.engine.alerts.state.getState(),
    alert: (code: string) => phone.state().alerts.find(({ alarm }) => alarm.code === code)!,
    answer: (code: string) => phone.engine.alerts.answer(phone.alert(code).id),
    deliver: (event: AlertEvent) => void (run.alive && handler?.(event)),
    isAlive: () => run.alive,
    kill() {
      run.alive = false;
      run.halt();
    },
    /** Its timers stand still until `resume`. */
    suspend: () => void (frozen = []),
    resume() {
      const due = frozen ?? [];
      frozen = undefined;
      phone.engine.wake();
      due.forEach((task) => task());
    },
    start() {
      phone.kill();
      const own = time.startPhoneClock();
      const mine = (run = { alive: true, halt: own.halt });
      const clock: Clock = {
        ...own,
        wallMs: () => own.wallMs() + (driftMs += phone.msPerLook),
        monotonicMs: () => own.monotonicMs() + driftMs,
        after: (delayMs, task) => own.after(delayMs, () => (frozen ? frozen.push(task) : task())),
      };
      const life: Life = {
        isAlive: () => mine.alive,
        onFrame() {},
        onSent() {},
        onWrite(phase) {
          if (phase === 'after') phone.afterWrite();
          else if (phone.storageFails) throw new Error('Storage is full');
        },
      };
      function reach() {
        if (!phone.online || !mine.alive) throw new BackendError('unreachable', 'Offline');
      }
      const channel: AlertChannel = {
        register: async (token) => void (reach(), phone.tokens.push(token)),
        async publish(record) {
          reach();
          await phone.onPublish(record);
          phone.published.push(record);
        },
        subscribe(next) {
          handler = next;
          return () => void (handler = undefined);
        },
      };
      const backend = new Proxy(offlineBackend, {
        get: (offline, name: keyof Backend) =>
          (phone.online && phone.backend[name]) || offline[name],
      });
      const storage = mortalStorage(createMemoryStorage(stored), life);
      const notifier = system.notifierFor(life.isAlive);
      const ports = { clock, random, storage, notifier, backend, channel };
      phone.engine = launch({ ...ports, makeKeyPair: pooledKeyPair }, life);
    },
  };
  return phone;
}

export async function createPatient({ sensor = true, patch = false, program = true } = {}) {
  const time = createVirtualTime();
  const random = createDice(3);
  const world = createWorld({ clock: time.clock, random, makeKeyPair: pooledKeyPair });
  const phone = createPhone(time, (ports, life) => {
    world.radio.close();
    return createPatientEngine(
      { ...ports, radio: mortalRadio(world.radio, life) },
      userOf('patient'),
    );
  });
  phone.start();
  phone.engine.settings.saveTherapy(EXAMPLE_THERAPY);
  await world.radio.open();

  const patient = Object.assign(phone, {
    time,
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
    reach: (kind: 'sensor' | 'patch', inRange: boolean) =>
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
  const { time } = patient;
  const phone = createPhone(time, (ports) => createCaregiverEngine(ports, userOf('caregiver')));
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
  phone.start();
  list(SUMMARY);
  beat();
  return Object.assign(phone, {
    seen,
    relay,
    list,
    care: () => phone.engine.care.state.getState(),
  });
}
