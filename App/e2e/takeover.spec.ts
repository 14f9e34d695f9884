import type { Locator, Page } from '@playwright/test';
import { button, expect, expectFits, goHome, screenshots, test, useLargeText } from './support';
import { answerTakeover, takeover } from './support/alarms';
import { bolusState, enterBolus, patientWithPatch, sendBolus } from './support/dosing';
import { readLedger, sendReading } from './support/simulator';

/** A finger goes where it was aimed, whatever has appeared there since. */
async function aimAt(page: Page, target: Locator) {
  const { x, y, width, height } = (await target.boundingBox())!;
  return () => page.touchscreen.tap(x + width / 2, y + height / 2);
}

test('D7: a warning in mid-bolus keeps Cancel in reach, at 200% text too; A5: the stop-use notice pauses basal', async ({
  page,
}) => {
  await useLargeText(page);
  await patientWithPatch(page);
  await sendReading(page, 120);
  await sendBolus(page, { carbs: '80' });
  await expect(bolusState(page)).toHaveText('Delivering');
  const tapCancel = await aimAt(page, button(page, 'Cancel bolus'));
  await sendReading(page, 50);
  await expect(button(takeover(page), 'Cancel bolus')).toBeInViewport({ ratio: 1 });
  await expect(takeover(page).getByRole('heading')).toBeInViewport({ ratio: 1 });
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
  await patientWithPatch(page);
  await sendReading(page, 120);
  await enterBolus(page, { carbs: '20' });
  await button(page, 'Review bolus').click();
  await expect(button(page, /^Deliver /)).toBeEnabled();
  const tapDeliver = await aimAt(page, button(page, /^Deliver /));

  // From here time moves only when the test says so.
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 20_000));
  await sendReading(page, 320);
  await expect
    .poll(async () => (await page.clock.runFor(100), takeover(page).isVisible()))
    .toBe(true);
  const acknowledge = button(takeover(page), 'Acknowledge');
  const tapAcknowledge = await aimAt(page, acknowledge);
  await tapDeliver();
  await tapAcknowledge();
  await expect(acknowledge).toBeDisabled();
  await page.clock.runFor(1000);
  await expect(acknowledge).toBeEnabled();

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
