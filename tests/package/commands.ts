import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { test as base } from '../../App/e2e/support';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** Settings of the machine that runs the tests must not reach the servers that they start. */
const ENV = { ...process.env, PORT: '0', HOST: '', DATA_DIR: '', DATABASE_URL: '', WEB_DIR: '' };

/** Resolves to what it printed, and rejects if it fails. */
export async function run(cwd: string, program: string, args: string[], input = '') {
  const running = promisify(execFile)(program, args, { cwd, env: ENV });
  running.child.stdin!.on('error', () => undefined).end(input);
  return (await running).stdout.trim();
}

type Start = (cwd: string, command: string[], settings?: object) => Promise<Started>;

interface Started {
  url: string;
  /** Its own id, and that of its process group. */
  pid: number;
  /** Resolves to its exit code once every process that shares its output has ended too. */
  ended: Promise<number | null>;
}

export const test = base.extend<{ folder: string; start: Start }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  folder: async ({}, use) => {
    const folder = mkdtempSync(join(tmpdir(), 'companion-package-'));
    await use(folder);
    rmSync(folder, { recursive: true, force: true });
  },

  start: async ({ folder }, use) => {
    const running = new Map<number, Promise<unknown>>();
    await use(async (cwd, [program, ...args], settings) => {
      const child = spawn(program!, args, {
        cwd,
        env: { ...ENV, ...(cwd === ROOT && { DATA_DIR: folder }), ...settings },
        stdio: ['ignore', 'pipe', 'inherit'],
        detached: true,
      });
      const pid = child.pid!;
      const ended = once(child, 'close').then(() => (running.delete(pid), child.exitCode));
      running.set(pid, ended);
      const url = await new Promise<string>((resolve, reject) => {
        createInterface(child.stdout).on('line', (line) => {
          if (line.includes('is running at')) resolve(line.split(' ').at(-1)!);
        });
        void ended.then(() => reject(new Error(`${program} ended before it was ready.`)));
      });
      return { url, pid, ended };
    });
    for (const pid of running.keys()) process.kill(-pid, 'SIGKILL');
    await Promise.all(running.values());
  },
});
