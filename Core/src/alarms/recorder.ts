import { ALARM_LEVELS, toIso, type AlarmCode, type AlarmData, type Clock } from '../model';
import type { Board } from './board';
import type { Journal } from './journal';
import { isOpen, type Line } from './lines';
import type { Arrival } from './sounding';

type Details = Omit<AlarmData, 'level' | 'code' | 'seenBy'>;

/** Changes a patient's alarm in the list and in its record together. */
export interface Recorder {
  find(id: string): AlarmData | undefined;
  openLines(code: AlarmCode): Line[];
  /** Safe to repeat: an alarm is recorded once, and sounds only if it is new to the list. */
  raise(id: string, code: AlarmCode, details: Details, arrival?: Arrival): void;
  end(line: Line): void;
  acknowledge(line: Line): void;
}

export function createRecorder(
  userId: string,
  clock: Clock,
  board: Board,
  journal: Journal,
): Recorder {
  function amend(line: Line, ids: readonly string[], change: Partial<AlarmData>): void {
    board.take({ ...line.alarm, ...change });
    for (const id of ids) {
      // The list's copy stands in for a record that storage never took.
      const data = journal.find(id) ?? (id === line.alarm.id ? line.alarm : undefined);
      // Readers take the state of a whole run from its newest alarm.
      if (data) journal.put(id, { ...data, ...change }, id !== line.alarm.id);
    }
  }

  function end(line: Line): void {
    if (isOpen(line)) amend(line, line.alarmIds, { endedAt: toIso(clock.wallMs()) });
  }

  return {
    find: journal.find,
    openLines: (code) => board.open().filter((line) => line.alarm.code === code),
    end,

    raise(id, code, details, arrival) {
      const held = journal.find(id);
      if (held) {
        // Storage took the record and not the list, and the app has restarted since.
        const alarm = { ...held, id, userId };
        if (!held.endedAt && !details.endedAt && !board.knows(alarm)) board.take(alarm, arrival);
        return;
      }
      const data: AlarmData = { level: ALARM_LEVELS[code], code, seenBy: [], ...details };
      board.take({ ...data, id, userId }, arrival);
      journal.put(id, data);
    },

    acknowledge(line) {
      const ids = board.answer(line);
      if (ids.length === 0 || line.alarm.code === 'test') return;
      amend(line, ids, { acknowledgedAt: toIso(clock.wallMs()) });
      // A correction is news and not a state, so it is over once the patient knows.
      if (line.alarm.code === 'bolus_corrected') end(line);
    },
  };
}
