import { createBookings, type NoticePorts } from '../shared';
import { MINUTE_MS, SECOND_MS } from '../../model';
import type { LocalAlarms } from './local-alarm';

/** Long enough for a server's restart or a change of network to pass unremarked. */
const SILENT_MS = 2 * MINUTE_MS;
/** What an app that was suspended gets to connect again, once in each silence. */
const RECONNECT_MS = 15 * SECOND_MS;
const KEY = 'not_watching';
const NOT_WATCHING = {
  level: 'caution',
  title: 'Not watching',
  body: 'The app has stopped running, so no alarms reach this phone. Open it to watch again.',
} as const;

/**
 * Tells a caregiver that alarms cannot reach them. A running app says that the server is silent.
 * One that is closed or suspended can say nothing, so a notice is booked, and moved while it runs.
 */
export interface ContactWatch {
  heard(nowMs: number): void;
  /** Gives the time by which it must run again. */
  run(nowMs: number, hasPatients: boolean): number;
  rebook(): void;
  stop(): void;
}

export function createContactWatch(
  ports: NoticePorts & { userId: string },
  local: LocalAlarms,
): ContactWatch {
  const { userId } = ports;
  const bookings = createBookings(ports, 'watching', [KEY]);
  let silentSinceMs = ports.steady.nowMs();
  let wasExcused = false;

  return {
    heard(nowMs) {
      silentSinceMs = nowMs;
      wasExcused = false;
      local.end(userId, 'server_silent');
    },

    run(nowMs, hasPatients) {
      // After "Not watching" the silence was the app's own, so the server gets time to answer.
      if (!hasPatients || bookings.hasSounded(KEY)) silentSinceMs = nowMs;
      if (!hasPatients) local.end(userId, 'server_silent');
      if (!wasExcused && nowMs > silentSinceMs + SILENT_MS + SECOND_MS) {
        wasExcused = true;
        silentSinceMs = nowMs + RECONNECT_MS - SILENT_MS;
      }
      const dueMs = silentSinceMs + SILENT_MS;
      if (nowMs >= dueMs && !local.isOpen(userId, 'server_silent')) {
        const message = 'No alarms can reach this phone until the server answers again.';
        local.raise(userId, 'server_silent', message);
      }
      const isWatching = hasPatients && !local.isOpen(userId, 'server_silent');
      bookings.keep(
        isWatching ? [{ key: KEY, dueMs, slackMs: MINUTE_MS, text: NOT_WATCHING }] : [],
      );
      return isWatching ? dueMs : Infinity;
    },

    rebook: bookings.distrust,
    stop: () => bookings.keep([]),
  };
}
