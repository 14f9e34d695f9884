import type { Page } from '@playwright/test';
import {
  button,
  causeOnPatch,
  expect,
  expectInView,
  field,
  goHome,
  heading,
  inspect,
  openSettings,
  openTab,
  seedCaregiver,
  part,
  seedPatient,
  sendReading,
  test,
  text,
} from './support';
import {
  answerTakeover,
  curve,
  enterCode,
  invite,
  listenForAlarms,
  mealBolus,
  share,
  takeover,
  withReadings,
} from './support/alarms';

/** Makes any use of Bluetooth an error of the page, which fails the test. */
function forbidBluetooth(page: Page) {
  return page.addInitScript(() => {
    Object.defineProperty(navigator, 'bluetooth', {
      get: () => reportError(new Error('A caregiver touched Bluetooth.')),
    });
  });
}

test('Acceptance 7: the code opens that patient’s Home and a read-only history, with no Bluetooth and no controls', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  await forbidBluetooth(caregiver);
  const meal = { 30: mealBolus('45', '4.50') };
  const [, { email }] = await Promise.all([
    seedPatient(patient, withReadings(curve(150, 172, 128, 104, 126), meal)),
    seedCaregiver(caregiver),
  ]);
  await share(patient, caregiver, email);
  await expect(patient.getByTestId('caregiver')).toContainText('Reachable now');
  await expect(text(caregiver, 'Test patient')).toHaveCount(1);
  await openTab(caregiver, 'History');
  await expect(text(caregiver, 'Read-only')).toBeVisible();
  await expect(button(caregiver, /Bolus.*4\.50/)).toBeVisible();
  await inspect(caregiver, 'caregiver-history');

  await goHome(caregiver);
  await expect(part(caregiver, 'glucose')).toContainText(/126.*In range/);
  await expect(part(caregiver, 'last-dose')).toContainText(/4\.50 U for 45 g, \d\d min ago/);
  await expect(part(caregiver, 'last-carbs')).toContainText(/45 g, \d\d min ago/);
  await expect(part(caregiver, 'patch-card')).toContainText(/Expires in 3 d 8 h.*Connected/);
  await expect(part(caregiver, 'status-age')).toContainText(/just now|\d min ago/);
  await expect(field(caregiver, 'Enter invite code')).toHaveCount(0);
  await expect(button(caregiver, 'Enter invite code')).toBeVisible();
  await expectInView(part(caregiver, 'hero'), part(caregiver, 'last-dose'));
  await inspect(caregiver, 'caregiver-calm');
  await expect(button(caregiver, /Simulator|Bolus|Pair/)).toHaveCount(0);
  const simulatorKeys = (page: Page) =>
    page.evaluate(() => Object.keys(localStorage).filter((key) => /sim/i.test(key)));
  expect(await simulatorKeys(patient)).not.toEqual([]);
  expect(await simulatorKeys(caregiver)).toEqual([]);

  await button(caregiver, 'Pause alarms').click();
  await button(caregiver, /^Pause for/).click();
  await button(caregiver, /^Watch screen/).click();
  await expect(part(caregiver, 'bedside')).toContainText(/126.*Alarms paused until/);
  await expectInView(part(caregiver, 'bedside'));
  await inspect(caregiver, 'watch-calm');
  await expect(patient.getByTestId('caregiver')).toContainText('Paused until');
  await sendReading(patient, 124, 'sensor', 'Calibrate');
  await expect(part(caregiver, 'bedside')).toContainText(/124.*The sensor needed calibration/);
});

test('Acceptance 8: a glucose of 50 warns both phones within 10 s, and each answers its own', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  const [own, relayed] = await Promise.all([listenForAlarms(patient), listenForAlarms(caregiver)]);
  const meals = { 30: mealBolus('70', '7.00'), 34: mealBolus('30', '3.00') };
  const user = await seedPatient(patient, withReadings(curve(140, 160, 130, 76), meals));
  await seedCaregiver(caregiver, [user], { unit: 'mmol/L' });
  await expect(part(caregiver, 'glucose-value')).toHaveText('4.2');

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
  await answerTakeover(patient);
  await expect(takeover(caregiver)).toContainText('Test patient acknowledged at');
  await expect(part(caregiver, 'warning-insulin')).toContainText(/9\.\d\d U/);
  expect(await relayed.sirenOn()).toBe(true);
  await inspect(caregiver, 'takeover-caregiver');
  await answerTakeover(caregiver);

  await button(patient, /^Alerts/).click();
  await expect(patient.getByTestId('alert').first()).toContainText('Seen by Test caregiver');

  // A9: a further low in the same run leaves the earlier answers in view.
  await sendReading(patient, 49);
  await expect(part(caregiver, 'glucose-value')).toHaveText('2.7');
  await expect(part(caregiver, 'alert-glucose_very_low')).toContainText(/2\.7.*acknowledged at/);
  await expect(part(caregiver, 'active-insulin')).toContainText(/9\.\d\d U/);

  await sendReading(patient, 48);
  await expect(part(caregiver, 'stop-use-low')).toContainText(
    /Contact a health professional.*acknowledged at/,
  );
  await expectInView(part(caregiver, 'hero'), part(caregiver, 'stop-use-low'));
  await inspect(caregiver, 'caregiver-low');
  await button(caregiver, /^Watch screen/).click();
  await inspect(caregiver, 'watch-low');
});

test('Acceptance 9: revoking shows "access removed", but offline it says that it has not taken effect', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  await seedCaregiver(caregiver, [await seedPatient(patient)]);
  const hero = heading(part(caregiver, 'hero'), 'Test patient');
  await expect(hero).toBeVisible();

  await openSettings(patient, 'Sharing');
  const dialog = patient.getByRole('dialog');
  await expect(patient.getByTestId('caregiver')).toBeVisible();
  await patient.context().setOffline(true);
  await button(patient, 'Revoke Test caregiver').click();
  await button(dialog, 'Revoke').click();
  await expect(dialog).toContainText('This has not taken effect');
  await patient.context().setOffline(false);

  const removed = text(caregiver.getByRole('alert'), 'Test patient: access removed');
  await button(dialog, 'Revoke').click();
  await expect(removed).toBeVisible();
  await caregiver.reload();
  await expect(removed).toBeVisible();
  await expect(hero).toBeHidden();
  await button(caregiver, 'Dismiss').click();
  await expect(removed).toBeHidden();
});

test('A12: two patients of one name are told apart, and every fact is one person’s', async ({
  page: caregiver,
  newPhone,
}) => {
  const [first, second] = await Promise.all([newPhone(), newPhone()]);
  const [well, blocked] = await Promise.all([
    seedPatient(first, withReadings([118, 123], { 0: mealBolus('30', '3.00') })),
    seedPatient(second, withReadings([170, 188])),
  ]);
  await seedCaregiver(caregiver, [well, blocked]);
  const pick = (email: string) => caregiver.getByRole('radio', { name: email });
  await pick(well.email).click();
  await causeOnPatch(second, 'Occlude');
  await expect(takeover(caregiver)).toContainText(blocked.email);
  await answerTakeover(caregiver);

  await expect(pick(blocked.email)).toContainText('No insulin since');
  await expect(part(caregiver, 'hero')).toContainText(new RegExp(`${well.email}.*123`));
  await expect(part(caregiver, 'last-dose')).toContainText('3.00 U');
  await expect(part(caregiver, 'no-insulin')).toHaveCount(0);

  await pick(blocked.email).click();
  await expect(part(caregiver, 'no-insulin')).toContainText(blocked.email);
  await expect(part(caregiver, 'last-dose')).not.toContainText('3.00 U');
  await expectInView(part(caregiver, 'glucose'), part(caregiver, 'no-insulin'));
  await inspect(caregiver, 'caregiver-two');

  await answerTakeover(second);
  await button(second, 'I’m using injections').click();
  await button(second, 'Quiet for 4 hours').click();
  await expect(part(caregiver, 'no-insulin')).toContainText('Using injections until');
  await button(caregiver, /^Watch screen/).click();
  await expect(part(caregiver, 'bedside')).toHaveCount(2);
  await inspect(caregiver, 'watch-two');
});

test('A10: a reading goes stale by its own time, and the phone’s silence shows', async ({
  page: caregiver,
  newPhone,
}) => {
  await caregiver.clock.install();
  const patient = await newPhone();
  await seedCaregiver(caregiver, [await seedPatient(patient, withReadings(curve(150, 140, 96)))]);
  const glucose = part(caregiver, 'glucose');
  await expect(glucose).toContainText('96');
  await expect(glucose).not.toContainText('Stale');

  await patient.close();
  await caregiver.context().setOffline(true);
  await caregiver.clock.fastForward('16:00');
  await expect(glucose).toContainText(/Was 96\smg\/dL, 1\d min ago.*Stale/);
  await expect(part(caregiver, 'patch-card')).toContainText('Last known');
  await expect(glucose.getByRole('img')).toHaveCount(0);
  await expect(part(caregiver, 'status-age')).toContainText(/1\d min ago/);
  await expectInView(glucose);
  await inspect(caregiver, 'caregiver-stale');
  await button(caregiver, /^Watch screen/).click();
  await expect(part(caregiver, 'bedside')).toContainText('Stale');
  await inspect(caregiver, 'watch-stale');
});

test('A13: with notifications refused, a caregiver who reopens the app is shown the low they missed', async ({
  page: caregiver,
  newPhone,
}) => {
  await caregiver.context().clearPermissions();
  await caregiver.context().grantPermissions([]);
  const patient = await newPhone();
  await seedCaregiver(caregiver, [await seedPatient(patient, withReadings([90]))]);
  await expect(part(caregiver, 'glucose-value')).toHaveText('90');
  await caregiver.goto('/health');
  await sendReading(patient, 41);
  await answerTakeover(patient);
  const ended = patient.waitForResponse(
    (response) => response.request().postData()?.includes('"endedAt"') ?? false,
  );
  await sendReading(patient, 75);
  await ended;

  await caregiver.goto('/');
  const missed = takeover(caregiver).or(part(caregiver, 'missed')).first();
  await expect(missed).toContainText(/Very low glucose.*41 mg\/dL.*Ended/);
  await inspect(caregiver, 'caregiver-missed');
});

test('S1: an invite says who may use it, and each refusal names its cause', async ({
  page: patient,
  newPhone,
}) => {
  const caregiver = await newPhone();
  await patient.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await Promise.all([seedPatient(patient, { devices: [] }), seedCaregiver(caregiver)]);
  await openSettings(patient, 'Sharing');
  await field(patient, 'Caregiver’s e-mail').fill('not an address');
  await button(patient, 'Create invite code').click();
  await expect(text(patient, 'Enter an e-mail address')).toBeVisible();

  const code = await invite(patient, ' Other@Example.com ');
  await expect(patient.getByTestId('invite')).toContainText(
    /No e-mail was sent.*registered as other@example\.com/,
  );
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
