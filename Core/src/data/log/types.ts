import type { ExerciseEntry, FormOutcome, Injection, Outcome } from '../../model';

export interface CarbForm {
  grams: string;
  atMs: number;
}

export interface ExerciseForm {
  minutes: string;
  intensity: ExerciseEntry['intensity'];
  atMs: number;
}

/** Rapid-acting insulin given by pen or syringe. */
export interface InjectionForm {
  dose: string;
  atMs: number;
}

export type LogType = 'carb' | 'exercise' | 'injection';

/** Saving gives the entry's id. With an `id` it edits that entry. */
export interface Log {
  saveCarbs(form: CarbForm, id?: string): FormOutcome<string, keyof CarbForm>;
  saveExercise(form: ExerciseForm, id?: string): FormOutcome<string, keyof ExerciseForm>;
  /** What `saveInjection` would store, for the patient to confirm first. Saves nothing. */
  reviewInjection(form: InjectionForm, id?: string): FormOutcome<Injection, keyof InjectionForm>;
  /** It counts as active insulin from then on, and is never sent to the patch. */
  saveInjection(form: InjectionForm, id?: string): FormOutcome<string, keyof InjectionForm>;
  remove(type: LogType, id: string): Outcome;
}
