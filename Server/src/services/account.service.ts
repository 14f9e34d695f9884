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
import { eq, ne, sql } from 'drizzle-orm';
import { isOwnerGone, refusal } from '../middleware/errors';
import { describeIssue } from '../schemas/http.schema';
import { credentials, signIns, users, verifications } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { endSignIns, SIGN_IN_AGAIN } from './sign-in.service';
import { forgetFailedLogins, type Throttle } from './throttle.service';

const WRONG_LOGIN = 'The e-mail address or the password is wrong.';

/** Every call hashes a password, so each waits its turn among everyone's. */
export interface Accounts {
  /** Resolves to the token of the sign-in that it opened, as does `login`. */
  register(registration: Registration, address: string | undefined): Promise<string>;
  login(credentials: Credentials, address: string | undefined): Promise<string>;
  /** Refuses a wrong one, which counts as a failed login. */
  checkPassword(userId: string, password: string): Promise<void>;
  /** Ends every sign-in of the account but the caller's. */
  setPassword(caller: Caller, newPassword: string): Promise<void>;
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

/** `keptSignInId` is the one sign-in that stands afterwards. */
async function storePassword(
  tx: Sql,
  userId: string,
  hash: string,
  keptSignInId = '',
): Promise<void> {
  await tx.update(credentials).set({ password: hash }).where(eq(credentials.userId, userId));
  const others = sql`${eq(signIns.userId, userId)} and ${ne(signIns.id, keptSignInId)}`;
  await endSignIns(tx, others, 'passwordChange');
}

export function createAccounts(runtime: Runtime, throttle: Throttle): Accounts {
  const { db, queues, secret } = runtime;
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

  async function register(registration: Registration, address?: string): Promise<string> {
    const { displayName, disclaimerAcceptedAt, glucoseUnit = 'mg/dL', ...rest } = registration;
    await throttle.register(address);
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
  }

  async function login(body: Credentials, address?: string): Promise<string> {
    const succeeded = await throttle.login(body.email, address);
    const checked = await storedPassword(db, body.email);
    const { token } = await api.signInEmail({ body }).catch((error: unknown) => {
      const wrong = isAPIError(error) && error.body?.code === 'INVALID_EMAIL_OR_PASSWORD';
      throw wrong || isOwnerGone(error) ? refusal(401, WRONG_LOGIN) : error;
    });
    // A reset while the old password was being checked came too early to end this sign-in.
    if ((await storedPassword(db, body.email)) !== checked) {
      await db.delete(signIns).where(eq(signIns.token, token));
      throw refusal(401, WRONG_LOGIN);
    }
    await succeeded();
    return token;
  }

  async function checkPassword(userId: string, password: string): Promise<void> {
    const [owner] = await db.select({ email: users.email }).from(users).where(eq(users.id, userId));
    const hash = owner && (await storedPassword(db, owner.email));
    if (!owner || !hash) throw refusal(401, SIGN_IN_AGAIN);
    const succeeded = await throttle.login(owner.email, undefined);
    // Not 401, which would tell the phone that its sign-in has ended.
    if (!(await verifyPassword({ hash, password }))) throw refusal(403, 'The password is wrong.');
    await succeeded();
  }

  return {
    register: (...given) => queues.passwords(() => register(...given)),
    login: (...given) => queues.passwords(() => login(...given)),
    checkPassword: (...given) => queues.passwords(() => checkPassword(...given)),
    async setPassword({ userId, signInId }, newPassword) {
      const hash = await queues.passwords(() => hashPassword(newPassword));
      await runtime.transaction(async (tx) => {
        await storePassword(tx, userId, hash, signInId);
        // Another change may have ended this sign-in since it was checked. That one stands.
        if (!(await tx.$count(signIns, eq(signIns.id, signInId))))
          throw refusal(401, SIGN_IN_AGAIN);
      });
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
    await storePassword(tx, owner.id, password);
    await forgetFailedLogins(tx, email);
  });
}
