import { makeX25519Pair, type KeyPair, type MakeKeyPair } from '@companion/core';
import { createDice } from './dice';

const POOL_SIZE = 4;
const pool = new Map<number, KeyPair>();

function remembering(pair: KeyPair): KeyPair {
  const secrets = new Map<string, Uint8Array>();
  return {
    publicKey: pair.publicKey,
    sharedSecret(theirs) {
      const secret = secrets.get(String(theirs)) ?? pair.sharedSecret(theirs);
      secrets.set(String(theirs), secret);
      return secret;
    },
  };
}

/** Real X25519 on a few reused keys, because one agreement costs more than a whole campaign run. */
export const pooledKeyPair: MakeKeyPair = (random) => {
  const index = (random.bytes(1)[0] ?? 0) % POOL_SIZE;
  const pair = pool.get(index) ?? remembering(makeX25519Pair(createDice(index)));
  pool.set(index, pair);
  return pair;
};
