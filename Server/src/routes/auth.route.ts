import {
  credentialsSchema,
  deletedReplySchema,
  idSchema,
  isWithin,
  LIMITS,
  registrationSchema,
  signInReplySchema,
} from '@companion/core';
import * as z from 'zod';
import { hasUnstorableText, UNSTORABLE_TEXT } from '../schemas/http.schema';
import { OUT_OF_RANGE } from '../schemas/upload.schema';
import type { Accounts } from '../services/account.service';
import { isDeleted } from '../services/own-account.service';
import type { SignIns } from '../services/sign-in.service';
import type { Runtime } from '../types/app.types';
import type { Router } from './router';

const refreshSchema = z.object({ refreshToken: z.string() });
const accountIdSchema = z.object({ userId: idSchema });

const storableRegistration = registrationSchema
  .refine(({ displayName }) => !hasUnstorableText(JSON.stringify(displayName)), {
    path: ['displayName'],
    message: UNSTORABLE_TEXT,
  })
  .refine(({ disclaimerAcceptedAt }) => isWithin(Date.parse(disclaimerAcceptedAt), LIMITS.timeMs), {
    path: ['disclaimerAcceptedAt'],
    message: OUT_OF_RANGE,
  });

export function authRoutes(
  router: Router,
  { db, queues }: Runtime,
  accounts: Accounts,
  signIns: SignIns,
): void {
  router.open(
    'POST /auth/register',
    { summary: 'Create an account', body: storableRegistration, reply: signInReplySchema },
    async ({ address }, { body }) => signIns.adopt(await accounts.register(body, address)),
  );

  router.open(
    'POST /auth/login',
    { summary: 'Sign in', body: credentialsSchema, reply: signInReplySchema },
    async ({ address }, { body }) => signIns.adopt(await accounts.login(body, address)),
  );

  router.open(
    'POST /auth/refresh',
    { summary: 'Get a new access token', body: refreshSchema, reply: signInReplySchema },
    (_, { body }) => queues.refreshes(() => signIns.refresh(body.refreshToken)),
  );

  router.open(
    'POST /auth/logout',
    { summary: 'End this sign-in and both its tokens', body: refreshSchema },
    (_, { body }) => queues.refreshes(() => signIns.end(body.refreshToken)),
  );

  router.open(
    'POST /auth/deleted',
    { summary: 'Ask if an account was deleted', body: accountIdSchema, reply: deletedReplySchema },
    async (_, { body }) => ({ deleted: await queues.refreshes(() => isDeleted(db, body.userId)) }),
  );
}
