import type { Calculation, FormOutcome, Live, Moment, Outcome, Trend } from '../../model';
import type { BolusBlock, RecentDose } from '../pump';

/** The calculator's fields, as typed. */
export interface BolusForm {
  carbs: string;
  /** Undefined while untouched: a fresh reading is then used. */
  glucose?: string;
  /** When `glucose` was typed, if that was before the review. */
  glucoseTypedAt?: Moment;
  /** The unfinished bolus whose meal this is, so that its carbs are not logged twice. */
  retryOf?: string;
}

export type BolusField = 'carbs' | 'glucose' | 'dose';

export type BolusNoticeKind =
  | 'lowGlucose'
  | 'fallingFast'
  | 'unconfirmedInsulin'
  | 'historyIncomplete'
  | 'doseAgeUnsure'
  | 'readingNotUsed'
  | 'typedGlucoseCleared'
  | 'overMaximum'
  | 'offsetByActiveInsulin'
  | 'noCorrection';

export interface BolusNotice {
  kind: BolusNoticeKind;
  message: string;
}

export interface Proposal {
  carbsG?: number;
  glucoseMgdl?: number;
  /** Set when the glucose came from a reading and was not typed. */
  glucoseAgeMs?: number;
  /** That reading's arrow, if it has one. */
  glucoseTrend?: Trend;
  calculation: Calculation;
  suggestedU: number;
  /** What the dose field starts with. Absent when the patient must type the dose. */
  prefillU?: number;
  /** The most serious first. */
  notices: BolusNotice[];
}

/** One confirmation. It can be sent once. */
export interface Review {
  readonly proposal: Proposal;
  readonly doseU: number;
  /** Why it must be confirmed twice, a line each. Empty when once is enough. */
  readonly secondConfirmation: string[];
}

/** The same carbs were typed for a bolus that did not finish, a short while ago (C13). */
export interface SameMealQuestion {
  carbsG: number;
  ageMs: number;
  answer?: boolean;
}

/** What the bolus form shows at one moment. */
export interface DraftView {
  texts: Record<BolusField, string>;
  /** Absent while carbs or glucose cannot be read. */
  proposal?: Proposal;
  /** The reading that can be dosed from. It is not `used` once the patient has typed over it. */
  reading?: { text: string; ageMs: number; trend?: Trend; used: boolean };
  notices: BolusNotice[];
  /** Until it is answered: was this dose really that long ago (C4)? */
  doseAgeQuestion?: RecentDose;
  sameMeal?: SameMealQuestion;
  /** What `review` would refuse now. */
  errors: Partial<Record<BolusField | 'form', string>>;
  /** The dose was typed, so it no longer follows the suggestion. */
  doseTyped: boolean;
  /** Leaving the form would lose something that was typed. */
  edited: boolean;
}

/** One visit to the bolus form. */
export interface BolusDraft {
  /** Changes with every intent below. The view also changes with time, glucose and the pump. */
  readonly state: Live<unknown>;
  view(): DraftView;
  type(field: BolusField, text: string): void;
  /** Drops a typed dose, so that the dose follows the suggestion again. */
  followSuggestion(): void;
  /** Drops a typed glucose, so that the field follows the readings again. */
  followReading(): void;
  /** Yes lets active insulin decay over that time. No leaves it counted as recent. */
  answerDoseAge(yes: boolean): void;
  answerSameMeal(same: boolean): void;
  review(): FormOutcome<Review, BolusField>;
  /** Saves the carbs and gives no insulin. Gives the entry's id, also to a second call. */
  saveCarbs(): FormOutcome<string, 'carbs'>;
}

export interface Calculator {
  /** Why no bolus can be sent now, whatever its size. */
  block(): BolusBlock | undefined;
  /** An empty form, or one filled in from the failed bolus `retryOf`. */
  openDraft(retryOf?: string): BolusDraft;
  /** Whether "Try again" is offered for this bolus. */
  canRetry(bolusId: string): boolean;
  propose(form: BolusForm): FormOutcome<Proposal, 'carbs' | 'glucose'>;
  review(form: BolusForm, dose: string): FormOutcome<Review, BolusField>;
  /**
   * Checks everything again, saves the bolus and transmits it once. Gives the bolus's id, also to
   * a second call with the same review, which sends nothing. After a refusal, go back to the form.
   * Refused while the screen lock is in use.
   */
  send(review: Review, confirmations: 1 | 2): Outcome<string>;
  /** Asks for the screen lock, where it is in use, and then does what `send` does (D14). */
  unlockAndSend(review: Review, confirmations: 1 | 2): Promise<Outcome<string>>;
}
