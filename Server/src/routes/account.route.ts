import {
  accountDeletionSchema,
  passwordChangeSchema,
  renameSchema,
  userSchema,
} from '@companion/core';
import { refusal } from '../middleware/errors';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, jsonBody, jsonReply, REFUSAL } from '../schemas/http.schema';
import { deleteAccount, rename } from '../services/own-account.service';
import type { Caller } from '../types/app.types';
import { createRouter, type Router, type Services } from './router';

export function accountRoutes({ runtime, signIns, accounts }: Services): Router {
  const router = createRouter();
  const common = { security: BEARER, middleware: requireSignIn(signIns) };

  async function checkPassword({ userId }: Caller, password: string): Promise<void> {
    // Not 401, which would tell the phone that its sign-in has ended.
    if (!(await accounts.checkPassword(userId, password)))
      throw refusal(403, 'The password is wrong.');
  }

  router.openapi(
    {
      ...common,
      method: 'put',
      path: '/account',
      summary: 'Change the display name',
      request: jsonBody(renameSchema),
      responses: { 200: jsonReply(userSchema, 'The user'), ...REFUSAL },
    },
    async (c) =>
      c.json(await rename(runtime, c.var.caller.userId, c.req.valid('json').displayName), 200),
  );

  router.openapi(
    {
      ...common,
      method: 'post',
      path: '/account/password',
      summary: 'Change the password',
      request: jsonBody(passwordChangeSchema),
      responses: { 204: { description: 'Every other sign-in has ended' }, ...REFUSAL },
    },
    async (c) => {
      const { password, newPassword } = c.req.valid('json');
      await checkPassword(c.var.caller, password);
      await accounts.setPassword(c.var.caller, newPassword);
      return c.body(null, 204);
    },
  );

  router.openapi(
    {
      ...common,
      method: 'post',
      path: '/account/delete',
      summary: 'Delete the account and all its data',
      request: jsonBody(accountDeletionSchema),
      responses: { 204: { description: 'Deleted, and linked people are told' }, ...REFUSAL },
    },
    async (c) => {
      await checkPassword(c.var.caller, c.req.valid('json').password);
      await deleteAccount(runtime, c.var.caller.userId);
      return c.body(null, 204);
    },
  );

  return router;
}
