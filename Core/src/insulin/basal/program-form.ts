import { nameSchema, parseInsulin, type FormOutcome } from '../../model';
import { programProblem, segmentProblem } from '../formula/basal-schedule';
import type { ProgramContents } from '../pump';

export interface ProgramForm {
  name: string;
  segments: { startMinute: number; rate: string }[];
}

/** `segment0`, `segment1` and so on name the rows of the table. */
export type ProgramField = 'name' | `segment${number}`;

const comparable = (name: string): string => name.normalize().toLowerCase().replace(/\s+/g, ' ');

export function readProgramForm(
  form: ProgramForm,
  maxBasalUph: number,
  takenNames: readonly string[] = [],
): FormOutcome<ProgramContents, ProgramField> {
  const errors: Partial<Record<ProgramField | 'form', string>> = {};
  const name = nameSchema.safeParse(form.name);
  if (!name.success) errors.name = name.error.issues[0]?.message;
  else if (takenNames.some((taken) => comparable(taken) === comparable(name.data))) {
    errors.name = 'Another program has this name. Choose a different one.';
  }

  const segments = form.segments.map(({ startMinute, rate }, index) => {
    const parsed = parseInsulin(rate);
    if (!parsed.ok) errors[`segment${index}`] = parsed.message;
    return { startMinute, rateUph: parsed.ok ? parsed.value : 0 };
  });
  segments.forEach((_, index) => {
    const problem = segmentProblem(segments, index, maxBasalUph);
    if (problem) errors[`segment${index}`] ??= problem;
  });
  if (segments.length === 0) errors.form = programProblem(segments, maxBasalUph);

  if (!name.success || Object.keys(errors).length > 0) return { ok: false, errors };
  return { ok: true, value: { name: name.data, segments } };
}
