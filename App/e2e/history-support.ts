import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { button, expect, field, openTab, type TestUser } from './support';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

export const iso = (atMs: number) => new Date(atMs).toISOString();
export const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });
export const sheet = (page: Page, name: string) => page.getByRole('dialog', { name, exact: true });
export const rows = (page: Page, type: string) =>
  page.getByTestId('history-list').getByTestId(`event-${type}`).filter({ visible: true });

export function record(type: string, data: object) {
  return { type, id: randomUUID(), updatedAt: iso(Date.now()), deleted: false, data };
}

export const reading = (atMs: number, valueMgdl: number) =>
  record('glucose', { valueMgdl, trend: 'flat', source: 'sensor', takenAt: iso(atMs) });

/** The account as another of its devices would use it: through the API. */
export async function apiFor(page: Page, { email, password }: TestUser) {
  const signedIn = await page.request.post('/auth/login', { data: { email, password } });
  const headers = { authorization: `Bearer ${(await signedIn.json()).accessToken}` };
  async function send(method: string, path: string, data?: object) {
    const reply = await page.request.fetch(path, { method, headers, data });
    expect(reply.ok(), await reply.text()).toBe(true);
    return reply.status() === 204 ? undefined : reply.json();
  }
  async function push(records: object[]) {
    for (let start = 0; start < records.length; start += 1000) {
      const batch = records.slice(start, start + 1000);
      expect((await send('POST', '/sync/push', { records: batch })).rejected).toEqual([]);
    }
  }
  return { send, push };
}

export async function openLog(page: Page) {
  await openTab(page, 'History');
  await button(page, 'Log carbs or exercise').click();
  return sheet(page, 'Log');
}

export async function logCarbs(page: Page, grams: string) {
  await field(page, 'Carbs').fill(grams);
  await button(page, 'Save').click();
}
