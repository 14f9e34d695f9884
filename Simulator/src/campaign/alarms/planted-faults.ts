import type { PlantedFault } from '../planted-fault';

const SOUNDING = 'alarms/rules/sounding.ts';
const STEP = 'alarms/rules/step.ts';

export const ALARM_FAULTS: PlantedFault[] = [
  {
    name: 'A1: 54 counts as very low',
    edits: [['alarms/rules/thresholds.ts', 'thresholdMgdl: 54', 'thresholdMgdl: 55']],
  },
  {
    name: 'A4: an answered danger never calls back',
    edits: [[SOUNDING, "status === 'answered' && !callsBack", "status === 'answered'"]],
  },
  {
    name: 'A4: a warning stops repeating when it ends',
    edits: [[SOUNDING, '(isWarning(group) || holds(group, groups))', 'holds(group, groups)']],
  },
  {
    name: 'A4: a low that falls further stays quiet',
    edits: [[SOUNDING, 'valueMgdl <= fromMgdl - FURTHER_FALL_MGDL', 'false']],
  },
  {
    name: 'A4: an answer starts no quiet',
    edits: [['alarms/rules/answers.ts', 'start.fromMs + quietMs', 'start.fromMs']],
  },
  {
    name: 'A6: a clock that is set back delays every alarm',
    // The devices' and the server's clocks make up for it too, so both ways are taken out.
    edits: [
      ['alarms/steady-clock.ts', 'lostMs >= NOISE_MS', 'false'],
      ['alarms/steady-clock.ts', 'held.steadyMs - steadyMs > toleranceMs', 'false'],
    ],
  },
  {
    name: 'A7: repeats are not booked with the system',
    edits: [['alarms/bookings.ts', 'Math.floor(REPEATS_FOR_MS / everyMs)', '0']],
  },
  {
    name: 'A7: a missing reading is not booked ahead',
    edits: [
      [
        STEP,
        '!neverBooked && dueMs > nowMs',
        "code !== 'no_reading' && !neverBooked && dueMs > nowMs",
      ],
    ],
  },
  {
    name: 'A7: what is unanswered does not sound at start-up',
    edits: [[STEP, 'if (isDue) update(', 'if (false) update(']],
  },
  {
    name: "A9: the patient's answer silences the caregiver",
    edits: [
      [
        'alarms/rules/received.ts',
        'seenBy.includes(userId);',
        'acknowledgedAt ?? seenBy.includes(userId);',
      ],
    ],
  },
  {
    name: 'A12: removing the patch ends the warning of no insulin',
    edits: [
      ['alarms/rules/conditions.ts', "condition.code === 'no_basal' && hasNoInsulin", 'false'],
    ],
  },
];
