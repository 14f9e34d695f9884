import { HOUR_MS, MINUTE_MS, toIso, type SyncRecord } from '@companion/core';
import type { Locator, Page } from '@playwright/test';
import {
  activateProgram,
  bolusState,
  button,
  confirmBolus,
  enterBolus,
  expect,
  expectAccessible,
  expectInView,
  field,
  heading,
  inspect,
  newUser,
  openSettings,
  openTab,
  pairDevices,
  readLedger,
  register,
  saveExampleSettings,
  screenshots,
  seedPatient,
  sendReading,
  test,
  text,
  type SeededUser,
} from './support';
import { mealBolus } from './support/alarms';

async function boxOf(control: Locator) {
  await expect(control).toBeEnabled();
  return (await control.boundingBox())!;
}

/** Two taps on one spot, wherever the first one leads. Gives the row that was tapped. */
async function doubleTap(page: Page, control: Locator) {
  const box = await boxOf(control);
  await page.mouse.dblclick(box.x + box.width / 2, box.y + box.height / 2, { delay: 20 });
  return box;
}

/** The value of a date-and-time field, in the page's zone. */
function localMinute(page: Page, atMs: number) {
  return page.evaluate((ms) => {
    const localMs = ms - new Date(ms).getTimezoneOffset() * 60_000;
    return new Date(localMs).toISOString().slice(0, 16);
  }, atMs);
}

/** From 10 to 20, as the portal would. The app then comes to the front, and syncs. */
async function changeRatioElsewhere(page: Page, patient: SeededUser) {
  const stored = () => patient.send<{ carbRatio?: number }>('GET', '/settings');
  await expect.poll(stored).toMatchObject({ carbRatio: 10 });
  const changed = {
    carbRatio: 20,
    updatedAt: new Date().toISOString(),
    fieldsUpdatedAt: undefined,
  };
  await patient.send('PUT', '/settings', { ...(await stored()), ...changed });
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
}

function overlap(a: { y: number; height: number }, b: { y: number; height: number }) {
  return a.y < b.y + b.height && b.y < a.y + a.height;
}

test('a newcomer goes from registration to a delivered bolus', async ({ page }) => {
  await register(page, newUser('patient'));
  await pairDevices(page);
  await button(page, 'Continue').click();
  await saveExampleSettings(page);
  await expect(button(page, 'Skip for now')).toBeVisible();
  await screenshots(page, 'basal-after-pairing');
  await button(page, 'New program').click();
  await button(page, 'Fill example program').click();
  await screenshots(page, 'basal-editor');
  await button(page, 'Save program').click();
  await activateProgram(page, 'Example');

  await sendReading(page, 120);
  await expect(page.getByTestId('glucose-value')).toHaveText('120');
  await expect(page.getByTestId('patch-card')).toContainText(/SIM-.*3 d 1[12] h.*Connected/);
  await expect(page.getByTestId('reservoir')).toContainText(/(200.00|199.95)\s*U/);
  await expectAccessible(page, 'Home');
  await screenshots(page, 'home');

  await enterBolus(page, { carbs: '10' });
  await expect(field(page, 'Glucose (mg/dL)')).toHaveValue('120');
  await expect(text(page, 'Sensor, just now')).toBeVisible();
  await expect(field(page, 'Dose')).toHaveValue('1.00');
  await expectAccessible(page, 'Bolus');
  await button(page, 'Review bolus').click();
  await expect(page.getByTestId('final-dose')).toHaveText('1.00');
  await button(page, 'Deliver 1.00 U').click();
  await expect(bolusState(page)).toHaveText('Delivering');
  await page.getByRole('switch', { name: 'Fast delivery' }).click();
  await expect(bolusState(page)).toHaveText('Delivered');
  await expect(page.getByTestId('delivered')).toHaveText('1.00');
  await screenshots(page, 'bolus-completed');
  await button(page, 'Done').click();

  await expect(page.getByTestId('active-insulin')).toContainText('1.00 U');
  await expect(page.getByTestId('bolus-card')).toHaveCount(0);
  expect(await readLedger(page)).toEqual({ bolusU: 1, commands: 1 });
});

test('C12: Bolus leads to the settings and back, and says what is still missing', async ({
  page,
}) => {
  await seedPatient(page, { devices: [], therapy: false });
  await expect(page.getByTestId('patch-card')).toContainText('No patch');
  await screenshots(page, 'home-empty');
  await button(page, 'Bolus').click();
  await saveExampleSettings(page);
  await expect(page.getByTestId('bolus-block')).toContainText('No patch is paired.');
  await expect(page.getByTestId('notice-noCorrection')).toBeVisible();
  await expect(button(page, 'Review bolus')).toBeHidden();
  await screenshots(page, 'bolus-no-patch');
  await button(page, 'Pair a patch').click();
  await expect(page.getByTestId('bolus-block')).toBeHidden();
});

test('Acceptance 3 and Acceptance 4: the suggestion, the limit and what is typed', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'] });
  const dose = field(page, 'Dose');
  const errors = page.getByRole('alert');

  await test.step('60 g at 230 mg/dL is 7.00 U', async () => {
    await enterBolus(page, { carbs: '60', glucose: '230' });
    await expect(page.getByTestId('bolus-calculation')).toContainText(
      /6\.00 U.*\+ 1\.00 U.*− 0\.00 U.*Suggestion7\.00 U/,
    );
    await expect(dose).toHaveValue('7.00');
    await screenshots(page, 'bolus-form');
    await button(page, 'Review bolus').click();
    await expect(button(page, 'Deliver 7.00 U')).toBeEnabled();
    await expectAccessible(page, 'the confirmation');
    await screenshots(page, 'bolus-confirm');
    await button(page, 'Change dose').click();
  });

  await test.step('C6, C9: a typed glucose lasts 15 minutes, and a typed dose stays', async () => {
    const glucose = field(page, 'Glucose (mg/dL)');
    await dose.fill('6.5');
    await page.clock.fastForward('14:00');
    await expect(glucose).toHaveValue('230');
    await page.clock.fastForward('01:10');
    await expect(page.getByTestId('notice-typedGlucoseCleared')).toBeVisible();
    await expect(glucose).toHaveValue('');
    await expect(dose).toHaveValue('6.5');
    await button(page, 'Use 6.00 U').click();
    await expect(dose).toHaveValue('6.00');
    await glucose.fill('230');
  });

  await test.step('the browser’s Back button asks before typed text is lost', async () => {
    const asked = page.waitForEvent('dialog');
    await page.evaluate(() => history.back());
    await (await asked).dismiss();
    await expect(dose).toHaveValue('7.00');
  });

  await test.step('a suggestion over the limit, or bad input, empties the dose', async () => {
    await field(page, 'Carbs (g)').fill('200');
    await expect(page.getByTestId('notice-overMaximum')).toContainText('10.00 U');
    await expect(dose).toHaveValue('');
    await field(page, 'Carbs (g)').fill('301');
    await expect(errors).toHaveText('Enter 0 to 300 g.');
    await expect(field(page, 'Carbs (g)')).toHaveValue('301');
    await field(page, 'Carbs (g)').fill('60');
    await expect(dose).toHaveValue('7.00');
  });

  await test.step('12 U is blocked with the limit', async () => {
    await dose.fill('12');
    await button(page, 'Review bolus').click();
    await expect(errors).toHaveText('That is over your maximum bolus limit of 10.00 U.');
    await expect(dose).toHaveValue('12');
    await expectInView(errors, dose);
    await screenshots(page, 'bolus-over-limit');
  });

  await test.step('C9: a dose off the step is refused with its neighbours', async () => {
    await dose.fill('1.23');
    await expect(errors).toContainText('use 1.20 or 1.25');
    await dose.fill('0.04');
    await expect(errors).toHaveText('The smallest dose is 0.05 U.');
  });

  await test.step('C10: .05 typed key by key is 0.05 U, and then follows nothing', async () => {
    await dose.clear();
    for (const typed of ['.', '.0', '.05']) {
      await page.keyboard.type(typed.slice(-1));
      await expect(dose).toHaveValue(typed);
      expect(await errors.count()).toBe(0);
    }
    await field(page, 'Carbs (g)').fill('30');
    await button(page, 'Review bolus').click();
    await expect(page.getByTestId('final-dose')).toHaveText('0.05');
    await button(page, 'Deliver 0.05 U').click();
    await expect(bolusState(page)).toHaveText('Delivered');
    expect(await readLedger(page)).toEqual({ bolusU: 0.05, commands: 1 });
  });
});

test('C5: no double tap passes two steps, and one on the last sends one command', async ({
  page,
}) => {
  await seedPatient(page, { devices: ['patch'] });
  await enterBolus(page, { carbs: '20', dose: '5' });
  const review = await doubleTap(page, button(page, 'Review bolus'));
  const first = await doubleTap(page, button(page, 'Deliver 5.00 U'));
  await expect(page.getByTestId('second-confirmation')).toHaveText(
    '5.00 U is more than 50% above the suggested 2.00 U.',
  );
  expect((await readLedger(page)).commands).toBe(0);
  await expect(button(page, 'Yes, deliver 5.00 U')).toBeEnabled();
  await screenshots(page, 'bolus-second-confirmation');
  const second = await doubleTap(page, button(page, 'Yes, deliver 5.00 U'));
  await expect(bolusState(page)).toHaveText('Delivering');
  const cancel = await boxOf(button(page, 'Cancel bolus'));

  expect([overlap(review, first), overlap(first, second)]).toEqual([false, false]);
  expect([overlap(first, cancel), overlap(second, cancel)]).toEqual([false, false]);
  expect((await readLedger(page)).commands).toBe(1);
});

test('C7, C8: a low during the review sends nothing, fills in no dose and asks twice', async ({
  page,
}) => {
  await seedPatient(page, { pauseSensor: true });
  const dose = field(page, 'Dose');
  await sendReading(page, 230);
  await enterBolus(page, { carbs: '15' });
  await expect(dose).toHaveValue('2.50');

  await test.step('C9: the dose follows a new reading, also after a tap on it', async () => {
    await dose.tap();
    await sendReading(page, 205);
    await expect(field(page, 'Glucose (mg/dL)')).toHaveValue('205');
    await expect(dose).toHaveValue('2.00');
  });

  await test.step('C6: a reading that was typed over stays on offer', async () => {
    await field(page, 'Glucose (mg/dL)').fill('330');
    await expect(dose).toHaveValue('4.50');
    await screenshots(page, 'bolus-typed-over');
    await button(page, /^Use 205 .sensor/).click();
    await expect(dose).toHaveValue('2.00');
  });

  await button(page, 'Review bolus').click();
  await sendReading(page, 60);
  await button(page, 'Deliver 2.00 U').click();
  await expect(page.getByTestId('bolus-refusal')).toContainText(
    /glucose has changed. Nothing was sent/,
  );
  await expect(text(page, 'Your glucose is low and falling fast: 60')).toHaveCount(1);
  await expectInView(page.getByTestId('bolus-refusal'), page.getByTestId('notice-lowGlucose'));
  await expect(page.getByTestId('bolus-calculation')).toContainText('Suggestion1.50 U');
  await expect(field(page, 'Carbs (g)')).toHaveValue('15');
  await expect(dose).toHaveValue('');
  await screenshots(page, 'bolus-low');

  await dose.fill('1');
  await button(page, 'Review bolus').click();
  await button(page, 'Deliver 1.00 U').click();
  await expect(page.getByTestId('second-confirmation')).toContainText('Your glucose is low');
  expect(await readLedger(page)).toEqual({ bolusU: 0, commands: 0 });
});

test('C6, C13, C15: on a 90-day account, breakfast goes from the log to the ledger, with the clock set in between', async ({
  page,
}) => {
  test.slow();
  const patient = await seedPatient(page, {
    days: 90,
    devices: ['patch', 'sensor', 'meter'],
    pauseSensor: true,
    fast: true,
  });
  for (const tab of ['Trends', 'History', 'Home'] as const) await openTab(page, tab);
  // The seeded patch keeps UTC, and breakfast is whenever this runs.
  const [from, until] = [-1, 2].map(
    (hours) => `${toIso(Date.now() + hours * HOUR_MS).slice(11, 13)}:00`,
  );

  await test.step('the ratio is set, and an overlap is refused by name', async () => {
    await openSettings(page, 'Therapy');
    for (const ratio of ['7,5', '12']) {
      await button(page, 'Add a ratio for a time of day').click();
      await button(page, from!).click();
      await button(page, until!).click();
      await field(page, `Carb ratio for ${from}–${until}`).last().fill(ratio);
    }
    await button(page, 'Save settings').click();
    await expectInView(text(page, `${from}–${until} overlaps ${from}–${until}.`).last());
    await inspect(page, 'breakfast-1-settings');
    await button(page, /^Remove the ratio/)
      .last()
      .click();
    await button(page, 'Save settings').click();
    await expect(text(page, `from none to 7.5 g/U at ${from}–${until}.`)).toBeVisible();
    await button(page, 'Save changes').click();
    await openTab(page, 'History');
    await expect(text(page, /Carb ratio by time of day.*7\.5 g.U/)).toBeVisible();
    await openTab(page, 'Home');
  });

  await sendReading(page, 190, 'meter');
  await sendReading(page, 245);
  await button(page, 'Log').click();
  await field(page, 'Carbs').fill('73,5');
  await button(page, 'Save').click();
  const injectedMs = Date.now() - HOUR_MS;
  await button(page, 'Log').click();
  await page.getByRole('radio', { name: 'Injection' }).click();
  await field(page, 'Insulin injected').fill('4');
  await page.getByLabel('Time', { exact: true }).fill(await localMinute(page, injectedMs));
  await button(page, 'Review injection').click();
  await button(page, 'Save 4.00 U').click();

  await enterBolus(page);
  await expectInView(button(page, 'Use 73.5 g'), button(page, /^Use 245 .sensor/));
  await inspect(page, 'breakfast-2-offered');
  await button(page, 'Use 73.5 g').click();
  await expect(page.getByTestId('notice-readingsDisagree')).toHaveText(
    'The sensor reads 245, but the meter reads 190 mg/dL. The lower is used.',
  );
  await expect(page.getByTestId('bolus-calculation')).toContainText(`÷ 7.5 ${from}–${until}`);
  await expectInView(field(page, 'Dose'));
  await page.setViewportSize({ width: 375, height: 667 });
  await screenshots(page, 'breakfast-3-taken');
  await expect(page.getByTestId('last-dose').last()).toContainText(/U.*ago/);
  const printed = await page.getByTestId('bolus-calculation').innerText();
  const [carbsU, correctionU, bolusesU, injectedU] = printed.match(/\d+\.\d\d(?= U)/g)!.map(Number);
  expect([carbsU, correctionU, injectedU]).toEqual([9.8, 0.2, expect.closeTo(3, 1)]);
  const sumU = carbsU! + correctionU! - bolusesU! - injectedU!;
  await button(page, 'Review bolus').click();
  const doseU = Number(await page.getByTestId('final-dose').innerText());
  expect(Math.abs(doseU - sumU)).toBeLessThan(0.06);
  await screenshots(page, 'breakfast-4-confirm');
  await page.clock.setSystemTime(Date.now() - 5 * HOUR_MS);
  await button(page, `Deliver ${doseU.toFixed(2)} U`).click();
  await expect(bolusState(page)).toHaveText('Delivered', { timeout: 40_000 });
  expect(await readLedger(page)).toEqual({ bolusU: doseU, commands: 1 });

  const onServer = async () => {
    const path = `/patients/${patient.id}/history?from=${toIso(Date.now() - 6 * HOUR_MS)}`;
    const { records } = await patient.send<{ records: SyncRecord[] }>('GET', path);
    return records.filter(
      ({ data }) =>
        ('grams' in data && data.grams === 73.5) || ('carbsG' in data && data.carbsG === 73.5),
    );
  };
  await expect
    .poll(onServer)
    .toMatchObject([
      { type: 'carb' },
      { data: { deliveredU: doseU, glucoseMgdl: 190, calculation: { carbRatio: 7.5 } } },
    ]);
});

test('a meal bolus takes three taps from Home, and a second helping is saved alone', async ({
  page,
}) => {
  await seedPatient(page, { devices: ['patch'], fast: true });
  await button(page, 'Bolus').tap();
  await expect(field(page, 'Carbs (g)')).toBeFocused();
  await page.keyboard.type('20');
  await button(page, 'Review bolus').tap();
  await button(page, 'Deliver 2.00 U').tap();
  await expect(bolusState(page)).toHaveText('Delivered');
  await button(page, 'Done').tap();

  await enterBolus(page, { carbs: '15' });
  await expect(page.getByTestId('last-dose').last()).toContainText('2.00 U for 20 g, just now');
  await expectInView(page.getByTestId('notice-offsetByActiveInsulin'));
  await screenshots(page, 'bolus-second-helping');
  await doubleTap(page, button(page, 'Save carbs only'));
  await expect(heading(page, 'Home')).toBeVisible();
  await button(page, 'Log').click();
  await expect(page.getByTestId('event-carb')).toHaveText([/15 g/, /20 g/]);
  await button(page, 'Close').click();
  expect(await readLedger(page)).toEqual({ bolusU: 2, commands: 1 });
});

test('C13: the same carbs after a cancelled bolus bring a question', async ({ page }) => {
  await seedPatient(page, {
    devices: ['patch'],
    sinceMs: 5 * MINUTE_MS,
    async prepare({ engine, world, time }) {
      mealBolus('15', '1.5')({ engine, world, time });
      await time.advance(3000);
      engine.pump.cancelBolus();
    },
  });
  await enterBolus(page, { carbs: '15' });
  await button(page, 'Review bolus').click();
  await expectInView(page.getByTestId('bolus-refusal'), page.getByTestId('same-meal-question'));
  await screenshots(page, 'bolus-same-meal');
  await page.getByRole('radio', { name: 'More food' }).click();
  await confirmBolus(page);
  await button(page, 'Back').click();
  await button(page, 'Log').click();
  await expect(page.getByTestId('event-carb')).toHaveText([/15 g/, /15 g/]);
});

test('C11, S10: in mmol/L the sum adds up, and a change from elsewhere shows until dismissed', async ({
  page,
}) => {
  const patient = await seedPatient(page, { devices: ['patch'], unit: 'mmol/L' });
  await enterBolus(page, { carbs: '60', glucose: '12,8' });
  await expect(page.getByTestId('bolus-calculation')).toContainText(
    /6\.00 U.*\+ 1\.01 U\(12\.8 − 10\.0\) ÷ 2\.78.*− 0\.00 U.*Suggestion7\.00 U/,
  );
  await changeRatioElsewhere(page, patient);
  const notice = page.getByTestId('changed-elsewhere');
  await expect(notice).toContainText('Carb ratio changed from 10 to 20 g/U.');
  await expect(field(page, 'Dose')).toHaveValue('4.00');
  await screenshots(page, 'bolus-mmol');
  await button(notice, 'Got it').click();
  await expect(notice).toBeHidden();
});

test('S10: Therapy settings keep what was typed, and take a change from elsewhere', async ({
  page,
}) => {
  const patient = await seedPatient(page, { devices: [] });
  await openSettings(page, 'Therapy');
  await expect(text(page, 'Corrections aim for this value.')).toBeVisible();
  await inspect(page, 'therapy');
  await field(page, 'Low target').fill('80');
  await changeRatioElsewhere(page, patient);
  await expect(field(page, 'Carb ratio')).toHaveValue('20');
  await button(page, 'Save settings').click();
  await expect(page.getByRole('dialog', { name: 'Save these changes?' })).toContainText(
    /\?Low target changed from 70 to 80 mg.dL\.Save/,
  );
  await button(page, 'Save changes').click();
  await expect
    .poll(() => patient.send('GET', '/settings'))
    .toMatchObject({ targetLow: 80, carbRatio: 20 });
});
