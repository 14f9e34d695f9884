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
const HAS_CHANNELS = Platform.OS === 'android' && Platform.Version >= 26;

export async function createChannels(): Promise<void> {
  if (!HAS_CHANNELS) return;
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

/** The user owns a channel's settings, so they are read back each time. */
export async function readChannel(
  level: AlarmLevel,
): Promise<{ state: ChannelState; bypassDnd?: boolean } | undefined> {
  if (!HAS_CHANNELS) return undefined;
  const { NONE, HIGH } = Notifications.AndroidImportance;
  const channel = await Notifications.getNotificationChannelAsync(CHANNELS[level].id);
  if (!channel || channel.importance === NONE) return { state: 'blocked' };
  const { importance, sound, bypassDnd } = channel;
  return { state: importance < HIGH || !sound ? 'lowered' : 'ok', bypassDnd };
}
