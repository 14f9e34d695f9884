import { isSame } from '../../data/store';
import { DAY_MS, SECOND_MS, type Alarm } from '../../model';
import { isWithinSilence, NOT_CALLING, quietIn } from './answers';
import { endsAlarm } from './glucose';
import { followFall } from './sounding';
import { isNoInsulin, isNotHeard } from './sounds';
import type { Copy, PatientNews, Step, TrackedAlarm } from './state';
import { GLUCOSE_ALARMS, isGlucoseCode, isPast, sideOf } from './thresholds';
import {
  followedOf,
  isMissed,
  isOpen,
  latestMs,
  momentOf,
  openAlarms,
  setLocal,
  timeOf,
  track,
  trackedIdOf,
  update,
  updateFollowed,
} from './tracked';

/** An age leaves out the time on the wire, so news must be this much newer to count as newer. */
const TRAVEL_MS = 30 * SECOND_MS;

const union = (a: string[] = [], b: string[] = []): string[] => [...new Set([...a, ...b])];

/** What only the server writes. Nothing that one copy has said of it is taken back. */
function audienceOf(held: Alarm, copy: Alarm): Pick<Alarm, 'seenBy' | 'receivedBy' | 'answers'> {
  const all = [...(held.answers ?? []), ...(copy.answers ?? [])];
  const latest = new Map(all.sort((a, b) => a.afterMs - b.afterMs).map((one) => [one.userId, one]));
  return {
    seenBy: union(held.seenBy, copy.seenBy),
    receivedBy: union(held.receivedBy, copy.receivedBy),
    answers: [...latest.values()],
  };
}

function merge(step: Step, held: TrackedAlarm, copy: Copy): TrackedAlarm {
  const audience = audienceOf(held.alarm, copy.alarm);
  if (held.alarm.userId === step.userId || (copy.revision ?? 0) < (held.revision ?? 0)) {
    const { seenBy, receivedBy, answers } = held.alarm;
    if (isSame(audience, { seenBy, receivedBy, answers })) return held;
    return update(step, held, { alarm: { ...held.alarm, ...audience } });
  }
  const alarm = { ...copy.alarm, ...audience, endedAt: copy.alarm.endedAt ?? held.alarm.endedAt };
  const hasNewReading = alarm.latestAt !== held.alarm.latestAt;
  // A sender that has restarted gives the most age, which must not age a reading known to be fresh.
  const isSurer = held.unsureMs !== undefined && copy.unsureMs === undefined;
  const keepsAge = isGlucoseCode(alarm.code) && !hasNewReading && !isSurer;
  const { raisedMs, unsureMs } = keepsAge && !alarm.endedAt ? held : copy;
  const contradicted = held.contradicted && !hasNewReading;
  // Time that this phone's own restart had hidden counts towards the siren too.
  const hiddenMs = isSurer && held.alarm.unsureMs === undefined ? held.raisedMs - raisedMs : 0;
  const calledMs = held.calledMs && held.calledMs - Math.max(0, hiddenMs);
  const { revision } = copy;
  return update(step, held, { alarm, revision, raisedMs, unsureMs, contradicted, calledMs });
}

/**
 * An ending travels behind newer alarms, can be lost with the patient's old phone, and is never sent
 * by some clients. So a glucose alarm ends an older one of its own code, and any that it contradicts.
 */
function replaces({ alarm, raisedMs }: TrackedAlarm, older: TrackedAlarm): boolean {
  const { code } = older.alarm;
  if (!isGlucoseCode(alarm.code) || !isGlucoseCode(code) || raisedMs <= latestMs(older))
    return false;
  const { valueMgdl = GLUCOSE_ALARMS[alarm.code].thresholdMgdl, flagged, ageUnsure } = alarm;
  return alarm.code === code || (!flagged && !ageUnsure && !isPast(code, valueMgdl));
}

/** Takes an answer that this reader gave before a new sign-in, or on another phone. */
function takeOwnAnswer(step: Step, tracked: TrackedAlarm): void {
  const { userId, acknowledgedAt, seenBy, answers, valueMgdl } = tracked.alarm;
  const isPatient = userId === step.userId;
  const hasAnswered = isPatient ? acknowledgedAt : seenBy.includes(step.userId);
  if (!hasAnswered || tracked.answeredMs !== undefined) return;
  const afterMs = answers?.find((one) => one.userId === step.userId)?.afterMs ?? 0;
  const atMs = isPatient ? momentOf(tracked, acknowledgedAt) : tracked.raisedMs + afterMs;
  // It may have carried over from an earlier alarm, and a further fall then counts from that (A4).
  const carried = quietIn(step.state, tracked).find(
    ({ answeredMs = Infinity }) => Math.abs(answeredMs - atMs) <= TRAVEL_MS,
  );
  update(step, tracked, {
    status: 'answered',
    answeredMs: Math.min(atMs, step.nowMs),
    quiet: isOpen(tracked) ? (carried?.quiet ?? { fromMgdl: valueMgdl }) : undefined,
    ...NOT_CALLING,
  });
}

/** An older app's wrong clock must not stretch "using injections" past its longest. */
function bounded(copy: Copy, nowMs: number): Copy {
  if (momentOf(copy, copy.alarm.injectionsEndAt) <= nowMs + DAY_MS) return copy;
  return { ...copy, alarm: { ...copy.alarm, injectionsEndAt: timeOf(copy, nowMs + DAY_MS) } };
}

function receiveCopy(step: Step, sent: Copy): void {
  const copy = bounded(sent, step.nowMs);
  if (step.state.alarms.some(({ earlierIds }) => earlierIds?.includes(copy.alarm.id))) return;
  const id = trackedIdOf(copy.alarm);
  const held = step.state.alarms.find((one) => one.id === id);
  const tracked = held ? merge(step, held, copy) : track(step, copy);
  if (!held && isOpen(tracked)) {
    const side = copy.alarm.userId === step.userId && sideOf(copy.alarm.code);
    if (side) step.state.episodes = { ...step.state.episodes, [side]: copy.alarm.episodeId };
    for (const other of openAlarms(step.state, copy.alarm.userId)) {
      if (replaces(tracked, other)) update(step, other, { contradicted: true });
    }
  } else if (!held && copy.alarm.receivedBy?.includes(step.userId)) {
    // After a new sign-in the server sends again what this reader has had. It needs no summary.
    update(step, tracked, { status: 'unanswered' });
  }
  // A low may have fallen and risen again between two copies.
  const { worstMgdl, valueMgdl } = tracked.alarm;
  if (worstMgdl !== held?.alarm.worstMgdl) followFall(step, tracked, worstMgdl);
  if (isOpen(tracked)) followFall(step, tracked, valueMgdl);
  takeOwnAnswer(step, tracked);
}

/** Whether the patient's status shows that an alarm is over. Undefined if it does not say (A6). */
function isContradicted(tracked: TrackedAlarm, news: PatientNews): boolean | undefined {
  const { code } = tracked.alarm;
  const { reading, sensorReadMs, basalRanMs } = news;
  const isNewer = (atMs = -Infinity): true | undefined =>
    atMs > latestMs(tracked) + TRAVEL_MS || undefined;
  // A restart can make an alarm seem older than a status that came before it (T2).
  if (isNoInsulin(code) && news.hasNoInsulin) return false;
  if (code === 'no_reading') return news.hasNoReading ? false : isNewer(sensorReadMs);
  // Another phone's patch can block while the dosing phone's runs (D15), so only a late one is over.
  if (code === 'no_basal' || (isNoInsulin(code) && tracked.status === 'new')) {
    return isNewer(basalRanMs);
  }
  if (!reading || !isGlucoseCode(code)) return undefined;
  if (isNewer(reading.atMs)) return endsAlarm(reading, tracked) || undefined;
  const isItsLatest =
    reading.valueMgdl === tracked.alarm.valueMgdl && reading.atMs >= latestMs(tracked) - TRAVEL_MS;
  return isItsLatest ? false : undefined;
}

function receiveNews(step: Step, news: PatientNews): void {
  const { id, signedOutMs, unmonitored } = news;
  const before = followedOf(step.state, id);
  if (unmonitored !== before.unmonitored) {
    updateFollowed(step, { id, signedOutMs, unmonitored });
    // Having no sensor is news only to a caregiver who knew of one (A8).
    const isNews = signedOutMs !== undefined || before.unmonitored === '';
    setLocal(step, id, 'alerts_ended', isNews ? unmonitored : undefined);
  }
  for (const one of step.state.alarms) {
    if (one.alarm.userId !== id || one.alarm.endedAt) continue;
    const contradicted = isContradicted(one, news);
    // The status may be the older news, so it brings back nothing that another code has replaced.
    const others = openAlarms(step.state, id).filter(({ alarm }) => alarm.code !== one.alarm.code);
    if (!contradicted && others.some((other) => replaces(other, one))) continue;
    if (contradicted === !one.contradicted) update(step, one, { contradicted });
  }
}

/** Takes copies of records, and then what the server says of each patient. */
export function receive(step: Step, copies: Copy[], news: PatientNews[] = []): void {
  for (const copy of copies) receiveCopy(step, copy);
  for (const one of news) receiveNews(step, one);
  // In whatever order they come, a silent phone and its own gaps are one missed alarm (A8).
  const unheard = step.state.alarms.filter(({ alarm }) => isNotHeard(alarm.code));
  for (const gap of unheard.filter(isMissed)) {
    if (unheard.some((one) => isWithinSilence(gap, one)))
      update(step, gap, { status: 'continued' });
  }
}
