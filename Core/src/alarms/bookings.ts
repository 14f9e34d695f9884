import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../model';
import type { Notice, Notifier } from '../ports';
import { ignoreRefusal, named, notificationOf } from './announcer';
import { isGlucoseCode, levelOf, type AlarmState, type Booking } from './rules';
import type { Reader } from './view';
import { describeOpen, thresholdMessage } from './wording';

/** iOS holds 64. The keys are fixed, so a new run can withdraw what an earlier one left. */
const KEYS = 60;
/** Repeats keep the table's rate for this long if there is room, and then thin out to last a night. */
const FULL_RATE_MS = 2 * HOUR_MS;
const NIGHT_MS = 12 * HOUR_MS;
/** Each series gets this many repeats, and an urgent one twice that. The gravest takes the rest. */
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

/** A running app says that the server is silent. So if the booking sounds, the app was not running. */
const NOT_WATCHING: Notice = {
  key: 'not_watching',
  level: 'caution',
  code: 'not_watching',
  title: 'Not watching',
  body: 'The app has stopped running, so no alarms reach this phone. Open it to watch again.',
};

const NOT_RUNNING: Notice = {
  key: 'stopped',
  code: 'stopped',
  level: 'caution',
  title: 'The app is not running',
  body: 'No new alarms reach this phone until you open it.',
};

/** Notifications left with the operating system, to sound even if the app is dead by then (A7). */
export interface Bookings {
  /** Books these and withdraws the rest. Gives the time by which it must be called again. */
  keep(wanted: readonly Booking[], state: AlarmState, nowMs: number): number;
  /** Makes the next `keep` book everything afresh. */
  distrust(): void;
  withdrawAll(nowMs: number): void;
}

/** One booking's notifications, which take the keys from `firstKey` on. */
interface Series extends Booking {
  firstKey: number;
  times: number[];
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

/** Shares the keys out. What holds now comes before what may hold later. */
function repeatsOf(gravestFirst: readonly Booking[], nowMs: number): number[] {
  const repeating = gravestFirst.filter(({ everyMs }) => everyMs !== undefined);
  const spare = KEYS - gravestFirst.length;
  const few = Math.min(FEW_REPEATS, Math.floor(spare / repeating.length));
  const urgent = repeating.filter(({ everyMs }) => everyMs === URGENT_EVERY_MS);
  const favoured =
    urgent.find(({ source }) => 'alarm' in source) ?? urgent.sort((a, b) => a.dueMs - b.dueMs)[0];
  const others = urgent.filter((one) => one !== favoured && one.dueMs < nowMs + NIGHT_MS);
  const left = spare - few * repeating.length;
  const share = Math.min(FEW_REPEATS, Math.floor(left / (others.length + 1)));
  return gravestFirst.map((booking) => {
    let more = others.includes(booking) ? share : 0;
    if (booking === favoured) more = left - share * others.length;
    return booking.everyMs === undefined ? 0 : few + more;
  });
}

/** The first sound, some repeats at the table's rate, and the rest spread over the night. */
function timesOf(firstMs: number, repeats: number, everyMs = NIGHT_MS): number[] {
  const firstHour = Math.min(HOUR_MS / everyMs, repeats - FEW_REPEATS / 2);
  const dense = Math.min(Math.max(Math.ceil(repeats / 2), firstHour), FULL_RATE_MS / everyMs);
  const stride = (NIGHT_MS / everyMs - dense) / (repeats - dense);
  return Array.from({ length: repeats + 1 }, (_, index) => {
    const turn = index <= dense ? index : dense + Math.round((index - dense) * stride);
    return firstMs + turn * everyMs;
  });
}

export function createBookings(notifier: Notifier, reader: Reader): Bookings {
  let booked: Series[] = [];
  /** When each key's notification is due. An earlier run may have booked, and shown, any. */
  const dueByKey = Array<number>(KEYS).fill(-Infinity);
  let reminderMovedMs = -Infinity;

  function word({ source }: Series, state: AlarmState, atMs: number, turn: number): Notice {
    if ('alarm' in source) {
      const { code } = source.alarm;
      const notification = notificationOf(source, state, reader, atMs);
      if (turn < WITH_READING || !isGlucoseCode(code)) return notification;
      return { ...notification, body: thresholdMessage(code, reader.unit()) };
    }
    const { code, details, sinceMs = atMs } = source;
    if (code === 'server_silent') return NOT_WATCHING;
    const level = levelOf(code);
    const standing = { lastedMs: atMs - sinceMs };
    const text = describeOpen({ code, level, ...details }, reader.unit(), standing);
    return { key: code, code, level, ...named(text, details, reader) };
  }

  function book(series: Series, state: AlarmState, nowMs: number, count = Infinity): void {
    const { firstKey, times, gravity, source } = series;
    const graver = booked
      .filter((other) => other.gravity >= gravity && !isSame(other.source, source))
      .flatMap((other) => other.times);
    times.slice(0, count).forEach((atMs, turn) => {
      const key = reuse(firstKey + turn, nowMs);
      dueByKey[firstKey + turn] = atMs;
      // A phone plays one sound a second, so a graver alarm that is due with it goes first.
      const ahead = graver.filter((otherMs) => Math.abs(otherMs - atMs) < LAG_MS);
      const turnMs = Math.max(atMs, ...ahead) + ahead.length * LAG_MS;
      // If it is refused, whatever was booked under this key must not sound in its place.
      notifier
        .book({ ...word(series, state, atMs, turn), key }, turnMs + LAG_MS - nowMs)
        .catch(() => ignoreRefusal(notifier.unbook(key)));
    });
  }

  /** Gives a key, and takes what it may have shown out of the tray. */
  function reuse(index: number, nowMs: number): string {
    const key = `booking:${index}`;
    if ((dueByKey[index] ?? Infinity) < nowMs) ignoreRefusal(notifier.dismiss(key));
    return key;
  }

  function withdrawFrom(firstKey: number, nowMs: number): void {
    for (let index = firstKey; index < dueByKey.length; index += 1) {
      ignoreRefusal(notifier.unbook(reuse(index, nowMs)));
    }
    dueByKey.length = firstKey;
  }

  /** Lays the series out along the keys, gravest first. One that still fits stays as it is. */
  function sync(wanted: readonly Booking[], state: AlarmState, nowMs: number): void {
    const sorted = [...wanted].sort((a, b) => b.gravity - a.gravity).slice(0, KEYS);
    const allRepeats = repeatsOf(sorted, nowMs);
    let firstKey = 0;
    booked = booked.slice(0, sorted.length);
    sorted.forEach((booking, index) => {
      const { source, dueMs, everyMs } = booking;
      const repeats = allRepeats[index] ?? 0;
      const slackMs = 'code' in source && SLACK_CODES.includes(source.code) ? SLACK_MS : 0;
      const held = booked[index];
      const fits =
        held?.firstKey === firstKey &&
        held.times.length === repeats + 1 &&
        dueMs >= held.dueMs - SECOND_MS &&
        dueMs <= held.dueMs + slackMs + SECOND_MS &&
        isSame(held.source, source);
      if (!fits) {
        booked[index] = { firstKey, times: timesOf(dueMs + slackMs, repeats, everyMs), ...booking };
        book(booked[index], state, nowMs);
      } else if (readingsOf(source) !== readingsOf(held.source)) {
        book(Object.assign(held, { source }), state, nowMs, WITH_READING);
      }
      firstKey += repeats + 1;
    });
    withdrawFrom(firstKey, nowMs);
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
      booked = [];
    },
    withdrawAll(nowMs) {
      withdrawFrom(0, nowMs);
      ignoreRefusal(notifier.unbook(NOT_RUNNING.key));
    },
  };
}
