import { randomUUID } from 'node:crypto';
import { toIso, type DataOf, type RecordOf, type RecordType, type Status } from '@companion/core';

function maker<T extends RecordType>(type: T, usual: (at: string) => DataOf<T>) {
  return (atMs = Date.now(), data: Partial<DataOf<T>> = {}) =>
    ({
      type,
      id: randomUUID(),
      updatedAt: toIso(atMs),
      deleted: false,
      data: { ...usual(toIso(atMs)), ...data },
    }) as unknown as RecordOf<T>;
}

export const reading = maker('glucose', (takenAt) => ({
  valueMgdl: 112,
  trend: 'flat',
  source: 'sensor',
  takenAt,
}));

export const carb = maker('carb', (takenAt) => ({ grams: 45, takenAt }));

export const bolus = maker('bolus', (createdAt) => ({
  suggestedU: 2,
  requestedU: 2,
  deliveredU: 2,
  state: 'completed',
  createdAt,
}));

export const sensor = maker('device', (pairedAt) => ({
  kind: 'sensor',
  serial: 'SIM-SENSOR',
  state: 'active',
  pairedAt,
}));

export const patch = maker('device', (pairedAt) => ({
  kind: 'patch',
  serial: 'SIM-PATCH',
  state: 'active',
  pairedAt,
}));

export const injection = maker('injection', (takenAt) => ({ doseU: 4, takenAt }));

export const alarm = maker('alarm', (raisedAt) => ({
  level: 'warning',
  code: 'glucose_very_low',
  message: 'Glucose is 50 mg/dL.',
  raisedAt,
  seenBy: [],
}));

export function sensorStatus(valueMgdl = 112, ageMs = 0): Status {
  const glucose = { valueMgdl, ageMs, source: 'sensor', isCurrent: true } as const;
  return { ageMs: 0, hasSensor: true, glucose };
}

export function patchStatus(leftMs?: number): Status {
  return { ageMs: 0, patch: { serial: 'SIM-PATCH', connected: true, ageMs: 0, leftMs } };
}

/** The next revision of a device's record. */
export function revised<R extends { revision?: number; data: object }>(
  record: R,
  data: Partial<R['data']>,
): R {
  return { ...record, revision: (record.revision ?? 0) + 1, data: { ...record.data, ...data } };
}
