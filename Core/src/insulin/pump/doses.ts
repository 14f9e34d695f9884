import { ANSWER_TIMEOUT_MS, PULSE_INTERVAL_MS } from '../../devices/patch';
import {
  ageOnArrival,
  bolusStatus,
  DAY_MS,
  isOpenBolus,
  MINUTE_MS,
  recordMs,
  toPulses,
  toUnits,
  type Bolus,
  type RecordOf,
  type SyncRecord,
} from '../../model';
import { actionTimeMs, activeInsulin } from '../formula/suggest';
import { readAge, startAge } from './dose-age';
import { bolusRecord, type OwnBolus, type SavedDose } from './saved-state';
import type { PumpData, InsulinDose, InsulinOnBoard, RecentDose } from './types';

// Active insulin: this phone's boluses, other phones' boluses, and injections.

/** An age that is unsure by more than this is put to the patient (T2). */
const UNSURE_LIMIT_MS = 15 * MINUTE_MS;

export type DoseRecord = RecordOf<'bolus' | 'injection'>;
export type AgedDose = SavedDose & ReturnType<typeof readAge>;

export function isDoseRecord(record: SyncRecord): record is DoseRecord {
  return record.type === 'bolus' || record.type === 'injection';
}

/** The longest that a bolus can last, from its confirmation. */
export function longestBolusMs(requestedU: number): number {
  return ANSWER_TIMEOUT_MS + toPulses(requestedU) * PULSE_INTERVAL_MS;
}

/** A running bolus counts in full, and one that has not ended ends as late as it can. */
export function bolusDose(bolus: Bolus): Omit<SavedDose, 'id' | 'age'> {
  const { requestedU, deliveredU, carbsG, actionHours, simulated, createdAt, finishedAt } = bolus;
  const isUnknown = bolus.state === 'pending' || bolus.unconfirmed;
  const running = bolus.state === 'delivering';
  const restU = running ? 0 : toUnits(toPulses(requestedU) - toPulses(deliveredU));
  return {
    kind: 'bolus',
    units: running ? requestedU : deliveredU,
    unconfirmedU: isUnknown ? restU : 0,
    notGivenU: !isUnknown && restU > 0 ? restU : undefined,
    running: running || undefined,
    endedAtMs: finishedAt
      ? Date.parse(finishedAt)
      : Date.parse(createdAt) + longestBolusMs(requestedU),
    carbsG,
    actionHours,
    simulated,
  };
}

export function recordDose({ id, type, data }: DoseRecord): Omit<SavedDose, 'age'> {
  if (type === 'bolus') return { ...bolusDose(data), id };
  const { doseU: units, takenAt, actionHours, simulated } = data;
  const endedAtMs = Date.parse(takenAt);
  return { id, kind: type, units, unconfirmedU: 0, endedAtMs, actionHours, simulated };
}

/** A bolus whose end the patch has not reported travels with the age of its confirmation. */
export function mayRunMs({ type, data }: DoseRecord): number {
  const mayRun = type === 'bolus' && (isOpenBolus(bolusStatus(data)) || data.unconfirmed);
  return mayRun ? longestBolusMs(data.requestedU) : 0;
}

function sentDateMs(record: DoseRecord): number {
  return mayRunMs(record) > 0 ? recordMs(record) : recordDose(record).endedAtMs;
}

/** The age that a dose is sent with (T4). After a day only its date is left to tell it. */
export function sentAgeMs({ saved, ages, clock }: PumpData, record: DoseRecord): number {
  const held = [...saved.boluses, ...saved.otherDoses].find(({ id }) => id === record.id);
  if (!held) return ageOnArrival(clock, sentDateMs(record));
  return Math.max(0, Math.floor(readAge(ages, held.age).ageMs + mayRunMs(record)));
}

/** Takes in an injection or another phone's bolus, or a change to one (T4). */
export function noteDose(pump: PumpData, record: DoseRecord, serverAgeMs?: number): void {
  const { saved, ages, clock } = pump;
  const known = saved.otherDoses.find(({ id }) => id === record.id);
  saved.otherDoses = saved.otherDoses.filter((other) => other !== known);
  if (record.deleted) return;
  const dose = recordDose(record);
  const knownMs = known ? readAge(ages, known.age).ageMs : -Infinity;
  // The date may have been set since, so an edit here ages it by no more than the time was moved.
  const editedMs =
    known?.kind === 'injection'
      ? Math.max(0, knownMs + known.endedAtMs - dose.endedAtMs)
      : undefined;
  const arrivalMs = ageOnArrival(clock, sentDateMs(record), serverAgeMs ?? editedMs);
  // A bolus was counted from the latest that it could end, so later news never makes it younger.
  const ageMs = Math.max(arrivalMs - mayRunMs(record), dose.kind === 'bolus' ? knownMs : 0);
  const isNews = known?.age.awaitsServer && serverAgeMs !== undefined;
  const age = known?.endedAtMs === dose.endedAtMs && !isNews ? known.age : startAge(ages, ageMs);
  saved.otherDoses.push({ ...dose, age });
}

function ownDose(entry: OwnBolus): SavedDose {
  return { ...bolusDose(bolusRecord(entry)), id: entry.id, age: entry.age };
}

/** After a day a dose is dropped. One that is dated ahead stays, or a restart would find it anew. */
export function forgetOldDoses({ saved, ages, clock }: PumpData): void {
  const isOld = ({ age }: Pick<SavedDose, 'age'>): boolean => readAge(ages, age).ageMs > DAY_MS;
  const own = saved.boluses.filter(
    (one) => one.dismissed && !isOpenBolus(one.status) && isOld(one),
  );
  const past = [...own.map(ownDose), ...saved.otherDoses.filter(isOld)].filter(
    ({ endedAtMs }) => ageOnArrival(clock, endedAtMs) > 0,
  );
  for (const { endedAtMs } of past) {
    saved.forgottenUntilMs = Math.max(saved.forgottenUntilMs ?? endedAtMs, endedAtMs);
  }
  saved.boluses = saved.boluses.filter((entry) => !own.includes(entry));
  saved.otherDoses = saved.otherDoses.filter((dose) => !past.includes(dose));
  if (saved.historyIncomplete && isOld(saved.historyIncomplete)) {
    saved.historyIncomplete = undefined;
  }
}

/** Newest first. An open bolus of this phone does not age: the patch will say when it ended. */
export function agedDoses({ saved, ages, realAccount }: PumpData): AgedDose[] {
  const aged = (dose: SavedDose): AgedDose => ({ ...dose, ...readAge(ages, dose.age) });
  const own = saved.boluses.map((entry) =>
    isOpenBolus(entry.status) ? { ...ownDose(entry), ageMs: 0, unsureMs: 0 } : aged(ownDose(entry)),
  );
  const isReal = realAccount.state.getState();
  return [...own, ...saved.otherDoses.map(aged)]
    .filter((dose) => dose.units + dose.unconfirmedU > 0 && !(isReal && dose.simulated))
    .sort((a, b) => a.ageMs + a.unsureMs - (b.ageMs + b.unsureMs));
}

function isActive(dose: AgedDose, actionHours: number): boolean {
  return dose.ageMs < actionTimeMs(dose, actionHours);
}

export function insulinDoses(doses: AgedDose[]): InsulinDose[] {
  return doses
    .flatMap(({ id, kind, units, unconfirmedU, ageMs, actionHours }): InsulinDose[] => [
      { id, kind, units, ageMs, actionHours },
      { id, kind: 'unconfirmed', units: unconfirmedU, ageMs, actionHours },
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

export function asRecent(dose: AgedDose | undefined): RecentDose | undefined {
  if (!dose) return undefined;
  const { id, kind, units, unconfirmedU, notGivenU, carbsG } = dose;
  const ageMs = Math.max(0, dose.ageMs + dose.unsureMs);
  const ageUnsure = dose.unsureMs > UNSURE_LIMIT_MS || undefined;
  const running = ageMs === 0 ? dose.running : undefined;
  return { id, kind, units, unconfirmedU, notGivenU, running, carbsG, ageMs, ageUnsure };
}

/** The newest dose whose unsure age changes active insulin (T2). */
export function doseToAskAbout(doses: AgedDose[], actionHours: number): AgedDose | undefined {
  return doses.find((dose) => dose.unsureMs > UNSURE_LIMIT_MS && isActive(dose, actionHours));
}
