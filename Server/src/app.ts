import { SERVER_TIME_HEADER } from '@companion/core';
import { Hono } from 'hono';
import { cors } from 'hono/cors';
import { createBodyBudget, limitBody } from './middleware/body-limits';
import { clientAddress } from './middleware/client-address';
import { answerErrors } from './middleware/errors';
import { webBuild } from './middleware/web-build';
import { apiRoutes } from './routes/index.route';
import type { Services } from './routes/router';
import type { AppEnv } from './types/app.types';

export interface AppOptions {
  /** The browser build, served on the same port. */
  webDir?: string;
  /** Believe X-Forwarded-For from any peer. From this machine it is always believed. */
  trustProxy?: boolean;
}

export function createApp(
  services: Services,
  { webDir, trustProxy = false }: AppOptions,
): Hono<AppEnv> {
  const app = new Hono<AppEnv>();
  // There are no cookies, so another origin, such as the portal, gains nothing without a token.
  const allowOrigin = cors({ exposeHeaders: [SERVER_TIME_HEADER], maxAge: 7200 });
  // CORS turns bodies into web streams, which is slow, so requests from phones skip it.
  app.use((c, next) => (c.req.header('origin') === undefined ? next() : allowOrigin(c, next)));
  const admission = { queues: services.runtime.queues, holdBody: createBodyBudget() };
  app.use((c, next) => {
    // Set on Node's own response, which costs less than a `Headers` object does.
    c.env.outgoing
      .setHeader('Cache-Control', 'no-store')
      .setHeader('X-Content-Type-Options', 'nosniff');
    c.set('admission', admission);
    return next();
  });
  app.use(limitBody);
  app.use('/auth/*', clientAddress(trustProxy));

  app.route('/', apiRoutes(services));
  if (webDir) app.route('/', webBuild(webDir));
  app.notFound((c) => c.json({ error: 'There is no such route.' }, 404));
  app.onError(answerErrors(services.runtime.log));
  return app;
}
