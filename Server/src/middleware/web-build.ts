import { serveStatic } from '@hono/node-server/serve-static';
import { Hono } from 'hono';
import { compress } from 'hono/compress';
import { secureHeaders } from 'hono/secure-headers';

/** Expo puts a hash of the content into the name of every file under these. */
const HASHED = /^\/(_expo\/static|assets)\//;

const SELF = ["'self'"];
const SELF_OR_INLINE_DATA = [...SELF, 'data:', 'blob:'];

const pageHeaders = secureHeaders({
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
});

/** Serves the browser build, and its page for any address that a browser navigates to. */
export function webBuild(root: string): Hono {
  const page = serveStatic({ root, path: 'index.html' });
  return new Hono().get(
    '*',
    pageHeaders,
    compress(),
    async (c, next) => {
      await next();
      if (!c.res.ok) return;
      const isPage = c.res.headers.get('content-type')?.startsWith('text/html');
      const lasting = HASHED.test(c.req.path) && !isPage;
      c.header('Cache-Control', lasting ? 'public, max-age=31536000, immutable' : 'no-cache');
    },
    serveStatic({ root, precompressed: true }),
    (c, next) => (c.req.header('accept')?.includes('text/html') ? page(c, next) : next()),
  );
}
