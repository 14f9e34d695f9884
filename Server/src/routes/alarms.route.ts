import { idSchema, seenReplySchema } from '@companion/core';
import type { MiddlewareHandler } from 'hono';
import * as z from 'zod';
import { refusal } from '../middleware/errors';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, idParams, jsonBody, jsonReply, REFUSAL } from '../schemas/http.schema';
import { pushRecords } from '../services/push.service';
import { markSeen } from '../services/receipt.service';
import { createRouter, type Router, type Services } from './router';

const seenBody = jsonBody(
  z.object({ patientId: idSchema.nullish(), agoMs: z.number().min(0).nullish() }),
).body;

/** Many clients name a content type even when they send no body. */
const allowEmptyBody: MiddlewareHandler = async (c, next) => {
  if ((await c.req.text()) === '') c.req.raw.headers.delete('content-type');
  await next();
};

export function alarmRoutes({ runtime, signIns }: Services): Router {
  const router = createRouter();

  router.openapi(
    {
      method: 'post',
      path: '/alarms',
      summary: 'Store an alarm record and relay it',
      security: BEARER,
      middleware: requireSignIn(signIns, 'patient'),
      request: jsonBody(z.looseObject({ type: z.literal('alarm') })),
      responses: { 204: { description: 'Stored' }, ...REFUSAL },
    },
    async (c) => {
      const { caller, arrivedMs } = c.var;
      const records = [c.req.valid('json')];
      const [rejected] = (await pushRecords(runtime, caller, { records }, arrivedMs)).rejected;
      if (rejected) throw refusal(400, rejected.reason);
      return c.body(null, 204);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/alarms/{id}/seen',
      summary: 'Mark an alarm as seen',
      security: BEARER,
      middleware: [requireSignIn(signIns, 'caregiver'), allowEmptyBody] as const,
      request: { params: idParams, body: { ...seenBody, required: false } },
      responses: {
        200: jsonReply(seenReplySchema, 'The alarm'),
        ...REFUSAL,
      },
    },
    async (c) => {
      const { id } = c.req.valid('param');
      return c.json(await markSeen(runtime, c.var.caller.userId, id, c.req.valid('json')), 200);
    },
  );

  return router;
}
