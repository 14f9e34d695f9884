import { sql } from 'drizzle-orm';
import { vi } from 'vitest';
import * as config from '../../Server/src/config/db.config';
import type { Database } from '../../Server/src/types/database.types';

/** Reaches into the database of the next server that this process starts, as its operator could. */
export function useServerDatabase() {
  const open = config.openDatabase;
  let database: Database;
  vi.spyOn(config, 'openDatabase').mockImplementationOnce(
    async (...given) => (database = await open(...given)),
  );
  const run = async <Row extends Record<string, unknown>>(text: string) =>
    (await database.db.execute<Row>(sql.raw(text))).rows;

  async function tables() {
    const rows = await run<{ name: string }>(
      `select tablename as name from pg_tables where schemaname = 'public'`,
    );
    // In an order that their foreign keys allow.
    return [...new Set(['users', 'sign_ins', ...rows.map(({ name }) => name)])];
  }

  return {
    run,
    /** Gives the function that puts every table back as it is now, under the running server. */
    async backUp() {
      const names = await tables();
      const copies = names.map((name) => `(select json_agg(t)::text from ${name} t) as ${name}`);
      const [backup] = await run<Record<string, string | null>>(`select ${copies.join()}`);
      const restore = () =>
        database.transaction(async (tx) => {
          // A real restore is whole. Without the lock, a query could find its row deleted half-way.
          await tx.execute(sql.raw(`lock table ${names.join()}`));
          for (const name of names.toReversed()) await tx.execute(sql.raw(`delete from ${name}`));
          for (const name of names) {
            const table = sql.raw(name);
            await tx.execute(sql`insert into ${table}
              select * from json_populate_recordset(null::${table}, ${backup![name]}::text::json)`);
          }
        });
      // The lock can meet one of the server's, and PostgreSQL then ends either transaction.
      return () => vi.waitFor(restore, { timeout: 30_000 });
    },
  };
}
