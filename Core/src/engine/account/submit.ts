import type * as z from 'zod';
import type { FormOutcome } from '../../model';
import { BackendError } from '../../ports';

/** Sends a form that passes its checks. `send` gives or throws the reason for a refusal. */
export async function submit<T, Field extends string>(
  parsed: z.ZodSafeParseResult<T>,
  send: (value: T) => Promise<string | undefined> | Promise<void>,
  errors: Partial<Record<Field | 'form', string>> = {},
): Promise<FormOutcome<undefined, Field>> {
  for (const issue of parsed.error?.issues ?? []) errors[issue.path[0] as Field] ??= issue.message;
  if (!parsed.success || Object.keys(errors).length > 0) return { ok: false, errors };
  const form = await send(parsed.data).catch((error: unknown) => {
    if (error instanceof BackendError) return error.message;
    throw error;
  });
  if (typeof form === 'string') return { ok: false, errors: { ...errors, form } };
  return { ok: true, value: undefined };
}
