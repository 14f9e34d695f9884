import type { GlucoseUnit } from '../model';
import {
  gravestFirst,
  holds,
  isCalling,
  isGlucoseCode,
  isMissed,
  isNoInsulin,
  isOpen,
  isWarning,
  NO_READING_FOR_MS,
  openGroups,
  sideOf,
  STOP_USE,
  type AlertGroup,
} from './rules';
import type { Alert, AlertsState, NoInsulin, StopUseNotice } from './types';
import { describeAlarm, describeEnding, describeStopUse } from './wording';

/** What depends on who reads the list. */
export interface Reader {
  unit(): GlucoseUnit;
  /** On a caregiver's phone. */
  nameOf?(patientId: string): string | undefined;
  /** On a patient's phone. */
  relayOf?(group: AlertGroup): Alert['relay'];
  nextStepOf?(code: string): Alert['nextStep'];
  stoppable?(): StopUseNotice['offers'];
}

const NO_OFFERS = { cancelBolus: false, stopBasal: false };

function toAlert(group: AlertGroup, active: boolean, reader: Reader): Alert {
  const { id, alarm, alarmIds, firstRaisedAt, acknowledgedAt, valueMgdl, trend } = group;
  const unit = reader.unit();
  return {
    ...{ id, alarm, alarmIds, firstRaisedAt, acknowledgedAt, active },
    ...describeAlarm({ ...alarm, valueMgdl }, unit, active ? undefined : ''),
    ending: active ? undefined : describeEnding(alarm, unit),
    answered: group.status === 'answered',
    glucose: valueMgdl === undefined ? undefined : { valueMgdl, trend: active ? trend : undefined },
    nextStep: active ? reader.nextStepOf?.(alarm.code) : undefined,
    patientName: reader.nameOf?.(alarm.userId),
    relay: reader.relayOf?.(group),
  };
}

/** Only the side of the latest warning is shown (A5). `groups` are one patient's, gravest first. */
function stopUseOf(groups: AlertGroup[], reader: Reader, nowMs: number): StopUseNotice[] {
  const [latest] = groups
    .filter((group) => isWarning(group) && isGlucoseCode(group.alarm.code))
    .filter(({ atMs }) => nowMs - atMs <= STOP_USE.withinMs)
    .sort((a, b) => (isOpen(a) || isOpen(b) ? gravestFirst(a, b) : b.atMs - a.atMs));
  const side = latest && sideOf(latest.alarm.code);
  if (!side || !latest.alarm.stopUseAt) return [];
  const { userId: patientId, stopUseAt: raisedAt } = latest.alarm;
  const sides = openGroups(groups, patientId).flatMap(({ alarm }) => sideOf(alarm.code) ?? []);
  const offers = (side === 'low' && sides.includes('low') && reader.stoppable?.()) || NO_OFFERS;
  return [{ ...describeStopUse(side), patientId, side, raisedAt, brief: !sides.length, offers }];
}

function noInsulinOf(groups: AlertGroup[], nowMs: number): NoInsulin[] {
  const group = groups.find((one) => isOpen(one) && isNoInsulin(one.alarm.code));
  if (!group) return [];
  const { userId: patientId, sinceAt, raisedAt, injectionsEndAt } = group.alarm;
  const injectionsUntil = nowMs < (group.injectionsEndMs ?? 0) ? injectionsEndAt : undefined;
  return [{ patientId, since: sinceAt ?? raisedAt, injectionsUntil }];
}

/** What the screens show, and the time at which that next changes by itself. */
export function viewAlerts(
  groups: readonly AlertGroup[],
  reader: Reader,
  nowMs: number,
): { view: Omit<AlertsState, 'link'>; staleMs: number } {
  const unknownMs = ({ alarm, atMs }: AlertGroup): number =>
    isGlucoseCode(alarm.code) ? atMs + NO_READING_FOR_MS + 1 : Infinity;
  const byUrgency = [...groups].reverse().sort(gravestFirst);
  const rows = byUrgency.map((group) => {
    const alert = toAlert(group, holds(group, groups) && nowMs < unknownMs(group), reader);
    if (isOpen(group) && !holds(group, groups)) alert.ending = 'It became a warning.';
    return { group, alert, raisedMs: Date.parse(group.alarm.raisedAt) };
  });
  const those = (matches: (group: AlertGroup, alert: Alert) => boolean): Alert[] =>
    rows.filter(({ group, alert }) => matches(group, alert)).map(({ alert }) => alert);
  const patients = [...new Set(groups.map(({ alarm }) => alarm.userId))].map((id) =>
    byUrgency.filter(({ alarm }) => alarm.userId === id),
  );
  const times = groups.flatMap((group) => [unknownMs(group), group.injectionsEndMs ?? Infinity]);
  const view = {
    alerts: [...rows].sort((a, b) => b.raisedMs - a.raisedMs).map(({ alert }) => alert),
    active: those((_, { active }) => active),
    // A caution that has passed asks for nothing, so it is not counted.
    unanswered: those((group, { active, answered }) => !answered && (active || isWarning(group)))
      .length,
    takeover: those((group) => isWarning(group) && isCalling(group, groups))[0],
    banner: those((group) => !isWarning(group) && isCalling(group, groups))[0],
    missed: those(isMissed),
    stopUse: patients.flatMap((own) => stopUseOf(own, reader, nowMs)),
    noInsulin: patients.flatMap((own) => noInsulinOf(own, nowMs)),
  };
  return { view, staleMs: Math.min(...times.filter((atMs) => atMs > nowMs)) };
}
