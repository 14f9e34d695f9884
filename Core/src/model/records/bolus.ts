import * as z from 'zod';
import { LIMITS } from '../limits';
import { calculationSchema } from './calculation';
import { idSchema, numberWithin, simulatedSchema, timeSchema } from './fields';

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
  deliveredU: z.number().min(0).max(LIMITS.bolusU.max),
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
  simulated: simulatedSchema,
});
export type Bolus = z.infer<typeof bolusSchema>;
