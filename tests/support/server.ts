import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { startServer, type RunningServer, type ServerOptions } from '@companion/server';
import { blankCluster, writeBlankCluster } from './blank-cluster';
import { createDatabase } from './postgres';

const ROOT = fileURLToPath(new URL('../..', import.meta.url));

export type StorageOptions = Pick<ServerOptions, 'dataDir' | 'databaseUrl'>;

/** Storage that outlives a server: a database on TEST_DATABASE_URL if set, or else a folder. */
export async function createTestStorage(): Promise<StorageOptions & { remove(): Promise<void> }> {
  if (process.env.TEST_DATABASE_URL) {
    const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
    return { databaseUrl: url, remove: drop };
  }
  const dataDir = mkdtempSync(join(tmpdir(), 'companion-data-'));
  await writeBlankCluster(join(dataDir, 'postgres'));
  return { dataDir, remove: async () => rmSync(dataDir, { recursive: true, force: true }) };
}

/** A long test's cases are shared between the two databases, so that each runs once. */
export function onThisDatabase<Case>(cases: Case[]): Case[] {
  return cases.filter((_, index) => index % 2 === (process.env.TEST_DATABASE_URL ? 1 : 0));
}

/** The real server in this process: in memory, or on a new database on TEST_DATABASE_URL. */
export async function startTestServer(options: ServerOptions = {}): Promise<RunningServer> {
  if (!process.env.TEST_DATABASE_URL)
    return startServer({ snapshot: await blankCluster(), ...options });
  const { url, drop } = await createDatabase(process.env.TEST_DATABASE_URL);
  const server = await startServer({ ...options, databaseUrl: url });
  return { url: server.url, close: () => server.close().then(drop) };
}

export interface ServerProcess {
  url: string;
  port: number;
  pid: number;
  /** Everything that it has printed. */
  output(): string;
  /** SIGKILL. */
  kill(): Promise<void>;
  /** SIGTERM. Resolves to the exit code. */
  close(): Promise<number | null>;
}

interface SpawnOptions extends StorageOptions, Pick<ServerOptions, 'port' | 'webDir'> {
  /** Another installed checkout, whose server is started in place of this one's. */
  checkout?: string;
  heapMb?: number;
}

/** The real server in a process of its own. Rejects with its output if it does not start. */
export async function spawnServer(options: SpawnOptions): Promise<ServerProcess> {
  if (!options.dataDir && !options.databaseUrl) throw new Error('Give dataDir or databaseUrl.');
  const heap = options.heapMb ? [`--max-old-space-size=${options.heapMb}`] : [];
  const child = spawn(process.execPath, [...heap, '--import', 'tsx', 'Server/src/main.ts'], {
    cwd: options.checkout ?? ROOT,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: String(options.port ?? 0),
      DATA_DIR: options.dataDir ?? '',
      DATABASE_URL: options.databaseUrl ?? '',
      WEB_DIR: options.webDir ?? '',
    },
  });
  let output = '';
  for (const pipe of [child.stdout, child.stderr]) pipe.on('data', (text) => (output += text));
  const killOnExit = () => child.kill('SIGKILL');
  process.once('exit', killOnExit);
  const ended = once(child, 'close').finally(() => process.off('exit', killOnExit));

  const url = await new Promise<string>((resolve, reject) => {
    createInterface(child.stdout).on('line', (line) => {
      const address = /http:\S+/.exec(line);
      if (address) resolve(address[0]);
    });
    ended.then(() => reject(new Error(output)), reject);
  });
  const signal = async (name: NodeJS.Signals) => {
    child.kill(name);
    await ended;
    return child.exitCode;
  };
  return {
    url,
    port: Number(new URL(url).port),
    pid: child.pid!,
    output: () => output,
    kill: async () => void (await signal('SIGKILL')),
    close: () => signal('SIGTERM'),
  };
}
