import { randomInt, randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, LIMITS, toIso, type Share } from '@companion/core';
import { and, desc, eq, gt, inArray, ne, not, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { serverMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';
import { endedShares, shares, users } from '../schemas/tables.schema';
import type { Caller } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { forgetEndings, tellOfEnding } from './ended-share.service';
import { lockFeed } from './feed.service';
import { notify, user } from './notify.service';

const CODE_DIGITS = 6;
const SHARES_LISTED = 500;
const WRONG_CODE = 'This code is wrong, or it was made for another e-mail address.';

const patients = alias(users, 'patients');
const caregivers = alias(users, 'caregivers');
const isActive = eq(shares.state, 'active');

async function findShares(db: Sql, which: SQL): Promise<Share[]> {
  const rows = await db
    .select({
      share: shares,
      patientName: patients.name,
      caregiverName: caregivers.name,
      // Not `exists`, for which the planner would read everyone's presence.
      reachable: sql<boolean>`(
        select max((select max(until) from presence where sign_in_id = sign_ins.id))
        from sign_ins where user_id = shares.caregiver_id) > now() is true`,
    })
    .from(shares)
    .innerJoin(patients, eq(patients.id, shares.patientId))
    .leftJoin(caregivers, eq(caregivers.id, shares.caregiverId))
    .where(which)
    .orderBy(desc(isActive), desc(shares.createdAt))
    .limit(SHARES_LISTED);
  return rows.map(({ share, patientName, caregiverName, reachable }) => ({
    id: share.id,
    patientId: share.patientId,
    caregiverId: share.caregiverId ?? undefined,
    inviteEmail: share.inviteEmail,
    code: share.code,
    createdAt: toIso(share.createdAt.getTime()),
    changedAt: share.changedAt ? toIso(share.changedAt.getTime()) : undefined,
    expiresAt: toIso(share.expiresAt.getTime()),
    state: share.state === 'invited' && share.expiresAt <= new Date() ? 'expired' : share.state,
    patientName,
    caregiverName: caregiverName ?? undefined,
    reachable: share.state === 'active' ? reachable : undefined,
    pauseLeftMs: Math.max(0, (share.pausedUntilMs ?? 0) - serverMs()) || undefined,
  }));
}

async function announce(tx: Sql, shareId: string): Promise<Share> {
  const [share] = await findShares(tx, eq(shares.id, shareId));
  if (!share) throw refusal(404, 'There is no such share.');
  const { patientId, caregiverId } = share;
  await notify(tx, 'overview', user(patientId), ...(caregiverId ? [user(caregiverId)] : []));
  return share;
}

export function listShares(db: Sql, { role, userId }: Caller): Promise<Share[]> {
  return findShares(db, eq(role === 'patient' ? shares.patientId : shares.caregiverId, userId));
}

/** Refuses an invite that is one too many, and forgets the oldest shares that have ended. */
async function makeRoomForInvite(tx: Sql, patientId: string): Promise<void> {
  const { sharesPerPatient, invitesPerDay, endedSharesKept } = SERVER_LIMITS;
  const own = eq(shares.patientId, patientId);
  const isOpen = sql`(${isActive} or state = 'invited' and ${gt(shares.expiresAt, new Date())})`;
  if ((await tx.$count(shares, and(own, isOpen))) >= sharesPerPatient) {
    throw refusal(
      409,
      `You can have ${sharesPerPatient} caregivers and invites at most. Remove one first.`,
    );
  }
  const isToday = gt(shares.createdAt, new Date(Date.now() - DAY_MS));
  if ((await tx.$count(shares, and(own, isToday))) >= invitesPerDay) {
    throw refusal(429, `You can make ${invitesPerDay} invites a day. Try again tomorrow.`);
  }
  const oldest = tx
    .select({ id: shares.id })
    .from(shares)
    .where(and(own, not(isOpen)))
    .orderBy(desc(shares.createdAt))
    .offset(endedSharesKept);
  await tx.delete(shares).where(inArray(shares.id, oldest));
}

/** A new invite replaces the patient's earlier one for that address. */
export function invite(database: Database, patientId: string, inviteEmail: string): Promise<Share> {
  return database.transaction(async (tx) => {
    await lockFeed(tx, patientId);
    if (await tx.$count(users, and(eq(users.id, patientId), eq(users.email, inviteEmail)))) {
      throw refusal(400, 'This is your own e-mail address. Enter your caregiver’s.');
    }
    const earlier = and(eq(shares.patientId, patientId), eq(shares.inviteEmail, inviteEmail));
    if (await tx.$count(shares, and(earlier, isActive))) {
      throw refusal(409, 'You already share with this e-mail address.');
    }
    await tx
      .update(shares)
      .set({ state: 'expired' })
      .where(and(earlier, eq(shares.state, 'invited')));
    await makeRoomForInvite(tx, patientId);

    const id = randomUUID();
    const createdAt = new Date();
    const expiresAt = new Date(createdAt.getTime() + LIMITS.inviteHours * HOUR_MS);
    for (;;) {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const stored = await tx
        .insert(shares)
        .values({ id, patientId, inviteEmail, code, createdAt, expiresAt, state: 'invited' })
        .onConflictDoNothing()
        .returning({ id: shares.id });
      if (stored.length > 0) return announce(tx, id);
    }
  });
}

/** A code is looked for only among the invites to the caller's own address (S1). */
export async function redeem(
  database: Database,
  caregiverId: string,
  code: string,
): Promise<Share> {
  const { db } = database;
  const ownEmail = db.select({ email: users.email }).from(users).where(eq(users.id, caregiverId));
  const [found] = await db
    .select({ id: shares.id, patientId: shares.patientId })
    .from(shares)
    .where(and(inArray(shares.inviteEmail, ownEmail), eq(shares.code, code)))
    .orderBy(desc(eq(shares.state, 'invited')), desc(shares.createdAt))
    .limit(1);
  if (!found) throw refusal(400, WRONG_CODE);

  // Under the patient's lock, every alarm is either before the share or relayed through it.
  return database.transaction(async (tx) => {
    const { seq, state } = await lockFeed(tx, found.patientId);
    const [share] = await findShares(tx, eq(shares.id, found.id));
    if (share?.caregiverId) throw refusal(400, 'This code has already been used.');
    if (share?.state !== 'invited') throw refusal(400, 'This code has expired. Ask for a new one.');
    const { patientsPerCaregiver } = SERVER_LIMITS;
    const followed = await tx.$count(shares, and(eq(shares.caregiverId, caregiverId), isActive));
    if (followed >= patientsPerCaregiver) {
      throw refusal(409, `One account can follow ${patientsPerCaregiver} people at most.`);
    }
    await forgetEndings(tx, caregiverId, eq(endedShares.otherId, found.patientId));
    await tx
      .update(shares)
      .set({
        state: 'active',
        caregiverId,
        startSeq: seq,
        carriedAlarmIds: state.holding?.map(({ id }) => id),
        changedAt: new Date(),
      })
      .where(eq(shares.id, found.id));
    await notify(tx, 'alarms', user(caregiverId));
    return announce(tx, found.id);
  });
}

export function revoke(database: Database, patientId: string, shareId: string): Promise<void> {
  return database.transaction(async (tx) => {
    await lockFeed(tx, patientId);
    const own = sql`${eq(shares.id, shareId)} and ${eq(shares.patientId, patientId)}`;
    if ((await tx.$count(shares, own)) === 0) throw refusal(404, 'There is no such share.');
    await tellOfEnding(tx, patientId, own, 'revoked');
    await tx
      .update(shares)
      .set({ state: 'revoked', changedAt: new Date(), pausedUntilMs: null })
      .where(and(own, ne(shares.state, 'revoked')));
    await announce(tx, shareId);
  });
}
