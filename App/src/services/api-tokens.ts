import { attempt, BackendError } from '@companion/core';
import * as z from 'zod';

/** One secret text. Either call may throw, as on a phone that has not been unlocked yet. */
export interface Vault {
  read(): string | undefined;
  write(text: string): void;
}

const tokensSchema = z.object({
  userId: z.string(),
  accessToken: z.string(),
  refreshToken: z.string(),
});
export type Tokens = z.infer<typeof tokensSchema>;

const secretsSchema = z.object({
  tokens: tokensSchema.optional(),
  /** Refresh tokens of sign-outs that the server has not heard of. They are used for nothing else. */
  signedOut: z.array(z.string()),
});
type Secrets = z.infer<typeof secretsSchema>;

export interface TokenStore {
  /** Throws as `unreachable` while the vault cannot be read, which is not a lost sign-in. */
  read(): Secrets;
  /** Holds from now on, even if the vault refuses it. */
  update(change: Partial<Secrets>): void;
}

const NONE: Secrets = { signedOut: [] };

function parse(text: string | undefined): Secrets {
  try {
    return secretsSchema.parse(JSON.parse(text ?? ''));
  } catch {
    return NONE;
  }
}

export function createTokenStore(vault: Vault): TokenStore {
  let secrets: Secrets | undefined;

  function read(): Secrets {
    try {
      return (secrets ??= parse(vault.read()));
    } catch {
      throw new BackendError('unreachable', 'Your sign-in cannot be read. Unlock the phone.');
    }
  }

  function update(change: Partial<Secrets>): void {
    attempt(read);
    secrets = { ...NONE, ...secrets, ...change };
    attempt(() => vault.write(JSON.stringify(secrets)));
  }

  return { read, update };
}
