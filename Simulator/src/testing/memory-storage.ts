import type { Storage } from '@companion/core';

export function createMemoryStorage(values = new Map<string, string>()): Storage {
  return {
    get: (key) => values.get(key),
    set: (key, value) => void values.set(key, value),
    remove: (key) => void values.delete(key),
    keys: () => [...values.keys()],
  };
}
