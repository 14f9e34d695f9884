import { getConnInfo } from '@hono/node-server/conninfo';
import type { MiddlewareHandler } from 'hono';
import type { AppEnv } from '../types/app.types';

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/**
 * Finds the address that attempt limits count against. Behind a proxy it is the last one in
 * X-Forwarded-For, since a client can write the others. The server's own machine has none.
 */
export function clientAddress(trustProxy: boolean): MiddlewareHandler<AppEnv> {
  return (c, next) => {
    const peer = getConnInfo(c).remote.address ?? 'unknown';
    const forwarded = c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim();
    const address = forwarded && (trustProxy || LOOPBACK.test(peer)) ? forwarded : peer;
    c.set('clientAddress', LOOPBACK.test(address) ? undefined : address);
    return next();
  };
}
