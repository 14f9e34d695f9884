import { READING_FRESH_MS, READING_GAP_MS, trustOf } from '../../devices/glucose';
import {
  accept,
  ageOnArrival,
  MINUTE_MS,
  recordMs,
  type EndedShare,
  type PatientSummary,
  type RecordOf,
  type Service,
} from '../../model';
import type { AlertEvent } from '../../ports';
import { ignoreRefusal } from '../announcer';
import * as rules from '../rules';
import type { Condition, Copy, PatientNews, Step } from '../rules';
import { createRunner, type AlertingOptions } from '../runner';
import type { Alerts } from '../types';
import { describeRemoval, describeUnmonitored, MESSAGES } from '../wording';
import { createAnswerQueue } from './answer-queue';
import { redeemCode } from './redeem';
import { openRoster } from './roster';
import type { Care } from './types';

/** Long enough for a server's restart or a change of network to pass unremarked. */
const SERVER_SILENT_MS = 2 * MINUTE_MS;
const SERVER_SILENT: Omit<Condition, 'dueMs'> = {
  code: 'server_silent',
  subject: 'server',
  askFirst: true,
  details: { message: MESSAGES.server_silent },
};

/** What a summary that has just come says of the patient's alarms. */
function newsOf(patient: PatientSummary, nowMs: number): PatientNews {
  const { id, status, monitoring, signedOutAgeMs = 0 } = patient;
  const { glucose, patch, basalUph, noInsulin } = status ?? {};
  // The status does not say why a reading is not current, so only a current one ends anything.
  const reading = glucose && {
    valueMgdl: glucose.valueMgdl,
    atMs: nowMs - glucose.ageMs,
    trust: trustOf({ reading: glucose, ageMs: glucose.ageMs, ageUnproven: !glucose.isCurrent }),
  };
  const isBasalRunning = patch && basalUph !== undefined && !noInsulin;
  return {
    id,
    unmonitored: describeUnmonitored(patient) ?? (status && ''),
    signedOutMs: monitoring === 'signedOut' ? nowMs - signedOutAgeMs : undefined,
    reading,
    sensorReadMs: glucose?.source === 'sensor' && glucose.isCurrent ? reading?.atMs : undefined,
    basalRanMs: isBasalRunning ? nowMs - patch.ageMs : undefined,
    hasNoInsulin: status && !isBasalRunning,
    hasNoReading: glucose && glucose.ageMs > READING_GAP_MS,
  };
}

/** Connects the alarm rules to what the server tells a caregiver. */
export function createCaregiving(
  options: AlertingOptions,
): { alerts: Alerts; care: Care } & Service {
  const { clock, notifier, backend } = options;
  const roster = openRoster(options);
  let upToDateMs = -Infinity;
  const isCutOff = (atMs: number): boolean => atMs >= upToDateMs + SERVER_SILENT_MS;
  const runner = createRunner(options, {
    wasEnded: () => false,
    followConditions,
    perform: ({ replies }) => replies.forEach(answers.add),
    onEvent,
    onLink: (isUp) => isUp && answers.retry(),
    nameOf: roster.labelOf,
    isCutOff,
  });
  const answers = createAnswerQueue(options, accessRemoved);
  let heardMs = clock.bootMs();
  let news: PatientNews[] = [];
  /** The alarms of one message take effect, and are stored, together. */
  let arriving: Copy[] = [];

  function followConditions(step: Step): void {
    const isWatching = roster.state.getState().patients.length > 0;
    if (!isWatching) heardMs = step.nowMs;
    const silence = { dueMs: heardMs + SERVER_SILENT_MS, ...SERVER_SILENT };
    rules.followConditions(step, isWatching ? [silence] : []);
  }

  const dismissRemoval = (id: string): void => ignoreRefusal(notifier.dismiss(`removed:${id}`));

  function remove(id: string, displayName: string, reason?: EndedShare['reason']): boolean {
    const text = describeRemoval(displayName, reason);
    const about = { key: `removed:${id}`, code: 'access_removed', level: 'caution' } as const;
    // The server's list and its word of the ending both lead here. Only a deletion changes the text.
    const silent = roster.isRemoved(id);
    if (!silent || reason === 'accountDeleted') {
      ignoreRefusal(notifier.show({ ...about, ...text, silent }));
    }
    news = news.filter((one) => one.id !== id);
    runner.dispatch((step) => rules.forget(step, id));
    answers.forget(id);
    // The roster goes last: if the app dies before then, the server's next list brings this round again.
    const isSaved = roster.remove({ id, displayName, reason });
    runner.dispatch();
    return isSaved;
  }

  function accessRemoved(patientId: string): void {
    const patient = roster.find(patientId);
    if (patient) remove(patient.id, patient.displayName);
  }

  function copyOf(record: RecordOf<'alarm'>, patientId: string): Copy {
    const { id, data, revision, ageMs = ageOnArrival(clock, recordMs(record)) } = record;
    // An older app sends no age, and the server goes by a date that may be slow.
    const isByDate = data.count === undefined && ageMs > READING_FRESH_MS;
    const alarm = { ...data, id, userId: patientId };
    const unsureMs = isByDate ? ageMs : data.unsureMs;
    return { alarm, revision, raisedMs: clock.bootMs() - ageMs, unsureMs };
  }

  function takePatients(patients: PatientSummary[]): void {
    const before = patients.map(({ id }) => roster.find(id));
    const gone = roster.replace(patients);
    for (const { id, realAccount } of patients) {
      if (!news.some((one) => one.id === id)) dismissRemoval(id);
      if (realAccount) runner.dispatch((step) => rules.forget(step, id, true));
    }
    news = patients.map((patient) => newsOf(patient, clock.bootMs()));
    runner.dispatch((step) => rules.receive(step, [], news));
    for (const { id } of gone) accessRemoved(id);
    if (patients.some(({ displayName }, index) => displayName !== before[index]?.displayName)) {
      runner.alerts.rebook();
    }
  }

  /** Throwing has the server keep what it sent and send it again, for as long as access stands. */
  function onEvent(event: AlertEvent): void {
    if (event.kind === 'link' && event.link === 'down') return;
    if (event.kind === 'alarm') {
      const { record, patientId } = event;
      const isSimulatedOnReal = record.data.simulated && roster.find(patientId)?.realAccount;
      if (!isSimulatedOnReal) arriving.push(copyOf(record, patientId));
      if (event.more) return;
    }
    heardMs = clock.bootMs();
    const copies = arriving.filter(({ alarm }) => !roster.isRemoved(alarm.userId));
    let isStored = copies.length === arriving.length;
    arriving = [];
    if (copies.length > 0) runner.dispatch((step) => rules.receive(step, copies, news));
    if (event.kind === 'patients') takePatients(event.patients);
    if (event.kind === 'shareEnded') {
      isStored = remove(event.ended.userId, event.ended.displayName, event.ended.reason);
    }
    // A repeat that fell due meanwhile still sounds as last reported, since its ending may follow.
    runner.dispatch();
    const wasCutOff = isCutOff(heardMs);
    upToDateMs = heardMs;
    if (wasCutOff) runner.reword();
    if (!isStored || (event.kind === 'alarm' && !runner.isSaved())) {
      throw new Error('This phone has not stored it.');
    }
  }

  runner.start();

  return {
    alerts: runner.alerts,
    care: {
      state: roster.state,
      statusOf: roster.statusOf,
      labelOf: roster.labelOf,
      accessRemoved,
      select: (selectedId) => roster.find(selectedId) && roster.change({ selectedId }),
      dismissRemoved(patientId) {
        const { removed } = roster.state.getState();
        roster.change({ removed: removed.filter(({ id }) => id !== patientId) });
        dismissRemoval(patientId);
      },
      async redeem(code) {
        const redeemed = await redeemCode(backend, code);
        if (!redeemed.ok) return redeemed;
        const { patientId: id, patientName: displayName = 'Patient' } = redeemed.value;
        roster.expect({ id, displayName, monitoring: 'on' });
        runner.reword();
        return accept(id);
      },
    },
    wake() {
      runner.dispatch();
      answers.retry();
    },
    stop() {
      runner.stop();
      answers.stop();
      for (const { id } of roster.state.getState().removed) dismissRemoval(id);
    },
  };
}
