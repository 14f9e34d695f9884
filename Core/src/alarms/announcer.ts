import { MINUTE_MS } from '../model';
import type { Notice, Notifier, Sound } from '../ports';
import {
  ignoreRefusal,
  notificationOf,
  stopUseNotificationOf,
  SUMMARY_KEY,
  summaryOf,
} from './notifications';
import {
  dangerOf,
  holds,
  isMissed,
  isSirenOn,
  isWarning,
  onePerDanger,
  type AlarmState,
  type Sounds,
} from './rules';
import { stopUseOf, type Reader } from './view';

/** A notification whose words are out of date is replaced, silently, once it is this old. */
const REWORD_AFTER_MS = 10 * MINUTE_MS;

interface StateAt {
  state: AlarmState;
  nowMs: number;
}

/** Plays the app's own sounds, and keeps the system's tray in step with the alarms (A13). */
export interface Announcer {
  /** Gives the time by which it must be called again. */
  announce(at: StateAt, sounds: Sounds): number;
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
  const tray = new Map<string, { words: string; shownMs: number }>();
  let lastShown = Promise.resolve();
  let isSirenPlaying = false;

  function wantedIn({ state, nowMs }: StateAt, hasSummary: boolean): Notice[] {
    const unanswered = state.alarms.filter((one) => one.status !== 'answered' && holds(state, one));
    const missed = state.alarms.filter((one) => one.status !== 'late' && isMissed(one));
    const notices = stopUseOf(state, reader, nowMs).filter(({ isPast }) => !isPast);
    const isMissedShown = hasSummary ? missed.length > 0 : missed.some(isWarning);
    return [
      ...onePerDanger(unanswered).map((one) => notificationOf(one, { state, reader }, nowMs)),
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

  const wordsOf = ({ title, body }: Notice): string => title + body;
  for (const one of wantedIn(earlier, false)) {
    tray.set(one.key, { words: wordsOf(one), shownMs: earlier.nowMs - REWORD_AFTER_MS });
  }

  return {
    lastShown: () => lastShown,

    announce(at, { due, heard, summary }) {
      const { state, nowMs } = at;
      play(isSirenOn(state), heard !== undefined || summary === 'heard');
      const dueKeys = [...due.map(dangerOf), summary && SUMMARY_KEY];
      const loudKeys = [heard && dangerOf(heard), summary === 'heard' && SUMMARY_KEY];
      const wanted = wantedIn(at, summary !== undefined || tray.has(SUMMARY_KEY));
      dismissAllBut(wanted);
      let nextMs = Infinity;
      for (const notification of wanted) {
        const { key } = notification;
        const shown = tray.get(key);
        if (shown && !dueKeys.includes(key)) {
          // The summary is in the past tense, and must not keep coming back once it is swiped away.
          if (key === SUMMARY_KEY || shown.words === wordsOf(notification)) continue;
          const rewordMs = shown.shownMs + REWORD_AFTER_MS;
          if (rewordMs > nowMs) {
            nextMs = Math.min(nextMs, rewordMs);
            continue;
          }
        }
        tray.set(key, { words: wordsOf(notification), shownMs: nowMs });
        const showing = notifier.show(
          loudKeys.includes(key) ? notification : { ...notification, silent: true },
        );
        ignoreRefusal(showing);
        if (dueKeys.includes(key)) lastShown = showing;
      }
      return nextMs;
    },

    stop() {
      sound.stop();
      dismissAllBut([]);
    },
  };
}
