import type { Storage } from '@companion/core';
import type { MMKV } from 'react-native-mmkv';

export const STORAGE_ID = 'companion';

export function asStorage(mmkv: MMKV): Storage {
  return {
    get: (key) => mmkv.getString(key),
    set: (key, value) => mmkv.set(key, value),
    remove(key) {
      // MMKV reports a failed removal only as `false`, which also means that there was no such key.
      if (!mmkv.remove(key) && mmkv.contains(key)) throw new Error('Storage refused a removal.');
    },
    keys: () => mmkv.getAllKeys(),
  };
}
