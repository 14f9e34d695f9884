import { eq, sql } from 'drizzle-orm';
import { deletedAccounts, removedAccounts, signIns, users } from '../schemas/tables.schema';
import type { Sql } from '../types/database.types';
import { tellOfEnding } from './ended-share.service';
import { notify, user } from './notify.service';
import { forgetFailedLogins } from './throttle.service';

/** Years of records in one statement would stop the embedded database, and alarms, for seconds. */
const RECORDS_AT_ONCE = 5000;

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
export async function removeAccountData(tx: Sql, userId: string): Promise<void> {
  await tellOfEnding(tx, userId, sql`${userId} in (patient_id, caregiver_id)`, 'accountDeleted');
  await tx.delete(signIns).where(eq(signIns.userId, userId));
  await notify(tx, 'signIns', user(userId));
  // Every other table but `records` follows by its foreign key.
  const [removed] = await tx.delete(users).where(eq(users.id, userId)).returning();
  await tx.insert(deletedAccounts).values({ userId }).onConflictDoNothing();
  if (removed) await forgetFailedLogins(tx, removed.email);
  if (await deleteSomeRecords(tx, userId)) await tx.insert(removedAccounts).values({ userId });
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
