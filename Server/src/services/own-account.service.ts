import { PATCH_STILL_PAIRED, type User } from '@companion/core';
import { eq } from 'drizzle-orm';
import { refusal } from '../middleware/errors';
import { users } from '../schemas/tables.schema';
import type { Database } from '../types/database.types';
import { lockFeed } from './feed.service';
import { caregiversOf, notify, patientsOf, user } from './notify.service';
import { removeAccountData } from './removal.service';
import { SIGN_IN_AGAIN, toUser } from './sign-in.service';
import { hasPatch } from './status.service';

export function rename(database: Database, userId: string, name: string): Promise<User> {
  return database.transaction(async (tx) => {
    const [row] = await tx.update(users).set({ name }).where(eq(users.id, userId)).returning();
    if (!row) throw refusal(401, SIGN_IN_AGAIN);
    await notify(tx, 'overview', user(userId), caregiversOf(userId), patientsOf(userId));
    return toUser(row);
  });
}

export function deleteAccount(database: Database, userId: string): Promise<void> {
  return database.transaction(async (tx) => {
    if (hasPatch((await lockFeed(tx, userId)).status)) throw refusal(409, PATCH_STILL_PAIRED);
    await removeAccountData(tx, userId);
  });
}
