import type { Clock, Notice, Notifier, NotifierStatus, Unsubscribe } from '@companion/core';

interface Heard extends Notice {
  atMs: number;
  /** The system showed it from a booking. */
  booked: boolean;
}

/** An operating system's notifications. It outlives the app, and its bookings run on true time. */
export function createSystem(clock: Clock) {
  const log: Heard[] = [];
  const tray = new Map<string, Notice>();
  const bookings = new Map<string, { notice: Notice; atMs: number; cancel: Unsubscribe }>();
  const system = {
    log,
    tray,
    bookings,
    status: { permission: 'granted' } as NotifierStatus,
    refuses: { show: false, book: false },
    /** Android sounds a booking late when it may not use exact alarms. */
    lateByMs: 0,
    bookCalls: 0,
    mostBooked: 0,
    sounds: (title = '') => log.filter((n) => !n.silent && n.title.includes(title)),
    notifierFor,
  };

  function post(notice: Notice, booked: boolean) {
    log.push({ ...notice, atMs: clock.wallMs(), booked });
    tray.set(notice.key, notice);
  }

  function unbook(key: string) {
    bookings.get(key)?.cancel();
    bookings.delete(key);
  }

  function notifierFor(isAlive: () => boolean): Notifier {
    return {
      async show(notice) {
        if (system.refuses.show) throw new Error('Refused');
        if (isAlive()) post(notice, false);
      },
      async book(notice, inMs) {
        if (system.refuses.book) throw new Error('Refused');
        if (!isAlive()) return;
        unbook(notice.key);
        const cancel = clock.after(inMs + system.lateByMs, () => {
          bookings.delete(notice.key);
          post(notice, true);
        });
        bookings.set(notice.key, { notice, atMs: clock.wallMs() + inMs, cancel });
        system.bookCalls += 1;
        system.mostBooked = Math.max(system.mostBooked, bookings.size);
      },
      unbook: async (key) => void (isAlive() && unbook(key)),
      dismiss: async (key) => void (isAlive() && tray.delete(key)),
      status: async () => system.status,
      requestPermission: async () => undefined,
    };
  }

  return system;
}
