import { MINUTE_MS } from '@companion/core';
import type { Page } from '@playwright/test';
import {
  bolusState,
  button,
  causeOnPatch,
  expect,
  expectInView,
  field,
  fillRegistration,
  goHome,
  heading,
  inspect,
  newUser,
  openSettings,
  openTab,
  seedCaregiver,
  seedPatient,
  sendBolus,
  sendReading,
  test,
  text,
} from './support';
import {
  answerTakeover,
  cautionBanner,
  curve,
  listenForAlarms,
  takeover,
  withReadings,
} from './support/alarms';

async function refuseNotifications(page: Page) {
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
}

test('permission is explained first, and a banner stands until it is given', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await fillRegistration(page, newUser('caregiver'));
  await button(page, 'Create account').click();
  await expect(button(page, 'Allow notifications')).toBeVisible();
  await inspect(page, 'alarm-permission');
  await button(page, 'Not now').click();

  const banner = page.getByTestId('readiness-banner');
  await expect(banner).toContainText('Alarms cannot reach you outside the app');
  await inspect(page, 'caregiver-alone');
  // Stands in for the person who presses Allow in the browser's own prompt.
  await page.exposeFunction('allow', () => context.grantPermissions(['notifications']));
  await page.evaluate('Notification.requestPermission = window.allow; undefined');
  await banner.click();
  await expect(banner).toBeHidden();
});

test('A11: with notifications blocked Home says so, the test fails honestly, and warnings still show', async ({
  page,
}) => {
  await refuseNotifications(page);
  await seedPatient(page, { pauseSensor: true });
  await button(page, /^Alarms cannot reach you outside the app/).click();
  await expect(text(page, /the browser’s site settings/)).toBeVisible();
  await button(page, 'Send a test notification').click();
  await answerTakeover(page);
  await expect(text(page, 'The test failed')).toBeVisible();

  await goHome(page);
  await sendReading(page, 50);
  await expect(takeover(page)).toContainText('50 mg/dL');
});

test('the test takes the path of a real warning: notification, takeover and sound', async ({
  page,
}) => {
  const alarms = await listenForAlarms(page);
  await seedCaregiver(page);
  await openSettings(page, 'Alarm readiness');
  await button(page, 'Send a test notification').click();
  await expect(takeover(page)).toContainText('Test warning');
  await expect.poll(alarms.sirenOn).toBe(true);
  await page.keyboard.press('Escape');
  await answerTakeover(page);
  expect(await alarms.sirenOn()).toBe(false);
  expect(await alarms.sounded()).toEqual([expect.stringContaining('Test warning')]);
  await expect(text(page, 'The test was sent')).toBeVisible();
});

test('A13: with notifications refused, a 55 in mid-bolus sounds and shows, and one tap answers it', async ({
  page,
}) => {
  const alarms = await listenForAlarms(page);
  await refuseNotifications(page);
  await seedPatient(page, withReadings([110, 104]));
  await sendBolus(page, { carbs: '80' });
  await expect(bolusState(page)).toHaveText('Delivering');
  const cancelBefore = await button(page, 'Cancel bolus').boundingBox();
  await sendReading(page, 55);
  await expect(cautionBanner(page)).toContainText(/Low glucose.*55 mg\/dL/);
  await expect.poll(alarms.played).toEqual([expect.stringContaining('caution')]);
  await expectInView(cautionBanner(page), button(page, 'Cancel bolus'));
  expect(await button(page, 'Cancel bolus').boundingBox()).toEqual(cancelBefore);
  await inspect(page, 'banner-bolus');

  await cautionBanner(page).getByRole('button').click();
  await expect(cautionBanner(page)).toHaveCount(0);
  await expect(bolusState(page)).toHaveText('Delivering');
});

test('A13: a caution follows to every tab, screen and sheet, and stays on Home once answered', async ({
  page,
}) => {
  await seedPatient(page, withReadings(curve(130, 150, 110, 72)));
  await sendReading(page, 64);
  const card = page.getByTestId('alert-glucose_low');
  await expectInView(page.getByTestId('hero'), button(card, 'Log carbs'), cautionBanner(page));
  await inspect(page, 'home-caution');
  for (const tab of ['Trends', 'History'] as const) {
    await openTab(page, tab);
    await expectInView(cautionBanner(page));
  }
  await openSettings(page);
  await expectInView(cautionBanner(page));
  await goHome(page);
  await button(card, 'Log carbs').click();
  await field(page, 'Carbs').fill('15');
  await expectInView(cautionBanner(page), button(page, 'Save'));
  await inspect(page, 'banner-sheet');

  await cautionBanner(page).getByRole('button').click();
  await expect(field(page, 'Carbs')).toHaveValue('15');
  await button(page, 'Save').click();
  await expect(cautionBanner(page)).toHaveCount(0);
  await expect(card).toContainText('64 mg/dL');
});

test('Acceptance 11: three low warnings in 40 minutes bring the stop-use notice', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['sensor'], pauseSensor: true });
  const notice = page.getByTestId('stop-use-low').filter({ visible: true });
  for (const mgdl of [52, 51]) {
    await sendReading(page, mgdl);
    await expect(takeover(page)).toContainText(`${mgdl} mg/dL`);
    await expect(notice).toBeHidden();
    await answerTakeover(page);
    await page.clock.fastForward('14:00');
    await sendReading(page, 90);
  }
  await sendReading(page, 50);
  await expect(takeover(page).getByTestId('stop-use-low')).toContainText(
    'Contact a health professional now',
  );
  await answerTakeover(page);

  await page.reload();
  await expect(notice).toContainText('Stop using insulin delivery at once');
  // With no patch there is nothing to stop.
  await expect(notice.getByRole('button')).toHaveCount(0);
});

test('A5: only the side of the latest warning shows, and only a low offers to stop insulin', async ({
  page,
}) => {
  await seedPatient(page, withReadings([52, 50, 48]));
  const stop = button(page, /^Set basal to 0%/);
  await expect(stop).toBeVisible();
  await sendReading(page, 110);
  await expect(page.getByTestId('stop-use-low')).toHaveRole('status');
  await expect(stop).toHaveCount(0);

  await sendReading(page, 320);
  await expect(takeover(page)).toContainText('Very high glucose');
  await expect(stop).toHaveCount(0);
  await answerTakeover(page);
  await sendReading(page, 330);
  await sendReading(page, 340);
  const notice = page.getByTestId('stop-use-high');
  await expect(notice).toContainText('Contact a health professional now');
  await expect(notice.getByRole('button')).toHaveCount(0);
  await expect(page.getByTestId('stop-use-low')).toHaveCount(0);

  // Even a low caution takes the card from the notice for highs.
  await sendReading(page, 62);
  await expectInView(button(page.getByTestId('alert-glucose_low'), 'Log carbs'));
  await sendReading(page, 50);
  await answerTakeover(page);
  await expect(notice).toHaveCount(0);
  await expectInView(page.getByTestId('glucose'), stop);
});

test('A5: with an empty patch the low notice offers nothing to stop', async ({ page }) => {
  await seedPatient(page, withReadings([52, 50, 48]));
  await causeOnPatch(page, 'Empty it');
  await answerTakeover(page);
  await expect(page.getByTestId('stop-use-low')).toBeVisible();
  await expect(page.getByTestId('no-insulin')).toBeVisible();
  await expect(text(page, /Set basal|may still be running/)).toHaveCount(0);
});

test('A6: an hour of readings in one burst puts the newest on Home, and raises nothing for an old low', async ({
  page,
}) => {
  await seedPatient(page, {
    pauseSensor: true,
    sinceMs: 62 * MINUTE_MS,
    async prepare({ engine, world, time }) {
      engine.stop();
      for (const mgdl of [60, 52, 50, 48, 66, 80, 92, 100, 104, 108, 110, 112]) {
        await time.advance(5 * MINUTE_MS);
        world.sensor.send(mgdl);
      }
    },
  });
  await expect(page.getByTestId('glucose-value')).toHaveText('112');
  await expect(takeover(page)).toHaveCount(0);
  await expect(page.getByTestId('stop-use-low')).toHaveCount(0);
});

test('in Alerts what still holds leads and what has ended says so; a tapped notification opens it', async ({
  page,
}) => {
  const alarms = await listenForAlarms(page);
  await seedPatient(page, withReadings([120, 66, 61, 82, 130, 210, 290]));
  await sendReading(page, 320);
  await answerTakeover(page);
  await sendReading(page, 330);
  await alarms.tapLast();
  await expect(heading(page, 'Alerts')).toBeVisible();
  const alerts = page.getByTestId('alert');
  await expect(alerts.first()).toContainText(/Very high glucose.*2 warnings since.*Active/);
  await expect(alerts.filter({ hasText: 'Active' })).toHaveCount(1);
  await expect(alerts.filter({ hasText: 'Low glucose' })).toContainText('Ended');
  await inspect(page, 'alerts');
});
