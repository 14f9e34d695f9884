import {
  HOUR_MS,
  isRealDevice,
  isSimulated,
  LIMITS,
  READING_GAP_MS,
  recordMs,
  SECOND_MS,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import type { Dated, Moment, PatientStatus, RecentType } from '../types/status.types';

/** Two uploads can take this much more or less time to arrive than each other. */
const TRAVEL_MS = 15 * SECOND_MS;
/** The longest action time, and an hour for the dose to finish. */
const ACTIVE_MS = (LIMITS.actionHours.max + 1) * HOUR_MS;
const MOST_ACTIVE_DOSES = 100;
/** More than one, so that deleting the latest leaves the one before. */
const ALWAYS_KEPT: Record<RecentType, number> = {
  bolus: 1,
  injection: 3,
  carb: 3,
  tempBasal: 1,
  basalSpan: 1,
};
const MOST_ALARM_CODES = 32;

/** Places a record on the server's clock, by its age when the upload was sent. */
function dateOf(record: SyncRecord, sent: Moment): Dated {
  const phoneMs = recordMs(record);
  const ageMs = Math.max(0, sent.phoneMs - phoneMs);
  // A sender's clock can show any year, and a phone could not read every date that would follow.
  const serverMs = Math.max(sent.serverMs - ageMs, LIMITS.timeMs.min);
  const dated: Dated = { id: record.id, phoneMs, serverMs };
  const isAhead = phoneMs > sent.phoneMs + LIMITS.clockToleranceMs;
  if (isAhead || (record.type === 'glucose' && record.data.ageUnsure)) dated.unsure = true;
  if (isSimulated(record)) dated.simulated = true;
  return dated;
}

/** A new version keeps its place unless its own time changed, since the clock may have been set. */
function keepPlace(next: Dated, held: Dated | undefined): Dated {
  if (held?.id !== next.id || held.phoneMs !== next.phoneMs) return next;
  return { ...next, serverMs: held.serverMs, ...(held.unsure && { unsure: true }) };
}

/** After a phone's clock is set back its newest records bear earlier dates, so both clocks count. */
function isLater(next: Moment, held: Moment | undefined, sent: Moment): boolean {
  if (!held || next.phoneMs >= held.phoneMs) return true;
  const futureMs = sent.phoneMs + LIMITS.clockToleranceMs;
  const clockWasCorrected = held.phoneMs > futureMs && next.phoneMs <= futureMs;
  return next.serverMs > held.serverMs + (clockWasCorrected ? -LIMITS.clockToleranceMs : TRAVEL_MS);
}

/** Whether `next` is, or takes the place of, the latest. One of unsure age never beats a sure one. */
function replaces(next: Dated, held: Dated | undefined, sent: Moment): boolean {
  if (!held || held.id === next.id) return true;
  return next.unsure === held.unsure ? isLater(next, held, sent) : held.unsure === true;
}

function hear(status: PatientStatus, { phoneMs, serverMs, simulated }: Dated, sent: Moment): void {
  const { heard } = status;
  if (phoneMs === heard?.phoneMs || !isLater({ phoneMs, serverMs }, heard, sent)) return;
  // A clock that was set forward before the upload makes a new reading look hours old.
  status.heard = { phoneMs, serverMs: Math.max(serverMs, heard?.serverMs ?? -Infinity), simulated };
}

function noteReading(
  status: PatientStatus,
  { data }: RecordOf<'glucose'>,
  dated: Dated,
  sent: Moment,
): void {
  if (replaces(dated, status.glucose, sent)) status.glucose = keepPlace(dated, status.glucose);
  if (data.source !== 'sensor') return;
  const { sensor } = status;
  // A reading proves that there is a sensor, unless it is from before that sensor's removal.
  if (!sensor || (sensor.removed && dated.phoneMs > sensor.sinceMs)) {
    status.sensor = { sinceMs: dated.phoneMs, removed: false, simulated: dated.simulated };
  }
  hear(status, dated, sent);
}

function noteSensor(
  status: PatientStatus,
  { id, data, updatedAt }: RecordOf<'device'>,
  paired: Dated,
  sent: Moment,
): void {
  const { sensor } = status;
  const { simulated } = paired;
  if (data.state === 'removed') {
    // The removal of a sensor that has since been replaced ends nothing.
    if (sensor?.id !== undefined && sensor.id !== id) return;
    status.sensor = {
      id,
      sinceMs: Date.parse(data.removedAt ?? updatedAt),
      removed: true,
      simulated,
    };
    return;
  }
  if (sensor?.id === id && sensor.sinceMs === paired.phoneMs && !sensor.removed) return;
  status.sensor = { id, sinceMs: paired.phoneMs, removed: false, simulated };
  hear(status, paired, sent);
}

function notePatch(
  status: PatientStatus,
  { data }: RecordOf<'device'>,
  paired: Dated,
  sent: Moment,
): void {
  const { patch } = status;
  const removed = data.state === 'removed';
  // A patch that is worn comes before a removed one, whatever their dates.
  const takesOver =
    !patch || patch.id === paired.id || patch.removed === removed
      ? replaces(paired, patch, sent)
      : patch.removed;
  if (takesOver) status.patch = { ...keepPlace(paired, patch), removed };
}

function noteAlarm(
  status: PatientStatus,
  { data }: RecordOf<'alarm'>,
  raised: Dated,
  sent: Moment,
): void {
  const all = status.alarms ?? [];
  const held = all.find(({ code }) => code === data.code);
  if (held && held.id !== raised.id && !isLater(raised, held, sent)) return;
  const newest = {
    ...keepPlace(raised, held),
    code: data.code,
    ...(data.endedAt && { ended: true as const }),
  };
  status.alarms = [...all.filter((other) => other !== held), newest].slice(-MOST_ALARM_CODES);
}

function withRecent(
  held: Dated[],
  record: SyncRecord & { type: RecentType },
  dated: Dated,
  nowMs: number,
): Dated[] {
  const before = held.find(({ id }) => id === record.id);
  const all = held.filter((other) => other !== before);
  if (!record.deleted) all.push(keepPlace(dated, before));
  all.sort((a, b) => a.serverMs - b.serverMs || a.phoneMs - b.phoneMs);
  const latest = all.filter(({ unsure }) => !unsure).slice(-ALWAYS_KEPT[record.type]);
  const isDose = record.type === 'bolus' || record.type === 'injection';
  const active = isDose ? all.filter(({ serverMs }) => serverMs > nowMs - ACTIVE_MS) : [];
  const kept = new Set([...latest, ...active.slice(-MOST_ACTIVE_DOSES)]);
  return all.filter((one) => kept.has(one));
}

const isRecent = (record: SyncRecord): record is SyncRecord & { type: RecentType } =>
  record.type in ALWAYS_KEPT;

/** From the first real device on, whatever was simulated counts for nothing (S9). */
function withoutSimulated(status: PatientStatus): PatientStatus {
  const isReal = (part?: { simulated?: true }): boolean => part?.simulated !== true;
  const next: PatientStatus = { ...status, real: true, alarms: status.alarms?.filter(isReal) };
  for (const part of ['glucose', 'patch', 'sensor', 'heard'] as const) {
    if (!isReal(status[part])) next[part] = undefined;
  }
  const lists = Object.entries(status.recent ?? {});
  next.recent = Object.fromEntries(lists.map(([type, list]) => [type, list.filter(isReal)]));
  return next;
}

/** Whether the record shows that its sender is the phone that the patch is paired with. */
function comesFromPatch(
  status: PatientStatus,
  record: SyncRecord,
  dated: Dated,
  nowMs: number,
): boolean {
  if (record.type === 'device') return status.patch?.id === record.id && !status.patch.removed;
  if (record.type !== 'basalSpan') return false;
  const endedMs = dated.serverMs + Date.parse(record.data.endedAt) - dated.phoneMs;
  return endedMs > nowMs - READING_GAP_MS;
}

/** The status after these new or changed records, which were sent at the moment `sent`. */
export function advanceStatus(
  before: PatientStatus,
  records: SyncRecord[],
  sent: Moment,
  signInId?: string,
): PatientStatus {
  const becomesReal = !before.real && records.some(isRealDevice);
  const status = becomesReal ? withoutSimulated(before) : { ...before };
  let isPatchPhone = false;
  for (const record of records) {
    const dated = dateOf(record, sent);
    if (status.real && dated.simulated) continue;
    if (record.type === 'glucose') noteReading(status, record, dated, sent);
    else if (record.type === 'alarm') noteAlarm(status, record, dated, sent);
    else if (record.type === 'device') {
      if (record.data.kind === 'sensor') noteSensor(status, record, dated, sent);
      if (record.data.kind === 'patch') notePatch(status, record, dated, sent);
    } else if (isRecent(record)) {
      const list = withRecent(status.recent?.[record.type] ?? [], record, dated, sent.serverMs);
      status.recent = { ...status.recent, [record.type]: list };
    }
    isPatchPhone ||= comesFromPatch(status, record, dated, sent.serverMs);
  }
  const isSensorPhone = status.heard !== undefined && status.heard !== before.heard;
  if (signInId && (isSensorPhone || isPatchPhone)) status.phoneSignInId = signInId;
  return status;
}

export const hasSensor = (status: PatientStatus): boolean => status.sensor?.removed === false;

export const hasPatch = (status: PatientStatus): boolean => status.patch?.removed === false;

export function holdingAlarmIds({ alarms = [] }: PatientStatus): string[] {
  return alarms.filter(({ ended }) => !ended).map(({ id }) => id);
}
