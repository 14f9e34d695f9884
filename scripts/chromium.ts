import { chromium } from '@playwright/test';
import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { delimiter, join } from 'node:path';

export const PLAYWRIGHT_CLI = createRequire(import.meta.url).resolve('@playwright/test/cli');

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

/** CHROMIUM_PATH, else a Chromium on PATH, else Playwright's own, installed if need be. */
export function findChromium(): string {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found =
    process.env.CHROMIUM_PATH ||
    NAMES.flatMap((name) => folders.map((folder) => join(folder, name))).find(existsSync);
  if (found) return found;
  if (!existsSync(chromium.executablePath())) {
    execFileSync(process.execPath, [PLAYWRIGHT_CLI, 'install', '--no-shell', 'chromium'], {
      stdio: ['ignore', 2, 2],
    });
  }
  return chromium.executablePath();
}
