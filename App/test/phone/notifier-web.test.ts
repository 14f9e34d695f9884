import type { Notice } from '@companion/core';
import { afterEach, expect, it, vi } from 'vitest';

const WARNING: Notice = { key: 'low', level: 'warning', title: 'Very low', body: '50' };

async function start(api: object | undefined) {
  vi.resetModules();
  vi.stubGlobal('Notification', api);
  return (await import('@/services/notifier.service.web')).notifier;
}

function grantedApi(onCreate: (title: string, options: object) => void) {
  return class extends EventTarget {
    static permission = 'granted';
    constructor(title: string, options: object) {
      super();
      onCreate(title, options);
    }
  };
}

afterEach(() => vi.unstubAllGlobals());

it.each([
  [undefined, 'unsupported'],
  [{ permission: 'default' }, 'notAsked'],
  [{ permission: 'denied' }, 'deniedForGood'],
])('A11: reports %o as %s, and rejects a notice', async (api, permission) => {
  const notifier = await start(api);
  expect(await notifier.status()).toEqual({ permission });
  await expect(notifier.show(WARNING)).rejects.toThrow('not allowed');
});

it('A11: reports a browser that grants notifications and then refuses them', async () => {
  const notifier = await start(
    grantedApi(() => {
      throw new TypeError('Illegal constructor');
    }),
  );
  await expect(notifier.show(WARNING)).rejects.toThrow('Illegal constructor');
  expect(await notifier.status()).toEqual({ permission: 'unsupported' });
});

it('A4: a repeat under the same key sounds again', async () => {
  const created = vi.fn();
  await (await start(grantedApi(created))).show(WARNING);
  expect(created.mock.calls).toMatchObject([['Very low', { tag: 'low', renotify: true }]]);
});
