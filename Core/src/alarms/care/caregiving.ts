import {
  accept,
  MINUTE_MS,
  type Alarm,
  type EndedShare,
  type PatientSummary,
  type Service,
} from '../../model';
import type { AlertEvent } from '../../ports';
import { ignoreRefusal } from '../notifications';
import { registerInstallation } from '../registration';
import { toObservation, type AlarmEvent } from '../rules';
import { createRunner, type AlertingOptions } from '../runner';
import { createSteadyClock } from '../steady-clock';
import type { Alerts } from '../types';
import { describeRemoval, describeUnmonitored, MESSAGES } from '../wording';
import { labelOf } from './overview';
import { redeemCode } from './redeem';
import { openRoster } from './roster';
import { createSeenQueue } from './seen-queue';
import type { Care } from './types';

/** Long enough for a server's restart or a change of network to pass unremarked. */
const SERVER_SILENT_MS = 2 * MINUTE_MS;

/** Connects the alarm rules to what the server tells a caregiver. */
export function createCaregiving(
  options: AlertingOptions,
): { alerts: Alerts; care: Care } & Service {
  const { clock, records, notifier, channel, backend } = options;
  const steady = createSteadyClock(clock, records);
  const roster = openRoster(records);
  const runner = createRunner(options, steady, {
    wallMs: steady.serverMs,
    wasEnded: () => false,
    conditions,
    perform(effects) {
      for (const effect of effects) {
        if (effect.kind === 'markSeen') seen.add(effect.patientId, effect.alarmIds);
      }
    },
    nameOf(patientId) {
      const patient = roster.find(patientId);
      return patient && labelOf(patient, roster.state.getState());
    },
  });
  const seen = createSeenQueue({
    ...options,
    onSeen: (alarm) =>
      roster.find(alarm.userId) && runner.dispatch({ kind: 'alarms', alarms: [alarm] }),
    onForbidden: accessRemoved,
  });
  let heardMs = steady.nowMs();
  let jumps = steady.jumps();
  /** The alarms of one message take effect, and are stored, together. */
  let arriving: Alarm[] = [];

  function conditions(nowMs: number): AlarmEvent {
    if (jumps !== steady.jumps()) {
      // Ages are counted on the server's clock, which any request brings.
      jumps = steady.jumps();
      options.sync.wake();
    }
    if (roster.state.getState().patients.length === 0) {
      heardMs = nowMs;
      return { kind: 'conditions', conditions: [] };
    }
    const silence = { code: 'server_silent', subject: 'server', askFirst: true } as const;
    const details = { message: MESSAGES.server_silent };
    return {
      kind: 'conditions',
      conditions: [{ ...silence, dueMs: heardMs + SERVER_SILENT_MS, details }],
    };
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
    runner.dispatch({ kind: 'forget', patientId: id });
    seen.forget(id);
    // The roster goes last: if the app dies before then, the server's next list brings this round again.
    const isSaved = roster.remove({ id, displayName, reason });
    runner.dispatch();
    return isSaved;
  }

  function accessRemoved(patientId: string): void {
    const patient = roster.find(patientId);
    if (patient) remove(patient.id, patient.displayName);
  }

  function takeNews({ id, latestGlucose, glucoseObservedAt, lastBasalSpan }: PatientSummary): void {
    const steadyMs = (at: string): number => steady.nowMs() + Date.parse(at) - steady.serverMs();
    const atMs = latestGlucose ? steadyMs(glucoseObservedAt ?? latestGlucose.takenAt) : 0;
    runner.dispatch({
      kind: 'patientNews',
      patientId: id,
      reading: latestGlucose && toObservation(latestGlucose, atMs),
      basalRanMs: lastBasalSpan?.deliveredU ? steadyMs(lastBasalSpan.startedAt) : undefined,
    });
  }

  function takePatient(patient: PatientSummary, before?: PatientSummary): void {
    const { id: patientId, monitoring } = patient;
    if (!before) dismissRemoval(patientId);
    if (patient.realAccount) runner.dispatch({ kind: 'forget', patientId, onlySimulated: true });
    takeNews(patient);
    if (monitoring === 'on' || (before && before.monitoring !== monitoring)) {
      const message = describeUnmonitored(patient);
      runner.dispatch({ kind: 'local', patientId, code: 'alerts_ended', message });
    }
  }

  function takePatients(patients: PatientSummary[]): void {
    const before = patients.map(({ id }) => (roster.isListed(id) ? roster.find(id) : undefined));
    const gone = roster.replace(patients);
    patients.forEach((patient, index) => takePatient(patient, before[index]));
    for (const { id } of gone) accessRemoved(id);
    if (patients.some(({ displayName }, index) => displayName !== before[index]?.displayName)) {
      runner.alerts.rebook();
    }
  }

  /** Throwing has the server keep what it sent and send it again, for as long as access stands. */
  function onEvent(event: AlertEvent): void {
    if (event.kind === 'link' && runner.setLink(event.link) && event.link !== 'down') {
      seen.retry();
      registration.run();
    }
    if (event.kind === 'link' && event.link === 'down') return;
    if (event.kind === 'alarm') {
      const { id, data } = event.record;
      const isSimulatedOnReal = data.simulated && roster.find(event.patientId)?.realAccount;
      if (!isSimulatedOnReal) arriving.push({ ...data, id, userId: event.patientId });
      if (event.more) return;
    }
    heardMs = steady.nowMs();
    roster.heard(clock.wallMs());
    const alarms = arriving.filter(({ userId }) => !roster.isRemoved(userId));
    let isStored = alarms.length === arriving.length;
    arriving = [];
    if (alarms.length > 0) runner.dispatch({ kind: 'alarms', alarms });
    // A shared reading that came first gives the true age of an alarm dated by a wrong clock.
    for (const patient of roster.state.getState().patients) {
      if (alarms.some(({ userId }) => userId === patient.id)) takeNews(patient);
    }
    if (event.kind === 'patients') takePatients(event.patients);
    if (event.kind === 'shareEnded') {
      isStored = remove(event.ended.userId, event.ended.displayName, event.ended.reason);
    }
    runner.dispatch();
    if (!isStored || (event.kind === 'alarm' && !runner.isSaved())) {
      throw new Error('This phone has not stored it.');
    }
  }

  function takeServerTime(serverMs: number, roundTripMs: number): void {
    const behindMs = Math.max(0, serverMs - clock.wallMs());
    const knownMs = roster.state.getState().clockBehindMs ?? 0;
    if (Math.abs(behindMs - knownMs) > roundTripMs + MINUTE_MS / 2) {
      roster.change({ clockBehindMs: behindMs });
    }
    // A reading that came before the server's time was aged by this phone's clock, which may be wrong.
    roster.state.getState().patients.forEach(takeNews);
  }

  runner.start([]);
  const registration = registerInstallation(options);
  const subscriptions = [backend.onServerTime(takeServerTime), channel.subscribe(onEvent)];

  return {
    alerts: runner.alerts,
    care: {
      state: roster.state,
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
      seen.retry();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [runner, registration, seen]) part.stop();
      for (const { id } of roster.state.getState().removed) dismissRemoval(id);
    },
  };
}
