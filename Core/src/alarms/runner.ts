import { createStore } from 'zustand/vanilla';
import type { RealAccount } from '../data';
import type { Settings } from '../data/settings';
import type { RecordStore } from '../data/store';
import { createTimer, MINUTE_MS, type Clock, type Random, type Service, type User } from '../model';
import type { AlertChannel, Backend, ChannelLink, Notice, Notifier } from '../ports';
import { createBookings } from './bookings';
import { ignoreRefusal, notificationOf, stopUseNotificationOf, summaryOf } from './notifications';
import {
  shownKeys,
  stepAlarms,
  type AlarmEvent,
  type AlarmState,
  type AlertGroup,
  type Effect,
} from './rules';
import { openSavedState } from './saved-state';
import { runSelfTest } from './self-test';
import type { SteadyClock } from './steady-clock';
import type { Alerts, AlertsState, StopUseNotice } from './types';
import { viewAlerts, type Reader } from './view';

/** Timers overflow after about 24 days. */
const LONGEST_WAIT_MS = 2 ** 30;

/** What the alarms of either role are handed. */
export interface AlertingOptions {
  user: Pick<User, 'id'>;
  clock: Clock;
  random: Random;
  records: RecordStore;
  realAccount: RealAccount;
  settings: Pick<Settings, 'state'>;
  sync: Pick<Service, 'wake'>;
  notifier: Notifier;
  channel: AlertChannel;
  backend: Backend;
}

/** What differs between a patient's phone and a caregiver's. */
export interface Role extends Omit<Reader, 'unit'> {
  wallMs(): number;
  conditions(nowMs: number): AlarmEvent;
  wasEnded(alarmId: string): boolean;
  /** Publishes, marks as seen and asks. It comes after the sounds, and before the state is saved. */
  perform(effects: readonly Effect[]): void;
}

/** Feeds events to `stepAlarms`, one at a time, and carries out what comes of them. */
export interface Runner {
  readonly alerts: Alerts;
  readonly wasDamaged: boolean;
  state(): AlarmState;
  isSaved(): boolean;
  /** `events` put back what was lost with the last run of the app. */
  start(events: AlarmEvent[]): void;
  /** With no event, it looks at the conditions and the time. */
  dispatch(event?: AlarmEvent): void;
  /** Something that the reader supplies has changed. */
  reword(): void;
  /** Tells whether it has changed. */
  setLink(link: ChannelLink): boolean;
  /** Withdraws every notification. The list stays for the next sign-in. */
  stop(): void;
}

export function createRunner(options: AlertingOptions, steady: SteadyClock, role: Role): Runner {
  const { user, clock, records, settings, notifier } = options;
  const reader: Reader = { ...role, unit: () => settings.state.getState().glucoseUnit };
  const toSteadyMs = (at: string): number => steady.nowMs() + Date.parse(at) - role.wallMs();
  const saved = openSavedState(records, notifier, toSteadyMs);
  const clockWasSetBack = steady.reach(saved.savedMs);
  const bookings = createBookings(notifier, reader);
  const live = createStore<AlertsState>(() => ({
    ...viewAlerts([], reader, 0).view,
    link: 'down',
  }));
  const queue: (AlarmEvent | undefined)[] = [];
  const timer = createTimer(clock, () => {
    timerMs = Infinity;
    dispatch();
  });
  let { state } = saved;
  let phase: 'starting' | 'idle' | 'busy' | 'stopped' = 'starting';
  let viewed: { groups?: AlertGroup[]; staleMs: number } = { staleMs: 0 };
  let stopUseShown: StopUseNotice[] | undefined;
  let lastShown = Promise.resolve();
  let timerMs = Infinity;
  let jumps = steady.jumps();
  let isSaved = true;

  /** Gives the level of what it sounded. */
  function notify(effect: Effect, nowMs: number): Notice['level'] | undefined {
    let notification: Notice;
    if ('group' in effect) {
      const silent = effect.kind === 'showSilently';
      notification = { ...notificationOf(effect.group, reader, nowMs), ...(silent && { silent }) };
    } else if (effect.kind === 'showMissed') {
      notification = { ...summaryOf(effect.groups, reader, nowMs), silent: effect.silent };
    } else {
      if (effect.kind === 'dismiss') ignoreRefusal(notifier.dismiss(effect.key));
      return undefined;
    }
    ignoreRefusal((lastShown = notifier.show(notification)));
    return notification.silent ? undefined : notification.level;
  }

  function showStopUse(standing: StopUseNotice[]): void {
    // Those that stand at the start were shown by an earlier run.
    const before = stopUseShown ?? standing;
    stopUseShown = standing;
    const lacks = (list: StopUseNotice[], { patientId, side }: StopUseNotice): boolean =>
      !list.some((other) => other.patientId === patientId && other.side === side);
    for (const one of before.filter((other) => lacks(standing, other))) {
      ignoreRefusal(notifier.dismiss(stopUseNotificationOf(one, reader).key));
    }
    for (const one of standing.filter((other) => lacks(before, other))) {
      ignoreRefusal(notifier.show(stopUseNotificationOf(one, reader)));
    }
  }

  function run(given: AlarmEvent | undefined): void {
    const nowMs = steady.nowMs();
    const event = given ?? role.conditions(nowMs);
    const context = { userId: user.id, nowMs, wallMs: role.wallMs(), wasEnded: role.wasEnded };
    const result = stepAlarms(state, event, context);
    state = result.state;
    const level = result.effects.flatMap((effect) => notify(effect, nowMs) ?? []).at(-1);
    if (jumps !== steady.jumps()) {
      // Android counts a booking by the phone's clock, and iOS and timers by the time that passes.
      jumps = steady.jumps();
      timerMs = Infinity;
      bookings.distrust();
    }
    const bookingsMs = bookings.keep(result.bookings, nowMs);
    const isStale = viewed.groups !== state.groups || nowMs >= viewed.staleMs;
    const next = isStale ? viewAlerts(state.groups, reader, nowMs) : undefined;
    if (next) viewed = { groups: state.groups, staleMs: next.staleMs };
    // A deadline that moves later, as most do with every report, costs no new timer.
    const nextMs = Math.min(result.nextMs, bookingsMs, viewed.staleMs);
    if (nextMs < timerMs) timer.restart(Math.min(Math.max(0, nextMs - nowMs), LONGEST_WAIT_MS));
    timerMs = Math.min(timerMs, nextMs);
    role.perform(result.effects);
    isSaved = saved.save(state, nowMs);
    if (!next) return;
    showStopUse(next.view.stopUse);
    live.setState({ ...next.view, ...(level && { lastSound: { level } }) });
  }

  /** Saving a record or setting the state calls listeners, and what they dispatch waits its turn. */
  function dispatch(event?: AlarmEvent): void {
    if (phase !== 'stopped' && (event || !queue.includes(undefined))) queue.push(event);
    if (phase !== 'idle') return;
    phase = 'busy';
    const failures: unknown[] = [];
    while (queue.length > 0 && phase === 'busy') {
      try {
        run(queue.shift());
      } catch (error) {
        // One event that fails must not keep the next, or a repeat, from sounding.
        failures.push(error);
        timer.start(MINUTE_MS);
      }
    }
    if (phase === 'busy') phase = 'idle';
    if (failures.length > 0) throw failures[0];
  }

  function reword(): void {
    viewed = { staleMs: 0 };
    dispatch();
  }

  function rebook(): void {
    bookings.distrust();
    reword();
  }

  const answer = (alertIds: string[]): void => dispatch({ kind: 'answer', alertIds });
  const subscriptions = [
    settings.state.subscribe((now, before) => now.glucoseUnit !== before.glucoseUnit && rebook()),
    options.backend.onServerTime((serverMs, roundTripMs) => {
      const beforeMs = steady.nowMs();
      steady.compareServer(serverMs, roundTripMs);
      // Catching up takes no real time, so it uses none of the wait for a device's answer (A6).
      const caughtUpMs = steady.nowMs() - beforeMs;
      if (state.askedMs !== undefined) state = { ...state, askedMs: state.askedMs + caughtUpMs };
      if (jumps !== steady.jumps()) dispatch();
    }),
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
      usingInjections: (hours) => dispatch({ kind: 'usingInjections', hours }),
      test: () =>
        runSelfTest(notifier, (message) => {
          dispatch({ kind: 'local', patientId: user.id, code: 'test', message });
          return lastShown;
        }),
      rebook,
    },

    start(events) {
      queue.unshift({ kind: 'started', clockWasSetBack }, ...events);
      phase = 'idle';
      dispatch();
    },

    setLink(link) {
      const hasChanged = link !== live.getState().link;
      if (hasChanged) live.setState({ link });
      return hasChanged;
    },

    stop() {
      phase = 'stopped';
      timer.stop();
      for (const unsubscribe of subscriptions) unsubscribe();
      bookings.withdrawAll(steady.nowMs());
      showStopUse([]);
      for (const key of shownKeys(state.groups)) ignoreRefusal(notifier.dismiss(key));
    },
  };
}
