import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { json } from 'node:stream/consumers';
import { inspect } from 'node:util';
import { SERVER_TIME_HEADER } from '@companion/core';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createApi } from '@/services/api.service';
import { createBackend } from '@/services/backend.service';

/** Replies that the real server never gives, or not on demand. The rest is tested against it. */
type Reply = [status: number, body: unknown, headers?: Record<string, string>] | 'drop';
interface Call {
  path: string;
  bearer?: string;
  body: { email?: string; refreshToken?: string };
}

const SETTINGS = { glucoseUnit: 'mg/dL', updatedAt: '2027-01-06T12:00:00.000Z' };
const REFUSED: Reply = [401, { error: 'Sign in again.' }];

function signedIn(id: string, accessToken: string): Reply {
  const fields = { email: id, role: 'patient', displayName: 'Test patient', glucoseUnit: 'mg/dL' };
  const user = { ...fields, id, disclaimerAcceptedAt: SETTINGS.updatedAt };
  return [200, { accessToken, refreshToken: `${id}-refresh`, user }];
}

function usualReply({ path, bearer, body }: Call): Reply {
  if (path === '/auth/login') return signedIn(body.email!, `${body.email}-old`);
  if (path === '/auth/refresh') return signedIn('a', 'a-new');
  if (path === '/auth/logout') return [204, ''];
  return bearer?.endsWith('-new') ? [200, SETTINGS] : REFUSED;
}

let handle: (call: Call) => Promise<Reply>;
const server = createServer(async (request, response) => {
  const body = (await json(request).catch(() => ({}))) as Call['body'];
  const reply = await handle({ path: request.url!, bearer: request.headers.authorization, body });
  if (reply === 'drop') return void response.destroy();
  response.writeHead(reply[0], reply[2]);
  response.end(typeof reply[1] === 'string' ? reply[1] : JSON.stringify(reply[1]));
});
beforeAll(() => new Promise<void>((resolve) => server.listen(0, '127.0.0.1', resolve)));
afterAll(() => void server.close().closeAllConnections());

async function setUp() {
  const calls: Call[] = [];
  const script: Record<string, (() => Reply | Promise<Reply>) | undefined> = {};
  handle = async (call) => (calls.push(call), script[call.path]?.() ?? usualReply(call));
  const keychain = { text: undefined as string | undefined, locked: false };
  const vault = {
    read() {
      if (keychain.locked) throw new Error('Locked');
      return keychain.text;
    },
    write: (text: string) => void (keychain.text = text),
  };
  const ended = vi.fn();
  function start() {
    const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;
    const backend = createBackend(createApi({ baseUrl, vault }));
    backend.actFor('a');
    backend.onSignInEnded(ended);
    return backend;
  }
  const backend = start();
  await backend.login({ email: 'a', password: 'secret-password' });
  const count = (path: string) => calls.filter((call) => call.path === path).length;
  return { backend, start, script, calls, count, keychain, ended };
}

const failureOf = (call: Promise<unknown>) => call.then(String, (error) => error.failure);

describe('a 401', () => {
  it('S5: gets one refresh, shared by all calls and kept for the next start', async () => {
    const { backend, start, count } = await setUp();
    const replies = await Promise.all([1, 2, 3, 4, 5].map(() => backend.getSettings()));
    expect([...replies, await start().getSettings()]).toEqual(Array(6).fill(SETTINGS));
    expect(count('/auth/refresh')).toBe(1);
  });

  it.each(['/auth/refresh', '/settings'])(
    'S5: ends the sign-in if %s is refused too',
    async (path) => {
      const { backend, script, count, ended } = await setUp();
      script[path] = () => REFUSED;
      expect(await failureOf(backend.getSettings())).toBe('unauthorized');
      expect(ended).toHaveBeenCalledOnce();
      expect(await failureOf(backend.getSettings())).toBe('unauthorized');
      expect(count('/auth/refresh')).toBe(1);
    },
  );

  it.each<[string, Reply]>([
    ['a dropped connection', 'drop'],
    ['a server error', [503, { error: 'The database is down.' }]],
    ['a proxy’s 401', [401, '<h1>Sign in to the hotel’s network</h1>']],
    ['a captive portal’s 200', [200, '<h1>Welcome</h1>']],
  ])('S5: is not the same as %s', async (_, reply) => {
    const { backend, script, ended } = await setUp();
    for (const path of ['/auth/refresh', '/settings']) {
      script[path] = () => reply;
      expect(await failureOf(backend.getSettings())).toBe('unreachable');
      script[path] = undefined;
    }
    expect(await backend.getSettings()).toEqual(SETTINGS);
    expect(ended).not.toHaveBeenCalled();
  });

  it('S5: is not the same as a token that cannot be read', async () => {
    const { start, keychain, ended } = await setUp();
    keychain.locked = true;
    const backend = start();
    expect(await failureOf(backend.getSettings())).toBe('unreachable');
    keychain.locked = false;
    expect(await backend.getSettings()).toEqual(SETTINGS);
    expect(ended).not.toHaveBeenCalled();
  });

  it('does not end a sign-in when it answers a wrong password', async () => {
    const { backend, script, ended } = await setUp();
    script['/auth/login'] = () => REFUSED;
    expect(await failureOf(backend.login({ email: 'a', password: 'x' }))).toBe('unauthorized');
    expect([await backend.getSettings(), ended.mock.calls]).toEqual([SETTINGS, []]);
  });
});

describe('two accounts on one phone', () => {
  it('S4: never sends one’s records with the other’s token, even in a repeat', async () => {
    const { backend, start, script, calls, ended } = await setUp();
    script['/sync/push'] = async () => {
      await backend.login({ email: 'b', password: 'x' });
      backend.actFor('b');
      return REFUSED;
    };
    expect(await failureOf(backend.push([]))).toBe('unauthorized');
    expect(ended).not.toHaveBeenCalled();
    expect(await failureOf(start().push([]))).toBe('unauthorized');
    expect(calls.flatMap((call) => call.bearer ?? [])).toEqual(['Bearer a-old']);
  });

  it('does not let a late refresh undo a sign-out', async () => {
    const { backend, script, keychain } = await setUp();
    script['/auth/refresh'] = () => backend.logout().then(() => signedIn('a', 'a-new'));
    expect(await failureOf(backend.getSettings())).toBe('unauthorized');
    expect(keychain.text).not.toContain('a-');
  });
});

it('A8: reports an offline sign-out later, after a restart too', async () => {
  const { backend, start, script, calls, keychain } = await setUp();
  script['/auth/logout'] = () => 'drop';
  await backend.logout();
  expect(await failureOf(backend.getSettings())).toBe('unauthorized');
  script['/auth/logout'] = () => [200, '<h1>Welcome</h1>'];
  expect(await start().reportSignOuts()).toBe(true);
  script['/auth/logout'] = undefined;
  expect(await start().reportSignOuts()).toBe(false);
  expect(calls.at(-1)).toMatchObject({ path: '/auth/logout', body: { refreshToken: 'a-refresh' } });
  expect(keychain.text).not.toContain('a-refresh');
});

it('S2: does not take a captive portal’s answer for a revocation', async () => {
  const { backend, script } = await setUp();
  script['/shares/s'] = () => [200, '<h1>Welcome</h1>'];
  expect(await failureOf(backend.revoke('s'))).toBe('unreachable');
});

it('S8: keeps tokens and passwords out of its errors', async () => {
  const { backend, script } = await setUp();
  script['/auth/login'] = script['/settings'] = () => 'drop';
  const calls = [backend.login({ email: 'a', password: 'secret-password' }), backend.getSettings()];
  const outcomes = inspect(await Promise.allSettled(calls), { depth: 9, showHidden: true });
  expect(outcomes).toContain('cannot be reached');
  expect(outcomes).not.toMatch(/secret-password|a-old/);
});

it('T3: takes the server’s time from its own header, and never from a Date', async () => {
  const { backend, script } = await setUp();
  const heard = vi.fn();
  backend.onServerTime(heard);
  await backend.getSettings();
  script['/settings'] = () => [200, SETTINGS, { [SERVER_TIME_HEADER]: '1234' }];
  await backend.getSettings();
  expect(heard.mock.calls).toEqual([[1234, expect.any(Number)]]);
});

it('S12: does not take a captive portal’s answer for a deleted account', async () => {
  const { backend, script } = await setUp();
  script['/auth/deleted'] = () => [200, '<h1>Welcome</h1>'];
  expect(await failureOf(backend.isDeleted('a'))).toBe('unreachable');
});
