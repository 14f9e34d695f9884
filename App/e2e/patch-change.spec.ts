import {
  bolusState,
  button,
  causeOnPatch,
  enterBolus,
  expect,
  expectInView,
  field,
  goHome,
  heading,
  inspect,
  offers,
  part,
  screenshots,
  secondPhoneAfterPatch,
  seedPatient,
  sendBolus,
  setFault,
  test,
  text,
} from './support';
import { answerTakeover, takeover, withReadings } from './support/alarms';
import { changePatch } from './support/patch-change';

test('B6: a patch change takes five taps, resumes basal, and says that a temp basal ended', async ({
  page,
}) => {
  await seedPatient(page, {
    prepare: ({ engine, time }) =>
      time.until(engine.basal.startTemp({ percent: 50, durationMin: 120 })),
  });
  const oldSerial = /SIM-\w+?(?=Expires)/.exec((await part(page, 'patch-card').textContent())!)![0];
  await button(page, 'Change patch').click();
  await inspect(page, 'patch-remove');
  await button(page, 'Stop and remove').click();
  await button(page, 'Stop patch').click();
  await expect(text(page, `${oldSerial} has stopped`)).toBeVisible();
  await expect(offers(page)).toBeVisible();
  await inspect(page, 'patch-pair');
  await offers(page).click();
  await expectInView(text(page, 'Your 50% temp basal has ended'), button(page, 'Resume Everyday'));
  await inspect(page, 'patch-basal');
  await button(page, 'Resume Everyday').click();

  await expect(heading(page, 'Home')).toBeVisible();
  await expect(part(page, 'basal-rate')).toContainText('0.80 U/h');
  await expect(part(page, 'patch-card')).toContainText('Connected');
  await expect(part(page, 'patch-card')).not.toContainText(oldSerial);
});

test('begun from a filled-in Bolus form it returns there, and Home forgets the blockage', async ({
  page,
}) => {
  await seedPatient(page, withReadings([120]));
  await enterBolus(page, { carbs: '45' });
  await causeOnPatch(page, 'Occlude');
  await button(takeover(page), 'Replace patch').click();
  await expect(takeover(page)).toBeHidden();
  await changePatch(page);
  await expect(field(page, 'Carbs (g)')).toHaveValue('45');
  await expect(page.getByRole('dialog')).toHaveCount(0);

  await field(page, 'Carbs (g)').fill('');
  await page.reload();
  await expect(part(page, 'patch-card')).toContainText('Connected');
  await expect(text(page, /blocked|No insulin|Replace/i)).toHaveCount(0);
});

test('D6, A12: left part-way, Home says where the change stands and leads back to that step', async ({
  page,
}) => {
  await page.clock.install();
  await seedPatient(page, { devices: ['patch'] });
  await sendBolus(page, { dose: '5' });
  await expect(bolusState(page)).toHaveText(/Delivering/);
  await goHome(page);
  await setFault(page, 'Patch out of range');
  await button(page, 'Change patch').click();
  await button(page, 'Stop and remove').click();
  await expect(page.getByRole('dialog')).toContainText(
    'Your bolus may go on until you take it off.',
  );
  await screenshots(page, 'patch-remove-unheard');
  await button(page, 'Stop patch').click();
  await expect(heading(page, 'Stopping the patch…')).toBeVisible();
  await page.clock.fastForward(11_000);
  await expectInView(text(page, 'may still be delivering insulin'));
  await inspect(page, 'patch-off-body');
  await button(page, 'Back').click();
  await expect(part(page, 'no-insulin')).toHaveCount(0);
  await button(part(page, 'old-patch'), 'Finish removing it').click();
  await button(page, 'It is off my body').click();
  await button(page, 'Not now').click();

  await expect(part(page, 'no-insulin')).toContainText(/No insulin since .*No patch/);
  await page.clock.fastForward('31:00');
  await answerTakeover(page);
  await button(page, 'Pair a new patch').click();
  await offers(page).first().click();
  await expect(heading(page, 'Start your basal')).toBeVisible();
  await button(page, 'Back').click();
  await expect(part(page, 'patch-card')).toContainText('No basal');
  await button(page, 'Start basal').click();
  await button(page, 'Resume Everyday').click();
  await expect(part(page, 'basal-rate')).toContainText('0.80 U/h');
  await expect(part(page, 'no-insulin')).toHaveCount(0);
});

test('D11: a phone whose patch was replaced from another says so', async ({ page, newPhone }) => {
  const other = await secondPhoneAfterPatch(page, newPhone);
  await button(other, 'Change patch').click();
  await changePatch(other);

  await page.reload();
  await expect(part(page, 'old-patch')).toContainText('Patch replaced from another phone');
  await expectInView(part(page, 'glucose'), button(page, 'Remove old patch'));

  // It ends there, and does not go on to the other phone's working patch.
  await button(page, 'Remove old patch').click();
  await button(page, 'Stop and remove').click();
  await button(page, 'Stop patch').click();
  await expect(heading(page, 'Home')).toBeVisible();
  await expect(part(page, 'old-patch')).toHaveCount(0);
  await button(page, 'Temp Basal').click();
  await expect(text(page, /dosing phone/).first()).toBeVisible();
  await expect(part(page, 'basal-rate')).toContainText('0.80 U/h');
});
