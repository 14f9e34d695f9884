import { fileURLToPath } from 'node:url';
import type { Logger } from 'pino';
import type { Database, DatabaseOptions } from '../types/database.types';

const MIGRATIONS = fileURLToPath(new URL('../../migrations', import.meta.url));

/** Opens the database and brings its tables up to date. Loads only the driver that it needs. */
export async function openDatabase(options: DatabaseOptions, log: Logger): Promise<Database> {
  if (options.databaseUrl) {
    const { openPostgres } = await import('./postgres.config');
    return openPostgres(options.databaseUrl, MIGRATIONS);
  }
  const { openEmbedded } = await import('./embedded.config');
  return openEmbedded(options, MIGRATIONS, log);
}
