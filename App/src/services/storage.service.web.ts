import type { Storage } from '@companion/core';
import { createMMKV } from 'react-native-mmkv';
import { asStorage, STORAGE_ID } from './storage-mmkv';

/** In a browser MMKV is localStorage, which it cannot encrypt. */
export function createStorage(): Storage {
  return asStorage(createMMKV({ id: STORAGE_ID }));
}
