import {
  alarmId,
  createTimer,
  MINUTE_MS,
  SECOND_MS,
  toIso,
  type Clock,
  type RecordOf,
} from '@companion/core';
import { PATIENT } from './users';

type AlarmRecord = RecordOf<'alarm'>;

const SILENCE_MS = 20 * MINUTE_MS + 30 * SECOND_MS;

/** The stand-in server's own alarm for a dosing phone that has gone silent (A8). */
export interface Watchdog {
  /** The id of its alarm, until that has ended. */
  readonly open: Readonly<{ phone_silent?: string }>;
  /** The dosing phone has sent a report. */
  hear(): void;
}

interface WatchdogOptions {
  /** True time. */
  clock: Clock;
  dateMs(): number;
  alarms: ReadonlyMap<string, AlarmRecord>;
  /** The patient has a sensor or a patch. */
  isWatched(): boolean;
  store(alarm: AlarmRecord, ageMs: number): void;
}

export function createWatchdog(options: WatchdogOptions): Watchdog {
  const { clock, dateMs, alarms, isWatched, store } = options;
  const open: { phone_silent?: string } = {};
  let raisedMs = 0;

  const timer = createTimer(clock, () => {
    if (!isWatched()) return;
    raisedMs = clock.wallMs();
    const id = (open.phone_silent = alarmId(PATIENT.id, 'phone_silent', String(raisedMs)));
    const data: AlarmRecord['data'] = {
      level: 'caution',
      code: 'phone_silent',
      message: 'Their phone has not been heard for 20 minutes.',
      raisedAt: toIso(dateMs()),
      sinceAt: toIso(dateMs() - SILENCE_MS),
      seenBy: [],
    };
    store({ type: 'alarm', id, updatedAt: data.raisedAt, deleted: false, data }, 0);
  });

  return {
    open,
    hear() {
      timer.restart(SILENCE_MS);
      const held = alarms.get(open.phone_silent ?? '');
      open.phone_silent = undefined;
      if (!held) return;
      const [now, ageMs] = [toIso(dateMs()), clock.wallMs() - raisedMs];
      const endedAt = toIso(Date.parse(held.data.raisedAt) + ageMs);
      store({ ...held, updatedAt: now, data: { ...held.data, endedAt } }, ageMs);
    },
  };
}
