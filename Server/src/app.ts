import { LIMITS } from '@companion/core';
import { Hono, type HonoRequest, type MiddlewareHandler } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { cors } from 'hono/cors';
import { secureHeaders } from 'hono/secure-headers';
import { clientAddress } from './middleware/client-address';
import { answerErrors } from './middleware/errors';
import { webBuild } from './middleware/web-build';
import { apiRoutes } from './routes/index.route';
import type { Services } from './routes/router';

const SELF = ["'self'"];
const SELF_OR_INLINE_DATA = [...SELF, 'data:', 'blob:'];

export interface AppOptions {
  /** The browser build, served on the same port. */
  webDir?: string;
  /** Believe X-Forwarded-For from any peer. From this machine it is always believed. */
  trustProxy?: boolean;
}

/** CORS and the body limit turn bodies into web streams, which is slow, so most requests skip them. */
function when(applies: (req: HonoRequest) => boolean, step: MiddlewareHandler): MiddlewareHandler {
  return (c, next) => (applies(c.req) ? step(c, next) : next());
}

const hasOrigin = (req: HonoRequest): boolean => req.header('origin') !== undefined;

const isChunked = (req: HonoRequest): boolean => req.header('transfer-encoding') !== undefined;

const isTooLarge = (req: HonoRequest): boolean =>
  Number(req.header('content-length')) > LIMITS.requestBytes;

const TOO_LARGE = { error: 'A request can hold 2 MB at most.' };

export function createApp(services: Services, { webDir, trustProxy = false }: AppOptions): Hono {
  const app = new Hono();
  app.use(
    secureHeaders({
      xFrameOptions: 'DENY',
      contentSecurityPolicy: {
        defaultSrc: SELF,
        // React Native's web renderer writes its styles into the page.
        styleSrc: [...SELF, "'unsafe-inline'"],
        imgSrc: SELF_OR_INLINE_DATA,
        fontSrc: SELF_OR_INLINE_DATA,
        mediaSrc: SELF_OR_INLINE_DATA,
        objectSrc: ["'none'"],
        baseUri: ["'none'"],
        frameAncestors: ["'none'"],
      },
    }),
  );
  // There are no cookies, so another origin, such as the portal, gains nothing without a token.
  app.use(when(hasOrigin, cors({ exposeHeaders: ['Date'], maxAge: 7200 })));
  app.use((c, next) => {
    c.header('Cache-Control', 'no-store');
    return next();
  });
  const limitBody = bodyLimit({
    maxSize: LIMITS.requestBytes,
    // A body that was half read leaves its connection unfit for another request.
    onError: (c) => c.json(TOO_LARGE, 413, { Connection: 'close' }),
  });
  app.use(when(isChunked, limitBody));
  app.use(when(isTooLarge, async (c) => c.json(TOO_LARGE, 413)));
  app.use('/auth/*', clientAddress(trustProxy));

  app.route('/', apiRoutes(services));
  if (webDir) app.route('/', webBuild(webDir));
  app.notFound((c) => c.json({ error: 'There is no such route.' }, 404));
  app.onError(answerErrors(services.runtime.log));
  return app;
}
