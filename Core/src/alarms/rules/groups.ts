import {
  ALARM_LEVELS,
  DAY_MS,
  toIso,
  type Alarm,
  type AlarmData,
  type AlarmLevel,
} from '../../model';
import { isNoInsulin } from './sounds';
import { LOCAL_CODES, type AlertGroup, type Context, type Step } from './state';
import { WARNING_OF } from './thresholds';

/** The list keeps this many missed warnings, and as many other finished alerts. History keeps all. */
const FINISHED_KEPT = 100;
const LEVELS: Record<string, AlarmLevel> = { ...ALARM_LEVELS, test: 'warning' };

export const isLocal = (code: string): boolean => (LOCAL_CODES as readonly string[]).includes(code);
export const isOpen = ({ alarm }: AlertGroup): boolean => alarm.endedAt === undefined;
export const isWarning = ({ alarm }: AlertGroup): boolean => alarm.level === 'warning';
export const isMissed = ({ status }: AlertGroup): boolean => ['late', 'missed'].includes(status);
export const isBefore = (a: string, b: string): boolean => Date.parse(a) < Date.parse(b);

export const levelOf = (code: string): AlarmLevel => LEVELS[code] ?? 'caution';

/** One patient's alerts of one danger share a notification, a rhythm and an answer. */
export function dangerOf({ userId, code }: Pick<Alarm, 'userId' | 'code'>): string {
  return `alarm:${userId}:${isNoInsulin(code) ? 'no_insulin' : code}`;
}

/** An alarm from a client that names no episode is one of its own, with its run. */
export function episodeOf({ episodeId, runId, id }: Alarm): string {
  return episodeId ?? runId ?? id;
}

/** It has not ended, and no warning stands in its place (A1). */
export function holds(group: AlertGroup, groups: readonly AlertGroup[]): boolean {
  if (!isOpen(group)) return false;
  const { userId, code } = group.alarm;
  return !openGroups(groups, userId).some(({ alarm }) => alarm.code === WARNING_OF.get(code));
}

export function openGroups(groups: readonly AlertGroup[], patientId: string): AlertGroup[] {
  return groups.filter((group) => isOpen(group) && group.alarm.userId === patientId);
}

/** What holds before what has ended, warnings before cautions, lows first, and then the newest. */
export function gravestFirst(a: AlertGroup, b: AlertGroup): number {
  const rank = (group: AlertGroup): number =>
    (isOpen(group) ? 0 : 4) +
    (isWarning(group) ? 0 : 2) +
    (['glucose_very_low', 'glucose_low'].includes(group.alarm.code) ? 0 : 1);
  return rank(a) - rank(b) || b.atMs - a.atMs;
}

export function findGroup(groups: readonly AlertGroup[], alarm: Alarm): AlertGroup | undefined {
  const id = groupIdOf(alarm);
  return groups.find((group) => group.id === id);
}

function groupIdOf({ userId, runId, id }: Alarm): string {
  return `${userId}/${runId ?? id}`;
}

export function toSteadyMs({ nowMs, wallMs }: Context, at: string): number {
  return nowMs + Date.parse(at) - wallMs;
}

export function update(step: Step, { id }: AlertGroup, change: Partial<AlertGroup>): void {
  const { groups } = step.state;
  step.state.groups = groups.map((group) => (group.id === id ? { ...group, ...change } : group));
}

export function drop(step: Step, isGone: (group: AlertGroup) => boolean): void {
  const { groups } = step.state;
  if (groups.some(isGone)) step.state.groups = groups.filter((group) => !isGone(group));
}

const union = (a: string[] = [], b: string[] = []): string[] => [...new Set([...a, ...b])];

function latest(a: string | undefined, b: string | undefined): string | undefined {
  return a === undefined || (b !== undefined && isBefore(a, b)) ? b : a;
}

/** Copies come in any order, so nothing that one of them has said is taken back. */
function mergeCopies(held: Alarm, copy: Alarm): Alarm {
  const seenBy = union(held.seenBy, copy.seenBy);
  const receivedBy = union(held.receivedBy, copy.receivedBy);
  return { ...held, ...copy, endedAt: copy.endedAt ?? held.endedAt, seenBy, receivedBy };
}

type Arrival = Pick<AlertGroup, 'atMs' | 'endsFromMs' | 'subject' | 'cause'>;

/** What changes in a group that is given another copy of one of its alarms, or a new one. */
function joining(group: AlertGroup, alarm: Alarm, arrival: Arrival): Partial<AlertGroup> {
  if (group.alarm.id === alarm.id) return { alarm: mergeCopies(group.alarm, alarm) };
  const isKnown = group.alarmIds.includes(alarm.id);
  const alarmIds = isKnown ? group.alarmIds : [...group.alarmIds, alarm.id];
  const { raisedAt, valueMgdl, trend, endedAt, endMgdl } = alarm;
  if (!isKnown && !isBefore(raisedAt, group.alarm.raisedAt)) {
    // One that is calling goes on until it is answered, and sounds at once for an alarm that holds.
    const status = group.status === 'calling' ? 'calling' : 'new';
    const soundedMs = endedAt ? group.soundedMs : undefined;
    return { ...arrival, alarm, alarmIds, valueMgdl, trend, status, soundedMs };
  }
  return {
    // A run ends as a whole, and an answer to its newest alarm covers the older ones.
    alarm: endedAt && isOpen(group) ? { ...group.alarm, endedAt, endMgdl } : group.alarm,
    answeredCount: group.status === 'answered' ? alarmIds.length : group.answeredCount,
    alarmIds,
    firstRaisedAt: isBefore(raisedAt, group.firstRaisedAt) ? raisedAt : group.firstRaisedAt,
  };
}

export function newGroup(alarm: Alarm, arrival: Arrival): AlertGroup {
  const { id, raisedAt: firstRaisedAt, valueMgdl, trend, acknowledgedAt, seenBy } = alarm;
  const run = { alarmIds: [id], firstRaisedAt, answeredCount: 0, acknowledgedAt, seenBy };
  return { ...arrival, ...run, id: groupIdOf(alarm), alarm, status: 'new', valueMgdl, trend };
}

/** Puts an alarm, or another copy of one, in the list, and gives its group. */
export function add(step: Step, alarm: Alarm, arrival: Arrival): AlertGroup {
  const { groups } = step.state;
  const held = findGroup(groups, alarm);
  const group = held ? { ...held, ...joining(held, alarm, arrival) } : newGroup(alarm, arrival);
  group.acknowledgedAt = latest(group.acknowledgedAt, alarm.acknowledgedAt);
  group.seenBy = union(group.seenBy, alarm.seenBy);
  if (alarm.injectionsEndAt && alarm.injectionsEndAt !== held?.alarm.injectionsEndAt) {
    group.injectionsEndMs = Math.min(toSteadyMs(step, alarm.injectionsEndAt), step.nowMs + DAY_MS);
  }
  step.state.groups = held ? groups.map((one) => (one === held ? group : one)) : [...groups, group];
  return group;
}

/** Only the patient's own phone writes records. */
export function isOwnRecord(step: Step, alarm: Alarm): boolean {
  return alarm.userId === step.userId && !isLocal(alarm.code);
}

type Details = Pick<Alarm, 'id' | 'code' | 'message'> & Partial<Alarm>;

export function raise(step: Step, details: Details, arrival?: Partial<Arrival>): AlertGroup {
  const { userId, nowMs, wallMs } = step;
  const level = levelOf(details.code);
  const alarm = { userId, level, raisedAt: toIso(wallMs), seenBy: [], ...details };
  if (isOwnRecord(step, alarm)) step.effects.push({ kind: 'publish', alarm, ids: [alarm.id] });
  return add(step, alarm, { atMs: nowMs, endsFromMs: nowMs, ...arrival });
}

export function amend(
  step: Step,
  group: AlertGroup,
  change: Partial<AlarmData>,
  ids = group.alarmIds,
): AlertGroup {
  const alarm = { ...group.alarm, ...change };
  if (isOwnRecord(step, alarm)) step.effects.push({ kind: 'publish', alarm, ids, change });
  return add(step, alarm, group);
}

export function end(step: Step, group: AlertGroup, how?: Partial<AlarmData>): void {
  amend(step, group, { endedAt: toIso(step.wallMs), ...how });
}

/** Age alone drops nothing, and nothing that holds or still sounds is ever dropped. */
export function dropSurplus(step: Step): void {
  const { groups } = step.state;
  if (groups.length <= FINISHED_KEPT) return;
  const ended = groups.filter((group) => !isOpen(group));
  const missed = ended.filter((group) => isWarning(group) && isMissed(group));
  const others = ended.filter(
    (group) => !isWarning(group) || !(isMissed(group) || group.status === 'calling'),
  );
  const surplus = new Set([missed, others].flatMap((list) => list.slice(0, -FINISHED_KEPT)));
  drop(step, (group) => surplus.has(group));
}
