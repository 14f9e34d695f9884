import type { Role } from '@companion/core';
import type { MiddlewareHandler } from 'hono';
import { SERVER_LIMITS } from '../config/limits.config';
import { SIGN_IN_AGAIN, type SignIns } from '../services/sign-in.service';
import type { AppEnv } from '../types/app.types';
import { bodyBytes } from './body-limits';
import { refusal } from './errors';

function queueKindOf(path: string): 'polls' | 'alarms' | 'requests' {
  if (path === '/alerts/poll') return 'polls';
  return /^\/(alarms|alerts)\b/.test(path) ? 'alarms' : 'requests';
}

/** Lets a request through once its token is good and it is its account's turn. */
export function requireSignIn(signIns: SignIns, role?: Role): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    c.set('arrivedMs', Date.now());
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
    const claims = token === undefined ? undefined : await signIns.readToken(token);
    if (!claims) throw refusal(401, SIGN_IN_AGAIN);
    const { queues, holdBody } = c.var.admission;
    const inTurn = queues.account(claims.sub, queueKindOf(c.req.path));

    // The body comes first, since one that stalls on its way must not keep others waiting.
    return holdBody(c, claims.sub, () =>
      inTurn(async () => {
        const caller = await signIns.identify(claims);
        if (!caller) throw refusal(401, SIGN_IN_AGAIN);
        if (role && caller.role !== role) throw refusal(403, `Only a ${role} can do this.`);
        c.set('caller', caller);
        await (bodyBytes(c) > SERVER_LIMITS.bodyBytes ? queues.bulk(next) : next());
      }),
    );
  };
}
