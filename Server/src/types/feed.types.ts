import type { Claim, PhoneReport, Status } from '@companion/core';

/** A status, and when it arrived. */
export interface Published {
  status: Status;
  atMs: number;
}

/** What the server notes of a patient's uploads. It is saved together with their records. */
export interface FeedState {
  /** A real device has been paired (S9). */
  real?: true;
  /** The newest alarm of each code and patch, unless it has ended. */
  holding?: { id: string; code: string; deviceId?: string; sinceMs: number }[];
  claim?: Claim;
  /** The dosing phone's sign-in. It is unknown while only other phones have repeated the claim. */
  dosingSignInId?: string;
  statusOrder?: PhoneReport['order'];
  /** The kind of the last status, if a silence after it is an alarm. */
  devices?: 'real' | 'simulated';
  /** What the watchdog has raised since the dosing phone was last heard. */
  silenceAlarmIds?: string[];
}
