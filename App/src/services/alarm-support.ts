import type { PhoneStatus } from '@companion/core';
import { requireNativeModule } from 'expo';

type AlarmSettings = Pick<
  PhoneStatus,
  'volume' | 'headphones' | 'exactAlarms' | 'timeSensitive' | 'scheduledSummary'
>;

interface AlarmSupport {
  /** Whole milliseconds since the phone started, sleep included. */
  bootMs(): number;
  /** One pulse, of under a second. */
  vibrate(): void;
  readSettings(): Promise<AlarmSettings>;
}

/** The Kotlin and Swift in App/modules/alarm-support. */
export const alarmSupport = requireNativeModule<AlarmSupport>('AlarmSupport');
