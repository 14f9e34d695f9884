import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { DAY_MS, MINUTE_MS, signInReplySchema, toIso, type SignInReply } from '@companion/core';
import { afterAll, describe, expect, it } from 'vitest';
import {
  call,
  clientFor,
  loginAgain,
  PASSWORD,
  register,
  registration,
} from '../../tests/support/client';
import { later, statuses, useServer } from './harness';

const webDir = mkdtempSync(join(tmpdir(), 'companion-web-'));
mkdirSync(join(webDir, '_expo/static'), { recursive: true });
writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
writeFileSync(join(webDir, '_expo/static/app-1a2b.js'), 'run();\n'.repeat(1000));
afterAll(() => rmSync(webDir, { recursive: true }));

const server = useServer({ webDir });
const post = (path: string, body: unknown, from?: string) =>
  call<SignInReply>(server.url + path, 'POST', body, from ? { 'x-forwarded-for': from } : {});

describe('accounts', () => {
  it('registers once for each address, however it is typed', async () => {
    const form = { ...registration('patient'), email: ' Patient@Example.com ', glucoseUnit: null };
    const replies = await Promise.all([post('/auth/register', form), post('/auth/register', form)]);
    expect(statuses(replies)).toEqual([200, 409]);

    const { body } = await post('/auth/login', {
      email: 'PATIENT@example.com',
      password: PASSWORD,
    });
    expect(signInReplySchema.parse(body).user).toEqual({
      id: expect.any(String),
      email: 'patient@example.com',
      role: 'patient',
      displayName: 'Test patient',
      glucoseUnit: 'mg/dL',
      disclaimerAcceptedAt: form.disclaimerAcceptedAt,
    });
  });

  it.each([
    ['disclaimerAcceptedAt', undefined],
    ['disclaimerAcceptedAt', '0000-01-01T00:00:00Z'],
    ['password', 'short'],
    ['role', 'admin'],
    ['displayName', 'a\0b'],
  ])('refuses %s of %j and names the field', async (field, value) => {
    const reply = await post('/auth/register', { ...registration('patient'), [field]: value });
    expect(reply).toEqual({ status: 400, body: { error: expect.stringContaining(field) } });
  });

  it('ends an access token after 15 minutes, and lets a refresh be repeated', async () => {
    const client = await register(server.url, 'caregiver');
    const read = async (as = client) => (await as.send('GET', '/settings')).status;
    expect(await later(14 * MINUTE_MS, read)).toBe(200);
    await later(16 * MINUTE_MS, async () => {
      expect(await read()).toBe(401);
      await post('/auth/refresh', client.signIn);
      const { body } = await post('/auth/refresh', client.signIn);
      expect(await read(clientFor(server.url, body))).toBe(200);
    });
  });

  it('takes neither token for the other, and ends only that sign-in at logout', async () => {
    const phone = await register(server.url, 'patient');
    const portal = await loginAgain(phone);
    const { accessToken, refreshToken } = phone.signIn;
    const claims = JSON.parse(Buffer.from(accessToken.split('.')[1]!, 'base64url').toString());
    expect(Object.keys(claims).sort()).toEqual(['exp', 'iat', 'proof', 'sub']);
    const swapped = clientFor(server.url, { ...phone.signIn, accessToken: refreshToken });
    expect((await swapped.send('GET', '/settings')).status).toBe(401);
    expect((await post('/auth/refresh', { refreshToken: claims.proof })).status).toBe(401);

    expect((await phone.logout()).status).toBe(204);
    expect((await phone.logout()).status).toBe(204);
    expect((await phone.send('GET', '/settings')).status).toBe(401);
    expect((await post('/auth/refresh', { refreshToken })).status).toBe(401);
    expect((await portal.send('GET', '/settings')).status).toBe(200);
  });

  it('throttles guesses from one address without locking the owner out', async () => {
    const { email } = await register(server.url, 'patient');
    const guess = () => post('/auth/login', { email, password: 'wrong guess' }, '192.0.2.1');
    const replies = await Promise.all(Array.from({ length: 12 }, guess));
    expect(statuses(replies)).toEqual([...Array(10).fill(401), 429, 429]);

    const login = async (from: string) =>
      (await post('/auth/login', { email, password: PASSWORD }, from)).status;
    expect(await login('198.51.100.7, 192.0.2.1')).toBe(429);
    expect(await login('192.0.2.2')).toBe(200);
    expect(await later(16 * MINUTE_MS, () => login('192.0.2.1'))).toBe(200);
  });

  it('limits registrations from an address, but not from this machine', async () => {
    const form = registration('caregiver');
    await post('/auth/register', form);
    const burst = (from?: string) =>
      Promise.all(Array.from({ length: 61 }, () => post('/auth/register', form, from)));
    expect(statuses(await burst('192.0.2.3')).slice(-2)).toEqual([409, 429]);
    expect(statuses(await burst()).at(-1)).toBe(409);
  });
});

describe('settings', () => {
  const therapy = {
    targetLow: 70,
    targetHigh: 180,
    carbRatio: 10,
    sensitivity: 50.4,
    actionHours: 4,
    maxBolus: 10,
    maxBasal: 3,
  };
  const at = (offsetMs: number, fields: object = therapy) => ({
    glucoseUnit: 'mg/dL',
    updatedAt: toIso(Date.now() + offsetMs),
    ...fields,
  });
  async function newPatient() {
    const patient = await register(server.url, 'patient');
    const put = (body: object) => patient.send('PUT', '/settings', body);
    return { put, get: async () => (await patient.send('GET', '/settings')).body };
  }

  it('C12: has no default therapy, and refuses a part of one or a value out of bounds', async () => {
    const { put, get } = await newPatient();
    for (const wrong of [{ maxBolus: 25.05 }, { targetLow: 180 }, { carbRatio: null }]) {
      expect((await put(at(0, { ...therapy, ...wrong }))).status).toBe(400);
    }
    expect(await get()).toEqual({ glucoseUnit: 'mg/dL', updatedAt: toIso(0) });
    const caregiver = await register(server.url, 'caregiver');
    expect((await caregiver.send('PUT', '/settings', at(0))).status).toBe(403);
  });

  it('lets the later change win, and never loses therapy to a change of unit', async () => {
    const { put, get } = await newPatient();
    await put(at(-5 * MINUTE_MS, { glucoseUnit: 'mmol/L' }));
    await put(at(-6 * MINUTE_MS));
    expect(await get()).toMatchObject({ ...therapy, glucoseUnit: 'mmol/L' });

    const newer = at(-MINUTE_MS, { ...therapy, carbRatio: 12 });
    await put(newer);
    expect((await put(at(-2 * MINUTE_MS))).body).toEqual({
      ...newer,
      fieldsUpdatedAt: expect.any(Object),
    });
    expect((await put(at(0, { glucoseUnit: 'mmol/L' }))).body).toMatchObject({ carbRatio: 12 });
  });

  it('takes the therapy fields alone as a change made now, and keeps the unit', async () => {
    const { put } = await newPatient();
    await put(at(MINUTE_MS, { ...therapy, glucoseUnit: 'mmol/L' }));
    const changed = { ...therapy, carbRatio: 12 };
    expect((await put(changed)).body).toMatchObject({ ...changed, glucoseUnit: 'mmol/L' });
    expect((await put({ glucoseUnit: 'mg/dL' })).body).toMatchObject(changed);
    expect((await put({ maxBolus: 5 })).body.error).toMatch(/^targetLow: .*seven/);
    expect((await put({ max_bolus: 5 })).status).toBe(400);
  });

  it('is not frozen by a clock that is years ahead', async () => {
    const { put, get } = await newPatient();
    await put(at(3650 * DAY_MS, { ...therapy, maxBolus: 25 }));
    expect(await get()).toMatchObject({ maxBolus: 25 });
    await put(at(1));
    expect(await get()).toMatchObject({ maxBolus: 10 });
  });
});

describe('http', () => {
  const get = (path: string, headers = {}) => fetch(server.url + path, { headers });

  it('names the content type that a body needs', async () => {
    const response = await fetch(`${server.url}/auth/login`, { method: 'POST', body: '{}' });
    expect(response.status).toBe(415);
    expect(await response.json()).toEqual({ error: expect.stringContaining('application/json') });
  });

  it('asks for a sign-in on every documented route that is not public', async () => {
    const { body } = await call<{ paths: Record<string, object> }>(
      `${server.url}/openapi.json`,
      'GET',
    );
    const guarded = Object.entries(body.paths)
      .filter(([path]) => !/^\/(auth\/|health$|alerts\/stream$)/.test(path))
      .flatMap(([path, methods]) => Object.keys(methods).map((method) => ({ path, method })));
    expect(guarded.length).toBeGreaterThan(12);
    for (const { path, method } of guarded) {
      const reply = await call(server.url + path, method);
      expect([path, reply]).toEqual([path, { status: 401, body: { error: 'Sign in again.' } }]);
    }
  });

  it.each([
    ['/auth/login', { 'content-type': 'application/json' }, '{"email":'],
    ['/auth/login', {}, undefined],
    ['/auth/login', {}, 'email=patient@example.com'],
    ['/nowhere', {}, undefined],
  ])('answers a malformed request to %s with {error}', async (path, headers, body) => {
    const response = await fetch(server.url + path, { method: 'POST', headers, body });
    expect([400, 404, 415]).toContain(response.status);
    expect(await response.json()).toEqual({ error: expect.stringMatching(/\w/) });
  });

  it('serves the browser build compressed, and lets only hashed files be kept', async () => {
    const script = await get('/_expo/static/app-1a2b.js');
    expect(script.headers.get('content-encoding')).toBe('gzip');
    expect(script.headers.get('cache-control')).toContain('immutable');
    expect(await script.text()).toHaveLength(7000);

    for (const path of ['/', '/any/screen']) {
      const page = await get(path, { accept: 'text/html' });
      expect(await page.text()).toBe('<title>App</title>');
      expect(page.headers.get('cache-control')).toBe('no-cache');
      expect(page.headers.get('content-security-policy')).toContain("default-src 'self'");
    }
    const missing = await get('/_expo/static/gone.js');
    expect([missing.status, missing.headers.get('cache-control')]).toEqual([404, 'no-store']);
  });

  it('lets another origin call the API, and nothing cache it', async () => {
    const { headers, status } = await get('/health', { origin: 'https://portal.example.com' });
    expect(status).toBe(200);
    expect(headers.get('access-control-allow-origin')).toBe('*');
    expect(headers.get('cache-control')).toBe('no-store');
  });
});
