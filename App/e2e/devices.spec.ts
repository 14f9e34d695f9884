import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectFits,
  field,
  heading,
  inspect,
  newUser,
  offers,
  openSettings,
  openSimulator,
  pairDevices,
  register,
  screenshots,
  secondPhoneAfterPatch,
  seedPatient,
  sendReading,
  setFault,
  test,
  text,
  useLargeText,
} from './support';

async function pairedSerial(page: Page, kind: string) {
  return /SIM-\w+/.exec(await page.getByTestId(`paired-${kind}`).innerText())![0];
}

test('Pairing explains first, says why Bluetooth is needed, and then pairs', async ({ page }) => {
  await register(page, newUser('patient'));
  await expect(text(page, 'only with its matching patch')).toBeVisible();
  await expect(offers(page, 'patch')).toHaveCount(0);
  await inspect(page, 'pairing-intro');

  await setFault(page, 'Bluetooth denied');
  await button(page, 'Find devices').click();
  await expect(text(page, 'Bluetooth permission is needed')).toBeVisible();
  await expect(button(page, 'Open settings')).toBeVisible();
  await inspect(page, 'pairing-denied');
  await setFault(page, 'Bluetooth off');
  await expect(text(page, 'Bluetooth is off')).toBeVisible();
  await setFault(page, 'Bluetooth unsupported');
  await expect(text(page, 'no Bluetooth Low Energy')).toBeVisible();
  await expect(button(page, 'Not now')).toBeVisible();
  await setFault(page, 'Bluetooth unsupported', false);

  await expect(offers(page, 'patch')).toContainText(/SIM-P\d+.*signal, -\d+\sdBm/);
  await setFault(page, 'Second patch nearby');
  await expect(offers(page, 'patch')).toHaveCount(2);
  await expect(text(page, 'More than one patch is nearby')).toBeVisible();
  await inspect(page, 'pairing-found');

  await pairDevices(page, ['patch', 'sensor', 'meter']);
  await expect(offers(page, 'patch')).toHaveCount(0);
  await inspect(page, 'pairing-paired');
  await openSimulator(page);
  await inspect(page, 'simulator');
  await button(page, 'Close').click();
  await button(page, 'Continue').click();
  await expect(button(page, 'Save settings')).toBeVisible();
});

test('D6: no patch is offered while the old one may still be on the body', async ({ page }) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'] });
  await setFault(page, 'Patch out of range');
  await openSettings(page, 'Devices');
  await button(page, 'Change patch').click();
  await button(page, 'Stop and remove').click();
  await button(page, 'Stop patch').click();
  await page.clock.fastForward(11_000);
  await expect(text(page, 'may still be delivering insulin')).toBeVisible();
  await expect(offers(page, 'patch')).toHaveCount(0);
  await button(page, 'It is off my body').click();
  await expect(offers(page, 'patch')).toHaveCount(1);
});

test('D11, D15: on a new phone the patch is bound elsewhere, and pairing asks first', async ({
  page,
  newPhone,
}) => {
  const other = await secondPhoneAfterPatch(page, newPhone);
  await button(other, 'Find devices').click();
  await expect(text(other, 'Not paired with this phone')).toBeVisible();
  await expect(offers(other, 'patch')).toHaveCount(0);
  await expect(text(other, 'Pair here only to dose from here')).toBeVisible();
  await inspect(other, 'pairing-viewer');
  await offers(other, 'sensor').click();
  await expect(other.getByRole('dialog')).toContainText('Make this your dosing phone?');
  await inspect(other, 'pairing-asks');
  await button(other, 'Keep the other phone').click();
  await button(other, 'Change patch').click();
  await button(other, 'Remove old patch').click();
  await expect(other.getByRole('dialog')).toContainText('This becomes your dosing phone.');
  await inspect(other, 'removing-asks');
  await button(other, 'Remove it').click();
  await button(other, 'It is off my body').click();
  await openSettings(page, 'Devices');
  await expect(heading(page, 'Devices')).toBeVisible();
  await expect(text(page, 'Pair a patch or sensor to make it the dosing phone')).toBeVisible();
  await inspect(page, 'devices-former');
});

test('a sensor is replaced, is found again after a reload, and is removed', async ({ page }) => {
  await seedPatient(page, { devices: ['sensor'] });
  await openSettings(page, 'Devices');
  const first = await pairedSerial(page, 'sensor');
  await button(page, 'Replace sensor').click();
  await offers(page, 'sensor').click();
  await expect(page.getByTestId('paired-sensor')).not.toContainText(first);

  await page.reload();
  await openSettings(page, 'Devices');
  await expect(page.getByTestId('paired-sensor')).toContainText('Connected');
  await button(page, 'Remove sensor').click();
  await expect(text(page, 'for you and your caregivers')).toBeVisible();
  await button(page.getByRole('dialog'), 'Remove sensor').click();
  await expect(page.getByTestId('paired-sensor')).toHaveCount(0);
  await button(page, 'Not now').click();
  await expect(heading(page, 'Settings')).toBeVisible();
});

test('Acceptance 10: in mmol/L a reading of 180 mg/dL shows as 10.0', async ({ page }) => {
  await seedPatient(page, { unit: 'mmol/L', devices: ['sensor', 'meter'] });
  await sendReading(page, 180);
  await expect(page.getByTestId('glucose-value')).toHaveText('10.0');
  await sendReading(page, 81, 'meter');
  await expect(page.getByTestId('glucose-value')).toHaveText('4.5');
  await sendReading(page, 150, 'sensor', 'Calibrate');
  await expect(text(page, /calibrat/i).first()).toBeVisible();
});

test('A1: the panel’s ketone test is not glucose, and a meter that waits is asked', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['meter'] });
  await sendReading(page, 120, 'meter');
  await button(await openSimulator(page), 'Test ketones').click();
  await button(page, 'Close').click();
  await expect(page.getByTestId('glucose-value')).toHaveText('120');
  await setFault(page, 'Sends only when asked');
  await sendReading(page, 141, 'meter');
  await page.clock.fastForward(31_000);
  await expect(page.getByTestId('glucose-value')).toHaveText('141');
  await expect(page.getByRole('alertdialog')).toHaveCount(0);
});

test('manual glucose keeps a refused value, and shows a saved one', async ({ page }) => {
  await seedPatient(page, { unit: 'mmol/L', devices: [] });
  await button(page, 'Enter glucose').click();
  await field(page, 'Blood glucose').fill('120');
  await button(page, 'Save reading').click();
  await expect(text(page, 'Enter 1.1 to 33.3 mmol/L.')).toBeVisible();
  await expect(field(page, 'Blood glucose')).toHaveValue('120');
  await inspect(page, 'manual-glucose');
  await field(page, 'Blood glucose').fill(' 6,7');
  await button(page, 'Save reading').click();
  await expect(page.getByTestId('glucose-value')).toHaveText('6.7');
});

test('Pairing and the simulator panel fit a small phone with large text', async ({ page }) => {
  await useLargeText(page);
  await register(page, newUser('patient'));
  await pairDevices(page, ['patch']);
  await screenshots(page, 'pairing-large');
  await expectFits(page);
  await openSimulator(page);
  await inspect(page, 'simulator-large');
});
