import * as z from 'zod';
import { LIMITS } from '../limits';
import { idSchema, nameSchema, numberWithin, timeSchema } from './fields';

const unitsSchema = z.number().min(0).max(LIMITS.bolusU.max);
const simulated = z.boolean().optional();

export const deviceSchema = z.object({
  kind: z.enum(['patch', 'sensor', 'meter']),
  serial: z.string().min(1).max(64),
  pairedAt: timeSchema,
  expiresAt: timeSchema.optional(),
  reservoirUnits: z.number().min(0).optional(),
  state: z.enum(['pairing', 'active', 'disconnected', 'expired', 'removed']),
  removedAt: timeSchema.optional(),
});
export type Device = z.infer<typeof deviceSchema>;
export type DeviceKind = Device['kind'];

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
  simulated,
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
  simulated,
});

/** The terms of a suggestion, and the settings it was made under. */
const calculationSchema = z.object({
  carbsU: z.number(),
  correctionU: z.number(),
  activeU: z.number(),
  carbRatio: z.number(),
  sensitivity: z.number(),
  targetHigh: z.number(),
});
export type Calculation = z.infer<typeof calculationSchema>;

const bolusFailureSchema = z.enum([
  'notSaved',
  'noAcknowledgement',
  'neverReceived',
  'tooLate',
  'busy',
  'invalid',
  'notEnoughInsulin',
  'occluded',
  'empty',
  'expired',
  'patchRemoved',
]);
export type BolusFailure = z.infer<typeof bolusFailureSchema>;

export const bolusSchema = z.object({
  carbsG: numberWithin(LIMITS.carbsG).optional(),
  glucoseMgdl: numberWithin(LIMITS.glucoseMgdl).int().optional(),
  suggestedU: z.number().min(0),
  requestedU: numberWithin(LIMITS.bolusU),
  /** What the patch reported, and nothing else. */
  deliveredU: unitsSchema,
  state: z.enum(['pending', 'delivering', 'completed', 'cancelled', 'failed']),
  createdAt: timeSchema,
  finishedAt: timeSchema.optional(),
  actionHours: numberWithin(LIMITS.actionHours).optional(),
  calculation: calculationSchema.optional(),
  carbEntryId: idSchema.optional(),
  failure: bolusFailureSchema.optional(),
  /** The outcome is unknown: anything up to `requestedU` may have been delivered. */
  unconfirmed: z.boolean().optional(),
  /** It was shown as not delivered, and the patch later reported that it had taken it. */
  corrected: z.boolean().optional(),
  simulated,
});
export type Bolus = z.infer<typeof bolusSchema>;

const trendSchema = z.enum(['up2', 'up', 'flat', 'down', 'down2']);
export type Trend = z.infer<typeof trendSchema>;

export const glucoseSchema = z.object({
  /** As the device sent it, so it can lie outside the range that is shown as a number. */
  valueMgdl: z.number().int().min(0).max(2000),
  trend: trendSchema,
  /** The source gave no rate of change, so `trend` says nothing and no arrow is shown. */
  trendUnknown: z.boolean().optional(),
  source: z.enum(['sensor', 'meter', 'manual']),
  takenAt: timeSchema,
  simulated,
});
export type GlucoseReading = z.infer<typeof glucoseSchema>;

export const carbSchema = z.object({
  grams: numberWithin(LIMITS.carbsG),
  takenAt: timeSchema,
  simulated,
});
export type CarbEntry = z.infer<typeof carbSchema>;

export const exerciseSchema = z.object({
  minutes: numberWithin(LIMITS.exerciseMin).int(),
  intensity: z.enum(['low', 'mid', 'high']),
  startedAt: timeSchema,
  simulated,
});
export type ExerciseEntry = z.infer<typeof exerciseSchema>;
