import { idSchema, pollReplySchema, receiptsSchema, seenReplySchema } from '@companion/core';
import { eq } from 'drizzle-orm';
import * as z from 'zod';
import { refusal } from '../middleware/errors';
import { users } from '../schemas/tables.schema';
import { accountMessages, peopleMessages } from '../services/overview.service';
import { renewPresence } from '../services/presence.service';
import { pushRecords } from '../services/push.service';
import { confirm, markSeen } from '../services/receipt.service';
import { skipConfirmed, waitingAlarms } from '../services/relay.service';
import type { Runtime } from '../types/app.types';
import type { Router } from './router';

const alarmBodySchema = z.looseObject({ type: z.literal('alarm') });
const seenSchema = z.object({ patientId: idSchema, agoMs: z.number().min(0) }).partial();
const pollQuerySchema = z.object({ muted: z.enum(['true', 'false']).optional() });
const pushTokenSchema = z.object({ token: z.string().min(1).max(512) });

export function alertRoutes(router: Router, runtime: Runtime): void {
  const { db } = runtime;

  router.withToken(
    'POST /alarms',
    { summary: 'Store an alarm record and relay it', role: 'patient', body: alarmBodySchema },
    async (arrival, { body }) => {
      const [rejected] = (await pushRecords(runtime, arrival, { records: [body] })).rejected;
      if (rejected) throw refusal(400, rejected.reason);
    },
  );

  router.signedIn(
    'POST /alarms/{id}/seen',
    { summary: 'Answer an alarm', role: 'caregiver', body: seenSchema, reply: seenReplySchema },
    ({ userId }, { id, body }) => markSeen(runtime, userId, id, body),
  );

  router.signedIn(
    'GET /alerts/poll',
    { summary: 'Fetch what the socket would send', query: pollQuerySchema, reply: pollReplySchema },
    async (caller, { query: { muted } }) => {
      await renewPresence(runtime, [{ id: caller.signInId, caller, muted: muted === 'true' }]);
      await skipConfirmed(db, caller);
      const alarms = await waitingAlarms(db, caller);
      const messages = await peopleMessages(db, caller);
      if (alarms.length > 0) messages.push({ kind: 'alarms', alarms });
      messages.push(...(await accountMessages(db, caller)));
      return { messages };
    },
  );

  router.signedIn(
    'POST /alerts/received',
    { summary: 'Confirm polled alarms', body: receiptsSchema },
    (caller, { body }) => confirm(runtime, caller, body),
  );

  router.signedIn(
    'PUT /alerts/push-token',
    { summary: 'Register this installation', body: pushTokenSchema },
    async ({ userId }, { body }) => {
      await db.update(users).set({ pushToken: body.token }).where(eq(users.id, userId));
    },
  );
}
