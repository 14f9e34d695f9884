import {
  ALARM_LEVELS,
  alarmId,
  alarmIdOfTurn,
  noReadingAlarmId,
  toIso,
  type AlarmCode,
} from '../model';
import type { Board } from './board';
import { createBookings, type NoticePorts } from './bookings';
import { TIMED_CODES, type Condition } from './conditions';
import { isGlucoseCode } from './glucose-rules';
import { isAnswered } from './lines';
import type { Recorder } from './recorder';
import { REPEAT_MS, type Chain } from './repeats';
import { noticeText, type NoticeText } from './wording';

interface ConditionWatchOptions extends NoticePorts {
  userId: string;
  board: Board;
  recorder: Recorder;
  conditions: (nowMs: number, isRaised: (code: AlarmCode) => boolean) => Condition[];
}

/** Keeps one open alarm for each condition that holds, and a booked notice for each one to come. */
export interface ConditionWatch {
  /** Raises and ends alarms. It costs next to nothing while the same conditions hold. */
  check(nowMs: number): void;
  /** Gives the next deadline, and the repeats that would follow the first warning to come. */
  book(): { nextDueMs: number; upcoming?: Chain };
  rebook(): void;
  stop(): void;
}

function textOf({ code, message, simulated }: Condition): NoticeText {
  // None of these holds a glucose value, so the unit is of no account.
  return noticeText({ level: ALARM_LEVELS[code], code, message, simulated }, 'mg/dL');
}

export function createConditionWatch(options: ConditionWatchOptions): ConditionWatch {
  const { userId, clock, steady, board, recorder } = options;
  const bookings = createBookings(options, 'watchdogs', TIMED_CODES);
  const isRaised = (code: AlarmCode): boolean => recorder.openLines(code).length > 0;
  let holdingNames: string | undefined;
  let coming: Condition[] = [];

  /**
   * A wrong clock can bring a timed alarm early. If that one has ended and the condition now truly
   * holds, it is raised under a further id, so that the false alarm does not silence the true one.
   */
  function idOf({ code, cause }: Condition): string {
    const first =
      code === 'no_reading'
        ? noReadingAlarmId(userId, Number(cause))
        : alarmId(userId, code, cause);
    if (!(TIMED_CODES as readonly AlarmCode[]).includes(code)) return first;
    for (let turn = 1; ; turn += 1) {
      const id = alarmIdOfTurn(first, turn);
      if (recorder.find(id)?.endedAt === undefined) return id;
    }
  }

  function raise(id: string, { code, message, simulated, dueMs }: Condition): void {
    const sounded = bookings.hasSounded(code);
    const atMs = sounded && Number.isFinite(dueMs) ? steady.toWallMs(dueMs) : clock.wallMs();
    const details = { message, raisedAt: toIso(atMs), simulated: simulated || undefined };
    recorder.raise(id, code, details, sounded ? 'sounded' : 'new');
  }

  return {
    check(nowMs) {
      const all = options.conditions(nowMs, isRaised);
      const holding = all.filter(({ dueMs }) => dueMs <= nowMs);
      coming = all.filter(({ dueMs }) => dueMs > nowMs).sort((a, b) => a.dueMs - b.dueMs);
      const names = holding.map(({ code, cause }) => `${code}/${cause}`).join();
      if (names === holdingNames) return;
      holdingNames = names;
      const wanted = new Map(holding.map((condition) => [idOf(condition), condition]));
      for (const line of board.open()) {
        const { id, code } = line.alarm;
        if (code !== 'test' && !isGlucoseCode(code) && !wanted.has(id)) recorder.end(line);
      }
      for (const [id, condition] of wanted) raise(id, condition);
    },

    book() {
      bookings.keep(
        coming.map((condition) => {
          const { code, dueMs, slackMs } = condition;
          return { key: code, dueMs, slackMs, text: textOf(condition) };
        }),
        (key) => board.open().some((line) => line.alarm.code === key && !isAnswered(line)),
      );
      const warning = coming.find(({ code }) => ALARM_LEVELS[code] === 'warning');
      return {
        nextDueMs: coming[0]?.dueMs ?? Infinity,
        upcoming: warning && { fromMs: warning.dueMs + REPEAT_MS, text: textOf(warning) },
      };
    },

    rebook: bookings.distrust,
    stop: () => bookings.keep([]),
  };
}
