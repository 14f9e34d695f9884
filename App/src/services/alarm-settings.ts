import type { PhoneStatus } from '@companion/core';
import { requireNativeModule } from 'expo';

type AlarmSettings = Pick<PhoneStatus, 'volume' | 'headphones' | 'exactAlarms'>;

/** From App/modules/alarm-support. Readiness asks the user to check whatever is missing here. */
export function readAlarmSettings(): AlarmSettings {
  try {
    return requireNativeModule<{ readSettings(): AlarmSettings }>('AlarmSupport').readSettings();
  } catch {
    return {};
  }
}
