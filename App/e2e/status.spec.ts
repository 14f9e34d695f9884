import type { Page } from '@playwright/test';
import {
  bolusState,
  button,
  expect,
  expectInView,
  goHome,
  inspect,
  offers,
  part,
  passAlarmStep,
  screenshots,
  seedCaregiver,
  seedPatient,
  sendBolus,
  sendReading,
  signIn,
  test,
  text,
} from './support';
import { answerTakeover, curve, withReadings } from './support/alarms';

test('A10, D15, D16: three phones show the same figures, and the role moves when the viewer pairs', async ({
  page: dosing,
  newPhone,
}) => {
  test.slow();
  const [viewer, caregiver] = await Promise.all([newPhone(), newPhone()]);
  const seed = { days: 14, fast: true, ...withReadings(curve(150, 172, 128, 104, 126)) };
  const patient = await seedPatient(dosing, seed);
  await viewer.goto('/');
  await Promise.all([signIn(viewer, patient), seedCaregiver(caregiver, [patient])]);
  await passAlarmStep(viewer);
  await goHome(viewer);

  async function expectOn(phones: Page[], figures: Record<string, string | RegExp>) {
    for (const [id, words] of Object.entries(figures)) {
      await Promise.all(phones.map((phone) => expect(part(phone, id)).toContainText(words)));
    }
  }
  const all = [dosing, viewer, caregiver];
  await expectOn(all, {
    glucose: /126.*Sensor.*In range/,
    'glucose-change': '+3 since last reading',
    'basal-rate': '0.80 U/h',
    'patch-card': /Expires in 3 d 8 h.*Connected/,
  });

  await test.step('a bolus', async () => {
    await sendBolus(dosing, { carbs: '10' });
    await expect(bolusState(dosing)).toHaveText('Delivered');
    await button(dosing, 'Done').click();
    await expectOn(all, {
      'last-dose': /1\.00\sU for 10\sg, just now/,
      'last-carbs': '10 g, just now',
      'active-insulin': '1.00 U',
      reservoir: (await part(dosing, 'reservoir').textContent())!,
    });
    await inspect(viewer, 'viewer-home');
  });

  await test.step('a temp basal', async () => {
    for (const name of ['Temp Basal', 'Stop basal (0%)', 'Stop basal']) {
      await button(dosing, name).click();
    }
    await expectOn(all, { 'basal-rate': '0.00 U/hTemp basal', 'temp-basal-line': '0%' });
  });

  await test.step('a low', async () => {
    await sendReading(dosing, 50);
    await Promise.all([dosing, caregiver].map(answerTakeover));
    await expectOn(all, { glucose: /50.*Very low/, 'glucose-change': '−76' });
    await screenshots(viewer, 'viewer-low');
    await sendReading(dosing, 100);
    await expectOn(all, { glucose: '100' });
  });

  await test.step('the viewer points to the dosing phone until it pairs', async () => {
    await expect(button(viewer, 'Enter glucose')).toHaveCount(0);
    for (const tile of ['Temp Basal', 'Bolus']) {
      await goHome(viewer);
      await button(viewer, tile).click();
      await expect(text(viewer, 'Use your dosing phone')).toBeVisible();
      await expectOn([viewer], { 'basal-rate': '0.00 U/hTemp basal' });
    }
    await screenshots(viewer, 'viewer-bolus');
    await button(viewer, 'Pair on this phone').click();
    await button(viewer, 'Find devices').click();
    await offers(viewer, 'sensor').first().click();
    await button(viewer, 'Pair with this phone').click();
    await expect(viewer.getByTestId('paired-sensor')).toContainText('Connected');
    await goHome(viewer);
    await sendReading(viewer, 143);
    await expectOn([viewer, caregiver], { glucose: '143', 'old-patch': /patch/i });
    await expectOn([dosing], { glucose: '100', 'role-lost': 'Another phone is now your dosing' });
    await expectInView(button(viewer, 'Enter glucose'));
    await screenshots(dosing, 'home-role-lost');
    await screenshots(viewer, 'home-role-taken');
    await screenshots(caregiver, 'caregiver-role-moved');
  });
});
