import * as z from 'zod';
import { LIMITS } from '../limits';
import { numberWithin, simulatedSchema, timeSchema } from './fields';

export const carbSchema = z.object({
  grams: numberWithin(LIMITS.carbsG),
  takenAt: timeSchema,
  simulated: simulatedSchema,
});
export type CarbEntry = z.infer<typeof carbSchema>;

export const exerciseSchema = z.object({
  minutes: numberWithin(LIMITS.exerciseMin).int(),
  intensity: z.enum(['low', 'mid', 'high']),
  startedAt: timeSchema,
  simulated: simulatedSchema,
});
export type ExerciseEntry = z.infer<typeof exerciseSchema>;

/** Rapid-acting insulin given by pen or syringe. */
export const injectionSchema = z.object({
  doseU: numberWithin(LIMITS.injectionU),
  takenAt: timeSchema,
  /** The insulin action time that was set when it was logged. */
  actionHours: numberWithin(LIMITS.actionHours).optional(),
  simulated: simulatedSchema,
});
export type Injection = z.infer<typeof injectionSchema>;
