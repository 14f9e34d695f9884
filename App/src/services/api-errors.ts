import { BackendError, errorReplySchema, type BackendFailure } from '@companion/core';
import { isAxiosError } from 'axios';
import type * as z from 'zod';

const FAILURES: Record<number, BackendFailure> = {
  401: 'unauthorized',
  403: 'forbidden',
  429: 'throttled',
};

function unreachable(): BackendError {
  return new BackendError(
    'unreachable',
    'The server cannot be reached. Check your connection and try again.',
  );
}

/**
 * Only the server's own refusals count as such: a hotel's sign-in page or a proxy can send any
 * status. The axios error is dropped, since it carries the token and the request's body.
 */
export function toBackendError(error: unknown): BackendError {
  if (error instanceof BackendError) return error;
  const response = isAxiosError(error) ? error.response : undefined;
  const message = errorReplySchema.safeParse(response?.data).data?.error;
  if (!response || message === undefined || response.status >= 500) return unreachable();
  return new BackendError(FAILURES[response.status] ?? 'refused', message);
}

/** A captive portal answers anything with 200, which must not pass for the server's 204. */
export function expectNoContent({ status }: { status: number }): void {
  if (status !== 204) throw unreachable();
}

/** A reply that is not what the contract promises did not come from a working server. */
export function parseReply<T>(schema: z.ZodType<T>, reply: { data: unknown }): T {
  const parsed = schema.safeParse(reply.data);
  if (!parsed.success) throw unreachable();
  return parsed.data;
}
