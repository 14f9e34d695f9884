import * as z from 'zod';
import { idSchema, timeSchema } from './fields';

export const shareSchema = z.object({
  id: idSchema,
  patientId: idSchema,
  caregiverId: idSchema.optional(),
  inviteEmail: z.string(),
  code: z.string(),
  createdAt: timeSchema.optional(),
  expiresAt: timeSchema,
  /** When it was accepted or revoked, whichever came last. */
  changedAt: timeSchema.optional(),
  state: z.enum(['invited', 'active', 'revoked', 'expired']),
  patientName: z.string().optional(),
  caregiverName: z.string().optional(),
  /** The caregiver's app is connected now, so an alarm would reach it. */
  reachable: z.boolean().optional(),
  /** What is left of the caregiver's pause, in which only a very low sounds for them (A14). */
  pauseLeftMs: z.number().optional(),
});
export type Share = z.infer<typeof shareSchema>;

export const NOT_A_CODE = 'Enter the six digits of the invite code.';

/** An invite code as people type or paste it (S1). */
export const inviteCodeSchema = z
  .string(NOT_A_CODE)
  .overwrite((typed) => typed.normalize('NFKC').replace(/[\s\u2010-\u2015-]/g, ''))
  .regex(/^\d{6}$/, NOT_A_CODE);
