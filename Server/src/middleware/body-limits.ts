import { LIMITS } from '@companion/core';
import type { Context, MiddlewareHandler, Next } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { SERVER_LIMITS } from '../config/limits.config';
import { TOO_BUSY } from '../services/queue.service';
import { refusal } from './errors';

const LARGER_BODIES: Record<string, number> = {
  '/sync/push': LIMITS.requestBytes,
  '/alerts/received': SERVER_LIMITS.receiptBytes,
};

const CUT_OFF = 'The request ended before its body did.';

const limitOf = (c: Context): number => LARGER_BODIES[c.req.path] ?? SERVER_LIMITS.bodyBytes;

const isChunked = (c: Context): boolean => c.req.header('transfer-encoding') !== undefined;

/** A chunked body does not say how long it is, so it counts as the longest allowed. */
export function bodyBytes(c: Context): number {
  return isChunked(c) ? limitOf(c) : Number(c.req.header('content-length') ?? 0);
}

function tooLarge(c: Context): { error: string } {
  const kb = limitOf(c) / 1024;
  return { error: `This request can hold ${kb < 1024 ? `${kb} KB` : `${kb / 1024} MB`} at most.` };
}

/** Reads the body up to its limit. This goes through web streams, which is slow. */
function readChunked(c: Context, next: Next): ReturnType<MiddlewareHandler> {
  // A body that was half read leaves its connection unfit for another request.
  const onError = (): Response => c.json(tooLarge(c), 413, { Connection: 'close' });
  return bodyLimit({ maxSize: limitOf(c), onError })(c, next);
}

/** Refuses a body that is over its route's limit. A large one is left unread until `holdBody`. */
export const limitBody: MiddlewareHandler = async (c, next) => {
  if (bodyBytes(c) > limitOf(c)) return c.json(tooLarge(c), 413);
  return isChunked(c) && !(c.req.path in LARGER_BODIES) ? readChunked(c, next) : next();
};

/** Parsing 2 MB of empty objects would hold the thread ten times as long as a real upload does. */
function hasTooManyBrackets(body: string): boolean {
  let count = 0;
  for (const bracket of '{[') {
    for (let at = body.indexOf(bracket); at >= 0; at = body.indexOf(bracket, at + 1)) {
      if (++count > SERVER_LIMITS.bracketsPerBody) return true;
    }
  }
  return false;
}

async function readBody(c: Context): Promise<void> {
  const body = await c.req.text().catch(() => Promise.reject(refusal(400, CUT_OFF)));
  if (hasTooManyBrackets(body))
    throw refusal(413, 'This request holds too many objects and lists.');
}

/** Reads a signed-in caller's whole body, then runs `next`. */
export type HoldBody = (c: Context, userId: string, next: Next) => ReturnType<MiddlewareHandler>;

/** Bounds the memory that large bodies take while they arrive and wait for their turn. */
export function createBodyBudget(): HoldBody {
  const byAccount = new Map<string, number>();
  let total = 0;

  function count(userId: string, bytes: number): number {
    const own = (byAccount.get(userId) ?? 0) + bytes;
    total += bytes;
    if (own === 0) byAccount.delete(userId);
    else byAccount.set(userId, own);
    return own;
  }

  return async (c, userId, next) => {
    const bytes = bodyBytes(c);
    const readThenGoOn = async (): Promise<void> => {
      if (bytes > 0) await readBody(c);
      await next();
    };
    if (bytes <= SERVER_LIMITS.bodyBytes) return readThenGoOn();
    try {
      const own = count(userId, bytes);
      if (own > SERVER_LIMITS.pendingBytesPerAccount || total > SERVER_LIMITS.pendingBytes) {
        throw refusal(429, TOO_BUSY);
      }
      return await (isChunked(c) ? readChunked(c, readThenGoOn) : readThenGoOn());
    } finally {
      count(userId, -bytes);
    }
  };
}
