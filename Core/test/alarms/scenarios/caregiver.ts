import { isoAt, steadyAt, type Scenario } from '../scenario';

const LOW = { code: 'glucose_low', level: 'caution' } as const;
const SILENCE = { code: 'no_reading', level: 'caution' } as const;
const ENDED = { endedAt: isoAt(0) };
const run = (id: string, atMin: number) => ({ id, runId: 'run', atMin, valueMgdl: 50 });
const shared = (minute: number, valueMgdl: number, source: 'sensor' | 'meter' = 'sensor') => {
  const reading = { atMs: steadyAt(minute), takenAt: isoAt(minute), valueMgdl, source };
  return { kind: 'patientNews', patientId: 'patient', reading } as const;
};

/** What reaches a caregiver late, twice, out of order, or from another client. */
// prettier-ignore
const SCENARIOS: Omit<Scenario, 'sounds'>[] = [
  {
    title: 'A9: copies are shown once, and an old one takes nothing back',
    events: [
      [0, 'receive', { ...LOW, id: 'a' }, { ...LOW, id: 'a' }],
      [1, 'receive', { ...LOW, id: 'a', atMin: 0, endedAt: isoAt(1), acknowledgedAt: isoAt(1), seenBy: ['x'], receivedBy: ['x'] }],
      [2, 'receive', { ...LOW, id: 'a', atMin: 0, endedAt: undefined, acknowledgedAt: isoAt(0), seenBy: ['y', 'x'], receivedBy: ['y'] }],
      [2, 'expect', 'caregiver', { alerts: [{ active: false, acknowledgedAt: isoAt(1), alarm: { seenBy: ['x', 'y'], receivedBy: ['x', 'y'] } }] }],
    ],
    caregiverSounds: '0 low',
  },
  {
    title: 'A9: a run that comes out of order sounds for its newest, and ends with any of it',
    events: [
      [10, 'receive', run('c', 10)], [11, 'receive', run('a', 0)], [11, 'receive', run('b', 5), run('a', 0)],
      [11, 'expect', 'caregiver', { takeover: { alarm: { id: 'c' }, alarmIds: ['c', 'a', 'b'], firstRaisedAt: isoAt(0), active: true } }],
      [12, 'receive', { ...run('b', 5), endedAt: isoAt(12), endMgdl: 90 }], [12, 'receive', { ...run('a', 0), ...ENDED }],
      [13, 'answer', 'caregiver'],
      [13, 'expect', 'caregiver', { alerts: [{ ending: 'Ended at 90 mg/dL.' }], seen: { length: 3 } }],
    ],
    caregiverSounds: '10 very_low',
  },
  {
    title: 'A9: a run that ends during an outage keeps calling if it was, and is else a summary',
    events: [
      [0, 'receive', run('a', 0)], [2, 'receive', { ...run('b', 1), ...ENDED }], [6, 'answer', 'caregiver'],
      [7, 'receive', { ...run('c', 2), ...ENDED }],
    ],
    caregiverSounds: '0 very_low, 5 very_low, 7 missed',
  },
  {
    title: 'A9: after a clock is set forward, old news ends nothing, and new news does',
    events: [
      [0, 'receive', LOW, SILENCE, { code: 'occlusion' }],
      [0.1, 'caregiverAhead', 3], [0.1, 'restart', 'caregiver', 4],
      [4, 'event', 'caregiver', { ...shared(2, 120), basalRanMs: steadyAt(2) }],
      [4, 'expect', 'caregiver', { active: { length: 3 } }],
      [4.5, 'event', 'caregiver', { ...shared(4.5, 120), basalRanMs: steadyAt(4.5) }],
      [4.5, 'expect', 'caregiver', { active: [] }],
    ],
    caregiverSounds: '0 low, 0 no_reading, 0 occlusion, 4 low, 4 no_reading, 4 occlusion',
  },
  {
    title: 'A6: late alarms are one summary, which a straggler updates unless it is graver',
    events: [
      [10, 'receive', { ...LOW, ...ENDED }], [10.2, 'receive', { ...SILENCE, ...ENDED }],
      [10.3, 'expect', 'caregiver', { summary: ['low', 'no_reading'] }],
      [10.4, 'receive', ENDED, { ...LOW, ...ENDED }], [10.6, 'receive', { code: 'occlusion', ...ENDED }],
      [11.4, 'receive', ENDED], [11.6, 'receive', { ...LOW, ...ENDED }],
      [12, 'expect', 'caregiver', { summary: ['low'], takeover: undefined, missed: { length: 7 } }],
    ],
    untilMin: 60,
    caregiverSounds: '10 missed, 10.2 (missed), 10.4 missed, 10.6 (missed), 11.4 (missed), 11.6 missed',
  },
  {
    title: 'A6: a summary that the app died before sounding is sounded at start-up',
    events: [[0, 'receive', ENDED], [0, 'expect', 'caregiver', { missed: [{}] }], [0, 'restart', 'caregiver', 9], [10, 'restart', 'caregiver']],
    caregiverSounds: '9 missed',
  },
  {
    title: 'A9: a new sign-in does not sound what this caregiver has had or has seen',
    events: [
      [10, 'receive', { ...ENDED, receivedBy: ['caregiver'] }, { atMin: 8, seenBy: ['caregiver'], receivedBy: ['caregiver'] }, { code: 'glucose_very_high', ...ENDED, seenBy: ['caregiver'] }],
      [11, 'expect', 'caregiver', { seen: [], missed: [], unanswered: 1, quietKept: 1 }],
    ],
    untilMin: 23,
    caregiverSounds: '23 very_low',
  },
  {
    title: 'A9: a patch blocked for over a day is active at a new sign-in, and sounds',
    events: [
      [2000, 'receive', { code: 'occlusion', atMin: 0, receivedBy: ['caregiver'] }],
      [2000, 'expect', 'caregiver', { active: [{}], noInsulin: [{ since: isoAt(0) }], changesAtMin: Infinity }],
    ],
    caregiverSounds: '2000 occlusion',
  },
  {
    title: 'A9: a low from hours ago that never ended sounds for an hour, and says that there is no reading',
    events: [[200, 'receive', { ...LOW, atMin: 0 }], [200, 'expect', 'caregiver', { active: [] }]],
    untilMin: 300,
    caregiverSounds: '200 low, 215 low, 230 low, 245 low, 260 low',
  },
  {
    title: 'A9: "seen" on another phone of the same caregiver counts, and another person’s does not',
    events: [
      [0, 'receive', run('a', 0)], [1, 'receive', { ...run('a', 0), seenBy: ['other'] }],
      [6, 'receive', { ...run('a', 0), seenBy: ['caregiver'] }], [22, 'receive', { ...run('a', 0), seenBy: ['caregiver'] }],
    ],
    untilMin: 26,
    caregiverSounds: '0 very_low, 5 very_low, 21 very_low, 26 very_low',
  },
  {
    title: 'A9: a later alarm ends one that it contradicts, though it has only the required fields',
    events: [
      [0, 'receive', LOW, { code: 'reservoir_low', level: 'caution' }], [1, 'receive', {}], [2, 'answer', 'caregiver'],
      [2, 'expect', 'caregiver', { alerts: [{ active: true }, { ending: 'It became a warning.' }, { active: true }] }],
      [3, 'receive', LOW], [4, 'receive', { code: 'patch_key_lost' }],
      [4, 'expect', 'caregiver', { active: [{}, { title: 'Low glucose' }, { title: 'Reservoir low' }], alerts: [{}, {}, { alarm: { endedAt: isoAt(3) } }, {}, {}] }],
    ],
    caregiverSounds: '0 low, 0 reservoir_low, 1 very_low, 3 low, 4 patch_key_lost',
  },
  {
    title: 'A9: an earlier or ended alarm ends nothing, nor does another patient’s',
    events: [
      [5, 'receive', { valueMgdl: 45 }], [5, 'answer', 'caregiver'],
      [6, 'receive', { code: 'glucose_high', level: 'caution', atMin: 4 }, { ...LOW, ...ENDED }], [8, 'receive', { ...LOW, userId: 'other' }],
      [8, 'expect', 'caregiver', { active: [{ alarm: { valueMgdl: 45 } }, { alarm: { userId: 'other' } }, { title: 'High glucose' }] }],
    ],
    caregiverSounds: '5 very_low, 6 high, 6 missed, 8 low',
  },
  {
    title: 'A6: a caution that a clock set back dates before its warning sounds when that ends',
    events: [
      [0, 'receive', { id: 'a' }], [1, 'receive', { ...LOW, atMin: -300 }], [2, 'receive', { id: 'a', atMin: 0, ...ENDED }],
    ],
    caregiverSounds: '0 very_low, 2 low',
  },
  {
    title: 'A9: a shared reading ends a low only if it was taken after the alarm arrived',
    events: [
      [5, 'receive', { atMin: -300, valueMgdl: 45 }], [6, 'event', 'caregiver', shared(5.4, 100)],
      [6, 'event', 'caregiver', shared(5.4, 44)], [6, 'event', 'caregiver', shared(5.3, 40)],
      [6, 'expect', 'caregiver', { takeover: { active: true, glucose: { valueMgdl: 44 } } }],
      [7, 'event', 'caregiver', shared(5.5, 100)], [7, 'expect', 'caregiver', { takeover: { ending: 'Ended at 100 mg/dL.' } }],
    ],
    caregiverSounds: '5 very_low',
  },
  {
    title: 'B6: basal that ran ends no insulin, and a fresh sensor reading ends a gap',
    events: [
      [0, 'receive', { code: 'occlusion' }, SILENCE, { code: 'reservoir_low', level: 'caution' }], [0, 'answer', 'caregiver'],
      [25, 'event', 'caregiver', { ...shared(4.9, 100), basalRanMs: steadyAt(0.4) }], [25, 'event', 'caregiver', shared(25, 100, 'meter')],
      [25, 'event', 'caregiver', { kind: 'patientNews', patientId: 'patient' }],
      [25, 'expect', 'caregiver', { active: { length: 3 } }],
      [26, 'event', 'caregiver', shared(6, 100)], [26, 'expect', 'caregiver', { active: { length: 2 } }],
      [27, 'event', 'caregiver', { kind: 'patientNews', patientId: 'patient', basalRanMs: steadyAt(0.5) }],
      [27, 'expect', 'caregiver', { active: [{ title: 'Reservoir low' }], alerts: [{}, { alarm: { endedAt: isoAt(0.5) } }, {}] }],
    ],
    caregiverSounds: '0 occlusion, 0 no_reading, 0 reservoir_low',
  },
  {
    title: 'A8: the server’s and the phone’s alarms for one silence sound as one, and a later silence anew',
    events: [
      [0, 'receive', SILENCE], [5, 'receive', SILENCE], [31, 'answer', 'caregiver'], [32, 'receive', SILENCE],
      [33, 'receive', { code: 'phone_silent', level: 'caution' }],
    ],
    untilMin: 63,
    caregiverSounds: '0 no_reading, 30 no_reading, 32 no_reading, 33 phone_silent, 62 no_reading, 63 phone_silent',
  },
  {
    title: 'A12: a wrong clock cannot stretch injections past 24 hours',
    events: [[0, 'receive', { code: 'no_basal', injectionsEndAt: isoAt(9000) }], [1, 'answer', 'caregiver']],
    untilMin: 1440,
    caregiverSounds: '0 no_basal, 1440 no_basal',
  },
  {
    title: 'A9: two patients are answered, quietened and removed apart',
    events: [
      [0, 'receive', { ...LOW, userId: 'other' }], [0.5, 'receive', { userId: 'other', stopUseAt: isoAt(0) }, { code: 'occlusion', userId: 'other' }],
      [1, 'receive', LOW, { valueMgdl: 50 }], [2, 'answer', 'caregiver'],
      [2, 'expect', 'caregiver', { seen: ['patient', 'patient'], stopUse: [{ patientId: 'other' }], noInsulin: [{ patientId: 'other' }] }],
      [3, 'answer', 'caregiver'], [4, 'event', 'caregiver', { kind: 'forget', patientId: 'other' }],
      [4, 'event', 'caregiver', { kind: 'forget', patientId: 'patient', onlySimulated: true }],
      [4, 'expect', 'caregiver', { alerts: [{}, {}], tray: [], quietKept: 2, stopUse: [] }],
    ],
    untilMin: 17,
    caregiverSounds: '0 low, 0.5 very_low, 0.5 occlusion, 1 very_low, 17 very_low',
  },
  {
    title: 'A8: "alerts have stopped" sounds once, and ends by itself',
    events: [
      [0, 'receive', LOW], [1, 'event', 'caregiver', { kind: 'local', patientId: 'patient', code: 'alerts_ended', message: 'They signed out.' }],
      [2, 'answer', 'caregiver', 'alerts_ended'], [3, 'event', 'caregiver', { kind: 'local', patientId: 'patient', code: 'alerts_ended' }],
      [3, 'expect', 'caregiver', { seen: [], alerts: [{ active: false }, { active: true }] }],
    ],
    caregiverSounds: '0 low, 1 alerts_ended',
  },
  {
    title: 'a code from a newer app sounds by its level',
    events: [[0, 'receive', { code: 'constructor' }, { code: 'toString', level: 'caution' }]],
    untilMin: 5,
    caregiverSounds: '0 constructor, 0 toString, 5 constructor',
  },
  {
    title: 'A9: the list keeps what holds or calls, 100 missed warnings and 100 other alerts',
    events: [
      [0, 'receive', { id: 'calls' }, { ...SILENCE, id: 'holds' }], [1, 'receive', { id: 'calls', atMin: 0, ...ENDED }],
      [2, 'receive', ...Array.from({ length: 220 }, (_, i) => ({ ...(i % 2 ? LOW : {}), ...ENDED, id: `n${i}`, atMin: 1 + i / 1000 }))],
      [3, 'expect', 'caregiver', { alerts: [...Array.from({ length: 200 }, (_, i) => ({ alarm: { id: `n${219 - i}` } })), {}, {}], takeover: { alarm: { id: 'calls' } }, banner: { alarm: { id: 'holds' } } }],
    ],
    caregiverSounds: '0 very_low, 0 no_reading, 2 missed',
  },
  {
    title: 'A4: warnings alone keep their caution current, so it sounds on the way back',
    events: [
      [0, 'receive', { ...LOW, valueMgdl: 65 }, run('a', 0)], [1, 'receive', { ...run('a', 0), seenBy: ['caregiver'] }],
      [2, 'restart', 'caregiver', 70], [70, 'receive', run('b', 70)], [71, 'receive', { ...run('b', 70), ...ENDED }],
    ],
    caregiverSounds: '0 very_low, 70 very_low, 70 very_low, 71 low',
  },
  {
    title: 'A9: news from the future of a slow clock ends nothing',
    events: [
      [0, 'receive', { valueMgdl: 45 }, { code: 'occlusion' }],
      [1, 'event', 'caregiver', { ...shared(1.6, 100), basalRanMs: steadyAt(1.6) }], [1, 'expect', 'caregiver', { active: [{}, {}] }],
      [1, 'event', 'caregiver', { ...shared(1.5, 100), basalRanMs: steadyAt(1.5) }], [1, 'expect', 'caregiver', { active: [] }],
    ],
    caregiverSounds: '0 very_low, 0 occlusion',
  },
];

export const CAREGIVER = SCENARIOS.map((scenario): Scenario => ({ ...scenario, sounds: '' }));
