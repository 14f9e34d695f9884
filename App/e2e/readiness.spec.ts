import {
  button,
  expect,
  fillRegistration,
  newUser,
  inspect,
  openSettings,
  seedPatient,
  setFault,
  test,
  text,
} from './support';
import { answerTakeover, takeover } from './support/alarms';

test('A11: without a sensor or Bluetooth, readiness says that alarms cannot come', async ({
  page,
}) => {
  await seedPatient(page, { devices: ['patch'] });
  await setFault(page, 'Bluetooth off');
  await openSettings(page, 'Alarm readiness');
  await expect(text(page, 'No readings or alarms come in')).toBeVisible();
  await expect(text(page, 'Glucose alarms cannot come')).toBeVisible();
  await inspect(page, 'readiness-no-devices');
  await button(page, /^Pair a sensor/).click();
  await expect(text(page, 'Bluetooth is off')).toBeVisible();
});

test('A11: Home says when alarms cannot reach you, and a failed test goes once they can', async ({
  page,
  context,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await page.clock.install();
  await seedPatient(page);
  await button(page, /^Alarms cannot show outside the app/).click();
  await button(page, 'Send a test notification').click();
  await answerTakeover(page);
  await expect(text(page, 'The test failed')).toBeVisible();
  await inspect(page, 'readiness-failed');

  await context.grantPermissions(['notifications']);
  await page.clock.fastForward(15_000);
  await expect(text(page, 'Notifications are allowed')).toBeVisible();
  await expect(text(page, 'The test failed')).toHaveCount(0);
  await inspect(page, 'readiness-well');
});

test('A13: onboarding offers a test that comes in 15 seconds', async ({ page, context }) => {
  await context.clearPermissions();
  await page.clock.install();
  await fillRegistration(page, newUser('caregiver'));
  await button(page, 'Create account').click();
  // Stands in for the person who presses Allow in the browser's own prompt.
  await page.exposeFunction('allow', () => context.grantPermissions(['notifications']));
  await page.evaluate('Notification.requestPermission = window.allow; undefined');
  await button(page, 'Allow notifications').click();
  await expect(text(page, 'Would it wake you?')).toBeVisible();
  await inspect(page, 'alarm-test-offer');

  await button(page, 'Test in 15 seconds').click();
  await expect(text(page, 'A loud test alarm is coming')).toBeVisible();
  await expect(takeover(page)).toBeHidden();
  await page.clock.fastForward(15_000);
  await answerTakeover(page);
  await expect(text(page, 'The test was sent')).toBeVisible();
  await button(page, 'Continue').click();
  await expect(text(page, 'Enter invite code')).toBeVisible();
});
