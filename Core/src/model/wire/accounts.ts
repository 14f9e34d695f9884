import * as z from 'zod';
import { LIMITS } from '../limits';
import {
  emailSchema,
  glucoseUnitSchema,
  nameSchema,
  roleSchema,
  therapyFields,
  timeSchema,
  userSchema,
} from '../records';

const { min, max } = LIMITS.passwordLength;

export const passwordSchema = z
  .string()
  .min(min, `Use at least ${min} characters.`)
  .max(max, `Use at most ${max} characters.`);

export const credentialsSchema = z.object({
  email: emailSchema,
  password: z.string().min(1, 'Enter your password.').max(max),
});
export type Credentials = z.infer<typeof credentialsSchema>;

export const registrationSchema = z.object({
  email: emailSchema,
  password: passwordSchema,
  displayName: nameSchema,
  role: roleSchema,
  disclaimerAcceptedAt: timeSchema,
  glucoseUnit: glucoseUnitSchema.optional(),
});
export type Registration = z.infer<typeof registrationSchema>;

export const signInReplySchema = z.object({
  accessToken: z.string(),
  refreshToken: z.string(),
  user: userSchema,
});
export type SignInReply = z.infer<typeof signInReplySchema>;

/** The therapy fields are all present or, until a patient has entered them, all absent. */
export const settingsBodySchema = z
  .object(therapyFields)
  .partial()
  .extend({ glucoseUnit: glucoseUnitSchema, updatedAt: timeSchema });
export type SettingsBody = z.infer<typeof settingsBodySchema>;
