import * as z from 'zod';
import type { Entry, Stored } from '../../data/store';
import { PATCH_CONDITIONS } from '../../devices/patch';
import {
  basalSegmentSchema,
  bolusFailureSchema,
  bolusFlags,
  bolusSchema,
  bolusStatusSchema,
  dateIso,
  isOpenBolus,
  recordSchema,
  stampSchema,
  type Bolus,
  type Clock,
  type Stamp,
} from '../../model';
import { countdownSchema } from './countdown';

// The pump's whole state is one stored value, so that no crash can leave half of a change behind.
// Fields named `...AtMs` are dates, which only label. Other times are on the patch's clock.

const ageSchema = z.object({
  stamp: stampSchema,
  /** How long after the stamp it may have gone on. */
  runsMs: z.number(),
  /** Time beyond the least age that the patient has confirmed. */
  confirmedMs: z.number(),
  /** The age that it arrived with was lost, so the server's next word gives it (T4). */
  awaitsServer: z.boolean().optional(),
  /** The stamp's moment on the bound patch's clock: at the latest, and how much earlier at most. */
  onPatch: z.object({ latestMs: z.number(), unsureMs: z.number() }).optional(),
});
export type DoseAge = z.infer<typeof ageSchema>;

/** Where a Cancel stands. `unanswered` means that delivery may be continuing. */
const cancelSchema = z.enum(['asked', 'unanswered']).optional();

export const programSchema = z.object({
  programId: z.string(),
  name: z.string(),
  segments: z.array(basalSegmentSchema),
  /** The patch's time of day at its clock's zero. */
  dayOffsetMs: z.number(),
  /** No command up to this id has replaced it. */
  commandId: z.number().optional(),
});
export type Program = z.infer<typeof programSchema>;

const sentSchema = z.object({
  id: z.number(),
  status: z.enum(['pending', 'unconfirmed', 'accepted', ...bolusFailureSchema.options]),
});
const basalCommandSchema = z.discriminatedUnion('kind', [
  sentSchema.extend({ kind: z.literal('program'), program: programSchema }),
  sentSchema.extend({ kind: z.literal('tempBasal'), percent: z.number(), durationMin: z.number() }),
]);
export type SentBasal = z.infer<typeof basalCommandSchema>;

/** All that is needed to reach a patch and stop it. */
export const bindingSchema = z.object({
  deviceId: z.string(),
  serial: z.string(),
  address: z.string(),
  key: z.string().regex(/^[0-9a-f]{64}$/),
  pairedAtMs: z.number(),
});
export type Binding = z.infer<typeof bindingSchema>;

const patchSchema = bindingSchema.extend({
  heard: stampSchema,
  heardMs: z.number(),
  lastHeardAtMs: z.number(),
  /** When the patch's clock showed zero. */
  zeroAtMs: z.number(),
  /** The phone's time of day then, which stands for the patch's until it has a program (C15). */
  dayOffsetMs: z.number().optional(),
  condition: z.enum(PATCH_CONDITIONS),
  reservoirPulses: z.number().optional(),
  expiryMs: z.number().optional(),
  lastCommandId: z.number(),
  eventsRead: z.number(),
  /** Basal commands that are pending or unconfirmed. */
  commands: z.array(basalCommandSchema),
  program: programSchema.optional(),
  /** Basal up to here has its records. */
  spansUntilMs: z.number().optional(),
  /** After damage the history is read again. These spans were stored before, and keep their dates. */
  storedSpanIds: z.array(z.string()).optional(),
  temp: z
    .object({
      commandId: z.number(),
      percent: z.number(),
      durationMin: z.number(),
      startedAt: z.string(),
      endsMs: z.number(),
      cancel: cancelSchema,
    })
    .optional(),
});
export type BoundPatch = z.infer<typeof patchSchema>;

/** Amounts have no bounds here, so that no report from a patch can make the state unsavable. */
export const bolusDetailsSchema = bolusSchema
  .omit({ state: true, failure: true, unconfirmed: true })
  .extend({ requestedU: z.number(), deliveredU: z.number() });

const ownBolusSchema = z.object({
  id: z.string(),
  status: bolusStatusSchema,
  details: bolusDetailsSchema,
  /** From its finish or, until the patch has reported that, from its latest possible finish. */
  age: ageSchema,
  cancel: cancelSchema,
  /** Closed by the patient, or overtaken by a later bolus or, unless it failed, a new patch. */
  dismissed: z.boolean(),
});
export type OwnBolus = z.infer<typeof ownBolusSchema>;

const doseSchema = z.object({
  id: z.string(),
  kind: z.enum(['bolus', 'injection']),
  units: z.number(),
  unconfirmedU: z.number(),
  notGivenU: z.number().optional(),
  running: z.boolean().optional(),
  carbsG: z.number().optional(),
  actionHours: z.number().optional(),
  simulated: z.boolean().optional(),
  /** As its record has it, on the clock of the phone that made it. */
  endedAtMs: z.number(),
  age: ageSchema,
});
export type SavedDose = z.infer<typeof doseSchema>;

export const savedStateSchema = z.object({
  version: z.literal(3),
  /** Starts the id of every patch and bolus of this phone. */
  phoneTag: z.string().min(1),
  patch: patchSchema.optional(),
  awaitingOffBody: z.object({ serial: z.string() }).optional(),
  /** The id of a patch that was this phone's until its key was lost. */
  keyLostFor: z.string().optional(),
  /** Oldest first. */
  boluses: z.array(ownBolusSchema),
  /** Injections, and boluses from other phones. */
  otherDoses: z.array(doseSchema),
  /** Every dose with a later date is listed here, so start-up need look no further back. */
  forgottenUntilMs: z.number().optional(),
  /** Other phones' patches, and whether each has been replaced from here. */
  otherPatches: z.record(z.string(), z.boolean()),
  /** The account's last patch, if another phone had it, and when that phone last heard it. */
  heardElsewhere: z.object({ deviceId: z.string(), heard: stampSchema }).optional(),
  /** Since when this phone may not know of every bolus. */
  historyIncomplete: z
    .object({ age: ageSchema, actionHours: z.number(), unlessNeverPaired: z.boolean() })
    .optional(),
  basalOutcome: z
    .object({
      kind: z.enum(['program', 'tempBasal']),
      state: z.enum(['failed', 'corrected']),
      message: z.string(),
    })
    .optional(),
  /** `assumed` after damage, until the patch has been read again (D13). */
  basalStopped: z
    .object({ since: stampSchema, sinceMs: z.number(), assumed: z.boolean().optional() })
    .optional(),
  lastProgramId: z.string().optional(),
  tempBasalNotCarried: z.object({ percent: z.number(), end: countdownSchema }).optional(),
  /** Written to the record store, which checks them, after this state has been saved. */
  unsavedRecords: z.array(z.custom<Entry>((value) => value instanceof Object)),
});
export type SavedState = z.infer<typeof savedStateSchema>;

export function newPatch(binding: Binding, heard: Stamp, atMs: number): BoundPatch {
  const unread = { lastCommandId: 0, eventsRead: 0, heardMs: 0, commands: [] };
  return { ...binding, ...unread, heard, lastHeardAtMs: atMs, zeroAtMs: atMs, condition: 'ok' };
}

export function isOwn(saved: SavedState, recordId: string): boolean {
  return recordId.startsWith(saved.phoneTag);
}

export function recordIdOf(patch: BoundPatch, commandId: number): string {
  return `${patch.deviceId}:${commandId}`;
}

export function commandIdOf({ id }: { id: string }): number {
  return Number(id.split(':')[1]);
}

export function openBolus(saved: SavedState): OwnBolus | undefined {
  return saved.boluses.find(({ status }) => isOpenBolus(status));
}

export function bolusRecord({ details, status }: OwnBolus): Bolus {
  return { ...details, ...bolusFlags(status) };
}

export function queueRecord(saved: SavedState, record: Entry): void {
  saved.unsavedRecords = [...saved.unsavedRecords.filter(({ id }) => id !== record.id), record];
}

/** The queued records that fit their schema, as the record store will hold them. */
export function queuedAsStored({ unsavedRecords }: SavedState, clock: Clock): Stored[] {
  return unsavedRecords.flatMap((entry) => {
    const { data } = recordSchema.safeParse({
      ...entry,
      updatedAt: dateIso(clock),
      deleted: false,
    });
    return data ? { ...data, synced: false } : [];
  });
}
