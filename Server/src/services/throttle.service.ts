import { createHash } from 'node:crypto';
import { HOUR_MS, LIMITS, MINUTE_MS, SECOND_MS } from '@companion/core';
import { like, sql } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { refusal } from '../middleware/errors';
import { attempts } from '../schemas/tables.schema';
import type { Sql } from '../types/database.types';

export interface Throttle {
  register(address: string | undefined): Promise<void>;
  /** Counts the attempt before it is tried. The function that it returns takes a success back. */
  login(email: string, address: string | undefined): Promise<() => Promise<void>>;
  redeem(userId: string): Promise<void>;
}

const digest = (text = ''): string => createHash('sha256').update(text).digest('hex').slice(0, 32);

/** Gives the limiter the one call of a pg client that it uses, on either kind of database. */
function asClient(db: Sql): object {
  return {
    query({ text, values }: { text: string; values: unknown[] }) {
      const parts = text.split(/\$(\d+)/);
      const chunks = parts.map((part, at) =>
        at % 2 ? sql`${values[Number(part) - 1]}` : sql.raw(part),
      );
      return db.execute(sql.join(chunks));
    },
  };
}

/** Resolves to the wait in milliseconds if the limit has been reached, and else to undefined. */
async function spend(limiter: RateLimiterPostgres, key: string): Promise<number | undefined> {
  try {
    await limiter.consume(key);
    return undefined;
  } catch (error) {
    if (error instanceof RateLimiterRes) return error.msBeforeNext;
    throw error;
  }
}

function tooMany(waitMs: number): Error {
  const minutes = Math.max(1, Math.ceil(waitMs / MINUTE_MS));
  return refusal(429, `Too many attempts. Try again in ${minutes} min.`);
}

async function spendOrRefuse(limiter: RateLimiterPostgres, key: string): Promise<void> {
  const waitMs = await spend(limiter, key);
  if (waitMs !== undefined) throw tooMany(waitMs);
}

export function createThrottle(db: Sql): Throttle {
  const limiter = (keyPrefix: string, points: number, windowMs: number): RateLimiterPostgres =>
    new RateLimiterPostgres({
      storeClient: asClient(db),
      storeType: 'client',
      tableName: 'attempts',
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix,
      points,
      duration: windowMs / SECOND_MS,
    });

  const registrations = limiter('register', 60, HOUR_MS);
  // The tight limit is for one address, so a stranger's guesses do not lock the owner out.
  const loginsByPair = limiter('login-pair', 10, 15 * MINUTE_MS);
  const loginsByAddress = limiter('login-address', 100, 15 * MINUTE_MS);
  const loginsByEmail = limiter('login-email', 100, HOUR_MS);
  const redeemSlots = limiter('redeem', 1, HOUR_MS);

  return {
    async register(address) {
      if (address) await spendOrRefuse(registrations, digest(address));
    },
    async login(email, address) {
      const pair = `${digest(email)}:${digest(address)}`;
      await spendOrRefuse(loginsByPair, pair);
      if (address) await spendOrRefuse(loginsByAddress, digest(address));
      await spendOrRefuse(loginsByEmail, digest(email));
      return async () => {
        await loginsByPair.delete(pair);
        if (address) await loginsByAddress.reward(digest(address));
        await loginsByEmail.reward(digest(email));
      };
    },
    async redeem(userId) {
      // Each attempt holds a slot for its own hour. One shared window would allow nine attempts
      // within minutes, around the moment when it resets.
      let soonestMs = HOUR_MS;
      for (let slot = 0; slot < LIMITS.redeemAttemptsPerHour; slot++) {
        const waitMs = await spend(redeemSlots, `${userId}:${slot}`);
        if (waitMs === undefined) return;
        soonestMs = Math.min(soonestMs, waitMs);
      }
      throw tooMany(soonestMs);
    },
  };
}

export async function forgetFailedLogins(db: Sql, email: string): Promise<void> {
  await db.delete(attempts).where(like(attempts.key, `login-%:${digest(email)}%`));
}
