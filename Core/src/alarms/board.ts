import { createStore } from 'zustand/vanilla';
import type { Alarm, Live } from '../model';
import { unheeded, type NoticePorts } from './bookings';
import { showSummaryIfDue, SUMMARY_KEY } from './late-summary';
import { openLineStore } from './line-store';
import {
  gravestFirst,
  isActive,
  isAnswered,
  isOpen,
  isRinging,
  lineIdOf,
  newestFirst,
  withAlarm,
  type Line,
} from './lines';
import { createRepeats, type Chain } from './repeats';
import { createSounding, type Arrival } from './sounding';
import type { Alert, AlertsState } from './types';
import { createVoice, noticeKeyOf, type VoiceOptions } from './voice';
import { describeAlarm } from './wording';

export interface BoardOptions extends NoticePorts, VoiceOptions {
  relayOf?: (alarm: Alarm) => Alert['relay'];
}

/**
 * The alarms of one phone, a patient's or a caregiver's: the list, and what sounds when. Changes
 * are gathered and take effect at `settle`, so an alarm that ends in the same step counts as late.
 */
export interface Board {
  readonly state: Live<AlertsState>;
  readonly wasDamaged: boolean;
  line(id: string): Line | undefined;
  open(): readonly Line[];
  knows(alarm: Alarm): boolean;
  /** A new alarm, or another copy of one that it knows. */
  take(alarm: Alarm, arrival?: Arrival): void;
  /** Gives the alarms that the answer newly covers. */
  answer(line: Line): string[];
  observe(userId: string, valueMgdl: number): void;
  forget(matches: (alarm: Alarm) => boolean): void;
  setExtras(extras: Partial<Pick<AlertsState, 'link' | 'stopUse'>>): void;
  /** A name, the unit or a relay stage has changed. */
  reword(): void;
  /** Sounds, stores, books and lists. `upcoming` is a warning that is not raised yet. */
  settle(nowMs: number, upcoming?: Chain): { nextDueMs: number; saved: boolean };
  lastShown(key: string): Promise<void>;
  rebook(): void;
  /** Withdraws every notice. The list stays for the next sign-in. */
  stop(): void;
}

export function createBoard(options: BoardOptions): Board {
  const { notifier, steady, settings, nameOf, relayOf } = options;
  const lines = openLineStore(options.records);
  const voice = createVoice(options);
  const repeats = createRepeats(options);
  const sounding = createSounding(lines, voice, repeats);
  const state = createStore<AlertsState>(() => ({
    alerts: [],
    unanswered: 0,
    active: [],
    missed: [],
    noInsulin: [],
    stopUse: [],
    link: 'down',
  }));
  /** Lines with a new alarm. */
  const arrivals = new Map<string, Arrival>();
  let settled: { version: number; dueMs: number; chain?: Chain; rings: boolean } | undefined;
  let extras: Partial<AlertsState> | undefined;

  function toAlert(line: Line): Alert {
    const { id, alarm, alarmIds, firstRaisedAt } = line;
    return {
      id,
      alarm,
      alarmIds,
      firstRaisedAt,
      ...describeAlarm(alarm, settings.state.getState().glucoseUnit),
      active: isActive(line, lines.open()),
      answered: isAnswered(line),
      acknowledgedAt: alarm.acknowledgedAt,
      glucose: alarm.valueMgdl === undefined ? undefined : { valueMgdl: alarm.valueMgdl },
      patientName: nameOf?.(alarm.userId),
      relay: relayOf?.(alarm),
    };
  }

  function list(): Partial<AlertsState> {
    const alerts = [...lines.all()].reverse().sort(newestFirst).map(toAlert);
    const [loudest] = lines.all().filter(isRinging).sort(gravestFirst);
    // A caution that has passed asks for nothing, so it is not counted.
    const waits = ({ answered, active, alarm }: Alert): boolean =>
      !answered && (active || alarm.level === 'warning');
    return {
      alerts,
      active: alerts.filter((alert) => alert.active),
      banner: alerts.find((alert) => waits(alert) && alert.alarm.level === 'caution'),
      unanswered: alerts.filter(waits).length,
      takeover: alerts.find((alert) => alert.id === loudest?.id),
    };
  }

  /** A caution's notification goes once it has ended or a warning has replaced it. */
  function takeDownPassed(wereActive: readonly Alert[]): void {
    const active = lines.open().filter((line) => isActive(line, lines.open()));
    for (const { alarm } of wereActive) {
      const key = noticeKeyOf(alarm);
      if (alarm.level === 'warning') continue;
      if (!active.some((line) => noticeKeyOf(line.alarm) === key)) unheeded(notifier.dismiss(key));
    }
  }

  function sound(nowMs: number): void {
    for (const [id, arrival] of arrivals) {
      const line = lines.get(id);
      if (line) sounding.announce(line, arrival, nowMs);
    }
    arrivals.clear();
    sounding.run(nowMs);
    showSummaryIfDue(lines, voice, notifier, nowMs);
    takeDownPassed(state.getState().alerts.filter((alert) => alert.active));
  }

  return {
    state,
    wasDamaged: lines.wasDamaged,
    line: lines.get,
    open: lines.open,
    knows: (alarm) => lines.get(lineIdOf(alarm))?.alarmIds.includes(alarm.id) ?? false,
    observe: sounding.observe,

    take(alarm, arrival = 'new') {
      const before = lines.get(lineIdOf(alarm));
      const line = withAlarm(before, alarm);
      lines.set(line);
      if (before?.alarmIds.includes(alarm.id)) return;
      // An older alarm that joins a run that still holds adds nothing to what the newest one says.
      if (line.alarm.id !== alarm.id && isOpen(line)) return;
      if (arrival !== 'sounded' || !arrivals.has(line.id)) arrivals.set(line.id, arrival);
    },

    answer(line) {
      if (isAnswered(line)) return [];
      sounding.answer(line, steady.nowMs());
      if (line.alarm.code === 'test') lines.drop([line]);
      return line.alarmIds.slice(line.answeredCount);
    },

    forget(matches) {
      const gone = lines.all().filter((line) => matches(line.alarm));
      for (const line of gone) {
        voice.dismiss(line);
        sounding.endQuiet(line);
      }
      if (gone.some((line) => lines.late()?.lineIds.includes(line.id))) {
        unheeded(notifier.dismiss(SUMMARY_KEY));
      }
      lines.drop(gone);
    },

    setExtras(next) {
      extras = { ...extras, ...next };
    },

    reword() {
      settled = undefined;
    },

    settle(nowMs, upcoming) {
      let changes = extras;
      extras = undefined;
      const isStale = settled?.version !== lines.version() || nowMs >= settled.dueMs;
      if (isStale) sound(nowMs);
      const saved = lines.save();
      if (isStale || !settled) {
        settled = {
          version: lines.version(),
          dueMs: Math.min(sounding.nextDueMs(), lines.late()?.dueMs ?? Infinity),
          chain: sounding.chain(),
          rings: lines.all().some(isRinging),
        };
        changes = { ...changes, ...list() };
      }
      const { chain, rings, dueMs } = settled;
      repeats.keep(
        chain && chain.fromMs <= (upcoming?.fromMs ?? Infinity) ? chain : upcoming,
        rings,
      );
      if (changes) state.setState(changes);
      return { nextDueMs: dueMs, saved };
    },

    lastShown: voice.lastShown,
    rebook: repeats.distrust,

    stop() {
      repeats.keep(undefined, false);
      const keys = new Set(lines.all().map((line) => noticeKeyOf(line.alarm)));
      for (const key of [...keys, SUMMARY_KEY]) unheeded(notifier.dismiss(key));
    },
  };
}
