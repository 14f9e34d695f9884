import {
  activateProgram,
  button,
  createProgram,
  expect,
  expectAccessible,
  expectFits,
  field,
  goHome,
  newUser,
  openSettings,
  pairDevices,
  register,
  saveExampleSettings,
  screenshots,
  setFault,
  test,
} from './support';

test('basal programs and temp basals run only once the patch has taken them', async ({ page }) => {
  const rate = page.getByTestId('basal-rate');
  const program = (name: string) => page.getByTestId('basal-program').filter({ hasText: name });
  const command = page.getByTestId('basal-command').filter({ visible: true });
  const tempCard = page.getByTestId('temp-basal-card').filter({ visible: true });
  const percent = page.getByRole('slider', { name: 'Percent' });
  await page.clock.install();

  await test.step('a patch paired without a program says so on Home, with the way to one', async () => {
    await register(page, newUser('patient'));
    await pairDevices(page, ['patch']);
    await button(page, 'Continue').click();
    await saveExampleSettings(page);
    await button(page, 'Skip for now').click();
    await expect(page.getByTestId('patch-card')).toContainText('No basal is running');
    await expect(rate).toContainText('not running');
    await screenshots(page, 'home-no-basal');
    await button(page, 'Set up basal').click();
    await createProgram(page, 'Everyday', { '00:00': '0.8' });
    await activateProgram(page, 'Everyday');
  });

  await test.step('B3: a program is refused at its rows, and keeps what was typed', async () => {
    await createProgram(page, 'Sick day', { '00:00': '3.5', '12:00': '1.23', '06:00': '2' });
    await expect(page.getByRole('alert')).toContainText([
      'over your maximum basal of 3.00 U/h',
      'use 1.20 or 1.25',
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
    await expect(command).toContainText('never received it. Basal is unchanged.');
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
    await expect(tempCard).toContainText('Temp basal 150%');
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
    await button(tempCard, 'Cancel temp basal').click();
    await expect(tempCard).toHaveCount(0);
    await expect(rate).toContainText('2.00 U/hBasal');
  });

  await test.step('B5: the patch keeps its time zone until the patient agrees', async () => {
    const devtools = await page.context().newCDPSession(page);
    await devtools.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Marquesas' });
    await page.clock.runFor(5000);
    const card = page.getByTestId('patch-card');
    await button(card, 'Use the phone’s time').click();
    await screenshots(page, 'home-time');
    await button(page, 'Set the time').click();
    await expect(card).not.toContainText('different time');
  });
});
