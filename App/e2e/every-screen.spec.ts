import type { Page } from '@playwright/test';
import {
  activateProgram,
  button,
  expect,
  field,
  fillRegistration,
  heading,
  inspect,
  newUser,
  openSettings,
  openSimulator,
  openTab,
  pairDevices,
  passAlarmStep,
  seedPatient,
  test,
} from './support';
import { invite, mealBolus, withReadings } from './support/alarms';

// `inspect` holds each screen to axe in light and dark, and to 320 px at 200% text. Home, Bolus, the
// alarms, the caregiver's screens and a patch change are inspected in their own specs.

const closeSheet = (page: Page) => button(page.getByRole('dialog'), 'Close').click();

test('the screens before an account', async ({ page }) => {
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'welcome');
  await button(page, 'Sign in').click();
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in');
  await button(page, 'Back').click();
  await button(page, 'Create account').click();
  await button(page, 'Continue').click();
  await inspect(page, 'notice');
  await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await inspect(page, 'role');
});

test('a new patient’s way from the account to a running basal', async ({ page }) => {
  await fillRegistration(page, newUser('patient', { name: 'Test patient with a very long name' }));
  await inspect(page, 'account');
  await button(page, 'Create account').click();
  await passAlarmStep(page);
  await inspect(page, 'pairing');
  await pairDevices(page);
  await inspect(page, 'paired');
  await button(page, 'Continue').click();
  await button(page, 'Fill example settings').click();
  await inspect(page, 'therapy');
  await button(page, 'Save settings').click();
  await button(page, 'New program').click();
  await button(page, 'Fill example program').click();
  await inspect(page, 'basal-program');
  await button(page, 'Save program').click();
  await inspect(page, 'basal-programs');
  await activateProgram(page, 'Example');
  await expect(heading(page, 'Home')).toBeVisible();
});

test('an empty Home, its sheets and Temp basal', async ({ page }) => {
  await seedPatient(page, { devices: ['patch'] });
  await inspect(page, 'home-empty');
  await openSimulator(page);
  await inspect(page, 'simulator');
  await closeSheet(page);
  await button(page, 'Enter glucose').click();
  await expect(field(page, 'Blood glucose')).toBeVisible();
  await inspect(page, 'manual-glucose');
  await closeSheet(page);
  await button(page, 'Log').click();
  await inspect(page, 'log');
  await closeSheet(page);
  await button(page, 'Temp Basal').click();
  await inspect(page, 'temp-basal');
});

test('Trends and History', async ({ page }) => {
  await seedPatient(page, { days: 3, ...withReadings([124], { 0: mealBolus('20', '2.00') }) });
  await openTab(page, 'Trends');
  await inspect(page, 'trends');
  await page.getByRole('radio', { name: 'Period' }).click();
  await inspect(page, 'trends-period');
  await openTab(page, 'History');
  await inspect(page, 'history');
  await button(page, /Bolus/).first().click();
  await inspect(page, 'event');
});

test('Settings, Alarm readiness and Sharing', async ({ page }) => {
  await seedPatient(page);
  await openSettings(page);
  await inspect(page, 'settings');
  await button(page, 'Sign out').click();
  await inspect(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  await button(page, /^Alarm readiness/).click();
  await inspect(page, 'readiness');
  await invite(page, newUser('caregiver').email);
  await inspect(page, 'sharing');
});
