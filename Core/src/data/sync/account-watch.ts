import {
  elapsedSince,
  HOUR_MS,
  MINUTE_MS,
  momentNow,
  SECOND_MS,
  type AccountVersion,
  type Clock,
  type Moment,
  type Unsubscribe,
} from '../../model';
import type { AlertChannel } from '../../ports';

/** The channel repeats the account's version with each heartbeat, so this is three missed ones. */
const HEARD_WITHIN_MS = 30 * SECOND_MS;
/** Even while the server tells of changes, the phone checks this often, and learns its time. */
const CHECK_EVERY_MS = HOUR_MS;

/** Follows what the server tells of changes made elsewhere, so that an idle phone need not ask. */
export interface AccountWatch {
  /** Whether the phone has to ask the server itself to know that it is up to date. */
  mustAsk(): boolean;
  /** The phone has just asked for everything. */
  asked(): void;
  /** The mark of the account's latest change, as the server last told it. */
  toldMark(): string | undefined;
  stop: Unsubscribe;
}

interface WatchOptions {
  clock: Clock;
  channel?: Pick<AlertChannel, 'onAccountVersion'>;
  onChange(changed: 'records' | 'settings' | 'connection'): void;
}

export function watchAccount({ clock, channel, onChange }: WatchOptions): AccountWatch {
  let told: { version: AccountVersion; at: Moment } | undefined;
  let askedAt = momentNow(clock);

  /** Other parts of the app correct for a wrong clock by the server's time, which a request brings. */
  function wasClockSet(): boolean {
    const now = momentNow(clock);
    const driftMs = now.wallMs - askedAt.wallMs - (now.monotonicMs - askedAt.monotonicMs);
    return driftMs < -MINUTE_MS;
  }

  const stop = channel?.onAccountVersion?.((version) => {
    const before = told?.version;
    told = version && { version, at: momentNow(clock) };
    if (!version !== !before) onChange('connection');
    if (!version || !before) return;
    if (version.mark !== before.mark) onChange('records');
    if (version.settings !== before.settings) onChange('settings');
  });

  return {
    mustAsk: () =>
      !told ||
      elapsedSince(clock, told.at) > HEARD_WITHIN_MS ||
      elapsedSince(clock, askedAt) >= CHECK_EVERY_MS ||
      wasClockSet(),
    asked() {
      askedAt = momentNow(clock);
    },
    toldMark: () => told?.version.mark,
    stop: () => stop?.(),
  };
}
