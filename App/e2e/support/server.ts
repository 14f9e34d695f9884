import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const ROOT = fileURLToPath(new URL('../../..', import.meta.url));

/** Runs the real server for all browser tests, on a free port and an empty database. */
export default async function startServer() {
  const dataDir = mkdtempSync(join(tmpdir(), 'companion-browser-'));
  const server = spawn(process.execPath, ['--import', 'tsx', 'Server/src/main.ts'], {
    cwd: ROOT,
    env: {
      ...process.env,
      HOST: '127.0.0.1',
      PORT: '0',
      DATA_DIR: dataDir,
      DATABASE_URL: undefined,
      WEB_DIR: join(ROOT, 'App/dist'),
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');

  process.env.APP_URL = await new Promise<string>((resolve, reject) => {
    server.stdout.on('data', (chunk) => {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(String(chunk));
      if (address) resolve(address[0]);
    });
    void exited.then(() => reject(new Error('The server stopped before it was ready.')));
  });

  return async () => {
    server.kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  };
}
