import type { Storage } from '@companion/core';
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
  const write = (value: T): void => storage?.set(key, JSON.stringify(value));
  try {
    return { value: schema.parse(JSON.parse(storage?.get(key) ?? '')), write };
  } catch {
    return { value: undefined, write };
  }
}

export function savedKey(name: string): string {
  return `simulator.${name}`;
}
