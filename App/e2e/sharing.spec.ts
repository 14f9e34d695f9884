import { DAY_MS, HOUR_MS } from '@companion/core';
import {
  button,
  expect,
  expectInView,
  field,
  goHome,
  newUser,
  openSettings,
  part,
  screenshots,
  seedAccount,
  seedCaregiver,
  seedPatient,
  seedShare,
  test,
  text,
} from './support';

test('Sharing has one dated row a person, and a new code is always in view', async ({
  page,
  context,
  newPhone,
}) => {
  const patient = await seedPatient(page, { devices: [], therapy: false });
  const follower = await newPhone();
  await seedCaregiver(follower, [patient]);
  await expect(part(follower, 'hero')).toContainText(/Test patient.*No status yet/);
  await screenshots(follower, 'caregiver-no-status');
  await openSettings(page, 'Sharing');
  await expect(page.getByTestId('caregiver')).toContainText('Joined Today');
  await expect(text(page, /also when it is locked\. An iPhone .* a browser /)).toHaveCount(1);
  await expect(text(page, /open on screen/)).toHaveCount(0);
  const [invites, codes] = [page.getByTestId('invite'), page.getByTestId('invite-code')];

  async function invite(email: string) {
    await field(page, 'Caregiver’s e-mail').fill(email);
    const reply = page.waitForResponse(
      (it) => it.request().method() === 'POST' && it.url().endsWith('/shares'),
    );
    await button(page, 'Create invite code').click();
    await expect(codes.first()).toHaveText((await (await reply).json()).code);
    await expectInView(codes.first());
  }
  async function revoke(name: string) {
    await button(page, `Revoke ${name}`).click();
    await button(page, 'Revoke').click();
  }

  await invite('first@example.com');
  await invite('second@example.com');
  await revoke('invite for first@example.com');
  await expect(text(page, /^Revoked Today/)).toBeVisible();
  await invite('first@example.com');
  await expect(invites).toHaveCount(2);
  await expect(text(page, /^first@example\.com$/)).toHaveCount(1);
  await screenshots(page, 'sharing');

  await test.step('A14, A11: Home tells of a pause, and of a deleted account until dismissed', async () => {
    const other = await seedAccount(newUser('caregiver', { name: 'Sam' }));
    await seedShare(patient, other);
    await other.send('PUT', `/patients/${patient.id}/pause`, { leftMs: HOUR_MS });
    await goHome(page);
    for (const home of [page, follower]) {
      await expect(text(home, /^Sam has paused alarms until \d\d:\d\d/)).toBeVisible();
    }
    await other.send('POST', '/account/delete', { password: other.password });
    const deleted = text(page, 'Sam deleted their account');
    await expect(deleted).toBeVisible();
    await page.reload();
    await expect(deleted).toBeVisible();
    await screenshots(page, 'home-new');
    await button(page, 'Dismiss').click();
    await expect(deleted).toHaveCount(0);
    await openSettings(page, 'Sharing');
    await page.getByTestId('caregiver').scrollIntoViewIfNeeded();
    await screenshots(page, 'sharing-caregivers');
  });

  await test.step('T3: a clock that is days ahead does not hide a valid code', async () => {
    await page.clock.setSystemTime(Date.now() + 3 * DAY_MS);
    await page.reload();
    await expect(part(page, 'clock-wrong')).toBeVisible();
    await openSettings(page, 'Sharing');
    await expect(invites).toHaveCount(2);
  });

  await test.step('S2: a revoke that gets no answer is not shown as done', async () => {
    await context.setOffline(true);
    await revoke('Test caregiver');
    await expect(page.getByRole('dialog')).toContainText('Not confirmed');
    await button(page, 'Cancel').click();
    await expect(page.getByTestId('caregiver')).toContainText('They may still have access');
  });
});
