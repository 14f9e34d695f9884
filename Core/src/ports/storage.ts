/** Synchronous keys and values without transactions. One write is atomic, and any write may throw. */
export interface Storage {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
}
