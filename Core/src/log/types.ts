import type { FormOutcome, Outcome } from '../live';
import type { ExerciseEntry } from '../records';

export interface CarbForm {
  grams: string;
  atMs: number;
}

export interface ExerciseForm {
  minutes: string;
  intensity: ExerciseEntry['intensity'];
  atMs: number;
}

/** Saving gives the entry's id. With an `id` it edits that entry. */
export interface Log {
  saveCarbs(form: CarbForm, id?: string): FormOutcome<string, keyof CarbForm>;
  saveExercise(form: ExerciseForm, id?: string): FormOutcome<string, keyof ExerciseForm>;
  remove(type: 'carb' | 'exercise', id: string): Outcome;
}
