import { ACCESS_REMOVED } from '@companion/core';
import { DrizzleQueryError } from 'drizzle-orm';
import type { ErrorHandler } from 'hono';
import { HTTPException } from 'hono/http-exception';
import { routePath } from 'hono/route';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import type { Logger } from 'pino';
import { UNSTORABLE_TEXT } from '../schemas/http.schema';

/** PostgreSQL's codes for text that it cannot hold. */
const BAD_TEXT_CODES: unknown[] = ['22021', '22P05'];

const FOREIGN_KEY_CODE = '23503';

/** Thrown to refuse a request. The message is fit to show to a person. */
export function refusal(status: ContentfulStatusCode, message: string): HTTPException {
  return new HTTPException(status, { message });
}

function databaseCode(error: unknown): string | undefined {
  return error instanceof DrizzleQueryError ? (error.cause as { code?: string }).code : undefined;
}

/** The account or the sign-in that a row belongs to was deleted while the row was on its way. */
export function isOwnerGone(error: unknown): boolean {
  return databaseCode(error) === FOREIGN_KEY_CODE;
}

export function answerErrors(log: Logger): ErrorHandler {
  return (error, c) => {
    if (error instanceof HTTPException) return c.json({ error: error.message }, error.status);
    if (isOwnerGone(error)) return c.json({ error: ACCESS_REMOVED }, 403);
    if (BAD_TEXT_CODES.includes(databaseCode(error)))
      return c.json({ error: UNSTORABLE_TEXT }, 400);
    // The route's pattern, since a path holds ids and an alarm's id names its condition.
    log.error({ err: error, method: c.req.method, route: routePath(c, -1) }, 'Request failed');
    return c.json({ error: 'The server cannot answer now. Try again shortly.' }, 503);
  };
}
