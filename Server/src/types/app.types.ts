import type { EventEmitter } from 'node:events';
import type { AlarmDelivery, Role } from '@companion/core';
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
   * Hands a new alarm to this server's own sockets as soon as it is stored. It is only a short cut:
   * they, and other servers' sockets, also hear of it from the database.
   */
  readonly newAlarms: EventEmitter<{ stored: [caregiverId: string, delivery: AlarmDelivery] }>;
  /** The most that one account's records may take, as JSON. */
  readonly accountBytes: number;
}

export interface Caller {
  userId: string;
  signInId: string;
  role: Role;
}

export interface AppEnv {
  Variables: {
    caller: Caller;
    /** Whose token it is. Only `requireSignInToRead` lets a route use it in place of `caller`. */
    readerId: string;
    /** When the request came, before it waited for its turn. */
    arrivedMs: number;
    clientAddress: string | undefined;
    admission: { queues: Queues; holdBody: HoldBody };
  };
}
