import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';

/** Chromium takes one such list, so this replaces Playwright's own. */
const UNUSED_FEATURES = [
  // Each test opens a window, and these parts of it would each start a process.
  ...['InitialWebUI', 'PreloadTopChromeWebUI', 'WebUIReloadButton', 'LensOverlay', 'AimEnabled'],
  ...['WebUIOmniboxPopup', 'WebUIOmniboxAimPopup', 'WebUIOmniboxFullPopup'],
  'SpareRendererForSitePerProcess',
  // These call out to the network.
  ...['MediaRouter', 'NetworkTimeServiceQuerying', 'OptimizationHints', 'PreconnectToSearch'],
  // Playwright relies on these being off.
  ...['AvoidUnnecessaryBeforeUnloadCheckSync', 'DestroyProfileOnBrowserClose', 'PaintHolding'],
];

export default defineConfig({
  testDir: 'App/e2e',
  globalSetup: './App/e2e/support/server.ts',
  fullyParallel: true,
  forbidOnly: true,
  workers: Math.ceil(1.5 * availableParallelism()),
  timeout: 180_000,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    permissions: ['notifications'],
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [`--disable-features=${UNUSED_FEATURES.join()}`],
    },
  },
});
