import { setLocal, startInjections } from '../../../src/alarms/rules';
import { alarmId, HOUR_MS } from '../../../src/model';
import { bootAt, isoAt, type Scenario } from '../scenario';

const BLOCKED = {
  code: 'occlusion',
  sinceMs: bootAt(-2),
  details: { message: 'Blocked.' },
} as const;
const NO_PATCH = {
  code: 'no_basal',
  subject: 'basal',
  dueMin: 28,
  details: { message: 'No patch.' },
} as const;
const CUT_SHORT = { deliveredU: 1.2, requestedU: 5 };

/** The patch, the sensor and the server. */
// prettier-ignore
export const CONDITIONS: Scenario[] = [
  ...(['occlusion', 'reservoir_empty', 'patch_expired', 'no_basal'] as const).map((code): Scenario => ({
    title: `A12: ${code} sounds every 5 minutes, and calls back on both phones after 30`,
    events: [[0, 'conditions', 'patient', [{ code }]], [6, 'answer', 'both'], [37, 'answer', 'both'], [68, 'answer', 'both']],
    untilMin: 103,
    sounds: [0, 5, 36, 67, 98, 103].map((minute) => `${minute} ${code}`).join(', '),
  })),
  ...(['no_reading', 'patch_unreachable'] as const).map((code): Scenario => ({
    title: `A3: ${code} is booked, sounds every 30 minutes, and is quiet once answered`,
    events: [
      [0, 'conditions', 'patient', [{ code, dueMin: 20 }]], [1, 'expect', 'patient', { booked: [`20 ${code} 30`], alerts: [] }],
      [81, 'answer', 'both'], [81, 'expect', 'patient', { codes: code }],
    ],
    untilMin: 300,
    sounds: `20 ${code}, 50 ${code}, 80 ${code}`,
  })),
  {
    title: 'A4: other cautions sound once, and other warnings until they are answered',
    events: [
      [0, 'conditions', 'patient', [{ code: 'patch_key_lost', dueMin: 2 }, { code: 'reservoir_low' }, { code: 'patch_expiring', dueMin: 1 }]],
      [0, 'expect', 'patient', { booked: ['2 patch_key_lost 5', '1 patch_expiring 0'] }],
      [8, 'answer', 'both'], [9, 'expect', 'both', { banner: { title: 'Patch expires soon' } }],
    ],
    untilMin: 300,
    sounds: '0 reservoir_low, 1 patch_expiring, 2 patch_key_lost, 7 patch_key_lost',
  },
  {
    title: 'A12: no insulin lasts across removing the patch, until basal runs',
    events: [
      [0, 'conditions', 'patient', [BLOCKED]], [1, 'answer', 'both'], [10, 'conditions', 'patient', [NO_PATCH]],
      [11, 'expect', 'both', { noInsulin: [{ patientId: 'patient', sinceBootMs: bootAt(-2), injectionsEndBootMs: undefined }], active: [{ title: 'No insulin', answered: true }] }],
      [12, 'conditions', 'patient', [{ ...NO_PATCH, details: { message: 'No program.' } }]],
      [32, 'expect', 'both', { takeover: { body: 'No program. It has been 34 min.' }, codes: 'occlusion no_basal' }],
      [32, 'answer', 'both'], [33, 'conditions', 'patient', []], [33, 'expect', 'both', { noInsulin: [] }],
      [34, 'conditions', 'patient', [{ code: 'occlusion', subject: 'new patch' }]],
      [34, 'expect', 'both', { noInsulin: [{ sinceBootMs: bootAt(34) }] }],
    ],
    sounds: '0 occlusion, 31 no_basal, 34 occlusion',
  },
  {
    title: 'A3: removing a working patch warns only after 30 minutes',
    events: [
      [0, 'conditions', 'patient', [NO_PATCH, { code: 'reservoir_low' }]], [1, 'read', 100],
      [27, 'conditions', 'patient', [NO_PATCH]], [27, 'expect', 'both', { noInsulin: [] }],
    ],
    untilMin: 28,
    sounds: '0 reservoir_low, 28 no_basal',
  },
  {
    title: 'A12: a patch that is blocked and then expires has one rhythm and one answer',
    events: [
      [0, 'conditions', 'patient', [BLOCKED, { code: 'patch_expired', dueMin: 2 }, { code: 'patch_unreachable', dueMin: 100 }]],
      [8, 'answer', 'both'], [9, 'expect', 'both', { unanswered: 0, active: [{}, {}] }],
    ],
    untilMin: 38,
    sounds: '0 occlusion, 5 patch_expired, 38 patch_expired',
  },
  {
    title: 'A12: injections quieten the patient, and a caregiver who has answered',
    events: [
      [0, 'conditions', 'patient', [BLOCKED, { code: 'reservoir_low' }]],
      [2, 'event', 'patient', (step) => startInjections(step, 4 * HOUR_MS)],
      [3, 'expect', 'both', { noInsulin: [{ injectionsEndBootMs: bootAt(242) }], banner: { title: 'Reservoir low' } }],
      [6, 'answer', 'caregiver'], [60, 'conditions', 'patient', [NO_PATCH]], [61, 'restart', 'patient'],
      [241, 'expect', 'both', { noInsulin: [{ injectionsEndBootMs: bootAt(242) }] }],
      [242, 'expect', 'both', { noInsulin: [{ injectionsEndBootMs: undefined }] }],
    ],
    untilMin: 242,
    sounds: '0 occlusion, 0 (reservoir_low), 242 no_basal',
    caregiverSounds: '0 occlusion, 0 (reservoir_low), 5 occlusion, 242 no_basal',
  },
  {
    title: 'A12: injections can be chosen before the warning is due, and mean nothing while basal runs',
    events: [
      [0, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: 900 }]],
      [0, 'event', 'patient', (step) => startInjections(step, 12 * HOUR_MS)], [0, 'expect', 'patient', { codes: '' }],
      [1, 'conditions', 'patient', [NO_PATCH]], [2, 'event', 'patient', (step) => startInjections(step, 12 * HOUR_MS)],
      [3, 'answer', 'caregiver'],
    ],
    untilMin: 722,
    sounds: '722 no_basal',
    caregiverSounds: '2 no_basal, 722 no_basal',
  },
  {
    title: 'D9: a warning says when it cut a bolus short, also if that is learned later',
    events: [
      [0, 'conditions', 'patient', [BLOCKED]],
      [1, 'conditions', 'patient', [{ ...BLOCKED, details: { ...BLOCKED.details, bolusCutShort: CUT_SHORT } }]],
      [2, 'conditions', 'patient', [BLOCKED]],
      [2, 'expect', 'both', { takeover: { body: 'Blocked. It has been 4 min. A bolus stopped at 1.20 of 5.00 U.' } }],
    ],
    sounds: '0 occlusion',
  },
  {
    title: 'A9: an alert says how it ended, and a correction is told once',
    events: [
      [0, 'conditions', 'patient', [{ code: 'bolus_unconfirmed', subject: 'first' }]],
      [1, 'conditions', 'patient', [], { first: '0 of 2.00 U was given.' }],
      [1, 'expect', 'both', { alerts: [{ ending: 'Ended. 0 of 2.00 U was given.' }], tray: [], banner: undefined }],
      [2, 'conditions', 'patient', [{ code: 'bolus_corrected', subject: 'a' }, { code: 'bolus_corrected', subject: 'b' }]],
      [3, 'answer', 'both'], [3, 'expect', 'both', { takeover: { active: true } }], [4, 'answer', 'both'], [5, 'restart', 'patient'],
      [6, 'expect', 'both', { active: [], booked: [], codes: 'bolus_unconfirmed bolus_corrected bolus_corrected' }],
    ],
    untilMin: 60,
    sounds: '0 bolus_unconfirmed, 2 bolus_corrected',
  },
  {
    title: 'A6: the patch is asked before a clock can call it expired, and its answer stands',
    events: [
      [1, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: -500, askFirst: true }]],
      [1, 'expect', 'patient', { asks: [1], booked: ['1.5 patch_expired 5'] }],
      [1.2, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: 10, askFirst: true }]],
      [11, 'expect', 'patient', { asks: [1, 9.5], records: [{ raisedAt: isoAt(10), id: alarmId('patient', 'patch_expired', 'patch') }] }],
    ],
    sounds: '10 patch_expired',
  },
  {
    title: 'A6: a patch that does not answer is called lost 30 s later, and is asked anew for its expiry',
    events: [
      [1, 'conditions', 'patient', [{ code: 'patch_unreachable', dueMin: 0, askFirst: true, neverBooked: true }, { code: 'patch_expired', dueMin: 1.8, askFirst: true }, { code: 'no_reading', subject: 'sensor', dueMin: 1.2 }]],
      [1, 'expect', 'patient', { booked: ['1.8 patch_expired 5', '1.2 no_reading 30'] }],
    ],
    untilMin: 3,
    sounds: '1.2 no_reading, 1.5 patch_unreachable, 2 patch_expired',
  },
  {
    title: 'A6: a wobble in the expiry ends nothing, and a false expiry does not silence the true one',
    events: [
      [0, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: 0 }, { code: 'patch_expiring', dueMin: 0 }, { code: 'patch_unreachable', dueMin: 0 }]],
      [1, 'answer', 'both'],
      [1, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: 6 }, { code: 'patch_expiring', dueMin: 6 }, { code: 'patch_unreachable', dueMin: 6 }]],
      [1, 'expect', 'both', { active: [{ title: 'Patch expired' }] }],
      [1, 'expect', 'patient', { codes: 'patch_expired patch_expiring patch_unreachable', openRecords: 2 }],
      [2, 'conditions', 'patient', [{ code: 'patch_expired', dueMin: 10 }]], [2, 'expect', 'both', { active: [] }],
      [11, 'expect', 'patient', { takeover: { alarm: { id: `${alarmId('patient', 'patch_expired', 'patch')}-2` } } }],
    ],
    sounds: '0 patch_expired, 0 (patch_unreachable), 10 patch_expired',
  },
  {
    title: 'A7: a caution that fell due while the phone was off sounds at start-up, with its own time',
    events: [
      [0, 'conditions', 'patient', [{ code: 'no_reading', cause: '7', dueMin: 20 }]], [1, 'restart', 'patient', 480],
      [480, 'expect', 'patient', { records: [{ raisedAt: isoAt(20), id: alarmId('patient', 'no_reading', '7'), level: 'caution' }] }],
    ],
    sounds: '480 no_reading',
  },
  {
    title: 'A3: a gap that ends as it is noticed is recorded without a sound',
    events: [
      [0, 'conditions', 'patient', [{ code: 'no_reading', dueMin: 20 }, { code: 'patch_expiring', dueMin: 20 }]],
      [20, 'conditions', 'patient', [{ code: 'no_reading', dueMin: 40 }]],
      [21, 'expect', 'patient', { records: [{ code: 'no_reading', endedAt: isoAt(20) }], missed: [{}] }],
    ],
    sounds: '',
    caregiverSounds: '20 missed',
  },
  {
    title: 'A8: a silent server sounds every 30 minutes on the caregiver’s phone alone',
    events: [
      [0, 'conditions', 'caregiver', [{ code: 'server_silent', dueMin: 2 }]], [33, 'answer', 'caregiver'],
      [70, 'conditions', 'caregiver', [{ code: 'server_silent', dueMin: 72 }]],
      [73, 'expect', 'caregiver', { seen: [], alerts: [{ active: true }, { active: false }] }],
    ],
    sounds: '',
    caregiverSounds: '2 server_silent, 32 server_silent, 72 server_silent',
  },
  {
    title: 'the test sounds like a warning, is no record, and leaves when it is answered',
    events: [
      [0, 'read', 260],
      [0, 'event', 'patient', (step) => setLocal(step, 'patient', 'test', 'A test.')], [0.5, 'event', 'patient', (step) => setLocal(step, 'patient', 'test', 'A test.')],
      [6, 'expect', 'patient', { takeover: { active: true, body: 'A test.' } }],
      [6, 'answer', 'patient'], [6, 'expect', 'patient', { alerts: [{ active: true }], codes: 'high', tray: ['high'] }],
    ],
    untilMin: 14,
    sounds: '0 high, 0 test, 0.5 test, 5.5 test',
    caregiverSounds: '0 high',
  },
  {
    title: 'A2: the same cause on another patch is another alarm',
    events: [
      [0, 'conditions', 'patient', [{ code: 'reservoir_low' }, { code: 'occlusion' }]], [1, 'answer', 'both'],
      [2, 'conditions', 'patient', [{ code: 'reservoir_low', subject: 'new patch' }]],
      [2, 'expect', 'patient', { records: [{ endedAt: isoAt(2) }, {}, { code: 'reservoir_low' }] }],
    ],
    sounds: '0 occlusion, 0 (reservoir_low), 2 reservoir_low',
  },
  {
    title: 'A3: a gap ends with a new reading, and not because the last one is dated anew',
    events: [
      [0, 'conditions', 'patient', [{ code: 'no_reading', cause: '1', dueMin: 0 }]], [1, 'answer', 'both'],
      [2, 'conditions', 'patient', [{ code: 'no_reading', cause: '1', dueMin: 10 }]], [11, 'expect', 'both', { active: [{}] }],
      [11, 'conditions', 'patient', [{ code: 'no_reading', cause: 'backfill', sinceMs: bootAt(-15), dueMin: 5 }]],
      [11, 'expect', 'both', { alerts: [{ body: 'No reading has come from the sensor for 26 min.' }] }],
      [12, 'conditions', 'patient', [{ code: 'no_reading', cause: '2', dueMin: 32 }]], [12, 'expect', 'both', { active: [] }],
    ],
    sounds: '0 no_reading',
  },
];
