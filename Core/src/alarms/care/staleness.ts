import { MINUTE_MS, type PatientSummary } from '../../model';
import type { CareState } from './types';

const STALE_AFTER_MS = 15 * MINUTE_MS;

/** A stale reading is greyed, loses its arrow and gets the red badge. */
export function isStale(ageMs: number): boolean {
  return ageMs > STALE_AFTER_MS;
}

/**
 * The age of a patient's latest reading, from the reading's time and never from the last request.
 * Where the two phones and the server disagree about the time, it is the greatest that they allow.
 */
export function sharedReadingAgeMs(
  patient: Pick<PatientSummary, 'latestGlucose' | 'glucoseObservedAt'>,
  { clockBehindMs = 0 }: Pick<CareState, 'clockBehindMs'>,
  wallMs: number,
): number | undefined {
  const takenAt = patient.latestGlucose?.takenAt;
  if (takenAt === undefined) return undefined;
  const atMs = Math.min(Date.parse(takenAt), Date.parse(patient.glucoseObservedAt ?? takenAt));
  return Math.max(0, wallMs + clockBehindMs - atMs);
}
