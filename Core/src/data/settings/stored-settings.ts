import * as z from 'zod';
import {
  glucoseUnitSchema,
  settingsBodySchema,
  settingsFrom,
  therapySettingsSchema,
  timeSchema,
} from '../../model';

const currentSchema = z.object({
  settings: settingsBodySchema,
  /** False until settings were first entered here or fetched. */
  known: z.boolean(),
  /** A field is later here than on the server. */
  unsent: z.boolean(),
  changedElsewhere: z.array(z.string()),
});
export type StoredSettings = z.infer<typeof currentSchema>;

/** Release 0.1.0 kept one time for all fields, and named the parts that it had not sent. */
const firstReleaseSchema = z
  .object({
    glucoseUnit: glucoseUnitSchema,
    therapy: therapySettingsSchema.optional(),
    updatedAt: timeSchema.optional(),
    unsent: z.array(z.enum(['glucoseUnit', 'therapy'])),
    changedElsewhere: z.array(z.string()),
  })
  .transform(({ glucoseUnit, therapy, updatedAt, unsent, changedElsewhere }): StoredSettings => {
    const values = { ...therapy, glucoseUnit };
    const settings = settingsFrom((field) => {
      const isDated =
        unsent.length === 0 || unsent.includes(field === 'glucoseUnit' ? field : 'therapy');
      return [values[field], isDated && updatedAt ? Date.parse(updatedAt) : 0];
    });
    return {
      settings,
      known: updatedAt !== undefined,
      unsent: unsent.length > 0,
      changedElsewhere,
    };
  });

export const storedSettingsSchema = z.union([currentSchema, firstReleaseSchema]);
