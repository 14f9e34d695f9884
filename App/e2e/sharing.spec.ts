import {
  button,
  expect,
  expectInView,
  field,
  newUser,
  openSettings,
  screenshots,
  seedAccount,
  seedPatient,
  seedShare,
  test,
  text,
} from './support';

test('Sharing has one dated row a person, and a new code is always in view', async ({
  page,
  context,
}) => {
  const patient = await seedPatient(page, { devices: [], therapy: false });
  await seedShare(patient, await seedAccount(newUser('caregiver')));
  await openSettings(page, 'Sharing');
  await expect(page.getByTestId('caregiver')).toContainText('Joined Today');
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

  await test.step('S2: a revoke that gets no answer is not shown as done', async () => {
    await context.setOffline(true);
    await revoke('Test caregiver');
    await expect(page.getByRole('dialog')).toContainText('Not confirmed');
    await button(page, 'Cancel').click();
    await expect(page.getByTestId('caregiver')).toContainText('They may still have access');
  });
});
