import {
  LIMITS,
  pushReplySchema,
  recordPageSchema,
  syncCursorSchema,
  timeSchema,
} from '@companion/core';
import * as z from 'zod';
import { refusal } from '../middleware/errors';
import { pushBodySchema, recordTypeSchema } from '../schemas/upload.schema';
import { createHistory } from '../services/history.service';
import { feedEnd, pullPage } from '../services/page.service';
import { pushRecords } from '../services/push.service';
import type { Runtime } from '../types/app.types';
import type { Router } from './router';

const pullQuerySchema = pushBodySchema.pick({ since: true, mark: true });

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
  mark: pushBodySchema.shape.mark,
});

export function recordRoutes(router: Router, runtime: Runtime): void {
  const historyPage = createHistory(runtime);

  router.withToken(
    'POST /sync/push',
    { summary: 'Upload records', role: 'patient', body: pushBodySchema, reply: pushReplySchema },
    (arrival, { body }) => {
      if (body.records.length > LIMITS.pushRecords) {
        throw refusal(413, `Send at most ${LIMITS.pushRecords} records at a time.`);
      }
      return pushRecords(runtime, arrival, body);
    },
  );

  router.signedIn(
    'GET /sync/pull',
    { summary: 'Fetch the caller’s changes', query: pullQuerySchema, reply: recordPageSchema },
    ({ userId }, { query }) => pullPage(runtime, userId, Number(query.since ?? 0), query.mark),
  );

  router.signedIn(
    'GET /sync/cursor',
    { summary: 'Get the pull cursor for this moment', reply: syncCursorSchema },
    async ({ userId }) => ({ cursor: String((await feedEnd(runtime.db, userId)).seq) }),
  );

  router.withToken(
    'GET /patients/{id}/history',
    { summary: 'Read records, newest first', query: historyQuerySchema, reply: recordPageSchema },
    ({ bearer }, { id, query }) => historyPage(id, bearer, query),
  );
}
