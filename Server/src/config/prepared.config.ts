import type { Placeholder, SQL } from 'drizzle-orm';
import { sql } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Sql } from '../types/database.types';

const dialect = new PgDialect();
let count = 0;

/** A query whose text is built once. With `replan`, the database plans it anew for these values. */
export type Statement<Values, Row> = (db: Sql, values: Values, replan?: boolean) => Promise<Row[]>;

/**
 * For queries on the path of an alarm or a page, which take longer to build and plan than to run.
 * PostgreSQL plans each once for a connection. `build` gets a placeholder for each value.
 */
export function prepare<Values extends Record<string, unknown>, Row>(
  build: (values: Record<keyof Values, Placeholder>) => SQL,
): Statement<Values, Row> {
  const placeholders = new Proxy({}, { get: (_, name) => sql.placeholder(String(name)) });
  const query = dialect.sqlToQuery(build(placeholders as Record<keyof Values, Placeholder>));
  const name = `statement_${count++}`;
  return async (db, values, replan) => {
    const prepared = db._.session.prepareQuery(query, undefined, replan ? undefined : name, false);
    return ((await prepared.execute(values)) as { rows: Row[] }).rows;
  };
}
