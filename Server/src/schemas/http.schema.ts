import { errorReplySchema, idSchema } from '@companion/core';
import * as z from 'zod';

interface JsonContent<T extends z.ZodType> {
  content: { 'application/json': { schema: T } };
}

export function jsonReply<T extends z.ZodType>(
  schema: T,
  description: string,
): JsonContent<T> & { description: string } {
  return { description, content: { 'application/json': { schema } } };
}

/** Without `required`, a request with no content type would skip validation. */
export function jsonBody<T extends z.ZodType>(
  schema: T,
): { body: JsonContent<T> & { required: true } } {
  return { body: { required: true, content: { 'application/json': { schema } } } };
}

export const REFUSAL = {
  '4XX': jsonReply(errorReplySchema, 'Refused, with the reason'),
};

export const idParams = z.object({ id: idSchema });

export const BEARER = [{ bearer: [] }];

export const UNSTORABLE_TEXT = 'Text cannot hold a NUL character or half of a surrogate pair.';

/** PostgreSQL can hold neither. `JSON.stringify` escapes exactly those, so one search finds them. */
export function hasUnstorableText(json: string): boolean {
  return json.includes('\\u') && /\\u(?:0000|d[89a-f])/.test(json.replaceAll('\\\\', ''));
}

export function describeIssue({ issues: [issue] }: z.ZodError): string {
  return [issue?.path.join('.'), issue?.message].filter(Boolean).join(': ');
}

/** Many clients write an absent field as `null`. */
export function withoutNulls(value: unknown): unknown {
  if (typeof value !== 'object' || value === null || !Object.values(value).includes(null)) {
    return value;
  }
  return Object.fromEntries(Object.entries(value).filter(([, field]) => field !== null));
}
