import { sql, type SQL } from 'drizzle-orm';
import type { Sql } from '../types/database.types';

/** The channel of PostgreSQL's NOTIFY, through which every server hears of every write. */
export const NOTIFY_CHANNEL = 'relay';

/**
 * What one user's sockets should look at again. NOTIFY carries no data, so one that is missed or
 * repeated does no harm, and one sent in a transaction goes out only if that commits.
 */
export type Topic = 'alarms' | 'overview' | 'account' | 'signIns';

/** A query that notifies the audiences, in the order given. */
export function notifying(topic: Topic, ...audiences: SQL[]): SQL {
  return sql`
    select pg_notify(${NOTIFY_CHANNEL}, ${topic} || ':' || user_id)
    from (${sql.join(audiences, sql` union all `)}) as audience(user_id)`;
}

export async function notify(db: Sql, topic: Topic, ...audiences: SQL[]): Promise<void> {
  await db.execute(notifying(topic, ...audiences));
}

export function user(userId: string): SQL {
  return sql`select ${userId}::text`;
}

export function caregiversOf(patientId: string): SQL {
  return sql`select caregiver_id from shares where patient_id = ${patientId} and state = 'active'`;
}

export function patientsOf(caregiverId: string): SQL {
  return sql`select patient_id from shares where caregiver_id = ${caregiverId} and state = 'active'`;
}
