import type { ReadinessFix } from '@companion/core';
import Constants from 'expo-constants';
import { ActivityAction, startActivityAsync } from 'expo-intent-launcher';
import { Linking, Platform } from 'react-native';
import { CHANNELS } from './notifier-channels';

type SettingsPage = Extract<ReadinessFix, `${string}Settings`>;
type Intent = Parameters<typeof startActivityAsync>;

const appId = Constants.expoConfig?.android?.package;
const app = { 'android.provider.extra.APP_PACKAGE': appId };
const data = `package:${appId}`;

const channelIntent = (id: string): Intent => [
  ActivityAction.CHANNEL_NOTIFICATION_SETTINGS,
  { extra: { ...app, 'android.provider.extra.CHANNEL_ID': id } },
];

const ANDROID_INTENTS: Record<SettingsPage, Intent> = {
  notificationSettings: [ActivityAction.APP_NOTIFICATION_SETTINGS, { extra: app }],
  warningSettings: channelIntent(CHANNELS.warning.id),
  cautionSettings: channelIntent(CHANNELS.caution.id),
  appSettings: [ActivityAction.APPLICATION_DETAILS_SETTINGS, { data }],
  bluetoothSettings: [ActivityAction.BLUETOOTH_SETTINGS],
  locationSettings: [ActivityAction.LOCATION_SOURCE_SETTINGS],
  soundSettings: [ActivityAction.SOUND_SETTINGS],
  batterySettings: [ActivityAction.REQUEST_IGNORE_BATTERY_OPTIMIZATIONS, { data }],
  exactAlarmSettings: [ActivityAction.REQUEST_SCHEDULE_EXACT_ALARM, { data }],
};

/** Opens the page that holds the setting, or the app's own page on a phone without that one. */
export async function openSystemSettings(page: SettingsPage): Promise<void> {
  if (Platform.OS !== 'android') return Linking.openSettings();
  await startActivityAsync(...ANDROID_INTENTS[page]).catch(() => Linking.openSettings());
}
