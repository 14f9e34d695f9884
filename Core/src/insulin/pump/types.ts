import type { LinkState } from '../../devices/link';
import type { BasalSegment, Bolus, Live, Outcome } from '../../model';
import type { PatchCondition } from '../../devices/patch';
import type { Advertisement } from '../../ports';

export interface BolusBlock {
  reason: 'noSettings' | 'noPatch' | 'patchNotActive' | 'commandOpen';
  message: string;
}

/** The patch bound to this phone, as last heard. */
export interface Patch {
  deviceId: string;
  serial: string;
  pairedAtMs: number;
  link: LinkState;
  lastHeardAtMs: number;
  condition: PatchCondition;
  /** Connected, and in condition `ok`. Only an active patch takes a bolus. */
  active: boolean;
  reservoirU?: number;
  expiresAtMs?: number;
}

/** Where a Cancel stands. `unanswered` means that delivery may be continuing. */
export type CancelState = 'asked' | 'unanswered';

export interface TrackedBolus {
  id: string;
  bolus: Bolus;
  /** Pending, running or unconfirmed on the present patch, so no other bolus can be sent. */
  open: boolean;
  cancel?: CancelState;
  /** The patient has closed its outcome, so Home no longer shows it. */
  dismissed: boolean;
}

export interface RunningProgram {
  programId: string;
  segments: BasalSegment[];
}

export interface RunningTempBasal {
  id: string;
  percent: number;
  endsAtMs: number;
  cancel?: CancelState;
}

/** The latest basal command, from its sending until the patient dismisses an outcome. */
export interface BasalCommand {
  kind: 'program' | 'tempBasal';
  /** `corrected`: shown as unconfirmed, then found to have been taken. */
  state: 'pending' | 'unconfirmed' | 'failed' | 'corrected';
  message: string;
}

export interface PumpState {
  patch?: Patch;
  /** The account's patch is bound to another phone, and must be replaced to dose from this one. */
  patchElsewhere?: { deviceId: string; serial: string };
  /** A removed patch that never answered its stop. No other pairs until it is off the body. */
  awaitingOffBody?: { serial: string };
  /** This phone's boluses of the last day or so, newest first. */
  boluses: TrackedBolus[];
  /** Only what the patch has acknowledged. */
  program?: RunningProgram;
  tempBasal?: RunningTempBasal;
  basalCommand?: BasalCommand;
}

export interface InsulinOnBoard {
  activeU: number;
  /** The most that boluses of unknown outcome could add to `activeU`. */
  unconfirmedU: number;
}

export interface Pump {
  readonly state: Live<PumpState>;
  insulinOnBoard(): InsulinOnBoard;
  pair(found: Advertisement): Promise<Outcome>;
  /** Sends a stop and forgets the patch. Also replaces a patch that is bound elsewhere. */
  removePatch(): Promise<Outcome<'stopped' | 'unanswered'>>;
  confirmOffBody(): Outcome;
  /** Connects and reads the status at once. */
  refresh(): void;
  /** Cancels the open bolus. Never held back, and safe to repeat. */
  cancelBolus(): void;
  dismissBolus(id: string): void;
}
