import { isoAt, type Scenario } from '../scenario';

/** The table of sounds for glucose, and what ends a quiet early. */
// prettier-ignore
export const SOUNDS: Scenario[] = [
  {
    title: 'A4: very low sounds every 5 minutes, and is back 15 minutes after an answer',
    events: [
      [0, 'read', 50],
      [1, 'expect', 'both', { takeover: { active: true }, banner: undefined, unanswered: 1, tray: ['very_low'], booked: ['5 very_low 5'] }],
      [11, 'answer', 'both'],
      [12, 'expect', 'both', { takeover: undefined, unanswered: 0, tray: [], booked: ['26 very_low 5'], alerts: [{ answered: true }] }],
      [27, 'expect', 'both', { takeover: { answered: false } }],
    ],
    untilMin: 31,
    sounds: '0 very_low, 5 very_low, 10 very_low, 26 very_low, 31 very_low',
  },
  {
    title: 'A4: very high is back 30 minutes after an answer, and its records are silent meanwhile',
    events: [
      [0, 'read', 310], [1, 'answer', 'both'], [15, 'read', 400], [20, 'read', 310],
      [21, 'expect', 'both', { takeover: undefined, tray: ['very_high'], unanswered: 1 }],
    ],
    untilMin: 36,
    sounds: '0 very_high, 15 (very_high), 20 (very_high), 31 very_high, 36 very_high',
  },
  {
    title: 'A4: 66 falling to 55 over an hour, unanswered, repeats every 15 minutes',
    events: [
      [0, 'read', 66, 65, 64, 63, 62, 61, 60, 59, 58, 57, 56, 55, 55],
      [61, 'expect', 'both', { banner: { body: 'Glucose is 55 mg/dL.' }, takeover: undefined, codes: 'low' }],
    ],
    sounds: '0 low, 15 low, 30 low, 45 low, 60 low',
  },
  {
    title: 'A4: an answered low is back after 30 minutes',
    events: [[0, 'read', 65, 65, 65, 65, 65, 65, 65, 65, 65, 65], [1, 'answer', 'both']],
    untilMin: 46,
    sounds: '0 low, 31 low, 46 low',
  },
  {
    title: 'A4: 100, 50, then 58 for two hours leaves a low that calls back from the answer',
    events: [
      [0, 'read', 100, 50, ...Array<number>(24).fill(58)],
      [6, 'answer', 'both'], [37, 'answer', 'both'], [68, 'answer', 'both'], [99, 'answer', 'both'],
      [11, 'expect', 'both', { active: [{ alarm: { code: 'glucose_low' } }], codes: 'very_low low' }],
    ],
    untilMin: 129,
    sounds: '5 very_low, 10 (low), 36 low, 67 low, 98 low, 129 low',
  },
  {
    title: 'A4: an answer to a warning covers the caution that it replaced',
    events: [
      [0, 'read', 65, 50, 60, 60, 60, 60, 60, 60],
      [5.5, 'expect', 'both', { tray: ['very_low'], banner: undefined, unanswered: 1, alerts: [{ active: true }, { active: false, ending: 'It became a warning.', glucose: { valueMgdl: 65 } }] }],
      [6, 'answer', 'both'],
    ],
    untilMin: 36,
    sounds: '0 low, 5 very_low, 36 low',
  },
  {
    title: 'A4: a caution on the way back from an unanswered warning sounds, and has its own answer',
    events: [[0, 'read', 50], [2, 'read', 60, 60, 60, 60], [6, 'answer', 'both']],
    sounds: '0 very_low, 2 low, 5 very_low, 17 low',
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
    sounds: '0 very_high, 10 (very_high), 20 (very_high)',
  },
  {
    title: 'A4: a high on the way back from an answered warning stays quiet',
    events: [[0, 'read', 305, ...Array<number>(12).fill(290)], [1, 'answer', 'both']],
    sounds: '0 very_high',
  },
  {
    title: 'A4: high sounds once, and not again within 30 minutes',
    events: [
      [0, 'read', 260, 245, 260, 260, 260, 260, 260, 260, 260, 260, 260, 260, 260, 260],
      [66, 'expect', 'both', { banner: { active: true }, booked: [] }],
    ],
    sounds: '0 high, 10 (high), 30 high',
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
    [50, 79, 50, '(very_low)'], [50, 80, 50, 'very_low'], [50, 50, 41, '(very_low)'], [50, 50, 40, 'very_low'],
    [310, 241, 310, '(very_high)'], [310, 240, 310, 'very_high'],
  ] as const).map(([first, between, last, sound]): Scenario => {
    const code = sound.replace(/[()]/g, '');
    return {
      title: `A4: ${first} answered, then ${between} and ${last}, gives ${sound}`,
      events: [[0, 'read', first], [1, 'answer', 'both'], [2, 'read', between], [3, 'read', last]],
      sounds: `0 ${code}, ${between === first ? `2 (${code}), ` : ''}3 ${sound}`,
    };
  }),
  {
    title: 'A4: a low that falls 10 further from its answer sounds, and a high that falls does not',
    events: [
      [0, 'read', 69, 66, 57, 56], [6, 'answer', 'both'],
      [20, 'read', 295, 260], [21, 'answer', 'both'],
    ],
    sounds: '0 low, 15 low, 20 high',
  },
  {
    title: 'A4: a fall ends only its own quiet',
    events: [[0, 'read', 69], [1, 'answer', 'both'], [2, 'read', 53], [3, 'answer', 'both'], [4, 'read', 60, 52]],
    sounds: '0 low, 2 very_low, 9 (very_low)',
  },
  {
    title: 'A4: a warning repeats until answered though it has ended, and a caution stops',
    events: [
      [0, 'read', 65, 50, 100],
      [11, 'expect', 'both', { takeover: { active: false, ending: 'Ended at 100 mg/dL.', body: 'Glucose was 50 mg/dL.' }, unanswered: 1, active: [], tray: ['very_low'] }],
      [91, 'answer', 'both'], [107, 'read', 100], [107, 'expect', 'both', { quietKept: 0 }],
    ],
    untilMin: 200,
    sounds: `0 low, ${Array.from({ length: 18 }, (_, i) => `${5 + 5 * i} very_low`).join(', ')}`,
  },
  {
    title: 'A4: answering a low that has recovered does not quieten the next',
    events: [[0, 'read', 50], [1, 'read', 100], [2, 'answer', 'both'], [3, 'read', 50]],
    sounds: '0 very_low, 3 very_low',
  },
  {
    title: 'A4: answering a low that has ended but not recovered quietens the next',
    events: [[0, 'read', 50], [1, 'read', 75], [2, 'answer', 'both'], [3, 'read', 50]],
    sounds: '0 very_low, 3 (very_low)',
  },
  {
    title: 'A2: one answer covers the earlier runs of its code, which repeat together',
    events: [
      [0, 'read', 50], [1, 'read', 75], [2, 'read', 50],
      [8, 'expect', 'both', { takeover: { active: true }, unanswered: 2 }],
      [8, 'answer', 'both'], [9, 'expect', 'both', { unanswered: 0, takeover: undefined }],
    ],
    untilMin: 23,
    sounds: '0 very_low, 2 very_low, 7 very_low, 23 very_low',
  },
  {
    title: 'A4: answering an old run leaves the one that followed it calling',
    events: [
      [0, 'read', 50], [1, 'read', 75], [2, 'read', 50], [3, 'answer', 'both', 'very_low', 1],
      [3.5, 'expect', 'both', { tray: ['very_low'], takeover: { active: true } }], [4, 'read', 50],
    ],
    sounds: '0 very_low, 2 very_low, 4 very_low',
  },
  {
    title: 'A4: a second tap on an answered alert does not lengthen its quiet',
    events: [
      [0, 'read', 50], [1, 'answer', 'both'], [10, 'answer', 'both', 'very_low'],
      [11, 'event', 'patient', { kind: 'answer', alertIds: ['gone'] }],
    ],
    untilMin: 16,
    sounds: '0 very_low, 16 very_low',
  },
  {
    title: 'A9: after an hour with no reading an alert says so, and stops calling back',
    events: [
      [0, 'read', 65], [30, 'expect', 'both', { changesAtMin: 60 }],
      [60, 'expect', 'both', { active: [{}] }],
      [61, 'expect', 'both', { active: [], unanswered: 0, changesAtMin: Infinity, alerts: [{ ending: 'No reading for over an hour.' }] }],
    ],
    untilMin: 200,
    sounds: '0 low, 15 low, 30 low, 45 low, 60 low',
  },
  {
    title: 'A9: 50, both answer, then 49 keeps the acknowledgement in view',
    events: [
      [0, 'read', 50, 49], [1, 'answer', 'both'],
      [6, 'expect', 'both', { alerts: [{ acknowledgedAt: isoAt(1), alarm: { valueMgdl: 49 } }] }],
      [17, 'answer', 'both'], [33, 'answer', 'both'],
      [34, 'expect', 'caregiver', { alerts: [{ acknowledgedAt: isoAt(33) }], seen: ['patient', 'patient'], records: [{ acknowledgedAt: isoAt(1) }, { acknowledgedAt: isoAt(33) }] }],
    ],
    sounds: '0 very_low, 5 (very_low), 16 very_low, 32 very_low',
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
    title: 'A7: a warning that has ended keeps its rhythm over a restart, unless the clock was set back',
    events: [[0, 'read', 50], [1, 'read', 100], [2, 'restart', 'patient'], [2, 'restart', 'caregiver', 2, 'clock set back']],
    untilMin: 7,
    sounds: '0 very_low, 5 very_low',
    caregiverSounds: '0 very_low, 2 very_low, 7 very_low',
  },
  {
    title: 'A7: a clock set back while the app was closed ends the quiet',
    events: [[0, 'read', 50], [1, 'answer', 'both'], [2, 'restart', 'patient', 3, 'clock set back']],
    sounds: '0 very_low, 3 very_low',
    caregiverSounds: '0 very_low',
  },
  {
    title: 'A7: a restart does not sound what came in a quiet',
    events: [[0, 'read', 50, 49], [1, 'answer', 'both'], [6, 'restart', 'patient']],
    untilMin: 16,
    sounds: '0 very_low, 5 (very_low), 16 very_low',
  },
  {
    title: 'A4: answering a blocked patch does not answer the caution beneath a warning',
    events: [
      [0, 'read', 65, 50], [6, 'conditions', 'patient', [{ code: 'occlusion' }]], [7, 'answer', 'both', 'occlusion'],
      [8, 'read', 60], [9, 'answer', 'both'],
    ],
    untilMin: 15,
    sounds: '0 low, 5 very_low, 6 occlusion, 15 low',
  },
  {
    title: 'A4: a low does not end the quiet of a high that a meter of unsure age showed',
    events: [[0, 'read', 50], [1, 'arrive', { valueMgdl: 400, ageUnsure: true }], [2, 'answer', 'both', 'very_high'], [3, 'arrive', { valueMgdl: 320, ageUnsure: true }]],
    sounds: '0 very_low, 1 very_high, 3 (very_high)',
  },
];
