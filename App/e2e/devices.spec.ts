import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  expectFits,
  field,
  goHome,
  heading,
  newUser,
  offers,
  openSettings,
  openSimulator,
  pairDevices,
  register,
  screenshots,
  sendReading,
  setFault,
  signIn,
  test,
  text,
  useLargeText,
} from './support';

async function pairedSerial(page: Page, kind: string) {
  return /SIM-\w+/.exec(await page.getByTestId(`paired-${kind}`).innerText())![0];
}

async function check(page: Page, name: string) {
  await screenshots(page, name);
  await expectAccessible(page, name);
  await expectFits(page, name);
}

test('Pairing explains first, says why Bluetooth is needed, and then pairs', async ({ page }) => {
  await register(page, newUser('patient'));
  await expect(text(page, 'for use only with its matching patch')).toBeVisible();
  await expect(offers(page, 'patch')).toHaveCount(0);
  await check(page, 'pairing-intro');

  await setFault(page, 'Bluetooth denied');
  await button(page, 'Find devices').click();
  await expect(text(page, 'Bluetooth permission is needed')).toBeVisible();
  await expect(button(page, 'Open system settings')).toBeVisible();
  await check(page, 'pairing-denied');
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
  await check(page, 'pairing-found');

  await pairDevices(page, ['patch', 'sensor', 'meter']);
  await expect(offers(page, 'patch')).toHaveCount(0);
  await check(page, 'pairing-paired');
  await openSimulator(page);
  await check(page, 'simulator');
  await button(page, 'Close').click();
  await button(page, 'Continue').click();
  await expect(button(page, 'Save settings')).toBeVisible();
});

test('D6: a patch that does not answer its stop must be off the body first', async ({ page }) => {
  await page.clock.install();
  await register(page, newUser('patient'));
  await pairDevices(page, ['patch']);
  const first = await pairedSerial(page, 'patch');
  await button(page, 'Replace patch').click();
  await screenshots(page, 'pairing-replace');
  await button(page, 'Stop and replace').click();
  await expect(text(page, `${first} has stopped`)).toBeVisible();

  await pairDevices(page, ['patch']);
  const second = await pairedSerial(page, 'patch');
  await setFault(page, 'Patch out of range');
  await button(page, 'Remove patch').click();
  await button(page, 'Stop and remove').click();
  await expect(text(page, 'Stopping the patch')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expect(text(page, `${second} may still be delivering insulin`)).toBeVisible();
  await expect(offers(page, 'patch')).toHaveCount(0);
  await check(page, 'pairing-off-body');
  await button(page, 'It is off my body').click();
  await expect(offers(page, 'patch')).toHaveCount(1);
});

test('D11: on a new phone the patch is bound elsewhere', async ({ page, newPhone }) => {
  const user = await register(page, newUser('patient'));
  const pushed = page.waitForResponse(
    (response) => response.request().postData()?.includes('"kind":"patch"') ?? false,
  );
  await pairDevices(page, ['patch']);
  const serial = await pairedSerial(page, 'patch');
  await pushed;

  const other = await newPhone();
  await other.goto('/');
  await signIn(other, user);
  await button(other, 'Find devices').click();
  await expect(text(other, `${serial} is bound to another phone`)).toBeVisible();
  await expect(offers(other, 'patch')).toHaveCount(0);
  await screenshots(other, 'pairing-elsewhere');
  await button(other, 'Replace patch').click();
  await button(other, 'Replace it').click();
  await button(other, 'It is off my body').click();
  await pairDevices(other, ['patch']);
});

test('a sensor is replaced, is found again after a reload, and is removed', async ({ page }) => {
  await register(page, newUser('patient'));
  await pairDevices(page, ['sensor']);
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
  await register(page, newUser('patient', { unit: 'mmol/L' }));
  await pairDevices(page, ['sensor', 'meter']);
  await button(page, 'Continue').click();
  await sendReading(page, 180);
  await expect(text(page, /^10\.0$/)).toBeVisible();
  await sendReading(page, 81, 'meter');
  await expect(text(page, /^4\.5$/)).toBeVisible();
});

test('manual glucose keeps a refused value, and shows a saved one', async ({ page }) => {
  await register(page, newUser('patient', { unit: 'mmol/L' }));
  await goHome(page);
  await button(page, 'Enter glucose').click();
  await field(page, 'Blood glucose').fill('120');
  await button(page, 'Save reading').click();
  await expect(text(page, 'Enter 1.1 to 33.3 mmol/L.')).toBeVisible();
  await expect(field(page, 'Blood glucose')).toHaveValue('120');
  await check(page, 'manual-glucose');
  await field(page, 'Blood glucose').fill(' 6,7');
  await button(page, 'Save reading').click();
  await expect(text(page, /^6\.7$/)).toBeVisible();
});

test('Pairing and the simulator panel fit a small phone with large text', async ({ page }) => {
  await useLargeText(page);
  await register(page, newUser('patient'));
  await pairDevices(page, ['patch']);
  await screenshots(page, 'pairing-large');
  await expectFits(page);
  await openSimulator(page);
  await check(page, 'simulator-large');
});
