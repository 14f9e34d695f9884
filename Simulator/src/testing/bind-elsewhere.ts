import {
  createSeal,
  encodeRequest,
  joinFragments,
  pairingOffer,
  PATCH_REQUESTS,
  readPairingAnswer,
  toFragments,
  type Random,
} from '@companion/core';
import type { SimulatedPatch } from '../patch';
import { pooledKeyPair } from './key-pool';

const FRAME_BYTES = 182;

/** Binds a patch to somebody else's phone. */
export function bindElsewhere(patch: SimulatedPatch, random: Random): SimulatedPatch {
  const phone = pooledKeyPair(random);
  let key: Uint8Array | undefined;
  const join = joinFragments((frame) => (key ??= readPairingAnswer(frame, phone, patch.serial)));
  const send = (frame: Uint8Array): void =>
    toFragments(frame, FRAME_BYTES).forEach((fragment) => patch.write(PATCH_REQUESTS, fragment));

  patch.connect({ maxNotifyBytes: FRAME_BYTES, notify: (_, bytes) => join(bytes) });
  send(pairingOffer(phone));
  if (!key) throw new Error('The patch did not pair');
  const action = { kind: 'read', barThrough: 0 } as const;
  send(createSeal(key).close(encodeRequest({ nonce: 1, historyFrom: 0, action })));
  patch.disconnect();
  return patch;
}
