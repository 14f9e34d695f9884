import { PATCH_STILL_PAIRED, type Device, type User } from '@companion/core';
import { eq, sql } from 'drizzle-orm';
import { refusal } from '../middleware/errors';
import { users } from '../schemas/tables.schema';
import type { Database, Sql } from '../types/database.types';
import type { Published } from '../types/feed.types';
import { PUBLISHED, statusNow } from './dosing-phone.service';
import { lockFeed } from './feed.service';
import { caregiversOf, notify, patientsOf, user } from './notify.service';
import { removeAccountData } from './removal.service';
import { SIGN_IN_AGAIN, toUser } from './sign-in.service';

export function rename(database: Database, userId: string, name: string): Promise<User> {
  return database.transaction(async (tx) => {
    const [row] = await tx.update(users).set({ name }).where(eq(users.id, userId)).returning();
    if (!row) throw refusal(401, SIGN_IN_AGAIN);
    await notify(tx, 'overview', user(userId), caregiversOf(userId), patientsOf(userId));
    await notify(tx, 'account', user(userId));
    return toUser(row);
  });
}

/** A patch that has expired does not count, or a lost phone would bar the deletion for good. */
async function hasPatch(tx: Sql, userId: string): Promise<boolean> {
  const { rows } = await tx.execute<{ published: Published | null; last: Device | null }>(sql`
    select ${PUBLISHED} as published, (
      select body->'data' from records
      where user_id = feeds.user_id and type = 'device' and body->'data'->>'kind' = 'patch'
        and not (state ? 'real' and body->'data'->>'serial' like 'SIM-%')
      order by at_ms desc limit 1
    ) as last from feeds where user_id = ${userId}`);
  const { published, last } = rows[0] ?? {};
  const worn = statusNow(published)?.patch;
  if (worn && (worn.leftMs ?? Infinity) > 0) return true;
  // It may be on a phone that publishes no status.
  return !!last && last.state !== 'removed' && last.serial !== worn?.serial;
}

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (tx) => {
    await lockFeed(tx, userId);
    if (await hasPatch(tx, userId)) throw refusal(409, PATCH_STILL_PAIRED);
    await removeAccountData(tx, userId);
  });
}
