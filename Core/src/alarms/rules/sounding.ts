import { MINUTE_MS, SECOND_MS } from '../../model';
import { markAnswered, quietKeyOf, quietOf, startQuiet } from './answers';
import { dangerOf, gravestFirst, holds, isMissed, isOpen, isWarning, update } from './groups';
import { soundRuleOf } from './sounds';
import type { AlarmState, AlertGroup, Booking, Step } from './state';
import {
  FURTHER_FALL_MGDL,
  isGlucoseCode,
  NO_READING_FOR_MS,
  sideOf,
  WARNING_OF,
} from './thresholds';

export const SUMMARY_KEY = 'alarm:late';
/** Late alarms come in a burst, so the first one waits this long for the rest. */
const GATHER_MS = SECOND_MS;
/** A straggler within this time updates the summary without another sound. */
const SAME_BURST_MS = MINUTE_MS;

/** A warning calls until it is answered, even if it has ended. A caution stops when it ends. */
export function isCalling(group: AlertGroup, groups: readonly AlertGroup[]): boolean {
  return group.status === 'calling' && (isWarning(group) || holds(group, groups));
}

/** When an alert next sounds. This follows from the state alone, whatever event led to it (A4). */
function dueMs(state: AlarmState, group: AlertGroup, nowMs: number): number {
  const { status, alarm, soundedMs } = group;
  if (!isCalling(group, state.groups) && !holds(group, state.groups)) return Infinity;
  if (status === 'calling' && soundedMs === undefined) return nowMs;
  const { everyMs = Infinity, callsBack } = soundRuleOf(alarm);
  const repeatMs = (soundedMs ?? nowMs) + everyMs;
  if (status === 'calling' && isWarning(group)) return repeatMs;
  if (status === 'answered' && !callsBack) return Infinity;
  const atMs = status === 'calling' ? repeatMs : (quietOf(state, group)?.untilMs ?? nowMs);
  // The hour counts from its arrival too, since the patient's clock may make it look older.
  const knownUntilMs = Math.max(group.atMs, group.endsFromMs) + NO_READING_FOR_MS;
  return isGlucoseCode(alarm.code) && atMs > knownUntilMs ? Infinity : atMs;
}

/** For each danger that will sound, its most urgent alert and the earliest time of any. */
export function comingSounds(
  state: AlarmState,
  nowMs: number,
): (Booking & { source: AlertGroup })[] {
  const coming = new Map<string, Booking & { source: AlertGroup }>();
  for (const group of state.groups) {
    const atMs = dueMs(state, group, nowMs);
    if (atMs === Infinity) continue;
    const other = coming.get(dangerOf(group.alarm));
    coming.set(dangerOf(group.alarm), {
      source: other && gravestFirst(other.source, group) < 0 ? other.source : group,
      dueMs: Math.min(atMs, other?.dueMs ?? Infinity),
      everyMs: soundRuleOf(group.alarm).everyMs,
    });
  }
  return [...coming.values()];
}

export function endQuiet(step: Step, isOver: (key: string, fromMgdl?: number) => boolean): void {
  const { state, nowMs } = step;
  const over = state.quiet.filter((one) => one.untilMs > nowMs && isOver(one.key, one.fromMgdl));
  if (over.length === 0) return;
  state.quiet = state.quiet.map((one) => (over.includes(one) ? { ...one, untilMs: nowMs } : one));
}

/** A caution on the way back from an answered warning starts quiet, counted from that answer. */
function inheritQuiet(step: Step, caution: AlertGroup): void {
  const code = WARNING_OF.get(caution.alarm.code);
  if (!code || !caution.alarm.onWayBack) return;
  const quiet = quietOf(step.state, { ...caution, alarm: { ...caution.alarm, code } });
  if (!quiet || quiet.untilMs <= step.nowMs) return;
  startQuiet(step, caution, { fromMs: quiet.fromMs, fromMgdl: quiet.fromMgdl, answered: true });
}

/** Gives an alert that came in this step its status. */
function admit(step: Step, group: AlertGroup): void {
  const { state, nowMs } = step;
  if (!isOpen(group)) {
    state.summary = { ...state.summary, dueMs: state.summary.dueMs ?? nowMs + GATHER_MS };
    return update(step, group, { status: 'late' });
  }
  inheritQuiet(step, group);
  update(step, group, { status: 'waiting' });
  const quiet = quietOf(state, group);
  if (!quiet || quiet.untilMs <= nowMs || !holds(group, state.groups)) return;
  if (quiet.answered && !soundRuleOf(group.alarm).callsBack) markAnswered(step, group);
  else step.effects.push({ kind: 'showSilently', group });
}

/** Alarms that had ended when they came sound once, together (A6). */
function summarise(step: Step): void {
  const { state, nowMs } = step;
  const { dueMs = Infinity, sounded } = state.summary;
  if (dueMs > nowMs) return;
  const late = state.groups.filter(({ status }) => status === 'late');
  state.summary = { sounded };
  if (late.length === 0) return;
  const asWarning = late.some(isWarning);
  const silent =
    !!sounded && nowMs - sounded.atMs <= SAME_BURST_MS && (sounded.asWarning || !asWarning);
  state.groups = state.groups.map((one) =>
    late.includes(one) ? { ...one, status: 'missed' } : one,
  );
  if (!silent) state.summary = { sounded: { atMs: nowMs, asWarning } };
  const groups = (silent ? state.groups.filter(isMissed) : late).sort(gravestFirst);
  step.effects.push({ kind: 'showMissed', groups, silent });
}

/** Sounds whatever is due. */
export function sound(step: Step): void {
  const { state, nowMs } = step;
  const open = state.groups.filter(isOpen);
  endQuiet(step, (key, fromMgdl = -Infinity) =>
    open.some(
      ({ alarm, valueMgdl = Infinity }) =>
        sideOf(alarm.code) === 'low' &&
        quietKeyOf(alarm) === key &&
        valueMgdl <= fromMgdl - FURTHER_FALL_MGDL,
    ),
  );
  for (const group of state.groups) if (group.status === 'new') admit(step, group);

  for (const { source, dueMs: atMs, everyMs } of comingSounds(state, nowMs)) {
    if (atMs > nowMs) continue;
    step.effects.push({ kind: 'sound', group: source });
    const due = state.groups.filter(
      (group) =>
        dangerOf(group.alarm) === dangerOf(source.alarm) &&
        (isCalling(group, state.groups) || dueMs(state, group, nowMs) <= nowMs),
    );
    for (const group of due) update(step, group, { status: 'calling', soundedMs: nowMs });
    if (everyMs === undefined) startQuiet(step, source, { fromMs: nowMs, answered: false });
  }
  summarise(step);

  const needed = state.quiet.filter(
    ({ key, untilMs }) => untilMs > nowMs || open.some(({ alarm }) => quietKeyOf(alarm) === key),
  );
  if (needed.length < state.quiet.length) state.quiet = needed;
}

/** The notifications that belong in the system's tray. */
export function shownKeys(groups: readonly AlertGroup[]): Set<string> {
  const shown = groups.filter(
    (group) => isCalling(group, groups) || (group.status === 'waiting' && holds(group, groups)),
  );
  const keys = shown.map(({ alarm }) => dangerOf(alarm));
  return new Set(groups.some(isMissed) ? [...keys, SUMMARY_KEY] : keys);
}
