import { createHash, randomBytes } from 'node:crypto';
import { DAY_MS, SECOND_MS, toIso, type SignInReply, type User } from '@companion/core';
import { signJWT, verifyJWT } from 'better-auth/crypto';
import { and, eq, gt, sql, type SQL } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { serverMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';
import { feeds, secrets, signIns, users } from '../schemas/tables.schema';
import type { Bearer, Caller, Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { caregiversOf, notify, patientsOf, user } from './notify.service';

export const SIGN_IN_AGAIN = 'Sign in again.';

/** A sign-in ends after this long without use. */
export const SIGN_IN_IDLE_MS = 90 * DAY_MS;

const REMEMBERED_TOKENS = 20_000;

/** What an access token says. `sub` is the user, and `exp` is in seconds. */
type TokenPayload = { sub: string; proof: string; exp: number };

export interface SignIns {
  /** Takes over a sign-in that better-auth has just opened, and gives it its tokens. */
  adopt(openedToken: string): Promise<SignInReply>;
  refresh(refreshToken: string): Promise<SignInReply>;
  end(refreshToken: string): Promise<void>;
  /** Undefined for a token that is forged or expired. It asks nothing of the database. */
  readToken(accessToken: string): Promise<Bearer | undefined>;
  /** Undefined if the token's sign-in has ended. */
  identify(bearer: Bearer): Promise<Caller | undefined>;
}

/**
 * An access token carries the hash of its refresh token, and the database only the hash of that.
 * So a copy of the database, signing secret included, is not enough to make either token.
 */
const hash = (text: string): string => createHash('sha256').update(text).digest('base64url');

const randomToken = (): string => randomBytes(32).toString('base64url');

/** Made by whichever server starts first, and then the same for all. */
export async function loadSecret(db: Sql): Promise<string> {
  const [row] = await db
    .insert(secrets)
    .values({ name: 'tokens', value: randomToken() })
    .onConflictDoUpdate({ target: secrets.name, set: { name: 'tokens' } })
    .returning();
  if (!row) throw new Error('The signing secret could not be stored.');
  return row.value;
}

export function toUser(row: typeof users.$inferSelect): User {
  return {
    id: row.id,
    email: row.email,
    role: row.role,
    displayName: row.name,
    glucoseUnit: row.glucoseUnit,
    disclaimerAcceptedAt: toIso(row.disclaimerAcceptedAt.getTime()),
    pushToken: row.pushToken ?? undefined,
  };
}

/** Closes their sockets, and tells those who relied on them. Without `reason`, they signed out. */
export async function endSignIns(
  tx: Sql,
  which: SQL,
  reason?: typeof feeds.$inferSelect.signInEndedBy,
): Promise<void> {
  const ended = await tx
    .delete(signIns)
    .where(which)
    .returning({ id: signIns.id, userId: signIns.userId });
  for (const userId of new Set(ended.map((row) => row.userId))) {
    const ids = sql.param(ended.filter((row) => row.userId === userId).map((row) => row.id));
    const wasThePhone = sql`(state->>'dosingSignInId' = any(${ids}::text[])) is not false`;
    await tx
      .update(feeds)
      .set({ signInEndedBy: reason ?? null, signInEndedAtMs: serverMs() })
      .where(and(eq(feeds.userId, userId), wasThePhone));
    await notify(tx, 'signIns', user(userId));
    await notify(tx, 'overview', caregiversOf(userId), patientsOf(userId));
  }
}

/** An account's least recently used sign-ins past the limit, but never one that carries alarms. */
function surplusOf(userId: string): SQL {
  return sql`id in (
    select id from sign_ins where user_id = ${userId}
      and not exists (select from presence where sign_in_id = sign_ins.id)
      and not exists (
        select from feeds where user_id = ${userId} and state->>'dosingSignInId' = sign_ins.id)
    order by expires_at desc offset ${SERVER_LIMITS.signInsPerAccount})`;
}

export function createSignIns(runtime: Runtime, accessTokenSeconds: number): SignIns {
  const { db, secret } = runtime;
  const standing = (token: string): SQL | undefined =>
    and(eq(signIns.token, token), gt(signIns.expiresAt, sql`now()`));

  async function issue(storedToken: string, refreshToken: string): Promise<SignInReply> {
    const proof = hash(refreshToken);
    const [signIn] = await db
      .update(signIns)
      .set({ token: hash(proof), expiresAt: new Date(Date.now() + SIGN_IN_IDLE_MS) })
      .where(standing(storedToken))
      .returning({ userId: signIns.userId });
    const [owner] = signIn ? await db.select().from(users).where(eq(users.id, signIn.userId)) : [];
    if (!owner) throw refusal(401, SIGN_IN_AGAIN);
    const accessToken = await signJWT({ sub: owner.id, proof }, secret, accessTokenSeconds);
    return { accessToken, refreshToken, user: toUser(owner) };
  }

  const findCaller = db
    .select({ userId: users.id, signInId: signIns.id, role: users.role })
    .from(signIns)
    .innerJoin(users, eq(users.id, signIns.userId))
    .where(and(eq(signIns.token, sql.placeholder('token')), gt(signIns.expiresAt, sql`now()`)))
    .prepare('find_caller');

  // Checking a signature takes a trip to a worker thread, which is most of a small request's time.
  const verified = new LRUCache<string, Bearer & { endMs: number }>({ max: REMEMBERED_TOKENS });

  return {
    async adopt(openedToken) {
      const reply = await issue(openedToken, randomToken());
      await endSignIns(db, surplusOf(reply.user.id), 'disuse');
      return reply;
    },
    // The token stays the same, since a phone that lost the reply would be signed out by a new one.
    refresh: (refreshToken) => issue(hash(hash(refreshToken)), refreshToken),
    end: (refreshToken) =>
      runtime.transaction((tx) => endSignIns(tx, eq(signIns.token, hash(hash(refreshToken))))),
    async readToken(accessToken) {
      let known = verified.get(accessToken);
      if (!known) {
        const payload = await verifyJWT<TokenPayload>(accessToken, secret);
        if (!payload) return undefined;
        const { sub: userId, proof, exp } = payload;
        known = { userId, signInToken: hash(proof), endMs: exp * SECOND_MS };
        verified.set(accessToken, known);
      }
      return known.endMs > Date.now() ? known : undefined;
    },
    identify: async ({ signInToken }) => (await findCaller.execute({ token: signInToken }))[0],
  };
}
