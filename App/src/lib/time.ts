import { formatDuration, MINUTE_MS } from '@companion/core';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { uses24HourClock } from './hour-cycle';

/** Milliseconds, or an ISO 8601 time. */
type When = number | string;

/** "06:30" or "6:30 AM" for minute 390 of a day, as the phone is set. The day ends at "24:00". */
export function formatMinuteOfDay(minute: number): string {
  const hour = Math.floor(minute / 60);
  const padded = (part: number): string => String(part).padStart(2, '0');
  if (uses24HourClock()) return `${padded(hour)}:${padded(minute % 60)}`;
  return `${hour % 12 || 12}:${padded(minute % 60)}\u00a0${hour % 24 < 12 ? 'AM' : 'PM'}`;
}

/** "14:05" or "2:05 PM". */
export function formatClock(at: When): string {
  const date = new Date(at);
  return formatMinuteOfDay(date.getHours() * 60 + date.getMinutes());
}

/** "14:00" or "2 PM", for a chart's axis. */
export function formatHour(at: When): string {
  return formatClock(at).replace(':00\u00a0', '\u00a0');
}

/** "Today", "Yesterday", "Mon 4 Jan" or, in another year, "4 Jan 2025". */
export function formatDay(at: When, nowMs: number = Date.now()): string {
  const daysAgo = differenceInCalendarDays(nowMs, at);
  if (daysAgo === 0) return 'Today';
  if (daysAgo === 1) return 'Yesterday';
  return format(at, isSameYear(at, nowMs) ? 'EEE d MMM' : 'd MMM yyyy');
}

/** "Today, 14:05" */
export function formatDayAndClock(at: When, nowMs: number = Date.now()): string {
  return `${formatDay(at, nowMs)}, ${formatClock(at)}`;
}

/** For the middle of a sentence: "14:05", or on another day "14:05 yesterday". */
export function formatWhen(at: When): string {
  const daysAhead = differenceInCalendarDays(at, Date.now());
  if (daysAhead === 0) return formatClock(at);
  if (Math.abs(daysAhead) > 1) return `${formatClock(at)} on ${formatDay(at)}`;
  return `${formatClock(at)} ${daysAhead > 0 ? 'tomorrow' : 'yesterday'}`;
}

/** The same for a time that far from now, by this phone's clock. */
export function formatWhenIn(aheadMs: number): string {
  return formatWhen(Date.now() + aheadMs);
}

/** "Just now" or "4 min ago". */
export function formatAge(ageMs: number): string {
  return ageMs < MINUTE_MS ? 'Just now' : `${formatDuration(ageMs)} ago`;
}

/** The same for the middle of a sentence. */
export function formatAgo(ageMs: number): string {
  return formatAge(ageMs).toLowerCase();
}
