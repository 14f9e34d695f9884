import type { Calculation, FormOutcome, Outcome } from '../../model';
import type { BolusBlock } from '../pump';

/** The calculator's fields, as typed. */
export interface BolusForm {
  carbs: string;
  /** Undefined while untouched: a fresh reading is then used, at its exact value. */
  glucose?: string;
  /** The failed bolus that this one tries again, so that its carbs are not logged twice. */
  retryOf?: string;
}

export type BolusNoticeKind =
  'noCorrection' | 'lowGlucose' | 'overMaximum' | 'unconfirmedInsulin' | 'historyIncomplete';

export interface BolusNotice {
  kind: BolusNoticeKind;
  message: string;
}

export interface Proposal {
  carbsG?: number;
  glucoseMgdl?: number;
  /** Set when the glucose came from a reading and was not typed. */
  glucoseAgeMs?: number;
  calculation: Calculation;
  suggestedU: number;
  /** What the dose field starts with. Absent when the patient must type the dose. */
  prefillU?: number;
  notices: BolusNotice[];
}

/** One confirmation. It can be sent once. */
export interface Review {
  readonly proposal: Proposal;
  readonly doseU: number;
  /** Why it must be confirmed twice, a line each. Empty when once is enough. */
  readonly secondConfirmation: string[];
}

export interface Calculator {
  /** Why no bolus can be sent now, whatever its size. */
  block(): BolusBlock | undefined;
  propose(form: BolusForm): FormOutcome<Proposal, 'carbs' | 'glucose'>;
  review(form: BolusForm, dose: string): FormOutcome<Review, 'carbs' | 'glucose' | 'dose'>;
  /**
   * Checks everything again, saves the bolus and transmits it once. Gives the bolus's id, also to
   * a second call with the same review, which sends nothing. After a refusal, go back to the form.
   */
  send(review: Review, confirmations: 1 | 2): Outcome<string>;
}
