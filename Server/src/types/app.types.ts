import type { Role } from '@companion/core';
import type { Logger } from 'pino';
import type { Timing } from '../config/timing.config';
import type { Database } from './database.types';

/** What every service works with. */
export interface Runtime extends Database {
  readonly log: Logger;
  readonly timing: Timing;
}

export interface Caller {
  userId: string;
  signInId: string;
  role: Role;
}

export interface AppEnv {
  Variables: { caller: Caller; clientAddress: string | undefined };
}
