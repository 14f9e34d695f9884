import type { ExerciseEntry, FormOutcome, Outcome } from '../../model';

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
