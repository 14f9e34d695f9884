import type { AgedReading, Glucose } from '../../devices/glucose';
import type { Pump } from '../../insulin/pump';
import { createTimer, MINUTE_MS, SECOND_MS, type RecordOf, type Service } from '../../model';
import type { AlertEvent } from '../../ports';
import { registerInstallation } from '../registration';
import { isOpen, toObservation, type AlarmEvent, type Effect, type Reading } from '../rules';
import { createRunner, type AlertingOptions } from '../runner';
import { createSharing, type Sharing } from '../sharing';
import { createSteadyClock } from '../steady-clock';
import type { Alerts } from '../types';
import { bolusEnding, deviceConditions } from './device-conditions';
import { createPublisher } from './publisher';
import { nextStepOf, relayOf, stoppable } from './reader';
import { closeReplaced, lostAlarms, unjudgedReadings } from './recovery';

/** A reading this old is backfill, and newer ones are likely to be right behind it. */
const BACKFILL_AGE_MS = 2 * MINUTE_MS;
const BACKFILL_WAIT_MS = 2 * SECOND_MS;
/** The sensor counts whole minutes. */
const DEVICE_CLOCK_TOLERANCE_MS = 2.5 * MINUTE_MS;

export interface PatientAlertingOptions extends AlertingOptions {
  glucose: Pick<Glucose, 'state' | 'latest' | 'onReading'>;
  pump: Pick<Pump, 'state' | 'refresh'>;
}

/** Connects the alarm rules to the patient's devices, records and server. */
export function createPatientAlerting(
  options: PatientAlertingOptions,
): { alerts: Alerts; sharing: Sharing } & Service {
  const { user, clock, records, realAccount, glucose, pump, channel } = options;
  const steady = createSteadyClock(clock, records);
  const sharing = createSharing(options);
  const publisher = createPublisher(options, () => runner.reword());
  const runner = createRunner(options, steady, {
    wallMs: () => clock.wallMs(),
    wasEnded: (id) => publisher.find(id)?.endedAt !== undefined,
    conditions,
    perform,
    relayOf: (group) => relayOf(group, publisher.isSent(group.alarm.id), sharing.state.getState()),
    nextStepOf: (code) => nextStepOf(code, pump.state.getState()),
    stoppable: () => stoppable(pump.state.getState()),
  });
  const backfillTimer = createTimer(clock, judgeReadings);
  let readings: Reading[] = [];

  function conditions(nowMs: number): AlarmEvent {
    const state = pump.state.getState();
    const open = runner.state().groups.filter(isOpen);
    const found = deviceConditions({
      ...{ pump: state, nowMs, wallMs: clock.wallMs(), steady },
      sensor: glucose.state.getState().sensor,
      lastSensorReading: glucose.latest('sensor'),
      judged: runner.state().readings.recent,
      isOnline: runner.alerts.state.getState().link !== 'down',
      isRaised: (code) => open.some(({ alarm }) => alarm.code === code),
    });
    const boluses = state.boluses.filter(({ id }) => open.some(({ subject }) => subject === id));
    return {
      kind: 'conditions',
      conditions: found.filter(
        ({ details }) => !details.simulated || !realAccount.state.getState(),
      ),
      endings: Object.fromEntries(boluses.map((tracked) => [tracked.id, bolusEnding(tracked)])),
    };
  }

  function perform(effects: readonly Effect[]): void {
    for (const effect of effects) {
      if (effect.kind === 'ask') {
        pump.refresh();
        options.sync.wake();
      }
      if (effect.kind !== 'publish') continue;
      const { alarm, ids, change } = effect;
      for (const id of ids) {
        const held = publisher.find(id);
        // The list's copy stands in for a record that storage never took.
        const data = held ?? (id === alarm.id ? alarm : undefined);
        // Readers take the state of a whole run from its newest alarm.
        if (data && (change || !held)) publisher.put(id, { ...data, ...change }, id !== alarm.id);
      }
    }
    publisher.flush();
  }

  function toReading({ id, reading, ageMs }: AgedReading): Reading {
    return { id, ...toObservation(reading, steady.nowMs() - ageMs) };
  }

  function judgeReadings(): void {
    const event = { kind: 'readings', readings } as const;
    readings = [];
    backfillTimer.cancel();
    runner.dispatch(event);
  }

  function onReading(aged: AgedReading): void {
    if (aged.historyOnly) return;
    readings.push(toReading(aged));
    if (aged.ageMs < BACKFILL_AGE_MS) judgeReadings();
    else backfillTimer.start(BACKFILL_WAIT_MS);
  }

  /** Of the server's copy only its audience counts: an alarm from elsewhere never sounds here. */
  function takeAudience({ id, data: { seenBy, receivedBy } }: RecordOf<'alarm'>): void {
    const own = receivedBy?.length || seenBy.length ? publisher.find(id) : undefined;
    if (!own || !runner.state().groups.some(({ alarmIds }) => alarmIds.includes(id))) return;
    runner.dispatch({
      kind: 'alarms',
      alarms: [{ ...own, id, userId: user.id, seenBy, receivedBy }],
    });
  }

  function onEvent(event: AlertEvent): void {
    if (event.kind === 'alarm') takeAudience(event.record);
    if (event.kind === 'shares') sharing.take(event.shares);
    if (event.kind === 'shareEnded') sharing.takeEnded(event.ended);
    if (event.kind !== 'link' || !runner.setLink(event.link)) return;
    runner.dispatch();
    if (event.link === 'down') return sharing.lose();
    publisher.retry();
    registration.run();
  }

  const closeOthers = (): void => closeReplaced(options, publisher, runner.state().groups);
  const forgetSimulated = { kind: 'forget', patientId: user.id, onlySimulated: true } as const;
  const hasSimulated = runner.state().groups.some(({ alarm }) => alarm.simulated);
  runner.start([
    ...(hasSimulated && realAccount.state.getState() ? [forgetSimulated] : []),
    { kind: 'alarms', alarms: lostAlarms(options, publisher.backlog, runner) },
    { kind: 'readings', readings: unjudgedReadings(options).map(toReading) },
  ]);
  const registration = registerInstallation(options);
  const subscriptions = [
    glucose.onReading(onReading),
    glucose.state.subscribe(({ sensor }, before) => {
      if (sensor?.clockZeroMs !== undefined && sensor.clockZeroMs !== before.sensor?.clockZeroMs) {
        steady.compare('sensor', sensor.deviceId, sensor.clockZeroMs, DEVICE_CLOCK_TOLERANCE_MS);
      }
      runner.dispatch();
    }),
    pump.state.subscribe(({ patch, noInsulin }, before) => {
      if (patch && patch.lastHeardAtMs !== before.patch?.lastHeardAtMs) {
        steady.compare('patch', patch.deviceId, patch.clockZeroMs, DEVICE_CLOCK_TOLERANCE_MS);
      }
      if (before.noInsulin && !noInsulin) closeOthers();
      // What the stop-use notice offers follows the pump.
      if (runner.alerts.state.getState().stopUse.length > 0) runner.reword();
      else runner.dispatch();
    }),
    realAccount.state.subscribe(
      (isReal, was) => isReal && !was && runner.dispatch(forgetSimulated),
    ),
    sharing.state.subscribe(runner.reword),
    records.subscribe((changes) => {
      let mayNeedClosing = false;
      for (const { record, origin } of changes) {
        mayNeedClosing ||= record.type === 'device' && record.data.state === 'removed';
        if (origin !== 'server' || record.type !== 'alarm') continue;
        if (record.synced) publisher.markSynced(record.id);
        takeAudience(record);
        const isListed = runner.state().groups.some(({ alarm }) => alarm.id === record.id);
        mayNeedClosing ||= !isListed && !record.data.endedAt && record.data.valueMgdl === undefined;
      }
      if (mayNeedClosing) closeOthers();
    }),
    channel.subscribe(onEvent),
  ];

  return {
    sharing,
    alerts: runner.alerts,
    wake() {
      if (readings.length > 0) judgeReadings();
      runner.dispatch();
      publisher.retry();
    },
    stop() {
      for (const unsubscribe of subscriptions) unsubscribe();
      for (const part of [runner, backfillTimer, registration, publisher, sharing]) part.stop();
    },
  };
}
