import {
  fieldChangedMs,
  mergeSettings,
  settingsFrom,
  therapyFields,
  therapySettingsSchema,
  toIso,
  type SettingsBody,
} from '@companion/core';
import { isDeepStrictEqual } from 'node:util';
import { eq } from 'drizzle-orm';
import { changeTimeMs } from '../config/timing.config';
import { refusal } from '../middleware/errors';
import { describeIssue } from '../schemas/http.schema';
import { users } from '../schemas/tables.schema';
import type { Caller } from '../types/app.types';
import type { Database, Sql } from '../types/database.types';
import { caregiversOf, notify, user } from './notify.service';
import { SIGN_IN_AGAIN } from './sign-in.service';

function toBody([row]: (typeof users.$inferSelect)[]): SettingsBody {
  if (!row) throw refusal(401, SIGN_IN_AGAIN);
  return {
    ...row.therapy,
    glucoseUnit: row.glucoseUnit,
    updatedAt: toIso(row.settingsAtMs),
    fieldsUpdatedAt: row.settingsFieldsAt ?? undefined,
  };
}

function checkFields(caller: Caller, sent: Partial<SettingsBody>, held: SettingsBody): void {
  const names = Object.keys(therapyFields);
  if (!names.some((name) => name in sent)) {
    if (!sent.glucoseUnit) throw refusal(400, 'Send the therapy fields, glucoseUnit or both.');
    return;
  }
  if (caller.role !== 'patient') throw refusal(403, 'Only a patient has therapy settings.');
  const seven = names.filter((name) => name !== 'carbRatioByTime');
  const therapy = seven.some((name) => name in sent) ? sent : held;
  const missing = seven.find((name) => !(name in therapy));
  if (missing) throw refusal(400, `${missing}: Send all seven therapy fields, or none.`);
  const { error } = therapySettingsSchema.safeParse(therapy);
  if (error) throw refusal(400, describeIssue(error));
}

/**
 * A client may send the whole body with one time, or with the field times that it last read. Only
 * the fields that it changed then count as changed at `updatedAt`, so the others undo nothing.
 */
function withChangeTimes(sent: Partial<SettingsBody>, held: SettingsBody): SettingsBody {
  return settingsFrom((field) => {
    const heldMs = fieldChangedMs(held, field);
    const own = sent.fieldsUpdatedAt?.[field];
    if (own && Date.parse(own) !== heldMs) return [sent[field], changeTimeMs(own, heldMs)];
    // Release 0.2.0 cannot read a time for the list, so clearing one that was never set sets none.
    if (!held[field] && isDeepStrictEqual(sent[field], [])) return [undefined, heldMs];
    return [
      sent[field],
      isDeepStrictEqual(sent[field], held[field]) ? heldMs : changeTimeMs(sent.updatedAt, heldMs),
    ];
  });
}

export async function readSettings(db: Sql, userId: string): Promise<SettingsBody> {
  return toBody(await db.select().from(users).where(eq(users.id, userId)));
}

/** Each field's later change wins. Resolves to the settings that stand afterwards. */
export function saveSettings(
  database: Database,
  caller: Caller,
  sent: Partial<SettingsBody>,
): Promise<SettingsBody> {
  const own = eq(users.id, caller.userId);
  return database.transaction(async (tx) => {
    const held = toBody(await tx.select().from(users).where(own).for('no key update'));
    checkFields(caller, sent, held);
    const next = mergeSettings(withChangeTimes(sent, held), held);
    // A client that knows only `updatedAt` must never see it go back, or fall short of its own.
    const heldMs = Date.parse(held.updatedAt);
    const savedMs = changeTimeMs(sent.updatedAt, heldMs);
    next.updatedAt = toIso(Math.max(Date.parse(next.updatedAt), heldMs, savedMs));
    await tx
      .update(users)
      .set({
        glucoseUnit: next.glucoseUnit,
        therapy: therapySettingsSchema.safeParse(next).data,
        settingsAtMs: Date.parse(next.updatedAt),
        settingsFieldsAt: next.fieldsUpdatedAt,
      })
      .where(own);
    await notify(tx, 'account', user(caller.userId));
    await notify(tx, 'overview', caregiversOf(caller.userId));
    return next;
  });
}
