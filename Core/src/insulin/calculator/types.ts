import type { FormOutcome, GlucoseUnit, Live, Outcome, TherapySettings } from '../../model';
import type { Calculated } from '../formula/printed';
import type { PumpRefusal, InsulinDose, RecentDose } from '../pump';
import type { GlucoseChoice, UsableReading } from './glucose-choice';

/** The calculator's fields, as typed. */
export interface BolusForm {
  carbs: string;
  /** Undefined while untouched: a fresh reading is then used. */
  glucose?: string;
  /** When `glucose` was typed, if that was before the review. */
  glucoseTypedBootMs?: number;
  /** Of the reading to use where sensor and finger test disagree. The lower, if absent. */
  readingKey?: string;
  /** The carb entry that already holds this meal. Without one, the carbs make a new entry. */
  mealId?: string;
}

export type BolusField = 'carbs' | 'glucose' | 'dose';

/** A warning or a caution is about the patient. An explanation is about the result. */
export const NOTICE_LEVELS = {
  lowGlucose: 'warning',
  fallingFast: 'warning',
  unconfirmedInsulin: 'warning',
  historyIncomplete: 'caution',
  doseAgeUnsure: 'caution',
  readingsDisagree: 'caution',
  readingNotUsed: 'caution',
  typedGlucoseCleared: 'caution',
  mealHadBolus: 'caution',
  overMaximum: 'explanation',
  offsetByActiveInsulin: 'explanation',
  noCorrection: 'explanation',
} as const;
export type BolusNoticeKind = keyof typeof NOTICE_LEVELS;

export interface BolusNotice {
  kind: BolusNoticeKind;
  message: string;
}

/** A carb entry, with the insulin that it has had (C13). */
export interface LoggedMeal {
  id: string;
  grams: number;
  ageMs: number;
  /** From all its boluses. If `unconfirmed`, the most that they may have given. */
  bolusU: number;
  unconfirmed: boolean;
  bolusCompleted: boolean;
}

/** Everything beside the form that a proposal depends on, at one moment. */
export interface DosingInputs {
  therapy: TherapySettings;
  unit: GlucoseUnit;
  /** Of the patch's day. */
  minuteOfDay: number;
  /** The entry that the form's carbs belong in, if there is one yet. */
  meal?: LoggedMeal;
  glucose: GlucoseChoice;
  doses: InsulinDose[];
  historyIncomplete: boolean;
  /** The patient has yet to say how long ago the last dose was (C4). */
  doseAgeUnsure: boolean;
}

export interface Proposal extends Calculated {
  /** Set when the glucose came from a reading and was not typed. */
  reading?: UsableReading;
  /** The finger test or sensor reading that disagrees with `reading`. */
  otherReading?: UsableReading;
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

/** What the bolus form shows at one moment. */
export interface DraftView {
  texts: Record<BolusField, string>;
  /** Absent while carbs or glucose cannot be read. */
  proposal?: Proposal;
  /** The reading that can be dosed from. It is not `used` once the patient has typed over it. */
  reading?: UsableReading & { used: boolean };
  /** What `followReading` can put in the glucose field in place of what is there. */
  offeredReadings: UsableReading[];
  notices: BolusNotice[];
  /** Until it is answered: was this dose really that long ago (C4)? */
  doseAgeQuestion?: RecentDose;
  /** Meals of the last 30 minutes, for `takeMeal`. */
  offeredMeals: LoggedMeal[];
  /** The form is for this meal, so other carbs correct its entry. */
  takenMeal?: LoggedMeal;
  /** The typed carbs equal this meal's. Nothing is saved until the patient says if it is the same. */
  sameMeal?: { meal: LoggedMeal; answer?: boolean };
  /** The form has given way to this confirmation. */
  confirming?: { review: Review; confirmation: 1 | 2 };
  /** What is wrong with the fields, or why no bolus can be sent. */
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
  followReading(key?: string): void;
  /** Fills in all the carbs of that meal, and keeps them in its entry. */
  takeMeal(id: string): void;
  /** Yes lets active insulin decay over that time. No leaves it counted as recent. */
  answerDoseAge(yes: boolean): void;
  /** No also lets go of a meal that was taken, and leaves the carbs as more food. */
  answerSameMeal(same: boolean): void;
  /** Goes on to the first confirmation. */
  review(): FormOutcome<Review, BolusField>;
  /**
   * The tap on that confirmation. Gives the bolus's id, or nothing if the second confirmation comes
   * next, however often the first is repeated. If the bolus is refused, the form comes back.
   */
  confirm(confirmation: 1 | 2): Promise<Outcome<string | undefined>>;
  /** Goes back from a confirmation to the form. */
  edit(): void;
  /** Saves the carbs and any typed glucose, with no insulin. Gives the entry's id, also to a second call. */
  saveCarbs(): FormOutcome<string, 'carbs' | 'glucose'>;
}

export interface Calculator {
  /** Why no bolus can be sent now, whatever its size. */
  block(): PumpRefusal | undefined;
  /** An empty form, or one for the meal of the failed bolus `retryOf`. */
  openDraft(retryOf?: string): BolusDraft;
  /** Whether "Try again" is offered for this bolus. */
  canRetry(bolusId: string): boolean;
  /** The newest meal of the last day. */
  lastMeal(): LoggedMeal | undefined;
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
