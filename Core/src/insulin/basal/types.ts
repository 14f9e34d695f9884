import type { BasalProgram, FormOutcome, Outcome } from '../../model';
import type { TempBasalRequest } from '../formula/basal-schedule';

export type ProgramContents = Omit<BasalProgram, 'active'>;

export interface ProgramForm {
  name: string;
  segments: { startMinute: number; rate: string }[];
}

/** `segment0`, `segment1` and so on name the rows of the table. */
export type ProgramField = 'name' | `segment${number}`;

/** On a refusal: the command did leave the phone, and the pump's state tells how it ends. */
interface Sent {
  sent?: boolean;
}

export type BasalOutcome = Outcome & Sent;

export interface ListedProgram extends BasalProgram {
  id: string;
  /** It runs on a patch that another phone controls, so this phone cannot edit it (B3). */
  elsewhere?: true;
  /** What was saved on this phone, and then overtaken by another phone's version. */
  lostEdit?: ProgramContents;
}

/**
 * Commands resolve once the patch has answered or 10 s have passed. What is in force, and any
 * command whose outcome is unknown, is in the pump's state. A command that can raise basal asks
 * for the screen lock first (D14).
 */
export interface Basal {
  /** By name. `active` is true of the one that the account's patch runs. */
  programs(): ListedProgram[];
  /** The rate in force, temp basal included. Undefined when no basal is running. */
  rateNowUph(): number | undefined;
  /** The program that the form describes, or what is wrong with it. Saves nothing. */
  checkProgram(form: ProgramForm, id?: string): FormOutcome<ProgramContents, ProgramField>;
  /** Gives the program's id. An edit of the running program stands only once the patch takes it. */
  saveProgram(form: ProgramForm, id?: string): Promise<FormOutcome<string, ProgramField> & Sent>;
  deleteProgram(id: string): Outcome;
  dismissLostEdit(id: string): void;
  activate(id: string): Promise<BasalOutcome>;
  /** Activates the pump state's `lastProgram`, for a new patch (B6). */
  resumeLastProgram(): Promise<BasalOutcome>;
  /** The lowest and highest rate that would result, or why it is refused. */
  previewTemp(request: TempBasalRequest): Outcome<{ minUph: number; maxUph: number }>;
  startTemp(request: TempBasalRequest): Promise<BasalOutcome>;
  /** Cancelling the temp basal would give more insulin, so the patient is asked first (B6). */
  cancelRaisesBasal(): boolean;
  /** Resolves once the cancel is on its way. Refused only at the screen lock. */
  cancelTemp(): Promise<Outcome>;
  /** The patch's time of day in minutes, when it differs from the phone's. */
  patchTimeIfDifferent(): number | undefined;
  adoptPhoneTime(): Promise<BasalOutcome>;
  dismissCommand(): void;
}
