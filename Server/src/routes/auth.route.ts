import {
  credentialsSchema,
  isWithin,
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
import { createRouter, type Router, type Services } from './router';

const SIGNED_IN = { 200: jsonReply(signInReplySchema, 'The tokens and the user'), ...REFUSAL };

const refreshTokenBody = jsonBody(z.object({ refreshToken: z.string() }));

const STORABLE_MS = { min: Date.UTC(1900, 0), max: Date.UTC(9999, 0) };

const storableRegistration = registrationSchema
  .refine(({ displayName }) => !hasUnstorableText(JSON.stringify(displayName)), {
    path: ['displayName'],
    message: UNSTORABLE_TEXT,
  })
  .refine(({ disclaimerAcceptedAt }) => isWithin(Date.parse(disclaimerAcceptedAt), STORABLE_MS), {
    path: ['disclaimerAcceptedAt'],
    message: 'This time is out of range.',
  });

export function authRoutes({ accounts, signIns, throttle }: Services): Router {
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
      await throttle.register(c.var.clientAddress);
      return c.json(await signIns.adopt(await accounts.register(c.req.valid('json'))), 200);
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
      const credentials = c.req.valid('json');
      const succeeded = await throttle.login(credentials.email, c.var.clientAddress);
      const opened = await accounts.login(credentials);
      await succeeded();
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
    async (c) => c.json(await signIns.refresh(c.req.valid('json').refreshToken), 200),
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
      await signIns.end(c.req.valid('json').refreshToken);
      return c.body(null, 204);
    },
  );

  return router;
}
