import type { Alarm, Live, Outcome } from '../model';
import type { ChannelLink } from '../ports';

/** One line of the Alerts list: an alarm, or a run of glucose warnings. */
export interface Alert {
  id: string;
  /** The newest alarm of the run. */
  alarm: Alarm;
  alarmIds: string[];
  firstRaisedAt: string;
  /** In the reader's own unit. */
  title: string;
  body: string;
  /** Its condition still holds. */
  active: boolean;
  /** This reader has acknowledged it or marked it seen. */
  answered: boolean;
  /** For a caregiver: whose alarm it is. */
  patientName?: string;
  /** For a patient: how far it has travelled, and the caregivers who have or have seen it. */
  relay?: { stage: 'waiting' | 'sent' | 'reached' | 'seen'; names: string[] };
}

export type ExtremeSide = 'low' | 'high';

export interface StopUseNotice {
  side: ExtremeSide;
  raisedAt: string;
  title: string;
  body: string;
}

export interface AlertsState {
  /** Newest first. */
  alerts: Alert[];
  unanswered: number;
  /** The warning that takes over the screen, with sound, until it is answered. */
  takeover?: Alert;
  /** The patient's only. */
  stopUse: StopUseNotice[];
  link: ChannelLink;
}

export interface Alerts {
  readonly state: Live<AlertsState>;
  /** A patient's acknowledgement or a caregiver's "seen". It silences this phone, offline too. */
  answer(alertId: string): void;
  /** Sends a test warning down the path that a real one takes. */
  test(): Promise<Outcome>;
  /** Books every notice afresh, as is needed after a permission changes. */
  rebook(): void;
}
