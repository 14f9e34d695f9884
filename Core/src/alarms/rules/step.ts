import { answer } from './answers';
import {
  ASK_MS,
  followConditions,
  raiseTimeMs,
  setLocal,
  startInjections,
  unraised,
} from './conditions';
import { judgeReadings } from './glucose';
import {
  dangerOf,
  drop,
  dropSurplus,
  end,
  holds,
  isOpen,
  levelOf,
  openGroups,
  update,
} from './groups';
import { receiveAlarms, receiveNews } from './received';
import { comingSounds, endQuiet, shownKeys, sound } from './sounding';
import { soundRuleOf } from './sounds';
import {
  EMPTY_STATE,
  type AlarmEvent,
  type AlarmState,
  type AlertGroup,
  type Booking,
  type Context,
  type Effect,
  type Step,
} from './state';

export interface StepResult {
  state: AlarmState;
  effects: Effect[];
  /** Everything that should be booked with the system now, soonest first (A7). */
  bookings: Booking[];
  /** Time alone changes nothing before then. */
  nextMs: number;
}

/** A booking whose time has passed may never have sounded, so what is unanswered sounds now (A7). */
function start(step: Step, clockWasSetBack: boolean): void {
  const { groups } = step.state;
  for (const group of groups) {
    const isDue = group.status === 'calling' && (clockWasSetBack || holds(group, groups));
    if (isDue) update(step, group, { soundedMs: undefined });
  }
  // Nothing tells how long the app was closed, so no quiet is trusted.
  if (clockWasSetBack) endQuiet(step, () => true);
  step.state.summary = { dueMs: step.nowMs };
}

/** Access was removed (S2), or the account has become real (S9). */
function forget(step: Step, patientId: string, onlySimulated = false): void {
  const isGone = ({ alarm }: AlertGroup): boolean =>
    alarm.userId === patientId && (!onlySimulated || alarm.simulated === true);
  const { groups, quiet } = step.state;
  if (onlySimulated && patientId === step.userId) step.state.readings = EMPTY_STATE.readings;
  if (onlySimulated && !groups.some(isGone)) return;
  for (const group of openGroups(groups, patientId).filter(isGone)) end(step, group);
  drop(step, isGone);
  const prefix = dangerOf({ userId: patientId, code: '' });
  step.state.quiet = quiet.filter(({ key }) => !key.startsWith(prefix));
}

function apply(step: Step, event: AlarmEvent): void {
  switch (event.kind) {
    case 'conditions':
      return followConditions(step, event.conditions, event.endings);
    case 'readings':
      return judgeReadings(step, event.readings);
    case 'alarms':
      return receiveAlarms(step, event.alarms);
    case 'patientNews':
      return receiveNews(step, event);
    case 'local':
      return setLocal(step, event.patientId, event.code, event.message);
    case 'answer':
      return event.alertIds.forEach((alertId) => {
        const group = step.state.groups.find(({ id }) => id === alertId);
        if (group && group.status !== 'answered') answer(step, group);
      });
    case 'usingInjections':
      return startInjections(step, event.hours);
    case 'forget':
      return forget(step, event.patientId, event.onlySimulated);
    case 'started':
      return start(step, event.clockWasSetBack);
  }
}

/** One danger has one rhythm, so an ended warning repeats only until its next alarm is due (A12). */
function handOver(bookings: readonly Booking[], userId: string): Booking[] {
  return bookings.flatMap((booking) => {
    const { source, dueMs } = booking;
    if (!('alarm' in source) || isOpen(source)) return booking;
    const next = bookings.find(
      ({ source: other }) =>
        'code' in other && dangerOf({ userId, code: other.code }) === dangerOf(source.alarm),
    );
    if (!next) return booking;
    return dueMs < next.dueMs ? { ...booking, untilMs: next.dueMs } : [];
  });
}

/** The alarm rules of both roles. It reads no clock, and changes nothing that it is given. */
export function stepAlarms(before: AlarmState, event: AlarmEvent, context: Context): StepResult {
  const step: Step = { ...context, state: { ...before }, effects: [] };
  const { state, effects, nowMs } = step;
  apply(step, event);
  sound(step);
  if (state.groups !== before.groups) {
    dropSurplus(step);
    const wanted = shownKeys(state.groups);
    for (const key of shownKeys(before.groups)) {
      if (!wanted.has(key)) effects.push({ kind: 'dismiss', key });
    }
  }

  const bookings: Booking[] = comingSounds(state, nowMs);
  const times = [state.summary.dueMs ?? Infinity, ...bookings.map(({ dueMs }) => dueMs)];
  for (const source of unraised(step)) {
    const { code, askFirst, neverBooked } = source;
    const dueMs = raiseTimeMs(state, source);
    // One that is due and was not raised has been told already.
    if (dueMs <= nowMs && event.kind === 'conditions') continue;
    times.push(askFirst && state.askedMs === undefined ? dueMs - ASK_MS : dueMs);
    const { everyMs } = soundRuleOf({ code, level: levelOf(code) });
    if (!neverBooked && dueMs > nowMs) bookings.push({ source, dueMs, everyMs });
  }
  bookings.sort((a, b) => a.dueMs - b.dueMs);
  return { state, effects, bookings: handOver(bookings, step.userId), nextMs: Math.min(...times) };
}
