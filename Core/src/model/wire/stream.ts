import * as z from 'zod';
import { alarmRecordSchema, idSchema, shareSchema } from '../records';
import { patientSummarySchema } from './care';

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

export const receiptsSchema = z.object({
  receipts: z.array(alarmReceiptSchema).max(ALARMS_PER_MESSAGE),
});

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

export const streamMessageSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('patients'), patients: z.array(patientSummarySchema) }),
  z.object({ kind: z.literal('shares'), shares: z.array(shareSchema) }),
  z.object({ kind: z.literal('alarms'), alarms: z.array(deliverySchema) }),
  z.object({ kind: z.literal('heartbeat') }),
]);
export type StreamMessage = z.infer<typeof streamMessageSchema>;

/** A poll brings the messages that a socket would. */
export const pollReplySchema = z.object({ messages: z.array(streamMessageSchema) });
