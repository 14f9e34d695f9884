import {
  button,
  expect,
  expectAccessible,
  fillRegistration,
  goHome,
  heading,
  newUser,
  openSettings,
  registerCaregiver,
  screenshots,
  test,
  text,
} from './support';
import { answerTakeover, listenForAlarms, registerWithSensor, takeover } from './support/alarms';
import { sendReading } from './support/simulator';

test('permission is explained first, and a banner stands until it is given', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await fillRegistration(page, newUser('caregiver'));
  await button(page, 'Create account').click();
  await expect(button(page, 'Allow notifications')).toBeVisible();
  await screenshots(page, 'permission');
  await expectAccessible(page);
  await button(page, 'Not now').click();

  const banner = page.getByTestId('readiness-banner');
  await expect(banner).toContainText('Notifications are not set up');
  await screenshots(page, 'caregiver-empty');
  // Stands in for the person who presses Allow in the browser's own prompt.
  await page.exposeFunction('allow', () => context.grantPermissions(['notifications']));
  await page.evaluate('Notification.requestPermission = window.allow; undefined');
  await banner.click();
  await expect(banner).toBeHidden();
});

test('A11: with notifications blocked the test fails honestly, and warnings still show in the app', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await registerWithSensor(page);
  await button(page, /^Notifications are blocked/).click();
  await expect(text(page, /Allow them in this site's settings/)).toBeVisible();
  await button(page, 'Send a test notification').click();
  await answerTakeover(page);
  await expect(text(page, 'The test failed')).toBeVisible();
  await screenshots(page, 'readiness');
  await expectAccessible(page);

  await goHome(page);
  await sendReading(page, 50);
  await expect(takeover(page)).toContainText('50 mg/dL');
});

test('the test takes the path of a real warning: notification, takeover and sound', async ({
  page,
}) => {
  const alarms = await listenForAlarms(page);
  await registerCaregiver(page);
  await openSettings(page, 'Alarm readiness');
  await button(page, 'Send a test notification').click();
  await expect(takeover(page)).toContainText('Test warning');
  await expect.poll(alarms.sirenOn).toBe(true);
  await page.keyboard.press('Escape');
  await answerTakeover(page);
  expect(await alarms.sirenOn()).toBe(false);
  expect(await alarms.sounded()).toEqual([expect.stringContaining('Test warning')]);
  await expect(text(page, 'The system took the test')).toBeVisible();
});

test('Acceptance 11: three low warnings in 40 minutes bring the stop-use notice', async ({
  page,
}) => {
  await page.clock.install();
  await registerWithSensor(page);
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
  await screenshots(page, 'takeover-stop-use');
  await expectAccessible(page);
  await answerTakeover(page);

  await page.reload();
  await expect(notice).toContainText('Stop using insulin delivery at once');
  await button(notice, /^Set basal to 0%/).click();
  await expect(notice).toContainText('Basal may still be running');
  await screenshots(page, 'home-stop-use');
});

test('A5: the notice for highs offers no way to stop insulin; a tapped notification opens its alarm', async ({
  page,
}) => {
  const alarms = await listenForAlarms(page);
  await registerWithSensor(page);
  await sendReading(page, 320);
  await answerTakeover(page);
  await sendReading(page, 330);
  await sendReading(page, 340);
  const notice = page.getByTestId('stop-use-high');
  await expect(notice).toContainText('Contact a health professional now');
  await expect(notice.getByRole('button')).toHaveCount(0);

  await alarms.tapLast();
  await expect(heading(page, 'Alerts')).toBeVisible();
  await expect(page.getByTestId('alert').first()).toContainText('3 warnings since');
});
