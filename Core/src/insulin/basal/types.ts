import type { BasalProgram, FormOutcome, Outcome } from '../../model';
import type { TempBasalRequest } from '../formula/basal-schedule';

export interface ProgramForm {
  name: string;
  segments: { startMinute: number; rate: string }[];
}

/** `segment0`, `segment1` and so on name the rows of the table. */
export type ProgramField = 'name' | `segment${number}`;

/**
 * Commands resolve once the patch has answered or 10 s have passed. What is in force, and any
 * command whose outcome is unknown, is in the pump's state.
 */
export interface Basal {
  /** By name. `active` is true of the one that the patch runs. */
  programs(): (BasalProgram & { id: string })[];
  /** The rate in force, temp basal included. Undefined when no basal is running. */
  rateNowUph(): number | undefined;
  /** Gives the program's id. An edit of the running program stands only once the patch takes it. */
  saveProgram(form: ProgramForm, id?: string): Promise<FormOutcome<string, ProgramField>>;
  deleteProgram(id: string): Outcome;
  activate(id: string): Promise<Outcome>;
  /** The lowest and highest rate that would result, or why it is refused. */
  previewTemp(request: TempBasalRequest): Outcome<{ minUph: number; maxUph: number }>;
  startTemp(request: TempBasalRequest): Promise<Outcome>;
  cancelTemp(): void;
  /** The patch's time of day in minutes, when it differs from the phone's. */
  patchTimeIfDifferent(): number | undefined;
  adoptPhoneTime(): Promise<Outcome>;
  dismissCommand(): void;
}
