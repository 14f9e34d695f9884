import * as z from 'zod';
import { LIMITS } from '../limits';
import { carbRatioByTimeSchema } from './carb-ratio';
import { idSchema, nameSchema, numberWithin, timeSchema } from './fields';

export const roleSchema = z.enum(['patient', 'caregiver']);
export type Role = z.infer<typeof roleSchema>;

export const glucoseUnitSchema = z.enum(['mg/dL', 'mmol/L']);
export type GlucoseUnit = z.infer<typeof glucoseUnitSchema>;

export const NOT_AN_EMAIL = 'Enter an e-mail address, such as name@example.com.';

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email(NOT_AN_EMAIL));

export const ACCESS_TOKEN_SECONDS = 15 * 60;

export const userSchema = z.object({
  id: idSchema,
  email: z.string(),
  role: roleSchema,
  displayName: nameSchema,
  glucoseUnit: glucoseUnitSchema,
  disclaimerAcceptedAt: timeSchema,
  pushToken: z.string().optional(),
});
export type User = z.infer<typeof userSchema>;

export const therapyFields = {
  targetLow: numberWithin(LIMITS.targetMgdl).int(),
  targetHigh: numberWithin(LIMITS.targetMgdl).int(),
  carbRatio: numberWithin(LIMITS.carbRatio),
  carbRatioByTime: carbRatioByTimeSchema.optional(),
  sensitivity: numberWithin(LIMITS.sensitivity),
  actionHours: numberWithin(LIMITS.actionHours),
  maxBolus: numberWithin(LIMITS.bolusU),
  maxBasal: numberWithin(LIMITS.basalUph),
};

export const therapySettingsSchema = z
  .object(therapyFields)
  .refine((settings) => settings.targetLow < settings.targetHigh, {
    path: ['targetHigh'],
    message: 'The high target must be above the low target.',
  });
export type TherapySettings = z.infer<typeof therapySettingsSchema>;
