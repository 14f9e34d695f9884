import { attempt, type Storage } from '@companion/core';
import type * as z from 'zod';

export interface Saved<T> {
  /** Undefined when nothing readable was stored, so that the device starts anew. */
  readonly value: T | undefined;
  write(value: T): void;
}

export function openSaved<T>(
  storage: Storage | undefined,
  name: string,
  schema: z.ZodType<T>,
): Saved<T> {
  const key = savedKey(name);
  // A device goes on working when the phone's storage is full.
  const write = (value: T): void => void attempt(() => storage?.set(key, JSON.stringify(value)));
  const text = storage?.get(key);
  try {
    return { value: text === undefined ? undefined : schema.parse(JSON.parse(text)), write };
  } catch {
    return { value: undefined, write };
  }
}

export function savedKey(name: string): string {
  return `simulator.${name}`;
}
