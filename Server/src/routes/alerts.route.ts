import { pollReplySchema, receiptsSchema } from '@companion/core';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, jsonBody, jsonReply, REFUSAL } from '../schemas/http.schema';
import { users } from '../schemas/tables.schema';
import { accountMessages, peopleMessages } from '../services/overview.service';
import { renewPresence } from '../services/presence.service';
import { confirm } from '../services/receipt.service';
import { skipConfirmed, waitingAlarms } from '../services/relay.service';
import { STREAM_PATH } from '../services/stream.service';
import { createRouter, type Router, type Services } from './router';

const STORED = { 204: { description: 'Stored' }, ...REFUSAL };

const pollQuerySchema = z.object({ muted: z.enum(['true', 'false']).optional() });

export function alertRoutes({ runtime, signIns }: Services): Router {
  const router = createRouter();
  const { db } = runtime;
  const signedIn = { security: BEARER, middleware: requireSignIn(signIns) };

  router.openAPIRegistry.registerPath({
    method: 'get',
    path: STREAM_PATH,
    summary: 'Open the WebSocket. Its first message is {"token": accessToken}',
    responses: { 101: { description: 'It carries the same messages as a poll' }, ...REFUSAL },
  });
  router.get(STREAM_PATH, (c) => c.json({ error: 'Open this address as a WebSocket.' }, 426));

  router.openapi(
    {
      ...signedIn,
      method: 'get',
      path: '/alerts/poll',
      summary: 'Fetch what the socket would send',
      request: { query: pollQuerySchema },
      responses: { 200: jsonReply(pollReplySchema, 'The overview, then alarms'), ...REFUSAL },
    },
    async (c) => {
      const { caller } = c.var;
      const { muted } = c.req.valid('query');
      await renewPresence(runtime, [{ id: caller.signInId, caller, muted: muted === 'true' }]);
      await skipConfirmed(db, caller);
      const alarms = await waitingAlarms(db, caller);
      const messages = await peopleMessages(db, caller);
      if (alarms.length > 0) messages.push({ kind: 'alarms', alarms });
      messages.push(...(await accountMessages(db, caller)));
      return c.json({ messages }, 200);
    },
  );

  router.openapi(
    {
      ...signedIn,
      method: 'post',
      path: '/alerts/received',
      summary: 'Confirm polled alarms',
      request: jsonBody(receiptsSchema),
      responses: STORED,
    },
    async (c) => {
      await confirm(runtime, c.var.caller, c.req.valid('json'));
      return c.body(null, 204);
    },
  );

  router.openapi(
    {
      ...signedIn,
      method: 'put',
      path: '/alerts/push-token',
      summary: 'Register this installation',
      request: jsonBody(z.object({ token: z.string().min(1).max(512) })),
      responses: STORED,
    },
    async (c) => {
      const pushToken = c.req.valid('json').token;
      await db.update(users).set({ pushToken }).where(eq(users.id, c.var.caller.userId));
      return c.body(null, 204);
    },
  );

  return router;
}
