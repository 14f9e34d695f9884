import {
  idSchema,
  isEditable,
  isWithin,
  LIMITS,
  recordSchema,
  timeSchema,
  toIso,
  type RejectionCode,
  type SyncRecord,
} from '@companion/core';
import * as z from 'zod';
import { SERVER_LIMITS } from '../config/limits.config';
import { describeIssue, hasUnstorableText, UNSTORABLE_TEXT, withoutNulls } from './http.schema';

export interface Rejection {
  code: RejectionCode;
  reason: string;
}

/** One uploaded record after checking. A deletion may come without the data that it deletes. */
export type Upload =
  | { kind: 'record'; id: string; record: SyncRecord }
  | ({ kind: 'deletion' } & z.infer<typeof deletionSchema>)
  | ({ kind: 'invalid'; id: string } & Rejection);

export const recordTypeSchema = z.enum(recordSchema.options.map(({ shape }) => shape.type.value));

const deletionSchema = z.object({
  type: recordTypeSchema,
  id: idSchema,
  updatedAt: timeSchema,
  deleted: z.literal(true),
});

/** With nanoseconds and an offset. ISO 8601 itself allows any number of decimals. */
const LONGEST_TIME = 35;

export const OUT_OF_RANGE = 'This time is out of range. Use the years 2000 to 2099.';

/** Stops counting at `most`, so that a huge record costs no more than an ordinary one. */
function countValues(value: unknown, most: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  let count = 1;
  for (const inner of Array.isArray(value) ? value : Object.values(value)) {
    if (count > most) break;
    count += countValues(inner, most - count);
  }
  return count;
}

/** Rewrites each `…At` field in UTC. Gives the name of one that is out of range (S11). */
function moveToUtc(fields: Record<string, unknown>): string | undefined {
  for (const name in fields) {
    const value = fields[name];
    if (typeof value !== 'string' || !name.endsWith('At')) continue;
    const atMs = Date.parse(value);
    if (!isWithin(atMs, LIMITS.timeMs)) return name;
    if (!value.endsWith('Z') || value.length > LONGEST_TIME) fields[name] = toIso(atMs);
  }
  return undefined;
}

/** Control characters and halves of surrogate pairs, which JSON writes as escapes. */
function mayBeUnstorable(value: unknown): boolean {
  if (typeof value === 'string') return /[^ -~]/.test(value);
  return typeof value === 'object' && value !== null && Object.values(value).some(mayBeUnstorable);
}

export function readUpload(sent: unknown): Upload {
  const sentId = (sent as { id?: unknown } | null)?.id;
  const id = typeof sentId === 'string' ? sentId.slice(0, 2 * LIMITS.idLength.max) : '';
  const invalid = (reason: string, code: RejectionCode = 'invalid'): Upload => ({
    kind: 'invalid',
    id,
    code,
    reason,
  });
  if (typeof sent !== 'object' || Array.isArray(sent)) return invalid('A record is a JSON object.');
  const { valuesPerRecord } = SERVER_LIMITS;
  if (countValues(sent, valuesPerRecord) > valuesPerRecord) {
    return invalid(`A record can hold ${valuesPerRecord} fields and list items at most.`);
  }

  const fields: Record<string, unknown> = { deleted: false, ...(withoutNulls(sent) as object) };
  fields.data = withoutNulls(fields.data);
  const parsed = recordSchema.safeParse(fields);
  const checked = parsed.data ?? deletionSchema.safeParse(fields).data;
  if (!checked) return invalid(parsed.error ? describeIssue(parsed.error) : 'Not a record.');
  if (checked.deleted && !isEditable(checked.type)) {
    return invalid('A record that comes from a device cannot be deleted.', 'notDeletable');
  }
  if (mayBeUnstorable(checked) && hasUnstorableText(JSON.stringify(checked))) {
    return invalid(UNSTORABLE_TEXT);
  }
  const outOfRange = moveToUtc(checked) ?? moveToUtc(parsed.data?.data ?? {});
  if (outOfRange) return invalid(`${outOfRange}: ${OUT_OF_RANGE}`, 'timeOutOfRange');
  return 'data' in checked
    ? { kind: 'record', id, record: checked }
    : { kind: 'deletion', ...checked };
}
