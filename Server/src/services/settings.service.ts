import {
  therapyFields,
  therapySettingsSchema,
  toIso,
  type SettingsBody,
  type TherapySettings,
} from '@companion/core';
import { eq } from 'drizzle-orm';
import { changeTimeMs } from '../config/timing.config';
import { refusal } from '../middleware/errors';
import { describeIssue } from '../schemas/http.schema';
import { users } from '../schemas/tables.schema';
import type { Caller } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { caregiversOf, notify } from './notice.service';
import { SIGN_IN_AGAIN } from './sign-in.service';

type Held = Pick<typeof users.$inferSelect, 'glucoseUnit' | 'therapy' | 'settingsAtMs'>;

function toBody({ glucoseUnit, therapy, settingsAtMs }: Held): SettingsBody {
  return { ...therapy, glucoseUnit, updatedAt: toIso(settingsAtMs) };
}

function theOne([held]: Held[]): Held {
  if (!held) throw refusal(401, SIGN_IN_AGAIN);
  return held;
}

function checkTherapy(caller: Caller, fields: Partial<TherapySettings>): TherapySettings | null {
  if (Object.keys(fields).length === 0) return null;
  if (caller.role !== 'patient') throw refusal(403, 'Only a patient has therapy settings.');
  const missing = Object.keys(therapyFields).find((name) => !(name in fields));
  if (missing) throw refusal(400, `${missing}: Send all seven therapy fields, or none.`);
  const { data, error } = therapySettingsSchema.safeParse(fields);
  if (error) throw refusal(400, describeIssue(error));
  return data;
}

export async function readSettings(db: Sql, userId: string): Promise<SettingsBody> {
  return toBody(theOne(await db.select().from(users).where(eq(users.id, userId))));
}

/** The later `updatedAt` wins. Resolves to the settings that stand afterwards. */
export function saveSettings(
  database: Database,
  caller: Caller,
  { glucoseUnit, updatedAt, ...fields }: Partial<SettingsBody>,
): Promise<SettingsBody> {
  const therapy = checkTherapy(caller, fields);
  if (!therapy && !glucoseUnit) throw refusal(400, 'Send the therapy fields, glucoseUnit or both.');
  const own = eq(users.id, caller.userId);
  return database.transaction(async (tx) => {
    const held = theOne(await tx.select().from(users).where(own).for('no key update'));
    const atMs = changeTimeMs(updatedAt, held.settingsAtMs);

    let next: Held;
    if (atMs >= held.settingsAtMs) {
      next = {
        glucoseUnit: glucoseUnit ?? held.glucoseUnit,
        therapy: therapy ?? held.therapy,
        settingsAtMs: atMs,
      };
    } else if (therapy && !held.therapy) {
      // A later change of unit elsewhere must not discard the only therapy settings there are.
      next = { glucoseUnit: held.glucoseUnit, therapy, settingsAtMs: held.settingsAtMs + 1 };
    } else {
      return toBody(held);
    }
    await tx.update(users).set(next).where(own);
    await notify(tx, 'overview', caregiversOf(caller.userId));
    return toBody(next);
  });
}
