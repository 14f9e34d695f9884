import { EXAMPLE_THERAPY } from '@companion/simulator/testing';
import type { Page } from '@playwright/test';
import {
  activateProgram,
  button,
  createProgram,
  doubleTap,
  expect,
  expectAccessible,
  expectFits,
  expectInView,
  field,
  goHome,
  heading,
  openSettings,
  passAlarmStep,
  screenshots,
  seedPatient,
  setFault,
  signIn,
  test,
  text,
} from './support';

const programCard = (page: Page, name: string) =>
  page.getByTestId('basal-program').filter({ hasText: name });

test('basal programs and temp basals run only once the patch has taken them', async ({ page }) => {
  const rate = page.getByTestId('basal-rate');
  const program = (name: string) => programCard(page, name);
  const command = page.getByTestId('basal-command').filter({ visible: true });
  const tempCard = page.getByTestId('temp-basal-card').filter({ visible: true });
  const percent = page.getByRole('slider', { name: 'Percent' });
  await page.clock.install();

  await test.step('a patch paired without a program says so on Home, with the way to one', async () => {
    await seedPatient(page, {
      devices: ['patch'],
      therapy: false,
      prepare: ({ engine }) => engine.settings.saveTherapy(EXAMPLE_THERAPY),
    });
    await expect(button(page, 'Start basal')).toBeVisible();
    await expect(rate).toContainText(/not running/i);
    await openSettings(page, 'Basal programs');
    await expect(text(page, 'No basal programs yet')).toBeVisible();
    await createProgram(page, 'Everyday', { '00:00': '0.8' });
    await activateProgram(page, 'Everyday');
  });

  await test.step('B3: a program is refused at its rows, and keeps what was typed', async () => {
    await createProgram(page, 'Sick day', { '00:00': '3.5', '12:00': '1.23', '06:00': '2' });
    await expect(page.getByRole('alert')).toContainText([
      'over your maximum basal of 3.00 U/h',
      'use 1.20 or 1.25',
      'Check the rate from 00:00',
    ]);
    await expect(field(page, 'Rate from 12:00')).toHaveValue('1.23');
    await expectAccessible(page, 'the program editor');
    await screenshots(page, 'basal-errors');
    await page.setViewportSize({ width: 320, height: 640 });
    await expectFits(page, 'the program editor');
    await page.setViewportSize({ width: 390, height: 844 });
    await field(page, 'Rate from 00:00').fill('2,5');
    await button(page, 'Remove segment 12:00').click();
    await button(page, 'Change start 06:00').click();
    await screenshots(page, 'basal-start');
    await button(page, '08:00').click();
    await button(page, 'Save program').click();
    await expect(program('Sick day')).toContainText(
      '00:00 – 08:002.50 U/h08:00 – 24:002.00 U/hDaily total52.00 U',
    );
    await expect(button(page, 'Delete Everyday')).toBeHidden();
    await screenshots(page, 'basal-programs');
  });

  await test.step('B1: an unacknowledged program is not in force', async () => {
    await setFault(page, 'Never acknowledges');
    await button(page, 'Activate Sick day').click();
    await button(page, 'Start program').click();
    await page.clock.runFor(10_000);
    await expect(command).toContainText('It never reached the patch. Basal is unchanged.');
    await expect(program('Everyday')).toContainText('Active');
    await screenshots(page, 'basal-not-taken');
    await setFault(page, 'Never acknowledges', false);
  });

  await test.step('activating, deleting, and editing the running program', async () => {
    await activateProgram(page, 'Sick day');
    await expect(program('Sick day')).toContainText('Active');
    await button(page, 'Delete Everyday').click();
    await button(page, 'Delete program').click();
    await expect(program('Everyday')).toHaveCount(0);
    await button(page, 'Edit Sick day').click();
    await field(page, 'Rate from 00:00').fill('2');
    await button(page, 'Save program').click();
    await expect(page.getByRole('dialog')).toContainText('Daily total48.00 U');
    await screenshots(page, 'basal-confirm');
    await button(page, 'Send to patch').click();
    await expect(program('Sick day')).toContainText('48.00 U');
    await goHome(page);
    await expect(rate).toContainText('2.00 U/h');
  });

  await test.step('B2: a temp basal over the maximum names the highest percent', async () => {
    await button(page, 'Temp Basal').click();
    await percent.fill('160');
    await expect(page.getByTestId('temp-refusal')).toContainText('The highest allowed is 150%.');
    await expect(button(page, 'Review temp basal')).toBeDisabled();
    await screenshots(page, 'temp-refused');
    await button(page, 'Decrease percent').click();
    await button(page, 'Increase duration').click();
    await expect(page.getByTestId('temp-result')).toContainText('3.00 U/h');
    await expectAccessible(page, 'Temp basal');
    await screenshots(page, 'temp-basal');
    await button(page, 'Review temp basal').click();
    await expect(page.getByRole('dialog')).toContainText('150% for 1 h 30 min');
    await button(page, 'Start temp basal').click();
    await expect(rate).toContainText(/3\.00 U\/hTemp basal1 h (29|30) min left/);
    await screenshots(page, 'home-temp-basal');
  });

  await test.step('B2: an edit that the running temp basal would push over is refused', async () => {
    await openSettings(page, 'Basal programs');
    await button(page, 'Edit Sick day').click();
    await field(page, 'Rate from 00:00').fill('2.5');
    await field(page, 'Rate from 08:00').fill('2.5');
    await button(page, 'Save program').click();
    await button(page, 'Send to patch').click();
    await expect(page.getByTestId('basal-refusal')).toContainText(
      'Change the running temp basal first.',
    );
    await button(page, 'Back').click();
    await button(page, 'Discard').click();
    await goHome(page);
  });

  await test.step('cancelling returns to the program', async () => {
    await button(page, 'Temp Basal').click();
    await expect(tempCard).toContainText('Temp basal 150%');
    await button(tempCard, 'Cancel temp basal').click();
    await expect(tempCard).toHaveCount(0);
    await goHome(page);
    await expect(rate).toContainText('2.00 U/hBasal');
  });

  await test.step('B1: an edit that started after all leaves nothing to discard', async () => {
    await setFault(page, 'Drops its replies');
    await openSettings(page, 'Basal programs');
    await button(page, 'Edit Sick day').click();
    await field(page, 'Rate from 00:00').fill('1');
    await button(page, 'Save program').click();
    await button(page, 'Send to patch').click();
    await page.clock.runFor(10_000);
    await expect(command).toContainText('not confirmed');
    await setFault(page, 'Drops its replies', false);
    await page.clock.runFor(20_000);
    await expect(command).toContainText('started after all');
    await button(command, 'Dismiss').click();
    await button(page, 'Back').click();
    await expect(heading(page, 'Basal programs')).toBeVisible();
    await expect(program('Sick day')).toContainText('40.00 U');
    await goHome(page);
  });

  await test.step('B5: the patch keeps its time zone until the patient agrees', async () => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Marquesas' });
    await page.clock.runFor(5000);
    const line = page.getByTestId('patch-time');
    await line.click();
    await button(page, 'Use the phone’s time').click();
    await screenshots(page, 'home-time');
    await button(page, 'Set the time').click();
    await expect(line).toHaveCount(0);
  });
});

test('B6: basal stops in three taps, and going back to more insulin asks first', async ({
  page,
}) => {
  const rate = page.getByTestId('basal-rate');
  await seedPatient(page);
  await button(page, 'Temp Basal').click();
  await expectInView(button(page, 'Stop basal (0%)'));
  await button(page, 'Stop basal (0%)').click();
  await screenshots(page, 'temp-stop');
  await button(page, 'Stop basal').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(rate).toContainText('0.00 U/h');

  await button(page, 'Temp Basal').click();
  await screenshots(page, 'temp-running');
  await button(page, 'Cancel temp basal').click();
  await expect(page.getByRole('dialog')).toContainText('You will get more insulin.');
  await button(page, 'Keep 0%').click();
  await expect(rate).toContainText('0.00 U/h');
  await button(page, 'Cancel temp basal').click();
  await button(page, 'Raise to 100%').click();
  await expect(rate).toContainText('0.80 U/h');
});

test('a double tap saves one program, and a name in use or a rate over the maximum is named', async ({
  page,
}) => {
  await seedPatient(page, {
    async prepare({ engine: { basal, settings } }) {
      const segments = [0, 390].map((startMinute, at) => ({ startMinute, rate: `${1 + at}` }));
      await basal.saveProgram({ name: 'Sick day', segments });
      settings.saveTherapy({ ...EXAMPLE_THERAPY, maxBasal: '1.5' });
    },
  });
  await openSettings(page, 'Basal programs');
  await expect(programCard(page, 'Sick day')).toContainText(
    'The rate from 06:30 (2.00 U/h) is over',
  );
  await createProgram(page, 'everyday', { '00:00': '1' });
  await expect(text(page, 'Another program has this name.')).toBeVisible();
  await field(page, 'Name').fill('Sport');
  await doubleTap(button(page, 'Save program'));
  await expect(heading(page, 'Basal programs')).toBeVisible();
  await expect(page.getByTestId('basal-program')).toHaveCount(3);
  await expect(field(page, 'Name')).toHaveCount(0);
});

test('B3: a second phone says that its restore failed, then shows the running program locked', async ({
  page,
  newPhone,
}) => {
  const uploaded = page.waitForResponse('**/sync/push');
  const patient = await seedPatient(page, {
    prepare: ({ engine }) =>
      engine.basal.saveProgram({ name: 'Sport', segments: [{ startMinute: 0, rate: '0.5' }] }),
  });
  await uploaded;
  const second = await newPhone();
  await second.route(/\/(sync|patients)\//, (route) => route.abort());
  await second.goto('/');
  await signIn(second, patient);
  await passAlarmStep(second);
  await openSettings(second, 'Basal programs');
  await expect(text(second, 'Your programs could not be loaded')).toBeVisible();
  await expect(text(second, 'No basal programs yet')).toHaveCount(0);
  await expect(second.getByTestId('basal-program')).toHaveCount(0);
  await screenshots(second, 'basal-restore-failed');
  await second.unrouteAll();
  await expect(programCard(second, 'Everyday')).toContainText('Active', { timeout: 20_000 });
  await expect(programCard(second, 'Everyday').getByRole('button')).toHaveCount(0);
  await expect(programCard(second, 'Sport')).toContainText('Start it on your dosing phone.');
  await screenshots(second, 'basal-elsewhere');

  await test.step('an offline edit of a program that is started meanwhile is told', async () => {
    await second.context().setOffline(true);
    await button(second, 'Edit Sport').click();
    await field(second, 'Rate from 00:00').fill('0.3');
    await button(second, 'Save program').click();
    await openSettings(page, 'Basal programs');
    await activateProgram(page, 'Sport');
    await second.context().setOffline(false);
    const notice = programCard(second, 'Sport').getByRole('alert');
    await expect(notice).toContainText(/Your edit was not kept.*0\.30 U\/h/, { timeout: 20_000 });
    await screenshots(second, 'basal-edit-lost');
    await button(notice, 'Dismiss').click();
    await expect(notice).toHaveCount(0);
  });
});
