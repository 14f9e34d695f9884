import { pause } from './answers';
import { ASK_MS, raiseTimeMs, unraised } from './conditions';
import { nextSoundMs, onePerDanger, sound, type Sounds } from './sounding';
import { gravityOf, soundRuleOf } from './sounds';
import type { AlarmState, Booking, Change, Context, Effects, Step } from './state';
import { isGlucoseCode } from './thresholds';
import {
  amend,
  current,
  dangerOf,
  drop,
  dropSurplus,
  isOpen,
  levelOf,
  openAlarms,
  update,
} from './tracked';

export interface StepResult {
  state: AlarmState;
  sounds: Sounds;
  effects: Effects;
  /** Everything that should be booked with the system now (A7). */
  bookings: Booking[];
  /** Time alone changes nothing before then. */
  nextMs: number;
}

/** A booking whose time has passed may never have sounded, so what is unanswered sounds now (A7). */
export function start(step: Step, isSure: boolean): void {
  const { state, nowMs } = step;
  for (const one of state.alarms.filter(isOpen)) update(step, one, { soundedMs: undefined });
  state.summary = { dueMs: nowMs };
  if (isSure) return;
  // Nothing tells how long the phone was off, so no quiet or pause is trusted (T2).
  state.alarms = state.alarms.map((one) => {
    // A call-back that fell due meanwhile began then, from its bookings.
    const dueMs = one.quiet ? nextSoundMs(state, one, nowMs) : Infinity;
    const calledMs = dueMs <= nowMs ? dueMs : one.calledMs;
    return { ...one, calledMs, quiet: undefined, soundedMs: undefined };
  });
  // Caregivers must not take the age that is sent from now on as sure.
  for (const one of openAlarms(state, step.userId))
    if (isGlucoseCode(one.alarm.code)) amend(step, one, { unsureMs: one.unsureMs });
  // A reading from before may be older than it seems, so it must not end one that comes as backfill.
  state.judged = state.judged.map((sample) => ({ ...sample, endsNothing: true }));
  for (const { id, pauseEndMs = nowMs } of state.followed)
    if (pauseEndMs > nowMs) pause(step, id, 0);
}

/** Access was removed (S2), or the account has become real (S9). */
export function forget(step: Step, patientId: string, onlySimulated = false): void {
  const { state } = step;
  drop(step, ({ alarm }) => alarm.userId === patientId && (!onlySimulated || !!alarm.simulated));
  if (patientId === step.userId) state.judged = [];
  if (!onlySimulated) state.followed = state.followed.filter(({ id }) => id !== patientId);
}

/** An answered low counts as missed if word of a further fall comes only once it is over (A4, A6). */
function noteMissedFalls(step: Step, before: AlarmState): void {
  for (const was of before.alarms.filter(({ quiet }) => quiet)) {
    const now = current(step, was);
    const hasFallen = !now.quiet && now.alarm.worstMgdl !== was.alarm.worstMgdl;
    if (hasFallen && !isOpen(now)) update(step, now, { status: 'new' });
  }
}

function bookingOf(source: Booking['source'], dueMs: number): Booking {
  const kind =
    'alarm' in source ? source.alarm : { code: source.code, level: levelOf(source.code) };
  return { source, dueMs, gravity: gravityOf(kind), everyMs: soundRuleOf(kind).everyMs };
}

/** For each danger that will sound, its gravest alarm and the earliest time of any. */
function comingSounds({ state, nowMs }: Step): Booking[] {
  const coming = state.alarms.filter((one) => nextSoundMs(state, one, nowMs) < Infinity);
  return onePerDanger(coming).map((source) => {
    const same = coming.filter((one) => dangerOf(one) === dangerOf(source));
    return bookingOf(source, Math.min(...same.map((one) => nextSoundMs(state, one, nowMs))));
  });
}

/** The alarm rules of both roles. It reads no clock, and changes nothing that it is given. */
export function stepAlarms(before: AlarmState, change: Change, context: Context): StepResult {
  const state = { ...before };
  const effects: Effects = { published: [], replies: [], asks: false };
  const step: Step = { state, effects, ...context };
  change(step);
  noteMissedFalls(step, before);
  const sounds = sound(step);
  if (state.alarms !== before.alarms) dropSurplus(step);

  const bookings = comingSounds(step);
  const times = [state.summary.dueMs ?? Infinity, ...bookings.map(({ dueMs }) => dueMs)];
  for (const condition of unraised(step)) {
    const dueMs = raiseTimeMs(state, condition);
    times.push(condition.askFirst && state.askedMs === undefined ? dueMs - ASK_MS : dueMs);
    if (!condition.neverBooked && dueMs > step.nowMs) bookings.push(bookingOf(condition, dueMs));
  }
  return { state, sounds, effects, bookings, nextMs: Math.min(...times) };
}
