import { MINUTE_MS, type Alarm } from '../model';
import type { Notice } from '../ports';
import { dangerOf, levelOf, SUMMARY_KEY, type AlertGroup, type Condition } from './rules';
import type { StopUseNotice } from './types';
import type { Reader } from './view';
import { describeAlarm, formatSpan, type AlarmText, type Wordable } from './wording';

/** A reading older than this is given with its age. */
const JUST_NOW_MS = 2 * MINUTE_MS;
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
function textOf(alarm: Wordable & Partial<Alarm>, reader: Reader, when?: string): AlarmText {
  const { title, body } = describeAlarm(alarm, reader.unit(), when);
  const name = alarm.userId && reader.nameOf?.(alarm.userId);
  return {
    title: `${name ? `${name}: ` : ''}${title}${alarm.simulated ? ' (simulated)' : ''}`,
    body,
  };
}

/** As it should read when it is shown at `atMs`. */
export function notificationOf(
  source: AlertGroup | Condition,
  reader: Reader,
  atMs: number,
): Notice {
  if (!('alarm' in source)) {
    const { code, details } = source;
    const level = levelOf(code);
    const text =
      code === 'server_silent' ? NOT_WATCHING : textOf({ ...details, code, level }, reader);
    return { key: code, code, level, ...text };
  }
  const { alarm, valueMgdl } = source;
  const { id: alarmId, code, level, raisedAt, endedAt, sinceAt, bolusCutShort } = alarm;
  const ageMs = atMs - source.atMs;
  const when = ageMs >= JUST_NOW_MS ? ` ${formatSpan(ageMs)} ago` : endedAt && '';
  const { title, body } = textOf({ ...alarm, valueMgdl }, reader, when);
  const lastedMs = sinceAt && !bolusCutShort && ageMs + Date.parse(raisedAt) - Date.parse(sinceAt);
  const lasting = when && lastedMs ? ` It has been ${formatSpan(lastedMs)}.` : '';
  const more = endedAt ? ' It has since ended.' : lasting;
  return { key: dangerOf(alarm), code, level, alarmId, title, body: body + more };
}

/** `groups` come gravest first. */
export function summaryOf(groups: AlertGroup[], reader: Reader, nowMs: number): Notice {
  const count = groups.reduce((sum, one) => sum + one.alarmIds.length - one.answeredCount, 0);
  const lines = groups.slice(0, NAMED_IN_SUMMARY).map(({ alarm, valueMgdl, atMs }) => {
    const { title, body } = textOf({ ...alarm, valueMgdl }, reader, '');
    return `${title}, ${formatSpan(nowMs - atMs)} ago.${valueMgdl === undefined ? '' : ` ${body}`}`;
  });
  if (groups.length > NAMED_IN_SUMMARY) lines.push('More are in Alerts.');
  const { level = 'caution', id: alarmId } = groups[0]?.alarm ?? {};
  const title = count > 1 ? `${count} earlier alarms` : 'An earlier alarm';
  return { key: SUMMARY_KEY, code: 'missed', level, alarmId, title, body: lines.join('\n') };
}

/** It is silent: the warning that brought it makes the sound, or is in its quiet. */
export function stopUseNotificationOf(notice: StopUseNotice, reader: Reader): Notice {
  const { patientId, side, body } = notice;
  const name = reader.nameOf?.(patientId);
  const key = `stop-use:${patientId}:${side}`;
  const title = name ? `${name}: ${notice.title}` : notice.title;
  return { key, code: 'stop_use', level: 'warning', title, body, silent: true };
}
