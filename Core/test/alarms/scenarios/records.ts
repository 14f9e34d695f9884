import { isoAt, type Scenario } from '../scenario';

const BOTH_OFFERS = { cancelBolus: true, stopBasal: true };
const HIGH_NOTICE = `Contact a health professional now. Stop using insulin delivery at once if severe low or high glucose persists.

Going without insulin is dangerous too. Ask how to take it meanwhile.`;
const NO_OFFERS = { cancelBolus: false, stopBasal: false };

/** Which readings become records, what ends them, and the stop-use notice. */
// prettier-ignore
export const RECORDS: Scenario[] = [
  ...([[2, 'very_low'], [53, 'very_low'], [54, 'low'], [69, 'low'], [70, ''], [250, ''], [251, 'high'], [300, 'high'], [301, 'very_high']] as const).map(
    ([valueMgdl, code]): Scenario => ({
      title: `A1: ${valueMgdl} raises ${code || 'nothing'}`,
      events: [[0, 'read', valueMgdl], [0, 'expect', 'patient', { codes: code }]],
      sounds: code && `0 ${code}`,
    }),
  ),
  {
    title: 'A2: every warning is a record, the list groups the run, and it ends as a whole',
    events: [
      [0, 'read', 50, 49], [10, 'arrive', { valueMgdl: 48, trend: 'down' }],
      [11, 'expect', 'both', { alerts: [{ alarmIds: { length: 3 }, firstRaisedAt: isoAt(0), glucose: { valueMgdl: 48, trend: 'down' } }] }],
      [11, 'answer', 'both'], [15, 'read', 90],
      [16, 'expect', 'both', { alerts: [{ glucose: { trend: undefined } }], records: Array(3).fill({ level: 'warning', acknowledgedAt: isoAt(11), endedAt: isoAt(15), endMgdl: 90 }) }],
      [16, 'expect', 'patient', { records: [{ message: 'Glucose is 50 mg/dL.' }, {}, {}] }],
    ],
    sounds: '0 very_low, 5 very_low, 10 very_low',
  },
  {
    title: 'A2: a caution is recorded once for each unbroken stretch, and over 20 minutes breaks it',
    events: [
      [0, 'read', 260], [20, 'read', 310], [21, 'answer', 'both'], [40, 'read', 260], [60, 'read', 260],
      [60, 'expect', 'patient', { codes: 'high very_high' }],
      [80.1, 'read', 260], [101, 'read', 100],
      [101, 'expect', 'patient', { codes: 'high very_high high', records: [{ endedAt: isoAt(80.1) }, {}, { endMgdl: 100 }] }],
    ],
    sounds: '0 high, 20 very_high, 80.1 high',
  },
  {
    title: 'A2: a reading is judged once, across a restart too',
    events: [
      [0, 'arrive', { id: 'one', valueMgdl: 50 }], [1, 'answer', 'both'], [2, 'restart', 'patient'],
      [3, 'arrive', { id: 'one', valueMgdl: 50, ageMin: 3 }], [4, 'arrive', { id: 'two' }],
      [70, 'read', 100], [71, 'arrive', { id: 'one', valueMgdl: 50 }],
      [71, 'expect', 'patient', { codes: 'very_low', active: [] }],
    ],
    sounds: '0 very_low',
  },
  {
    title: 'A6: a clock that was set back starts a new run, which sounds',
    events: [
      [0, 'read', 50], [1, 'arrive', { valueMgdl: 45, takenAt: isoAt(-300) }],
      [2, 'expect', 'both', { takeover: { glucose: { valueMgdl: 45 } }, active: [{}], alerts: [{}, {}] }],
    ],
    sounds: '0 very_low, 1 very_low',
  },
  {
    title: 'A6: a result of unsure age raises an alarm and ends none',
    events: [
      [0, 'read', 45], [1, 'arrive', { valueMgdl: 130, ageUnsure: true }],
      [1, 'expect', 'both', { takeover: { active: true } }], [1, 'answer', 'both'],
      [2, 'arrive', { valueMgdl: 46, ageMin: 1.5 }], [3, 'arrive', { valueMgdl: 320, ageUnsure: true }],
      [4, 'expect', 'both', { active: [{ glucose: { valueMgdl: 46 } }, { body: 'The meter showed 320 mg/dL. It cannot say how long ago.' }] }],
    ],
    sounds: '0 very_low, 2 (very_low), 3 very_high',
  },
  {
    title: 'A6: a result of unsure age does not make a low current',
    events: [
      [0, 'read', 65], [10, 'arrive', { valueMgdl: 55, ageUnsure: true }],
      [11, 'expect', 'both', { banner: { glucose: { valueMgdl: 65 } } }],
    ],
    sounds: '0 low',
  },
  {
    title: 'A6: backfilled lows that have ended keep their times, and sound once as a summary',
    events: [
      [20, 'arrive', { ageMin: 1 }, { valueMgdl: 48, ageMin: 5 }, { valueMgdl: 50, ageMin: 10 }, { valueMgdl: 60, ageMin: 15 }],
      [21, 'expect', 'both', { takeover: undefined, summary: ['very_low', 'low'], tray: ['late'], unanswered: 1, missed: [{ firstRaisedAt: isoAt(10) }, {}] }],
      [22, 'answer', 'both', 'very_low'], [22, 'answer', 'both', 'low'], [23, 'expect', 'both', { missed: [], tray: [] }],
    ],
    untilMin: 60,
    sounds: '20 missed',
  },
  {
    title: 'A6: backfill from before the latest reading is recorded as ended, a caution once',
    events: [
      [20, 'arrive', { valueMgdl: 100, ageMin: 19 }], [20, 'read', 100],
      [21, 'arrive', ...[65, 64, 50, 50, 100].map((valueMgdl, i) => ({ valueMgdl, ageMin: 10 - i }))],
      [22, 'expect', 'patient', { codes: 'low very_low very_low', active: [], records: Array(3).fill({ endedAt: isoAt(20), endMgdl: 100 }) }],
    ],
    sounds: '21 missed',
  },
  {
    title: 'A6: backfill joins a run that holds without a sound, and counts towards the notice',
    events: [
      [20, 'arrive', { valueMgdl: 45, trend: 'down' }], [20.5, 'answer', 'both'],
      [21, 'arrive', { valueMgdl: 50, ageMin: 11 }, { valueMgdl: 48, ageMin: 6 }, { valueMgdl: 100, ageMin: 16 }],
      [22, 'expect', 'both', { stopUse: [{ side: 'low' }], alerts: [{ answered: true, firstRaisedAt: isoAt(10), glucose: { valueMgdl: 45, trend: 'down' } }] }],
    ],
    sounds: '20 very_low',
  },
  {
    title: 'S9: on an account that is not real, a simulated reading ends an alert like any other',
    events: [
      [0, 'read', 45], [1, 'arrive', { valueMgdl: 110, simulated: true }],
      [2, 'expect', 'both', { takeover: { active: false } }],
    ],
    sounds: '0 very_low',
  },
  {
    title: 'S9: simulated alerts go when the account becomes real, and count for nothing',
    events: [
      [0, 'arrive', { valueMgdl: 50, simulated: true }], [1, 'answer', 'both'], [2, 'arrive', { valueMgdl: 50, simulated: true }],
      [2, 'conditions', 'patient', [{ code: 'reservoir_low' }]],
      [3, 'event', 'caregiver', { kind: 'forget', patientId: 'patient', onlySimulated: true }],
      [3, 'offline'],
      [3, 'event', 'patient', { kind: 'forget', patientId: 'patient', onlySimulated: true }],
      [3, 'expect', 'both', { alerts: [{ active: true }], tray: ['reservoir_low'], records: [{ endedAt: isoAt(3) }, {}, {}] }],
      [4, 'read', 50], [4, 'expect', 'patient', { stopUse: [] }],
    ],
    sounds: '0 very_low, 2 (very_low), 2 reservoir_low, 4 very_low',
    caregiverSounds: '0 very_low, 2 (very_low), 2 reservoir_low',
  },
  {
    title: 'A5: the third warning in 60 minutes brings the notice, which turns brief and lapses',
    events: [
      [0, 'read', 50], [1, 'read', 100], [2, 'answer', 'both'], [30, 'read', 50], [31, 'read', 100], [32, 'answer', 'both'],
      [59, 'expect', 'both', { stopUse: [] }], [60, 'read', 50], [61, 'answer', 'both'], [61, 'restart', 'patient'],
      [61, 'expect', 'patient', { stopUse: [{ patientId: 'patient', side: 'low', raisedAt: isoAt(60), brief: false, offers: BOTH_OFFERS }] }],
      [61, 'expect', 'caregiver', { stopUse: [{ side: 'low', offers: NO_OFFERS }] }],
      [62, 'read', 69], [62, 'expect', 'patient', { stopUse: [{ brief: false, offers: BOTH_OFFERS }] }],
      [63, 'read', 70], [63, 'expect', 'patient', { stopUse: [{ brief: true, offers: NO_OFFERS }] }],
      [64, 'read', 260], [64, 'expect', 'patient', { stopUse: [{ brief: false, offers: NO_OFFERS }] }],
      [120, 'expect', 'both', { stopUse: [{}] }], [120.1, 'expect', 'both', { stopUse: [] }],
    ],
    sounds: '0 very_low, 30 very_low, 60 very_low, 62 (low), 64 high',
  },
  {
    title: 'A5: three warnings over 61 minutes bring nothing, and cautions do not count',
    events: [
      [0, 'read', 310, 260, 260, 100], [1, 'answer', 'both'], [30, 'read', 310, 100], [31, 'answer', 'both'],
      [61, 'read', 310], [61, 'expect', 'both', { stopUse: [] }],
    ],
    sounds: '0 very_high, 30 very_high, 61 very_high',
  },
  {
    title: 'A5: the notice stands while warnings keep coming, and is raised anew after 60 minutes without',
    events: [
      [0, 'read', 50, 50, 50, 100], [11, 'answer', 'both'], [70, 'read', 50, 100], [71, 'answer', 'both'],
      [71, 'expect', 'both', { stopUse: [{ raisedAt: isoAt(10) }] }],
      [131, 'read', 50, 50, 50], [132, 'expect', 'both', { stopUse: [] }],
      [141, 'expect', 'both', { stopUse: [{ raisedAt: isoAt(141) }] }],
    ],
    sounds: '0 very_low, 5 very_low, 10 very_low, 70 very_low, 131 very_low, 136 very_low, 141 very_low',
  },
  {
    title: 'A5: 52, 50, 48, then a rebound to 320, offers nothing to stop',
    events: [
      [0, 'read', 52, 50, 48, 320, 100, 50], [11, 'answer', 'both'], [16, 'answer', 'both'],
      [16, 'expect', 'both', { stopUse: [{ side: 'high', raisedAt: isoAt(15), offers: NO_OFFERS, body: HIGH_NOTICE }] }],
      [21, 'expect', 'both', { stopUse: [{ side: 'high' }] }],
      [25, 'expect', 'both', { stopUse: [{ side: 'low', raisedAt: isoAt(10) }] }],
    ],
    sounds: '0 very_low, 5 very_low, 10 very_low, 15 very_high, 25 very_low',
  },
  {
    title: 'A5: three highs, then 50, and the low leads',
    events: [
      [0, 'read', 310, 320, 330, 50],
      [15, 'expect', 'patient', { takeover: { title: 'Very low glucose' }, stopUse: [{ side: 'low', offers: BOTH_OFFERS }] }],
      [16, 'arrive', { valueMgdl: 320, ageUnsure: true }],
      [16, 'expect', 'patient', { stopUse: [{ side: 'low' }] }],
    ],
    sounds: '0 very_high, 5 very_high, 10 very_high, 15 very_high, 15 very_low, 16 very_high',
  },
  {
    title: 'A4: an unanswered warning goes on repeating when a burst adds to its run and ends it',
    events: [[0, 'read', 39], [12, 'arrive', { valueMgdl: 48, ageMin: 7 }, { valueMgdl: 110 }]],
    untilMin: 20,
    sounds: '0 very_low, 5 very_low, 10 very_low, 12 very_low, 17 very_low',
    caregiverSounds: '0 very_low, 5 very_low, 10 very_low, 15 very_low, 20 very_low',
  },
];
