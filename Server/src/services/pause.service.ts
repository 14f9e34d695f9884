import { ACCESS_REMOVED } from '@companion/core';
import { sql, type SQL } from 'drizzle-orm';
import { serverMs } from '../config/clock.config';
import { refusal } from '../middleware/errors';
import type { Sql } from '../types/database.types';
import { notifying } from './notify.service';

// A pause is kept only to be shown. The server relays every alarm all the same (A14).

/** Tells the patient and all their caregivers. Resolves to whether there was such a share. */
async function setPause(db: Sql, which: SQL, untilMs: number | null): Promise<boolean> {
  const { rows } = await db.execute(sql`
    with changed as (
      update shares set paused_until_ms = ${untilMs} where ${which} returning patient_id
    ) ${notifying(
      'overview',
      sql`select patient_id from changed`,
      sql`select caregiver_id from changed join shares using (patient_id) where state = 'active'`,
    )}`);
  return rows.length > 0;
}

export async function pause(
  db: Sql,
  { patientId, caregiverId }: Record<'patientId' | 'caregiverId', string>,
  leftMs: number,
): Promise<void> {
  const own = sql`patient_id = ${patientId} and caregiver_id = ${caregiverId} and state = 'active'`;
  const untilMs = leftMs > 0 ? Math.round(serverMs() + leftMs) : null;
  if (!(await setPause(db, own, untilMs))) throw refusal(403, ACCESS_REMOVED);
}

export async function endLapsedPauses(db: Sql): Promise<void> {
  await setPause(db, sql`paused_until_ms <= ${serverMs()}`, null);
}
