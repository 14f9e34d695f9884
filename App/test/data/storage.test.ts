import { randomFillSync } from 'node:crypto';
import { beforeEach, expect, it, vi } from 'vitest';
import { createStorage } from '@/services/storage.service';
import { createVault } from '@/services/vault.service';

const phone = vi.hoisted(() => ({
  secrets: new Map<string, string>(),
  accessibility: new Set<unknown>(),
  locked: false,
  refusesRemoval: false,
  opened: [] as { id: string; encryptionKey: string }[],
}));

vi.mock('expo-crypto', () => ({ getRandomValues: randomFillSync }));
vi.mock('expo-secure-store', () => {
  const getItem = (key: string) => {
    if (phone.locked) throw new Error('User interaction is not allowed');
    return phone.secrets.get(key) ?? null;
  };
  const setItem = (key: string, value: string, options: { keychainAccessible?: unknown } = {}) => {
    phone.accessibility.add(options.keychainAccessible);
    phone.secrets.set(key, value);
  };
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'afterFirstUnlock',
    getItem,
    setItem,
  };
});
vi.mock('react-native-mmkv', () => ({
  createMMKV(configuration: (typeof phone.opened)[number]) {
    phone.opened.push(configuration);
    return { remove: () => false, contains: () => phone.refusesRemoval };
  },
}));

beforeEach(() => {
  Object.assign(phone, { secrets: new Map(), locked: false, refusesRemoval: false, opened: [] });
});

it('encrypts storage with one key that MMKV accepts, and recovers a damaged file', () => {
  createStorage();
  createStorage();
  expect(phone.opened[1]).toEqual(phone.opened[0]);
  expect(phone.opened[0]).toMatchObject({
    encryptionKey: expect.stringMatching(/^[\w-]{32}$/),
    encryptionType: 'AES-256',
    recoveryStrategy: 'recover-on-error',
  });
});

it('never opens stored data with another key', () => {
  createStorage();
  phone.locked = true;
  expect(createStorage).toThrow();
  Object.assign(phone, { locked: false, secrets: new Map() });
  createStorage();
  expect(new Set(phone.opened.map(({ id }) => id)).size).toBe(2);
  expect(phone.opened).toHaveLength(2);
});

it('throws when a removal fails, but not when there was nothing to remove', () => {
  const storage = createStorage();
  storage.remove('key');
  phone.refusesRemoval = true;
  expect(() => storage.remove('key')).toThrow();
});

it('keeps tokens and the key readable on a locked phone', () => {
  createStorage();
  expect(createVault().read()).toBeUndefined();
  createVault().write('secret');
  expect(createVault().read()).toBe('secret');
  expect([...phone.accessibility]).toEqual(['afterFirstUnlock']);
});
