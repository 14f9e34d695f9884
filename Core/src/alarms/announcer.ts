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
      play(isSirenOn(at.state), heard !== undefined || summary === 'heard');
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
