import {
  LIMITS,
  pushReplySchema,
  recordPageSchema,
  syncCursorSchema,
  timeSchema,
} from '@companion/core';
import type { Context, TypedResponse } from 'hono';
import * as z from 'zod';
import { SERVER_LIMITS } from '../config/limits.config';
import { refusal } from '../middleware/errors';
import { requireSignIn, requireToken } from '../middleware/require-sign-in';
import {
  BEARER,
  idParams,
  jsonBody,
  jsonReply,
  REFUSAL,
  withoutNulls,
} from '../schemas/http.schema';
import { boundedReportSchema, recordTypeSchema } from '../schemas/upload.schema';
import { createHistory } from '../services/history.service';
import { latestSeq, pullPage } from '../services/page.service';
import { pushRecords } from '../services/push.service';
import { createRouter, type Router, type Services } from './router';

const sinceSchema = z
  .string()
  .regex(/^\d{0,15}$/, 'Leave it empty, or use the cursor of an earlier pull.');

const markSchema = z
  .string()
  .max(64)
  .describe('The last mark that the server gave')
  .transform((mark) => mark || undefined);

const pushBodySchema = z.object({
  // Counted in the route, since zod would visit every item of a huge list before it counts them.
  records: z.custom<unknown[]>(Array.isArray, 'Send a list of records.').meta({
    type: 'array',
    items: {},
    description: 'Each is checked alone, against the record schema',
  }),
  phone: boundedReportSchema.optional(),
  sentAt: timeSchema.optional().describe('The sender’s clock now'),
  since: sinceSchema.optional().describe('The sender’s pull cursor'),
  mark: markSchema.optional(),
});

const pullQuerySchema = z.object({ since: sinceSchema.optional(), mark: markSchema.optional() });

/** An empty parameter counts as absent. */
function unlessEmpty<T extends z.ZodType>(
  schema: T,
  read: (text: string) => unknown,
): z.ZodOptional<z.ZodType<z.output<T> | undefined>> {
  return z
    .preprocess((text) => (text ? read(String(text)) : undefined), schema.optional())
    .optional();
}

/** The `+` of an offset arrives as a space unless the client escaped it. */
const timeParameter = unlessEmpty(timeSchema, (text) => text.replace(' ', '+'));

const MOST_TYPES = 50;

const historyQuerySchema = z.object({
  from: timeParameter,
  to: timeParameter,
  cursor: z.string().optional(),
  types: unlessEmpty(z.array(recordTypeSchema), (text) => [
    ...new Set(text.split(',', MOST_TYPES).map((type) => type.trim())),
  ]),
  limit: unlessEmpty(z.int().min(1), Number),
  mark: markSchema.optional(),
});

const PAGE = { 200: jsonReply(recordPageSchema, 'One page of records'), ...REFUSAL };

function sendPage(
  c: Context,
  json: string | Buffer<ArrayBuffer>,
): Response & TypedResponse<never, 200, 'json'> {
  return c.body(json, 200, { 'Content-Type': 'application/json' }) as never;
}

export function recordRoutes({ runtime, signIns }: Services): Router {
  const router = createRouter();
  const historyPage = createHistory(runtime);
  const reading = { security: BEARER, middleware: requireSignIn(signIns) };

  router.openapi(
    {
      method: 'post',
      path: '/sync/push',
      summary: 'Upload records',
      security: BEARER,
      middleware: requireSignIn(signIns, 'patient'),
      request: jsonBody(z.preprocess(withoutNulls, pushBodySchema)),
      responses: { 200: jsonReply(pushReplySchema, 'What became of each record'), ...REFUSAL },
    },
    async (c) => {
      const body = c.req.valid('json');
      if (body.records.length > LIMITS.pushRecords) {
        throw refusal(413, `Send at most ${LIMITS.pushRecords} records at a time.`);
      }
      return c.json(await pushRecords(runtime, c.var.caller, body, c.var.arrivedMs), 200);
    },
  );

  router.openapi(
    {
      ...reading,
      method: 'get',
      path: '/sync/pull',
      summary: 'Fetch the caller’s records that changed after a cursor',
      request: { query: pullQuerySchema },
      responses: PAGE,
    },
    async (c) => {
      const { since, mark } = c.req.valid('query');
      return sendPage(c, await pullPage(runtime, c.var.caller.userId, Number(since ?? 0), mark));
    },
  );

  router.openapi(
    {
      ...reading,
      method: 'get',
      path: '/sync/cursor',
      summary: 'Get the pull cursor for this moment',
      responses: { 200: jsonReply(syncCursorSchema, 'The cursor'), ...REFUSAL },
    },
    async (c) => c.json({ cursor: String(await latestSeq(runtime.db, c.var.caller.userId)) }, 200),
  );

  router.openapi(
    {
      security: BEARER,
      middleware: requireToken(signIns),
      method: 'get',
      path: '/patients/{id}/history',
      summary: 'Read a patient’s records, newest first',
      request: { params: idParams, query: historyQuerySchema },
      responses: PAGE,
    },
    async (c) => {
      const { id } = c.req.valid('param');
      const query = c.req.valid('query');
      if (Date.parse(query.from ?? '') > Date.parse(query.to ?? '')) {
        throw refusal(400, 'to: This is earlier than from.');
      }
      const limit = Math.min(query.limit ?? Infinity, SERVER_LIMITS.historyRecords);
      return sendPage(c, await historyPage(id, c.var.bearer, { ...query, limit }));
    },
  );

  return router;
}
