import * as z from 'zod';
import type { ServerOptions } from '../server';

const envSchema = z.object({
  PORT: z.coerce.number('must be a port number').int().min(0).max(65535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z.string().optional(),
  WEB_DIR: z.string().optional(),
  TRUST_PROXY: z.stringbool().default(false),
});

/** An empty variable counts as unset. Throws a message that names the wrong one. */
export function optionsFromEnv(env: NodeJS.ProcessEnv): ServerOptions {
  const given = Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]);
  const { data, error } = envSchema.safeParse(Object.fromEntries(given));
  if (error) throw new Error(z.prettifyError(error));
  return {
    port: data.PORT,
    host: data.HOST,
    dataDir: data.DATA_DIR,
    databaseUrl: data.DATABASE_URL,
    webDir: data.WEB_DIR,
    trustProxy: data.TRUST_PROXY,
  };
}
