import * as z from 'zod';
import { SECOND_MS, type Clock } from '../model';
import type { Notifier } from '../ports';
import { attempt, type RecordStore } from '../data/store';
import type { SteadyClock } from './steady-clock';
import type { NoticeText } from './wording';

/** A booking sounds this long after its deadline, which gives a living app time to withdraw it. */
export const BOOKING_LAG_MS = 2 * SECOND_MS;
/** A booking this near to the wanted time is left as it is. */
const EARLY_MS = SECOND_MS;
export const LATE_MS = 30 * SECOND_MS;

interface Booking {
  key: string;
  /** In steady time, and still to come. */
  dueMs: number;
  slackMs?: number;
  text: NoticeText;
}

interface Entry {
  wallMs: number;
  /** Absent for a booking from an earlier run of the app. */
  monotonicMs?: number;
  /** Absent when it must be booked afresh. */
  text?: NoticeText;
}

/** Notices left with the operating system, to sound even if the app is dead by then. */
export interface Bookings {
  /**
   * Books these and withdraws the rest. One whose time has passed stays while `lingers` says so:
   * the app counts it as sounded, so a system that runs late must still get to sound it.
   */
  keep(wanted: readonly Booking[], lingers?: (key: string) => boolean): void;
  /** Only if every clock says that its time has passed. In doubt, the app sounds it too. */
  hasSounded(key: string): boolean;
  /** Makes the next `keep` book everything afresh. */
  distrust(): void;
}

export interface NoticePorts {
  clock: Clock;
  steady: SteadyClock;
  notifier: Notifier;
  records: Pick<RecordStore, 'slot'>;
}

/** For calls to the notifier. A refusal blocks nothing, and the readiness list reports its cause. */
export function unheeded(call: Promise<void>): void {
  call.catch(() => undefined);
}

export function isSameText(a: NoticeText | undefined, b: NoticeText | undefined): boolean {
  return a?.title === b?.title && a?.body === b?.body && a?.alarmId === b?.alarmId;
}

/** `keys` is every key that may be booked, so that one that storage forgot is withdrawn too. */
export function createBookings(
  ports: NoticePorts,
  name: string,
  keys: readonly string[],
): Bookings {
  const { clock, steady, notifier } = ports;
  const slot = ports.records.slot(`alarms.${name}`, z.array(z.tuple([z.string(), z.number()])));
  const entries = new Map<string, Entry>(slot.read()?.map(([key, wallMs]) => [key, { wallMs }]));
  for (const key of keys) if (!entries.has(key)) unheeded(notifier.unbook(key));

  function save(): void {
    attempt(() => slot.write([...entries].map(([key, { wallMs }]) => [key, wallMs])));
  }

  function hasSounded(key: string): boolean {
    const entry = entries.get(key);
    if (!entry || clock.wallMs() < entry.wallMs) return false;
    return entry.monotonicMs === undefined || clock.monotonicMs() >= entry.monotonicMs;
  }

  function takeDown(key: string): void {
    if ((entries.get(key)?.wallMs ?? Infinity) <= clock.wallMs()) unheeded(notifier.dismiss(key));
  }

  /** Android counts a booking on the wall clock and iOS by time passed, so both must be right. */
  function isOnTime({ wallMs, monotonicMs }: Entry, earliestMs: number, slackMs: number): boolean {
    const byTimePassedMs = clock.wallMs() + (monotonicMs ?? Infinity) - clock.monotonicMs();
    return [wallMs, byTimePassedMs].every(
      (atMs) => atMs >= earliestMs - EARLY_MS && atMs <= earliestMs + slackMs + LATE_MS,
    );
  }

  function book({ key, dueMs, slackMs = 0, text }: Booking): boolean {
    const earliestMs = steady.toWallMs(dueMs) + BOOKING_LAG_MS;
    const held = entries.get(key);
    if (held && isSameText(held.text, text) && isOnTime(held, earliestMs, slackMs)) return false;
    takeDown(key);
    const wallMs = earliestMs + slackMs;
    const inMs = wallMs - clock.wallMs();
    const entry = { wallMs, monotonicMs: clock.monotonicMs() + inMs, text };
    entries.set(key, entry);
    notifier.book({ ...text, key }, inMs).catch(() => {
      // The system will not sound it, so the app must.
      if (entries.get(key) !== entry) return;
      entries.delete(key);
      unheeded(notifier.unbook(key));
      save();
    });
    return true;
  }

  return {
    hasSounded,
    keep(wanted, lingers) {
      let changed = false;
      for (const booking of wanted) changed = book(booking) || changed;
      for (const key of entries.keys()) {
        if (wanted.some((booking) => booking.key === key)) continue;
        if (hasSounded(key) && lingers?.(key)) continue;
        unheeded(notifier.unbook(key));
        takeDown(key);
        entries.delete(key);
        changed = true;
      }
      if (changed) save();
    },
    distrust() {
      for (const entry of entries.values()) entry.text = undefined;
    },
  };
}
