import type { Page } from '@playwright/test';
import {
  button,
  expect,
  expectAccessible,
  field,
  goHome,
  heading,
  openSettings,
  registerCaregiver,
  registerPatient,
  screenshots,
  test,
  text,
} from './support';
import {
  answerTakeover,
  enterCode,
  invite,
  listenForAlarms,
  registerWithSensor,
  share,
  takeover,
} from './support/alarms';
import { sendReading } from './support/simulator';

/** Makes any use of Bluetooth an error of the page, which fails the test. */
function forbidBluetooth(page: Page) {
  return page.addInitScript(() => {
    Object.defineProperty(navigator, 'bluetooth', {
      get: () => reportError(new Error('A caregiver touched Bluetooth.')),
    });
  });
}

test('Acceptance 8: a glucose of 50 warns both phones within 10 s, and each answers its own', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  await forbidBluetooth(caregiver);
  const [own, relayed] = await Promise.all([listenForAlarms(patient), listenForAlarms(caregiver)]);
  const [, { email }] = await Promise.all([
    registerWithSensor(patient),
    registerCaregiver(caregiver, { unit: 'mmol/L' }),
  ]);
  await share(patient, caregiver, email);
  await expect(patient.getByTestId('caregiver')).toContainText('Reachable now');
  await screenshots(patient, 'sharing');

  await sendReading(patient, 50);
  await expect
    .poll(() => Promise.all([own.sounded(), relayed.sounded()]), { timeout: 10_000 })
    .toEqual([
      expect.arrayContaining([expect.stringMatching(/^Very low glucose.*50 mg\/dL/)]),
      expect.arrayContaining([
        expect.stringMatching(/^Test patient: Very low glucose \(simulated\).*2\.8 mmol\/L/),
      ]),
    ]);
  await expect(takeover(patient)).toContainText('Reached Test caregiver, not seen yet');
  await screenshots(patient, 'takeover');
  await answerTakeover(patient);
  await expect(takeover(caregiver)).toContainText('Test patient acknowledged at');
  expect(await relayed.sirenOn()).toBe(true);
  await screenshots(caregiver, 'takeover-caregiver');
  await answerTakeover(caregiver);

  await goHome(patient);
  await button(patient, /^Alerts/).click();
  await expect(patient.getByTestId('alert').first()).toContainText('Seen by Test caregiver');
  await screenshots(patient, 'alerts');
  await expectAccessible(patient);

  await goHome(caregiver);
  await expect(caregiver.getByTestId('glucose-value')).toHaveText('2.8');
  await expect(caregiver.getByTestId('alert')).toContainText(['Active']);
  await screenshots(caregiver, 'caregiver-home');
  await expectAccessible(caregiver);
  await expect(button(caregiver, /Simulator|Bolus|Pair/)).toHaveCount(0);
  const simulatorKeys = (page: Page) =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /sim/i.test(key)));
  expect(await simulatorKeys(patient)).not.toEqual([]);
  expect(await simulatorKeys(caregiver)).toEqual([]);
});

test('Acceptance 9: revoking shows "access removed", but offline it says that it has not taken effect', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  const [, { email }] = await Promise.all([
    registerWithSensor(patient),
    registerCaregiver(caregiver),
  ]);
  await share(patient, caregiver, email);
  await goHome(caregiver);
  await expect(heading(caregiver, 'Test patient')).toBeVisible();

  const dialog = patient.getByRole('dialog');
  await patient.context().setOffline(true);
  await button(patient, 'Revoke Test caregiver').click();
  await button(dialog, 'Revoke').click();
  await expect(dialog).toContainText('This has not taken effect');
  await expect(patient.getByTestId('caregiver')).toContainText('Reach unknown');
  await screenshots(patient, 'revoke');
  await patient.context().setOffline(false);
  await button(dialog, 'Revoke').click();
  await expect(patient.getByTestId('caregiver')).toBeHidden();

  const removed = text(caregiver.getByRole('alert'), 'Test patient: access removed');
  await expect(removed).toBeVisible();
  await caregiver.reload();
  await expect(removed).toBeVisible();
  await expect(heading(caregiver, 'Test patient')).toBeHidden();
  await screenshots(caregiver, 'access-removed');
  await button(caregiver, /^Dismiss/).click();
  await expect(removed).toBeHidden();
});

test('A10: the picker changes patient, and a reading goes stale by its own time', async ({
  page: caregiver,
  newPhone,
}) => {
  await caregiver.clock.install();
  const [first, second] = await Promise.all([newPhone(), newPhone()]);
  const [{ email }] = await Promise.all([
    registerCaregiver(caregiver),
    registerWithSensor(first),
    registerPatient(second, { name: 'Second patient' }),
  ]);
  await sendReading(first, 123);
  for (const patient of [first, second]) {
    await share(patient, caregiver, email);
    await goHome(caregiver);
  }
  await expect(text(caregiver, 'Second patient has no sensor paired.')).toBeVisible();
  await screenshots(caregiver, 'caregiver-picker');
  await caregiver.getByRole('radio', { name: 'Test patient' }).click();
  const glucose = caregiver.getByTestId('glucose');
  await expect(glucose).toContainText('123');
  await expect(glucose).not.toContainText('Stale');

  await caregiver.clock.fastForward('16:00');
  await expect(glucose).toContainText('Stale');
  await button(caregiver, /^Watch screen/).click();
  await expect(heading(caregiver, 'Second patient')).toBeVisible();
  await screenshots(caregiver, 'watch');
  await expectAccessible(caregiver);
});

test('S1: an invite says who may use it, and each refusal names its cause', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  await patient.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await Promise.all([registerPatient(patient), registerCaregiver(caregiver)]);
  await openSettings(patient, 'Sharing');
  await field(patient, 'Caregiver’s e-mail').fill('not an address');
  await button(patient, 'Create invite code').click();
  await expect(text(patient, 'Enter an e-mail address')).toBeVisible();

  const code = await invite(patient, ' Other@Example.com ');
  await expect(patient.getByTestId('invite')).toContainText(
    /No e-mail was sent.*registered as other@example\.com/,
  );
  await screenshots(patient, 'invite');
  await expectAccessible(patient);
  await button(patient, 'Copy code').click();
  await expect.poll(() => patient.evaluate(() => navigator.clipboard.readText())).toBe(code);

  await enterCode(caregiver, '123');
  await expect(text(caregiver, 'Enter the six digits')).toBeVisible();
  for (let attempt = 1; attempt <= 5; attempt++) {
    await Promise.all([caregiver.waitForResponse('**/shares/redeem'), enterCode(caregiver, code)]);
    await expect(button(caregiver, 'Link patient')).not.toHaveAttribute('aria-busy', 'true');
    await expect(text(caregiver, 'made for another e-mail address')).toBeVisible();
  }
  await enterCode(caregiver, code);
  await expect(text(caregiver, /Too many attempts/)).toBeVisible();
});
