import { readdirSync, readFileSync } from 'node:fs';
import {
  createCaregiverEngine,
  openRecordStore,
  RECORD_TYPES,
  startApp,
  type PatientEngine,
} from '@companion/core';
import { expect, it, vi } from 'vitest';
import { alertsOf, contentsOf, createFixturePhone, factsOf } from './fixtures/fixture-phone';

const FOLDER = new URL('fixtures/', import.meta.url);
const NAMES = readdirSync(FOLDER).filter((name) => /^phone-store-\d+\.json$/.test(name));

it.each(NAMES)('opens %s whole', (name) => {
  const fixture = JSON.parse(readFileSync(new URL(name, FOLDER), 'utf8'));
  const stored = new Map<string, string>(Object.entries(fixture.stored));
  const { ports } = createFixturePhone(stored, fixture.savedAtMs);
  const get = vi.spyOn(ports.storage, 'get');

  const contents = contentsOf(openRecordStore({ ...ports, userId: 'patient' }));
  expect(contents).toEqual(fixture.contents);
  expect(new Set(contents.records.map((record) => record.type))).toEqual(
    new Set(RECORD_TYPES.filter((type) => type !== 'injection' && type !== 'therapyChange')),
  );

  const patient = startApp(ports).state.getState().engine as PatientEngine;
  const facts = factsOf(patient);
  const { activeU, ...exact } = fixture.patient;
  expect(facts).toMatchObject(exact);
  // After a restart, insulin decays only over time that is proven, so it may be a little higher.
  expect(facts.activeU).toBeGreaterThanOrEqual(activeU);
  expect(facts.activeU).toBeLessThan(activeU + 0.1);

  const caregiver = createCaregiverEngine(ports, fixture.caregiver.user);
  expect(alertsOf(caregiver)).toEqual(fixture.caregiver.alerts);

  const read = new Set(get.mock.calls.map(([key]) => key));
  expect(Object.keys(fixture.stored).filter((key) => !read.has(key))).toEqual(['signed-in-spare']);
  for (const { records } of [patient, caregiver]) {
    expect(records.health.getState().setAside).toBe(0);
  }
});
