import { setTimeout as sleep } from 'node:timers/promises';
import { SECOND_MS } from '@companion/core';
import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import type { Database, Listener } from '../types/database.types';

const CASING = { casing: 'snake_case' } as const;
const POOL_SIZE = 12;
const RELISTEN_MS = 250;
const PROBE_MS = 5 * SECOND_MS;

/** A lost connection also fails its query. Without a listener it would end the process too. */
const ignore = (): void => undefined;

async function migrateAlone(config: pg.ClientConfig, migrationsFolder: string): Promise<void> {
  const client = new pg.Client(config).on('error', ignore);
  await client.connect();
  try {
    // Held until the connection ends, so servers that start together take turns.
    await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
    await migrate(drizzle(client), { migrationsFolder });
  } finally {
    await client.end();
  }
}

/** Listens until the connection fails or `stop` aborts. It always ends by throwing. */
async function listenOnce(
  config: pg.ClientConfig,
  channel: string,
  listener: Listener,
  stop: AbortSignal,
): Promise<never> {
  const ended = new AbortController();
  const end = (): void => ended.abort();
  const client = new pg.Client({ ...config, query_timeout: PROBE_MS })
    .on('error', end)
    .on('notification', ({ payload }) => listener.onPayload(payload ?? ''));
  stop.addEventListener('abort', end);
  try {
    await client.connect();
    await client.query(`listen ${client.escapeIdentifier(channel)}`);
    listener.onListening();
    for (;;) {
      // A connection that died without a word looks just like a night without alarms.
      await sleep(PROBE_MS, undefined, { signal: ended.signal });
      await client.query('select 1');
    }
  } finally {
    stop.removeEventListener('abort', end);
    client.end().catch(ignore);
  }
}

export async function openPostgres(
  connectionString: string,
  migrationsFolder: string,
): Promise<Database> {
  const config = { connectionString, connectionTimeoutMillis: 10 * SECOND_MS, keepAlive: true };
  await migrateAlone(config, migrationsFolder);

  const pool = new pg.Pool({
    ...config,
    max: POOL_SIZE,
    min: POOL_SIZE,
    query_timeout: 20 * SECOND_MS,
    // A server that vanishes in mid-transaction must not keep a patient's records locked.
    idle_in_transaction_session_timeout: 10 * SECOND_MS,
  })
    .on('error', ignore)
    .on('connect', (client) => client.on('error', ignore));
  const closing = new AbortController();

  async function keepListening(channel: string, listener: Listener): Promise<void> {
    while (!closing.signal.aborted) {
      await listenOnce(config, channel, listener, closing.signal).catch(ignore);
      if (closing.signal.aborted) return;
      listener.onLost();
      await sleep(RELISTEN_MS);
    }
  }

  return {
    db: drizzle(pool, CASING),
    async transaction(work) {
      // Drizzle's own checkout loses the connection from the pool when `begin` fails.
      const client = await pool.connect();
      let failureOfWork: unknown;
      try {
        const result = await drizzle(client, CASING).transaction((tx) =>
          work(tx).catch((error: unknown) => Promise.reject((failureOfWork = error))),
        );
        client.release();
        return result;
      } catch (error) {
        // Any other error came from begin, commit or rollback, so the connection's state is unknown.
        client.release(error !== failureOfWork);
        throw error;
      }
    },
    listen: async (channel, listener) => void keepListening(channel, listener),
    async close() {
      closing.abort();
      await pool.end();
    },
  };
}
