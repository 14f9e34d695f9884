import * as z from 'zod';
import {
  elapsedSince,
  momentNow,
  SECOND_MS,
  type Clock,
  type Moment,
  type Unsubscribe,
} from '../../model';
import type { Link, Radio } from '../../ports';
import { attempt, type RecordStore } from '../../data/store';

/** The pause before each attempt in a row. The last one repeats for ever. */
const RETRY_DELAYS_MS = [1, 2, 5, 10, 30, 60].map((seconds) => seconds * SECOND_MS);
const SHORTEST_PAUSE_MS = SECOND_MS;
const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;
/** A link that lasts this long ends the run of attempts. One that drops sooner counts as a failure. */
const STABLE_MS = 60 * SECOND_MS;
/** Attempts in a row that a starting app may make without a pause. */
const FREE_STARTS = 3;

export interface ConnectionOptions {
  clock: Clock;
  radio: Radio;
  records: Pick<RecordStore, 'slot'>;
  /** Names the stored count of attempts. */
  name: string;
  address: string;
  /** A new link is up. Closing it starts the next attempt. */
  onLink: (link: Link) => void;
  /** An attempt began or ended, or the link closed. */
  onChange: () => void;
}

export interface Connection {
  isConnecting(): boolean;
  /** Skips the pause because the user is waiting, and keeps pauses short for `hurryMs`. */
  tryNow(hurryMs?: number): void;
  stop(): void;
}

/**
 * Keeps one device connected and never gives up. Attempts are counted in storage, so an app that
 * crashes in a loop cannot drain the device's battery either. The first attempt is made by a timer.
 */
export function keepConnected(options: ConnectionOptions): Connection {
  const { clock, radio, address, onLink, onChange } = options;
  const slot = options.records.slot(`attempts.${options.name}`, z.number());
  let attempts = slot.read() ?? 0;
  let link: Link | undefined;
  let pending: Moment | undefined;
  let stopped = false;
  let hurryUntilMs = 0;
  let cancelTimer: Unsubscribe | undefined;

  function schedule(delayMs: number, task: () => void): void {
    cancelTimer?.();
    cancelTimer = clock.after(delayMs, task);
  }

  function count(value: number): void {
    attempts = value;
    // If this fails, the count in memory still paces this run.
    attempt(() => slot.write(value));
  }

  function pauseMs(): number {
    const step = clock.monotonicMs() < hurryUntilMs ? 0 : attempts;
    return RETRY_DELAYS_MS[Math.min(step, RETRY_DELAYS_MS.length - 1)] ?? 0;
  }

  function retryLater(): void {
    // An attempt that outlasted the pause, as in a suspended app, has served it. The wake is short.
    const served = pending !== undefined && elapsedSince(clock, pending) >= pauseMs();
    pending = undefined;
    link = undefined;
    if (stopped) return;
    schedule(served ? SHORTEST_PAUSE_MS : pauseMs(), tryNow);
    onChange();
  }

  async function connect(): Promise<Link> {
    const state = await radio.open();
    if (state !== 'ready') throw new Error(`Bluetooth is not ready: ${state}`);
    return radio.connect(address);
  }

  function adopt(opened: Link): void {
    pending = undefined;
    link = opened;
    schedule(STABLE_MS, () => count(0));
    opened.onClose(retryLater);
    onLink(opened);
    onChange();
  }

  function tryNow(): void {
    if (stopped || link || pending) return;
    const mine = momentNow(clock);
    pending = mine;
    count(attempts + 1);
    schedule(CONNECT_TIMEOUT_MS, retryLater);
    connect().then(
      (opened) => (pending === mine ? adopt(opened) : opened.close()),
      () => pending === mine && retryLater(),
    );
    onChange();
  }

  const unwatchRadio = radio.state.subscribe((state) => state === 'ready' && tryNow());
  schedule(attempts < FREE_STARTS ? 0 : pauseMs(), tryNow);

  return {
    isConnecting: () => pending !== undefined,
    tryNow(hurryMs = 0) {
      hurryUntilMs = Math.max(hurryUntilMs, clock.monotonicMs() + hurryMs);
      tryNow();
    },
    stop() {
      stopped = true;
      pending = undefined;
      cancelTimer?.();
      unwatchRadio();
      link?.close();
    },
  };
}
