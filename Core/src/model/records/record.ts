import * as z from 'zod';
import { alarmSchema } from './alarm';
import { basalProgramSchema, basalSpanSchema, tempBasalSchema } from './basal';
import { bolusSchema } from './bolus';
import { deviceSchema } from './device';
import { idSchema, isSimulatedSerial, timeSchema } from './fields';
import { glucoseSchema } from './glucose';
import { carbSchema, exerciseSchema, injectionSchema } from './log-entries';
import { therapyChangeSchema } from './therapy-change';

const envelope = z.object({
  id: idSchema,
  updatedAt: timeSchema,
  deleted: z.boolean(),
  revision: z.int32().min(0).optional(),
  /** On the wire only: the age of a dose or an alarm at this sending (T3). No phone stores it. */
  ageMs: z.number().optional(),
});

export const alarmRecordSchema = envelope.extend({ type: z.literal('alarm'), data: alarmSchema });

export const recordSchema = z.discriminatedUnion('type', [
  envelope.extend({ type: z.literal('device'), data: deviceSchema }),
  envelope.extend({ type: z.literal('basalProgram'), data: basalProgramSchema }),
  envelope.extend({ type: z.literal('tempBasal'), data: tempBasalSchema }),
  envelope.extend({ type: z.literal('basalSpan'), data: basalSpanSchema }),
  envelope.extend({ type: z.literal('bolus'), data: bolusSchema }),
  envelope.extend({ type: z.literal('glucose'), data: glucoseSchema }),
  envelope.extend({ type: z.literal('carb'), data: carbSchema }),
  envelope.extend({ type: z.literal('exercise'), data: exerciseSchema }),
  envelope.extend({ type: z.literal('injection'), data: injectionSchema }),
  envelope.extend({ type: z.literal('therapyChange'), data: therapyChangeSchema }),
  alarmRecordSchema,
]);

export type SyncRecord = z.infer<typeof recordSchema>;
export type RecordType = SyncRecord['type'];
export type RecordOf<T extends RecordType> = Extract<SyncRecord, { type: T }>;
export type DataOf<T extends RecordType> = { [R in SyncRecord as R['type']]: R['data'] }[T];

const EDITABLE_TYPES = ['carb', 'exercise', 'injection', 'basalProgram'] as const;

/** What a person writes, and so may edit and delete. All else comes from devices. */
export type EditableType = (typeof EDITABLE_TYPES)[number];

export function isEditable(type: RecordType): type is EditableType {
  return (EDITABLE_TYPES as readonly RecordType[]).includes(type);
}

export function isSimulated(record: SyncRecord): boolean {
  if (record.type === 'device') return isSimulatedSerial(record.data.serial);
  return record.type !== 'basalProgram' && record.data.simulated === true;
}

/** The first such record makes its account real for good (S9). */
export function isRealDevice(record: SyncRecord): boolean {
  return record.type === 'device' && !isSimulated(record);
}

/** When the thing happened: the time by which a record is filed and listed. */
export function recordTime(record: SyncRecord): string {
  switch (record.type) {
    case 'glucose':
    case 'carb':
    case 'injection':
      return record.data.takenAt;
    case 'tempBasal':
    case 'basalSpan':
    case 'exercise':
      return record.data.startedAt;
    case 'bolus':
      return record.data.createdAt;
    case 'alarm':
      return record.data.raisedAt;
    case 'device':
      return record.data.pairedAt;
    case 'therapyChange':
      return record.data.changedAt;
    case 'basalProgram':
      return record.updatedAt;
  }
}

export function recordMs(record: SyncRecord): number {
  return Date.parse(recordTime(record));
}

/**
 * Of two versions of a record, the one with the higher rank stands, on phone and server alike. A
 * person's edits go by time; a device's go by revision, so no clock can undo a correction.
 */
export function versionRank(record: SyncRecord): number {
  return isEditable(record.type) ? Date.parse(record.updatedAt) : (record.revision ?? 0);
}

/** A removed patch or a finished temp basal. Any phone can close one, and none reopens it (B6). */
export function isClosed({ type, data }: SyncRecord): boolean {
  if (type === 'device') return data.kind === 'patch' && data.state === 'removed';
  return type === 'tempBasal' && data.state !== 'running';
}

/** Whether `candidate` replaces `held`. Phone and server both decide it here. */
export function supersedes(candidate: SyncRecord, held: SyncRecord): boolean {
  if (isClosed(candidate) !== isClosed(held)) return isClosed(candidate);
  const lead = versionRank(candidate) - versionRank(held);
  if (lead !== 0) return lead > 0;
  if (isEditable(candidate.type)) return candidate.deleted && !held.deleted;
  // A client that numbers no revisions has only the time to tell its versions apart.
  return (
    candidate.revision === undefined && Date.parse(candidate.updatedAt) > Date.parse(held.updatedAt)
  );
}
