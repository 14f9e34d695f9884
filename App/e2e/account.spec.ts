import type { Page } from '@playwright/test';
import {
  button,
  expect,
  field,
  fillRegistration,
  firstSync,
  goHome,
  heading,
  inspect,
  newUser,
  openSettings,
  passAlarmStep,
  seedCaregiver,
  seedPatient,
  signIn,
  test,
  text,
} from './support';

const API = /\/(auth|sync|settings|shares|alarms|alerts)\b/;

async function signOut(page: Page) {
  await openSettings(page);
  await button(page, 'Sign out').click();
  await button(page.getByRole('dialog'), 'Sign out').click();
}

test('Acceptance 1: registration cannot proceed until the notice is ticked', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Create account').click();
  for (const point of [
    /no medical diagnosis/,
    /qualified/,
    /Stop using insulin/,
    /own responsibility/,
  ]) {
    await expect(text(page, point)).toBeVisible();
  }
  await button(page, 'Continue').click();
  await expect(page.getByRole('alert')).toHaveText('Tick the box to continue.');
  await expect(heading(page, 'Choose your role')).toBeHidden();

  await page.getByRole('checkbox').press('Space');
  await button(page, 'Continue').click();
  await expect(heading(page, 'Choose your role')).toBeVisible();
});

test('registration names each wrong field, keeps what was typed, and leads to Pairing', async ({
  page,
}) => {
  const user = newUser('patient');
  await fillRegistration(page, { ...user, name: ' ', email: 'patient', password: 'short' });
  await button(page, 'Create account').click();
  await expect(page.getByRole('alert')).toHaveText([/name/, /e-mail address/, /8 characters/]);
  await expect(field(page, 'Name')).toBeFocused();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await expect(field(page, 'Password')).toHaveValue('short');

  await field(page, 'Name').fill(user.name);
  await field(page, 'E-mail').fill(` ${user.email.toUpperCase()} `);
  await field(page, 'Password').fill(user.password);
  await button(page, 'Create account').click();
  await passAlarmStep(page);
  await expect(button(page, 'Not now')).toBeVisible();
  await openSettings(page);
  await expect(text(page, user.email)).toBeVisible();
});

test('S4: sign-out warns first, and sign-in says why it is refused', async ({ page }) => {
  const user = await seedPatient(page, { devices: [], therapy: false });
  await openSettings(page);
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText(/keeps delivering.*Alarms stop/);
  await button(page, 'Stay signed in').click();
  await signOut(page);

  await signIn(page, { ...user, password: 'another password' });
  await expect(page.getByRole('alert')).toContainText(/password/i);
  await expect(field(page, 'E-mail')).toHaveValue(user.email);

  await page.route(API, (route) => route.abort());
  await field(page, 'Password').fill(user.password);
  await field(page, 'Password').press('Enter');
  await expect(page.getByRole('alert')).toContainText(/server/i);

  await page.unroute(API);
  await button(page, 'Sign in').click();
  await passAlarmStep(page);
  await goHome(page);
  await expect(heading(page, 'Home')).toBeVisible();
});

test('a signed-in app starts without the server, and says when it last synced', async ({
  page,
}) => {
  await seedPatient(page, { devices: [], therapy: false });
  await firstSync(page);
  // The route stays, since removing it can leave a request that it holds unanswered.
  let isDown = true;
  await page.route(API, (route) => (isDown ? route.abort() : route.continue()));
  await page.reload();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(text(page, /^Offline – last sync \d\d:\d\d/)).toBeVisible();

  isDown = false;
  await page.evaluate(() => window.dispatchEvent(new Event('online')));
  await expect(text(page, /^Offline/)).toBeHidden();
});

test('a second tab starts no engine until the first is closed', async ({ page, context }) => {
  await seedCaregiver(page);
  const second = await context.newPage();
  const calls: string[] = [];
  second.on('request', (request) => API.test(request.url()) && calls.push(request.url()));
  await second.goto('/');
  await expect(text(second, /another tab.*private window/)).toBeVisible();
  expect(calls).toEqual([]);
  await inspect(second, 'second-tab');

  await page.close();
  await button(second, 'Try again').click();
  await expect(heading(second, 'Home')).toBeVisible();
});

test('the account’s name and password can be changed, and the account deleted', async ({
  page,
  newPhone,
}) => {
  const user = await seedPatient(page, { devices: ['sensor'], days: 2 });
  const caregiver = await newPhone();
  await seedCaregiver(caregiver, [user]);
  const second = await newPhone();
  await second.goto('/');
  await signIn(second, user);
  await passAlarmStep(second);
  await openSettings(second);
  await openSettings(page, 'Account');
  await inspect(page, 'account');
  await field(page, 'Name').fill('Renamed patient');
  await button(page, 'Save name').click();
  await expect(text(caregiver, /Renamed patient/).first()).toBeVisible();
  await expect(text(second, 'Renamed patient')).toBeVisible();

  await field(page, 'Current password').fill('not the password');
  await field(page, 'New password').fill('a new password');
  await button(page, 'Change password').click();
  await expect(page.getByRole('alert')).toHaveText('The password is wrong.');
  await field(page, 'Current password').fill(user.password);
  await button(page, 'Change password').click();
  await expect(text(page, 'Password changed')).toBeVisible();

  await button(page, 'Delete account').click();
  await field(page, 'Password').fill('a new password');
  await button(page, 'Delete for good').click();
  await expect(text(caregiver, 'Renamed patient: account deleted').first()).toBeVisible();
  await signIn(page, { ...user, password: 'a new password' });
  await expect(page.getByRole('alert')).toContainText(/password is wrong/);
  await second.reload();
  await expect(text(second, 'Your account was deleted')).toBeVisible();
  await inspect(second, 'account-deleted');
  for (const phone of [page, second]) {
    expect(await phone.evaluate(() => Object.keys(localStorage).join())).not.toContain(user.id);
  }
});
