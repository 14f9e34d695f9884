import { attempt } from '@companion/core';

const KEY = 'companion-clock';

/** How far the date has been set back in all. */
let setBackMs = 0;
let latestMs = 0;

/** Takes up the count of an earlier page, or of a tab that ran while this one waited. */
function load(): void {
  const [savedSetBackMs = 0, savedMs = 0] = (localStorage.getItem(KEY) ?? '')
    .split(' ')
    .map((text) => (Number.isSafeInteger(Number(text)) ? Number(text) : 0));
  setBackMs = Math.max(setBackMs, savedSetBackMs);
  latestMs = Math.max(latestMs, savedMs);
}

/** A browser has no boot clock. This follows the date forwards, and never backwards. */
export function bootMs(): number {
  const dateMs = Date.now();
  if (dateMs + setBackMs === latestMs) return latestMs;
  attempt(load);
  setBackMs = Math.max(setBackMs, latestMs - dateMs);
  latestMs = dateMs + setBackMs;
  attempt(() => localStorage.setItem(KEY, `${setBackMs} ${latestMs}`));
  return latestMs;
}
