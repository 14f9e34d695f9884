import { join } from 'node:path';
import { HOUR_MS } from '@companion/core';
import { startServer, type ServerOptions } from '@companion/server';
import { PGlite } from '@electric-sql/pglite';
import { onTestFinished } from 'vitest';
import { query } from './postgres';
import { createTestStorage, type StorageOptions } from './server';

/** Sign-ins and waiting alarms run out with time, which a dump in the repository must not. */
const AS_IF_NEW = `
  update public.sign_ins set expires_at = now() + interval '1 day';
  update public.records set changed_at = now();`;

async function restore({ databaseUrl, dataDir }: StorageOptions, sql: string) {
  if (databaseUrl) return void (await query(databaseUrl, sql));
  const embedded = await PGlite.create(join(dataDir!, 'postgres'));
  await embedded.exec(sql);
  await embedded.close();
}

/** Starts a server, for this test, on a database made from a dump. Resolves to its address. */
export async function serverFrom(sql: string, options: ServerOptions = {}) {
  const storage = await createTestStorage();
  onTestFinished(storage.remove);
  await restore(storage, sql + AS_IF_NEW);
  const { url, close } = await startServer({
    ...storage,
    timing: { graceMs: HOUR_MS },
    ...options,
  });
  onTestFinished(close);
  return url;
}
