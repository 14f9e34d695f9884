import { emailSchema, HOUR_MS, inviteCodeSchema, shareSchema } from '@companion/core';
import * as z from 'zod';
import { pause } from '../services/pause.service';
import { invite, listShares, redeem, revoke } from '../services/share.service';
import type { Throttle } from '../services/throttle.service';
import type { Runtime } from '../types/app.types';
import type { Router } from './router';

const LONGEST_PAUSE_MS = 12 * HOUR_MS;

/** A code that was sent as a number has lost its leading zeros. */
const typedCodeSchema = z.preprocess(
  (sent) => (typeof sent === 'number' ? String(sent).padStart(6, '0') : sent),
  inviteCodeSchema,
);

const inviteSchema = z.object({ inviteEmail: emailSchema });
const redeemSchema = z.object({ code: typedCodeSchema });
const pauseSchema = z.object({ leftMs: z.number().min(0).max(LONGEST_PAUSE_MS) });

export function shareRoutes(router: Router, runtime: Runtime, throttle: Throttle): void {
  router.signedIn(
    'POST /shares',
    { summary: 'Invite a caregiver', role: 'patient', body: inviteSchema, reply: shareSchema },
    ({ userId }, { body }) => invite(runtime, userId, body.inviteEmail),
  );

  router.signedIn(
    'GET /shares',
    { summary: 'List the caller’s shares, active ones first', reply: z.array(shareSchema) },
    (caller) => listShares(runtime.db, caller),
  );

  router.signedIn(
    'DELETE /shares/{id}',
    { summary: 'Revoke a share or an invite', role: 'patient' },
    ({ userId }, { id }) => revoke(runtime, userId, id),
  );

  router.signedIn(
    'POST /shares/redeem',
    { summary: 'Accept an invite', role: 'caregiver', body: redeemSchema, reply: shareSchema },
    async ({ userId }, { body }) => {
      await throttle.redeem(userId);
      return redeem(runtime, userId, body.code);
    },
  );

  router.signedIn(
    'PUT /patients/{id}/pause',
    {
      summary: 'Say how long a patient’s alarms stay paused',
      role: 'caregiver',
      body: pauseSchema,
    },
    ({ userId }, { id, body }) =>
      pause(runtime.db, { patientId: id, caregiverId: userId }, body.leftMs),
  );
}
