import { DAY_MS, formatDuration, HOUR_MS, MINUTE_MS } from '@companion/core';
import { afterEach, expect, test, vi } from 'vitest';
import { formatAge, formatDay, formatClock, formatHour, formatMinuteOfDay } from '@/lib/time';
import { clock } from '@/services/clock.service';

const calendar = vi.hoisted(() => ({ uses24hourClock: true }));
vi.mock('@/lib/hour-cycle', () => ({ uses24HourClock: () => calendar.uses24hourClock }));

afterEach(() => {
  vi.useRealTimers();
  calendar.uses24hourClock = true;
});

test('times follow the phone’s 12- or 24-hour setting', () => {
  const at = (hour: number, minute: number) => new Date(2026, 0, 6, hour, minute).getTime();
  const shown = () =>
    [formatClock(at(14, 5)), formatHour(at(18, 0)), ...[0, 390, 720, 1440].map(formatMinuteOfDay)]
      .join(', ')
      .replaceAll('\u00a0', ' ');
  expect(shown()).toBe('14:05, 18:00, 00:00, 06:30, 12:00, 24:00');
  calendar.uses24hourClock = false;
  expect(shown()).toBe('2:05 PM, 6 PM, 12:00 AM, 6:30 AM, 12:00 PM, 12:00 AM');
});

test('durations round down, and are never negative', () => {
  const lengths = [-1, HOUR_MS - 1, HOUR_MS, 150 * MINUTE_MS, DAY_MS, 84 * HOUR_MS - 1];
  expect(lengths.map(formatDuration)).toEqual([
    '0 min',
    '59 min',
    '1 h',
    '2 h 30 min',
    '24 h',
    '3 d 11 h',
  ]);
  expect([59_999, 60_000].map(formatAge)).toEqual(['Just now', '1 min ago']);
});

test('days are named by the calendar', () => {
  const at = (day: number, hour: number) => new Date(2026, 0, day, hour).getTime();
  const names = [at(6, 0), at(5, 23), at(4, 23), at(0, 12)].map((ms) => formatDay(ms, at(6, 1)));
  expect(names).toEqual(['Today', 'Yesterday', 'Sun 4 Jan', '31 Dec 2025']);
});

test('a delay too long for one timer does not fire early, and can be cancelled', () => {
  vi.useFakeTimers();
  const [kept, cancelled] = [vi.fn(), vi.fn()];
  clock.after(30 * DAY_MS, kept);
  const cancel = clock.after(30 * DAY_MS, cancelled);
  vi.advanceTimersByTime(30 * DAY_MS - 1);
  expect(kept).not.toHaveBeenCalled();
  cancel();
  vi.advanceTimersByTime(1);
  expect(kept).toHaveBeenCalledOnce();
  expect(cancelled).not.toHaveBeenCalled();
});
