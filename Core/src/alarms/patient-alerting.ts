import type { Glucose } from '../devices/glucose';
import { DAY_MS, type Clock, type Random, type RecordOf, type Service, type User } from '../model';
import type { AlertChannel, AlertEvent, Backend, Notifier } from '../ports';
import type { Pump } from '../insulin/pump';
import type { Settings } from '../data/settings';
import { createSharing, type Sharing } from './sharing';
import type { RecordStore } from '../data/store';
import { createBoard } from './board';
import { createConditionWatch } from './condition-watch';
import { createDeviceFacts } from './device-facts';
import { createGlucoseWatch } from './glucose-watch';
import { createJournal } from './journal';
import { createRecorder } from './recorder';
import { registerInstallation } from './registration';
import { relayStage } from './relay-stage';
import { isTest, runSelfTest } from './self-test';
import { createSteadyClock } from './steady-clock';
import { createSteps } from './steps';
import { createStopUseDisplay } from './stop-use-display';
import type { Alerts } from './types';

/** What the alarms of either role are handed. */
export interface AlertingOptions {
  user: Pick<User, 'id'>;
  clock: Clock;
  random: Random;
  records: RecordStore;
  settings: Pick<Settings, 'state'>;
  notifier: Notifier;
  channel: AlertChannel;
  backend: Backend;
}

export interface PatientAlertingOptions extends AlertingOptions {
  glucose: Pick<Glucose, 'state' | 'latest' | 'onReading'>;
  pump: Pick<Pump, 'state'>;
}

export function createPatientAlerting(
  options: PatientAlertingOptions,
): { alerts: Alerts; sharing: Sharing } & Service {
  const { clock, records, settings, glucose, pump, notifier, channel } = options;
  const userId = options.user.id;
  const steady = createSteadyClock(clock, records);
  const ports = { ...options, steady, userId };
  const steps = createSteps(clock, steady, settle);
  const reword = (): void => steps.run(board.reword);
  const sharing = createSharing(options);
  const journal = createJournal({ ...ports, onSent: reword });
  const board = createBoard({
    ...ports,
    relayOf: (alarm) =>
      isTest(alarm)
        ? undefined
        : relayStage(alarm, journal.isSent(alarm.id), sharing.state.getState().shares),
  });
  const recorder = createRecorder(userId, clock, board, journal);
  const facts = createDeviceFacts(ports);
  const conditions = createConditionWatch({ ...ports, board, recorder, ...facts });
  const readings = createGlucoseWatch({ ...ports, board, recorder, startMs: steady.nowMs() });
  const showStops = createStopUseDisplay(board, notifier);

  function settle(nowMs: number): number {
    const readingsDueMs = readings.run(nowMs);
    conditions.check(nowMs);
    const { nextDueMs, upcoming } = conditions.book();
    showStops(readings.stops());
    const settled = board.settle(nowMs, upcoming);
    journal.flush();
    if (settled.saved) readings.save();
    return Math.min(readingsDueMs, nextDueMs, settled.nextDueMs);
  }

  /** Puts back what this phone recorded but the list lost, through a crash or damaged storage. */
  function recover(): void {
    const lost = board.wasDamaged
      ? records.between(['alarm'], clock.wallMs() - DAY_MS, Infinity)
      : [];
    const missing = [...lost, ...journal.backlog].filter(({ id, data }) => {
      const isUnanswered = data.level === 'warning' && !data.acknowledgedAt;
      return (isUnanswered || !data.endedAt) && !board.knows({ ...data, id, userId });
    });
    for (const { id, data } of missing) board.take({ ...data, id, userId });
  }

  /** Of the server's copy only its audience counts: an alarm from elsewhere never sounds here. */
  function takeAudience({ id, data }: RecordOf<'alarm'>): void {
    const own = journal.find(id);
    const alarm = own && { ...own, id, userId, seenBy: data.seenBy, receivedBy: data.receivedBy };
    if (alarm && board.knows(alarm)) board.take(alarm);
  }

  function onEvent(event: AlertEvent): void {
    if (event.kind === 'alarm') steps.run(() => takeAudience(event.record));
    if (event.kind === 'shares') sharing.take(event.shares);
    if (event.kind !== 'link' || event.link === board.state.getState().link) return;
    steps.run(() => board.setExtras({ link: event.link }));
    if (event.link === 'down') return sharing.lose();
    journal.retry();
    registration.run();
  }

  steps.run(recover);
  const registration = registerInstallation(options);
  const subscriptions = [
    glucose.onReading((aged) =>
      steps.run((nowMs) => {
        // A suspended app's timers stood still, so the gap that this reading ends may be unrecorded.
        conditions.check(nowMs);
        facts.heard(aged, nowMs);
        readings.take(aged, nowMs);
      }),
    ),
    glucose.state.subscribe((now, before) => now.sensor !== before.sensor && steps.run()),
    pump.state.subscribe(() => steps.run()),
    settings.state.subscribe(reword),
    sharing.state.subscribe(reword),
    records.subscribe((changes) => {
      for (const { record, origin } of changes) {
        if (origin !== 'server' || record.type !== 'alarm') continue;
        if (record.synced) journal.markSynced(record.id);
        if (record.data.receivedBy?.length) steps.run(() => takeAudience(record));
      }
    }),
    channel.subscribe(onEvent),
  ];

  return {
    sharing,
    alerts: {
      state: board.state,
      answer: (alertId) =>
        steps.run(() => {
          const line = board.line(alertId);
          if (line) recorder.acknowledge(line);
        }),
      answerMissed: () => undefined,
      usingInjections: () => undefined,
      test: () => runSelfTest({ ...ports, board, steps }),
      rebook: () =>
        steps.run(() => {
          board.rebook();
          conditions.rebook();
        }),
    },
    wake() {
      steps.run();
      journal.retry();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [steps, registration, journal, conditions, board]) part.stop();
      showStops([]);
    },
  };
}
