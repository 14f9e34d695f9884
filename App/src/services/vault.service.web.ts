import type { Vault } from './api-tokens';

const KEY = 'companion-tokens';

/** A browser has no secure store. */
export function createVault(): Vault {
  return {
    read: () => localStorage.getItem(KEY) ?? undefined,
    write: (text) => localStorage.setItem(KEY, text),
  };
}
