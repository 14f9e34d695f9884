import {
  idSchema,
  isEditable,
  recordSchema,
  timeSchema,
  toIso,
  type SyncRecord,
} from '@companion/core';
import * as z from 'zod';
import { describeIssue, hasUnstorableText, UNSTORABLE_TEXT, withoutNulls } from './http.schema';

/** One uploaded record after checking. A deletion may come without the data that it deletes. */
export type Upload =
  | { kind: 'record'; id: string; record: SyncRecord }
  | ({ kind: 'deletion' } & z.infer<typeof deletionSchema>)
  | { kind: 'invalid'; id: string; reason: string };

export const recordTypeSchema = z.enum(recordSchema.options.map(({ shape }) => shape.type.value));

const deletionSchema = z.object({
  type: recordTypeSchema,
  id: idSchema,
  updatedAt: timeSchema,
  deleted: z.literal(true),
});

/** Rewrites each `…At` field in UTC. False if one then falls outside the years 0000 to 9999. */
function moveToUtc(fields: Record<string, unknown>): boolean {
  for (const name in fields) {
    const value = fields[name];
    if (typeof value !== 'string' || !name.endsWith('At') || value.endsWith('Z')) continue;
    fields[name] = toIso(Date.parse(value));
    if (!timeSchema.safeParse(fields[name]).success) return false;
  }
  return true;
}

export function readUpload(sent: unknown): Upload {
  if (typeof sent !== 'object' || Array.isArray(sent)) {
    return { kind: 'invalid', id: '', reason: 'A record is a JSON object.' };
  }
  const fields: Record<string, unknown> = { deleted: false, ...(withoutNulls(sent) as object) };
  fields.data = withoutNulls(fields.data);
  const id = typeof fields.id === 'string' ? fields.id : '';
  const invalid = (reason: string): Upload => ({ kind: 'invalid', id, reason });

  const parsed = recordSchema.safeParse(fields);
  const checked = parsed.data ?? deletionSchema.safeParse(fields).data;
  if (!checked) return invalid(parsed.error ? describeIssue(parsed.error) : 'Not a record.');
  if (checked.deleted && !isEditable(checked.type)) {
    return invalid('A record that comes from a device cannot be deleted.');
  }
  if (hasUnstorableText(JSON.stringify(checked))) return invalid(UNSTORABLE_TEXT);
  if (!moveToUtc(checked) || !moveToUtc(parsed.data?.data ?? {})) {
    return invalid('A time is out of range.');
  }
  return 'data' in checked
    ? { kind: 'record', id, record: checked }
    : { kind: 'deletion', ...checked };
}
