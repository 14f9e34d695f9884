import { SERVER_TIME_HEADER, type Role } from '@companion/core';
import { HTTPException } from 'hono/http-exception';
import { serverMs } from '../config/clock.config';
import { SERVER_LIMITS } from '../config/limits.config';
import type { Queues } from '../services/queue.service';
import { SIGN_IN_AGAIN, type SignIns } from '../services/sign-in.service';
import type { AppContext, Arrival, Bearer, Caller } from '../types/app.types';
import { createBodyBudget, readBody, statedBytes } from './body-limits';
import { isOwnerGone, refusal } from './errors';

/** Refuses a request, or serves it with its body and what is known of its sender. */
export type Admission<Sender> = (
  c: AppContext,
  role: Role | undefined,
  serve: (body: string, sender: Sender) => Promise<Response>,
) => Promise<Response>;

export interface Admissions {
  open: Admission<{ address: string | undefined }>;
  signedIn: Admission<Caller>;
  /** For a route whose own query checks the sign-in and role, which saves a trip to the database. */
  withToken: Admission<Arrival>;
}

const LOOPBACK = /^(::1$|(::ffff:)?127\.)/;

/**
 * The address that attempt limits count against. Behind a proxy it is the last one in
 * X-Forwarded-For, since a client can write the others. The server's own machine has none.
 */
function clientAddress(c: AppContext, trustProxy: boolean): string | undefined {
  const peer = c.env.incoming.socket.remoteAddress ?? 'unknown';
  const forwarded = c.req.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  const address = forwarded && (trustProxy || LOOPBACK.test(peer)) ? forwarded : peer;
  return LOOPBACK.test(address) ? undefined : address;
}

export function createAdmissions(signIns: SignIns, queues: Queues, trustProxy = false): Admissions {
  const withinBudget = createBodyBudget();

  async function identify(bearer: Bearer, role: Role | undefined): Promise<Caller> {
    const caller = await signIns.identify(bearer);
    if (!caller) throw refusal(401, SIGN_IN_AGAIN);
    if (role && caller.role !== role) throw refusal(403, `Only a ${role} can do this.`);
    return caller;
  }

  const withToken: Admission<Arrival> = async (c, role, serve) => {
    const arrivedMs = serverMs();
    const bytes = statedBytes(c);
    const token = /^Bearer +(\S+)$/i.exec(c.env.incoming.headers.authorization ?? '')?.[1];
    const bearer = token === undefined ? undefined : await signIns.readToken(token);
    if (!bearer) throw refusal(401, SIGN_IN_AGAIN);
    c.env.outgoing.setHeader(SERVER_TIME_HEADER, Date.now());
    const inTurn = queues.account(bearer.userId, queueKindOf(c.req.path));
    const arrival = { bearer, arrivedMs };
    try {
      // The body is read first, since one that stalls on its way must not keep others waiting.
      if (bytes <= SERVER_LIMITS.bodyBytes) {
        const body = bytes > 0 ? await readBody(c) : '';
        return await inTurn(() => serve(body, arrival));
      }
      return await withinBudget(bearer.userId, bytes, async () => {
        const body = await readBody(c);
        return inTurn(() => queues.bulk(() => serve(body, arrival)));
      });
    } catch (error) {
      // The cause may be a sign-in that has ended, perhaps meanwhile, which is a 401.
      const isRefused = error instanceof HTTPException && error.status === 403;
      if (isRefused || isOwnerGone(error)) await identify(bearer, role);
      throw error;
    }
  };

  return {
    async open(c, _role, serve) {
      const address = clientAddress(c, trustProxy);
      return serve(statedBytes(c) > 0 ? await readBody(c) : '', { address });
    },
    signedIn: (c, role, serve) =>
      withToken(c, role, async (body, { bearer }) => serve(body, await identify(bearer, role))),
    withToken,
  };
}

function queueKindOf(path: string): 'polls' | 'alarms' | 'requests' {
  if (path === '/alerts/poll') return 'polls';
  return /^\/(alarms|alerts)\b/.test(path) ? 'alarms' : 'requests';
}
