import { READING_GAP_MS } from '../../devices/glucose';
import { insulinFromRecords } from '../../insulin/pump';
import { LIMITS, MINUTE_MS, type PatientSummary, type SyncRecord } from '../../model';
import type { CareState, PatientOverview } from './types';

const STALE_AFTER_MS = 15 * MINUTE_MS;
/** A stretch of basal is at most half an hour long, and is reported when it is over. */
const SPAN_CURRENT_MS = 45 * MINUTE_MS;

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

/** Their name, with their address if another patient has the same one. */
export function labelOf(
  patient: PatientSummary,
  { patients }: Pick<CareState, 'patients'>,
): string {
  const { id, displayName, email = id.slice(0, 4) } = patient;
  const isShared = patients.some(
    (other) => other.id !== id && other.displayName.toLowerCase() === displayName.toLowerCase(),
  );
  return isShared ? `${displayName} (${email})` : displayName;
}

/** What the patient's own Home shows, each fact with its age. */
export function patientOverview(
  patient: PatientSummary,
  care: CareState,
  wallMs: number,
): PatientOverview {
  const {
    latestGlucose: reading,
    lastCarbs,
    lastBasalSpan: span,
    tempBasal,
    phoneHeardAt,
  } = patient;
  const { recentBoluses, recentInjections = [], actionHours = LIMITS.actionHours.max } = patient;
  const nowMs = wallMs + (care.clockBehindMs ?? 0);
  const ageOf = (at: string): number => Math.max(0, nowMs - Date.parse(at));
  const ageMs = sharedReadingAgeMs(patient, care, wallMs) ?? Infinity;
  const recent = (patient.recentGlucose ?? []).map(({ at, valueMgdl }) => ({
    ageMs: ageOf(at),
    valueMgdl,
  }));
  const [previous, last] = recent.slice(-2);
  const hasChange =
    previous && last && !reading?.ageUnsure && previous.ageMs - last.ageMs <= READING_GAP_MS;

  const envelope = { id: '', updatedAt: '', deleted: false };
  const boluses = recentBoluses?.length
    ? recentBoluses
    : patient.lastBolus
      ? [patient.lastBolus]
      : [];
  const doses: SyncRecord[] = [
    ...boluses.map((data) => ({ ...envelope, type: 'bolus' as const, data })),
    ...recentInjections.map((data) => ({ ...envelope, type: 'injection' as const, data })),
  ];
  const { lastDose, ...insulin } = insulinFromRecords(doses, nowMs, actionHours);

  const patch = patient.patch?.state === 'removed' ? undefined : patient.patch;
  const condition = patch?.condition ?? (patch?.state === 'expired' ? 'expired' : 'ok');
  const isRunning = patch !== undefined && condition === 'ok';
  const isSpanCurrent =
    span && patch && ageOf(span.endedAt) <= Math.min(SPAN_CURRENT_MS, ageOf(patch.pairedAt));
  const tempLeftMs = tempBasal ? tempBasal.durationMin * MINUTE_MS - ageOf(tempBasal.startedAt) : 0;
  return {
    label: labelOf(patient, care),
    latest: reading && { reading, ageMs, ageUnproven: reading.ageUnsure },
    recent,
    changeMgdl: hasChange ? last.valueMgdl - previous.valueMgdl : undefined,
    insulin: recentBoluses && insulin,
    lastDose,
    lastCarbs: lastCarbs && { grams: lastCarbs.grams, ageMs: ageOf(lastCarbs.takenAt) },
    basal: isRunning && isSpanCurrent ? { rateUph: span.rateUph } : undefined,
    tempBasal:
      isRunning && tempBasal && tempLeftMs > 0
        ? { percent: tempBasal.percent, leftMs: tempLeftMs }
        : undefined,
    patch: patch && {
      serial: patch.serial,
      condition,
      reservoirU: patch.reservoirUnits,
      leftMs: patch.expiresAt === undefined ? undefined : Date.parse(patch.expiresAt) - nowMs,
      ageMs: ageOf(patch.lastHeardAt ?? phoneHeardAt ?? patch.pairedAt),
    },
    phoneAgeMs: phoneHeardAt === undefined ? undefined : ageOf(phoneHeardAt),
  };
}
