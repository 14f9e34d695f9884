import { attempt, SECOND_MS } from '@companion/core';

const KEY = 'companion-clock';

/** How far the date has been set back in all, and a time that no earlier page has passed. */
let [setBackMs = 0, savedMs = 0] = (localStorage.getItem(KEY) ?? '')
  .split(' ')
  .map((text) => Number(text) || 0);
let latestMs = savedMs;

/** A browser has no boot clock. This follows the date forwards, and never backwards. */
export function bootMs(): number {
  const dateMs = Date.now();
  const behindMs = Math.max(0, latestMs - dateMs - setBackMs);
  setBackMs += behindMs;
  latestMs = dateMs + setBackMs;
  if (behindMs > 0 || latestMs > savedMs) {
    savedMs = latestMs + SECOND_MS;
    attempt(() => localStorage.setItem(KEY, `${setBackMs} ${savedMs}`));
  }
  return latestMs;
}
