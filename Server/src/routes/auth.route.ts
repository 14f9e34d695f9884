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
import {
  hasUnstorableText,
  jsonBody,
  jsonReply,
  REFUSAL,
  UNSTORABLE_TEXT,
  withoutNulls,
} from '../schemas/http.schema';
import { OUT_OF_RANGE } from '../schemas/upload.schema';
import { isDeleted } from '../services/removal.service';
import { createRouter, type Router, type Services } from './router';

const SIGNED_IN = { 200: jsonReply(signInReplySchema, 'The tokens and the user'), ...REFUSAL };

const refreshTokenBody = jsonBody(z.object({ refreshToken: z.string() }));

const storableRegistration = registrationSchema
  .refine(({ displayName }) => !hasUnstorableText(JSON.stringify(displayName)), {
    path: ['displayName'],
    message: UNSTORABLE_TEXT,
  })
  .refine(({ disclaimerAcceptedAt }) => isWithin(Date.parse(disclaimerAcceptedAt), LIMITS.timeMs), {
    path: ['disclaimerAcceptedAt'],
    message: OUT_OF_RANGE,
  });

export function authRoutes({ runtime, accounts, signIns }: Services): Router {
  const router = createRouter();

  router.openapi(
    {
      method: 'post',
      path: '/auth/register',
      summary: 'Create an account and sign in',
      request: jsonBody(z.preprocess(withoutNulls, storableRegistration)),
      responses: SIGNED_IN,
    },
    async (c) => {
      const opened = await accounts.register(c.req.valid('json'), c.var.clientAddress);
      return c.json(await signIns.adopt(opened), 200);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/auth/login',
      summary: 'Sign in',
      request: jsonBody(credentialsSchema),
      responses: SIGNED_IN,
    },
    async (c) => {
      const opened = await accounts.login(c.req.valid('json'), c.var.clientAddress);
      return c.json(await signIns.adopt(opened), 200);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/auth/refresh',
      summary: 'Get a new access token',
      request: refreshTokenBody,
      responses: SIGNED_IN,
    },
    async (c) => {
      const { refreshToken } = c.req.valid('json');
      return c.json(await runtime.queues.refreshes(() => signIns.refresh(refreshToken)), 200);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/auth/logout',
      summary: 'End this sign-in',
      request: refreshTokenBody,
      responses: { 204: { description: 'Both tokens have stopped working' }, ...REFUSAL },
    },
    async (c) => {
      await runtime.queues.refreshes(() => signIns.end(c.req.valid('json').refreshToken));
      return c.body(null, 204);
    },
  );

  router.openapi(
    {
      method: 'post',
      path: '/auth/deleted',
      summary: 'Ask whether an account was deleted',
      request: jsonBody(z.object({ userId: idSchema })),
      responses: { 200: jsonReply(deletedReplySchema, 'The answer'), ...REFUSAL },
    },
    async (c) => {
      const { userId } = c.req.valid('json');
      const deleted = await runtime.queues.refreshes(() => isDeleted(runtime.db, userId));
      return c.json({ deleted }, 200);
    },
  );

  return router;
}
