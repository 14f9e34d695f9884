import {
  activateProgram,
  button,
  expect,
  giveBolus,
  heading,
  newUser,
  openSimulator,
  openTab,
  pairDevices,
  readLedger,
  register,
  saveExampleSettings,
  sendReading,
  test,
  text,
} from './support';
import { answerTakeover, share, takeover } from './support/alarms';

test('the README’s “Try it” works from its first step to its last', async ({ page, newPhone }) => {
  await register(page, newUser('patient'));
  await pairDevices(page);
  await button(page, 'Continue').click();

  await saveExampleSettings(page);
  await button(page, 'New program').click();
  await button(page, 'Fill example program').click();
  const program = await page.getByRole('textbox', { name: 'Name' }).inputValue();
  await button(page, 'Save program').click();
  await activateProgram(page, program);

  await giveBolus(page, { carbs: '60', glucose: '120' });
  expect((await readLedger(page)).bolusU).toBe(6);

  const panel = await openSimulator(page);
  await button(panel, 'Fill two weeks of history').click();
  await expect(text(panel, /^Added \d+ records/)).toBeVisible();
  await button(panel, 'Close').click();
  await openTab(page, 'History');
  await openTab(page, 'Home');
  await button(page, 'Bolus').click();
  await expect(heading(page, 'Bolus')).toBeVisible();

  const caregiver = await newPhone();
  const { email } = await register(caregiver, newUser('caregiver'));
  await share(page, caregiver, email);
  await sendReading(page, 50);
  for (const phone of [page, caregiver]) {
    await expect(takeover(phone)).toContainText('Very low glucose');
    await answerTakeover(phone);
  }
});
