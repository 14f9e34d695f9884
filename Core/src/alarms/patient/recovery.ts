import { READING_GAP_MS, type AgedReading, type Glucose } from '../../devices/glucose';
import type { Pump } from '../../insulin/pump';
import {
  alarmId,
  DAY_MS,
  recordMs,
  toIso,
  type Alarm,
  type AlarmCode,
  type RecordOf,
} from '../../model';
import { findGroup, type AlertGroup } from '../rules';
import type { AlertingOptions, Runner } from '../runner';
import type { Publisher } from './publisher';

/** Another phone's alarms are looked for this far back. */
const OTHERS_WITHIN_MS = 30 * DAY_MS;

/** The app may have died between saving readings and judging them. */
export function unjudgedReadings(
  options: AlertingOptions & { glucose: Pick<Glucose, 'latest'> },
): AgedReading[] {
  const latest = options.glucose.latest();
  if (!latest || latest.ageMs > READING_GAP_MS) return [];
  const latestMs = Date.parse(latest.reading.takenAt);
  const earlier = options.records
    .between(['glucose'], latestMs + latest.ageMs - READING_GAP_MS, latestMs)
    .filter((record) => options.realAccount.counts(record) && !record.data.ageUnsure)
    .map(({ id, data }) => {
      return { id, reading: data, ageMs: latest.ageMs + latestMs - Date.parse(data.takenAt) };
    });
  return [...earlier, latest];
}

/** What this phone recorded but the list lacks, through a crash or damaged storage (S6). */
export function lostAlarms(
  { user, clock, records, realAccount }: AlertingOptions,
  backlog: readonly RecordOf<'alarm'>[],
  runner: Runner,
): Alarm[] {
  const fromMs = clock.wallMs() - DAY_MS;
  return (runner.wasDamaged ? records.between(['alarm'], fromMs, Infinity) : backlog)
    .filter((record) => realAccount.counts(record) && recordMs(record) >= fromMs)
    .map(({ id, data }) => ({ ...data, id, userId: user.id }))
    .filter(
      ({ level, endedAt, acknowledgedAt }) => !endedAt || (level === 'warning' && !acknowledgedAt),
    )
    .filter((alarm) => !findGroup(runner.state().groups, alarm)?.alarmIds.includes(alarm.id));
}

/** Ends what another phone, which may be gone, raised about a patch that has been replaced (B6). */
export function closeReplaced(
  { user, clock, records, pump }: AlertingOptions & { pump: Pick<Pump, 'state'> },
  publisher: Publisher,
  groups: readonly AlertGroup[],
): void {
  const { patch, noInsulin } = pump.state.getState();
  const removed = records
    .all('device')
    .filter(({ data }) => data.kind === 'patch' && data.state === 'removed');
  if (removed.length === 0) return;
  for (const { id, data } of records.between(
    ['alarm'],
    clock.wallMs() - OTHERS_WITHIN_MS,
    Infinity,
  )) {
    if (data.endedAt || groups.some(({ alarmIds }) => alarmIds.includes(id))) continue;
    // An alarm that names no patch has an id that was made from its patch's.
    const isOfRemoved = removed.some(({ id: deviceId }) =>
      data.deviceId
        ? data.deviceId === deviceId
        : id.startsWith(alarmId(user.id, data.code as AlarmCode, deviceId)),
    );
    const isResumed =
      data.code === 'no_basal' &&
      patch &&
      !noInsulin &&
      Date.parse(data.sinceAt ?? data.raisedAt) <= patch.pairedAtMs;
    if (isOfRemoved || isResumed) publisher.put(id, { ...data, endedAt: toIso(clock.wallMs()) });
  }
  publisher.flush();
}
