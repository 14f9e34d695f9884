import { settingsBodySchema } from '@companion/core';
import * as z from 'zod';
import { requireSignIn } from '../middleware/require-sign-in';
import { BEARER, jsonBody, jsonReply, REFUSAL, withoutNulls } from '../schemas/http.schema';
import { readSettings, saveSettings } from '../services/settings.service';
import { createRouter, type Router, type Services } from './router';

export function settingsRoutes({ runtime, signIns }: Services): Router {
  const router = createRouter();
  const common = {
    path: '/settings',
    security: BEARER,
    middleware: requireSignIn(signIns),
    responses: { 200: jsonReply(settingsBodySchema, 'The settings that stand'), ...REFUSAL },
  };

  router.openapi({ ...common, method: 'get', summary: 'Read the settings' }, async (c) =>
    c.json(await readSettings(runtime.db, c.var.caller.userId), 200),
  );

  router.openapi(
    {
      ...common,
      method: 'put',
      summary: 'Save the settings, unless later ones are stored',
      request: jsonBody(z.preprocess(withoutNulls, settingsBodySchema.partial())),
    },
    async (c) => c.json(await saveSettings(runtime, c.var.caller, c.req.valid('json')), 200),
  );

  return router;
}
