import { execFile, spawnSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';

const run = promisify(execFile);
const DEBIAN_ROOT = '/usr/lib/postgresql';

export interface Postgres {
  url: string;
  /** Stops it as a crash would, and keeps its data. */
  halt(): Promise<void>;
  resume(): Promise<void>;
  /** Stops it and deletes its data. */
  stop(): Promise<void>;
}

export async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

async function findPrograms(): Promise<string> {
  const configured = await run('pg_config', ['--bindir']).catch(() => ({ stdout: '' }));
  const versions = existsSync(DEBIAN_ROOT) ? readdirSync(DEBIAN_ROOT).sort().reverse() : [];
  const folders = [configured.stdout.trim(), ...versions.map((v) => join(DEBIAN_ROOT, v, 'bin'))];
  const found = folders.find((folder) => existsSync(join(folder, 'initdb')));
  if (!found) throw new Error('PostgreSQL is not installed, or its pg_config is not on PATH.');
  return found;
}

/** PostgreSQL refuses to run as root. */
async function unprivileged(): Promise<{ uid: number; gid: number } | undefined> {
  if (process.getuid?.() !== 0) return undefined;
  const id = async (flag: string) => Number((await run('id', [flag, 'postgres'])).stdout);
  return { uid: await id('-u'), gid: await id('-g') };
}

/** A throw-away PostgreSQL on loopback, with its default durability. */
export async function startPostgres(): Promise<Postgres> {
  const [programs, owner, port] = await Promise.all([findPrograms(), unprivileged(), freePort()]);
  const folder = mkdtempSync(join(tmpdir(), 'companion-postgres-'));
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const data = join(folder, 'data');
  const call = async (program: string, ...args: string[]) => {
    await run(join(programs, program), ['-D', data, ...args], { ...owner, cwd: folder });
  };
  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=''`;
  const resume = () => call('pg_ctl', '-w', '-l', join(folder, 'log'), '-o', settings, 'start');
  const halt = () => call('pg_ctl', '-w', '-m', 'immediate', 'stop');

  await call('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');
  const remove = () => {
    const stop = ['-D', data, '-w', '-m', 'immediate', 'stop'];
    spawnSync(join(programs, 'pg_ctl'), stop, { ...owner, cwd: folder });
    rmSync(folder, { recursive: true, force: true });
  };
  // It runs detached, so a run that crashes would leave it behind.
  process.once('exit', remove);
  await resume();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    halt,
    resume,
    async stop() {
      process.off('exit', remove);
      remove();
    },
  };
}

export async function query(databaseUrl: string, text: string, values: unknown[] = []) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Record<string, unknown>>(text, values)).rows;
  } finally {
    await client.end();
  }
}

/** An empty database of its own on that PostgreSQL. */
export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  await query(serverUrl, `create database ${name}`);
  return {
    url: Object.assign(new URL(serverUrl), { pathname: name }).href,
    async drop() {
      await query(serverUrl, `drop database ${name} with (force)`);
    },
  };
}
