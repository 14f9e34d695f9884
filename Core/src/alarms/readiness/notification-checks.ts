import type { ChannelState, NotificationPermission } from '../../ports';
import type { AlarmLevel } from '../../model';
import { note, ok, problem, type Checks } from './check';
import type { PhonePlatform, PhoneStatus, ReadinessCheck, ReadinessInput } from './types';

const IN_APP_ONLY = 'Alarms cannot reach you outside the app';
/** Under this share of full volume, an alarm would not wake anyone. */
const QUIET_VOLUME = 0.25;

export function permissionCheck(
  permission: NotificationPermission | undefined,
  platform: PhonePlatform,
): ReadinessCheck {
  const id = 'permission';
  const settings = platform === 'web' ? undefined : 'notificationSettings';
  switch (permission) {
    case 'granted':
      return ok(id, 'Notifications are allowed', 'Alarms can show outside the app.');
    case 'notAsked':
    case 'denied':
      return problem(id, IN_APP_ONLY, 'Notifications are off.', 'ask');
    case 'deniedForGood': {
      const place = platform === 'web' ? 'the browser’s site settings' : 'the phone’s settings';
      const detail = `Notifications are blocked. Allow them in ${place}.`;
      return problem(id, IN_APP_ONLY, detail, settings);
    }
    case 'provisional':
      return problem(
        id,
        'Notifications arrive silently',
        'Choose Immediate Delivery and Sounds in the phone’s settings.',
        settings,
      );
    case 'unsupported':
      return problem(id, IN_APP_ONLY, 'This browser has no notifications.');
    case undefined:
      return problem(
        id,
        'Notifications could not be checked',
        'Send a test to see whether they work.',
        settings,
      );
  }
}

function channelCheck(level: AlarmLevel, state: ChannelState): ReadinessCheck {
  const name = level === 'warning' ? 'Warnings' : 'Cautions';
  const fix = `${level}Settings` as const;
  switch (state) {
    case 'ok':
      return ok(level, `${name} are switched on`, 'They are set to show, with sound.');
    case 'lowered':
      return problem(
        level,
        `${name} are turned down`,
        'Set them to show on screen, with a sound.',
        fix,
      );
    case 'blocked':
      return problem(
        level,
        `${name} are switched off`,
        'They show only while you look at the app.',
        fix,
      );
  }
}

function doNotDisturbCheck(holdsWarnings: boolean): ReadinessCheck {
  const id = 'doNotDisturb';
  return holdsWarnings
    ? problem(
        id,
        'Do Not Disturb may silence alarms',
        'Turn it off, or let Warnings override it.',
        'warningSettings',
      )
    : ok(
        id,
        'Do Not Disturb lets warnings through now',
        'If it turns on at night, let Warnings override it.',
        'warningSettings',
      );
}

function muteSwitchCheck(criticalAllowed: boolean | undefined): ReadinessCheck {
  const id = 'mute';
  if (criticalAllowed) {
    return ok(id, 'Critical alerts are on', 'Warnings are set to sound in Silent mode and Focus.');
  }
  return criticalAllowed === false
    ? problem(
        id,
        'Critical alerts are off',
        'Silent mode or a Focus can silence warnings.',
        'notificationSettings',
      )
    : note(
        id,
        'Silent mode silences alarms',
        'Keep the ringer on and loud. Allow Time Sensitive notifications in every Focus.',
        'notificationSettings',
      );
}

/** Whether a notification that is allowed would also be seen and heard. */
export function notificationChecks(status: PhoneStatus, platform: PhonePlatform): Checks {
  const { soundAllowed, channels, doNotDisturb, criticalAllowed } = status;
  return [
    soundAllowed === false &&
      problem(
        'sound',
        'Alarm sounds are off',
        'Turn on Sounds for this app.',
        'notificationSettings',
      ),
    channels && channelCheck('warning', channels.warning),
    doNotDisturb !== undefined && doNotDisturbCheck(doNotDisturb),
    platform === 'ios' && muteSwitchCheck(criticalAllowed),
    channels && channelCheck('caution', channels.caution),
  ];
}

/** Android plays every alarm on its alarm volume. An iPhone plays those in the app as media. */
export function volumeChecks({ status, platform }: ReadinessInput): Checks {
  const { volume, headphones } = status ?? {};
  if (volume === undefined) {
    return [note('volume', 'Check the volume yourself', 'Send a test and listen.')];
  }
  const isQuiet = volume < QUIET_VOLUME;
  if (platform === 'android') {
    const id = 'alarmVolume';
    return [
      isQuiet
        ? problem(id, 'Alarm volume is too low', 'Turn up the alarm volume.', 'soundSettings')
        : ok(id, 'Alarm volume is up', 'Alarms use it even with the ringer off.'),
    ];
  }
  const id = 'mediaVolume';
  if (headphones) {
    const detail =
      'You could miss one if you are not wearing them. This goes for a speaker or car too.';
    return [problem(id, 'Alarms are going to your headphones', detail)];
  }
  return [
    isQuiet
      ? problem(id, 'Alarms in the app are too quiet', 'Press the volume up button now.')
      : ok(id, 'Volume is up', 'Alarms in the app use it, even in Silent mode.'),
  ];
}
