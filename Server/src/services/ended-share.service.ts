import { ALARMS_PER_MESSAGE, toIso, type EndedShare } from '@companion/core';
import { and, desc, eq, sql, type SQL } from 'drizzle-orm';
import { endedShares } from '../schemas/tables.schema';
import type { Sql } from '../types/database.types';
import { notifying } from './notify.service';

/**
 * Leaves word for the other person in each of these active shares, which `userId` is ending. It
 * waits for them if they are signed out (S2).
 */
export async function tellOfEnding(
  tx: Sql,
  userId: string,
  which: SQL,
  reason: EndedShare['reason'],
): Promise<void> {
  await tx.execute(sql`
    with told as (
      insert into ended_shares (user_id, other_id, share_id, display_name, reason)
      select case when patient_id = ${userId} then caregiver_id else patient_id end,
        ${userId}, shares.id, (select name from users where id = ${userId}), ${reason}
      from shares where state = 'active' and ${which}
      on conflict (user_id, other_id) do update set share_id = excluded.share_id,
        display_name = excluded.display_name, reason = excluded.reason, ended_at = now()
      returning user_id
    ) ${notifying('overview', sql`select user_id from told`)}`);
}

export async function listEndedShares(db: Sql, userId: string): Promise<EndedShare[]> {
  const rows = await db
    .select()
    .from(endedShares)
    .where(eq(endedShares.userId, userId))
    .orderBy(desc(endedShares.endedAt))
    .limit(ALARMS_PER_MESSAGE);
  return rows.map(({ shareId, otherId, displayName, reason, endedAt }) => ({
    shareId,
    userId: otherId,
    displayName,
    reason,
    endedAt: toIso(endedAt.getTime()),
  }));
}

/** The user has been told of these, or they are no longer true. */
export async function forgetEndings(db: Sql, userId: string, which: SQL): Promise<void> {
  await db.delete(endedShares).where(and(eq(endedShares.userId, userId), which));
}
