import type { ChannelState, NotificationPermission } from '../../ports';
import type { AlarmLevel } from '../../model';
import { note, ok, problem, type Checks } from './check';
import type { PhonePlatform, PhoneStatus, ReadinessCheck } from './types';

const IN_APP_ONLY = 'Alarms cannot show outside the app';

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
        'If the app is not awake, Silent mode or a Focus can silence warnings.',
        'notificationSettings',
      )
    : note(
        id,
        'Some alarms need the ringer',
        'The siren plays in Silent mode. If the app is stopped or hears no device, only a notification can sound.',
      );
}

function deliveryChecks({ timeSensitive, scheduledSummary }: PhoneStatus): Checks {
  const fix = 'notificationSettings';
  const id = 'timeSensitive';
  const name = 'Time Sensitive notifications';
  const immediate = 'Choose Immediate Delivery for this app.';
  return [
    timeSensitive === true && ok(id, `${name} are on`, 'Allow them in every Focus too.'),
    timeSensitive === false &&
      problem(id, `${name} are off`, 'A Focus can hold an alarm back. Turn them on.', fix),
    scheduledSummary &&
      (timeSensitive
        ? note('summary', 'This app is in the Scheduled Summary', immediate, fix)
        : problem('summary', 'The Scheduled Summary holds alarms back', immediate, fix)),
  ];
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
    ...deliveryChecks(status),
    platform === 'ios' && muteSwitchCheck(criticalAllowed),
    channels && channelCheck('caution', channels.caution),
  ];
}
