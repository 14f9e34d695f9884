import type { RecordChange, Stored } from '../../data/store';
import {
  ageOnArrival,
  dateMs,
  HOUR_MS,
  isClosed,
  LIMITS,
  MINUTE_MS,
  recordMs,
  toIso,
} from '../../model';
import { actionTimeMs } from '../formula/suggest';
import { closeTemp, setProgram } from './basal-records';
import { readAge, startAge } from './dose-age';
import { isDoseRecord, noteDose } from './doses';
import { isOwn, queueRecord } from './saved-state';
import type { PumpData } from './types';

// What the pump learns from records. They count as insulin, but command and block nothing (D11).

const LONGEST_ACTION_MS = LIMITS.actionHours.max * HOUR_MS;

export function markHistoryIncomplete({ saved, ages }: PumpData, unlessNeverPaired = false): void {
  const actionHours = saved.historyIncomplete?.actionHours ?? 0;
  saved.historyIncomplete = { age: startAge(ages), actionHours, unlessNeverPaired };
}

/** Oldest first. */
function patchRecords({ records, realAccount }: PumpData): Stored<'device'>[] {
  return records
    .all('device')
    .filter((record) => record.data.kind === 'patch' && realAccount.counts(record));
}

function otherPatches(pump: PumpData): Stored<'device'>[] {
  return patchRecords(pump).filter(({ id }) => !isOwn(pump.saved, id));
}

/** The newest patch that another phone holds and that has not been replaced from here. */
export function patchElsewhere(pump: PumpData): Stored<'device'> | undefined {
  const { saved } = pump;
  const patches = patchRecords(pump);
  const lastOwn = patches.map(({ id }) => isOwn(saved, id)).lastIndexOf(true);
  const newest = patches
    .filter((record, index) => index > lastOwn || !isClosed(record))
    .filter(({ id }) => !isOwn(saved, id) && !saved.otherPatches[id])
    .at(-1);
  return newest?.data.state === 'removed' ? undefined : newest;
}

/** The account's last patch, whichever phone had it. */
export function lastPatch(pump: PumpData): Stored<'device'> | undefined {
  return patchElsewhere(pump) ?? patchRecords(pump).at(-1);
}

/** Another phone has closed the record of the patch that is bound here (B6). */
export function isReplacedElsewhere({ saved, records }: PumpData): boolean {
  return !!saved.patch && records.find('device', saved.patch.deviceId)?.data.state === 'removed';
}

/** True while recent boluses may be missing from this phone. */
export function isHistoryIncomplete(pump: PumpData, actionHours: number): boolean {
  const since = pump.saved.historyIncomplete;
  if (patchElsewhere(pump)) return true;
  if (!since || readAge(pump.ages, since.age).ageMs >= actionTimeMs(since, actionHours))
    return false;
  return !since.unlessNeverPaired || otherPatches(pump).length > 0;
}

/**
 * Closing a patch's record ends its alarms on every phone, so only the patient's word does it: that
 * the patch with this serial is off the body, or that a new one is on it (B6).
 */
export function closeOtherPatches(pump: PumpData, serial?: string): void {
  const nowMs = dateMs(pump.clock);
  for (const record of otherPatches(pump)) {
    // Those that were long gone when they arrived stay out, or the state would grow with the years.
    if (isClosed(record) && !(record.id in pump.saved.otherPatches)) continue;
    pump.saved.otherPatches[record.id] = true;
    if (isClosed(record) || (serial && serial !== record.data.serial)) continue;
    const data = { ...record.data, state: 'removed' as const, removedAt: toIso(nowMs) };
    queueRecord(pump.saved, { type: 'device', id: record.id, data });
    for (const temp of pump.records.between(['tempBasal'], recordMs(record), Infinity)) {
      if (temp.id.startsWith(record.id)) closeIfRunning(pump, temp, nowMs);
    }
    setProgram(pump);
  }
}

function closeIfRunning(pump: PumpData, temp: Stored<'tempBasal'>, atMs: number): void {
  const leftMs = temp.data.durationMin * MINUTE_MS - ageOnArrival(pump.clock, recordMs(temp));
  if (!isClosed(temp)) closeTemp(pump, temp, atMs - recordMs(temp), leftMs);
}

/** The old phone may have been offline, so a temp basal can arrive after its patch was replaced. */
function noteTemp(pump: PumpData, temp: Stored<'tempBasal'>): void {
  const [deviceId = ''] = temp.id.split(':');
  const removedAt = pump.records.find('device', deviceId)?.data.removedAt;
  if (removedAt && pump.saved.otherPatches[deviceId])
    closeIfRunning(pump, temp, Date.parse(removedAt));
}

function notePatch(
  pump: PumpData,
  record: Stored<'device'>,
  isLast: boolean,
  serverAgeMs?: number,
): void {
  const { saved, ages, clock, realAccount } = pump;
  const { id, updatedAt } = record;
  const { kind, state, condition, removedAt, lastHeardAt = updatedAt } = record.data;
  const sinceMs = Date.parse(removedAt ?? lastHeardAt);
  const agoMs = serverAgeMs ?? ageOnArrival(clock, sinceMs);
  const longGone = state === 'removed' && agoMs > LONGEST_ACTION_MS;
  if (kind !== 'patch' || !realAccount.counts(record)) return;
  if (!longGone && !isOwn(saved, id) && !(id in saved.otherPatches)) {
    const own = patchRecords(pump).find((other) => other.id === saved.patch?.deviceId);
    saved.otherPatches[id] = !!own && !isClosed(own) && recordMs(record) < recordMs(own);
    markHistoryIncomplete(pump);
  }
  if ((longGone && saved.patch) || !isLast) return;
  const heard = ages.stamp(agoMs);
  const isSame = saved.heardElsewhere?.deviceId === id;
  saved.heardElsewhere = { deviceId: id, heard };
  if (saved.patch) return;
  const stopped = (isSame && saved.basalStopped) || { since: heard, sinceMs };
  saved.basalStopped = (condition ?? removedAt) ? stopped : undefined;
}

/** Whether `noteRecord` has anything to do with this change. */
export function concernsPump({ saved }: PumpData, { record, origin }: RecordChange): boolean {
  if (record.id === saved.patch?.program?.programId) return origin === 'server';
  if (record.id === saved.patch?.deviceId && isClosed(record)) return true;
  const isOfUse = isDoseRecord(record) || record.type === 'device' || record.type === 'tempBasal';
  return isOfUse && !isOwn(saved, record.id);
}

export function noteRecord(pump: PumpData, record: Stored, serverAgeMs?: number): void {
  const { saved } = pump;
  if (isOwn(saved, record.id) || saved.boluses.some(({ id }) => id === record.id)) return;
  if (isDoseRecord(record)) noteDose(pump, record, serverAgeMs);
  if (record.type === 'device')
    notePatch(pump, record, lastPatch(pump)?.id === record.id, serverAgeMs);
  if (record.type === 'tempBasal') noteTemp(pump, record);
  // The running program's record follows the patch, unless another phone has taken over (B3).
  if (record.type === 'basalProgram' && !isReplacedElsewhere(pump) && !patchElsewhere(pump)) {
    setProgram(pump, saved.patch?.program);
  }
}

/** At start-up: the app may have died between storing a record and saving the pump's state. */
export function noteStoredPatches(pump: PumpData): void {
  const { saved } = pump;
  const last = lastPatch(pump);
  for (const record of otherPatches(pump)) {
    if (record.id !== saved.heardElsewhere?.deviceId)
      notePatch(pump, record, record.id === last?.id);
  }
  if (!last || saved.patch || saved.basalStopped) return;
  if (isClosed(last) || last.data.condition) notePatch(pump, last, true);
}
