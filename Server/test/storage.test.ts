import fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MINUTE_MS } from '@companion/core';
import { DrizzleQueryError } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';
import { call, clientFor, PASSWORD, registerPair, watch } from '../../tests/support/client';
import { alarm, sensorStatus } from '../../tests/support/records';
import { spawnServer } from '../../tests/support/server';
import { optionsFromEnv, resetPassword, startServer } from '../src';
import { createLogger } from '../src/config/logger.config';
import { eventually, later } from './harness';

const root = fs.mkdtempSync(join(tmpdir(), 'companion-storage-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

it('keeps one server’s work in a folder through a kill, a restart and a password reset', async () => {
  const dataDir = join(root, 'not', 'yet', 'there');
  const killed = await spawnServer({ dataDir });
  const { patient, caregiver } = await registerPair(killed.url);
  await expect(startServer({ dataDir })).rejects.toThrow('Another server is using');
  const low = alarm();
  await patient.report(sensorStatus(50), [low]);
  await killed.kill();

  const server = await startServer({ dataDir, timing: { graceMs: 0, sweepMs: 20 } });
  await expect(resetPassword({ dataDir }, patient.email, PASSWORD)).rejects.toThrow('Another');
  const watching = await watch(clientFor(server.url, caregiver.signIn), { confirms: false });
  expect(watching.patients()).toMatchObject([{ status: { glucose: { valueMgdl: 50 } } }]);
  await eventually(() => expect(watching.alarmIds()).toContain(low.id));

  // The flush rests on PGlite's internals, so an upgrade could silently lose it.
  const flush = vi.spyOn(fs, 'fsyncSync');
  await clientFor(server.url, patient.signIn).publish(alarm());
  expect(flush).toHaveBeenCalled();
  flush.mockRestore();

  await later(21 * MINUTE_MS, () =>
    eventually(() =>
      expect(watching.alarms.map(({ record }) => record.data.code)).toContain('phone_silent'),
    ),
  );
  await server.close();
  expect(await watching.closed).toBe(1001);

  const password = 'a password from the operator';
  await resetPassword({ dataDir }, patient.email.toUpperCase(), password);
  const again = await spawnServer({ dataDir });
  const post = async (path: string, body: object) =>
    (await call(again.url + path, 'POST', body)).status;
  expect(await post('/auth/refresh', patient.signIn)).toBe(401);
  expect(await post('/auth/refresh', caregiver.signIn)).toBe(200);
  expect(await post('/auth/login', { email: patient.email, password: PASSWORD })).toBe(401);
  expect(await post('/auth/login', { email: patient.email, password })).toBe(200);
  expect(await again.close()).toBe(0);
  expect(fs.readdirSync(dataDir)).toEqual(['postgres']);
  expect(killed.output() + again.output()).toMatch(/^(.* is running at \S+\n){2}$/);
});

it('S8: logs a failed query’s code and place, and none of its values', () => {
  const lines: string[] = [];
  const cause = Object.assign(new Error('Failing row contains (secret)'), {
    code: '23502',
    detail: 'secret',
  });
  const err = new DrizzleQueryError('insert', ['secret\n    at secret'], cause);
  createLogger({ write: (line) => void lines.push(line) }).error({ err }, 'Request failed');
  expect(lines.join()).toMatch(/storage\.test\.ts.*23502/);
  expect(lines.join()).not.toContain('secret');
});

it('reads its settings from the environment, and names a wrong one', () => {
  const defaults = { port: 3000, host: '127.0.0.1', dataDir: './data', trustProxy: false };
  expect(optionsFromEnv({ PORT: '', DATABASE_URL: ' ' })).toEqual(defaults);
  expect(() => optionsFromEnv({ PORT: 'eighty' })).toThrow('PORT');
});

it('gives the proxy’s network IPv6, so that each client keeps its own address', () => {
  const compose = fs.readFileSync(new URL('../../docker-compose.yml', import.meta.url), 'utf8');
  expect(/^ {2}front:\n( {4}.*\n)+/m.exec(compose)?.[0]).toContain('enable_ipv6: true');
});
