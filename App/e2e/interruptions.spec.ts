import type { Page } from '@playwright/test';
import {
  bolusState,
  button,
  expect,
  field,
  giveBolus,
  goHome,
  inspect,
  openSettings,
  passAlarmStep,
  readLedger,
  saveExampleSettings,
  screenshots,
  seedPatient,
  sendBolus,
  sendReading,
  signIn,
  test,
  text,
} from './support';

/** Ends this phone's sign-in on the server, and has the phone find out. */
async function endSignIn(page: Page) {
  const stored = await page.evaluate(() => localStorage.getItem('companion-tokens'));
  const refreshToken = /"refreshToken":"([^"]+)"/.exec(stored!)![1];
  const refused = page.waitForResponse(
    (reply) => reply.url().endsWith('/auth/refresh') && reply.status() === 401,
  );
  await expect(await page.request.post('/auth/logout', { data: { refreshToken } })).toBeOK();
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await refused;
}

test('S5: a running bolus holds back sign-out and sign-in, and dosing and alarms continue offline', async ({
  page,
}) => {
  const user = await seedPatient(page);
  const signIn = page.getByRole('dialog', { name: 'Sign in' });
  await sendBolus(page, { dose: '5' });
  await expect(bolusState(page)).toHaveText(/Delivering/);

  await openSettings(page);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('A bolus is running');
  await button(page, 'Stay signed in').click();
  await goHome(page);

  await endSignIn(page);
  await expect(text(page, 'You are not signed in')).toBeVisible();
  await expect(signIn).toBeHidden();
  await button(page, 'Cancel bolus').click();
  await expect(signIn).toBeVisible();
  await inspect(page, 'sign-in-ended');
  await button(signIn, 'Continue offline').click();
  await screenshots(page, 'continued-offline');

  const before = await readLedger(page);
  await giveBolus(page, { dose: '0.5' });
  expect((await readLedger(page)).bolusU).toBeCloseTo(before.bolusU + 0.5);

  await sendReading(page, 50);
  await expect(page.getByRole('alertdialog')).toBeVisible();
  await button(page, /^Acknowledge/).click();

  // The low has Home's one card, so this is a line that opens.
  await button(page, 'You are not signed in').click();
  await button(page, 'Sign in').click();
  await expect(field(signIn, 'E-mail')).toHaveValue(user.email);
  await field(signIn, 'Password').fill(user.password);
  await button(signIn, 'Sign in').click();
  await expect(signIn).toBeHidden();
  await expect(text(page, 'You are not signed in')).toBeHidden();
});

test('a warning covers a sheet and its dialog, and typed text outlasts it', async ({ page }) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'], therapy: false });
  await button(page, 'Log').click();
  await field(page, 'Carbs').fill('45');
  await page.keyboard.press('Escape');
  await expect(button(page, 'Keep editing')).toBeVisible();

  // Half an hour with a patch and no basal program raises a warning.
  await page.clock.fastForward('31:00');
  const warning = page.getByRole('alertdialog');
  await expect(warning).toContainText(/basal/i);
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.keyboard.press('Escape');
  await button(warning, /^Acknowledge/).click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Carbs')).toHaveValue('45');
});

test('S6: a phone that cannot save says so, and keeps what was typed', async ({ page }) => {
  await seedPatient(page, { devices: [], therapy: false });
  await openSettings(page, 'Therapy settings');
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('Full', 'QuotaExceededError');
    };
  });
  await saveExampleSettings(page);
  await expect(page.getByRole('alert')).toContainText(/sav/);
  await expect(field(page, 'Carb ratio')).toHaveValue('10');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await goHome(page);
  await expect(text(page, 'This phone could not save')).toBeVisible();
});

test('D7: a screen that breaks during a bolus still offers Cancel', async ({
  page,
  pageErrors,
}) => {
  await seedPatient(page, { devices: ['patch'] });
  await sendBolus(page, { dose: '5' });
  await expect(bolusState(page)).toHaveText(/Delivering/);
  await goHome(page);

  // Settings cannot be drawn without this value of the example settings.
  await page.evaluate(() => {
    const { toFixed } = Number.prototype;
    Number.prototype.toFixed = function (this: number, digits) {
      if (Number(this) === 180) throw new Error('Broken on purpose');
      return toFixed.call(this, digits);
    };
  });
  await button(page, 'Settings').click();
  await expect(text(page, 'This screen could not be shown')).toBeVisible();
  await screenshots(page, 'broken');
  await button(page, 'Cancel bolus').click();
  await expect(button(page, 'Cancel bolus')).toBeHidden();
  await button(page, 'Back').click();
  await expect(text(page, /Cancelled/).first()).toBeVisible();
  expect(pageErrors.splice(0).filter((error) => !error.includes('on purpose'))).toEqual([]);
});

test('D16: a viewer whose sign-in has ended is not told that it can dose or alarm', async ({
  page,
  newPhone,
}) => {
  const user = await seedPatient(await newPhone());
  await page.goto('/');
  await signIn(page, user);
  await passAlarmStep(page);
  await goHome(page);
  await expect(text(page, 'From your dosing phone')).toBeVisible();
  await endSignIn(page);
  await button(page, 'Continue offline').click();
  await expect(page.getByTestId('signed-out')).toContainText('This phone shows nothing new');
});
