import type { RecordChange, Stored } from '../../data/store';
import {
  bolusStatus,
  DAY_MS,
  HOUR_MS,
  isClosed,
  isOpenBolus,
  LIMITS,
  recordMs,
  toIso,
  type SyncRecord,
} from '../../model';
import { actionTimeMs } from '../formula/suggest';
import { ageMs, startAge } from './ages';
import { closeTemp, setProgram, tempRecordId } from './basal-records';
import { endBolus, setBolusStatus } from './commands';
import { bolusDose, isDoseRecord, noteDose } from './doses';
import { commandIdOf, queueRecord, type SavedState } from './saved-state';
import type { PumpData } from './store';

// What the pump learns from records. They count as insulin, but command and block nothing (D11).

const LONGEST_ACTION_MS = LIMITS.actionHours.max * HOUR_MS;

function isOwn(saved: SavedState, recordId: string): boolean {
  return recordId.startsWith(saved.phoneTag);
}

export function markHistoryIncomplete({ saved, clock }: PumpData, unlessNeverPaired = false): void {
  saved.historyIncomplete = { age: startAge(clock.wallMs()), actionHours: 0, unlessNeverPaired };
}

/** Oldest first. */
export function patchRecords({ records, realAccount }: PumpData): Stored<'device'>[] {
  return records
    .all('device')
    .filter((record) => record.data.kind === 'patch' && realAccount.counts(record))
    .sort((a, b) => recordMs(a) - recordMs(b));
}

function otherPatches(pump: PumpData): Stored<'device'>[] {
  return patchRecords(pump).filter(({ id }) => !isOwn(pump.saved, id));
}

/** The newest patch that another phone holds and that has not been replaced from here. */
export function patchElsewhere(pump: PumpData): Stored<'device'> | undefined {
  const newest = otherPatches(pump)
    .filter(({ id }) => !pump.saved.otherPatches[id])
    .at(-1);
  return newest?.data.state === 'removed' ? undefined : newest;
}

/** Another phone has closed the record of the patch that is bound here (B6). */
export function isReplacedElsewhere({ saved, records }: PumpData): boolean {
  return !!saved.patch && records.find('device', saved.patch.deviceId)?.data.state === 'removed';
}

/** True while recent boluses may be missing from this phone. */
export function isHistoryIncomplete(pump: PumpData, actionHours: number): boolean {
  const since = pump.saved.historyIncomplete;
  if (patchElsewhere(pump)) return true;
  if (!since || ageMs(since.age) >= actionTimeMs(since, actionHours)) return false;
  return !since.unlessNeverPaired || otherPatches(pump).length > 0;
}

export function markOtherPatchesReplaced(pump: PumpData): void {
  for (const { id } of otherPatches(pump)) pump.saved.otherPatches[id] = true;
}

/**
 * Closing a patch's record ends its alarms on every phone, so only the patient's word does it: that
 * the patch with this serial is off the body, or that a new one is on it (B6).
 */
export function closeOtherPatches(pump: PumpData, nowMs: number, serial?: string): void {
  for (const record of otherPatches(pump)) {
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
  if (!isClosed(temp)) closeTemp(pump, temp, atMs - recordMs(temp), true);
}

/** The old phone may have been offline, so a temp basal can arrive after its patch was replaced. */
function noteTemp(pump: PumpData, temp: Stored<'tempBasal'>): void {
  const [deviceId = ''] = temp.id.split(':');
  const removedAt = pump.records.find('device', deviceId)?.data.removedAt;
  if (removedAt && pump.saved.otherPatches[deviceId])
    closeIfRunning(pump, temp, Date.parse(removedAt));
}

function notePatch(pump: PumpData, record: Stored<'device'>, trueNowMs: number): void {
  const { saved, realAccount } = pump;
  const { id, updatedAt } = record;
  const { kind, state, condition, removedAt = updatedAt, lastHeardAt = updatedAt } = record.data;
  const longGone = state === 'removed' && trueNowMs - Date.parse(removedAt) > LONGEST_ACTION_MS;
  if (kind !== 'patch' || longGone || !realAccount.counts(record)) return;
  if (!(id in saved.otherPatches)) {
    const own = patchRecords(pump).find((other) => other.id === saved.patch?.deviceId);
    saved.otherPatches[id] = !!own && !isClosed(own) && recordMs(record) < recordMs(own);
    markHistoryIncomplete(pump);
  }
  if (saved.patch || patchElsewhere(pump)?.id !== id) return;
  saved.basalStoppedAtMs = condition && (saved.basalStoppedAtMs ?? Date.parse(lastHeardAt));
}

/** The store corrects the dates of records made under a fast clock, and the pump follows (S11). */
function adoptDates({ saved }: PumpData, { type, id, data }: SyncRecord): void {
  const { patch } = saved;
  const entry = saved.boluses.find((own) => own.id === id);
  if (type === 'bolus' && entry) {
    entry.details = { ...entry.details, createdAt: data.createdAt };
    // One that ended after the clock was put right has a finish that the store cannot correct.
    const endedAtMs = Math.min(entry.age.wallAtMs, bolusDose(data).endedAtMs);
    if (isOpenBolus(entry.status)) setBolusStatus(saved, entry, entry.status);
    else endBolus(saved, entry, entry.status, endedAtMs);
  }
  if (type === 'device' && id === patch?.deviceId) patch.pairedAtMs = Date.parse(data.pairedAt);
  if (type === 'tempBasal' && patch?.temp && id === tempRecordId(patch, patch.temp.commandId)) {
    patch.temp.startedAt = data.startedAt;
  }
}

/** Whether `noteRecord` has anything to do with this change. */
export function concernsPump({ saved }: PumpData, { record, origin }: RecordChange): boolean {
  if (record.id === saved.patch?.program?.programId) return origin === 'server';
  if (record.id === saved.patch?.deviceId && isClosed(record)) return true;
  const isOfUse = isDoseRecord(record) || record.type === 'device' || record.type === 'tempBasal';
  return isOfUse && (!isOwn(saved, record.id) || origin === 'redated');
}

/** `trueNowMs` is the time by the clock that the record's dates are best read against. */
export function noteRecord(pump: PumpData, record: Stored, nowMs: number, trueNowMs: number): void {
  const { saved } = pump;
  if (isOwn(saved, record.id) || saved.boluses.some(({ id }) => id === record.id)) {
    return adoptDates(pump, record);
  }
  if (isDoseRecord(record)) noteDose(saved, record, nowMs, trueNowMs);
  if (record.type === 'device') notePatch(pump, record, trueNowMs);
  if (record.type === 'tempBasal') noteTemp(pump, record);
  // The running program's record follows the patch, unless another phone has taken over (B3).
  if (record.type === 'basalProgram' && !isReplacedElsewhere(pump) && !patchElsewhere(pump)) {
    setProgram(pump, saved.patch?.program);
  }
}

/** At start-up: the app may have died between storing a record and saving the pump's state. */
export function noteStoredRecords(pump: PumpData, nowMs: number, isWhole: boolean): void {
  const { saved, records } = pump;
  for (const record of otherPatches(pump)) noteRecord(pump, record, nowMs, nowMs);
  saved.otherDoses = saved.otherDoses.filter(({ id }) => !records.isDeleted('injection', id));
  const held = saved.otherDoses.flatMap(({ kind, id }) => records.find(kind, id) ?? []);
  const fromMs = Math.max(nowMs - DAY_MS, (saved.forgottenAtMs ?? 0) + 1);
  const recent = records.between(['bolus', 'injection'], fromMs, nowMs + DAY_MS);
  for (const record of [...held, ...recent]) {
    const { id, type, data, updatedAt } = record;
    const patch = saved.patch && id.startsWith(saved.patch.deviceId) ? saved.patch : undefined;
    // The patch may never have seen this id, so its report cannot say that the id is taken.
    if (patch) patch.lastCommandId = Math.max(patch.lastCommandId, commandIdOf(record));
    if ((isOwn(saved, id) && isWhole) || saved.boluses.some((own) => own.id === id)) continue;
    if (type === 'bolus' && patch) {
      // Its entry was lost with the damaged state. It must be there again for Cancel to work.
      const age = startAge(nowMs, nowMs - bolusDose(data).endedAtMs);
      saved.boluses.push({ id, status: bolusStatus(data), details: data, age, dismissed: true });
      continue;
    }
    // Nothing proves the time since an injection was logged.
    const provenMs = type === 'injection' ? Date.parse(updatedAt) - recordMs(record) : Infinity;
    noteDose(saved, record, nowMs, nowMs, provenMs);
  }
}
