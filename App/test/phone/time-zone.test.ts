import { DAY_MS, MINUTE_MS } from '@companion/core';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

const CACHED_STRETCHES = 32;
const JOINED_MS = 19 * DAY_MS;

/**
 * Hermes's date cache. It keeps the standard offset, and daylight saving for the stretches of time
 * last asked about. It sees another standard offset only on a miss, and resets at the next call.
 */
function installHermes(zone: { standardMin: number; savingMin: number }) {
  let standardMin = zone.standardMin;
  let stretches: { atMs: number; savingMin: number }[] = [];
  let needsReset = false;
  vi.spyOn(Date.prototype, 'getTimezoneOffset').mockImplementation(function (this: Date) {
    if (needsReset) [standardMin, stretches, needsReset] = [zone.standardMin, [], false];
    const atMs = this.getTime();
    const hit = stretches.find((stretch) => Math.abs(stretch.atMs - atMs) <= JOINED_MS);
    const stretch = hit ?? { atMs, savingMin: zone.savingMin };
    needsReset = !hit && zone.standardMin !== standardMin;
    stretches = [stretch, ...stretches.filter((other) => other !== hit)].slice(0, CACHED_STRETCHES);
    return -(standardMin + stretch.savingMin);
  });
}

beforeEach(() => {
  vi.resetModules();
  vi.useFakeTimers();
});
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

it('B5: the clock and the screens follow each flight, with the app running', async () => {
  const zone = { standardMin: 60, savingMin: 60 };
  installHermes(zone);
  const { clock } = await import('@/services/clock.service');
  expect(clock.utcOffsetMin(Date.now())).toBe(120);
  // The second flight changes only whether daylight saving applies.
  for (const [standardMin, savingMin] of [
    [-420, 60],
    [-420, 0],
    [60, 60],
  ] as const) {
    Object.assign(zone, { standardMin, savingMin });
    vi.advanceTimersByTime(MINUTE_MS);
    expect(clock.utcOffsetMin(Date.now())).toBe(standardMin + savingMin);
    expect(new Date().getTimezoneOffset()).toBe(-(standardMin + savingMin));
  }
});
