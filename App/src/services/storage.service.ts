import type { Storage } from '@companion/core';
import { base64url } from '@scure/base';
import { getRandomValues } from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';
import { asStorage, STORAGE_ID } from './storage-mmkv';
import { SECURE_OPTIONS } from './vault.service';

const SECRET_NAME = 'storage-key';
/** As base64 this is 32 characters, the longest key that MMKV takes. */
const KEY_BYTES = 24;
const FILE_TAG_BYTES = 6;

/**
 * Throws while the secure store cannot be read, as before a phone's first unlock: opening the file
 * with any other key would destroy it.
 */
export function createStorage(): Storage {
  const randomText = (bytes: number): string =>
    base64url.encode(getRandomValues(new Uint8Array(bytes)));
  let secret = SecureStore.getItem(SECRET_NAME, SECURE_OPTIONS);
  if (secret === null) {
    // The key names its own file, so a file whose key is lost is never opened with a new one.
    secret = `${randomText(FILE_TAG_BYTES)} ${randomText(KEY_BYTES)}`;
    SecureStore.setItem(SECRET_NAME, secret, SECURE_OPTIONS);
  }
  const [fileTag, encryptionKey] = secret.split(' ');
  return asStorage(
    createMMKV({
      id: `${STORAGE_ID}-${fileTag}`,
      encryptionKey,
      encryptionType: 'AES-256',
      // By default MMKV discards the whole file when its checksum is off.
      recoveryStrategy: 'recover-on-error',
    }),
  );
}
