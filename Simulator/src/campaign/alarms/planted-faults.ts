import type { PlantedFault } from '../planted-fault';

const ANSWERS = 'alarms/rules/answers.ts';
const SOUNDING = 'alarms/rules/sounding.ts';
const STEP = 'alarms/rules/step.ts';
const THRESHOLDS = 'alarms/rules/thresholds.ts';
const ANNOUNCER = 'alarms/announcer.ts';
const WORDING = 'alarms/wording.ts';

export const ALARM_FAULTS: PlantedFault[] = [
  {
    name: 'T3: the age that is sent follows the date',
    edits: [
      [
        'alarms/patient/patient-alerting.ts',
        'clock.bootMs() - own.raisedMs',
        'clock.wallMs() - Date.parse(own.alarm.raisedAt)',
      ],
    ],
  },
  {
    name: 'T2: a quiet outlasts a restart of the phone',
    edits: [[STEP, 'if (isSure) return;', 'return;']],
  },
  {
    name: 'A1: 54 counts as very low',
    edits: [[THRESHOLDS, 'thresholdMgdl: 54', 'thresholdMgdl: 55']],
  },
  {
    name: 'A4: an answered danger never calls back',
    edits: [[SOUNDING, 'return callsBack &&', 'return false &&']],
  },
  {
    name: 'A4: a low stops calling back 20 minutes after its last reading',
    edits: [
      [
        SOUNDING,
        'callBackMs <= knownUntilMs(state, tracked)',
        "callBackMs <= knownUntilMs(state, tracked) - (alarm.code.endsWith('_low') ? 40 * MINUTE_MS : 0)",
      ],
    ],
  },
  {
    name: 'A4: a low that falls further stays quiet',
    edits: [[SOUNDING, 'fallMgdl >= FURTHER_FALL_MGDL', 'false']],
  },
  { name: 'A4: a quiet outlasts the recovery', edits: [[THRESHOLDS, 'low: 80', 'low: 180']] },
  {
    name: 'A4: an answer starts no quiet',
    edits: [[ANSWERS, 'if (!quiet || answeredMs', 'if (true || answeredMs']],
  },
  {
    name: 'A4: an unanswered low never reaches the siren',
    edits: [['alarms/rules/sounds.ts', 'sirenAfterMs: minutes(10),', '']],
  },
  {
    name: 'A5: the stop-use notice stays in the present tense',
    edits: [[WORDING, "past: 'persisted'", "past: 'persists'"]],
  },
  {
    name: 'A6: alarms that ended before they arrived make no sound',
    edits: [[SOUNDING, "  return 'heard';", "  return 'silent';"]],
  },
  {
    name: 'A7: repeats are not booked with the system',
    edits: [['alarms/bookings.ts', ': few + more', ': 0']],
  },
  {
    name: 'A7: a missing reading is not booked ahead',
    edits: [
      [STEP, '!condition.neverBooked', "condition.code !== 'no_reading' && !condition.neverBooked"],
    ],
  },
  {
    name: 'A7: what is unanswered does not sound at start-up',
    edits: [[STEP, 'update(step, one, { soundedMs: undefined })', '']],
  },
  {
    name: "A9: the patient's answer silences the caregiver",
    edits: [
      [
        'alarms/rules/received.ts',
        ': seenBy.includes(step.userId)',
        ': (acknowledgedAt ?? seenBy.includes(step.userId))',
      ],
    ],
  },
  {
    name: 'A10: an old glucose is given as the present one',
    edits: [['alarms/view.ts', 'const ageMs = nowMs - latestMs(tracked)', 'const ageMs = 0']],
  },
  {
    name: 'A10: a long gap is given as 20 minutes',
    edits: [[WORDING, 'SILENCES.get(code)?.(span)', "SILENCES.get(code)?.('20 min')"]],
  },
  {
    name: 'A10: a patch that never heard its stop is said to give no insulin',
    edits: [[WORDING, 'title: mayBeDelivering ?', 'title: false ?']],
  },
  {
    name: 'A12: removing the patch ends the warning of no insulin',
    edits: [
      ['alarms/rules/conditions.ts', "condition.code === 'no_basal' && hasNoInsulin", 'false'],
    ],
  },
  {
    name: 'A13: the siren goes on when its cause is over',
    edits: [[ANNOUNCER, 'isSirenPlaying && !isSirenWanted', 'false']],
  },
  {
    name: 'A13: the app leaves chimes to the notification',
    edits: [[ANNOUNCER, 'if (isDue ||', 'if (']],
  },
  {
    name: 'A14: a pause silences a very low',
    edits: [[ANSWERS, "alarm.code !== 'glucose_very_low'", 'true']],
  },
  {
    name: 'A14: a pause never ends',
    edits: [[ANSWERS, 'step.nowMs + forMs', 'step.nowMs + 24 * forMs']],
  },
];
