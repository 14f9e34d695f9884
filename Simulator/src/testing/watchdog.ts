import {
  alarmId,
  alarmIdOfTurn,
  createTimer,
  MINUTE_MS,
  noReadingAlarmId,
  SECOND_MS,
  toIso,
  type Clock,
  type RecordOf,
  type SyncRecord,
} from '@companion/core';
import { PATIENT } from './users';

type AlarmRecord = RecordOf<'alarm'>;
type Code = 'no_reading' | 'phone_silent';

const SILENCE_MS = 20 * MINUTE_MS;
const GRACE_MS = 30 * SECOND_MS;

/** The stand-in server's own alarms for a patient whose readings or phone have gone silent (A8). */
export interface Watchdog {
  /** The id of each alarm of its own that has not ended. */
  readonly open: Readonly<Partial<Record<Code, string>>>;
  /** The patient's phone has been in contact. */
  hear(): void;
  /** A record from the patient was stored. `atMs` is its time by the server's clock. */
  follow(record: SyncRecord, atMs: number): void;
}

interface WatchdogOptions {
  clock: Clock;
  alarms: ReadonlyMap<string, AlarmRecord>;
  store(alarm: AlarmRecord): void;
}

/** A phone numbers its revisions, and the server does not. */
export const isServersOwn = (record: SyncRecord): boolean =>
  record.type === 'alarm' && record.revision === undefined;

export function createWatchdog({ clock, alarms, store }: WatchdogOptions): Watchdog {
  const open: Partial<Record<Code, string>> = {};
  /** Gaps that the phone has recorded and not ended. */
  const phonesGaps = new Set<string>();
  let reading = { atMs: -Infinity, phoneMs: 0 };
  let heardAtMs = 0;
  let hasPatch = false;

  function raise(code: Code, firstId: string, sinceMs: number): void {
    let id = firstId;
    for (let turn = 2; alarms.has(id); turn++) id = alarmIdOfTurn(firstId, turn);
    open[code] = id;
    const [now, sinceAt] = [toIso(clock.wallMs()), toIso(sinceMs)];
    const message = 'Nothing has reached the server for 20 minutes.';
    const data = { level: 'caution' as const, code, message, raisedAt: now, sinceAt, seenBy: [] };
    store({ type: 'alarm', id, updatedAt: now, deleted: false, data });
  }

  function end(code: Code): void {
    const held = alarms.get(open[code] ?? '');
    open[code] = undefined;
    if (!held || !isServersOwn(held)) return;
    const now = toIso(clock.wallMs());
    store({ ...held, updatedAt: now, data: { ...held.data, endedAt: now } });
  }

  const readingTimer = createTimer(clock, () => {
    if (open.no_reading || phonesGaps.size > 0) return;
    raise('no_reading', noReadingAlarmId(PATIENT.id, reading.phoneMs), reading.atMs);
  });
  const phoneTimer = createTimer(clock, () => {
    const leftMs = heardAtMs + SILENCE_MS + GRACE_MS - clock.wallMs();
    if (leftMs > 0) return phoneTimer.start(leftMs);
    if (!hasPatch || open.no_reading) return;
    raise('phone_silent', alarmId(PATIENT.id, 'phone_silent', String(heardAtMs)), heardAtMs);
  });

  function followReading(phoneMs: number, atMs: number): void {
    if (atMs <= reading.atMs) return;
    reading = { atMs, phoneMs };
    const leftMs = atMs + SILENCE_MS - clock.wallMs();
    if (leftMs >= 0) end('no_reading');
    readingTimer.restart(Math.max(0, leftMs) + GRACE_MS);
  }

  return {
    open,
    hear() {
      heardAtMs = clock.wallMs();
      end('phone_silent');
      phoneTimer.start(SILENCE_MS + GRACE_MS);
    },
    follow({ type, id, data }, atMs) {
      if (type === 'device' && data.kind === 'patch') hasPatch = data.state !== 'removed';
      if (type === 'glucose' && data.source === 'sensor')
        followReading(Date.parse(data.takenAt), atMs);
      if (type !== 'alarm' || data.code !== 'no_reading') return;
      if (data.endedAt) phonesGaps.delete(id);
      else phonesGaps.add(id);
      if (!data.endedAt || id === open.no_reading) end('no_reading');
    },
  };
}
