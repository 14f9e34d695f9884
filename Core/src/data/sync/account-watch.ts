import {
  HOUR_MS,
  SECOND_MS,
  type AccountVersion,
  type Claim,
  type Clock,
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
  onClaim?(claim: Claim | undefined): void;
}

export function watchAccount({ clock, channel, onChange, onClaim }: WatchOptions): AccountWatch {
  let told: { version: AccountVersion; bootMs: number } | undefined;
  let askedBootMs = clock.bootMs();

  const stop = channel?.onAccountVersion?.((version) => {
    const before = told?.version;
    told = version && { version, bootMs: clock.bootMs() };
    onClaim?.(version?.claim);
    if (!version !== !before) onChange('connection');
    if (!version || !before) return;
    if (version.mark !== before.mark) onChange('records');
    if (version.settings !== before.settings) onChange('settings');
  });

  return {
    mustAsk: () =>
      !told ||
      clock.bootMs() - told.bootMs > HEARD_WITHIN_MS ||
      clock.bootMs() - askedBootMs >= CHECK_EVERY_MS,
    asked() {
      askedBootMs = clock.bootMs();
    },
    toldMark: () => told?.version.mark,
    stop: () => stop?.(),
  };
}
