import type { ReadinessFix } from '@companion/core';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { CHANNELS } from './notifier-channels';

export type SettingsPage = Extract<ReadinessFix, `${string}Settings`>;

function androidIntent(page: SettingsPage): Parameters<typeof startActivityAsync> {
  const appId = Constants.expoConfig?.android?.package;
  const app = { 'android.provider.extra.APP_PACKAGE': appId };
  const data = `package:${appId}`;
  switch (page) {
    case 'notificationSettings':
      return [ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: app }];
    case 'warningSettings':
    case 'cautionSettings': {
      const { id } = page === 'warningSettings' ? CHANNELS.warning : CHANNELS.caution;
      const extra = { ...app, 'android.provider.extra.CHANNEL_ID': id };
      return [ActivityAction.CHANNEL_NOTIFICATION_SETTINGS, { extra }];
    }
    case 'appSettings':
      return [ActivityAction.APPLICATION_DETAILS_SETTINGS, { data }];
    case 'bluetoothSettings':
      return [ActivityAction.BLUETOOTH_SETTINGS];
    case 'locationSettings':
      return [ActivityAction.LOCATION_SOURCE_SETTINGS];
    case 'soundSettings':
      return [ActivityAction.SOUND_SETTINGS];
    case 'batterySettings':
      return [ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data }];
    case 'exactAlarmSettings':
      return [ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }];
  }
}

/** Opens the page that holds the setting, or the app's own page on a phone without that one. */
export async function openSystemSettings(page: SettingsPage): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  await startActivityAsync(...androidIntent(page)).catch(() => Linking.openSettings());
}
