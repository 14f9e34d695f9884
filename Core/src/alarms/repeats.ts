import { MINUTE_MS } from '../model';
import { createBookings, isSameText, LATE_MS, type NoticePorts } from './bookings';
import type { NoticeText } from './wording';

export const REPEAT_MS = 5 * MINUTE_MS;
/** Two hours of repeats. iOS holds 64 bookings, and Android shows 50 notices of one app. */
const BOOKED_REPEATS = 24;
/** More keys than repeats, so that a repeat the system is late with is not replaced at once. */
const KEYS = Array.from({ length: 32 }, (_, index) => `repeat:${index}`);

/** A warning that is to sound at `fromMs`, and every five minutes from then. */
export interface Chain {
  fromMs: number;
  text: NoticeText;
}

/** One chain of booked repeats serves all warnings, so their number cannot fill the system's list. */
export interface Repeats {
  keep(chain: Chain | undefined, isRinging: boolean): void;
  /** Whether the system has sounded the repeat at `dueMs`, of a chain booked from `fromMs`. */
  hasSounded(fromMs: number, dueMs: number): boolean;
  distrust(): void;
}

/** A repeat keeps its key as the chain moves on, so each one that sounds costs one new booking. */
function keyAt(dueMs: number): string {
  return `repeat:${Math.floor(dueMs / REPEAT_MS) % KEYS.length}`;
}

export function createRepeats(ports: NoticePorts): Repeats {
  const bookings = createBookings(ports, 'repeats', KEYS);
  let kept:
    { chain?: Chain; isRinging: boolean; clocksApartMs: number; zeroMs: number } | undefined;

  return {
    keep(chain, isRinging) {
      // Either of these moves when the phone's clock is changed, and the bookings must then move too.
      const clocksApartMs = ports.clock.wallMs() - ports.clock.monotonicMs();
      const zeroMs = ports.steady.toWallMs(0);
      const isSame =
        kept?.zeroMs === zeroMs &&
        Math.abs(kept.clocksApartMs - clocksApartMs) <= LATE_MS &&
        kept.chain?.fromMs === chain?.fromMs &&
        isSameText(kept.chain?.text, chain?.text) &&
        kept.isRinging === isRinging;
      if (isSame) return;
      kept = { chain, isRinging, clocksApartMs, zeroMs };
      const wanted = chain
        ? Array.from({ length: BOOKED_REPEATS }, (_, index) => {
            const dueMs = chain.fromMs + index * REPEAT_MS;
            return { key: keyAt(dueMs), dueMs, text: chain.text };
          })
        : [];
      bookings.keep(wanted, () => isRinging);
    },
    hasSounded: (fromMs, dueMs) =>
      dueMs - fromMs < BOOKED_REPEATS * REPEAT_MS && bookings.hasSounded(keyAt(dueMs)),
    distrust() {
      kept = undefined;
      bookings.distrust();
    },
  };
}
