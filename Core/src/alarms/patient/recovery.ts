import type { DosingPhone } from '../../data';
import { DAY_MS, dateMs, recordMs, type RecordOf } from '../../model';
import { trackedIdOf, update, type Copy, type Step } from '../rules';
import type { AlertingOptions, Runner } from '../runner';
import type { Publisher } from './publisher';

/** What this phone recorded but the list lacks, through a crash or damaged storage (S6). */
export function lostAlarms(
  options: AlertingOptions & { dosingPhone: DosingPhone },
  backlog: readonly RecordOf<'alarm'>[],
  runner: Runner,
): Copy[] {
  const { user, clock, ages, records, realAccount, dosingPhone } = options;
  const listed = new Set(runner.state().alarms.map(({ id }) => id));
  // What a viewer has stored is another phone's, and not its own to sound or to end.
  const isViewer = dosingPhone.state.getState().role === 'viewer';
  const stored =
    runner.wasDamaged && !isViewer
      ? records.between(['alarm'], dateMs(clock, DAY_MS), Infinity)
      : backlog;
  return stored.flatMap((record) => {
    const alarm = { ...record.data, id: record.id, userId: user.id };
    const matters = !alarm.endedAt || (alarm.level === 'warning' && !alarm.acknowledgedAt);
    if (!matters || !realAccount.counts(record) || listed.has(trackedIdOf(alarm))) return [];
    const { mostMs } = ages.of(ages.stampByDate(recordMs(record)));
    if (mostMs > DAY_MS || alarm.code === 'phone_silent') return [];
    // Only its date is left to go by, and its latest reading cannot lie in the future.
    const lastedMs = Date.parse(alarm.latestAt ?? alarm.raisedAt) - recordMs(record);
    return { alarm, raisedMs: clock.bootMs() - Math.max(mostMs, lastedMs) };
  });
}

/** A glucose alarm's record may have been stored as ended, and the list not. */
export function takeLostEndings(step: Step, records: Pick<Publisher, 'find'>): void {
  for (const one of step.state.alarms.filter(({ alarm }) => !alarm.endedAt)) {
    const { endedAt, endMgdl } = records.find(one.alarm.id) ?? {};
    if (endMgdl !== undefined) update(step, one, { alarm: { ...one.alarm, endedAt, endMgdl } });
  }
}
