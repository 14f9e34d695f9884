import { isGlucoseCode, isPast, lineIdOf, supersedes, type Board, type Line } from '../shared';
import type { Alarm, GlucoseReading } from '../../model';

/**
 * An ending travels behind newer alarms, can be lost with the patient's old phone, and is never sent
 * by some clients. A warning left open would keep its caution silent, so later news ends it.
 */
function endOlder(
  board: Board,
  patientId: string,
  at: string,
  isOver: (line: Line) => boolean,
): void {
  for (const line of board.open()) {
    const { userId, raisedAt } = line.alarm;
    if (userId === patientId && Date.parse(raisedAt) < Date.parse(at) && isOver(line)) {
      board.take({ ...line.alarm, endedAt: at });
    }
  }
}

/** Puts a patient's alarm on a caregiver's board. Copies come again and in any order. */
export function receiveAlarm(board: Board, alarm: Alarm, caregiverId: string): void {
  const { userId, code, level, raisedAt, endedAt, valueMgdl } = alarm;
  const lineId = lineIdOf(alarm);
  if (board.knows(alarm)) {
    board.take(alarm);
  } else if (endedAt !== undefined) {
    // After a new sign-in the server sends the last day again, which this reader has had.
    board.take(alarm, alarm.receivedBy?.includes(caregiverId) ? 'sounded' : 'new');
  } else {
    if (valueMgdl !== undefined) board.observe(userId, valueMgdl);
    endOlder(
      board,
      userId,
      raisedAt,
      (line) => line.id !== lineId && supersedes(code, line.alarm.code),
    );
    // This phone may have missed a recovery between two runs, so a new run is never kept quiet.
    board.take(alarm, level === 'warning' && !board.line(lineId) ? 'unquiet' : 'new');
  }

  // The same caregiver marked it seen on another phone, or before signing in again.
  const line = board.line(lineId);
  const isUnseen = line && line.answeredCount < line.alarmIds.length;
  if (isUnseen && line.alarm.seenBy.includes(caregiverId)) board.answer(line);
}

/** A shared reading can end alerts and quiet periods, unless an alarm has already told of a later one. */
export function receiveReading(board: Board, patientId: string, reading: GlucoseReading): void {
  const isOvertaken = board
    .open()
    .some(
      ({ alarm }) =>
        alarm.userId === patientId &&
        isGlucoseCode(alarm.code) &&
        Date.parse(alarm.raisedAt) >= Date.parse(reading.takenAt),
    );
  if (isOvertaken) return;
  const { takenAt, valueMgdl } = reading;
  board.observe(patientId, valueMgdl);
  endOlder(
    board,
    patientId,
    takenAt,
    ({ alarm: { code } }) => isGlucoseCode(code) && !isPast(code, valueMgdl),
  );
}
