import { READING_GAP_MS } from '../../devices/glucose';
import { SECOND_MS, toIso, type Alarm } from '../../model';
import { markAnswered, startQuiet } from './answers';
import { endsAlert, observe } from './glucose';
import { add, end, findGroup, isBefore, isOpen, openGroups, toSteadyMs, update } from './groups';
import { isNoInsulin, isNotHeard } from './sounds';
import type { AlertGroup, Observation, Step } from './state';
import { GLUCOSE_ALARMS, isGlucoseCode } from './thresholds';

/** How far a time on the server's clock may be from this phone's reckoning of it. */
const CLOCK_ERROR_MS = 30 * SECOND_MS;

/**
 * An ending travels behind newer alarms, can be lost with the patient's old phone, and is never sent
 * by some clients. So a newer alarm ends an older one of its own code, and any that it contradicts.
 */
function supersedes(alarm: Alarm, group: AlertGroup): boolean {
  const { code, raisedAt } = alarm;
  if (!isBefore(group.alarm.raisedAt, raisedAt)) return false;
  if (code === group.alarm.code) return true;
  if (!isGlucoseCode(code)) return false;
  return endsAlert({ valueMgdl: GLUCOSE_ALARMS[code].thresholdMgdl, ...alarm }, group);
}

/**
 * A caregiver's clock that is set forward moves steady time on, and not the server's. Old news would
 * then seem to be from after an alarm's arrival, and end it. So each arrival moves on too.
 */
function followServerClock(step: Step): void {
  const serverZeroMs = step.nowMs - step.wallMs;
  for (const group of step.state.groups.filter(isOpen)) {
    const aheadMs = serverZeroMs - (group.serverZeroMs ?? serverZeroMs);
    if (Math.abs(aheadMs) < SECOND_MS) continue;
    const movedMs = Math.min(group.endsFromMs + aheadMs, step.nowMs + CLOCK_ERROR_MS);
    update(step, group, { serverZeroMs, endsFromMs: Math.max(group.endsFromMs, movedMs) });
  }
}

function receive(step: Step, alarm: Alarm): void {
  const { userId, nowMs } = step;
  const isKnown = findGroup(step.state.groups, alarm)?.alarmIds.includes(alarm.id) === true;
  const atMs = Math.min(nowMs, toSteadyMs(step, alarm.raisedAt));
  // The patient's clock may be wrong, so only news from after an alarm's arrival can end it here.
  const endsFromMs = alarm.userId === userId ? atMs : nowMs + CLOCK_ERROR_MS;
  const group = add(step, alarm, { atMs, endsFromMs });
  if (alarm.userId !== userId && isOpen(group) && group.serverZeroMs === undefined) {
    update(step, group, { serverZeroMs: nowMs - step.wallMs });
  }

  if (!isKnown && isOpen(group)) {
    for (const other of openGroups(step.state.groups, alarm.userId)) {
      if (other.id === group.id || !supersedes(alarm, other)) continue;
      end(step, other, { endedAt: alarm.raisedAt });
      // The server and the patient's phone can each tell of one silence, which sounds once (A8).
      const { status, soundedMs, answeredCount } = other;
      const isSameSilence = isNotHeard(alarm.code) && Math.abs(atMs - other.atMs) < READING_GAP_MS;
      if (isSameSilence) update(step, group, { status, soundedMs, answeredCount });
    }
    const { valueMgdl, raisedAt: takenAt } = alarm;
    if (valueMgdl !== undefined)
      observe(step, alarm.userId, { ...alarm, valueMgdl, takenAt, atMs });
  }

  // After a new sign-in the server sends again what this reader has had, or has answered elsewhere.
  if (!isKnown && !isOpen(group) && group.status === 'new' && alarm.receivedBy?.includes(userId)) {
    update(step, group, { status: 'waiting' });
  }
  const { acknowledgedAt, seenBy } = group.alarm;
  const isAnswered = alarm.userId === userId ? acknowledgedAt : seenBy.includes(userId);
  if (!isAnswered || group.answeredCount === group.alarmIds.length) return;
  markAnswered(step, group);
  if (isOpen(group)) startQuiet(step, group, { fromMs: isKnown ? nowMs : atMs, answered: true });
}

export function receiveAlarms(step: Step, alarms: readonly Alarm[]): void {
  followServerClock(step);
  for (const alarm of alarms) receive(step, alarm);
}

/** A caregiver's phone does not wait for an ending where shared data shows that the danger is over. */
export function receiveNews(
  step: Step,
  news: { patientId: string; reading?: Observation; basalRanMs?: number },
): void {
  const { patientId, basalRanMs = -Infinity } = news;
  followServerClock(step);
  // A reading from the future shows that this phone's clock is behind, and proves nothing.
  const ageMs = step.nowMs - (news.reading?.atMs ?? Infinity);
  const reading = ageMs >= -CLOCK_ERROR_MS ? news.reading : undefined;
  if (reading) observe(step, patientId, reading);
  const isFresh = reading?.source === 'sensor' && ageMs <= READING_GAP_MS;
  const sensorHeardMs = isFresh ? reading.atMs : -Infinity;
  for (const group of openGroups(step.state.groups, patientId)) {
    const { code } = group.alarm;
    const overMs = isNoInsulin(code)
      ? basalRanMs
      : code === 'no_reading'
        ? sensorHeardMs
        : -Infinity;
    if (overMs < group.endsFromMs || overMs > step.nowMs + CLOCK_ERROR_MS) continue;
    end(step, group, { endedAt: toIso(step.wallMs + overMs - step.nowMs) });
  }
}
