/** The server's address, without a trailing slash. Throws when the build has none fit to use. */
export function serverUrl(): string {
  const url = (process.env.EXPO_PUBLIC_SERVER_URL ?? '').trim().replace(/\/+$/, '');
  if (!/^https?:\/\/\S+$/i.test(url)) {
    throw new Error('This build has no server address. Set EXPO_PUBLIC_SERVER_URL and rebuild.');
  }
  if (!__DEV__ && !/^https:/i.test(url)) {
    throw new Error('A release build needs an https:// address in EXPO_PUBLIC_SERVER_URL.');
  }
  return url;
}
