import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import { cn } from 'heroui-native/utils';
import { useState, type ReactNode } from 'react';
import { Field, FIELD_BOX } from './Field';
import type { DateTimeFieldProps } from './types';

const INPUTS = {
  date: { type: 'date', pattern: 'yyyy-MM-dd' },
  datetime: { type: 'datetime-local', pattern: "yyyy-MM-dd'T'HH:mm" },
};

export function DateTimeField(props: DateTimeFieldProps): ReactNode {
  const { mode, valueMs, onChange, maxMs, ...field } = props;
  const { type, pattern } = INPUTS[mode];
  // A half-typed date is no time at all. Leaving the field shows the value that stands.
  const [draft, setDraft] = useState<string>();
  return (
    <Field {...field}>
      <input
        type={type}
        aria-label={field.label}
        aria-invalid={Boolean(field.error)}
        value={draft ?? format(valueMs, pattern)}
        max={maxMs === undefined ? undefined : format(maxMs, pattern)}
        className={cn(
          FIELD_BOX,
          'w-full min-w-0 px-3 font-normal text-[min(1rem,5.5vw)] text-foreground outline-accent scheme-light-dark',
          field.error && 'border-danger-ink',
        )}
        onBlur={() => setDraft(undefined)}
        onChange={({ target }) => {
          const atMs = parseISO(target.value).getTime();
          setDraft(Number.isNaN(atMs) ? target.value : undefined);
          if (!Number.isNaN(atMs)) onChange(atMs);
        }}
      />
    </Field>
  );
}
