import type { DosingPhoneCore, RealAccount, RecordStore } from '../../data';
import type { LinkState } from '../../devices/link';
import type { MakeKeyPair, PatchDriver } from '../../devices/patch';
import type {
  Ages,
  Bolus,
  Clock,
  Live,
  Outcome,
  Random,
  Stamp,
  Status,
  TherapySettings,
} from '../../model';
import type { Advertisement, Radio } from '../../ports';
import type { Dose } from '../formula/suggest';
import type { Countdown } from './countdown';
import type { PumpOutcome } from './refusals';
import type { BoundPatch, OwnBolus, Program, SavedState } from './saved-state';

// Stamps and countdowns say how long. Dates, named `...AtMs`, are only labels (T3).

export interface PumpOptions {
  clock: Clock;
  ages: Ages;
  random: Random;
  radio: Radio;
  records: RecordStore;
  realAccount: RealAccount;
  dosingPhone: Pick<DosingPhoneCore, 'state' | 'noteOtherPatchRemoved'>;
  therapy: () => TherapySettings | undefined;
  /** A new phone is still fetching the account's history. */
  isRestoring: () => boolean;
  makeKeyPair?: MakeKeyPair;
  /** The radio is the simulator, so no real patch can be paired here. */
  simulator?: boolean;
}

/** What the pump's rules read. They change `saved` only inside the store's `update`. */
export interface PumpData extends PumpOptions {
  readonly saved: SavedState;
  driver?: PatchDriver;
}

interface WornPatch extends Pick<BoundPatch, 'deviceId' | 'serial' | 'heard' | 'lastHeardAtMs'> {
  expiry?: Countdown;
}

/** The patch bound to this phone, as last heard. */
export interface Patch extends WornPatch, Pick<BoundPatch, 'condition'> {
  link: LinkState;
  /** Connected, and in condition `ok`. Only an active patch takes a bolus. */
  active: boolean;
  reservoirU?: number;
  /** From pairing to expiry. */
  lifeMs?: number;
  expiresAtMs?: number;
}

/** A patch that this phone cannot reach, as its synced record describes it. */
export interface PatchElsewhere extends WornPatch {
  /** It was this phone's patch, and its key could not be read back (D13). */
  keyLost: boolean;
}

export interface TrackedBolus extends Omit<OwnBolus, 'details' | 'age'> {
  /** Its record, whose `state`, `failure` and `unconfirmed` follow from `status`. */
  bolus: Bolus;
  /** Pending, unconfirmed or delivering, so no other bolus can be sent. */
  open: boolean;
  /** While it is delivering, as of the patch's last report. */
  timeLeftMs?: number;
  /** Its end or, if the patch has not reported one, its confirmation. */
  at: Stamp;
  /** The part that is known not to have been given. */
  notGivenU: number;
  /** Open, or ended in any way but a plain delivery and not yet dismissed. */
  needsAttention: boolean;
}

export type RunningProgram = Pick<Program, 'programId' | 'name' | 'segments'>;

/** The latest basal command, from its sending until the patient dismisses an outcome. */
export interface BasalCommand {
  kind: 'program' | 'tempBasal';
  /** `corrected`: shown as unconfirmed, then found to have been accepted. */
  state: 'pending' | 'unconfirmed' | 'failed' | 'corrected';
  message: string;
}

/** No basal runs, and not by choice (A12). It lasts across removing and pairing a patch. */
export interface BasalStopped {
  since: Stamp;
  /** The date of `since`, which stays the same while it lasts. */
  sinceMs: number;
  /** The patch has not said so, and may still be delivering (D6, D13). */
  unconfirmed: boolean;
  cause: 'occluded' | 'empty' | 'expired' | 'noProgram' | 'noPatch';
  simulated: boolean;
}

export interface PumpState {
  patch?: Patch;
  /** The account's patch is not bound to this phone, and must be replaced to dose from here. */
  patchElsewhere?: PatchElsewhere;
  /** Another phone has replaced `patch`. It blocks nothing, and ends when `patch` is removed. */
  replacedElsewhere?: { serial: string };
  /** A removed patch that never answered its stop. No other pairs until it is off the body. */
  awaitingOffBody?: { serial: string };
  noInsulin?: BasalStopped;
  /** This phone's boluses of the last day or so, newest first. */
  boluses: TrackedBolus[];
  /** Only what the patch has acknowledged. */
  program?: RunningProgram;
  tempBasal?: BoundPatch['temp'] & { id: string; end: Countdown; endsAtMs: number };
  basalCommand?: BasalCommand;
  /** While no program runs: the one that ran last, to offer to a new patch (B6). */
  lastProgram?: { id: string };
  /** A temp basal that ended with its patch, until it would have run out or is dismissed (B6). */
  tempBasalNotCarried?: SavedState['tempBasalNotCarried'];
}

/** Insulin that may still be acting, at its least age unless the patient has confirmed more (T2). */
export interface InsulinDose extends Dose {
  /** Of its record. A bolus of unknown outcome gives two doses with one id (D3, D6). */
  id: string;
}

/** A bolus or an injection as the patient remembers it. Its age is the most, and not for dosing. */
export type RecentDose = NonNullable<Status['lastDose']>;

export interface InsulinOnBoard {
  /** From boluses and injections. */
  activeU: number;
  /** The most that boluses of unknown outcome could add to `activeU`. */
  unconfirmedU: number;
}

export interface Pump {
  /** Also published when a dose from another phone or an injection changes. */
  readonly state: Live<PumpState>;
  insulinOnBoard(): InsulinOnBoard;
  /** The newest dose of the last day or so, from any phone. */
  lastDose(): RecentDose | undefined;
  pair(found: Advertisement): Promise<Outcome>;
  /** Sends a stop and forgets the patch. Also replaces a patch that is bound elsewhere. */
  removePatch(): Promise<PumpOutcome<'stopped' | 'unanswered'>>;
  confirmOffBody(): Outcome;
  /** Connects and reads the status at once. */
  refresh(): void;
  /** Cancels the open bolus. Never held back, and safe to repeat. */
  cancelBolus(): void;
  dismissBolus(id: string): void;
}
