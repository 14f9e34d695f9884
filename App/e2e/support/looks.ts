import { expect, type Locator, type Page } from '@playwright/test';
import type axe from 'axe-core';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

const AXE = readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

declare const window: Window & { axe?: typeof axe };

/** Waits for fonts and for two frames, so that a change of theme or size has been drawn. */
async function drawn(page: Page) {
  await page.evaluate(async () => {
    await document.fonts.ready;
    await new Promise((done) => requestAnimationFrame(() => requestAnimationFrame(done)));
  });
}

/** Saves the screen in light and dark, if SCREENSHOT_DIR names a folder. */
export async function screenshots(page: Page, name: string) {
  const folder = process.env.SCREENSHOT_DIR;
  if (!folder) return;
  // Buttons that have just appeared are greyed for a moment.
  await page.waitForTimeout(name.startsWith('takeover') ? 1000 : 500);
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await drawn(page);
    await page.screenshot({ path: join(folder, `${name}-${colorScheme}.png`) });
  }
}

export async function expectAccessible(page: Page, name = 'the screen', onlyRule?: string) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(AXE);
  await drawn(page);
  const faults = await page.evaluate(async (rule) => {
    const { violations } = await window.axe!.run({
      resultTypes: ['violations'],
      ...(rule && { runOnly: [rule] }),
    });
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(-200)}`),
      );
  }, onlyRule);
  expect.soft(faults, `axe on ${name}`).toEqual([]);
}

/** A part of the screen in front, by its test id. */
export const part = (page: Page, id: string) => page.getByTestId(id).filter({ visible: true });

/** Each is wholly on screen as the page stands: not scrolled away, cut off or covered. */
export async function expectInView(...targets: Locator[]) {
  for (const target of targets) {
    await expect(target).toBeInViewport({ ratio: 0.99 });
    const uncovered = () =>
      target.evaluate((element) => {
        const { left, top, width, height } = element.getBoundingClientRect();
        return [2, height / 2, height - 2].every((down) => {
          const uppermost = document.elementFromPoint(left + width / 2, top + down);
          return element.contains(uppermost) || uppermost?.contains(element);
        });
      });
    await expect.poll(uncovered, { message: `${String(target)} is covered` }).toBe(true);
  }
}

/** A finger goes where it was aimed, whatever has appeared there since. */
export async function aimAt(target: Locator) {
  await target.tap({ trial: true });
  const { x, y, width, height } = (await target.boundingBox())!;
  return () => target.page().touchscreen.tap(x + width / 2, y + height / 2);
}

export async function doubleTap(target: Locator) {
  const tap = await aimAt(target);
  await Promise.all([tap(), tap()]);
}

async function setScreen(page: Page, width: number, height: number, textPct: number) {
  await page.evaluate((pct) => (document.documentElement.style.fontSize = `${pct}%`), textPct);
  await page.setViewportSize({ width, height });
}

/** A small phone with text at 200%. Call it before the page is opened. */
export async function useLargeText(page: Page) {
  await page.setViewportSize({ width: 320, height: 640 });
  const devtools = await page.context().newCDPSession(page);
  await devtools.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
}

/** No text leaves the screen's width or is cut, no number is split, and every target is 44 px. */
export async function expectFits(page: Page, name = 'the screen') {
  await drawn(page);
  const faults = await page.evaluate(() => {
    const found: string[] = [];
    const shown = (element: Element) =>
      element.checkVisibility() && !element.closest('[aria-hidden="true"], svg');
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      const words = node.textContent ?? '';
      if (!words.trim() || !shown(node.parentElement!)) continue;
      const range = document.createRange();
      range.selectNodeContents(node);
      const { left, right } = range.getBoundingClientRect();
      for (let box = node.parentElement; box; box = box.parentElement) {
        const { overflowX, overflowY } = getComputedStyle(box);
        if (overflowX === 'auto' && overflowY === 'hidden') break; // It scrolls sideways.
        const edges = box.getBoundingClientRect();
        if (overflowX !== 'visible' && (left < edges.left - 1 || right > edges.right + 1)) {
          found.push(`cut off: ${words}`);
          break;
        }
      }
      for (const { index, 0: number } of words.matchAll(/(?<!\S)\d[\d.:]*\d(?!\S)/g)) {
        range.setStart(node, index);
        range.setEnd(node, index + number.length);
        if (range.getClientRects().length > 1) found.push(`number split: ${words}`);
      }
    }
    const roles = ['button', 'tab', 'radio', 'checkbox', 'switch'].map((role) => `[role=${role}]`);
    for (const control of document.querySelectorAll<HTMLElement>(`input, ${roles.join()}`)) {
      if (!shown(control)) continue;
      const label = control.ariaLabel ?? control.textContent;
      if (Math.min(control.offsetWidth, control.offsetHeight) < 44) found.push(`small: ${label}`);
      if (control.matches('[inputmode=decimal]') && control.scrollWidth > control.clientWidth) {
        found.push(`digits cut off: ${label}`);
      }
    }
    return found;
  });
  expect.soft(faults, `layout of ${name}`).toEqual([]);
}

/** Checks the screen in light and dark, then on a small phone with text at 200%. */
export async function inspect(page: Page, name: string) {
  await screenshots(page, name);
  await page.emulateMedia({ colorScheme: 'dark' });
  await expectAccessible(page, `${name}, dark`, 'color-contrast');
  await page.emulateMedia({ colorScheme: 'light' });
  await expectAccessible(page, name);
  await setScreen(page, 320, 640, 200);
  await expectFits(page, name);
  await screenshots(page, `${name}-large`);
  await setScreen(page, 320, 568, 100);
  await expectFits(page, `${name} at 100%`);
  await screenshots(page, `${name}-small`);
  await setScreen(page, 390, 844, 100);
}
