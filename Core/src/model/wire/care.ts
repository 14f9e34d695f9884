import * as z from 'zod';
import { idSchema, timeSchema } from '../records';
import { readableItems, readableOrAbsent } from './readable';
import { statusSchema } from './status';

export const ACCESS_REMOVED = 'access removed';

/** Who a caregiver's patient is, whether they are being watched, and their status. */
export const patientSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  /** Tells two patients of one name apart. */
  email: z.string().optional(),
  /** The account has paired a real device, so its simulated records count for nothing. */
  realAccount: z.boolean().optional(),
  targetLow: z.number().optional(),
  targetHigh: z.number().optional(),
  /** Anything but `on` means that no glucose alarm will come from this patient. */
  monitoring: z.enum(['on', 'signedOut', 'noSensor']),
  /** With `signedOut`: the patient did not sign out, and their phone has to sign in again. */
  signInEndedBy: readableOrAbsent(z.enum(['passwordChange', 'disuse'])),
  /** With `signedOut`: since that sign-in ended. */
  signedOutAgeMs: z.number().optional(),
  /** The newest that the dosing phone published, aged to this sending (A10). */
  status: readableOrAbsent(statusSchema),
  /** This patient's caregivers who have paused their alarms, the reader included (A14). */
  pauses: readableItems(
    z.object({ userId: idSchema, displayName: z.string(), leftMs: z.number() }),
  ).optional(),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;

/** A share that the other person ended, which this user has not been told of yet. */
export const endedShareSchema = z.object({
  shareId: idSchema,
  /** The other person. */
  userId: idSchema,
  displayName: z.string(),
  reason: z.enum(['revoked', 'accountDeleted']),
  endedAt: timeSchema,
});
export type EndedShare = z.infer<typeof endedShareSchema>;
