import { requireNativeModule } from 'expo';

/** From App/modules/alarm-support. */
export function bootMs(): number {
  return requireNativeModule<{ bootMs(): number }>('AlarmSupport').bootMs();
}
