import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../model';
import { canBePaused, carryOn, quietEndMs, quietIn } from './answers';
import { gravityOf, soundRuleOf } from './sounds';
import type { AlarmState, Step, TrackedAlarm } from './state';
import { FURTHER_FALL_MGDL, isGlucoseCode, NO_READING_FOR_MS, sideOf } from './thresholds';
import {
  current,
  dangerOf,
  followedOf,
  gravestFirst,
  holds,
  isLocal,
  isOpen,
  isWarning,
  latestMs,
  update,
  warningOver,
} from './tracked';

/** Alarms this close count as due together. A phone plays one notification's sound a second. */
const TOGETHER_MS = SECOND_MS;
/** A straggler within this time updates the summary without another sound. */
const SAME_BURST_MS = MINUTE_MS;
const AFTER_SIGN_OUT_MS = HOUR_MS;

/** What one step sounds. */
export interface Sounds {
  /** One alarm of each danger that is due, gravest first. */
  due: TrackedAlarm[];
  /** The one of them that is heard, unless a graver alarm has just been. */
  heard?: TrackedAlarm;
  summary?: 'heard' | 'silent';
}

/** After this nothing says that it still holds: its readings have stopped, or the sign-in has ended. */
export function knownUntilMs(state: AlarmState, tracked: TrackedAlarm): number {
  const { alarm, unsureMs = 0 } = tracked;
  if (isLocal(alarm.code)) return Infinity;
  const { signedOutMs = Infinity } = followedOf(state, alarm.userId);
  const readMs = isGlucoseCode(alarm.code) ? latestMs(tracked) + unsureMs : Infinity;
  return Math.min(readMs + NO_READING_FOR_MS, signedOutMs + AFTER_SIGN_OUT_MS);
}

function pauseEndMs(state: AlarmState, tracked: TrackedAlarm): number {
  const endMs = followedOf(state, tracked.alarm.userId).pauseEndMs;
  return endMs !== undefined && canBePaused(tracked) ? endMs : -Infinity;
}

/** When an alarm next sounds, on either phone. It follows from the alarms, the answers and the time (A4). */
export function nextSoundMs(state: AlarmState, tracked: TrackedAlarm, nowMs: number): number {
  if (!holds(state, tracked)) return Infinity;
  const { alarm, status, soundedMs, quiet } = tracked;
  const { everyMs = Infinity, callsBack } = soundRuleOf(alarm);
  const earliestMs = pauseEndMs(state, tracked);
  if (status !== 'answered') {
    return Math.max(earliestMs, soundedMs === undefined ? nowMs : soundedMs + everyMs);
  }
  const callBackMs = Math.max(earliestMs, quiet ? quietEndMs(state, tracked) : nowMs);
  return callsBack && callBackMs <= knownUntilMs(state, tracked) ? callBackMs : Infinity;
}

/** It has sounded, still holds, and is neither answered nor paused. */
export function isCalling(state: AlarmState, tracked: TrackedAlarm): boolean {
  return tracked.soundedMs !== undefined && holds(state, tracked);
}

/** From when its sound is the siren: at that repeat, or once that repeat would have been due. */
export function sirenFromMs({ alarm, calledMs = Infinity, repeats = 0 }: TrackedAlarm): number {
  const { everyMs = 0, sirenAfterMs = Infinity } = soundRuleOf(alarm);
  // A start-up moves the repeats, and a dead app leaves some to its bookings.
  return repeats * everyMs >= sirenAfterMs ? -Infinity : calledMs + sirenAfterMs;
}

export function isSirenOn(state: AlarmState, nowMs: number): boolean {
  return state.alarms.some((one) => isCalling(state, one) && sirenFromMs(one) <= nowMs);
}

/** The gravest alarm of each danger, gravest first. */
export function onePerDanger(alarms: readonly TrackedAlarm[]): TrackedAlarm[] {
  const sorted = [...alarms].reverse().sort(gravestFirst);
  const dangers = sorted.map(dangerOf);
  return sorted.filter((one, index) => dangers.indexOf(dangerOf(one)) === index);
}

function soundedSince({ alarms }: AlarmState, fromMs: number): TrackedAlarm[] {
  return alarms.filter(({ soundedMs = -Infinity }) => soundedMs > fromMs);
}

/** Gives an alarm that came in this step its status. */
function admit(step: Step, tracked: TrackedAlarm): void {
  const { state, nowMs } = step;
  carryOn(step, tracked);
  if (current(step, tracked).status === 'answered') return;
  if (isOpen(tracked)) {
    update(step, tracked, { status: 'unanswered' });
  } else {
    update(step, tracked, { status: 'late' });
    state.summary = { ...state.summary, dueMs: state.summary.dueMs ?? nowMs + TOGETHER_MS };
  }
}

/** Alarms that were over when they came sound once, together (A6). */
function summarise({ state, nowMs }: Step): Sounds['summary'] {
  const { dueMs = Infinity, soundedMs = -Infinity } = state.summary;
  if (dueMs > nowMs) return undefined;
  state.summary = { soundedMs };
  const late = state.alarms.filter(({ status }) => status === 'late');
  if (late.length === 0) return undefined;
  state.alarms = state.alarms.map((one) =>
    one.status === 'late' ? { ...one, status: 'unanswered' } : one,
  );
  const unpaused = late.filter((one) => pauseEndMs(state, one) <= nowMs);
  const asWarning = unpaused.some(isWarning);
  const isStraggler = nowMs - soundedMs <= SAME_BURST_MS;
  const isOutranked = soundedSince(state, dueMs - 2 * TOGETHER_MS).some(
    (one) => holds(state, one) && (isWarning(one) || !asWarning),
  );
  if (isStraggler || isOutranked || unpaused.length === 0) return 'silent';
  state.summary = { soundedMs: nowMs };
  return 'heard';
}

/** An answer stands until the call-back and no longer, on every alarm that it covered (A4). */
function call(step: Step, tracked: TrackedAlarm, isNew: boolean): void {
  const { state, nowMs } = step;
  // A call began when it fell due, even if only its bookings were there to sound it.
  const resumedMs = pauseEndMs(state, tracked);
  const wasHeldBack = !isNew && tracked.status !== 'answered' && resumedMs > tracked.raisedMs;
  const dueMs = wasHeldBack ? resumedMs : Math.min(nowMs, nextSoundMs(state, tracked, nowMs));
  const same = state.alarms.filter((one) => dangerOf(one) === dangerOf(tracked));
  for (const one of quietIn(state, tracked)) {
    if (!same.includes(one) && one.quiet?.code !== tracked.alarm.code) continue;
    const isBeneath = isOpen(one) && warningOver(state, one) !== undefined;
    update(step, one, { quiet: undefined, status: isBeneath ? 'unanswered' : one.status });
  }
  for (const one of same.filter((other) => other.id === tracked.id || isCalling(state, other))) {
    const calledMs = one.calledMs ?? dueMs;
    const repeats = (one.repeats ?? -1) + 1;
    const rhythm = { calledMs, repeats, soundedMs: nowMs };
    update(step, one, { status: 'unanswered', quiet: undefined, ...rhythm });
  }
}

/** A fall ends each quiet of its episode, also one that waits for its alarm to return (A4). */
export function followFall(step: Step, { alarm }: TrackedAlarm, toMgdl = Infinity): void {
  if (sideOf(alarm.code) !== 'low') return;
  for (const one of quietIn(step.state, { alarm })) {
    const fallMgdl = (one.quiet?.fromMgdl ?? -Infinity) - toMgdl;
    if (fallMgdl >= FURTHER_FALL_MGDL) update(step, one, { quiet: undefined });
  }
}

/** Sounds whatever is due. */
export function sound(step: Step): Sounds {
  const { state, nowMs } = step;
  const arrived = state.alarms.filter(({ status }) => status === 'new');
  for (const one of arrived) admit(step, one);
  const justSounded = soundedSince(state, nowMs - TOGETHER_MS);
  const all = state.alarms.filter((one) => nextSoundMs(state, one, nowMs) <= nowMs);
  const arrivedIds = arrived.map(({ id }) => id);
  for (const one of all) call(step, one, arrivedIds.includes(one.id));
  const due = onePerDanger(all);
  // One that has just ended holds back only another of its own danger.
  const givesWay = (one: TrackedAlarm, other: TrackedAlarm): boolean =>
    dangerOf(one) === dangerOf(other) ||
    (holds(state, other) && gravityOf(other.alarm) >= gravityOf(one.alarm));
  const [gravest] = due;
  const isHeard = gravest && !justSounded.some((other) => givesWay(gravest, other));
  return { due, heard: isHeard ? gravest : undefined, summary: summarise(step) };
}
