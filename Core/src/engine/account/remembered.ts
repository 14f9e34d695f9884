import * as z from 'zod';
import { attempt } from '../../data';
import type { Storage } from '../../ports';
import { userSchema } from '../../model';

const rememberedSchema = z.object({
  user: userSchema,
  signIn: z.enum(['valid', 'ended', 'offline']),
  /** Set until an engine has been started with it, so that a crash cannot skip the restore. */
  restore: z.boolean(),
});

/** Who is signed in on this phone. It holds no token. */
export type Remembered = z.infer<typeof rememberedSchema>;

/** Kept twice, since without it the app could not dose until it had a network and a password. */
const KEYS = ['signed-in', 'signed-in-spare'] as const;

export function recall(storage: Storage): Remembered | undefined {
  for (const key of KEYS) {
    const text = storage.get(key);
    if (text === undefined) return undefined;
    try {
      return rememberedSchema.parse(JSON.parse(text));
    } catch {
      continue;
    }
  }
  return undefined;
}

/** Tells whether storage took it. The first key decides, so it changes last. */
export function remember(storage: Storage, remembered: Remembered | undefined): boolean {
  const write = (key: string): void =>
    remembered ? storage.set(key, JSON.stringify(remembered)) : storage.remove(key);
  return attempt(() => [...KEYS].reverse().forEach(write));
}
