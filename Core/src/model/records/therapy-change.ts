import * as z from 'zod';
import { therapyFields } from './accounts';
import { basalProgramSchema } from './basal';
import { idSchema, simulatedSchema, timeSchema } from './fields';

const someSettingsSchema = z.object(therapyFields).partial();

/** A change of therapy settings or of a basal program, kept so that History shows when it was made. */
export const therapyChangeSchema = z.object({
  kind: z.enum([
    'settings',
    'programCreated',
    'programEdited',
    'programActivated',
    'programDeleted',
  ]),
  changedAt: timeSchema,
  /** For `settings`: the fields that changed. `before` is empty when they were first entered. */
  before: someSettingsSchema.optional(),
  after: someSettingsSchema.optional(),
  /** For the other kinds: the program as the change left it. */
  programId: idSchema.optional(),
  program: basalProgramSchema.omit({ active: true }).optional(),
  simulated: simulatedSchema,
});
export type TherapyChange = z.infer<typeof therapyChangeSchema>;
