import type * as z from 'zod';
import {
  credentialsSchema,
  registrationSchema,
  toIso,
  type Credentials,
  type FormOutcome,
  type Registration,
} from '../../model';
import type { RegistrationForm, SignInForm } from './types';

export function outcomeOf<T, Field extends string>(
  result: z.ZodSafeParseResult<T>,
  errors: Partial<Record<Field | 'form', string>> = {},
): FormOutcome<T, Field> {
  for (const issue of result.error?.issues ?? []) errors[issue.path[0] as Field] ??= issue.message;
  return result.success && Object.keys(errors).length === 0
    ? { ok: true, value: result.data }
    : { ok: false, errors };
}

export function parseSignIn(form: SignInForm): FormOutcome<Credentials, keyof SignInForm> {
  return outcomeOf(credentialsSchema.safeParse(form));
}

export function parseRegistration(
  form: RegistrationForm,
  nowMs: number,
): FormOutcome<Registration, keyof RegistrationForm> {
  return outcomeOf<Registration, keyof RegistrationForm>(
    registrationSchema.safeParse({ ...form, disclaimerAcceptedAt: toIso(nowMs) }),
    form.noticeAccepted ? {} : { noticeAccepted: 'Read the notice and tick the box to continue.' },
  );
}
