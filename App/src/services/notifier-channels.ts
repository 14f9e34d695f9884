import type { AlarmLevel, ChannelState } from '@companion/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

interface Channel {
  id: string;
  name: string;
  description: string;
  sound: string;
  vibrationPattern: number[];
}

/** Android freezes a channel's sound and importance once it exists: to change one, raise its id. */
export const CHANNELS: Record<AlarmLevel, Channel> = {
  warning: {
    id: 'warnings-v1',
    name: 'Warnings',
    description: 'Very low or very high glucose, and a patch that has stopped delivering.',
    sound: 'warning.wav',
    vibrationPattern: [0, 700, 200, 700, 200, 700, 600, 700, 200, 700],
  },
  caution: {
    id: 'cautions-v1',
    name: 'Cautions',
    description: 'Low or high glucose, missing readings, and a patch that needs changing soon.',
    sound: 'caution.wav',
    vibrationPattern: [0, 300, 200, 300],
  },
};

/** Android 7 has no channels, and there the notification itself carries its sound. */
function hasChannels(): boolean {
  return Platform.OS === 'android' && Platform.Version >= 26;
}

export async function createChannels(): Promise<void> {
  if (!hasChannels()) return;
  await Promise.all(
    Object.values(CHANNELS).map(({ id, ...channel }) =>
      Notifications.setNotificationChannelAsync(id, {
        ...channel,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        // Cautions too: a low of 60 or a silent sensor matters at night, with the ringer off.
        audioAttributes: {
          usage: Notifications.AndroidAudioUsage.ALARM,
          contentType: Notifications.AndroidAudioContentType.SONIFICATION,
        },
      }),
    ),
  );
}

function stateOf(channel: Notifications.NotificationChannel | null): ChannelState {
  const { NONE, HIGH } = Notifications.AndroidImportance;
  if (!channel || channel.importance === NONE) return 'blocked';
  return channel.importance < HIGH || !channel.sound ? 'lowered' : 'ok';
}

interface ChannelsNow {
  states: Record<AlarmLevel, ChannelState>;
  warningsOverrideDnd: boolean;
}

/** The user owns a channel's settings, so they are read back each time. */
export async function readChannels(): Promise<ChannelsNow | undefined> {
  if (!hasChannels()) return undefined;
  const [warning, caution] = await Promise.all([
    Notifications.getNotificationChannelAsync(CHANNELS.warning.id),
    Notifications.getNotificationChannelAsync(CHANNELS.caution.id),
  ]);
  return {
    states: { warning: stateOf(warning), caution: stateOf(caution) },
    warningsOverrideDnd: warning?.bypassDnd === true,
  };
}
