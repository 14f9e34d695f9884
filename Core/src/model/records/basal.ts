import * as z from 'zod';
import { LIMITS } from '../limits';
import { nameSchema, numberWithin, simulatedSchema, timeSchema } from './fields';

export const basalSegmentSchema = z.object({
  startMinute: z.number().int().min(0).max(1439),
  rateUph: numberWithin(LIMITS.basalUph),
});
export type BasalSegment = z.infer<typeof basalSegmentSchema>;

export const basalProgramSchema = z.object({
  name: nameSchema,
  active: z.boolean(),
  segments: z.array(basalSegmentSchema).min(1).max(48),
});
export type BasalProgram = z.infer<typeof basalProgramSchema>;

export const tempBasalSchema = z.object({
  percent: numberWithin(LIMITS.tempBasalPercent).multipleOf(LIMITS.tempBasalPercent.step),
  durationMin: numberWithin(LIMITS.tempBasalMin).multipleOf(LIMITS.tempBasalMin.step),
  startedAt: timeSchema,
  state: z.enum(['running', 'completed', 'cancelled']),
  endedAt: timeSchema.optional(),
  simulated: simulatedSchema,
});
export type TempBasal = z.infer<typeof tempBasalSchema>;

/** A stretch of basal delivery at one rate, as the patch reported it. At most half an hour long. */
export const basalSpanSchema = z.object({
  startedAt: timeSchema,
  endedAt: timeSchema,
  rateUph: z.number().min(0),
  deliveredU: z.number().min(0),
  /** Set while a temp basal ran. */
  percent: z.number().optional(),
  simulated: simulatedSchema,
});
