import * as z from 'zod';
import { LIMITS } from '../limits';
import { calculationSchema } from './calculation';
import { idSchema, numberWithin, simulatedSchema, timeSchema } from './fields';

export const bolusFailureSchema = z.enum([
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

export const bolusStatusSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['pending', 'delivering', 'completed', 'cancelled']) }),
  /** No acknowledgement came. The patch may have accepted it, and can still be asked. */
  z.object({ kind: z.literal('unconfirmed') }),
  /** Its patch was removed without reporting how it ended. */
  z.object({ kind: z.literal('outcomeUnknown') }),
  z.object({ kind: z.literal('failed'), failure: bolusFailureSchema.optional() }),
]);
export type BolusStatus = z.infer<typeof bolusStatusSchema>;

type BolusFlags = Pick<Bolus, 'state' | 'failure' | 'unconfirmed'>;

/** How a record says its status, in the spec's five states. */
export function bolusFlags(status: BolusStatus): BolusFlags {
  switch (status.kind) {
    case 'unconfirmed':
      return { state: 'failed', failure: 'noAcknowledgement', unconfirmed: true };
    case 'outcomeUnknown':
      return { state: 'failed', failure: 'patchRemoved', unconfirmed: true };
    case 'failed':
      return { state: 'failed', failure: status.failure, unconfirmed: undefined };
    default:
      return { state: status.kind, failure: undefined, unconfirmed: undefined };
  }
}

export function bolusStatus({ state, failure, unconfirmed }: BolusFlags): BolusStatus {
  if (unconfirmed) return { kind: failure === 'patchRemoved' ? 'outcomeUnknown' : 'unconfirmed' };
  return state === 'failed' ? { kind: state, failure } : { kind: state };
}

/** The patch has yet to say how it ended. */
export function isOpenBolus({ kind }: BolusStatus): boolean {
  return kind === 'pending' || kind === 'unconfirmed' || kind === 'delivering';
}
