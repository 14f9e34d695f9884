import * as z from 'zod';
import type { RecordStore } from '../data/store';
import type { Age, Ages } from '../model';
import type { Notifier } from '../ports';
import { ignoreRefusal } from './announcer';
import {
  dangerOf,
  sideOf,
  storedStateSchema,
  trackedIdOf,
  trackedSchema,
  type StoredState,
  type TrackedAlarm,
} from './rules';

// Releases 0.1.0 and 0.2.0 kept a row for each run of records, and times that followed the date.

const rowSchema = z.object({
  ...trackedSchema.pick({ alarm: true, subject: true, cause: true }).shape,
  alarmIds: z.array(z.string()),
  answeredCount: z.number(),
  /** Release 0.1.0 set this on a row that was calling. The rest are from 0.2.0. */
  repeatMs: z.number().optional(),
  status: z.string().optional(),
  atMs: z.number().optional(),
  valueMgdl: z.number().optional(),
});
const firstListSchema = z.object({
  lines: z.array(rowSchema),
  quiet: z.array(
    z.object({ userId: z.string(), code: z.string(), startedMs: z.number(), fromMgdl: z.number() }),
  ),
});
const listSchema = z.object({
  groups: z.array(rowSchema),
  quiet: z.array(
    z.object({
      key: z.string(),
      fromMs: z.number(),
      untilMs: z.number().optional(),
      fromMgdl: z.number().optional(),
      answered: z.boolean(),
    }),
  ),
  savedMs: z.number().optional(),
});
const readingsSchema = z.object({
  recent: storedStateSchema.shape.judged,
  stops: z.array(z.object({ side: z.string(), raisedAt: z.string() })),
  episodes: storedStateSchema.shape.episodes,
});

const BOOKING_SLOTS = ['alarms.repeats', 'alarms.watchdogs', 'alarms.watching'];
const STATE_SLOTS = ['list', 'groups', 'glucose', 'clock', 'clockMarks'].map(
  (one) => `alarms.${one}`,
);

interface OldState {
  state?: StoredState & { savedMs: number; age: Age };
  wasDamaged: boolean;
  remove(): void;
}

/** Reads what an earlier release kept, and withdraws what 0.1.0 booked. */
export function readOldState(options: {
  ages: Ages;
  records: Pick<RecordStore, 'slot' | 'find'>;
  notifier: Notifier;
}): OldState {
  const { ages, records, notifier } = options;
  for (const name of BOOKING_SLOTS) {
    const bookings = records.slot(name, z.array(z.tuple([z.string(), z.number()]))).read();
    for (const [key] of bookings ?? []) ignoreRefusal(notifier.unbook(key));
  }
  const firstSlot = records.slot('alarms.list', firstListSchema);
  const slot = records.slot('alarms.groups', listSchema);
  const first = firstSlot.read();
  const list: z.infer<typeof listSchema> | undefined =
    slot.read() ??
    (first && {
      groups: first.lines,
      quiet: first.quiet.map(({ userId, code, startedMs: fromMs, fromMgdl }) => {
        return { key: `alarm:${userId}:${code}:`, fromMs, fromMgdl, answered: true };
      }),
    });
  const wasDamaged = slot.wasDamaged() || firstSlot.wasDamaged();
  function remove(): void {
    for (const name of [...BOOKING_SLOTS, ...STATE_SLOTS]) {
      records.slot(name, z.undefined()).tryWrite(undefined);
    }
  }
  const readings = records.slot('alarms.glucose', readingsSchema).read();
  if (!list && !readings) return { wasDamaged, remove };

  const { recent: judged = [], episodes = {}, stops = [] } = readings ?? {};
  const aheadOfDateMs = records.slot('alarms.clock', z.number()).read() ?? 0;

  function toTracked(row: z.infer<typeof rowSchema>): TrackedAlarm {
    const { subject, cause, alarmIds, answeredCount, valueMgdl = row.alarm.valueMgdl } = row;
    const side = sideOf(row.alarm.code);
    const alarm = { ...row.alarm, valueMgdl };
    const values = alarmIds.flatMap((id) => records.find('alarm', id)?.data.valueMgdl ?? []);
    if (values.length > 1) {
      alarm.count = values.length;
      alarm.worstMgdl = side === 'low' ? Math.min(...values) : Math.max(...values);
    }
    if (first && alarm.level === 'warning' && !alarm.endedAt) {
      alarm.stopUseAt = stops.find((stop) => stop.side === side)?.raisedAt;
    }
    const raisedMs = row.atMs ?? Date.parse(alarm.raisedAt) + aheadOfDateMs;
    // Their notices lapsed by themselves, so none comes back.
    const noticeDismissed = alarm.endedAt !== undefined;
    const id = trackedIdOf(alarm);
    const tracked: TrackedAlarm = {
      id,
      alarm,
      raisedMs,
      subject,
      cause,
      noticeDismissed,
      earlierIds: alarmIds.filter((one) => one !== alarm.id),
      status: 'unanswered',
    };
    const answer = list?.quiet
      .filter(({ key, answered }) => answered && key.startsWith(`${dangerOf(tracked)}:`))
      .at(-1);
    const answeredMs = answer?.fromMs ?? raisedMs;
    if (row.status === 'calling' || row.repeatMs !== undefined) {
      return answeredCount > 0 ? { ...tracked, answeredMs } : tracked;
    }
    if (alarm.endedAt) {
      if (answeredCount === alarmIds.length) return { ...tracked, status: 'answered' };
      const isMissed = alarm.level === 'warning' && row.status !== 'waiting';
      return isMissed ? tracked : { ...tracked, status: 'continued' };
    }
    if (!answer && answeredCount < alarmIds.length) return tracked;
    const isQuiet = answer && (answer.untilMs ?? Infinity) > (list?.savedMs ?? 0);
    const quiet = isQuiet ? { fromMgdl: answer.fromMgdl } : undefined;
    return { ...tracked, status: 'answered', answeredMs, quiet };
  }

  const alarms = list?.groups.map(toTracked) ?? [];
  const times = [...alarms.map(({ raisedMs }) => raisedMs), ...judged.map(({ atMs }) => atMs)];
  const savedMs = Math.max(list?.savedMs ?? 0, ...times);
  // They went by the date, and doubted it only when it had gone back.
  const { mostMs } = ages.of(ages.stampByDate(savedMs - aheadOfDateMs));
  const age = { leastMs: mostMs, mostMs, isSure: mostMs > 0 };
  return { state: { alarms, judged, episodes, followed: [], savedMs, age }, wasDamaged, remove };
}
