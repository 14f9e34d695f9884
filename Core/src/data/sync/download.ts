import type { RecordPage } from '../../model';
import type { Backend } from '../../ports';
import type { Position } from './position';

/** Small enough to store without a pause that a running bolus's screen would show. */
const RESTORE_PAGE = 1000;

export interface Download extends Omit<RecordPage, 'cursor'> {
  /** To be stored after the records, so that a crash between the two repeats a page. */
  next: Pick<Position, 'cursor' | 'restore'>;
}

/**
 * A new phone notes the server's cursor, fetches devices and programs, then history newest first,
 * and ends by pulling whatever changed after that cursor.
 */
export async function downloadPage(
  { cursor: held, mark, restore }: Position,
  backend: Backend,
  userId: string,
): Promise<Download> {
  if (!restore || restore.stage === 'catchUp') {
    const page = await backend.pull(held, mark);
    return { ...page, next: { cursor: page.cursor, restore: page.more ? restore : undefined } };
  }
  // The cursor is kept only together with the first page's mark, which covers it.
  const cursor = restore.stage === 'cursor' ? await backend.cursor() : held;
  const stage = restore.stage === 'history' ? 'history' : 'setUp';
  const page = await backend.history(userId, {
    cursor: restore.pageCursor,
    types: stage === 'setUp' ? ['device', 'basalProgram'] : undefined,
    limit: RESTORE_PAGE,
    mark,
  });
  const records = restore.records + (stage === 'setUp' ? 0 : page.records.length);
  if (page.restarted) {
    return { ...page, more: true, next: { cursor: '', restore: { stage: 'catchUp', records } } };
  }
  const next: Position['restore'] = page.more
    ? { stage, pageCursor: page.cursor, records }
    : { stage: stage === 'setUp' ? 'history' : 'catchUp', records };
  return { ...page, more: true, next: { cursor, restore: next } };
}
