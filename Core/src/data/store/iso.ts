import { DAY_MS, MINUTE_MS, toIso } from '../../model';

const padded = (value: number, width: number): string => String(value).padStart(width, '0');

const MINUTES = Array.from(
  { length: DAY_MS / MINUTE_MS },
  (_, minute) => `T${padded(Math.floor(minute / 60), 2)}:${padded(minute % 60, 2)}:`,
);

const SECONDS = Array.from({ length: 60 }, (_, second) => `${padded(second, 2)}.`);
const MILLISECONDS = Array.from({ length: 1000 }, (_, ms) => `${padded(ms, 3)}Z`);

let dayStartMs = NaN;
let dayEndMs = NaN;
let lastDate = '';

/**
 * Gives what `toIso` gives. A page's times share their date, and formatting it anew for each one
 * took a third of the time to read a page.
 */
export function pageTimeToIso(atMs: number): string {
  if (!(atMs >= dayStartMs && atMs < dayEndMs)) {
    lastDate = toIso(atMs).slice(0, -'T00:00:00.000Z'.length);
    dayStartMs = Math.floor(atMs / DAY_MS) * DAY_MS;
    dayEndMs = dayStartMs + DAY_MS;
  }
  const ms = atMs - dayStartMs;
  const seconds = Math.floor(ms / 1000);
  return `${lastDate}${MINUTES[Math.floor(seconds / 60)]}${SECONDS[seconds % 60]}${MILLISECONDS[ms % 1000]}`;
}
