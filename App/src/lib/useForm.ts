import type { FormOutcome } from '@companion/core';
import { useState } from 'react';
import type { TextInput } from 'react-native';

type Errors<Name extends string> = Partial<Record<Name | 'form', string>>;

export interface FieldBinding {
  value: string;
  error?: string;
  onChangeText: (text: string) => void;
  ref: (input: TextInput | null) => void;
}

export interface Form<Name extends string> {
  texts: Record<Name, string>;
  errors: Errors<Name>;
  /** Some text differs from `initial`. */
  edited: boolean;
  field(name: Name): FieldBinding;
  fill(texts: Record<Name, string>): void;
  focus(name: Name): void;
  clearErrors(): void;
  /** Shows Core's answer, and brings the first wrong field into view. */
  report(outcome: FormOutcome<unknown, Name>): void;
}

/** A form's texts and errors. A field follows `initial` until it is typed in. Its rules are Core's. */
export function useForm<Name extends string>(initial: Record<Name, string>): Form<Name> {
  const [typed, setTyped] = useState<Partial<Record<Name, string>>>({});
  const [errors, setErrors] = useState<Errors<Name>>({});
  const [inputs] = useState(() => new Map<Name, TextInput | null>());
  const texts = { ...initial, ...typed };
  const names = Object.keys(initial) as Name[];
  const focus = (name: Name): void => inputs.get(name)?.focus();
  return {
    texts,
    errors,
    edited: names.some((name) => texts[name] !== initial[name]),
    focus,
    clearErrors: () => setErrors({}),
    field: (name) => ({
      value: texts[name],
      error: errors[name],
      ref: (input) => void inputs.set(name, input),
      onChangeText(text) {
        setTyped((before) => ({ ...before, [name]: text }));
        setErrors((before) => ({ ...before, [name]: undefined, form: undefined }));
      },
    }),
    fill(next) {
      setTyped(next);
      setErrors({});
    },
    report(outcome) {
      const found: Errors<Name> = outcome.ok ? {} : outcome.errors;
      setErrors(found);
      const first = names.find((name) => found[name]);
      if (first) focus(first);
    },
  };
}
