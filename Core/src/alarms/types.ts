import type { Alarm, Live, Outcome, Trend } from '../model';
import type { ChannelLink } from '../ports';

// A name that ends in `BootMs` is a moment on this phone's boot clock, good for this run of the app.

/** A person's latest answer to an alert. */
export interface AlertAnswer {
  /** Absent for the reader's own. */
  name?: string;
  byPatient: boolean;
  atBootMs: number;
}

/** One alarm, as this reader is shown it. It is published again whenever its words would change. */
export interface Alert {
  /** Unique among all of a caregiver's patients. */
  id: string;
  /** Its `userId` is the patient's. */
  alarm: Alarm;
  /** In the reader's own unit, and with no clock time. */
  title: string;
  body: string;
  /** Its condition is known to hold, and no warning stands in its place. */
  active: boolean;
  /** Why it is not active: "Ended. 0 of 2.00 U was given.", or "No reading for over an hour." */
  ending?: string;
  /** This reader has answered it, and it has not called back since. */
  answered: boolean;
  raisedBootMs: number;
  /** When delivery stopped, or when the silence began. */
  sinceBootMs?: number;
  endedBootMs?: number;
  /** The latest reading of a glucose alert that has not ended. Only a current one has an arrow. */
  glucose?: { valueMgdl: number; trend?: Trend; isCurrent: boolean; atBootMs: number };
  /** The patient's first. */
  answers: AlertAnswer[];
  /** The patient's one next step, while it is active. */
  nextStep?: 'logCarbs' | 'replacePatch' | 'pairPatch' | 'startBasal';
  /** For a caregiver: whose alarm it is. */
  patientName?: string;
  /** For a patient with a caregiver: how far it has travelled, and who has or has seen it. */
  relay?: { stage: 'waiting' | 'sent' | 'reached' | 'seen'; names: string[] };
}

export type ExtremeSide = 'low' | 'high';

export interface StopUseNotice {
  patientId: string;
  side: ExtremeSide;
  /** With the side, it tells one notice from the next. */
  raisedAt: string;
  raisedBootMs: number;
  title: string;
  body: string;
  /** Glucose is back, or not known. It then leaves Home, offers nothing, and can be dismissed. */
  isPast: boolean;
  /** What the patient may be offered: Cancel for the open bolus, and a 0% temp basal. */
  offers: { cancelBolus: boolean; stopBasal: boolean };
}

export const INJECTION_HOURS = [4, 12, 24] as const;
export type InjectionHours = (typeof INJECTION_HOURS)[number];

export const PAUSE_HOURS = [1, 4, 12] as const;
export type PauseHours = (typeof PAUSE_HOURS)[number];

export interface AlertsState {
  /** Newest first. */
  alerts: Alert[];
  /** Those that still hold, answered or not, the most urgent first. */
  active: Alert[];
  unanswered: number;
  /** The warning that takes over the screen, with the siren, until it is answered or ends. */
  takeover?: Alert;
  /** The caution that shows on every screen until one tap answers it (A13). */
  banner?: Alert;
  /** Alerts that ended unanswered, the most urgent first. */
  missed: Alert[];
  /** At most one for each patient and side, those that are not past first. */
  stopUse: StopUseNotice[];
  /** This caregiver's own pauses that are running (A14). */
  pauses: { patientId: string; endBootMs: number }[];
  link: ChannelLink;
}

export interface Alerts {
  readonly state: Live<AlertsState>;
  /** A patient's acknowledgement or a caregiver's "seen". It silences this phone, offline too. */
  answer(alertId: string): void;
  /** Answers everything in `missed`. */
  answerMissed(): void;
  /** Takes a notice that is past off this phone. */
  dismissStopUse(notice: Pick<StopUseNotice, 'patientId' | 'raisedAt'>): void;
  /** The patient's "I'm using injections". It answers the no-insulin warning for that long. */
  usingInjections(hours: InjectionHours): void;
  injectionsLeftMs(): number | undefined;
  /** A caregiver's pause of one patient's alarms. A very low still sounds. */
  pause(patientId: string, hours: PauseHours): void;
  resume(patientId: string): void;
  /** Sends a test warning down the path that a real one takes. */
  test(): Promise<Outcome>;
  /** Books every notification afresh, as is needed after a permission changes. */
  rebook(): void;
}
