import type { Alarm } from '../model';
import type { Notice } from '../ports';
import {
  dangerOf,
  gravestFirst,
  latestMs,
  levelOf,
  type AlarmState,
  type Condition,
  type TrackedAlarm,
} from './rules';
import type { StopUseNotice } from './types';
import { standingOf, type Reader } from './view';
import {
  describeAlarm,
  describeOpen,
  describeStopUse,
  formatSpan,
  type AlarmText,
} from './wording';

export const SUMMARY_KEY = 'alarm:late';
const NAMED_IN_SUMMARY = 3;

/** A running app says that the server is silent. So if the booking sounds, the app was not running. */
const NOT_WATCHING = {
  code: 'not_watching',
  title: 'Not watching',
  body: 'The app has stopped running, so no alarms reach this phone. Open it to watch again.',
};

export const NOT_RUNNING: Notice = {
  key: 'stopped',
  code: 'stopped',
  level: 'caution',
  title: 'The app is not running',
  body: 'No new alarms reach this phone until you open it.',
};

/** For calls to the notifier. A refusal blocks nothing, and Alarm readiness reports its cause. */
export function ignoreRefusal(call: Promise<void>): void {
  call.catch(() => undefined);
}

/** A notification has no badge or heading, so its title says whose it is and if it is simulated. */
function named({ title, body }: AlarmText, alarm: Partial<Alarm>, reader: Reader): AlarmText {
  const name = alarm.userId && reader.nameOf?.(alarm.userId);
  return {
    title: `${name ? `${name}: ` : ''}${title}${alarm.simulated ? ' (simulated)' : ''}`,
    body,
  };
}

function conditionNotification(condition: Condition, reader: Reader, atMs: number): Notice {
  const { code, details, sinceMs = atMs } = condition;
  const about = { key: code, code, level: levelOf(code) };
  if (code === 'server_silent') return { ...about, ...NOT_WATCHING };
  const text = describeOpen({ ...details, ...about }, reader.unit(), { lastedMs: atMs - sinceMs });
  return { ...about, ...named(text, details, reader) };
}

/** As it should read when it is shown at `atMs`. It may be read much later, so no glucose "is". */
export function notificationOf(
  source: TrackedAlarm | Condition,
  state: AlarmState,
  reader: Reader,
  atMs: number,
): Notice {
  if (!('alarm' in source)) return conditionNotification(source, reader, atMs);
  const { id: alarmId, alarm } = source;
  const standing = { ...standingOf(state, source, atMs), readingAgeMs: atMs - latestMs(source) };
  const text = named(describeOpen(alarm, reader.unit(), standing), alarm, reader);
  return { key: dangerOf(source), code: alarm.code, level: alarm.level, alarmId, ...text };
}

export function summaryOf(missed: TrackedAlarm[], reader: Reader, nowMs: number): Notice {
  const gravest = [...missed].sort(gravestFirst).slice(0, NAMED_IN_SUMMARY);
  const lines = gravest.map(({ alarm, raisedMs }) => {
    const { title, body } = named(describeAlarm(alarm, reader.unit()), alarm, reader);
    const value = alarm.valueMgdl === undefined ? '' : ` ${body}`;
    return `${title}, ${formatSpan(nowMs - raisedMs)} ago.${value}`;
  });
  if (missed.length > NAMED_IN_SUMMARY) lines.push('More are in Alerts.');
  return {
    key: SUMMARY_KEY,
    code: 'missed',
    level: gravest[0]?.alarm.level ?? 'caution',
    alarmId: gravest[0]?.id,
    title: missed.length > 1 ? `${missed.length} earlier alarms` : 'An earlier alarm',
    body: lines.join('\n'),
  };
}

/** It is silent: the warning that brought it makes the sound, or is in its quiet. */
export function stopUseNotificationOf(notice: StopUseNotice, reader: Reader): Notice {
  const { patientId: userId, side } = notice;
  const text = named(describeStopUse(side, 'lately'), { userId }, reader);
  return { key: `stop-use:${userId}:${side}`, code: 'stop_use', level: 'warning', ...text };
}
