import * as z from 'zod';
import { idSchema } from '../records';
import { patientSummarySchema, type PatientSummary } from './care';

/** What differs between two summaries of one patient, so that a reading does not resend the rest. */
export const summaryChangeSchema = z.object({
  id: idSchema,
  /** Each field that changed. `null` removes it. */
  fields: z.record(z.string(), z.unknown()),
  /** `recentGlucose` keeps its points from this time on, and the ones in `fields` follow them. */
  keepGlucoseFrom: z.string().optional(),
});
export type SummaryChange = z.infer<typeof summaryChangeSchema>;

type Points = NonNullable<PatientSummary['recentGlucose']>;

const differs = (a: unknown, b: unknown): boolean => JSON.stringify(a) !== JSON.stringify(b);

const pointsFrom = (points: Points = [], from: string): Points =>
  points.filter(({ at }) => at >= from);

/** Undefined if nothing differs. */
export function summaryChange(
  before: PatientSummary,
  after: PatientSummary,
): SummaryChange | undefined {
  const names = Object.keys({ ...before, ...after }) as (keyof PatientSummary)[];
  const changed = names.filter((name) => differs(before[name], after[name]));
  if (changed.length === 0) return undefined;
  const fields = Object.fromEntries(changed.map((name) => [name, after[name] ?? null]));

  const points = after.recentGlucose ?? [];
  const from = changed.includes('recentGlucose') ? points[0]?.at : undefined;
  const kept = from === undefined ? [] : pointsFrom(before.recentGlucose, from);
  if (kept.length === 0 || differs(kept, points.slice(0, kept.length))) {
    return { id: after.id, fields };
  }
  const recentGlucose = points.slice(kept.length);
  return { id: after.id, fields: { ...fields, recentGlucose }, keepGlucoseFrom: from };
}

export function applySummaryChange(
  before: PatientSummary,
  { fields, keepGlucoseFrom }: SummaryChange,
): PatientSummary {
  const merged = Object.entries({ ...before, ...fields }).filter(([, value]) => value !== null);
  const after = patientSummarySchema.safeParse(Object.fromEntries(merged)).data;
  if (!after || keepGlucoseFrom === undefined) return after ?? before;
  const kept = pointsFrom(before.recentGlucose, keepGlucoseFrom);
  return { ...after, recentGlucose: [...kept, ...(after.recentGlucose ?? [])] };
}
