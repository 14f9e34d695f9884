/** A phone build is given its server's address when it is made. */
export function serverAddress(): string {
  const address = process.env.EXPO_PUBLIC_SERVER_URL?.trim();
  if (!address) throw new Error('This build has no server address: set EXPO_PUBLIC_SERVER_URL.');
  return address;
}
