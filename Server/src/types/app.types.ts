import type { EventEmitter } from 'node:events';
import type { AlarmDelivery, Role } from '@companion/core';
import type { HttpBindings } from '@hono/node-server';
import type { Logger } from 'pino';
import type { Timing } from '../config/timing.config';
import type { HoldBody } from '../middleware/body-limits';
import type { Queues } from '../services/queue.service';
import type { Database } from './database.types';

/** What every service works with. */
export interface Runtime extends Database {
  readonly log: Logger;
  readonly timing: Timing;
  readonly queues: Queues;
  /**
   * Hands a new alarm to this server's own sockets while it is being stored, so that it waits for no
   * disk. It is an extra copy: every socket is still sent the stored one, until it confirms that.
   */
  readonly newAlarms: EventEmitter<{ accepted: [caregiverId: string, delivery: AlarmDelivery] }>;
  /** The most that one account's records may take, as JSON. */
  readonly accountBytes: number;
}

export interface Caller {
  userId: string;
  signInId: string;
  role: Role;
}

/** The holder of a good access token. `signInToken` is how the database names their sign-in. */
export type Bearer = Record<'userId' | 'signInToken', string>;

export interface AppEnv {
  Bindings: HttpBindings;
  Variables: {
    caller: Caller;
    /** Its sign-in may have ended, which a route with `requireToken` must check itself. */
    bearer: Bearer;
    /** When the request came, before it waited for its turn. */
    arrivedMs: number;
    clientAddress: string | undefined;
    admission: { queues: Queues; holdBody: HoldBody };
  };
}
