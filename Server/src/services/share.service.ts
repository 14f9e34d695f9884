import { randomInt, randomUUID } from 'node:crypto';
import {
  ACCESS_REMOVED,
  HOUR_MS,
  LIMITS,
  toIso,
  type PatientSummary,
  type Share,
} from '@companion/core';
import { and, desc, eq, inArray, ne, sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import { refusal } from '../middleware/errors';
import { feeds, shares, users } from '../schemas/tables.schema';
import type { Caller } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { changeFeed } from './feed.service';
import { notify, user } from './notice.service';
import { hasSensor } from './status.service';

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
    expiresAt: toIso(share.expiresAt.getTime()),
    state: share.state === 'invited' && share.expiresAt <= new Date() ? 'expired' : share.state,
    patientName,
    caregiverName: caregiverName ?? undefined,
    reachable: share.state === 'active' ? reachable : undefined,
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

export async function requireActiveShare(
  db: Sql,
  patientId: string,
  caregiverId: string,
): Promise<void> {
  const pair = and(eq(shares.patientId, patientId), eq(shares.caregiverId, caregiverId), isActive);
  if ((await db.$count(shares, pair)) === 0) throw refusal(403, ACCESS_REMOVED);
}

/** A new invite replaces the patient's earlier one for that address. */
export function invite(database: Database, patientId: string, inviteEmail: string): Promise<Share> {
  return changeFeed(database, patientId, async ({ tx }) => {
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

    const id = randomUUID();
    const expiresAt = new Date(Date.now() + LIMITS.inviteHours * HOUR_MS);
    for (;;) {
      const code = String(randomInt(10 ** CODE_DIGITS)).padStart(CODE_DIGITS, '0');
      const stored = await tx
        .insert(shares)
        .values({ id, patientId, inviteEmail, code, expiresAt, state: 'invited' })
        .onConflictDoNothing()
        .returning({ id: shares.id });
      if (stored.length > 0) return announce(tx, id);
    }
  });
}

/** The newest alarm of each code, if it still holds. A new caregiver needs these and no others. */
function activeAlarmIds(patientId: string): SQL {
  return sql`array(
    select id from (
      select distinct on (body->'data'->>'code') id, body from records
      where user_id = ${patientId} and type = 'alarm' and changed_at > now() - interval '1 day'
      order by body->'data'->>'code', at_ms desc, first_seq desc
    ) as newest where body->'data'->>'endedAt' is null)`;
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
  return changeFeed(database, found.patientId, async ({ tx, seq, patientId }) => {
    const [share] = await findShares(tx, eq(shares.id, found.id));
    if (share?.caregiverId) throw refusal(400, 'This code has already been used.');
    if (share?.state !== 'invited') throw refusal(400, 'This code has expired. Ask for a new one.');
    await tx
      .update(shares)
      .set({
        state: 'active',
        caregiverId,
        startSeq: seq,
        carriedAlarmIds: activeAlarmIds(patientId),
      })
      .where(eq(shares.id, found.id));
    await notify(tx, 'alarms', user(caregiverId));
    return announce(tx, found.id);
  });
}

export function revoke(database: Database, patientId: string, shareId: string): Promise<void> {
  return changeFeed(database, patientId, async ({ tx }) => {
    const own = and(eq(shares.id, shareId), eq(shares.patientId, patientId));
    if ((await tx.$count(shares, own)) === 0) throw refusal(404, 'There is no such share.');
    await tx
      .update(shares)
      .set({ state: 'revoked' })
      .where(and(own, ne(shares.state, 'revoked')));
    await announce(tx, shareId);
  });
}

/** Everyone who shares with this caregiver now. */
export async function listPatients(db: Sql, caregiverId: string): Promise<PatientSummary[]> {
  const rows = await db
    .select({
      id: users.id,
      displayName: users.name,
      therapy: users.therapy,
      status: feeds.status,
      signedIn: sql<boolean>`exists (
        select from sign_ins where user_id = users.id
        and id = coalesce(feeds.status->>'phoneSignInId', id))`,
    })
    .from(shares)
    .innerJoin(users, eq(users.id, shares.patientId))
    .innerJoin(feeds, eq(feeds.userId, shares.patientId))
    .where(and(eq(shares.caregiverId, caregiverId), isActive))
    .orderBy(shares.createdAt);
  return rows.map(({ id, displayName, therapy, status, signedIn }) => {
    const whileSignedIn = hasSensor(status) ? 'on' : 'noSensor';
    return {
      id,
      displayName,
      targetLow: therapy?.targetLow,
      targetHigh: therapy?.targetHigh,
      latestGlucose: status.glucose?.data,
      glucoseObservedAt: status.glucose && toIso(status.glucose.serverMs),
      lastBolus: status.bolus?.data,
      monitoring: signedIn ? whileSignedIn : 'signedOut',
    };
  });
}
