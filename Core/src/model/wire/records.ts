import * as z from 'zod';
import { alarmSchema, idSchema, recordSchema, type RecordType } from '../records';
import { readableOrAbsent } from './readable';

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

export const pushReplySchema = z.object({
  /** Includes records of which the server already holds this version or a later one. */
  accepted: z.array(z.string()),
  rejected: z.array(
    z.object({ id: z.string(), reason: z.string(), code: readableOrAbsent(rejectionCodeSchema) }),
  ),
});
export type PushReply = z.infer<typeof pushReplySchema>;

export const recordPageSchema = z.object({
  records: z.array(recordSchema),
  cursor: z.string(),
  more: z.boolean(),
  /** On a pull's last page. Sent back with the cursor, it shows whether the server lost changes. */
  mark: z.string().optional(),
  /** The server has lost changes from before the cursor, so this pull began at the start. */
  restarted: z.boolean().optional(),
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
}
