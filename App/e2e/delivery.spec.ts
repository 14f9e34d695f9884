import type { Page } from '@playwright/test';
import {
  bolusState,
  button,
  causeOnPatch,
  confirmBolus,
  enterBolus,
  expect,
  expectAccessible,
  expectFits,
  expectInView,
  field,
  goHome,
  readLedger,
  screenshots,
  seedPatient,
  sendBolus,
  setFast,
  setFault,
  test,
  text,
  useLargeText,
} from './support';
import { answerTakeover } from './support/alarms';
import { changePatch } from './support/patch-change';

const NOT_DELIVERED = 'Not delivered – check patch';

const progress = (page: Page) => page.getByTestId('bolus-progress').filter({ visible: true });

/** The page's clock runs as usual, and `page.clock.runFor` skips a wait for app and patch alike. */
async function patientWithClock(page: Page) {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'] });
}

test('Acceptance 5: an unacknowledged bolus fails after 10 s, and nothing is retried', async ({
  page,
}) => {
  await patientWithClock(page);
  await setFault(page, 'Never acknowledges');
  await enterBolus(page, { carbs: '20' });
  await button(page, 'Review bolus').click();
  await expect(button(page, 'Deliver 2.00 U')).toBeEnabled();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 3000);
  await button(page, 'Deliver 2.00 U').click();

  await page.clock.runFor(9900);
  await expect(bolusState(page)).toHaveText('Sending');
  await page.clock.runFor(100);
  await expect(bolusState(page)).toHaveText(NOT_DELIVERED);
  await page.clock.resume();
  await expect(progress(page)).toContainText('No insulin was given.It never reached the patch.');
  await expect(bolusState(page)).toHaveText(NOT_DELIVERED);
  await screenshots(page, 'bolus-never-received');

  await setFault(page, 'Never acknowledges', false);
  await page.clock.runFor(30_000);
  expect(await readLedger(page)).toEqual({ bolusU: 0, commands: 1 });

  await test.step('trying again is a new confirmation, with the meal filled in', async () => {
    await button(page, 'Try again').click();
    await expect(field(page, 'Carbs (g)')).toHaveValue('20');
    await setFast(page);
    await confirmBolus(page);
    await expect(bolusState(page)).toHaveText('Delivered');
    expect(await readLedger(page)).toEqual({ bolusU: 2, commands: 2 });
  });
});

test('D3, D4: a lost acknowledgement blocks a second bolus, and is then corrected', async ({
  page,
}) => {
  await patientWithClock(page);
  await setFault(page, 'Drops its replies');
  await sendBolus(page, { carbs: '5' });
  await screenshots(page, 'bolus-sending');
  await page.clock.runFor(10_000);
  await expect(bolusState(page)).toHaveText(NOT_DELIVERED);
  await expect(progress(page)).toContainText('Unconfirmed: up to 0.50 U may have been given.');
  await expect(page.getByTestId('unconfirmed-amount')).toHaveText('0.50 U');
  await expect(button(page, 'Try again')).toBeHidden();
  await expectInView(page.getByTestId('bolus-next'), button(page, 'Cancel bolus'));
  await expectAccessible(page, 'an unconfirmed bolus');
  await screenshots(page, 'bolus-unconfirmed');

  await goHome(page);
  await expect(page.getByTestId('active-insulin')).toContainText('up to 0.50 U unconfirmed');
  await screenshots(page, 'home-unconfirmed');
  await enterBolus(page);
  await expect(page.getByTestId('bolus-block')).toContainText('The last bolus is unconfirmed.');
  await expect(button(page, 'Review bolus')).toBeHidden();
  await screenshots(page, 'bolus-blocked');

  await button(page, 'Show that bolus').click();
  await page.clock.runFor(15_000);
  await setFault(page, 'Drops its replies', false);
  await page.clock.runFor(25_000);
  await answerTakeover(page);
  await expect(bolusState(page)).toHaveText('Delivered');
  await expect(progress(page)).toContainText('but the patch had started it');
  await expect(progress(page)).toContainText('Don’t give this dose again.');
  await screenshots(page, 'bolus-corrected');

  await goHome(page);
  const card = page.getByTestId('bolus-card');
  await expect(card).toContainText('0.50 of 0.50 U delivered');
  await expect(page.getByTestId('active-insulin')).not.toContainText('unconfirmed');
  await screenshots(page, 'home-corrected');
  await button(card, 'Dismiss').click();
  await expect(card).toBeHidden();
  expect(await readLedger(page)).toEqual({ bolusU: 0.5, commands: 1 });
});

test('D6, D7, D8: a bolus outlives a reload and a lost link, and can be cancelled', async ({
  page,
}) => {
  await patientWithClock(page);
  const delivered = page.getByTestId('delivered');
  await sendBolus(page, { carbs: '70' });
  await page.clock.runFor(30_000);
  await expect(progress(page)).toContainText('About 4 min left');
  await screenshots(page, 'bolus-delivering');

  await test.step('a reload returns to progress and Cancel', async () => {
    await page.reload();
    await expect(bolusState(page)).toHaveText('Delivering');
    await expect(button(page, 'Cancel bolus')).toBeInViewport({ ratio: 1 });
    await goHome(page);
    await expect(button(page, 'Cancel bolus')).toBeInViewport({ ratio: 1 });
    await screenshots(page, 'home-delivering');
    await button(page, /^Delivering/).click();
  });

  await test.step('out of range, progress stands still while the patch goes on', async () => {
    await setFault(page, 'Patch out of range');
    await expect(bolusState(page)).toHaveText('Connection lost');
    const lastKnown = await delivered.innerText();
    await page.clock.runFor(10_000);
    expect((await readLedger(page)).bolusU).toBeGreaterThan(Number(lastKnown));
    await expect(delivered).toHaveText(lastKnown);
    await screenshots(page, 'bolus-link-lost');
  });

  await test.step('an unanswered cancel says so, and is offered again', async () => {
    await button(page, 'Cancel bolus').click();
    await expect(bolusState(page)).toHaveText('Cancelling');
    await screenshots(page, 'bolus-cancel-asked');
    await page.clock.runFor(10_000);
    await expect(progress(page)).toContainText('delivery may be continuing');
    await expect(button(page, 'Cancel again')).toBeInViewport({ ratio: 1 });
    await screenshots(page, 'bolus-cancel-unanswered');
    await setFault(page, 'Patch out of range', false);
    await page.clock.runFor(10_000);
    await expect(bolusState(page)).toHaveText('Cancelled');
    await screenshots(page, 'bolus-cancelled');
  });

  expect(await readLedger(page)).toEqual({
    bolusU: Number(await delivered.innerText()),
    commands: 1,
  });

  await test.step('D6: a patch removed out of reach leaves its bolus unknown', async () => {
    await button(page, 'Done').click();
    await sendBolus(page, { carbs: '80' });
    await expect(bolusState(page)).toHaveText('Delivering');
    await setFault(page, 'Patch out of range');
    await button(page, 'Replace patch').click();
    await button(page, 'Stop and remove').click();
    await button(page, 'Stop patch').click();
    await page.clock.runFor(10_000);
    await button(page, 'Back').click();
    await expect(bolusState(page)).toHaveText('Outcome unknown');
    await expect(progress(page)).toContainText(/Unconfirmed: up to \d\.\d\d U/);
    await screenshots(page, 'bolus-removed');
    await button(page, 'Done').click();
    await expect(page.getByTestId('old-patch')).toContainText('may still be delivering insulin');
    await expect(page.getByTestId('active-insulin')).toContainText('unconfirmed');
    await screenshots(page, 'home-removed');
  });
});

test('D9, D10: an occlusion gives the partial amount, and blocks the next bolus', async ({
  page,
}) => {
  await patientWithClock(page);
  await sendBolus(page, { carbs: '70' });
  await page.clock.runFor(40_000);
  await causeOnPatch(page, 'Occlude');
  await answerTakeover(page);
  await expect(bolusState(page)).toHaveText('Stopped early');
  const { bolusU } = await readLedger(page);
  await expect(progress(page)).toContainText(`${bolusU.toFixed(2)} of 7.00 U delivered`);
  await expect(progress(page)).toContainText('The patch was blocked.');
  await expect(button(page, 'Replace patch')).toBeVisible();
  await screenshots(page, 'bolus-partial');

  await goHome(page);
  const notGiven = text(page, `${(7 - bolusU).toFixed(2)} U was not given`).first();
  await expect(notGiven).toBeVisible();
  await expect(page.getByTestId('patch-card')).toContainText('Blocked');
  await screenshots(page, 'home-occluded');
  await enterBolus(page, { carbs: '45', glucose: '240' });
  await expect(page.getByTestId('bolus-block')).toContainText('The patch is blocked');

  await test.step('a patch change returns to the form as it was', async () => {
    await button(page, 'Replace patch').click();
    await changePatch(page);
    await expect(field(page, 'Carbs (g)')).toHaveValue('45');
    await expect(field(page, 'Glucose (mg/dL)')).toHaveValue('240');
    await expect(button(page, 'Review bolus')).toBeEnabled();
  });

  await test.step('C13: Home still says what was not given, and offers Try again', async () => {
    await page.reload();
    await expect(notGiven).toBeVisible();
    await screenshots(page, 'home-not-given');
    await button(page, 'Try again').click();
    await expect(field(page, 'Carbs (g)')).toHaveValue('70');
  });
});

test('at 320 px and 200% text no digit is clipped, and Cancel stays in view', async ({ page }) => {
  const check = async (name: string) => {
    await expectFits(page, name);
    await screenshots(page, `large-${name}`);
  };
  await useLargeText(page);
  await patientWithClock(page);
  await check('home');
  await enterBolus(page, { carbs: '22.5', glucose: '230', dose: '10.00' });
  await check('form');
  await button(page, 'Review bolus').click();
  await check('confirm');
  await button(page, 'Deliver 10.00 U').click();
  await check('second');
  await button(page, 'Yes, deliver 10.00 U').click();
  await expect(button(page, 'Cancel bolus')).toBeInViewport({ ratio: 1 });
  await check('progress');
  await goHome(page);
  await expect(button(page, 'Cancel bolus')).toBeInViewport({ ratio: 1 });
  await check('home-delivering');
  await button(page, 'Temp Basal').click();
  await check('temp-basal');
});
