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
  screenshots,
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
  sendReadingBeneathTakeover,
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
  await expect(banner).toContainText('Alarms cannot show outside the app');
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
  await button(page, /^Alarms cannot show outside the app/).click();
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
  await expect.poll(alarms.played).toEqual(['chime']);
  await expectInView(cautionBanner(page), button(page, 'Cancel bolus'));
  expect(await button(page, 'Cancel bolus').boundingBox()).toEqual(cancelBefore);
  await inspect(page, 'banner-bolus');

  await cautionBanner(page).getByRole('button').click();
  await expect(cautionBanner(page)).toHaveCount(0);
  await expect(bolusState(page)).toHaveText('Delivering');
});

test('A13: with notifications refused, an unanswered 62 reaches the siren on both phones; A14: a pause stops it', async ({
  page,
  newPhone,
}) => {
  const phones = [page, await newPhone()] as const;
  const caregiver = phones[1];
  const [own, theirs] = [await listenForAlarms(page), await listenForAlarms(caregiver)];
  for (const phone of phones) {
    await refuseNotifications(phone);
    await phone.clock.install();
  }
  await seedCaregiver(caregiver, [await seedPatient(page, withReadings([90, 75]))]);
  await sendReading(page, 62);
  const sounds = ['chime', 'chime', 'siren'];
  for (const index of sounds.keys()) {
    if (index > 0) await Promise.all(phones.map(({ clock }) => clock.fastForward('05:01')));
    for (const { played, isSilent } of [own, theirs]) {
      await expect.poll(played).toEqual(sounds.slice(0, index + 1));
      // A chime plays in real time, and one that began while the last was playing is not counted.
      if (sounds[index] === 'chime') await expect.poll(isSilent).toBe(true);
    }
  }
  await cautionBanner(page).getByRole('button').click();
  await expect.poll(own.sirenOn).toBe(false);
  await expect.poll(theirs.sirenOn).toBe(true);

  await button(caregiver, 'Pause alarms').click();
  await screenshots(caregiver, 'pause-dialog');
  await button(caregiver, 'Pause for 1 hour').click();
  await expect.poll(theirs.sirenOn).toBe(false);
  await screenshots(caregiver, 'paused');
  await button(caregiver, /Alarms paused until.*Resume/).click();
  await expect(cautionBanner(caregiver)).toContainText('62 mg/dL');
  await expect.poll(theirs.played).toHaveLength(4);
});

test('A13: the first alarm sounds while the browser is offline', async ({ page, context }) => {
  const alarms = await listenForAlarms(page);
  await seedPatient(page, { devices: ['sensor'], pauseSensor: true });
  await context.setOffline(true);
  await sendReading(page, 50);
  await expect.poll(alarms.sirenOn).toBe(true);
  await sendReadingBeneathTakeover(page, 110);
  await expect.poll(alarms.sirenOn).toBe(false);
  await expect(page.getByTestId('missed')).toContainText('Missed: Very low glucose');
});

test('A13: a caution follows to every tab, screen and sheet, and is a card on Home only once answered', async ({
  page,
}) => {
  await seedPatient(page, withReadings(curve(130, 150, 110, 72)));
  await sendReading(page, 64);
  const card = page.getByTestId('alert-glucose_low');
  await expectInView(page.getByTestId('hero'), cautionBanner(page));
  await expect(card).toHaveCount(0);
  await inspect(page, 'home-caution');
  for (const tab of ['Trends', 'History'] as const) {
    await openTab(page, tab);
    await expectInView(cautionBanner(page));
  }
  await openSettings(page);
  await expectInView(cautionBanner(page));
  await goHome(page);
  await button(page, 'Log').click();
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

test('A5: only a low offers to stop insulin, and a notice that is past leaves Home for Alerts', async ({
  page,
}) => {
  await seedPatient(page, withReadings([52, 50, 48]));
  const stop = button(page, /^Set basal to 0%/);
  await expect(stop).toBeVisible();
  await sendReading(page, 110);
  await expect(page.getByTestId('stop-use-low')).toHaveCount(0);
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

  await sendReading(page, 88);
  await expect(notice).toHaveCount(0);
  await button(page, /^Alerts/).click();
  await expect(notice).toContainText('Today, ');
  await expect(notice).not.toContainText('Severe high glucose persists');
  await expect(notice.getByRole('button')).toHaveText(['Dismiss']);
  await inspect(page, 'alerts-stop-use');
  await notice.getByRole('button').click();
  await expect(notice).toHaveCount(0);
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
  await expect(alerts.first()).toContainText(
    /Very high glucose.*Since.*330.*Active · You acknowledged at/,
  );
  await expect(alerts.filter({ hasText: 'Active' })).toHaveCount(1);
  await expect(alerts.filter({ hasText: 'Low glucose' })).toContainText('Ended');
  await inspect(page, 'alerts');
});
