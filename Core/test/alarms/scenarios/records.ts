import { dismissStopUse, forget } from '../../../src/alarms/rules';
import { bootAt, isoAt, type Scenario } from '../scenario';

const BOTH_OFFERS = { cancelBolus: true, stopBasal: true };
const HIGH_NOTICE = `Contact a health professional now. Stop using insulin delivery at once if severe low or high glucose persists.

Going without insulin is dangerous too. Ask how to take it meanwhile.`;
const FLAGGED = { flag: 'calibration' } as const;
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
    title: 'A2: a stretch is one record, with its count, its worst value and its latest',
    events: [
      [0, 'read', 53, 35, 44], [15, 'arrive', { valueMgdl: 52, trend: 'up' }],
      [16, 'expect', 'both', { alerts: [{ raisedBootMs: bootAt(0), glucose: { valueMgdl: 52, trend: 'up', atBootMs: bootAt(15) } }] }],
      [16, 'answer', 'both'], [20, 'read', 110],
      [21, 'expect', 'both', { alerts: [{ body: 'Lowest 35 mg/dL, in 4 readings.', endedBootMs: bootAt(20) }] }],
      [21, 'expect', 'patient', { records: [{ level: 'warning', count: 4, worstMgdl: 35, valueMgdl: 52, acknowledgedAt: isoAt(16), endedAt: isoAt(20), endMgdl: 110 }] }],
    ],
    sounds: '0 very_low, 5 very_low, 10 very_low, 15 very_low',
  },
  {
    title: 'A2: 100, 50, 58, 52, 60 is two warnings and one caution',
    events: [[0, 'read', 100, 50, 58, 52, 60], [6, 'answer', 'both'], [20, 'expect', 'both', { codes: 'very_low low very_low', records: [{ count: 1 }, { count: 3, worstMgdl: 52 }, { count: 1 }], unanswered: 0 }]],
    sounds: '5 very_low',
  },
  {
    title: 'Readings: a flagged reading ends only what flagged readings raised',
    events: [
      [0, 'arrive', { valueMgdl: 310, ...FLAGGED }], [1, 'arrive', FLAGGED], [1, 'expect', 'both', { active: [] }],
      [2, 'arrive', { valueMgdl: 50, ...FLAGGED }], [3, 'read', 45], [4, 'arrive', FLAGGED], [4, 'expect', 'both', { siren: true, takeover: { body: 'Glucose is 45 mg/dL.' } }],
      [4, 'answer', 'both'], [20, 'answer', 'both'], [30, 'arrive', { valueMgdl: 50, ...FLAGGED }], [31, 'arrive', FLAGGED], [31, 'expect', 'both', { active: [{}] }],
    ],
    sounds: '0 very_high, 2 very_low, 19 very_low',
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
    title: 'A6: a change of the date neither breaks a stretch nor ages its reading',
    events: [
      [0, 'read', 50], [1, 'arrive', { valueMgdl: 45, takenAt: isoAt(-300) }],
      [2, 'expect', 'both', { alerts: [{ body: 'Glucose is 45 mg/dL.' }], records: [{ latestAt: isoAt(1) }] }],
    ],
    sounds: '0 very_low',
  },
  {
    title: 'A6: a result of unsure age raises an alarm and ends none',
    events: [
      [0, 'read', 45], [1, 'arrive', { valueMgdl: 130, ageUnsure: true }],
      [1, 'expect', 'both', { takeover: { active: true } }], [1, 'answer', 'both'],
      [2, 'arrive', { valueMgdl: 46, ageMin: 1.5 }], [3, 'arrive', { valueMgdl: 320, ageUnsure: true }],
      [4, 'expect', 'both', { active: [{ glucose: { valueMgdl: 46 } }, { body: 'The meter showed 320 mg/dL. It cannot say how long ago.' }] }],
    ],
    sounds: '0 very_low, 3 very_high',
  },
  {
    title: 'A6: a result of unsure age does not make a low look better',
    events: [[0, 'read', 55], [1, 'arrive', { valueMgdl: 65, ageUnsure: true }], [2, 'expect', 'both', { banner: { glucose: { valueMgdl: 55 } } }]],
    sounds: '0 low',
  },
  {
    title: 'A6: backfilled lows that have ended keep their times, and sound once as a summary',
    events: [
      [20, 'arrive', { ageMin: 1 }, { valueMgdl: 48, ageMin: 5 }, { valueMgdl: 50, ageMin: 10 }, { valueMgdl: 60, ageMin: 15 }],
      [21, 'expect', 'both', { takeover: undefined, summary: 'Very low glucose, 10 min ago. Lowest 48 mg/dL, in 2 readings.\nLow glucose, 15 min ago. Lowest 48 mg/dL, in 3 readings.', played: ['chime'], tray: ['late'], unanswered: 1, missed: [{ raisedBootMs: bootAt(10) }, {}] }],
      [22, 'answer', 'both', 'very_low'], [22, 'answer', 'both', 'low'], [23, 'expect', 'both', { missed: [], tray: [] }],
    ],
    untilMin: 60,
    sounds: '20 missed',
  },
  {
    title: 'A6: backfill from before the latest reading makes records that are over',
    events: [
      [20, 'arrive', { valueMgdl: 100, ageMin: 19 }], [20, 'read', 100],
      [21, 'arrive', ...[65, 64, 50, 50, 100].map((valueMgdl, i) => ({ valueMgdl, ageMin: 10 - i }))],
      [22, 'expect', 'patient', { codes: 'very_low low', active: [], records: [{ count: 2, endMgdl: 100 }, { count: 4, worstMgdl: 50, endMgdl: 100 }] }],
    ],
    sounds: '21 missed',
  },
  {
    title: 'A6: backfill joins a stretch that holds without a sound, and counts towards the notice',
    events: [
      [20, 'arrive', { valueMgdl: 45, trend: 'down' }], [20.5, 'answer', 'both'],
      [21, 'arrive', { valueMgdl: 50, ageMin: 11 }, { valueMgdl: 48, ageMin: 6 }, { valueMgdl: 100, ageMin: 16 }],
      [22, 'expect', 'both', { stopUse: [{ side: 'low' }], alerts: [{ answered: true, alarm: { count: 3 }, glucose: { valueMgdl: 45, trend: 'down' } }] }],
    ],
    sounds: '20 very_low',
  },
  {
    title: 'S9: on an account that is not real, a simulated reading ends an alert like any other',
    events: [
      [0, 'read', 45], [1, 'arrive', { valueMgdl: 110, simulated: true }],
      [2, 'expect', 'both', { alerts: [{ active: false }] }],
    ],
    sounds: '0 very_low',
  },
  {
    title: 'S9: simulated alerts go when the account becomes real, and count for nothing',
    events: [
      [0, 'arrive', { valueMgdl: 50, simulated: true }], [1, 'answer', 'both'], [2, 'arrive', { valueMgdl: 50, simulated: true }],
      [2, 'conditions', 'patient', [{ code: 'reservoir_low' }]],
      [3, 'event', 'caregiver', (step) => forget(step, 'patient', true)],
      [3, 'offline'],
      [3, 'event', 'patient', (step) => forget(step, 'patient', true)],
      [3, 'expect', 'both', { alerts: [{ active: true }], tray: ['reservoir_low'] }],
      [4, 'read', 50], [4, 'expect', 'patient', { stopUse: [] }],
    ],
    sounds: '0 very_low, 2 reservoir_low, 4 very_low',
    caregiverSounds: '0 very_low, 2 reservoir_low',
  },
  {
    title: 'A5: the third very low in 60 minutes brings the notice, which turns past and stays until dismissed',
    events: [
      [0, 'read', 50], [1, 'read', 100], [30, 'read', 50], [31, 'read', 100],
      [59, 'expect', 'both', { stopUse: [] }], [60, 'read', 50], [61, 'answer', 'both'], [61, 'restart', 'patient'],
      [61, 'expect', 'patient', { stopUse: [{ patientId: 'patient', side: 'low', raisedAt: isoAt(60), title: 'Severe low glucose persists', isPast: false, offers: BOTH_OFFERS }] }],
      [61, 'expect', 'caregiver', { stopUse: [{ side: 'low', offers: NO_OFFERS }] }],
      [62, 'read', 69], [62, 'expect', 'patient', { stopUse: [{ isPast: false, offers: BOTH_OFFERS }] }],
      [63, 'read', 70], [63, 'expect', 'both', { stopUse: [{ isPast: true, title: 'Severe low glucose persisted', offers: NO_OFFERS }] }],
      [900, 'read', 65], [900, 'expect', 'both', { stopUse: [{ isPast: true, raisedBootMs: bootAt(60) }] }],
      [901, 'event', 'patient', (step) => dismissStopUse(step, 'patient', isoAt(60))],
      [901, 'expect', 'patient', { stopUse: [] }], [901, 'expect', 'caregiver', { stopUse: [{}] }],
    ],
    sounds: '0 very_low, 30 very_low, 60 very_low, 900 low',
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
      [71, 'expect', 'both', { stopUse: [{ raisedAt: isoAt(10), isPast: false }] }],
      [131, 'read', 50, 50, 50], [132, 'expect', 'both', { stopUse: [{ raisedAt: isoAt(10), isPast: true }] }],
      [141, 'expect', 'both', { stopUse: [{ raisedAt: isoAt(141) }] }],
    ],
    sounds: '0 very_low, 5 very_low, 10 very_low, 70 very_low, 131 very_low, 136 very_low, 141 very_low',
  },
  {
    title: 'A5: after 50, 49, 48, 120 and 260 the high leads, and the notice is past',
    events: [
      [0, 'read', 50, 49, 48, 120, 260], [1, 'answer', 'both'],
      [21, 'expect', 'both', { active: [{ title: 'High glucose' }], stopUse: [{ side: 'low', isPast: true, offers: NO_OFFERS }], tray: ['high'] }],
    ],
    sounds: '0 very_low, 20 high',
  },
  {
    title: 'A5: three highs bring their own notice, and a low after them brings none',
    events: [
      [0, 'read', 320, 330, 340, 200, 50], [1, 'answer', 'both'], [11, 'expect', 'both', { stopUse: [{ side: 'high', offers: NO_OFFERS, body: HIGH_NOTICE }] }],
      [21, 'expect', 'both', { takeover: { title: 'Very low glucose' }, stopUse: [{ title: 'Severe high glucose persisted', isPast: true }] }],
    ],
    sounds: '0 very_high, 20 very_low',
  },
  {
    title: 'A4: a burst that adds to a warning and ends it stops the siren, with no summary',
    events: [[0, 'read', 39], [12, 'arrive', { valueMgdl: 48, ageMin: 7 }, { valueMgdl: 110 }], [12, 'expect', 'both', { siren: false, missed: [{}] }]],
    untilMin: 20,
    sounds: '0 very_low, 5 very_low, 10 very_low',
  },
];
