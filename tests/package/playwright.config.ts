import { defineConfig } from '@playwright/test';
import base from '../../playwright.config';

/** The package as its users get it. An install from git takes minutes, since it builds everything. */
export default defineConfig({
  ...base,
  testDir: '.',
  globalSetup: undefined,
  outputDir: '../../test-results/package',
  timeout: 15 * 60_000,
});
