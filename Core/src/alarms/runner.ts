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
import type { AlertChannel, Backend, ChannelLink, Notifier, Sound } from '../ports';
import { createAnnouncer } from './announcer';
import { createBookings } from './bookings';
import {
  stepAlarms,
  type AlarmEvent,
  type AlarmState,
  type Effect,
  type TrackedAlarm,
} from './rules';
import { openSavedState } from './saved-state';
import { runSelfTest } from './self-test';
import type { Alert, Alerts, AlertsState } from './types';
import { viewAlerts, type Reader } from './view';

/** Timers overflow after about 24 days. */
const LONGEST_WAIT_MS = 2 ** 30;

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
  /** A timer may have stood still in sleep, so it is set again. */
  wake(): void;
  /** Tells whether it has changed. */
  setLink(link: ChannelLink): boolean;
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
  const queue: (AlarmEvent | undefined)[] = [];
  const timer = createTimer(clock, wake);
  let phase: 'starting' | 'idle' | 'busy' | 'stopped' = 'starting';
  let endedAlerts = new WeakMap<TrackedAlarm, Alert>();
  /** When the screens next go out of date by themselves. */
  let staleMs = -Infinity;
  let timerMs = Infinity;
  let isSaved = true;

  function run(event: AlarmEvent | undefined): void {
    const nowMs = clock.bootMs();
    const before = state;
    const dateOf = (atMs: number): string => dateIso(clock, nowMs - atMs);
    const context = { userId, nowMs, dateOf, wasEnded: role.wasEnded };
    const result = stepAlarms(before, event ?? role.conditions(nowMs), context);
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
    // A deadline that moves later, as most do with every report, costs no new timer.
    const nextMs = Math.min(result.nextMs, bookingsMs, staleMs);
    if (nextMs < timerMs) timer.restart(Math.min(Math.max(0, nextMs - nowMs), LONGEST_WAIT_MS));
    timerMs = Math.min(timerMs, nextMs);
    if (next) live.setState(next.view);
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
        staleMs = -Infinity;
        timerMs = Infinity;
        timer.restart(MINUTE_MS);
      }
    }
    if (phase === 'busy') phase = 'idle';
    if (failures.length > 0) throw failures[0];
  }

  function wake(): void {
    timerMs = Infinity;
    dispatch();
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

  const agoMs = (bootMs: number): number => clock.bootMs() - bootMs;
  const answer = (alertIds: string[]): void => dispatch({ kind: 'answer', alertIds });
  const unsubscribe = settings.state.subscribe(
    (now, before) => now.glucoseUnit !== before.glucoseUnit && rebook(),
  );

  return {
    wasDamaged: saved.wasDamaged,
    state: () => state,
    isSaved: () => isSaved,
    dispatch,
    reword,
    wake,

    alerts: {
      state: live,
      agoMs,
      answer: (alertId) => answer([alertId]),
      answerMissed: () => answer(live.getState().missed.map(({ id }) => id)),
      dismissStopUse: (notice) => dispatch({ kind: 'dismissStopUse', notice }),
      usingInjections: (hours) => dispatch({ kind: 'usingInjections', forMs: hours * HOUR_MS }),
      injectionsLeftMs() {
        const endMs = live.getState().noInsulin[0]?.injectionsEndBootMs;
        return endMs === undefined ? undefined : -agoMs(endMs);
      },
      pause: (patientId, hours) => dispatch({ kind: 'pause', patientId, forMs: hours * HOUR_MS }),
      resume: (patientId) => dispatch({ kind: 'pause', patientId, forMs: 0 }),
      test: () =>
        runSelfTest(notifier, (message) => {
          dispatch({ kind: 'test', message });
          return announcer.lastShown();
        }),
      rebook,
    },

    start(events) {
      queue.unshift({ kind: 'started', isSure: saved.isSure }, ...events);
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
      unsubscribe();
      bookings.withdrawAll(clock.bootMs());
      announcer.stop();
    },
  };
}
