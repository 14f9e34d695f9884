import * as z from 'zod';
import { idSchema } from '../records';
import { readableOrAbsent } from './readable';
import { statusSchema } from './status';

/** One installation's claim to be the dosing phone, numbered above every claim that it knew of (D15). */
export const claimSchema = z.object({
  installationId: idSchema,
  number: z.int().min(0),
  /** Made on a real account, so no claim for a simulated device outranks it (S9). */
  real: z.boolean().optional(),
});
export type Claim = z.infer<typeof claimSchema>;

/** Phones and server all decide it here. The ids settle two claims that did not know of each other. */
export function isNewerClaim(candidate: Claim, held: Claim | undefined): boolean {
  if (!held) return true;
  if (!candidate.real !== !held.real) return !held.real;
  return candidate.number === held.number
    ? candidate.installationId > held.installationId
    : candidate.number > held.number;
}

/** What a patient's phone says of itself with each upload. */
export const phoneReportSchema = z.object({
  installationId: idSchema,
  /** The newest that it knows of, whichever phone made it. */
  claim: claimSchema.optional(),
  /** As of this sending. It is ignored unless the sender's claim stands. */
  status: readableOrAbsent(statusSchema),
  /** `number` rises with each upload in one `run` of the app, so a delayed status replaces no later one. */
  order: z.object({ run: z.number(), number: z.number() }).optional(),
});
export type PhoneReport = z.infer<typeof phoneReportSchema>;
