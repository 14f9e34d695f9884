import {
  aimAt,
  bolusState,
  button,
  causeOnPatch,
  enterBolus,
  expect,
  expectFits,
  expectInView,
  field,
  goHome,
  inspect,
  openSimulator,
  readLedger,
  screenshots,
  seedPatient,
  sendBolus,
  sendReading,
  test,
  useLargeText,
} from './support';
import { answerTakeover, curve, mealBolus, takeover, withReadings } from './support/alarms';

const SMALL_PHONE = { width: 375, height: 667 };

test('a low fills the screen with its value, active insulin and one next step', async ({
  page,
}) => {
  await seedPatient(page, withReadings(curve(140, 160, 120, 72), { 12: mealBolus('60', '6.00') }));
  await sendReading(page, 50);
  const value = takeover(page).getByTestId('warning-value');
  const insulin = takeover(page).getByTestId('warning-insulin');
  await expect(value).toHaveText('50');
  expect((await value.boundingBox())!.height).toBeGreaterThan(180);
  await expect(insulin).toContainText(/3\.\d\d U/);
  await expect(takeover(page)).not.toContainText(/caregiver/i);
  await expect(button(takeover(page), 'Acknowledge')).toBeEnabled();
  await expectInView(value, insulin, button(takeover(page), 'Acknowledge'));
  await inspect(page, 'takeover-low');

  await button(takeover(page), 'Log carbs').click();
  await expect(takeover(page)).toBeHidden();
  await expect(field(page.getByRole('dialog'), 'Carbs')).toBeVisible();
});

test('D9: a blockage in mid-bolus says how much was given, and offers a new patch', async ({
  page,
}) => {
  await seedPatient(page, withReadings([160, 164]));
  await sendBolus(page, { carbs: '60' });
  await expect(bolusState(page)).toHaveText('Delivering');
  await expect(page.getByTestId('bolus-progress')).toContainText(/0\.[01]5|0\.[12]0/);
  await causeOnPatch(page, 'Occlude');
  await expect(takeover(page)).toContainText(/Patch blocked.*0\.\d\d of 6\.00\sU.*Since \d/s);
  await expect(button(takeover(page), 'Replace patch')).toBeEnabled();
  await expectInView(button(takeover(page), 'Replace patch'));
  await inspect(page, 'takeover-blocked');
});

test('A5, D7: with the stop-use notice and a running bolus, the value and Cancel are in view', async ({
  page,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await seedPatient(page, withReadings([52, 85, 51, 90, 110]));
  await sendBolus(page, { carbs: '80' });
  await sendReading(page, 48);
  const warning = takeover(page);
  await expect(button(warning, /^Set basal to 0%/)).toBeEnabled();
  await expectInView(
    warning.getByTestId('warning-value'),
    warning.getByTestId('stop-use-low'),
    button(warning, /^Set basal to 0%/),
    button(warning, 'Cancel bolus'),
  );
  await inspect(page, 'takeover-stop-use');
});

test('A5: the notice for highs fits a small phone; A10: a value that has grown old says so', async ({
  page,
}) => {
  await page.clock.install();
  await page.setViewportSize(SMALL_PHONE);
  await seedPatient(page, withReadings([320, 330, 230]));
  await sendReading(page, 340);
  const warning = takeover(page);
  await expectInView(warning.getByTestId('warning-value'), warning.getByTestId('stop-use-high'));
  await screenshots(page, 'takeover-stop-use-high');
  await answerTakeover(page);

  await sendReading(page, 50);
  await expect(warning).toContainText(/Glucose is 50 mg\/dL.*Falling fast/s);
  await page.clock.fastForward('46:05');
  await expect(warning).toContainText(/was 50 mg\/dL,? 46 min ago/);
  await expect(warning).not.toContainText('Falling');
  await screenshots(page, 'takeover-old');
});

test('D7: a warning in mid-bolus keeps Cancel in reach, at 200% text too; A5: the stop-use notice stops basal', async ({
  page,
}) => {
  await useLargeText(page);
  await seedPatient(page, withReadings([120]));
  await sendBolus(page, { carbs: '80' });
  await expect(bolusState(page)).toHaveText('Delivering');
  const tapCancel = await aimAt(button(page, 'Cancel bolus'));
  await sendReading(page, 50);
  await expectInView(
    button(takeover(page), 'Cancel bolus'),
    takeover(page).getByRole('heading'),
    takeover(page).getByTestId('warning-value'),
  );
  await screenshots(page, 'takeover-bolus-large');
  await tapCancel();
  await expect(takeover(page)).toContainText('Bolus: Cancelled');
  await expectFits(page);
  await answerTakeover(page);
  expect((await readLedger(page)).bolusU).toBeLessThan(8);

  await goHome(page);
  await sendReading(page, 49);
  await sendReading(page, 48);
  const notice = page.getByTestId('stop-use-low');
  await button(notice, 'Set basal to 0% for 30 min').click();
  await expect(notice).toContainText('Basal is at 0% until');
  await expectFits(page);
});

test('no tap crosses between a warning and the dose button beneath it', async ({ page }) => {
  await page.clock.install();
  await seedPatient(page, withReadings([120]));
  await enterBolus(page, { carbs: '20' });
  await button(page, 'Review bolus').click();
  const tapDeliver = await aimAt(button(page, /^Deliver /));

  // From here time moves only when the test says so.
  const panel = await openSimulator(page);
  await field(panel, 'Reading to send').fill('320');
  const tapSend = await aimAt(button(panel, 'Send from sensor'));
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
  await tapSend();
  await expect
    .poll(async () => (await page.clock.runFor(100), takeover(page).isVisible()))
    .toBe(true);
  const acknowledge = button(takeover(page), 'Acknowledge');
  await page.clock.runFor(500);
  await tapDeliver();
  await acknowledge.tap({ force: true });
  await expect(acknowledge).toBeDisabled();
  await page.clock.runFor(1000);
  await expect(acknowledge).toBeEnabled();

  const tapAcknowledge = await aimAt(acknowledge);
  await tapAcknowledge();
  await expect(acknowledge).toBeDisabled();
  for (const jab of [tapAcknowledge, tapDeliver, tapAcknowledge, tapDeliver]) {
    await page.clock.runFor(400);
    await expect(takeover(page)).toBeVisible();
    await jab();
  }
  await page.clock.resume();
  await expect(takeover(page)).toBeHidden();
  expect(await readLedger(page)).toEqual({ bolusU: 0, commands: 0 });
});
