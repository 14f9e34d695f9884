import { forget, pause as startPause, type Step } from '../../../src/alarms/rules';
import { HOUR_MS } from '../../../src/model';
import { bootAt, isoAt, readingAt, type Scenario } from '../scenario';

const LOW = { code: 'glucose_low', level: 'caution' } as const;
const SILENCE = { code: 'no_reading', level: 'caution' } as const;
const ENDED = { endedAt: isoAt(0) };
const A = { id: 'a', atMin: 0, valueMgdl: 50 };
const shared = (minute: number, valueMgdl: number) => ({
  reading: readingAt(minute, { valueMgdl }),
});
const pause = (hours: number) => (step: Step) => startPause(step, 'patient', hours * HOUR_MS);
const seen = (afterMs: number, userId = 'x') => ({
  seenBy: [userId],
  answers: [{ userId, displayName: 'X', answeredAt: isoAt(0), afterMs }],
});

/** What reaches a caregiver late, twice, out of order, or from another client. */
// prettier-ignore
const SCENARIOS: Omit<Scenario, 'sounds'>[] = [
  {
    title: 'A9: copies are shown once, and an old one takes nothing back',
    events: [
      [0, 'receive', { ...LOW, id: 'a' }, { ...LOW, id: 'a' }],
      [1, 'receive', { ...LOW, id: 'a', atMin: 0, revision: 2, ...seen(60_000), endedAt: isoAt(1), acknowledgedAt: isoAt(1), seenBy: ['x'], receivedBy: ['x'] }],
      [2, 'receive', { ...LOW, id: 'a', atMin: 0, revision: 1, ...seen(0), acknowledgedAt: isoAt(0), seenBy: ['y', 'x'], receivedBy: ['y'] }],
      [2, 'expect', 'caregiver', { alerts: [{ active: false, answers: [{ byPatient: true, atBootMs: bootAt(1) }, { name: 'X', atBootMs: bootAt(1) }], alarm: { seenBy: ['x', 'y'], receivedBy: ['x', 'y'] } }] }],
    ],
    caregiverSounds: '0 low',
  },
  {
    title: 'A9: an older app’s record for each reading sounds as one alarm, in any order',
    events: [
      [0, 'receive', { ...A, episodeId: 'a' }], [2, 'receive', { id: 'c', episodeId: 'a', valueMgdl: 48 }], [3, 'receive', { id: 'b', atMin: 1, episodeId: 'a', valueMgdl: 49 }],
      [6, 'expect', 'caregiver', { takeover: { alarm: { id: 'c' } }, missed: [], tray: ['very_low'] }], [6, 'answer', 'caregiver'],
      [7, 'receive', { id: 'd', episodeId: 'a', valueMgdl: 47 }], [7, 'expect', 'caregiver', { active: [{ answered: true }], unanswered: 0, siren: false }],
    ],
    untilMin: 21,
    caregiverSounds: '0 very_low, 5 very_low, 21 very_low',
  },
  {
    title: 'A14: in a pause a very low sounds, the rest only show, and what holds sounds at its end',
    events: [
      [0, 'receive', { code: 'occlusion' }], [1, 'event', 'caregiver', pause(1)], [2, 'receive', { code: 'reservoir_low', level: 'caution' }, { ...LOW, ...ENDED }],
      [3, 'expect', 'caregiver', { siren: false, takeover: undefined, active: [{}, {}], tray: ['no_insulin', 'reservoir_low', 'late'], pauses: [{ patientId: 'patient', endBootMs: bootAt(61) }], booked: ['61 occlusion 5', '61 reservoir_low 0'] }],
      [10, 'receive', { id: 'a' }], [10, 'expect', 'caregiver', { siren: true }], [11, 'receive', { id: 'a', atMin: 10, ...ENDED }],
      [20, 'receive', { code: 'patch_expiring', level: 'caution', userId: 'other' }], [20, 'answer', 'caregiver'], [30, 'restart', 'caregiver'], [62, 'expect', 'caregiver', { siren: true, pauses: [] }],
    ],
    caregiverSounds: '0 occlusion, 2 (missed), 10 very_low, 20 patch_expiring, 61 occlusion, 61 (reservoir_low)',
  },
  {
    title: 'A14, T2: resuming, or a restart of the phone, ends a pause',
    events: [
      [0, 'event', 'caregiver', pause(4)], [1, 'receive', LOW], [2, 'event', 'caregiver', pause(0)],
      [3, 'event', 'caregiver', pause(4)], [4, 'restart', 'caregiver', 4, 'unsure'],
    ],
    caregiverSounds: '2 low, 4 low',
  },
  {
    title: 'A6: a late alarm that a newer status contradicts is only in the summary',
    events: [
      [40, 'news', { ...shared(39, 120), sensorReadMs: bootAt(39), basalRanMs: bootAt(39) }],
      [41, 'receive', A, { ...SILENCE, atMin: 20 }, { code: 'occlusion', atMin: 5 }],
      [42, 'expect', 'caregiver', { active: [], played: ['chime'], missed: { length: 3 } }],
    ],
    untilMin: 60,
    caregiverSounds: '41 missed',
  },
  {
    title: 'D15: an alarm of a phone that has lost the role stands beside the dosing phone’s status',
    events: [
      [0, 'receive', A, { code: 'occlusion' }], [1, 'news', { ...shared(1, 120), basalRanMs: bootAt(1) }], [1, 'expect', 'caregiver', { active: [{ title: 'Patch blocked' }] }],
      [2, 'receive', { ...A, latestAt: isoAt(2) }], [2, 'expect', 'caregiver', { takeover: { title: 'Very low glucose' } }],
    ],
    caregiverSounds: '0 very_low, 0 (occlusion)',
  },
  {
    title: 'A6: late alarms are one summary, which sounds once, and which a straggler updates for a minute',
    events: [
      [10, 'receive', { ...LOW, ...ENDED }], [10.2, 'receive', { ...SILENCE, ...ENDED }],
      [10.3, 'expect', 'caregiver', { summary: 'Low glucose, 0 min ago.\nNo glucose reading, 0 min ago.' }],
      [10.4, 'receive', ENDED, { ...LOW, ...ENDED }], [10.6, 'receive', { code: 'occlusion', ...ENDED }],
      [11.4, 'receive', ENDED], [11.6, 'receive', { ...LOW, ...ENDED }],
      [12, 'expect', 'caregiver', { takeover: undefined, missed: { length: 7 } }],
    ],
    untilMin: 60,
    caregiverSounds: '10 missed, 10.2 (missed), 10.4 (missed), 10.6 (missed), 11.4 missed, 11.6 (missed)',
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
      [11, 'expect', 'caregiver', { seen: [], missed: [{}], unanswered: 1 }],
    ],
    untilMin: 23,
    caregiverSounds: '23 very_low',
  },
  {
    title: 'A9: a patch blocked for over a day is active at a new sign-in, and sounds',
    events: [
      [2000, 'receive', { code: 'occlusion', atMin: 0, receivedBy: ['caregiver'] }],
      [2000, 'expect', 'caregiver', { active: [{}], noInsulin: [{ sinceBootMs: bootAt(0) }], changesAtMin: Infinity }],
    ],
    caregiverSounds: '2000 occlusion',
  },
  {
    title: 'A9: a low from hours ago that never ended sounds until it is answered, and says that there is no reading',
    events: [[200, 'receive', { ...LOW, atMin: 0 }], [200, 'expect', 'caregiver', { active: [] }], [206, 'answer', 'caregiver']],
    untilMin: 300,
    caregiverSounds: '200 low, 205 low',
  },
  {
    title: 'A9: "seen" on another phone of the same caregiver counts, and another person’s does not',
    events: [
      [0, 'receive', A], [1, 'receive', { ...A, seenBy: ['other'] }],
      [6, 'receive', { ...A, ...seen(360_000, 'caregiver') }], [22, 'receive', { ...A, ...seen(360_000, 'caregiver') }],
    ],
    untilMin: 26,
    caregiverSounds: '0 very_low, 5 very_low, 21 very_low, 26 very_low',
  },
  {
    title: 'A9: a later alarm ends one that it contradicts, though it has only the required fields',
    events: [
      [0, 'receive', LOW, { code: 'reservoir_low', level: 'caution' }], [1, 'receive', {}], [2, 'answer', 'caregiver'],
      [2, 'expect', 'caregiver', { alerts: [{ active: true }, { active: true }, { ending: 'It became a warning.' }] }],
      [3, 'receive', LOW], [4, 'receive', { code: 'patch_key_lost' }],
      [4, 'expect', 'caregiver', { active: [{}, { title: 'Low glucose' }, { title: 'Reservoir low' }], alerts: [{}, {}, { ending: 'Newer data shows that it is over.' }, {}, {}] }],
    ],
    caregiverSounds: '0 low, 0 (reservoir_low), 1 very_low, 3 low, 4 patch_key_lost',
  },
  {
    title: 'A9: an earlier or ended alarm ends nothing, nor does another patient’s',
    events: [
      [5, 'receive', { valueMgdl: 45 }], [5, 'answer', 'caregiver'],
      [6, 'receive', { code: 'glucose_high', level: 'caution', atMin: 4 }, { ...LOW, ...ENDED }], [8, 'receive', { ...LOW, userId: 'other' }],
      [8, 'expect', 'caregiver', { active: [{ alarm: { valueMgdl: 45 } }, { alarm: { userId: 'other' } }, { title: 'High glucose' }] }],
    ],
    caregiverSounds: '5 very_low, 6 high, 6 (missed), 8 low',
  },
  {
    title: 'A6: a caution that a clock set back dates before its warning sounds when that ends',
    events: [
      [0, 'receive', { id: 'a' }], [1, 'receive', { ...LOW, atMin: -300 }], [2, 'receive', { id: 'a', atMin: 0, ...ENDED }],
    ],
    caregiverSounds: '0 very_low, 2 low',
  },
  {
    title: 'A9: a status ends a low only if its reading is surely newer, and can take that back',
    events: [
      [0, 'receive', A], [1, 'news', shared(0.5, 100)], [1, 'news', shared(0.8, 44)], [1, 'expect', 'caregiver', { takeover: { active: true } }],
      [2, 'news', shared(0.6, 100)], [2, 'expect', 'caregiver', { siren: false, missed: [{}] }],
      [3, 'news', shared(0, 50)], [3, 'expect', 'caregiver', { siren: true }],
    ],
    caregiverSounds: '0 very_low',
  },
  {
    title: 'B6: basal that runs ends "no basal", and a sensor reading ends a gap',
    events: [
      [0, 'receive', { code: 'no_basal' }, SILENCE, { code: 'reservoir_low', level: 'caution' }], [0, 'answer', 'caregiver'],
      [25, 'news', { sensorReadMs: bootAt(0.5), basalRanMs: bootAt(0.5) }], [25, 'news', shared(25, 100)], [25, 'expect', 'caregiver', { active: { length: 3 } }],
      [26, 'news', { sensorReadMs: bootAt(26) }], [26, 'expect', 'caregiver', { active: { length: 2 } }],
      [27, 'news', { basalRanMs: bootAt(27) }], [27, 'expect', 'caregiver', { active: [{ title: 'Reservoir low' }] }],
    ],
    caregiverSounds: '0 no_basal, 0 (no_reading), 0 (reservoir_low)',
  },
  {
    title: 'A8: the phone’s own record of a silence does not double the server’s, and a later one sounds',
    events: [
      [20, 'receive', { ...SILENCE, id: 's', code: 'phone_silent', sinceAt: isoAt(0) }], [21, 'answer', 'caregiver'],
      [40, 'receive', { ...SILENCE, id: 's', code: 'phone_silent', atMin: 20, sinceAt: isoAt(0), endedAt: isoAt(40) }],
      [40, 'receive', { ...SILENCE, id: 'own', atMin: 19 }, { ...SILENCE, code: 'patch_unreachable', atMin: 20, endedAt: isoAt(40) }],
      [41, 'receive', { ...SILENCE, id: 'own', atMin: 19, endedAt: isoAt(41) }], [42, 'expect', 'caregiver', { missed: [] }], [62, 'receive', SILENCE],
    ],
    caregiverSounds: '20 phone_silent, 62 no_reading',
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
      [3, 'answer', 'caregiver'], [4, 'event', 'caregiver', (step) => forget(step, 'other')],
      [4, 'event', 'caregiver', (step) => forget(step, 'patient', true)],
      [4, 'expect', 'caregiver', { alerts: [{}, {}], tray: [], stopUse: [] }],
    ],
    untilMin: 17,
    caregiverSounds: '0 low, 0.5 very_low, 0.5 (occlusion), 1 very_low, 17 very_low',
  },
  {
    title: 'A8: an ended sign-in is told once, and call-backs end an hour after it',
    events: [
      [0, 'news', {}], [0, 'receive', { code: 'no_basal' }], [0, 'answer', 'caregiver'],
      [10, 'news', { unmonitored: 'They signed out.', signedOutMs: bootAt(10) }], [10, 'answer', 'caregiver'], [11, 'news', { unmonitored: 'They signed out.', signedOutMs: bootAt(10) }],
      [31, 'expect', 'caregiver', { takeover: { body: 'Last reported: No basal insulin was running.' } }], [31, 'answer', 'caregiver'], [62, 'answer', 'caregiver'],
      [200, 'expect', 'caregiver', { active: [{ title: 'Alerts have stopped' }], noInsulin: [] }],
      [201, 'news', {}], [201, 'expect', 'caregiver', { active: [{ title: 'No insulin' }] }],
    ],
    caregiverSounds: '0 no_basal, 10 alerts_ended, 30 no_basal, 61 no_basal, 201 no_basal',
  },
  {
    title: 'A9: the patient’s answer to a correction does not silence the caregiver',
    events: [
      [0, 'receive', { id: 'a', code: 'bolus_corrected' }], [1, 'receive', { id: 'a', code: 'bolus_corrected', atMin: 0, acknowledgedAt: isoAt(1), endedAt: isoAt(1) }],
      [6, 'answer', 'caregiver'], [6, 'expect', 'caregiver', { active: [], siren: false }],
    ],
    untilMin: 20,
    caregiverSounds: '0 bolus_corrected, 5 bolus_corrected',
  },
  {
    title: 'a code from a newer app sounds by its level',
    events: [[0, 'receive', { code: 'constructor' }, { code: 'toString', level: 'caution' }]],
    untilMin: 5,
    caregiverSounds: '0 constructor, 0 (toString), 5 constructor',
  },
  {
    title: 'A9: the list keeps what holds, 100 missed warnings and 100 other alerts',
    events: [
      [0, 'receive', { ...SILENCE, id: 'holds' }],
      [2, 'receive', ...Array.from({ length: 220 }, (_, i) => ({ ...(i % 2 ? LOW : {}), ...ENDED, id: `n${i}`, atMin: 1 + i / 1000 }))],
      [3, 'expect', 'caregiver', { alerts: [...Array.from({ length: 200 }, (_, i) => ({ alarm: { id: `n${219 - i}` } })), {}], banner: { alarm: { id: 'holds' } } }],
    ],
    caregiverSounds: '0 no_reading, 2 missed',
  },
  {
    title: 'A1: a warning that the readings have left behind for an hour does not hide a caution',
    events: [[0, 'receive', { ...A, atMin: -70, ...seen(HOUR_MS, 'caregiver') }], [1, 'receive', { ...LOW, valueMgdl: 60, flagged: true }]],
    caregiverSounds: '1 low',
  },
];

export const CAREGIVER = SCENARIOS.map((scenario): Scenario => ({ ...scenario, sounds: '' }));
