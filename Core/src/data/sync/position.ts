import * as z from 'zod';
import type { PushReply } from '../../model';
import type { RecordStore } from '../store';

const positionSchema = z.object({
  /** The server's cursor, up to which every change has been stored here. */
  cursor: z.string(),
  /** Names the server's latest change that this phone knows of. */
  mark: z.string().optional(),
  restore: z
    .object({
      stage: z.enum(['cursor', 'setUp', 'history', 'catchUp']),
      pageCursor: z.string().optional(),
      records: z.int(),
    })
    .optional(),
  lastSyncAtMs: z.number().optional(),
});
export type Position = z.infer<typeof positionSchema>;

const NEW_PHONE: Position = { cursor: '', restore: { stage: 'cursor', records: 0 } };

/** How far this phone has synced. If it cannot be stored, a restart only repeats some work. */
export interface StoredPosition {
  get(): Position;
  update(changes: Partial<Position>): void;
  /**
   * Takes the mark of a reply, before anything else in that reply is stored: a record must never
   * count as synced beside a mark from before it, which a backup that lacks it could still have.
   * If the server has lost changes, every record goes back into the outbox (S3).
   */
  takeMark(reply: Pick<PushReply, 'mark' | 'restarted'>): void;
}

/** `isNewPhone` says that this phone has not held the account before. */
export function openPosition(
  records: RecordStore,
  { isPatient, isNewPhone }: { isPatient: boolean; isNewPhone: boolean },
): StoredPosition {
  const slot = records.slot('sync', positionSchema);
  const stored = slot.read();
  const startsRestore = isPatient && !stored && (isNewPhone || slot.wasDamaged());
  let position: Position = stored ?? (startsRestore ? NEW_PHONE : { cursor: '' });
  if (startsRestore) slot.tryWrite(position);

  function update(changes: Partial<Position>): void {
    position = { ...position, ...changes };
    slot.tryWrite(position);
  }

  return {
    get: () => position,
    update,
    takeMark({ mark, restarted }) {
      if (restarted) {
        records.markAllUnsynced();
        const restore = position.restore && { stage: 'catchUp' as const, records: 0 };
        update({ cursor: '', mark, restore });
      } else if (mark !== undefined && mark !== position.mark) {
        update({ mark });
      }
    },
  };
}
