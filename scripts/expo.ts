import { spawnSync } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

export function isEntryPoint(moduleUrl: string): boolean {
  return process.argv[1] === fileURLToPath(moduleUrl);
}

/** Runs `expo export` without the network. Its output is shown only if it fails. */
export function expoExport(options: string[]): void {
  const cli = createRequire(import.meta.url).resolve('expo/bin/cli');
  const { status, stdout, stderr } = spawnSync(process.execPath, [cli, 'export', ...options], {
    cwd: join(ROOT, 'App'),
    env: {
      ...process.env,
      NODE_ENV: 'production',
      CI: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
    },
    encoding: 'utf8',
  });
  if (status === 0) return;
  console.error(stdout, stderr);
  throw new Error(`expo export ${options.join(' ')} failed.`);
}
