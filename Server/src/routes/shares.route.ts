import { emailSchema, HOUR_MS, shareSchema } from '@companion/core';
import * as z from 'zod';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, idParams, jsonBody, jsonReply, REFUSAL } from '../schemas/http.schema';
import { pause } from '../services/pause.service';
import { invite, listShares, redeem, revoke } from '../services/share.service';
import { createRouter, type Router, type Services } from './router';

const ONE_SHARE = { 200: jsonReply(shareSchema, 'The share'), ...REFUSAL };

const SIX_DIGITS = 'Enter the six digits of the code.';

/** A code that was sent as a number has lost its leading zeros. */
const typedCodeSchema = z.preprocess(
  (sent) => (typeof sent === 'number' ? String(sent).padStart(6, '0') : sent),
  z
    .string(SIX_DIGITS)
    .overwrite((typed) => typed.normalize('NFKC').replace(/[\s-]/g, ''))
    .regex(/^\d{6}$/, SIX_DIGITS),
);

const pauseSchema = z.object({
  leftMs: z
    .number()
    .min(0)
    .max(12 * HOUR_MS),
});

export function shareRoutes({ runtime, signIns, throttle }: Services): Router {
  const router = createRouter();
  const asPatient = { security: BEARER, middleware: requireSignIn(signIns, 'patient') };

  router.openapi(
    {
      ...asPatient,
      method: 'post',
      path: '/shares',
      summary: 'Invite a caregiver',
      request: jsonBody(z.object({ inviteEmail: emailSchema })),
      responses: ONE_SHARE,
    },
    async (c) =>
      c.json(await invite(runtime, c.var.caller.userId, c.req.valid('json').inviteEmail), 200),
  );

  router.openapi(
    {
      method: 'get',
      path: '/shares',
      summary: 'List the caller’s shares',
      security: BEARER,
      middleware: requireSignIn(signIns),
      responses: { 200: jsonReply(z.array(shareSchema), 'Active ones first'), ...REFUSAL },
    },
    async (c) => c.json(await listShares(runtime.db, c.var.caller), 200),
  );

  router.openapi(
    {
      ...asPatient,
      method: 'delete',
      path: '/shares/{id}',
      summary: 'Revoke a share or an invite',
      request: { params: idParams },
      responses: { 204: { description: 'Access has ended' }, ...REFUSAL },
    },
    async (c) => {
      await revoke(runtime, c.var.caller.userId, c.req.valid('param').id);
      return c.body(null, 204);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/shares/redeem',
      summary: 'Accept an invite',
      security: BEARER,
      middleware: requireSignIn(signIns, 'caregiver'),
      request: jsonBody(z.object({ code: typedCodeSchema })),
      responses: ONE_SHARE,
    },
    async (c) => {
      const { userId } = c.var.caller;
      await throttle.redeem(userId);
      return c.json(await redeem(runtime, userId, c.req.valid('json').code), 200);
    },
  );

  router.openapi(
    {
      method: 'put',
      path: '/patients/{id}/pause',
      summary: 'Say how long the caller’s alarms for a patient stay paused',
      security: BEARER,
      middleware: requireSignIn(signIns, 'caregiver'),
      request: { params: idParams, ...jsonBody(pauseSchema) },
      responses: { 204: { description: 'The others have been told' }, ...REFUSAL },
    },
    async (c) => {
      const pair = { patientId: c.req.valid('param').id, caregiverId: c.var.caller.userId };
      await pause(runtime.db, pair, c.req.valid('json').leftMs);
      return c.body(null, 204);
    },
  );

  return router;
}
