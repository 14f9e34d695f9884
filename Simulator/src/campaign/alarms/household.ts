import { createTimer, MINUTE_MS, SECOND_MS, type PatientEngine } from '@companion/core';
import { createRig, type Rig } from '../../testing';
import { count, Violation, type Tally } from '../campaign';
import { ABSENT, createConditionNews, type Conditions, type News } from './news';
import { wearPatch, type WornPatch } from './patch';
import { createPerson, type Person } from './person';
import { wearSensor, type WornSensor } from './sensor';
import { noteNews, noteSound, type Situation } from './situations';
import type { Devices, Who } from './story';

/** Slower than the real server's, which would take most of a run's time. */
const HEARTBEAT_MS = 25 * SECOND_MS;
const SERVER_SILENT_MS = 2 * MINUTE_MS;

/** A patient, a caregiver, and the way that news travels from the one to the other. */
export interface Household {
  readonly rig: Rig;
  readonly tally: Tally<Situation>;
  readonly patient: Person<PatientEngine>;
  readonly caregiver: Person;
  readonly sensor?: WornSensor;
  readonly patch?: WornPatch;
  /** When either judge last learned something. */
  changedAtMs: number;
  violation?: Violation;
  /** The patient's phone learns this, and the caregiver's does once the way is open. */
  tell(news: News[]): void;
  /** Brings both judges up to the present. */
  update(): void;
}

export function createHousehold(
  seed: number,
  devices: Devices,
  tally: Tally<Situation>,
): Household {
  const rig = createRig(seed, { online: true });
  const { server } = rig;
  const now = rig.time.clock.wallMs;
  server.heartbeatMs = HEARTBEAT_MS;

  let nextMs = Infinity;
  const timer = createTimer(rig.time.clock, update);
  function isPast(atMs: number): boolean {
    if (atMs > now()) nextMs = Math.min(nextMs, atMs);
    return atMs <= now();
  }

  const patient = createPerson('patient', rig, isPast);
  const caregiver = createPerson('caregiver', rig.addCaregiver(), isPast);
  const sensor = devices.sensor ? wearSensor(patient) : undefined;
  const patch = devices.patch ? wearPatch(patient, rig) : undefined;
  const changes = {
    patient: createConditionNews(),
    uploaded: createConditionNews(),
    server: createConditionNews(),
    caregiver: createConditionNews(),
  };
  const onPatientsPhone: News[] = [];
  const onServer: News[] = [];
  let uploaded = { gap: ABSENT, gapCause: '' };
  let serverHeard = caregiver.mark();

  const isOnline = ({ isRunning, phone }: Person): boolean =>
    isRunning() && phone.network.isConnected();

  function teach(who: Who, all: News[]): void {
    for (const news of all) {
      household[who].judge.learn(news);
      noteNews(tally.situations, rig, who, news);
      household.changedAtMs = now();
    }
  }

  /** The server's alarm for a gap and the phone's own are one danger to a caregiver (A8). */
  function serversConditions(): Conditions {
    const { no_reading: gapId, phone_silent: silenceId } = server.watchdog.open;
    return {
      no_reading: gapId
        ? { certainty: 'sure', cause: uploaded.gap.cause || uploaded.gapCause }
        : uploaded.gap,
      phone_silent: silenceId ? { certainty: 'sure', cause: silenceId } : ABSENT,
    };
  }

  function upload(): void {
    for (const news of onPatientsPhone.splice(0)) {
      if (news.about !== 'condition' || news.danger !== 'no_reading') onServer.push(news);
      else {
        uploaded.gap = news;
        onServer.push(...changes.server(serversConditions()));
      }
    }
    uploaded = { ...uploaded, gapCause: sensor?.gapCause() ?? '' };
  }

  function caregiversConditions(): Conditions {
    if (isOnline(caregiver)) serverHeard = caregiver.mark();
    const delay = { ms: SERVER_SILENT_MS, slackMs: HEARTBEAT_MS + SECOND_MS };
    const silent = isOnline(caregiver) ? 'absent' : caregiver.hasPassed(serverHeard, delay);
    // An app that has just started gives the server the whole time to answer.
    const isSure = silent === 'sure' && isPast(caregiver.resumedAtMs() + SERVER_SILENT_MS);
    return {
      server_silent:
        silent === 'absent'
          ? ABSENT
          : { certainty: isSure ? 'sure' : 'possible', cause: String(serverHeard.atMs) },
      not_watching: caregiver.isRunning() ? ABSENT : { certainty: 'possible', cause: 'stopped' },
    };
  }

  function update(): void {
    nextMs = Infinity;
    const conditions = { no_reading: sensor?.noReading(), ...patch?.conditions() };
    teach('patient', changes.patient(conditions));
    if (patient.isRunning()) onPatientsPhone.push(...changes.uploaded(conditions));
    if (isOnline(patient)) upload();
    onServer.push(...changes.server(serversConditions()));
    if (isOnline(caregiver)) teach('caregiver', onServer.splice(0));
    teach('caregiver', changes.caregiver(caregiversConditions()));
    for (const { judge } of [patient, caregiver]) {
      const result = judge.check();
      if (result instanceof Violation) fail(result);
      else isPast(result);
    }
    if (nextMs < Infinity) timer.restart(nextMs - now());
  }

  const startedAtMs = now();
  function fail({ message, details }: Violation): void {
    const minute = ((now() - startedAtMs) / MINUTE_MS).toFixed(2);
    household.violation ??= new Violation(message, `At minute ${minute}. ${details}`);
  }

  const household: Household = {
    rig,
    tally,
    patient,
    caregiver,
    sensor,
    patch,
    changedAtMs: now(),
    update,
    tell(news) {
      teach('patient', news);
      onPatientsPhone.push(...news);
    },
  };

  for (const who of ['patient', 'caregiver'] as const) {
    const { phone, judge } = household[who];
    phone.notifications.onPost = (notification) => {
      if (notification.silent) return;
      update();
      count(tally.totals, 'sounds');
      noteSound(tally.situations, judge, notification);
      const violation = judge.heard(
        notification.code ?? notification.title,
        notification.level === 'warning',
      );
      if (violation) fail(violation);
      update();
    };
  }
  rig.hooks.onReceived = (serial) => {
    if (serial === sensor?.device.serial) household.tell(sensor.onReceived());
    else patch?.onReceived();
    update();
  };
  server.subscribe(update);
  return household;
}
