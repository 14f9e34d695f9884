import type { NotificationPermission, RadioState } from '../../ports';
import type { Finding, ReadinessFix } from './types';

type MakeFinding = (title: string, detail: string, fix?: ReadinessFix) => Finding;

function inState(state: Finding['state']): MakeFinding {
  return (title, detail, fix) => ({ state, title, detail, fix });
}

export const ok = inState('ok');
export const note = inState('note');
export const problem = inState('problem');

const NO_DEVICES = 'No readings or alarms come in, and no bolus can be sent.';

/** Why Bluetooth cannot be used, and what mends it. */
export const BLUETOOTH_PROBLEMS: Partial<Record<RadioState, Finding>> = {
  off: problem('Bluetooth is off', `${NO_DEVICES} Turn it on.`, 'bluetoothSettings'),
  denied: problem(
    'Bluetooth permission is needed',
    `${NO_DEVICES} Allow Bluetooth or Nearby devices for this app.`,
    'appSettings',
  ),
  locationOff: problem(
    'Location is off',
    'This phone finds Bluetooth devices only with Location on. The app does not use your position.',
    'locationSettings',
  ),
  unsupported: problem(
    'This phone has no Bluetooth Low Energy',
    'It cannot connect to a patch, sensor or meter. You can still log by hand.',
  ),
};

const IN_APP_ONLY = 'Alarms cannot show outside the app';
const SETTINGS = 'notificationSettings';

export const PERMISSION: Record<NotificationPermission | 'blockedByBrowser' | 'unread', Finding> = {
  granted: ok('Notifications are allowed', 'Alarms can show outside the app.'),
  notAsked: problem(IN_APP_ONLY, 'Notifications are off.', 'ask'),
  denied: problem(IN_APP_ONLY, 'Notifications are off.', 'ask'),
  deniedForGood: problem(IN_APP_ONLY, 'Allow notifications in the phone’s settings.', SETTINGS),
  blockedByBrowser: problem(IN_APP_ONLY, 'Allow notifications in the browser’s site settings.'),
  provisional: problem(
    'Notifications arrive silently',
    'Choose Immediate Delivery and Sounds in the phone’s settings.',
    SETTINGS,
  ),
  unsupported: problem(IN_APP_ONLY, 'This browser has no notifications.'),
  unread: problem('Notifications could not be checked', 'Send a test to see whether they work.'),
};

const IMMEDIATE = 'Choose Immediate Delivery for this app.';
const ALLOW_EXACT = 'Allow “Alarms & reminders” for this app.';

/** What readiness says of each of the phone's switches. */
export const SWITCHES = {
  sound: { off: problem('Alarm sounds are off', 'Turn on Sounds for this app.', SETTINGS) },
  doNotDisturb: {
    on: problem(
      'Do Not Disturb may silence alarms',
      'Turn it off, or let Warnings override it.',
      'warningSettings',
    ),
    off: ok(
      'Do Not Disturb lets warnings through now',
      'If it turns on at night, let Warnings override it.',
      'warningSettings',
    ),
  },
  timeSensitive: {
    on: ok('Time Sensitive notifications are on', 'Allow them in every Focus too.'),
    off: problem('Time Sensitive notifications are off', 'A Focus can hold them back.', SETTINGS),
  },
  summary: { on: problem('The Scheduled Summary holds alarms back', IMMEDIATE, SETTINGS) },
  summaryPassed: { on: note('This app is in the Scheduled Summary', IMMEDIATE, SETTINGS) },
  critical: {
    on: ok('Critical alerts are on', 'Warnings are set to sound in Silent mode and Focus.'),
    off: problem('Critical alerts are off', 'If the app stops, Silent mode mutes it.', SETTINGS),
    unread: note('Silent mode mutes notifications', 'The siren still plays, unless the app stops.'),
  },
  batterySaving: {
    on: problem(
      'Battery saving may delay alarms',
      'Let the app always run in the background.',
      'batterySettings',
    ),
    off: ok('Battery use is unrestricted', 'Battery saving will not hold alarms back.'),
  },
  exactAlarms: {
    on: ok('Reminders can come on time', '“Alarms & reminders” is allowed.'),
    off: problem('Repeat alarms may come late', ALLOW_EXACT, 'exactAlarmSettings'),
    unread: note('Check that repeats come on time', ALLOW_EXACT, 'exactAlarmSettings'),
  },
};

const STOPPED = problem(
  'Alarms stop when you leave the app',
  'The phone did not let it run in the background.',
  'restartBackground',
);
const AWAKE = ok('Watching while the phone is locked', 'This uses battery, so charge it at night.');
const RINGER = 'While no device is heard, a locked iPhone on Silent makes no sound.';

/** Whether the app is kept running. It is `unread` in a build that plays no silence. */
export const BACKGROUND = {
  android: {
    on: ok('Running in the background', 'After a restart, it starts once you unlock the phone.'),
    off: STOPPED,
  },
  web: { unread: note('Keep this tab open', 'A closed or sleeping tab raises no alarms.') },
  patientIphone: {
    on: AWAKE,
    off: problem('Some alarms need the ringer', RINGER),
    unread: note('Some alarms need the ringer', RINGER),
  },
  caregiverIphone: {
    on: AWAKE,
    off: STOPPED,
    unread: problem(
      'Alarms come only while the app is open',
      'A locked iPhone gets none. The watch screen keeps it awake.',
      'watchScreen',
    ),
  },
};

export const KEEP_OPEN = note(
  'Do not swipe the app away',
  'That, a restart or a phone call can stop it. Open it again afterwards.',
);

export const VOLUME = {
  unread: note('Check the volume yourself', 'Send a test and listen.'),
  headphones: problem(
    'Alarms are going to your headphones',
    'You could miss one if you are not wearing them. This goes for a speaker or car too.',
  ),
  up: ok('Volume is up', 'The siren uses it, even with the ringer off.'),
  alarmLow: problem('Volume is too low to wake you', 'Turn up the alarm volume.', 'soundSettings'),
  mediaLow: problem('Volume is too low to wake you', 'Press the volume up button now.'),
};

export const SENSOR = {
  none: problem(
    'No sensor is paired',
    'Glucose alarms cannot come unless you test or type a value.',
    'pairSensor',
  ),
  elsewhere: note(
    'Your devices are paired with another phone',
    'Keep it near you, for its alarms.',
  ),
};

export const LINK = {
  connecting: note('Connecting…', 'No alarm reaches a caregiver until this phone is online.'),
  nobodyReachable: note(
    'No caregiver is reachable now',
    'Their apps are closed, offline or silenced. Sharing shows each one.',
  ),
  patient: {
    alone: note('No caregiver is linked', 'Nobody else gets your alarms.'),
    up: ok('You are online', 'Your alarms go to your caregivers.'),
    down: problem(
      'Caregivers are not getting your alarms',
      'The server cannot be reached. Alarms still sound here, and are sent when it is back.',
    ),
  },
  caregiver: {
    alone: note('Nobody shares with you', 'No alarms come until you enter an invite code.'),
    up: ok('You are online', 'Alarms can reach you.'),
    down: problem(
      'Alarms cannot reach this phone',
      'The server cannot be reached. Check your connection.',
    ),
  },
};
