import { MINUTE_MS } from '@companion/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';

/** Milliseconds, or an ISO 8601 time. */
type When = number | string;

/** "14:05" */
export function formatClock(at: When): string {
  return format(at, 'HH:mm');
}

/** "06:30" for minute 390 of a day. */
export function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60].map((n) => String(n).padStart(2, '0')).join(':');
}

/** "Today", "Yesterday", "Mon 4 Jan" or, in another year, "4 Jan 2025". */
export function formatDay(at: When, nowMs: number): string {
  const daysAgo = differenceInCalendarDays(nowMs, at);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(at, isSameYear(at, nowMs) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today, 14:05" */
export function formatDayAndClock(at: When, nowMs: number): string {
  return `${formatDay(at, nowMs)}, ${formatClock(at)}`;
}

/** "45 min", "2 h 30 min" or "3 d 11 h", rounded down. */
export function formatDuration(durationMs: number): string {
  const minutes = Math.max(0, Math.floor(durationMs / MINUTE_MS));
  const hours = Math.floor(minutes / 60);
  const days = Math.floor(hours / 24);
  if (days > 0) return hours % 24 ? `${days} d ${hours % 24} h` : `${days} d`;
  if (hours > 0) return minutes % 60 ? `${hours} h ${minutes % 60} min` : `${hours} h`;
  return `${minutes} min`;
}

/** "Just now" or "4 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`;
}
