import { expect, type Page } from '@playwright/test';
import { pairDevices, setFast } from './simulator';
import { button, field, heading, newUser, register, saveExampleSettings } from './steps';

interface Meal {
  carbs?: string;
  glucose?: string;
  dose?: string;
}

/** The headline of the progress screen. */
export const bolusState = (page: Page) => page.getByTestId('bolus-state').filter({ visible: true });

/** On Basal programs, where it ends. Rates are keyed by their start, such as `{'00:00': '0.8'}`. */
export async function createProgram(page: Page, name: string, rates: Record<string, string>) {
  await button(page, 'New program').click();
  await field(page, 'Name').fill(name);
  for (const [start, rate] of Object.entries(rates)) {
    if (start !== '00:00') {
      await button(page, 'Add segment').click();
      await button(page, start).click();
    }
    await field(page, `Rate from ${start}`).fill(rate);
  }
  await button(page, 'Save program').click();
}

/** On Basal programs. Straight after pairing, it ends on Home. */
export async function activateProgram(page: Page, name: string) {
  await button(page, `Activate ${name}`).click();
  await button(page, 'Start program').click();
  await expect(page.locator(`[aria-label="Activate ${name}"]`)).toHaveCount(0);
}

/** From Pairing to Home, with the example settings and a flat program of 0.80 U/h named Everyday. */
async function setUpPatch(page: Page, kinds?: Parameters<typeof pairDevices>[1]) {
  await pairDevices(page, kinds);
  await button(page, 'Continue').click();
  await saveExampleSettings(page);
  await createProgram(page, 'Everyday', { '00:00': '0.8' });
  await activateProgram(page, 'Everyday');
  await expect(heading(page, 'Home')).toBeVisible();
}

/** A new patient on Home, able to bolus. */
export async function patientWithPatch(page: Page, kinds?: Parameters<typeof pairDevices>[1]) {
  const user = await register(page, newUser('patient'));
  await setUpPatch(page, kinds);
  return user;
}

/** From Home to the filled-in form. */
export async function enterBolus(page: Page, { carbs, glucose, dose }: Meal = {}) {
  await button(page, 'Bolus').click();
  if (carbs !== undefined) await field(page, 'Carbs (g)').fill(carbs);
  if (glucose !== undefined) await page.getByRole('textbox', { name: /^Glucose/ }).fill(glucose);
  if (dose !== undefined) await field(page, 'Dose').fill(dose);
}

/** From the form to the progress screen, through the second confirmation if there is one. */
export async function confirmBolus(page: Page) {
  await button(page, 'Review bolus').click();
  await button(page, /^Deliver /).click();
  const again = button(page, /^Yes, deliver /);
  await expect(bolusState(page).or(again)).toBeVisible();
  if (await again.isVisible()) await again.click();
  await expect(bolusState(page)).toBeVisible();
}

/** From Home to the progress screen. */
export async function sendBolus(page: Page, meal: Meal) {
  await enterBolus(page, meal);
  await confirmBolus(page);
}

/** From Home and back, with the whole dose delivered. It leaves fast delivery on. */
export async function giveBolus(page: Page, meal: Meal) {
  await setFast(page);
  await sendBolus(page, meal);
  await expect(bolusState(page)).toHaveText('Delivered', { timeout: 40_000 });
  await button(page, 'Done').click();
}
