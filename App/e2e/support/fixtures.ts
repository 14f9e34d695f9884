import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';

interface Fixtures {
  /** Opens another phone: a page with storage of its own. */
  newPhone: () => Promise<Page>;
  /** What the pages threw. A test fails unless it is empty at the end. */
  pageErrors: string[];
}

function collectErrors(context: BrowserContext, errors: string[]) {
  context.on('weberror', (thrown) => errors.push(thrown.error().stack ?? thrown.error().message));
  // React reports what an error boundary caught to the console alone.
  context.on('console', (message) => {
    if (message.type() === 'error' && /^\w*Error\b/.test(message.text())) {
      errors.push(message.text());
    }
  });
}

export const test = base.extend<Fixtures>({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern
  baseURL: ({}, use) => use(process.env.APP_URL),

  pageErrors: [
    async ({ context }, use) => {
      const errors: string[] = [];
      collectErrors(context, errors);
      await use(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],

  newPhone: async ({ browser, pageErrors }, use) => {
    const contexts: BrowserContext[] = [];
    await use(async () => {
      const context = await browser.newContext();
      contexts.push(context);
      collectErrors(context, pageErrors);
      return context.newPage();
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});
