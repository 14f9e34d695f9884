import { equalBytes } from '@noble/curves/utils.js';
import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { concatBytes } from '@noble/hashes/utils.js';
import type { Link } from '../../ports';
import { PATCH_REPORTS, PATCH_REQUESTS } from './gatt';

export const TAG_BYTES = 16;
const LAST_FRAGMENT = 0x80;

export interface Seal {
  /** The body followed by its tag. */
  close(body: Uint8Array): Uint8Array;
  /** The body, or undefined if the frame was not made with this key or was changed. */
  open(frame: Uint8Array): Uint8Array | undefined;
}

export function createSeal(key: Uint8Array): Seal {
  const keyed = hmac.create(sha256, key);
  const tag = (body: Uint8Array): Uint8Array =>
    keyed.clone().update(body).digest().slice(0, TAG_BYTES);
  return {
    close: (body) => concatBytes(body, tag(body)),
    open(frame) {
      const body = frame.slice(0, -TAG_BYTES);
      return equalBytes(frame.slice(-TAG_BYTES), tag(body)) ? body : undefined;
    },
  };
}

/** Cuts a frame to the link's size. Each piece starts with its number, and a flag on the last. */
export function toFragments(frame: Uint8Array, maxBytes: number): Uint8Array[] {
  const size = maxBytes - 1;
  const count = Math.ceil(frame.length / size);
  return Array.from({ length: count }, (_, index) =>
    concatBytes(
      Uint8Array.of(index === count - 1 ? index | LAST_FRAGMENT : index),
      frame.slice(index * size, (index + 1) * size),
    ),
  );
}

/** Joins fragments that arrive in order. A frame joined wrongly fails its tag. */
export function joinFragments(onFrame: (frame: Uint8Array) => void): (bytes: Uint8Array) => void {
  let parts: Uint8Array[] = [];
  return (fragment) => {
    const header = fragment[0];
    if (header === undefined) return;
    const index = header & ~LAST_FRAGMENT;
    if (index === 0) parts = [];
    if (index !== parts.length) return;
    parts.push(fragment.slice(1));
    if (header & LAST_FRAGMENT) onFrame(concatBytes(...parts.splice(0)));
  };
}

/** Carries whole frames over a link, and gives the function that sends one. */
export function openFrameLink(
  link: Link,
  onFrame: (frame: Uint8Array) => void,
): (frame: Uint8Array) => void {
  link.subscribe(PATCH_REPORTS, joinFragments(onFrame));
  return (frame) => {
    for (const fragment of toFragments(frame, link.maxWriteBytes)) {
      // Neither outcome of a write says what the patch did. Only its reports do.
      link.write(PATCH_REQUESTS, fragment).catch(() => undefined);
    }
  };
}
