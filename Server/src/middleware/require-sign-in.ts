import { SERVER_TIME_HEADER, type Role } from '@companion/core';
import type { Context, MiddlewareHandler, Next } from 'hono';
import { serverMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import { SIGN_IN_AGAIN, type SignIns } from '../services/sign-in.service';
import type { AppEnv, Caller } from '../types/app.types';
import { bodyBytes } from './body-limits';
import { refusal } from './errors';

type Serve = (c: Context<AppEnv>, identify: () => Promise<Caller>, next: Next) => Promise<void>;

function queueKindOf(path: string): 'polls' | 'alarms' | 'requests' {
  if (path === '/alerts/poll') return 'polls';
  return /^\/(alarms|alerts)\b/.test(path) ? 'alarms' : 'requests';
}

const signInAgain = (): Promise<never> => Promise.reject(refusal(401, SIGN_IN_AGAIN));

/** Serves a request once its token is good and it is its account's turn. */
function admit(signIns: SignIns, serve: Serve): MiddlewareHandler<AppEnv> {
  return async (c, next) => {
    c.set('arrivedMs', serverMs());
    const token = /^Bearer +(\S+)$/i.exec(c.req.header('authorization') ?? '')?.[1];
    const bearer = token === undefined ? undefined : await signIns.readToken(token);
    if (!bearer) return signInAgain();
    c.set('bearer', bearer);
    c.env.outgoing.setHeader(SERVER_TIME_HEADER, Date.now());
    const { queues, holdBody } = c.var.admission;
    const inTurn = queues.account(bearer.userId, queueKindOf(c.req.path));
    const identify = async (): Promise<Caller> => (await signIns.identify(bearer)) ?? signInAgain();

    // The body comes first, since one that stalls on its way must not keep others waiting.
    return holdBody(c, bearer.userId, () =>
      inTurn(async () => {
        await serve(c, identify, next);
        // Access may have been lost because this sign-in ended meanwhile, which is a 401.
        if (c.error && c.res.status === 403) await identify();
      }),
    );
  };
}

/** Lets a request through if its sign-in still stands. */
export function requireSignIn(signIns: SignIns, role?: Role): MiddlewareHandler<AppEnv> {
  return admit(signIns, async (c, identify, next) => {
    const caller = await identify();
    if (role && caller.role !== role) throw refusal(403, `Only a ${role} can do this.`);
    c.set('caller', caller);
    await (bodyBytes(c) > SERVER_LIMITS.bodyBytes ? c.var.admission.queues.bulk(next) : next());
  });
}

/** For a route whose own query checks the sign-in, which saves a trip, and refuses with a 403. */
export function requireToken(signIns: SignIns): MiddlewareHandler<AppEnv> {
  return admit(signIns, (_c, _identify, next) => next());
}
