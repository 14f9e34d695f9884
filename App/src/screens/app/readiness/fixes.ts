import type { ReadinessFix } from '@companion/core';
import { Platform } from 'react-native';
import { showToast } from '@/components/overlays/Toast';
import { navigationRef } from '@/navigation/routes';
import { notifier } from '@/services/notifier.service';
import { openSystemSettings } from '@/services/system-settings.service';
import { refreshReadiness } from '@/stores/readiness.store';

export const FIX_LABELS: Record<ReadinessFix, string> = {
  ask: 'Allow',
  notificationSettings: 'Open settings',
  warningSettings: 'Open settings',
  cautionSettings: 'Open settings',
  appSettings: 'Open settings',
  bluetoothSettings: 'Turn on',
  locationSettings: 'Turn on',
  batterySettings: 'Allow',
  exactAlarmSettings: 'Open settings',
  soundSettings: 'Open settings',
  pairSensor: 'Pair a sensor',
  restartBackground: 'Try again',
  watchScreen: 'Watch',
};

/** The check is made again afterwards, so a fix that did not take leaves its problem showing. */
export async function applyFix(fix: ReadinessFix): Promise<void> {
  try {
    if (fix === 'ask') await notifier.requestPermission();
    else if (fix === 'watchScreen') navigationRef.navigate('Watch');
    else if (fix === 'pairSensor') navigationRef.navigate('Pairing');
    else if (fix !== 'restartBackground') await openSystemSettings(fix);
  } catch {
    showToast(
      Platform.OS === 'web'
        ? 'Here Bluetooth is simulated. Switch it in the simulator panel.'
        : 'Settings did not open. Open them from your phone’s home screen.',
    );
  }
  await refreshReadiness();
}
