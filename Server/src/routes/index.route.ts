import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { jsonReply } from '../schemas/http.schema';
import { accountRoutes } from './account.route';
import { alarmRoutes } from './alarms.route';
import { alertRoutes } from './alerts.route';
import { authRoutes } from './auth.route';
import { recordRoutes } from './records.route';
import { createRouter, type Router, type Services } from './router';
import { settingsRoutes } from './settings.route';
import { shareRoutes } from './shares.route';

const AREAS = [
  authRoutes,
  accountRoutes,
  settingsRoutes,
  recordRoutes,
  shareRoutes,
  alarmRoutes,
  alertRoutes,
];

export function apiRoutes(services: Services): Router {
  const router = createRouter();

  router.openapi(
    {
      method: 'get',
      path: '/health',
      summary: 'Check the server and its database',
      responses: { 200: jsonReply(z.object({ status: z.string() }), 'Ready') },
    },
    async (c) => {
      services.runtime.checkHealth?.();
      await services.runtime.db.execute(sql`select 1`);
      return c.json({ status: 'ok' }, 200);
    },
  );
  for (const area of AREAS) router.route('/', area(services));

  router.openAPIRegistry.registerComponent('securitySchemes', 'bearer', {
    type: 'http',
    scheme: 'bearer',
  });
  router.doc31('/openapi.json', {
    openapi: '3.1.0',
    info: { title: 'Insulin Patch Companion', version: '1' },
  });
  return router;
}
