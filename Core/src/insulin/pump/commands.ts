import { dateMs, toIso, type BolusFailure, type BolusStatus } from '../../model';
import { startAge } from './dose-age';
import { bolusDose, longestBolusMs } from './doses';
import { basalFailureMessage } from './refusals';
import {
  bolusRecord,
  queueRecord,
  type BoundPatch,
  type OwnBolus,
  type SavedState,
  type SentBasal,
} from './saved-state';
import type { PumpData } from './types';

// Every change of a command's status. A bolus's record is rewritten from it each time.

export function addBolus(
  { saved, ages }: PumpData,
  { id, status, details }: Pick<OwnBolus, 'id' | 'status' | 'details'>,
): OwnBolus {
  const age = startAge(ages, -longestBolusMs(details.requestedU));
  const entry = { id, status, details, age, dismissed: false };
  for (const earlier of saved.boluses) earlier.dismissed = true;
  saved.boluses.push(entry);
  saved.otherDoses = saved.otherDoses.filter((dose) => dose.id !== id);
  setBolusStatus(saved, entry, status);
  return entry;
}

export function setBolusStatus(
  saved: SavedState,
  entry: OwnBolus,
  status: BolusStatus,
  details?: Partial<OwnBolus['details']>,
): void {
  entry.status = status;
  entry.details = { ...entry.details, ...details };
  queueRecord(saved, { type: 'bolus', id: entry.id, data: bolusRecord(entry) });
}

/** A clock that was set back must not end it before it began. */
export function endBolus(
  saved: SavedState,
  entry: OwnBolus,
  status: BolusStatus,
  atMs: number,
): void {
  const finishedAtMs = Math.max(atMs, Date.parse(entry.details.createdAt));
  // After a completed bolus the Cancel stays, so that the patient is told that it came too late.
  if (status.kind !== 'completed') entry.cancel = undefined;
  setBolusStatus(saved, entry, status, { finishedAt: toIso(finishedAtMs) });
}

/** Its patch can no longer be asked, so it stays marked, at its latest possible finish (D6). */
export function endUnanswered(saved: SavedState, entry: OwnBolus): void {
  endBolus(saved, entry, { kind: 'outcomeUnknown' }, bolusDose(bolusRecord(entry)).endedAtMs);
}

/** Final: nothing was delivered, and nothing can be. */
export function failBolus(
  { saved, ages, clock }: PumpData,
  entry: OwnBolus,
  failure: BolusFailure,
): void {
  const cancelled = entry.cancel && entry.status.kind === 'pending' && failure === 'neverReceived';
  entry.age = startAge(ages);
  const status: BolusStatus = cancelled ? { kind: 'cancelled' } : { kind: 'failed', failure };
  endBolus(saved, entry, status, dateMs(clock));
}

export function endBasalCommand(
  saved: SavedState,
  patch: BoundPatch,
  command: SentBasal,
  status: 'accepted' | BolusFailure,
): void {
  const { kind } = command;
  if (status === 'accepted' && command.status === 'unconfirmed') {
    const message = 'This change was shown as not delivered, but it did go through.';
    saved.basalOutcome = { kind, state: 'corrected', message };
  }
  // After a later temp basal it would be false to say that basal is unchanged.
  if (status !== 'accepted' && (patch.temp?.commandId ?? 0) < command.id) {
    saved.basalOutcome = { kind, state: 'failed', message: basalFailureMessage(status) };
  }
  command.status = status;
  patch.commands = patch.commands.filter((other) => other !== command);
}
