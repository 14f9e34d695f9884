import { randomUUID } from 'node:crypto';
import type { Status } from '@companion/core';
import type { Page } from '@playwright/test';
import { seedPatient, type PatientSeed, type SeededUser } from './support';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const iso = (atMs: number) => new Date(atMs).toISOString();
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
export const rows = (page: Page, type: string) =>
  page.getByTestId('history-list').getByTestId(`event-${type}`).filter({ visible: true });

export function record(type: string, data: object) {
  return { type, id: randomUUID(), updatedAt: iso(Date.now()), deleted: false, data };
}

export const reading = (atMs: number, valueMgdl: number) =>
  record('glucose', { valueMgdl, trend: 'flat', source: 'sensor', takenAt: iso(atMs) });

export const ago = (minutes: number) => iso(Date.now() - minutes * MINUTE_MS);

/** One of each kind of event in the last hours, and two runs of readings with a gap between. */
export function recentEvents() {
  const calculation = { carbsU: 6, correctionU: 1, activeU: 0.5 };
  const therapy = { carbRatio: 10, sensitivity: 50, targetHigh: 180 };
  const bolus = { carbsG: 60, glucoseMgdl: 230, suggestedU: 6.5, requestedU: 6 };
  return [
    record('bolus', {
      ...bolus,
      calculation: { ...calculation, ...therapy },
      deliveredU: 2.5,
      state: 'cancelled',
      createdAt: ago(30),
    }),
    record('carb', { grams: 60, takenAt: ago(31) }),
    record('exercise', { minutes: 45, intensity: 'mid', startedAt: ago(90) }),
    record('basalSpan', { startedAt: ago(120), endedAt: ago(90), rateUph: 1, deliveredU: 0.5 }),
    record('tempBasal', { percent: 50, durationMin: 60, startedAt: ago(180), state: 'completed' }),
    record('bolus', {
      suggestedU: 0,
      requestedU: 2,
      deliveredU: 0,
      state: 'failed',
      failure: 'patchRemoved',
      unconfirmed: true,
      createdAt: ago(700),
    }),
    record('alarm', {
      level: 'caution',
      code: 'glucose_low',
      message: 'Glucose is 60 mg/dL.',
      valueMgdl: 60,
      raisedAt: ago(600),
      acknowledgedAt: ago(599),
      endedAt: ago(585),
    }),
    record('device', { kind: 'meter', serial: 'SIM-M1', pairedAt: ago(800), state: 'removed' }),
    reading(Date.now() - 600 * MINUTE_MS, 60),
    reading(Date.now() - 585 * MINUTE_MS, 70),
    reading(Date.now() - 215 * MINUTE_MS, 180),
    reading(Date.now() - 200 * MINUTE_MS, 410),
  ];
}

/** Publishes a status as the dosing phone would, with its latest reading. */
export function publish(
  patient: SeededUser,
  valueMgdl: number,
  ageMin: number,
  rest?: Partial<Status>,
) {
  const glucose = {
    valueMgdl,
    ageMs: ageMin * MINUTE_MS,
    source: 'sensor',
    isCurrent: ageMin < 15,
  };
  const claim = { installationId: 'phone', number: 1 };
  const status = { ageMs: 0, hasSensor: true, glucose, ...rest };
  const phone = { installationId: 'phone', claim, status };
  return patient.send('POST', '/sync/push', { records: [], phone });
}

/** A patient on Home with these records and no device, unless the seed says otherwise. */
export async function patientWith(page: Page, records: object[], seed: PatientSeed = {}) {
  const patient = await seedPatient(page, { devices: [], therapy: false, ...seed });
  await patient.push(records);
  await page.reload();
  return patient;
}
