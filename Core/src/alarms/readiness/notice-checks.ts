import type { ChannelState, NotificationPermission } from '../../ports';
import type { AlarmLevel } from '../../model';
import { note, ok, problem } from './check';
import type { PhonePlatform, PhoneStatus, ReadinessCheck } from './types';

const IN_APP_ONLY = 'Alarms show only while you are looking at the app.';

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
      return problem(id, 'Notifications are not set up', IN_APP_ONLY, 'ask');
    case 'denied':
      return problem(id, 'Notifications were declined', IN_APP_ONLY, 'ask');
    case 'deniedForGood': {
      const place = platform === 'web' ? "this site's settings in the browser" : 'system settings';
      return problem(
        id,
        'Notifications are blocked',
        `${IN_APP_ONLY} Allow them in ${place}.`,
        settings,
      );
    }
    case 'provisional':
      return problem(
        id,
        'Notifications arrive silently',
        'Choose immediate delivery, with sounds, in system settings.',
        settings,
      );
    case 'unsupported':
      return problem(id, 'This browser has no notifications', IN_APP_ONLY);
    case undefined:
      return problem(
        id,
        'Notifications could not be checked',
        'The system did not say whether they are allowed.',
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
      return problem(level, `${name} are switched off`, IN_APP_ONLY, fix);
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
        'The app cannot check Silent mode or Focus. Keep the ringer on, and allow Time Sensitive notifications.',
        'notificationSettings',
      );
}

/** Whether a notification that is allowed would also be seen and heard. */
export function soundChecks(status: PhoneStatus, platform: PhonePlatform): ReadinessCheck[] {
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
    note(
      'volume',
      'Check the volume yourself',
      'The app cannot tell how loud alarms are. Send a test and listen.',
    ),
  ].filter((check) => typeof check === 'object');
}
