import {
  createTimer,
  MINUTE_MS,
  SECOND_MS,
  type CaregiverEngine,
  type PatientEngine,
} from '@companion/core';
import { createRig, type PostedNotification, type Rig } from '../../testing';
import { count, Violation, type Tally } from '../campaign';
import { judgeText } from './judge-claims';
import { ABSENT, condition, createConditionNews, type Conditions, type News } from './news';
import { wearPatch, type WornPatch } from './patch';
import { createPerson, type Person } from './person';
import { wearSensor, type WornSensor } from './sensor';
import { noteNews, noteSound, type Situation } from './situations';
import type { Setting } from './story';

/** Slower than the real server's, which would take most of a run's time. */
const HEARTBEAT_MS = 25 * SECOND_MS;
const SERVER_SILENT_MS = 2 * MINUTE_MS;
const PHONE_SILENT_MS = 20 * MINUTE_MS;
/** The server last heard a phone up to this long before it went away. */
const REPORT_EVERY_MS = 5 * MINUTE_MS;

/** A patient, a caregiver, and the way that news travels from the one to the other. */
export interface Household {
  readonly rig: Rig;
  readonly tally: Tally<Situation>;
  readonly patient: Person<PatientEngine>;
  readonly caregiver: Person<CaregiverEngine>;
  readonly sensor?: WornSensor;
  readonly patch?: WornPatch;
  /** When either judge last learned of a change. */
  changedAtMs: number;
  violation?: Violation;
  /** The caregiver's phone learns this from the patient's, once the way is open. */
  send(news: News[]): void;
  /** This phone can know all that the patient's does. */
  isUpToDate(person: Person): boolean;
  /** Brings both judges up to the present. */
  update(): void;
}

export function createHousehold(
  seed: number,
  setting: Setting,
  tally: Tally<Situation>,
): Household {
  const rig = createRig(seed, { online: true });
  const { server } = rig;
  const now = rig.time.clock.wallMs;
  const startedAtMs = now();
  server.heartbeatMs = HEARTBEAT_MS;

  let nextMs = Infinity;
  const timer = createTimer(rig.time.clock, update);
  function isPast(atMs: number): boolean {
    if (atMs > now()) nextMs = Math.min(nextMs, atMs);
    return atMs <= now();
  }

  const patient = createPerson('patient', rig, isPast);
  const caregiver = createPerson('caregiver', rig.addCaregiver(), isPast);
  const sensor = setting.sensorMin ? wearSensor(patient, setting.sensorMin * MINUTE_MS) : undefined;
  const patch = setting.hasPatch ? wearPatch(patient, rig) : undefined;
  const changes = {
    patient: createConditionNews(now),
    sent: createConditionNews(now),
    server: createConditionNews(now),
    caregiver: createConditionNews(now),
  };
  const onPatientsPhone: News[] = [];
  const onServer: News[] = [];
  let serverHeard = caregiver.mark();
  let phoneHeardMs = now();

  const isOnline = ({ isRunning, phone }: Person): boolean =>
    isRunning() && phone.network.isConnected();

  function teach(person: Person, arrived: News[]): void {
    if (arrived.length === 0) return;
    person.judge.learn(arrived);
    for (const news of arrived) {
      noteNews(tally.situations, person, news);
      const isSame = news.about === 'reading' && news.mgdl === person.readings.at(-1)?.mgdl;
      if (!isSame) household.changedAtMs = now();
      if (news.about === 'reading') person.readings.push({ ...news, learnedAtMs: now() });
    }
  }

  function serversConditions(): Conditions {
    // Every patient here has a sensor or a patch, or is between two patches, and so is watched (A8).
    if (isOnline(patient)) phoneHeardMs = now();
    const dueMs = phoneHeardMs + PHONE_SILENT_MS;
    if (isOnline(patient) || !isPast(dueMs - REPORT_EVERY_MS)) return { phone_silent: ABSENT };
    return { phone_silent: condition(isPast(dueMs + MINUTE_MS) ? 'sure' : 'possible', dueMs) };
  }

  function caregiversConditions(): Conditions {
    if (isOnline(caregiver)) serverHeard = caregiver.mark();
    const delay = { ms: SERVER_SILENT_MS, slackMs: HEARTBEAT_MS + SECOND_MS };
    const silent = isOnline(caregiver) ? 'absent' : caregiver.hasPassed(serverHeard, delay);
    // Allowance, A8: "If the server goes silent". An app that has just started may give the server
    // the whole time to answer, and then raise its notice anew.
    const isSure = silent === 'sure' && isPast(caregiver.resumedAtMs() + SERVER_SILENT_MS);
    const certainty = isSure && caregiver.isRunning() ? 'sure' : 'possible';
    return {
      server_silent: silent === 'absent' ? ABSENT : condition(certainty, caregiver.resumedAtMs()),
      // Allowance, A11: "The app never implies that someone ... will be alerted when they will not."
      not_watching: caregiver.isRunning() ? ABSENT : condition('possible', 'stopped'),
    };
  }

  /** The judges are called from within the engine, which must not see them throw. */
  function judging(judge: () => void): void {
    try {
      judge();
    } catch (error) {
      if (!(error instanceof Violation)) throw error;
      const minute = ((now() - startedAtMs) / MINUTE_MS).toFixed(2);
      household.violation ??= new Violation(error.message, `At minute ${minute}. ${error.details}`);
    }
  }

  function update(): void {
    nextMs = Infinity;
    const conditions = { no_reading: sensor?.noReading(), ...patch?.conditions() };
    teach(patient, changes.patient(conditions));
    if (patient.isRunning()) onPatientsPhone.push(...changes.sent(conditions));
    onServer.push(...changes.server(serversConditions()));
    if (isOnline(patient)) onServer.push(...onPatientsPhone.splice(0));
    if (isOnline(caregiver)) teach(caregiver, onServer.splice(0));
    teach(caregiver, changes.caregiver(caregiversConditions()));
    judging(() => {
      for (const { judge, speakerJudge, isRunning } of [patient, caregiver]) {
        isPast(judge.check());
        if (isRunning()) isPast(speakerJudge.check(judge.siren()));
      }
    });
    if (nextMs < Infinity) timer.restart(nextMs - now());
  }

  function hear(person: Person, notification: PostedNotification): void {
    update();
    judging(() => judgeText(household, person, 'a notification', notification));
    if (notification.silent) return;
    count(tally.totals, 'sounds');
    noteSound(tally.situations, person, notification);
    if (person.isRunning()) person.speakerJudge.heard();
    judging(() => person.judge.heard(notification));
    update();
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
    send: (news) => void onPatientsPhone.push(...news),
    isUpToDate: (person) =>
      person === patient ? patient.isRunning() : isOnline(patient) && isOnline(person),
  };

  for (const person of [patient, caregiver]) {
    const { notifications } = person.phone;
    if (setting.refusesNotifications) notifications.status = { permission: 'denied' };
    notifications.onPost = (notification) => hear(person, notification);
  }
  rig.hooks.onReceived = (serial) => {
    if (serial !== sensor?.device.serial) patch?.onReceived();
    else {
      const news = sensor.onReceived();
      teach(patient, news);
      household.send(news);
    }
    update();
  };
  return household;
}
