import { DAY_MS, dateMs, recordMs, type RecordOf } from '../../model';
import { trackedIdOf, type Copy } from '../rules';
import type { AlertingOptions, Runner } from '../runner';

/** What this phone recorded but the list lacks, through a crash or damaged storage (S6). */
export function lostAlarms(
  { user, clock, ages, records, realAccount }: AlertingOptions,
  backlog: readonly RecordOf<'alarm'>[],
  runner: Runner,
): Copy[] {
  const listed = new Set(runner.state().alarms.map(({ id }) => id));
  const stored = runner.wasDamaged
    ? records.between(['alarm'], dateMs(clock, DAY_MS), Infinity)
    : backlog;
  return stored.flatMap((record) => {
    const alarm = { ...record.data, id: record.id, userId: user.id };
    const matters = !alarm.endedAt || (alarm.level === 'warning' && !alarm.acknowledgedAt);
    // An earlier release wrote a record for each reading, and listed only the last of them.
    const isOld = alarm.valueMgdl !== undefined && alarm.count === undefined && !runner.wasDamaged;
    if (!matters || isOld || !realAccount.counts(record) || listed.has(trackedIdOf(alarm)))
      return [];
    const { mostMs } = ages.of(ages.stampByDate(recordMs(record)));
    if (mostMs > DAY_MS || alarm.code === 'phone_silent') return [];
    // Only its date is left to go by, and its latest reading cannot lie in the future.
    const lastedMs = Date.parse(alarm.latestAt ?? alarm.raisedAt) - recordMs(record);
    return { alarm, raisedMs: clock.bootMs() - Math.max(mostMs, lastedMs) };
  });
}
