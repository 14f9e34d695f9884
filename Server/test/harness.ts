import { afterAll, beforeAll, vi } from 'vitest';
import { startTestServer } from '../../tests/support/server';
import type { RunningServer, ServerOptions } from '../src';

/** One server for the whole file. Its `url` is set before the first test. */
export function useServer(options: ServerOptions = {}) {
  const handle = { url: '' };
  let server: RunningServer;
  beforeAll(async () => {
    server = await startTestServer(options);
    handle.url = server.url;
  });
  afterAll(() => server.close());
  return handle;
}

/** Retries an assertion about something that a socket or a sweep brings. */
export function eventually<T>(assertion: () => T | Promise<T>) {
  return vi.waitFor(assertion, { timeout: 30_000, interval: 10 });
}

/** Moves this process's date, and so the in-process server's, while `during` runs. */
export async function later<T>(byMs: number, during: () => Promise<T>) {
  vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + byMs, shouldAdvanceTime: true });
  try {
    return await during();
  } finally {
    vi.useRealTimers();
  }
}

export const minutes = (ms?: number) => (ms === undefined ? ms : Math.round(ms / 60_000));

export const ids = (records: { id: string }[]) => records.map((record) => record.id);

export const statuses = (replies: { status: number }[]) => replies.map((r) => r.status).sort();
