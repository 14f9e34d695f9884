import type { Page } from '@playwright/test';
import {
  activateProgram,
  bolusState,
  button,
  enterBolus,
  expect,
  field,
  fillRegistration,
  goHome,
  heading,
  inspect,
  newUser,
  openSettings,
  openSimulator,
  openTab,
  pairDevices,
  passAlarmStep,
  registerCaregiver,
  sendReading,
  test,
  text,
} from './support';

const dialog = (page: Page) => page.getByRole('dialog');

async function onboarding(page: Page) {
  await page.context().clearPermissions();
  await page.goto('/');
  await expect(button(page, 'Sign in')).toBeVisible();
  await inspect(page, 'welcome');
  await button(page, 'Sign in').click();
  await button(page, 'Sign in').click();
  await inspect(page, 'sign-in');
  await button(page, 'Back').click();
  await button(page, 'Create account').click();
  await inspect(page, 'notice');
  await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await inspect(page, 'role');
  await fillRegistration(page, newUser('patient', { name: 'Test patient with a very long name' }));
  await inspect(page, 'account');
  await button(page, 'Create account').click();
  await expect(heading(page, 'Alarms')).toBeVisible();
  await inspect(page, 'alarm-permission');
  await passAlarmStep(page);
  await page.context().grantPermissions(['notifications']);
}

async function patchSetUp(page: Page) {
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
}

async function dosing(page: Page) {
  await sendReading(page, 124);
  await inspect(page, 'home');
  await button(page, 'Temp Basal').click();
  await inspect(page, 'temp-basal');
  await goHome(page);
  await enterBolus(page, { carbs: '45', dose: '10.00' });
  await inspect(page, 'bolus');
  await button(page, 'Review bolus').click();
  await inspect(page, 'bolus-review');
  await button(page, /^Deliver /).click();
  await inspect(page, 'bolus-second-confirmation');
  await button(page, /^Yes, deliver /).click();
  await expect(bolusState(page)).toHaveText(/Delivering/);
  await inspect(page, 'bolus-progress');
  await goHome(page);
  await inspect(page, 'home-delivering');
}

async function sheetsAndTabs(page: Page) {
  await openSimulator(page);
  await inspect(page, 'simulator');
  await button(dialog(page), 'Close').click();
  await button(page, 'Enter glucose').click();
  await inspect(page, 'manual-glucose');
  await button(dialog(page), 'Close').click();
  await button(page, 'Log').click();
  await inspect(page, 'log');
  await button(dialog(page), 'Close').click();
  await openTab(page, 'Trends');
  await inspect(page, 'trends');
  await page.getByRole('radio', { name: 'Period' }).click();
  await inspect(page, 'trends-period');
  await openTab(page, 'History');
  await inspect(page, 'history');
  await button(page, /Bolus/).first().click();
  await inspect(page, 'event');
  await button(dialog(page), 'Close').click();
}

async function settings(page: Page) {
  await openSettings(page);
  await inspect(page, 'settings');
  await button(page, 'Sign out').click();
  await inspect(page, 'sign-out');
  await button(page, 'Stay signed in').click();
  await button(page, /^Alarm readiness/).click();
  await inspect(page, 'readiness');
}

async function sharingAndAlarm(patient: Page, caregiver: Page) {
  const { email } = await registerCaregiver(caregiver, { unit: 'mmol/L' });
  await inspect(caregiver, 'caregiver-alone');
  await openSettings(patient, 'Sharing');
  await field(patient, 'Caregiver’s e-mail').fill(email);
  await button(patient, 'Create invite code').click();
  const code = await text(patient, /^\d{3} ?\d{3}$/).innerText();
  await inspect(patient, 'sharing');
  await field(caregiver, 'Enter invite code').fill(code);
  await button(caregiver, 'Link patient').click();
  await expect(text(caregiver, 'Read-only')).toBeVisible();
  await inspect(caregiver, 'caregiver-history');
  await goHome(caregiver);

  await goHome(patient);
  await sendReading(patient, 50);
  await expect(patient.getByRole('alertdialog')).toBeVisible();
  await inspect(patient, 'takeover');
  await button(patient, /^Acknowledge/).click();
  await button(patient, /^Alerts/).click();
  await inspect(patient, 'alerts');

  await button(caregiver.getByRole('alertdialog'), /seen/i).click();
  await expect(caregiver.getByRole('alertdialog')).toBeHidden();
  await inspect(caregiver, 'caregiver-home');
  await button(caregiver, /^Watch screen/).click();
  await inspect(caregiver, 'watch');
}

test('every screen passes axe in light and dark, and fits 320 px at 200% text', async ({
  page,
  newPhone,
}) => {
  test.slow();
  await onboarding(page);
  await patchSetUp(page);
  await dosing(page);
  await sheetsAndTabs(page);
  await settings(page);
  await sharingAndAlarm(page, await newPhone());
});
