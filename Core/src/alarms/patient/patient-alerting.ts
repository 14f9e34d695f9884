import { installationIdOf, type DosingPhone, type Sync } from '../../data';
import { isSame, type RecordChange } from '../../data/store';
import { READING_GAP_MS, trustOf, type AgedReading, type Glucose } from '../../devices/glucose';
import type { Pump } from '../../insulin/pump';
import {
  createTimer,
  SECOND_MS,
  type Alarm,
  type RecordOf,
  type Service,
  type SyncRecord,
} from '../../model';
import type { AlertEvent } from '../../ports';
import * as rules from '../rules';
import type { Change, Effects, Reading, Step, TrackedAlarm } from '../rules';
import { createRunner, type AlertingOptions } from '../runner';
import { createSharing, type Sharing } from '../sharing';
import type { Alerts } from '../types';
import { bolusEnding, deviceConditions } from './device-conditions';
import { trackOtherPhones } from './other-phones';
import { createPublisher } from './publisher';
import { nextStepOf, relayOf, stoppable } from './reader';
import { lostAlarms, takeLostEndings } from './recovery';

/** A reading this old is backfill, and newer ones are likely to be right behind it. */
const BACKFILL_AGE_MS = 30 * SECOND_MS;
const BACKFILL_WAIT_MS = 2 * SECOND_MS;

export interface PatientAlertingOptions extends AlertingOptions {
  glucose: Pick<Glucose, 'state' | 'latest' | 'recent' | 'onReading'>;
  pump: Pick<Pump, 'state' | 'refresh'>;
  dosingPhone: DosingPhone;
  sync: Pick<Sync, 'state'> & Pick<Service, 'wake'>;
}

export interface PatientAlerting extends Service {
  alerts: Alerts;
  sharing: Sharing;
  /** How long ago an alarm was raised, for the sync to send with it (T3). */
  ageOf(record: SyncRecord): number | undefined;
}

/** Connects the alarm rules to the patient's devices, records and server. */
export function createPatientAlerting(options: PatientAlertingOptions): PatientAlerting {
  const { user, clock, ages, records, realAccount, glucose, pump, dosingPhone, sync } = options;
  const installationId = installationIdOf(records, options.random);
  const sharing = createSharing(options);
  const publisher = createPublisher({ ...options, ageOf, onChange: () => runner.reword() });
  const otherPhones = trackOtherPhones(options, publisher, (id) => find(id) !== undefined);
  const runner = createRunner(options, {
    wasEnded: (id) => publisher.find(id)?.endedAt !== undefined,
    followConditions,
    perform,
    onEvent,
    onLink,
    relayOf: (one) => relayOf(one, publisher.isSent(one.alarm.id), sharing.state.getState()),
    nextStepOf: (code) => nextStepOf(code, pump.state.getState()),
    stoppable: () => stoppable(pump.state.getState()),
  });
  const backfillTimer = createTimer(clock, judgeReadings);
  const readings: Reading[] = [];
  /** The conditions were just followed as the dosing phone's, so it has taken over the others' alarms. */
  let hasTakenOver = false;

  function find(id: string): TrackedAlarm | undefined {
    return runner.state().alarms.find(({ alarm }) => alarm.id === id);
  }

  function ageOf(id: string): number | undefined {
    const own = find(id);
    return own ? Math.max(0, Math.round(clock.bootMs() - own.raisedMs)) : otherPhones.ageOf(id);
  }

  function followConditions(step: Step): void {
    const state = pump.state.getState();
    const open = step.state.alarms.filter(rules.isOpen);
    const { role } = dosingPhone.state.getState();
    const counts = ({ simulated }: { simulated?: boolean }): boolean =>
      !simulated || !realAccount.state.getState();
    const found = deviceConditions({
      pump: state,
      sensor: glucose.state.getState().sensor,
      lastSensorReading: glucose.latest('sensor'),
      isDosing: role === 'dosing' || (role === 'unclaimed' && !sync.state.getState().restoring),
      isOnline: runner.alerts.state.getState().link !== 'down',
      isRaised: (code) => open.some(({ alarm }) => alarm.code === code),
      installationId,
      ages,
      nowMs: step.nowMs,
    });
    hasTakenOver = role === 'dosing';
    rules.followConditions(
      step,
      found.filter(({ details }) => counts(details)),
      (subject) => bolusEnding(state.boluses.find(({ id }) => id === subject)),
      otherPhones.open().find(({ alarm }) => rules.isNoInsulin(alarm.code) && counts(alarm)),
    );
  }

  function publish(alarm: Alarm): void {
    const { id, endedAt } = alarm;
    publisher.put(id, alarm);
    for (const earlierId of (endedAt && find(id)?.earlierIds) || []) {
      const earlier = publisher.find(earlierId);
      if (earlier && !earlier.endedAt) publisher.put(earlierId, { ...earlier, endedAt });
    }
  }

  function perform({ published, asks }: Effects): void {
    published.forEach(publish);
    if (asks) {
      pump.refresh();
      sync.wake();
    }
    if (hasTakenOver)
      otherPhones.close(pump.state.getState().patch, glucose.state.getState().sensor);
    hasTakenOver = false;
    publisher.flush();
    // Some conditions depend on which alarms are open.
    if (published.some(({ deviceId }) => deviceId)) runner.dispatch();
  }

  function toReading(aged: AgedReading): Reading {
    const { id, reading, ageMs, answered } = aged;
    const trend = reading.trendUnknown ? undefined : reading.trend;
    const atMs = Math.round(clock.bootMs() - ageMs);
    const isNewest = id === glucose.recent(READING_GAP_MS)[0]?.id;
    return { ...reading, id, atMs, trend, answered, isNewest, trust: trustOf(aged) };
  }

  function judgeReadings(): void {
    const arrived = readings.splice(0);
    backfillTimer.cancel();
    runner.dispatch((step) => rules.judgeReadings(step, arrived));
  }

  function onReading(aged: AgedReading): void {
    readings.push(toReading(aged));
    if (aged.ageMs < BACKFILL_AGE_MS || aged.answered) judgeReadings();
    else backfillTimer.start(BACKFILL_WAIT_MS);
  }

  /** Of the server's copy only its audience counts: an alarm from elsewhere never sounds here. */
  function takeAudience({ id, data }: RecordOf<'alarm'>): void {
    const own = find(id);
    if (!own || !(data.receivedBy?.length || data.seenBy.length)) return;
    runner.dispatch((step) => rules.receive(step, [{ ...own, alarm: { ...own.alarm, ...data } }]));
  }

  function onPulled(change: RecordChange): void {
    const { record } = change;
    if (record.type !== 'alarm') return;
    if (record.synced) publisher.markSynced(record.id);
    const own = find(record.id);
    if (!own) return otherPhones.note(change);
    takeAudience(record);
    // The server's version can outrank the ending, if storage refused what was published before.
    if (own.alarm.endedAt && !record.data.endedAt) publisher.put(record.id, own.alarm);
  }

  function onEvent(event: AlertEvent): void {
    if (event.kind === 'alarm') takeAudience(event.record);
    if (event.kind === 'shares') sharing.take(event.shares);
    if (event.kind === 'shareEnded') sharing.takeEnded(event.ended);
  }

  function onLink(isUp: boolean): void {
    runner.dispatch();
    if (isUp) publisher.retry();
    else sharing.lose();
  }

  /** The app may have died between saving a reading, recording its alarm and listing that. */
  function recover(): Change[] {
    const copies = lostAlarms(options, publisher.backlog, runner);
    const countedMs = Math.max(...copies.filter(({ alarm }) => alarm.count).map(rules.latestMs));
    const recent = glucose.recent(READING_GAP_MS).map(toReading).reverse();
    for (const reading of recent) reading.isCounted = reading.atMs <= countedMs + SECOND_MS / 2;
    return [
      (step) => rules.receive(step, copies),
      (step) => rules.judgeReadings(step, recent),
      (step) => takeLostEndings(step, publisher),
    ];
  }

  const forgetSimulated: Change = (step) => rules.forget(step, user.id, true);
  const hasSimulated = runner.state().alarms.some(({ alarm }) => alarm.simulated);
  const forgetting = hasSimulated && realAccount.state.getState() ? [forgetSimulated] : [];
  runner.start(...forgetting, ...recover());
  if (publisher.backlog.length > 0) publisher.retry();
  const subscriptions = [
    glucose.onReading(onReading),
    glucose.state.subscribe(() => runner.dispatch()),
    dosingPhone.state.subscribe(() => runner.dispatch()),
    sync.state.subscribe((now, before) => before.restoring && !now.restoring && runner.dispatch()),
    pump.state.subscribe((now, before) => {
      // The next step, and what the stop-use notice offers, follow the pump.
      const isAlike = !now.patch === !before.patch && isSame(stoppable(now), stoppable(before));
      if (isAlike) runner.dispatch();
      else runner.reword();
    }),
    realAccount.state.subscribe(
      (isReal, was) => isReal && !was && runner.dispatch(forgetSimulated),
    ),
    sharing.state.subscribe((now, before) => isSame(now.shares, before.shares) || runner.reword()),
    records.subscribe((changes) => {
      const pulled = changes.filter(
        ({ record, origin }) => origin === 'server' && record.type === 'alarm',
      );
      pulled.forEach(onPulled);
      if (pulled.length > 0) runner.dispatch();
    }),
  ];

  return {
    sharing,
    alerts: runner.alerts,
    ageOf: ({ type, id }) => (type === 'alarm' ? ageOf(id) : undefined),
    wake() {
      if (readings.length > 0) judgeReadings();
      runner.dispatch();
      publisher.retry();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [runner, backfillTimer, publisher, sharing]) part.stop();
    },
  };
}
