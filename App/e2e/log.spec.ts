import type { SyncRecord } from '@companion/core';
import type { Page } from '@playwright/test';
import {
  button,
  doubleTap,
  enterBolus,
  expect,
  field,
  firstSync,
  goHome,
  heading,
  inspect,
  openTab,
  readLedger,
  screenshots,
  seedPatient,
  test,
} from './support';

const logSheet = (page: Page) => page.getByRole('dialog', { name: 'Log', exact: true });
const choose = (page: Page, name: string) => page.getByRole('radio', { name, exact: true }).click();
const historyRows = (page: Page, type: string) =>
  page.getByTestId('history-list').getByTestId(`event-${type}`).filter({ visible: true });

async function logCarbs(page: Page, grams: string) {
  await field(page, 'Carbs').fill(grams);
  await button(page, 'Save').click();
}

test('Acceptance 6: carbs logged offline are marked unsynced, and sync on reconnecting', async ({
  page,
  context,
}) => {
  const patient = await seedPatient(page, { devices: [], therapy: false });
  await firstSync(page);
  await context.setOffline(true);
  await button(page, 'Log').click();
  await logCarbs(page, '45');
  await expect(logSheet(page)).toBeHidden();
  await openTab(page, 'History');
  await expect(historyRows(page, 'carb')).toHaveText(/Not synced.*45 g/);
  await expect(page.getByRole('status').filter({ hasText: 'Offline' })).toHaveText(
    /^Offline – last sync \d\d?:\d\d/,
  );

  await context.setOffline(false);
  await expect(historyRows(page, 'carb')).not.toContainText('Not synced', { timeout: 30_000 });
  const { records } = await patient.send<{ records: [] }>('GET', '/sync/pull?since=');
  expect(records).toMatchObject([{ type: 'carb', data: { grams: 45 } }]);
});

test('the Log refuses bad input, keeps what was typed, and edits and deletes', async ({ page }) => {
  const patient = await seedPatient(page, { devices: [], therapy: false });
  const log = logSheet(page);
  await button(page, 'Log').click();
  for (const [typed, message] of [
    ['', 'Enter a number.'],
    ['301', 'Enter 0 to 300 g.'],
    ['-5', 'Use digits and at most one decimal mark.'],
    ['0.000001', 'Use at most two decimals.'],
  ] as const) {
    await logCarbs(page, typed);
    await expect(log.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Carbs')).toHaveValue(typed);
  }
  await log.getByLabel('Time').fill('2099-01-01T12:00');
  await logCarbs(page, ' 12,5 ');
  await expect(log.getByRole('alert')).toHaveText('Choose a time that is not in the future.');
  await inspect(page, 'log');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await log.getByLabel('Time').fill('2024-05-06T07:08');
  await doubleTap(button(page, 'Save'));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Home')).toBeVisible();

  await button(page, 'Log').click();
  await choose(page, 'Exercise');
  await field(page, 'Duration').fill('601');
  await button(page, 'Save').click();
  await expect(log.getByRole('alert')).toHaveText('Enter 1 to 600 minutes.');
  await field(page, 'Duration').fill('30');
  await choose(page, 'High');
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await button(page, 'Log').click();
  await expect(log.getByTestId('event-exercise')).toHaveText([/High intensity.*30 min/]);
  await log.getByTestId('event-exercise').click();
  await button(page, 'Edit').click();
  await field(page, 'Duration').fill('40');
  await button(page, 'Save').click();
  await button(page, 'Close').click();

  await openTab(page, 'History');
  await expect(historyRows(page, 'exercise')).toHaveText([/High intensity.*40 min/]);
  await expect(historyRows(page, 'carb')).toHaveText([/0?7:08.*12\.5 g/]);
  await historyRows(page, 'carb').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete entry').click();
  await expect(historyRows(page, 'carb')).toHaveCount(0);
  await page.reload();
  await openTab(page, 'History');
  await expect(historyRows(page, 'exercise')).toHaveCount(1);
  await expect(historyRows(page, 'carb')).toHaveCount(0);

  await test.step('an injection keeps the time that was read back', async () => {
    await openTab(page, 'Home');
    await button(page, 'Log').click();
    await choose(page, 'Injection');
    await field(page, 'Insulin injected').fill('6');
    await button(page, 'Review injection').click();
    await expect(page.getByTestId('injection-dose')).toBeVisible();
    const reviewedMs = Date.now();
    await button(page, 'Save 6.00 U').click();
    await expect(async () => {
      const { records } = await patient.send<{ records: SyncRecord[] }>('GET', '/sync/pull?since=');
      const injection = records.find((record) => record.type === 'injection');
      expect(Date.parse(injection!.data.takenAt)).toBeLessThanOrEqual(reviewedMs);
    }).toPass({ timeout: 15_000 });
  });

  await test.step('with no settings, its active insulin is a dash', async () => {
    await expect(page.getByTestId('active-insulin')).toHaveText('–Active insulinneeds settings');
  });
});

test('C14: an injection is logged, edited and deleted, each after a confirmation', async ({
  page,
}) => {
  await seedPatient(page, { devices: ['patch'] });
  const active = page.getByTestId('active-insulin');
  const openEntry = async () => {
    await button(page, 'Log').click();
    await logSheet(page).getByTestId('event-injection').click();
  };

  await button(page, 'Log').click();
  await field(page, 'Carbs').fill('45');
  await choose(page, 'Injection');
  await expect(field(page, 'Insulin injected')).toHaveValue('');
  await expect(logSheet(page)).toContainText('Don’t log long-acting insulin here.');
  await field(page, 'Insulin injected').fill('6');
  await inspect(page, 'injection');
  await doubleTap(button(page, 'Review injection'));
  await expect(page.getByTestId('injection-dose')).toHaveText('6.00');
  await expect(active).toContainText('0.00');
  await expect(button(page, 'Save 6.00 U')).toBeEnabled();
  await inspect(page, 'injection-confirm');
  await doubleTap(button(page, 'Save 6.00 U'));
  await expect(active).toContainText(/6\.00|5\.9\d/);

  await openEntry();
  await button(page, 'Edit').click();
  await field(page, 'Insulin injected').fill('4');
  await button(page, 'Review injection').click();
  await button(page, 'Save 4.00 U').click();
  await button(page, 'Close').click();
  await enterBolus(page);
  await expect(page.getByTestId('bolus-calculation')).toContainText(/injections− (4\.00|3\.9\d) U/);
  await goHome(page);

  await openEntry();
  await button(page, 'Delete').click();
  await screenshots(page, 'injection-delete');
  await button(page, 'Delete entry').click();
  await button(page, 'Close').click();
  await expect(active).toContainText('0.00');
  expect(await readLedger(page)).toEqual({ bolusU: 0, commands: 0 });
});
