import type { Storage } from '../../ports';
import { attempt } from './account-storage';
import type { HealthLog } from './health';
import type { Write } from './page-cache';
import type { Slot } from './types';

export function openSlot<T>(
  key: string,
  schema: { parse(value: unknown): T },
  { storage, write, health }: { storage: Storage; write: Write; health: HealthLog },
): Slot<T> {
  let damaged = false;

  // A damaged value stays until its owner writes a new one, so that a restart finds it damaged too.
  function read(): T | undefined {
    const text = storage.get(key);
    try {
      return text === undefined ? undefined : schema.parse(JSON.parse(text));
    } catch {
      const isNews = !damaged;
      damaged = true;
      if (isNews) health.setAside(key, [(text ?? '').replaceAll('\n', ' ')]);
      return undefined;
    }
  }

  function save(value: T): void {
    if (value === undefined) storage.remove(key);
    else write(key, JSON.stringify(value));
  }

  return {
    read,
    write: save,
    tryWrite: (value) => attempt(() => save(value)),
    wasDamaged() {
      read();
      return damaged;
    },
  };
}
