import { expect, type Page } from '@playwright/test';
import { offers } from './simulator';
import { button, heading } from './steps';

/** On "Change patch": as far as the list of new patches, through whichever questions it asks. */
async function removeOldPatch(page: Page) {
  await button(page, /^(Stop and remove|Remove old patch)$/).click();
  const question = button(page, /^(Stop patch|Remove it|It is off my body)$/);
  const pairing = heading(page, 'Pair the new patch');
  while (!(await pairing.isVisible())) {
    // A patch that does not answer is waited for, for 10 s.
    await expect(question.or(pairing)).toBeVisible({ timeout: 20_000 });
    if (await question.isVisible()) await question.click();
  }
}

/** From "Change patch" back to the screen that opened it, with the last program running. */
export async function changePatch(page: Page) {
  await removeOldPatch(page);
  await offers(page).first().click();
  await button(page, /^Resume /).click();
  await expect(heading(page, 'Change patch')).toBeHidden();
}
