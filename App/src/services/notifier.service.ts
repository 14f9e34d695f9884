import {
  createTimer,
  SECOND_MS,
  type Notice,
  type Notifier,
  type PhoneStatus,
  type Unsubscribe,
} from '@companion/core';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { clock } from './clock.service';
import { CHANNELS, createChannels } from './notifier-channels';
import { askForPermission, readPhoneStatus } from './notifier-status';

/** The name of the button that answers an alarm, and of the category that has it. */
const ANSWER = 'answer';

/** Android lets an app's notifications make one sound a second. */
const SOUND_GAP_MS = 1.5 * SECOND_MS;

/** A warning that came too soon after a caution to sound, and will be posted again. */
let muted: Notice | undefined;
const repost = createTimer(clock, () => muted && notifier.show(muted).catch(() => undefined));
let cautionSoundedMs = -Infinity;
let criticalAllowed = false;
let preparing: Promise<void> | undefined;

async function status(): Promise<PhoneStatus> {
  const found = await readPhoneStatus();
  criticalAllowed = found.criticalAllowed === true;
  return found;
}

/** It does not open the app, so it works without unlocking the phone (D14). */
function createAnswerButton(): Promise<unknown> {
  return Notifications.setNotificationCategoryAsync(ANSWER, [
    { identifier: ANSWER, buttonTitle: 'Acknowledge', options: { opensAppToForeground: false } },
  ]);
}

/**
 * Every call waits on this one promise, so calls reach the system in the order they were made.
 * A failure holds no alarm back: Android then uses its fallback channel, and the next call retries.
 */
function prepared(): Promise<void> {
  preparing ??= Promise.all([createChannels(), createAnswerButton()])
    .then(status)
    .then(
      () => undefined,
      () => (preparing = undefined),
    );
  return preparing;
}

/** On iOS a notification shown under a booking's identifier would withdraw that booking. */
function bookingId(key: string): string {
  return `booked:${key}`;
}

function contentOf(notice: Notice): Notifications.NotificationContentInput {
  const { title, body, level, alarmId, silent = false } = notice;
  const text = { title, body, data: { alarmId, silent } };
  if (silent) return { ...text, sound: false, interruptionLevel: 'passive' };
  if (level === 'warning' && criticalAllowed) {
    return { ...text, sound: 'defaultCritical', interruptionLevel: 'critical' };
  }
  const { sound, vibrationPattern } = CHANNELS[level];
  return { ...text, sound, vibrate: vibrationPattern, interruptionLevel: 'timeSensitive' };
}

// Without a handler, a notification that comes while the app is open is dropped.
Notifications.setNotificationHandler({
  handleNotification: ({ request }) => {
    const loud = request.content.data?.silent !== true;
    return Promise.resolve({
      shouldShowBanner: loud,
      shouldShowList: true,
      shouldPlaySound: loud,
      shouldSetBadge: false,
    });
  },
});

async function schedule(notice: Notice, inMs: number, repeats: boolean): Promise<void> {
  await prepared();
  await Notifications.scheduleNotificationAsync({
    identifier: bookingId(notice.key),
    content: contentOf(notice),
    trigger: {
      type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL,
      // iOS refuses an interval of zero, and Android drops a time that has passed.
      seconds: Math.max(1, Math.ceil(inMs / SECOND_MS)),
      repeats,
      channelId: CHANNELS[notice.level].id,
    },
  });
}

function repostIfMuted(notice: Notice): void {
  if (notice.level === 'caution') cautionSoundedMs = clock.bootMs();
  else if (clock.bootMs() - cautionSoundedMs < SOUND_GAP_MS) {
    muted = notice;
    repost.restart(SOUND_GAP_MS);
  }
}

export const notifier = {
  async show(notice: Notice): Promise<void> {
    if (Platform.OS === 'android' && !notice.silent) repostIfMuted(notice);
    await prepared();
    // A summary stands for several alarms. A booking has no button either: only a running app
    // could take the answer.
    const canAnswer = notice.alarmId !== undefined && notice.code !== 'missed';
    await Notifications.scheduleNotificationAsync({
      identifier: notice.key,
      content: { ...contentOf(notice), ...(canAnswer && { categoryIdentifier: ANSWER }) },
      trigger: Platform.OS === 'android' ? { channelId: CHANNELS[notice.level].id } : null,
    });
    // The library also resolves for a notification that the system then throws away.
    const { permission, channels } = await status();
    if (permission !== 'granted' || channels?.[notice.level] === 'blocked') {
      throw new Error('Notifications are not allowed.');
    }
  },

  book: (notice: Notice, inMs: number): Promise<void> => schedule(notice, inMs, false),

  // Only Android restarts without the app, and only there does a repeating booking outlive that.
  bookRepeating:
    Platform.OS === 'android'
      ? (notice: Notice, everyMs: number): Promise<void> => schedule(notice, everyMs, true)
      : undefined,

  async unbook(key: string): Promise<void> {
    await prepared();
    await Notifications.cancelScheduledNotificationAsync(bookingId(key));
  },

  async dismiss(key: string): Promise<void> {
    if (muted?.key === key) muted = undefined;
    await prepared();
    await Promise.all(
      [key, bookingId(key)].map((id) => Notifications.dismissNotificationAsync(id)),
    );
  },

  async status(): Promise<PhoneStatus> {
    await prepared();
    return status();
  },

  async requestPermission(): Promise<void> {
    await prepared();
    await askForPermission();
    await status();
  },
} satisfies Notifier;

/** Reports each press of the button. One from before this run is dropped, and its alarm sounds. */
export function onNoticeAnswer(listener: (alarmId: string) => void): Unsubscribe {
  const subscription = Notifications.addNotificationResponseReceivedListener((response) => {
    const alarmId = response.notification.request.content.data?.alarmId;
    if (response.actionIdentifier === ANSWER && typeof alarmId === 'string') listener(alarmId);
  });
  return () => subscription.remove();
}

let lastTap: string | undefined;

/** Reports each tap on a notification once, the one that started the app included. */
export function onNoticeTap(listener: (alarmId: string | undefined) => void): Unsubscribe {
  function report(response: Notifications.NotificationResponse | null): void {
    if (!response || response.actionIdentifier === ANSWER) return;
    Notifications.clearLastNotificationResponse();
    const { date, request } = response.notification;
    const tap = `${request.identifier}@${date}`;
    if (tap === lastTap) return;
    lastTap = tap;
    const alarmId = request.content.data?.alarmId;
    listener(typeof alarmId === 'string' ? alarmId : undefined);
  }
  const subscription = Notifications.addNotificationResponseReceivedListener(report);
  report(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
