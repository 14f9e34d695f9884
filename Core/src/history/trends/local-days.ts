import { DAY_MS, MINUTE_MS, toLocalMs, type Zone } from '../../model';

/** The local calendar day that holds `atMs`, counted from 1 January 1970. */
export function localDay(zone: Zone, atMs: number): number {
  return Math.floor(toLocalMs(zone, atMs) / DAY_MS);
}

/** The first moment of a local day, also where a clock change skips or repeats midnight. */
export function localDayStartMs(zone: Zone, day: number): number {
  const midnightMs = day * DAY_MS;
  const candidates = [midnightMs - DAY_MS, midnightMs + DAY_MS].map(
    (nearMs) => midnightMs - zone.utcOffsetMin(nearMs) * MINUTE_MS,
  );
  const earlierMs = Math.min(...candidates);
  return localDay(zone, earlierMs) === day ? earlierMs : Math.max(...candidates);
}

/** Local days with their fraction. A whole day is 1, whether it has 23, 24 or 25 hours. */
export function localDaysBetween(zone: Zone, fromMs: number, toMs: number): number {
  const position = (atMs: number): number => {
    const day = localDay(zone, atMs);
    const startMs = localDayStartMs(zone, day);
    return day + (atMs - startMs) / (localDayStartMs(zone, day + 1) - startMs);
  };
  return position(toMs) - position(fromMs);
}
