import * as z from 'zod';
import { bolusSchema, glucoseSchema, idSchema, timeSchema } from '../records';

export const ACCESS_REMOVED = 'access removed';

/** What a caregiver's Home shows of one patient. */
export const patientSummarySchema = z.object({
  id: idSchema,
  displayName: z.string(),
  targetLow: z.number().optional(),
  targetHigh: z.number().optional(),
  latestGlucose: glucoseSchema.optional(),
  /** When `latestGlucose` was taken by the server's clock, whatever the patient's phone showed. */
  glucoseObservedAt: timeSchema.optional(),
  lastBolus: bolusSchema.optional(),
  /** Anything but `on` means that no glucose alarm will come from this patient. */
  monitoring: z.enum(['on', 'signedOut', 'noSensor']),
});
export type PatientSummary = z.infer<typeof patientSummarySchema>;
