import type { LinkState } from '../../devices/link';
import type { ChannelLink, NotifierStatus, RadioState } from '../../ports';
import type { Role } from '../../model';

export type PhonePlatform = 'android' | 'ios' | 'web';

type AppPlace = 'inFront' | 'inBackground';

export interface PhoneStatus extends NotifierStatus {
  /** Whether iOS lets warnings pass the mute switch. Absent unless the build may ask for that. */
  criticalAllowed?: boolean;
  /** From 0 to 1: Android's alarm volume, or an iPhone's media volume. */
  volume?: number;
  /** An iPhone's sound is going somewhere other than its own speaker. */
  headphones?: boolean;
  /** The system would not play a siren or a chime, and this is where the app was. */
  soundRefused?: AppPlace;
  /** iOS lets the app's notifications pass a Focus and the Scheduled Summary. */
  timeSensitive?: boolean;
  /** The app is in an iPhone's Scheduled Summary. */
  scheduledSummary?: boolean;
  /** Android's "Alarms & reminders". */
  exactAlarms?: boolean;
}

export interface DeviceContact {
  link: LinkState;
  /** Since a sensor's last reading, or a patch's last report. */
  silentMs: number;
  fault?: string;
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
  /** Absent for a caregiver, and `elsewhere` for a viewer. */
  devices?: { radio: RadioState; sensor?: DeviceContact; patch?: DeviceContact } | 'elsewhere';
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

export interface Finding {
  /** `note` is a limit of the platform, or a setting that the app cannot read. */
  state: 'ok' | 'problem' | 'note';
  /** Short enough for the banner. */
  title: string;
  detail: string;
  fix?: ReadinessFix;
}

type ReadinessCheck = Finding & { id: string };

export interface Readiness {
  /** The gravest leads. */
  checks: ReadinessCheck[];
  /** What the standing banner names. Bluetooth and the devices have their own places on Home. */
  banner?: ReadinessCheck;
  /** Whether a warning would be heard, as far as the app can tell. */
  isHeard: Record<AppPlace, boolean>;
}
