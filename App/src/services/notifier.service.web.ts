import type {
  Notice,
  NotificationPermission,
  Notifier,
  PhoneStatus,
  Unsubscribe,
} from '@companion/core';
import { createNanoEvents } from 'nanoevents';
import { phoneState } from './phone-state';

type TapListener = (alarmId: string | undefined) => void;

const PERMISSIONS = { default: 'notAsked', granted: 'granted', denied: 'deniedForGood' } as const;

const shown = new Map<string, Notification>();
const events = createNanoEvents<{ tap: TapListener }>();

/** Chrome on Android grants the permission, then refuses notifications made by a page. */
let constructorRefused = false;

function permission(): NotificationPermission {
  if (typeof Notification === 'undefined' || constructorRefused) return 'unsupported';
  return PERMISSIONS[Notification.permission];
}

function create({ key, title, body, level, silent = false }: Notice): Notification {
  // Without `renotify`, a repeat under the same tag would replace the notification in silence.
  const options = {
    body,
    tag: key,
    silent,
    renotify: !silent,
    requireInteraction: level === 'warning',
  };
  try {
    return new Notification(title, options);
  } catch (error) {
    constructorRefused = true;
    throw error;
  }
}

async function show(notice: Notice): Promise<void> {
  if (permission() !== 'granted') throw new Error('Notifications are not allowed.');
  const notification = create(notice);
  shown.set(notice.key, notification);
  notification.addEventListener('click', () => {
    window.focus();
    notification.close();
    events.emit('tap', notice.alarmId);
  });
}

export const notifier = {
  show,

  // A page's timer would stop whenever the engine's does, so a browser books nothing.
  book: () => Promise.resolve(),
  unbook: () => Promise.resolve(),

  async dismiss(key: string): Promise<void> {
    shown.get(key)?.close();
    shown.delete(key);
  },

  async status(): Promise<PhoneStatus> {
    return { permission: permission(), ...phoneState.getState() };
  },

  async requestPermission(): Promise<void> {
    if (permission() === 'notAsked') await Notification.requestPermission();
  },
} satisfies Notifier;

/** A page's notifications cannot have buttons. */
export function onNoticeAnswer(): Unsubscribe {
  return () => undefined;
}

export function onNoticeTap(listener: TapListener): Unsubscribe {
  return events.on('tap', listener);
}
