import * as z from 'zod';
import { alarmSchema, idSchema, recordSchema, type RecordType } from '../records';
import { claimSchema } from './dosing-phone';
import { readableItems, readableOrAbsent } from './readable';

export const seenReplySchema = alarmSchema.extend({ id: idSchema, userId: idSchema });

const rejectionCodeSchema = z.enum([
  'invalid',
  'timeOutOfRange',
  'notDeletable',
  'idTaken',
  'conflict',
  'simulated',
  'accountFull',
]);
export type RejectionCode = z.infer<typeof rejectionCodeSchema>;

/** How far a client has pulled. */
export interface PullPosition {
  cursor: string;
  mark?: string;
}

/** How a client finds out that the server was restored from a backup (S3). */
const restoreCheckSchema = z.object({
  /** Names the account's latest change. A client sends the last one that it got with each request. */
  mark: z.string().optional(),
  /** The server has lost changes that this client knows of. A pull then begins at the start. */
  restarted: z.boolean().optional(),
});

export const pushReplySchema = restoreCheckSchema.extend({
  /** Given if a pull up to here would bring back nothing but what was just sent. */
  cursor: z.string().optional(),
  /** The one that stands, if the upload had a phone's report. */
  claim: claimSchema.optional(),
  /** Includes records of which the server already holds this version or a later one. */
  accepted: z.array(z.string()),
  rejected: z.array(
    z.object({ id: z.string(), reason: z.string(), code: readableOrAbsent(rejectionCodeSchema) }),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const recordPageSchema = restoreCheckSchema.extend({
  records: readableItems(recordSchema),
  cursor: z.string(),
  more: z.boolean(),
});
export type RecordPage = z.infer<typeof recordPageSchema>;

/** A pull from this cursor brings only what changes from now on. */
export const syncCursorSchema = z.object({ cursor: z.string() });

/** Records whose own time is in [from, to), newest first. Deleted ones are left out. */
export interface HistoryQuery {
  from?: string;
  to?: string;
  cursor?: string;
  /** Comma-separated on the wire. */
  types?: RecordType[];
  limit?: number;
  /** For a patient's own history. */
  mark?: string;
}
