import { PATCH_STILL_PAIRED, type Device, type User } from '@companion/core';
import { eq, sql } from 'drizzle-orm';
import { refusal } from '../middleware/errors';
import { deletedAccounts, removedAccounts, signIns, users } from '../schemas/tables.schema';
import type { Database, Sql } from '../types/database.types';
import type { Published } from '../types/feed.types';
import { PUBLISHED, statusNow } from './dosing-phone.service';
import { tellOfEnding } from './ended-share.service';
import { lockFeed } from './feed.service';
import { caregiversOf, notify, patientsOf, user } from './notify.service';
import { SIGN_IN_AGAIN, toUser } from './sign-in.service';
import { forgetFailedLogins } from './throttle.service';

/** Years of records in one statement would stop the embedded database, and alarms, for seconds. */
const RECORDS_AT_ONCE = 5000;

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

/** Resolves to whether any is left. */
async function deleteSomeRecords(db: Sql, userId: string): Promise<boolean> {
  const { rows } = await db.execute<{ count: number }>(sql`
    with deleted as (
      delete from records where ctid = any(array(
        select ctid from records where user_id = ${userId} limit ${RECORDS_AT_ONCE}))
      returning 1
    ) select count(*)::int from deleted`);
  return rows[0]?.count === RECORDS_AT_ONCE;
}

/** Tells linked people, and deletes the account with all that it holds. */
export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (tx) => {
    await lockFeed(tx, userId);
    if (await hasPatch(tx, userId)) throw refusal(409, PATCH_STILL_PAIRED);
    await tellOfEnding(tx, userId, sql`${userId} in (patient_id, caregiver_id)`, 'accountDeleted');
    await tx.delete(signIns).where(eq(signIns.userId, userId));
    await notify(tx, 'signIns', user(userId));
    // Every other table but `records` follows by its foreign key.
    const [removed] = await tx.delete(users).where(eq(users.id, userId)).returning();
    await tx.insert(deletedAccounts).values({ userId }).onConflictDoNothing();
    if (removed) await forgetFailedLogins(tx, removed.email);
    if (await deleteSomeRecords(tx, userId)) await tx.insert(removedAccounts).values({ userId });
  });
}

export async function isDeleted(db: Sql, userId: string): Promise<boolean> {
  return (await db.$count(deletedAccounts, eq(deletedAccounts.userId, userId))) > 0;
}

/** Deletes some more records of a removed account. Nobody can read them meanwhile. */
export async function continueRemovals(db: Sql): Promise<void> {
  const [next] = await db.select().from(removedAccounts).limit(1);
  if (!next || (await deleteSomeRecords(db, next.userId))) return;
  await db.delete(removedAccounts).where(eq(removedAccounts.userId, next.userId));
}
