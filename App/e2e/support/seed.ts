import { randomInt } from 'node:crypto';
import {
  createPatientEngine,
  DAY_MS,
  HOUR_MS,
  LIMITS,
  MINUTE_MS,
  openRecordStore,
  SECOND_MS,
  toIso,
  type DeviceKind,
  type PatientEngine,
  type SignInReply,
  type Storage,
} from '@companion/core';
import { createWorld, sampleHistory, type World } from '@companion/simulator';
import {
  advertisementOf,
  createDice,
  createMemoryStorage,
  createVirtualTime,
  EXAMPLE_THERAPY,
  offlineBackend,
  offlineChannel,
  pooledKeyPair,
  unheardSound,
  unwatchedNotifier,
  type VirtualTime,
} from '@companion/simulator/testing';
import { expect, type Page } from '@playwright/test';
import * as z from 'zod';
import { heading, KEY_PREFIX, newUser, signIn, type TestUser } from './steps';

export interface SeededUser extends TestUser {
  id: string;
  /** Calls the API as this user, and fails the test if it refuses. */
  send<Reply = never>(method: string, path: string, data?: object): Promise<Reply>;
  push(records: object[]): Promise<void>;
}

export interface PatientSeed extends Partial<TestUser> {
  /** Days of sample history, on the phone and on the server. */
  days?: number;
  devices?: DeviceKind[];
  /** The example settings and, with a patch, a running flat program of 0.80 U/h named Everyday. */
  therapy?: boolean;
  /** The sensor takes only the readings that the test sends. */
  pauseSensor?: boolean;
  /** The patch delivers a bolus twenty times as fast. */
  fast?: boolean;
  /** How long ago the devices were paired. `prepare` must not use up more virtual time than this. */
  sinceMs?: number;
  /** More to do on the phone, in virtual time, before the browser opens it. */
  prepare?: (phone: { engine: PatientEngine; world: World; time: VirtualTime }) => unknown;
}

/** Registers through the API, with no page. */
export async function seedAccount(user: TestUser): Promise<SeededUser & { reply: SignInReply }> {
  const headers: Record<string, string> = { 'content-type': 'application/json' };
  async function send<Reply>(method: string, path: string, data?: object): Promise<Reply> {
    const body = data && JSON.stringify(data);
    const response = await fetch(process.env.APP_URL + path, { method, headers, body });
    const text = await response.text();
    expect(response.ok, text).toBe(true);
    return text && JSON.parse(text);
  }
  async function push(records: object[]) {
    for (let start = 0; start < records.length; start += LIMITS.pushRecords) {
      const batch = records.slice(start, start + LIMITS.pushRecords);
      const pushed = await send<{ rejected: [] }>('POST', '/sync/push', { records: batch });
      expect(pushed.rejected).toEqual([]);
    }
  }
  const reply = await send<SignInReply>('POST', '/auth/register', {
    email: user.email,
    password: user.password,
    role: user.role,
    displayName: user.name,
    glucoseUnit: user.unit,
    disclaimerAcceptedAt: toIso(Date.now()),
  });
  headers.authorization = `Bearer ${reply.accessToken}`;
  return { ...user, id: reply.user.id, send, push, reply };
}

/** Puts a signed-in phone's storage into the page, and starts the app. */
async function openSignedIn(page: Page, reply: SignInReply, stored = new Map<string, string>()) {
  const { user, ...tokens } = reply;
  stored.set('signed-in', JSON.stringify({ user, signIn: 'valid', restore: false }));
  const entries = [...stored].map(([key, value]) => [KEY_PREFIX + key, value]);
  const secrets = { tokens: { userId: user.id, ...tokens }, signedOut: [] };
  entries.push(['companion-tokens', JSON.stringify(secrets)]);
  await page.goto('/health');
  await page.evaluate((text) => {
    for (const [key, value] of JSON.parse(text)) localStorage.setItem(key, value);
  }, JSON.stringify(entries));
  await page.goto('/');
  // A warning may cover Home from the first moment.
  await expect(heading(page, 'Home').or(page.getByRole('alertdialog')).first()).toBeVisible();
}

async function addHistory(account: SeededUser, storage: Storage, time: VirtualTime, days: number) {
  const { clock } = time;
  const nowMs = clock.wallMs();
  const span = { fromMs: nowMs - days * DAY_MS, toMs: nowMs - HOUR_MS / 2 };
  const history = [...sampleHistory({ seed: 1, span, nowMs, zone: clock })].reverse().flat();
  const records = openRecordStore({ storage, clock, userId: account.id });
  records.merge(history);
  await account.push(history);
  // As if the phone had uploaded them itself, so that it does not pull them all again.
  records.slot('sync', z.unknown()).write(await account.send('GET', '/sync/cursor'));
}

/**
 * A patient on Home, set up by the real engine in virtual time and not by clicking. By default with
 * a patch, a sensor, the example settings, a running program and no history.
 */
export async function seedPatient(page: Page, seed: PatientSeed = {}): Promise<SeededUser> {
  const { days, devices = ['patch', 'sensor'], therapy = true, ...rest } = seed;
  const { pauseSensor = false, fast = false, sinceMs = MINUTE_MS, prepare, ...changes } = rest;
  const account = await seedAccount(newUser('patient', changes));
  const stored = new Map<string, string>();
  const storage = createMemoryStorage(stored);
  const time = createVirtualTime(Date.now() - sinceMs);
  if (days) await addHistory(account, storage, time, days);

  const shared = { random: createDice(randomInt(2 ** 31)), storage, makeKeyPair: pooledKeyPair };
  const world = createWorld({ ...shared, clock: time.clock });
  const offline = { backend: offlineBackend, channel: offlineChannel, notifier: unwatchedNotifier };
  // A browser's boot clock starts from the date.
  time.phone.bootedMs = 0;
  const ports = {
    ...shared,
    ...offline,
    sound: unheardSound,
    clock: time.startPhoneClock(),
    radio: world.radio,
  };
  const engine = createPatientEngine(ports, account.reply.user);
  const done = { ok: true };

  world.sensor.setPaused(pauseSensor);
  world.patch.setFast(fast);
  if (devices.length > 0) await time.until(world.radio.open());
  for (const kind of devices) {
    const pairing = engine.pairing.pair({ ...advertisementOf(world[kind]), kind });
    expect(await time.until(pairing)).toMatchObject(done);
  }
  await time.advance(SECOND_MS);
  if (therapy) {
    engine.settings.setGlucoseUnit('mg/dL');
    expect(engine.settings.saveTherapy(EXAMPLE_THERAPY)).toMatchObject(done);
    engine.settings.setGlucoseUnit(account.unit);
  }
  if (therapy && devices.includes('patch')) {
    const form = { name: 'Everyday', segments: [{ startMinute: 0, rate: '0.8' }] };
    const saved = await time.until(engine.basal.saveProgram(form));
    expect(await time.until(engine.basal.activate(saved.ok ? saved.value : ''))).toMatchObject(
      done,
    );
  }
  await prepare?.({ engine, world, time });
  expect(time.clock.wallMs(), 'Give the seed a longer sinceMs').toBeLessThanOrEqual(Date.now());
  await time.advance(Date.now() - time.clock.wallMs());
  engine.stop();
  world.stop();
  await openSignedIn(page, account.reply, stored);
  return account;
}

/** A patient with a patch on `page`, and another phone that has just signed in to that account. */
export async function secondPhoneAfterPatch(page: Page, newPhone: () => Promise<Page>) {
  const pushed = page.waitForResponse(
    (response) => response.request().postData()?.includes('"kind":"patch"') ?? false,
  );
  const user = await seedPatient(page, { devices: ['patch'] });
  await pushed;
  const other = await newPhone();
  await other.goto('/');
  await signIn(other, user);
  return other;
}

/** Invites the caregiver and redeems the code, both through the API. */
export async function seedShare(patient: SeededUser, caregiver: SeededUser) {
  const invite = { inviteEmail: caregiver.email };
  const { code } = await patient.send<{ code: string }>('POST', '/shares', invite);
  await caregiver.send('POST', '/shares/redeem', { code });
}

/** A caregiver on Home, with whom these patients already share. */
export async function seedCaregiver(
  page: Page,
  patients: SeededUser[] = [],
  changes?: Partial<TestUser>,
): Promise<SeededUser> {
  const account = await seedAccount(newUser('caregiver', changes));
  for (const patient of patients) await seedShare(patient, account);
  await openSignedIn(page, account.reply);
  return account;
}
