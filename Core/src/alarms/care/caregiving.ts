import type { Alerts } from '../types';
import {
  createBoard,
  createSteadyClock,
  createSteps,
  registerInstallation,
  runSelfTest,
  unheeded,
  type AlertingOptions,
} from '../shared';
import {
  accept,
  MINUTE_MS,
  newId,
  type Alarm,
  type PatientSummary,
  type Service,
} from '../../model';
import type { AlertEvent, ChannelLink } from '../../ports';
import { createContactWatch } from './contact-watch';
import { receiveAlarm, receiveReading } from './inbox';
import { createLocalAlarms, isLocal } from './local-alarm';
import { redeemCode } from './redeem';
import { openRoster } from './roster';
import { createSeenQueue } from './seen-queue';
import type { Care } from './types';

const ALERTS_ENDED = {
  signedOut: 'They signed out, so you will get none of their alarms.',
  noSensor: 'They have no sensor paired, so you will get no alarms from one.',
};

export function createCaregiving(
  options: AlertingOptions,
): { alerts: Alerts; care: Care } & Service {
  const { clock, random, records, settings, notifier, channel, backend } = options;
  const userId = options.user.id;
  const steady = createSteadyClock(clock, records);
  const ports = { ...options, steady, userId };
  const steps = createSteps(clock, steady, settle);
  const roster = openRoster(records);
  const board = createBoard({ ...ports, nameOf: (id) => roster.find(id)?.displayName });
  const local = createLocalAlarms(board, clock, () => newId(random));
  const contact = createContactWatch(ports, local);
  const accessRemoved = (patientId: string): void => steps.run(() => removePatient(patientId));
  const seen = createSeenQueue({
    ...ports,
    onSeen: (alarm) => steps.run(() => board.knows(alarm) && board.take(alarm)),
    onForbidden: accessRemoved,
  });
  let isSaved = true;

  function settle(nowMs: number): number {
    const contactDueMs = contact.run(nowMs, roster.state.getState().patients.length > 0);
    const { nextDueMs, saved } = board.settle(nowMs);
    isSaved = saved;
    return Math.min(contactDueMs, nextDueMs);
  }

  const takeDownRemoved = (id: string): void => unheeded(notifier.dismiss(`removed:${id}`));

  function removePatient(patientId: string): void {
    const patient = roster.find(patientId);
    if (!patient) return;
    const title = `${patient.displayName}: access removed`;
    const body = 'You no longer get their alarms, and their data has left this phone.';
    unheeded(notifier.show({ key: `removed:${patientId}`, level: 'caution', title, body }));
    board.forget((alarm) => alarm.userId === patientId);
    seen.forget(patientId);
    // The roster goes last: if the app dies before then, the server's next list brings this round again.
    board.settle(steady.nowMs());
    roster.remove(patient);
  }

  function takePatients(patients: PatientSummary[]): void {
    for (const { id, displayName, monitoring, latestGlucose } of patients) {
      const before = roster.isListed(id) ? roster.find(id) : undefined;
      if (!before) takeDownRemoved(id);
      if (displayName !== before?.displayName) board.reword();
      if (latestGlucose && latestGlucose.takenAt !== before?.latestGlucose?.takenAt) {
        receiveReading(board, id, latestGlucose);
      }
      if (monitoring === 'on') local.end(id, 'alerts_ended');
      else if (before && before.monitoring !== monitoring) {
        local.raise(id, 'alerts_ended', ALERTS_ENDED[monitoring]);
      }
    }
    for (const { id } of roster.replace(patients)) removePatient(id);
  }

  function takeLink(link: ChannelLink): void {
    if (link === board.state.getState().link) return;
    board.setExtras({ link });
    if (link === 'down') return;
    seen.retry();
    registration.run();
  }

  function takeAlarm(alarm: Alarm): void {
    if (!roster.isRemoved(alarm.userId)) receiveAlarm(board, alarm, userId);
  }

  function onEvent(event: AlertEvent): void {
    steps.run((nowMs) => {
      if (event.kind === 'link') takeLink(event.link);
      if (event.kind === 'link' && event.link === 'down') return;
      contact.heard(nowMs);
      roster.heard(clock.wallMs());
      if (event.kind === 'patients') takePatients(event.patients);
      if (event.kind !== 'alarm') return;
      takeAlarm({ ...event.record.data, id: event.record.id, userId: event.patientId });
    });
    // Throwing has the server keep the alarm and send it again, for as long as access stands.
    if (event.kind === 'alarm' && (!isSaved || roster.isRemoved(event.patientId))) {
      throw new Error('This phone has not stored the alarm.');
    }
  }

  function takeServerTime(serverMs: number, roundTripMs: number): void {
    const behindMs = Math.max(0, serverMs - clock.wallMs());
    const knownMs = roster.state.getState().clockBehindMs ?? 0;
    if (Math.abs(behindMs - knownMs) > roundTripMs + MINUTE_MS / 2) {
      steps.run(() => roster.change({ clockBehindMs: behindMs }));
    }
  }

  steps.run();
  const registration = registerInstallation(options);
  const subscriptions = [
    settings.state.subscribe(() => steps.run(board.reword)),
    backend.onServerTime(takeServerTime),
    channel.subscribe(onEvent),
  ];

  return {
    alerts: {
      state: board.state,
      answer: (alertId) =>
        steps.run(() => {
          const line = board.line(alertId);
          if (!line) return;
          const alarmIds = board.answer(line);
          if (!isLocal(line.alarm.code)) seen.add(line.alarm.userId, alarmIds);
        }),
      answerMissed: () => undefined,
      usingInjections: () => undefined,
      test: () => runSelfTest({ ...ports, board, steps }),
      rebook: () =>
        steps.run(() => {
          board.rebook();
          contact.rebook();
        }),
    },

    care: {
      state: roster.state,
      accessRemoved,
      select: (selectedId) => roster.find(selectedId) && roster.change({ selectedId }),
      dismissRemoved(patientId) {
        const { removed } = roster.state.getState();
        roster.change({ removed: removed.filter(({ id }) => id !== patientId) });
        takeDownRemoved(patientId);
      },
      async redeem(code) {
        const redeemed = await redeemCode(backend, code);
        if (!redeemed.ok) return redeemed;
        const { patientId: id, patientName: displayName = 'Patient' } = redeemed.value;
        steps.run(() => roster.expect({ id, displayName, monitoring: 'on' }));
        return accept(id);
      },
    },

    wake() {
      steps.run();
      seen.retry();
    },

    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [steps, registration, seen, contact, board]) part.stop();
      for (const { id } of roster.state.getState().removed) takeDownRemoved(id);
    },
  };
}
