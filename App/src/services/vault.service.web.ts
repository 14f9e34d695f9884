import type { Vault } from './api-tokens';

const KEY = 'companion-tokens';

/** A browser has no secure store. */
export function createVault(): Vault {
  return {
    read: async () => localStorage.getItem(KEY) ?? undefined,
    write: async (text) => localStorage.setItem(KEY, text),
  };
}
