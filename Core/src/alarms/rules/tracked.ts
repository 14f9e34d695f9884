import { ALARM_LEVELS, toIso, type Alarm, type AlarmData, type AlarmLevel } from '../../model';
import { gravityOf, isNoInsulin } from './sounds';
import {
  LOCAL_CODES,
  type AlarmState,
  type Copy,
  type Followed,
  type Step,
  type TrackedAlarm,
} from './state';
import { NO_READING_FOR_MS, WARNING_OF } from './thresholds';

/** The list keeps this many ended warnings that want attention, and as many others. History keeps all. */
const ENDED_KEPT = 100;
const LEVELS: Record<string, AlarmLevel> = { ...ALARM_LEVELS, test: 'warning' };

export const isLocal = (code: string): boolean => (LOCAL_CODES as readonly string[]).includes(code);
export const isWarning = ({ alarm }: TrackedAlarm): boolean => alarm.level === 'warning';
export const levelOf = (code: string): AlarmLevel => LEVELS[code] ?? 'caution';
export const trackedIdOf = ({ userId, id }: Pick<Alarm, 'userId' | 'id'>): string =>
  `${userId}/${id}`;

/** A correction lasts until it is answered, and the patient's answer is not a caregiver's (A9). */
export function isOpen({ alarm, contradicted, calledMs }: TrackedAlarm): boolean {
  if (alarm.code === 'bolus_corrected' && calledMs !== undefined) return true;
  return alarm.endedAt === undefined && !contradicted;
}

export const isAnswered = ({ status }: TrackedAlarm): boolean =>
  status === 'answered' || status === 'continued';
export const isMissed = (one: TrackedAlarm): boolean => !isAnswered(one) && !isOpen(one);

/** The moment that one of the record's times stands for. */
export function momentOf({ alarm, raisedMs }: Copy, at: string | undefined): number {
  return at === undefined ? raisedMs : raisedMs + Date.parse(at) - Date.parse(alarm.raisedAt);
}

/** A moment as the record writes it. */
export function timeOf({ alarm, raisedMs }: Copy, atMs: number): string {
  return toIso(Date.parse(alarm.raisedAt) + atMs - raisedMs);
}

export const latestMs = (copy: Copy): number => momentOf(copy, copy.alarm.latestAt);
export const sinceMs = (copy: Copy): number => momentOf(copy, copy.alarm.sinceAt);

/** One patient's alarms of one danger share a notification and a rhythm. */
export function dangerOf({ alarm: { userId, code } }: TrackedAlarm): string {
  return `alarm:${userId}:${isNoInsulin(code) ? 'no_insulin' : code}`;
}

export function openAlarms({ alarms }: AlarmState, patientId: string): TrackedAlarm[] {
  return alarms.filter((one) => isOpen(one) && one.alarm.userId === patientId);
}

/** The warning that stands in this caution's place (A1). One left behind by the readings does not. */
export function warningOver(state: AlarmState, caution: TrackedAlarm): TrackedAlarm | undefined {
  const code = WARNING_OF.get(caution.alarm.code);
  if (!code) return undefined;
  return openAlarms(state, caution.alarm.userId).find(
    (one) => one.alarm.code === code && latestMs(caution) - latestMs(one) <= NO_READING_FOR_MS,
  );
}

export function holds(state: AlarmState, tracked: TrackedAlarm): boolean {
  return isOpen(tracked) && !warningOver(state, tracked);
}

export function gravestFirst(a: TrackedAlarm, b: TrackedAlarm): number {
  return gravityOf(b.alarm) - gravityOf(a.alarm) || b.raisedMs - a.raisedMs;
}

export function followedOf({ followed }: AlarmState, id: string): Followed {
  return followed.find((one) => one.id === id) ?? { id };
}

export function updateFollowed({ state }: Step, change: Followed): void {
  const others = state.followed.filter(({ id }) => id !== change.id);
  state.followed = [...others, { ...followedOf(state, change.id), ...change }];
}

export function current({ state }: Step, tracked: TrackedAlarm): TrackedAlarm {
  return state.alarms.find(({ id }) => id === tracked.id) ?? tracked;
}

export function update(
  step: Step,
  tracked: TrackedAlarm,
  change: Partial<TrackedAlarm>,
): TrackedAlarm {
  const next = { ...current(step, tracked), ...change };
  step.state.alarms = step.state.alarms.map((one) => (one.id === next.id ? next : one));
  return next;
}

export function drop({ state }: Step, isGone: (tracked: TrackedAlarm) => boolean): void {
  if (state.alarms.some(isGone)) state.alarms = state.alarms.filter((one) => !isGone(one));
}

export function track(step: Step, copy: Copy & Partial<TrackedAlarm>): TrackedAlarm {
  const tracked: TrackedAlarm = { ...copy, id: trackedIdOf(copy.alarm), status: 'new' };
  step.state.alarms = [...step.state.alarms, tracked];
  return tracked;
}

export function isUsed(step: Step, alarmId: string): boolean {
  return step.state.alarms.some(({ alarm }) => alarm.id === alarmId) || step.wasEnded(alarmId);
}

/** Only the patient's own phone writes records. */
export function isOwnRecord(step: Step, alarm: Alarm): boolean {
  return alarm.userId === step.userId && !isLocal(alarm.code);
}

/** Changes the record. However often a step does so, it publishes one version. */
export function amend(step: Step, tracked: TrackedAlarm, change: Partial<AlarmData>): TrackedAlarm {
  const alarm = { ...current(step, tracked).alarm, ...change };
  if (isOwnRecord(step, alarm)) {
    step.effects.published = [...step.effects.published.filter(({ id }) => id !== alarm.id), alarm];
  }
  return update(step, tracked, { alarm });
}

export function raise(
  step: Step,
  details: Pick<Alarm, 'id' | 'code' | 'message'> & Partial<Alarm>,
  { raisedMs = step.nowMs, ...more }: Partial<TrackedAlarm> = {},
): TrackedAlarm {
  const level = levelOf(details.code);
  const raisedAt = step.dateOf(raisedMs);
  const alarm = { userId: step.userId, level, raisedAt, seenBy: [], ...details };
  return amend(step, track(step, { ...more, alarm, raisedMs }), {});
}

export function end(
  step: Step,
  tracked: TrackedAlarm,
  atMs = step.nowMs,
  how?: Partial<AlarmData>,
): void {
  amend(step, tracked, { endedAt: timeOf(tracked, atMs), ...how });
}

/** Ends any such alarm for this phone's reader alone, and raises a new one if there is a message. */
export function setLocal(step: Step, patientId: string, code: string, message?: string): void {
  for (const one of openAlarms(step.state, patientId)) if (one.alarm.code === code) end(step, one);
  const id = `${code}:${step.dateOf(step.nowMs)}:${step.state.alarms.length}`;
  if (message) raise(step, { id, userId: patientId, code, message });
}

/** Age alone drops nothing, and nothing that is open is ever dropped. */
export function dropSurplus(step: Step): void {
  if (step.state.alarms.length <= ENDED_KEPT) return;
  const ended = step.state.alarms
    .filter((one) => !isOpen(one))
    .sort((a, b) => b.raisedMs - a.raisedMs);
  const wantsAttention = (one: TrackedAlarm): boolean =>
    isWarning(one) && (isMissed(one) || (!!one.alarm.stopUseAt && !one.noticeDismissed));
  const surplus = new Set([
    ...ended.filter(wantsAttention).slice(ENDED_KEPT),
    ...ended.filter((one) => !wantsAttention(one)).slice(ENDED_KEPT),
  ]);
  drop(step, (one) => surplus.has(one));
}
