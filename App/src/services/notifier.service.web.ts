import type {
  Notice,
  NotificationPermission,
  Notifier,
  PhoneStatus,
  Unsubscribe,
} from '@companion/core';
import { createNanoEvents } from 'nanoevents';
import { soundState } from './sound-state';

type TapListener = (alarmId: string | undefined) => void;

const PERMISSIONS = { default: 'notAsked', granted: 'granted', denied: 'deniedForGood' } as const;

const shown = new Map<string, Notification>();
const bookings = new Map<string, ReturnType<typeof setTimeout>>();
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

async function unbook(key: string): Promise<void> {
  clearTimeout(bookings.get(key));
  bookings.delete(key);
}

export const notifier = {
  show,
  unbook,

  /** A browser books nothing for a closed tab, which the readiness list says. */
  async book(notice: Notice, inMs: number): Promise<void> {
    clearTimeout(bookings.get(notice.key));
    const timer = setTimeout(() => {
      bookings.delete(notice.key);
      // Nobody is waiting on a booking. The readiness banner reports a refusal.
      show(notice).catch(() => undefined);
    }, inMs);
    bookings.set(notice.key, timer);
  },

  async dismiss(key: string): Promise<void> {
    shown.get(key)?.close();
    shown.delete(key);
  },

  async status(): Promise<PhoneStatus> {
    return { permission: permission(), ...soundState.getState() };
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
