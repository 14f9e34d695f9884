import { HOUR_MS } from '@companion/core';
import {
  bolusState,
  button,
  causeOnPatch,
  doubleTap,
  expect,
  expectInView,
  field,
  goHome,
  heading,
  inspect,
  openTab,
  part,
  screenshots,
  seedPatient,
  sendBolus,
  sendReading,
  setFault,
  test,
  text,
} from './support';
import {
  answerTakeover,
  cautionBanner,
  curve,
  mealBolus,
  takeover,
  withReadings,
} from './support/alarms';
import { changePatch } from './support/patch-change';

const SHORT_PHONE = { width: 375, height: 667 };

test('calm: glucose with its line and change, the last dose and the patch, all in view', async ({
  page,
}) => {
  const meal = { 33: mealBolus('60', '6.00') };
  await seedPatient(page, withReadings(curve(150, 172, 128, 104, 126), meal));
  await expect(part(page, 'glucose')).toContainText(/126.*In range/);
  await expect(part(page, 'glucose-change')).toHaveText('+3 since last reading');
  await expect(part(page, 'last-dose')).toContainText(/6\.00\sU for 60\sg, 1\d min ago/);
  await expect(part(page, 'patch-card')).toContainText(/SIM-.*Expires in 3 d 8 h.*Connected/);
  await expect(button(page, 'Dismiss')).toHaveCount(0);
  await expect(page.locator('[data-testid=recent-glucose] path')).toHaveAttribute(
    'd',
    /^M[^ML]+(L[^ML]+){34,35}$/,
  );
  await expectInView(...['hero', 'last-dose', 'patch-card'].map((id) => part(page, id)));
  await inspect(page, 'home-calm');
  await page.setViewportSize(SHORT_PHONE);
  await expectInView(part(page, 'patch-card'), button(page, 'Bolus'));
  await screenshots(page, 'home-calm-short');

  await test.step('T3: a wrong clock is named, and ages nothing', async () => {
    await page.clock.setSystemTime(Date.now() - 3 * HOUR_MS);
    await sendReading(page, 130);
    await expect(part(page, 'clock-wrong')).toContainText('clock or the server’s is wrong');
    await expect(part(page, 'last-dose')).toContainText(/1\d min ago/);
  });
});

test('A5, B6: in a lasting low the one button stops insulin, and none raises it', async ({
  page,
}) => {
  await seedPatient(
    page,
    withReadings([...curve(140, 150, 110, 58).slice(3), 53, 52, 50], {
      30: ({ engine, time }) =>
        time.until(engine.basal.startTemp({ percent: 50, durationMin: 120 })),
    }),
  );
  const notice = part(page, 'stop-use-low');
  const stop = button(notice, 'Set basal to 0% for 30 min');
  await expect(notice).toContainText('Contact a health professional now');
  await expect(part(page, 'temp-basal-line')).toContainText('Temp basal 50%');
  await expect(button(page, /Cancel temp basal/)).toHaveCount(0);
  await expectInView(part(page, 'hero'), stop);
  await page.setViewportSize(SHORT_PHONE);
  await expectInView(part(page, 'glucose'), notice);
  await screenshots(page, 'home-low-short');
  await page.setViewportSize({ width: 390, height: 844 });
  await inspect(page, 'home-low');

  await setFault(page, 'Patch out of range');
  await stop.click();
  await expect(part(page, 'refusal')).toContainText('Basal may still be running', {
    timeout: 20_000,
  });
  await expectInView(part(page, 'glucose'), part(page, 'refusal'));
});

test('D3, D7: an unconfirmed bolus and the stop-use notice leave glucose and Cancel in view', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, withReadings([...curve(170, 210, 280, 298).slice(3), 310, 322, 335]));
  await setFault(page, 'Answers nothing');
  await sendBolus(page, { dose: '2.00' });
  await page.clock.fastForward(11_000);
  await expect(bolusState(page)).toHaveText('Not delivered – check patch');
  await goHome(page);
  await expect(part(page, 'active-insulin')).toContainText('up to 2.00 U unconfirmed');
  await expectInView(part(page, 'hero'), button(page, 'Cancel bolus'));
  await cautionBanner(page).getByRole('button').click();
  await expect(part(page, 'bolus-card')).toContainText('Not delivered – check patch');
  await expectInView(part(page, 'bolus-card'), part(page, 'stop-use-high'));
  await inspect(page, 'home-unconfirmed');

  await part(page, 'stop-use-high').click();
  await expect(page.getByRole('dialog')).toContainText('Going without insulin is dangerous too');
});

test('D7: a running bolus keeps its Cancel in view, on a Home that was left scrolled', async ({
  page,
}) => {
  await seedPatient(page, withReadings(curve(110, 96, 120, 142)));
  await page.setViewportSize({ width: 390, height: 600 });
  await part(page, 'patch-card').scrollIntoViewIfNeeded();
  await sendBolus(page, { carbs: '80' });
  await goHome(page);
  await expectInView(part(page, 'glucose'), button(page, 'Cancel bolus'));
  await page.setViewportSize({ width: 390, height: 844 });
  await expectInView(part(page, 'hero'), button(page, 'Cancel bolus'));
  await inspect(page, 'home-delivering');
  await doubleTap(button(page, 'Cancel bolus'));
  await expect(part(page, 'bolus-card')).toContainText('Cancelled');
  await button(page, 'Dismiss').click();
  await expect(part(page, 'bolus-card')).toHaveCount(0);
});

test('A12: a blocked patch shows since when there is no insulin, and injections quieten it', async ({
  page,
}) => {
  const blocked = withReadings(curve(120, 132, 170, 236), {
    20: ({ world }) => world.patch.occlude(),
  });
  await seedPatient(page, blocked);
  const card = part(page, 'no-insulin');
  await expect(card).toContainText(/No insulin since \d\d:\d\d.*Patch blocked · 1 h 2\d min ago/);
  await expect(part(page, 'patch-card')).toContainText('Blocked');
  await expectInView(part(page, 'hero'), button(card, 'Replace patch'));
  await inspect(page, 'home-blocked');

  await button(card, 'I’m using injections').click();
  await page.getByRole('radio', { name: '12 h' }).click();
  await inspect(page, 'injections');
  await button(page, 'Quiet for 12 hours').click();
  await expect(card).toContainText(/Using injections until .*No patch insulin since/);
});

test('a fast fall is not green; with Bluetooth off, Home names the cause and its fix', async ({
  page,
}) => {
  await seedPatient(page, withReadings([110, 96]));
  await expect(part(page, 'glucose')).toContainText('Falling fast');
  await expect(part(page, 'glucose')).not.toContainText('In range');
  await setFault(page, 'Bluetooth off');
  await expect(part(page, 'bluetooth')).toContainText('Bluetooth is off');
  await expect(text(page, /Keep the phone/)).toHaveCount(0);
  await expectInView(part(page, 'hero'), button(page, 'Turn on'));
  await inspect(page, 'home-bluetooth');
  await setFault(page, 'Bluetooth off', false);
  await expect(part(page, 'bluetooth')).toHaveCount(0);
});

test('C13: Home says what a blockage held back, and offers Try again on the new patch', async ({
  page,
}) => {
  await seedPatient(page, {
    async prepare(phone) {
      mealBolus('60', '6.00')(phone);
      await phone.time.advance(7000);
      phone.world.patch.occlude();
    },
  });
  await answerTakeover(page);
  await button(page, 'Replace patch').click();
  await changePatch(page);
  await expect(part(page, 'bolus-card')).toContainText('5.85 U was not given');
  await expect(part(page, 'last-dose')).toContainText('0.15 of 6.00 U for 60 g');
  await expectInView(button(page, 'Try again'));
  await screenshots(page, 'home-not-given');
  await button(page, 'Try again').click();
  await expect(field(page, 'Carbs (g)')).toHaveValue('60');
});

test('a double tap on Save or Done acts once, and reaches nothing beneath', async ({ page }) => {
  await seedPatient(page, { fast: true, ...withReadings([120]) });
  await sendBolus(page, { carbs: '5' });
  await expect(bolusState(page)).toHaveText('Delivered');
  // The Trends tab lies beneath Done.
  await doubleTap(button(page, 'Done'));
  await expect(heading(page, 'Home')).toBeVisible();

  await button(page, 'Log').click();
  await field(page, 'Carbs').fill('17');
  await doubleTap(button(page, /^Save/));
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(heading(page, 'Home')).toBeVisible();
  await openTab(page, 'History');
  await expect(button(page, /17\sg/)).toHaveCount(1);
});

test('a patch’s warning gives an off-scale reading no unit', async ({ page }) => {
  await seedPatient(page);
  await sendReading(page, 700);
  await answerTakeover(page);
  await causeOnPatch(page, 'Occlude');
  await expect(takeover(page)).toContainText('HIGHGlucose now');
});

test.describe('on a phone with a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('times have AM or PM', async ({ page }) => {
    await seedPatient(page);
    await causeOnPatch(page, 'Occlude');
    await expect(takeover(page)).toContainText(/Since \d\d?:\d\d\s[AP]M/);
    await answerTakeover(page);
    await expect(part(page, 'no-insulin')).toContainText(/since \d\d?:\d\d\s[AP]M/);
  });
});

test('a fault in one tab takes neither Bolus, Cancel nor an alarm with it', async ({
  page,
  pageErrors,
}) => {
  await seedPatient(page, withReadings([120, 122]));
  const breakClockTimes = () =>
    page.evaluate(() => {
      Date.prototype.getHours = () => {
        throw new Error('planted');
      };
    });
  await sendBolus(page, { carbs: '80' });
  await goHome(page);
  await breakClockTimes();
  await openTab(page, 'History');
  await expect(heading(page, 'This screen could not be shown')).toBeVisible();
  await expect(page.getByTestId('halted').filter({ hasText: /patch|deliver/i })).toHaveCount(0);
  await button(page, 'Cancel bolus').click();

  await button(page, 'Bolus').click();
  await expect(field(page, 'Carbs (g)')).toBeVisible();
  await sendReading(page, 50);
  await expect(takeover(page)).toContainText('50 mg/dL');
  await answerTakeover(page);
  expect(pageErrors.splice(0).filter((error) => !error.includes('planted'))).toEqual([]);
});
