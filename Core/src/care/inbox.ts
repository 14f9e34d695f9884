import { isGlucoseCode, lineIdOf, type Board } from '../alarms/shared';
import type { Alarm, GlucoseReading } from '../records';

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
    // An ending can be lost with the patient's old phone, but a newer alarm of that code implies it.
    for (const { id, alarm: other } of board.open()) {
      const isOlder = Date.parse(other.raisedAt) < Date.parse(raisedAt);
      if (id !== lineId && other.userId === userId && other.code === code && isOlder) {
        board.take({ ...other, endedAt: raisedAt });
      }
    }
    // This phone may have missed a recovery between two runs, so a new run is never kept quiet.
    board.take(alarm, level === 'warning' && !board.line(lineId) ? 'unquiet' : 'new');
  }

  // The same caregiver marked it seen on another phone, or before signing in again.
  const line = board.line(lineId);
  const isUnseen = line && line.answeredCount < line.alarmIds.length;
  if (isUnseen && line.alarm.seenBy.includes(caregiverId)) board.answer(line);
}

/** A shared reading can end a quiet period, unless an alarm has already told of a later one. */
export function receiveReading(board: Board, patientId: string, reading: GlucoseReading): void {
  const isOvertaken = board
    .open()
    .some(
      ({ alarm }) =>
        alarm.userId === patientId &&
        isGlucoseCode(alarm.code) &&
        Date.parse(alarm.raisedAt) >= Date.parse(reading.takenAt),
    );
  if (!isOvertaken) board.observe(patientId, reading.valueMgdl);
}
