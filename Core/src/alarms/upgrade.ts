import * as z from 'zod';
import type { RecordStore } from '../data/store';
import type { Notifier } from '../ports';
import { ignoreRefusal } from './notifications';
import {
  groupSchema,
  newGroup,
  quietKeyOf,
  sideOf,
  soundRuleOf,
  type AlarmState,
  type AlertGroup,
} from './rules';

/** The list as release 0.1.0 stored it. */
const oldListSchema = z.object({
  lines: z.array(
    groupSchema
      .pick({ alarm: true, alarmIds: true, firstRaisedAt: true, answeredCount: true })
      .extend({ id: z.string(), repeatMs: z.number().optional(), waiting: z.boolean().optional() }),
  ),
  quiet: z.array(
    z.object({ userId: z.string(), code: z.string(), startedMs: z.number(), fromMgdl: z.number() }),
  ),
});
type OldRow = z.infer<typeof oldListSchema>['lines'][number];

const OLD_BOOKING_SLOTS = ['alarms.repeats', 'alarms.watchdogs', 'alarms.watching'];

function statusOf({
  alarm,
  alarmIds,
  answeredCount,
  repeatMs,
  waiting,
}: OldRow): AlertGroup['status'] {
  if (repeatMs !== undefined) return 'calling';
  if (answeredCount === alarmIds.length) return 'answered';
  if (alarm.endedAt) return alarm.level === 'warning' && !waiting ? 'missed' : 'waiting';
  return waiting ? 'waiting' : 'calling';
}

/** Reads what release 0.1.0 kept, and withdraws what it booked. `finish` removes its list. */
export function upgradeList(
  records: Pick<RecordStore, 'slot'>,
  notifier: Notifier,
  { stops }: AlarmState['readings'],
  toSteadyMs: (at: string) => number,
): { list?: Pick<AlarmState, 'groups' | 'quiet'>; wasDamaged: boolean; finish(): void } {
  for (const name of OLD_BOOKING_SLOTS) {
    const slot = records.slot(name, z.array(z.tuple([z.string(), z.number()])).optional());
    const bookings = slot.read();
    for (const [key] of bookings ?? []) ignoreRefusal(notifier.unbook(key));
    if (bookings) slot.tryWrite(undefined);
  }
  const slot = records.slot('alarms.list', oldListSchema.optional());
  const old = slot.read();
  const finish = (): void => void slot.tryWrite(undefined);
  if (!old) return { wasDamaged: slot.wasDamaged(), finish };

  const groups = old.lines.map((row): AlertGroup => {
    const { alarmIds, firstRaisedAt, answeredCount } = row;
    const atMs = toSteadyMs(row.alarm.raisedAt);
    const stop = stops.find(({ side }) => side === sideOf(row.alarm.code));
    const alarm = { ...row.alarm, stopUseAt: row.alarm.runId && stop?.raisedAt };
    const group = newGroup(alarm, { atMs, endsFromMs: atMs });
    return { ...group, alarmIds, firstRaisedAt, answeredCount, status: statusOf(row) };
  });
  const quiet = old.quiet.flatMap(({ userId, code, startedMs: fromMs, fromMgdl }) => {
    const alarm = groups
      .filter((one) => one.alarm.userId === userId && one.alarm.code === code)
      .at(-1)?.alarm;
    const untilMs = fromMs + ((alarm && soundRuleOf(alarm).quietMs) ?? 0);
    return alarm ? [{ key: quietKeyOf(alarm), fromMs, untilMs, fromMgdl, answered: true }] : [];
  });
  return { list: { groups, quiet }, wasDamaged: false, finish };
}
