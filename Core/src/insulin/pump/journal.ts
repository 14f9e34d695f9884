import * as z from 'zod';
import { PATCH_CONDITIONS } from '../../devices/patch';
import { basalSegmentSchema, bolusSchema } from '../../model';
import type { Entry } from '../../data/store';

// The pump's whole state is one stored value, so that no crash can leave half of a change behind.
// Records of boluses and basal are copies of it, made after it has been saved.

const ageSchema = z.object({
  /** Time that has provably passed. Negative while the moment may still lie ahead. */
  ms: z.number(),
  /** For each outside clock, the latest that it can have shown at that moment. */
  origins: z.record(z.string(), z.number()),
});
export type Age = z.infer<typeof ageSchema>;

const cancelSchema = z.enum(['asked', 'unanswered']).optional();

const programSchema = z.object({
  programId: z.string(),
  name: z.string(),
  segments: z.array(basalSegmentSchema),
  /** The patch's time of day at its clock's zero. */
  dayOffsetMs: z.number(),
});
export type Program = z.infer<typeof programSchema>;

const sent = z.object({
  id: z.number(),
  /** The wait for its acknowledgement is over. */
  overdue: z.boolean(),
});

const commandSchema = z.discriminatedUnion('kind', [
  sent.extend({ kind: z.literal('bolus') }),
  sent.extend({ kind: z.literal('program'), program: programSchema }),
  sent.extend({ kind: z.literal('tempBasal'), percent: z.number(), durationMin: z.number() }),
]);
export type OpenCommand = z.infer<typeof commandSchema>;

const boundPatchSchema = z.object({
  deviceId: z.string(),
  serial: z.string(),
  address: z.string(),
  key: z.string(),
  pairedAtMs: z.number(),
  lastHeardAtMs: z.number(),
  /** The phone's wall time at the patch's clock zero. */
  zeroAtMs: z.number(),
  condition: z.enum(PATCH_CONDITIONS),
  reservoirPulses: z.number().optional(),
  /** On the patch's clock. */
  expiryMs: z.number().optional(),
  lastCommandId: z.number(),
  eventsRead: z.number(),
  /** Sent, with no word yet on whether the patch took them. */
  commands: z.array(commandSchema),
  program: programSchema.optional(),
  temp: z
    .object({
      commandId: z.number(),
      percent: z.number(),
      durationMin: z.number(),
      startedAt: z.string(),
      /** On the patch's clock. */
      endsMs: z.number(),
      cancel: cancelSchema,
    })
    .optional(),
});
export type BoundPatch = z.infer<typeof boundPatchSchema>;

const entrySchema = z.object({
  id: z.string(),
  // Whatever a patch reports must be readable again, or one odd report would cost the whole journal.
  bolus: bolusSchema.extend({ deliveredU: z.number() }),
  /** From its finish or, until the patch has reported that, from its latest possible finish. */
  age: ageSchema,
  /** Set while it is pending, running or unconfirmed on the bound patch. */
  commandId: z.number().optional(),
  cancel: cancelSchema,
  dismissed: z.boolean(),
});
export type BolusEntry = z.infer<typeof entrySchema>;

export const journalSchema = z.object({
  version: z.literal(1),
  /** Starts the id of every patch and bolus of this phone. */
  phoneTag: z.string(),
  patch: boundPatchSchema.optional(),
  awaitingOffBody: z.object({ serial: z.string() }).optional(),
  /** Oldest first. Includes recent boluses that another phone gave. */
  boluses: z.array(entrySchema),
  /** Other phones' patches, and whether each has been replaced from here. */
  otherPatches: z.record(z.string(), z.boolean()),
  /** Since when this phone may not know of every bolus. */
  doubt: z
    .object({ age: ageSchema, actionHours: z.number(), unlessNeverPaired: z.boolean() })
    .optional(),
  basalOutcome: z
    .object({
      kind: z.enum(['program', 'tempBasal']),
      state: z.enum(['failed', 'corrected']),
      message: z.string(),
    })
    .optional(),
  /** Records still to be written. The store checks each one. */
  drafts: z.array(z.custom<Entry>((value) => value instanceof Object)),
});
export type Journal = z.infer<typeof journalSchema>;

export function recordIdOf(patch: BoundPatch, commandId: number): string {
  return `${patch.deviceId}:${commandId}`;
}

export function isOwn(journal: Journal, recordId: string): boolean {
  return recordId.startsWith(journal.phoneTag);
}

export function openBolus(journal: Journal): BolusEntry | undefined {
  return journal.boluses.find((entry) => entry.commandId !== undefined);
}

export function draft(journal: Journal, record: Entry): void {
  journal.drafts = [...journal.drafts.filter(({ id }) => id !== record.id), record];
}

export function reviseBolus(
  journal: Journal,
  entry: BolusEntry,
  change: Partial<BolusEntry['bolus']>,
): void {
  entry.bolus = { ...entry.bolus, ...change };
  draft(journal, { type: 'bolus', id: entry.id, data: entry.bolus });
}
