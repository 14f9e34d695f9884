import { answer, pause } from './answers';
import { ASK_MS, followConditions, raiseTimeMs, startInjections, unraised } from './conditions';
import { judgeReadings } from './glucose';
import { receive, receiveNews } from './received';
import { nextSoundMs, onePerDanger, sound, type Sounds } from './sounding';
import { soundRuleOf } from './sounds';
import type { AlarmEvent, AlarmState, Booking, Context, Effect, Step } from './state';
import { dangerOf, drop, dropSurplus, isOpen, levelOf, setLocal, update } from './tracked';

export interface StepResult {
  state: AlarmState;
  sounds: Sounds;
  effects: Effect[];
  /** Everything that should be booked with the system now (A7). */
  bookings: Booking[];
  /** Time alone changes nothing before then. */
  nextMs: number;
}

/** A booking whose time has passed may never have sounded, so what is unanswered sounds now (A7). */
function start(step: Step, isSure: boolean): void {
  const { state, nowMs } = step;
  for (const one of state.alarms.filter(isOpen)) update(step, one, { soundedMs: undefined });
  state.summary = { dueMs: nowMs };
  if (isSure) return;
  // Nothing tells how long the phone was off, so no quiet or pause is trusted (T2).
  state.alarms = state.alarms.map((one) => ({ ...one, quiet: undefined, soundedMs: undefined }));
  // A reading from before may be older than it seems, so it must not end one that comes as backfill.
  state.judged = state.judged.map((sample) => ({ ...sample, endsNothing: true }));
  for (const { id, pauseEndMs = nowMs } of state.followed)
    if (pauseEndMs > nowMs) pause(step, id, 0);
}

/** Access was removed (S2), or the account has become real (S9). */
function forget(step: Step, patientId: string, onlySimulated = false): void {
  const { state } = step;
  drop(step, ({ alarm }) => alarm.userId === patientId && (!onlySimulated || !!alarm.simulated));
  if (patientId === step.userId) state.judged = [];
  if (!onlySimulated) state.followed = state.followed.filter(({ id }) => id !== patientId);
}

function apply(step: Step, event: AlarmEvent): void {
  switch (event.kind) {
    case 'conditions':
      return followConditions(step, event);
    case 'readings':
      return judgeReadings(step, event.readings);
    case 'received':
      for (const copy of event.copies) receive(step, copy);
      return event.news?.forEach((news) => receiveNews(step, news));
    case 'test':
      return setLocal(step, step.userId, 'test', event.message);
    case 'answer':
      return event.alertIds.forEach((alertId) => {
        const tracked = step.state.alarms.find(({ id }) => id === alertId);
        if (tracked && tracked.status !== 'answered') answer(step, tracked);
      });
    case 'dismissStopUse':
      return step.state.alarms.forEach((one) => {
        const { userId, stopUseAt } = one.alarm;
        if (userId !== event.notice.patientId || stopUseAt !== event.notice.raisedAt) return;
        update(step, one, { noticeDismissed: true });
      });
    case 'usingInjections':
      return startInjections(step, event.forMs);
    case 'pause':
      return pause(step, event.patientId, event.forMs);
    case 'forget':
      return forget(step, event.patientId, event.onlySimulated);
    case 'started':
      return start(step, event.isSure);
  }
}

/** For each danger that will sound, its gravest alarm and the earliest time of any. */
function comingSounds({ state, nowMs }: Step): Booking[] {
  const coming = state.alarms.filter((one) => nextSoundMs(state, one, nowMs) < Infinity);
  return onePerDanger(coming).map((source) => {
    const same = coming.filter((one) => dangerOf(one) === dangerOf(source));
    const dueMs = Math.min(...same.map((one) => nextSoundMs(state, one, nowMs)));
    return { source, dueMs, everyMs: soundRuleOf(source.alarm).everyMs };
  });
}

/** The alarm rules of both roles. It reads no clock, and changes nothing that it is given. */
export function stepAlarms(before: AlarmState, event: AlarmEvent, context: Context): StepResult {
  const step: Step = { ...context, state: { ...before }, effects: [] };
  const { state, nowMs } = step;
  apply(step, event);
  const sounds = sound(step);
  if (state.alarms !== before.alarms) dropSurplus(step);

  const bookings = comingSounds(step);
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
  return { state, sounds, effects: step.effects, bookings, nextMs: Math.min(...times) };
}
