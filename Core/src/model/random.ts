export interface Random {
  /** Cryptographically secure on a phone; seeded in tests. */
  bytes(length: number): Uint8Array;
}
