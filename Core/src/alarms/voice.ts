import type { Alarm, Clock } from '../model';
import type { Notifier } from '../ports';
import type { Settings } from '../data/settings';
import { unheeded } from './bookings';
import type { Line } from './lines';
import { noticeText, timeOfDay, type NoticeText } from './wording';

export interface VoiceOptions {
  clock: Clock;
  notifier: Notifier;
  settings: Pick<Settings, 'state'>;
  /** The patient's name, on a caregiver's phone. */
  nameOf?: (userId: string) => string | undefined;
}

/** Turns lines into notifications for this phone's reader. */
export interface Voice {
  textOf(line: Line, othersRinging?: number): NoticeText;
  show(line: Line, how?: { silent?: boolean; othersRinging?: number }): void;
  /** How the system took the latest notice under this key. */
  lastShown(key: string): Promise<void>;
  dismiss(line: Line): void;
}

/** A newer alarm of the same person and code takes the older one's place among the notifications. */
export function noticeKeyOf({ userId, code }: Pick<Alarm, 'userId' | 'code'>): string {
  return `alarm:${userId}:${code}`;
}

export function createVoice({ clock, notifier, settings, nameOf }: VoiceOptions): Voice {
  const outcomes = new Map<string, Promise<void>>();

  function textOf({ alarm }: Line, othersRinging = 0): NoticeText {
    const text = noticeText(alarm, settings.state.getState().glucoseUnit, nameOf?.(alarm.userId));
    const ended = alarm.endedAt ? ' It has since ended.' : '';
    const others = othersRinging > 0 ? ` Other warnings waiting: ${othersRinging}.` : '';
    const body = `${timeOfDay(alarm.raisedAt, clock)} – ${text.body}${ended}${others}`;
    return { ...text, body, alarmId: alarm.id };
  }

  return {
    textOf,
    show(line, { silent, othersRinging } = {}) {
      const notice = { ...textOf(line, othersRinging), key: noticeKeyOf(line.alarm) };
      const shown = notifier.show(silent ? { ...notice, silent } : notice);
      unheeded(shown);
      outcomes.set(notice.key, shown);
    },
    lastShown: (key) => outcomes.get(key) ?? Promise.reject(new Error('Nothing was shown.')),
    dismiss: (line) => unheeded(notifier.dismiss(noticeKeyOf(line.alarm))),
  };
}
