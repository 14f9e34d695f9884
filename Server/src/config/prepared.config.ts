import type { SQL } from 'drizzle-orm';
import { PgDialect } from 'drizzle-orm/pg-core';
import type { Sql } from '../types/database.types';

const dialect = new PgDialect();
const namesByText = new Map<string, string>();

/**
 * Like `db.execute`, but PostgreSQL plans the statement once for each connection. For queries on
 * an alarm's path, whose text has few variants and takes longer to plan than to run.
 */
export async function executePrepared<Row>(db: Sql, statement: SQL): Promise<Row[]> {
  const query = dialect.sqlToQuery(statement);
  const name = namesByText.get(query.sql) ?? `statement_${namesByText.size}`;
  namesByText.set(query.sql, name);
  const result = await db._.session.prepareQuery(query, undefined, name, false).execute();
  return (result as { rows: Row[] }).rows;
}
