import { formatDuration, type Alarm } from '../model';
import type { Notice, Notifier, Sound } from '../ports';
import {
  dangerOf,
  gravestFirst,
  holds,
  isMissed,
  isSirenOn,
  isWarning,
  latestMs,
  onePerDanger,
  type AlarmState,
  type Sounds,
  type TrackedAlarm,
} from './rules';
import type { StopUseNotice } from './types';
import { standingOf, stopUseOf, type Reader } from './view';
import { describeAlarm, describeOpen, describeStopUse, type AlarmText } from './wording';

const SUMMARY_KEY = 'alarm:late';
const NAMED_IN_SUMMARY = 3;

/** For calls to the notifier. A refusal blocks nothing, and Alarm readiness reports its cause. */
export function ignoreRefusal(call: Promise<void>): void {
  call.catch(() => undefined);
}

/** A notification has no badge or heading, so its title says whose it is and if it is simulated. */
export function named(
  { title, body }: AlarmText,
  alarm: Partial<Alarm>,
  reader: Reader,
): AlarmText {
  const name = alarm.userId && reader.nameOf?.(alarm.userId);
  return {
    title: `${name ? `${name}: ` : ''}${title}${alarm.simulated ? ' (simulated)' : ''}`,
    body,
  };
}

/** As it should read when it is shown at `atMs`. It may be read much later, so no glucose "is". */
export function notificationOf(
  source: TrackedAlarm,
  state: AlarmState,
  reader: Reader,
  atMs: number,
): Notice {
  const { id: alarmId, alarm } = source;
  const standing = {
    ...standingOf(state, source, reader, atMs),
    readingAgeMs: atMs - latestMs(source),
  };
  const text = named(describeOpen(alarm, reader.unit(), standing), alarm, reader);
  return { key: dangerOf(source), code: alarm.code, level: alarm.level, alarmId, ...text };
}

function summaryOf(missed: TrackedAlarm[], reader: Reader, nowMs: number): Notice {
  const gravest = [...missed].sort(gravestFirst).slice(0, NAMED_IN_SUMMARY);
  const lines = gravest.map(({ alarm, raisedMs }) => {
    const { title, body } = named(describeAlarm(alarm, reader.unit()), alarm, reader);
    const value = alarm.valueMgdl === undefined ? '' : ` ${body}`;
    return `${title}, ${formatDuration(nowMs - raisedMs)} ago.${value}`;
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
function stopUseNotificationOf(notice: StopUseNotice, reader: Reader): Notice {
  const { patientId: userId, side } = notice;
  const text = named(describeStopUse(side, 'lately'), { userId }, reader);
  return { key: `stop-use:${userId}:${side}`, code: 'stop_use', level: 'warning', ...text };
}

interface StateAt {
  state: AlarmState;
  nowMs: number;
}

/** Plays the app's own sounds, and keeps the system's tray in step with the alarms (A13). */
export interface Announcer {
  announce(at: StateAt, sounds: Sounds): void;
  /** The system's answer to the last alarm that was shown. */
  lastShown(): Promise<void>;
  stop(): void;
}

/** The notifications of `earlier` are taken to be in the tray, from the last run of the app. */
export function createAnnouncer(
  { notifier, sound }: { notifier: Notifier; sound: Sound },
  reader: Reader,
  earlier: StateAt,
): Announcer {
  /** The title under each key. */
  const tray = new Map(wantedIn(earlier, false).map(({ key, title }) => [key, title]));
  let lastShown = Promise.resolve();
  let isSirenPlaying = false;

  function wantedIn({ state, nowMs }: StateAt, hasSummary: boolean): Notice[] {
    const unanswered = state.alarms.filter((one) => one.status !== 'answered' && holds(state, one));
    const missed = state.alarms.filter((one) => one.status !== 'late' && isMissed(one));
    const notices = stopUseOf(state, reader, nowMs).filter(({ isPast }) => !isPast);
    const isMissedShown = hasSummary ? missed.length > 0 : missed.some(isWarning);
    return [
      ...onePerDanger(unanswered).map((one) => notificationOf(one, state, reader, nowMs)),
      ...(isMissedShown ? [summaryOf(missed, reader, nowMs)] : []),
      ...notices.map((one) => stopUseNotificationOf(one, reader)),
    ];
  }

  function play(isSirenWanted: boolean, isDue: boolean): void {
    if (isSirenPlaying && !isSirenWanted) sound.stop();
    // A siren that is playing is asked for again at each repeat, in case the system had refused it.
    if (isDue || (isSirenWanted && !isSirenPlaying)) {
      ignoreRefusal(sound.play(isSirenWanted ? 'siren' : 'chime'));
    }
    isSirenPlaying = isSirenWanted;
  }

  function dismissAllBut(wanted: readonly Notice[]): void {
    for (const key of tray.keys()) {
      if (wanted.some((notification) => notification.key === key)) continue;
      tray.delete(key);
      ignoreRefusal(notifier.dismiss(key));
    }
  }

  return {
    lastShown: () => lastShown,

    announce(at, { due, heard, summary }) {
      play(isSirenOn(at.state, at.nowMs), heard !== undefined || summary === 'heard');
      const dueKeys = [...due.map(dangerOf), summary && SUMMARY_KEY];
      const loudKeys = [heard && dangerOf(heard), summary === 'heard' && SUMMARY_KEY];
      const wanted = wantedIn(at, summary !== undefined || tray.has(SUMMARY_KEY));
      dismissAllBut(wanted);
      for (const notification of wanted) {
        const { key, title } = notification;
        // A summary that was swiped away comes back only for alarms that arrive late.
        const isShown = key === SUMMARY_KEY ? tray.has(key) : tray.get(key) === title;
        if (isShown && !dueKeys.includes(key)) continue;
        tray.set(key, title);
        const showing = notifier.show(
          loudKeys.includes(key) ? notification : { ...notification, silent: true },
        );
        ignoreRefusal(showing);
        if (dueKeys.includes(key)) lastShown = showing;
      }
    },

    stop() {
      sound.stop();
      dismissAllBut([]);
    },
  };
}
