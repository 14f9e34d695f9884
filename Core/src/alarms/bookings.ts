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
const SLACK_CODES = ['patch_unreachable', 'not_watching'];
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
  dueMs: number;
  keys: string[];
  text?: string;
}

export function createBookings(notifier: Notifier, reader: Reader): Bookings {
  const booked = new Map<string, Series>();
  let free = [...KEYS];
  /** Keys that may be booked or shown, and are not wanted unless they are used again. */
  const leftovers = new Map(KEYS.map((key) => [key, { mayBeShown: true }]));
  let reminderMovedMs = -Infinity;

  function release(name: string, { dueMs, keys }: Series, nowMs: number): void {
    booked.delete(name);
    free = [...keys, ...free];
    for (const key of keys) leftovers.set(key, { mayBeShown: dueMs <= nowMs });
  }

  function book({ source, everyMs = 0 }: Booking, { dueMs, keys }: Series, nowMs: number): void {
    keys.forEach((key, index) => {
      const atMs = dueMs + index * everyMs;
      const notification = { ...notificationOf(source, reader, atMs), key };
      if (leftovers.get(key)?.mayBeShown) ignoreRefusal(notifier.dismiss(key));
      leftovers.delete(key);
      // If it is refused, whatever was booked under this key must not sound in its place.
      ignoreRefusal(
        notifier.book(notification, atMs + LAG_MS - nowMs).catch(() => notifier.unbook(key)),
      );
    });
  }

  function sync(wanted: readonly Booking[], nowMs: number): void {
    let spare = Math.max(0, KEYS.length - wanted.length);
    const plans = wanted.slice(0, KEYS.length).map((booking) => {
      const { source, dueMs, everyMs = Infinity } = booking;
      const { key, code = '', title, body } = notificationOf(source, reader, dueMs);
      const repeats = Math.min(spare, Math.floor(REPEATS_FOR_MS / everyMs));
      spare -= repeats;
      const slackMs = !('alarm' in source) && SLACK_CODES.includes(code) ? SLACK_MS : 0;
      return { booking, name: key, count: 1 + repeats, slackMs, text: `${title}\n${body}` };
    });
    for (const [name, series] of booked) {
      const plan = plans.find((one) => one.name === name);
      const lateMs = series.dueMs - (plan?.booking.dueMs ?? 0);
      const isOnTime = plan && lateMs >= -SECOND_MS && lateMs <= plan.slackMs + SECOND_MS;
      const isRight = isOnTime && plan.text === series.text && plan.count === series.keys.length;
      if (!isRight) release(name, series, nowMs);
    }
    for (const { booking, name, count, slackMs, text } of plans) {
      if (booked.has(name)) continue;
      const series = { dueMs: booking.dueMs + slackMs, keys: free.splice(0, count), text };
      booked.set(name, series);
      book(booking, series, nowMs);
    }
    for (const [key, { mayBeShown }] of leftovers) {
      ignoreRefusal(notifier.unbook(key));
      if (mayBeShown) ignoreRefusal(notifier.dismiss(key));
    }
    leftovers.clear();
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
      for (const series of booked.values()) series.text = undefined;
    },
    withdrawAll(nowMs) {
      sync([], nowMs);
      ignoreRefusal(notifier.unbook(NOT_RUNNING.key));
    },
  };
}
