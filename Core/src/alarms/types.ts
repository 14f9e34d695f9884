import type { Alarm, AlarmLevel, Live, Outcome, Trend } from '../model';
import type { ChannelLink } from '../ports';

/** One row of the Alerts list: an alarm, or a run of glucose warnings. */
export interface Alert {
  id: string;
  /** The newest alarm of the run. Its `userId` is the patient's. */
  alarm: Alarm;
  alarmIds: string[];
  firstRaisedAt: string;
  /** In the reader's own unit, and with no clock time. */
  title: string;
  body: string;
  /** Its condition still holds, as far as this phone knows. */
  active: boolean;
  /** Why it is not active: "Ended. 0 of 2.00 U was given.", or "No reading for over an hour." */
  ending?: string;
  /** This reader has acknowledged it or marked it seen, and it has not called back since. */
  answered: boolean;
  /** The latest reading that belongs to a glucose alert. `trend` is absent when there is no arrow. */
  glucose?: { valueMgdl: number; trend?: Trend };
  /** The patient's one next step, while it is active. */
  nextStep?: 'logCarbs' | 'replacePatch' | 'pairPatch' | 'startBasal';
  /** The patient's latest acknowledgement in the run. */
  acknowledgedAt?: string;
  /** For a caregiver: whose alarm it is. */
  patientName?: string;
  /** For a patient with a caregiver: how far it has travelled, and who has or has seen it. */
  relay?: { stage: 'waiting' | 'sent' | 'reached' | 'seen'; names: string[] };
}

export type ExtremeSide = 'low' | 'high';

export interface StopUseNotice {
  patientId: string;
  side: ExtremeSide;
  raisedAt: string;
  title: string;
  body: string;
  /** Glucose is back within 70–250, so the title alone is shown, as one line. */
  brief: boolean;
  /** What the patient may be offered: Cancel for the open bolus, and a 0% temp basal. */
  offers: { cancelBolus: boolean; stopBasal: boolean };
}

/** A patient whose patch is blocked, empty, expired, missing or without a program (A12). */
export interface NoInsulin {
  patientId: string;
  since: string;
  /** Set while the patient's "I'm using injections" lasts. */
  injectionsUntil?: string;
}

export const INJECTION_HOURS = [4, 12, 24] as const;
export type InjectionHours = (typeof INJECTION_HOURS)[number];

export interface AlertsState {
  /** Newest first. */
  alerts: Alert[];
  /** Those that still hold, answered or not, the most urgent first. */
  active: Alert[];
  unanswered: number;
  /** The warning that takes over the screen, with sound, until it is answered. */
  takeover?: Alert;
  /** The caution that shows on every screen until one tap answers it (A13). */
  banner?: Alert;
  /** Unanswered alerts that had ended before they reached this phone, the most urgent first. */
  missed: Alert[];
  /** A new object each time anything sounds, so that the app can sound it without a notification. */
  lastSound?: { level: AlarmLevel };
  /** At most one for each patient. */
  stopUse: StopUseNotice[];
  /** At most one for each patient. */
  noInsulin: NoInsulin[];
  link: ChannelLink;
}

export interface Alerts {
  readonly state: Live<AlertsState>;
  /** A patient's acknowledgement or a caregiver's "seen". It silences this phone, offline too. */
  answer(alertId: string): void;
  /** Answers everything in `missed`. */
  answerMissed(): void;
  /** The patient's "I'm using injections". It answers the no-insulin warning for that long. */
  usingInjections(hours: InjectionHours): void;
  /** Sends a test warning down the path that a real one takes. */
  test(): Promise<Outcome>;
  /** Books every notification afresh, as is needed after a permission changes. */
  rebook(): void;
}
