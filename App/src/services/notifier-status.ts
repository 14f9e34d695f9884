import type { NotificationPermission, PhoneStatus } from '@companion/core';
import { isBatteryOptimizationEnabledAsync } from 'expo-battery';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { createMMKV, type MMKV } from 'react-native-mmkv';
import { alarmSupport } from './alarm-support';
import { readChannel } from './notifier-channels';
import { phoneState } from './phone-state';

type Permissions = Notifications.NotificationPermissionsStatus;

/** Critical alerts need an entitlement that Apple grants on application. */
const CRITICAL_BUILD = process.env.EXPO_PUBLIC_CRITICAL_ALERTS === '1';

/** Android's `NotificationManager.INTERRUPTION_FILTER_*`. */
const FILTER = { unknown: 0, all: 1, priority: 2, alarms: 4 };

/** Android 13 reports "denied" before it has ever asked, so only the app can tell them apart. */
const memory = (): MMKV => createMMKV({ id: 'notifier' });
const ASKED_KEY = 'asked';

function iosStatus({ ios }: Permissions): PhoneStatus {
  const { NOT_DETERMINED, DENIED, AUTHORIZED } = Notifications.IosAuthorizationStatus;
  if (!ios || ios.status === NOT_DETERMINED) return { permission: 'notAsked' };
  // iOS prompts once only.
  if (ios.status === DENIED) return { permission: 'deniedForGood' };
  if (ios.status !== AUTHORIZED) return { permission: 'provisional' };
  const hidden = ios.allowsAlert === false || ios.allowsDisplayOnLockScreen === false;
  return {
    permission: 'granted',
    soundAllowed: ios.allowsSound !== false,
    channels: hidden ? { warning: 'lowered', caution: 'lowered' } : undefined,
    criticalAllowed: CRITICAL_BUILD ? ios.allowsCriticalAlerts === true : undefined,
  };
}

function androidPermission({ status, granted, canAskAgain }: Permissions): NotificationPermission {
  if (status === 'granted') return 'granted';
  // `granted` ignores the app's own switch. With that off, a prompt would change nothing.
  if (granted || !canAskAgain) return 'deniedForGood';
  return memory().getBoolean(ASKED_KEY) ? 'denied' : 'notAsked';
}

async function androidStatus(permissions: Permissions): Promise<PhoneStatus> {
  const [warning, caution, batteryRestricted] = await Promise.all([
    readChannel('warning'),
    readChannel('caution'),
    isBatteryOptimizationEnabledAsync(),
  ]);
  const filter = permissions.android?.interruptionFilter ?? FILTER.unknown;
  const passes =
    filter === FILTER.all ||
    filter === FILTER.alarms ||
    (filter === FILTER.priority && warning?.bypassDnd);
  return {
    permission: androidPermission(permissions),
    channels: warning && caution && { warning: warning.state, caution: caution.state },
    doNotDisturb: filter === FILTER.unknown ? undefined : !passes,
    batteryRestricted,
  };
}

export async function readPhoneStatus(): Promise<PhoneStatus> {
  const permissions = await Notifications.getPermissionsAsync();
  return {
    ...(Platform.OS === 'ios' ? iosStatus(permissions) : await androidStatus(permissions)),
    // Readiness asks the user to check whatever is missing.
    ...(await alarmSupport.readSettings().catch(() => undefined)),
    ...phoneState.getState(),
  };
}

export async function askForPermission(): Promise<void> {
  // Never provisional: iOS grants that without a prompt, and then delivers in silence.
  await Notifications.requestPermissionsAsync({
    ios: { allowAlert: true, allowSound: true, allowCriticalAlerts: CRITICAL_BUILD },
    android: {},
  });
  memory().set(ASKED_KEY, true);
}
