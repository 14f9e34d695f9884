import type { GlucoseDevice } from '../../devices/glucose';
import type { ChannelLink, NotifierStatus, RadioState } from '../../ports';
import type { Role } from '../../model';

export type PhonePlatform = 'android' | 'ios' | 'web';

export interface PhoneStatus extends NotifierStatus {
  /** Whether iOS lets warnings pass the mute switch. Absent unless the build may ask for that. */
  criticalAllowed?: boolean;
  /** From 0 to 1: Android's alarm volume, or an iPhone's media volume. */
  volume?: number;
  /** An iPhone's sound is going somewhere other than its own speaker. */
  headphones?: boolean;
  /** The system would not play the app's latest siren or chime. */
  soundRefused?: boolean;
  /** Android's "Alarms & reminders". */
  exactAlarms?: boolean;
}

export interface ReadinessInput {
  /** Absent when the system would not say. */
  status: PhoneStatus | undefined;
  role: Role;
  platform: PhonePlatform;
  /** `connecting` is the first moments of `down`, as at each start. */
  link: ChannelLink | 'connecting';
  /** A patient has caregivers, or a caregiver has patients, so the link carries alarms. */
  sharing: boolean;
  /** The server says that none of a patient's caregivers would be alerted now. */
  nobodyReachable?: boolean;
  /** Absent for a caregiver. */
  devices?: { radio: RadioState; sensor?: Pick<GlucoseDevice, 'link' | 'fault'> };
}

export type ReadinessFix =
  | 'ask'
  | 'notificationSettings'
  | 'warningSettings'
  | 'cautionSettings'
  | 'appSettings'
  | 'bluetoothSettings'
  | 'locationSettings'
  | 'batterySettings'
  | 'exactAlarmSettings'
  | 'soundSettings'
  | 'restartBackground'
  | 'pairSensor'
  | 'watchScreen';

export interface ReadinessCheck {
  id: string;
  /** `note` is a limit of the platform, or a setting that the app cannot read. */
  state: 'ok' | 'problem' | 'note';
  /** Short enough for the banner. */
  title: string;
  detail: string;
  fix?: ReadinessFix;
}

export interface Readiness {
  /** Problems first, the gravest leading. */
  checks: ReadinessCheck[];
  /** What the standing banner names. Bluetooth and the sensor have their own places on Home. */
  banner?: ReadinessCheck;
  /** A warning that came while the app is put away would be heard, as far as the app can tell. */
  soundsInBackground: boolean;
}
