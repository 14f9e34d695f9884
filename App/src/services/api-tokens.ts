import { BackendError } from '@companion/core';
import * as z from 'zod';

/** One secret text. Either call may reject, as on a phone that has not been unlocked yet. */
export interface Vault {
  read(): Promise<string | undefined>;
  write(text: string): Promise<void>;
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
  /** Rejects as `unreachable` while the vault cannot be read, which is not a lost sign-in. */
  read(): Promise<Secrets>;
  /** Holds from now on, even if the vault refuses it. */
  update(change: (secrets: Secrets) => Secrets): Promise<void>;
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
  // Reads and writes take turns, so that a slow one cannot undo a later one.
  let turn: Promise<unknown> = Promise.resolve();

  function inTurn<T>(task: () => Promise<T>): Promise<T> {
    const result = turn.then(task);
    turn = result.catch(() => undefined);
    return result;
  }

  async function load(): Promise<Secrets> {
    try {
      return (secrets ??= parse(await vault.read()));
    } catch {
      throw new BackendError('unreachable', 'Your sign-in cannot be read. Unlock the phone.');
    }
  }

  return {
    read: () => inTurn(load),
    update: (change) =>
      inTurn(async () => {
        const before = await load().catch(() => NONE);
        const after = change(before);
        if (after === before) return;
        secrets = after;
        await vault.write(JSON.stringify(after)).catch(() => undefined);
      }),
  };
}
