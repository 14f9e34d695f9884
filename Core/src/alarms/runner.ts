import { createStore } from 'zustand/vanilla';
import type { RealAccount } from '../data';
import type { Settings } from '../data/settings';
import type { RecordStore } from '../data/store';
import {
  createTimer,
  dateIso,
  HOUR_MS,
  MINUTE_MS,
  type Ages,
  type Clock,
  type Random,
  type User,
} from '../model';
import type { AlertChannel, AlertEvent, Backend, Notifier, Sound } from '../ports';
import { createAnnouncer } from './announcer';
import { createBookings } from './bookings';
import { registerInstallation } from './registration';
import * as rules from './rules';
import type { AlarmState, Change, Effects, TrackedAlarm } from './rules';
import { openSavedState } from './saved-state';
import { runSelfTest } from './self-test';
import type { Alert, Alerts, AlertsState } from './types';
import { viewAlerts, type Reader } from './view';

/** What the alarms of either role are handed. */
export interface AlertingOptions {
  user: Pick<User, 'id'>;
  clock: Clock;
  ages: Ages;
  random: Random;
  records: RecordStore;
  realAccount: RealAccount;
  settings: Pick<Settings, 'state'>;
  notifier: Notifier;
  sound: Sound;
  channel: AlertChannel;
  backend: Backend;
}

/** What differs between a patient's phone and a caregiver's. */
export interface Role extends Omit<Reader, 'userId' | 'unit'> {
  /** Passes on what is wrong now with the devices or the server. */
  followConditions: Change;
  wasEnded(alarmId: string): boolean;
  /** Publishes, marks as seen and asks. It comes after the sounds, and before the state is saved. */
  perform(effects: Effects): void;
  onEvent(event: AlertEvent): void;
  /** The server has begun to answer, or has stopped. */
  onLink(isUp: boolean): void;
}

/** Feeds changes to `stepAlarms`, one at a time, and carries out what comes of them. */
export interface Runner {
  readonly alerts: Alerts;
  readonly wasDamaged: boolean;
  state(): AlarmState;
  isSaved(): boolean;
  /** `recovery` puts back what was lost with the last run of the app. */
  start(...recovery: Change[]): void;
  /** With no change, it looks at the conditions and the time. */
  dispatch(change?: Change): void;
  /** Something that the reader supplies has changed. */
  reword(): void;
  /** Withdraws every sound and notification. The list stays for the next sign-in. */
  stop(): void;
}

export function createRunner(options: AlertingOptions, role: Role): Runner {
  const { clock, settings, notifier } = options;
  const userId = options.user.id;
  const reader: Reader = { ...role, userId, unit: () => settings.state.getState().glucoseUnit };
  const saved = openSavedState(options);
  let { state } = saved;
  const startMs = clock.bootMs();
  const { view } = viewAlerts(state, reader, startMs);
  const live = createStore<AlertsState>(() => ({ ...view, link: 'down' }));
  const announcer = createAnnouncer(options, reader, { state, nowMs: startMs });
  const bookings = createBookings(notifier, reader);
  const queue: Change[] = [];
  const timer = createTimer(clock, dispatch);
  const registration = registerInstallation(options);
  let phase: 'starting' | 'idle' | 'busy' | 'stopped' = 'starting';
  let endedAlerts = new WeakMap<TrackedAlarm, Alert>();
  /** When the screens next go out of date by themselves. */
  let staleMs = -Infinity;
  let isSaved = true;

  function run(change: Change): void {
    const nowMs = clock.bootMs();
    const before = state;
    const dateOf = (atMs: number): string => dateIso(clock, nowMs - atMs);
    const context = { userId, nowMs, dateOf, wasEnded: role.wasEnded };
    const result = rules.stepAlarms(before, change, context);
    state = result.state;
    const isStale =
      nowMs >= staleMs || state.alarms !== before.alarms || state.followed !== before.followed;
    if (isStale) announcer.announce({ state, nowMs }, result.sounds);
    const bookingsMs = bookings.keep(result.bookings, state, nowMs);
    role.perform(result.effects);
    isSaved = saved.save(state);
    // The view comes last, since it says whether an alarm has been sent.
    const next = isStale ? viewAlerts(state, reader, nowMs, endedAlerts) : undefined;
    if (next) staleMs = next.staleMs;
    // The timer is set at each step, since it may have stood still in sleep.
    const nextMs = Math.min(result.nextMs, bookingsMs, staleMs);
    if (nextMs < Infinity) timer.restart(Math.max(0, nextMs - nowMs));
    if (next) live.setState(next.view);
  }

  /** Saving a record or setting the state calls listeners, and what they dispatch waits its turn. */
  function dispatch(change = role.followConditions): void {
    if (phase !== 'stopped' && !queue.includes(change)) queue.push(change);
    if (phase !== 'idle') return;
    phase = 'busy';
    const failures: unknown[] = [];
    for (let next = queue.shift(); next && phase === 'busy'; next = queue.shift()) {
      try {
        run(next);
      } catch (error) {
        // One event that fails must not keep the next, or a repeat, from sounding.
        failures.push(error);
        staleMs = -Infinity;
        timer.restart(MINUTE_MS);
      }
    }
    if (phase === 'busy') phase = 'idle';
    if (failures.length > 0) throw failures[0];
  }

  function onEvent(event: AlertEvent): void {
    const isNewLink = event.kind === 'link' && event.link !== live.getState().link;
    if (isNewLink) {
      live.setState({ link: event.link });
      role.onLink(event.link !== 'down');
      if (event.link !== 'down') registration.run();
    }
    role.onEvent(event);
  }

  function reword(): void {
    staleMs = -Infinity;
    endedAlerts = new WeakMap();
    dispatch();
  }

  function rebook(): void {
    bookings.distrust();
    reword();
  }

  const answer = (alertIds: string[]): void =>
    dispatch((step) => rules.answerAlerts(step, alertIds));
  const pause = (patientId: string, hours: number): void =>
    dispatch((step) => rules.pause(step, patientId, hours * HOUR_MS));
  const subscriptions = [
    settings.state.subscribe((now, before) => now.glucoseUnit !== before.glucoseUnit && rebook()),
  ];

  return {
    wasDamaged: saved.wasDamaged,
    state: () => state,
    isSaved: () => isSaved,
    dispatch,
    reword,

    alerts: {
      state: live,
      answer: (alertId) => answer([alertId]),
      answerMissed: () => answer(live.getState().missed.map(({ id }) => id)),
      dismissStopUse: ({ patientId, raisedAt }) =>
        dispatch((step) => rules.dismissStopUse(step, patientId, raisedAt)),
      usingInjections: (hours) => dispatch((step) => rules.startInjections(step, hours * HOUR_MS)),
      injectionsLeftMs() {
        const leftMs = rules.injectionsEndMs(state, userId) - clock.bootMs();
        return leftMs > 0 ? leftMs : undefined;
      },
      pause,
      resume: (patientId) => pause(patientId, 0),
      test: () =>
        runSelfTest(notifier, (message) => {
          dispatch((step) => rules.setLocal(step, userId, 'test', message));
          return announcer.lastShown();
        }),
      rebook,
    },

    start(...recovery) {
      queue.unshift((step) => rules.start(step, saved.isSure), ...recovery);
      phase = 'idle';
      dispatch();
      subscriptions.push(options.channel.subscribe(onEvent));
    },

    stop() {
      phase = 'stopped';
      timer.stop();
      registration.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      bookings.withdrawAll(clock.bootMs());
      announcer.stop();
    },
  };
}
