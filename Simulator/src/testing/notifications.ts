import type { Clock, Notifier, NotifierStatus, Unsubscribe } from '@companion/core';
import type { AppProcess } from './app-process';

type Content = Parameters<Notifier['show']>[0];

export type PostedNotification = Content & {
  /** In true time. */
  atMs: number;
  /** The system showed it from a booking. */
  booked: boolean;
};

/** An operating system's notifications. They outlive the app, and bookings run on true time. */
export interface SystemNotifications {
  /** Everything that was ever shown, oldest first. */
  readonly log: PostedNotification[];
  readonly tray: Map<string, Content>;
  readonly bookings: Map<string, { content: Content; atMs: number; cancel: Unsubscribe }>;
  status: NotifierStatus;
  /** Makes that call reject. */
  readonly refuses: { show: boolean; book: boolean };
  /** Android shows a booking late when the app may not use exact alarms. */
  lateByMs: number;
  onPost?(notification: PostedNotification): void;
  /** Empties the tray and drops every booking, as switching the phone off can. */
  clear(): void;
  notifierFor(app: AppProcess): Notifier;
}

export function createSystemNotifications(clock: Clock): SystemNotifications {
  const log: PostedNotification[] = [];
  const tray = new Map<string, Content>();
  const bookings: SystemNotifications['bookings'] = new Map();

  function post(content: Content, booked: boolean): void {
    const posted = { ...content, atMs: clock.wallMs(), booked };
    log.push(posted);
    tray.set(content.key, content);
    system.onPost?.(posted);
  }

  function unbook(key: string): void {
    bookings.get(key)?.cancel();
    bookings.delete(key);
  }

  function book(content: Content, inMs: number): void {
    unbook(content.key);
    const cancel = clock.after(inMs + system.lateByMs, () => {
      bookings.delete(content.key);
      post(content, true);
    });
    bookings.set(content.key, { content, atMs: clock.wallMs() + inMs, cancel });
  }

  function notifierFor(app: AppProcess): Notifier {
    function call(isRefused: boolean, act: () => void): Promise<void> {
      if (isRefused) return Promise.reject(new Error('The system refused.'));
      if (app.isAlive()) act();
      return Promise.resolve();
    }
    return {
      show: (content) => call(system.refuses.show, () => post(content, false)),
      book: (content, inMs) => call(system.refuses.book, () => book(content, inMs)),
      unbook: (key) => call(false, () => unbook(key)),
      dismiss: (key) => call(false, () => tray.delete(key)),
      status: () => Promise.resolve(system.status),
      requestPermission: () => Promise.resolve(),
    };
  }

  const system: SystemNotifications = {
    log,
    tray,
    bookings,
    status: { permission: 'granted' },
    refuses: { show: false, book: false },
    lateByMs: 0,
    clear() {
      tray.clear();
      [...bookings.keys()].forEach(unbook);
    },
    notifierFor,
  };
  return system;
}
