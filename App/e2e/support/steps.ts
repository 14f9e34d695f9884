import { expect, type Locator, type Page } from '@playwright/test';
import { randomUUID } from 'node:crypto';

/** How MMKV names this app's keys in a browser. */
export const KEY_PREFIX = 'companion\\';

export interface TestUser {
  role: 'patient' | 'caregiver';
  name: string;
  email: string;
  password: string;
  unit: 'mg/dL' | 'mmol/L';
}

// Screens beneath the top one stay in the page, so things are found by role, which skips them.
export const button = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('button', { name, exact: true });
export const field = (within: Page | Locator, name: string) =>
  within.getByRole('textbox', { name, exact: true });
export const heading = (within: Page | Locator, name: string | RegExp) =>
  within.getByRole('heading', { name, exact: true });
export const text = (within: Page | Locator, words: string | RegExp) =>
  within.getByText(words).filter({ visible: true });

export function newUser(role: TestUser['role'], changes: Partial<TestUser> = {}): TestUser {
  const email = `${role}-${randomUUID().slice(0, 8)}@example.com`;
  return {
    role,
    name: `Test ${role}`,
    email,
    password: 'test password',
    unit: 'mg/dL',
    ...changes,
  };
}

/** From a new install to the filled-in last step of registration. */
export async function fillRegistration(page: Page, user: TestUser) {
  await page.goto('/');
  await button(page, 'Create account').click();
  await page.getByRole('checkbox').click();
  await button(page, 'Continue').click();
  await button(page, user.role === 'patient' ? /^Patient/ : /^Caregiver/).click();
  await field(page, 'Name').fill(user.name);
  await field(page, 'E-mail').fill(user.email);
  await field(page, 'Password').fill(user.password);
  await page.getByRole('radio', { name: user.unit }).click();
}

/** The step passes by itself when there is nothing to ask, as under the default permissions here. */
export async function passAlarmStep(page: Page) {
  if ((await page.evaluate(() => Notification.permission)) === 'default') {
    await expect(heading(page, 'Alarms')).toBeVisible();
    await button(page, 'Not now').click();
  }
  await expect(heading(page, /^(Pairing|Home)$/)).toBeVisible();
}

/** Ends on Pairing for a patient, and on Home for a caregiver. */
export async function register(page: Page, user: TestUser) {
  await fillRegistration(page, user);
  await button(page, 'Create account').click();
  await passAlarmStep(page);
  return user;
}

/** Ends on Home, with nothing paired and no settings. */
export async function registerPatient(page: Page, changes?: Partial<TestUser>) {
  const user = await register(page, newUser('patient', changes));
  await goHome(page);
  return user;
}

/** From Welcome. */
export async function signIn(
  page: Page,
  { email, password }: Pick<TestUser, 'email' | 'password'>,
) {
  await button(page, 'Sign in').click();
  await field(page, 'E-mail').fill(email);
  await field(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** Goes back as far as the tabs, then opens one. */
export async function openTab(page: Page, name: 'Home' | 'Trends' | 'History') {
  const tab = page.getByRole('tab', { name });
  const back = button(page, 'Back');
  await expect(tab.or(back)).toBeVisible();
  while (!(await tab.isVisible())) {
    await back.click();
    await expect(tab.or(back)).toBeVisible();
  }
  await tab.click();
}

/** Home shows before the first sync has ended, and its last request is not its end. */
export const firstSync = (page: Page) =>
  page.waitForFunction(() => Object.values(localStorage).join().includes('lastSyncAtMs'));

export const goHome = (page: Page) => openTab(page, 'Home');

/** Opens Settings and, if named, one of its rows. */
export async function openSettings(page: Page, row?: string) {
  await goHome(page);
  await button(page, 'Settings').click();
  if (row) await button(page, new RegExp(`^${row}`)).click();
}

/** On the therapy screen: target 70–180, ratio 10, sensitivity 50, 4 h, at most 10 U and 3 U/h. */
export async function saveExampleSettings(page: Page) {
  await button(page, 'Fill example settings').click();
  await button(page, 'Save settings').click();
}
