import * as z from 'zod';
import { alarmRecordSchema, idSchema, shareSchema } from '../records';
import { endedShareSchema, patientSummarySchema } from './care';
import { claimSchema } from './dosing-phone';
import { readableItems } from './readable';
import { statusSchema } from './status';

/** The close code of a socket whose token was refused or whose sign-in has ended. */
export const STREAM_UNAUTHORIZED = 4401;

/** The most alarms in one message or poll, and so the most receipts in one answer. */
export const ALARMS_PER_MESSAGE = 200;

/** Names one version of one alarm. A client sends it back once that version is safely kept. */
const alarmReceiptSchema = z.object({
  source: idSchema,
  alarmId: idSchema,
  seq: z.int().min(0),
});
export type AlarmReceipt = z.infer<typeof alarmReceiptSchema>;

/** Cut first, since zod would check every item of a huge list before it counts them. */
function receiptList<T>(item: z.ZodType<T>): z.ZodType<T[]> {
  return z.preprocess(
    (sent) => (Array.isArray(sent) ? sent.slice(0, ALARMS_PER_MESSAGE + 1) : sent),
    z.array(item).max(ALARMS_PER_MESSAGE),
  );
}

export const receiptsSchema = z.object({
  receipts: receiptList(alarmReceiptSchema),
  /** The ended shares that the user has now been told of. */
  endedShareIds: receiptList(idSchema).optional(),
});
export type Receipts = z.infer<typeof receiptsSchema>;

const deliverySchema = z.object({
  patientId: idSchema,
  record: alarmRecordSchema,
  receipt: alarmReceiptSchema,
});
export type AlarmDelivery = z.infer<typeof deliverySchema>;

/** The phone would get an alarm but might make no sound, so it must not count as reachable. */
const muted = z.boolean().optional();

export const streamHelloSchema = z.object({ token: z.string(), muted });

/** What a client sends after its hello. */
export const streamReplySchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('alive'), muted }),
  receiptsSchema.extend({ kind: z.literal('received') }),
]);
export type StreamReply = z.infer<typeof streamReplySchema>;

/** The state of the caller's own account. A part that differs from before has something to fetch. */
const accountVersionSchema = z.object({
  /** The same as a pull's. */
  mark: z.string().optional(),
  settings: z.string(),
  displayName: z.string().optional(),
  claim: claimSchema.optional(),
});
export type AccountVersion = z.infer<typeof accountVersionSchema>;

export const streamMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('patients'), patients: readableItems(patientSummarySchema) }),
  z.object({ kind: z.literal('shares'), shares: readableItems(shareSchema) }),
  z.object({ kind: z.literal('alarms'), alarms: readableItems(deliverySchema) }),
  z.object({ kind: z.literal('heartbeat') }),
  z.object({ kind: z.literal('status'), status: statusSchema }),
  z.object({ kind: z.literal('endedShares'), ended: readableItems(endedShareSchema) }),
  accountVersionSchema.extend({ kind: z.literal('account') }),
]);
export type StreamMessage = z.infer<typeof streamMessageSchema>;

/** A poll brings the messages that a socket would. */
export const pollReplySchema = z.object({ messages: readableItems(streamMessageSchema) });
