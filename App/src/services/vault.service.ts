import * as SecureStore from 'expo-secure-store';
import type { Vault } from './api-tokens';

/** Readable while the phone is locked, so that an alarm can be sent at night, and in no backup. */
export const SECURE_OPTIONS: SecureStore.SecureStoreOptions = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

const KEY = 'tokens';

export function createVault(): Vault {
  return {
    read: () => SecureStore.getItem(KEY, SECURE_OPTIONS) ?? undefined,
    write: (text) => SecureStore.setItem(KEY, text, SECURE_OPTIONS),
  };
}
