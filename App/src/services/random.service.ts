import type { Random } from '@companion/core';
import { getRandomValues } from 'expo-crypto';

/** Not `getRandomBytes`, which can fall back to `Math.random` in a development build. */
export const random: Random = { bytes: (length) => getRandomValues(new Uint8Array(length)) };
