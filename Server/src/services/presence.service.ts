import { eq, lte, sql, type SQL } from 'drizzle-orm';
import { presence } from '../schemas/tables.schema';
import type { Caller, Runtime } from '../types/app.types';
import type { Sql } from '../types/database.types';
import { notify } from './notify.service';

/** A socket, or a sign-in that polls. */
export interface Presence {
  id: string;
  caller: Caller;
  /** Its presence lapses at once, and the next sweep tells the patients. */
  muted?: boolean;
}

/** Tells patients that a caregiver may have become reachable, or ceased to be. */
async function notifyPatients(db: Sql, rows: { signInId: string }[]): Promise<void> {
  if (rows.length === 0) return;
  const signInIds = sql.param(rows.map((row) => row.signInId));
  await notify(
    db,
    'overview',
    sql`select patient_id from shares join sign_ins on user_id = caregiver_id
        where sign_ins.id = any(${signInIds}::text[]) and state = 'active'`,
  );
}

/** Marks them as reachable for a while. Resolves to the ids of those whose sign-in still stands. */
export async function renewPresence(
  { db, timing }: Runtime,
  clients: Presence[],
): Promise<Set<string>> {
  const given = JSON.stringify(
    clients.map(({ id, caller, muted }) => ({
      id,
      sign_in_id: caller.signInId,
      for_ms: muted ? 0 : timing.presenceMs,
    })),
  );
  // The subquery in `returning` sees the table as it was before this statement.
  const { rows } = await db.execute<{ id: string; signInId: string; arrived: boolean }>(sql`
    insert into presence as renewed (id, sign_in_id, until)
    select given.id, sign_in_id, now() + for_ms * interval '1 millisecond'
    from json_to_recordset(${given}::text::json) as given(id text, sign_in_id text, for_ms float8),
    lateral (select from sign_ins where id = sign_in_id limit 1 for key share) as standing
    on conflict (id) do update set until = excluded.until
    returning id, sign_in_id as "signInId",
      (select until from presence where id = renewed.id) > now() is not true as arrived`);
  const arrivals = rows.filter((row) => row.arrived);
  await notifyPatients(db, arrivals);
  return new Set(rows.map((row) => row.id));
}

async function remove(db: Sql, which: SQL): Promise<void> {
  await notifyPatients(db, await db.delete(presence).where(which).returning());
}

export function endPresence(db: Sql, presenceId: string): Promise<void> {
  return remove(db, eq(presence.id, presenceId));
}

/** Covers phones that stopped polling, and the sockets of a server that was killed. */
export function dropLapsedPresence(db: Sql): Promise<void> {
  return remove(db, lte(presence.until, sql`now()`));
}
