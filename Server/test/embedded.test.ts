import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { hostname, tmpdir } from 'node:os';
import { join } from 'node:path';
import { sql, type SQL } from 'drizzle-orm';
import { afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';
import { call, registerPair } from '../../tests/support/client';
import { alarm } from '../../tests/support/records';
import { createTestStorage } from '../../tests/support/server';
import { startServer } from '../src';
import { lockDataDir } from '../src/config/data-lock.config';
import { openDatabase } from '../src/config/db.config';
import { createLogger } from '../src/config/logger.config';
import { eventually } from './harness';

const MB = 2 ** 20;

afterEach(() => void vi.restoreAllMocks());

async function newDataDir() {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  return storage.dataDir!;
}

function captureLog() {
  const lines: string[] = [];
  return { lines, write: (line: string) => void lines.push(line) };
}

it('keeps its log and a much rewritten table in step with the data', async () => {
  const dataDir = await newDataDir();
  const { db, close } = await openDatabase({ dataDir }, createLogger(captureLog()));
  const one = async (query: string) => (await db.execute<{ n: number }>(query)).rows[0]!.n;
  const checkpoints = () => one('select redo_lsn::text as n from pg_control_checkpoint()');
  const tableBytes = () => one(`select pg_relation_size('secrets')::float8 as n`);
  const oldestLogFile = () => one('select min(name) as n from pg_ls_waldir()');
  const firstLogFile = await oldestLogFile();
  async function writeAndWait(statement: SQL) {
    const before = await checkpoints();
    await db.execute(statement);
    await eventually(async () => expect(await checkpoints()).not.toBe(before));
  }
  await writeAndWait(sql`
    insert into secrets select n::text, repeat('x', 1000) from generate_series(1, 10000) as n`);
  const firstBytes = await tableBytes();
  for (const letter of 'abc')
    await writeAndWait(sql`update secrets set value = repeat(${letter}, 1000)`);
  // Without maintenance the table would be four times its first size, and every log file kept.
  expect(await tableBytes()).toBeLessThan(2.5 * firstBytes);
  expect(await oldestLogFile()).not.toBe(firstLogFile);
  await close();
});

it('fails /health early as the disk fills, then refuses requests, and recovers by itself', async () => {
  const logTo = captureLog();
  const server = await startServer({ dataDir: await newDataDir(), logTo });
  const { patient } = await registerPair(server.url);
  const statfs = vi.spyOn(fs, 'statfsSync');
  const statusesWith = async (freeMb: number) => {
    statfs.mockReturnValue({ bavail: freeMb, bsize: MB } as never);
    const health = await call(`${server.url}/health`, 'GET');
    return [health.status, (await patient.send('POST', '/alarms', alarm())).status];
  };

  expect(await statusesWith(255)).toEqual([503, 204]);
  expect(await statusesWith(63)).toEqual([503, 503]);
  expect(await statusesWith(256)).toEqual([200, 204]);
  expect(logTo.lines.flatMap((line) => /The disk[^.]+/.exec(line) ?? [])).toEqual([
    'The disk of DATA_DIR is nearly full',
    'The disk of DATA_DIR is full',
    'The disk of DATA_DIR has room again',
  ]);
  await server.close();
});

describe('the lock on the data folder', () => {
  const deadPid = spawnSync(process.execPath, ['--version']).pid;
  const owner = (pid: number, host = hostname()) => `owner-${host}-${pid}`;

  function folderWith(names: string[]) {
    const folder = fs.mkdtempSync(join(fs.realpathSync(tmpdir()), 'companion-lock-'));
    onTestFinished(() => fs.rmSync(folder, { recursive: true }));
    for (const name of names) {
      if (name === 'lock') fs.mkdirSync(join(folder, name));
      else fs.writeFileSync(join(folder, name), '');
    }
    return folder;
  }

  it.each([
    ['before it took the lock', [owner(deadPid)]],
    ['while it held the lock', [owner(deadPid), 'lock']],
    ['with the lock taken and no owner named', ['lock']],
    ['in a container, under this process id', [owner(process.pid), 'lock']],
  ])('is taken at once after a server was killed %s', (_, names) => {
    const folder = folderWith(names);
    lockDataDir(folder)();
    expect(fs.readdirSync(folder)).toEqual([]);
  });

  it.each([
    ['holds it', [owner(process.ppid), 'lock']],
    ['is about to take it', [owner(process.ppid)]],
    ['holds it, beside a dead one', [owner(process.ppid), owner(deadPid), 'lock']],
    ['holds it from another host', [owner(deadPid, 'elsewhere'), 'lock']],
  ])('is refused while another server %s', (_, names) => {
    const folder = folderWith(names);
    expect(() => lockDataDir(folder)).toThrow('Another server is using');
    expect(fs.readdirSync(folder).sort()).toEqual(names.sort());
  });
});
