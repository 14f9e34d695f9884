import { apiFor, logCarbs, openLog, radio, rows, sheet } from './history-support';
import {
  button,
  expect,
  expectAccessible,
  field,
  registerPatient,
  screenshots,
  test,
} from './support';

test('Acceptance 6: carbs logged offline are marked unsynced, and sync on reconnecting', async ({
  page,
  context,
}) => {
  const patient = await registerPatient(page);
  await context.setOffline(true);
  await button(page, 'Log').click();
  await logCarbs(page, '45');
  await expect(sheet(page, 'Log').getByTestId('event-carb')).toHaveText(/Not synced.*45 g/);
  await screenshots(page, 'log');
  await button(page, 'Close').click();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(rows(page, 'carb')).toHaveText(/Not synced.*45 g/);
  await expect(page.getByRole('status')).toHaveText(/^Offline – last sync \d\d:\d\d$/);

  await context.setOffline(false);
  await expect(rows(page, 'carb')).not.toContainText('Not synced', { timeout: 30_000 });
  const { records } = await (await apiFor(page, patient)).send('GET', '/sync/pull?since=');
  expect(records).toMatchObject([{ type: 'carb', data: { grams: 45 } }]);
});

test('the Log refuses bad input, keeps what was typed, and edits and deletes', async ({ page }) => {
  await registerPatient(page);
  const log = await openLog(page);
  for (const [typed, message] of [
    ['', 'Enter a number.'],
    ['301', 'Enter 0 to 300 g.'],
    ['-5', 'Use digits and at most one decimal mark.'],
  ] as const) {
    await logCarbs(page, typed);
    await expect(log.getByRole('alert')).toHaveText(message);
    await expect(field(page, 'Carbs')).toHaveValue(typed);
  }
  await log.getByLabel('Time').fill('2099-01-01T12:00');
  await logCarbs(page, ' 12,5 ');
  await expect(log.getByRole('alert')).toHaveText('Choose a time that is not in the future.');
  await expectAccessible(page, 'Log');
  await button(page, 'Close').click();
  await page.getByRole('dialog').last().getByRole('button').last().click();
  await log.getByLabel('Time').fill('2024-05-06T07:08');
  await button(page, 'Save').dblclick({ delay: 20 });
  await expect(log.getByTestId('event-carb')).toHaveText(/6 May 2024, 07:08.*12\.5 g/);
  await expect(sheet(page, 'Carbs').or(log.getByRole('alert'))).toHaveCount(0);

  await radio(page, 'Exercise').click();
  await field(page, 'Duration').fill('601');
  await button(page, 'Save').click();
  await expect(log.getByRole('alert')).toHaveText('Enter 1 to 600 minutes.');
  await field(page, 'Duration').fill('30');
  await radio(page, 'High').click();
  await button(page, 'Save').evaluate((save: HTMLElement) => [save.click(), save.click()]);
  await expect(log.getByTestId('event-exercise')).toHaveText([/High intensity.*30 min/]);
  await log.getByTestId('event-exercise').click();
  await button(page, 'Edit').click();
  await field(page, 'Duration').fill('40');
  await button(page, 'Save').click();
  await button(page, 'Close').click();
  await expect(rows(page, 'exercise')).toHaveText([/High intensity.*40 min/]);

  await rows(page, 'carb').click();
  await button(page, 'Delete').click();
  await button(page, 'Cancel').click();
  await button(page, 'Delete').click();
  await button(page, 'Delete entry').click();
  await expect(rows(page, 'carb')).toHaveCount(0);
  await page.reload();
  await page.getByRole('tab', { name: 'History' }).click();
  await expect(rows(page, 'exercise')).toHaveCount(1);
  await expect(rows(page, 'carb')).toHaveCount(0);
});
