import {
  button,
  expect,
  field,
  goHome,
  heading,
  openSettings,
  passAlarmStep,
  saveExampleSettings,
  seedCaregiver,
  seedPatient,
  signIn,
  test,
  text,
} from './support';

test('C12: therapy settings start empty, and values out of bounds are refused at their field', async ({
  page,
}) => {
  await seedPatient(page, { devices: [], therapy: false });
  await openSettings(page, 'Therapy settings');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('alert')).toHaveText(Array(7).fill('Enter a number.'));

  await button(page, 'Fill example settings').click();
  await field(page, 'Carb ratio').fill('1');
  await field(page, 'Insulin action time').fill('4..5');
  await field(page, 'Maximum bolus').fill('25.05');
  await field(page, 'Maximum basal').fill('16');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter 2 to 150 g/U.',
    'Use digits and at most one decimal mark.',
    'Enter 0.05 to 25 U.',
    'Enter 0 to 15 U/h.',
  ]);
  await expect(field(page, 'Insulin action time')).toHaveValue('4..5');

  await button(page, 'Fill example settings').click();
  await field(page, 'Low target').fill('180');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('alert')).toHaveText(/high target must be above/);

  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await expect(button(page, /^Therapy settings/)).toContainText('Not entered yet');
});

test('C11: switching units changes no value, and an edit is read back, then announced on another phone', async ({
  page,
  newPhone,
}) => {
  const user = await seedPatient(page, { devices: [], therapy: false });
  await openSettings(page, 'Therapy settings');
  const uploaded = page.waitForResponse((reply) => reply.request().method() === 'PUT');
  await saveExampleSettings(page);
  await uploaded;

  const other = await newPhone();
  await other.goto('/');
  await signIn(other, user);
  await passAlarmStep(other);
  await openSettings(other);
  await expect(button(other, /^Therapy settings/)).toContainText('70–180 mg/dL');

  await page.getByRole('radio', { name: 'mmol/L' }).click();
  await button(page, /^Therapy settings/).click();
  await expect(field(page, 'High target')).toHaveValue('10.0');
  await field(page, 'Carb ratio').fill(' 7,5 ');
  await button(page, 'Save settings').click();
  await expect(text(page.getByRole('dialog'), /changed from/)).toHaveText([
    'Carb ratio changed from 10 to 7.5 g/U.',
  ]);
  await button(page, 'Save changes').click();

  await page.getByRole('radio', { name: 'mg/dL' }).click();
  await button(page, /^Therapy settings/).click();
  await expect(field(page, 'Sensitivity factor')).toHaveValue('50');
  await expect(field(page, 'Low target')).toHaveValue('70');

  await goHome(other);
  await expect(async () => {
    await other.evaluate(() => window.dispatchEvent(new Event('online')));
    await expect(text(other, 'Carb ratio changed from 10 to 7.5')).toBeVisible({ timeout: 1000 });
  }).toPass();
  await button(other, 'Got it').click();
  await expect(text(other, 'changed elsewhere')).toBeHidden();
});

test('a caregiver’s Settings hold the notice and nothing about devices or doses', async ({
  page,
}) => {
  await seedCaregiver(page, [], { unit: 'mmol/L' });
  await openSettings(page);
  await expect(page.getByRole('radio', { name: 'mmol/L' })).toBeChecked();
  await expect(button(page, /Therapy|Basal|Devices|Sharing|Simulator/)).toHaveCount(0);
  await button(page, 'Safety notice').click();
  await expect(heading(page, 'Safety notice')).toBeVisible();
  await expect(text(page, /Stop using insulin delivery at once/)).toBeVisible();
});
