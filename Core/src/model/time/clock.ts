import type { Unsubscribe } from '../live';

export interface Clock {
  /** The phone's date and time, which its owner can set to anything. */
  wallMs(): number;
  /** Whole milliseconds since the phone started. It counts through sleep, and nobody can set it. */
  bootMs(): number;
  /** Minutes east of UTC in the phone's zone at that time. */
  utcOffsetMin(atMs: number): number;
  /** Runs `task` once, no sooner than `delayMs` from now. */
  after(delayMs: number, task: () => void): Unsubscribe;
}
