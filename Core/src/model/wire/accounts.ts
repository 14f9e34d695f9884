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

export const renameSchema = z.object({ displayName: nameSchema });

/** Deleting an account asks for its password again. */
export const accountDeletionSchema = credentialsSchema.pick({ password: true });

export const PATCH_STILL_PAIRED =
  'A patch is still paired, and could not be stopped afterwards. Remove it first.';

export const passwordChangeSchema = accountDeletionSchema.extend({ newPassword: passwordSchema });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

const settingsValuesSchema = z
  .object(therapyFields)
  .partial()
  .extend({ glucoseUnit: glucoseUnitSchema });

export const settingsFieldSchema = settingsValuesSchema.keyof();
export type SettingsField = z.infer<typeof settingsFieldSchema>;

/** The therapy fields are all present or, until a patient has entered them, all absent. */
export const settingsBodySchema = settingsValuesSchema.extend({
  /** The latest change to any field. */
  updatedAt: timeSchema,
  /** When each field was last changed. A field that is not named counts as changed at `updatedAt`. */
  fieldsUpdatedAt: z.partialRecord(settingsFieldSchema, timeSchema).optional(),
});
export type SettingsBody = z.infer<typeof settingsBodySchema>;
