import { SERVER_TIME_HEADER } from '@companion/core';
import { OpenAPIHono } from '@hono/zod-openapi';
import { sql } from 'drizzle-orm';
import { cors } from 'hono/cors';
import * as z from 'zod';
import { createAdmissions } from './middleware/admission';
import { answerErrors } from './middleware/errors';
import { webBuild } from './middleware/web-build';
import { accountRoutes } from './routes/account.route';
import { alertRoutes } from './routes/alerts.route';
import { authRoutes } from './routes/auth.route';
import { recordRoutes } from './routes/records.route';
import { createRouter } from './routes/router';
import { shareRoutes } from './routes/shares.route';
import { createAccounts } from './services/account.service';
import type { SignIns } from './services/sign-in.service';
import { STREAM_PATH } from './services/stream.service';
import { createThrottle } from './services/throttle.service';
import type { AppEnv, Runtime } from './types/app.types';

export interface AppOptions {
  /** The browser build, served on the same port. */
  webDir?: string;
  /** Believe X-Forwarded-For from any peer. From this machine it is always believed. */
  trustProxy?: boolean;
}

export function createApp(
  runtime: Runtime,
  signIns: SignIns,
  { webDir, trustProxy }: AppOptions,
): OpenAPIHono<AppEnv> {
  const app = new OpenAPIHono<AppEnv>();
  // There are no cookies, so another origin, such as the portal, gains nothing without a token.
  const allowOrigin = cors({ exposeHeaders: [SERVER_TIME_HEADER], maxAge: 7200 });
  app.use((c, next) => {
    // Node's own request and response cost less than `Headers` objects do.
    const { incoming, outgoing } = c.env;
    outgoing.setHeader('Cache-Control', 'no-store').setHeader('X-Content-Type-Options', 'nosniff');
    // CORS turns bodies into web streams, which is slow, so requests from phones skip it.
    return incoming.headers.origin === undefined ? next() : allowOrigin(c, next);
  });

  const router = createRouter(app, createAdmissions(signIns, runtime.queues, trustProxy));
  const throttle = createThrottle(runtime.db);
  const accounts = createAccounts(runtime, throttle);
  authRoutes(router, runtime, accounts, signIns);
  accountRoutes(router, runtime, accounts);
  recordRoutes(router, runtime);
  shareRoutes(router, runtime, throttle);
  alertRoutes(router, runtime);
  router.open(
    'GET /health',
    { summary: 'Check the server and its database', reply: z.object({ status: z.string() }) },
    async () => {
      runtime.checkHealth?.();
      await runtime.db.execute(sql`select 1`);
      return { status: 'ok' };
    },
  );

  app.get(STREAM_PATH, (c) => c.json({ error: 'Open this address as a WebSocket.' }, 426));
  const registry = app.openAPIRegistry;
  registry.registerPath({
    method: 'get',
    path: STREAM_PATH,
    summary: 'Open the WebSocket. Its first message is {"token": accessToken}',
    responses: { 101: { description: 'It carries the same messages as a poll' } },
  });
  registry.registerComponent('securitySchemes', 'bearer', { type: 'http', scheme: 'bearer' });
  const info = { title: 'Insulin Patch Companion', version: '1' };
  app.doc31('/openapi.json', { openapi: '3.1.0', info });

  if (webDir) app.route('/', webBuild(webDir));
  app.notFound((c) => c.json({ error: 'There is no such route.' }, 404));
  app.onError(answerErrors(runtime.log));
  return app;
}
