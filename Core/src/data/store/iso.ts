import { DAY_MS, MINUTE_MS, toIso } from '../../model';

const padded = (value: number, width: number): string => String(value).padStart(width, '0');

const MINUTES = Array.from(
  { length: DAY_MS / MINUTE_MS },
  (_, minute) => `T${padded(Math.floor(minute / 60), 2)}:${padded(minute % 60, 2)}:`,
);

let lastDay = NaN;
let lastDate = '';

/**
 * Gives what `toIso` gives. A page's times share their date, and formatting it anew for each one
 * took a third of the time to read a page.
 */
export function pageTimeToIso(atMs: number): string {
  const day = Math.floor(atMs / DAY_MS);
  if (day !== lastDay) {
    lastDate = toIso(atMs).slice(0, -'T00:00:00.000Z'.length);
    lastDay = day;
  }
  const dayMs = atMs - day * DAY_MS;
  const minuteMs = dayMs % MINUTE_MS;
  const seconds = `${padded(Math.floor(minuteMs / 1000), 2)}.${padded(minuteMs % 1000, 3)}`;
  return `${lastDate}${MINUTES[Math.floor(dayMs / MINUTE_MS)]}${seconds}Z`;
}
