import { pollReplySchema, receiptsSchema, type StreamMessage } from '@companion/core';
import { upgradeWebSocket } from '@hono/node-server';
import { eq } from 'drizzle-orm';
import type { WebSocket } from 'ws';
import * as z from 'zod';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, jsonBody, jsonReply, REFUSAL } from '../schemas/http.schema';
import { users } from '../schemas/tables.schema';
import { attend } from '../services/presence.service';
import { confirm, overviewFor, waitingAlarms } from '../services/relay.service';
import { resumeWatch } from '../services/watchdog.service';
import { createRouter, type Router, type Services } from './router';

const STORED = { 204: { description: 'Stored' }, ...REFUSAL };

export function alertRoutes({ runtime, signIns, stream }: Services): Router {
  const router = createRouter();
  const { db } = runtime;
  const signedIn = { security: BEARER, middleware: requireSignIn(signIns) };

  router.openAPIRegistry.registerPath({
    method: 'get',
    path: '/alerts/stream',
    summary: 'Open the WebSocket. Its first message is {"token": accessToken}',
    responses: { 101: { description: 'It carries the same messages as a poll' }, ...REFUSAL },
  });
  router.get(
    '/alerts/stream',
    upgradeWebSocket(() => ({ onOpen: (_, socket) => stream.accept(socket.raw as WebSocket) })),
    (c) => c.json({ error: 'Open this address as a WebSocket.' }, 426),
  );

  router.openapi(
    {
      ...signedIn,
      method: 'get',
      path: '/alerts/poll',
      summary: 'Fetch what the socket would send',
      request: { query: z.object({ muted: z.enum(['true', 'false']).optional() }) },
      responses: { 200: jsonReply(pollReplySchema, 'The overview, then alarms'), ...REFUSAL },
    },
    async (c) => {
      const { caller } = c.var;
      const muted = c.req.valid('query').muted === 'true';
      await attend(runtime, [{ id: caller.signInId, signInId: caller.signInId, muted }]);
      // The newest, so that old alarms which a client fails to keep can never hide a new one.
      const alarms = await waitingAlarms(db, caller, 'newest');
      const messages: StreamMessage[] = [await overviewFor(db, caller)];
      if (alarms.length > 0) messages.push({ kind: 'alarms', alarms });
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
      await confirm(runtime, c.var.caller, c.req.valid('json').receipts);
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
      const { caller } = c.var;
      const pushToken = c.req.valid('json').token;
      await db.update(users).set({ pushToken }).where(eq(users.id, caller.userId));
      if (caller.role === 'patient') await resumeWatch(runtime, caller);
      return c.body(null, 204);
    },
  );

  return router;
}
