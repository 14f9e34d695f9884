import { READING_GAP_MS } from '../../devices/glucose';
import { alarmId } from '../../model';
import { glucoseMessage } from '../wording';
import { answer } from './answers';
import { followFall } from './sounding';
import type { Reading, Sample, Step, TrackedAlarm } from './state';
import {
  GLUCOSE_ALARMS,
  GLUCOSE_CODES,
  glucoseAlarmCode,
  isGlucoseCode,
  isPast,
  RECOVERED_MGDL,
  sideOf,
  STOP_USE,
  WARNING_OF,
  type GlucoseCode,
} from './thresholds';
import { amend, end, isOpen, isUsed, latestMs, raise, timeOf, update } from './tracked';

/** The one rule by which a newer reading ends an alarm, on either phone. */
export function endsAlarm(
  { valueMgdl, trust }: Pick<Reading, 'valueMgdl' | 'trust'>,
  { alarm: { code, flagged } }: TrackedAlarm,
): boolean {
  if (!isGlucoseCode(code) || isPast(code, valueMgdl)) return false;
  return trust.endsAlarm({ side: GLUCOSE_ALARMS[code].side, flagged });
}

function isNewer(reading: Pick<Reading, 'atMs' | 'isNewest'>, tracked: TrackedAlarm): boolean {
  return reading.isNewest === true || reading.atMs >= latestMs(tracked);
}

function alarmsOf({ state }: Step, code: string | undefined): TrackedAlarm[] {
  return state.alarms.filter(({ alarm }) => alarm.code === code);
}

/** Counts a reading into the record of its stretch (A2). */
function extend(
  step: Step,
  code: GlucoseCode,
  tracked: TrackedAlarm,
  reading: Sample & Partial<Reading>,
): TrackedAlarm {
  const { atMs, valueMgdl, trend, ageUnsure } = reading;
  const { count = 1, valueMgdl: lastMgdl = valueMgdl, worstMgdl = lastMgdl } = tracked.alarm;
  const worse = GLUCOSE_ALARMS[code].side === 'low' ? Math.min : Math.max;
  const counted = amend(step, tracked, {
    count: count + 1,
    worstMgdl: worse(worstMgdl, valueMgdl),
    flagged: (tracked.alarm.flagged && reading.trust?.isFlagged) || undefined,
  });
  // A result of unsure age may be the older one, so it never makes things look better.
  const isOlder = !isNewer(reading, tracked);
  if (isOlder || (ageUnsure && worse(lastMgdl, valueMgdl) !== valueMgdl)) return counted;
  update(step, tracked, { unsureMs: undefined });
  const message = glucoseMessage(code, reading, 'mg/dL');
  const latestAt = timeOf(tracked, atMs);
  return amend(step, tracked, {
    valueMgdl,
    trend,
    ageUnsure,
    message,
    latestAt,
    unsureMs: undefined,
  });
}

/** Starts a record, which has yet to count its first reading. */
function begin(step: Step, code: GlucoseCode, reading: Reading): TrackedAlarm | undefined {
  const { atMs, takenAt: raisedAt, simulated, trust } = reading;
  const id = alarmId(step.userId, code, reading.id);
  if (isUsed(step, id)) return undefined;
  const episodeId = step.state.episodes[GLUCOSE_ALARMS[code].side] ?? id;
  const details = { id, code, message: '', raisedAt, count: 0, episodeId, simulated };
  return raise(step, { ...details, flagged: trust.isFlagged }, { raisedMs: atMs });
}

/** Gives a warning the stop-use notice that stands for its side, or that this reading brings (A5). */
function noteStopUse(step: Step, code: GlucoseCode, tracked: TrackedAlarm, atMs: number): void {
  if (WARNING_OF.has(code) || tracked.alarm.stopUseAt) return;
  const standing = alarmsOf(step, code).find(
    (one) => one.alarm.stopUseAt && atMs - latestMs(one) <= STOP_USE.withinMs,
  );
  const extremes = step.state.judged.filter(({ valueMgdl }) => isPast(code, valueMgdl));
  const isDue = extremes.some((first, index) => {
    const last = extremes[index + STOP_USE.readings - 1];
    return last && last.atMs - first.atMs <= STOP_USE.withinMs;
  });
  if (!standing && !isDue) return;
  amend(step, tracked, { stopUseAt: standing?.alarm.stopUseAt ?? timeOf(tracked, atMs) });
}

/** A recovery ends its side's episode, and with it any quiet (A4). */
function endEpisodes({ state }: Step, { valueMgdl, trust }: Reading): void {
  for (const side of ['low', 'high'] as const) {
    const isBack =
      side === 'low' ? valueMgdl >= RECOVERED_MGDL.low : valueMgdl <= RECOVERED_MGDL.high;
    if (!isBack || !state.episodes[side] || !trust.endsAlarm({ side, flagged: true })) continue;
    const stands = state.alarms.some((one) => isOpen(one) && sideOf(one.alarm.code) === side);
    if (!stands) state.episodes = { ...state.episodes, [side]: undefined };
  }
}

/** The newest reading ends each alarm that it contradicts, and extends or starts the others. */
function judgeNewest(step: Step, reading: Reading): void {
  const { atMs, valueMgdl } = reading;
  const { state } = step;
  const wasOpen = state.alarms.filter(isOpen);
  const ended = wasOpen.filter((one) => isNewer(reading, one) && endsAlarm(reading, one));
  for (const one of ended) end(step, one, Math.max(atMs, latestMs(one)), { endMgdl: valueMgdl });
  endEpisodes(step, reading);

  for (const code of GLUCOSE_CODES.filter((one) => isPast(one, valueMgdl))) {
    const open = wasOpen.find(({ alarm }) => alarm.code === code);
    const isBroken = open && atMs - latestMs(open) > READING_GAP_MS;
    if (isBroken) end(step, open, atMs);
    const isItsCode = code === glucoseAlarmCode(valueMgdl);
    const stretch = open && !isBroken ? open : isItsCode && begin(step, code, reading);
    if (!stretch) continue;
    const tracked = extend(step, code, stretch, reading);
    state.episodes = { ...state.episodes, [GLUCOSE_ALARMS[code].side]: tracked.alarm.episodeId };
    followFall(step, tracked, valueMgdl);
    // A gap must not hand a finger test's alarm to the flagged readings that could not end it.
    if (isBroken && !open.alarm.flagged) amend(step, tracked, { flagged: undefined });
    const warning = ended.find(({ alarm }) => alarm.code === WARNING_OF.get(code));
    if (warning) {
      const stopUseAt = warning.alarm.stopUseAt ?? tracked.alarm.stopUseAt;
      amend(step, tracked, { onWayBack: true, stopUseAt });
    }
    noteStopUse(step, code, tracked, atMs);
    if (isItsCode && reading.answered) answer(step, tracked);
  }
}

/** The samples that go on from a reading, in one direction, with no gap and no recovery. */
function unbroken(code: GlucoseCode, from: Sample, samples: Sample[]): Sample[] {
  const length = samples.findIndex(
    (one, index) =>
      !isPast(code, one.valueMgdl) ||
      Math.abs(one.atMs - (samples[index - 1] ?? from).atMs) > READING_GAP_MS,
  );
  return length < 0 ? samples : samples.slice(0, length);
}

/** A reading from before the newest ends nothing. It joins its stretch, or makes one that is over. */
function judgeEarlier(step: Step, reading: Reading, before: Sample[], after: Sample[]): void {
  const { atMs, valueMgdl } = reading;
  for (const code of GLUCOSE_CODES.filter((one) => isPast(one, valueMgdl))) {
    const later = unbroken(code, reading, after);
    const fromMs = unbroken(code, reading, [...before].reverse()).at(-1)?.atMs ?? atMs;
    const toMs = later.at(-1)?.atMs ?? atMs;
    const joined = alarmsOf(step, code).find(
      (one) => one.raisedMs <= toMs && latestMs(one) >= fromMs,
    );
    const stretch = joined ?? (code === glucoseAlarmCode(valueMgdl) && begin(step, code, reading));
    if (!stretch) continue;
    let tracked = extend(step, code, stretch, reading);
    noteStopUse(step, code, tracked, atMs);
    if (joined) continue;
    for (const sample of later) tracked = extend(step, code, tracked, sample);
    if (reading.answered) answer(step, tracked);
    const next = after[later.length];
    if (next) end(step, tracked, next.atMs, { endMgdl: next.valueMgdl });
  }
}

function judge(step: Step, reading: Reading): void {
  const { id, atMs, valueMgdl, trust } = reading;
  const { judged } = step.state;
  if (!trust.raisesAlarm || judged.some((sample) => sample.id === id)) return;
  const before = judged.filter((one) => one.atMs <= atMs && atMs - one.atMs <= STOP_USE.withinMs);
  const after = judged.filter((one) => one.atMs > atMs);
  const endsNothing = !trust.endsAlarm({ side: 'low' }) && !trust.endsAlarm({ side: 'high' });
  const sample = { id, atMs, valueMgdl, ...(endsNothing && { endsNothing }) };
  step.state.judged = [...before, sample, ...after];
  if (reading.isCounted) return endEpisodes(step, reading);
  const newer = after.filter((one) => !one.endsNothing);
  if (newer.length > 0) judgeEarlier(step, reading, before, newer);
  else judgeNewest(step, reading);
}

/** Raises and ends the patient's glucose alarms. Each reading is judged once. */
export function judgeReadings(step: Step, readings: readonly Reading[]): void {
  for (const reading of [...readings].sort((a, b) => a.atMs - b.atMs)) judge(step, reading);
}
