import { readdirSync, readFileSync } from 'node:fs';
import {
  createCaregiverEngine,
  openRecordStore,
  MINUTE_MS,
  RECORD_TYPES,
  SECOND_MS,
  startApp,
  type PatientEngine,
} from '@companion/core';
import { expect, it, vi } from 'vitest';
import { alertsOf, contentsOf, createFixturePhone, factsOf } from './fixtures/fixture-phone';

const FOLDER = new URL('fixtures/', import.meta.url);
const NAMES = readdirSync(FOLDER).filter((name) => /^phone-store-\d+\.json$/.test(name));
const TYPES_ADDED_AFTER: Record<string, string[]> = {
  'phone-store-1.json': ['injection', 'therapyChange'],
};
/** What 0.2.0 noted in order to guess whether the date had been set, or a program started. */
const UNUSED_SINCE: Record<string, string[]> = {
  'phone-store-2.json': [
    'user/patient/slot/clock.log',
    'user/patient/slot/alarms.clockMarks',
    'user/patient/slot/basal.lastRun',
  ],
};

/** `runId` only grouped alarms on screen, and is no longer read. */
const readFixture = (name: string) =>
  JSON.parse(readFileSync(new URL(name, FOLDER), 'utf8'), (key, value) =>
    key === 'runId' ? undefined : value,
  );
const toMap = (values: Record<string, string>) => new Map(Object.entries(values));

it.each(NAMES)('opens %s whole', (name) => {
  const fixture = readFixture(name);
  const stored = toMap(fixture.stored);
  const { time, ports } = createFixturePhone(stored, fixture.savedAtMs);
  // An update of the app does not restart the phone. Formats 1 and 2 knew no uptime.
  time.phone.bootedMs = fixture.bootedMs ?? time.phone.bootedMs;
  const get = vi.spyOn(ports.storage, 'get');

  const contents = contentsOf(openRecordStore({ ...ports, userId: 'patient' }));
  expect(contents).toEqual(fixture.contents);
  const types = contents.records.map((record) => record.type);
  expect(new Set([...types, ...(TYPES_ADDED_AFTER[name] ?? [])])).toEqual(new Set(RECORD_TYPES));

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
  const unread = Object.keys(fixture.stored).filter((key) => !read.has(key));
  expect(unread).toEqual(['signed-in-spare', ...(UNUSED_SINCE[name] ?? [])]);
  for (const { records } of [patient, caregiver]) {
    expect(records.health.getState().setAside).toBe(0);
  }
});

// Release 0.1.0 wrote this 15 s into a 3 U bolus whose replies were lost, during a 150% temp basal,
// after readings of 320, 330 and 340 mg/dL that nobody answered. `devices` is the simulator's state.
it('opens the first release’s patch, temp basal, unconfirmed bolus and unanswered warning', async () => {
  const { stored, devices, savedAtMs } = readFixture('phone-store-1-mid-bolus.json');
  const { time, world, ports } = createFixturePhone(toMap(stored), savedAtMs, toMap(devices));
  const show = vi.fn(ports.notifier.show);
  const account = startApp({ ...ports, notifier: { ...ports.notifier, show } });
  const { pump, alerts, calculator, records } = account.state.getState().engine as PatientEngine;
  await time.advance(SECOND_MS);

  expect(pump.state.getState()).toMatchObject({
    patch: { serial: world.patch.serial },
    tempBasal: { percent: 150 },
    boluses: [{ open: true, bolus: { state: 'failed', unconfirmed: true, requestedU: 3 } }],
  });
  expect(pump.insulinOnBoard().unconfirmedU).toBe(3);
  expect(calculator.block()).toBeDefined();
  expect(alerts.state.getState()).toMatchObject({
    takeover: { answered: false, alarm: { code: 'glucose_very_high', valueMgdl: 340 } },
    stopUse: [{ side: 'high' }],
  });
  const sounded = show.mock.calls.map(([shown]) => shown).filter(({ silent }) => !silent);
  expect(sounded.map(({ level }) => level)).toContain('warning');

  // The key still opens the patch, which reports that it did give the dose.
  world.patch.setFaults({ dropsReplies: false });
  await time.advance(5 * MINUTE_MS);
  expect(pump.state.getState().boluses).toMatchObject([
    { open: false, bolus: { state: 'completed', deliveredU: 3, corrected: true } },
  ]);
  expect(records.health.getState().setAside).toBe(0);
});
