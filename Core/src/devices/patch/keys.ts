import { x25519 } from '@noble/curves/ed25519.js';
import { hkdf } from '@noble/hashes/hkdf.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Random } from '../../model';
import { createSeal } from './frames';

const KEY_BYTES = 32;
const PAIR_OFFER = 0x01;
const PAIR_ANSWER = 0x81;
export const PROTOCOL_VERSION = 1;

/** What a patch that is bound to a phone answers to an offer. */
export const ALREADY_PAIRED = Uint8Array.of(0x82);

export interface KeyPair {
  publicKey: Uint8Array;
  /** Throws on a public key that is not usable. */
  sharedSecret(theirs: Uint8Array): Uint8Array;
}

export type MakeKeyPair = (random: Random) => KeyPair;

export const makeX25519Pair: MakeKeyPair = (random) => {
  const secretKey = random.bytes(KEY_BYTES);
  return {
    publicKey: x25519.getPublicKey(secretKey),
    sharedSecret: (theirs) => x25519.getSharedSecret(secretKey, theirs),
  };
};

function hello(code: number, pair: KeyPair): Uint8Array {
  return concatBytes(Uint8Array.of(code, PROTOCOL_VERSION), pair.publicKey);
}

/** The serial goes into the key, so the key fits no patch but the one that the patient chose. */
function deriveKey(
  code: number,
  frame: Uint8Array,
  pair: KeyPair,
  serial: string,
): Uint8Array | undefined {
  if (frame[0] !== code || frame[1] !== PROTOCOL_VERSION) return undefined;
  try {
    const secret = pair.sharedSecret(frame.slice(2, 2 + KEY_BYTES));
    const info = Uint8Array.from(`insulin-patch ${serial}`, (letter) => letter.charCodeAt(0));
    return hkdf(sha256, secret, undefined, info, KEY_BYTES);
  } catch {
    return undefined;
  }
}

export function pairingOffer(phone: KeyPair): Uint8Array {
  return hello(PAIR_OFFER, phone);
}

export function isPairingOffer(frame: Uint8Array): boolean {
  return frame[0] === PAIR_OFFER && frame.length === 2 + KEY_BYTES;
}

/** The patch's side: the key that this offer leads to, and the answer that proves it. */
export function answerPairingOffer(
  offer: Uint8Array,
  patch: KeyPair,
  serial: string,
): { key: Uint8Array; answer: Uint8Array } | undefined {
  const key = deriveKey(PAIR_OFFER, offer, patch, serial);
  return key && { key, answer: createSeal(key).close(hello(PAIR_ANSWER, patch)) };
}

/** The phone's side: the key, if the answer proves that the patch holds the same one. */
export function readPairingAnswer(
  answer: Uint8Array,
  phone: KeyPair,
  serial: string,
): Uint8Array | undefined {
  const key = deriveKey(PAIR_ANSWER, answer, phone, serial);
  return key && createSeal(key).open(answer) && key;
}
