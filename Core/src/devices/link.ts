import * as z from 'zod';
import { createTimer, SECOND_MS, type Clock } from '../model';
import type { Link, Radio } from '../ports';
import type { RecordStore } from '../data/store';

/** The pause before each attempt in a row. The last one repeats for ever. */
const RETRY_DELAYS_MS = [1, 2, 5, 10, 30, 60].map((seconds) => seconds * SECOND_MS);
const SHORTEST_PAUSE_MS = SECOND_MS;
/** Between attempts on a device that is known to be back. A locked iPhone wakes for only 10 s. */
const REACHABLE_PAUSE_MS = 5 * SECOND_MS;
const CONNECT_TIMEOUT_MS = 20 * SECOND_MS;
/** A link that lasts this long ends the run of attempts. One that drops sooner counts as a failure. */
const STABLE_MS = 60 * SECOND_MS;
/** Attempts in a row that a starting app may make without a pause. */
const FREE_STARTS = 3;

export type LinkState = 'connected' | 'connecting' | 'disconnected';

export interface ConnectionOptions {
  clock: Clock;
  radio: Radio;
  records: Pick<RecordStore, 'slot'>;
  /** Names the stored count of attempts. */
  name: string;
  address: string;
  /** The service that the device advertises. */
  service?: string;
  /** False for a device that takes no commands, so that its attempts never hold up the patch's. */
  urgent?: boolean;
  /** Taken for the first attempt, since a meter may switch off when pairing's link ends. */
  firstLink?: Link;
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
  const { clock, radio, address, service, urgent = true, onLink, onChange } = options;
  const slot = options.records.slot(`attempts.${options.name}`, z.number());
  let attempts = slot.read() ?? 0;
  let link: Link | undefined;
  const unused = [options.firstLink];
  let pending: { startedMs: number } | undefined;
  let lastAttemptMs = clock.bootMs();
  let stopped = false;
  let hurryUntilMs = 0;

  const retry = createTimer(clock, tryNow);
  const timeout = createTimer(clock, retryLater);
  const stable = createTimer(clock, () => count(0));
  const whenReachable = createTimer(clock, () =>
    pending ? whenReachable.start(REACHABLE_PAUSE_MS) : tryNow(),
  );
  const timers = [retry, timeout, stable, whenReachable];

  function count(value: number): void {
    attempts = value;
    // If this fails, the count in memory still paces this run.
    slot.tryWrite(value);
  }

  function pauseMs(): number {
    const step = clock.bootMs() < hurryUntilMs ? 0 : attempts;
    return RETRY_DELAYS_MS[Math.min(step, RETRY_DELAYS_MS.length - 1)] ?? 0;
  }

  function retryLater(): void {
    // An attempt that took longer than the pause, as in a suspended app, counts as the pause.
    const hasPaused = pending !== undefined && clock.bootMs() - pending.startedMs >= pauseMs();
    pending = undefined;
    link = undefined;
    if (stopped) return;
    timeout.cancel();
    stable.cancel();
    retry.restart(hasPaused ? SHORTEST_PAUSE_MS : pauseMs());
    onChange();
  }

  async function connect(): Promise<Link> {
    const state = await radio.open();
    if (state !== 'ready') throw new Error(`Bluetooth is not ready: ${state}`);
    return unused.pop() ?? radio.connect(address);
  }

  function adopt(opened: Link): void {
    pending = undefined;
    link = opened;
    timers.forEach((timer) => timer.cancel());
    stable.start(STABLE_MS);
    opened.onClose(retryLater);
    onLink(opened);
    onChange();
  }

  function tryNow(): void {
    if (stopped || link || pending) return;
    lastAttemptMs = clock.bootMs();
    const mine = { startedMs: lastAttemptMs };
    pending = mine;
    count(attempts + 1);
    retry.cancel();
    timeout.start(CONNECT_TIMEOUT_MS);
    connect().then(
      (opened) => (pending === mine ? adopt(opened) : opened.close()),
      () => pending === mine && retryLater(),
    );
    onChange();
  }

  const subscriptions = [
    // The radio's first opening says nothing new, and must not cut a crash loop's pause short.
    radio.state.subscribe((now, before) => now === 'ready' && before !== 'closed' && tryNow()),
    radio.watch?.({ address, service, urgent }, () =>
      whenReachable.start(Math.max(0, lastAttemptMs + REACHABLE_PAUSE_MS - clock.bootMs())),
    ),
  ];
  retry.start(attempts < FREE_STARTS ? 0 : pauseMs());

  return {
    isConnecting: () => pending !== undefined,
    tryNow(hurryMs = 0) {
      hurryUntilMs = Math.max(hurryUntilMs, clock.bootMs() + hurryMs);
      tryNow();
    },
    stop() {
      stopped = true;
      pending = undefined;
      timers.forEach((timer) => timer.stop());
      subscriptions.forEach((unsubscribe) => unsubscribe?.());
      link?.close();
    },
  };
}
