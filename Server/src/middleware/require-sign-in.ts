import type { Role } from '@companion/core';
import type { MiddlewareHandler } from 'hono';
import { SIGN_IN_AGAIN, type SignIns } from '../services/sign-in.service';
import type { AppEnv } from '../types/app.types';
import { refusal } from './errors';

export function requireSignIn(signIns: SignIns, role?: Role): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
    const caller = token === undefined ? undefined : await signIns.identify(token);
    if (!caller) throw refusal(401, SIGN_IN_AGAIN);
    if (role && caller.role !== role) throw refusal(403, `Only a ${role} can do this.`);
    c.set('caller', caller);
    await next();
  };
}
