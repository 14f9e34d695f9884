import { isNoInsulin, isNotHeard, soundRuleOf } from './sounds';
import type { AlarmState, Step, TrackedAlarm } from './state';
import { isGlucoseCode, isPast, WARNING_OF } from './thresholds';
import {
  amend,
  dangerOf,
  drop,
  followedOf,
  isLocal,
  isMissed,
  isOpen,
  isOwnRecord,
  momentOf,
  openAlarms,
  sinceMs,
  timeOf,
  update,
  updateFollowed,
  warningOver,
} from './tracked';

export const NOT_CALLING = { calledMs: undefined, soundedMs: undefined, repeats: undefined };

/** An alarm from a client that names no episode is one of its own. */
export const episodeOf = ({ alarm }: Pick<TrackedAlarm, 'alarm'>): string =>
  alarm.episodeId ?? alarm.id;

export function injectionsEndMs(state: AlarmState, patientId: string): number {
  const told = openAlarms(state, patientId).filter(({ alarm }) => alarm.injectionsEndAt);
  const newest = told.sort((a, b) => a.raisedMs - b.raisedMs).at(-1);
  return newest ? momentOf(newest, newest.alarm.injectionsEndAt) : -Infinity;
}

export function quietEndMs(state: AlarmState, { alarm, answeredMs, quiet }: TrackedAlarm): number {
  if (!quiet || answeredMs === undefined) return -Infinity;
  const endMs = answeredMs + (soundRuleOf(alarm).quietMs ?? Infinity);
  return isNoInsulin(alarm.code) ? Math.max(endMs, injectionsEndMs(state, alarm.userId)) : endMs;
}

/** Writes the patient's acknowledgement, or sends the caregiver's "seen". */
function markAnswered(
  step: Step,
  tracked: TrackedAlarm,
  { answeredMs = step.nowMs, quiet }: Partial<TrackedAlarm>,
): void {
  const { alarm } = tracked;
  update(step, tracked, { status: 'answered', answeredMs, quiet });
  // One that is over keeps its last sound, which a high that returns counts from.
  if (isOpen(tracked)) update(step, tracked, NOT_CALLING);
  if (isOwnRecord(step, alarm)) {
    const acknowledgedAt = timeOf(tracked, answeredMs);
    // A correction is news, so it is over once the patient knows.
    const ending = alarm.code === 'bolus_corrected' && { endedAt: acknowledgedAt };
    amend(step, tracked, { acknowledgedAt, ...ending });
  } else if (!isLocal(alarm.code)) {
    const agoMs = step.nowMs - answeredMs;
    step.effects.replies.push({ patientId: alarm.userId, alarmId: alarm.id, agoMs });
  }
}

/**
 * Silences this phone alone (A9). An answer to an open alarm covers its whole danger, and the
 * caution that it stands in place of. One to an alarm that is over starts no quiet.
 */
export function answer(step: Step, tracked: TrackedAlarm): void {
  const { state } = step;
  const { alarm } = tracked;
  if (alarm.code === 'test') return drop(step, (one) => one.alarm.code === 'test');
  if (!isOpen(tracked)) return markAnswered(step, tracked, {});
  const isLasting = soundRuleOf(alarm).quietMs !== undefined;
  for (const one of state.alarms) {
    const isSame = one.id === tracked.id || (isLasting && dangerOf(one) === dangerOf(tracked));
    if (isOpen(one) && (isSame || warningOver(state, one)?.id === tracked.id)) {
      markAnswered(step, one, { quiet: { fromMgdl: alarm.valueMgdl, code: alarm.code } });
    } else if (isSame && one.status === 'unanswered' && episodeOf(one) === episodeOf(tracked)) {
      markAnswered(step, one, {});
    }
  }
}

/** A second tap does not lengthen a quiet. */
export function answerAlerts(step: Step, alertIds: readonly string[]): void {
  for (const alertId of alertIds) {
    const tracked = step.state.alarms.find(({ id }) => id === alertId);
    if (tracked && tracked.status !== 'answered') answer(step, tracked);
  }
}

export function dismissStopUse(step: Step, patientId: string, raisedAt: string): void {
  for (const one of step.state.alarms) {
    const { userId, stopUseAt } = one.alarm;
    if (userId === patientId && stopUseAt === raisedAt)
      update(step, one, { noticeDismissed: true });
  }
}

/** Whether the server's word of a silent phone already tells of this gap (A8). */
export function isWithinSilence({ alarm, raisedMs }: TrackedAlarm, silence: TrackedAlarm): boolean {
  const { code, userId, endedAt } = silence.alarm;
  if (code !== 'phone_silent' || alarm.code === code || alarm.userId !== userId) return false;
  const endMs = endedAt ? momentOf(silence, endedAt) : Infinity;
  return isNotHeard(alarm.code) && raisedMs >= sinceMs(silence) && raisedMs <= endMs;
}

/** The latest alarm that a new one goes on from: of its danger and episode, or its warning. */
function predecessorOf(state: AlarmState, tracked: TrackedAlarm): TrackedAlarm | undefined {
  const { userId, code, onWayBack } = tracked.alarm;
  const earlier = state.alarms.filter((one) => {
    if (one.status === 'new' || one.status === 'late' || one.alarm.userId !== userId) return false;
    if (episodeOf(one) !== episodeOf(tracked)) return isWithinSilence(tracked, one);
    if (dangerOf(one) === dangerOf(tracked)) return one.status !== 'continued';
    return onWayBack && one.quiet && one.alarm.code === WARNING_OF.get(code);
  });
  // The sender's restart can make an alarm seem older (T2), but not this reader's answer to it.
  const orderOf = ({ raisedMs, quiet, answeredMs = raisedMs }: TrackedAlarm): number =>
    quiet ? Math.max(raisedMs, answeredMs) : raisedMs;
  return earlier.sort((a, b) => orderOf(a) - orderOf(b) || a.raisedMs - b.raisedMs).at(-1);
}

/** Whether a reading has been back inside its threshold, if only one that ended a later alarm. */
function hasEndedSince({ alarms }: AlarmState, tracked: TrackedAlarm): boolean {
  const { code, userId } = tracked.alarm;
  return alarms.some(({ alarm, raisedMs }) => {
    if (alarm.userId !== userId || raisedMs < tracked.raisedMs) return false;
    return isGlucoseCode(code) && alarm.endMgdl !== undefined && !isPast(code, alarm.endMgdl);
  });
}

/** A new record is not a new danger: it keeps the answer, or else the rhythm, that came before (A4). */
export function carryOn(step: Step, tracked: TrackedAlarm): void {
  const before = predecessorOf(step.state, tracked);
  if (!before) return;
  const { answeredMs, quiet, calledMs, soundedMs, repeats } = before;
  // One that never calls back stays quiet if it began so, however late it arrives.
  const atMs = soundRuleOf(tracked.alarm).callsBack ? step.nowMs : tracked.raisedMs;
  const isQuiet = (one: TrackedAlarm): boolean => atMs < quietEndMs(step.state, one);
  if (isQuiet(before) || isQuiet({ ...tracked, answeredMs, quiet })) {
    return markAnswered(step, tracked, before);
  }
  if (!isOpen(tracked)) return;
  const isUnbroken = !hasEndedSince(step.state, before);
  const isReplaced = isMissed(before) && dangerOf(before) === dangerOf(tracked);
  if (isUnbroken && isReplaced) update(step, before, { status: 'continued' });
  if (isUnbroken || tracked.alarm.code === 'glucose_high') {
    update(step, tracked, { calledMs, soundedMs, repeats });
  }
}

/** The alarms of this one's episode whose answer started a quiet. */
export function quietIn({ alarms }: AlarmState, of: Pick<TrackedAlarm, 'alarm'>): TrackedAlarm[] {
  return alarms.filter(
    (one) => one.quiet && one.alarm.userId === of.alarm.userId && episodeOf(one) === episodeOf(of),
  );
}

export const canBePaused = ({ alarm }: TrackedAlarm): boolean => alarm.code !== 'glucose_very_low';

/** What was calling stops, and so is due again when the pause ends (A14). */
export function pause(step: Step, patientId: string, forMs: number): void {
  step.effects.replies.push({ patientId, forMs });
  const { pauseEndMs = step.nowMs } = followedOf(step.state, patientId);
  if (forMs === 0 && pauseEndMs <= step.nowMs) return;
  updateFollowed(step, { id: patientId, pauseEndMs: step.nowMs + forMs });
  const unsounded = { soundedMs: undefined, repeats: undefined };
  step.state.alarms = step.state.alarms.map((one) =>
    one.alarm.userId === patientId && canBePaused(one) ? { ...one, ...unsounded } : one,
  );
}
