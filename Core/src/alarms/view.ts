import { READING_FRESH_MS, trustOf } from '../devices/glucose';
import { MINUTE_MS, type GlucoseUnit } from '../model';
import {
  followedOf,
  gravestFirst,
  holds,
  isAnswered,
  isCalling,
  isGlucoseCode,
  isLocal,
  isMissed,
  isOpen,
  isWarning,
  knownUntilMs,
  latestMs,
  momentOf,
  onePerDanger,
  sideOf,
  sinceMs,
  sirenFromMs,
  type AlarmState,
  type TrackedAlarm,
} from './rules';
import type { Alert, AlertAnswer, AlertsState, StopUseNotice } from './types';
import {
  describeAlarm,
  describeEnding,
  describeOpen,
  describeStopUse,
  type Standing,
} from './wording';

/** What depends on who reads the list. */
export interface Reader {
  userId: string;
  unit(): GlucoseUnit;
  /** On a caregiver's phone. */
  nameOf?(patientId: string): string | undefined;
  /** By then the server has not been heard for a while. */
  isCutOff?(atMs: number): boolean;
  /** On a patient's phone. */
  relayOf?(tracked: TrackedAlarm): Alert['relay'];
  nextStepOf?(code: string): Alert['nextStep'];
  stoppable?(): StopUseNotice['offers'];
}

const NO_OFFERS = { cancelBolus: false, stopBasal: false };

function isCurrent(tracked: TrackedAlarm, nowMs: number): boolean {
  const { valueMgdl = 0, ageUnsure } = tracked.alarm;
  const ageUnproven = tracked.unsureMs !== undefined;
  const ageMs = nowMs - latestMs(tracked);
  return trustOf({ reading: { valueMgdl, ageUnsure }, ageMs, ageUnproven }).isCurrent;
}

/** Whether the patient's phone could not tell the server of its ending. */
function isPatientAway(state: AlarmState, { alarm: { code, userId } }: TrackedAlarm): boolean {
  const cutsOff = ({ alarm }: TrackedAlarm): boolean =>
    alarm.code === 'phone_silent' && alarm.code !== code && alarm.userId === userId;
  const isSignedOut = followedOf(state, userId).signedOutMs !== undefined;
  return isSignedOut || state.alarms.some((one) => isOpen(one) && cutsOff(one));
}

export function standingOf(
  state: AlarmState,
  tracked: TrackedAlarm,
  reader: Reader,
  atMs: number,
): Standing {
  const isUnheard = reader.isCutOff?.(atMs) || isPatientAway(state, tracked);
  return {
    readingAgeMs: isCurrent(tracked, atMs) ? undefined : atMs - latestMs(tracked),
    isAgeUnsure: tracked.unsureMs !== undefined,
    lastedMs: tracked.alarm.sinceAt ? atMs - sinceMs(tracked) : undefined,
    isUnheard: isUnheard && !isLocal(tracked.alarm.code),
  };
}

function answersOf(tracked: TrackedAlarm, reader: Reader, nowMs: number): AlertAnswer[] {
  const { alarm, answeredMs, raisedMs } = tracked;
  const isPatient = alarm.userId === reader.userId && !isLocal(alarm.code);
  const answers: AlertAnswer[] = [];
  const add = (atMs: number, byPatient: boolean, name?: string): void =>
    void answers.push({ name, byPatient, atBootMs: Math.min(atMs, nowMs) });
  if (alarm.acknowledgedAt && !isPatient) {
    const name = reader.nameOf?.(alarm.userId) ?? 'The patient';
    add(momentOf(tracked, alarm.acknowledgedAt), true, name);
  }
  if (answeredMs !== undefined) add(answeredMs, isPatient);
  for (const { userId, displayName, afterMs } of alarm.answers ?? []) {
    if (userId !== reader.userId) add(raisedMs + afterMs, false, displayName);
  }
  return answers;
}

/** Undefined while it is active. */
function endingOf(
  state: AlarmState,
  tracked: TrackedAlarm,
  unit: GlucoseUnit,
  nowMs: number,
): string | undefined {
  if (!isOpen(tracked)) return describeEnding(tracked.alarm, unit);
  if (!holds(state, tracked)) return 'It became a warning.';
  if (nowMs <= knownUntilMs(state, tracked)) return undefined;
  return isGlucoseCode(tracked.alarm.code)
    ? 'No reading for over an hour.'
    : 'No news since their sign-in ended.';
}

function toAlert(state: AlarmState, tracked: TrackedAlarm, reader: Reader, nowMs: number): Alert {
  const { id, alarm, raisedMs } = tracked;
  const { userId, code, valueMgdl, trend, sinceAt, endedAt } = alarm;
  const unit = reader.unit();
  const ending = endingOf(state, tracked, unit, nowMs);
  const alert: Alert = {
    id,
    alarm,
    ...(holds(state, tracked)
      ? describeOpen(alarm, unit, standingOf(state, tracked, reader, nowMs))
      : describeAlarm(alarm, unit)),
    active: !ending,
    ending,
    answered: isAnswered(tracked),
    answers: answersOf(tracked, reader, nowMs),
    raisedBootMs: raisedMs,
    sinceBootMs: sinceAt ? sinceMs(tracked) : undefined,
    endedBootMs: endedAt ? momentOf(tracked, endedAt) : undefined,
    nextStep: ending ? undefined : reader.nextStepOf?.(code),
    patientName: reader.nameOf?.(userId),
    relay: reader.relayOf?.(tracked),
  };
  if (isOpen(tracked) && valueMgdl !== undefined) {
    const latest = { valueMgdl, isCurrent: isCurrent(tracked, nowMs), atBootMs: latestMs(tracked) };
    alert.glucose = { ...latest, trend: latest.isCurrent ? trend : undefined };
  }
  return alert;
}

/** Each patient's latest notice of each side, from the alarms that carry it (A5). */
export function stopUseOf(state: AlarmState, reader: Reader, nowMs: number): StopUseNotice[] {
  const carriers = state.alarms
    .filter(({ alarm }) => alarm.stopUseAt)
    .sort((a, b) => a.raisedMs - b.raisedMs);
  const warnings = carriers.filter(isWarning);
  const notices = onePerDanger(warnings).flatMap((latest) => {
    const { userId: patientId, stopUseAt: raisedAt, code } = latest.alarm;
    const side = sideOf(code);
    const own = carriers.filter(
      ({ alarm }) => alarm.userId === patientId && alarm.stopUseAt === raisedAt,
    );
    const open = own.filter((one) => isOpen(one) && nowMs <= knownUntilMs(state, one));
    const isPast = open.length === 0;
    if (!side || !raisedAt || (isPast && latest.noticeDismissed)) return [];
    const known = open.some((one) => isCurrent(one, nowMs)) ? 'now' : 'lately';
    const raisedBootMs = momentOf(own.find(isWarning) ?? latest, raisedAt);
    const offers = (side === 'low' && !isPast && reader.stoppable?.()) || NO_OFFERS;
    const text = describeStopUse(side, isPast ? 'past' : known);
    return { ...text, patientId, side, raisedAt, raisedBootMs, isPast, offers };
  });
  return notices.sort((a, b) => Number(a.isPast) - Number(b.isPast));
}

/** When an open alarm's words or sound may next change by themselves. Ages are in whole minutes. */
function changesMs(state: AlarmState, tracked: TrackedAlarm, nowMs: number): number[] {
  const { sinceAt, code } = tracked.alarm;
  const nextMinute = (fromMs: number): number => nowMs + MINUTE_MS - ((nowMs - fromMs) % MINUTE_MS);
  const times = [knownUntilMs(state, tracked) + 1, sirenFromMs(tracked)];
  if (sinceAt) times.push(nextMinute(sinceMs(tracked)));
  if (isGlucoseCode(code)) {
    const readMs = latestMs(tracked);
    times.push(isCurrent(tracked, nowMs) ? readMs + READING_FRESH_MS + 1 : nextMinute(readMs));
  }
  return times;
}

/**
 * What the screens show, and the time at which that next changes by itself. `ended` keeps the alerts
 * that are over from one call to the next, since time does not change them.
 */
export function viewAlerts(
  state: AlarmState,
  reader: Reader,
  nowMs: number,
  ended = new WeakMap<TrackedAlarm, Alert>(),
): { view: Omit<AlertsState, 'link'>; staleMs: number } {
  const rows = [...state.alarms].reverse().map((tracked) => {
    const alert = ended.get(tracked) ?? toAlert(state, tracked, reader, nowMs);
    if (!isOpen(tracked)) ended.set(tracked, alert);
    return { tracked, alert };
  });
  const those = (matches: (tracked: TrackedAlarm, alert: Alert) => boolean): Alert[] =>
    rows
      .filter(({ tracked, alert }) => matches(tracked, alert))
      .sort((a, b) => gravestFirst(a.tracked, b.tracked))
      .map(({ alert }) => alert);
  const pauses = state.followed.flatMap(({ id: patientId, pauseEndMs: endBootMs = nowMs }) =>
    endBootMs > nowMs ? { patientId, endBootMs } : [],
  );
  const view = {
    alerts: rows.map(({ alert }) => alert).sort((a, b) => b.raisedBootMs - a.raisedBootMs),
    active: those((_, { active }) => active),
    // A caution that has passed is not worth a count on the bell.
    unanswered: those((one, { answered }) => !answered && (isWarning(one) || holds(state, one)))
      .length,
    takeover: those((one) => isWarning(one) && isCalling(state, one))[0],
    banner: those((one) => !isWarning(one) && isCalling(state, one))[0],
    missed: those(isMissed),
    stopUse: stopUseOf(state, reader, nowMs),
    pauses,
  };
  const times = [
    ...state.alarms.filter(isOpen).flatMap((one) => changesMs(state, one, nowMs)),
    ...pauses.map(({ endBootMs }) => endBootMs),
  ];
  return { view, staleMs: Math.min(...times.filter((atMs) => atMs > nowMs)) };
}
