import {
  idSchema,
  isEditable,
  LIMITS,
  phoneReportSchema,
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
  | { kind: 'record'; id: string; record: SyncRecord; json: string; ageMs?: number }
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

/** A list that is too long counts as endless. It stops at `most`, so that a huge record costs no more than an ordinary one. */
function countValues(value: unknown, most: number): number {
  if (typeof value !== 'object' || value === null) return 1;
  if (Array.isArray(value) && value.length > SERVER_LIMITS.itemsPerList) return Infinity;
  let count = 1;
  for (const inner of Array.isArray(value) ? value : Object.values(value)) {
    if (count > most) break;
    count += countValues(inner, most - count);
  }
  return count;
}

function ifStorable(status: unknown): unknown {
  const json = JSON.stringify(status ?? null);
  return json.length > SERVER_LIMITS.statusBytes || hasUnstorableText(json) ? undefined : status;
}

/** A status that cannot be stored counts as absent, as does one that fails its schema (S11). */
const boundedReportSchema = phoneReportSchema.extend({
  status: z.preprocess(ifStorable, phoneReportSchema.shape.status).optional(),
});

export const pushBodySchema = z.object({
  // Counted in the route, since zod would visit every item of a huge list before it counts them.
  records: z.custom<unknown[]>(Array.isArray, 'Send a list of records.').meta({
    type: 'array',
    items: {},
    description: 'Each is checked alone, against the record schema',
  }),
  phone: boundedReportSchema.optional(),
  sentAt: timeSchema.optional().describe('The sender’s clock, for records that have no age'),
  since: z
    .string()
    .regex(/^\d{0,15}$/, 'Leave it empty, or use the cursor of an earlier pull.')
    .optional(),
  mark: z
    .string()
    .max(64)
    .describe('The last mark that the server gave')
    .transform((mark) => mark || undefined)
    .optional(),
});
export type PushBody = z.infer<typeof pushBodySchema>;

const FIRST_YEAR = new Date(LIMITS.timeMs.min).getUTCFullYear();
const LAST_YEAR = new Date(LIMITS.timeMs.max).getUTCFullYear();

export const OUT_OF_RANGE = `This time is out of range. Use the years ${FIRST_YEAR} to ${LAST_YEAR}.`;

/** Rewrites each `…At` field in UTC. Gives the name of one that is out of range (S11). */
function moveToUtc(fields: Record<string, unknown>): string | undefined {
  for (const name in fields) {
    const value = fields[name];
    if (typeof value !== 'string' || !name.endsWith('At')) continue;
    const isPlain = value.endsWith('Z') && value.length <= LONGEST_TIME;
    const utc = isPlain ? value : (fields[name] = toIso(Date.parse(value)));
    const year = parseInt(utc, 10);
    if (year < FIRST_YEAR || year > LAST_YEAR) return name;
  }
  return undefined;
}

export function sentId(sent: unknown): string {
  const id = (sent as { id?: unknown } | null)?.id;
  return typeof id === 'string' ? id.slice(0, 2 * LIMITS.idLength.max) : '';
}

function invalid(sent: unknown, reason: string, code: RejectionCode = 'invalid'): Upload {
  return { kind: 'invalid', id: sentId(sent), code, reason };
}

/** As an outside client may write it: with `null` for an absent field, and without `deleted`. */
function completed(sent: object | null): object {
  const fields: Record<string, unknown> = { deleted: false, ...(withoutNulls(sent) as object) };
  return { ...fields, data: withoutNulls(fields.data) };
}

export function readUpload(sent: unknown): Upload {
  if (typeof sent !== 'object' || Array.isArray(sent)) {
    return invalid(sent, 'A record is a JSON object.');
  }
  const { valuesPerRecord, itemsPerList } = SERVER_LIMITS;
  if (countValues(sent, valuesPerRecord) > valuesPerRecord) {
    return invalid(
      sent,
      `A record can hold ${valuesPerRecord} values, and lists of ${itemsPerList}, at most.`,
    );
  }

  const asSent = recordSchema.safeParse(sent);
  const parsed = asSent.success ? asSent : recordSchema.safeParse(completed(sent));
  const checked = parsed.data ?? deletionSchema.safeParse(sent).data;
  if (!checked) return invalid(sent, parsed.error ? describeIssue(parsed.error) : 'Not a record.');
  if (checked.deleted && !isEditable(checked.type)) {
    return invalid(sent, 'A record that comes from a device cannot be deleted.', 'notDeletable');
  }
  const outOfRange = moveToUtc(checked) ?? moveToUtc(parsed.data?.data ?? {});
  if (outOfRange) return invalid(sent, `${outOfRange}: ${OUT_OF_RANGE}`, 'timeOutOfRange');
  const ageMs = parsed.data?.ageMs;
  if (ageMs !== undefined) delete parsed.data?.ageMs;
  const json = JSON.stringify(checked);
  if (hasUnstorableText(json)) return invalid(sent, UNSTORABLE_TEXT);
  return 'data' in checked
    ? { kind: 'record', id: checked.id, record: checked, json, ageMs }
    : { kind: 'deletion', ...checked };
}
