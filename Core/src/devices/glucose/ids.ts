import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';

const TAG_LETTERS = 'abcdefghijklmnopqrstuvwxyz0123456789';

/** Six letters that stand for one session of one device. Short, since every reading stores them. */
export function sessionTag(...parts: (string | number | undefined)[]): string {
  const digest = sha256(utf8ToBytes(parts.join('/'))).subarray(0, 6);
  return Array.from(digest, (byte) => TAG_LETTERS[byte % TAG_LETTERS.length]).join('');
}

/** The same reading gets the same id, however often and by whichever phone it is fetched. */
export function readingId(tag: string, position: number): string {
  return `g:${tag}:${position}`;
}

export function parseReadingId(id: string): { tag: string; position: number } {
  const [, tag = id, position] = id.split(':');
  return { tag, position: Number(position) };
}
