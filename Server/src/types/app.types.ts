import type { EventEmitter } from 'node:events';
import type { AlarmDelivery, Role } from '@companion/core';
import type { HttpBindings } from '@hono/node-server';
import type { Context } from 'hono';
import type { Logger } from 'pino';
import type { Timing } from '../config/timing.config';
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
  /** Signs the tokens. */
  readonly secret: string;
}

export interface Caller {
  userId: string;
  signInId: string;
  role: Role;
}

/** The holder of a good access token. `signInToken` is how the database names their sign-in. */
export type Bearer = Record<'userId' | 'signInToken', string>;

/** A request whose token is good, though its sign-in may have ended. */
export interface Arrival {
  bearer: Bearer;
  /** When it came, before it waited for its body and its turn. */
  arrivedMs: number;
}

export type AppEnv = { Bindings: HttpBindings };
export type AppContext = Context<AppEnv>;
