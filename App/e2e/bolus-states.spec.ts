import { HOUR_MS, MINUTE_MS } from '@companion/core';
import { advertisementOf } from '@companion/simulator/testing';
import type { Page } from '@playwright/test';
import {
  bolusState,
  button,
  enterBolus,
  expect,
  expectInView,
  field,
  inspect,
  screenshots,
  seedPatient,
  sendBolus,
  setFault,
  test,
  type PatientSeed,
} from './support';
import { mealBolus } from './support/alarms';

// Bolus in its calm state and its worst ones. Each is checked with axe, and at 200% text on 320 px.

const byId = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

/** A 3 U bolus half an hour ago, then this reading, with any alarm answered. */
function afterLunch(mgdl: number, rateMgdlPerMin: number): PatientSeed {
  return {
    pauseSensor: true,
    sinceMs: 33 * MINUTE_MS,
    async prepare({ engine, world, time }) {
      mealBolus('30', '3')({ engine, world, time });
      await time.advance(31 * MINUTE_MS);
      world.sensor.send(mgdl, { rateMgdlPerMin });
      await time.advance(1000);
      for (const { id } of engine.alerts.state.getState().alerts) engine.alerts.answer(id);
    },
  };
}

test('calm: the dose is the largest thing, with its sum in view, through to Cancel', async ({
  page,
}) => {
  await seedPatient(page, afterLunch(195, 1.5));
  await enterBolus(page, { carbs: '75' });
  const dose = field(page, 'Dose');
  await expectInView(dose, byId(page, 'bolus-calculation'), byId(page, 'last-dose'));
  await expect(dose).toHaveCSS('font-size', '64px');
  await inspect(page, 'calm-1-form');

  await button(page, 'Review bolus').click();
  await expect(button(page, /^Deliver /)).toBeEnabled();
  await expect(byId(page, 'bolus-inputs')).toContainText(/195 mg.dLRisingSensor, \d min ago/);
  await inspect(page, 'calm-2-confirm');

  await button(page, /^Deliver /).click();
  await expect(byId(page, 'bolus-progress')).toContainText(/About [23] min left/);
  await expect(byId(page, 'delivered')).not.toHaveText('0.00');
  await expectInView(button(page, 'Cancel bolus'));
  await inspect(page, 'calm-3-progress');
});

test('C6, C8: at 50 and falling fast, the warning, a refusal and both confirmations are in view', async ({
  page,
}) => {
  await seedPatient(page, afterLunch(50, -3));
  await enterBolus(page, { carbs: '40' });
  const warning = byId(page, 'notice-lowGlucose');
  await expect(warning).toContainText('Your glucose is low and falling fast: 50 mg/dL.');
  const arrow = page.getByRole('img', { name: 'Falling fast' });
  await expectInView(
    warning,
    arrow,
    byId(page, 'bolus-calculation'),
    button(page, 'Save carbs only'),
  );
  await inspect(page, 'low-1-form');

  await field(page, 'Dose').fill('12');
  await button(page, 'Review bolus').click();
  await expect(byId(page, 'dose-refusal')).toContainText('maximum bolus limit of 10.00 U');
  await expectInView(warning, field(page, 'Dose'), byId(page, 'dose-refusal'));
  await inspect(page, 'low-2-refused');

  await field(page, 'Dose').fill('3');
  await button(page, 'Review bolus').click();
  await expect(button(page, 'Deliver 3.00 U')).toBeEnabled();
  await expectInView(
    warning,
    byId(page, 'bolus-inputs'),
    byId(page, 'final-dose'),
    button(page, 'Change dose'),
  );
  await inspect(page, 'low-3-confirm');

  await button(page, 'Deliver 3.00 U').click();
  await expect(button(page, 'Yes, deliver 3.00 U')).toBeEnabled();
  await expectInView(...(await byId(page, 'second-confirmation').all()), byId(page, 'final-dose'));
  await inspect(page, 'low-4-confirm-again');
});

test('D6, C14: with a lost bolus, an injection and a flagged reading, a refusal is in view', async ({
  page,
}) => {
  await seedPatient(page, {
    pauseSensor: true,
    sinceMs: 3 * MINUTE_MS,
    async prepare({ engine, world, time }) {
      const { pump, log } = engine;
      mealBolus('60', '6')({ engine, world, time });
      await time.advance(10_000);
      world.radio.setFaults(world.patch.serial, { outOfRange: true });
      await time.until(pump.removePatch());
      pump.confirmOffBody();
      const fresh = world.patches().find((patch) => !patch.panel.getState().paired)!;
      expect((await time.until(pump.pair(advertisementOf(fresh)))).ok).toBe(true);
      log.saveInjection({ dose: '2', atMs: time.clock.wallMs() - HOUR_MS });
      world.sensor.send(240, { flag: 'calibration' });
      await time.advance(1000);
      for (const { id } of engine.alerts.state.getState().alerts) engine.alerts.answer(id);
    },
  });
  await enterBolus(page, { carbs: '90' });
  await expect(byId(page, 'bolus-calculation')).toContainText(
    /Active from injections− 1\.\d\d UUnconfirmed, as if given− 5\.\d\d U/,
  );
  await button(page, 'Review bolus').click();
  await expect(byId(page, 'dose-refusal')).toHaveText('Enter a dose.');
  await expectInView(
    byId(page, 'notice-unconfirmedInsulin'),
    byId(page, 'notice-readingNotUsed'),
    byId(page, 'dose-refusal'),
  );
  await inspect(page, 'unsure-form');
});

test('D3, D7: with a silent patch, the doubt, the instruction and Cancel are in view', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'] });
  await setFault(page, 'Answers nothing');
  await sendBolus(page, { carbs: '60' });
  await page.clock.runFor(10_000);
  await expect(bolusState(page)).toHaveText('Not delivered – check patch');
  const steps = [byId(page, 'bolus-next'), button(page, 'Replace patch')];
  await expectInView(bolusState(page), ...steps, button(page, 'Cancel bolus'));
  await inspect(page, 'silent-1-unconfirmed');

  await button(page, 'Cancel bolus').click();
  await page.clock.runFor(10_000);
  await expectInView(bolusState(page), ...steps, button(page, 'Cancel again'));
  await inspect(page, 'silent-2-cancel');
});

test('with Bluetooth off, the form gives that cause and keeps what was typed', async ({ page }) => {
  await seedPatient(page, { devices: ['patch'] });
  await enterBolus(page, { carbs: '60' });
  await setFault(page, 'Bluetooth off');
  await expect(byId(page, 'bolus-block')).toContainText('Bluetooth is off');
  await expectInView(byId(page, 'bolus-block'), field(page, 'Dose'));
  await inspect(page, 'blocked-form');
  await setFault(page, 'Bluetooth off', false);
  await expect(button(page, 'Review bolus')).toBeEnabled({ timeout: 30_000 });
  await expect(field(page, 'Dose')).toHaveValue('6.00');
});

test('C4: after a night with no clock running, it asks before it fills in a dose', async ({
  page,
}) => {
  await seedPatient(page, {
    devices: ['patch'],
    sinceMs: 5 * MINUTE_MS,
    async prepare({ engine, world, time }) {
      // The browser then finds the date 9 hours further on than the boot clock.
      time.phone.skewMs = -9 * HOUR_MS;
      mealBolus('60', '6')({ engine, world, time });
      await time.advance(4.5 * MINUTE_MS);
      world.radio.setFaults(world.patch.serial, { outOfRange: true });
    },
  });
  await enterBolus(page, { carbs: '60' });
  await expect(byId(page, 'dose-age-question')).toContainText(/really 9 h.*6\.00 U for 60 g/);
  await expect(field(page, 'Dose')).toHaveValue('');
  await expectInView(byId(page, 'dose-age-question'), byId(page, 'bolus-block'));
  await screenshots(page, 'dose-age-form');
  await button(page, 'Yes, it was').click();
  await expect(field(page, 'Dose')).toHaveValue('6.00');
});
