import { HOUR_MS, MINUTE_MS } from '@companion/core';
import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { installPhone } from './fake-phone';

afterEach(() => {
  vi.restoreAllMocks();
  vi.unstubAllGlobals();
});

describe('T1: timers that wait for a date, as RCTTiming.mm’s do', () => {
  async function startIphone() {
    const phone = installPhone('ios');
    const { clock } = await import('@/services/clock.service');
    const { startPlayback } = await import('@/services/audio');
    const now = { bootMs: 5000, dateMs: Date.UTC(2027, 0, 6) };
    const timers = new Set<{ dateMs: number; task: () => void }>();
    vi.spyOn(performance, 'now').mockImplementation(() => now.bootMs);
    vi.spyOn(Date, 'now').mockImplementation(() => now.dateMs);
    vi.stubGlobal('clearTimeout', timers.delete.bind(timers));
    vi.stubGlobal('setTimeout', (task: () => void, delayMs: number) => {
      const timer = { dateMs: now.dateMs + delayMs, task };
      timers.add(timer);
      return timer;
    });
    /** Bluetooth wakes the app, and what it delivers is stamped. */
    function wakeAfter(ms: number) {
      now.bootMs += ms;
      now.dateMs += ms;
      const fireDue = () =>
        timers.forEach(
          (timer) => timer.dateMs <= now.dateMs && timers.delete(timer) && timer.task(),
        );
      fireDue();
      clock.bootMs();
      fireDue();
    }
    return { phone, startPlayback, clock, now, timers, wakeAfter };
  }

  it.each([-3, 3])('run once and on time with the date moved by %d hours', async (hours) => {
    const { clock, now, timers, wakeAfter } = await startIphone();
    const ran: string[] = [];
    clock.after(10 * MINUTE_MS, () => ran.push('kept'));
    const cancel = clock.after(10 * MINUTE_MS, () => ran.push('cancelled'));
    now.dateMs += hours * HOUR_MS;
    wakeAfter(10 * MINUTE_MS - 1);
    cancel();
    expect(ran).toEqual([]);
    wakeAfter(1);
    expect([ran, timers.size]).toEqual([['kept'], 0]);
  });

  it('are freed by the audio that keeps the app awake, when nothing else wakes it', async () => {
    const { phone, startPlayback, now, timers } = await startIphone();
    await new Promise((onCheck) => startPlayback(0, { loop: true, onCheck }));
    now.dateMs -= 3 * HOUR_MS;
    phone.audio.players.forEach((player) => player.reportStatus());
    expect([...timers].map(({ dateMs }) => dateMs - now.dateMs)).toEqual([1000]);
  });
});

describe('the browser’s boot clock', () => {
  async function loadPage() {
    vi.resetModules();
    return (await import('@/services/boot-clock.web')).bootMs;
  }

  function installStorage(text: string | null) {
    vi.stubGlobal('localStorage', {
      getItem: () => text,
      setItem: (_: string, next: string) => (text = next),
    });
  }

  it('counts each move of the date forwards and none backwards, across reloads and tabs', async () => {
    const date = vi.spyOn(Date, 'now');
    const step = fc.record({
      movedMs: fc.integer({ min: -HOUR_MS, max: HOUR_MS }),
      page: fc.constantFrom('same', 'reloaded', 'other'),
    });
    const property = fc.asyncProperty(fc.array(step), async (steps) => {
      installStorage(null);
      let [bootMs, other] = [await loadPage(), await loadPage()];
      date.mockReturnValue(Date.UTC(2027, 0, 6));
      let expectedMs = bootMs();
      for (const { movedMs, page } of steps) {
        date.mockReturnValue(Date.now() + movedMs);
        if (page === 'reloaded') bootMs = await loadPage();
        if (page === 'other') [bootMs, other] = [other, bootMs];
        expectedMs += Math.max(0, movedMs);
        expect(bootMs()).toBe(expectedMs);
      }
    });
    // Core is the same on every page, and slow to load.
    const core = await import('@companion/core');
    vi.doMock('@companion/core', () => core);
    await fc.assert(property, { seed: 1, numRuns: 50 });
  });

  it.each([
    ['damaged', () => installStorage('Infinity soon')],
    ['blocked', () => vi.stubGlobal('localStorage', undefined)],
  ])('runs with its storage %s', async (_, install) => {
    install();
    const bootMs = await loadPage();
    const date = vi.spyOn(Date, 'now');
    const read = (dateMs: number) => (date.mockReturnValue(dateMs), bootMs());
    expect([5000, 1000, 1500].map(read)).toEqual([5000, 5000, 5500]);
  });
});
