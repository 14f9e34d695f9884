import type * as z from 'zod';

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
