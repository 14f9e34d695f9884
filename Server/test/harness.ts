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

/** Sets this process's date, and so the in-process server's, while `during` runs. */
export async function withDateMoved<T>(byMs: number, during: () => Promise<T>) {
  const isNested = vi.isFakeTimers();
  if (!isNested) vi.useFakeTimers({ toFake: ['Date'], shouldAdvanceTime: true });
  vi.setSystemTime(Date.now() + byMs);
  try {
    return await during();
  } finally {
    if (isNested) vi.setSystemTime(Date.now() - byMs);
    else vi.useRealTimers();
  }
}

/** Lets that time pass for the in-process server, on both of its clocks, while `during` runs. */
export function later<T>(byMs: number, during: () => Promise<T>) {
  const before = performance;
  // `fetch` reports to the global one. The server's queues import theirs, and keep real time.
  vi.stubGlobal('performance', { now: () => before.now() + byMs, markResourceTiming() {} });
  return withDateMoved(byMs, during).finally(() => vi.stubGlobal('performance', before));
}

export const minutes = (ms?: number) => (ms === undefined ? ms : Math.round(ms / 60_000));

export const ids = (records: { id: string }[]) => records.map((record) => record.id);

export const statuses = (replies: { status: number }[]) => replies.map((r) => r.status).sort();
