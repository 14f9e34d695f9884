import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../model';
import type { Notifier } from '../ports';
import { ignoreRefusal, NOT_RUNNING, notificationOf } from './notifications';
import type { Booking } from './rules';
import type { Reader } from './view';

/** iOS holds 64. The keys are fixed, so a new run can withdraw what an earlier one left. */
const KEYS = Array.from({ length: 60 }, (_, index) => `booking:${index}`);
const REPEATS_FOR_MS = 2 * HOUR_MS;
/** A booking sounds this long after its deadline, which gives a running app time to withdraw it. */
const LAG_MS = 2 * SECOND_MS;
/** A deadline that moves with every report is booked this much later, and so is moved less often. */
const SLACK_MS = 50 * SECOND_MS;
const SLACK_CODES = ['patch_unreachable', 'server_silent'];
const NOT_RUNNING_EVERY_MS = 30 * MINUTE_MS;
const NOT_RUNNING_MOVED_MS = 5 * MINUTE_MS;

/** Notifications left with the operating system, to sound even if the app is dead by then (A7). */
export interface Bookings {
  /** Books these and withdraws the rest. Gives the time by which it must be called again. */
  keep(wanted: readonly Booking[], nowMs: number): number;
  /** Makes the next `keep` book everything afresh. */
  distrust(): void;
  withdrawAll(nowMs: number): void;
}

interface Series {
  source: Booking['source'];
  dueMs: number;
  keys: string[];
}

/** Whether the two are worded alike. */
function isSame(a: Booking['source'], b: Booking['source']): boolean {
  if ('alarm' in a && 'alarm' in b) {
    const { id, message, endedAt } = a.alarm;
    const isSameAlarm =
      id === b.alarm.id && message === b.alarm.message && endedAt === b.alarm.endedAt;
    return isSameAlarm && a.valueMgdl === b.valueMgdl && Math.abs(a.atMs - b.atMs) < MINUTE_MS;
  }
  return 'details' in a && 'details' in b && a.details.message === b.details.message;
}

export function createBookings(notifier: Notifier, reader: Reader): Bookings {
  let booked: Series[] = [];
  let isTrusted = false;
  /** Keys that may be booked and are not wanted, each with whether it may have been shown. */
  const leftovers = new Map(KEYS.map((key) => [key, true]));
  let reminderMovedMs = -Infinity;

  function book({ source, everyMs = 0 }: Booking, { dueMs, keys }: Series, nowMs: number): void {
    const fixed = 'details' in source ? notificationOf(source, reader, dueMs) : undefined;
    keys.forEach((key, index) => {
      const atMs = dueMs + index * everyMs;
      const notification = { ...(fixed ?? notificationOf(source, reader, atMs)), key };
      if (leftovers.get(key)) ignoreRefusal(notifier.dismiss(key));
      leftovers.delete(key);
      // If it is refused, whatever was booked under this key must not sound in its place.
      notifier
        .book(notification, atMs + LAG_MS - nowMs)
        .catch(() => ignoreRefusal(notifier.unbook(key)));
    });
  }

  function sync(wanted: readonly Booking[], nowMs: number): void {
    let spare = Math.max(0, KEYS.length - wanted.length);
    const plans = wanted.slice(0, KEYS.length).map((booking) => {
      const { source, dueMs, everyMs = Infinity, untilMs } = booking;
      const fitting = untilMs === undefined ? Infinity : Math.floor((untilMs - dueMs) / everyMs);
      const repeats = Math.min(spare, fitting, Math.floor(REPEATS_FOR_MS / everyMs));
      spare -= repeats;
      const slackMs = 'code' in source && SLACK_CODES.includes(source.code) ? SLACK_MS : 0;
      const held = booked.find(
        (series) =>
          isTrusted &&
          series.keys.length === 1 + repeats &&
          series.dueMs >= dueMs - SECOND_MS &&
          series.dueMs <= dueMs + slackMs + SECOND_MS &&
          isSame(series.source, source),
      );
      return { booking, held, count: 1 + repeats, dueMs: dueMs + slackMs };
    });
    const kept = plans.flatMap(({ held }) => held ?? []);
    if (isTrusted && kept.length === plans.length && kept.length === booked.length) return;
    for (const { keys, dueMs } of booked.filter((series) => !kept.includes(series))) {
      for (const key of keys) leftovers.set(key, dueMs <= nowMs);
    }
    const free = [...new Set([...leftovers.keys(), ...KEYS])].filter(
      (key) => !kept.some(({ keys }) => keys.includes(key)),
    );
    booked = plans.map(({ booking, held, count, dueMs }) => {
      const series = held ?? { source: booking.source, dueMs, keys: free.splice(0, count) };
      if (!held) book(booking, series, nowMs);
      return series;
    });
    for (const [key, mayBeShown] of leftovers) {
      ignoreRefusal(notifier.unbook(key));
      if (mayBeShown) ignoreRefusal(notifier.dismiss(key));
    }
    leftovers.clear();
    isTrusted = true;
  }

  return {
    keep(wanted, nowMs) {
      sync(wanted, nowMs);
      if (!notifier.bookRepeating) return Infinity;
      // Android drops single bookings that fall due while it is off, and keeps a repeating one.
      if (nowMs >= reminderMovedMs + NOT_RUNNING_MOVED_MS) {
        reminderMovedMs = nowMs;
        ignoreRefusal(notifier.bookRepeating(NOT_RUNNING, NOT_RUNNING_EVERY_MS));
        ignoreRefusal(notifier.dismiss(NOT_RUNNING.key));
      }
      return reminderMovedMs + NOT_RUNNING_MOVED_MS;
    },
    distrust() {
      reminderMovedMs = -Infinity;
      isTrusted = false;
    },
    withdrawAll(nowMs) {
      sync([], nowMs);
      ignoreRefusal(notifier.unbook(NOT_RUNNING.key));
    },
  };
}
