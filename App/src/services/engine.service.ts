import type { Account } from '@companion/core';

/** Starts the one engine of this process, without React. Safe to repeat. */
export function startEngine(): Promise<Account> {
  return Promise.reject(new Error('The engine is not part of this build yet.'));
}
