import {
  emailSchema,
  LIMITS,
  passwordSchema,
  type Credentials,
  type Registration,
} from '@companion/core';
import { drizzleAdapter } from 'better-auth/adapters/drizzle';
import { isAPIError } from 'better-auth/api';
import { hashPassword, verifyPassword } from 'better-auth/crypto';
import { betterAuth } from 'better-auth/minimal';
import { eq, sql } from 'drizzle-orm';
import { refusal } from '../middleware/errors';
import { describeIssue } from '../schemas/http.schema';
import { credentials, signIns, users, verifications } from '../schemas/tables.schema';
import type { Database, Sql } from '../types/database.types';
import { endSignIns } from './sign-in.service';
import { forgetFailedLogins } from './throttle.service';

const WRONG_LOGIN = 'The e-mail address or the password is wrong.';

/** Each resolves to the token of the sign-in that it opened. */
export interface Accounts {
  register(registration: Registration): Promise<string>;
  login(credentials: Credentials): Promise<string>;
}

/**
 * Hashing shares Node's four worker threads with the token check of every request. Keeping it to
 * two means that a rush of logins cannot hold up an alarm.
 */
function inTwoLanes(): <T>(job: () => Promise<T>) => Promise<T> {
  const lanes: Promise<unknown>[] = [Promise.resolve(), Promise.resolve()];
  return (job) => {
    const result = Promise.resolve(lanes.shift()).then(job);
    lanes.push(result.catch(() => undefined));
    return result;
  };
}

/** The lock makes it wait for a reset that is under way. */
async function storedPassword(db: Sql, email: string): Promise<string | null | undefined> {
  const [row] = await db
    .select({ password: credentials.password })
    .from(credentials)
    .innerJoin(users, eq(users.id, credentials.userId))
    .where(eq(users.email, email))
    .for('share', { of: credentials });
  return row?.password;
}

export function createAccounts(db: Sql, secret: string): Accounts {
  const inLane = inTwoLanes();
  // Only its API is called. Its own routes are not served, so the address is never used.
  const { api } = betterAuth({
    secret,
    baseURL: 'http://localhost',
    database: drizzleAdapter(db, {
      provider: 'pg',
      schema: { user: users, session: signIns, account: credentials, verification: verifications },
    }),
    emailAndPassword: {
      enabled: true,
      minPasswordLength: LIMITS.passwordLength.min,
      maxPasswordLength: LIMITS.passwordLength.max,
      password: {
        hash: (password) => inLane(() => hashPassword(password)),
        verify: (attempt) => inLane(() => verifyPassword(attempt)),
      },
    },
    user: {
      additionalFields: {
        role: { type: 'string' },
        glucoseUnit: { type: 'string' },
        disclaimerAcceptedAt: { type: 'date' },
      },
    },
    // Its log lines quote e-mail addresses and failed queries.
    logger: { disabled: true },
    telemetry: { enabled: false },
  });

  return {
    async register({ displayName, disclaimerAcceptedAt, glucoseUnit = 'mg/dL', ...rest }) {
      // A registration that died before its password was stored must not keep the address.
      await db.delete(users).where(sql`
        email = ${rest.email} and created_at < now() - interval '1 minute'
        and not exists (select from credentials where user_id = users.id)`);
      try {
        const accepted = new Date(disclaimerAcceptedAt);
        const body = { ...rest, name: displayName, glucoseUnit, disclaimerAcceptedAt: accepted };
        return (await api.signUpEmail({ body })).token ?? '';
      } catch (error) {
        const taken = isAPIError(error) && (await db.$count(users, eq(users.email, rest.email)));
        throw taken ? refusal(409, 'This e-mail address already has an account. Sign in.') : error;
      }
    },
    async login(body) {
      const checked = await storedPassword(db, body.email);
      const { token } = await api.signInEmail({ body }).catch((error: unknown) => {
        const wrong = isAPIError(error) && error.body?.code === 'INVALID_EMAIL_OR_PASSWORD';
        throw wrong ? refusal(401, WRONG_LOGIN) : error;
      });
      // A reset while the old password was being checked came too early to end this sign-in.
      if ((await storedPassword(db, body.email)) === checked) return token;
      await db.delete(signIns).where(eq(signIns.token, token));
      throw refusal(401, WRONG_LOGIN);
    },
  };
}

export async function replacePassword(
  database: Database,
  typedEmail: string,
  typedPassword: string,
): Promise<void> {
  const { error } = passwordSchema.safeParse(typedPassword);
  if (error) throw new Error(describeIssue(error));
  const email = emailSchema.safeParse(typedEmail).data ?? '';
  const password = await hashPassword(typedPassword);
  await database.transaction(async (tx) => {
    const [owner] = await tx.select({ id: users.id }).from(users).where(eq(users.email, email));
    if (!owner) throw new Error('No account has this e-mail address.');
    await tx.update(credentials).set({ password }).where(eq(credentials.userId, owner.id));
    await endSignIns(tx, eq(signIns.userId, owner.id));
    await forgetFailedLogins(tx, email);
  });
}
