import type { AlarmLevel } from '../model';

export interface Notice {
  /** Showing or booking the same key again replaces the earlier notification. */
  key: string;
  level: AlarmLevel;
  title: string;
  body: string;
  /** Updates the text without sound or vibration. */
  silent?: boolean;
  /** What it is about: an alarm's code, or a name such as `missed`. */
  code?: string;
  /** The alarm that a tap opens. */
  alarmId?: string;
}

export type NotificationPermission =
  'notAsked' | 'granted' | 'provisional' | 'denied' | 'deniedForGood' | 'unsupported';

export type ChannelState = 'ok' | 'lowered' | 'blocked';

/** What the operating system says about alarms. A fact that the platform cannot tell is absent. */
export interface NotifierStatus {
  permission: NotificationPermission;
  soundAllowed?: boolean;
  channels?: Record<AlarmLevel, ChannelState>;
  /** True when Do Not Disturb is on and would hold a warning back. */
  doNotDisturb?: boolean;
  batteryRestricted?: boolean;
  /** False when the service that keeps the app running in the background did not start. */
  backgroundRunning?: boolean;
}

/** The operating system's notifications. Calls reject when the system refuses. */
export interface Notifier {
  show(notification: Notice): Promise<void>;
  /** Has the system show the notification after `inMs`, even if the app is dead by then. */
  book(notification: Notice, inMs: number): Promise<void>;
  /**
   * As `book`, and again every `everyMs`. Only a system that can stop the app for good and drop
   * single bookings offers it, as Android does at a restart.
   */
  bookRepeating?(notification: Notice, everyMs: number): Promise<void>;
  /** Withdraws the booking under this key. */
  unbook(key: string): Promise<void>;
  /** Takes a shown notification away. */
  dismiss(key: string): Promise<void>;
  status(): Promise<NotifierStatus>;
  requestPermission(): Promise<void>;
}
