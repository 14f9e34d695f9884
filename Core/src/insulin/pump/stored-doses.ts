import type { Stored } from '../../data/store';
import { bolusStatus, dateMs, DAY_MS, isOpenBolus, LIMITS, recordMs } from '../../model';
import { startAge } from './dose-age';
import { mayRunMs, noteDose, recordDose, sentAgeMs, type DoseRecord } from './doses';
import { endUnanswered } from './commands';
import { commandIdOf, queuedAsStored } from './saved-state';
import type { PumpStore } from './store';
import type { PumpData } from './types';

// At start-up the records may hold doses that the saved state lacks: the app died between the two
// writes, or the state was damaged (S6).

const DOSE_TYPES = ['bolus', 'injection'] as const;

/** Its entry was lost with the damaged state. It must be there again for Cancel to work. */
function restoreBolus(pump: PumpData, record: Stored<'bolus'>): void {
  const { saved, ages } = pump;
  const { id, data: details } = record;
  const age = startAge(ages, sentAgeMs(pump, record) - mayRunMs(record));
  const entry = { id, status: bolusStatus(details), details, age, dismissed: true };
  saved.boluses.push(entry);
  const canBeAsked = saved.patch && id.startsWith(saved.patch.deviceId);
  if (isOpenBolus(entry.status) && !canBeAsked) endUnanswered(saved, entry);
}

/** Nothing proves the time since it was logged here, or any of the age of one that arrived. */
function restoreUnsure({ saved, ages }: PumpData, record: Stored<'bolus' | 'injection'>): void {
  const dose = recordDose(record);
  const loggedAfterMs = record.synced ? 0 : Date.parse(record.updatedAt) - dose.endedAtMs;
  const awaitsServer = record.synced;
  const stamp = ages.stampByDate(dose.endedAtMs, Math.max(0, loggedAfterMs));
  saved.otherDoses.push({ ...dose, age: { ...startAge(ages), stamp, awaitsServer } });
}

export function noteStoredDoses(pump: PumpStore): void {
  const isWhole = pump.found === 'whole';
  const { saved, records, clock } = pump;
  const { patch, forgottenUntilMs, keyLostFor } = saved;
  const tags = [saved.phoneTag, pump.formerTag, keyLostFor];
  const wasOwn = (id: string): boolean => tags.some((tag) => tag && id.startsWith(tag));
  const isHeld = ({ id }: DoseRecord): boolean =>
    [...saved.boluses, ...saved.otherDoses].some((dose) => dose.id === id);

  saved.otherDoses = saved.otherDoses.filter(({ id }) => !records.isDeleted('injection', id));
  for (const record of saved.otherDoses.flatMap(({ kind, id }) => records.find(kind, id) ?? [])) {
    if (!saved.unsavedRecords.some(({ id }) => id === record.id)) noteDose(pump, record);
  }

  const recent =
    forgottenUntilMs === undefined
      ? records.between(DOSE_TYPES, dateMs(clock, DAY_MS), dateMs(clock, -DAY_MS))
      : records.between(DOSE_TYPES, forgottenUntilMs + 1, Infinity);
  const leftOpen = (isWhole ? [] : records.between(['bolus'], -Infinity, Infinity)).filter(
    ({ id, data }) => wasOwn(id) && isOpenBolus(bolusStatus(data)),
  );
  // A queued bolus is newer than its stored record, and may have none.
  const queued = queuedAsStored(saved, clock).filter((record) => record.type === 'bolus');
  const newest = new Map([...recent, ...leftOpen, ...queued].map((record) => [record.id, record]));
  for (const record of newest.values()) {
    // The patch may never have seen this id, so its report cannot say that the id is taken.
    if (patch && record.id.startsWith(patch.deviceId)) {
      patch.lastCommandId = Math.max(patch.lastCommandId, commandIdOf(record));
    }
    if (isHeld(record)) continue;
    if (record.type === 'bolus' && wasOwn(record.id)) {
      if (!isWhole) restoreBolus(pump, record);
    } else if (record.type === 'bolus' && forgottenUntilMs === undefined) noteDose(pump, record);
    else restoreUnsure(pump, record);
  }

  if (forgottenUntilMs !== undefined) return;
  const count = saved.boluses.length + saved.otherDoses.length + 1;
  const left = records.newest(DOSE_TYPES, Infinity, count).find((record) => !isHeld(record));
  saved.forgottenUntilMs = left ? recordMs(left) : LIMITS.timeMs.min;
  const since = saved.historyIncomplete;
  if (!left || !since) return;
  // On a wrong date the doses that were left out are recent, and keep their action time (C3).
  for (const { data } of records.between(DOSE_TYPES, recordMs(left) - DAY_MS, Infinity)) {
    since.actionHours = Math.max(since.actionHours, data.actionHours ?? 0);
  }
}
