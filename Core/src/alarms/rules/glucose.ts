import { READING_GAP_MS } from '../../devices/glucose';
import { alarmId, toIso } from '../../model';
import type { ExtremeSide } from '../types';
import { glucoseMessage } from '../wording';
import { amend, end, episodeOf, isBefore, openGroups, raise, update } from './groups';
import type { AlertGroup, Observation, Reading, Step } from './state';
import {
  GLUCOSE_ALARMS,
  glucoseAlarmCode,
  isGlucoseCode,
  isPast,
  isWarningValue,
  RECOVERED_MGDL,
  STOP_USE,
  WARNING_OF,
  type GlucoseCode,
} from './thresholds';

/** The one rule by which glucose ends an alert, on either phone (A6). */
export function endsAlert(
  { valueMgdl, ageUnsure }: Pick<Reading, 'valueMgdl' | 'ageUnsure'>,
  { alarm }: AlertGroup,
): boolean {
  return !ageUnsure && isGlucoseCode(alarm.code) && !isPast(alarm.code, valueMgdl);
}

/** A reading ends each of the patient's alerts that it contradicts, and keeps the others current. */
export function observe(step: Step, patientId: string, reading: Observation): void {
  const { atMs, valueMgdl, trend, takenAt } = reading;
  for (const group of openGroups(step.state.groups, patientId)) {
    const { code } = group.alarm;
    if (endsAlert(reading, group)) {
      if (atMs >= group.endsFromMs) end(step, group, { endedAt: takenAt, endMgdl: valueMgdl });
    } else if (isGlucoseCode(code) && !reading.ageUnsure && atMs >= group.atMs) {
      const isItsValue = glucoseAlarmCode(valueMgdl) === code;
      update(step, group, isItsValue ? { atMs, valueMgdl, trend } : { atMs });
    }
  }
}

function observeOwn(step: Step, reading: Observation): void {
  observe(step, step.userId, reading);
  if (reading.ageUnsure) return;
  const { readings } = step.state;
  const episodes = {
    low: reading.valueMgdl < RECOVERED_MGDL.low ? readings.episodes.low : undefined,
    high: reading.valueMgdl > RECOVERED_MGDL.high ? readings.episodes.high : undefined,
  };
  step.state.readings = { ...readings, episodes };
}

/** Counts a warning towards its side's stop-use notice, and gives the time of one that stands (A5). */
function stopUseAfter(step: Step, side: ExtremeSide, reading: Reading): string | undefined {
  const { readings } = step.state;
  const isNear = (atMs: number): boolean => reading.atMs - atMs <= STOP_USE.withinMs;
  const standing = readings.stops.find((stop) => stop.side === side && isNear(stop.lastWarningMs));
  const warnings = readings.recent.filter(
    (one) => isWarningValue(one.valueMgdl) && isNear(one.atMs),
  );
  if (!standing && warnings.length < STOP_USE.warnings) return undefined;
  const raisedAt = standing?.raisedAt ?? reading.takenAt;
  const lastWarningMs = Math.max(reading.atMs, standing?.lastWarningMs ?? -Infinity);
  const others = readings.stops.filter((stop) => stop.side !== side);
  step.state.readings = { ...readings, stops: [...others, { side, raisedAt, lastWarningMs }] };
  return raisedAt;
}

/** Every warning is a record, and a caution is one for each unbroken stretch (A2). */
function record(step: Step, code: GlucoseCode, reading: Reading, isBackfill: boolean): void {
  const { atMs, valueMgdl, trend, takenAt, simulated, ageUnsure } = reading;
  const { side } = GLUCOSE_ALARMS[code];
  const isWarning = isWarningValue(valueMgdl);
  let open = openGroups(step.state.groups, step.userId).find(({ alarm }) => alarm.code === code);
  const id = alarmId(step.userId, code, reading.id);
  if (step.wasEnded(id)) return;
  // A crash can lose the episode and keep its alarm.
  const { readings } = step.state;
  const episodeId = readings.episodes[side] ?? (open ? episodeOf(open.alarm) : id);
  step.state.readings = { ...readings, episodes: { ...readings.episodes, [side]: episodeId } };
  if (open && !isWarning) return;
  // Readers order a run by its times, so a clock that was set back starts a new one.
  if (open && !isBackfill && isBefore(takenAt, open.alarm.raisedAt)) {
    end(step, open);
    open = undefined;
  }
  const stopUseAt = isWarning ? stopUseAfter(step, side, reading) : undefined;
  const runId = isWarning ? (open?.alarm.runId ?? id) : undefined;
  const message = glucoseMessage(code, reading, 'mg/dL');
  const value = { valueMgdl, trend, simulated, ageUnsure, raisedAt: takenAt };
  const endedWarning = ({ alarm }: AlertGroup): boolean =>
    alarm.code === WARNING_OF.get(code) && alarm.endedAt === takenAt;
  const onWayBack = step.state.groups.some(endedWarning) || undefined;
  const alarm = { ...value, id, code, message, runId, episodeId, stopUseAt, onWayBack };
  const group = raise(step, alarm, { atMs, endsFromMs: atMs });
  // The notice is read from the newest alarm of the run, which backfill is not.
  if (stopUseAt && !group.alarm.stopUseAt) amend(step, group, { stopUseAt }, [group.alarm.id]);
}

function judge(step: Step, reading: Reading): void {
  const { id, atMs, valueMgdl, ageUnsure } = reading;
  const { recent } = step.state.readings;
  if (recent.some((sample) => sample.id === id)) return;
  const before = recent.filter((one) => one.atMs <= atMs && atMs - one.atMs <= STOP_USE.withinMs);
  const after = recent.filter((one) => one.atMs > atMs);
  const sample = { id, atMs, valueMgdl, ageUnsure };
  step.state.readings = { ...step.state.readings, recent: [...before, sample, ...after] };
  const code = glucoseAlarmCode(valueMgdl);
  const newer = after.filter((one) => !one.ageUnsure).at(-1);

  if (!newer) {
    // A gap breaks a stretch that this reading would otherwise continue.
    for (const group of openGroups(step.state.groups, step.userId)) {
      const continues = isGlucoseCode(group.alarm.code) && isPast(group.alarm.code, valueMgdl);
      if (continues && atMs - group.atMs > READING_GAP_MS) end(step, group);
    }
    observeOwn(step, reading);
    if (code) record(step, code, reading, false);
    return;
  }

  // Backfill from before a reading that is already judged. A caution of its stretch may have ended.
  const previous = before.at(-1);
  const isSameCaution =
    previous &&
    atMs - previous.atMs <= READING_GAP_MS &&
    !isWarningValue(valueMgdl) &&
    glucoseAlarmCode(previous.valueMgdl) === code;
  if (!code || isSameCaution) return;
  record(step, code, reading, true);
  const takenAt = toIso(Date.parse(reading.takenAt) + newer.atMs - atMs);
  const held = openGroups(step.state.groups, step.userId).find((one) => one.atMs === newer.atMs);
  observeOwn(step, { ...reading, ...newer, takenAt, trend: held?.trend });
}

/** Raises and ends the patient's glucose alarms. Each reading is judged once. */
export function judgeReadings(step: Step, readings: readonly Reading[]): void {
  for (const reading of [...readings].sort((a, b) => a.atMs - b.atMs)) judge(step, reading);
}
