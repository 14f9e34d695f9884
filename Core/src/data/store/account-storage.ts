import type { Storage } from '../../ports';

/** Formats 1 and 2 have the same pages. Each service reads its own slots of those formats. */
const FORMAT = 3;

export const NOT_SAVED =
  'Not saved: this phone’s storage refused it. Free some space and try again.';

export class NewerStoreError extends Error {
  constructor() {
    super('A newer version of this app saved this account’s data. Update the app to open it.');
    this.name = 'NewerStoreError';
  }
}

/** For writes whose failure loses nothing. Tells whether it went through. */
export function attempt(write: () => void): boolean {
  try {
    write();
    return true;
  } catch {
    return false;
  }
}

function keysOf(storage: Storage, userId: string): Storage {
  const prefix = `user/${encodeURIComponent(userId)}/`;
  return {
    get: (key) => storage.get(prefix + key),
    set: (key, value) => storage.set(prefix + key, value),
    remove: (key) => storage.remove(prefix + key),
    keys() {
      const all = storage.keys();
      return all.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
  };
}

/** One account's keys. Throws before touching any if a later release wrote them. */
export function openAccountStorage(storage: Storage, userId: string): Storage {
  const own = keysOf(storage, userId);
  const format = Number(own.get('format'));
  if (format > FORMAT) throw new NewerStoreError();
  if (format !== FORMAT) attempt(() => own.set('format', String(FORMAT)));
  return own;
}

/** The id of each account that has data on this phone. */
export function heldAccounts(storage: Storage): string[] {
  const keys = storage.keys();
  const ids = keys.flatMap((key) => /^user\/([^/]+)\//.exec(key)?.[1] ?? []);
  return [...new Set(ids)].map(decodeURIComponent);
}

export function eraseAccount(storage: Storage, userId: string): void {
  const own = keysOf(storage, userId);
  for (const key of own.keys()) own.remove(key);
}
