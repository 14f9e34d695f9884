import { MINUTE_MS } from '@companion/core';
import { expect, type Page } from '@playwright/test';
import type { PatientSeed } from './seed';
import { button, field, openSettings } from './steps';

declare const window: Window & { notifications: Notification[]; plays: HTMLMediaElement[] };

export const takeover = (page: Page) => page.getByRole('alertdialog');

/** Answers the warning that covers the screen, and waits until it has gone. */
export async function answerTakeover(page: Page) {
  await button(takeover(page), /^(Acknowledge|Mark as seen)$/).click();
  await expect(takeover(page)).toBeHidden();
}

/** A takeover keeps real taps and keys from the simulator panel, so this sends their events. */
export async function sendReadingBeneathTakeover(page: Page, mgdl: number) {
  const covered = (label: string) => page.locator(`[aria-label="${label}"]`);
  await covered('Simulator').dispatchEvent('click');
  await covered('Reading to send').evaluate((input, text) => {
    // React notices a value only when it is set past its own setter.
    Reflect.set(HTMLInputElement.prototype, 'value', text, input);
    input.dispatchEvent(new Event('input', { bubbles: true }));
  }, `${mgdl}`);
  await covered('Send from sensor').dispatchEvent('click');
}

export const cautionBanner = (page: Page) =>
  page.getByTestId('caution-banner').filter({ visible: true });

type Prepare = NonNullable<PatientSeed['prepare']>;

/**
 * A seed whose sensor took these readings five minutes apart, the last about a minute ago, and takes
 * no more by itself. Every alert was answered. `before[n]` runs just ahead of reading `n`.
 */
export function withReadings(values: number[], before: Record<number, Prepare> = {}): PatientSeed {
  const stepMs = 5 * MINUTE_MS;
  return {
    pauseSensor: true,
    sinceMs: values.length * stepMs + MINUTE_MS,
    async prepare(phone) {
      const { engine, world, time } = phone;
      const startMs = time.clock.wallMs();
      for (const [index, mgdl] of values.entries()) {
        await before[index]?.(phone);
        await time.advance(startMs + (index + 1) * stepMs - time.clock.wallMs());
        world.sensor.send(mgdl, { rateMgdlPerMin: (mgdl - (values[index - 1] ?? mgdl)) / 5 });
        await time.advance(1000);
        for (const { id } of engine.alerts.state.getState().alerts) engine.alerts.answer(id);
      }
    },
  };
}

/** Three hours of readings that pass smoothly through these values. */
export function curve(...through: number[]) {
  return Array.from({ length: 36 }, (_, index) => {
    const at = (index / 35) * (through.length - 1);
    const [from, to] = [through[Math.floor(at)]!, through[Math.ceil(at)]!];
    const share = at > through.length - 2 ? at % 1 : (1 - Math.cos((at % 1) * Math.PI)) / 2;
    return Math.round(from + (to - from) * share);
  });
}

/** For `withReadings`: a meal bolus of exactly this dose. */
export const mealBolus =
  (carbs: string, dose: string): Prepare =>
  ({ engine: { calculator } }) => {
    const review = calculator.review({ carbs }, dose);
    expect(review.ok && calculator.send(review.value, 2)).toMatchObject({ ok: true });
  };

/** Records what the page hands to the browser's own notifications and audio. Call it first. */
export async function listenForAlarms(page: Page) {
  await page.addInitScript(() => {
    window.notifications = [];
    window.plays = [];
    globalThis.Notification = new Proxy(Notification, {
      construct(Real, [title, options]) {
        const notification = new Real(title, options);
        window.notifications.push(notification);
        return notification;
      },
    });
    const { play } = HTMLMediaElement.prototype;
    HTMLMediaElement.prototype.play = async function () {
      const starts = this.paused;
      await play.call(this);
      if (starts) window.plays.push(this);
    };
  });
  return {
    sounded: () =>
      page.evaluate(() =>
        window.notifications
          .filter(({ silent }) => !silent)
          .map(({ title, body }) => `${title} ${body}`),
      ),
    sirenOn: () =>
      page.evaluate(() =>
        window.plays.some((audio) => audio.loop && !audio.paused && audio.currentTime > 0),
      ),
    isSilent: () => page.evaluate(() => window.plays.every((audio) => audio.paused)),
    /** The sounds that the app itself has played. */
    played: () => page.evaluate(() => window.plays.map(({ title }) => title)),
    tapLast: () =>
      page.evaluate(() => window.notifications.at(-1)!.dispatchEvent(new Event('click'))),
  };
}

/** Leaves the patient on Sharing, and gives the code. */
export async function invite(patient: Page, email: string) {
  await openSettings(patient, 'Sharing');
  await field(patient, 'Caregiver’s e-mail').fill(email);
  await button(patient, 'Create invite code').click();
  return patient.getByTestId('invite-code').innerText();
}

export async function enterCode(caregiver: Page, code: string) {
  const row = button(caregiver, 'Enter invite code');
  await expect(row.or(field(caregiver, 'Enter invite code'))).toBeVisible();
  if (await row.isVisible()) await row.click();
  await field(caregiver, 'Enter invite code').fill(code);
  await button(caregiver, 'Link patient').click();
}

/** Leaves the patient on Sharing, and the caregiver on that patient's Home. */
export async function share(patient: Page, caregiver: Page, caregiverEmail: string) {
  await enterCode(caregiver, await invite(patient, caregiverEmail));
  await expect(caregiver.getByTestId('hero')).toBeVisible();
}
