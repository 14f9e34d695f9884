import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../model';
import type { Notifier } from '../ports';
import { ignoreRefusal, NOT_RUNNING, notificationOf } from './notifications';
import { gravityOf, isGlucoseCode, levelOf, type AlarmState, type Booking } from './rules';
import type { Reader } from './view';
import { thresholdMessage } from './wording';

/** iOS holds 64. The keys are fixed, so a new run can withdraw what an earlier one left. */
const KEYS = Array.from({ length: 60 }, (_, index) => `booking:${index}`);
/** Repeats keep the table's rate for this long if there is room, and then thin out to last a night. */
const FULL_RATE_MS = 2 * HOUR_MS;
const NIGHT_MS = 12 * HOUR_MS;
/** Each series gets this many repeats before the gravest that is urgent takes the rest. */
const FEW_REPEATS = 8;
const URGENT_EVERY_MS = 5 * MINUTE_MS;
/** Only this many of a series give the latest reading, so that the next one moves no others. */
const WITH_READING = 2;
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
  keep(wanted: readonly Booking[], state: AlarmState, nowMs: number): number;
  /** Makes the next `keep` book everything afresh. */
  distrust(): void;
  withdrawAll(nowMs: number): void;
}

interface Series extends Booking {
  repeats: number;
  keys: string[];
}

/** Whether the two are worded alike, but for the latest reading. */
function isSame(a: Booking['source'], b: Booking['source']): boolean {
  if ('alarm' in a && 'alarm' in b) {
    return a.id === b.id && (isGlucoseCode(a.alarm.code) || a.alarm.message === b.alarm.message);
  }
  return 'details' in a && 'details' in b && a.details.message === b.details.message;
}

const readingsOf = (source: Booking['source']): number | undefined =>
  'alarm' in source ? source.alarm.count : undefined;

function gravity({ source }: Booking): number {
  return gravityOf('alarm' in source ? source.alarm : { ...source, level: levelOf(source.code) });
}

/** Shares the keys out, gravest first. What holds now comes before what may hold later. */
function plan(wanted: readonly Booking[]): Omit<Series, 'keys'>[] {
  const sorted = [...wanted]
    .sort((a, b) => gravity(b) - gravity(a) || a.dueMs - b.dueMs)
    .slice(0, KEYS.length);
  const repeating = sorted.filter(({ everyMs }) => everyMs !== undefined);
  const spare = KEYS.length - sorted.length;
  const few = Math.min(FEW_REPEATS, Math.floor(spare / repeating.length));
  const urgent = repeating.filter(({ everyMs }) => everyMs === URGENT_EVERY_MS);
  const favoured = urgent.find(({ source }) => 'alarm' in source) ?? urgent[0];
  return sorted.map((booking) => {
    const more = booking === favoured ? spare - few * repeating.length : 0;
    return { ...booking, repeats: booking.everyMs === undefined ? 0 : few + more };
  });
}

/** The first sound, half of the repeats at the table's rate, and the rest spread over the night. */
function timesOf({ dueMs, everyMs, repeats }: Series): number[] {
  if (everyMs === undefined) return [dueMs];
  const dense = Math.min(Math.ceil(repeats / 2), FULL_RATE_MS / everyMs);
  const stride = (NIGHT_MS / everyMs - dense) / (repeats - dense);
  return Array.from({ length: repeats + 1 }, (_, index) => {
    const turn = index <= dense ? index : dense + Math.round((index - dense) * stride);
    return dueMs + turn * everyMs;
  });
}

export function createBookings(notifier: Notifier, reader: Reader): Bookings {
  let booked: Series[] = [];
  let isTrusted = false;
  /** Keys that may be booked and are not wanted, each with whether it may have been shown. */
  const leftovers = new Map(KEYS.map((key) => [key, true]));
  let reminderMovedMs = -Infinity;

  function book(series: Series, state: AlarmState, nowMs: number, count?: number): void {
    const graver = booked.slice(0, booked.indexOf(series)).flatMap(timesOf);
    const times = timesOf(series);
    series.keys.slice(0, count).forEach((key, index) => {
      const atMs = times[index] ?? series.dueMs;
      const notification = notificationOf(series.source, state, reader, atMs);
      const { code = '' } = notification;
      if (index >= WITH_READING && isGlucoseCode(code)) {
        notification.body = thresholdMessage(code, reader.unit());
      }
      // A phone plays one sound a second, so a graver alarm that is due with it goes first.
      const ahead = graver.filter((otherMs) => Math.abs(otherMs - atMs) < LAG_MS);
      const turnMs = Math.max(atMs, ...ahead) + ahead.length * LAG_MS;
      if (leftovers.get(key)) ignoreRefusal(notifier.dismiss(key));
      leftovers.delete(key);
      // If it is refused, whatever was booked under this key must not sound in its place.
      notifier
        .book({ ...notification, key }, turnMs + LAG_MS - nowMs)
        .catch(() => ignoreRefusal(notifier.unbook(key)));
    });
  }

  function release(series: readonly Series[], nowMs: number): void {
    for (const { keys, dueMs } of series) for (const key of keys) leftovers.set(key, dueMs < nowMs);
  }

  function withdrawLeftovers(): void {
    for (const [key, mayBeShown] of leftovers) {
      ignoreRefusal(notifier.unbook(key));
      if (mayBeShown) ignoreRefusal(notifier.dismiss(key));
    }
    leftovers.clear();
  }

  function sync(wanted: readonly Booking[], state: AlarmState, nowMs: number): void {
    const before = booked;
    const reread: Series[] = [];
    booked = plan(wanted).map(({ source, dueMs, everyMs, repeats }) => {
      const slackMs = 'code' in source && SLACK_CODES.includes(source.code) ? SLACK_MS : 0;
      const held = before.find(
        (series) =>
          isTrusted &&
          series.repeats === repeats &&
          series.dueMs >= dueMs - SECOND_MS &&
          series.dueMs <= dueMs + slackMs + SECOND_MS &&
          isSame(series.source, source),
      );
      if (held && readingsOf(held.source) !== readingsOf(source)) {
        reread.push(Object.assign(held, { source }));
      }
      return held ?? { source, dueMs: dueMs + slackMs, everyMs, repeats, keys: [] };
    });
    const unwanted = before.filter((series) => !booked.includes(series));
    release(unwanted, nowMs);
    for (const series of booked.filter(({ keys }) => keys.length === 0)) {
      const taken = new Set(booked.flatMap(({ keys }) => keys));
      const free = [...new Set([...leftovers.keys(), ...KEYS])].filter((key) => !taken.has(key));
      series.keys = free.slice(0, series.repeats + 1);
      book(series, state, nowMs);
    }
    for (const series of reread) book(series, state, nowMs, WITH_READING);
    withdrawLeftovers();
    isTrusted = true;
  }

  return {
    keep(wanted, state, nowMs) {
      // Android drops single bookings that fall due while it is off, and keeps a repeating one.
      if (notifier.bookRepeating && nowMs >= reminderMovedMs + NOT_RUNNING_MOVED_MS) {
        reminderMovedMs = nowMs;
        ignoreRefusal(notifier.bookRepeating(NOT_RUNNING, NOT_RUNNING_EVERY_MS));
        ignoreRefusal(notifier.dismiss(NOT_RUNNING.key));
      }
      sync(wanted, state, nowMs);
      return notifier.bookRepeating ? reminderMovedMs + NOT_RUNNING_MOVED_MS : Infinity;
    },
    distrust() {
      reminderMovedMs = -Infinity;
      isTrusted = false;
    },
    withdrawAll(nowMs) {
      release(booked, nowMs);
      withdrawLeftovers();
      ignoreRefusal(notifier.unbook(NOT_RUNNING.key));
    },
  };
}
