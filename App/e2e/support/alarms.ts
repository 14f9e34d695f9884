import { expect, type Page } from '@playwright/test';
import { pairDevices, setFault } from './simulator';
import {
  button,
  field,
  goHome,
  heading,
  newUser,
  openSettings,
  register,
  type TestUser,
} from './steps';

declare const window: Window & { notices: Notification[]; sirens: Set<HTMLMediaElement> };

export const takeover = (page: Page) => page.getByRole('alertdialog');

/** Answers the warning that covers the screen, and waits until it has gone. */
export async function answerTakeover(page: Page) {
  await button(takeover(page), /^(Acknowledge|Mark as seen)$/).click();
  await expect(takeover(page)).toBeHidden();
}

/** Records what the page hands to the browser's own notifications and audio. Call it first. */
export async function listenForAlarms(page: Page) {
  await page.addInitScript(() => {
    window.notices = [];
    window.sirens = new Set();
    globalThis.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        const notice = new Real(title, options);
        window.notices.push(notice);
        return notice;
      },
    });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = function () {
      window.sirens.add(this);
      return play.call(this);
    };
  });
  return {
    sounded: () =>
      page.evaluate(() =>
        window.notices.filter(({ silent }) => !silent).map(({ title, body }) => `${title} ${body}`),
      ),
    sirenOn: () =>
      page.evaluate(() =>
        [...window.sirens].some((audio) => !audio.paused && audio.currentTime > 0),
      ),
    tapLast: () => page.evaluate(() => window.notices.at(-1)!.dispatchEvent(new Event('click'))),
  };
}

/** Ends on Home, with a sensor that takes only the readings that the test sends. */
export async function registerWithSensor(page: Page, changes?: Partial<TestUser>) {
  const user = await register(page, newUser('patient', changes));
  await setFault(page, 'Pause the sensor');
  await pairDevices(page, ['sensor']);
  await goHome(page);
  return user;
}

/** Leaves the patient on Sharing, and gives the code. */
export async function invite(patient: Page, email: string) {
  await openSettings(patient, 'Sharing');
  await field(patient, 'Caregiver’s e-mail').fill(email);
  await button(patient, 'Create invite code').click();
  return patient.getByTestId('invite-code').innerText();
}

export async function enterCode(caregiver: Page, code: string) {
  await field(caregiver, 'Enter invite code').fill(code);
  await button(caregiver, 'Link patient').click();
}

/** Leaves the patient on Sharing, and the caregiver on that patient's History. */
export async function share(patient: Page, caregiver: Page, caregiverEmail: string) {
  await enterCode(caregiver, await invite(patient, caregiverEmail));
  await expect(heading(caregiver, 'History')).toBeVisible();
}
