import { afterEach, expect, test, vi } from 'vitest';
import { serverUrl } from '@/services/server-url';

function build(url: string | undefined, development: boolean) {
  vi.stubEnv('EXPO_PUBLIC_SERVER_URL', url);
  vi.stubGlobal('__DEV__', development);
}

afterEach(() => {
  vi.unstubAllEnvs();
  vi.unstubAllGlobals();
});

test('only a development build talks plain HTTP', () => {
  build('http://example.com', true);
  expect(serverUrl()).toBe('http://example.com');
  build('HTTP://example.com', false);
  expect(serverUrl).toThrow(/https/);
});

test('spaces and a trailing slash are ignored', () => {
  build(' https://example.com/ ', false);
  expect(serverUrl()).toBe('https://example.com');
});

test.each([undefined, '', 'example.com'])('the address %j is refused by name', (url) => {
  build(url, true);
  expect(serverUrl).toThrow(/EXPO_PUBLIC_SERVER_URL/);
});
