import * as z from 'zod';
import type { Backend } from '../../ports';
import type { SyncRecord } from '../../model';

export const positionSchema = z.object({
  /** The server's cursor, up to which every change has been stored here. */
  cursor: z.string(),
  mark: z.string().optional(),
  restore: z
    .object({
      stage: z.enum(['cursor', 'setUp', 'history', 'catchUp']),
      pageCursor: z.string().optional(),
      records: z.int(),
    })
    .optional(),
});
export type Position = z.infer<typeof positionSchema>;

export const NEW_PHONE: Position = { cursor: '', restore: { stage: 'cursor', records: 0 } };

/** Small enough to store without a pause that a running bolus's screen would show. */
const RESTORE_PAGE = 1000;

export interface Download {
  /** To be stored before `position` is, so that a crash between the two repeats a page. */
  records: SyncRecord[];
  position: Position;
  more: boolean;
  /** The server has lost changes, as after a restore from a backup. */
  restarted?: boolean;
}

/**
 * A restore notes the server's cursor, fetches devices and programs, then history newest first,
 * and ends by pulling whatever changed after that cursor.
 */
export async function downloadPage(
  { cursor, mark, restore }: Position,
  backend: Backend,
  userId: string,
): Promise<Download> {
  if (!restore || restore.stage === 'catchUp') {
    const { records, more, restarted, ...next } = await backend.pull(cursor, mark);
    return { records, more, restarted, position: { ...next, restore: more ? restore : undefined } };
  }
  if (restore.stage === 'cursor') {
    const now = await backend.cursor();
    return {
      records: [],
      more: true,
      position: { cursor: now, restore: { stage: 'setUp', records: 0 } },
    };
  }
  const isSetUp = restore.stage === 'setUp';
  const page = await backend.history(userId, {
    cursor: restore.pageCursor,
    types: isSetUp ? ['device', 'basalProgram'] : undefined,
    limit: RESTORE_PAGE,
  });
  const records = restore.records + (isSetUp ? 0 : page.records.length);
  const next: Position['restore'] = page.more
    ? { stage: restore.stage, pageCursor: page.cursor, records }
    : { stage: isSetUp ? 'history' : 'catchUp', records };
  return { records: page.records, more: true, position: { cursor, restore: next } };
}
