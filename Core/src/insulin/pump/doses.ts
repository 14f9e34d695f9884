import { ANSWER_TIMEOUT_MS, PULSE_INTERVAL_MS } from '../../devices/patch';
import {
  bolusStatus,
  DAY_MS,
  isOpenBolus,
  MINUTE_MS,
  toPulses,
  toUnits,
  type Bolus,
  type RecordOf,
  type SyncRecord,
} from '../../model';
import { actionTimeMs, activeInsulin } from '../formula/suggest';
import { ageMs, allAges, startAge, unprovenMs } from './ages';
import { bolusRecord, type AgedDose, type SavedState } from './saved-state';
import type { InsulinDose, InsulinOnBoard, RecentDose } from './types';

// Active insulin: this phone's boluses, other phones' boluses, and injections.

/** An unproven stretch longer than this is put to the patient (C4). */
const UNPROVEN_LIMIT_MS = 15 * MINUTE_MS;

type DoseRecord = RecordOf<'bolus' | 'injection'>;

export function isDoseRecord(record: SyncRecord): record is DoseRecord {
  return record.type === 'bolus' || record.type === 'injection';
}

/** The longest that a bolus can last, from its confirmation. */
export function longestBolusMs(requestedU: number): number {
  return ANSWER_TIMEOUT_MS + toPulses(requestedU) * PULSE_INTERVAL_MS;
}

/** A running bolus counts in full, and one that has not ended ends as late as it can. */
export function bolusDose(bolus: Bolus): Omit<AgedDose, 'id' | 'age'> {
  const { requestedU, deliveredU, carbsG, actionHours, simulated, createdAt, finishedAt } = bolus;
  const isUnknown = bolus.state === 'pending' || bolus.unconfirmed;
  return {
    kind: 'bolus',
    units: bolus.state === 'delivering' ? requestedU : deliveredU,
    unconfirmedU: isUnknown ? toUnits(toPulses(requestedU) - toPulses(deliveredU)) : 0,
    endedAtMs: finishedAt
      ? Date.parse(finishedAt)
      : Date.parse(createdAt) + longestBolusMs(requestedU),
    carbsG,
    actionHours,
    simulated,
  };
}

/** `trueNowMs` is the best time known. No dose is younger than the server's copy, or ours (C2). */
function recordDose(record: DoseRecord, nowMs: number, trueNowMs = nowMs): AgedDose {
  const { id, type, data } = record;
  const { actionHours, simulated, receivedAt } = data;
  const dose =
    type === 'bolus'
      ? bolusDose(data)
      : { kind: type, units: data.doseU, unconfirmedU: 0, endedAtMs: Date.parse(data.takenAt) };
  const mayRun = type === 'bolus' && (isOpenBolus(bolusStatus(data)) || data.unconfirmed);
  const heldAtMs = Math.min(trueNowMs, receivedAt ? Date.parse(receivedAt) : Infinity);
  const latestMs = heldAtMs + (mayRun ? longestBolusMs(data.requestedU) : 0);
  const age = startAge(nowMs, trueNowMs - Math.min(dose.endedAtMs, latestMs));
  return { ...dose, id, actionHours, simulated, age };
}

/** Takes in an injection or another phone's bolus, or a change to one. */
export function noteDose(
  saved: SavedState,
  record: DoseRecord,
  nowMs: number,
  trueNowMs: number,
  provenMs = Infinity,
): void {
  const known = saved.otherDoses.find(({ id }) => id === record.id);
  saved.otherDoses = saved.otherDoses.filter((other) => other !== known);
  if (record.deleted) return;
  const behindMs = record.type === 'injection' ? (record.data.clockBehindMs ?? 0) : 0;
  const dose = recordDose(record, nowMs, trueNowMs - behindMs);
  // The clock may have been set since, so a new time proves no more than the step to it.
  const mostMs = known ? known.age.ms + known.endedAtMs - dose.endedAtMs : provenMs;
  // A bolus was counted from the latest that it could end, so later news never makes it younger.
  const leastMs = known?.kind === 'bolus' ? known.age.ms : -Infinity;
  dose.age.ms = Math.max(leastMs, Math.min(dose.age.ms, Math.max(0, mostMs)));
  saved.otherDoses.push(known?.endedAtMs === dose.endedAtMs ? { ...dose, age: known.age } : dose);
}

/** After a day a dose is dropped, unless its date is so late that a restart would find it anew. */
export function forgetOldDoses(saved: SavedState, nowMs: number): void {
  saved.boluses = saved.boluses.filter(
    ({ dismissed, status, age }) => !dismissed || isOpenBolus(status) || ageMs(age) < DAY_MS,
  );
  if (saved.historyIncomplete && ageMs(saved.historyIncomplete.age) > DAY_MS) {
    saved.historyIncomplete = undefined;
  }
  const old = saved.otherDoses.filter((dose) => ageMs(dose.age) > DAY_MS && dose.endedAtMs < nowMs);
  if (old.length === 0) return;
  saved.forgottenAtMs = Math.max(...old.map(({ endedAtMs }) => endedAtMs));
  saved.otherDoses = saved.otherDoses.filter((dose) => !old.includes(dose));
}

function newestFirst(doses: AgedDose[]): AgedDose[] {
  return doses
    .filter((dose) => dose.units + dose.unconfirmedU > 0)
    .sort((a, b) => b.age.wallAtMs - a.age.wallAtMs);
}

/** Newest first. An open bolus of this phone does not age: the patch will say when it ended. */
export function savedDoses(saved: SavedState, nowMs: number): AgedDose[] {
  const own = saved.boluses.map((entry) => ({
    ...bolusDose(bolusRecord(entry)),
    id: entry.id,
    age: isOpenBolus(entry.status) ? startAge(nowMs) : entry.age,
  }));
  return newestFirst([...own, ...saved.otherDoses]);
}

function isActive(dose: AgedDose, actionHours: number): boolean {
  return ageMs(dose.age) < actionTimeMs(dose, actionHours);
}

export function insulinDoses(doses: AgedDose[]): InsulinDose[] {
  return doses
    .flatMap(({ id, kind, units, unconfirmedU, age, actionHours }): InsulinDose[] => [
      { id, kind, units, ageMs: ageMs(age), actionHours },
      { id, kind: 'unconfirmed', units: unconfirmedU, ageMs: ageMs(age), actionHours },
    ])
    .filter(({ units }) => units > 0);
}

export function insulinOnBoard(doses: AgedDose[], actionHours: number): InsulinOnBoard {
  const given = insulinDoses(doses).filter(({ kind }) => kind !== 'unconfirmed');
  const unconfirmedPulses = doses
    .filter((dose) => isActive(dose, actionHours))
    .reduce((sum, dose) => sum + toPulses(dose.unconfirmedU), 0);
  return {
    activeU: activeInsulin(given, actionHours).valueOf(),
    unconfirmedU: toUnits(unconfirmedPulses),
  };
}

export function asRecent(dose: AgedDose | undefined, nowMs: number): RecentDose | undefined {
  if (!dose) return undefined;
  const { id, kind, units, unconfirmedU, carbsG, age } = dose;
  return { id, kind, units, unconfirmedU, carbsG, ageMs: Math.max(0, nowMs - age.wallAtMs) };
}

/**
 * The first active dose with a long unproven stretch. Time that a connected patch is about to prove or
 * disprove is left to it.
 */
export function doseToAskAbout(
  doses: AgedDose[],
  { nowMs, actionHours, patchId = '' }: { nowMs: number; actionHours: number; patchId?: string },
): AgedDose | undefined {
  return doses.find((dose) => {
    const { age } = dose;
    const uncoveredMs = patchId in age.origins ? (age.uncoveredMs[patchId] ?? 0) : Infinity;
    const openMs = Math.min(unprovenMs(age, nowMs), uncoveredMs) - age.confirmedMs;
    return openMs > UNPROVEN_LIMIT_MS && isActive(dose, actionHours);
  });
}

/** The patient's Yes proves the stretch that was asked about, and none before it. */
export function confirmAge(saved: SavedState, nowMs: number, asked: AgedDose): void {
  const stretchMs = unprovenMs(asked.age, nowMs) - asked.age.confirmedMs;
  for (const age of allAges(saved)) {
    age.confirmedMs = Math.min(unprovenMs(age, nowMs), age.confirmedMs + stretchMs);
  }
}

/** For a caregiver, who has only the records and doses nothing. */
export function insulinFromRecords(
  records: SyncRecord[],
  nowMs: number,
  actionHours: number,
): InsulinOnBoard & { lastDose?: RecentDose } {
  const given = records.filter(isDoseRecord).filter(({ deleted }) => !deleted);
  const doses = newestFirst(given.map((record) => recordDose(record, nowMs)));
  return { ...insulinOnBoard(doses, actionHours), lastDose: asRecent(doses[0], nowMs) };
}
