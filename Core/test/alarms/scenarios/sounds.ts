import { answerAlerts } from '../../../src/alarms/rules';
import { bootAt, isoAt, type Scenario } from '../scenario';

const times = (count: number, valueMgdl: number) => Array<number>(count).fill(valueMgdl);

/** The table of sounds for glucose, and what ends a quiet early. */
// prettier-ignore
export const SOUNDS: Scenario[] = [
  {
    title: 'A4: very low sounds every 5 minutes, and is back 15 minutes after an answer',
    events: [
      [0, 'read', 50],
      [1, 'expect', 'both', { siren: true, takeover: { active: true }, banner: undefined, unanswered: 1, tray: ['very_low'], booked: ['5 very_low 5'] }],
      [11, 'answer', 'both'],
      [12, 'expect', 'both', { siren: false, takeover: undefined, unanswered: 0, tray: [], booked: ['26 very_low 5'], alerts: [{ answered: true }] }],
      [27, 'expect', 'both', { takeover: { answered: false } }],
    ],
    untilMin: 31,
    sounds: '0 very_low, 5 very_low, 10 very_low, 26 very_low, 31 very_low',
  },
  {
    title: 'A4: very high is back 60 minutes after an answer, which stands until then',
    events: [
      [0, 'read', 310, 310, 400, ...times(11, 310)], [1, 'answer', 'both'],
      [60, 'expect', 'both', { takeover: undefined, unanswered: 0, alerts: [{ answered: true }] }],
    ],
    untilMin: 66,
    sounds: '0 very_high, 61 very_high, 66 very_high',
  },
  {
    title: 'A4: an unanswered low is two chimes and then the siren, and never takes over',
    events: [
      [0, 'read', 66, 65, 60, 55], [9, 'expect', 'both', { siren: false }],
      [16, 'expect', 'both', { siren: true, played: ['chime', 'chime', 'siren'], banner: { body: 'Glucose is 55 mg/dL.' }, takeover: undefined, codes: 'low' }],
      [17, 'answer', 'both'], [17, 'expect', 'both', { siren: false }],
    ],
    sounds: '0 low, 5 low, 10 low, 15 low',
  },
  {
    title: 'A4: a low’s third sound is the siren, also when a start-up brought its second forward',
    events: [[0, 'read', 66], [2, 'restart', 'patient'], [8, 'expect', 'patient', { played: ['chime', 'chime', 'siren'] }]],
    sounds: '0 low, 2 low, 7 low',
    caregiverSounds: '0 low, 5 low',
  },
  {
    title: 'A4, A7: a low whose call-backs a dead app left unanswered is the siren at start-up',
    events: [[0, 'read', 69], [1, 'answer', 'both'], [2, 'restart', 'caregiver', 42], [42, 'expect', 'both', { siren: true }]],
    sounds: '0 low, 31 low, 36 low, 41 low',
    caregiverSounds: '0 low, 42 low',
  },
  {
    title: 'A4: a low that was the siren is the siren again when its warning ends, and after a restart',
    events: [
      [0, 'read', 60, 60, 60, 50, 60], [20, 'expect', 'both', { siren: true }],
      [21, 'restart', 'patient'], [21, 'expect', 'both', { siren: true }],
    ],
    sounds: '0 low, 5 low, 10 low, 15 very_low, 20 low, 21 low',
    caregiverSounds: '0 low, 5 low, 10 low, 15 very_low, 20 low',
  },
  {
    title: 'A4: an answered low is back after 30 minutes',
    events: [[0, 'read', 65, 65, 65, 65, 65, 65, 65, 65, 65, 65], [1, 'answer', 'both'], [42, 'expect', 'both', { played: ['chime', 'chime', 'chime', 'siren'] }]],
    untilMin: 46,
    sounds: '0 low, 31 low, 36 low, 41 low, 46 low',
  },
  {
    title: 'A4: 100, 50, then 58 for two hours leaves a low that calls back from the answer',
    events: [
      [0, 'read', 100, 50, ...times(24, 58)],
      [6, 'answer', 'both'], [37, 'answer', 'both'], [68, 'answer', 'both'], [99, 'answer', 'both'],
      [11, 'expect', 'both', { active: [{ alarm: { code: 'glucose_low' } }], codes: 'very_low low' }],
    ],
    untilMin: 129,
    sounds: '5 very_low, 36 low, 67 low, 98 low, 129 low',
  },
  {
    title: 'A4: an answer to a warning covers the caution that it replaced',
    events: [
      [0, 'read', 65, 50, 60, 60, 60, 60, 60, 60],
      [5.5, 'expect', 'both', { tray: ['very_low'], banner: undefined, unanswered: 1, alerts: [{ active: true }, { active: false, ending: 'It became a warning.' }] }],
      [6, 'answer', 'both'],
    ],
    untilMin: 36,
    sounds: '0 low, 5 very_low, 36 low',
  },
  {
    title: 'A4: a caution on the way back from an unanswered warning sounds, and has its own answer',
    events: [[0, 'read', 50], [2, 'read', 60, 60], [6, 'answer', 'both', 'very_low']],
    sounds: '0 very_low, 2 low, 7 low',
  },
  {
    title: 'A4: a caution on the way back sounds if the warning has called back unanswered',
    events: [[0, 'read', 50], [1, 'answer', 'both'], [17, 'read', 60]],
    sounds: '0 very_low, 16 very_low, 17 low',
  },
  {
    title: 'A4: a new descent after an answered warning is not the way back',
    events: [[0, 'read', 50, 75, 65], [1, 'answer', 'both']],
    sounds: '0 very_low, 10 low',
  },
  {
    title: 'A4: 305 answered, then 298, 302, 297 and 301, makes one sound',
    events: [[0, 'read', 305, 298, 302, 297, 301], [1, 'answer', 'both']],
    untilMin: 30,
    sounds: '0 very_high',
  },
  {
    title: 'A4: a high on the way back from an answered warning stays quiet',
    events: [[0, 'read', 305, ...times(12, 290)], [1, 'answer', 'both']],
    sounds: '0 very_high',
  },
  {
    title: 'A4: a high chimes every 30 minutes, which it keeps when it ends and returns',
    events: [[0, 'read', 260, 245, ...times(12, 260)], [66, 'expect', 'both', { banner: { active: true }, played: ['chime', 'chime', 'chime'], booked: ['90 high 30'] }]],
    sounds: '0 high, 30 high, 60 high',
  },
  {
    title: 'A4: a call-back also takes back the answer to the caution beneath it',
    events: [[0, 'read', 65, 50, 50, 50, 50], [6, 'answer', 'both'], [22, 'read', 60]],
    sounds: '0 low, 5 very_low, 21 very_low, 22 low',
  },
  {
    title: 'A4: a high that was answered after its end keeps its 30 minutes when it returns',
    events: [[0, 'read', 280, 241, 280, 280, 280], [6, 'answer', 'both', 'high']],
    untilMin: 30,
    sounds: '0 high, 30 high',
  },
  {
    title: 'A4: a stretch that came and went inside a quiet is no missed alarm when it arrives late',
    events: [[0, 'read', 50], [1, 'answer', 'both'], [2, 'offline'], [3, 'read', 79], [4, 'read', 50], [5, 'read', 79], [6, 'online']],
    sounds: '0 very_low',
  },
  {
    title: 'A4: the way back from a very high starts quiet for as long as that answer stands',
    events: [[0, 'read', ...times(9, 320), 300], [1, 'answer', 'both']],
    sounds: '0 very_high',
  },
  {
    title: 'A4: a low after a recovery starts with a chime, though a gap ended the one before',
    events: [[0, 'read', 66], [21, 'read', 43], [22, 'read', 70], [23, 'read', 54], [23, 'expect', 'both', { siren: false }]],
    sounds: '0 low, 5 low, 10 low, 15 low, 20 low, 21 very_low, 23 low',
  },
  {
    title: 'A4: a low that never recovered is the siren again after a gap and a warning',
    events: [[0, 'read', 66], [21, 'read', 43], [22, 'read', 58], [22, 'expect', 'both', { siren: true }]],
    sounds: '0 low, 5 low, 10 low, 15 low, 20 low, 21 very_low',
  },
  {
    title: 'A4: a high that began on the way back stays quiet, however late it arrives',
    events: [[0, 'read', 320], [1, 'answer', 'both'], [2, 'offline'], [5, 'read', ...times(13, 280)], [66, 'online']],
    sounds: '0 very_high',
  },
  {
    title: 'A4: a warning does not take back an answer that its caution had for itself',
    events: [[0, 'read', 301, 251], [6, 'answer', 'both'], [6, 'answer', 'both', 'very_high'], [7, 'read', 301], [8, 'read', 300]],
    sounds: '0 very_high, 5 high, 7 very_high',
  },
  {
    title: 'A4: a high that sounds anew leaves its warning the rest of its hour',
    events: [[0, 'read', 301, 260, ...times(5, 245), 260, 301], [1, 'answer', 'both']],
    sounds: '0 very_high, 35 high',
  },
  {
    title: 'A4: an answered high stays quiet, and one that starts after 30 minutes sounds',
    events: [[0, 'read', 260, 245, 260, 260, 260, 260, 260, 245, 260], [1, 'answer', 'both']],
    sounds: '0 high, 40 high',
  },
  {
    title: 'A4: a new record as the quiet ends sounds',
    events: [[0, 'read', 260, 245, 245, 245, 245, 245, 260], [0, 'answer', 'both']],
    sounds: '0 high, 30 high',
  },
  {
    title: 'A4: each code is quiet by itself',
    events: [[0, 'read', 310], [1, 'answer', 'both'], [2, 'read', 55], [3, 'answer', 'both'], [4, 'read', 53]],
    sounds: '0 very_high, 2 low, 4 very_low',
  },
  ...([
    [50, 79, 50, false], [50, 80, 50, true], [50, 50, 41, false], [50, 50, 40, true], [50, 79, 40, true],
    [310, 241, 310, false], [310, 240, 310, true],
  ] as const).map(([first, between, last, sounds]): Scenario => {
    const code = first < 54 ? 'very_low' : 'very_high';
    return {
      title: `A4: ${first} answered, then ${between} and ${last}, ${sounds ? 'sounds' : 'is quiet'}`,
      events: [[0, 'read', first], [1, 'answer', 'both'], [2, 'read', between], [3, 'read', last], [3, 'expect', 'both', { active: [{ answered: !sounds }] }]],
      sounds: sounds ? `0 ${code}, 3 ${code}` : `0 ${code}`,
    };
  }),
  {
    title: 'A4: a low that falls 10 further from its answer sounds, and a high that falls does not',
    events: [
      [0, 'read', 69, 66, 57, 56], [6, 'answer', 'both'],
      [20, 'read', 295, 260], [21, 'answer', 'both'],
    ],
    sounds: '0 low, 5 low, 15 low, 20 high',
  },
  {
    title: 'A4: a fall after a gap ends the quiet for the way back too',
    events: [[0, 'read', 60], [1, 'read', 53], [4, 'answer', 'both'], [19.5, 'answer', 'both'], [22, 'read', 39, 54]],
    sounds: '0 low, 1 very_low, 19 very_low, 22 very_low, 27 low',
  },
  {
    title: 'A4: a call-back after a gap ends the quiet for the way back too',
    events: [[0, 'read', 60], [1, 'read', 53], [4, 'answer', 'both'], [19.5, 'answer', 'both'], [22, 'read', 53, 53, 53, 54]],
    sounds: '0 low, 1 very_low, 19 very_low, 34.5 very_low, 37 low',
  },
  {
    title: 'T2: a reading from before a restart of the phone does not end a backfilled low',
    events: [[0, 'read', 120], [0, 'offline'], [1, 'restart', 'patient', 1, 'unsure'], [2, 'arrive', { valueMgdl: 50, ageMin: 4 }]],
    sounds: '2 very_low',
    caregiverSounds: '',
  },
  {
    title: 'A4: a fall ends the quiet though the low has risen again when it is learned of',
    events: [[0, 'read', 53], [1, 'answer', 'both'], [10, 'arrive', { valueMgdl: 43, ageMin: 5 }, { valueMgdl: 66 }]],
    sounds: '0 very_low, 10 low, 10 missed',
  },
  {
    title: 'A4: a low that ends and returns in the same moment sounds once',
    events: [[0, 'read', 66], [0, 'read', 70], [0, 'read', 54]],
    sounds: '0 low, 0 (low)',
  },
  {
    title: 'A4: a fall ends only its own quiet',
    events: [[0, 'read', 69], [1, 'answer', 'both'], [2, 'read', 53], [3, 'answer', 'both'], [4, 'read', 60, 52]],
    sounds: '0 low, 2 very_low',
  },
  {
    title: 'A4: an alarm that ends stops sounding, and is missed until it is answered',
    events: [
      [0, 'read', 65, 50, 100],
      [11, 'expect', 'both', { siren: false, takeover: undefined, missed: [{ active: false, ending: 'Ended at 100 mg/dL.', body: 'Glucose was 50 mg/dL.' }, { title: 'Low glucose' }], unanswered: 1, active: [], tray: ['late'], booked: [] }],
      [91, 'answer', 'both', 'very_low'], [91, 'answer', 'both', 'low'], [91, 'expect', 'both', { missed: [], tray: [] }],
    ],
    untilMin: 200,
    sounds: '0 low, 5 very_low',
  },
  {
    title: 'A4: answering a low that has ended does not quieten the next',
    events: [[0, 'read', 50], [1, 'read', 75], [2, 'answer', 'both', 'very_low'], [3, 'read', 50]],
    sounds: '0 very_low, 3 very_low',
  },
  {
    title: 'A2: one answer covers the earlier alarms of its code and episode',
    events: [
      [0, 'read', 50], [1, 'read', 75], [2, 'read', 50],
      [8, 'expect', 'both', { takeover: { active: true }, unanswered: 2 }],
      [8, 'answer', 'both'], [9, 'expect', 'both', { unanswered: 0, takeover: undefined }],
    ],
    untilMin: 23,
    sounds: '0 very_low, 2 very_low, 7 very_low, 23 very_low',
  },
  {
    title: 'A4: answering an ended alarm leaves the one that followed it calling',
    events: [
      [0, 'read', 50], [1, 'read', 75], [2, 'read', 50], [3, 'answer', 'both', 'very_low', 1],
      [3.5, 'expect', 'both', { tray: ['very_low'], siren: true, takeover: { active: true } }], [4, 'read', 50],
    ],
    sounds: '0 very_low, 2 very_low',
  },
  {
    title: 'A4: a second tap on an answered alert does not lengthen its quiet',
    events: [
      [0, 'read', 50], [1, 'answer', 'both'], [10, 'answer', 'both', 'very_low'],
      [11, 'event', 'patient', (step) => answerAlerts(step, ['gone'])],
    ],
    untilMin: 16,
    sounds: '0 very_low, 16 very_low',
  },
  {
    title: 'A9, A10: with no more readings an alert gives its age, then says so, and goes on until answered',
    events: [
      [0, 'arrive', { valueMgdl: 260, trend: 'up' }], [15, 'expect', 'both', { changesAtMin: 15, banner: { body: 'Glucose is 260 mg/dL.', glucose: { trend: 'up' } } }],
      [46, 'expect', 'both', { changesAtMin: 47, banner: { body: 'Glucose was 260 mg/dL, 46 min ago.', glucose: { isCurrent: false, trend: undefined } } }],
      [60, 'expect', 'both', { active: [{}] }],
      [61, 'expect', 'both', { active: [], unanswered: 1, banner: { ending: 'No reading for over an hour.' } }],
    ],
    untilMin: 120,
    sounds: '0 high, 30 high, 60 high, 90 high, 120 high',
  },
  {
    title: 'A4: an answered low calls back for an hour after its last reading',
    events: [[0, 'read', 65], [0, 'answer', 'both'], [30.1, 'answer', 'patient'], [31, 'read', 65], [31, 'answer', 'caregiver'], [61.5, 'answer', 'both']],
    untilMin: 200,
    sounds: '0 low, 30 low, 60.1 low',
    caregiverSounds: '0 low, 30 low, 61 low',
  },
  {
    title: 'A9: each answer stays in view with its time, also after a call-back',
    events: [
      [0, 'read', 50, 49], [1, 'answer', 'patient'], [2, 'answer', 'caregiver'],
      [6, 'expect', 'patient', { alerts: [{ answered: true, answers: [{ name: undefined, byPatient: true, atBootMs: bootAt(1) }] }] }],
      [18, 'answer', 'patient'],
      [19, 'expect', 'caregiver', { takeover: { answers: [{ byPatient: true, atBootMs: bootAt(18) }, { byPatient: false, atBootMs: bootAt(2) }] }, records: [{ acknowledgedAt: isoAt(18) }] }],
      [20, 'answer', 'caregiver'], [20, 'expect', 'caregiver', { seen: ['patient', 'patient'] }],
    ],
    sounds: '0 very_low, 16 very_low',
    caregiverSounds: '0 very_low, 17 very_low',
  },
  {
    title: 'A9: each person silences only their own phone',
    events: [[0, 'read', 50], [1, 'answer', 'patient']],
    untilMin: 10,
    sounds: '0 very_low',
    caregiverSounds: '0 very_low, 5 very_low, 10 very_low',
  },
  {
    title: 'A7: at start-up whatever holds and is unanswered sounds, and a quiet stays',
    events: [[0, 'read', 260], [2, 'restart', 'patient'], [3, 'read', 50], [4, 'answer', 'both'], [5, 'restart', 'patient']],
    untilMin: 19,
    sounds: '0 high, 2 high, 3 very_low, 19 very_low',
    caregiverSounds: '0 high, 3 very_low, 19 very_low',
  },
  {
    title: 'A7: a warning that has ended does not sound at start-up',
    events: [[0, 'read', 50], [1, 'read', 100], [2, 'restart', 'patient'], [2, 'restart', 'caregiver', 2, 'unsure']],
    untilMin: 7,
    sounds: '0 very_low',
  },
  {
    title: 'C6: a value typed for a bolus starts answered on that phone alone, and calls back',
    events: [[0, 'arrive', { valueMgdl: 45, answered: true }], [1, 'answer', 'caregiver']],
    untilMin: 15,
    sounds: '15 very_low',
    caregiverSounds: '0 very_low',
  },
  {
    title: 'T2: a restart of the phone ends the quiet',
    events: [[0, 'read', 50], [1, 'answer', 'both'], [2, 'restart', 'patient', 3, 'unsure']],
    sounds: '0 very_low, 3 very_low',
    caregiverSounds: '0 very_low',
  },
  {
    title: 'A7: a restart does not sound what came in a quiet',
    events: [[0, 'read', 50, 49], [1, 'answer', 'both'], [6, 'restart', 'patient']],
    untilMin: 16,
    sounds: '0 very_low, 16 very_low',
  },
  {
    title: 'A4: answering a blocked patch answers nothing else',
    events: [
      [0, 'read', 65, 50], [6, 'conditions', 'patient', [{ code: 'occlusion' }]], [7, 'answer', 'both', 'occlusion'],
      [7, 'expect', 'both', { siren: true }], [8, 'read', 60],
    ],
    sounds: '0 low, 5 very_low, 6 occlusion, 8 low',
  },
  {
    title: 'A4: of several that are due together only the gravest sounds, and each is posted',
    events: [
      [0, 'read', 50], [0, 'conditions', 'patient', [{ code: 'reservoir_low' }, { code: 'occlusion' }]],
      [1, 'expect', 'both', { tray: ['very_low', 'no_insulin', 'reservoir_low'] }],
    ],
    untilMin: 5,
    sounds: '0 very_low, 0 (occlusion), 0 (reservoir_low), 5 very_low, 5 (occlusion)',
  },
  {
    title: 'A4: a low does not end the quiet of a high that a meter of unsure age showed',
    events: [[0, 'read', 50], [1, 'arrive', { valueMgdl: 400, ageUnsure: true }], [2, 'answer', 'both', 'very_high'], [3, 'arrive', { valueMgdl: 320, ageUnsure: true }]],
    sounds: '0 very_low, 1 very_high',
  },
];
